from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404

from accounts.models import User
from albums.access import lock_membership, require_owner
from albums.events import publish_album_change
from albums.models import Comment
from albums.selectors import get_card, get_comment
from entries.models import Entry


@transaction.atomic
def create_comment(
    *, user: User, album_id: UUID, entry_id: UUID, comment_id: UUID, text: str
) -> Comment:
    """Comment on a card. A repeated comment_id returns the existing comment."""
    lock_membership(user=user, album_id=album_id)
    card = get_card(user=user, album_id=album_id, entry_id=entry_id)
    # The row lock keeps the entry, and so the card, from being deleted before the comment commits.
    get_object_or_404(Entry.objects.select_for_update(no_key=True), id=entry_id)
    comment, is_created = Comment.objects.get_or_create(
        id=comment_id, defaults={"album_id": album_id, "card": card, "author": user, "text": text}
    )
    if comment.author_id != user.id or comment.card_id != card.id:
        raise Http404
    if is_created:
        publish_album_change(album_id)
    return comment


@transaction.atomic
def delete_comment(*, user: User, album_id: UUID, entry_id: UUID, comment_id: UUID) -> None:
    """Delete a comment, as its author or the album's owner."""
    membership = lock_membership(user=user, album_id=album_id)
    comment = get_comment(user=user, album_id=album_id, entry_id=entry_id, comment_id=comment_id)
    if comment.author_id != user.id:
        require_owner(membership)
    comment.delete()
    publish_album_change(album_id)
