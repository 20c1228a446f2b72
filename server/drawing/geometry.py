"""Paths and polygons: (n, 2) arrays of (x, y) points in output pixels."""

from dataclasses import dataclass, replace
from enum import StrEnum

import cv2
import numpy as np
from numpy.typing import ArrayLike

from drawing.fields import HEIGHT, WIDTH, FloatArray, Mask
from drawing.jit import compile_kernel
from drawing.noise import generate_curve_noise

CARD_CENTER = np.array([WIDTH / 2, HEIGHT / 2])
MIN_POINT_COUNT = 6
SHRINKAGE_CORRECTION = 0.6


class Role(StrEnum):
    """What a shape depicts, so that a medium can restyle or omit it."""

    FILL = "fill"
    INK = "ink"  # A finished dark line or dot.
    WHITE = "white"  # Eye whites, teeth and catchlights.
    TINT = "tint"  # Translucent shading, such as blush.


@dataclass(frozen=True)
class Shape:
    points: FloatArray
    color: FloatArray
    role: Role = Role.FILL
    opacity: float = 1.0


def convert_to_path(points: ArrayLike) -> FloatArray:
    """Return points in the one array type that the kernels are compiled for."""
    return np.ascontiguousarray(points, np.float64)


def interpolate_points(first: FloatArray, second: FloatArray, fraction: float) -> FloatArray:
    return np.asarray(first + (second - first) * fraction)


def measure_area(points: FloatArray) -> float:
    return float(cv2.contourArea(points.astype(np.float32)))


def compute_hull(points: FloatArray) -> FloatArray:
    return convert_to_path(cv2.convexHull(points.astype(np.float32))[:, 0])


def close_path(points: FloatArray) -> FloatArray:
    return np.concatenate([points, points[:1]])


@compile_kernel
def interpolate_evenly(points: FloatArray, spacing: float) -> FloatArray:
    distances = np.zeros(len(points))
    for index in range(1, len(points)):
        step_x = points[index, 0] - points[index - 1, 0]
        step_y = points[index, 1] - points[index - 1, 1]
        distances[index] = distances[index - 1] + np.hypot(step_x, step_y)
    count = max(MIN_POINT_COUNT, int(distances[-1] / spacing) + 1)
    samples = np.empty((count, 2))
    end = 1
    for index in range(count):
        distance = distances[-1] * index / (count - 1)
        while end < len(points) - 1 and distances[end] < distance:
            end += 1
        fraction = (distance - distances[end - 1]) / (distances[end] - distances[end - 1] + 1e-9)
        for axis in range(2):
            start = points[end - 1, axis]
            samples[index, axis] = start + (points[end, axis] - start) * fraction
    return samples


def resample_path(points: FloatArray, spacing: float, *, is_closed: bool = False) -> FloatArray:
    """Return points that are about spacing apart along the path, which has two or more points."""
    if is_closed:
        return interpolate_evenly(convert_to_path(close_path(points)), float(spacing))[:-1]
    return interpolate_evenly(convert_to_path(points), float(spacing))


@compile_kernel
def convolve_path(points: FloatArray, sigma: float, is_closed: bool) -> FloatArray:
    """Gaussian filter with sigma in samples. The window shrinks toward an open path's ends."""
    count, radius = len(points), int(2.5 * sigma + 1)
    weights = np.exp(-0.5 * (np.arange(radius + 1) / sigma) ** 2)
    smoothed = np.empty_like(points)
    for index in range(count):
        reach = radius if is_closed else min(radius, index, count - 1 - index)
        x, y, total = 0.0, 0.0, 0.0
        for offset in range(-reach, reach + 1):
            neighbor, weight = (index + offset) % count, weights[abs(offset)]
            x += points[neighbor, 0] * weight
            y += points[neighbor, 1] * weight
            total += weight
        smoothed[index, 0], smoothed[index, 1] = x / total, y / total
    return smoothed


def smooth_path(
    points: FloatArray, sigma: float, *, is_closed: bool = False, spacing: float = 2.5
) -> FloatArray:
    """Resample and smooth by sigma pixels, restoring the shrinkage by twicing (Tukey 1977)."""
    points = resample_path(points, spacing, is_closed=is_closed)
    sample_sigma = float(min(sigma / spacing, len(points) / (14 if is_closed else 7)))
    smoothed = convolve_path(points, sample_sigma, is_closed)
    residual = convolve_path(points - smoothed, sample_sigma, is_closed)
    return smoothed + SHRINKAGE_CORRECTION * residual


def simplify_polygon(points: FloatArray, tolerance: float) -> FloatArray:
    """Straight segments within tolerance of the outline (Douglas and Peucker 1973)."""
    return convert_to_path(cv2.approxPolyDP(points.astype(np.float32), tolerance, True)[:, 0])


def compute_normals(points: FloatArray) -> FloatArray:
    """Unit normals of one (n, 2) path or of (count, n, 2) paths."""
    tangents = np.empty(points.shape)
    tangents[..., 1:-1, :] = points[..., 2:, :] - points[..., :-2, :]
    tangents[..., 0, :] = points[..., 1, :] - points[..., 0, :]
    tangents[..., -1, :] = points[..., -1, :] - points[..., -2, :]
    lengths = np.hypot(tangents[..., :1], tangents[..., 1:]) + 1e-6
    normals: FloatArray = tangents[..., ::-1] * (1, -1) / lengths
    return normals


def compute_outward_normals(polygon: FloatArray) -> FloatArray:
    orientation = np.sign(cv2.contourArea(polygon.astype(np.float32), oriented=True))
    normals: FloatArray = compute_normals(polygon) * orientation
    return normals


def perturb_path(
    points: FloatArray, rng: np.random.Generator, *, amplitude: float, wavelength: float
) -> FloatArray:
    """Displace along the normals, with wavelength in samples. A closed path gets no seam."""
    noise = generate_curve_noise(rng, len(points), wavelength)
    noise -= np.arange(len(points)) * ((noise[-1] - noise[0]) / len(points))
    displaced: FloatArray = points + compute_normals(points) * (amplitude * noise)[:, None]
    return displaced


def split_path(points: FloatArray, is_kept: Mask, min_count: int = 4) -> list[FloatArray]:
    """Return the runs of at least min_count consecutive points where is_kept is true."""
    padded = np.concatenate([[False], is_kept, [False]])
    bounds = np.flatnonzero(padded[1:] != padded[:-1]).reshape(-1, 2)
    return [points[start:end] for start, end in bounds if end - start >= min_count]


def transform_points(
    points: FloatArray, offset: ArrayLike, *, scale: float = 1.0, angle: float = 0.0
) -> FloatArray:
    """Scale and rotate (radians, clockwise on the card) about the origin, then translate."""
    cosine, sine = np.cos(angle) * scale, np.sin(angle) * scale
    moved: FloatArray = points @ np.array([[cosine, sine], [-sine, cosine]]) + np.asarray(offset)
    return moved


def transform_shapes(
    shapes: list[Shape], offset: ArrayLike, *, scale: float = 1.0, angle: float = 0.0
) -> list[Shape]:
    return [
        replace(shape, points=transform_points(shape.points, offset, scale=scale, angle=angle))
        for shape in shapes
    ]


def compute_directions(angles: FloatArray) -> FloatArray:
    """Unit vectors for angles in radians, with one more axis than angles."""
    return np.stack([np.cos(angles), np.sin(angles)], -1)


UNIT_CIRCLE = compute_directions(np.linspace(0, 2 * np.pi, 96, endpoint=False))


def build_ellipse(
    center: ArrayLike,
    radius_x: float,
    radius_y: float,
    *,
    angle: float = 0.0,
    exponent: float = 2.0,
) -> FloatArray:
    """Superellipse (Lamé 1818): exponent 2 is an ellipse, higher values approach a rectangle."""
    unit = UNIT_CIRCLE / (np.abs(UNIT_CIRCLE) ** exponent).sum(1, keepdims=True) ** (1 / exponent)
    return transform_points(unit * (radius_x, radius_y), center, angle=angle)


def build_rectangle(
    center: ArrayLike, half_width: float, half_height: float, *, angle: float = 0.0
) -> FloatArray:
    corners = np.array([[-1, -1], [1, -1], [1, 1], [-1, 1]]) * (half_width, half_height)
    return transform_points(corners, center, angle=angle)


def build_scallop(
    center: ArrayLike, radius_x: float, radius_y: float, *, lobe_count: int, depth: float
) -> FloatArray:
    """Ellipse with lobe_count round lobes, whose depth is a fraction of the radius."""
    angles = np.linspace(0, 2 * np.pi, 20 * lobe_count, endpoint=False)
    radii = 1 - depth + depth * np.abs(np.sin(angles * lobe_count / 2))
    outline = compute_directions(angles) * radii[:, None] * (radius_x, radius_y)
    return transform_points(outline, center)
