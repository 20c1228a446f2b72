"""Pastes a sticker: its die-cut border, its shadow and its artwork."""

from dataclasses import dataclass

import cv2
import numpy as np

from drawing.accents import WHITE
from drawing.fields import FULL_SIZE, HALF_SIZE, FloatArray, Size, blur_field, resize_field
from drawing.geometry import Role, compute_normals, smooth_path
from drawing.illustration import Illustration
from drawing.illustration.relief import cast_shadow, emboss_surface
from drawing.illustration.stitches import choose_grid_size, count_colors, paint_threads
from drawing.media.stickers.artwork import (
    build_contour,
    create_foil,
    create_metal,
    inflate_mask,
    measure_depth,
)
from drawing.raster import (
    blend_layer,
    grow_mask,
    paint_polygons,
    rasterize_mask,
    rasterize_polygons,
    trace_contours,
)

MERROW_SPACING = 5.0
PIXEL_SIZE = 15
MIN_CELL_COVERAGE = 0.4


@dataclass(frozen=True)
class Sticker:
    illustration: Illustration
    art: FloatArray
    ink: FloatArray


def trace_die_cut(mask: FloatArray, width: float) -> list[FloatArray]:
    """Outlines width pixels outside mask, with notches closed (morphological closing)."""
    outside = 1 - resize_field(mask, HALF_SIZE)
    grown = 2 * measure_depth(outside) < 1.8 * width
    shrunk = 2 * measure_depth(grown) > 0.8 * width
    return [smooth_path(contour, 0.4 * width, is_closed=True) for contour in trace_contours(shrunk)]


def paste_backing(
    canvas: FloatArray, mask: FloatArray, width: float, *, height: float = 7
) -> list[FloatArray]:
    """Paste white vinyl that is width pixels larger than mask, and return its outlines."""
    outlines = trace_die_cut(mask, width)
    cast_shadow(canvas, rasterize_mask(outlines), height=height, opacity=0.34)
    paint_polygons(canvas, outlines, WHITE)
    return outlines


def paste_art(canvas: FloatArray, sticker: Sticker, contour_width: float) -> None:
    blend_layer(canvas, sticker.art, sticker.illustration.alpha)
    paint_polygons(canvas, build_contour(sticker.illustration, contour_width), sticker.ink)


def paste_vinyl(canvas: FloatArray, sticker: Sticker) -> None:
    paste_backing(canvas, sticker.illustration.area, 30)
    paste_art(canvas, sticker, contour_width=9)


def paste_foil(canvas: FloatArray, sticker: Sticker) -> None:
    outlines = paste_backing(canvas, sticker.illustration.area, 38)
    blend_layer(
        canvas, create_foil(sticker.illustration), resize_field(rasterize_mask(outlines), FULL_SIZE)
    )
    paste_art(canvas, sticker, contour_width=9)


def paste_puffy(canvas: FloatArray, sticker: Sticker) -> None:
    outlines = paste_backing(canvas, sticker.illustration.area, 24, height=22)
    blend_layer(canvas, sticker.art, sticker.illustration.alpha)
    emboss_surface(canvas, blur_field(inflate_mask(rasterize_mask(outlines), 13), 1.5))


def paste_pin(canvas: FloatArray, sticker: Sticker) -> None:
    plate = rasterize_mask(trace_die_cut(sticker.illustration.area, 15))
    cast_shadow(canvas, plate, height=20, opacity=0.6)
    blend_layer(canvas, create_metal(sticker.ink), resize_field(plate, FULL_SIZE))
    blend_layer(canvas, sticker.art, sticker.illustration.alpha)
    emboss_surface(
        canvas, 0.7 * blur_field(plate * (1 - sticker.illustration.area), 1.4), gloss=0.6
    )


def paste_patch(canvas: FloatArray, sticker: Sticker) -> None:
    """A twill patch whose edge is wrapped in thread (a merrowed border)."""
    illustration = sticker.illustration
    outlines = paste_backing(canvas, illustration.area, 36, height=11)
    paint_polygons(canvas, outlines, illustration.choose_colors("f4e9cf")[0])
    paste_art(canvas, sticker, contour_width=7)
    color, rng = illustration.choose_ink("d8452f"), illustration.create_rng("border")
    for outline in outlines:
        path = smooth_path(outline, 3, is_closed=True, spacing=MERROW_SPACING)
        threads = path[:, None] + compute_normals(path)[:, None] * np.linspace(-14, 14, 5)[:, None]
        paint_threads(canvas, threads, np.tile(color, (len(path), 1)), rng, width=6.5)


def pixelate_image(image: FloatArray, grid_size: Size, output_size: Size) -> FloatArray:
    cells = cv2.resize(image, grid_size, interpolation=cv2.INTER_NEAREST_EXACT)
    return cv2.resize(cells, output_size, interpolation=cv2.INTER_NEAREST)


def stamp_features(sprite: FloatArray, illustration: Illustration) -> None:
    """Paint each feature in whole cells, with lines widened to fill one."""
    size = sprite.shape[1], sprite.shape[0]
    for shape in illustration.build_features(line_scale=1.8):
        coverage = rasterize_polygons([shape.points], size=size)
        if (
            shape.role is not Role.WHITE or coverage.sum() > 0.7
        ):  # A catchlight would erase its eye.
            blend_layer(sprite, shape.color, (coverage > MIN_CELL_COVERAGE) * shape.opacity)


def paste_pixels(canvas: FloatArray, sticker: Sticker) -> None:
    """The artwork as a coarse sprite with a stepped outline and a stepped white border."""
    illustration = sticker.illustration
    size = choose_grid_size(illustration, PIXEL_SIZE)
    inside = (resize_field(illustration.area, size) > 0.5).astype(np.float32)
    canvas[:] = pixelate_image(canvas, size, FULL_SIZE)
    sprite = count_colors(
        pixelate_image(sticker.art, size, size), illustration, size, color_count=12
    )
    stamp_features(sprite, illustration)
    cross = cv2.getStructuringElement(cv2.MORPH_CROSS, (3, 3))
    outlined = cv2.dilate(inside, cross, iterations=round(illustration.line_weight + 0.2))
    sprite[inside == 0] = WHITE
    sprite[outlined > inside] = sticker.ink
    border = cv2.dilate(grow_mask(outlined, 1), cross, iterations=size[0] // 60)
    alpha = cv2.resize(border, FULL_SIZE, interpolation=cv2.INTER_NEAREST)
    blend_layer(canvas, sticker.ink, 0.3 * np.roll(alpha, (14, 14), (0, 1)))
    blend_layer(canvas, cv2.resize(sprite, FULL_SIZE, interpolation=cv2.INTER_NEAREST), alpha)
