from collections.abc import Iterable
from uuid import UUID

from albums.models import Membership
from live.events import EventType, publish_event


def list_member_ids(album_id: UUID) -> list[UUID]:
    return list(Membership.objects.filter(album_id=album_id).values_list("user_id", flat=True))


def publish_album_change(album_id: UUID) -> None:
    """Tell the album's current members to refetch it."""
    publish_event(EventType.ALBUM_CHANGED, object_id=album_id, user_ids=list_member_ids(album_id))


def publish_album_removal(album_id: UUID, *, user_ids: Iterable[UUID]) -> None:
    """Tell user_ids that they lost access, so that their devices drop the cached album."""
    publish_event(EventType.ALBUM_REMOVED, object_id=album_id, user_ids=user_ids)
