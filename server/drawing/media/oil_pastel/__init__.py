"""Oil pastel: opaque strokes from broad to fine, wherever the canvas differs from the target."""

import numpy as np

from drawing.config import StyleConfig
from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    FloatArray,
    blur_field,
    convert_to_rgb,
    resize_field,
    scale_channels,
    smoothstep,
)
from drawing.lines import Line
from drawing.media.oil_pastel.layers import compute_target, draw_layers
from drawing.media.oil_pastel.technique import TECHNIQUES, PastelTechnique
from drawing.painting.finishing import FeatureStyle, draw_features, match_skin_tones
from drawing.painting.outlines import trace_outlines
from drawing.painting.overlay import Grain
from drawing.painting.reference import prepare_reference
from drawing.raster import blend_layer
from drawing.scene import Scene
from drawing.wax.drawing import WaxDrawing
from drawing.wax.finishing import (
    draw_backdrop,
    draw_decorations,
    draw_fine_details,
    draw_hair_strands,
    draw_outlines,
)
from drawing.wax.skin import draw_skin

__all__ = ["TECHNIQUES", "render"]

GLOW_STRENGTH = 1.4
FEATURE_STYLE = FeatureStyle(
    line_grain=Grain(dropout=0.25, edge_roughness=0.55),
    tint_grain=Grain(dropout=0.6, edge_roughness=1.5),
    tint_softness=0.012,
    line_scale=1.35,
)


def smudge(drawing: WaxDrawing, opacity: float) -> None:
    """Blend the strokes as a finger does, which leaves the peaks of the paper grainy."""
    reference = drawing.reference
    weight = (
        opacity * (1 - 0.5 * smoothstep(0.2, 0.5, reference.importance)) * (1 - reference.features)
    )
    alpha = resize_field(weight, FULL_SIZE) * (1.25 - 0.5 * drawing.surface.tooth)
    blend_layer(drawing.canvas, blur_field(drawing.canvas, 6), np.minimum(alpha, 1))


def draw_glowing_outlines(
    drawing: WaxDrawing, lines: list[Line], technique: PastelTechnique
) -> None:
    before = resize_field(drawing.canvas, HALF_SIZE)
    draw_outlines(drawing, lines, technique.outline, technique.material)
    halo = blur_field(resize_field(drawing.canvas, HALF_SIZE) - before, 7)
    halo = scale_channels(halo, GLOW_STRENGTH * (1 - drawing.reference.skin))
    drawing.canvas[:] += scale_channels(resize_field(halo, FULL_SIZE), 0.5 + drawing.surface.tooth)


def render(scene: Scene, config: StyleConfig) -> FloatArray:
    technique = TECHNIQUES[config.technique]
    reference = prepare_reference(scene, config, technique.layout)
    lines = trace_outlines(reference, technique.outline)
    drawing, material = WaxDrawing(reference), technique.material
    target = compute_target(reference, technique.saturation)

    draw_backdrop(drawing, technique.scribbles[0], material, pressure=technique.pressure)
    underlayer = np.maximum(technique.underlayer, technique.subject_underlayer * scene.subject)
    drawing.rub_in_subject(convert_to_rgb(target), underlayer, dark_opacity=0.85)
    draw_layers(drawing, target, technique)
    draw_skin(drawing, technique.skin, material)
    if technique.smudging:
        smudge(drawing, technique.smudging)
    if technique.layout.is_flat:
        draw_hair_strands(drawing, material, radius=3.2)
    match_skin_tones(drawing.canvas, reference)
    draw_fine_details(drawing)
    if technique.outline.is_glowing:
        draw_glowing_outlines(drawing, lines, technique)
    else:
        draw_outlines(drawing, lines, technique.outline, material)
    draw_features(drawing.canvas, reference, FEATURE_STYLE)
    draw_decorations(drawing, material)
    drawing.add_relief(technique.relief)
    return drawing.canvas
