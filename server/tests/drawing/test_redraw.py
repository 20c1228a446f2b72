"""Each chip is measured on a real photo, in the first style of every family."""

from functools import cache

import numpy as np
import pytest

from drawing.catalog import STYLES, get_style
from drawing.config import FeedbackChip, RedrawNote
from drawing.options import Family, Hue, Palette
from drawing.redraw import apply_redraw_note
from drawing.tools.faults import create_drawing
from drawing.tools.photos import analyze_file
from tests.drawing.figures import PHOTO_DIRECTORY
from tests.drawing.measurements import (
    FIRST_STYLES,
    create_thumbnail_lab,
    get_style_id,
    measure_likeness,
    measure_mark_density,
    measure_subject_detail,
    measure_visible_change,
)

SOFT_WASH = get_style("soft_wash").config
for_every_family = pytest.mark.parametrize("style", FIRST_STYLES, ids=get_style_id)


@cache
def get_analysis():
    return analyze_file(PHOTO_DIRECTORY / "portrait_astronaut.jpg")


@cache
def draw_first_version(style):
    return create_drawing(get_analysis(), style.config)


def draw_versions(style, *chips, text=""):
    config = apply_redraw_note(style.config, RedrawNote(chips, text))
    return draw_first_version(style), create_drawing(get_analysis(), config)


@for_every_family
def test_faces_chip_gives_a_closer_likeness(style):
    before, after = map(measure_likeness, draw_versions(style, FeedbackChip.FACES))

    assert after > before


@for_every_family
def test_colors_chip_changes_the_colors(style):
    before, after = (
        create_thumbnail_lab(item.image) for item in draw_versions(style, FeedbackChip.COLORS)
    )

    assert np.linalg.norm((after - before)[..., 1:], axis=2).mean() > 4


@for_every_family
def test_too_busy_chip_gives_fewer_marks(style):
    before, after = map(measure_mark_density, draw_versions(style, FeedbackChip.TOO_BUSY))

    assert after < 0.92 * before


@for_every_family
def test_details_lost_chip_keeps_more_of_the_subject(style):
    before, after = map(measure_subject_detail, draw_versions(style, FeedbackChip.DETAILS_LOST))

    assert after > before


@pytest.mark.parametrize(
    "style_id", ["sunday_comic", "travel_journal", "midnight_salt", "neon_night"]
)
def test_details_lost_chip_does_not_cover_the_subject_with_bold_lines(style_id):
    versions = draw_versions(get_style(style_id), FeedbackChip.DETAILS_LOST)

    before, after = map(measure_subject_detail, versions)

    assert after > before + 0.02


@for_every_family
def test_redraw_without_feedback_differs_visibly(style):
    before, after = draw_versions(style)

    assert measure_visible_change(before.image, after.image) > 0.15


def test_less_orange_note_removes_orange():
    versions = draw_versions(get_style("soft_wash"), text="less orange and red")

    before, after = (item.lab[item.clothes][:, 1:].mean() for item in versions)

    assert after < before / 2


@pytest.mark.parametrize("style", STYLES, ids=get_style_id)
def test_wrong_style_chip_gives_another_family_each_time(style):
    note = RedrawNote((FeedbackChip.WRONG_STYLE,))

    second = apply_redraw_note(style.config, note)
    third = apply_redraw_note(second, note)

    assert len({style.family, second.family, third.family}) == 3


def test_wrong_style_chip_uses_the_medium_of_the_note():
    note = RedrawNote((FeedbackChip.WRONG_STYLE,), "crayons would be better")

    assert apply_redraw_note(SOFT_WASH, note).family is Family.CRAYON


def test_wrong_style_chip_with_the_same_medium_uses_another_technique():
    config = apply_redraw_note(SOFT_WASH, RedrawNote((FeedbackChip.WRONG_STYLE,), "watercolor"))

    assert (config.family, config.technique == SOFT_WASH.technique) == (Family.WATERCOLOR, False)


@pytest.mark.parametrize("text", ["you forgot my pet", "the pencil lines are too thick"])
def test_note_that_only_describes_the_drawing_keeps_the_style(text):
    config = apply_redraw_note(SOFT_WASH, RedrawNote(text=text))

    assert config.technique == SOFT_WASH.technique


def test_colors_chip_uses_the_colors_of_the_note():
    config = apply_redraw_note(SOFT_WASH, RedrawNote((FeedbackChip.COLORS,), "less pink"))

    assert (config.palette, config.reduced_hues) == (Palette.NATURAL, (Hue.PINK,))


def test_colors_chip_keeps_the_seed():
    assert apply_redraw_note(SOFT_WASH, RedrawNote((FeedbackChip.COLORS,))).seed == SOFT_WASH.seed


def test_second_redraw_keeps_the_changes_of_the_first():
    first = apply_redraw_note(SOFT_WASH, RedrawNote(text="no outlines"))

    assert apply_redraw_note(first, RedrawNote(text="warmer")).line_weight == 0
