"""Watercolor: light washes, then glazes and dark details, all added up in optical density."""

from dataclasses import replace

import cv2
import numpy as np

from drawing.color_reduction import shade_color
from drawing.config import StyleConfig
from drawing.decorations import build_decorations, outline_shapes
from drawing.fields import (
    FULL_SIZE,
    FloatArray,
    convert_to_rgb,
    resize_field,
    scale_channels,
    smoothstep,
)
from drawing.geometry import Role, Shape
from drawing.jit import compile_kernel
from drawing.media.watercolor.effects import paint_drips, paint_splatter, sprinkle_salt
from drawing.media.watercolor.glazes import paint_dabs, paint_glazes, paint_skin_glazes
from drawing.media.watercolor.painting import Painting, convert_to_density
from drawing.media.watercolor.technique import TECHNIQUES
from drawing.media.watercolor.washes import (
    compute_wash_border,
    paint_backdrop,
    paint_head_wash,
    paint_region_washes,
    paint_subject_wash,
)
from drawing.options import Paper
from drawing.painting.backdrop import build_backdrop_areas
from drawing.painting.fine_details import find_dark_details
from drawing.painting.finishing import FeatureStyle, draw_features, match_skin_tones
from drawing.painting.outlines import (
    OUTLINE_SHADE,
    get_fixed_color,
    measure_shape_color,
    trace_outlines,
)
from drawing.painting.overlay import Grain, paint_grainy_shapes
from drawing.painting.portrait_accents import trace_hair_strands
from drawing.painting.reference import prepare_reference
from drawing.paper import RULE_SPACINGS, create_paper, get_paper_color, is_toned_paper
from drawing.pen import Pen, build_marks, build_stroke
from drawing.randomness import create_rng
from drawing.raster import blend_layer
from drawing.scene import Scene

__all__ = ["TECHNIQUES", "render"]

LINE_GRAIN = Grain(dropout=0.4, edge_roughness=0.35)
STRAND_SPACING = 44
FEATURE_STYLE = FeatureStyle(
    Grain(dropout=0.14, edge_roughness=0),
    Grain(dropout=0.3, edge_roughness=0),
    tint_softness=0.022,
    line_scale=1.05,
)
DECORATION_GRAIN = Grain(dropout=0.3, edge_roughness=0.5)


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


@compile_kernel
def granulate(density: FloatArray, height: FloatArray, strength: FloatArray) -> None:
    """Settle pigment into the paper's valleys and negate density, ready for exponentiation."""
    for y in range(density.shape[0]):
        for x in range(density.shape[1]):
            gain = height[y, x] * strength[y >> 1, x >> 1] / (1 + density[y, x, 1]) - 1
            for channel in range(3):
                density[y, x, channel] *= gain


def create_ground(painting: Painting, border: FloatArray) -> FloatArray:
    """The paper. A toned paper gets white gouache under the picture, or no wash would show."""
    reference = painting.reference
    canvas = create_paper(reference.config.paper)
    if is_toned_paper(reference.config.paper):
        ground = smoothstep(-10, 10, border)
        for area in build_backdrop_areas(reference):
            ground = np.maximum(ground, 0.85 * cv2.blur(area.mask.astype(np.float32), (3, 3)))
        alpha = resize_field(ground, FULL_SIZE) * (1 + 0.1 * painting.sheet.height)
        blend_layer(canvas, create_paper(Paper.COLD_PRESS), smoothstep(0.35, 0.6, alpha))
    elif reference.config.paper in RULE_SPACINGS:  # Rules across a face would look like scars.
        blend_layer(
            canvas, get_paper_color(reference.config.paper), resize_field(reference.skin, FULL_SIZE)
        )
    return canvas


def dry_painting(painting: Painting, border: FloatArray) -> FloatArray:
    """Return the RGB image of the pigment on its paper. It reuses the density buffer."""
    strength = painting.technique.granulation * (1 - 0.3 * painting.reference.skin)
    granulate(painting.sheet.density, painting.sheet.height, strength)
    canvas = np.exp(painting.sheet.density, out=painting.sheet.density)
    canvas *= create_ground(painting, border)
    return canvas


def build_outline_shapes(painting: Painting) -> list[Shape]:
    reference, outline = painting.reference, painting.technique.outline
    rng, fixed_color = create_rng(reference.config, "outlines"), get_fixed_color(outline)
    shapes = []
    for line in trace_outlines(reference, outline, rng):
        color = fixed_color
        if color is None:
            color = convert_to_rgb(measure_shape_color(reference, line) * OUTLINE_SHADE)
        pen = Pen(width=line.weight, taper=min(0.55 + 0.04 * outline.width, 0.95))
        opacity = outline.opacity * rng.uniform(0.85, 1)
        shapes.append(Shape(build_stroke(line.points, pen, rng), color, Role.INK, opacity))
    return shapes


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


def render(scene: Scene, config: StyleConfig) -> FloatArray:
    technique = TECHNIQUES[config.technique]
    reference = prepare_reference(scene, config, technique.layout)
    painting = Painting(reference, technique)
    border = compute_wash_border(painting)
    paint_backdrop(painting)
    if technique.dab_radius:
        paint_subject_wash(painting, border)
        paint_dabs(painting, border)
    else:
        paint_region_washes(painting, border)
    paint_head_wash(painting, border)
    paint_glazes(painting, border)
    paint_skin_glazes(painting)
    paint_dark_details(painting)
    paint_drips(painting, border)
    paint_splatter(painting)
    sprinkle_salt(painting)

    canvas, height = dry_painting(painting, border), painting.sheet.height
    match_skin_tones(canvas, reference)
    lines = build_strand_shapes(painting) + build_outline_shapes(painting)
    paint_grainy_shapes(canvas, lines, height, LINE_GRAIN)
    draw_features(canvas, reference, FEATURE_STYLE)
    paint_grainy_shapes(canvas, build_decoration_shapes(painting), height, DECORATION_GRAIN)
    return canvas
