"""The accidents of watercolor: splatter, drips and salt crystals."""

import numpy as np

from drawing.fields import (
    HALF_SIZE,
    HEIGHT,
    WIDTH,
    FloatArray,
    blur_field,
    sample_field,
)
from drawing.flow import sample_seeds
from drawing.geometry import Shape, compute_directions
from drawing.media.watercolor.painting import Painting, find_background
from drawing.noise import generate_noise
from drawing.painting.overlay import rasterize_patch
from drawing.paper import scale_brightness
from drawing.pen import build_dots, expand_path
from drawing.raster import rasterize_polygons

SPLATTER_CLUSTER_COUNT = 5
DRIP_POINT_COUNT = 16
SALT_RAY_COUNT = 18


def saturate_pigment(density: FloatArray) -> FloatArray:
    """Scale (n, 3) densities so that a drop from even a pale wash is visible."""
    saturated: FloatArray = density * (0.75 / (density.max(1, keepdims=True) + 0.15))
    return saturated


def add_pigment_shapes(painting: Painting, polygons: FloatArray, pigments: FloatArray) -> None:
    """Add small shapes that are darker at the rim."""
    if len(polygons) == 0:
        return
    centers = polygons.mean(1, keepdims=True)
    cores = centers + (polygons - centers) * (0.7, 0.85)
    shapes = [*map(Shape, polygons, pigments), *map(Shape, cores, 0.7 * pigments)]
    density, _, top, left = rasterize_patch(shapes, softness=0)
    painting.sheet.density[top : top + len(density), left : left + density.shape[1]] += density


def paint_splatter(painting: Painting) -> None:
    reference, rng = painting.reference, painting.rng
    count = round(painting.technique.splatter_count * 2 * reference.config.detail)
    if count == 0:
        return
    clusters = rng.uniform(0.05, 0.95, (SPLATTER_CLUSTER_COUNT, 2)) * (WIDTH, HEIGHT)
    centers = rng.choice(clusters, count) + rng.normal(0, 70, (count, 2))
    centers = centers[
        sample_field(np.maximum(reference.importance, reference.skin), centers) < 0.45
    ]
    radii = np.minimum(1.5 + rng.exponential(2.8, len(centers)), 15)
    dots = (
        build_dots(centers, radii)
        + rng.normal(0, 0.06, (len(centers), 12, 2)) * radii[:, None, None]
    )
    add_pigment_shapes(painting, dots, saturate_pigment(sample_field(painting.target, centers)))


def paint_drips(painting: Painting, border: FloatArray) -> None:
    """Runs of paint from the lower edge of the painted area, each ending in a bead."""
    rng, count = painting.rng, painting.technique.drip_count
    columns = np.flatnonzero((border > 12).any(0))
    if count == 0 or len(columns) == 0:
        return
    columns = rng.choice(columns, count)
    rows = len(border) - np.argmax(border[::-1, columns] > 12, axis=0)
    starts = 2.0 * np.stack([columns, rows], 1)
    progress = np.linspace(0, 1, DRIP_POINT_COUNT)
    lengths = np.minimum(
        rng.uniform(60, 260, count), HEIGHT - starts[:, 1] - rng.uniform(8, 45, count)
    )
    sway = np.cumsum(rng.normal(0, 0.5, (count, DRIP_POINT_COUNT)), axis=1)
    paths = starts[:, None] + np.dstack([sway, np.outer(lengths, progress)])
    profile = np.interp(progress, (0, 0.25, 0.8, 0.93, 1), (2.2, 0.9, 0.7, 1.3, 1.1))
    drips = expand_path(paths, np.outer(rng.uniform(5, 10, count), profile))
    add_pigment_shapes(
        painting, drips, saturate_pigment(sample_field(painting.target, starts - (0, 20)))
    )


def sprinkle_salt(painting: Painting) -> None:
    """Lift pigment in small frost-like stars, in drifts over the background."""
    rng, count = painting.rng, painting.technique.salt_count
    if count == 0:
        return
    drifts = generate_noise(rng, 130, size=HALF_SIZE).clip(0.05, 1.5)
    reference = painting.reference
    is_spared = np.maximum.reduce([reference.head, reference.protected, reference.scene.focus])
    probability = 0.55 * drifts * (0.25 + find_background(reference)) * (1 - is_spared)
    centers = sample_seeds(probability, np.sqrt(WIDTH * HEIGHT / count) / 2, rng)
    radii = np.minimum(2.5 + rng.exponential(3.2, (len(centers), 1)), 15)
    rays = radii * rng.uniform(0.35, 1.4, (len(centers), SALT_RAY_COUNT))
    directions = compute_directions(np.linspace(0, 2 * np.pi, SALT_RAY_COUNT, endpoint=False))
    stars = centers[:, None] + rays[..., None] * directions
    lifted = rasterize_polygons(stars, rng.uniform(0.55, 1, len(centers)))
    gain = 1 - blur_field(lifted, 0.9) + 0.5 * blur_field(lifted, 5) * (1 - lifted)
    scale_brightness(painting.sheet.density, gain)
