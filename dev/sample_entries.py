"""Bulk creation of ready entries that bypasses the queue and the quota."""

import datetime
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import cycle
from pathlib import Path
from uuid import uuid4

from django.db import transaction
from django.utils import timezone
from PIL import Image

from accounts.models import User
from dev.fake_drawing import DRAWING_SIZE
from drawing.catalog import STYLES, get_style
from drawing.config import DrawingResult, Family
from entries.admission import store_photo
from entries.models import Entry, EntryVersion
from entries.versions import store_version_files

PHOTO_DIRECTORY = Path(__file__).with_name("photos")
SAMPLE_PHOTO_PATH = PHOTO_DIRECTORY / "street_old_town.jpg"
DEFAULT_STYLE_IDS = [
    next(style.id for style in STYLES if style.family == family) for family in Family
]


@dataclass(frozen=True)
class SampleEntry:
    date: datetime.date
    title: str = ""
    style_id: str | None = None
    redraws_used: int = 0


@dataclass(frozen=True)
class StoredDrawing:
    """Files that many entries can share, since a file lives as long as any row refers to it."""

    style_id: str
    photo_key: str
    version: EntryVersion


def store_sample_drawings(style_ids: set[str]) -> Mapping[str, StoredDrawing]:
    with SAMPLE_PHOTO_PATH.open("rb") as photo_file:
        photo_key = store_photo(photo_file)
    drawings = {}
    for style in map(get_style, style_ids):
        with Image.open(style.sample_path) as sample:
            image = sample.convert("RGB").resize(DRAWING_SIZE)
        version = store_version_files(DrawingResult(image=image, config=style.config))
        drawings[style.id] = StoredDrawing(style.id, photo_key, version)
    return drawings


def create_sample_entries(owner: User, samples: Sequence[SampleEntry]) -> list[Entry]:
    """Create entries that show their style's sample. Missing styles cycle through the families."""
    style_ids = [
        sample.style_id or default_id
        for sample, default_id in zip(samples, cycle(DEFAULT_STYLE_IDS))
    ]
    drawings = store_sample_drawings(set(style_ids))
    return insert_entries(owner, samples, [drawings[style_id] for style_id in style_ids])


@transaction.atomic
def insert_entries(
    owner: User, samples: Sequence[SampleEntry], drawings: Sequence[StoredDrawing]
) -> list[Entry]:
    entries = []
    versions = []
    now = timezone.now()
    for position, (sample, drawing) in enumerate(zip(samples, drawings, strict=True)):
        entry = Entry(
            owner=owner,
            date=sample.date,
            title=sample.title,
            style_id=drawing.style_id,
            family=drawing.version.config["family"],
            source_photo_key=drawing.photo_key,
            redraws_used=sample.redraws_used,
            status=Entry.Status.READY,
            created_at=now + datetime.timedelta(microseconds=position),
        )
        versions += [
            copy_version(drawing, entry, index) for index in range(sample.redraws_used + 1)
        ]
        # PostgreSQL checks the two foreign keys at commit, so neither row has to exist yet.
        entry.current_version_id = versions[-1].id
        entries.append(entry)
    Entry.objects.bulk_create(entries)
    EntryVersion.objects.bulk_create(versions)
    return entries


def copy_version(drawing: StoredDrawing, entry: Entry, index: int) -> EntryVersion:
    return EntryVersion(
        id=uuid4(),
        entry_id=entry.id,
        index=index,
        image_key=drawing.version.image_key,
        thumbnail_key=drawing.version.thumbnail_key,
        config=drawing.version.config,
    )
