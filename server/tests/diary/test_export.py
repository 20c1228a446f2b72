import json
import re
from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest
from asgiref.sync import async_to_sync
from django.db import connection

from accounts.models import Plan
from common.errors import StorageUnavailableError
from tests.factories.accounts import create_api_client, create_guest, create_user
from tests.factories.entries import (
    create_custom_style,
    create_failed_entry,
    create_ready_entry,
    encode_drawing,
    encode_photo,
)

pytestmark = pytest.mark.django_db

DATE = date(2027, 1, 11)


def request_export(user):
    return create_api_client(user).get("/api/v1/me/export")


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def download_archive(user):
    return ZipFile(BytesIO(read_body(request_export(user))))


def test_archive_holds_every_file_of_own_entries_only():
    user = create_user()
    create_ready_entry(owner=user, date=DATE, redraws_used=1)
    create_ready_entry(owner=user, date=DATE)
    create_failed_entry(owner=user, date=date(2027, 1, 12))
    create_failed_entry(owner=user, date=date(2027, 1, 13), source_photo_key="")
    create_ready_entry(date=date(2027, 1, 14))

    assert sorted(download_archive(user).namelist()) == [
        "diary.json",
        "drawings/2027-01-11.jpg",
        "drawings/2027-01-11_2.jpg",
        "index.html",
        "other-versions/2027-01-11_version-1.jpg",
        "photos/2027-01-11.jpg",
        "photos/2027-01-11_2.jpg",
        "photos/2027-01-12.jpg",
    ]


@pytest.mark.parametrize(("plan", "is_unchanged"), [(Plan.BASIC, True), (Plan.NONE, False)])
def test_drawing_is_watermarked_only_without_plan(plan, is_unchanged):
    entry = create_ready_entry(owner=create_user(plan=plan), date=DATE)

    drawing = download_archive(entry.owner).read("drawings/2027-01-11.jpg")

    assert (drawing == encode_drawing()[0]) == is_unchanged


def test_guest_gets_photo_without_watermark():
    entry = create_ready_entry(owner=create_guest(), date=DATE)

    assert download_archive(entry.owner).read("photos/2027-01-11.jpg") == encode_photo()


def test_json_describes_entry():
    user = create_user()
    custom_style = create_custom_style(owner=user, description="Soft blue crayon")
    create_ready_entry(owner=user, date=DATE, title="산책 🐶", custom_style=custom_style)

    [exported] = json.loads(download_archive(user).read("diary.json"))["entries"]

    expected = {
        "date": "2027-01-11",
        "title": "산책 🐶",
        "style": None,
        "custom_style": "Soft blue crayon",
        "photo": "photos/2027-01-11.jpg",
        "drawing": "drawings/2027-01-11.jpg",
    }
    assert exported.items() >= expected.items()


def test_index_page_shows_title_as_text():
    entry = create_ready_entry(title="산책 🐶 <b>&")

    assert "산책 🐶 &lt;b&gt;&amp;" in download_archive(entry.owner).read("index.html").decode()


def test_index_page_links_to_every_image():
    user = create_ready_entry(redraws_used=2).owner
    create_failed_entry(owner=user)
    archive = download_archive(user)

    links = re.findall(r'(?:href|src)="([^"]*)"', archive.read("index.html").decode())

    assert set(links) == set(archive.namelist()) - {"diary.json", "index.html"}


def test_export_is_not_cached():
    assert request_export(create_user())["Cache-Control"] == "no-store"


@pytest.mark.django_db(transaction=True)
def test_stream_holds_no_database_connection():
    user = create_ready_entry(redraws_used=1).owner

    download_archive(user)

    assert connection.connection is None


def test_unreadable_file_aborts_started_stream(media_directory):
    entry = create_ready_entry()
    response = request_export(entry.owner)
    (media_directory / entry.current_version.image_key).unlink()

    with pytest.raises(StorageUnavailableError):
        read_body(response)


def test_summary_estimates_size_beyond_its_sample():
    user = create_user(plan=Plan.BASIC)
    for _ in range(15):
        create_ready_entry(owner=user)

    assert create_api_client(user).get("/api/v1/me/export/summary").json() == {
        "entry_count": 15,
        "estimated_byte_count": 15 * (len(encode_photo()) + len(encode_drawing()[0])),
        "is_watermarked": False,
    }


def test_index_page_has_no_link_to_a_photo_that_a_redraw_refused():
    archive = download_archive(create_ready_entry(source_photo_key="", date=DATE).owner)

    links = re.findall(r'href="([^"]*)"', archive.read("index.html").decode())

    assert links == ["drawings/2027-01-11.jpg"]
