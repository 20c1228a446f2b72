"""Later layers: brush marks wherever the paper still lacks pigment, from broad to fine."""

import cv2
import numpy as np

from drawing.fields import (
    HALF_SIZE,
    QUARTER_SIZE,
    FloatArray,
    Mask,
    blend_fields,
    blur_field,
    resize_field,
    scale_channels,
    smoothstep,
)
from drawing.media.watercolor.marks import cover_with_marks
from drawing.media.watercolor.painting import Painting, compute_shape_distance
from drawing.media.watercolor.pigment import compute_gray

# Radius of the marks of each glaze, by the number of glazes.
MARK_RADII = {0: (), 1: (12,), 2: (12, 7), 3: (15, 10, 6)}
# One glaze adds at most this multiple of its threshold.
MAX_GLAZE_RATIO = 2.4


def compute_glaze_fraction(missing_gray: FloatArray, threshold: float) -> FloatArray:
    """The fraction of the missing density that one glaze may add."""
    fraction: FloatArray = np.minimum(MAX_GLAZE_RATIO * threshold / (missing_gray + 1e-3), 1)
    return fraction


def exclude_skin(distance: FloatArray, skin: FloatArray) -> FloatArray:
    """End the area of the signed distance at faces and necks, which have their own glazes."""
    skin_distance = np.where(skin < 0.01, distance, 60 * (0.5 - blur_field(skin, 3)))
    limited: FloatArray = np.minimum(distance, skin_distance)
    return limited


def mix_glaze_pigment(missing: FloatArray, fraction: FloatArray, mask: Mask) -> FloatArray:
    """The local mean over mask of that fraction of the missing density."""
    weight = blur_field(resize_field(mask.astype(np.float32), QUARTER_SIZE), 3.2) + 1e-4
    total = blur_field(resize_field(scale_channels(missing, mask * fraction), QUARTER_SIZE), 3.2)
    return resize_field(scale_channels(total, 1 / weight), HALF_SIZE)


def paint_glaze(painting: Painting, limit: FloatArray, threshold: float, radius: float) -> None:
    """Cover the shapes, within the signed distance limit, that lack more than threshold."""
    reference = painting.reference
    missing = painting.measure_missing_density()
    gray = compute_gray(missing)
    sharpness = smoothstep(0.3, 0.6, reference.importance)
    smooth = blend_fields(blur_field(gray, 3), blur_field(gray, 1.4), sharpness)
    level = smooth / (threshold * (1.15 - 0.25 * reference.importance))
    marks = cover_with_marks((level > 0.95) & (limit > 6), reference.flow, radius, painting.rng)
    shapes = cv2.medianBlur(((marks & (level > 0.3)) | (level > 1.6)).view(np.uint8), 5) > 0
    # A broad glaze is thinner, which leaves room for the finer ones.
    fraction = compute_glaze_fraction(gray, threshold) * (1.1 - 0.025 * radius)
    pigment = mix_glaze_pigment(missing, fraction, shapes & (level > 0.8))
    painting.add_wash(np.minimum(compute_shape_distance(shapes), limit), pigment)


def paint_glazes(painting: Painting, border: FloatArray) -> None:
    reference, thresholds = painting.reference, painting.technique.glaze_thresholds
    coarseness = 2 ** (1.2 * (0.5 - reference.config.detail))
    limit = exclude_skin(border, reference.skin)
    for threshold, radius in zip(thresholds, MARK_RADII[len(thresholds)], strict=True):
        paint_glaze(painting, limit, threshold * coarseness, radius * coarseness)
