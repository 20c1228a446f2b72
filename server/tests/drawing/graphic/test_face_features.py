from dataclasses import replace

import numpy as np
import pytest

from drawing import face_mesh
from drawing.color_reduction import measure_luma
from drawing.face_features import build_features
from drawing.fields import sample_field
from drawing.geometry import Role, build_ellipse
from drawing.options import FaceTreatment
from drawing.raster import paint_shapes, rasterize_polygons
from drawing.scene import Eyewear
from tests.drawing.graphic.scenes import get_scene


def build_face(scene, treatment=FaceTreatment.ILLUSTRATED, **changes):
    person = replace(scene.people[0], **changes)
    return build_features(person, scene, treatment, np.random.default_rng(0))


def paint_face(scene, treatment=FaceTreatment.ILLUSTRATED, **changes):
    """Return the luma of the features on flat skin, relative to the skin's."""
    skin = scene.people[0].skin_color
    canvas = np.full((1400, 1100, 3), skin, np.float32)
    paint_shapes(canvas, build_face(scene, treatment, **changes))
    return measure_luma(canvas) / measure_luma(skin)


def measure_darkest_near(luma, scene, indices):
    person = scene.people[0]
    disc = build_ellipse(person.mesh[indices].mean(0), 0.04 * person.size, 0.04 * person.size)
    return luma[rasterize_polygons([disc]) > 0.5].min()


@pytest.mark.parametrize("treatment", FaceTreatment)
@pytest.mark.parametrize("skin_tone", ["dark", "light"])
def test_both_eyes_are_much_darker_than_the_skin(skin_tone, treatment):
    scene = get_scene(skin_tone)

    luma = paint_face(scene, treatment)

    assert max(measure_darkest_near(luma, scene, lid) for lid in face_mesh.LOWER_LIDS) < 0.5


def test_face_with_an_unreliable_mesh_gets_eyes_from_the_photo():
    scene = get_scene(is_mesh_reliable=False)

    luma = paint_face(scene)

    assert max(measure_darkest_near(luma, scene, lid) for lid in face_mesh.LOWER_LIDS) < 0.7


@pytest.mark.parametrize(("eyewear", "has_bridge"), [(Eyewear.NONE, False), (Eyewear.THICK, True)])
def test_glasses_are_drawn_only_when_detected(eyewear, has_bridge):
    scene = get_scene()

    luma = paint_face(scene, eyewear=eyewear)

    assert (measure_darkest_near(luma, scene, [face_mesh.NOSE_ROOT]) < 0.5) == has_bridge


@pytest.mark.parametrize("has_beard", [False, True])
def test_beard_is_drawn_only_when_detected(has_beard):
    scene = get_scene()
    person = scene.people[0]
    chin = person.mesh[[face_mesh.CHIN]] - (0, 0.07 * person.size)
    outlines = [build_ellipse(chin[0], 0.15 * person.size, 0.06 * person.size)]

    luma = paint_face(scene, beard_outlines=outlines if has_beard else [])

    assert (sample_field(luma, chin)[0] < 0.9) == has_beard


def test_very_dark_skin_keeps_almond_eyes_in_a_picture_book():
    def measure_white_area(skin_tone):
        scene = get_scene(skin_tone)
        shapes = build_face(scene, FaceTreatment.PICTURE_BOOK)
        whites = rasterize_polygons([shape.points for shape in shapes if shape.role is Role.WHITE])
        return whites[: int(scene.people[0].mesh[face_mesh.NOSE_TIP, 1])].sum()

    assert measure_white_area("dark") > 4 * measure_white_area("light")
