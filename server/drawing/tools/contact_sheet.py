"""Draws photos in several styles on one sheet, analyzing each photo once."""

import argparse
import json
import statistics
import time
from collections import defaultdict
from pathlib import Path

from PIL import Image, ImageDraw

from drawing.config import StyleConfig
from drawing.engine import compose_style, render_scene
from drawing.fields import HEIGHT, WIDTH
from drawing.tools.photos import analyze_file, list_photos, select_styles

LABEL_HEIGHT = 16
GAP = 4


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photos", nargs="+", type=Path, help="files or directories")
    parser.add_argument("--output", required=True, type=Path)
    parser.add_argument("--styles", nargs="+", help="style ids or families; default: all")
    parser.add_argument("--tile-width", type=int, default=300)
    parser.add_argument("--columns", type=int, default=6)
    parser.add_argument("--cycle", action="store_true", help="one style per photo, in rotation")
    parser.add_argument("--drawings", type=Path, help="directory for the full-size drawings")
    parser.add_argument(
        "--overrides",
        nargs="+",
        type=json.loads,
        default=[{}],
        help='one tile per JSON object of StyleConfig fields, such as {"detail": 0.1}',
    )
    return parser.parse_args()


def create_tile(image: Image.Image, label: str, width: int) -> Image.Image:
    height = width * HEIGHT // WIDTH
    tile = Image.new("RGB", (width + GAP, height + LABEL_HEIGHT), "lightgray")
    tile.paste(image.resize((width, height), Image.Resampling.LANCZOS, reducing_gap=2))
    ImageDraw.Draw(tile).text((2, height + 2), label, "black")
    return tile


def arrange_tiles(tiles: list[Image.Image], column_count: int) -> Image.Image:
    width, height = tiles[0].size
    row_count = -(-len(tiles) // column_count)
    sheet = Image.new("RGB", (width * min(column_count, len(tiles)), height * row_count), "white")
    for index, tile in enumerate(tiles):
        sheet.paste(tile, (index % column_count * width, index // column_count * height))
    return sheet


def main() -> None:
    arguments = parse_arguments()
    styles = select_styles(arguments.styles)
    tiles = []
    render_times = defaultdict(list)
    for index, path in enumerate(list_photos(arguments.photos)):
        analysis = analyze_file(path)
        for style in [styles[index % len(styles)]] if arguments.cycle else styles:
            for overrides in arguments.overrides:
                config = StyleConfig.from_dict(style.config.to_dict() | overrides)
                scene = compose_style(analysis, config)
                start = time.process_time()
                image = render_scene(scene, config)
                render_times[style.id].append(time.process_time() - start)
                name = ".".join([style.id, *map(str, overrides.values()), path.stem])
                tiles.append(create_tile(image, name, arguments.tile_width))
                if arguments.drawings:
                    arguments.drawings.mkdir(parents=True, exist_ok=True)
                    image.save(arguments.drawings / f"{name}.jpg", quality=92)
    arrange_tiles(tiles, arguments.columns).save(arguments.output, quality=88)
    for style_id, times in render_times.items():
        print(f"{style_id}: median {statistics.median(times):.2f} CPU s to render")


if __name__ == "__main__":
    main()
