"""Turns measured colors into the few clean colors that an illustrator would choose."""

import numpy as np
from scipy.cluster.vq import vq

from drawing.fields import FloatArray, convert_to_lab, parse_colors

GOUACHE_COLORS = convert_to_lab(
    parse_colors(
        "fffaf0 f6ead2 e9d3ab d9b382 c08f5f 96623f 6b4532 43302d 33303f 4d5068 7c86a0 b4bccb "
        "dfe3ea fbe08a f7c244 f39c4a e8743f dd4f45 a93a44 f4a59b fbd0c8 e884a3 b9a0d4 7a68a8 "
        "cbe6f2 94c6e6 5c9bd1 3d64a3 2c3c6b a9dccb 55b0a5 2f7775 d3e39b a3c76d 6ba35c 3f7550 "
        "2d4d42 b5ad62 d6c1aa b39a83 8a6f5f 8f8c8a c9c6c2"
    )
)
LIGHTNESS_CURVE = (0, 15, 45, 75, 100), (15, 22, 49, 80, 99)
CHROMA_CURVE = (0, 4, 14, 40, 90), (0, 4, 17, 46, 72)
# Hue errors are more visible than lightness errors in a flat illustration.
CLUSTER_METRIC = (1, 1.7, 1.7)
MIN_CLUSTER_DISTANCE = 7
LUMA_WEIGHTS = np.array([0.3, 0.59, 0.11], np.float32)


def find_nearest_colors(lab: FloatArray, palette: FloatArray) -> FloatArray:
    """Index into the (m, 3) palette for each of the (n, 3) colors."""
    indices: FloatArray = vq(lab.astype(np.float32), palette.astype(np.float32))[0]
    return indices


def stylize_colors(lab: FloatArray, *, pull: float = 0.4) -> FloatArray:
    """Open the shadows of (n, 3) colors, clean up weak hues and pull toward GOUACHE_COLORS."""
    chroma = np.hypot(lab[:, 1:2], lab[:, 2:3]) + 1e-3
    chroma_gain = np.interp(chroma, *CHROMA_CURVE) / chroma
    lifted = np.hstack([np.interp(lab[:, :1], *LIGHTNESS_CURVE), lab[:, 1:] * chroma_gain])
    nearest = GOUACHE_COLORS[find_nearest_colors(lifted, GOUACHE_COLORS)]
    return np.asarray(lifted + pull * (nearest - lifted) * (0.5, 1, 1), np.float32)


def apply_intensity(lab: FloatArray, intensity: float) -> FloatArray:
    """Make colors paler below an intensity of 0.5 and deeper above it."""
    strength = float(np.interp(intensity, (0, 0.5, 1), (0.62, 1, 1.14)))
    saturation = float(np.interp(intensity, (0, 0.5, 1), (0.6, 1, 1.35)))
    gains = np.array([strength, saturation, saturation], np.float32)
    adjusted: FloatArray = lab * gains + np.array([100 * (1 - strength), 0, 0], np.float32)
    return adjusted


def cluster_colors(lab: FloatArray, weights: FloatArray, color_count: int) -> FloatArray:
    """Replace (n, 3) colors by at most color_count cluster means (Ward 1963)."""
    centers, weights, clusters = lab * CLUSTER_METRIC, weights + 1e-6, np.arange(len(lab))
    distances = ((centers[:, None] - centers) ** 2).sum(2) + np.diag(np.full(len(lab), np.inf))
    costs = distances / (1 / weights[:, None] + 1 / weights)
    for remaining_count in range(len(lab), 1, -1):
        has_too_many = remaining_count > color_count
        if not has_too_many and distances.min() > MIN_CLUSTER_DISTANCE**2:
            break
        kept, merged = divmod(int((costs if has_too_many else distances).argmin()), len(lab))
        weights[kept] += weights[merged]
        centers[kept] += (centers[merged] - centers[kept]) * weights[merged] / weights[kept]
        clusters[clusters == merged] = kept
        row = np.where(np.isinf(distances[kept]), np.inf, ((centers - centers[kept]) ** 2).sum(1))
        distances[kept] = distances[:, kept] = row
        costs[kept] = costs[:, kept] = row / (1 / weights + 1 / weights[kept])
        distances[merged] = distances[:, merged] = costs[merged] = costs[:, merged] = np.inf
    return np.asarray(centers[clusters] / CLUSTER_METRIC, np.float32)


def fit_palette(samples: FloatArray, color_count: int) -> FloatArray:
    """Return at most color_count colors that represent the (n, 3) Lab samples."""
    max_sample_count = 240
    subset = samples[:: 1 + len(samples) // max_sample_count]
    return np.unique(cluster_colors(subset, np.ones(len(subset)), color_count), axis=0)


def mix_colors(first: FloatArray, second: FloatArray | float, weight: float) -> FloatArray:
    """Return first at weight 0 and second at weight 1; 1.0 as second is white."""
    mixed: FloatArray = first + (second - first) * weight
    return mixed


def shade_color(rgb: FloatArray, amount: float) -> FloatArray:
    """Darken as a second coat of the same paint does, which keeps the hue saturated."""
    shaded: FloatArray = rgb * (1 - amount * (1.25 - 0.8 * rgb))
    return np.clip(shaded, 0, 1)


def measure_luma(rgb: FloatArray) -> FloatArray:
    luma: FloatArray = rgb @ LUMA_WEIGHTS
    return luma
