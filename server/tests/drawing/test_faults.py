"""Regression tests for drawings that misrepresent a person or a pet."""

from dataclasses import replace
from functools import cache
from itertools import combinations
from types import SimpleNamespace

import numpy as np
import pytest

from drawing.catalog import STYLES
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
RED_HEAD_COVERING = (170, 30, 60)
DARK_FIGURE = Figure(SKIN_TONES["dark"])
MEDIUM_FIGURE_WITH_UNRELIABLE_MESH = Figure(SKIN_TONES["medium"], is_mesh_reliable=False)
# Its sleeve has nearly the color of its skin.
LIGHT_FIGURE_WITH_PET = Figure(SKIN_TONES["light"], RED_HEAD_COVERING, face_x=480, has_pet=True)
SHIRT_CENTER = np.add(SLEEVE_CENTER, (0, -110))
PET_CHEST = np.add(PET_CENTER, (0, 140))

for_every_style = pytest.mark.parametrize("style", STYLES, ids=get_style_id)
for_natural_styles = pytest.mark.parametrize("style", NATURAL_STYLES, ids=get_style_id)
for_every_family = pytest.mark.parametrize("style", FIRST_STYLES, ids=get_style_id)


@cache
def measure_drawing(figure, config):
    """Draw once and keep only the measurements, because a Drawing holds about 50 MB."""
    drawing = faults.create_drawing(create_analysis(figure), config)

    def sample_color(lab, offset):
        return sample_field(lab, locate_on_card(drawing.scene, offset))

    drawn, photographed = drawing.smooth_lab, drawing.scene.lab
    return SimpleNamespace(
        skin_shift=faults.measure_skin_shift(drawing),
        skin_colored_clothes=faults.measure_skin_colored_clothes(drawing),
        lost_clothes=faults.measure_lost_clothes(drawing),
        lost_hair=faults.measure_lost_hair(drawing),
        eye_contrast=faults.measure_eye_contrast(drawing),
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
