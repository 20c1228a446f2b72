"""Independent random streams, so that a change in one stage leaves the others' marks in place."""

import zlib

import numpy as np

from drawing.config import StyleConfig


def create_rng(config: StyleConfig, stage_name: str) -> np.random.Generator:
    """Return the generator for stage_name, such as "paper" or "outlines", under config.seed."""
    return np.random.default_rng([config.seed, zlib.crc32(stage_name.encode())])
