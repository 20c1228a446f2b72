from io import BytesIO
from random import Random

import pytest
from PIL import Image, ImageChops

from common.files import read_file
from entries.images import MAX_THUMBNAIL_BYTES, encode_thumbnail
from tests.entries.requests import get_entry, get_error
from tests.factories.accounts import create_api_client, create_guest
from tests.factories.entries import DRAWING_COLOR, create_drawing_entry, create_ready_entry

pytestmark = pytest.mark.django_db


def open_image(response):
    return Image.open(BytesIO(response.content))


def has_watermark(image):
    """The factory's drawing is one flat color, so any clear difference is the watermark."""
    difference = ImageChops.difference(image, Image.new("RGB", image.size, DRAWING_COLOR))
    return difference.convert("L").getextrema()[1] > 30


@pytest.mark.parametrize("field", ["image_url", "thumbnail_url"])
def test_version_images_are_privately_cacheable(client, user, field):
    entry = get_entry(client, create_ready_entry(owner=user).id)

    response = client.get(entry[field])

    assert response["Cache-Control"] == "private, max-age=31536000, immutable"


def test_thumbnail_of_pure_noise_stays_within_the_size_limit():
    noise = Image.frombytes("RGB", (440, 560), Random(0).randbytes(440 * 560 * 3))

    assert len(encode_thumbnail(noise)) <= MAX_THUMBNAIL_BYTES


def test_export_of_a_subscriber_is_the_stored_drawing(client, user):
    entry = create_ready_entry(owner=user)

    response = client.get(f"/api/v1/entries/{entry.id}/export")

    assert response.content == read_file(entry.current_version.image_key)
    assert response["Cache-Control"] == "no-store"


@pytest.mark.parametrize("size", ["full", "print"])
def test_export_without_a_plan_is_watermarked(size):
    entry = create_ready_entry(owner=create_guest())

    response = create_api_client(entry.owner).get(f"/api/v1/entries/{entry.id}/export?size={size}")

    assert has_watermark(open_image(response))


def test_card_image_without_a_plan_has_no_watermark():
    entry = create_ready_entry(owner=create_guest())
    client = create_api_client(entry.owner)

    response = client.get(get_entry(client, entry.id)["image_url"])

    assert not has_watermark(open_image(response))


def test_print_export_has_300_dpi_at_card_size(client, user):
    entry = create_ready_entry(owner=user)

    image = open_image(client.get(f"/api/v1/entries/{entry.id}/export?size=print"))

    assert image.format == "JPEG"
    assert image.width / (49 / 25.4) >= 300


def test_unfinished_entry_has_no_export(client, user):
    entry = create_drawing_entry(owner=user)

    assert get_error(client.get(f"/api/v1/entries/{entry.id}/export")) == (409, "entry_not_ready")
