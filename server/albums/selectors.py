"""Reads. Each one leaves out the cards and comments of people whom the user has blocked."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Exists, F, Func, IntegerField, OuterRef, Q, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from accounts.models import User
from albums.limits import PREVIEW_CARD_COUNT
from albums.models import AlbumCard, Block, Comment, Membership
from entries.models import Entry


@dataclass(frozen=True)
class AlbumMember:
    id: UUID
    display_name: str
    role: str
    is_blocked: bool


@dataclass(frozen=True)
class AlbumSummary:
    """An album as one of its members sees it."""

    id: UUID
    name: str
    role: str
    members: list[AlbumMember]
    card_count: int
    # The cover, then the newest cards.
    preview_cards: list[AlbumCard]
    has_unseen: bool
    seen_at: datetime

    @property
    def shared(self) -> bool:
        return len(self.members) > 1

    @property
    def cover_entry_id(self) -> UUID | None:
        return next((card.entry_id for card in self.preview_cards if card.is_cover), None)


def count_rows(queryset: QuerySet[Any]) -> Subquery:
    """Return a correlated COUNT that, unlike a joined Count, does not multiply outer rows."""
    row_count = Func(F("pk"), function="COUNT", output_field=IntegerField())
    return Subquery(queryset.order_by().annotate(row_count=row_count).values("row_count"))


def select_blocked_ids(user: User) -> QuerySet[Block, Any]:
    return Block.objects.filter(blocker=user).values("blocked_id")


def select_visible_cards(user: User) -> QuerySet[AlbumCard]:
    return AlbumCard.objects.exclude(added_by__in=select_blocked_ids(user))


def select_visible_comments(user: User) -> QuerySet[Comment]:
    return Comment.objects.exclude(author__in=select_blocked_ids(user))


def get_card(*, user: User, album_id: UUID, entry_id: UUID) -> AlbumCard:
    """Return a visible card of an album that user belongs to, with its current version."""
    cards = select_visible_cards(user).filter(album__memberships__user=user)
    return get_object_or_404(
        cards.select_related("entry__current_version"), album_id=album_id, entry_id=entry_id
    )


def get_comment(*, user: User, album_id: UUID, entry_id: UUID, comment_id: UUID) -> Comment:
    card = get_card(user=user, album_id=album_id, entry_id=entry_id)
    return get_object_or_404(select_visible_comments(user), card=card, id=comment_id)


def select_album_cards(membership: Membership) -> QuerySet[AlbumCard]:
    """Return the visible cards with comment_count and last_comment_at, which skips own comments."""
    user = membership.user
    comments = select_visible_comments(user).filter(card=OuterRef("pk"))
    latest_comment = comments.exclude(author=user).order_by("-created_at")[:1]
    return (
        select_visible_cards(user)
        .filter(album_id=membership.album_id)
        .select_related("entry", "added_by")
        .annotate(
            comment_count=count_rows(comments),
            last_comment_at=Subquery(latest_comment.values("created_at")),
        )
    )


def select_available_entries(membership: Membership) -> QuerySet[Entry]:
    """Return the member's finished entries that the album does not hold yet."""
    cards = AlbumCard.objects.filter(album_id=membership.album_id, entry=OuterRef("pk"))
    return Entry.objects.filter(~Exists(cards), owner=membership.user, status=Entry.Status.READY)


def select_memberships(user: User) -> QuerySet[Membership]:
    """Return user's memberships with the annotations that build_album_summaries reads."""
    album_id, seen_at = OuterRef("album_id"), OuterRef("seen_at")
    cards = select_visible_cards(user).filter(album_id=album_id)
    comments = select_visible_comments(user).filter(album_id=album_id)
    members = Membership.objects.filter(album_id=album_id).exclude(
        user__in=select_blocked_ids(user)
    )
    is_unseen = Q(
        Exists(cards.filter(added_at__gt=seen_at).exclude(added_by=user))
        | Exists(comments.filter(created_at__gt=seen_at).exclude(author=user))
        | Exists(members.filter(joined_at__gt=seen_at).exclude(user=user))
    )
    preview_cards = cards.order_by("-is_cover", "-added_at")[:PREVIEW_CARD_COUNT]
    return (
        Membership.objects.filter(user=user)
        .select_related("album")
        .annotate(
            card_count=count_rows(cards),
            preview_card_ids=ArraySubquery(preview_cards.values("id")),
            has_unseen=is_unseen,
        )
    )


def list_members_by_album(*, user: User, album_ids: list[UUID]) -> dict[UUID, list[AlbumMember]]:
    blocks = Block.objects.filter(blocker=user, blocked=OuterRef("user_id"))
    rows = (
        Membership.objects.filter(album_id__in=album_ids)
        .annotate(is_blocked=Exists(blocks))
        .order_by("joined_at")
        .values_list("album_id", "user_id", "user__display_name", "role", "is_blocked")
    )
    members_by_album: dict[UUID, list[AlbumMember]] = {album_id: [] for album_id in album_ids}
    for album_id, user_id, display_name, role, is_blocked in rows:
        members_by_album[album_id].append(AlbumMember(user_id, display_name, role, is_blocked))
    return members_by_album


def build_album_summaries(*, user: User, memberships: Sequence[Any]) -> list[AlbumSummary]:
    """Complete rows of select_memberships in two queries, whatever their number and size."""
    members_by_album = list_members_by_album(
        user=user, album_ids=[membership.album_id for membership in memberships]
    )
    cards_by_id = AlbumCard.objects.select_related("entry").in_bulk(
        [card_id for membership in memberships for card_id in membership.preview_card_ids]
    )
    return [
        AlbumSummary(
            id=membership.album_id,
            name=membership.album.name,
            role=membership.role,
            members=members_by_album[membership.album_id],
            card_count=membership.card_count,
            # A card that was deleted between the two queries is missing from cards_by_id.
            preview_cards=[
                cards_by_id[card_id]
                for card_id in membership.preview_card_ids
                if card_id in cards_by_id
            ],
            has_unseen=membership.has_unseen,
            seen_at=membership.seen_at,
        )
        for membership in memberships
    ]


def get_album_summary(*, user: User, album_id: UUID) -> AlbumSummary:
    membership = get_object_or_404(select_memberships(user), album_id=album_id)
    return build_album_summaries(user=user, memberships=[membership])[0]
