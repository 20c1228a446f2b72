import uuid
from typing import Self

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.urls import reverse
from django.utils import timezone

from albums.invite_codes import CODE_LENGTH
from entries.models import Entry, EntryVersion


class Album(models.Model):
    """A collection of cards. It is shared while it has a member besides its owner."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="owned_albums"
    )
    name = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class Membership(models.Model):
    """A user's access to an album. The owner has one too."""

    class Role(models.TextChoices):
        OWNER = "owner"
        MEMBER = "member"

    album = models.ForeignKey(
        Album, on_delete=models.CASCADE, related_name="memberships", db_index=False
    )
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="memberships"
    )
    role = models.CharField(max_length=8, choices=Role, default=Role.MEMBER)
    joined_at = models.DateTimeField(default=timezone.now)
    # Cards, comments and members that others added after this time are unseen.
    seen_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["album", "user"], name="membership_unique")]

    def __str__(self) -> str:
        return f"User {self.user_id} in album {self.album_id}"

    @property
    def is_owner(self) -> bool:
        return self.role == self.Role.OWNER


class AlbumCard(models.Model):
    """An entry in an album. Only the entry's owner adds it, so added_by is also its author."""

    album = models.ForeignKey(Album, on_delete=models.CASCADE, related_name="cards", db_index=False)
    entry = models.ForeignKey(Entry, on_delete=models.CASCADE, related_name="album_cards")
    added_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="album_cards"
    )
    added_at = models.DateTimeField(default=timezone.now)
    is_cover = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["album", "-added_at"], name="card_album_order"),
            models.Index(fields=["album", "-is_cover", "-added_at"], name="card_preview_order"),
        ]
        constraints = [
            models.UniqueConstraint(fields=["album", "entry"], name="card_unique"),
            models.UniqueConstraint(
                fields=["album"], condition=Q(is_cover=True), name="one_cover_per_album"
            ),
        ]

    def __str__(self) -> str:
        return f"Entry {self.entry_id} in album {self.album_id}"


class Comment(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Repeats card.album, so that finding unseen comments needs no join over the album's cards.
    album = models.ForeignKey(
        Album, on_delete=models.CASCADE, related_name="comments", db_index=False
    )
    card = models.ForeignKey(
        AlbumCard, on_delete=models.CASCADE, related_name="comments", db_index=False
    )
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="comments"
    )
    text = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["album", "-created_at"], name="comment_album_order"),
            models.Index(fields=["card", "-created_at"], name="comment_card_order"),
        ]

    def __str__(self) -> str:
        return str(self.id)


class InviteQuerySet(models.QuerySet["Invite"]):
    def filter_usable(self) -> Self:
        return self.filter(status=Invite.Status.OPEN, expires_at__gt=timezone.now())


class Invite(models.Model):
    """A code that admits one person to an album."""

    class Status(models.TextChoices):
        OPEN = "open"
        USED = "used"
        REVOKED = "revoked"

    code = models.CharField(primary_key=True, max_length=CODE_LENGTH)
    album = models.ForeignKey(Album, on_delete=models.CASCADE, related_name="invites")
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+"
    )
    status = models.CharField(max_length=8, choices=Status, default=Status.OPEN)
    expires_at = models.DateTimeField()

    objects = InviteQuerySet.as_manager()

    def __str__(self) -> str:
        return f"Invite to album {self.album_id}"

    @property
    def url(self) -> str:
        return f"{settings.PUBLIC_BASE_URL}{reverse('invite-page', args=[self.code])}"


class Block(models.Model):
    """Hides blocked's cards and comments from blocker, and refuses invites between the two."""

    blocker = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    blocked = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+"
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="block_is_not_self"),
        ]

    def __str__(self) -> str:
        return f"User {self.blocker_id} blocks user {self.blocked_id}"


class Report(models.Model):
    """A user's report of a drawing, a card or a comment, which staff review in Django admin."""

    class Kind(models.TextChoices):
        DRAWING = "drawing"
        CARD = "card"
        COMMENT = "comment"

    class Reason(models.TextChoices):
        SEXUAL = "sexual"
        VIOLENCE = "violence"
        HARASSMENT = "harassment"
        PRIVACY = "privacy"
        SPAM = "spam"
        OTHER = "other"

    class Status(models.TextChoices):
        OPEN = "open"
        REMOVED = "removed"
        CLOSED = "closed"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    kind = models.CharField(max_length=8, choices=Kind)
    reporter = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    author = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    # The drawing that the reporter saw. Null for a comment.
    version = models.ForeignKey(EntryVersion, null=True, on_delete=models.CASCADE, related_name="+")
    comment = models.ForeignKey(Comment, null=True, on_delete=models.SET_NULL, related_name="+")
    # The title or the comment as reported, so that a later edit or deletion does not hide it.
    reported_text = models.TextField(blank=True)
    reason = models.CharField(max_length=16, choices=Reason)
    note = models.TextField(blank=True)
    status = models.CharField(max_length=8, choices=Status, default=Status.OPEN, db_index=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Reported {self.kind} {self.id}"
