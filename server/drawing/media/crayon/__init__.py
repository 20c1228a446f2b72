"""Crayon: each shape is colored in with one thick stick, in a direction of its own."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from drawing.color_reduction import mix_colors
from drawing.config import StyleConfig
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
from drawing.media.crayon.sticks import STICKS, choose_sticks
from drawing.media.crayon.technique import TECHNIQUES, CrayonTechnique
from drawing.options import Background
from drawing.painting.finishing import FeatureStyle, draw_features, match_skin_tones
from drawing.painting.overlay import Grain
from drawing.painting.reference import Reference, label_regions, prepare_reference
from drawing.painting.surroundings import TINT_PATCH_COUNT, find_surroundings, label_tint_patches
from drawing.paper import is_toned_paper
from drawing.raster import grow_mask
from drawing.scene import Scene
from drawing.segmentation import sum_by_label
from drawing.wax.directions import HATCHING_ANGLE, follow_forms, generate_hatching_angles
from drawing.wax.drawing import Layer, WaxDrawing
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

# The directions that a hand falls into, one for each stick in turn.
HAND_ANGLES = np.array([-0.95, -0.3, -1.25, -0.65, 0.75, -1.05, -0.1], np.float32)
BARE_PAPER_LIGHTNESS = 90
NEUTRAL_CHROMA = 8
BACKGROUND_CHROMA = 22
DARK_SATURATION = 0.7
SKY_BLUE = (86, -10, -16)
SKIN = SkinStrokes(
    Scribble(radius=9, half_length=110, row_count=30, spacing=1.6, flow_gain=0, max_overlap=0.6),
    pressure=0.72,
    color_jitter=0.8,
    tone_split=9,
    flow_weight=0,
)
FEATURE_STYLE = FeatureStyle(
    Grain(dropout=0.3, edge_roughness=0.9),
    Grain(dropout=0.9, edge_roughness=2.5),
    tint_softness=0.008,
    line_scale=1.7,
)
SHADOW_DEPTH = 7
SCENERY_CONTRAST = 0.6
SCENERY_STROKE_SCALE = 0.85
FADED_PRESSURE_GAIN = 0.72


@dataclass(frozen=True)
class Coloring:
    """What each pixel is colored with. Maps have HALF_SIZE."""

    rgb: FloatArray
    coverage: FloatArray
    """Fraction of the paper to cover; 0 leaves it bare."""
    angles: FloatArray


def brighten_colors(
    lab: FloatArray, subject: FloatArray, saturation: float, *, is_faded: bool
) -> FloatArray:
    """Exaggerate (n, 3) colors. A child turns a pale gray background into a clear color."""
    chroma = np.hypot(lab[:, 1], lab[:, 2]) + 1e-3
    background = (1 - subject) * smoothstep(45, 65, lab[:, 0]) * (not is_faded)
    # Exaggerating cream or beige on the subject would turn it into a skin tone.
    is_beige = (lab[:, 2] > 0) * (lab[:, 1] > -4) * smoothstep(45, 25, chroma) * subject
    gain = saturation + (1 - saturation) * is_beige
    gain += (DARK_SATURATION - gain) * np.minimum(1.5 * subject, 1) * smoothstep(44, 24, lab[:, 0])
    gain += background * np.minimum(BACKGROUND_CHROMA / chroma, 2.0)
    brightened = np.column_stack([0.95 * lab[:, 0] + 4, lab[:, 1:] * gain[:, None]])
    brightened[(background > 0.5) & (chroma < NEUTRAL_CHROMA)] = SKY_BLUE
    return brightened


def separate_neighbors(reference: Reference) -> FloatArray:
    """Raise the local contrast of scenery, so that adjacent shapes get different sticks."""
    lab = reference.abstract_lab
    if reference.scene.has_subject:
        return lab
    return cv2.addWeighted(lab, 1 + SCENERY_CONTRAST, blur_field(lab, 30), -SCENERY_CONTRAST, 0)


def plan_coloring(reference: Reference, saturation: float) -> Coloring:
    scene, labels = reference.scene, label_regions(reference.regions)
    if reference.layout.tint is not None and scene.has_subject:
        patches = label_tint_patches(reference.config) * (find_surroundings(scene) > 0.4)
        labels = labels * TINT_PATCH_COUNT + patches
    is_subject = scene.subject if scene.has_subject else np.full_like(scene.subject, 0.6)
    maps = [
        separate_neighbors(reference),
        reference.color_freedom,
        is_subject,
        np.ones_like(is_subject),
    ]
    sums = sum_by_label(labels, cv2.merge(maps))
    means = sums / np.maximum(sums[:, -1:], 1)
    lab, is_natural = means[:, :3], means[:, 3] < 0.6
    is_faded = reference.config.background is Background.FADED
    sticks, coverage = choose_sticks(
        brighten_colors(lab, means[:, 4], saturation, is_faded=is_faded)
    )
    rgb = np.where(is_natural[:, None], convert_to_rgb(lab * (0.97, 1.05, 1.05)), STICKS[sticks])
    if is_toned_paper(reference.config.paper):
        rgb = np.where(is_natural[:, None], rgb, mix_colors(rgb, 1.0, 1 - coverage[:, None]))
        coverage[:] = 1
    else:
        coverage[is_natural] = 1.15
        is_white = (lab[:, 0] > BARE_PAPER_LIGHTNESS) & (np.hypot(*lab[:, 1:].T) < NEUTRAL_CHROMA)
        coverage[is_white & (means[:, 4] > 0.5)] = 0
    angles = HAND_ANGLES[sticks % len(HAND_ANGLES)]
    return Coloring(
        *(values.astype(np.float32).take(labels, 0) for values in (rgb, coverage, angles))
    )


def color_in(
    drawing: WaxDrawing,
    coloring: Coloring,
    area: Mask,
    technique: CrayonTechnique,
    *,
    scale: float,
    pressure: float,
) -> None:
    """Fill each color in area with strokes scale times as broad as the technique's."""
    scribble = technique.scribble._replace(
        radius=technique.scribble.radius * scale,
        half_length=technique.scribble.half_length * scale,
        tolerance=0.02,
        flow_gain=0.03,
        max_overlap=0.6,
    )
    material = technique.material
    if is_toned_paper(drawing.reference.config.paper):
        material = material._replace(transparency=0)
    area = area & (coloring.coverage > 0)
    seeds = drawing.sample_seeds(area & (drawing.reference.border > 0), 1.5 * scribble.radius)
    pressures = pressure * (0.4 + 0.6 * sample_field(coloring.coverage, seeds))
    layer = Layer(
        area, coloring.rgb, coloring.angles, scribble, material, technique.loop_radius * scale
    )
    drawing.fill(layer, seeds, sample_field(coloring.rgb, seeds), pressures)
    if technique.has_cross_hatching:
        lab = convert_to_lab(sample_field(coloring.rgb, seeds))
        layer = replace(
            layer, angles=coloring.angles + 1.35, material=material._replace(transparency=0.5)
        )
        drawing.fill(layer, seeds, convert_to_rgb(rotate_hue(lab, -0.45)), 0.85 * pressures)


def rotate_hue(lab: FloatArray, angle: float) -> FloatArray:
    return np.column_stack([lab[:, 0], transform_points(lab[:, 1:], (0, 0), angle=angle)])


def find_narrow_shapes(coloring: Coloring, radius: float) -> Mask:
    """Shapes that a stroke of radius cannot fit in, by a morphological opening."""
    identity = cv2.transform(coloring.rgb, np.array([[1, 17, 289]], np.float32))
    reach = max(round(0.55 * radius), 1)
    is_interior = grow_mask(identity, reach) == grow_mask(identity, -reach)
    return grow_mask(is_interior.view(np.uint8), reach + 2) == 0


def color_shapes(drawing: WaxDrawing, coloring: Coloring, technique: CrayonTechnique) -> None:
    """The background, then the subject, then whatever was too narrow for a full stroke."""
    reference, scene = drawing.reference, drawing.reference.scene
    scale = 2 ** (0.7 * (0.5 - reference.config.detail))
    subject = scene.subject if scene.has_subject else np.ones_like(scene.subject)
    if not scene.has_subject:
        scale *= SCENERY_STROKE_SCALE
    is_subject, off_skin = subject > 0.5, 1 - reference.skin
    if scene.has_subject:
        is_faded = reference.config.background is Background.FADED
        drawing.guide_pressure((1 - subject) * (FADED_PRESSURE_GAIN if is_faded else 1))
        background_scale, pressure = (
            scale * technique.background_scale,
            technique.background_pressure,
        )
        color_in(
            drawing, coloring, ~is_subject, technique, scale=background_scale, pressure=pressure
        )
    reach = grow_mask(subject, round(technique.overshoot / 2) + 1)
    drawing.guide_pressure(reach * off_skin * (1 - 0.5 * scene.focus))
    is_subject &= off_skin > 0.5
    color_in(drawing, coloring, is_subject, technique, scale=scale, pressure=technique.pressure)
    drawing.guide_pressure(reach * off_skin)
    radius = technique.scribble.radius * scale + technique.loop_radius
    is_narrow = is_subject & (find_narrow_shapes(coloring, radius) | (scene.focus > 0.5))
    if not scene.has_subject:
        drawing.rub_in(
            coloring.rgb,
            0.5
            * blur_field((is_narrow * coloring.coverage).clip(0, 1), 1.5)
            * smoothstep(10, 50, reference.border),
        )
    fine = replace(
        technique, scribble=Scribble(4.5, 50, 12), loop_radius=0, has_cross_hatching=False
    )
    color_in(drawing, coloring, is_narrow, fine, scale=scale, pressure=technique.pressure)
    drawing.guide_pressure(1.0)


def draw_shading(drawing: WaxDrawing, technique: CrayonTechnique) -> None:
    """Scribble a darker shade where the photo is darker than its flat color."""
    reference = drawing.reference
    lab = blur_field(reference.scene.smooth_lab, 2)
    depth = blur_field(reference.abstract_lab[..., 0] - lab[..., 0], 1.5)
    is_shadow = (
        (depth * (0.4 + reference.importance) > SHADOW_DEPTH)
        & (reference.skin < 0.3)
        & (reference.importance > 0.3)
    )
    seeds = drawing.sample_seeds(is_shadow & (reference.border > 0), 11)
    angles = follow_forms(reference, generate_hatching_angles(HATCHING_ANGLE, drawing.rng), 2.5)
    scribble = Scribble(radius=6, half_length=55, row_count=6, spacing=1.7, tolerance=25)
    layer = Layer(is_shadow, lab, angles, scribble, technique.material._replace(transparency=0.4))
    colors = convert_to_rgb(sample_field(lab, seeds) * (0.9, 1.35, 1.35))
    drawing.fill(layer, seeds, colors, 0.85 * technique.pressure)


def render(scene: Scene, config: StyleConfig) -> FloatArray:
    technique = TECHNIQUES[config.technique]
    reference = prepare_reference(scene, config, technique.layout)
    drawing, material = WaxDrawing(reference), technique.material
    coloring = plan_coloring(reference, technique.saturation)

    scale = technique.background_scale
    scribble = technique.scribble._replace(radius=technique.scribble.radius * scale)
    draw_backdrop(
        drawing,
        scribble,
        material,
        pressure=technique.background_pressure,
        loop_radius=technique.loop_radius * scale,
    )
    underlayer = np.maximum(
        np.minimum(1.2 * (1 - reference.color_freedom), 0.88),
        0.75 * smoothstep(0.03, 0.4, blur_field(scene.focus, 14)) * scene.subject,
    )
    drawing.rub_in(
        convert_to_rgb(reference.abstract_lab), underlayer * smoothstep(0, 30, reference.border)
    )
    color_shapes(drawing, coloring, technique)
    if technique.has_shading:
        draw_shading(drawing, technique)
    draw_hair_strands(drawing, material, radius=4)
    draw_skin(drawing, SKIN, material)
    match_skin_tones(drawing.canvas, reference)
    draw_fine_details(drawing)
    draw_outlines(drawing, technique.outline, material)
    draw_features(drawing.canvas, reference, FEATURE_STYLE)
    draw_decorations(drawing, material)
    drawing.add_relief(0.045)
    return drawing.canvas
