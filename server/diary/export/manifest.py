"""What a diary export holds. The dataclasses are also the format of its diary.json."""

import datetime
from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Prefetch

from accounts.models import User
from entries.models import Entry, EntryVersion


@dataclass(frozen=True)
class ExportedVersion:
    drawing: str
    feedback_chips: list[str]
    feedback_note: str
    created_at: datetime.datetime


@dataclass(frozen=True)
class ExportedEntry:
    """`photo` and `drawing` are paths in the archive; None when the entry has no such image."""

    id: UUID
    date: datetime.date
    title: str
    style: str | None
    custom_style: str | None
    photo: str | None
    drawing: str | None
    versions: list[ExportedVersion]
    created_at: datetime.datetime


def load_entries(user: User) -> list[Entry]:
    """Load every entry of user, oldest first, with all that the archive reads from it."""
    return list(
        Entry.objects.filter(owner=user)
        .prefetch_related(
            "style", "custom_style", Prefetch("versions", EntryVersion.objects.defer("config"))
        )
        .order_by("date", "created_at")
    )


def describe_entries(entries: list[Entry]) -> list[ExportedEntry]:
    """Name each entry's files after its date. Further entries of a date get _2, _3 and so on."""
    counts_by_date: Counter[datetime.date] = Counter()
    exported_entries = []
    for entry in entries:
        counts_by_date[entry.date] += 1
        count = counts_by_date[entry.date]
        stem = f"{entry.date}" if count == 1 else f"{entry.date}_{count}"
        exported_entries.append(describe_entry(entry, stem))
    return exported_entries


def describe_entry(entry: Entry, stem: str) -> ExportedEntry:
    current_path = f"drawings/{stem}.jpg"
    versions = [
        ExportedVersion(
            drawing=current_path
            if version.id == entry.current_version_id
            else f"other-versions/{stem}_version-{version.index + 1}.jpg",
            feedback_chips=version.feedback_chips,
            feedback_note=version.feedback_note,
            created_at=version.created_at,
        )
        for version in entry.versions.all()
    ]
    return ExportedEntry(
        id=entry.id,
        date=entry.date,
        title=entry.title,
        style=entry.style.name if entry.style else None,
        custom_style=entry.custom_style.description if entry.custom_style else None,
        photo=f"photos/{stem}.jpg" if entry.source_photo_key else None,
        drawing=current_path if entry.current_version_id else None,
        versions=versions,
        created_at=entry.created_at,
    )
