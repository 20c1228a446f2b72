"""Changes the colors around the subject: fades them, tints them or removes them."""

from dataclasses import dataclass

import cv2
import numpy as np

from drawing.backgrounds import choose_colors
from drawing.color_reduction import mix_colors
from drawing.config import StyleConfig
from drawing.fields import (
    HALF_SIZE,
    QUARTER_SIZE,
    FloatArray,
    blend_fields,
    blur_field,
    blur_masked,
    convert_to_lab,
    create_pixel_grid,
    smoothstep,
)
from drawing.noise import generate_noise
from drawing.options import Paper
from drawing.paper import get_paper_color
from drawing.randomness import create_rng
from drawing.scene import Scene

FADED_PAPER_FRACTION = 0.55
FADED_BLACK_PAPER_FRACTION = 0.72
# Columns and rows of the patches that each take one of a tint's colors.
TINT_GRID_SIZE = (3, 4)
TINT_PATCH_COUNT = TINT_GRID_SIZE[0] * TINT_GRID_SIZE[1]
# Fraction of the photo's light and shade that shows through a tint at full strength.
TINT_SHADING = 0.3
SCENERY_TINT_GAIN = 0.55


@dataclass(frozen=True)
class Tint:
    colors: str
    """RRGGBB values that are spread over the card, unless the config has a palette."""
    strength: float
    softness: float = 36
    """Blur between the colors in half-size pixels."""


def find_surroundings(scene: Scene) -> FloatArray:
    """The background, or without a subject the outer part of the photo."""
    if scene.has_subject:
        return smoothstep(0.6, 0.3, scene.subject)
    return 0.8 * smoothstep(0.55, 0.2, scene.importance)


def fade_surroundings(lab: FloatArray, area: FloatArray, paper: Paper) -> FloatArray:
    fraction = FADED_BLACK_PAPER_FRACTION if paper is Paper.BLACK else FADED_PAPER_FRACTION
    faded = mix_colors(blur_masked(lab, area, 5), convert_to_lab(get_paper_color(paper)), fraction)
    return blend_fields(lab, faded, area)


def label_tint_patches(config: StyleConfig) -> FloatArray:
    """HALF_SIZE labels below TINT_PATCH_COUNT: the cells of a warped grid, in shuffled order."""
    rng, (column_count, row_count) = create_rng(config, "tint"), TINT_GRID_SIZE
    x, y = (
        axis + 16 * generate_noise(rng, 60, size=QUARTER_SIZE)
        for axis in create_pixel_grid(QUARTER_SIZE)
    )
    columns = np.clip(x * (column_count / QUARTER_SIZE[0]), 0, column_count - 1).astype(np.uint8)
    rows = np.clip(y * (row_count / QUARTER_SIZE[1]), 0, row_count - 1).astype(np.uint8)
    labels = rng.permutation(TINT_PATCH_COUNT).astype(np.uint8)[rows * column_count + columns]
    enlarged: FloatArray = cv2.resize(labels, HALF_SIZE, interpolation=cv2.INTER_NEAREST)
    return enlarged


def tint_surroundings(lab: FloatArray, scene: Scene, config: StyleConfig, tint: Tint) -> FloatArray:
    colors = np.resize(
        convert_to_lab(choose_colors(scene, config, tint.colors)), (TINT_PATCH_COUNT, 3)
    )
    patches = colors.take(label_tint_patches(config), 0)
    if not scene.has_subject:  # Shifting the mean color keeps every shape of the scenery.
        shift = blur_field(patches, 60) - np.array(cv2.mean(lab)[:3], np.float32)
        shifted: FloatArray = lab + SCENERY_TINT_GAIN * tint.strength**2 * shift
        return shifted
    tinted = blur_field(patches, tint.softness)
    # Where the photo has no pixels, its repeated edge would show as streaks.
    lab = blend_fields(blur_field(lab, 40), lab, scene.coverage)
    tinted[..., 0] += TINT_SHADING * (lab[..., 0] - cv2.mean(lab)[0])
    return blend_fields(lab, tinted, tint.strength * find_surroundings(scene))


def remove_surroundings(lab: FloatArray, subject: FloatArray) -> FloatArray:
    """Replace the surroundings by the nearest subject colors, so that no halo is painted."""
    core = smoothstep(0.7, 0.95, subject)
    return blend_fields(blur_masked(lab, core * 100, 4), lab, core)
