"""Turns paths into the polygons that a pen or a brush would leave."""

from dataclasses import dataclass

import numpy as np

from drawing.fields import FloatArray
from drawing.geometry import compute_normals, perturb_path, resample_path
from drawing.noise import generate_curve_noise

SAMPLE_SPACING = 3.0
WOBBLE_WAVELENGTH = 14
PRESSURE_WAVELENGTH = 16
CAP_LENGTH = 0.8


@dataclass(frozen=True)
class Pen:
    width: float
    taper: float = 0.6
    """0 keeps the width to the ends, 1 ends in points."""
    wobble: float = 0.0
    """Sideways error in pixels."""
    overshoot: float = 0.0
    """Longest run past each end in pixels."""


def expand_path(points: FloatArray, widths: FloatArray) -> FloatArray:
    """Outline of one (n, 2) path or of (count, n, 2) paths, with one width per point."""
    offsets = compute_normals(points) * (widths / 2)[..., None]
    forward = offsets[..., ::-1] * (-CAP_LENGTH, CAP_LENGTH)
    start_cap, end_cap = (points - forward)[..., :1, :], (points + forward)[..., -1:, :]
    sides = points + offsets, (points - offsets)[..., ::-1, :]
    return np.concatenate([start_cap, sides[0], end_cap, sides[1]], -2)


def extend_path(points: FloatArray, max_length: float, rng: np.random.Generator) -> FloatArray:
    directions = points[[0, -1]] - points[[1, -2]]
    lengths = np.hypot(directions[:, :1], directions[:, 1:]) + 1e-6
    ends = points[[0, -1]] + directions * rng.uniform(0, max_length, (2, 1)) / lengths
    return np.concatenate([ends[:1], points, ends[1:]])


def compute_pressure(count: int, pen: Pen, rng: np.random.Generator) -> FloatArray:
    """Relative width of count samples: a quick attack, a slow release and noise in between."""
    index = np.arange(count)
    release_length = min(count / 2, 4 + 2.5 * pen.width)
    progress = np.minimum(index / (0.6 * release_length), index[::-1] / release_length)
    envelope = np.sin(np.minimum(progress, 1) * (np.pi / 2))
    noise = (0.08 + 0.2 * pen.taper) * generate_curve_noise(rng, count, PRESSURE_WAVELENGTH)
    pressure: FloatArray = np.maximum(1 + noise, 0.5) * (1 - pen.taper + pen.taper * envelope)
    return pressure


def build_stroke(points: FloatArray, pen: Pen, rng: np.random.Generator) -> FloatArray:
    """Return the polygon of one stroke of pen along points."""
    if pen.overshoot:
        points = extend_path(points, pen.overshoot, rng)
    points = resample_path(points, SAMPLE_SPACING)
    if pen.wobble:
        points = perturb_path(points, rng, amplitude=pen.wobble, wavelength=WOBBLE_WAVELENGTH)
    return expand_path(points, pen.width * compute_pressure(len(points), pen, rng))


def build_outline(polygon: FloatArray, pen: Pen, rng: np.random.Generator) -> list[FloatArray]:
    """Return two overlapping strokes that go around polygon."""
    points = resample_path(polygon, SAMPLE_SPACING, is_closed=True)
    middle = len(points) // 2
    halves = points[: middle + 2], np.concatenate([points[middle:], points[:2]])
    return [build_stroke(half, pen, rng) for half in halves]


def build_marks(paths: FloatArray, widths: FloatArray | float, *, taper: float = 0.9) -> FloatArray:
    """Polygons of many short marks at once, from (count, n, 2) paths and one width each."""
    position = np.linspace(0.02, 1, paths.shape[1])
    profile = 1 - taper + taper * np.abs(np.sin(np.pi * position**0.7)) ** 0.8
    return expand_path(paths, np.reshape(widths, (-1, 1)) * profile)


def build_dots(centers: FloatArray, radii: FloatArray | float) -> FloatArray:
    """Polygons of many small discs at once."""
    angles = np.linspace(0, 2 * np.pi, 12, endpoint=False)
    circle = np.stack([np.cos(angles), np.sin(angles)], 1)
    dots: FloatArray = centers[:, None] + circle * np.reshape(radii, (-1, 1, 1))
    return dots


def build_dashes(
    path: FloatArray, rng: np.random.Generator, *, period: float, width: float
) -> FloatArray:
    """Polygons of a running stitch along path: one dash every period pixels."""
    samples_per_period, samples_per_dash = 6, 5
    points = resample_path(path, period / samples_per_period)
    dash_count = len(points) // samples_per_period
    dashes = points[: dash_count * samples_per_period].reshape(dash_count, samples_per_period, 2)
    jitter = rng.normal(0, 0.15 * width, (dash_count, 1, 2))
    return build_marks(dashes[:, :samples_per_dash] + jitter, width, taper=0.4)
