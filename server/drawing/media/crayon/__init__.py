"""Crayon: each shape is colored in with one thick stick, in a direction of its own."""

from dataclasses import replace

from drawing.config import StyleConfig
from drawing.fields import FloatArray, convert_to_rgb
from drawing.media.crayon.coloring import plan_coloring
from drawing.media.crayon.filling import color_shapes, draw_shading, get_background_technique
from drawing.media.crayon.technique import TECHNIQUES, CrayonTechnique
from drawing.painting.finishing import FeatureStyle, draw_features, match_skin_tones
from drawing.painting.outlines import trace_outlines
from drawing.painting.overlay import Grain
from drawing.painting.reference import prepare_reference
from drawing.paper import is_toned_paper
from drawing.scene import Scene
from drawing.wax.drawing import WaxDrawing
from drawing.wax.finishing import (
    draw_backdrop,
    draw_decorations,
    draw_fine_details,
    draw_hair_strands,
    draw_outlines,
)
from drawing.wax.scribbles import Scribble
from drawing.wax.skin import SkinStrokes, draw_skin

__all__ = ["TECHNIQUES", "render"]

SKIN = SkinStrokes(
    Scribble(radius=9, half_length=110, row_count=30, spacing=1.6, flow_gain=0, max_overlap=0.6),
    pressure=0.72,
    color_jitter=0.8,
    tone_split=9,
    flow_weight=0,
)
FEATURE_STYLE = FeatureStyle(
    line_grain=Grain(dropout=0.3, edge_roughness=0.9),
    tint_grain=Grain(dropout=0.9, edge_roughness=2.5),
    tint_softness=0.008,
    line_scale=1.45,
)


def choose_technique(config: StyleConfig) -> CrayonTechnique:
    """config's technique, with opaque wax on a paper that would darken translucent wax."""
    technique = TECHNIQUES[config.technique]
    if is_toned_paper(config.paper):
        return replace(technique, material=technique.material._replace(transparency=0))
    return technique


def render(scene: Scene, config: StyleConfig) -> FloatArray:
    technique = choose_technique(config)
    material, broad = technique.material, get_background_technique(technique)
    reference = prepare_reference(scene, config, technique.layout)
    lines = trace_outlines(reference, technique.outline)
    drawing = WaxDrawing(reference)

    draw_backdrop(
        drawing, broad.scribble, material, pressure=broad.pressure, loop_radius=broad.loop_radius
    )
    drawing.rub_in_subject(convert_to_rgb(reference.abstract_lab), opacity=0.0, dark_opacity=0.5)
    color_shapes(drawing, plan_coloring(reference, technique.saturation), technique)
    if technique.has_shading:
        draw_shading(drawing, technique)
    draw_hair_strands(drawing, material, radius=4)
    draw_skin(drawing, SKIN, material)

    match_skin_tones(drawing.canvas, reference)
    draw_fine_details(drawing)
    draw_outlines(drawing, lines, technique.outline, material)
    draw_features(drawing.canvas, reference, FEATURE_STYLE)
    draw_decorations(drawing, material)
    drawing.add_relief(strength=0.045)
    return drawing.canvas
