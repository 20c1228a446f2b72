"""Separate touches of one color each, smaller in each layer, as in Signac's watercolors."""

from typing import NamedTuple

import numpy as np

from drawing.fields import (
    FloatArray,
    blur_field,
    sample_field,
)
from drawing.flow import sample_seeds
from drawing.media.watercolor.glazes import exclude_skin
from drawing.media.watercolor.marks import build_brush_marks, compute_mark_angles
from drawing.media.watercolor.painting import Painting, compute_shape_distance
from drawing.media.watercolor.pigment import HUE_DRIFT_AXES, compute_gray
from drawing.raster import paint_polygons, rasterize_mask


class DabLayer(NamedTuple):
    scale: float
    """Radius relative to the technique's."""
    threshold: float
    """Missing density from which a dab is placed."""
    min_importance: float
    max_focus: float


DAB_LAYERS = (
    DabLayer(scale=1.0, threshold=0.03, min_importance=0.0, max_focus=0.6),
    DabLayer(scale=0.75, threshold=0.17, min_importance=0.0, max_focus=0.9),
    DabLayer(scale=0.45, threshold=0.22, min_importance=0.17, max_focus=1.0),
)
HUE_JITTER = 0.16
# Dabs may cross the painted area's edge by this many pixels, so that few of them are cut.
BORDER_OVERHANG = 25


def mix_dab_pigments(painting: Painting, missing: FloatArray, centers: FloatArray) -> FloatArray:
    """Part of the missing density at each of centers, with a hue of its own."""
    rng, count = painting.rng, len(centers)
    pigments = sample_field(missing, centers) * rng.uniform(0.6, 0.95, (count, 1))
    drift = rng.normal(0, HUE_JITTER, (count, 2)) @ HUE_DRIFT_AXES.T
    amplitude = np.minimum(pigments.mean(1) + 0.15, 0.6)
    amplitude *= sample_field(painting.reference.color_freedom, centers)
    varied: FloatArray = np.maximum(pigments + drift * amplitude[:, None], 0)
    return varied


def paint_dab_layer(painting: Painting, layer: DabLayer, border: FloatArray) -> None:
    reference, rng = painting.reference, painting.rng
    radius = layer.scale * painting.technique.dab_radius * 2 ** (0.5 - reference.config.detail)
    missing = blur_field(painting.measure_missing_density(), radius / 6)
    is_needed = compute_gray(missing) > layer.threshold * (2.2 - 2 * reference.importance).clip(0.8)
    is_needed &= (border > 0) & (reference.skin < 0.5)
    is_needed &= reference.importance >= layer.min_importance
    is_needed &= reference.scene.focus <= layer.max_focus
    centers = sample_seeds(is_needed, 2.3 * radius, rng)
    angles = compute_mark_angles(reference.flow, centers, rng)
    marks = build_brush_marks(centers, angles, rng, radius=radius, elongation=1.5)

    pigments, pigment_map = mix_dab_pigments(painting, missing, centers), np.zeros_like(missing)
    # The enlarged marks supply pigment to the edges that the brush's wobble moves outward.
    paint_polygons(pigment_map, centers[:, None] + 1.3 * (marks - centers[:, None]), pigments)
    paint_polygons(pigment_map, marks, pigments)
    distance = compute_shape_distance(rasterize_mask(marks) > 0.5)
    limit = exclude_skin(border + BORDER_OVERHANG, reference.skin)
    painting.add_wash(np.minimum(distance, limit), pigment_map)


def paint_dabs(painting: Painting, border: FloatArray) -> None:
    for layer in DAB_LAYERS:
        paint_dab_layer(painting, layer, border)
