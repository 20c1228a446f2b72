from dataclasses import replace

import numpy as np
import pytest

from drawing.catalog import get_style
from drawing.engine import compose_style, render_scene
from drawing.geometry import build_ellipse, measure_area
from drawing.illustration.edges import cut_outline, tear_outline
from drawing.lines import Line
from drawing.media.collage.mosaic import lay_tiles
from drawing.media.line_art.continuous_line import join_lines
from drawing.options import Paper
from drawing.raster import rasterize_mask
from tests.drawing.figures import Figure, create_analysis

DISC = build_ellipse((500, 600), 200, 200)
SEGMENTS = [
    Line(np.linspace((100, 100), (300, 100), 20), weight=1),
    Line(np.linspace((340, 100), (540, 100), 20), weight=1),
]


def draw_figure(style_id, **changes):
    config = replace(get_style(style_id).config, **changes)
    return np.asarray(render_scene(compose_style(create_analysis(Figure()), config), config))


def test_ink_dots_has_no_color():
    assert np.ptp(draw_figure("ink_dots"), axis=2).max() < 12


def test_dark_ink_gets_a_light_ground_on_black_paper():
    assert np.median(draw_figure("blue_ballpoint", paper=Paper.BLACK)) > 150


def test_nearby_lines_are_joined():
    assert len(join_lines(SEGMENTS, blocked=rasterize_mask([]))) == 1


def test_lines_are_not_joined_across_a_blocked_area():
    blocked = rasterize_mask([build_ellipse((320, 100), 15, 60)])

    assert len(join_lines(SEGMENTS, blocked)) == 2


def test_torn_piece_exposes_a_wider_core():
    face, core = tear_outline(DISC, core_width=5, rng=np.random.default_rng(0))

    assert measure_area(core) > measure_area(face) == pytest.approx(measure_area(DISC), rel=0.04)


def test_larger_cut_error_leaves_fewer_corners():
    assert len(cut_outline(DISC, max_error=15)) < len(cut_outline(DISC, max_error=2))


def test_tiles_cover_most_of_their_area_and_stay_inside_it():
    mask = rasterize_mask([DISC])

    tiles = rasterize_mask(lay_tiles(rasterize_mask([]), mask, 24, np.random.default_rng(0)))

    assert (tiles * mask).sum() > 0.6 * mask.sum()
    assert (tiles * (1 - mask)).sum() < 0.02 * mask.sum()
