"""The area of the card that receives color."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from drawing.fields import (
    HALF_SIZE,
    HEIGHT,
    QUARTER_SIZE,
    WIDTH,
    FloatArray,
    blur_field,
    compute_signed_distance,
    create_pixel_grid,
    resize_field,
    smoothstep,
)
from drawing.noise import generate_noise
from drawing.scene import Scene

# A smaller subject would leave the card nearly empty without its surroundings.
MIN_VIGNETTE_SUBJECT_FRACTION = 0.12
PHOTO_EDGE_MARGIN = 25
BORDER_WAVELENGTH = 60


@dataclass(frozen=True)
class Border:
    margin: float = 60
    """Bare paper at the card's edge in pixels. A negative margin fills the card."""
    roundness: float = 1.6
    """Corner radius, in margins."""
    irregularity: float = 0.12
    """Waviness, in margins."""
    background_reach: float = math.inf
    """Distance from the subject at which the background ends."""


def compute_frame_distance(border: Border, half_extent: tuple[float, float]) -> FloatArray:
    """QUARTER_SIZE signed distance to a centered rounded rectangle (Quilez 2015)."""
    x, y = create_pixel_grid(QUARTER_SIZE)
    radius = min(max(border.roundness * border.margin, 0), *half_extent)
    x = np.abs(4 * x + 2 - WIDTH / 2) - (half_extent[0] - radius)
    y = np.abs(4 * y + 2 - HEIGHT / 2) - (half_extent[1] - radius)
    outer_distance = cv2.magnitude(np.maximum(x, 0), np.maximum(y, 0))
    distance: FloatArray = radius - outer_distance - np.minimum(np.maximum(x, y), 0)
    return distance


def compute_area_distance(
    coverage: FloatArray, border: Border, noise: FloatArray, bulge: FloatArray | float = 0.0
) -> FloatArray:
    """QUARTER_SIZE signed distance to the frame and coverage. A bulge of 1 removes the margin."""
    extent = WIDTH / 2 - border.margin, HEIGHT / 2 - border.margin
    distance = compute_frame_distance(border, extent) + bulge * max(border.margin, 0)
    if coverage.min() < 0.5:
        photo_distance = 4 * compute_signed_distance(resize_field(coverage, QUARTER_SIZE) > 0.5)
        distance = np.minimum(distance, photo_distance - PHOTO_EDGE_MARGIN * (1 - bulge))
    wavy: FloatArray = distance + noise * (abs(border.margin) * border.irregularity)
    return wavy


def compute_card_distance(border: Border, rng: np.random.Generator) -> FloatArray:
    """HALF_SIZE signed distance in output pixels to the edge of a backdrop."""
    noise = generate_noise(rng, BORDER_WAVELENGTH, size=QUARTER_SIZE)
    return resize_field(compute_area_distance(np.ones_like(noise), border, noise), HALF_SIZE)


def compute_scene_distance(
    scene: Scene, coverage: FloatArray, border: Border, rng: np.random.Generator
) -> FloatArray:
    """HALF_SIZE signed distance in output pixels to the edge of the picture within coverage.

    The edge bulges around the subject and never cuts a face.
    """
    subject = resize_field(scene.subject, QUARTER_SIZE)
    heads = np.maximum(
        np.maximum(scene.face_mask, 0.3 * scene.hair_mask), scene.focus * scene.subject
    )
    bulge = 0.3 * blur_field(subject, 2) + smoothstep(
        0, 0.5, blur_field(resize_field(heads, QUARTER_SIZE), 10)
    )
    noise = generate_noise(rng, BORDER_WAVELENGTH, size=QUARTER_SIZE)
    distance = compute_area_distance(coverage, border, noise, np.minimum(bulge, 1))
    if math.isfinite(border.background_reach) and subject.mean() > MIN_VIGNETTE_SUBJECT_FRACTION:
        subject_distance = 4 * blur_field(np.maximum(-compute_signed_distance(subject > 0.5), 0), 6)
        reach = border.background_reach * np.clip(1 + 0.3 * noise, 0.5, 2)
        distance = np.minimum(distance, reach - subject_distance + 200 * subject)
    return resize_field(distance, HALF_SIZE)
