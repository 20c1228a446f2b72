"""Scenes for the tests of the shared graphic modules."""

from functools import cache

from drawing.catalog import get_style
from drawing.engine import compose_style
from tests.drawing.figures import SKIN_TONES, Figure, create_analysis

CONFIG = get_style("diary_pen").config


@cache
def get_scene(skin_tone="medium", is_mesh_reliable=True):
    figure = Figure(skin=SKIN_TONES[skin_tone], is_mesh_reliable=is_mesh_reliable)
    return compose_style(create_analysis(figure), CONFIG)
