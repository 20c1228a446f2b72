"""Facial features as shapes built from the face mesh, to paint over flat skin."""

import numpy as np

from drawing.face_features.accessories import build_beard, build_eyewear
from drawing.face_features.eyes import build_brow, build_eye
from drawing.face_features.face import SIDES, Face
from drawing.face_features.mouth import build_mouth
from drawing.face_features.nose import build_nose
from drawing.face_features.shading import (
    build_blush,
    build_creases,
    build_hair_shadow,
    build_highlights,
    build_modeling,
    trace_photo_features,
)
from drawing.fields import FloatArray, parse_color
from drawing.geometry import Shape
from drawing.options import FaceTreatment
from drawing.scene import Person, Scene

FEATURE_INK = parse_color("33262a")
# Face heights in pixels below which a treatment's features would be too fine to print.
MIN_FACE_SIZES = {FaceTreatment.LIKENESS: 95, FaceTreatment.ILLUSTRATED: 150}
# Ink is at most this fraction of the skin's brightness, which keeps features clear on dark skin.
MAX_INK_RATIO = 0.33


def build_shading(face: Face) -> list[Shape]:
    if face.treatment is FaceTreatment.LIKENESS:
        return build_modeling(face) + build_blush(face) + build_creases(face)
    # Very dark skin in one flat color would hide the face's form, which only its lights can show.
    modeling = build_modeling(face) if face.has_very_dark_skin else []
    if face.treatment is FaceTreatment.PICTURE_BOOK:
        return modeling + build_blush(face)
    return modeling + build_hair_shadow(face) + build_blush(face) + build_highlights(face)


def build_features(
    person: Person,
    scene: Scene,
    treatment: FaceTreatment,
    rng: np.random.Generator,
    *,
    ink: FloatArray = FEATURE_INK,
    line_scale: float = 1.0,
) -> list[Shape]:
    """Shading, beard, brows, eyes, nose, mouth and eyewear in painting order."""
    if person.size < MIN_FACE_SIZES.get(treatment, 0):
        treatment = FaceTreatment.PICTURE_BOOK
    ink = np.minimum(ink, person.skin_color * MAX_INK_RATIO)
    face = Face(person, scene, treatment, ink, line_scale)
    if not person.is_mesh_reliable:
        return trace_photo_features(face)
    shapes = build_shading(face) + build_beard(face, rng)
    for side in SIDES:
        shapes += build_brow(face, side) + build_eye(face, side)
    return shapes + build_nose(face) + build_mouth(face) + build_eyewear(face)
