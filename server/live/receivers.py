from typing import Any
from uuid import UUID

from django.db.models.signals import pre_delete
from django.dispatch import receiver

from accounts.models import User
from accounts.signals import session_revoked
from entries.models import Entry
from entries.signals import entry_changed
from live.events import EventType, disconnect_session, publish_event


@receiver(session_revoked)
def close_revoked_socket(session_id: UUID, user_id: UUID, **kwargs: Any) -> None:
    disconnect_session(user_id=user_id, session_id=session_id)


@receiver(entry_changed)
def publish_entry_change(entry: Entry, **kwargs: Any) -> None:
    publish_event(EventType.ENTRY_CHANGED, object_id=entry.id, user_ids=[entry.owner_id])


@receiver(pre_delete, sender=Entry)
def publish_entry_deletion(instance: Entry, origin: object, **kwargs: Any) -> None:
    # A deleted account has no socket left to notify of each of its entries.
    if not isinstance(origin, User):
        publish_entry_change(instance)
