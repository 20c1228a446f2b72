"""Prepares the skin of every person in the reference, according to the face treatment."""

from dataclasses import dataclass

import numpy as np

from drawing.config import StyleConfig
from drawing.fields import (
    FloatArray,
    Window,
    blend_fields,
    blur_field,
    blur_masked,
    convert_to_lab,
    find_window,
    smoothstep,
)
from drawing.options import FaceTreatment
from drawing.painting.likeness import (
    SimplifiedFace,
    find_chin_shadow,
    get_shading_chroma,
    simplify_face,
)
from drawing.scene import Person, Scene

WINDOW_MARGIN = 12
CHIN_SHADOW_DEPTH = 9
# Fraction of the photographed light and shade that stays on a face drawn from the mesh.
SHADING_GAINS = {FaceTreatment.ILLUSTRATED: 0.4, FaceTreatment.PICTURE_BOOK: 0.0}


@dataclass(frozen=True)
class PreparedSkin:
    """HALF_SIZE maps of all people together."""

    lab: FloatArray
    bare_skin: FloatArray
    features: FloatArray
    """Eyes, brows, nostrils and mouths that are painted from the photo."""
    drawn_skin: FloatArray
    """Skin whose features are drawn from the mesh afterward."""


def is_drawn_from_mesh(person: Person, treatment: FaceTreatment) -> bool:
    return person.is_mesh_reliable and treatment is not FaceTreatment.LIKENESS


def flatten_face(
    lab: FloatArray, person: Person, window: Window, shading_gain: float
) -> SimplifiedFace:
    """Return window of lab with featureless skin and a shadow under the chin."""
    face, neck = person.face_mask[window], person.neck_mask[window]
    skin = np.maximum(face, neck)
    light = blur_masked(np.ascontiguousarray(lab[window][..., 0]), skin, 0.04 * person.size)
    shading = np.clip(light - float(person.skin_lab[0]), -22, 10) * shading_gain
    shading -= CHIN_SHADOW_DEPTH * find_chin_shadow(person, window)
    shift = shading[..., None] * np.array([1, *get_shading_chroma(person.skin_lab)], np.float32)
    flat = convert_to_lab(person.skin_color) + shift
    coverage = np.minimum(face + neck, 1)
    return SimplifiedFace(blend_fields(lab[window], flat, coverage), coverage, np.zeros_like(skin))


def prepare_skin(scene: Scene, config: StyleConfig) -> PreparedSkin:
    treatment = config.face_treatment
    skin = PreparedSkin(scene.lab.copy(), *np.zeros((3, *scene.subject.shape), np.float32))
    for person in reversed(scene.people):
        own_skin = np.maximum(person.face_mask, person.neck_mask)
        window = find_window(own_skin > 0.02, WINDOW_MARGIN)
        if is_drawn_from_mesh(person, treatment):
            face = flatten_face(scene.lab, person, window, SHADING_GAINS[treatment])
            np.maximum(skin.drawn_skin[window], face.bare_skin, out=skin.drawn_skin[window])
        else:
            face = simplify_face(scene.lab, person, window, config.face_emphasis)
        skin.lab[window] = blend_fields(
            skin.lab[window], face.lab, np.minimum(4 * own_skin[window], 1)
        )
        np.maximum(skin.bare_skin[window], face.bare_skin, out=skin.bare_skin[window])
        np.maximum(skin.features[window], face.features, out=skin.features[window])
    return skin


def find_skin_tones(scene: Scene) -> FloatArray:
    """Soft mask of the subject's pixels that resemble someone's skin, such as arms and hands.

    It may include clothing, so it only protects colors from change and never repaints them.
    """
    similarity = np.zeros_like(scene.subject)
    for person in scene.people[:3]:
        lightness, red_green, yellow_blue = (float(value) for value in person.skin_lab)
        distance = np.square((scene.lab[..., 0] - lightness) / (0.3 * lightness + 18))
        distance += np.square((scene.lab[..., 1] - red_green) / 13)
        distance += np.square((scene.lab[..., 2] - yellow_blue) / 16)
        np.maximum(similarity, smoothstep(1.4, 0.6, distance), out=similarity)
    area = scene.subject if scene.has_subject else scene.coverage
    is_warm = smoothstep(3, 8, scene.lab[..., 1])
    skin_tones: FloatArray = blur_field(similarity * is_warm, 1.5) * area * (1 - scene.hair_mask)
    return skin_tones
