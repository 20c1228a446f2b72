"""The last steps of every painted medium: skin tone, drawn features and decorations."""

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
)
from drawing.geometry import Role, Shape, compute_hull
from drawing.painting.reference import Reference
from drawing.painting.skin import is_drawn_from_mesh
from drawing.randomness import create_rng
from drawing.raster import rasterize_mask

ACCENT_INK = parse_color("2f2429")
SKIN_GAIN_RANGE = (0.55, 1.35)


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


def build_drawn_features(reference: Reference) -> list[Shape]:
    """Faces drawn from the mesh, and the eyes and nose of a pet."""
    scene, config = reference.scene, reference.config
    rng, treatment = create_rng(config, "features"), config.face_treatment
    shapes = build_accents(scene, ACCENT_INK)
    if not reference.layout.is_flat:
        shapes = [shape for shape in shapes if shape.role is Role.WHITE]
    for person in reversed(scene.people):
        if is_drawn_from_mesh(person, treatment):
            shapes += build_features(person, scene, treatment, rng)
    return shapes
