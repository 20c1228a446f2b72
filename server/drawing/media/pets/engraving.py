"""Line engraving: swelling lines that bend over the form and cross in the darks."""

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    HEIGHT,
    WIDTH,
    FloatArray,
    blur_field,
    blur_masked,
    convert_to_rgb,
    resize_field,
)
from drawing.illustration.marks import convert_to_single_ink
from drawing.media.pets.portrait import Portrait
from drawing.media.pets.prints import PRINT_PAPER, draw_outlines, smooth_tones
from drawing.options import Palette
from drawing.pen import Pen
from drawing.raster import (
    blend_layer,
    paint_shapes,
)

LINE_PERIOD = 9.5
MAIN_ANGLE, CROSS_ANGLE = 0.35, -1.05
# Pixels by which the lines rise over the subject's surface and over its whole body.
SURFACE_RELIEF, BODY_RELIEF = 20, 82
# Affine map of Lab to the pale tint that is printed under the lines.
TINT_TRANSFORM = np.array([[0.2, 0, 0, 79], [0, 0.55, 0, 0], [0, 0, 0.55, 4]])


def compute_relief(portrait: Portrait) -> FloatArray:
    surface = blur_field(portrait.area * (1 + portrait.lightness), sigma=9)
    body = blur_field(portrait.area, sigma=45)
    return resize_field(SURFACE_RELIEF * surface + BODY_RELIEF * body, FULL_SIZE)


def compute_lines(
    relief: FloatArray, tone: FloatArray, *, angle: float, period: float
) -> FloatArray:
    """Coverage of lines that relief displaces and that swell with tone (Ostromoukhov 1999)."""
    x, y = np.arange(WIDTH, dtype=np.float32), np.arange(HEIGHT, dtype=np.float32)[:, None]
    phase = float(np.cos(angle)) * y + float(np.sin(angle)) * x + relief
    distance = np.abs(phase - period * np.rint(phase / period))
    coverage: FloatArray = np.clip(tone * (period / 2 + 0.5) - distance, 0, 1)
    return coverage


def print_engraving(canvas: FloatArray, portrait: Portrait) -> None:
    illustration = portrait.illustration
    ink = illustration.choose_ink("23395f", Palette.OCEAN)
    tint = cv2.transform(blur_masked(portrait.lab, portrait.area, sigma=3), TINT_TRANSFORM)
    blend_layer(canvas, resize_field(convert_to_rgb(tint), FULL_SIZE), illustration.alpha)
    tone = resize_field((1 - smooth_tones(portrait, step=3)) * illustration.strength, FULL_SIZE)
    relief, period = compute_relief(portrait), LINE_PERIOD * illustration.mark_scale**0.7
    coverage = illustration.alpha * np.maximum(
        compute_lines(relief, 0.04 + 0.9 * tone, angle=MAIN_ANGLE, period=period),
        compute_lines(relief, 1.3 * tone - 0.6, angle=CROSS_ANGLE, period=period),
    )
    draw_outlines(coverage, portrait, Pen(3.2, taper=0.7), length=8000)
    blend_layer(canvas, ink, coverage)
    features = illustration.build_features()
    paint_shapes(canvas, convert_to_single_ink(features, 0.7 * ink, PRINT_PAPER))
