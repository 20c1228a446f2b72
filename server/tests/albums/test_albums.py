from uuid import uuid4

import pytest

from albums.models import Album, AlbumCard, Comment
from entries.models import Entry
from tests.factories.accounts import create_api_client, create_user
from tests.factories.albums import (
    create_album,
    create_card,
    create_comment,
    create_member,
    get_album_path,
    get_card_path,
)

FAMILY_EMOJI = "👨‍👩‍👧‍👦"


def post_album(client, *, name, album_id=None):
    return client.post("/api/v1/albums", {"id": album_id or uuid4(), "name": name})


def list_preview_titles(client, album):
    return [card["title"] for card in client.get(get_album_path(album)).json()["preview_cards"]]


def test_new_album_is_private_with_its_owner_as_only_member(db):
    owner = create_user(display_name="Mina")

    body = post_album(create_api_client(owner), name=" Trip ").json()

    assert (body["name"], body["shared"], body["role"]) == ("Trip", False, "owner")
    assert body["members"] == [
        {"id": str(owner.id), "display_name": "Mina", "role": "owner", "is_blocked": False}
    ]


def test_resent_create_makes_one_album(owner_client):
    album_id = uuid4()

    post_album(owner_client, name="Trip", album_id=album_id)
    response = post_album(owner_client, name="Trip", album_id=album_id)

    assert response.status_code == 201
    assert Album.objects.filter(name="Trip").count() == 1


@pytest.mark.parametrize(
    ("name", "error_code"),
    [("   ", "blank"), ("a" * 31, "max_length"), ("a\x00", "null_characters_not_allowed")],
)
def test_invalid_name_is_refused(owner_client, name, error_code):
    response = post_album(owner_client, name=name)

    assert (response.status_code, response.json()["fields"]) == (400, {"name": [error_code]})


def test_pasted_name_becomes_one_line(owner_client):
    assert post_album(owner_client, name="Our\r\n  trip").json()["name"] == "Our trip"


def test_uppercase_id_works_in_the_path(owner_client):
    album_id = str(uuid4()).upper()
    post_album(owner_client, name="Trip", album_id=album_id)

    assert owner_client.get(f"/api/v1/albums/{album_id}").status_code == 200


def test_name_length_counts_user_perceived_characters(owner_client):
    assert post_album(owner_client, name=FAMILY_EMOJI * 30).status_code == 201


def test_list_holds_only_the_requesters_albums(album, member_client):
    create_album(name="Someone else's")

    albums = member_client.get("/api/v1/albums").json()["results"]

    assert [item["id"] for item in albums] == [str(album.id)]


def test_list_filters_by_entry(album, owner_client):
    create_album(owner=album.owner, name="Empty")
    card = create_card(album)

    albums = owner_client.get("/api/v1/albums", {"entry_id": card.entry_id}).json()["results"]

    assert [item["id"] for item in albums] == [str(album.id)]


def test_rename_is_visible_to_members(album, owner_client, member_client):
    owner_client.patch(get_album_path(album), {"name": "Cousins"})

    assert member_client.get(get_album_path(album)).json()["name"] == "Cousins"


def test_preview_holds_the_three_newest_cards(album, owner_client):
    for title in "ABCD":
        create_card(album, title=title)

    assert list_preview_titles(owner_client, album) == ["D", "C", "B"]


def test_latest_chosen_cover_leads_the_preview(album, owner_client):
    cards = [create_card(album, title=title) for title in "ABCD"]

    owner_client.patch(get_album_path(album), {"cover_entry_id": cards[1].entry_id})
    owner_client.patch(get_album_path(album), {"cover_entry_id": cards[0].entry_id})

    assert list_preview_titles(owner_client, album) == ["A", "D", "C"]


def test_removing_the_cover_card_clears_the_cover(album, owner_client):
    cover = create_card(album)
    owner_client.patch(get_album_path(album), {"cover_entry_id": cover.entry_id})

    owner_client.delete(get_card_path(cover))

    assert owner_client.get(get_album_path(album)).json()["cover_entry_id"] is None


def test_cover_must_be_a_card_of_the_album(album, owner_client):
    other_card = create_card(create_album(owner=album.owner))

    response = owner_client.patch(get_album_path(album), {"cover_entry_id": other_card.entry_id})

    assert response.status_code == 404


def test_deleting_an_album_removes_its_cards_but_not_the_entries(album, member, owner_client):
    card = create_card(album, author=member)
    create_comment(card)

    owner_client.delete(get_album_path(album))

    assert (AlbumCard.objects.count(), Comment.objects.count()) == (0, 0)
    assert Entry.objects.filter(id=card.entry_id).exists()


def test_album_is_not_unseen_for_a_new_member(album, member_client):
    assert member_client.get(get_album_path(album)).json()["has_unseen"] is False


@pytest.mark.parametrize(
    "add_activity",
    [
        pytest.param(lambda card: create_card(card.album), id="card"),
        pytest.param(create_comment, id="comment"),
        pytest.param(lambda card: create_member(card.album), id="member"),
    ],
)
def test_activity_by_others_makes_the_album_unseen(album, add_activity):
    card = create_card(album)
    client = create_api_client(create_member(album))

    add_activity(card)

    assert client.get(get_album_path(album)).json()["has_unseen"] is True


def test_own_activity_leaves_the_album_seen(album, owner_client):
    create_comment(create_card(album))

    assert owner_client.get(get_album_path(album)).json()["has_unseen"] is False


def test_marking_an_album_seen_clears_has_unseen(album, member_client):
    create_card(album)

    member_client.post(f"{get_album_path(album)}/seen")

    assert member_client.get(get_album_path(album)).json()["has_unseen"] is False
