"""Events name what changed and carry no content: the app refetches through the HTTP API."""

import asyncio
import logging
from collections.abc import Iterable
from enum import StrEnum
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 2


class EventType(StrEnum):
    ALBUM_CHANGED = "album_changed"
    ALBUM_REMOVED = "album_removed"
    ENTRY_CHANGED = "entry_changed"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_event(event_type: EventType, *, object_id: UUID, user_ids: Iterable[UUID]) -> None:
    """Send an event to every socket of user_ids after the current transaction commits."""
    groups = [get_user_group(user_id) for user_id in user_ids]
    message = {"type": "forward.event", "event": {"type": event_type.value, "id": str(object_id)}}
    transaction.on_commit(lambda: send_to_groups(groups, message))


def disconnect_session(*, user_id: UUID, session_id: UUID) -> None:
    message = {"type": "revoke.session", "session_id": str(session_id)}
    send_to_groups([get_user_group(user_id)], message)


@async_to_sync
async def send_to_groups(groups: list[str], message: dict[str, Any]) -> None:
    """Deliver message at most once. A Redis outage must not fail the committed write."""
    layer = channel_layers["default"]
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await asyncio.gather(*(layer.group_send(group, message) for group in groups))
    except (RedisError, TimeoutError):
        logger.warning("Dropped message type=%s for group_count=%d", message["type"], len(groups))
