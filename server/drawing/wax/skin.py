"""Draws faces and necks, which need closer colors and a steadier hand than the rest."""

import numpy as np

from drawing.fields import (
    blur_field,
    convert_to_rgb,
    sample_field,
    smoothstep,
)
from drawing.wax.deposition import Material
from drawing.wax.directions import HATCHING_ANGLE, follow_forms, generate_hatching_angles
from drawing.wax.drawing import Layer, WaxDrawing
from drawing.wax.scribbles import Scribble

UNDERLAYER_OPACITY = 0.8
SKIN_PRESSURE = 0.85
# How much of the reference's local color a stroke takes, on bare skin and on the features.
SKIN_GUIDANCE = 0.3
FEATURE_GUIDANCE = 0.85
# Strokes keep their nominal radius on a face of this size in pixels, and shrink on a smaller one.
NOMINAL_FACE_SIZE = 380


def draw_skin(
    drawing: WaxDrawing, material: Material, *, radius: float, color_jitter: float
) -> None:
    """A rubbed-in layer, then broad and fine strokes with color_jitter in Lab units."""
    reference, rng = drawing.reference, drawing.rng
    if not reference.scene.people:
        return
    lab = reference.abstract_lab
    rgb = convert_to_rgb(lab)
    skin = smoothstep(0.3, 0.7, reference.skin) * smoothstep(-6, 12, reference.border)
    drawing.rub_in(rgb, UNDERLAYER_OPACITY * skin)
    details = np.maximum(reference.features, skin * (1 - reference.bare_skin))
    drawing.guide_colors(rgb, SKIN_GUIDANCE + (FEATURE_GUIDANCE - SKIN_GUIDANCE) * details)
    drawing.guide_pressure(np.minimum(1.6 * blur_field(skin, 1.2), 1))
    radius *= float(np.clip(reference.scene.people[0].size / NOMINAL_FACE_SIZE, 0.55, 1.2))
    angles = follow_forms(reference, generate_hatching_angles(HATCHING_ANGLE, rng), 2.0)
    scribble = Scribble(radius, half_length=6 * radius, row_count=4, spacing=1.45, tolerance=9)
    seeds = drawing.sample_seeds(skin > 0.5, 1.7 * radius)
    noise = rng.normal(0, color_jitter, (len(seeds), 3)) * (0.8, 0.8, 1)
    colors = convert_to_rgb(sample_field(lab, seeds) + noise)
    layer = Layer(skin > 0.3, lab, angles, scribble, material._replace(transparency=0))
    drawing.fill(layer, seeds, colors, SKIN_PRESSURE)
    drawing.guide_colors(0.0, 0.0)
    drawing.guide_pressure(1.0)
