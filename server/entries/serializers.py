import datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.fields import GraphemeCharField, SingleLineField
from drawing.config import FeedbackChip, Stage
from entries.exports import needs_watermark
from entries.models import MAX_REDRAW_COUNT, Entry, EntryVersion, FailureCode
from entries.responses import ImageKind, get_version_url
from styles.serializers import FAMILY_CHOICES

MAX_TITLE_LENGTH = 40
MAX_NOTE_LENGTH = 120
CHIP_CHOICES = [chip.value for chip in FeedbackChip]
STAGE_CHOICES = [stage.value for stage in Stage]


class EntryVersionSerializer(serializers.ModelSerializer[EntryVersion]):
    image_url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()
    feedback_chips = serializers.ListField(child=serializers.ChoiceField(CHIP_CHOICES))

    class Meta:
        model = EntryVersion
        fields = ["id", "index", "image_url", "thumbnail_url", "feedback_chips", "feedback_note"]
        read_only_fields = fields

    def get_image_url(self, version: EntryVersion) -> str | None:
        return get_version_url(version.entry_id, version.id, ImageKind.IMAGE)

    def get_thumbnail_url(self, version: EntryVersion) -> str | None:
        return get_version_url(version.entry_id, version.id, ImageKind.THUMBNAIL)


class EntrySerializer(serializers.ModelSerializer[Entry]):
    """Serializes the rows of entries.selectors.list_entries."""

    style_id = serializers.CharField(allow_null=True)
    custom_style_id = serializers.UUIDField(allow_null=True)
    family = serializers.ChoiceField(FAMILY_CHOICES)
    active_job_id = serializers.UUIDField(allow_null=True)
    stage = serializers.SerializerMethodField(
        help_text="Progress of the active job. Null while it waits in the queue."
    )
    error_code = serializers.SerializerMethodField(help_text="Why the latest job failed.")
    current_version = serializers.SerializerMethodField(help_text="An index into versions.")
    watermarked = serializers.SerializerMethodField(
        help_text="Whether the owner's exports carry a watermark."
    )
    versions = EntryVersionSerializer(many=True)
    image_url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()

    class Meta:
        model = Entry
        fields = [
            "id",
            "date",
            "title",
            "style_id",
            "custom_style_id",
            "family",
            "status",
            "active_job_id",
            "stage",
            "error_code",
            "redraws_used",
            "current_version",
            "versions",
            "image_url",
            "thumbnail_url",
            "saved_to_library",
            "watermarked",
            "created_at",
        ]
        read_only_fields = fields

    @extend_schema_field(serializers.ChoiceField(STAGE_CHOICES, allow_null=True))
    def get_stage(self, entry: Any) -> str | None:
        return entry.active_job_stage or None

    @extend_schema_field(serializers.ChoiceField(FailureCode.values, allow_null=True))
    def get_error_code(self, entry: Entry) -> str | None:
        return entry.error_code or None

    def get_current_version(self, entry: Entry) -> int | None:
        indexes_by_id = {version.id: version.index for version in entry.versions.all()}
        return indexes_by_id.get(entry.current_version_id) if entry.current_version_id else None

    def get_watermarked(self, entry: Entry) -> bool:
        return needs_watermark(entry.owner)

    def get_image_url(self, entry: Entry) -> str | None:
        return get_version_url(entry.id, entry.current_version_id, ImageKind.IMAGE)

    def get_thumbnail_url(self, entry: Entry) -> str | None:
        return get_version_url(entry.id, entry.current_version_id, ImageKind.THUMBNAIL)


class EntryFilterSerializer(serializers.Serializer[Any]):
    search = GraphemeCharField(
        max_length=100,
        required=False,
        allow_blank=True,
        help_text="Words that the title must all contain, ignoring case and accents.",
    )
    family = serializers.ChoiceField(FAMILY_CHOICES, required=False)
    date = serializers.DateField(required=False)
    month = serializers.RegexField(r"^[1-9][0-9]{3}-(0[1-9]|1[0-2])$", required=False)

    def validate_month(self, month: str) -> datetime.date:
        return datetime.date.fromisoformat(f"{month}-01")


class EntryCreationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    # An empty file passes here so that it gets the code of every other unreadable photo.
    photo = serializers.FileField(allow_empty_file=True)
    date = serializers.DateField()
    style_id = serializers.CharField(required=False)
    custom_style_id = serializers.UUIDField(required=False)
    title = SingleLineField(max_length=MAX_TITLE_LENGTH, allow_blank=True, default="")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("style_id" in attrs) == ("custom_style_id" in attrs):
            raise serializers.ValidationError(
                {"style_id": "Send exactly one of style_id and custom_style_id."}
            )
        return attrs


class EntryUpdateSerializer(serializers.Serializer[Any]):
    title = SingleLineField(max_length=MAX_TITLE_LENGTH, allow_blank=True, required=False)
    current_version = serializers.IntegerField(
        required=False, min_value=0, max_value=MAX_REDRAW_COUNT
    )
    saved_to_library = serializers.BooleanField(required=False)


class RetrySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()


class RedrawSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    feedback_chips = serializers.ListField(
        child=serializers.ChoiceField(CHIP_CHOICES), max_length=len(CHIP_CHOICES), default=list
    )
    feedback_note = GraphemeCharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")

    def validate_feedback_chips(self, chips: list[str]) -> list[str]:
        return list(dict.fromkeys(chips))
