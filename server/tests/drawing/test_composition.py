from dataclasses import replace

import numpy as np
import pytest

from drawing.catalog import get_style
from drawing.composition import compose_scene
from drawing.fields import FULL_SIZE, convert_to_lab, sample_field
from drawing.options import SINGLE_COLOR_PALETTES, Palette
from drawing.scene import Framing
from tests.drawing.figures import (
    PET_CENTER,
    SKIN_TONES,
    SLEEVE_CENTER,
    Figure,
    create_analysis,
    locate_on_card,
)

CONFIG = get_style("soft_wash").config
CUTOUT = Framing(subject_box=(550, 715, 970, 1130))
for_both_framings = pytest.mark.parametrize("framing", [Framing(), CUTOUT], ids=["full", "cutout"])


def compose_figure(figure, config=CONFIG):
    return compose_scene(create_analysis(figure), config, Framing())


def is_on_card(points):
    return ((points >= 0) & (points <= FULL_SIZE)).all()


@for_both_framings
@pytest.mark.parametrize("face_x", [110, 1390])
def test_face_at_the_edge_of_a_wide_photo_is_on_the_card(framing, face_x):
    scene = compose_scene(create_analysis(Figure(face_x=face_x)), CONFIG, framing)

    assert is_on_card(scene.people[0].mesh)


@for_both_framings
def test_faces_at_both_edges_of_a_wide_photo_are_on_the_card(framing):
    left, right = (create_analysis(Figure(face_x=face_x)) for face_x in (150, 1350))
    matte = np.maximum(left.subject_matte, right.subject_matte)
    analysis = replace(
        left, subject_matte=matte, people_matte=matte, faces=left.faces + right.faces
    )

    scene = compose_scene(analysis, CONFIG, framing)

    assert [is_on_card(person.mesh) for person in scene.people] == [True, True]


@for_both_framings
def test_pet_beside_a_person_is_on_the_card(framing):
    scene = compose_scene(create_analysis(Figure(face_x=480, has_pet=True)), CONFIG, framing)

    assert is_on_card(locate_on_card(scene, np.add(PET_CENTER, (135, 0))))


def test_pet_that_the_people_matte_includes_is_on_the_card():
    analysis = create_analysis(Figure(face_x=480, has_pet=True))

    scene = compose_scene(replace(analysis, people_matte=analysis.subject_matte), CONFIG, Framing())

    assert is_on_card(locate_on_card(scene, np.add(PET_CENTER, (135, 0))))


def test_face_of_a_pet_beside_a_person_is_in_focus():
    scene = compose_figure(Figure(face_x=480, has_pet=True))

    assert sample_field(scene.focus, locate_on_card(scene, np.add(PET_CENTER, (42, -20)))) > 0.5


def test_skin_colored_sleeve_is_outside_the_skin_mask():
    scene = compose_figure(Figure(SKIN_TONES["light"]))

    assert sample_field(scene.skin_mask, locate_on_card(scene, SLEEVE_CENTER)) == 0


def test_skin_mask_includes_the_neck_and_ends_at_the_collar():
    scene = compose_figure(Figure(SKIN_TONES["light"]))

    neck, collar = (locate_on_card(scene, offset) for offset in ((0, 40), (0, 105)))

    assert sample_field(scene.skin_mask, np.vstack([neck, collar])).round().tolist() == [1, 0]


def test_hair_mask_includes_a_head_covering():
    scene = compose_figure(Figure(hair=(170, 30, 60)))

    assert sample_field(scene.hair_mask, locate_on_card(scene, (0, -280))) > 0.9


@pytest.mark.parametrize("palette", [item for item in Palette if item not in SINGLE_COLOR_PALETTES])
def test_palette_and_brightness_do_not_lighten_dark_skin(palette):
    scene = compose_figure(Figure(), replace(CONFIG, palette=palette, brightness=1))

    expected = convert_to_lab(np.array(SKIN_TONES["dark"]) / 255)[0]

    assert scene.people[0].skin_lab[0] == pytest.approx(expected, abs=3)


def test_grayscale_face_stays_gray():
    analysis = create_analysis(Figure())
    gray = np.repeat(analysis.rgb[..., 1:2], 3, axis=2)

    scene = compose_scene(replace(analysis, rgb=gray), CONFIG, Framing())

    assert np.ptp(scene.people[0].skin_color) < 0.01


def test_head_scale_enlarges_the_face():
    normal = compose_figure(Figure())

    enlarged = compose_figure(Figure(), replace(CONFIG, head_scale=1.3))

    assert enlarged.people[0].size > 1.1 * normal.people[0].size


def test_face_emphasis_crops_closer():
    normal = compose_figure(Figure())

    emphasized = compose_figure(Figure(), replace(CONFIG, face_emphasis=1))

    assert emphasized.people[0].size > 1.3 * normal.people[0].size


def test_head_scale_leaves_a_pet_on_the_card():
    scene = compose_figure(Figure(face_x=480, has_pet=True), replace(CONFIG, head_scale=1.3))

    assert is_on_card(locate_on_card(scene, np.add(PET_CENTER, (135, 0))))


def test_people_who_would_be_tiny_as_a_cutout_are_drawn_as_a_scene():
    small_box = Framing(subject_box=(550, 700, 300, 300))

    assert not compose_scene(create_analysis(Figure()), CONFIG, small_box).has_subject


def test_face_stays_inside_the_scene_box():
    framing = Framing(scene_box=(550, 700, 700, 900))

    scene = compose_scene(create_analysis(Figure(face_x=110)), CONFIG, framing)

    assert scene.people[0].mesh[:, 0].min() >= 200


def test_light_skin_in_an_underexposed_photo_stays_light():
    analysis = create_analysis(Figure(SKIN_TONES["light"]))

    scene = compose_scene(replace(analysis, rgb=analysis.rgb // 6), CONFIG, Framing())

    assert scene.people[0].skin_lab[0] > 65
