import numpy as np
import pytest

from drawing.fields import HALF_SIZE, HEIGHT, WIDTH
from drawing.media.watercolor.deposition import Brush, Sheet, deposit_wash, get_wash_textures
from drawing.options import Paper
from drawing.paper import get_paper_height

EVEN_BRUSH = Brush(wobble=0.0, wetness=0.0, edge_darkening=0.0, turbulence=0.0, dryness=0.0)
PIGMENT_DENSITY = 0.3
EDGE_COLUMN = 100


def paint_washes(*brushes):
    """Return the density across the edge of washes that all end at EDGE_COLUMN."""
    controls = np.full((*HALF_SIZE[::-1], 5), (1, 24, 1, 0, 1), np.float32)
    density = np.zeros((HEIGHT, WIDTH, 3), np.float32)
    sheet = Sheet(density, get_paper_height(Paper.COLD_PRESS), controls, get_wash_textures())
    distances = np.tile(EDGE_COLUMN - np.arange(200, dtype=np.float32), (600, 1))
    pigment = np.full((300, 100, 3), PIGMENT_DENSITY, np.float32)
    for brush in brushes:
        deposit_wash(sheet, brush, distances, pigment, (0, 0), (0, 0))
    return density[:600, :200, 1].mean(0)


def test_wash_has_its_density_inside_and_none_outside():
    profile = paint_washes(EVEN_BRUSH)

    assert profile[[20, 130]] == pytest.approx([PIGMENT_DENSITY, 0], abs=0.02)


def test_pigment_gathers_at_a_dry_edge():
    profile = paint_washes(EVEN_BRUSH._replace(edge_darkening=0.8))

    assert profile[EDGE_COLUMN - 2] > 1.3 * profile[20]


def test_wet_wash_bleeds_beyond_its_edge():
    dry, wet = (paint_washes(EVEN_BRUSH._replace(wetness=value)) for value in (0.0, 1.0))

    assert wet[EDGE_COLUMN + 3] > dry[EDGE_COLUMN + 3] + 0.03


def test_glaze_adds_to_the_wash_below():
    assert paint_washes(EVEN_BRUSH, EVEN_BRUSH)[20] == pytest.approx(
        2 * paint_washes(EVEN_BRUSH)[20]
    )


def test_merging_wash_does_not_darken_an_overlap():
    merged = paint_washes(EVEN_BRUSH, EVEN_BRUSH._replace(merging=1.0))

    assert merged[20] == pytest.approx(paint_washes(EVEN_BRUSH)[20], abs=0.005)
