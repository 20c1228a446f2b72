"""The record that each family's catalog file lists."""

from dataclasses import dataclass
from pathlib import Path

from drawing.config import StyleConfig
from drawing.options import Family

SAMPLE_DIRECTORY = Path(__file__).resolve().parent.parent / "samples"


@dataclass(frozen=True)
class BuiltInStyle:
    id: str
    name: str
    description: str
    """One sentence for users. The description parser also matches its words."""
    config: StyleConfig

    @property
    def family(self) -> Family:
        return self.config.family

    @property
    def sample_path(self) -> Path:
        return SAMPLE_DIRECTORY / f"{self.id}.webp"
