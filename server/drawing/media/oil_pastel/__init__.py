"""Oil pastel: opaque strokes from broad to fine, wherever the canvas differs from the reference.

The layering follows Hertzmann 1998, "Painterly rendering with curved brush strokes".
"""

import cv2
import numpy as np

from drawing.color_reduction import find_nearest_colors, mix_colors
from drawing.config import StyleConfig
from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    QUARTER_SIZE,
    FloatArray,
    Mask,
    blend_fields,
    blur_field,
    convert_to_lab,
    convert_to_rgb,
    parse_colors,
    resize_field,
    sample_field,
    scale_channels,
    smoothstep,
)
from drawing.lines import Line
from drawing.media.oil_pastel.technique import TECHNIQUES, PastelTechnique
from drawing.painting.finishing import FeatureStyle, draw_features, match_skin_tones
from drawing.painting.outlines import trace_outlines
from drawing.painting.overlay import Grain
from drawing.painting.reference import Reference, prepare_reference
from drawing.raster import blend_layer
from drawing.scene import Scene
from drawing.wax.directions import (
    HATCHING_ANGLE,
    follow_forms,
    generate_hatching_angles,
    generate_swirl_angles,
)
from drawing.wax.drawing import Layer, WaxDrawing
from drawing.wax.finishing import (
    draw_backdrop,
    draw_decorations,
    draw_fine_details,
    draw_hair_strands,
    draw_outlines,
)
from drawing.wax.skin import draw_skin

__all__ = ["TECHNIQUES", "render"]

STICKS = parse_colors(
    "fffdf5 fbeec1 fde55a f9c132 f58f2a e9562f d2303a 9c2740 f2809c f8bfc4 fad2b0 eaa77c d9a24a "
    "b8703a 8a4a2c 55322a cfe06a 8cc24e 3f9c55 216548 7c8a3c 9adbc4 2a9d9f b5def0 6db7e8 2f7fcf "
    "2a49a0 232c5c bfaee0 7b55a8 d3d2d2 9c9ca6 c9bba6 5d6274 26232c"
)
STICKS_AND_TINTS = convert_to_lab(np.concatenate([STICKS, mix_colors(STICKS, 1.0, 0.45)]))
# Stroke radii, and the Lab error at which a stroke of each radius is drawn.
ERROR_THRESHOLDS = (3, 5, 8), (42, 28, 20)
GLOW_STRENGTH = 1.4
JITTER_AXES = np.array([0.7, 1, 1], np.float32)
FEATURE_STYLE = FeatureStyle(
    line_grain=Grain(dropout=0.25, edge_roughness=0.55),
    tint_grain=Grain(dropout=0.6, edge_roughness=1.5),
    tint_softness=0.012,
    line_scale=1.35,
)


def compute_target(reference: Reference, saturation: float) -> FloatArray:
    gains = np.array([[0.93, 0, 0, 7], [0, saturation, 0, 0], [0, 0, saturation, 0]], np.float32)
    saturated = cv2.transform(reference.abstract_lab, gains)
    return blend_fields(reference.abstract_lab, saturated, reference.color_freedom)


def choose_sticks(
    drawing: WaxDrawing, target: FloatArray, seeds: FloatArray, technique: PastelTechnique
) -> FloatArray:
    """RGB for each seed: the target color, jittered and pulled toward the nearest stick."""
    reference = drawing.reference
    freedom = sample_field(reference.color_freedom, seeds)[:, None]
    restraint = 1 - 0.75 * sample_field(reference.importance, seeds)[:, None] ** 2
    noise = drawing.rng.standard_normal((len(seeds), 3)) * JITTER_AXES * technique.color_jitter
    lab = sample_field(target, seeds) + noise * (0.3 + 0.7 * freedom) * restraint
    sticks = STICKS_AND_TINTS[find_nearest_colors(lab, STICKS_AND_TINTS)]
    return convert_to_rgb(lab + (sticks - lab) * technique.stick_weight * freedom)


def find_errors(drawing: WaxDrawing, target: FloatArray, radius: float, refinement: float) -> Mask:
    """HALF_SIZE mask of where a stroke of radius would improve the drawing enough."""
    reference, scene = drawing.reference, drawing.reference.scene
    difference = drawing.measure_lab(0.6 * radius) - resize_field(target, QUARTER_SIZE)
    squared_error = cv2.transform(np.square(blur_field(difference, 0.08 * radius)), np.ones((1, 3)))
    threshold = float(np.interp(radius, *ERROR_THRESHOLDS)) * 2 ** (1 - 2 * reference.config.detail)
    attention = smoothstep(0, 1.0 if scene.people else 0.75, reference.importance)
    thresholds = threshold * (1.15 - 0.8 * attention) / np.maximum(refinement, scene.focus)
    is_wrong: Mask = resize_field(np.sqrt(squared_error), HALF_SIZE) > thresholds
    return is_wrong


def draw_layers(drawing: WaxDrawing, target: FloatArray, technique: PastelTechnique) -> None:
    reference, rng = drawing.reference, drawing.rng
    if technique.has_swirls:
        flow_weight = technique.flow_weight * smoothstep(0.3, 0.6, reference.importance)
        angles = follow_forms(reference, generate_swirl_angles(rng), flow_weight)
    else:
        hatching_angles = generate_hatching_angles(HATCHING_ANGLE, rng)
        angles = follow_forms(reference, hatching_angles, technique.flow_weight)
    is_drawable = reference.skin < 0.6
    for index, scribble in enumerate(technique.scribbles):
        scribble = scribble.scale(2 ** (0.8 * (0.5 - reference.config.detail)))
        layer_target = blur_field(target, 0.13 * scribble.radius)
        is_needed = is_drawable & (reference.border > 0)
        if index > 0:
            is_needed &= find_errors(drawing, layer_target, scribble.radius, technique.refinement)
        seeds = drawing.sample_seeds(is_needed, scribble.radius * technique.seed_spacing)
        layer = Layer(is_drawable, layer_target, angles, scribble, technique.material)
        colors = choose_sticks(drawing, layer_target, seeds, technique)
        drawing.fill(layer, seeds, colors, technique.pressure)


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
