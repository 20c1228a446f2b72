"""A drawing backend that returns a bundled drawing of photos/flower_sunflower.jpg.

FAKE_DRAWING_MODE selects the outcome: success (the default), slow, failure or unsafe.
"""

import os
from collections.abc import Callable
from dataclasses import replace
from pathlib import Path
from time import sleep

from PIL import Image

from drawing.config import DrawingResult, RedrawNote, Stage, StyleConfig
from drawing.errors import UnsafePhotoError

DRAWING_PATH = Path(__file__).with_name("fake_drawing.jpg")
DRAWING_SIZE = (1100, 1400)
STAGE_SECONDS_BY_MODE = {"success": 0.02, "slow": 5, "failure": 0.02, "unsafe": 0.02}


def warm_up() -> None:
    """The fake has nothing to load."""


def draw_image(
    photo: Image.Image,
    style: StyleConfig,
    note: RedrawNote | None = None,
    *,
    on_stage: Callable[[Stage], None] | None = None,
) -> DrawingResult:
    mode = os.environ.get("FAKE_DRAWING_MODE") or "success"
    for stage in Stage:
        if on_stage:
            on_stage(stage)
        sleep(STAGE_SECONDS_BY_MODE[mode])
    if mode == "unsafe":
        raise UnsafePhotoError("FAKE_DRAWING_MODE=unsafe")
    if mode == "failure":
        raise RuntimeError("FAKE_DRAWING_MODE=failure")
    config = replace(style, seed=style.seed + 1) if note else style
    with Image.open(DRAWING_PATH) as drawing:
        image = drawing.resize(DRAWING_SIZE)
    # Mirroring makes a redraw visibly different.
    if config.seed % 2:
        image = image.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    return DrawingResult(image=image, config=config)
