"""Encoding of the stored images: source photo, drawing and thumbnail."""

from io import BytesIO
from typing import Any

from PIL import Image

MAX_THUMBNAIL_BYTES = 40_000
THUMBNAIL_WIDTH = 440
THUMBNAIL_QUALITIES = (78, 62, 46)


def encode_image(image: Image.Image, image_format: str, **options: Any) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_jpeg(image: Image.Image, *, quality: int = 90, dpi: int = 72) -> bytes:
    """Encode without chroma subsampling, which would blur thin colored lines."""
    return encode_image(image, "JPEG", quality=quality, subsampling=0, dpi=(dpi, dpi))


def resize_to_width(image: Image.Image, width: int) -> Image.Image:
    height = round(image.height * width / image.width)
    return image.resize((width, height), Image.Resampling.LANCZOS, reducing_gap=2)


def encode_thumbnail(image: Image.Image, width: int = THUMBNAIL_WIDTH) -> bytes:
    """Return a WebP of at most MAX_THUMBNAIL_BYTES, lowering the quality and then the width."""
    thumbnail = resize_to_width(image, width)
    for quality in THUMBNAIL_QUALITIES:
        content = encode_image(thumbnail, "WEBP", quality=quality, method=2)
        if len(content) <= MAX_THUMBNAIL_BYTES:
            return content
    return encode_thumbnail(image, width * 4 // 5)
