"""Canvas sizes and operations on float32 images and scalar fields.

Lengths and points are in output pixels unless a docstring says otherwise. RGB is in [0, 1].
"""

from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

# OpenCV's and NumPy's stubs lose the dtype in arithmetic, so the alias leaves it open.
FloatArray = NDArray[Any]
Mask = NDArray[np.bool_]
Size = tuple[int, int]
Window = tuple[slice, slice]

WIDTH = 1100
HEIGHT = 1400
FULL_SIZE = (WIDTH, HEIGHT)
HALF_SIZE = (WIDTH // 2, HEIGHT // 2)
QUARTER_SIZE = (WIDTH // 4, HEIGHT // 4)

MAX_SIGNED_DISTANCE = 200
BLUR_SIGMA_PER_SAMPLE = 2


def resize_field(field: FloatArray, size: Size) -> FloatArray:
    """Resize to size (width, height): area average when shrinking, bilinear when enlarging."""
    interpolation = cv2.INTER_AREA if size[0] < field.shape[1] else cv2.INTER_LINEAR
    return cv2.resize(field, size, interpolation=interpolation)


def blur_field(field: FloatArray, sigma: float) -> FloatArray:
    """Gaussian blur with sigma in pixels of field. A wide blur runs on a downsampled copy."""
    height, width = field.shape[:2]
    reduced = field
    while sigma >= 2 * BLUR_SIGMA_PER_SAMPLE and min(reduced.shape[:2]) >= 4:
        reduced = cv2.resize(reduced, (reduced.shape[1] // 2, reduced.shape[0] // 2))
        sigma /= 2
    kernel_size = 2 * round(2.5 * sigma + 0.5) + 1
    blurred = cv2.GaussianBlur(reduced, (kernel_size, kernel_size), sigma)
    return blurred if reduced is field else cv2.resize(blurred, (width, height))


def scale_channels(image: FloatArray, gain: FloatArray) -> FloatArray:
    """Multiply each channel of image by the scalar field gain, faster than broadcasting does."""
    product: FloatArray = image * cv2.merge([gain] * image.shape[2])
    return product


def blur_masked(image: FloatArray, mask: FloatArray, sigma: float) -> FloatArray:
    """Blur in which only pixels under mask contribute (Knutsson and Westin 1993)."""
    weight = mask + np.float32(1e-4)
    inverse_weight = 1 / blur_field(weight, sigma)
    if image.ndim == 2:
        return blur_field(image * weight, sigma) * inverse_weight
    return scale_channels(blur_field(scale_channels(image, weight), sigma), inverse_weight)


def smoothstep(low: float, high: float, value: FloatArray) -> FloatArray:
    """Hermite ramp from 0 at low to 1 at high. With low above high it descends."""
    fraction = np.clip((value - low) * (1 / (high - low)), 0, 1)
    ramp: FloatArray = fraction * fraction * (3 - 2 * fraction)
    return ramp


def blend_fields(first: FloatArray, second: FloatArray, weight: FloatArray) -> FloatArray:
    """Return first where the scalar field weight is 0 and second where it is 1."""
    return cv2.blendLinear(first, second, 1 - weight, weight)


def compute_signed_distance(mask: Mask) -> FloatArray:
    """Distance to the boundary of mask in pixels of mask, positive inside."""
    inside = mask.astype(np.uint8)
    inner_distance = cv2.distanceTransform(inside, cv2.DIST_L2, 3)
    outer_distance = cv2.distanceTransform(1 - inside, cv2.DIST_L2, 3)
    distance: FloatArray = inner_distance - outer_distance
    return distance.clip(-MAX_SIGNED_DISTANCE, MAX_SIGNED_DISTANCE)


def find_window(mask: Mask, margin: int) -> Window:
    """Rows and columns of the bounding box of mask, grown by margin pixels of mask."""
    left, top, width, height = cv2.boundingRect(mask.view(np.uint8))
    return (
        slice(max(top - margin, 0), min(top + height + margin, mask.shape[0])),
        slice(max(left - margin, 0), min(left + width + margin, mask.shape[1])),
    )


def double_window(window: Window) -> Window:
    """The FULL_SIZE window that covers a HALF_SIZE window."""
    rows, columns = window
    return slice(2 * rows.start, 2 * rows.stop), slice(2 * columns.start, 2 * columns.stop)


def create_pixel_grid(size: Size) -> tuple[FloatArray, FloatArray]:
    """Return the x and y coordinate of every pixel of an image of size (width, height)."""
    x, y = np.meshgrid(np.arange(size[0], dtype=np.float32), np.arange(size[1], dtype=np.float32))
    return x, y


def sample_field(field: FloatArray, points: FloatArray) -> FloatArray:
    """Nearest samples of a canvas-wide field of any resolution at (x, y) points."""
    height, width = field.shape[:2]
    x, y = (points * (width / WIDTH)).astype(np.int32).T
    samples: FloatArray = field[
        np.minimum(np.maximum(y, 0), height - 1), np.minimum(np.maximum(x, 0), width - 1)
    ]
    return samples


def convert_colors(colors: FloatArray, conversion_code: int) -> FloatArray:
    if colors.size == 0:
        return colors.astype(np.float32)
    pixels = np.asarray(colors, np.float32).reshape(1, -1, 3)
    return cv2.cvtColor(pixels, conversion_code).reshape(colors.shape)


def convert_to_lab(rgb: FloatArray) -> FloatArray:
    """Convert one color, a list of colors or an image to CIELAB with L in [0, 100]."""
    return convert_colors(rgb, cv2.COLOR_RGB2Lab)


def convert_to_rgb(lab: FloatArray) -> FloatArray:
    """Convert one color, a list of colors or an image from CIELAB, clipped to the sRGB gamut."""
    return convert_colors(lab, cv2.COLOR_Lab2RGB)


def convert_to_bytes(rgb: FloatArray) -> NDArray[np.uint8]:
    return np.asarray(cv2.convertScaleAbs(np.maximum(rgb, 0), alpha=255), np.uint8)


def parse_colors(hex_colors: str) -> FloatArray:
    """Parse whitespace-separated RRGGBB values into an (n, 3) RGB array."""
    channels = [list(bytes.fromhex(color.removeprefix("#"))) for color in hex_colors.split()]
    return np.array(channels, np.float32) / 255


def parse_color(hex_color: str) -> FloatArray:
    color: FloatArray = parse_colors(hex_color)[0]
    return color
