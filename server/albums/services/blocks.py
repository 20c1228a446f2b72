from uuid import UUID

from django.http import Http404

from accounts.models import User
from albums.models import Block, Comment, Membership
from live.events import EventType, publish_event


def publish_block_change(user: User) -> None:
    """Make user's devices refetch every album, because a block changes what each one shows."""
    for album_id in user.memberships.values_list("album_id", flat=True):
        publish_event(EventType.ALBUM_CHANGED, object_id=album_id, user_ids=[user.id])


def block_user(*, user: User, blocked_id: UUID) -> None:
    """Block someone who is a member of one of user's albums, or who has commented in one."""
    album_ids = user.memberships.values("album_id")
    is_visible = (
        Membership.objects.filter(album_id__in=album_ids, user_id=blocked_id).exists()
        or Comment.objects.filter(album_id__in=album_ids, author_id=blocked_id).exists()
    )
    if blocked_id == user.id or not is_visible:
        raise Http404
    Block.objects.get_or_create(blocker=user, blocked_id=blocked_id)
    publish_block_change(user)


def unblock_user(*, user: User, blocked_id: UUID) -> None:
    Block.objects.filter(blocker=user, blocked_id=blocked_id).delete()
    publish_block_change(user)
