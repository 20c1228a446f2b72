"""Direction fields for scribbles, as HALF_SIZE angles in radians."""

import cv2
import numpy as np

from drawing.fields import (
    HALF_SIZE,
    QUARTER_SIZE,
    FloatArray,
    blur_field,
    create_pixel_grid,
    resize_field,
    scale_channels,
)
from drawing.flow import sample_seeds
from drawing.noise import generate_noise
from drawing.painting.reference import Reference

# A right-handed person hatches from the lower left to the upper right.
HATCHING_ANGLE = -0.92
DEFAULT_WEIGHT = 0.3
VORTEX_SPACING = 370
VORTEX_RADIUS = 170


def generate_hatching_angles(angle: float, rng: np.random.Generator) -> FloatArray:
    """QUARTER_SIZE angles that drift around angle."""
    return angle + 0.14 * generate_noise(rng, 65, size=QUARTER_SIZE)


def generate_swirl_angles(rng: np.random.Generator) -> FloatArray:
    """QUARTER_SIZE angles of vortices in a level current (Zhang, Hays and Turk 2007)."""
    x, y = create_pixel_grid(QUARTER_SIZE)
    positions = 4 * (x + 1j * y)
    doubled: FloatArray = np.exp(1j * np.sin(positions.real / 70)) * np.float32(0.08)
    for center_x, center_y in sample_seeds(np.ones_like(x), VORTEX_SPACING, rng).tolist():
        offsets = positions - complex(center_x, center_y)
        squared_distance = offsets.real**2 + offsets.imag**2 + 1
        weight = 1 / (1 + squared_distance / VORTEX_RADIUS**2) ** 3
        doubled -= offsets * offsets * (weight / squared_distance)
    angles: FloatArray = np.angle(doubled * np.exp(0.3j)).astype(np.float32) / 2
    return angles


def follow_forms(
    reference: Reference, default_angles: FloatArray, flow_weight: FloatArray | float
) -> FloatArray:
    """The edge tangent where the flow is coherent, and QUARTER_SIZE default_angles elsewhere.

    Directions are averaged at twice their angle, so that opposite ones do not cancel.
    """
    flow = reference.flow
    x, y = cv2.split(np.ascontiguousarray(flow.tangents[::2, ::2]))
    weight = flow.coherence * flow_weight * (1 - 0.8 * reference.skin)
    weight *= 0.35 + 0.65 * np.minimum(2 * reference.importance, 1)
    doubled = scale_channels(cv2.merge([x * x - y * y, 2 * x * y]), weight[::2, ::2])
    default = cv2.merge([np.cos(2 * default_angles), np.sin(2 * default_angles)])
    directions = blur_field(doubled, 2.5) + DEFAULT_WEIGHT * default
    cosine, sine = cv2.split(resize_field(directions, HALF_SIZE))
    angles: FloatArray = cv2.phase(cosine, sine) / 2
    return angles
