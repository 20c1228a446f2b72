"""Regression tests for drawings that misrepresent a person or a pet."""

from dataclasses import replace
from functools import cache
from itertools import combinations
from types import SimpleNamespace

import numpy as np
import pytest

from drawing import face_mesh
from drawing.catalog import STYLES, get_style
from drawing.fields import sample_field
from drawing.options import Palette
from drawing.tools import faults
from tests.drawing.figures import (
    PET_CENTER,
    SKIN_TONES,
    SLEEVE_CENTER,
    Figure,
    create_analysis,
    locate_on_card,
)
from tests.drawing.measurements import (
    FIRST_STYLES,
    THUMBNAIL_SIZE,
    get_style_id,
    measure_visible_change,
)

NATURAL_STYLES = [style for style in STYLES if style.config.palette is Palette.NATURAL]
SINGLE_INK_STYLES = [
    get_style(style_id)
    for style_id in ("graphite_sketch", "ink_dots", "blue_ballpoint", "postage_stamp", "sumi_ink")
]
RED_HEAD_COVERING = (170, 30, 60)
PALE_BLUE_SHIRT = (196, 208, 236)
DARK_FIGURE = Figure(SKIN_TONES["dark"])
MEDIUM_FIGURE_WITH_UNRELIABLE_MESH = Figure(SKIN_TONES["medium"], is_mesh_reliable=False)
# Its sleeve has nearly the color of its skin.
LIGHT_FIGURE_WITH_PET = Figure(SKIN_TONES["light"], RED_HEAD_COVERING, face_x=480, has_pet=True)
SHIRT_CENTER = np.add(SLEEVE_CENTER, (0, -110))
PET_CHEST = np.add(PET_CENTER, (0, 140))

for_every_style = pytest.mark.parametrize("style", STYLES, ids=get_style_id)
for_natural_styles = pytest.mark.parametrize("style", NATURAL_STYLES, ids=get_style_id)
for_single_ink_styles = pytest.mark.parametrize("style", SINGLE_INK_STYLES, ids=get_style_id)
for_every_family = pytest.mark.parametrize("style", FIRST_STYLES, ids=get_style_id)


@cache
def measure_drawing(figure, config):
    """Draw once and keep only the measurements, because a Drawing holds about 50 MB."""
    drawing = faults.create_drawing(create_analysis(figure), config)

    def sample_color(lab, offset):
        return sample_field(lab, locate_on_card(drawing.scene, offset))

    drawn, photographed = drawing.smooth_lab, drawing.scene.lab
    lips = drawing.scene.people[0].mesh[face_mesh.OUTER_LIPS]
    mouth_lightness = sample_field(drawing.lab, np.linspace(lips, lips.mean(0), 8).reshape(-1, 2))[
        :, 0
    ]
    return SimpleNamespace(
        skin_shift=faults.measure_skin_shift(drawing),
        skin_colored_clothes=faults.measure_skin_colored_clothes(drawing),
        lost_clothes=faults.measure_lost_clothes(drawing),
        lost_hair=faults.measure_lost_hair(drawing),
        eye_contrast=faults.measure_eye_contrast(drawing),
        mouth_contrast=np.ptp(np.percentile(mouth_lightness, (5, 95))),
        cut_face=faults.measure_cut_face(drawing),
        sleeve_difference=sample_color(drawn, SLEEVE_CENTER) - sample_color(drawn, SHIRT_CENTER),
        pet_error=sample_color(drawn, PET_CHEST) - sample_color(photographed, PET_CHEST),
        thumbnail=drawing.image.reduce(drawing.image.width // THUMBNAIL_SIZE[0]),
    )


def measure_in_natural_colors(figure, style):
    return measure_drawing(figure, replace(style.config, palette=Palette.NATURAL))


@for_natural_styles
def test_dark_skin_keeps_its_lightness(style):
    assert abs(measure_drawing(DARK_FIGURE, style.config).skin_shift) <= 8


@for_every_family
@pytest.mark.parametrize(
    "figure", [MEDIUM_FIGURE_WITH_UNRELIABLE_MESH, LIGHT_FIGURE_WITH_PET], ids=["medium", "light"]
)
def test_other_skin_tones_keep_their_lightness(figure, style):
    assert abs(measure_in_natural_colors(figure, style).skin_shift) <= 8


@for_single_ink_styles
def test_dark_skin_keeps_its_lightness_in_a_single_ink(style):
    assert abs(measure_drawing(DARK_FIGURE, style.config).skin_shift) <= 8


@for_single_ink_styles
def test_eyes_and_mouth_show_on_dark_skin_in_a_single_ink(style):
    measurements = measure_drawing(DARK_FIGURE, style.config)

    assert min(measurements.eye_contrast, measurements.mouth_contrast) > 40


def test_lit_cheeks_of_a_shaded_face_are_not_lightened():
    figure = Figure(SKIN_TONES["medium"], has_shaded_face=True)

    assert abs(measure_drawing(figure, get_style("royal_portrait").config).skin_shift) <= 4


def test_pale_shirt_does_not_disappear_in_a_linocut():
    figure = Figure(shirt=PALE_BLUE_SHIRT)

    assert measure_drawing(figure, get_style("linocut").config).lost_clothes < 0.3


@for_natural_styles
def test_clothes_do_not_take_the_skin_color(style):
    assert measure_drawing(DARK_FIGURE, style.config).skin_colored_clothes < 0.05


@for_natural_styles
def test_clothes_do_not_disappear(style):
    assert measure_drawing(DARK_FIGURE, style.config).lost_clothes < 0.3


@for_every_family
def test_skin_colored_sleeve_keeps_its_boundary(style):
    difference = measure_in_natural_colors(LIGHT_FIGURE_WITH_PET, style).sleeve_difference

    assert np.linalg.norm(difference) > 20


@for_natural_styles
def test_hair_is_kept(style):
    assert measure_drawing(DARK_FIGURE, style.config).lost_hair < 0.3


@for_every_family
def test_head_covering_is_kept(style):
    assert measure_in_natural_colors(LIGHT_FIGURE_WITH_PET, style).lost_hair < 0.3


@for_every_style
def test_face_is_not_blank(style):
    assert measure_drawing(DARK_FIGURE, style.config).eye_contrast > 12


@for_every_family
def test_face_with_an_unreliable_mesh_is_not_blank(style):
    assert measure_in_natural_colors(MEDIUM_FIGURE_WITH_UNRELIABLE_MESH, style).eye_contrast > 12


@for_every_style
def test_face_is_not_cut(style):
    assert measure_drawing(DARK_FIGURE, style.config).cut_face == 0


@for_every_family
def test_pet_beside_a_person_is_drawn_in_its_color(style):
    assert np.linalg.norm(measure_in_natural_colors(LIGHT_FIGURE_WITH_PET, style).pet_error) < 30


def test_any_two_styles_differ_at_thumbnail_size():
    images = {style.id: measure_drawing(DARK_FIGURE, style.config).thumbnail for style in STYLES}

    similar_pairs = [
        (first, second)
        for first, second in combinations(images, 2)
        if measure_visible_change(images[first], images[second]) < 0.25
    ]

    assert similar_pairs == []
