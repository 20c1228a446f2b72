from uuid import uuid4

from django.utils import timezone

from albums.invite_codes import generate_invite_code
from albums.limits import INVITE_LIFETIME
from albums.models import Album, AlbumCard, Block, Comment, Invite, Membership
from tests.factories.accounts import create_user
from tests.factories.entries import create_ready_entry


def create_album(*, owner=None, name="Family"):
    album = Album.objects.create(owner=owner or create_user(), name=name)
    album.memberships.create(user=album.owner, role=Membership.Role.OWNER)
    return album


def create_member(album, **user_fields):
    """Return a new user who is a member of album."""
    return album.memberships.create(user=create_user(**user_fields)).user


def create_card(album, *, author=None, **entry_fields):
    entry = create_ready_entry(owner=author or album.owner, **entry_fields)
    return AlbumCard.objects.create(album=album, entry=entry, added_by=entry.owner)


def create_comment(card, *, author=None, text="Lovely"):
    return Comment.objects.create(
        id=uuid4(), album=card.album, card=card, author=author or card.added_by, text=text
    )


def create_invite(album, **fields):
    defaults = {"code": generate_invite_code(), "expires_at": timezone.now() + INVITE_LIFETIME}
    return Invite.objects.create(album=album, created_by=album.owner, **(defaults | fields))


def create_block(*, blocker, blocked):
    return Block.objects.create(blocker=blocker, blocked=blocked)


def get_album_path(album):
    return f"/api/v1/albums/{album.id}"


def get_card_path(card):
    return f"/api/v1/albums/{card.album_id}/cards/{card.entry_id}"
