from dataclasses import replace

import numpy as np
import pytest

from drawing.areas import compute_cut_area
from drawing.backgrounds import BACKDROPS, build_backdrop, choose_colors
from drawing.decorations import build_decorations
from drawing.fields import parse_colors
from drawing.options import Background, Decoration, Palette
from drawing.raster import rasterize_mask
from tests.drawing.graphic.scenes import CONFIG, get_scene


def rasterize_shapes(shapes):
    return rasterize_mask([shape.points for shape in shapes])


@pytest.mark.parametrize("background", BACKDROPS)
def test_backdrop_covers_part_of_the_card(background):
    shapes = build_backdrop(get_scene(), replace(CONFIG, background=background))

    assert 0.1 < rasterize_shapes(shapes).mean() < 0.85


def test_plain_background_has_no_backdrop():
    assert build_backdrop(get_scene(), replace(CONFIG, background=Background.PLAIN)) == []


def test_natural_palette_keeps_the_colors_of_a_technique():
    assert choose_colors(get_scene(), CONFIG, "102030") == pytest.approx(parse_colors("102030"))


def test_other_palette_replaces_the_colors_of_a_technique():
    colors = choose_colors(get_scene(), replace(CONFIG, palette=Palette.CANDY), "102030")

    assert colors == pytest.approx(get_scene().accent_colors[:1])


@pytest.mark.parametrize("decoration", Decoration)
def test_decorations_are_drawn_beside_the_subject(decoration):
    scene = get_scene()

    doodles = rasterize_shapes(build_decorations(scene, replace(CONFIG, decorations=(decoration,))))

    assert doodles.sum() > 500
    assert (doodles * scene.subject).sum() < 0.01 * doodles.sum()


def test_decorations_avoid_the_face_on_a_full_card():
    scene = get_scene()

    doodles = rasterize_shapes(build_decorations(scene, CONFIG, np.ones_like(scene.subject)))

    assert doodles.sum() > 500
    assert (doodles * scene.face_mask).sum() == 0


def test_cut_area_keeps_the_whole_face():
    scene = get_scene()

    assert compute_cut_area(scene)[scene.face_mask > 0.9].mean() > 0.99
