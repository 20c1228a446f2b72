"""The direction in which edges, hair and fur run, and paths that follow it."""

from dataclasses import dataclass
from functools import lru_cache

import cv2
import numpy as np

from drawing.fields import (
    HEIGHT,
    WIDTH,
    FloatArray,
    Size,
    blur_field,
    create_pixel_grid,
    resize_field,
    sample_field,
)
from drawing.noise import freeze_texture

# The tensor is computed at half the resolution when sigma, in pixels of the image, is this wide.
MIN_REDUCED_SIGMA = 4
# Squared gradient, in Lab units per pixel, below which a direction counts as noise.
NOISE_ENERGY = 0.1


@dataclass(frozen=True)
class Flow:
    tangents: FloatArray
    """(height, width, 2) unit vectors along the edges. Their sign is arbitrary."""
    coherence: FloatArray
    """0 where the image has no direction, 1 along a clean edge."""


def compute_flow(lab: FloatArray, sigma: float) -> Flow:
    """Minor eigenvectors of the smoothed structure tensor (Di Zenzo 1986; Kyprianidis 2008)."""
    height, width = lab.shape[:2]
    if sigma >= MIN_REDUCED_SIGMA:
        lab, sigma = resize_field(lab, (width // 2, height // 2)), sigma / 2
    else:
        lab = cv2.GaussianBlur(lab, (5, 5), 0.9)
    dx, dy = cv2.Sobel(lab, -1, 1, 0, scale=1 / 8), cv2.Sobel(lab, -1, 0, 1, scale=1 / 8)
    channel_sum = np.ones((1, lab.shape[2]), np.float32)
    xx, xy, yy = (
        resize_field(blur_field(cv2.transform(product, channel_sum), sigma), (width, height))
        for product in (dx * dx, dx * dy, dy * dy)
    )
    anisotropy, double_angle = cv2.cartToPolar(yy - xx, -2 * xy)
    tangents = cv2.merge(cv2.polarToCart(np.ones_like(xx), double_angle / 2))
    return Flow(tangents, anisotropy / (xx + yy + NOISE_ENERGY))


@lru_cache(maxsize=2)
def get_pixel_grid(size: Size) -> tuple[FloatArray, ...]:
    return tuple(freeze_texture(axis) for axis in create_pixel_grid(size))


def sample_both_sides(image: FloatArray, offsets: FloatArray, scale: float) -> FloatArray:
    """Sum of image at plus and minus scale times the (height, width, 2) offsets from each pixel."""
    (x, y) = get_pixel_grid((image.shape[1], image.shape[0]))
    (offset_x, offset_y) = cv2.split(offsets)
    forward, backward = (
        cv2.remap(
            image,
            cv2.scaleAdd(offset_x, step, x),
            cv2.scaleAdd(offset_y, step, y),
            cv2.INTER_LINEAR,
            borderMode=cv2.BORDER_REPLICATE,
        )
        for step in (scale, -scale)
    )
    return cv2.add(forward, backward)


def smooth_along_flow(image: FloatArray, flow: Flow, step: float) -> FloatArray:
    """Two-pass line integral convolution (Cabral and Leedom 1993), step in pixels of image."""
    offsets = flow.tangents * cv2.merge([flow.coherence * step] * 2)
    for scale in (1.0, 0.5):
        image = (image + sample_both_sides(image, offsets, scale)) / 3
    return image


def sample_seeds(probability: FloatArray, spacing: float, rng: np.random.Generator) -> FloatArray:
    """Shuffled points of a jittered grid (Cook 1986), each kept with the local probability."""
    columns, rows = np.meshgrid(np.arange(0, WIDTH, spacing), np.arange(0, HEIGHT, spacing))
    grid = np.stack([columns.ravel(), rows.ravel()], 1) + rng.uniform(0, spacing, (rows.size, 2))
    seeds = grid[sample_field(probability, grid) > rng.random(len(grid))]
    shuffled: FloatArray = seeds[rng.permutation(len(seeds))]
    return shuffled


def trace_streamlines(
    tangents: FloatArray,
    seeds: FloatArray,
    directions: FloatArray,
    *,
    step_length: FloatArray | float,
    step_count: int,
    inertia: float = 0.5,
) -> FloatArray:
    """Euler integration from seeds, starting toward directions: (count, step_count + 1, 2)."""
    points, step_lengths = [seeds], np.reshape(step_length, (-1, 1))
    for index in range(step_count):
        tangent = sample_field(tangents, points[-1])
        tangent = np.where((tangent * directions).sum(1, keepdims=True) < 0, -tangent, tangent)
        directions = inertia * directions + (1 - inertia) * tangent if index else tangent
        directions = directions / (np.hypot(directions[:, :1], directions[:, 1:]) + 1e-6)
        points.append(points[-1] + directions * step_lengths)
    return np.stack(points, 1)


def trace_through_seeds(
    tangents: FloatArray, seeds: FloatArray, *, length: FloatArray | float, step_count: int = 3
) -> FloatArray:
    """Streamlines of length pixels centered on seeds: (count, 2 * step_count + 1, 2)."""
    directions, step_length = sample_field(tangents, seeds), length / (2 * step_count)
    backward, forward = (
        trace_streamlines(
            tangents, seeds, sign * directions, step_length=step_length, step_count=step_count
        )
        for sign in (-1, 1)
    )
    return np.concatenate([backward[:, :0:-1], forward], 1)
