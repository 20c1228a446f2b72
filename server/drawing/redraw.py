"""Turns redraw feedback into the next version's config."""

from dataclasses import replace

from drawing.config import RedrawNote, StyleConfig


def apply_redraw_note(config: StyleConfig, note: RedrawNote) -> StyleConfig:
    return replace(config, seed=config.seed + 1)
