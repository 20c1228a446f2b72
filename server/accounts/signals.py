from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import Signal, receiver

from accounts.models import DeviceSession

# Sent after the transaction that deleted a DeviceSession commits.
# Arguments: session_id (UUID), user_id (UUID).
session_revoked = Signal()


@receiver(post_delete, sender=DeviceSession)
def send_session_revoked(instance: DeviceSession, **kwargs: Any) -> None:
    # Django clears instance.id after the deletion, before the commit.
    session_id, user_id = instance.id, instance.user_id
    transaction.on_commit(
        lambda: session_revoked.send(DeviceSession, session_id=session_id, user_id=user_id),
        robust=True,
    )
