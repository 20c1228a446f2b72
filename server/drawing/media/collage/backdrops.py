"""What each collage technique pastes behind a cut-out subject for Background.WASH."""

import numpy as np

from drawing.backgrounds import build_wash, loosen_outline
from drawing.color_reduction import mix_colors, shade_color
from drawing.fields import FloatArray, blur_field
from drawing.geometry import (
    CARD_CENTER,
    build_ellipse,
    build_rectangle,
    build_scallop,
    perturb_path,
    resample_path,
    smooth_path,
    transform_points,
)
from drawing.illustration import Illustration
from drawing.illustration.materials import Material, Piece
from drawing.illustration.relief import build_tape
from drawing.media.collage.board import Board
from drawing.paper import get_paper_color
from drawing.pen import expand_path
from drawing.raster import rasterize_mask, trace_contours

# Center, half width, half height and angle of each sheet.
SCRAPBOOK_SHEETS = (
    ((420, 510), 340, 430, -0.1),
    ((750, 660), 290, 440, 0.08),
    ((480, 1080), 400, 240, 0.05),
)
SCRAPBOOK_MATERIALS = (Material.NEWSPRINT, Material.GINGHAM, Material.DOTS)
SCRAPBOOK_TAPES = (((170, 130), -0.6), ((940, 240), 0.65), ((870, 1290), -0.5))
COLOR_BLOCKS = (
    ((300, 360), 262, 322),
    ((815, 270), 250, 230),
    ((265, 1020), 228, 338),
    ((780, 930), 285, 430),
)
# Base, angle and scale of each frond.
FRONDS = (((215, 470), -0.25, 1.0), ((900, 420), 0.3, 0.85), ((150, 1280), 0.05, 0.8))
FROND_LOBES = ((20, 125), (110, 112), (195, 74))
APERTURE_COUNT = 5
MAX_COOL_SHARE = 0.25


def has_warm_subject(illustration: Illustration) -> bool:
    lab, area = illustration.scene.lab, illustration.area
    return bool(((lab[..., 1] + lab[..., 2] < 0) * area).sum() < MAX_COOL_SHARE * area.sum())


def paste_disc(board: Board, illustration: Illustration, material: Material) -> None:
    """One large disc in a color that contrasts with the subject's."""
    color = illustration.choose_colors("7fc8d4" if has_warm_subject(illustration) else "fbc94a")[0]
    disc = build_wash(color, board.rng)[0]
    board.paste_torn(Piece(disc.points, disc.color, material))


def paste_scrapbook_sheets(board: Board, illustration: Illustration, material: Material) -> None:
    colors = illustration.choose_colors("f3ead6 8fbfb4 eea398 e9b949 e58585 8fb4dc")
    sheets = zip(SCRAPBOOK_SHEETS, colors[:3], SCRAPBOOK_MATERIALS, strict=True)
    for (center, half_width, half_height, angle), color, sheet_material in sheets:
        outline = build_rectangle(center, half_width, half_height, angle=angle)
        board.paste_torn(Piece(outline, color, sheet_material), core_scale=1.6)
    for (center, angle), color in zip(SCRAPBOOK_TAPES, colors[3:], strict=True):
        board.paste(Piece(build_tape(center, angle), color, Material.STRIPES))


def build_frond(rng: np.random.Generator) -> FloatArray:
    """A seaweed shape with round lobes that fan out upward from the origin."""
    stem = np.linspace((0, 0), (rng.normal(0, 15), -330), 8)
    branches = [stem]
    for height, reach in FROND_LOBES:
        for side in (-1, 1):
            tip = rng.normal((side * reach, -height - 105), 10)
            branches.append(
                smooth_path(np.array([(0, -height), (tip[0] * 0.8, -height - 35), tip]), 20)
            )
    polygons = [expand_path(path, np.linspace(20, 44, len(path))) for path in branches]
    mask = blur_field(rasterize_mask([polygon + CARD_CENTER for polygon in polygons]), 3)
    outline: FloatArray = smooth_path(trace_contours(mask)[0], 4, is_closed=True) - CARD_CENTER
    return outline


def paste_color_blocks(board: Board, illustration: Illustration, material: Material) -> None:
    colors = illustration.choose_colors("1f4fb5 f7c81e ee6f9c 1f9a62 fffaf0 e23d28 1f4fb5")
    for (center, half_width, half_height), color in zip(COLOR_BLOCKS, colors[:4], strict=True):
        corners = build_rectangle(center, half_width, half_height) + board.rng.normal(0, 9, (4, 2))
        board.paste(Piece(corners, color, material))
    for (base, angle, scale), color in zip(FRONDS, np.roll(colors, -4, 0), strict=False):
        frond = transform_points(build_frond(board.rng), base, scale=scale, angle=angle)
        board.paste(Piece(frond, color, material))


def paste_scalloped_mat(board: Board, illustration: Illustration, material: Material) -> None:
    own_colors = "d9695f 8fb9a4" if has_warm_subject(illustration) else "d9695f f3d68e"
    outer_color, inner_color = illustration.choose_colors(own_colors)
    scallop = build_scallop(CARD_CENTER, 520, 660, lobe_count=22, depth=0.07)
    board.paste(Piece(scallop, outer_color, material))
    inner = loosen_outline(build_ellipse(CARD_CENTER, 440, 575), board.rng)
    board.paste(Piece(inner, inner_color, material))


def paste_apertures(board: Board, illustration: Illustration, material: Material) -> None:
    """Sheets with wavy holes of growing size, darkest at the back, as in a shadow box."""
    color = illustration.choose_colors("4fa3ad")[0]
    paper_color = get_paper_color(illustration.config.paper)
    card = build_rectangle(CARD_CENTER, 560, 710)
    board.paste(Piece(card, shade_color(color, 0.55), material))
    for depth in np.linspace(0, 1, APERTURE_COUNT):
        hole = build_ellipse(
            (550, 640 + 60 * depth), 290 + 225 * depth, 370 + 290 * depth, exponent=2 + 1.5 * depth
        )
        hole = perturb_path(
            resample_path(hole, 5, is_closed=True),
            board.rng,
            amplitude=19 - 8 * depth,
            wavelength=34,
        )
        sheet = np.vstack([card, card[:1], hole[:1], hole[::-1]])
        tint = mix_colors(shade_color(color, 0.25), 1, 0.95 * depth)
        board.paste(Piece(sheet, tint if depth < 1 else paper_color, material))
