"""Small paper tiles in rows that follow the outlines (Di Blasi and Gallo 2005)."""

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    FloatArray,
    blur_field,
    parse_color,
    resize_field,
    sample_field,
)
from drawing.flow import sample_seeds
from drawing.geometry import close_path, compute_directions, compute_normals, smooth_path
from drawing.illustration import Illustration
from drawing.paper import get_paper_color
from drawing.raster import blend_layer, grow_mask, paint_polygons, rasterize_mask, trace_contours

TILE_SIZE = 27.0
GAP_RATIO = 0.13
MIN_GUIDE_AREA = 26000
OUTLINE_COLOR, OUTLINE_OPACITY = parse_color("2c3560"), 0.62


def build_row(contour: FloatArray, size: float) -> FloatArray:
    """(count, 4, 2) tiles end to end along contour."""
    joints = smooth_path(close_path(contour), sigma=5, spacing=size / 4)[::4]
    spans = np.stack([joints[:-1], joints[1:]], 1)
    along = (spans[:, 1] - spans[:, 0]) * (1 - GAP_RATIO) / 2
    across = compute_normals(spans)[:, 0] * size * (1 - GAP_RATIO) / 2
    corners = np.stack([-along - across, along - across, along + across, across - along], 1)
    return np.asarray(spans.mean(1, keepdims=True) + corners)


def lay_tiles(
    guides: FloatArray, mask: FloatArray, size: float, rng: np.random.Generator
) -> FloatArray:
    """(count, 4, 2) tiles inside mask, along the level lines of the distance to guides."""
    is_free = np.pad((guides < 0.5) & (mask > 0.5), 1).view(np.uint8)
    distance = 2 * blur_field(cv2.distanceTransform(is_free, cv2.DIST_L2, 5)[1:-1, 1:-1], sigma=1)
    rows = [
        build_row(contour, size)
        for level in np.arange(size / 2 - 1, distance.max(), size)
        for contour in trace_contours(distance > level, min_area=size, includes_holes=True)
    ]
    tiles = np.concatenate([np.zeros((0, 4, 2)), *rows])
    return np.asarray(tiles + rng.normal(0, 0.035 * size, tiles.shape))


def fill_gaps(
    tiles: FloatArray, mask: FloatArray, size: float, rng: np.random.Generator
) -> FloatArray:
    """Small chips for the parts of mask where rows of tiles meet and leave a gap."""
    centers = sample_seeds(grow_mask(mask * (rasterize_mask(tiles) < 0.3), -1), size, rng)
    angles = rng.uniform(0, np.pi, (len(centers), 1)) + np.arange(4) * np.pi / 2
    chips: FloatArray = centers[:, None] + 0.62 * size * compute_directions(angles)
    return chips


def draw_guides(illustration: Illustration) -> FloatArray:
    guides = np.zeros_like(illustration.area)
    outlines = [region.points for region in illustration.regions if region.area > MIN_GUIDE_AREA]
    cv2.polylines(guides, [(points / 2).astype(np.int32) for points in outlines], True, (1,))
    return guides


def paint_tiles(
    canvas: FloatArray,
    tiles: FloatArray,
    colors: FloatArray,
    rng: np.random.Generator,
    variation: float,
) -> None:
    """Give each tile the color under its center, with variation as the spread of its brightness."""
    tile_colors = sample_field(colors, tiles.mean(1)) * rng.normal(1.02, variation, (len(tiles), 1))
    tile_colors += rng.normal(0, variation / 4, tile_colors.shape)
    paint_polygons(canvas, tiles, np.clip(tile_colors, 0, 1))


def outline_subject(illustration: Illustration, width: float) -> FloatArray:
    """The flat colors with a dark band around the subject, which its first row of tiles takes."""
    subject, colors = illustration.scene.subject, illustration.flat_colors.copy()
    distance = cv2.distanceTransform((subject < 0.5).view(np.uint8), cv2.DIST_L2, 3)
    band = ((distance > 0) & (distance < width / 2)).astype(np.float32)
    blend_layer(colors, OUTLINE_COLOR, resize_field(OUTLINE_OPACITY * band, FULL_SIZE))
    return colors


def paste_mosaic(canvas: FloatArray, illustration: Illustration) -> None:
    """Tiles on grout that is tinted like them: smaller on the subject, and close-set on skin."""
    scene = illustration.scene
    rng = illustration.create_rng("tiles")
    size = TILE_SIZE * illustration.mark_scale
    colors = outline_subject(illustration, width=size)
    paper = get_paper_color(illustration.config.paper)
    blend_layer(canvas, colors, illustration.alpha)
    grout = illustration.area * (0.5 - 0.36 * illustration.possible_skin) * illustration.liveliness
    blend_layer(canvas, paper, resize_field(grout, FULL_SIZE))
    area, guides = illustration.area * (1 - scene.skin_mask), draw_guides(illustration)
    outer_tiles = lay_tiles(
        guides, area * (1 - scene.subject), (1.3 if scene.has_subject else 0.74) * size, rng
    )
    rows = np.concatenate([outer_tiles, lay_tiles(guides, area * scene.subject, 0.68 * size, rng)])
    for tiles in (fill_gaps(rows, area, 0.42 * size, rng), rows):
        paint_tiles(canvas, tiles, colors, rng, variation=0.06 * illustration.liveliness)
    skin_tiles = lay_tiles(guides, scene.skin_mask * illustration.area, 0.6 * size, rng)
    paint_tiles(canvas, skin_tiles, colors, rng, variation=0.018)
