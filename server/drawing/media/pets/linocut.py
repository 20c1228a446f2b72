"""Linocut: a black block whose cuts follow the coat."""

import numpy as np

from drawing.fields import (
    FULL_SIZE,
    FloatArray,
    blur_field,
    resize_field,
    sample_field,
    smoothstep,
)
from drawing.flow import sample_seeds
from drawing.illustration.marks import convert_to_single_ink
from drawing.media.pets.grounds import BLOCK_COLOR
from drawing.media.pets.portrait import PEOPLE_FURRINESS, Portrait
from drawing.media.pets.prints import PRINT_PAPER, draw_outlines, paint_people, smooth_tones
from drawing.paper import get_tooth, roughen_coverage
from drawing.pen import Pen, build_marks
from drawing.raster import blend_layer, grow_mask, paint_polygons, paint_shapes, sharpen_mask

CUT_SPACING = 16
CUT_LENGTHS, CUT_WIDTHS = (35, 75), (4, 8)
# Lightness below which the key block prints; and the same for the two blocks of a color print.
KEY_LEVEL = 0.5
COLOR_PRINT_LEVELS = (0.4, 0.71)
# Lab lightness over which the clothes' color block fades in.
CLOTHES_LIGHTNESS_RANGE = (15, 45)


def build_cuts(
    portrait: Portrait, tangents: FloatArray, density: FloatArray, rng: np.random.Generator
) -> FloatArray:
    """Polygons of gouge marks, which get smaller toward the pet's face and stay off it."""
    focus = portrait.scene.focus
    body = grow_mask(portrait.coat, -4) * (1 - focus) * (1 - portrait.illustration.possible_skin)
    probability = body * density * (0.3 + 0.7 * portrait.furriness)
    seeds = sample_seeds(probability, CUT_SPACING * portrait.mark_scale, rng)
    sizes = portrait.mark_scale * (1 - 0.5 * sample_field(blur_field(focus, sigma=6), seeds))
    paths = portrait.trace_fur(tangents, seeds, rng.uniform(*CUT_LENGTHS, len(seeds)) * sizes, rng)
    return build_marks(paths, rng.uniform(*CUT_WIDTHS, len(seeds)) * sizes, taper=1)


def carve_fur(coverage: FloatArray, portrait: Portrait) -> None:
    """Gouge light marks out of the block, and leave dark slivers in its cleared parts."""
    rng = portrait.illustration.create_rng("gouges")
    tangents = portrait.compute_fur_tangents(sigma=7, prior_weight=0.35)
    lightness = blur_field(portrait.lightness, sigma=2)
    gouge_density = smoothstep(0.1, 0.5, lightness) * (lightness < 0.6)
    sliver_density = smoothstep(0.92, 0.5, lightness) * (lightness > 0.45)
    paint_polygons(coverage, build_cuts(portrait, tangents, gouge_density, rng), 0)
    paint_polygons(coverage, build_cuts(portrait, tangents, sliver_density, rng), 1)


def print_clothes_block(canvas: FloatArray, portrait: Portrait) -> None:
    """Color for clothes that the key block leaves bare. Cuts in dark clothes still show paper."""
    scene = portrait.scene
    is_light = smoothstep(*CLOTHES_LIGHTNESS_RANGE, blur_field(scene.lab[..., 0], sigma=4))
    coverage = sharpen_mask(portrait.area * scene.subject) * resize_field(is_light, FULL_SIZE)
    blend_layer(canvas, portrait.illustration.flat_colors, coverage)


def print_linocut(canvas: FloatArray, portrait: Portrait) -> None:
    illustration = portrait.illustration
    ink = illustration.choose_ink("1d1b20")
    blend_layer(canvas, PRINT_PAPER, sharpen_mask(grow_mask(portrait.area, 6)))
    if portrait.scene.is_portrait:
        print_clothes_block(canvas, portrait)
    paint_people(canvas, portrait)
    lightness = smooth_tones(portrait, step=2 + 3 * portrait.furriness) / illustration.strength**0.5
    inked_area, key_level = portrait.area * (1 - illustration.possible_skin), KEY_LEVEL
    if portrait.furriness < PEOPLE_FURRINESS:  # Food and scenes need a middle tone.
        key_level, color_level = COLOR_PRINT_LEVELS
        color_block = sharpen_mask((lightness < color_level) * inked_area)
        blend_layer(canvas, illustration.choose_colors(BLOCK_COLOR)[0], color_block)
    coverage = sharpen_mask((lightness < key_level) * inked_area)
    carve_fur(coverage, portrait)
    draw_outlines(coverage, portrait, Pen(7.5, taper=0.6, wobble=0.8), length=2500)
    blend_layer(canvas, ink, roughen_coverage(coverage, 0.16) * smoothstep(3.1, 2.0, get_tooth()))
    features = illustration.build_features(line_scale=1.3)
    if not portrait.scene.people:
        features = convert_to_single_ink(features, ink, PRINT_PAPER)
    paint_shapes(canvas, features)
