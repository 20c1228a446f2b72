"""What the printed techniques share."""

import numpy as np

from drawing.fields import (
    FloatArray,
    parse_color,
)
from drawing.flow import compute_flow, smooth_along_flow
from drawing.illustration.marks import build_line_strokes
from drawing.media.pets.portrait import Portrait
from drawing.pen import Pen
from drawing.raster import blend_layer, paint_polygons, paint_shapes, sharpen_mask

PRINT_PAPER = parse_color("fbf4e2")


def smooth_tones(portrait: Portrait, step: float) -> FloatArray:
    """The portrait's lightness, drawn out along the coat by step half-size pixels."""
    return smooth_along_flow(portrait.lightness, compute_flow(portrait.lab, sigma=4), step)


def draw_outlines(coverage: FloatArray, portrait: Portrait, pen: Pen, length: float) -> None:
    illustration = portrait.illustration
    pen = Pen(pen.width * illustration.line_weight, pen.taper, pen.wobble)
    lines = illustration.extract_lines(length)
    paint_polygons(coverage, build_line_strokes(lines, pen, illustration.create_rng("lines")), 1)


def paint_people(canvas: FloatArray, portrait: Portrait) -> None:
    """Hands, hair and faces in their own colors, which no ink replaces."""
    illustration = portrait.illustration
    if portrait.scene.people:
        own_colors = np.maximum(illustration.possible_skin, illustration.hair) * portrait.area
        blend_layer(canvas, illustration.flat_colors, sharpen_mask(own_colors))
        paint_shapes(canvas, portrait.build_skin())
