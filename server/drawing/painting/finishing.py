"""The last steps of every painted medium: skin tone, drawn features and decorations."""

from dataclasses import dataclass

import numpy as np

from drawing.accents import build_accents
from drawing.face_features import build_features
from drawing.face_mesh import CHEEKS
from drawing.fields import (
    FloatArray,
    blur_field,
    convert_to_rgb,
    double_window,
    find_window,
    parse_color,
    resize_field,
    sample_field,
)
from drawing.geometry import Role, Shape, compute_hull
from drawing.painting.overlay import Grain, paint_grainy_shapes
from drawing.painting.portrait_accents import build_likeness_accents
from drawing.painting.reference import Reference
from drawing.painting.skin import is_drawn_from_mesh
from drawing.paper import get_paper_height
from drawing.randomness import create_rng
from drawing.raster import rasterize_mask

ACCENT_INK = parse_color("2f2429")
SKIN_GAIN_RANGE = (0.55, 1.35)


@dataclass(frozen=True)
class FeatureStyle:
    line_grain: Grain
    tint_grain: Grain
    tint_softness: float
    """Blur of the blush and other tints, in face heights."""
    line_scale: float


def match_skin_tones(canvas: FloatArray, reference: Reference) -> None:
    """Scale each face and neck so that the cheeks have the reference's color in any medium."""
    for person in reference.scene.people:
        skin = np.minimum(person.face_mask + person.neck_mask, 1)
        window = find_window(skin > 0.02, 4)
        is_cheek = rasterize_mask([compute_hull(person.mesh[CHEEKS])])[window] * skin[window] > 0.5
        if not is_cheek.any():
            continue
        patch = canvas[double_window(window)]
        painted = np.median(resize_field(patch, is_cheek.shape[::-1])[is_cheek], axis=0)
        expected = convert_to_rgb(np.median(reference.lab[window][is_cheek], axis=0))
        gain = np.clip(expected / np.maximum(painted, 0.02), *SKIN_GAIN_RANGE)
        weight = resize_field(blur_field(skin[window], 1), patch.shape[1::-1])
        patch *= 1 + weight[..., None] * (gain - 1)


def build_face_shapes(reference: Reference, line_scale: float) -> list[Shape]:
    scene, treatment = reference.scene, reference.config.face_treatment
    rng, shapes = create_rng(reference.config, "features"), []
    for person in reversed(scene.people):
        if is_drawn_from_mesh(person, treatment):
            shapes += build_features(person, scene, treatment, rng, line_scale=line_scale)
        else:
            shapes += build_likeness_accents(person, reference.lab)
    return shapes


def draw_features(canvas: FloatArray, reference: Reference, style: FeatureStyle) -> None:
    """Draw the faces' features, and the eyes and nose of a pet."""
    scene, height = reference.scene, get_paper_height(reference.config.paper)
    accents = build_accents(scene, ACCENT_INK)
    accents = [shape for shape in accents if sample_field(reference.border, shape.points).min() > 0]
    if not reference.layout.is_flat:
        accents = [shape for shape in accents if shape.role is Role.WHITE]
    shapes = accents + build_face_shapes(reference, style.line_scale)
    tints = [shape for shape in shapes if shape.role is Role.TINT]
    softness = style.tint_softness * (scene.people[-1].size if scene.people else 0)
    paint_grainy_shapes(canvas, tints, height, style.tint_grain, softness=softness)
    lines = [shape for shape in shapes if shape.role is not Role.TINT]
    paint_grainy_shapes(canvas, lines, height, style.line_grain)
