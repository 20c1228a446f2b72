"""The steps that oil pastel and crayon share: backdrop, outlines, small details and doodles."""

import cv2
import numpy as np

from drawing.color_reduction import find_nearest_colors, shade_color
from drawing.decorations import build_decorations
from drawing.fields import (
    HALF_SIZE,
    FloatArray,
    blur_field,
    convert_to_lab,
    convert_to_rgb,
    parse_color,
    parse_colors,
    sample_field,
)
from drawing.geometry import Role, close_path, compute_directions
from drawing.jit import compile_kernel
from drawing.lines import Line
from drawing.options import Paper
from drawing.painting.backdrop import build_backdrop_areas
from drawing.painting.fine_details import find_dark_details, find_light_details
from drawing.painting.outlines import OUTLINE_SHADE, Outline, measure_shape_color
from drawing.painting.overlay import Grain, paint_grainy_shapes
from drawing.painting.portrait_accents import trace_hair_strands
from drawing.paper import get_paper_height
from drawing.wax.deposition import Material
from drawing.wax.drawing import Layer, WaxDrawing
from drawing.wax.scribbles import Scribble

DARK_STICKS = parse_colors("4f2e22 8f4a2a c0332f 7f2446 21613f 25489c 2b2a45 5f4294 a3561c")
BRIGHT_STICKS = parse_colors("ff6fa8 ffd93b 5ee6d0 8fe05a 62b8ff ff8f45 c89bff")
DECORATION_GRAIN = Grain(dropout=0.5, edge_roughness=1.2)
BACKDROP_ANGLES = (-0.35, -1.05, 0.7)
OUTLINE_PRESSURE = 1.08
# Gains on the photographed Lab color of a small detail, and the offset of a light one.
DARK_DETAIL_SHADE = np.array([[0.72, 0, 0], [0, 1.1, 0], [0, 0, 1.0]], np.float32)
LIGHT_DETAIL_TINT = np.array([[0.6, 0, 0, 42], [0, 1.2, 0, 0], [0, 0, 1.2, 0]], np.float32)


def draw_backdrop(
    drawing: WaxDrawing,
    scribble: Scribble,
    material: Material,
    *,
    pressure: float,
    loop_radius: float = 0,
) -> None:
    """Color in each area of the backdrop, in its own direction and up to its edge."""
    uniform = np.zeros((*HALF_SIZE[::-1], 3), np.float32)
    scribble = scribble._replace(flow_gain=0, max_overlap=0.7)
    for area, angle in zip(build_backdrop_areas(drawing.reference), BACKDROP_ANGLES, strict=False):
        soft_mask = blur_field(area.mask.astype(np.float32), 2.5)
        drawing.guide_pressure(np.minimum(2.2 * soft_mask, 1))
        layer = Layer(
            soft_mask > 0.1, uniform, uniform[..., 0] + angle, scribble, material, loop_radius
        )
        seeds = drawing.sample_seeds(area.mask, 1.6 * scribble.radius)
        colors = np.broadcast_to(area.color, (len(seeds), 3))
        drawing.fill(layer, seeds, colors, pressure, border=np.full_like(soft_mask, 100))
    drawing.guide_pressure(1.0)


def choose_bright_sticks(shape_lab: FloatArray, rng: np.random.Generator) -> FloatArray:
    """The bright stick nearest in hue to each of the (n, 3) colors, give or take one."""
    hues = np.arctan2(shape_lab[:, 2], shape_lab[:, 1]) + rng.normal(0, 0.35, len(shape_lab))
    vivid = np.column_stack([np.full_like(hues, 75), 60 * compute_directions(hues)])
    sticks: FloatArray = BRIGHT_STICKS[find_nearest_colors(vivid, convert_to_lab(BRIGHT_STICKS))]
    return sticks


def choose_outline_colors(drawing: WaxDrawing, lines: list[Line], outline: Outline) -> FloatArray:
    """A stick for each line: a dark one, unless the line glows or lies on black paper."""
    reference = drawing.reference
    shape_lab = np.array([measure_shape_color(reference, line) for line in lines])
    if outline.is_glowing:
        return choose_bright_sticks(shape_lab, drawing.rng)
    colors: FloatArray = DARK_STICKS[
        find_nearest_colors(shape_lab * OUTLINE_SHADE, convert_to_lab(DARK_STICKS))
    ]
    if outline.color is not None:
        colors[:] = parse_color(outline.color)
    if reference.config.paper is Paper.BLACK:
        insets = np.array([sample_field(reference.border, line.points).mean() for line in lines])
        is_on_paper = insets < outline.width
        colors[is_on_paper] = choose_bright_sticks(shape_lab, drawing.rng)[is_on_paper]
    return colors


def draw_outlines(
    drawing: WaxDrawing, lines: list[Line], outline: Outline, material: Material
) -> None:
    if not lines:
        return
    drawing.draw_paths(
        [line.points for line in lines],
        colors=choose_outline_colors(drawing, lines, outline),
        radii=[line.weight / 2 for line in lines],
        pressure=OUTLINE_PRESSURE,
        material=material._replace(transparency=0, opacity=0.95 * outline.opacity),
    )


@compile_kernel
def press_details(
    canvas: FloatArray, tooth: FloatArray, pressure: FloatArray, rgb: FloatArray, sign: float
) -> None:
    """Move canvas toward the HALF_SIZE rgb where that darkens (sign -1) or lightens (sign 1) it."""
    for y in range(canvas.shape[0]):
        for x in range(canvas.shape[1]):
            if pressure[y, x] > 0.05:
                coverage = min(max((pressure[y, x] - 1 + 0.7 * tooth[y, x]) / 0.7 + 0.7, 0.0), 0.95)
                coverage *= min(3 * pressure[y, x], 1.0)
                for channel in range(3):
                    change = rgb[y >> 1, x >> 1, channel] - canvas[y, x, channel]
                    canvas[y, x, channel] += coverage * sign * max(sign * change, 0.0)


def draw_fine_details(drawing: WaxDrawing) -> None:
    """Eyes, whiskers and lamps, which no scribble is fine enough for."""
    reference, canvas, tooth = drawing.reference, drawing.canvas, drawing.surface.tooth
    if not reference.scene.is_portrait:
        light_rgb = convert_to_rgb(cv2.transform(reference.lab, LIGHT_DETAIL_TINT))
        press_details(canvas, tooth, find_light_details(reference), light_rgb, 1.0)
    dark_rgb = convert_to_rgb(cv2.transform(reference.lab, DARK_DETAIL_SHADE))
    press_details(canvas, tooth, find_dark_details(reference), dark_rgb, -1.0)


def draw_hair_strands(drawing: WaxDrawing, material: Material, *, radius: float) -> None:
    paths, colors = trace_hair_strands(drawing.reference, spacing=12 * radius)
    drawing.draw_paths(list(paths), colors=colors, radii=radius, pressure=0.9, material=material)


def draw_decorations(drawing: WaxDrawing, material: Material) -> None:
    """Doodles, each colored in and then outlined in a darker shade."""
    scene, config = drawing.reference.scene, drawing.reference.config
    shapes = build_decorations(scene, config, max_radius=76)
    paint_grainy_shapes(drawing.canvas, shapes, get_paper_height(config.paper), DECORATION_GRAIN)
    fills = [shape for shape in shapes if shape.role is Role.FILL]
    drawing.draw_paths(
        [close_path(shape.points) + drawing.rng.normal(0, 1.5, 2) for shape in fills],
        colors=[shade_color(shape.color, 0.35) for shape in fills],
        radii=[min(0.05 * np.ptp(shape.points, axis=0).min() + 1, 4.2) for shape in fills],
        pressure=OUTLINE_PRESSURE,
        material=material._replace(transparency=0),
    )
