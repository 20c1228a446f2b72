from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageChops, ImageOps, ImageStat

from accounts.models import Plan
from common.files import delete_due_files, read_file
from entries.images import encode_image
from entries.models import DrawingJob, Entry
from tests.entries.requests import (
    draw_entry,
    get_error,
    get_remaining_counts,
    post_entry,
    run_queued_jobs,
)
from tests.factories.accounts import create_api_client, create_guest, create_user
from tests.factories.entries import create_drawing_entry, create_ready_entry, encode_photo

pytestmark = pytest.mark.django_db

# For each EXIF orientation, the transposition that turns an upright image into the stored one.
STORED_TRANSPOSITIONS = {
    1: None,
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def open_stored_photo(response):
    entry = Entry.objects.get(id=response.data["id"])
    return Image.open(BytesIO(read_file(entry.source_photo_key)))


def test_upload_returns_a_drawing_entry_with_its_active_job(client):
    response = post_entry(client, title="Walk home")

    assert response.status_code == 201
    assert (response.data["status"], response.data["title"]) == ("drawing", "Walk home")
    assert response.data["active_job_id"] == str(DrawingJob.objects.get().id)


def test_upload_reaches_the_worker_after_commit(client, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        post_entry(client)

    assert Entry.objects.get().status == Entry.Status.READY


def test_resent_upload_makes_one_entry_and_one_charge(client):
    entry_id = uuid4()
    draw_entry(client, id=entry_id)

    response = post_entry(client, id=entry_id)
    run_queued_jobs()

    assert (response.status_code, response.data["status"]) == (201, "ready")
    assert DrawingJob.objects.count() == 1
    assert get_remaining_counts(client) == (3, 0)


def test_upload_with_the_entry_id_of_another_user_is_not_found(client):
    other_entry = create_ready_entry()

    assert get_error(post_entry(client, id=other_entry.id)) == (404, "not_found")


@pytest.mark.parametrize(
    ("photo", "expected_error"),
    [
        pytest.param(encode_photo()[:-150], (400, "photo_unreadable"), id="truncated"),
        pytest.param(b"", (400, "photo_unreadable"), id="empty"),
        pytest.param(b"%PDF-1.7 not a photo", (400, "photo_unreadable"), id="not an image"),
        pytest.param(bytes(20 * 1024 * 1024 + 1), (413, "photo_too_large"), id="over 20 MB"),
        pytest.param(
            encode_image(Image.new("1", (6000, 5000)), "PNG"),
            (413, "photo_too_many_pixels"),
            id="30 megapixel PNG",
        ),
    ],
)
def test_bad_photo_is_refused_without_charge_or_file(
    client, list_stored_keys, photo, expected_error
):
    response = post_entry(client, photo=photo)

    assert get_error(response) == expected_error
    assert get_remaining_counts(client) == (4, 0)
    assert list_stored_keys() == set()


def test_upload_refused_for_quota_leaves_no_file(list_stored_keys):
    client = create_api_client(create_guest(free_drawing_used=True))

    response = post_entry(client)
    delete_due_files()

    assert get_error(response) == (403, "quota_exceeded")
    assert list_stored_keys() == set()


@pytest.mark.parametrize("orientation", STORED_TRANSPOSITIONS)
def test_photo_is_stored_upright_for_every_exif_orientation(client, orientation):
    upright_photo = ImageOps.expand(Image.new("RGB", (40, 20), "red"), (0, 0, 80, 60), "blue")
    transposition = STORED_TRANSPOSITIONS[orientation]
    pixels = upright_photo if transposition is None else upright_photo.transpose(transposition)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    response = post_entry(client, photo=encode_image(pixels, "JPEG", exif=exif))

    stored_photo = open_stored_photo(response)
    assert stored_photo.size == upright_photo.size
    assert max(ImageStat.Stat(ImageChops.difference(stored_photo, upright_photo)).mean) < 5


def test_stored_photo_has_no_metadata(client):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    photo = encode_image(Image.new("RGB", (64, 64)), "JPEG", exif=exif, comment="at home")

    stored_photo = open_stored_photo(post_entry(client, photo=photo))

    assert not stored_photo.getexif()
    assert "comment" not in stored_photo.info


@pytest.mark.parametrize(
    ("utc_time", "date", "expected_status"),
    [
        pytest.param((10, 15, 10), "2027-01-11", 201, id="00:10 in Seoul"),
        pytest.param((12, 12, 2), "2027-01-11", 201, id="00:02 the next day at UTC-12"),
        pytest.param((12, 13, 1), "2027-01-11", 400, id="an hour after the date ended everywhere"),
        pytest.param((10, 8, 59), "2027-01-11", 400, id="an hour before it begins anywhere"),
    ],
)
def test_date_must_be_today_somewhere(time_machine, utc_time, date, expected_status):
    time_machine.move_to(datetime(2027, 1, *utc_time, tzinfo=UTC))
    client = create_api_client(create_user(plan=Plan.BASIC))

    response = post_entry(client, date=date)

    assert response.status_code == expected_status
    assert response.data.get("date", response.data.get("code")) in (date, "date_not_today")


def test_title_limit_counts_user_perceived_characters(client):
    family_emoji = "👨‍👩‍👧‍👦"

    assert post_entry(client, title=family_emoji * 40).data["title"] == family_emoji * 40
    assert post_entry(client, title="a" * 41).data["fields"] == {"title": ["max_length"]}


def test_pasted_title_becomes_one_line(client):
    assert post_entry(client, title="  Walk\r\n home ").data["title"] == "Walk home"


def test_invisible_title_is_blank(client):
    assert post_entry(client, title="\u200b").data["title"] == ""


def test_unknown_style_is_invalid_input(client):
    response = post_entry(client, style_id="no_such_style")

    assert response.data["fields"] == {"style_id": ["does_not_exist"]}


def test_upload_with_both_kinds_of_style_is_invalid_input(client):
    response = post_entry(client, style_id="soft_wash", custom_style_id=uuid4())

    assert get_error(response) == (400, "invalid_input")


def test_backlog_is_refused_with_queue_full_and_no_entry(client, user, settings):
    settings.MAX_ACTIVE_DRAWING_JOBS = 1
    create_drawing_entry()

    assert get_error(post_entry(client)) == (503, "queue_full")
    assert not user.entries.exists()


def test_drawing_attempts_are_rate_limited(client, settings):
    _, window = settings.RATE_LIMITS["drawing_attempt"]
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "drawing_attempt": (1, window * 10_000)}
    post_entry(client)

    assert get_error(post_entry(client)) == (429, "rate_limited")
