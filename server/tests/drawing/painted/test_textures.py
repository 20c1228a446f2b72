import numpy as np
import pytest

from drawing.fields import blur_field, blur_masked, compute_signed_distance
from drawing.noise import generate_noise, get_noise
from drawing.options import Paper
from drawing.paper import create_paper, get_paper_color, get_paper_height


def test_masked_blur_ignores_pixels_outside_the_mask():
    image, mask = np.zeros((2, 40, 40), np.float32)
    image[:, :20], image[:, 20:], mask[:, :20] = 0.25, 1, 1

    assert blur_masked(image, mask, sigma=3)[20, 19] == pytest.approx(0.25, abs=0.01)


@pytest.mark.parametrize("sigma", [2, 12])
def test_blur_spreads_an_edge_by_sigma(sigma):
    edge = np.zeros((256, 256), np.float32)
    edge[:, 128:] = 1

    profile = blur_field(edge, sigma)[128]

    assert np.interp(127.5 + sigma, np.arange(256), profile) == pytest.approx(0.84, abs=0.03)


def test_signed_distance_is_positive_inside_and_negative_outside():
    mask = np.zeros((40, 40), bool)
    mask[:, :20] = True

    assert compute_signed_distance(mask)[20, [10, 29]] == pytest.approx([10, -10], abs=0.5)


@pytest.mark.parametrize("octave_count", [1, 4])
def test_noise_has_a_standard_deviation_near_one(octave_count):
    noise = generate_noise(np.random.default_rng(0), 20, octave_count=octave_count, size=(300, 300))

    assert 0.9 < noise.std() < 1.2


def test_cached_noise_rejects_writes():
    with pytest.raises(ValueError, match="read-only"):
        get_noise(90, variant=3)[0, 0] = 1


@pytest.mark.parametrize("paper", Paper)
def test_blank_paper_has_its_stock_color(paper):
    median_color = np.median(create_paper(paper)[::7, ::7], axis=(0, 1))

    assert median_color == pytest.approx(get_paper_color(paper), abs=0.02)


@pytest.mark.parametrize("paper", [Paper.SMOOTH, Paper.ROUGH, Paper.CANVAS])
def test_paper_height_has_unit_variance(paper):
    assert get_paper_height(paper).std() == pytest.approx(1, abs=0.1)


def test_drawing_on_a_sheet_leaves_the_next_sheet_blank():
    create_paper(Paper.CREAM)[:] = 0

    assert create_paper(Paper.CREAM).min() > 0.5
