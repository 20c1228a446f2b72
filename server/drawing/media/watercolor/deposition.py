"""Deposits one wash in optical density.

It reproduces the effects that Curtis et al. 1997 describe (edge darkening, dry brush, backruns)
with the noise textures of Bousseau et al. 2006 in place of a fluid simulation. The kernel is
compiled by Numba, so the numeric fields of Brush must be floats.
"""

from functools import cache
from typing import NamedTuple

import cv2
import numpy as np

from drawing.fields import HEIGHT, WIDTH, FloatArray, blur_field, smoothstep
from drawing.jit import compile_kernel
from drawing.noise import freeze_texture, generate_noise

# The textures exceed the card by this many pixels, so that each wash samples its own offset.
TEXTURE_PADDING = 160
MAX_SPREAD = 26.0
HARD_EDGE_WIDTH = 1.3

WOBBLE, WETNESS, DRYNESS, TURBULENCE, FEATHERING = range(5)
LOOSENESS, BLEED_WIDTH, ROUGHNESS, SOFTNESS = range(4)


class Sheet(NamedTuple):
    density: FloatArray
    """FULL_SIZE RGB optical density."""
    height: FloatArray
    """FULL_SIZE paper height."""
    controls: FloatArray
    """HALF_SIZE, with the channels LOOSENESS, BLEED_WIDTH, ROUGHNESS and SOFTNESS."""
    textures: FloatArray


class Brush(NamedTuple):
    wobble: float = 2.4
    """Displacement of a wash's boundary in pixels."""
    wetness: float = 0.45
    """Fraction of the boundaries that bleed."""
    edge_darkening: float = 0.75
    turbulence: float = 0.23
    """Variation of the density inside a wash."""
    dryness: float = 1.0
    """How far the paper's tooth breaks up a boundary."""
    merging: float = 0.0
    """0 glazes over dry pigment; 1 merges with it, so that an overlap is no darker."""


def generate_backruns(rng: np.random.Generator, size: tuple[int, int]) -> FloatArray:
    """Pale patches with a dark, frilled rim, where water pushed the pigment outward."""
    level = generate_noise(rng, 190, octave_count=6, size=size, gain=0.6) - 0.7
    backruns = np.where(level > 0, -0.7 - 0.9 * np.tanh(1.5 * level), 1.9 * np.exp(-5 * abs(level)))
    return blur_field(backruns, 1) * smoothstep(-0.7, 0.6, generate_noise(rng, 240, size=size))


@cache
def get_wash_textures() -> FloatArray:
    rng, size = np.random.default_rng(0), (WIDTH + TEXTURE_PADDING, HEIGHT + TEXTURE_PADDING)
    flow_pattern = generate_noise(rng, 150, octave_count=5, size=size, gain=0.58)
    channels = {
        WOBBLE: generate_noise(rng, 44, octave_count=4, size=size, gain=0.48),
        WETNESS: generate_noise(rng, 170, size=size),
        DRYNESS: 0.35 + 2.6 * smoothstep(0.5, 1.6, generate_noise(rng, 120, size=size)),
        TURBULENCE: 0.75 * flow_pattern + generate_backruns(rng, size),
        FEATHERING: generate_noise(rng, 18, octave_count=3, size=size, gain=0.7),
    }
    return freeze_texture(cv2.merge([channels[index] for index in sorted(channels)]))


@compile_kernel
def ease(value: float) -> float:
    fraction = min(max(value, 0.0), 1.0)
    return fraction * fraction * (3 - 2 * fraction)


@compile_kernel
def compute_rim(distance: float, edge_width: float) -> float:
    """Pigment gathers at a boundary as it dries, unless the boundary bleeds."""
    rim = 1 / (1 + 0.16 * distance * distance) + 0.3 / (1 + 0.008 * distance * distance)
    return rim * min(2.2 / edge_width, 1.0)


@compile_kernel
def deposit_wash(
    sheet: Sheet,
    brush: Brush,
    distances: FloatArray,
    pigment: FloatArray,
    origin: tuple[int, int],
    texture_offset: tuple[int, int],
) -> None:
    """Add pigment (half resolution) where distances (full resolution, from origin) are positive."""
    density, height, controls, textures = sheet
    for row in range(distances.shape[0]):
        y = origin[0] + row
        for column in range(distances.shape[1]):
            if distances[row, column] < -MAX_SPREAD:
                continue
            x = origin[1] + column
            texture = textures[y + texture_offset[0], x + texture_offset[1]]
            control, color = controls[y >> 1, x >> 1], pigment[row >> 1, column >> 1]
            roughness = height[y, x] * control[ROUGHNESS] * texture[DRYNESS] * brush.dryness
            displacement = control[LOOSENESS] * (texture[WOBBLE] * brush.wobble + roughness)
            distance = distances[row, column] + displacement
            wetness = ease((texture[WETNESS] + 3 * brush.wetness - 1.25) / 1.3)
            # Dark pigment bleeds and pools less, because its edges would look like dirt.
            clarity = 1 / (1 + 1.5 * color[1] * color[1])
            bleed = wetness * control[BLEED_WIDTH] * clarity * clarity
            width = HARD_EDGE_WIDTH + bleed + control[SOFTNESS]
            feathering = texture[FEATHERING] * min(0.01 * width, 0.12) * control[LOOSENESS]
            coverage = ease(distance / width + feathering + 0.5)
            amount = 0.95 + compute_rim(distance, width) * brush.edge_darkening * clarity
            amount += texture[TURBULENCE] * (0.3 + 0.7 * control[LOOSENESS]) * brush.turbulence
            amount = max(amount, 0.15) * coverage
            merged = brush.merging * min(density[y, x, 1] / (color[1] * amount + 1e-3), 1.0)
            for channel in range(3):
                density[y, x, channel] += color[channel] * amount * (1 - merged)
