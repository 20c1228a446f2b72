from dataclasses import replace
from functools import cache

import numpy as np
import pytest

from drawing.catalog import get_style
from drawing.engine import compose_style
from drawing.face_mesh import NOSE_TIP
from drawing.fields import FULL_SIZE, HEIGHT, WIDTH, convert_to_rgb, resize_field, sample_field
from drawing.geometry import Shape, build_rectangle
from drawing.options import Background, FaceTreatment, Paper
from drawing.painting.backdrop import build_backdrop_areas
from drawing.painting.border import Border
from drawing.painting.finishing import match_skin_tones
from drawing.painting.outlines import Outline, trace_outlines
from drawing.painting.overlay import Grain, paint_grainy_shapes
from drawing.painting.reference import Layout, prepare_reference
from drawing.painting.surroundings import Tint
from drawing.paper import get_paper_height
from tests.drawing.figures import Figure, create_analysis

CONFIG = get_style("soft_wash").config
LAYOUT = Layout()
OUTLINE = Outline(width=4)


@cache
def get_scene():
    return compose_style(create_analysis(Figure()), CONFIG)


def create_reference(layout=LAYOUT, **settings):
    return prepare_reference(get_scene(), replace(CONFIG, **settings), layout)


def measure_change(first_lab, second_lab, mask):
    return np.linalg.norm(first_lab - second_lab, axis=2)[mask].mean()


def test_picture_book_face_is_cleared_for_drawn_features():
    lab = create_reference(face_treatment=FaceTreatment.PICTURE_BOOK).lab

    assert lab[get_scene().face_mask > 0.99][:, 0].std() < 1


def test_face_with_an_unreliable_mesh_keeps_its_photographed_features():
    scene, config = get_scene(), replace(CONFIG, face_treatment=FaceTreatment.PICTURE_BOOK)
    scene = replace(scene, people=[replace(scene.people[0], is_mesh_reliable=False)])

    lab = prepare_reference(scene, config, LAYOUT).lab

    assert lab[scene.face_mask > 0.99][:, 0].std() > 2


@pytest.mark.parametrize("treatment", FaceTreatment)
def test_skin_preparation_changes_nothing_outside_the_skin(treatment):
    scene = get_scene()

    assert (
        measure_change(
            create_reference(face_treatment=treatment).lab, scene.lab, scene.skin_mask == 0
        )
        < 0.001
    )


def test_tint_recolors_only_the_surroundings():
    subject, plain = get_scene().subject, create_reference().abstract_lab

    tinted = create_reference(Layout(tint=Tint("c02020", strength=0.9))).abstract_lab

    assert measure_change(plain, tinted, subject > 0.9) < 0.1
    assert measure_change(plain, tinted, subject < 0.1) > 30


def test_white_clothes_are_darker_than_the_paper():
    scene = get_scene()
    white_scene = replace(scene, lab=np.full_like(scene.lab, (99, 0, 0)))
    is_clothes = (scene.subject > 0.99) & (scene.skin_mask + scene.hair_mask + scene.focus == 0)

    lab = prepare_reference(white_scene, CONFIG, LAYOUT).abstract_lab

    assert np.median(lab[is_clothes][:, 0]) < 91


def test_wide_margin_does_not_cut_a_face():
    border = create_reference(Layout(Border(margin=330))).border

    assert border[get_scene().face_mask > 0.5].min() > 0


def test_backdrop_stays_clear_of_the_subject():
    reference = create_reference(background=Background.STRIPES)

    [stripes] = build_backdrop_areas(reference)

    assert reference.scene.subject[stripes.mask & (reference.border > -20)].max() < 0.5


def test_line_weight_of_zero_draws_no_outlines():
    assert trace_outlines(create_reference(line_weight=0), OUTLINE) == []


def test_line_weight_multiplies_the_width_of_outlines():
    normal, bold = (
        trace_outlines(create_reference(line_weight=value), OUTLINE) for value in (1, 2)
    )

    assert bold[0].weight == pytest.approx(2 * normal[0].weight)


def test_skin_that_a_medium_left_too_light_is_corrected():
    reference = create_reference()
    expected = resize_field(convert_to_rgb(reference.lab), FULL_SIZE)
    canvas, nose = expected * 1.4, reference.scene.people[0].mesh[[NOSE_TIP]]

    match_skin_tones(canvas, reference)

    assert sample_field(canvas, nose) == pytest.approx(sample_field(expected, nose), abs=0.02)


def test_shape_is_painted_at_its_position_in_its_color():
    canvas, red = np.ones((HEIGHT, WIDTH, 3), np.float32), np.array([1, 0, 0])
    square = Shape(build_rectangle((700, 400), 20, 20), red)

    paint_grainy_shapes(
        canvas, [square], get_paper_height(Paper.SMOOTH), Grain(dropout=0, edge_roughness=0)
    )

    is_red = np.abs(canvas - red).max(2) < 0.01
    assert is_red.sum() == is_red[380:420, 680:720].sum() == 40 * 40
