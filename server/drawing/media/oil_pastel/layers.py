"""Layers strokes as in Hertzmann 1998, "Painterly rendering with curved brush strokes"."""

import cv2
import numpy as np

from drawing.color_reduction import find_nearest_colors, mix_colors
from drawing.fields import (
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
    smoothstep,
)
from drawing.media.oil_pastel.technique import PastelTechnique
from drawing.painting.reference import Reference
from drawing.wax.directions import (
    HATCHING_ANGLE,
    follow_forms,
    generate_hatching_angles,
    generate_swirl_angles,
)
from drawing.wax.drawing import Layer, WaxDrawing

STICKS = parse_colors(
    "fffdf5 fbeec1 fde55a f9c132 f58f2a e9562f d2303a 9c2740 f2809c f8bfc4 fad2b0 eaa77c d9a24a "
    "b8703a 8a4a2c 55322a cfe06a 8cc24e 3f9c55 216548 7c8a3c 9adbc4 2a9d9f b5def0 6db7e8 2f7fcf "
    "2a49a0 232c5c bfaee0 7b55a8 d3d2d2 9c9ca6 c9bba6 5d6274 26232c"
)
STICKS_AND_TINTS = convert_to_lab(np.concatenate([STICKS, mix_colors(STICKS, 1.0, 0.45)]))
# Stroke radii, and the Lab error at which a stroke of each radius is drawn.
ERROR_THRESHOLDS = (3, 5, 8), (42, 28, 20)
JITTER_AXES = np.array([0.7, 1, 1], np.float32)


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
