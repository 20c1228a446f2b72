import pytest

from albums.models import Album, AlbumCard, Comment, Invite
from entries.models import Entry
from tests.factories.accounts import PASSWORD
from tests.factories.albums import (
    create_album,
    create_card,
    create_comment,
    create_invite,
    get_album_path,
)


def delete_member(client, album, member):
    return client.delete(f"{get_album_path(album)}/members/{member.id}")


def delete_account(client):
    assert client.delete("/api/v1/me", {"password": PASSWORD}).status_code == 204


def test_album_with_a_member_is_shared(album, member, owner_client):
    assert owner_client.get(get_album_path(album)).json()["shared"] is True


def test_album_is_private_after_the_last_member_leaves(album, member, owner_client, member_client):
    delete_member(member_client, album, member)

    assert owner_client.get(get_album_path(album)).json()["shared"] is False


@pytest.mark.parametrize("client_name", ["owner_client", "member_client"])
def test_departing_member_takes_their_cards_along(request, album, member, client_name):
    owner_card = create_card(album)
    member_card = create_card(album, author=member)

    delete_member(request.getfixturevalue(client_name), album, member)

    assert list(album.cards.all()) == [owner_card]
    assert Entry.objects.filter(id=member_card.entry_id).exists()


def test_removal_revokes_open_invites(album, member, owner_client):
    create_invite(album)

    delete_member(owner_client, album, member)

    assert Invite.objects.get().status == "revoked"


def test_leaving_keeps_open_invites(album, member, member_client):
    create_invite(album)

    delete_member(member_client, album, member)

    assert Invite.objects.get().status == "open"


def test_deleting_an_entry_removes_it_from_all_albums(album, member, member_client):
    card = create_card(album, author=member)
    create_comment(card, author=album.owner)
    create_album(owner=member).cards.create(entry=card.entry, added_by=member)

    member_client.delete(f"/api/v1/entries/{card.entry_id}")

    assert (AlbumCard.objects.count(), Comment.objects.count()) == (0, 0)


def test_deleting_a_members_account_removes_their_cards_and_comments(
    album, member, owner_client, member_client
):
    create_comment(create_card(album), author=member)
    create_card(album, author=member)

    delete_account(member_client)

    body = owner_client.get(get_album_path(album)).json()
    assert (body["card_count"], body["shared"], Comment.objects.count()) == (1, False, 0)


def test_deleting_the_owners_account_deletes_the_album_but_not_members_entries(
    album, member, owner_client
):
    card = create_card(album, author=member)
    create_invite(album)

    delete_account(owner_client)

    assert not Album.objects.exists()
    assert list(Entry.objects.all()) == [card.entry]
