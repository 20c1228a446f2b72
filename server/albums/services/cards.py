from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from accounts.models import User
from albums.access import lock_membership, require_owner
from albums.events import publish_album_change
from albums.models import AlbumCard
from albums.selectors import get_card
from entries.errors import EntryNotReadyError
from entries.models import Entry


@transaction.atomic
def add_cards(*, user: User, album_id: UUID, entry_ids: Sequence[UUID]) -> None:
    """Add all of user's entry_ids or none, skipping those that the album already holds."""
    lock_membership(user=user, album_id=album_id)
    # The row lock keeps each entry from being deleted before its card commits.
    entries = list(
        Entry.objects.select_for_update(no_key=True)
        .filter(owner=user, id__in=entry_ids)
        .order_by("date", "created_at")
    )
    if len(entries) != len(set(entry_ids)):
        raise Http404
    for entry in entries:
        if entry.status != Entry.Status.READY:
            raise EntryNotReadyError(f"entry_id={entry.id} has status={entry.status}.")
    now = timezone.now()
    # Distinct timestamps keep a batch in diary order and give the cursor a unique position.
    cards = [
        AlbumCard(
            album_id=album_id,
            entry=entry,
            added_by=user,
            added_at=now + timedelta(microseconds=index),
        )
        for index, entry in enumerate(entries)
    ]
    AlbumCard.objects.bulk_create(cards, ignore_conflicts=True)
    publish_album_change(album_id)


@transaction.atomic
def remove_card(*, user: User, album_id: UUID, entry_id: UUID) -> None:
    """Remove a card and its comments, as its author or the album's owner. The entry remains."""
    membership = lock_membership(user=user, album_id=album_id)
    card = get_card(user=user, album_id=album_id, entry_id=entry_id)
    if card.added_by_id != user.id:
        require_owner(membership)
    card.delete()
    publish_album_change(album_id)
