from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from entries.models import Entry
from entries.responses import ImageKind, get_version_url

MONTH_FORMAT = "%Y-%m"


@extend_schema_field({"type": "string", "pattern": "^[0-9]{4}-[0-9]{2}$"})
class MonthField(serializers.DateField):
    """A month as YYYY-MM. Its internal value is the month's first day."""

    def __init__(self) -> None:
        super().__init__(format=MONTH_FORMAT, input_formats=[MONTH_FORMAT])


class CalendarQuerySerializer(serializers.Serializer[Any]):
    month = MonthField()


class MemoryQuerySerializer(serializers.Serializer[Any]):
    today = serializers.DateField(help_text="The date on the requester's device.")


class EntrySummarySerializer(serializers.ModelSerializer[Entry]):
    thumbnail_url = serializers.SerializerMethodField()

    class Meta:
        model = Entry
        fields = ["id", "date", "title", "status", "thumbnail_url"]
        read_only_fields = fields

    def get_thumbnail_url(self, entry: Entry) -> str | None:
        return get_version_url(entry.id, entry.current_version_id, ImageKind.THUMBNAIL)


class CalendarMonthSerializer(serializers.Serializer[Any]):
    month = MonthField()
    entry_count = serializers.IntegerField()


class CalendarDaySerializer(serializers.Serializer[Any]):
    date = serializers.DateField(source="cover.date")
    entry_count = serializers.IntegerField()
    cover = EntrySummarySerializer(
        help_text="The date's newest finished entry, or else its newest entry."
    )


class MemorySerializer(serializers.Serializer[Any]):
    months_ago = serializers.IntegerField(help_text="1, or a multiple of 12.")
    entry = EntrySummarySerializer()


class MemoryResultSerializer(serializers.Serializer[Any]):
    memory = MemorySerializer(allow_null=True)
