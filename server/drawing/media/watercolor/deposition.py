"""Deposits one wash in optical density.

It reproduces the effects that Curtis et al. 1997 describe (edge darkening, dry brush, backruns)
with the noise textures of Bousseau et al. 2006 in place of a fluid simulation. The kernel is
compiled by Numba, so the numeric fields of Brush must be floats.
"""

from functools import cache
from typing import NamedTuple

import numpy as np
from numpy import uintp

from drawing.fields import HEIGHT, WIDTH, FloatArray, blur_field, smoothstep
from drawing.jit import compile_kernel
from drawing.noise import TEXTURE_STEP, freeze_texture, generate_noise, quantize_texture

# The textures exceed the card by this many pixels, so that each wash samples its own offset.
TEXTURE_PADDING = 160
# Distances to a wash's boundary, in bleed widths plus pixels, beyond which it has no effect.
MAX_SPREAD_RATIO = 0.62
MAX_DISPLACEMENT = 10.0
HARD_EDGE_WIDTH = 1.3


class Texture(NamedTuple):
    """The channels of Sheet.textures, which are noise fields."""

    wobble: float
    wetness: float
    dryness: float
    turbulence: float
    feathering: float


class Control(NamedTuple):
    """The channels of Sheet.controls, which adapt the brush to each part of the picture."""

    looseness: float
    bleed_width: float
    roughness: float
    softness: float
    unevenness: float


SOFTNESS_CHANNEL = Control._fields.index("softness")


class Sheet(NamedTuple):
    density: FloatArray
    """FULL_SIZE RGB optical density."""
    height: FloatArray
    """FULL_SIZE paper height."""
    controls: FloatArray
    """HALF_SIZE."""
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
    wobble = generate_noise(rng, 44, octave_count=4, size=size, gain=0.48)
    wetness = generate_noise(rng, 170, size=size)
    dryness = 0.35 + 2.6 * smoothstep(0.5, 1.6, generate_noise(rng, 120, size=size))
    turbulence = 0.75 * flow_pattern + generate_backruns(rng, size)
    feathering = generate_noise(rng, 18, octave_count=3, size=size, gain=0.7)
    channels = (wobble, wetness, dryness, turbulence, feathering)
    return freeze_texture(np.dstack([quantize_texture(channel) for channel in channels]))


@compile_kernel
def read_texture(row: FloatArray, x: np.uintp) -> Texture:
    return Texture(
        wobble=TEXTURE_STEP * row[x, 0],
        wetness=TEXTURE_STEP * row[x, 1],
        dryness=TEXTURE_STEP * row[x, 2],
        turbulence=TEXTURE_STEP * row[x, 3],
        feathering=TEXTURE_STEP * row[x, 4],
    )


@compile_kernel
def read_control(row: FloatArray, x: np.uintp) -> Control:
    return Control(row[x, 0], row[x, 1], row[x, 2], row[x, 3], row[x, 4])


@compile_kernel
def ease(value: float) -> float:
    fraction = min(max(value, 0.0), 1.0)
    return fraction * fraction * (3 - 2 * fraction)


@compile_kernel
def compute_rim(distance: float, edge_width: float) -> float:
    """Pigment gathers at a boundary as it dries, unless the boundary bleeds."""
    line, halo = 1 + 0.16 * distance * distance, 1 + 0.008 * distance * distance
    return 2.2 * (halo + 0.3 * line) / (line * halo * max(edge_width, 2.2))


@compile_kernel
def compute_amount(
    distance: float, texture: Texture, control: Control, brush: Brush, height: float, gray: float
) -> float:
    """Multiple of a pigment of density gray that lands at distance inside the wash's boundary."""
    roughness = height * control.roughness * texture.dryness * brush.dryness
    distance += control.looseness * (texture.wobble * brush.wobble + roughness)
    # Dark pigment bleeds and pools less, because its edges would look like dirt.
    clarity = 1 / (1 + 1.5 * gray * gray)
    wetness = ease((texture.wetness + 3 * brush.wetness - 1.25) * (1 / 1.3))
    width = HARD_EDGE_WIDTH + wetness * control.bleed_width * clarity * clarity + control.softness
    feathering = texture.feathering * min(0.01 * width, 0.12) * control.looseness
    coverage = ease(distance / width + feathering + 0.5)
    amount = 0.95 + compute_rim(distance, width) * brush.edge_darkening * clarity
    amount += texture.turbulence * control.unevenness * brush.turbulence
    return max(amount, 0.15) * coverage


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
        density_row, height_row, control_row = density[y], height[y], controls[y >> 1]
        texture_row, pigment_row = textures[y + texture_offset[0]], pigment[row >> 1]
        for column in range(distances.shape[1]):
            # Unsigned indices spare Numba the check for negative ones.
            x, half_x = uintp(origin[1] + column), uintp((origin[1] + column) >> 1)
            distance, control = distances[row, column], read_control(control_row, half_x)
            if distance < -MAX_DISPLACEMENT - MAX_SPREAD_RATIO * control.bleed_width:
                continue
            texture = read_texture(texture_row, x + uintp(texture_offset[1]))
            gray = pigment_row[column >> 1, 1]
            amount = compute_amount(distance, texture, control, brush, height_row[x], gray)
            amount -= brush.merging * min(density_row[x, 1] / (gray + 1e-3), amount)
            for channel in range(3):
                density_row[x, channel] += pigment_row[column >> 1, channel] * amount
