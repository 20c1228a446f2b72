from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from albums.access import lock_membership, require_owner
from albums.errors import AlbumFullError, InviteLimitError, InviteUnavailableError
from albums.events import publish_album_change
from albums.invite_codes import generate_invite_code, parse_invite_code
from albums.limits import INVITE_LIFETIME, MAX_MEMBER_COUNT, MAX_OPEN_INVITE_COUNT
from albums.models import Album, Block, Invite


@dataclass(frozen=True)
class InvitePreview:
    """What the holder of a code sees before accepting."""

    is_member: bool
    album_name: str
    inviter_name: str
    member_count: int


def check_member_limit(album: Album) -> None:
    if album.memberships.count() >= MAX_MEMBER_COUNT:
        raise AlbumFullError(f"The album has the maximum of {MAX_MEMBER_COUNT} members.")


def has_membership(*, user: User, album: Album) -> bool:
    return album.memberships.filter(user=user).exists()


def get_invite(code: str) -> Invite:
    invite = Invite.objects.filter(code=parse_invite_code(code)).first()
    if invite is None:
        raise InviteUnavailableError
    return invite


def check_invite_usable(*, user: User, invite: Invite) -> None:
    """Raise unless invite can admit user now. A block gets the same reply as an unknown code."""
    inviter_id = invite.created_by_id
    is_usable = Invite.objects.filter_usable().filter(code=invite.code).exists()
    blocks = Block.objects.filter(
        Q(blocker=user, blocked_id=inviter_id) | Q(blocker_id=inviter_id, blocked=user)
    )
    if not is_usable or blocks.exists():
        raise InviteUnavailableError
    check_member_limit(invite.album)


@transaction.atomic
def create_invite(*, user: User, album_id: UUID) -> Invite:
    membership = lock_membership(user=user, album_id=album_id)
    require_owner(membership)
    album = membership.album
    check_member_limit(album)
    if album.invites.filter_usable().count() >= MAX_OPEN_INVITE_COUNT:
        raise InviteLimitError(f"The album has the maximum of {MAX_OPEN_INVITE_COUNT} invites.")
    defaults = {"album": album, "created_by": user, "expires_at": timezone.now() + INVITE_LIFETIME}
    while True:
        invite, is_created = Invite.objects.get_or_create(
            code=generate_invite_code(), defaults=defaults
        )
        if is_created:
            return invite


@transaction.atomic
def revoke_invite(*, user: User, album_id: UUID, code: str) -> None:
    membership = lock_membership(user=user, album_id=album_id)
    require_owner(membership)
    invite = get_object_or_404(
        membership.album.invites.filter_usable(), code=parse_invite_code(code)
    )
    invite.status = Invite.Status.REVOKED
    invite.save(update_fields=["status"])


def preview_invite(*, user: User, code: str) -> InvitePreview:
    invite = get_invite(code)
    album = invite.album
    is_member = has_membership(user=user, album=album)
    if not is_member:
        check_invite_usable(user=user, invite=invite)
    return InvitePreview(
        is_member=is_member,
        album_name=album.name,
        inviter_name=invite.created_by.display_name,
        member_count=album.memberships.count(),
    )


@transaction.atomic
def accept_invite(*, user: User, code: str) -> Album:
    """Add user to the album and use up the invite. For a member, the invite stays as it is."""
    invite = get_invite(code)
    album = Album.objects.select_for_update(no_key=True).filter(id=invite.album_id).first()
    if album is None:
        raise InviteUnavailableError
    if has_membership(user=user, album=album):
        return album
    check_invite_usable(user=user, invite=invite)
    invite.status = Invite.Status.USED
    invite.save(update_fields=["status"])
    album.memberships.create(user=user)
    publish_album_change(album.id)
    return album
