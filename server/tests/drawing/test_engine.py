from dataclasses import replace

import numpy as np
import pytest
from PIL import Image

from drawing import safety
from drawing.catalog import get_style
from drawing.config import Stage
from drawing.engine import draw_image
from drawing.errors import UnsafePhotoError
from drawing.options import Palette, Paper
from drawing.tools.photos import read_photo
from tests.drawing.figures import PHOTO_DIRECTORY
from tests.drawing.measurements import FIRST_STYLES, create_thumbnail_lab, get_style_id

SOFT_WASH = get_style("soft_wash").config
PORTRAIT = read_photo(PHOTO_DIRECTORY / "portrait_woman_grayscale.jpg")
DOG = read_photo(PHOTO_DIRECTORY / "dog_golden_retriever.jpg")
for_every_family = pytest.mark.parametrize("style", FIRST_STYLES, ids=get_style_id)


@for_every_family
def test_same_photo_config_and_seed_give_the_same_image(style):
    first, second = (draw_image(PORTRAIT, style.config).image for _ in range(2))

    assert np.array_equal(first, second)


@for_every_family
def test_single_black_pixel_is_drawn(style):
    assert draw_image(Image.new("RGB", (1, 1)), style.config).image.size == (1100, 1400)


@for_every_family
def test_panorama_without_a_subject_fills_the_middle_of_the_card(style):
    panorama = read_photo(PHOTO_DIRECTORY / "mountain_path.jpg").crop((0, 300, 1280, 520))

    lab = create_thumbnail_lab(draw_image(panorama, style.config).image)

    assert lab[45:95, 25:85, 0].std() > 5


def test_monochrome_drawing_has_no_color():
    config = replace(
        get_style("bedtime_story").config, palette=Palette.MONOCHROME, paper=Paper.SMOOTH
    )

    lab = create_thumbnail_lab(draw_image(DOG, config).image)

    assert np.abs(lab[..., 1:]).max() < 4


def test_stages_are_reported_in_order():
    stages = []

    draw_image(DOG, SOFT_WASH, on_stage=stages.append)

    assert stages == list(Stage)


def test_unsafe_photo_is_refused_before_analysis(monkeypatch):
    monkeypatch.setattr(safety, "compute_explicit_score", lambda rgb: safety.REFUSAL_THRESHOLD)
    stages = []

    with pytest.raises(UnsafePhotoError):
        draw_image(DOG, SOFT_WASH, on_stage=stages.append)

    assert stages == [Stage.CHECKING]
