from dataclasses import dataclass
from statistics import mean

from django.core.files.storage import default_storage
from django.db.models import QuerySet

from accounts.models import User
from common.files import translate_storage_errors
from entries.exports import needs_watermark
from entries.models import Entry, EntryVersion

SIZE_SAMPLE_COUNT = 12


@dataclass(frozen=True)
class ExportSummary:
    entry_count: int
    estimated_byte_count: int
    is_watermarked: bool


def summarize_export(user: User) -> ExportSummary:
    entries = Entry.objects.filter(owner=user)
    photos = entries.exclude(source_photo_key="")
    versions = EntryVersion.objects.filter(entry__owner=user)
    return ExportSummary(
        entry_count=entries.count(),
        estimated_byte_count=estimate_total_size(photos, "source_photo_key")
        + estimate_total_size(versions, "image_key"),
        is_watermarked=needs_watermark(user),
    )


def estimate_total_size(rows: QuerySet[Entry] | QuerySet[EntryVersion], key_field: str) -> int:
    """Extrapolate from a sample, because each size costs one request to object storage."""
    # Ids are random, so the first rows by id are a random sample.
    keys = rows.order_by("id").values_list(key_field, flat=True)[:SIZE_SAMPLE_COUNT]
    with translate_storage_errors():
        sizes = [default_storage.size(key) for key in keys]
    return round(mean(sizes) * rows.count()) if sizes else 0
