"""Paints vector shapes, such as drawn eyes, so that they take the grain of the medium."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from drawing.fields import HEIGHT, WIDTH, FloatArray, blur_field
from drawing.geometry import Shape
from drawing.jit import compile_kernel
from drawing.raster import paint_polygons


class Grain(NamedTuple):
    dropout: float
    """Opacity lost in a valley of the paper."""
    edge_roughness: float
    """Displacement of the edges by the paper, in pixels."""


@compile_kernel
def composite_with_grain(
    canvas: FloatArray, layer: FloatArray, height: FloatArray, origin: tuple[int, int], grain: Grain
) -> None:
    """Source-over compositing of the premultiplied RGBA layer at origin (Porter and Duff 1984)."""
    row_count, column_count = layer.shape[:2]
    for y in range(origin[0], origin[0] + row_count):
        for x in range(origin[1], origin[1] + column_count):
            row = int(y - origin[0] + 0.5 + grain.edge_roughness * height[y, x])
            column = int(x - origin[1] + 0.5 + grain.edge_roughness * height[-y, x])
            if 0 <= row < row_count and 0 <= column < column_count and layer[row, column, 3] > 0:
                opacity = 1 - grain.dropout * min(max(0.2 - 0.6 * height[y, x], 0.0), 1.0)
                for channel in range(3):
                    covered = canvas[y, x, channel] * layer[row, column, 3]
                    canvas[y, x, channel] += opacity * (layer[row, column, channel] - covered)


def paint_grainy_shapes(
    canvas: FloatArray,
    shapes: Sequence[Shape],
    height: FloatArray,
    grain: Grain,
    *,
    softness: float = 0,
) -> None:
    """Paint shapes, blurred by softness pixels and broken up by the FULL_SIZE paper height."""
    if not shapes:
        return
    polygons = [shape.points for shape in shapes]
    colors = [(*shape.color, 1) for shape in shapes]
    layer = np.zeros((HEIGHT, WIDTH, 4), np.float32)
    paint_polygons(layer, polygons, colors, [shape.opacity for shape in shapes])
    points, margin = np.concatenate(polygons), 3 * softness + 4
    left, top = np.clip(points.min(0) - margin, 0, (WIDTH - 1, HEIGHT - 1)).astype(int).tolist()
    right, bottom = np.maximum(points.max(0) + margin, 1).astype(int).tolist()
    patch = np.ascontiguousarray(layer[top:bottom, left:right])
    if softness:
        patch = blur_field(patch, softness)
    composite_with_grain(canvas, patch, height, (top, left), Grain(*map(float, grain)))
