from uuid import uuid4

from common.files import store_file
from drawing.config import DrawingResult
from entries.images import encode_jpeg, encode_thumbnail
from entries.models import Entry, EntryVersion
from entries.signals import entry_changed


def store_version_files(result: DrawingResult) -> EntryVersion:
    """Store the drawing and its thumbnail, and return an unsaved version that names them."""
    version_id = uuid4()
    version = EntryVersion(
        id=version_id,
        image_key=f"drawings/{version_id}.jpg",
        thumbnail_key=f"thumbnails/{version_id}.webp",
        config=result.config.to_dict(),
    )
    store_file(version.image_key, encode_jpeg(result.image))
    store_file(version.thumbnail_key, encode_thumbnail(result.image))
    return version


def add_version(entry: Entry, version: EntryVersion) -> None:
    """Save version as the entry's next and current one. The caller holds the entry's lock."""
    version.entry = entry
    version.index = entry.versions.count()
    version.save()
    entry.status = Entry.Status.READY
    entry.redraws_used = version.index
    entry.show_version(version)
    entry.save()
    entry_changed.send(Entry, entry=entry)
