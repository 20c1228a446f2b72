"""Marks that several techniques add to flat color: contour lines, hair strands and halftone."""

from dataclasses import replace
from functools import lru_cache

import numpy as np

from drawing.color_reduction import measure_luma, mix_colors, shade_color
from drawing.fields import (
    FULL_SIZE,
    FloatArray,
    blur_field,
    create_pixel_grid,
    sample_field,
    smoothstep,
)
from drawing.geometry import Role, Shape
from drawing.hatching import trace_hair
from drawing.illustration import Illustration
from drawing.lines import Line
from drawing.noise import freeze_texture
from drawing.pen import Pen, build_marks, build_stroke
from drawing.raster import grow_mask, paint_polygons

# Fainter tints model the skin, which a single ink does with its own shading.
MAX_OMITTED_TINT_OPACITY = 0.2
HALFTONE_PERIOD = 15
SHEEN_COLOR = np.array([0.2, 0.16, 0.13], np.float32)


def build_line_strokes(lines: list[Line], pen: Pen, rng: np.random.Generator) -> list[FloatArray]:
    if pen.width == 0:
        return []
    return [
        build_stroke(line.points, replace(pen, width=pen.width * line.weight), rng)
        for line in lines
    ]


def paint_tinted_lines(
    canvas: FloatArray, lines: list[Line], pen: Pen, rng: np.random.Generator, *, depth: float = 0.6
) -> None:
    """Draw each line in a shade of the color under it, darker by depth."""
    colors = [np.median(sample_field(canvas, line.points[::3]), 0) for line in lines]
    shades = shade_color(np.reshape(colors, (-1, 3)), depth) * (1 - 0.25 * depth)
    paint_polygons(canvas, build_line_strokes(lines, pen, rng), shades)


def measure_sheen(illustration: Illustration) -> FloatArray:
    """Lab lightness above that of the surroundings."""
    lightness = illustration.scene.lab[..., 0]
    return blur_field(lightness, 3) - blur_field(lightness, 16)


def paint_hair_strands(canvas: FloatArray, illustration: Illustration, width: float = 7) -> None:
    """Lighter strands where the photo's hair shines and darker ones elsewhere."""
    if not illustration.scene.people:
        return
    rng, sheen = illustration.create_rng("hair"), measure_sheen(illustration)
    density = 0.3 + 0.7 * smoothstep(0, 6, np.abs(sheen))
    spacing = 3.3 * width * illustration.mark_scale
    hair = grow_mask(illustration.hair, -2)
    paths = trace_hair(illustration.scene.lab, hair, density, rng, spacing=spacing)
    middles = paths[:, paths.shape[1] // 2]
    base, is_lit = sample_field(canvas, middles), sample_field(sheen, middles)[:, None] > 0.5
    colors = np.where(is_lit, np.minimum(0.92 * base + SHEEN_COLOR, 1), shade_color(base, 0.35))
    paint_polygons(canvas, build_marks(paths, width * rng.uniform(0.6, 1.2, len(paths))), colors)


@lru_cache(maxsize=1)
def get_dot_screen(period: float) -> FloatArray:
    """Threshold map of a 45-degree clustered-dot screen (Ulichney 1987), from 0 to 1."""
    x, y = create_pixel_grid(FULL_SIZE)
    frequency = np.float32(np.sqrt(2) * np.pi / period)
    return freeze_texture(0.5 - 0.25 * (np.cos((x + y) * frequency) + np.cos((x - y) * frequency)))


def compute_halftone(tone: FloatArray, period: float = HALFTONE_PERIOD) -> FloatArray:
    """Coverage of dots whose area follows the FULL_SIZE tone."""
    coverage: FloatArray = np.clip(8 * (tone - get_dot_screen(period)) - 0.1, 0, 1)
    return coverage


def convert_to_single_ink(shapes: list[Shape], ink: FloatArray, paper: FloatArray) -> list[Shape]:
    """Redraw colored shapes in ink alone: lines at full strength and fills as lighter tones."""
    converted = []
    for shape in shapes:
        luma = float(measure_luma(shape.color))
        if shape.role is Role.WHITE or luma > 0.95:
            converted.append(replace(shape, color=paper))
        elif shape.role is Role.INK:
            converted.append(replace(shape, color=mix_colors(ink, paper, 0.45 * luma)))
        elif shape.role is Role.FILL or shape.opacity > MAX_OMITTED_TINT_OPACITY:
            converted.append(replace(shape, color=ink, opacity=0.5 * shape.opacity * (1 - luma)))
    return converted
