from typing import Any

from rest_framework import serializers

from albums.limits import (
    MAX_ALBUM_NAME_LENGTH,
    MAX_CARD_BATCH_SIZE,
    MAX_COMMENT_LENGTH,
    MAX_REPORT_NOTE_LENGTH,
)
from albums.models import AlbumCard, Membership, Report
from common.fields import GraphemeCharField, SingleLineField
from entries.models import Entry
from entries.responses import ImageKind, get_version_url


def get_card_image_url(card: AlbumCard, kind: ImageKind) -> str:
    card_url = f"/api/v1/albums/{card.album_id}/cards/{card.entry_id}"
    return f"{card_url}/versions/{card.entry.current_version_id}/{kind}"


class PersonSerializer(serializers.Serializer[Any]):
    """All that album members learn about each other."""

    id = serializers.UUIDField()
    display_name = serializers.CharField()


class AlbumMemberSerializer(PersonSerializer):
    role = serializers.ChoiceField(Membership.Role.choices)
    is_blocked = serializers.BooleanField()


class CardPreviewSerializer(serializers.Serializer[AlbumCard]):
    entry_id = serializers.UUIDField()
    title = serializers.CharField(source="entry.title", allow_blank=True)
    date = serializers.DateField(source="entry.date")
    thumbnail_url = serializers.SerializerMethodField()

    def get_thumbnail_url(self, card: AlbumCard) -> str:
        return get_card_image_url(card, ImageKind.THUMBNAIL)


class AlbumCardSerializer(CardPreviewSerializer):
    image_url = serializers.SerializerMethodField()
    author = PersonSerializer(source="added_by")
    added_at = serializers.DateTimeField()
    comment_count = serializers.IntegerField()
    last_comment_at = serializers.DateTimeField(
        allow_null=True, help_text="The time of the latest comment by someone else."
    )

    def get_image_url(self, card: AlbumCard) -> str:
        return get_card_image_url(card, ImageKind.IMAGE)


class AlbumSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    shared = serializers.BooleanField()
    role = serializers.ChoiceField(Membership.Role.choices)
    members = AlbumMemberSerializer(many=True)
    card_count = serializers.IntegerField()
    cover_entry_id = serializers.UUIDField(allow_null=True)
    preview_cards = CardPreviewSerializer(many=True, help_text="The cover, then the newest cards.")
    has_unseen = serializers.BooleanField()
    seen_at = serializers.DateTimeField()


class AlbumFilterSerializer(serializers.Serializer[Any]):
    entry_id = serializers.UUIDField(required=False, help_text="Only albums that hold this entry.")


class AlbumCreateSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = SingleLineField(max_length=MAX_ALBUM_NAME_LENGTH)


class AlbumUpdateSerializer(serializers.Serializer[Any]):
    name = SingleLineField(max_length=MAX_ALBUM_NAME_LENGTH, required=False)
    cover_entry_id = serializers.UUIDField(required=False)


class AlbumCardCreateSerializer(serializers.Serializer[Any]):
    entry_id = serializers.UUIDField()


class AlbumCardBatchSerializer(serializers.Serializer[Any]):
    entry_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_CARD_BATCH_SIZE
    )


class AvailableEntrySerializer(serializers.Serializer[Entry]):
    entry_id = serializers.UUIDField(source="id")
    title = serializers.CharField(allow_blank=True)
    date = serializers.DateField()
    thumbnail_url = serializers.SerializerMethodField()

    def get_thumbnail_url(self, entry: Entry) -> str | None:
        return get_version_url(entry.id, entry.current_version_id, ImageKind.THUMBNAIL)


class CommentSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    text = GraphemeCharField(max_length=MAX_COMMENT_LENGTH)
    author = PersonSerializer(read_only=True)
    created_at = serializers.DateTimeField(read_only=True)


class InviteSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    url = serializers.URLField()
    expires_at = serializers.DateTimeField()


class InvitePreviewSerializer(serializers.Serializer[Any]):
    is_member = serializers.BooleanField()
    album_name = serializers.CharField()
    inviter_name = serializers.CharField()
    member_count = serializers.IntegerField()


class BlockedPersonSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="blocked_id")
    display_name = serializers.CharField(source="blocked.display_name")


class ReportSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    reason = serializers.ChoiceField(Report.Reason.choices)
    note = GraphemeCharField(max_length=MAX_REPORT_NOTE_LENGTH, required=False, allow_blank=True)
