"""Draws one photo, with no database."""

import argparse
import sys
from pathlib import Path

from PIL import Image

from drawing.catalog import STYLES, STYLES_BY_ID
from drawing.config import FeedbackChip, RedrawNote, StyleConfig
from drawing.descriptions import build_custom_config, parse_description
from drawing.errors import PhotoError, UnsafePhotoError
from drawing.photo import load_photo

OUTPUT_SUFFIXES = (".png", ".jpg", ".jpeg", ".webp")
OUTPUT_QUALITY = 92


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m drawing", description=__doc__)
    parser.add_argument("photo", nargs="?", type=Path)
    parser.add_argument("--output", type=Path, help=f"a file ending in {'/'.join(OUTPUT_SUFFIXES)}")
    source = parser.add_mutually_exclusive_group()
    source.add_argument("--style", default=STYLES[0].id, help="default: %(default)s")
    source.add_argument("--description", help="a custom style in words")
    parser.add_argument(
        "--feedback",
        action="append",
        default=[],
        choices=[chip.value for chip in FeedbackChip],
        help="draw the redraw that this chip asks for; repeatable",
    )
    parser.add_argument("--note", help="draw the redraw that this text asks for")
    parser.add_argument("--list-styles", action="store_true", help="print one style id per line")
    return parser


def resolve_config(style_id: str, description: str | None) -> StyleConfig:
    if description is None:
        if style_id not in STYLES_BY_ID:
            sys.exit(f"error: unknown --style {style_id!r}; --list-styles prints the ids")
        return STYLES_BY_ID[style_id].config
    parsed = parse_description(description)
    if not parsed.understood_terms:
        sys.exit(f"error: no term of --description is known; try: {'; '.join(parsed.suggestions)}")
    print(f"Understood: {', '.join(parsed.understood_terms)}")
    return build_custom_config(description)


def draw_file(photo_path: Path, config: StyleConfig, note: RedrawNote | None) -> Image.Image:
    with photo_path.open("rb") as file:
        photo = load_photo(file)
    # Imported late, so that --list-styles and input errors do not wait for OpenCV and Numba.
    from drawing.engine import draw_image

    return draw_image(photo, config, note).image


def main(argv: list[str] | None = None) -> None:
    parser = create_parser()
    arguments = parser.parse_args(argv)
    if arguments.list_styles:
        print("\n".join(STYLES_BY_ID))
        return
    if arguments.photo is None or arguments.output is None:
        parser.error("photo and --output are required")
    if arguments.output.suffix.lower() not in OUTPUT_SUFFIXES:
        parser.error(f"--output must end in one of {', '.join(OUTPUT_SUFFIXES)}")
    if arguments.output.resolve() == arguments.photo.resolve():
        parser.error("--output would overwrite photo")
    config = resolve_config(arguments.style, arguments.description)
    note = None
    if arguments.feedback or arguments.note is not None:
        note = RedrawNote(tuple(map(FeedbackChip, arguments.feedback)), arguments.note or "")
    try:
        image = draw_file(arguments.photo, config, note)
        arguments.output.parent.mkdir(parents=True, exist_ok=True)
        image.save(arguments.output, quality=OUTPUT_QUALITY)
    except PhotoError as error:
        sys.exit(f"error: {error.code}: {error}")
    except UnsafePhotoError as error:
        sys.exit(f"error: unsafe photo: {error}")
    except OSError as error:
        sys.exit(f"error: {error}")


if __name__ == "__main__":
    main()
