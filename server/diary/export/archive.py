"""The diary's ZIP, generated one file at a time and never stored."""

import json
from collections.abc import Iterator
from dataclasses import asdict

from django.core.serializers.json import DjangoJSONEncoder
from django.template.loader import render_to_string
from zipstream import ZipStream

from common.files import read_file
from diary.export.manifest import describe_entries
from entries.exports import ExportSize, render_export
from entries.models import Entry


def generate_files(entries: list[Entry], *, is_watermarked: bool) -> Iterator[tuple[str, bytes]]:
    """Yield the path and content of each file. entries come from load_entries; no query runs."""
    exported_entries = describe_entries(entries)
    for entry, exported in zip(entries, exported_entries, strict=True):
        if exported.photo:
            yield exported.photo, read_file(entry.source_photo_key)
        for version, exported_version in zip(entry.versions.all(), exported.versions, strict=True):
            image = render_export(version, is_watermarked=is_watermarked, size=ExportSize.FULL)
            yield exported_version.drawing, image

    document = {"entries": [asdict(exported) for exported in exported_entries]}
    text = json.dumps(document, cls=DjangoJSONEncoder, ensure_ascii=False, indent=2)
    yield "diary.json", text.encode()
    page = render_to_string("diary/export_index.html", {"entries": exported_entries[::-1]})
    yield "index.html", page.encode()


def generate_archive(entries: list[Entry], *, is_watermarked: bool) -> Iterator[bytes]:
    """Yield the ZIP in one chunk per file. Nothing is compressed, because JPEG does not shrink."""
    archive = ZipStream()
    for path, content in generate_files(entries, is_watermarked=is_watermarked):
        archive.add(content, path)
        yield b"".join(archive.all_files())
    yield b"".join(archive.footer())
