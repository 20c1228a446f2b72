"""Paints vector shapes, such as drawn eyes, so that they take the grain of the medium."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from drawing.fields import FULL_SIZE, HEIGHT, WIDTH, FloatArray, blur_field
from drawing.geometry import Shape
from drawing.jit import compile_kernel
from drawing.raster import paint_polygons


class Grain(NamedTuple):
    dropout: float
    """Opacity lost in a valley of the paper."""
    edge_roughness: float
    """Displacement of the edges by the paper, in pixels."""


class Patch(NamedTuple):
    colors: FloatArray
    """RGB, premultiplied by coverage."""
    coverage: FloatArray
    top: int
    left: int


@compile_kernel
def composite_with_grain(
    canvas: FloatArray, patch: Patch, height: FloatArray, grain: Grain
) -> None:
    """Source-over compositing (Porter and Duff 1984), with patch displaced by height."""
    colors, coverage, top, left = patch
    row_count, column_count = coverage.shape
    for y in range(top, top + row_count):
        for x in range(left, left + column_count):
            row = int(y - top + 0.5 + grain.edge_roughness * height[y, x])
            column = int(x - left + 0.5 + grain.edge_roughness * height[-y, x])
            if 0 <= row < row_count and 0 <= column < column_count and coverage[row, column] > 0:
                opacity = 1 - grain.dropout * min(max(0.2 - 0.6 * height[y, x], 0.0), 1.0)
                for channel in range(3):
                    covered = canvas[y, x, channel] * coverage[row, column]
                    canvas[y, x, channel] += opacity * (colors[row, column, channel] - covered)


def rasterize_patch(shapes: Sequence[Shape], softness: float) -> Patch:
    """Paint shapes on a transparent patch just large enough for them, and blur it by softness."""
    points, margin = np.concatenate([shape.points for shape in shapes]), 3 * softness + 4
    low = np.clip(points.min(0) - margin, 0, (WIDTH - 1, HEIGHT - 1)).astype(int)
    width, height = np.clip(points.max(0) + margin, low + 1, FULL_SIZE).astype(int) - low
    # paint_polygons maps the card's width onto the width of its target.
    polygons = [(shape.points - low) * (WIDTH / width) for shape in shapes]
    opacities = [shape.opacity for shape in shapes]
    colors, coverage = (
        np.zeros((height, width, 3), np.float32),
        np.zeros((height, width), np.float32),
    )
    paint_polygons(colors, polygons, [shape.color for shape in shapes], opacities)
    paint_polygons(coverage, polygons, 1.0, opacities)
    if softness:
        colors, coverage = blur_field(colors, softness), blur_field(coverage, softness)
    return Patch(colors, coverage, top=int(low[1]), left=int(low[0]))


def paint_grainy_shapes(
    canvas: FloatArray,
    shapes: Sequence[Shape],
    height: FloatArray,
    grain: Grain,
    *,
    softness: float = 0,
) -> None:
    """Paint shapes, blurred by softness pixels and broken up by the FULL_SIZE paper height."""
    if shapes:
        composite_with_grain(
            canvas, rasterize_patch(shapes, softness), height, Grain(*map(float, grain))
        )
