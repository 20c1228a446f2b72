"""Renders each style's sample and writes the gallery page. Run from the repository root."""

import argparse
import os
from pathlib import Path

from PIL import Image

from drawing.catalog import STYLES, BuiltInStyle
from drawing.engine import compose_style, render_scene
from drawing.options import Family
from drawing.tools.photos import analyze_file, select_styles

SAMPLE_SIZE = (440, 560)
SAMPLE_QUALITY = 76
GALLERY_COLUMN_COUNT = 4
FAMILY_PHOTOS = {
    Family.WATERCOLOR: "flower_sunflower.jpg",
    Family.OIL_PASTEL: "parrot.jpg",
    Family.CRAYON: "hot_air_balloon.jpg",
    Family.LINE_ART: "dog_golden_retriever.jpg",
    Family.COLLAGE: "flower_sunflower.jpg",
    Family.STICKERS: "hot_air_balloon.jpg",
    Family.PETS: "dog_golden_retriever.jpg",
}
GALLERY_INTRODUCTION = f"""# Styles

The engine drew these {len(STYLES)} samples from the photos credited in
[dev/photos/CREDITS.md](../dev/photos/CREDITS.md). `npm run generate:samples` draws them again and
rewrites this page. [The drawing engine](engine.md) explains how to add a style.
"""


def render_samples(styles: list[BuiltInStyle], photo_directory: Path) -> None:
    for family, photo_name in FAMILY_PHOTOS.items():
        analysis = analyze_file(photo_directory / photo_name)
        for style in styles:
            if style.family is family:
                image = render_scene(compose_style(analysis, style.config), style.config)
                sample = image.resize(SAMPLE_SIZE, Image.Resampling.LANCZOS)
                sample.save(style.sample_path, quality=SAMPLE_QUALITY, method=6)


def format_cell(style: BuiltInStyle, page_directory: Path) -> str:
    source = Path(os.path.relpath(style.sample_path, page_directory)).as_posix()
    image = f'<img src="{source}" width="180" alt="{style.name}">'
    caption = f"<b>{style.name}</b> <code>{style.id}</code><br>{style.description}"
    return f'<td width="25%" valign="top">{image}<br>{caption}</td>'


def format_gallery(page_directory: Path) -> str:
    lines = [GALLERY_INTRODUCTION]
    for family in Family:
        cells = [format_cell(style, page_directory) for style in STYLES if style.family is family]
        lines += [f"## {family.name.replace('_', ' ').capitalize()}", "", "<table>"]
        for start in range(0, len(cells), GALLERY_COLUMN_COUNT):
            lines += ["<tr>", *cells[start : start + GALLERY_COLUMN_COUNT], "</tr>"]
        lines += ["</table>", ""]
    return "\n".join(lines)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("styles", nargs="*", help="style ids or families; default: all")
    parser.add_argument("--photos", type=Path, default=Path("dev/photos"))
    parser.add_argument("--gallery", type=Path, default=Path("docs/styles.md"))
    arguments = parser.parse_args()
    render_samples(select_styles(arguments.styles), arguments.photos)
    arguments.gallery.write_text(format_gallery(arguments.gallery.parent), encoding="utf-8")


if __name__ == "__main__":
    main()
