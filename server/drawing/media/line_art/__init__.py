"""Line art: traced lines redrawn with a pen, a brush, a pencil or chalk, over color or tone."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from functools import partial

import numpy as np

from drawing.backgrounds import PHOTO_BACKGROUNDS
from drawing.color_reduction import measure_luma
from drawing.config import StyleConfig
from drawing.decorations import build_decorations, outline_shapes
from drawing.face_features import FEATURE_INK
from drawing.fields import FloatArray, blur_field, parse_color, smoothstep
from drawing.geometry import CARD_CENTER, Shape, build_rectangle
from drawing.illustration import Illustration, complete_cutout, frame_window
from drawing.illustration.marks import build_line_strokes, convert_to_single_ink
from drawing.lines import split_into_strokes
from drawing.media.line_art import colors, shading
from drawing.media.line_art.continuous_line import join_lines
from drawing.options import SINGLE_COLOR_PALETTES, Palette
from drawing.paper import apply_grain, create_paper, get_paper_color, get_tooth
from drawing.pen import Pen
from drawing.raster import (
    blend_layer,
    grow_mask,
    paint_polygons,
    paint_shapes,
    rasterize_mask,
    sharpen_mask,
)
from drawing.scene import Framing, Scene

MIN_LINE_WEIGHT = 0.4
CUT_OUT_BOX = (550, 735, 950, 1130)
PANEL_BOX = (550, 770, 860, 1080)
PRIMED_SHEET = build_rectangle(CARD_CENTER, 515, 665)
LIGHT_PRIMER, DARK_PRIMER = parse_color("f7f2e6"), parse_color("25302d")
# Difference in luma below which ink does not show on the paper.
MIN_INK_CONTRAST = 0.52
# Multiplier of a single ink's RGB where its layers overlap. One layer is lighter than dark skin.
LAYERED_INK_SHADE = 0.5


@dataclass(frozen=True)
class Technique:
    pen: Pen
    ink: str
    palette: Palette = Palette.NATURAL
    """The palette that ink stands for. Under any other, the ink takes that palette's hue."""
    line_length: float = 14000
    """Pixels of interior lines for a simple subject."""
    stroke_length: float | None = 340
    """Longest stroke before the pen lifts; None joins the lines into a continuous one."""
    is_sketched: bool = False
    """Whether each line is drawn lightly twice."""
    paint_color: Callable[[FloatArray, Illustration], None] | None = None
    """None makes a drawing in the ink alone, tinted only under another palette."""
    shade: Callable[[Illustration], FloatArray] | None = None
    apply_texture: Callable[[FloatArray], FloatArray] = shading.apply_wet_texture
    grain: float = 0.0
    """How much the paper's tooth breaks up the features and the doodles."""
    panel: FloatArray | None = None
    """An outline that the picture fills to its edge."""


TECHNIQUES = {
    "fineliner": Technique(
        Pen(4.3, taper=0.45, wobble=1.0, overshoot=6),
        ink="3b2f2c",
        paint_color=colors.paint_marker,
        shade=shading.shade_with_pen,
    ),
    "brush": Technique(
        Pen(6.8, taper=0.9, wobble=0.6, overshoot=6),
        ink="201e28",
        line_length=11000,
        paint_color=colors.paint_marker,
        shade=shading.shade_with_brush,
    ),
    "graphite": Technique(
        Pen(3.3, taper=0.7, wobble=1.2, overshoot=10),
        ink="2c2b30",
        palette=Palette.MONOCHROME,
        line_length=20000,
        stroke_length=160,
        is_sketched=True,
        shade=shading.shade_with_graphite,
        apply_texture=shading.apply_dry_texture,
        grain=0.14,
    ),
    "stipple": Technique(
        Pen(4.4, taper=0.5, wobble=0.5),
        ink="141416",
        palette=Palette.MONOCHROME,
        line_length=13000,
        shade=shading.shade_with_dots,
        apply_texture=partial(smoothstep, 0.1, 0.9),
    ),
    "ballpoint": Technique(
        Pen(2.9, taper=0.4, wobble=1.5, overshoot=14),
        ink="1d349c",
        palette=Palette.OCEAN,
        line_length=18000,
        stroke_length=230,
        is_sketched=True,
        shade=shading.shade_with_ballpoint,
        apply_texture=shading.apply_ballpoint_texture,
        grain=0.06,
    ),
    "chalk": Technique(
        Pen(5.6, taper=0.5, wobble=1.3, overshoot=8),
        ink="f8f6ee",
        line_length=11000,
        stroke_length=240,
        paint_color=colors.paint_chalk,
        apply_texture=lambda coverage: shading.apply_dry_texture(0.8 * coverage),
        grain=0.2,
    ),
    "comic": Technique(
        Pen(7.5, taper=0.65),
        ink="18161f",
        line_length=10000,
        stroke_length=900,
        paint_color=colors.paint_comic_colors,
        panel=colors.COMIC_PANEL,
    ),
    "continuous": Technique(
        Pen(3.8, taper=0.3, wobble=1.4, overshoot=14),
        ink="2e2624",
        line_length=7500,
        stroke_length=None,
        paint_color=colors.paint_color_shapes,
    ),
}


def get_framing(config: StyleConfig) -> Framing:
    if config.background in PHOTO_BACKGROUNDS:
        return Framing()
    if TECHNIQUES[config.technique].panel is None:
        return Framing(CUT_OUT_BOX)
    return Framing(PANEL_BOX, aligns_cut_edge=True, scene_box=frame_window(colors.COMIC_PANEL))


def prepare_paper(
    illustration: Illustration, technique: Technique, ink: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the canvas and its color under the drawing, primed if ink would not show on it."""
    paper = illustration.config.paper
    canvas, ground = create_paper(paper), get_paper_color(paper)
    if abs(measure_luma(ground) - measure_luma(ink)) > MIN_INK_CONTRAST:
        return canvas, ground
    primer = DARK_PRIMER if measure_luma(ink) > 0.5 else LIGHT_PRIMER
    area = grow_mask(illustration.area, 12)
    if technique.paint_color is None:  # The backdrop and the doodles are in the same ink.
        area = rasterize_mask([PRIMED_SHEET])
    patch = sharpen_mask(blur_field(area, 8))
    blend_layer(canvas, primer, np.clip(patch * (0.97 + 0.03 * get_tooth()), 0, 1))
    return canvas, primer


def draw_lines(
    coverage: FloatArray, illustration: Illustration, technique: Technique, pen: Pen
) -> None:
    rng = illustration.create_rng("lines")
    if technique.stroke_length is None:
        lines = join_lines(
            illustration.extract_lines(technique.line_length, 9), illustration.scene.face_mask
        )
        paint_polygons(coverage, build_line_strokes(lines, pen, rng), 1)
        return
    lines = illustration.extract_lines(technique.line_length)
    strokes = build_line_strokes(split_into_strokes(lines, technique.stroke_length, rng), pen, rng)
    paint_polygons(coverage, strokes, 1, 0.85 if technique.is_sketched else 1)
    if technique.is_sketched:
        main_lines = [line for line in lines if line.weight > 0.8]
        loose_pen = Pen(0.7 * pen.width, pen.taper, 2.2 * pen.wobble, 2 * pen.overshoot)
        repeated = split_into_strokes(main_lines, technique.stroke_length, rng)
        paint_polygons(coverage, build_line_strokes(repeated, loose_pen, rng), 1, 0.5)


def draw_details(canvas: FloatArray, shapes: list[Shape], grain: float) -> None:
    if not grain:
        paint_shapes(canvas, shapes)
        return
    layer = canvas.copy()
    paint_shapes(layer, shapes)
    blend_layer(canvas, layer, np.clip(1 - grain + grain * get_tooth(), 0, 1))


def render(scene: Scene, config: StyleConfig) -> FloatArray:
    technique = TECHNIQUES[config.technique]
    window = None if technique.panel is None else rasterize_mask([technique.panel])
    scene = complete_cutout(scene, config)
    illustration = Illustration(scene, config, window)
    ink = illustration.choose_ink(technique.ink, technique.palette)
    line_weight = max(illustration.line_weight, MIN_LINE_WEIGHT)
    pen = replace(technique.pen, width=technique.pen.width * line_weight)
    canvas, ground = prepare_paper(illustration, technique, ink)
    if technique.paint_color:
        technique.paint_color(canvas, illustration)
    elif config.palette not in (technique.palette, *SINGLE_COLOR_PALETTES):
        colors.paint_tint(canvas, illustration)
    coverage = technique.shade(illustration) if technique.shade else np.zeros_like(canvas[..., 0])
    draw_lines(coverage, illustration, technique, pen)
    blend_layer(canvas, ink, technique.apply_texture(coverage))
    layered_ink = LAYERED_INK_SHADE * ink
    if scene.people and not technique.paint_color:
        blend_layer(canvas, layered_ink, 0.7 * smoothstep(0.7, 1.05, coverage))

    doodle_pen, rng = Pen(0.75 * pen.width, taper=0.15), illustration.create_rng("doodles")
    features = illustration.build_features(np.minimum(ink, FEATURE_INK), line_weight**0.4)
    doodles = outline_shapes(build_decorations(scene, config, max_radius=54), doodle_pen, ink, rng)
    if not technique.paint_color:
        features = convert_to_single_ink(features, layered_ink if scene.people else ink, ground)
        doodles = convert_to_single_ink(doodles, ink, ground)
    draw_details(canvas, features + doodles, technique.grain)
    apply_grain(canvas, 0.01)
    return canvas
