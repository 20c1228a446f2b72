import numpy as np
import pytest

from drawing.fields import HALF_SIZE, HEIGHT, WIDTH, convert_to_lab, parse_colors
from drawing.media.crayon.sticks import STICKS, choose_sticks
from drawing.options import Paper
from drawing.wax.deposition import GUIDE_PRESSURE_GAIN, Material, Strokes, Surface, deposit_strokes
from drawing.wax.drawing import compute_uniform_tooth, get_tip_texture, join_paths
from drawing.wax.scribbles import BORDER_CHANNEL, Scribble, trace_scribbles

MATERIAL = Material(opacity=0.5, transparency=0.0, streak=0.0, transition=0.4, shade_jitter=0.0)
RADIUS = 10.0
LEVEL_PATH = np.linspace((100, 300), (500, 300), 41)
SCRIBBLE = Scribble(radius=8.0, half_length=200.0, row_count=20.0)


def create_white_surface():
    guide = np.zeros((*HALF_SIZE[::-1], 5), np.float32)
    guide[..., GUIDE_PRESSURE_GAIN] = 1
    return Surface(
        canvas=np.ones((HEIGHT, WIDTH, 3), np.float32),
        tooth=compute_uniform_tooth(Paper.COLD_PRESS),
        thickness=np.zeros((HEIGHT, WIDTH), np.float32),
        guide=guide,
        tip_texture=get_tip_texture(),
    )


def draw_black_stroke(surface, path, pressure):
    """Return the darkness that the stroke leaves."""
    strokes = Strokes(
        *join_paths([path]), np.zeros((1, 3)), np.full(1, RADIUS), np.full(1, pressure)
    )
    deposit_strokes(surface, strokes, MATERIAL, np.random.default_rng(0))
    return 1 - surface.canvas[..., 0]


def trace_from(region, seeds):
    return trace_scribbles(region, np.array(seeds, np.float32), SCRIBBLE, np.random.default_rng(0))


def create_uniform_region():
    region = np.zeros((*HALF_SIZE[::-1], 5), np.float32)
    region[..., BORDER_CHANNEL] = 100
    return region


def test_more_pressure_covers_more_paper():
    light, firm = (
        draw_black_stroke(create_white_surface(), LEVEL_PATH, value) for value in (0.4, 0.9)
    )

    assert firm.sum() > 1.8 * light.sum()


def test_light_stroke_catches_only_the_peaks_of_the_paper():
    surface = create_white_surface()

    darkness = draw_black_stroke(surface, LEVEL_PATH, pressure=0.4)

    assert surface.tooth[darkness > 0.25].mean() > 0.7


def test_stroke_is_as_wide_as_its_stick():
    rows = np.flatnonzero(draw_black_stroke(create_white_surface(), LEVEL_PATH, 2.0).any(1))

    assert len(rows) == pytest.approx(2 * RADIUS, abs=3)


def test_joints_of_a_curved_stroke_are_drawn_once():
    angles = np.linspace(0, 3, 30)
    arc = 300 + 100 * np.column_stack([np.cos(angles), np.sin(angles)])

    darkness = draw_black_stroke(create_white_surface(), arc, pressure=2.0)

    assert np.mean(darkness[darkness > 0] > MATERIAL.opacity + 0.01) < 0.001


def test_zero_pressure_gain_masks_a_stroke():
    surface = create_white_surface()
    surface.guide[:, 150:, GUIDE_PRESSURE_GAIN] = 0

    darkness = draw_black_stroke(surface, LEVEL_PATH, pressure=1.0)

    assert np.flatnonzero(darkness.any(0))[-1] == 299


def test_stroke_beyond_the_card_does_not_wrap_around():
    path = np.linspace((-80, -60), (60, 40), 15)

    darkness = draw_black_stroke(create_white_surface(), path, pressure=1.0)

    assert darkness[:60, :80].sum() == pytest.approx(darkness.sum())


def test_scribble_stops_at_another_color():
    region = create_uniform_region()
    region[:, 250:, 0] = 50

    points, _, _ = trace_from(region, [(450, 700)])

    assert 490 < points[:, 0].max() < 520


def test_seed_under_an_earlier_scribble_is_skipped():
    _, _, seed_indices = trace_from(create_uniform_region(), [(500, 700), (504, 702), (500, 200)])

    assert set(seed_indices) == {0, 2}


def test_each_stick_is_chosen_for_its_own_color():
    sticks, _ = choose_sticks(convert_to_lab(STICKS))

    assert sticks.tolist() == list(range(len(STICKS)))


def test_pale_color_is_drawn_with_a_light_touch():
    _, coverage = choose_sticks(convert_to_lab(parse_colors("dd2f35 efa0a3")))

    assert coverage[0] > coverage[1]
