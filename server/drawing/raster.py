"""Converts between polygons and pixels.

Polygons are filled by signed-area accumulation (Levien 2016, font-rs), which is anti-aliased
without supersampling.
"""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.typing import ArrayLike

from drawing.fields import FULL_SIZE, HALF_SIZE, WIDTH, FloatArray, Size
from drawing.geometry import Shape, close_path, convert_to_path, smooth_path
from drawing.jit import compile_kernel

Polygons = Sequence[FloatArray] | FloatArray
MIN_VISIBLE_COVERAGE = 0.004


@compile_kernel
def accumulate_span(row: FloatArray, first_x: float, second_x: float, height: float) -> None:
    """Add the signed area of an edge's part that crosses height of one pixel row."""
    low, high = min(first_x, second_x), max(first_x, second_x) + 1e-6
    for column in range(int(low), int(high) + 1):
        start, end = max(low, column), min(high, column + 1)
        share = height * (end - start) / (high - low)
        fraction = 0.5 * (start + end) - column
        row[column] += share * (1 - fraction)
        row[column + 1] += share * fraction


@compile_kernel
def scan_polygon(points: FloatArray, width: int, height: int) -> tuple[FloatArray, int, int]:
    """Return the coverage of the bounding box inside width by height, and its left and top."""
    left = int(min(max(points[:, 0].min(), 0), width))
    top = int(min(max(points[:, 1].min(), 0), height))
    column_count = int(min(max(points[:, 0].max() + 1, left), width)) - left
    row_count = int(min(max(points[:, 1].max() + 1, top), height)) - top
    area = np.zeros((row_count, column_count + 2), np.float32)
    for index in range(len(points)):
        x0, y0 = points[index - 1, 0] - left, points[index - 1, 1] - top
        x1, y1 = points[index, 0] - left, points[index, 1] - top
        if abs(y1 - y0) < 1e-6:
            continue
        slope, sign = (x1 - x0) / (y1 - y0), np.sign(y1 - y0)
        low, high = max(min(y0, y1), 0.0), max(y0, y1)
        for row in range(int(low), min(int(np.ceil(high)), row_count)):
            start, end = max(low, row), min(high, row + 1)
            first_x = min(max(x0 + (start - y0) * slope, 0.0), column_count)
            second_x = min(max(x0 + (end - y0) * slope, 0.0), column_count)
            accumulate_span(area[row], first_x, second_x, sign * (end - start))
    for row in range(row_count):
        winding = np.float32(0)
        for column in range(column_count):
            winding += area[row, column]
            area[row, column] = min(abs(winding), np.float32(1))
    return area[:, :column_count], left, top


@compile_kernel
def blend_row(row: FloatArray, coverage: FloatArray, color: FloatArray, opacity: float) -> None:
    """row has one or three channels, written out because an inner loop over them is slower."""
    first, middle, last = color[0], color[len(color) // 2], color[-1]
    for x in range(len(coverage)):
        alpha = coverage[x] * opacity
        if alpha > MIN_VISIBLE_COVERAGE:
            row[x, 0] += alpha * (first - row[x, 0])
            if len(color) == 3:
                row[x, 1] += alpha * (middle - row[x, 1])
                row[x, 2] += alpha * (last - row[x, 2])


@compile_kernel
def fill_polygons(
    target: FloatArray,
    points: FloatArray,
    offsets: FloatArray,
    colors: FloatArray,
    opacities: FloatArray,
) -> None:
    height, width = target.shape[:2]
    for index in range(len(colors)):
        polygon = points[offsets[index] : offsets[index + 1]]
        coverage, left, top = scan_polygon(polygon, width, height)
        for y in range(coverage.shape[0]):
            blend_row(target[top + y, left:], coverage[y], colors[index], opacities[index])


def paint_polygons(
    target: FloatArray, polygons: Polygons, colors: ArrayLike, opacities: ArrayLike = 1.0
) -> None:
    """Fill polygons in order on a card-wide float32 image or field of any resolution.

    colors and opacities hold one value for all polygons or one for each.
    """
    count = len(polygons)
    if count == 0:
        return
    image = target[..., None] if target.ndim == 2 else target
    channel_count = image.shape[2]
    if isinstance(polygons, np.ndarray):
        points, offsets = polygons.reshape(-1, 2), np.arange(count + 1) * polygons.shape[1]
    else:
        points, offsets = np.concatenate(polygons), np.cumsum([0, *map(len, polygons)])
    color_rows = np.broadcast_to(np.reshape(colors, (-1, channel_count)), (count, channel_count))
    fill_polygons(
        image,
        convert_to_path(points * (image.shape[1] / WIDTH)),
        offsets,
        np.array(color_rows, np.float32, order="C"),
        np.array(np.broadcast_to(opacities, count), np.float32),
    )


def paint_shapes(canvas: FloatArray, shapes: Sequence[Shape]) -> None:
    paint_polygons(
        canvas,
        [shape.points for shape in shapes],
        [shape.color for shape in shapes],
        [shape.opacity for shape in shapes],
    )


def rasterize_polygons(
    polygons: Polygons, opacities: ArrayLike = 1.0, *, size: Size = FULL_SIZE
) -> FloatArray:
    """Return the coverage of polygons."""
    coverage = np.zeros(size[::-1], np.float32)
    paint_polygons(coverage, polygons, 1.0, opacities)
    return coverage


def rasterize_mask(polygons: Polygons, opacities: ArrayLike = 1.0) -> FloatArray:
    """Return the coverage of polygons at the resolution of the scene's maps."""
    return rasterize_polygons(polygons, opacities, size=HALF_SIZE)


@compile_kernel
def composite_rows(canvas: FloatArray, layer: FloatArray, alpha: FloatArray) -> None:
    """Source-over (Porter and Duff 1984). A layer with one row is repeated on every row."""
    for y in range(alpha.shape[0]):
        source, row = layer[y % len(layer)], canvas[y]
        for x in range(alpha.shape[1]):
            weight = alpha[y, x]
            if weight > MIN_VISIBLE_COVERAGE:
                for channel in range(3):
                    row[x, channel] += weight * (source[x, channel] - row[x, channel])


def blend_layer(canvas: FloatArray, layer: FloatArray, alpha: FloatArray) -> None:
    """Paint layer, one color or an image, over canvas in place with coverage alpha."""
    if layer.ndim == 1:
        layer = np.tile(layer, (1, canvas.shape[1], 1))
    composite_rows(
        canvas, np.require(layer, np.float32, ["C", "W"]), np.require(alpha, np.float32, ["C", "W"])
    )


def trace_contours(
    mask: FloatArray, min_area: float = 0, *, includes_holes: bool = False
) -> list[FloatArray]:
    """Outlines of a card-wide mask above 0.5 that enclose at least min_area output pixels."""
    scale = WIDTH / mask.shape[1]
    mode = cv2.RETR_LIST if includes_holes else cv2.RETR_EXTERNAL
    contours, _ = cv2.findContours((mask > 0.5).view(np.uint8), mode, cv2.CHAIN_APPROX_NONE)
    return [
        (contour[:, 0] + 0.5) * scale
        for contour in contours
        if len(contour) > 5 and cv2.contourArea(contour) * scale**2 >= min_area
    ]


def grow_mask(mask: FloatArray, radius: int) -> FloatArray:
    """Dilate by radius pixels of mask; a negative radius erodes."""
    kernel = np.ones((2 * abs(radius) + 1,) * 2, np.uint8)
    return cv2.dilate(mask, kernel) if radius > 0 else cv2.erode(mask, kernel)


def shift_field(field: FloatArray, offset_x: float, offset_y: float) -> FloatArray:
    """Translate by whole pixels of field, repeating the border."""
    x, y = round(offset_x), round(offset_y)
    height, width = field.shape[:2]
    kept = field[max(-y, 0) : height - max(y, 0), max(-x, 0) : width - max(x, 0)]
    margins = max(y, 0), max(-y, 0), max(x, 0), max(-x, 0)
    return cv2.copyMakeBorder(kept, *margins, cv2.BORDER_REPLICATE)


def sharpen_mask(mask: FloatArray) -> FloatArray:
    """Enlarge a HALF_SIZE mask to FULL_SIZE with a smooth edge about one pixel wide."""
    enlarged = cv2.resize(cv2.GaussianBlur(mask, (7, 7), 1.3), FULL_SIZE)
    return np.clip(5 * enlarged - 2, 0, 1)


def stamp_polygon(labels: FloatArray, polygon: FloatArray, label: int) -> None:
    """Write label into a card-wide integer map inside polygon, without anti-aliasing."""
    cv2.fillPoly(labels, [(polygon * (labels.shape[1] / WIDTH)).astype(np.int32)], (label,))


def trace_polygons(mask: FloatArray, min_area: float, smoothing: float) -> list[FloatArray]:
    """Smoothed areas of a card-wide mask above 0.5, each joined with its holes into one polygon."""
    scale = WIDTH / mask.shape[1]
    binary = (mask > 0.5).view(np.uint8)
    contours, hierarchy = cv2.findContours(binary, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_NONE)
    rings: dict[int, list[FloatArray]] = {}
    for index, contour in enumerate(contours):
        if len(contour) > 5 and cv2.contourArea(contour) * scale**2 >= min_area:
            ring = close_path(smooth_path((contour[:, 0] + 0.5) * scale, smoothing, is_closed=True))
            parent = int(hierarchy[0, index, 3])
            parts = rings.setdefault(index if parent < 0 else parent, [])
            parts += [ring, parts[0][:1]] if parts else [ring]
    return [np.concatenate(parts) for parts in rings.values()]
