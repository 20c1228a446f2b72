"""Edits of one StyleConfig field."""

from dataclasses import dataclass, replace
from enum import StrEnum
from typing import Any

from drawing.config import StyleConfig

NUMERIC_LIMITS = {
    "detail": (0.0, 1.0),
    "line_weight": (0.0, 2.2),
    "intensity": (0.0, 1.0),
    "head_scale": (1.0, 1.35),
    "face_emphasis": (0.0, 1.0),
    "warmth": (-1.0, 1.0),
    "saturation": (-1.0, 1.0),
    "brightness": (-1.0, 1.0),
}


@dataclass(frozen=True)
class Assign:
    field: str
    value: Any

    def compute_value(self, current: Any) -> Any:
        return self.value


@dataclass(frozen=True)
class Replace:
    """Assigns new_value only to a field that holds old_value."""

    field: str
    old_value: Any
    new_value: Any

    def compute_value(self, current: Any) -> Any:
        return self.new_value if current == self.old_value else current


@dataclass(frozen=True)
class Shift:
    field: str
    amount: float

    def compute_value(self, current: float) -> float:
        low, high = NUMERIC_LIMITS[self.field]
        return round(min(max(current + self.amount, low), high), 2)


@dataclass(frozen=True)
class Add:
    field: str
    item: StrEnum

    def compute_value(self, current: tuple[StrEnum, ...]) -> tuple[StrEnum, ...]:
        return current if self.item in current else (*current, self.item)


@dataclass(frozen=True)
class Remove:
    field: str
    item: StrEnum

    def compute_value(self, current: tuple[StrEnum, ...]) -> tuple[StrEnum, ...]:
        return tuple(item for item in current if item != self.item)


Change = Assign | Replace | Shift | Add | Remove


def apply_changes(config: StyleConfig, changes: tuple[Change, ...]) -> StyleConfig:
    for change in changes:
        value: Any = change.compute_value(getattr(config, change.field))
        config = replace(config, **{change.field: value})
    return config
