"""Coats assembled from parts: cross-stitches and panes of glass."""

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    FloatArray,
    blur_field,
    convert_to_rgb,
    parse_color,
    resize_field,
    sample_field,
    smoothstep,
)
from drawing.flow import sample_seeds
from drawing.geometry import resample_path, simplify_polygon
from drawing.illustration.marks import build_line_strokes
from drawing.illustration.stitches import choose_grid_size, count_colors, paint_threads
from drawing.lines import SILHOUETTE_WEIGHT
from drawing.media.pets.portrait import Portrait
from drawing.noise import get_noise
from drawing.paper import scale_brightness
from drawing.pen import Pen
from drawing.raster import blend_layer, grow_mask, paint_polygons, paint_shapes, stamp_polygon

STITCH_SIZE = 20
LEAD_COLOR = parse_color("221e26")
PANE_SIZE = 135
MIN_PANE_AREA = 5000
CUT_ERROR = 11


def stitch_crosses(canvas: FloatArray, portrait: Portrait) -> None:
    """One cross for each cell of a counted pattern, and a backstitched outline."""
    illustration, rng = portrait.illustration, portrait.illustration.create_rng("stitches")
    reference = resize_field(convert_to_rgb(portrait.lab), FULL_SIZE)
    paint_shapes(reference, portrait.build_skin())
    size = choose_grid_size(illustration, STITCH_SIZE)
    pattern, cell = (
        count_colors(reference, illustration, size, color_count=9),
        np.divide(FULL_SIZE, size),
    )
    is_stitched = resize_field(portrait.area, size) > 0.5
    solid = is_stitched * (0.5 + 0.5 * resize_field(portrait.scene.skin_mask, size))
    blend_layer(
        canvas,
        *(
            cv2.resize(layer, FULL_SIZE, interpolation=cv2.INTER_NEAREST)
            for layer in (0.86 * pattern, solid)
        ),
    )
    centers = (np.argwhere(is_stitched)[:, ::-1] + 0.5) * cell
    is_skin = sample_field(portrait.scene.skin_mask, centers) > 0.5
    for direction in ((1, -1), (1, 1)):
        paths = centers[:, None] + np.linspace(-0.42, 0.42, 4)[:, None] * cell * direction
        paths += rng.normal(0, 0.025 * cell[0], (len(paths), 1, 2))
        for members, contrast in ((~is_skin, 1), (is_skin, 0.4)):
            paint_threads(
                canvas,
                paths[members],
                pattern[is_stitched][members],
                rng,
                width=0.44 * cell[0],
                contrast=contrast,
            )
    width = 4.2 * illustration.config.line_weight
    for line in illustration.extract_lines(1500) if width else ():
        knots = resample_path(line.points, 1.4 * cell[0])
        stitches = np.linspace(knots[:-1], knots[1:], 4, axis=1)
        paint_threads(
            canvas, stitches, np.tile(parse_color("4a342e"), (len(stitches), 1)), rng, width=width
        )
    paint_shapes(canvas, illustration.build_features(line_scale=1.3))


def compute_cells(seeds: FloatArray) -> FloatArray:
    """HALF_SIZE map of the nearest seed's number: a discrete Voronoi diagram."""
    free = np.ones(HALF_SIZE[::-1], np.uint8)
    columns, rows = np.minimum(seeds // 2, np.array(HALF_SIZE) - 1).astype(int).T
    free[rows, columns] = 0
    return cv2.distanceTransformWithLabels(free, cv2.DIST_L2, 5)[1]


def divide_into_panes(portrait: Portrait, window: FloatArray) -> FloatArray:
    """Pane numbers: the large regions, with the coat and the surroundings cut into shards."""
    illustration, rng = portrait.illustration, portrait.illustration.create_rng("panes")
    cells = compute_cells(
        sample_seeds(np.ones_like(window), PANE_SIZE * illustration.mark_scale, rng)
    )
    panes = np.zeros(HALF_SIZE[::-1], np.uint16)
    regions = [region for region in illustration.regions if region.area > MIN_PANE_AREA]
    for index, region in enumerate(regions, 1):
        outline = region.points if region.is_skin else simplify_polygon(region.points, CUT_ERROR)
        stamp_polygon(panes, outline, 1 + int(region.kind) if region.is_skin else 6 + index)
    panes[portrait.area < 0.5] = 0
    is_whole = (portrait.scene.skin_mask > 0.3) | (blur_field(portrait.scene.focus, 12) > 0.25)
    areas = np.bincount(panes.ravel())[panes]
    is_divided = ~is_whole & ((areas > PANE_SIZE**2 / 2) | (panes == 0))
    numbers: FloatArray = (panes + 1000.0 * cells * is_divided + 1) * (window > 0.5)
    return numbers.astype(np.float32)


def assemble_glass(canvas: FloatArray, portrait: Portrait) -> None:
    """Glowing panes in lead came, with the face painted on the glass."""
    illustration, scene = portrait.illustration, portrait.scene
    window = np.ones_like(portrait.area) if illustration.window is None else illustration.window
    panes = divide_into_panes(portrait, window)
    blend_layer(canvas, illustration.flat_colors, illustration.alpha)
    jitter = illustration.create_rng("glass").normal(0, 1, (251, 3)).astype(np.float32)
    tints = (jitter[:, :1] * 0.085 + jitter * 0.04)[panes.astype(int) % 251]
    tints *= (window * (1 - scene.skin_mask) * (1.8 - portrait.area))[..., None]
    canvas += resize_field(tints, FULL_SIZE) * (0.25 + canvas * (1 - canvas) * 2.4)
    seams = (grow_mask(panes, 1) != grow_mask(panes, -1)).astype(np.float32)
    seams *= 1 - np.maximum(smoothstep(0.2, 0.5, scene.focus), grow_mask(scene.skin_mask, -3))
    glow = (
        1.07
        - 0.62 * blur_field(seams, 7)
        + 0.03 * resize_field(get_noise(12, 160, variant=5), HALF_SIZE)
    )
    scale_brightness(
        canvas, resize_field(1 + (glow - 1) * window * (1 - scene.skin_mask), FULL_SIZE)
    )
    weight = illustration.config.line_weight
    lead = np.clip(
        7 * (resize_field(blur_field(seams, 1.9), FULL_SIZE) - 0.5 + 0.26 * weight), 0, 1
    )
    pen = Pen(8 * weight, taper=0.1)
    outline = [line for line in illustration.extract_lines(0) if line.weight == SILHOUETTE_WEIGHT]
    paint_polygons(lead, build_line_strokes(outline, pen, illustration.create_rng("lines")), 1)
    blend_layer(canvas, LEAD_COLOR, lead)
    paint_shapes(canvas, illustration.build_features(line_scale=1.2))
