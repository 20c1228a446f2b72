from functools import cache
from uuid import uuid4

from django.utils import timezone
from PIL import Image

from common.files import store_file
from entries.images import encode_jpeg, encode_thumbnail
from entries.models import DRAWING_TIMEOUT, DrawingJob, Entry, EntryVersion, FailureCode
from entries.quota import get_period_start
from styles.models import CustomStyle, Style
from tests.factories.accounts import create_user

DRAWING_COLOR = (120, 160, 200)


@cache
def encode_photo():
    return encode_jpeg(Image.new("RGB", (120, 90), "olive"))


@cache
def encode_drawing():
    """Return the image and the thumbnail of a drawing that is DRAWING_COLOR all over."""
    image = Image.new("RGB", (1100, 1400), DRAWING_COLOR)
    return encode_jpeg(image), encode_thumbnail(image)


def create_custom_style(*, owner, description="Blue crayon, no outlines", **fields):
    return CustomStyle.objects.create(id=uuid4(), owner=owner, description=description, **fields)


def create_entry_row(*, owner=None, **fields):
    photo_key = f"photos/{uuid4()}.jpg"
    store_file(photo_key, encode_photo())
    defaults = {
        "date": timezone.now().date(),
        "style_id": None if "custom_style" in fields else "soft_wash",
        "family": "watercolor",
        "source_photo_key": photo_key,
    }
    return Entry.objects.create(owner=owner or create_user(), **(defaults | fields))


def create_job(entry, **fields):
    defaults = {
        "config": Style.objects.get(id="soft_wash").config,
        "period_start": get_period_start(entry.owner),
        "deadline": timezone.now() + DRAWING_TIMEOUT,
    }
    return DrawingJob.objects.create(entry=entry, **(defaults | fields))


def create_drawing_entry(**fields):
    """Create an entry whose job is queued but was never handed to a worker."""
    entry = create_entry_row(**fields)
    create_job(entry)
    return entry


def create_failed_entry(**fields):
    entry = create_entry_row(
        status=Entry.Status.FAILED, error_code=FailureCode.DRAWING_FAILED, **fields
    )
    create_job(entry, status=DrawingJob.Status.FAILED)
    return entry


def create_ready_entry(*, redraws_used=0, **fields):
    """Create an entry with redraws_used + 1 stored versions. No quota is charged."""
    entry = create_entry_row(status=Entry.Status.READY, redraws_used=redraws_used, **fields)
    config = Style.objects.get(id="soft_wash").config
    for index in range(redraws_used + 1):
        entry.current_version = EntryVersion.objects.create(
            entry=entry,
            index=index,
            image_key=f"drawings/{uuid4()}.jpg",
            thumbnail_key=f"thumbnails/{uuid4()}.webp",
            config=config | {"seed": index},
        )
        image, thumbnail = encode_drawing()
        store_file(entry.current_version.image_key, image)
        store_file(entry.current_version.thumbnail_key, thumbnail)
    entry.save()
    return entry
