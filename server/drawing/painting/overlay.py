"""Paints vector shapes, such as drawn eyes, so that they take the grain of the medium."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np

from drawing.fields import HEIGHT, WIDTH, FloatArray
from drawing.geometry import Shape
from drawing.jit import compile_kernel
from drawing.raster import paint_shapes, rasterize_polygons


class Grain(NamedTuple):
    dropout: float
    """Opacity lost in a valley of the paper."""
    edge_roughness: float
    """Displacement of the edges by the paper, in pixels."""


@compile_kernel
def composite_with_grain(
    canvas: FloatArray, layer: FloatArray, coverage: FloatArray, height: FloatArray, grain: Grain
) -> None:
    """Source-over compositing of the premultiplied layer (Porter and Duff 1984)."""
    for y in range(HEIGHT):
        for x in range(WIDTH):
            row = min(max(int(y + 0.5 + grain.edge_roughness * height[y, x]), 0), HEIGHT - 1)
            column = min(max(int(x + 0.5 + grain.edge_roughness * height[-y, x]), 0), WIDTH - 1)
            if coverage[row, column] > 0:
                opacity = 1 - grain.dropout * min(max(0.2 - 0.6 * height[y, x], 0.0), 1.0)
                for channel in range(3):
                    covered = canvas[y, x, channel] * coverage[row, column]
                    canvas[y, x, channel] += opacity * (layer[row, column, channel] - covered)


def paint_grainy_shapes(
    canvas: FloatArray, shapes: Sequence[Shape], height: FloatArray, grain: Grain
) -> None:
    """Paint shapes on canvas, broken up by the cached FULL_SIZE paper height."""
    if not shapes:
        return
    layer = np.zeros(canvas.shape, np.float32)
    paint_shapes(layer, shapes)
    polygons, opacities = [shape.points for shape in shapes], [shape.opacity for shape in shapes]
    composite_with_grain(canvas, layer, rasterize_polygons(polygons, opacities), height, grain)
