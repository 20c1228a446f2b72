"""The engine's inputs and outputs. The API process imports this module, so it stays light."""

from collections.abc import Mapping
from dataclasses import asdict, dataclass, fields
from enum import StrEnum
from typing import Any, Self

from PIL import Image

from drawing.options import Background, Decoration, FaceTreatment, Family, Hue, Palette, Paper

__all__ = ["DrawingResult", "Family", "FeedbackChip", "RedrawNote", "Stage", "StyleConfig"]


@dataclass(frozen=True)
class StyleConfig:
    """Everything that determines a drawing, apart from the photo."""

    family: Family
    technique: str
    """The name of a preset in the family's TECHNIQUES: how the marks are made."""

    paper: Paper = Paper.COLD_PRESS
    face_treatment: FaceTreatment = FaceTreatment.ILLUSTRATED
    background: Background = Background.SCENE
    decorations: tuple[Decoration, ...] = ()
    detail: float = 0.5
    """0 draws a few large shapes, 1 many fine marks."""
    line_weight: float = 1.0
    """Multiplier of the technique's outline width: 0 is no outlines, 2 is twice as thick."""
    intensity: float = 0.5
    """0 applies the medium faintly, 1 at full strength."""
    head_scale: float = 1.0
    """Enlargement of the head in a photo of one person: 1 is as photographed, 1.3 a caricature."""
    face_emphasis: float = 0.0
    """0 shows people from the waist up, 1 crops to the shoulders and sharpens their features."""

    palette: Palette = Palette.NATURAL
    warmth: float = 0.0
    """-1 is cool, 1 is warm."""
    saturation: float = 0.0
    """-1 is nearly gray, 1 is very colorful."""
    brightness: float = 0.0
    """-1 is dark, 1 is light. Skin is not affected."""
    boosted_hues: tuple[Hue, ...] = ()
    reduced_hues: tuple[Hue, ...] = ()

    seed: int = 0

    def to_dict(self) -> dict[str, Any]:
        """Return a JSON-serializable dictionary that from_dict accepts."""
        return {
            name: list(value) if isinstance(value, tuple) else value
            for name, value in asdict(self).items()
        }

    @classmethod
    def from_dict(cls, data: Mapping[str, Any]) -> Self:
        """Load a stored config. Missing keys take their defaults and unknown keys are ignored."""
        values = {field.name: data[field.name] for field in fields(cls) if field.name in data}
        for name, option_type in OPTION_FIELDS.items():
            if name in values:
                values[name] = option_type(values[name])
        for name, option_type in OPTION_LIST_FIELDS.items():
            if name in values:
                values[name] = tuple(option_type(value) for value in values[name])
        return cls(**values)


OPTION_FIELDS: dict[str, type[StrEnum]] = {
    "family": Family,
    "paper": Paper,
    "face_treatment": FaceTreatment,
    "background": Background,
    "palette": Palette,
}
OPTION_LIST_FIELDS: dict[str, type[StrEnum]] = {
    "decorations": Decoration,
    "boosted_hues": Hue,
    "reduced_hues": Hue,
}


class FeedbackChip(StrEnum):
    FACES = "faces"
    COLORS = "colors"
    TOO_BUSY = "too_busy"
    WRONG_STYLE = "wrong_style"
    DETAILS_LOST = "details_lost"


@dataclass(frozen=True)
class RedrawNote:
    chips: tuple[FeedbackChip, ...] = ()
    text: str = ""


class Stage(StrEnum):
    CHECKING = "checking"
    ANALYZING = "analyzing"
    COMPOSING = "composing"
    RENDERING = "rendering"


@dataclass(frozen=True)
class DrawingResult:
    image: Image.Image
    config: StyleConfig
    """The config that produced image, with the redraw note applied."""
