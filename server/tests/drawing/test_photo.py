import io

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageCms

from drawing.errors import PhotoError
from drawing.photo import MAX_FILE_BYTES, load_photo

RED = (200, 30, 30)
BLUE = (30, 30, 200)
# The transposition that turns an upright image into the pixels stored under each EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_image():
    """Blue, with a red top left quarter."""
    image = Image.new("RGB", (80, 48), BLUE)
    image.paste(RED, (0, 0, 40, 24))
    return image


def encode_image(image, image_format, **options):
    file = io.BytesIO()
    image.save(file, image_format, **options)
    return file


def get_error_code(file):
    with pytest.raises(PhotoError) as error:
        load_photo(file)
    return error.value.code


def assert_is_upright(photo):
    assert (photo.mode, photo.size) == ("RGB", (80, 48))
    assert photo.getpixel((10, 10)) == pytest.approx(RED, abs=8)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "GIF"])
def test_accepted_format_keeps_its_colors(image_format):
    assert_is_upright(load_photo(encode_image(create_image(), image_format)))


@pytest.mark.parametrize("image_format", ["MPO", "GIF", "WEBP"])
def test_first_of_several_frames_is_used(image_format):
    frames = [Image.new("RGB", (80, 48), "green")]

    file = encode_image(create_image(), image_format, save_all=True, append_images=frames)

    assert_is_upright(load_photo(file))


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_exif_orientation_is_applied(orientation, transposition):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    file = encode_image(create_image().transpose(transposition), "JPEG", exif=exif)

    assert_is_upright(load_photo(file))


def test_cmyk_becomes_rgb():
    assert_is_upright(load_photo(encode_image(create_image().convert("CMYK"), "JPEG")))


def test_color_profile_is_applied():
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    # Exchanging two primaries' tags gives a profile in which stored red means blue.
    swapped = srgb.replace(b"rXYZ", b"----").replace(b"bXYZ", b"rXYZ").replace(b"----", b"bXYZ")

    photo = load_photo(encode_image(create_image(), "PNG", icc_profile=swapped))

    assert photo.getpixel((10, 10)) == pytest.approx(BLUE, abs=3)


def test_corrupt_color_profile_is_ignored():
    assert_is_upright(load_photo(encode_image(create_image(), "JPEG", icc_profile=b"corrupt")))


def test_transparency_becomes_white():
    photo = load_photo(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_grayscale_is_scaled():
    image = Image.fromarray(np.full((8, 8), 100 * 257, np.uint16))

    assert load_photo(encode_image(image, "PNG")).getpixel((0, 0)) == (100, 100, 100)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"

    photo = load_photo(encode_image(create_image(), "JPEG", exif=exif, comment="private"))

    assert (photo.info, dict(photo.getexif())) == ({}, {})


def test_long_side_is_limited_to_1600():
    assert load_photo(encode_image(Image.new("RGB", (4000, 1000)), "JPEG")).size == (1600, 400)


def test_jpeg_above_the_limit_of_other_formats_is_accepted():
    assert load_photo(encode_image(Image.new("L", (6000, 4500)), "JPEG")).size == (1600, 1200)


@pytest.mark.parametrize("size", [(5001, 5000), (16000, 16000)])
def test_too_many_pixels_are_refused(size):
    assert get_error_code(encode_image(Image.new("1", size), "PNG")) == "photo_too_many_pixels"


def test_oversized_file_is_refused():
    assert get_error_code(io.BytesIO(bytes(MAX_FILE_BYTES + 1))) == "photo_too_large"


@pytest.mark.parametrize("content", [b"", b"not an image"])
def test_file_that_is_not_an_image_is_unreadable(content):
    assert get_error_code(io.BytesIO(content)) == "photo_unreadable"


def test_unlisted_format_is_unreadable():
    assert get_error_code(encode_image(create_image(), "TIFF")) == "photo_unreadable"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "GIF"])
def test_truncated_file_is_unreadable(image_format):
    content = encode_image(Image.effect_noise((200, 200), 60), image_format).getvalue()

    assert get_error_code(io.BytesIO(content[: len(content) // 2])) == "photo_unreadable"
