"""Turns a config's backdrop into areas of one color, for a medium to fill with its own marks."""

from dataclasses import dataclass

import numpy as np

from drawing.backgrounds import build_backdrop, choose_colors, has_own_colors, shows_surroundings
from drawing.color_reduction import mix_colors
from drawing.fields import HALF_SIZE, FloatArray, Mask
from drawing.options import Background
from drawing.painting.border import compute_card_distance
from drawing.painting.reference import Reference
from drawing.paper import is_toned_paper
from drawing.randomness import create_rng
from drawing.raster import grow_mask, rasterize_polygons

SUBJECT_CLEARANCE = 2
MIN_BAND_COVERAGE = 0.25
MIN_SOLID_COVERAGE = 0.62


@dataclass(frozen=True)
class ColorArea:
    mask: Mask
    """HALF_SIZE."""
    color: FloatArray


def choose_backdrop_colors(reference: Reference) -> FloatArray:
    scene, config = reference.scene, reference.config
    colors = choose_colors(scene, config, reference.layout.backdrop_colors)
    if has_own_colors(config):
        return colors
    return np.array(
        [mix_colors(color, 1.0, tint) for color, tint in zip(colors, (0.2, 0.55), strict=False)]
    )


def build_backdrop_areas(reference: Reference) -> list[ColorArea]:
    """Areas that do not overlap each other or the subject; none when there is no backdrop."""
    scene, config = reference.scene, reference.config
    shapes = [] if shows_surroundings(scene, config) else build_backdrop(scene, config)
    if not shapes:
        return []
    pattern_color, *ground_colors = choose_backdrop_colors(reference)
    polygons, opacities = [shape.points for shape in shapes], [shape.opacity for shape in shapes]
    coverage = rasterize_polygons(polygons, opacities, size=HALF_SIZE)
    is_free = compute_card_distance(reference.layout.border, create_rng(config, "border")) > 0
    is_free &= grow_mask((reference.border > 0).view(np.uint8), SUBJECT_CLEARANCE) == 0
    is_ground, is_solid = coverage <= MIN_BAND_COVERAGE, coverage > MIN_SOLID_COVERAGE
    areas = [ColorArea(is_free & is_solid, pattern_color)]
    if min(opacities) < 1:  # Gingham: translucent bands that cross on a white cloth.
        band_color = mix_colors(pattern_color, 1.0, 0.5)
        areas.append(ColorArea(is_free & ~is_solid & ~is_ground, band_color))
        if is_toned_paper(config.paper):
            areas.append(ColorArea(is_free & is_ground, np.ones_like(pattern_color)))
    elif ground_colors and config.background is not Background.WASH:
        areas.append(ColorArea(is_free & ~is_solid, ground_colors[0]))
    return [area for area in reversed(areas) if area.mask.any()]
