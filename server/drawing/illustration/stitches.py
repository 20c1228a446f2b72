"""Thread, and the grid of few colors that cross-stitch and pixel art are counted from."""

import numpy as np

from drawing.color_reduction import find_nearest_colors, fit_palette, mix_colors, shade_color
from drawing.fields import FULL_SIZE, FloatArray, Size, convert_to_lab, convert_to_rgb, resize_field
from drawing.illustration import Illustration
from drawing.pen import build_marks
from drawing.raster import paint_polygons

THREAD_SHADOW_OFFSET = np.array([0.9, 1.5])
MIN_CELL_SIZE = 9
# Lab distance from every palette color at which a cell, such as a green eye, keeps its own.
MAX_COLOR_ERROR = 20
CELLS_PER_FACE = 35


def paint_threads(
    canvas: FloatArray,
    paths: FloatArray,
    colors: FloatArray,
    rng: np.random.Generator,
    *,
    width: float,
    contrast: float = 1.0,
) -> None:
    """Lay each of the (count, n, 2) paths as a thread with a shadow and a sheen."""
    if len(paths) == 0:
        return
    colors = np.clip(colors * rng.normal(1, 0.045 * contrast, (len(paths), 1)), 0, 1)
    threads = build_marks(paths, width, taper=0.55)
    sheens = build_marks(paths - 0.5 * THREAD_SHADOW_OFFSET, 0.36 * width)
    polygons = np.stack([threads + THREAD_SHADOW_OFFSET, threads, sheens], 1)
    tones = shade_color(colors, 0.5 * contrast), colors, mix_colors(colors, 1, 0.2 * contrast)
    paint_polygons(canvas, polygons.reshape(-1, *threads.shape[1:]), np.stack(tones, 1))


def choose_grid_size(illustration: Illustration, cell_size: float) -> Size:
    """Columns and rows for cells of about cell_size pixels, or smaller ones to resolve a face."""
    people = illustration.scene.people
    if people:
        cell_size = min(cell_size, people[0].size / CELLS_PER_FACE)
    cell_size = max(cell_size * illustration.mark_scale**0.7, MIN_CELL_SIZE)
    return round(FULL_SIZE[0] / cell_size), round(FULL_SIZE[1] / cell_size)


def count_colors(
    art: FloatArray, illustration: Illustration, size: Size, color_count: int
) -> FloatArray:
    """Reduce art to a grid of size in color_count colors; skin cells keep their own."""
    lab = convert_to_lab(resize_field(art, size))
    is_counted = resize_field(illustration.area * (1 - illustration.scene.skin_mask), size) > 0.3
    if is_counted.any():
        palette = fit_palette(lab[is_counted], color_count)
        snapped = palette[find_nearest_colors(lab[is_counted], palette)]
        is_far = np.linalg.norm(snapped - lab[is_counted], axis=1, keepdims=True) > MAX_COLOR_ERROR
        lab[is_counted] = np.where(is_far, lab[is_counted], snapped)
    return convert_to_rgb(lab)
