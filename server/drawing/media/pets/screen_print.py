"""Screen print: flat inks out of register, under a dark key with halftone."""

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    FloatArray,
    blur_field,
    parse_color,
    resize_field,
    smoothstep,
)
from drawing.illustration.marks import compute_halftone
from drawing.media.pets.portrait import PEOPLE_FURRINESS, Portrait
from drawing.media.pets.prints import draw_outlines, paint_people, smooth_tones
from drawing.pen import Pen
from drawing.raster import (
    blend_layer,
    grow_mask,
    paint_shapes,
    sharpen_mask,
    shift_field,
)

# Lightness below which the middle and the dark ink print.
INK_LEVELS = (0.68, 0.45)
# Lightness at which the key's dots begin, and at which they are solid.
KEY_RANGE = np.array([0.42, 0.08])
KEY_COLOR = parse_color("1c1633")
BASE_OFFSET = (9, 6)
POSTER_SATURATION = 1.1 * (1.9 * np.eye(3) - 0.3)


def print_colors(canvas: FloatArray, portrait: Portrait, lightness: FloatArray) -> None:
    illustration = portrait.illustration
    base_color, *inks = illustration.choose_colors("fff4b9 ff8a3c d81e78")
    base = shift_field(sharpen_mask(grow_mask(portrait.area, 5)), *BASE_OFFSET)
    blend_layer(canvas, base_color, base)
    if portrait.furriness > PEOPLE_FURRINESS:
        for ink, level in zip(inks, INK_LEVELS, strict=True):
            blend_layer(canvas, ink, sharpen_mask((lightness < level) * portrait.area))
    else:  # Tone alone would not tell clothes, food or houses apart.
        saturated = np.clip(cv2.transform(illustration.flat_colors, POSTER_SATURATION), 0, 1)
        blend_layer(canvas, saturated, illustration.alpha)
    paint_people(canvas, portrait)


def print_screens(canvas: FloatArray, portrait: Portrait) -> None:
    illustration = portrait.illustration
    lightness = blur_field(smooth_tones(portrait, step=5), sigma=1.5)
    lightness += 0.25 * (1 - illustration.strength)
    print_colors(canvas, portrait, lightness)
    start, end = (KEY_RANGE / illustration.mark_scale**0.5).tolist()
    key = smoothstep(start, end, lightness) * portrait.area * (1 - illustration.possible_skin)
    coverage = compute_halftone(resize_field(1.15 * key, FULL_SIZE))
    draw_outlines(coverage, portrait, Pen(6, taper=0.8), length=4500)
    blend_layer(canvas, KEY_COLOR, coverage)
    paint_shapes(canvas, illustration.build_features(line_scale=1.3))
