"""Turns the pigment's density into the image of a dry painting on its paper."""

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    FloatArray,
    resize_field,
    smoothstep,
)
from drawing.jit import compile_kernel
from drawing.media.watercolor.painting import Painting
from drawing.options import Paper
from drawing.painting.backdrop import build_backdrop_areas
from drawing.paper import RULE_SPACINGS, create_paper, get_paper_color, is_toned_paper
from drawing.raster import blend_layer


@compile_kernel
def granulate(density: FloatArray, height: FloatArray, strength: FloatArray) -> None:
    """Settle pigment into the paper's valleys and negate density, ready for exponentiation."""
    for y in range(density.shape[0]):
        for x in range(density.shape[1]):
            gain = height[y, x] * strength[y >> 1, x >> 1] / (1 + density[y, x, 1]) - 1
            for channel in range(3):
                density[y, x, channel] *= gain


def create_ground(painting: Painting, border: FloatArray) -> FloatArray:
    """The paper. A toned paper gets white gouache under the picture, or no wash would show."""
    reference = painting.reference
    canvas = create_paper(reference.config.paper)
    if is_toned_paper(reference.config.paper):
        ground = smoothstep(-10, 10, border)
        for area in build_backdrop_areas(reference):
            ground = np.maximum(ground, 0.85 * cv2.blur(area.mask.astype(np.float32), (3, 3)))
        alpha = resize_field(ground, FULL_SIZE) * (1 + 0.1 * painting.sheet.height)
        blend_layer(canvas, create_paper(Paper.COLD_PRESS), smoothstep(0.35, 0.6, alpha))
    elif reference.config.paper in RULE_SPACINGS:  # Rules across a face would look like scars.
        blend_layer(
            canvas, get_paper_color(reference.config.paper), resize_field(reference.skin, FULL_SIZE)
        )
    return canvas


def dry_painting(painting: Painting, border: FloatArray) -> FloatArray:
    """Return the RGB image of the pigment on its paper. It reuses the density buffer."""
    strength = painting.technique.granulation * (1 - 0.3 * painting.reference.skin)
    granulate(painting.sheet.density, painting.sheet.height, strength)
    canvas = np.exp(painting.sheet.density, out=painting.sheet.density)
    canvas *= create_ground(painting, border)
    return canvas
