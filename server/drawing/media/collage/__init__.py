"""Collage: every region is a torn, cut or sewn piece with its own texture and shadow."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from drawing.backgrounds import BACKDROPS, PHOTO_BACKGROUNDS, build_backdrop, shows_surroundings
from drawing.config import StyleConfig
from drawing.decorations import build_decorations
from drawing.fields import FloatArray
from drawing.geometry import CARD_CENTER, build_ellipse, build_rectangle
from drawing.illustration import Illustration, crop_to_cutout, crop_to_window, frame_window
from drawing.illustration.marks import paint_tinted_lines
from drawing.illustration.materials import Material, Piece
from drawing.illustration.relief import shade_stack
from drawing.media.collage import backdrops
from drawing.media.collage.board import Board
from drawing.media.collage.mosaic import paste_mosaic
from drawing.media.collage.pieces import match_stock, paste_regions, sew_pieces
from drawing.options import Background
from drawing.paper import apply_grain, create_paper
from drawing.pen import Pen
from drawing.raster import blend_layer, grow_mask, paint_shapes, rasterize_mask, sharpen_mask
from drawing.scene import Framing, Scene

CUT_OUT_BOX = (550, 735, 930, 1090)
MARGIN = 40
POSTER_PAPERS = (
    "fffaf0 f6dfae f7c81e f08a24 e23d28 9e2b2b ee6f9c f7b9c4 6a3fa0 16265e 1f4fb5 5aa9e6 c3e2f5 "
    "13a3a0 1f9a62 0f5340 a6cf3c 8a4a26 1c1a22 dedad2 8d8a90"
)


@dataclass(frozen=True)
class Technique:
    materials: tuple[Material, ...]
    """The first is plain, for skin, hair and small pieces."""
    cut_error: float = 4.5
    core_width: float = 0.0
    thickness: int = 4
    """Length of a piece's shadow in pixels."""
    shadow_opacity: float = 0.3
    paste_wash: Callable[[Board, Illustration, Material], None] = backdrops.paste_disc
    roundness: float = 1.0
    stock: str = ""
    """RRGGBB colors of the only papers at hand; empty when any color is available."""
    has_strips: bool = False
    is_sewn: bool = False
    is_tiled: bool = False


TECHNIQUES = {
    "torn": Technique((Material.WASHI,), core_width=5.5, has_strips=True),
    "painted": Technique((Material.PAINTED,), thickness=3, shadow_opacity=0.2, has_strips=True),
    "scrapbook": Technique(
        (Material.WASHI, Material.DOTS, Material.GINGHAM, Material.STRIPES),
        core_width=3.5,
        shadow_opacity=0.38,
        paste_wash=backdrops.paste_scrapbook_sheets,
    ),
    "cut_out": Technique(
        (Material.CARD,),
        cut_error=17,
        stock=POSTER_PAPERS,
        thickness=3,
        shadow_opacity=0.16,
        paste_wash=backdrops.paste_color_blocks,
    ),
    "felt": Technique(
        (Material.FELT,),
        cut_error=0.5,
        thickness=9,
        shadow_opacity=0.45,
        roundness=2.0,
        paste_wash=backdrops.paste_scalloped_mat,
        is_sewn=True,
    ),
    "layered": Technique(
        (Material.CARD,),
        cut_error=0.5,
        thickness=17,
        shadow_opacity=0.5,
        roundness=2.2,
        paste_wash=backdrops.paste_apertures,
    ),
    "mosaic": Technique((Material.CARD,), is_tiled=True),
}


def build_window(config: StyleConfig) -> FloatArray:
    """Outline of a picture that is not a cut-out. It is smaller where a backdrop should show."""
    if config.background not in BACKDROPS:
        return build_rectangle(CARD_CENTER, *(CARD_CENTER - MARGIN))
    exponent = 7 / TECHNIQUES[config.technique].roundness ** 1.2
    return build_ellipse(CARD_CENTER, 440, 570, exponent=exponent)


def get_framing(config: StyleConfig) -> Framing:
    if config.background in PHOTO_BACKGROUNDS:
        return Framing()
    return Framing(CUT_OUT_BOX, scene_box=frame_window(build_window(config)))


def create_illustration(scene: Scene, config: StyleConfig, technique: Technique) -> Illustration:
    """Crop before the regions are traced, so that pieces end in whole edges of their own."""
    if not shows_surroundings(scene, config):
        return crop_to_cutout(scene, config, technique.roundness)
    return crop_to_window(
        scene, config, rasterize_mask([build_window(config)]), technique.roundness
    )


def paste_backdrop(board: Board, illustration: Illustration, technique: Technique) -> None:
    material = technique.materials[0]
    if illustration.config.background is Background.WASH:
        technique.paste_wash(board, illustration, material)
        return
    for shape in build_backdrop(illustration.scene, illustration.config):
        board.paste_torn(
            Piece(shape.points, 1 - (1 - shape.color) * shape.opacity**0.5, material), 0.5
        )


def paste_picture(board: Board, illustration: Illustration, technique: Technique) -> None:
    if technique.is_tiled:
        paste_mosaic(board.canvas, illustration)
        return
    # Pieces stray from their regions; flat color below keeps the backdrop out of the gaps.
    interior = sharpen_mask(grow_mask(illustration.area, -2 - round(technique.cut_error / 2)))
    blend_layer(board.canvas, illustration.flat_colors, interior)
    regions = match_stock(illustration, technique.stock)
    paste_regions(
        board, illustration, regions, technique.materials, has_strips=technique.has_strips
    )


def draw_lines(canvas: FloatArray, illustration: Illustration) -> None:
    """Thin slivers for what pieces cannot show, such as fingers and folds."""
    weight = illustration.config.line_weight
    if weight == 0:
        return
    lines = illustration.extract_lines(3500 * weight, smoothing=7)
    if weight <= 1:  # Above 1, the user asked for outlines.
        lines = [line for line in lines if not line.is_outline]
    pen, rng = Pen(4.2 * weight, taper=0.9), illustration.create_rng("lines")
    paint_tinted_lines(canvas, lines, pen, rng, depth=float(np.clip(0.42 * weight, 0.3, 0.9)))


def render(scene: Scene, config: StyleConfig) -> FloatArray:
    technique = TECHNIQUES[config.technique]
    illustration = create_illustration(scene, config, technique)
    canvas, rng = create_paper(config.paper), illustration.create_rng("pieces")
    board = Board(canvas, rng, technique.cut_error, technique.core_width)
    paste_backdrop(board, illustration, technique)
    paste_picture(board, illustration, technique)
    draw_lines(canvas, illustration)
    for shape in build_decorations(illustration.scene, config, count=7, max_radius=80):
        board.paste(Piece(shape.points, shape.color, technique.materials[0]))
    shade_stack(
        canvas, board.levels, thickness=technique.thickness, opacity=technique.shadow_opacity
    )
    if technique.is_sewn:
        sew_pieces(board, np.maximum(scene.skin_mask, scene.focus), width=5.6)
    paint_shapes(canvas, illustration.build_features())
    apply_grain(canvas, 0.012)
    return canvas
