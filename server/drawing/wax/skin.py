"""Draws faces and necks, which need closer colors and a steadier hand than the rest."""

from dataclasses import dataclass

import numpy as np

from drawing.fields import (
    blur_field,
    convert_to_rgb,
    sample_field,
    scale_channels,
    smoothstep,
)
from drawing.painting.likeness import get_shading_chroma
from drawing.wax.deposition import Material
from drawing.wax.directions import HATCHING_ANGLE, follow_forms, generate_hatching_angles
from drawing.wax.drawing import Layer, WaxDrawing
from drawing.wax.scribbles import Scribble

UNDERLAYER_OPACITY = 0.97

# How much of the reference's local color a stroke takes, on bare skin and on the features.
SKIN_GUIDANCE = 0.3
FEATURE_GUIDANCE = 0.72
# Strokes keep their nominal radius on a face of this size in pixels, and shrink on a smaller one.
NOMINAL_FACE_SIZE = 380


@dataclass(frozen=True)
class SkinStrokes:
    scribble: Scribble
    pressure: float = 0.85
    color_jitter: float = 2.5
    """Standard deviation of a stroke's color in Lab units."""
    tone_split: float = 0.0
    """Lightness by which the rubbed-in layer is lighter and the strokes are darker than skin."""
    flow_weight: float = 2.0


def draw_skin(drawing: WaxDrawing, strokes: SkinStrokes, material: Material) -> None:
    """A rubbed-in layer, then strokes that take on the local color near the features."""
    reference, rng = drawing.reference, drawing.rng
    if not reference.scene.people:
        return
    lab = reference.abstract_lab
    skin = smoothstep(0.3, 0.7, reference.skin) * smoothstep(-6, 12, reference.border)
    details = np.maximum(reference.features, skin * (1 - reference.bare_skin))
    tone_axis = (1, *get_shading_chroma(reference.scene.people[0].skin_lab))
    split = scale_channels(np.full_like(lab, tone_axis), strokes.tone_split * (1 - 0.3 * details))
    drawing.rub_in(convert_to_rgb(lab + split), UNDERLAYER_OPACITY * skin)
    lab = lab - 0.6 * split
    guidance = np.maximum(details, reference.config.face_emphasis / 2)
    guidance = SKIN_GUIDANCE + (FEATURE_GUIDANCE - SKIN_GUIDANCE) * guidance
    drawing.guide_colors(convert_to_rgb(lab), guidance)
    drawing.guide_pressure(np.minimum(1.6 * blur_field(skin, 1.2), 1))
    scale = float(np.clip(reference.scene.people[0].size / NOMINAL_FACE_SIZE, 0.6, 1.2))
    scribble = strokes.scribble.scale(scale)
    angles = follow_forms(
        reference, generate_hatching_angles(HATCHING_ANGLE, rng), strokes.flow_weight
    )
    seeds = drawing.sample_seeds(skin > 0.5, 1.7 * scribble.radius)
    noise = rng.normal(0, strokes.color_jitter, (len(seeds), 3)) * (0.8, 0.8, 1)
    layer = Layer(skin > 0.3, lab, angles, scribble, material._replace(transparency=0))
    drawing.fill(layer, seeds, convert_to_rgb(sample_field(lab, seeds) + noise), strokes.pressure)
    drawing.guide_colors(0.0, 0.0)
    drawing.guide_pressure(1.0)
