from uuid import uuid4

from django.db import connection
from django.test.utils import CaptureQueriesContext

from albums.limits import MAX_MEMBER_COUNT
from albums.models import AlbumCard, Comment
from entries.models import Entry, EntryVersion
from tests.factories.albums import (
    create_album,
    create_block,
    create_card,
    create_comment,
    create_invite,
    create_member,
    get_album_path,
    get_card_path,
)
from tests.factories.entries import create_ready_entry

LARGE_CARD_COUNT = 1000


def copy_entry(entry, *, owners):
    """Create one ready entry for each of owners, sharing the files of entry."""
    version = entry.current_version
    entries = [
        Entry(
            owner=owner,
            date=entry.date,
            style_id=entry.style_id,
            status=entry.status,
            current_version_id=uuid4(),
        )
        for owner in owners
    ]
    Entry.objects.bulk_create(entries)
    EntryVersion.objects.bulk_create(
        EntryVersion(
            id=copy.current_version_id,
            entry=copy,
            index=0,
            config={},
            image_key=version.image_key,
            thumbnail_key=version.thumbnail_key,
        )
        for copy in entries
    )
    return entries


def grow_album(card):
    """Give card's album 20 members and 1,000 cards, and grow every other list of its owner."""
    album = card.album
    members = [create_member(album) for _ in range(MAX_MEMBER_COUNT - 1)]
    authors = [members[index % len(members)] for index in range(LARGE_CARD_COUNT - 1)]
    AlbumCard.objects.bulk_create(
        AlbumCard(album=album, entry=entry, added_by=entry.owner)
        for entry in copy_entry(card.entry, owners=authors)
    )
    Comment.objects.bulk_create(
        Comment(album=album, card=card, author=member, text="Hi") for member in members
    )
    own_entries = copy_entry(card.entry, owners=[album.owner] * 3)
    for member, entry in zip(members[:3], own_entries, strict=True):
        create_invite(album)
        create_block(blocker=album.owner, blocked=member)
        create_album(owner=album.owner).cards.create(entry=entry, added_by=album.owner)


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


def test_reads_take_as_many_queries_for_20_members_and_1000_cards_as_for_one(album, owner_client):
    card = create_card(album)
    create_comment(card)
    create_ready_entry(owner=album.owner)
    paths = [
        "/api/v1/albums",
        "/api/v1/blocks",
        get_album_path(album),
        f"{get_album_path(album)}/cards",
        f"{get_album_path(album)}/invites",
        f"{get_album_path(album)}/available-entries",
        get_card_path(card),
        f"{get_card_path(card)}/comments",
        f"{get_card_path(card)}/versions/{card.entry.current_version_id}/thumbnail",
    ]
    small_album_counts = {path: count_queries(owner_client, path) for path in paths}

    grow_album(card)

    assert {path: count_queries(owner_client, path) for path in paths} == small_album_counts
    assert max(small_album_counts.values()) <= 4
