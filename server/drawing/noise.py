"""Value noise (Lewis 1989) with zero mean and a standard deviation between 0.9 and 1.2."""

from functools import lru_cache

import cv2
import numpy as np

from drawing.fields import FULL_SIZE, HEIGHT, WIDTH, FloatArray, Size

# Cubic interpolation between knots scales their standard deviation by this factor.
INTERPOLATION_GAIN = 0.86
TEXTURE_STEP = np.float32(1 / 32)


def generate_noise(
    rng: np.random.Generator,
    wavelength: float,
    *,
    octave_count: int = 1,
    size: Size = FULL_SIZE,
    gain: float = 0.55,
) -> FloatArray:
    """Fractal noise with wavelength in pixels of size; each octave is scaled by gain."""
    total: FloatArray = np.zeros((2, 2), np.float32)
    for octave in range(octave_count):
        cell_size = wavelength / 2**octave
        column_count, row_count = int(size[0] / cell_size) + 3, int(size[1] / cell_size) + 3
        total = cv2.resize(total, (column_count, row_count), interpolation=cv2.INTER_CUBIC)
        total = total + rng.standard_normal((row_count, column_count), np.float32) * gain**octave
    total = (total - total.mean()) / (total.std() * INTERPOLATION_GAIN)
    noise: FloatArray = cv2.resize(total, size, interpolation=cv2.INTER_CUBIC)
    return noise


def generate_curve_noise(rng: np.random.Generator, count: int, wavelength: float) -> FloatArray:
    """Smooth one-dimensional noise of count samples, with wavelength in samples."""
    knots = rng.standard_normal((int(count / wavelength) + 2, 1), np.float32)
    return cv2.resize(knots, (1, count), interpolation=cv2.INTER_CUBIC)[:, 0]


def freeze_texture(texture: FloatArray) -> FloatArray:
    """Make a cached texture read-only, so that no drawing can change a later one."""
    texture.flags.writeable = False
    return texture


def quantize_texture(texture: FloatArray) -> FloatArray:
    """Store a texture of unit variance in read-only bytes, in units of TEXTURE_STEP."""
    return freeze_texture(np.clip(np.rint(texture / TEXTURE_STEP), -127, 127).astype(np.int8))


def generate_stretched_noise(
    wavelength: float, wavelength_y: float | None = None, variant: int = 0
) -> FloatArray:
    """Full-size noise of one octave. Different values of variant give independent fields."""
    shape = (int(HEIGHT / (wavelength_y or wavelength)) + 2, int(WIDTH / wavelength) + 2)
    knots = np.random.default_rng(variant).standard_normal(shape, np.float32)
    noise = cv2.resize(knots, FULL_SIZE, interpolation=cv2.INTER_CUBIC)
    normalized: FloatArray = noise / noise[::7, ::7].std()
    return normalized


@lru_cache(maxsize=3)
def get_noise(wavelength: float, wavelength_y: float | None = None, variant: int = 0) -> FloatArray:
    """The cached, read-only result of generate_stretched_noise."""
    return freeze_texture(generate_stretched_noise(wavelength, wavelength_y, variant))
