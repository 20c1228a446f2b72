"""Decides which stick colors each shape, how firmly and in which direction."""

from dataclasses import dataclass

import cv2
import numpy as np

from drawing.fields import FloatArray, Mask, blur_field, convert_to_rgb, smoothstep
from drawing.media.crayon.sticks import STICKS, choose_sticks
from drawing.options import Background
from drawing.painting.reference import Reference, label_regions
from drawing.painting.surroundings import TINT_PATCH_COUNT, find_surroundings, label_tint_patches
from drawing.paper import is_toned_paper
from drawing.segmentation import sum_by_label

# The directions in radians that a hand falls into, one for each stick in turn.
HAND_ANGLES = np.array([-0.95, -0.3, -1.25, -0.65, 0.75, -1.05, -0.1], np.float32)
BARE_PAPER_LIGHTNESS = 90
NEUTRAL_CHROMA = 8
BACKGROUND_CHROMA = 16
BACKGROUND_LIGHTENING = 0.22
DARK_SATURATION = 0.7
SKY_BLUE = (86, -10, -16)
SCENERY_CONTRAST = 0.6
# Scenery is treated partly as a subject and partly as a background.
SCENERY_SUBJECT_WEIGHT = 0.6
NATURAL_COLOR_COVERAGE = 1.15


@dataclass(frozen=True)
class Coloring:
    """What each pixel is colored with. Maps have HALF_SIZE."""

    rgb: FloatArray
    coverage: FloatArray
    """Fraction of the paper to cover; 0 leaves it bare."""
    angles: FloatArray


@dataclass(frozen=True)
class ShapeColors:
    """Means over each label."""

    lab: FloatArray
    subject: FloatArray
    is_natural: Mask
    """Skin tones and hair, which are drawn in their own color and not with the nearest stick."""


def label_shapes(reference: Reference) -> FloatArray:
    """The flat regions, with a tinted background divided into the tint's patches."""
    labels = label_regions(reference.regions)
    if reference.layout.tint is None or not reference.scene.has_subject:
        return labels
    patches = label_tint_patches(reference.config) * (find_surroundings(reference.scene) > 0.4)
    divided: FloatArray = labels * TINT_PATCH_COUNT + patches
    return divided


def measure_shape_colors(reference: Reference, labels: FloatArray) -> ShapeColors:
    lab, subject = reference.abstract_lab, reference.scene.subject
    if not reference.scene.has_subject:
        # Unsharp masking gives adjacent shapes different sticks.
        lab = cv2.addWeighted(lab, 1 + SCENERY_CONTRAST, blur_field(lab, 30), -SCENERY_CONTRAST, 0)
        subject = np.full_like(subject, SCENERY_SUBJECT_WEIGHT)
    maps = [lab, subject, reference.color_freedom, np.ones_like(subject)]
    sums = sum_by_label(labels, cv2.merge(maps))
    means = sums / np.maximum(sums[:, -1:], 1)
    return ShapeColors(lab=means[:, :3], subject=means[:, 3], is_natural=means[:, 4] < 0.6)


def exaggerate_colors(shapes: ShapeColors, saturation: float, *, is_faded: bool) -> FloatArray:
    """Lab colors as a child sees them: purer, and with a clear color for a pale background."""
    lab, subject = shapes.lab, shapes.subject
    lightness, red_green, yellow_blue = lab.T
    chroma = np.hypot(red_green, yellow_blue) + 1e-3
    # More saturation would turn beige clothes into a skin tone, and white or black ones blue.
    is_beige = subject * (yellow_blue > 0) * (red_green > -4) * smoothstep(45, 25, chroma)
    is_dark = np.minimum(1.5 * subject, 1) * smoothstep(44, 24, lightness)
    is_pale_background = (1 - subject) * smoothstep(45, 65, lightness) * (not is_faded)
    is_white = subject * smoothstep(80, 86, lightness) * smoothstep(16, 12, chroma)
    gain = saturation + (1 - saturation) * np.maximum(is_beige, is_white)
    gain += (DARK_SATURATION - gain) * is_dark
    gain += is_pale_background * np.minimum(BACKGROUND_CHROMA / chroma, 2)
    lightness = lightness + (100 - lightness) * (0.03 + BACKGROUND_LIGHTENING * (subject < 0.5))
    exaggerated = np.column_stack([lightness, gain * red_green, gain * yellow_blue])
    exaggerated[(is_pale_background > 0.5) & (chroma < NEUTRAL_CHROMA)] = SKY_BLUE
    return exaggerated


def find_white_shapes(shapes: ShapeColors) -> Mask:
    is_neutral = np.hypot(shapes.lab[:, 1], shapes.lab[:, 2]) < NEUTRAL_CHROMA
    is_white: Mask = is_neutral & (shapes.lab[:, 0] > BARE_PAPER_LIGHTNESS)
    return is_white & (shapes.subject > 0.5)


def plan_coloring(reference: Reference, saturation: float) -> Coloring:
    config, labels = reference.config, label_shapes(reference)
    shapes = measure_shape_colors(reference, labels)
    is_faded = config.background is Background.FADED
    sticks, coverage = choose_sticks(exaggerate_colors(shapes, saturation, is_faded=is_faded))
    rgb = STICKS[sticks]
    if is_toned_paper(config.paper):  # A light touch would not lighten the color on this paper.
        rgb, coverage = 1 + (rgb - 1) * coverage[:, None], np.ones_like(coverage)
    else:
        coverage[shapes.is_natural] = NATURAL_COLOR_COVERAGE
        coverage[find_white_shapes(shapes) & (not reference.scene.is_portrait)] = 0
    rgb[shapes.is_natural] = convert_to_rgb(shapes.lab[shapes.is_natural])
    angles = HAND_ANGLES[sticks % len(HAND_ANGLES)]
    return Coloring(rgb.take(labels, 0), coverage.take(labels), angles.take(labels))
