"""Turns the illustration's regions into pasted pieces."""

from dataclasses import replace

import numpy as np

from drawing.accents import WHITE
from drawing.color_reduction import find_nearest_colors, measure_luma, mix_colors, shade_color
from drawing.fields import FloatArray, convert_to_lab, parse_colors, sample_field
from drawing.flow import compute_flow, sample_seeds
from drawing.geometry import build_ellipse, smooth_path
from drawing.illustration import Illustration
from drawing.illustration.materials import PRINTS, Material, Piece
from drawing.media.collage.board import Board
from drawing.pen import build_dashes
from drawing.raster import grow_mask, paint_polygons, rasterize_mask, trace_contours
from drawing.regions import Kind, Region

STOCK_PULL = 0.8
MIN_PRINT_AREA = 6000
MIN_LAYERED_AREA = 30000
STITCH_INSET = 6
# Half length, half width, spacing and superellipse exponent of the strips on a large piece.
STRIP_SHAPES = {Kind.HAIR: (115, 17, 85, 1.5), Kind.BACKGROUND: (330, 62, 240, 9)}


def match_stock(illustration: Illustration, stock: str) -> list[Region]:
    """The regions in the nearest of the RRGGBB stock colors, apart from what may be skin."""
    if not stock:
        return illustration.regions
    papers, regions = parse_colors(stock), []
    for region in illustration.regions:
        # Grays stay neutral, and anything with a clear hue takes a strong paper.
        lab = convert_to_lab(region.color[None])
        lab[:, 1:] *= np.interp(np.hypot(*lab[0, 1:]), (8, 16), (0.6, 1.5))
        paper = papers[find_nearest_colors(lab, convert_to_lab(papers))[0]]
        pull = (
            0.5
            if region.kind is Kind.HAIR
            else 0
            if illustration.may_be_skin(region)
            else STOCK_PULL
        )
        regions.append(replace(region, color=mix_colors(region.color, paper, pull)))
    return regions


def choose_material(
    region: Region, illustration: Illustration, materials: tuple[Material, ...]
) -> Piece:
    """One material per color. Skin, hair, hands, a pet's face and small pieces get no print."""
    scene, material = illustration.scene, materials[int(region.color.sum() * 97) % len(materials)]
    is_detailed = sample_field(scene.focus, region.points).mean() > 0.05
    may_be_skin = illustration.may_be_skin(region)
    is_plain = (
        region.kind >= Kind.HAIR
        or is_detailed
        or may_be_skin
        or region.area < MIN_PRINT_AREA * (1 + 3 * illustration.complexity)
    )
    if material in PRINTS and is_plain:
        material = materials[0]
    strength = 0.24 if region.is_skin else 0.6 if is_detailed else 1
    return Piece(region.points, region.color, material, strength)


def paste_strips(board: Board, piece: Piece, kind: Kind, tangents: FloatArray) -> None:
    """Strips in tints of piece's color, so that a large area reads as several sheets."""
    half_length, half_width, spacing, exponent = STRIP_SHAPES[kind]
    mask, rng = rasterize_mask([piece.points]), board.rng
    for center in sample_seeds(mask, spacing, rng):
        along_flow = np.arctan2(*sample_field(tangents, center)[::-1])
        angle = along_flow if kind is Kind.HAIR else rng.normal(0, 0.08)
        radii = np.array([half_length, half_width]) * rng.uniform(0.6, 1.3, 2)
        strip = rasterize_mask([build_ellipse(center, *radii, angle=angle, exponent=exponent)])
        color = np.clip(piece.color * rng.uniform(0.87, 1.05) + rng.uniform(0, 0.06), 0, 1)
        for contour in trace_contours(mask * strip, 900):
            outline = smooth_path(contour, 2, is_closed=True)
            board.paste_torn(
                replace(piece, points=outline, color=color), 0.4 * (kind is not Kind.HAIR)
            )


def paste_backing(board: Board, illustration: Illustration) -> None:
    """A white sheet torn a little larger than the subject, which separates it from the rest."""
    subject = grow_mask(illustration.scene.subject * illustration.area, 4)
    for contour in trace_contours(subject, 3000):
        board.paste_torn(Piece(smooth_path(contour, 8, is_closed=True), WHITE, Material.WASHI, 0.3))


def paste_regions(
    board: Board,
    illustration: Illustration,
    regions: list[Region],
    materials: tuple[Material, ...],
    *,
    has_strips: bool,
) -> None:
    tangents = compute_flow(illustration.scene.lab, 12).tangents
    needs_backing = board.core_width > 0
    for region in regions:
        if needs_backing and region.kind is not Kind.BACKGROUND:
            paste_backing(board, illustration)
            needs_backing = False
        piece = choose_material(region, illustration, materials)
        if region.is_skin:
            board.paste(piece)
        else:
            board.paste_torn(piece, 1 if region.kind is not Kind.HAIR else 0.3)
        if has_strips and region.kind in STRIP_SHAPES and region.area > MIN_LAYERED_AREA:
            paste_strips(board, piece, region.kind, tangents)


def sew_pieces(board: Board, skin: FloatArray, width: float) -> None:
    """A running stitch just inside the visible edge of every piece that is wide enough."""
    levels = np.ascontiguousarray(board.levels[::2, ::2])
    radius = STITCH_INSET
    is_interior = (
        (grow_mask(levels, radius) == grow_mask(levels, -radius)) & (levels > 0) & (skin < 0.5)
    )
    for contour in trace_contours(is_interior, 2200, includes_holes=True):
        path = smooth_path(contour, 6, is_closed=True)
        dashes = build_dashes(path, board.rng, period=30, width=width)
        cloth = sample_field(board.canvas, dashes.mean(1))
        is_light = measure_luma(cloth)[:, None] > 0.72
        thread = np.where(is_light, shade_color(cloth, 0.5), mix_colors(cloth, 1, 0.68))
        paint_polygons(board.canvas, dashes + np.array([1, 1.8]), shade_color(cloth, 0.5), 0.6)
        paint_polygons(board.canvas, dashes, thread)
