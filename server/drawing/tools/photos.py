"""Photo and style selection that the commands share."""

from pathlib import Path

import numpy as np
from PIL import Image

from drawing.analysis import PhotoAnalysis, analyze_photo
from drawing.catalog import STYLES, BuiltInStyle
from drawing.photo import load_photo

PHOTO_SUFFIXES = (".jpg", ".jpeg", ".png", ".webp", ".avif")


def read_photo(path: Path) -> Image.Image:
    with path.open("rb") as file:
        return load_photo(file)


def analyze_file(path: Path) -> PhotoAnalysis:
    return analyze_photo(np.asarray(read_photo(path)))


def list_photos(paths: list[Path]) -> list[Path]:
    """Replace each directory in paths by the photos in it."""
    files = [
        file for path in paths for file in (sorted(path.iterdir()) if path.is_dir() else [path])
    ]
    return [file for file in files if file.suffix.lower() in PHOTO_SUFFIXES]


def select_styles(names: list[str] | None) -> list[BuiltInStyle]:
    """Return the styles whose id or family is in names, or all when names is empty."""
    return [style for style in STYLES if not names or {style.id, style.family} & set(names)]
