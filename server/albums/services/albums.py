from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from albums.access import get_membership, lock_membership, require_owner
from albums.errors import OwnerCannotLeaveError
from albums.events import list_member_ids, publish_album_change, publish_album_removal
from albums.models import Album, Invite, Membership
from albums.selectors import get_card
from live.events import EventType, publish_event


@transaction.atomic
def create_album(*, owner: User, album_id: UUID, name: str) -> Album:
    """Create a private album. A repeated album_id returns the existing album."""
    album, is_created = Album.objects.get_or_create(
        id=album_id, defaults={"owner": owner, "name": name}
    )
    if album.owner_id != owner.id:
        raise Http404
    if is_created:
        album.memberships.create(user=owner, role=Membership.Role.OWNER)
        publish_album_change(album.id)
    return album


@transaction.atomic
def update_album(
    *, user: User, album_id: UUID, name: str | None = None, cover_entry_id: UUID | None = None
) -> None:
    """Set name and the cover card. An argument that is None leaves its value unchanged."""
    membership = lock_membership(user=user, album_id=album_id)
    require_owner(membership)
    album = membership.album
    if name is not None:
        album.name = name
        album.save(update_fields=["name"])
    if cover_entry_id is not None:
        card = get_card(user=user, album_id=album_id, entry_id=cover_entry_id)
        album.cards.filter(is_cover=True).update(is_cover=False)
        album.cards.filter(id=card.id).update(is_cover=True)
    publish_album_change(album_id)


@transaction.atomic
def delete_album(*, user: User, album_id: UUID) -> None:
    """Delete the album with its cards, comments and invites. The entries remain."""
    membership = lock_membership(user=user, album_id=album_id)
    require_owner(membership)
    publish_album_removal(album_id, user_ids=list_member_ids(album_id))
    membership.album.delete()


def mark_album_seen(*, user: User, album_id: UUID) -> None:
    membership = get_membership(user=user, album_id=album_id)
    Membership.objects.filter(id=membership.id).update(seen_at=timezone.now())
    publish_event(EventType.ALBUM_CHANGED, object_id=album_id, user_ids=[user.id])


@transaction.atomic
def remove_member(*, user: User, album_id: UUID, member_id: UUID) -> None:
    """End member_id's membership and remove their cards. With member_id=user.id, user leaves."""
    membership = lock_membership(user=user, album_id=album_id)
    album = membership.album
    if member_id != user.id:
        require_owner(membership)
        # The removed member may hold another code of this album.
        album.invites.filter_usable().update(status=Invite.Status.REVOKED)
    elif membership.is_owner:
        raise OwnerCannotLeaveError(f"The owner of album_id={album_id} can only delete it.")
    get_object_or_404(album.memberships, user_id=member_id).delete()
    album.cards.filter(added_by_id=member_id).delete()
    publish_album_removal(album_id, user_ids=[member_id])
    publish_album_change(album_id)
