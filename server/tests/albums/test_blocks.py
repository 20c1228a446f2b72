import pytest

from tests.factories.accounts import create_api_client, create_user
from tests.factories.albums import (
    create_block,
    create_card,
    create_comment,
    create_invite,
    get_album_path,
    get_card_path,
)


def list_results(client, path):
    return client.get(path).json()["results"]


def test_block_hides_the_persons_cards(album, member, owner_client):
    card = create_card(album, author=member)

    owner_client.put(f"/api/v1/blocks/{member.id}")

    assert list_results(owner_client, f"{get_album_path(album)}/cards") == []
    assert owner_client.get(get_card_path(card)).status_code == 404


def test_block_hides_the_persons_comments(album, member, owner_client):
    card = create_card(album)
    create_comment(card, author=member)

    owner_client.put(f"/api/v1/blocks/{member.id}")

    assert list_results(owner_client, f"{get_card_path(card)}/comments") == []
    assert owner_client.get(get_card_path(card)).json()["comment_count"] == 0


def test_blocked_persons_activity_stays_out_of_the_album_summary(album, member, owner_client):
    create_block(blocker=album.owner, blocked=member)
    create_comment(create_card(album, author=member))

    body = owner_client.get(get_album_path(album)).json()

    assert (body["card_count"], body["preview_cards"], body["has_unseen"]) == (0, [], False)


def test_blocked_person_notices_no_change(album, member, owner_client, member_client):
    create_card(album)
    body_before_block = member_client.get(get_album_path(album)).json()

    owner_client.put(f"/api/v1/blocks/{member.id}")

    assert member_client.get(get_album_path(album)).json() == body_before_block


def test_list_names_blocked_people(album, member, owner_client):
    owner_client.put(f"/api/v1/blocks/{member.id}")

    assert list_results(owner_client, "/api/v1/blocks") == [
        {"id": str(member.id), "display_name": "Jo"}
    ]


def test_unblock_shows_the_cards_again(album, member, owner_client):
    card = create_card(album, author=member)
    create_block(blocker=album.owner, blocked=member)

    owner_client.delete(f"/api/v1/blocks/{member.id}")

    assert owner_client.get(get_card_path(card)).status_code == 200


def test_former_member_who_commented_can_be_blocked(album, owner_client):
    comment = create_comment(create_card(album), author=create_user())

    assert owner_client.put(f"/api/v1/blocks/{comment.author_id}").status_code == 204


def test_user_cannot_block_themselves(album, owner_client):
    assert owner_client.put(f"/api/v1/blocks/{album.owner_id}").status_code == 404


@pytest.mark.parametrize(("blocker", "blocked"), [("owner", "invitee"), ("invitee", "owner")])
def test_block_refuses_invites_in_either_direction(album, blocker, blocked):
    users = {"owner": album.owner, "invitee": create_user()}
    create_block(blocker=users[blocker], blocked=users[blocked])

    client = create_api_client(users["invitee"])
    response = client.post(f"/api/v1/invites/{create_invite(album).code}/accept")

    assert response.json()["code"] == "invite_unavailable"
