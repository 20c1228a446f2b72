"""Stained glass: the picture as panes of one color each, set in lead."""

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    FloatArray,
    blur_field,
    parse_color,
    resize_field,
    scale_channels,
)
from drawing.flow import sample_seeds
from drawing.geometry import compute_hull, measure_area
from drawing.illustration import Illustration
from drawing.illustration.edges import cut_outline
from drawing.illustration.marks import build_line_strokes
from drawing.lines import SILHOUETTE_WEIGHT, trace_silhouette
from drawing.media.pets.portrait import Portrait
from drawing.noise import get_noise
from drawing.pen import Pen
from drawing.raster import (
    blend_layer,
    grow_mask,
    paint_polygons,
    paint_shapes,
    rasterize_mask,
    sharpen_mask,
    stamp_polygon,
    trace_contours,
)
from drawing.segmentation import renumber_labels, sum_by_label

LEAD_COLOR = parse_color("221e26")
SHARD_SIZE = 170
MIN_PANE_AREA = 7000
MIN_DIVIDED_AREA = 42000
CUT_ERROR = 24
PET_FACE_FOCUS = 0.17
MAX_PET_COMPLEXITY = 0.8
SILHOUETTE_WIDTH = 13
# Pane numbers: the ground's gray levels come first, then the regions.
GROUND_LEVEL_COUNT = 12
GROUND_LEVEL_STEP = 0.13


def compute_cells(seeds: FloatArray) -> FloatArray:
    """HALF_SIZE map of the nearest seed's number: a discrete Voronoi diagram."""
    free = np.ones(HALF_SIZE[::-1], np.uint8)
    columns, rows = np.minimum(seeds // 2, np.array(HALF_SIZE) - 1).astype(int).T
    free[rows, columns] = 0
    return cv2.distanceTransformWithLabels(free, cv2.DIST_L2, 5)[1]


def find_painted_area(illustration: Illustration) -> FloatArray:
    """Faces, which are painted on the glass and have no lead across them."""
    features = trace_contours(blur_field(illustration.scene.focus, 22) > PET_FACE_FOCUS)
    largest_area = max(map(measure_area, features), default=0)
    main_features = [outline for outline in features if measure_area(outline) > largest_area / 5]
    pet_face = rasterize_mask([compute_hull(np.vstack(main_features))] if main_features else [])
    pet_face *= illustration.complexity < MAX_PET_COMPLEXITY
    painted: FloatArray = (
        np.maximum(illustration.scene.skin_mask > 0.5, pet_face) * illustration.area
    )
    return painted


def divide_into_panes(
    ground: FloatArray, illustration: Illustration, painted: FloatArray
) -> FloatArray:
    """Pane numbers: the ground's shapes and the large regions, with the largest cut into shards."""
    gray = cv2.cvtColor(ground, cv2.COLOR_RGB2GRAY)
    # The most common gray lies in the middle of a level, or the paper's grain would split it.
    steps = (gray - np.median(gray[::8, ::8])) / GROUND_LEVEL_STEP + GROUND_LEVEL_COUNT // 2
    levels = cv2.medianBlur(np.clip(steps.round(), 0, GROUND_LEVEL_COUNT - 1).astype(np.uint8), 5)
    panes = np.full(HALF_SIZE[::-1], GROUND_LEVEL_COUNT, np.int32)
    for index, region in enumerate(illustration.regions, GROUND_LEVEL_COUNT + 2):
        if region.area > MIN_PANE_AREA * illustration.mark_scale**4 * (
            1.2 - illustration.complexity
        ):
            stamp_polygon(panes, cut_outline(region.points, CUT_ERROR), index)
    panes = np.where(illustration.area > 0.5, panes, levels)
    spacing, rng = SHARD_SIZE * illustration.mark_scale**2, illustration.create_rng("panes")
    shards = compute_cells(sample_seeds(np.ones_like(gray), spacing, rng))
    is_divided = 4 * np.bincount(panes.ravel())[panes] > MIN_DIVIDED_AREA
    panes += (panes.max() + 1) * shards * is_divided
    panes[painted > 0.5] = GROUND_LEVEL_COUNT + 1
    return panes


def color_panes(picture: FloatArray, panes: FloatArray, rng: np.random.Generator) -> FloatArray:
    """Each pane in its mean color, varied as hand-made glass is."""
    labels = renumber_labels(panes)
    means = sum_by_label(labels, picture) / np.bincount(labels.ravel())[:, None]
    variation = rng.normal(0, 0.075, (len(means), 1)) + rng.normal(0, 0.03, means.shape)
    colors: FloatArray = (means + variation * (0.3 + 3 * means * (1 - means))).astype(np.float32)[
        labels
    ]
    return colors


def draw_lead(canvas: FloatArray, portrait: Portrait, seams: FloatArray) -> None:
    """Lead along seams, and a heavier strip around the subject."""
    weight, rng = portrait.illustration.line_weight, portrait.illustration.create_rng("lines")
    closeness = resize_field(blur_field(seams, sigma=1.9), FULL_SIZE)
    lead = np.clip(7 * (closeness - 0.62 + 0.38 * weight**0.5), 0, 1)
    blend_layer(canvas, LEAD_COLOR, lead * np.minimum(20 * closeness, 1))
    pen = Pen(SILHOUETTE_WIDTH * weight / SILHOUETTE_WEIGHT, taper=0)
    silhouette = trace_silhouette(portrait.scene, smoothing=8)
    paint_polygons(canvas, build_line_strokes(silhouette, pen, rng), LEAD_COLOR)


def assemble_glass(canvas: FloatArray, portrait: Portrait) -> None:
    illustration, painted = portrait.illustration, find_painted_area(portrait.illustration)
    window = portrait.area if illustration.window is None else illustration.window
    picture = resize_field(canvas, HALF_SIZE)
    panes = (divide_into_panes(picture, illustration, painted) + 1) * (window > 0.5)
    blend_layer(picture, resize_field(illustration.flat_colors, HALF_SIZE), portrait.area)
    numbers = panes.astype(np.float32)
    seams = (grow_mask(numbers, 1) != grow_mask(numbers, -1)).astype(np.float32)
    streaks = resize_field(get_noise(12, 160, variant=5), HALF_SIZE)
    glow = 1.08 - 0.6 * blur_field(seams, sigma=7) + 0.03 * streaks
    glass = scale_channels(color_panes(picture, panes, illustration.create_rng("glass")), glow)
    blend_layer(canvas, resize_field(glass, FULL_SIZE), sharpen_mask(window))
    blend_layer(canvas, illustration.flat_colors, sharpen_mask(painted))
    # A pet's painted face has no lead around it, except on the silhouette.
    pet_face = grow_mask(painted * (1 - portrait.scene.skin_mask), 3) * grow_mask(portrait.area, -4)
    draw_lead(canvas, portrait, seams * (1 - pet_face))
    paint_shapes(canvas, illustration.build_features(line_scale=1.2))
