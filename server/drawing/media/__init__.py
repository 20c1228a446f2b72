"""One module per family, each with the interface of Medium."""

from collections.abc import Mapping
from importlib import import_module
from typing import Protocol, cast

from drawing.config import StyleConfig
from drawing.fields import FloatArray
from drawing.options import Family
from drawing.scene import Framing, Scene


class Medium(Protocol):
    """A module may also define get_framing(config), to place the subject as a cut-out."""

    TECHNIQUES: Mapping[str, object]

    def render(self, scene: Scene, config: StyleConfig) -> FloatArray:
        """Return FULL_SIZE float32 RGB."""


def get_medium(family: Family) -> Medium:
    return cast(Medium, import_module(f"drawing.media.{family.name.lower()}"))


def get_framing(config: StyleConfig) -> Framing:
    choose_framing = getattr(get_medium(config.family), "get_framing", None)
    return cast(Framing, choose_framing(config)) if choose_framing else Framing()
