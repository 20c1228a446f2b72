"""Copies for saving and printing. The watermark exists only in these, never in stored images."""

from enum import StrEnum
from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image

from accounts.models import Plan, User
from common.files import read_file
from entries.images import encode_jpeg, resize_to_width
from entries.models import EntryVersion

WATERMARK_PATH = Path(__file__).parent / "assets" / "watermark.png"
WATERMARK_WIDTH_RATIO = 0.3
WATERMARK_MARGIN_RATIO = 0.035
# A card's drawing is 49 mm wide, so this width gives 313 dots per inch.
PRINT_WIDTH = 605
PRINT_DPI = 300


class ExportSize(StrEnum):
    FULL = "full"
    PRINT = "print"


def needs_watermark(user: User) -> bool:
    return user.active_plan == Plan.NONE


def render_export(
    version: EntryVersion, *, is_watermarked: bool, size: ExportSize = ExportSize.FULL
) -> bytes:
    """Return the drawing of version as a JPEG."""
    content = read_file(version.image_key)
    if size == ExportSize.FULL and not is_watermarked:
        return content
    image: Image.Image = Image.open(BytesIO(content))
    if size == ExportSize.PRINT:
        image = resize_to_width(image, PRINT_WIDTH)
    if is_watermarked:
        stamp_watermark(image)
    return encode_jpeg(image, dpi=PRINT_DPI)


def stamp_watermark(image: Image.Image) -> None:
    """Paste the watermark into the bottom right corner of image."""
    watermark = load_watermark(round(image.width * WATERMARK_WIDTH_RATIO))
    margin = round(image.width * WATERMARK_MARGIN_RATIO)
    position = (image.width - watermark.width - margin, image.height - watermark.height - margin)
    image.paste(watermark, position, mask=watermark)


@cache
def load_watermark(width: int) -> Image.Image:
    with Image.open(WATERMARK_PATH) as watermark:
        return resize_to_width(watermark.convert("RGBA"), width)
