"""Later layers: brush marks wherever the paper still lacks pigment, from broad to fine."""

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    QUARTER_SIZE,
    FloatArray,
    blend_fields,
    blur_field,
    blur_masked,
    find_window,
    resize_field,
    sample_field,
    scale_channels,
    smoothstep,
)
from drawing.flow import sample_seeds
from drawing.media.watercolor.deposition import SOFTNESS_CHANNEL, Brush
from drawing.media.watercolor.marks import build_brush_marks, compute_mark_angles, cover_with_marks
from drawing.media.watercolor.painting import Painting, compute_shape_distance
from drawing.media.watercolor.pigment import HUE_DRIFT_AXES, compute_gray
from drawing.painting.reference import Reference
from drawing.raster import blend_layer, grow_mask, paint_polygons, rasterize_mask

MARK_RADII = (15, 10, 6)
# RGB density per unit of gray. A neutral shadow on skin looks dirty.
SKIN_SHADOW = np.array([0.6, 1.15, 1.3], np.float32)
SKIN_SHADOW_WEIGHTS = (0.4, 0.25, 0.1)
SKIN_THRESHOLDS = np.array([0.12, 0.2, 0.32])
# Smaller isolated shapes on skin, in half-size pixels, look like blemishes.
MIN_SKIN_SHAPE_AREA = 260
SKIN_SOFTNESS = 2.2
FAR_OUTSIDE = -40
# Each layer of dabs: its radius relative to the technique's, and the missing density it needs.
DAB_LAYERS = ((1.0, 0.03), (0.75, 0.17), (0.45, 0.22))


def compute_level_set_distance(level: FloatArray) -> FloatArray:
    """First-order signed distance in output pixels to the contour where level is 1."""
    slope = cv2.magnitude(cv2.Sobel(level, -1, 1, 0), cv2.Sobel(level, -1, 0, 1)) / 16
    distance: FloatArray = np.clip((level - 1) / (blur_field(slope, 1.5) + 0.02), FAR_OUTSIDE, 20)
    return distance


def remove_blemishes(distance: FloatArray, bare_skin: FloatArray, features: FloatArray) -> None:
    _, components, statistics, _ = cv2.connectedComponentsWithStats((distance > 0).view(np.uint8))
    is_small = (statistics[:, cv2.CC_STAT_AREA] < MIN_SKIN_SHAPE_AREA)[
        np.asarray(components, np.int32)
    ]
    is_near_small = cv2.dilate(is_small.view(np.uint8), np.ones((7, 7), np.uint8)) > 0
    distance[is_near_small & (bare_skin > 0.5) & (features < 0.3)] = FAR_OUTSIDE


def paint_skin_glazes(painting: Painting) -> None:
    """Shadows and features as level sets, because brush marks would distort the likeness."""
    reference = painting.reference
    # The glazes continue into the hair, so that they leave no seam at the hairline.
    area = blur_field(grow_mask(reference.skin * (1 - reference.drawn_skin), 5), 2) * reference.head
    if area.max() < 0.5:
        return
    window = find_window(area > 0.1, 8)
    bare_skin, features = reference.bare_skin[window], reference.features[window]
    inside = np.minimum(40 * (area[window] - 0.4), reference.border[window])
    painting.sheet.controls[window][..., SOFTNESS_CHANNEL] = (
        SKIN_SOFTNESS * bare_skin * (1 - features)
    )
    brush = Brush(wobble=2.2, wetness=0.5, edge_darkening=0.85, turbulence=0.25)
    # The same step in lightness is a larger step in density on darker skin.
    skin_density = cv2.mean(
        compute_gray(painting.target[window]), (bare_skin > 0.5).view(np.uint8)
    )[0]
    thresholds = SKIN_THRESHOLDS * np.float32(np.interp(skin_density, (0.3, 1.2), (0.72, 1.1)))
    for index, threshold in enumerate(thresholds.tolist()):
        missing = painting.measure_missing_density(window)
        gray = compute_gray(missing)
        smooth = blend_fields(blur_field(gray, 1.4), blur_field(gray, 3), bare_skin)
        level = blend_fields(smooth, blur_field(gray, 0.6), features) / (0.85 * threshold)
        distance = np.minimum(compute_level_set_distance(level), inside)
        remove_blemishes(distance, bare_skin, features)
        missing = scale_channels(missing, np.minimum(2.4 * threshold / (gray + 1e-3), 1))
        mask = (distance > 0).astype(np.float32)
        broad, fine = blur_masked(missing, mask, 7), blur_masked(missing, mask, 2)
        pigment = blend_fields(broad, fine, features * (0.5 + 0.25 * index))
        warm = compute_gray(pigment)[..., None] * SKIN_SHADOW
        pigment = blend_fields(pigment, warm, SKIN_SHADOW_WEIGHTS[index] * bare_skin)
        painting.add_wash(distance, pigment * (0.72 + 0.12 * index), window, brush)


def refine_likeness(painting: Painting) -> None:
    """Correct the faces toward their target, as far as the config emphasizes them."""
    reference = painting.reference
    if reference.config.face_emphasis > 0:
        weight = reference.config.face_emphasis * blur_field(reference.scene.face_mask, 2)
        target = resize_field(painting.target, FULL_SIZE)
        blend_layer(painting.sheet.density, target, resize_field(weight, FULL_SIZE))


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
    weight = (shapes & (level > 0.8)) * np.minimum(2.4 * threshold / (gray + 1e-3), 1)
    mask = resize_field((shapes & (level > 0.8)).astype(np.float32), QUARTER_SIZE) + 1e-4
    weighted = blur_field(resize_field(scale_channels(missing, weight), QUARTER_SIZE), 3.2)
    pigment = scale_channels(weighted, (1.1 - 0.025 * radius) / blur_field(mask, 3.2))
    distance = np.minimum(compute_shape_distance(shapes), limit)
    painting.add_wash(distance, resize_field(pigment, HALF_SIZE))


def limit_to_unpainted_skin(reference: Reference, border: FloatArray) -> FloatArray:
    """border, but ending at faces and necks, which have their own glazes."""
    return np.minimum(
        border, 60 * (0.5 - blur_field(reference.skin, 3)) + 200 * (reference.skin < 0.01)
    )


def paint_glazes(painting: Painting, border: FloatArray) -> None:
    reference, thresholds = painting.reference, painting.technique.glaze_thresholds
    coarseness = 2 ** (1.2 * (0.5 - reference.config.detail))
    limit = limit_to_unpainted_skin(reference, border)
    radii = MARK_RADII if len(thresholds) == len(MARK_RADII) else (12, 7)
    for threshold, radius in zip(thresholds, radii, strict=False):
        paint_glaze(painting, limit, threshold * coarseness, radius * coarseness)


def paint_dabs(painting: Painting, border: FloatArray) -> None:
    """Separate touches of one color each, smaller in each layer, as in Signac's watercolors."""
    reference, rng = painting.reference, painting.rng
    limit = limit_to_unpainted_skin(reference, border + 25)
    base_radius = painting.technique.dab_radius * 2 ** (0.5 - reference.config.detail)
    for index, (scale, threshold) in enumerate(DAB_LAYERS):
        radius = base_radius * scale
        missing = blur_field(painting.measure_missing_density(), radius / 6)
        is_needed = compute_gray(missing) > threshold * (2.2 - 2 * reference.importance).clip(0.8)
        is_needed &= (
            (border > 0) & (reference.skin < 0.5) & (reference.importance >= 0.17 * index - 0.17)
        )
        is_needed &= reference.scene.focus < 0.6 + 0.3 * index
        centers = sample_seeds(is_needed, 2.3 * radius, rng)
        angles = compute_mark_angles(reference.flow, centers, rng)
        marks = build_brush_marks(centers, angles, rng, radius=radius, elongation=1.5)
        colors = sample_field(missing, centers) * rng.uniform(0.6, 0.95, (len(centers), 1))
        drift = rng.normal(0, 0.16, (len(centers), 2)) @ HUE_DRIFT_AXES.T
        drift *= sample_field(reference.color_freedom, centers)[:, None]
        colors = np.maximum(
            colors + drift * np.minimum(colors.mean(1, keepdims=True) + 0.15, 0.6), 0
        )
        pigment = np.zeros_like(missing)
        paint_polygons(pigment, centers[:, None] + 1.3 * (marks - centers[:, None]), colors)
        paint_polygons(pigment, marks, colors)
        distance = compute_shape_distance(rasterize_mask(marks) > 0.5)
        painting.add_wash(np.minimum(distance, limit), pigment)
