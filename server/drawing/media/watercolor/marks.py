"""The shapes that a round brush leaves."""

import numpy as np

from drawing.fields import FloatArray, Mask, sample_field
from drawing.flow import Flow, sample_seeds
from drawing.raster import rasterize_mask

OUTLINE_PHASE = np.linspace(0, 2 * np.pi, 14, endpoint=False)
# Doubled-angle direction of a right-handed stroke, used where the flow has no direction.
DEFAULT_DIRECTION = 0.12 * np.exp(-0.8j)


def compute_mark_angles(flow: Flow, centers: FloatArray, rng: np.random.Generator) -> FloatArray:
    tangents = sample_field(flow.tangents, centers) @ np.array([1, 1j])
    directions = tangents**2 * sample_field(flow.coherence, centers) + DEFAULT_DIRECTION
    angles: FloatArray = np.angle(directions) / 2 + rng.normal(0, 0.14, len(centers))
    return angles


def build_brush_marks(
    centers: FloatArray,
    angles: FloatArray,
    rng: np.random.Generator,
    *,
    radius: float,
    elongation: float = 3.4,
) -> FloatArray:
    """(n, 14, 2) leaf-shaped polygons with a blunt head, a pointed tail and a slight bend."""
    shape, sine, cosine = (len(centers), 1), np.sin(OUTLINE_PHASE), np.cos(OUTLINE_PHASE)
    along = cosine * elongation * rng.uniform(0.65, 1.35, shape)
    profile = sine * np.abs(sine) ** (0.1 * (elongation - 3)) if elongation > 3 else sine
    across = profile * (1 + 0.1 * elongation * cosine) * rng.uniform(0.7, 1.2, shape)
    across += cosine**2 * rng.normal(0, 0.13 * elongation, shape)
    outlines = radius * (along + 1j * across) * np.exp(1j * angles)[:, None]
    marks: FloatArray = np.dstack([outlines.real, outlines.imag]) + centers[:, None]
    return marks


def cover_with_marks(mask: Mask, flow: Flow, radius: float, rng: np.random.Generator) -> Mask:
    """HALF_SIZE union of brush marks that are centered in mask and follow flow."""
    centers = sample_seeds(mask, 2.3 * radius, rng)
    marks = build_brush_marks(centers, compute_mark_angles(flow, centers, rng), rng, radius=radius)
    return rasterize_mask(marks) > 0.5
