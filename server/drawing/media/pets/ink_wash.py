"""Sumi-e: washes of thinned ink and a few dry, swelling strokes."""

from dataclasses import dataclass

import numpy as np

from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    FloatArray,
    blend_fields,
    blur_field,
    blur_masked,
    parse_color,
    resize_field,
    sample_field,
    smoothstep,
)
from drawing.flow import sample_seeds
from drawing.illustration.marks import build_line_strokes, convert_to_single_ink
from drawing.lines import clip_lines, split_into_strokes
from drawing.media.pets.portrait import Portrait
from drawing.noise import get_noise
from drawing.options import Palette
from drawing.paper import get_tooth, is_toned_paper
from drawing.pen import Pen, build_marks
from drawing.raster import blend_layer, grow_mask, paint_shapes, rasterize_polygons

RICE_PAPER = parse_color("f7f0de")


@dataclass(frozen=True)
class Wash:
    max_lightness: float
    opacity: float
    brush_width: float
    bleed: float
    """Sigma of the spread into the paper, in half-size pixels."""


WASHES = (
    Wash(max_lightness=0.8, opacity=0.16, brush_width=46, bleed=4.5),
    Wash(max_lightness=0.58, opacity=0.28, brush_width=37, bleed=3.5),
    Wash(max_lightness=0.38, opacity=0.5, brush_width=28, bleed=2.5),
    Wash(max_lightness=0.22, opacity=0.7, brush_width=19, bleed=1.5),
)


def brush_area(
    portrait: Portrait,
    tangents: FloatArray,
    area: FloatArray,
    width: float,
    rng: np.random.Generator,
) -> FloatArray:
    """Coverage of leaf-shaped marks over area. On a face or a scene it follows area exactly."""
    focus = portrait.scene.focus
    seeds = sample_seeds(grow_mask(portrait.coat, -5) * area, 0.75 * width, rng)
    widths = width * rng.uniform(0.6, 1.2, len(seeds))
    widths *= 1 - 0.7 * sample_field(blur_field(focus, sigma=8), seeds)
    marks = build_marks(portrait.trace_fur(tangents, seeds, 3.2 * widths, rng), widths)
    coverage = rasterize_polygons(marks, rng.uniform(0.55, 1, len(seeds)), size=HALF_SIZE)
    exactness = np.maximum(focus, 0.7 * (1 - portrait.furriness)) * portrait.coat
    return blend_fields(coverage, area.astype(np.float32), exactness)


def lay_washes(portrait: Portrait) -> FloatArray:
    illustration, rng = portrait.illustration, portrait.illustration.create_rng("washes")
    tangents = portrait.compute_fur_tangents(sigma=8, prior_weight=0.4)
    lightness = blur_masked(portrait.lightness, portrait.area, sigma=1.6)
    transmission = np.ones(HALF_SIZE[::-1], np.float32)
    for wash in WASHES:
        width = wash.brush_width * portrait.mark_scale
        wet = brush_area(portrait, tangents, lightness < wash.max_lightness, width, rng)
        spread = blur_field(wet, wash.bleed * portrait.mark_scale)
        dried_edge = np.maximum(wet - spread, 0)
        density = 0.6 * wet + 0.45 * spread + 0.7 * dried_edge
        transmission *= 1 - np.minimum(wash.opacity * illustration.strength**0.7 * density, 1)
    coverage: FloatArray = (1 - transmission) * blur_field(grow_mask(portrait.area, 5), sigma=4)
    if portrait.scene.people:
        return blend_fields(coverage, illustration.darkness, portrait.scene.skin_mask)
    return coverage


def draw_dry_strokes(portrait: Portrait) -> FloatArray:
    """Coverage of the outlines, finer around a human face and absent on a pet's."""
    illustration, rng = portrait.illustration, portrait.illustration.create_rng("lines")
    lines = split_into_strokes(illustration.extract_lines(2200, smoothing=9), 300, rng)
    pen = Pen(8.5 * illustration.line_weight, taper=0.95, wobble=1.2)
    near_face = grow_mask(portrait.scene.face_mask, 6)
    body_lines = clip_lines(lines, 1 - np.maximum(portrait.scene.focus, near_face))
    strokes = build_line_strokes(body_lines, pen, rng)
    strokes += build_line_strokes(clip_lines(lines, near_face), Pen(0.45 * pen.width), rng)
    wetness = smoothstep(-2.4, -0.6, get_tooth() + 0.7 * get_noise(24, variant=4))
    return np.asarray(0.92 * rasterize_polygons(strokes) * wetness)


def paint_ink_wash(canvas: FloatArray, portrait: Portrait) -> None:
    illustration = portrait.illustration
    ink = illustration.choose_ink("1b1a1f", Palette.MUTED)
    if portrait.scene.has_subject or is_toned_paper(illustration.config.paper):
        blend_layer(canvas, RICE_PAPER, resize_field(blur_field(portrait.area, 2), FULL_SIZE))
    coverage = resize_field(lay_washes(portrait), FULL_SIZE)
    blend_layer(canvas, ink, np.clip(coverage * (1 + 0.07 * get_tooth()), 0, 1))
    blend_layer(canvas, ink, draw_dry_strokes(portrait))
    paint_shapes(canvas, convert_to_single_ink(illustration.build_features(), ink, RICE_PAPER))
