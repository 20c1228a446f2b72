"""Stickers: the subject as a die-cut sticker, a pin or a patch on a decorated backing."""

from collections.abc import Callable
from dataclasses import dataclass, replace

import numpy as np

from drawing.backgrounds import BACKDROPS, PHOTO_BACKGROUNDS, build_backdrop
from drawing.color_reduction import mix_colors
from drawing.config import StyleConfig
from drawing.decorations import build_decorations, outline_shapes
from drawing.fields import FloatArray
from drawing.geometry import CARD_CENTER, build_ellipse, build_rectangle, smooth_path
from drawing.illustration import Illustration, crop_to_cutout, crop_to_window, frame_window
from drawing.illustration.materials import Material, Piece, paste_piece
from drawing.media.stickers import artwork, borders
from drawing.media.stickers.badges import build_badge_outlines, paste_badges
from drawing.media.stickers.borders import Sticker
from drawing.options import Background
from drawing.paper import apply_grain, create_paper
from drawing.pen import Pen
from drawing.raster import blend_layer, grow_mask, paint_shapes, rasterize_mask
from drawing.scene import CardBox, Framing, Scene

MIN_TILE_BOTTOM = 1240
BACKING_CARD = smooth_path(build_rectangle(CARD_CENTER, 520, 670), 26, is_closed=True)
SURROUNDINGS_OPACITY = 0.8


@dataclass(frozen=True)
class Technique:
    draw_art: Callable[[Illustration, FloatArray], FloatArray]
    paste_sticker: Callable[[FloatArray, Sticker], None]
    ink: str
    backdrop_color: str
    backing: Material | None = None
    """What the card of Background.WASH is made of; None paints a disc."""
    subject_box: CardBox = (550, 715, 930, 1110)
    ground_tint: float = 0.0
    """How much of backdrop_color the paper takes on between the backdrop's shapes."""
    roundness: float = 1.0
    has_badges: bool = False
    has_doodle_borders: bool = True
    doodle_line_width: float = 5


TECHNIQUES = {
    "die_cut": Technique(artwork.draw_cel_art, borders.paste_vinyl, "45302c", "f7a9a4"),
    "sheet": Technique(
        artwork.draw_soft_art,
        borders.paste_vinyl,
        "6b4a42",
        "bfe3d2",
        backing=Material.CARD,
        subject_box=(520, 890, 800, 800),
        has_badges=True,
    ),
    "holographic": Technique(artwork.draw_foil_art, borders.paste_foil, "2b2547", "4a4494"),
    "puffy": Technique(
        artwork.draw_puffy_art,
        borders.paste_puffy,
        "7a5560",
        "b9a2ee",
        ground_tint=0.5,
        roundness=2.0,
    ),
    "enamel": Technique(
        artwork.draw_enamel_art,
        borders.paste_pin,
        "dcb04e",
        "1f5a52",
        backing=Material.FELT,
        subject_box=(550, 715, 840, 1020),
        roundness=1.9,
        has_doodle_borders=False,
    ),
    "embroidered": Technique(
        artwork.draw_embroidered_art,
        borders.paste_patch,
        "2f2a33",
        "41658f",
        backing=Material.DENIM,
        subject_box=(550, 710, 840, 1020),
    ),
    "pixel": Technique(
        artwork.draw_flat_art,
        borders.paste_pixels,
        "2a2440",
        "6fcdf0",
        ground_tint=0.55,
        has_doodle_borders=False,
        doodle_line_width=15,
    ),
}


def build_tile(technique: Technique) -> FloatArray:
    """Outline of the sticker that a photo without a subject becomes."""
    _, center_y, _, height = technique.subject_box
    top, bottom = center_y - height / 2, max(center_y + height / 2, MIN_TILE_BOTTOM)
    return build_ellipse((CARD_CENTER[0], (top + bottom) / 2), 440, (bottom - top) / 2, exponent=7)


def get_framing(config: StyleConfig) -> Framing:
    technique = TECHNIQUES[config.technique]
    return Framing(technique.subject_box, scene_box=frame_window(build_tile(technique)))


def cut_out_subject(scene: Scene, config: StyleConfig, technique: Technique) -> Illustration:
    if scene.has_subject:
        return crop_to_cutout(
            scene, replace(config, background=Background.PLAIN), technique.roundness
        )
    return crop_to_window(
        scene, config, rasterize_mask([build_tile(technique)]), technique.roundness
    )


def paint_backing(
    canvas: FloatArray, scene: Scene, config: StyleConfig, technique: Technique
) -> None:
    surroundings = Illustration(scene, config)
    color = surroundings.choose_colors(technique.backdrop_color)[0]
    rng = surroundings.create_rng("backing")
    if config.background in PHOTO_BACKGROUNDS:
        blend_layer(canvas, surroundings.flat_colors, SURROUNDINGS_OPACITY * surroundings.alpha)
    elif config.background is Background.WASH and technique.backing:
        paste_piece(canvas, Piece(BACKING_CARD, color, technique.backing), rng)
    elif config.background in BACKDROPS:
        canvas *= mix_colors(color, 1, 1 - technique.ground_tint)
        paint_shapes(canvas, build_backdrop(scene, config, color))


def paste_doodles(canvas: FloatArray, sticker: Sticker, technique: Technique) -> None:
    illustration = sticker.illustration
    occupied = grow_mask(illustration.area, 17)
    if technique.has_badges:
        occupied = np.maximum(occupied, grow_mask(rasterize_mask(build_badge_outlines()), 8))
    doodles = build_decorations(
        illustration.scene, illustration.config, occupied, count=9, max_radius=72
    )
    if doodles and technique.has_doodle_borders:
        borders.paste_backing(
            canvas, rasterize_mask([shape.points for shape in doodles]), 13, height=5
        )
    pen = Pen(technique.doodle_line_width * illustration.line_weight, taper=0.15)
    paint_shapes(
        canvas, outline_shapes(doodles, pen, sticker.ink, illustration.create_rng("doodles"))
    )


def render(scene: Scene, config: StyleConfig) -> FloatArray:
    technique, canvas = TECHNIQUES[config.technique], create_paper(config.paper)
    illustration = cut_out_subject(scene, config, technique)
    ink = illustration.choose_ink(technique.ink)
    sticker = Sticker(illustration, technique.draw_art(illustration, ink), ink)
    paint_backing(canvas, scene, config, technique)
    paste_doodles(canvas, sticker, technique)
    technique.paste_sticker(canvas, sticker)
    if technique.has_badges:
        paste_badges(canvas, sticker)
    apply_grain(canvas, 0.007)
    return canvas
