"""Cross-stitch: a counted pattern of few colors."""

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    FloatArray,
    convert_to_rgb,
    parse_color,
    resize_field,
)
from drawing.geometry import resample_path
from drawing.illustration.stitches import choose_grid_size, count_colors, paint_threads
from drawing.media.pets.portrait import Portrait
from drawing.raster import blend_layer, paint_shapes

STITCH_SIZE = 20
BACKSTITCH_COLOR = parse_color("4a342e")


def count_pattern(portrait: Portrait) -> FloatArray:
    reference = resize_field(convert_to_rgb(portrait.lab), FULL_SIZE)
    paint_shapes(reference, portrait.build_skin())
    size = choose_grid_size(portrait.illustration, STITCH_SIZE * (0.62 + 0.38 * portrait.furriness))
    return count_colors(
        reference, portrait.illustration, size, color_count=round(18 - 9 * portrait.furriness)
    )


def stitch_outlines(canvas: FloatArray, portrait: Portrait, stitch_length: float) -> None:
    illustration, rng = portrait.illustration, portrait.illustration.create_rng("lines")
    width = 4.2 * illustration.line_weight * illustration.liveliness**0.7
    lines = illustration.extract_lines(1500) if width else []
    knots = [resample_path(line.points, stitch_length) for line in lines]
    if knots:
        stitches = np.concatenate([np.linspace(path[:-1], path[1:], 4, axis=1) for path in knots])
        colors = np.tile(BACKSTITCH_COLOR, (len(stitches), 1))
        paint_threads(canvas, stitches, colors, rng, width=width)


def stitch_crosses(canvas: FloatArray, portrait: Portrait) -> None:
    """One cross for each cell, packed densely on skin, and a backstitched outline."""
    pattern, rng = count_pattern(portrait), portrait.illustration.create_rng("stitches")
    size = pattern.shape[1], pattern.shape[0]
    cell, is_stitched = np.divide(FULL_SIZE, size), resize_field(portrait.area, size) > 0.5
    is_skin = resize_field(portrait.scene.skin_mask, size) > 0.5
    padding = (
        np.where(is_skin, 1, 1 - 0.4 * portrait.illustration.liveliness).astype(np.float32)
        * is_stitched
    )
    layers = pattern * np.where(is_skin, 0.95, 0.86)[..., None], padding
    blend_layer(
        canvas, *(cv2.resize(layer, FULL_SIZE, interpolation=cv2.INTER_NEAREST) for layer in layers)
    )
    for cells, contrast in (
        (is_stitched & ~is_skin, portrait.illustration.liveliness),
        (is_stitched & is_skin, 0.4),
    ):
        centers = (np.argwhere(cells)[:, ::-1] + 0.5) * cell
        for direction in ((1, -1), (1, 1)):
            paths = centers[:, None] + np.linspace(-0.42, 0.42, 4)[:, None] * cell * direction
            paths += rng.normal(0, 0.025 * cell[0], (len(paths), 1, 2))
            paint_threads(
                canvas, paths, pattern[cells], rng, width=0.44 * cell[0], contrast=contrast
            )
    stitch_outlines(canvas, portrait, stitch_length=1.4 * cell[0])
    paint_shapes(canvas, portrait.illustration.build_features(line_scale=1.3))
