import cv2
import numpy as np
import pytest

from drawing import face_mesh
from drawing.analysis.accessories import detect_accessories
from drawing.analysis.faces import is_human
from drawing.analysis.mattes import select_subject
from drawing.analysis.result import Beard
from drawing.scene import Eyewear
from drawing.tools.photos import analyze_file
from tests.drawing.figures import (
    BLACK_HAIR,
    PHOTO_DIRECTORY,
    SKIN_TONES,
    Figure,
    create_analysis,
)

for_every_skin_tone = pytest.mark.parametrize("skin", SKIN_TONES.values(), ids=SKIN_TONES)


def create_face(skin):
    analysis = create_analysis(Figure(skin))
    return analysis.rgb.copy(), analysis.faces[0].mesh


def select_lower_face(photo, mesh):
    outline = np.int32(mesh[face_mesh.FULL_BEARD])
    return cv2.fillPoly(np.zeros(photo.shape[:2], np.uint8), [outline], 1) > 0


@pytest.mark.parametrize("name", ["portrait_astronaut.jpg", "portrait_woman_grayscale.jpg"])
def test_portrait_has_one_face_without_glasses_or_a_beard(name):
    faces = analyze_file(PHOTO_DIRECTORY / name).faces

    assert [(face.eyewear, face.beard) for face in faces] == [(Eyewear.NONE, Beard.NONE)]


@pytest.mark.parametrize("name", ["dog_golden_retriever.jpg", "cat_tabby_lying.jpg"])
def test_pet_is_a_subject_without_a_human_face(name):
    analysis = analyze_file(PHOTO_DIRECTORY / name)

    assert (analysis.subject_matte.any(), analysis.faces) == (True, [])


def test_landscape_has_no_subject():
    assert not analyze_file(PHOTO_DIRECTORY / "mountain_path.jpg").subject_matte.any()


def test_detection_with_the_scores_of_a_dog_is_not_human():
    assert not is_human(score=0.88, presence_logit=6)


def test_matte_that_misses_a_face_is_discarded():
    analysis = create_analysis(Figure())
    headless = analysis.subject_matte.copy()
    headless[:480] = 0

    assert not select_subject(headless, headless, [analysis.faces[0].mesh]).any()


@for_every_skin_tone
def test_bare_face_gets_no_glasses_or_beard(skin):
    face = detect_accessories(*create_face(skin))

    assert (face.eyewear, face.beard) == (Eyewear.NONE, Beard.NONE)


@for_every_skin_tone
def test_shadow_on_the_chin_is_not_a_beard(skin):
    photo, mesh = create_face(skin)
    shadow = cv2.GaussianBlur(np.float32(select_lower_face(photo, mesh)), (0, 0), 8)

    shadowed = np.uint8(photo * (1 - 0.5 * shadow[..., None]))

    assert detect_accessories(shadowed, mesh).beard is Beard.NONE


@for_every_skin_tone
def test_shadow_over_the_eyes_is_not_sunglasses(skin):
    photo, mesh = create_face(skin)

    photo[: int(mesh[face_mesh.NOSE_BRIDGE, 1])] //= 4

    assert detect_accessories(photo, mesh).eyewear is Eyewear.NONE


def test_dark_hair_on_the_lower_face_is_a_beard():
    photo, mesh = create_face(SKIN_TONES["medium"])
    is_hair = np.random.default_rng(0).random(photo.shape[:2]) < 0.6

    photo[select_lower_face(photo, mesh) & is_hair] = BLACK_HAIR

    assert detect_accessories(photo, mesh).beard is Beard.FULL


def test_frames_around_the_eyes_are_glasses():
    photo, mesh = create_face(SKIN_TONES["medium"])
    eyes = [np.int32(mesh[lid].mean(0)) for lid in face_mesh.LOWER_LIDS]

    for eye in eyes:
        cv2.circle(photo, eye, 34, BLACK_HAIR, 6)
    cv2.line(photo, eyes[0] + (30, -8), eyes[1] - (30, 8), BLACK_HAIR, 6)

    assert detect_accessories(photo, mesh).eyewear in (Eyewear.THIN, Eyewear.THICK)
