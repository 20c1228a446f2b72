"""Glazes a face from the photo as level sets, because brush marks would distort the likeness."""

from typing import NamedTuple

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    FloatArray,
    Window,
    blend_fields,
    blur_field,
    blur_masked,
    find_window,
    resize_field,
    scale_channels,
)
from drawing.media.watercolor.deposition import SOFTNESS_CHANNEL, Brush
from drawing.media.watercolor.glazes import compute_glaze_fraction
from drawing.media.watercolor.painting import Painting
from drawing.media.watercolor.pigment import compute_gray
from drawing.raster import blend_layer, grow_mask


class SkinGlaze(NamedTuple):
    threshold: float
    """Missing density from which the glaze is applied."""
    strength: float
    warmth: float
    """How far its color is pulled toward SKIN_SHADOW."""
    sharpness: float
    """How closely its color follows the features."""


SKIN_GLAZES = (
    SkinGlaze(threshold=0.12, strength=0.72, warmth=0.4, sharpness=0.5),
    SkinGlaze(threshold=0.2, strength=0.84, warmth=0.25, sharpness=0.75),
    SkinGlaze(threshold=0.32, strength=0.96, warmth=0.1, sharpness=1.0),
)
SKIN_BRUSH = Brush(wobble=2.2, wetness=0.5, edge_darkening=0.85, turbulence=0.25)
SKIN_SOFTNESS = 2.2
# RGB density per unit of gray. A neutral shadow on skin looks dirty.
SKIN_SHADOW = np.array([0.6, 1.15, 1.3], np.float32)
# Smaller isolated shapes on skin, in half-size pixels, look like blemishes.
MIN_SKIN_SHAPE_AREA = 260
FAR_OUTSIDE = -40


def compute_level_set_distance(level: FloatArray) -> FloatArray:
    """First-order signed distance in output pixels to the contour where level is 1."""
    slope = cv2.magnitude(cv2.Sobel(level, -1, 1, 0), cv2.Sobel(level, -1, 0, 1)) / 16
    distance: FloatArray = np.clip((level - 1) / (blur_field(slope, 1.5) + 0.02), FAR_OUTSIDE, 20)
    return distance


def remove_blemishes(distance: FloatArray, bare_skin: FloatArray, features: FloatArray) -> None:
    _, components, statistics, _ = cv2.connectedComponentsWithStats((distance > 0).view(np.uint8))
    areas = statistics[:, cv2.CC_STAT_AREA][np.asarray(components, np.int32)]
    is_near_small = grow_mask((areas < MIN_SKIN_SHAPE_AREA).view(np.uint8), 3) > 0
    distance[is_near_small & (bare_skin > 0.5) & (features < 0.3)] = FAR_OUTSIDE


def paint_skin_glaze(
    painting: Painting, glaze: SkinGlaze, limit: FloatArray, window: Window
) -> None:
    """Apply glaze in window, within the signed distance limit."""
    bare_skin, features = painting.reference.bare_skin[window], painting.reference.features[window]
    missing = painting.measure_missing_density(window)
    gray = compute_gray(missing)
    smooth = blend_fields(blur_field(gray, 1.4), blur_field(gray, 3), bare_skin)
    level = blend_fields(smooth, blur_field(gray, 0.6), features) / (0.85 * glaze.threshold)
    distance = np.minimum(compute_level_set_distance(level), limit)
    remove_blemishes(distance, bare_skin, features)

    missing = scale_channels(missing, compute_glaze_fraction(gray, glaze.threshold))
    mask = (distance > 0).astype(np.float32)
    broad, fine = blur_masked(missing, mask, 7), blur_masked(missing, mask, 2)
    pigment = blend_fields(broad, fine, glaze.sharpness * features)
    warm = compute_gray(pigment)[..., None] * SKIN_SHADOW
    pigment = blend_fields(pigment, warm, glaze.warmth * bare_skin)
    painting.add_wash(distance, glaze.strength * pigment, window, SKIN_BRUSH)


def paint_skin_glazes(painting: Painting) -> None:
    reference = painting.reference
    # The glazes continue into the hair, so that they leave no seam at the hairline.
    area = blur_field(grow_mask(reference.skin * (1 - reference.drawn_skin), 5), 2) * reference.head
    if area.max() < 0.5:
        return
    window = find_window(area > 0.1, 8)
    limit = np.minimum(40 * (area[window] - 0.4), reference.border[window])
    plain_skin = (reference.bare_skin * (1 - reference.features))[window]
    painting.sheet.controls[window][..., SOFTNESS_CHANNEL] = SKIN_SOFTNESS * plain_skin
    # The same step in lightness is a larger step in density on darker skin.
    skin_density = np.average(compute_gray(painting.target[window]), weights=plain_skin + 1e-6)
    step_gain = float(np.interp(skin_density, (0.3, 1.2), (0.72, 1.1)))
    for glaze in SKIN_GLAZES:
        scaled = glaze._replace(threshold=step_gain * glaze.threshold)
        paint_skin_glaze(painting, scaled, limit, window)


def refine_likeness(painting: Painting) -> None:
    """Correct the faces toward their target, as far as the config emphasizes them."""
    reference = painting.reference
    if reference.config.face_emphasis > 0:
        weight = reference.config.face_emphasis * blur_field(reference.scene.face_mask, 2)
        target = resize_field(painting.target, FULL_SIZE)
        blend_layer(painting.sheet.density, target, resize_field(weight, FULL_SIZE))
