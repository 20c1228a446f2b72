"""Downscaling of photos."""

import cv2

from drawing.fields import FloatArray, Size

MAX_BILINEAR_RATIO = 1.5  # Up to this reduction, bilinear sampling shows no aliasing.


def shrink_image(image: FloatArray, size: Size) -> FloatArray:
    """Resize without aliasing. Halving first is several times faster than one INTER_AREA pass."""
    while image.shape[1] >= 2 * size[0] and image.shape[0] >= 2 * size[1]:
        image = cv2.resize(image, (image.shape[1] // 2, image.shape[0] // 2))
    ratio = max(image.shape[1] / size[0], image.shape[0] / size[1])
    interpolation = cv2.INTER_LINEAR if ratio <= MAX_BILINEAR_RATIO else cv2.INTER_AREA
    return cv2.resize(image, size, interpolation=interpolation)


def limit_long_side(image: FloatArray, long_side: int) -> FloatArray:
    """Shrink image until neither side exceeds long_side. A smaller image is returned as it is."""
    height, width = image.shape[:2]
    scale = long_side / max(height, width)
    if scale >= 1:
        return image
    return shrink_image(image, (max(round(width * scale), 1), max(round(height * scale), 1)))
