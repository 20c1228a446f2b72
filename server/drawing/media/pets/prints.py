"""Printed coats: line engraving, linocut and screen print."""

import cv2
import numpy as np

from drawing.color_reduction import mix_colors
from drawing.fields import (
    FULL_SIZE,
    HEIGHT,
    WIDTH,
    FloatArray,
    blur_field,
    blur_masked,
    convert_to_rgb,
    parse_color,
    resize_field,
    sample_field,
    smoothstep,
)
from drawing.flow import compute_flow, sample_seeds, smooth_along_flow
from drawing.illustration.marks import build_line_strokes, compute_halftone, convert_to_single_ink
from drawing.media.pets.grounds import BLOCK_COLOR
from drawing.media.pets.portrait import PEOPLE_FURRINESS, Portrait
from drawing.options import Palette
from drawing.paper import get_tooth, roughen_coverage
from drawing.pen import Pen, build_marks
from drawing.raster import (
    blend_layer,
    grow_mask,
    paint_polygons,
    paint_shapes,
    sharpen_mask,
    shift_field,
)

PRINT_PAPER = parse_color("fbf4e2")
ENGRAVING_PERIOD = 9.5
# Affine map of Lab to the pale tint that is printed under an engraving.
TINT_TRANSFORM = np.array([[0.2, 0, 0, 79], [0, 0.55, 0, 0], [0, 0, 0.55, 4]])
SCREEN_LEVELS = (0.45, 0.68)
SCREEN_OFFSET = (9, 6)
POSTER_SATURATION = 1.1 * (1.9 * np.eye(3) - 0.3)


def compute_engraved_lines(phase: FloatArray, tone: FloatArray, period: float) -> FloatArray:
    """Coverage of lines at whole periods of phase that swell with tone (Ostromoukhov 1999)."""
    distance = np.abs(phase - period * np.rint(phase / period))
    coverage: FloatArray = np.clip(tone * (period / 2 + 0.5) - distance, 0, 1)
    return coverage


def draw_outlines(coverage: FloatArray, portrait: Portrait, pen: Pen, length: float) -> None:
    illustration = portrait.illustration
    pen = Pen(pen.width * illustration.line_weight, pen.taper, pen.wobble)
    strokes = build_line_strokes(
        illustration.extract_lines(length), pen, illustration.create_rng("lines")
    )
    paint_polygons(coverage, strokes, 1)


def paint_people(canvas: FloatArray, portrait: Portrait) -> None:
    """Hands, hair and faces in their own colors, which no ink replaces."""
    illustration = portrait.illustration
    if portrait.scene.people:
        own_colors = np.maximum(illustration.possible_skin, illustration.hair) * portrait.area
        blend_layer(canvas, illustration.flat_colors, sharpen_mask(own_colors))
        paint_shapes(canvas, portrait.build_skin())


def print_engraving(canvas: FloatArray, portrait: Portrait) -> None:
    """Swelling lines that bend over the form and cross in the darks, over a pale tint."""
    illustration, ink = (
        portrait.illustration,
        portrait.illustration.choose_ink("23395f", Palette.OCEAN),
    )
    tint = convert_to_rgb(
        cv2.transform(blur_masked(portrait.lab, portrait.area, 3), TINT_TRANSFORM)
    )
    blend_layer(canvas, resize_field(tint, FULL_SIZE), illustration.alpha)
    darkness = (
        smooth_along_flow(1 - portrait.lightness, compute_flow(portrait.lab, 4), 3)
        * illustration.strength
    )
    tone = resize_field(darkness, FULL_SIZE)
    form = blur_field(portrait.area * (0.6 + 0.6 * portrait.lightness), 9) + 2.4 * blur_field(
        portrait.area, 45
    )
    height = resize_field(34 * form, FULL_SIZE)
    x, y = np.arange(WIDTH, dtype=np.float32), np.arange(HEIGHT, dtype=np.float32)[:, None]
    period = ENGRAVING_PERIOD * illustration.mark_scale**0.7
    coverage = np.maximum(
        compute_engraved_lines(0.94 * y + 0.34 * x + height, 0.04 + 0.9 * tone, period),
        compute_engraved_lines(0.5 * y - 0.87 * x + height, 1.3 * tone - 0.6, period),
    )
    coverage *= illustration.alpha
    draw_outlines(coverage, portrait, Pen(3.2, taper=0.7), length=8000)
    blend_layer(canvas, ink, coverage)
    paint_shapes(
        canvas, convert_to_single_ink(illustration.build_features(), 0.7 * ink, PRINT_PAPER)
    )


def carve_fur(coverage: FloatArray, portrait: Portrait) -> None:
    """Gouge light marks out of the block, and leave dark slivers in its cleared parts."""
    rng, scale = portrait.illustration.create_rng("gouges"), portrait.mark_scale
    tangents, near_face = (
        portrait.compute_fur_tangents(7, 0.35),
        blur_field(portrait.scene.focus, 6),
    )
    lightness = blur_field(portrait.lightness, 2)
    body = (
        grow_mask(portrait.coat, -4)
        * (1 - portrait.scene.focus)
        * (1 - portrait.illustration.possible_skin)
    )
    for value, density in (
        (0, smoothstep(0.1, 0.5, lightness) * (lightness < 0.6)),
        (1, smoothstep(0.92, 0.5, lightness) * (lightness > 0.45)),
    ):
        seeds = sample_seeds(body * density * (0.3 + 0.7 * portrait.furriness), 16 * scale, rng)
        size = scale * (1 - 0.5 * sample_field(near_face, seeds))
        paths = portrait.trace_fur(tangents, seeds, rng.uniform(35, 75, len(seeds)) * size, rng)
        paint_polygons(
            coverage, build_marks(paths, rng.uniform(4, 8, len(seeds)) * size, taper=1), value
        )


def print_linocut(canvas: FloatArray, portrait: Portrait) -> None:
    illustration, scene, ink = (
        portrait.illustration,
        portrait.scene,
        portrait.illustration.choose_ink("1d1b20"),
    )
    blend_layer(canvas, PRINT_PAPER, sharpen_mask(grow_mask(portrait.area, 6)))
    paint_people(canvas, portrait)
    lightness = smooth_along_flow(
        portrait.lightness, compute_flow(portrait.lab, 4), 2 + 3 * portrait.furriness
    )
    threshold = 0.5 * illustration.strength**0.5
    if portrait.furriness < PEOPLE_FURRINESS:  # Food and scenes need a middle tone.
        middle = sharpen_mask(
            (lightness < 1.42 * threshold) * portrait.area * (1 - illustration.possible_skin)
        )
        blend_layer(canvas, illustration.choose_colors(BLOCK_COLOR)[0], middle)
        threshold *= 0.8
    coverage = sharpen_mask(
        (lightness < threshold) * portrait.area * (1 - illustration.possible_skin)
    )
    carve_fur(coverage, portrait)
    draw_outlines(coverage, portrait, Pen(7.5, taper=0.6, wobble=0.8), length=2500)
    blend_layer(canvas, ink, roughen_coverage(coverage, 0.16) * smoothstep(3.1, 2.0, get_tooth()))
    features = illustration.build_features(line_scale=1.3)
    paint_shapes(
        canvas, features if scene.people else convert_to_single_ink(features, ink, PRINT_PAPER)
    )


def print_screens(canvas: FloatArray, portrait: Portrait) -> None:
    """Three flat inks by tone and a black key with halftone, printed out of register."""
    illustration = portrait.illustration
    light, middle, dark = illustration.choose_colors("fff1a8 ff8a3c d81e78")
    lightness = smooth_along_flow(
        blur_field(portrait.lightness, 1.5), compute_flow(portrait.lab, 4), 5
    )
    tone = lightness + 0.25 * (1 - illustration.strength)
    blend_layer(
        canvas,
        mix_colors(light, 1, 0.2),
        shift_field(sharpen_mask(grow_mask(portrait.area, 5)), *SCREEN_OFFSET),
    )
    for color, level in zip((middle, dark), SCREEN_LEVELS[::-1], strict=True):
        blend_layer(canvas, color, sharpen_mask((tone < level) * portrait.area))
    if portrait.furriness < 0.5:  # Tone alone would not tell clothes, food or houses apart.
        saturated = np.clip(cv2.transform(illustration.flat_colors, POSTER_SATURATION), 0, 1)
        blend_layer(canvas, saturated, illustration.alpha)
    paint_people(canvas, portrait)
    detail = illustration.mark_scale**-0.5
    key = resize_field(
        smoothstep(0.42 * detail, 0.08 * detail, tone)
        * portrait.area
        * (1 - illustration.possible_skin),
        FULL_SIZE,
    )
    coverage = compute_halftone(1.15 * key)
    draw_outlines(coverage, portrait, Pen(6, taper=0.8), length=4500)
    blend_layer(canvas, parse_color("1c1633"), coverage)
    paint_shapes(canvas, illustration.build_features(line_scale=1.3))
