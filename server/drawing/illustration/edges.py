"""The edges that scissors and tearing leave."""

import numpy as np

from drawing.fields import FloatArray
from drawing.geometry import (
    compute_outward_normals,
    measure_area,
    simplify_polygon,
    smooth_path,
)
from drawing.noise import generate_curve_noise

# Pairs of an amplitude in pixels and a wavelength in samples.
TEAR_OCTAVES = ((1.9, 13), (1.0, 4), (0.5, 1.5))
TEAR_SPACING = 2.0


def cut_outline(points: FloatArray, max_error: float) -> FloatArray:
    """Straight scissor cuts, within max_error pixels of a large piece and closer on a small one."""
    tolerance = max_error * float(np.clip(measure_area(points) ** 0.5 / 190, 0.12, 1))
    outline = simplify_polygon(points, tolerance)
    return outline if len(outline) >= 3 else points


def tear_outline(
    points: FloatArray, core_width: float, rng: np.random.Generator
) -> tuple[FloatArray, FloatArray]:
    """Return the colored face of a torn piece and the wider white core that the tear exposes."""
    size_ratio = float(np.clip(measure_area(points) ** 0.5 / 130, 0.3, 1.2))
    outline = smooth_path(cut_outline(points, 3.5), 2, is_closed=True, spacing=TEAR_SPACING)
    count, normals = len(outline), compute_outward_normals(outline)
    tear = size_ratio * np.sum(
        [
            amplitude * generate_curve_noise(rng, count, length)
            for amplitude, length in TEAR_OCTAVES
        ],
        0,
    )
    core = (
        core_width * size_ratio * np.clip(0.45 + 0.8 * generate_curve_noise(rng, count, 50), 0, 2)
    )
    core *= 1 + 0.3 * generate_curve_noise(rng, count, 2)
    return outline + normals * tear[:, None], outline + normals * (tear + core)[:, None]
