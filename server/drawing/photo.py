"""Decodes an uploaded file into an upright sRGB image without metadata."""

import io
import os
from typing import IO

from PIL import Image, ImageCms, ImageOps

from drawing.errors import PhotoError

# "JPEG" also opens MPO files; Pillow raises KeyError when "MPO" is listed.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_JPEG_PIXEL_COUNT = 110_000_000  # JPEG and MPO decode at a reduced size.
MAX_LONG_SIDE = 1600
SRGB_PROFILE = ImageCms.createProfile("sRGB")

# Pillow warns from 89 megapixels by default, which is below MAX_JPEG_PIXEL_COUNT.
Image.MAX_IMAGE_PIXELS = MAX_JPEG_PIXEL_COUNT


def load_photo(file: IO[bytes]) -> Image.Image:
    """Return an RGB image whose long side is at most MAX_LONG_SIDE, or raise PhotoError."""
    byte_count = file.seek(0, os.SEEK_END)
    if byte_count > MAX_FILE_BYTES:
        raise PhotoError("photo_too_large", f"byte_count={byte_count} exceeds {MAX_FILE_BYTES}")
    file.seek(0)
    try:
        image = decode_image(file)
    except Image.DecompressionBombError as error:
        raise PhotoError("photo_too_many_pixels", str(error)) from error
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        raise PhotoError("photo_unreadable", f"decoding failed: {error}") from error
    profile = image.info.get("icc_profile")
    image = flatten_image(image)
    image.thumbnail((MAX_LONG_SIDE, MAX_LONG_SIDE), Image.Resampling.LANCZOS)
    image = convert_to_srgb(image, profile)
    image.info.clear()
    return image


def decode_image(file: IO[bytes]) -> Image.Image:
    """Decode the first frame and apply its EXIF orientation."""
    image = Image.open(file, formats=ACCEPTED_FORMATS)
    pixel_count = image.width * image.height
    limit = MAX_JPEG_PIXEL_COUNT if image.format in ("JPEG", "MPO") else MAX_PIXEL_COUNT
    if pixel_count > limit:
        raise PhotoError("photo_too_many_pixels", f"pixel_count={pixel_count} exceeds {limit}")
    scale = MAX_LONG_SIDE / max(image.size)
    image.draft(None, (max(int(image.width * scale), 1), max(int(image.height * scale), 1)))
    image.load()
    return ImageOps.exif_transpose(image)


def flatten_image(image: Image.Image) -> Image.Image:
    """Return an opaque 8-bit image in mode L, RGB or CMYK. Transparent areas become white."""
    if image.mode.startswith("I"):
        # convert() clips 16-bit values to 255 instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        white = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(white, image.convert("RGBA")).convert("RGB")
    return image if image.mode in ("L", "RGB", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, profile: bytes | None) -> Image.Image:
    """Apply the ICC profile. An image with no usable profile is assumed to be sRGB."""
    if not profile:
        return image.convert("RGB")
    try:
        converted = ImageCms.profileToProfile(
            image, io.BytesIO(profile), SRGB_PROFILE, outputMode="RGB"
        )
    except ImageCms.PyCMSError:
        converted = None
    return converted or image.convert("RGB")
