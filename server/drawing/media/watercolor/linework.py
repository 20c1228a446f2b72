"""What is drawn with a fine point: dark details, outlines, hair strands and doodles."""

from dataclasses import replace

import numpy as np

from drawing.color_reduction import shade_color
from drawing.decorations import build_decorations, outline_shapes
from drawing.fields import (
    FloatArray,
    blur_field,
    convert_to_rgb,
    parse_color,
    scale_channels,
)
from drawing.geometry import Role, Shape
from drawing.hatching import trace_hatching
from drawing.jit import compile_kernel
from drawing.lines import Line
from drawing.media.watercolor.painting import Painting
from drawing.media.watercolor.pigment import convert_to_density
from drawing.painting.fine_details import find_dark_details
from drawing.painting.outlines import (
    OUTLINE_SHADE,
    measure_shape_color,
)
from drawing.painting.portrait_accents import trace_hair_strands
from drawing.pen import Pen, build_marks, build_stroke
from drawing.randomness import create_rng

STRAND_SPACING = 44
HATCHING_SPACING = 9
HATCHING_ANGLE = -1.0
HATCHING_COLOR = parse_color("1d1a22")


@compile_kernel
def darken_details(density: FloatArray, strength: FloatArray, detail_density: FloatArray) -> None:
    """Raise density toward the HALF_SIZE detail_density where strength is high."""
    for y in range(density.shape[0]):
        for x in range(density.shape[1]):
            weight = min(max((strength[y, x] - 0.15) / 0.6, 0.0), 1.0)
            if weight > 0:
                for channel in range(3):
                    missing = detail_density[y >> 1, x >> 1, channel] - density[y, x, channel]
                    density[y, x, channel] += weight * max(missing, 0.0)


def paint_dark_details(painting: Painting) -> None:
    reference = painting.reference
    gain = (
        0.8
        + 0.35 * np.maximum(reference.skin, reference.scene.focus)
        + 0.14 * reference.scene.subject
    )
    detail_density = scale_channels(convert_to_density(convert_to_rgb(reference.lab)), gain)
    darken_details(painting.sheet.density, find_dark_details(reference), detail_density)


def build_outline_shapes(painting: Painting, lines: list[Line]) -> list[Shape]:
    reference, outline = painting.reference, painting.technique.outline
    rng = create_rng(reference.config, "pen")
    shapes = []
    for line in lines:
        if outline.color is not None:
            color = parse_color(outline.color)
        else:
            color = convert_to_rgb(measure_shape_color(reference, line) * OUTLINE_SHADE)
        pen = Pen(width=line.weight, taper=min(0.55 + 0.04 * outline.width, 0.95))
        opacity = outline.opacity * rng.uniform(0.85, 1)
        shapes.append(Shape(build_stroke(line.points, pen, rng), color, Role.INK, opacity))
    return shapes


def build_hatching_shapes(painting: Painting) -> list[Shape]:
    """Short parallel pen strokes over the subject's shadows."""
    reference, outline, rng = painting.reference, painting.technique.outline, painting.rng
    if not painting.technique.has_hatching or reference.config.line_weight == 0:
        return []
    lightness = blur_field(np.ascontiguousarray(reference.lab[..., 0]), 3)
    is_shadow = (lightness < blur_field(lightness, 30) - 4) & (lightness < 68)
    is_free = (
        np.maximum(np.maximum(reference.protected, reference.head), reference.scene.focus) < 0.3
    )
    area = is_shadow & is_free & (reference.importance > 0.4) & (reference.border > 20)
    paths = trace_hatching(
        area.astype(np.float32), rng, angle=HATCHING_ANGLE, spacing=HATCHING_SPACING, length=50
    )
    marks = build_marks(paths, 0.5 * outline.width)
    return [Shape(mark, HATCHING_COLOR, Role.INK, opacity=0.8) for mark in marks]


def build_strand_shapes(painting: Painting) -> list[Shape]:
    paths, colors = trace_hair_strands(painting.reference, STRAND_SPACING)
    marks = build_marks(paths, painting.rng.uniform(3, 13, len(paths)))
    return [Shape(mark, color, opacity=0.45) for mark, color in zip(marks, colors, strict=True)]


def build_decoration_shapes(painting: Painting) -> list[Shape]:
    """Doodles, each with the darker rim of a dried wash."""
    scene, config = painting.reference.scene, painting.reference.config
    shapes = []
    for shape in build_decorations(scene, config, max_radius=66):
        rim_color = shade_color(shape.color, 0.3)
        shapes += outline_shapes([replace(shape, opacity=0.92)], Pen(2.6), rim_color, painting.rng)
    return shapes
