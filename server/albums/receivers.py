"""Live events for album changes that start in other apps. The rows themselves cascade."""

from typing import Any

from django.db.models.signals import pre_delete
from django.dispatch import receiver

from accounts.models import User
from albums.events import list_member_ids, publish_album_change, publish_album_removal
from entries.models import Entry
from entries.signals import entry_changed


@receiver(entry_changed)
def publish_card_change(entry: Entry, **kwargs: Any) -> None:
    for album_id in entry.album_cards.values_list("album_id", flat=True):
        publish_album_change(album_id)


@receiver(pre_delete, sender=Entry)
def publish_card_deletion(instance: Entry, origin: object, **kwargs: Any) -> None:
    # publish_account_deletion covers all entries of an account with one event per album.
    if not isinstance(origin, User):
        publish_card_change(instance)


@receiver(pre_delete, sender=User)
def publish_account_deletion(instance: User, **kwargs: Any) -> None:
    for membership in instance.memberships.all():
        album_id = membership.album_id
        if membership.is_owner:
            publish_album_removal(album_id, user_ids=list_member_ids(album_id))
        else:
            publish_album_change(album_id)
