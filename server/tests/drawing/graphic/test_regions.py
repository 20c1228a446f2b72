import numpy as np
import pytest

from drawing.color_reduction import cluster_colors
from drawing.fields import convert_to_lab, sample_field
from drawing.flow import compute_flow, smooth_along_flow
from drawing.lines import extract_lines
from drawing.regions import Kind, extract_regions, paint_regions
from drawing.segmentation import segment_image
from tests.drawing.figures import BEIGE_SLEEVE, SLEEVE_CENTER, locate_on_card
from tests.drawing.graphic.scenes import get_scene


def create_stripes():
    lab = np.zeros((120, 120, 3), np.float32)
    lab[..., 0] = 50 + 30 * np.sin(np.arange(120) / 3)
    return lab


def test_flow_runs_along_vertical_stripes():
    tangents = compute_flow(create_stripes(), sigma=2).tangents

    assert np.abs(tangents[..., 1]).min() > 0.99


def test_smoothing_along_the_flow_keeps_stripes():
    stripes = create_stripes()

    smoothed = smooth_along_flow(stripes, compute_flow(stripes, sigma=2), step=5)

    assert np.abs(smoothed - stripes).max() < 0.5


def test_clustering_merges_the_two_closest_colors():
    lab = np.array([[50, 0, 0], [60, 0, 0], [50, 50, 0]], np.float32)

    clustered = cluster_colors(lab, np.ones(3), color_count=2)

    assert clustered == pytest.approx(np.array([[55, 0, 0], [55, 0, 0], [50, 50, 0]]), abs=0.01)


def test_segments_never_span_two_layers():
    layers = np.zeros((120, 120), np.int32)
    layers[60:] = 1

    labels = segment_image(
        create_stripes(), weights=np.ones((120, 120), np.float32), layers=layers, region_count=1
    )

    assert set(labels[:60].ravel()).isdisjoint(labels[60:].ravel())


def test_higher_detail_gives_more_regions():
    coarse, fine = (extract_regions(get_scene(), detail=detail) for detail in (0, 1))

    assert len(fine) > len(coarse)


def test_background_can_be_left_out():
    regions = extract_regions(get_scene(), detail=0.5, includes_background=False)

    assert {region.kind for region in regions} == set(Kind) - {Kind.BACKGROUND}


def test_beige_sleeve_keeps_its_color_at_the_lowest_detail():
    scene, canvas = get_scene(), np.zeros((1400, 1100, 3), np.float32)

    paint_regions(canvas, extract_regions(scene, detail=0))

    drawn = convert_to_lab(sample_field(canvas, locate_on_card(scene, SLEEVE_CENTER)))
    assert np.linalg.norm(drawn - convert_to_lab(np.array(BEIGE_SLEEVE) / 255)) < 12


def get_interior_lines(length_budget):
    scene = get_scene()
    lines = extract_lines(scene, scene.coverage, length_budget=length_budget)
    return [line for line in lines if not line.is_outline]


def test_interior_lines_fit_the_length_budget():
    steps = [np.diff(line.points, axis=0) for line in get_interior_lines(1500)]
    total_length = np.linalg.norm(np.concatenate(steps), axis=1).sum()

    assert 500 < total_length <= 1500


def test_no_interior_line_crosses_the_face():
    points = np.concatenate([line.points for line in get_interior_lines(50000)])

    assert sample_field(get_scene().face_mask, points).max() < 0.5
