import numpy as np
import pytest

from drawing.geometry import (
    build_ellipse,
    build_rectangle,
    compute_outward_normals,
    measure_area,
    resample_path,
    smooth_path,
    split_path,
)
from drawing.hatching import trace_hatching
from drawing.pen import Pen, build_stroke
from drawing.raster import paint_polygons, rasterize_mask, rasterize_polygons, trace_polygons

LINE = np.array([[100.0, 100.0], [500.0, 100.0]])


def test_resample_path_spaces_points_evenly():
    points = resample_path(np.array([[0, 0], [10, 0], [100, 0]]), spacing=5)

    assert np.diff(points[:, 0]) == pytest.approx(np.full(20, 5))


def test_smooth_path_keeps_the_ends_of_an_open_path():
    zigzag = np.array([[0.0, 0], [50, 40], [100, 0], [150, 40]])

    assert smooth_path(zigzag, sigma=10)[[0, -1]] == pytest.approx(zigzag[[0, -1]])


def test_smooth_path_does_not_shrink_a_closed_path():
    circle = build_ellipse((300, 300), 60, 60)

    smoothed = smooth_path(circle, sigma=10, is_closed=True)

    assert measure_area(smoothed) == pytest.approx(measure_area(circle), rel=0.02)


@pytest.mark.parametrize("direction", [1, -1])
def test_outward_normals_do_not_depend_on_the_winding(direction):
    circle = build_ellipse((0, 0), 50, 50)[::direction]

    assert ((compute_outward_normals(circle) * circle).sum(1) > 0).all()


def test_split_path_drops_runs_shorter_than_min_count():
    is_kept = np.array([1, 1, 1, 0, 1, 0, 1, 1], bool)

    parts = split_path(np.arange(16).reshape(8, 2), is_kept, min_count=2)

    assert [len(part) for part in parts] == [3, 2]


def test_rasterized_coverage_equals_the_polygon_area():
    rectangle = build_rectangle((400.3, 500.7), 80.5, 30.25, angle=0.4)

    assert rasterize_polygons([rectangle]).sum() == pytest.approx(161 * 60.5, rel=0.001)


def test_polygon_is_clipped_to_the_card():
    assert rasterize_polygons([build_rectangle((0, 0), 50, 50)]).sum() == pytest.approx(50 * 50)


def test_polygon_outside_the_card_paints_nothing():
    assert rasterize_polygons([build_rectangle((-300, 2000), 50, 50)]).max() == 0


def test_later_polygon_blends_over_an_earlier_one():
    canvas = np.zeros((1400, 1100, 3), np.float32)
    square = build_rectangle((100, 100), 50, 50)

    paint_polygons(canvas, [square, square], [(1, 0, 0), (0, 0, 1)], opacities=[1, 0.25])

    assert canvas[100, 100] == pytest.approx([0.75, 0, 0.25])


def test_traced_polygon_keeps_its_hole():
    outer, inner = (rasterize_mask([build_ellipse((500, 500), size, size)]) for size in (200, 80))

    coverage = rasterize_polygons(trace_polygons(outer - inner, min_area=100, smoothing=3))

    assert (coverage[500, 500], coverage[500, 640]) == pytest.approx((0, 1), abs=0.01)


def test_tapered_stroke_is_narrower_at_its_end():
    stroke = build_stroke(LINE, Pen(width=12, taper=1), np.random.default_rng(0))

    widths = rasterize_polygons([stroke]).sum(0)

    assert widths[495] < widths[300] / 2


def test_hatching_stays_inside_its_mask():
    mask = rasterize_mask([build_ellipse((500, 600), 200, 200)])

    paths = trace_hatching(mask, np.random.default_rng(0), angle=-1, spacing=10)

    assert len(paths) > 100
    assert np.linalg.norm(paths - (500, 600), axis=2).max() < 204
