"""Every album route starts here. An album that the user does not belong to is a 404."""

from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User
from albums.errors import OwnerRequiredError
from albums.models import Album, Membership


def get_membership(*, user: User, album_id: UUID) -> Membership:
    return get_object_or_404(Membership, user=user, album_id=album_id)


def lock_membership(*, user: User, album_id: UUID) -> Membership:
    """Lock the album, then read the membership, so that no write commits after a removal."""
    album = get_object_or_404(Album.objects.select_for_update(no_key=True), id=album_id)
    return get_object_or_404(album.memberships, user=user)


def lock_user_albums(user: User) -> None:
    """Lock every album of user, in id order so that two callers cannot deadlock."""
    albums = Album.objects.filter(memberships__user=user).order_by("id")
    list(albums.select_for_update(of=["self"], no_key=True))


def require_owner(membership: Membership) -> None:
    if not membership.is_owner:
        raise OwnerRequiredError(f"album_id={membership.album_id} requires role=owner.")
