"""Scribbles over the planned shapes, from the background to the narrowest details."""

from dataclasses import replace

import cv2
import numpy as np

from drawing.fields import (
    FloatArray,
    Mask,
    blur_field,
    convert_to_lab,
    convert_to_rgb,
    sample_field,
    smoothstep,
)
from drawing.geometry import transform_points
from drawing.media.crayon.coloring import Coloring
from drawing.media.crayon.technique import CrayonTechnique
from drawing.options import Background
from drawing.raster import grow_mask
from drawing.wax.directions import HATCHING_ANGLE, follow_forms, generate_hatching_angles
from drawing.wax.drawing import Layer, WaxDrawing
from drawing.wax.scribbles import Scribble

DETAIL_SCRIBBLE = Scribble(radius=4.5, half_length=50, row_count=12)
SHADING_SCRIBBLE = Scribble(radius=6, half_length=55, row_count=6, spacing=1.7, tolerance=25)
SHADING_GAINS = (0.9, 1.35, 1.35)
MIN_SHADOW_DEPTH = 7
SCENERY_STROKE_SCALE = 0.85
FADED_PRESSURE_GAIN = 0.72
# Half-size pixels of paper that stay bare around the subject, so that it stands out.
SUBJECT_CLEARANCE = 7
# In radians: the turn of the second hatching, and its shift of hue.
CROSSING_ANGLE = 1.35
CROSSING_HUE_SHIFT = -0.45
# Projects an RGB color onto one number that differs between any two sticks.
COLOR_HASH = np.array([[1, 17, 289]], np.float32)


def scale_technique(technique: CrayonTechnique, scale: float) -> CrayonTechnique:
    scribble = technique.scribble.scale(scale)
    return replace(technique, scribble=scribble, loop_radius=technique.loop_radius * scale)


def get_background_technique(technique: CrayonTechnique) -> CrayonTechnique:
    broad = scale_technique(technique, technique.background_scale)
    return replace(broad, pressure=technique.background_pressure)


def rotate_hue(rgb: FloatArray, angle: float) -> FloatArray:
    lab = convert_to_lab(rgb)
    lab[:, 1:] = transform_points(lab[:, 1:], (0, 0), angle=angle)
    return convert_to_rgb(lab)


def color_in(
    drawing: WaxDrawing, coloring: Coloring, area: Mask, technique: CrayonTechnique
) -> None:
    """Fill each color in area with straight rows that stop at the next color."""
    scribble = technique.scribble._replace(tolerance=0.02, flow_gain=0.03, max_overlap=0.6)
    area = area & (coloring.coverage > 0)
    seeds = drawing.sample_seeds(area & (drawing.reference.border > 0), 1.5 * scribble.radius)
    colors = sample_field(coloring.rgb, seeds)
    pressures = technique.pressure * (0.4 + 0.6 * sample_field(coloring.coverage, seeds))
    layer = Layer(
        area, coloring.rgb, coloring.angles, scribble, technique.material, technique.loop_radius
    )
    drawing.fill(layer, seeds, colors, pressures)
    if technique.has_cross_hatching:
        crossing = replace(layer, angles=coloring.angles + CROSSING_ANGLE)
        drawing.fill(crossing, seeds, rotate_hue(colors, CROSSING_HUE_SHIFT), 0.85 * pressures)


def find_narrow_shapes(coloring: Coloring, radius: float) -> Mask:
    """Shapes that a stroke of radius does not fit in, by a morphological opening."""
    color_ids, reach = cv2.transform(coloring.rgb, COLOR_HASH), max(round(0.55 * radius), 1)
    is_interior = grow_mask(color_ids, reach) == grow_mask(color_ids, -reach)
    is_narrow: Mask = grow_mask(is_interior.view(np.uint8), reach + 2) == 0
    return is_narrow


def color_details(
    drawing: WaxDrawing, coloring: Coloring, area: Mask, technique: CrayonTechnique
) -> None:
    """Go over narrow shapes and a pet's face with the tip of the stick."""
    reference, radius = drawing.reference, technique.scribble.radius + technique.loop_radius
    area = area & (find_narrow_shapes(coloring, radius) | (reference.scene.focus > 0.5))
    if not reference.scene.has_subject:
        opacity = 0.5 * blur_field(np.minimum(area * coloring.coverage, 1), 1.5)
        drawing.rub_in(coloring.rgb, opacity * smoothstep(10, 50, reference.border))
    fine = replace(technique, scribble=DETAIL_SCRIBBLE, loop_radius=0, has_cross_hatching=False)
    color_in(drawing, coloring, area, fine)


def color_background(drawing: WaxDrawing, coloring: Coloring, technique: CrayonTechnique) -> None:
    subject, config = drawing.reference.scene.subject, drawing.reference.config
    gain = FADED_PRESSURE_GAIN if config.background is Background.FADED else 1
    drawing.guide_pressure(gain * (1 - blur_field(grow_mask(subject, SUBJECT_CLEARANCE), 3)))
    color_in(drawing, coloring, subject <= 0.5, get_background_technique(technique))


def color_shapes(drawing: WaxDrawing, coloring: Coloring, technique: CrayonTechnique) -> None:
    reference, scene = drawing.reference, drawing.reference.scene
    technique = scale_technique(technique, 2 ** (0.7 * (0.5 - reference.config.detail)))
    if scene.has_subject:
        color_background(drawing, coloring, technique)
        subject = scene.subject
    else:
        technique = scale_technique(technique, SCENERY_STROKE_SCALE)
        subject = np.ones_like(scene.subject)
    area = (subject > 0.5) & (reference.skin < 0.5)
    reachable = grow_mask(subject, round(technique.overshoot / 2) + 1) * (1 - reference.skin)
    drawing.guide_pressure(reachable * (1 - 0.5 * scene.focus))
    color_in(drawing, coloring, area, technique)
    drawing.guide_pressure(reachable)
    color_details(drawing, coloring, area, technique)
    drawing.guide_pressure(1.0)


def draw_shading(drawing: WaxDrawing, technique: CrayonTechnique) -> None:
    """Scribble a darker shade where the photo is darker than its flat color."""
    reference = drawing.reference
    lab = blur_field(reference.scene.smooth_lab, 2)
    depth = blur_field(reference.abstract_lab[..., 0] - lab[..., 0], 1.5)
    is_shadow = depth * (0.4 + reference.importance) > MIN_SHADOW_DEPTH
    is_shadow &= (reference.skin < 0.3) & (reference.importance > 0.3) & (reference.border > 0)
    seeds = drawing.sample_seeds(is_shadow, 1.8 * SHADING_SCRIBBLE.radius)
    hatching_angles = generate_hatching_angles(HATCHING_ANGLE, drawing.rng)
    angles = follow_forms(reference, hatching_angles, flow_weight=2.5)
    layer = Layer(is_shadow, lab, angles, SHADING_SCRIBBLE, technique.material)
    colors = convert_to_rgb(sample_field(lab, seeds) * SHADING_GAINS)
    drawing.fill(layer, seeds, colors, 0.85 * technique.pressure)
