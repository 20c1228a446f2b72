"""Paths for shading and hair: parallel hatching, strands and curls."""

import cv2
import numpy as np

from drawing.fields import FloatArray, blur_field, sample_field
from drawing.flow import compute_flow, sample_seeds, trace_through_seeds
from drawing.geometry import CARD_CENTER, compute_directions, transform_points
from drawing.raster import grow_mask

CARD_RADIUS = 900
POINT_COUNT = 15
CURLY_COHERENCE = 0.3
MIN_CURLY_AREA = 1500
# Half-size thickness of the hair, and the relative length of its strands: cropped hair is short.
STRAND_LENGTHS = (12, 30), (0.25, 1)


def sample_paths(field: FloatArray, paths: FloatArray) -> FloatArray:
    """Sample a scalar field at every point of (count, n, 2) paths."""
    return sample_field(field, paths.reshape(-1, 2)).reshape(paths.shape[:2])


def clip_paths(paths: FloatArray, mask: FloatArray, min_count: int = 3) -> FloatArray:
    """Shorten each of the (count, n, 2) paths to its first run inside mask, keeping n points."""
    is_inside = (sample_paths(mask, paths) > 0.5) & (np.abs(paths - CARD_CENTER) < CARD_CENTER).all(
        2
    )
    starts = is_inside.argmax(1)
    has_left = ~is_inside & (np.arange(paths.shape[1]) > starts[:, None])
    ends = np.where(has_left.any(1), has_left.argmax(1), paths.shape[1]) - 1
    kept = np.flatnonzero(is_inside.any(1) & (ends - starts + 1 >= min_count))
    positions = np.linspace(starts[kept], ends[kept] - 1e-6, paths.shape[1], axis=1)
    indices, fractions = positions.astype(int), (positions % 1)[..., None]
    before, after = paths[kept[:, None], indices], paths[kept[:, None], indices + 1]
    clipped: FloatArray = before + (after - before) * fractions
    return clipped


def build_hatch_band(
    start: float, spacing: float, length: float, rng: np.random.Generator
) -> FloatArray:
    """One column of slightly curved strokes whose start and slope drift as a wrist's do."""
    gaps = rng.normal(spacing, 0.14 * spacing, int(2 * CARD_RADIUS / spacing))
    across = (np.cumsum(gaps) - CARD_RADIUS)[:, None]
    drift = 0.2 * np.sin(across / 70 + rng.uniform(0, 6)) + rng.normal(0, 0.06, across.shape)
    slope = 0.1 * np.sin(across / 110 + rng.uniform(0, 6)) + rng.normal(0, 0.02, across.shape)
    position = np.linspace(0, 1, POINT_COUNT)
    x = start + length * (drift + position)
    y = across + length * (slope * position + 0.16 * (position - 0.5) ** 2)
    return np.dstack([x, y])


def trace_hatching(
    mask: FloatArray, rng: np.random.Generator, *, angle: float, spacing: float, length: float = 95
) -> FloatArray:
    """(count, POINT_COUNT, 2) parallel strokes inside mask."""
    starts = np.arange(-CARD_RADIUS, CARD_RADIUS, 0.9 * length)
    bands = np.concatenate([build_hatch_band(float(x), spacing, length, rng) for x in starts])
    paths = transform_points(bands, CARD_CENTER, angle=angle)
    return clip_paths(paths[sample_paths(mask, paths[:, 1::4]).max(1) > 0.5], mask)


def build_curls(centers: FloatArray, radius: float, rng: np.random.Generator) -> FloatArray:
    count, position = len(centers), np.linspace(0, 1, POINT_COUNT)
    angles = rng.uniform(0, 2 * np.pi, (count, 1)) + rng.uniform(3, 5.6, (count, 1)) * position
    radii = radius * rng.uniform(0.65, 1.3, (count, 1)) * (1 - 0.35 * position)
    curls: FloatArray = centers[:, None] + compute_directions(angles) * radii[..., None]
    return curls


def find_curly_hair(mask: FloatArray, coherence: FloatArray) -> FloatArray:
    """Part of mask whose connected components have no common direction."""
    labels = cv2.connectedComponents((mask > 0.5).view(np.uint8))[1]
    interior = grow_mask(mask, -8)
    areas = np.bincount(labels.ravel(), interior.ravel())
    coherence_sums = np.bincount(labels.ravel(), (coherence * interior).ravel())
    is_curly = (coherence_sums < CURLY_COHERENCE * areas) & (areas > MIN_CURLY_AREA)
    curly: FloatArray = mask * is_curly[labels.astype(int)]
    return curly


def compute_hair_tangents(lab: FloatArray, mask: FloatArray) -> FloatArray:
    """The flow, mostly of the fine texture inside mask: the outline's alone looks like a helmet."""
    lightness, interior = lab[..., 0], blur_field(grow_mask(mask, -5), 2)
    texture = (lightness - blur_field(lightness, 2)) * interior
    texture /= blur_field(np.abs(texture), 6) + 0.5
    return compute_flow(cv2.merge([20 * texture, lightness * 0.45]), 9).tangents


def trace_hair(
    lab: FloatArray,
    mask: FloatArray,
    density: FloatArray,
    rng: np.random.Generator,
    *,
    spacing: float,
) -> FloatArray:
    """(count, POINT_COUNT, 2) strands along the flow inside mask, or curls where it has none."""
    if mask.max() < 0.5:
        return np.zeros((0, POINT_COUNT, 2))
    curly = find_curly_hair(mask, compute_flow(lab, 8).coherence)
    seeds = sample_seeds((mask - curly) * density, spacing, rng)
    depth = grow_mask(cv2.distanceTransform((mask > 0.5).view(np.uint8), cv2.DIST_L2, 3), 20)
    lengths = rng.uniform(70, 190, len(seeds)) * np.interp(
        sample_field(depth, seeds), *STRAND_LENGTHS
    )
    strands = trace_through_seeds(
        compute_hair_tangents(lab, mask), seeds, length=lengths, step_count=POINT_COUNT // 2
    )
    strands[:, 1:-1] = (strands[:, :-2] + strands[:, 1:-1] + strands[:, 2:]) / 3
    centers = sample_seeds(grow_mask(curly, -5) * density, 0.85 * spacing, rng)
    return np.concatenate([clip_paths(strands, mask, 5), build_curls(centers, 14, rng)])
