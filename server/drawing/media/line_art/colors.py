"""The color under the lines: marker, comic print, chalk or a few abstract shapes."""

import cv2
import numpy as np

from drawing.backgrounds import BACKDROPS, build_backdrop, has_own_colors
from drawing.color_reduction import measure_luma, mix_colors
from drawing.face_features import FEATURE_INK
from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    FloatArray,
    blend_fields,
    blur_field,
    convert_to_lab,
    convert_to_rgb,
    parse_color,
    resize_field,
    scale_channels,
    smoothstep,
)
from drawing.geometry import (
    CARD_CENTER,
    Shape,
    build_ellipse,
    build_rectangle,
    perturb_path,
    resample_path,
    smooth_path,
)
from drawing.hatching import trace_hatching
from drawing.illustration import Illustration
from drawing.illustration.marks import HALFTONE_PERIOD, compute_halftone, paint_hair_strands
from drawing.noise import get_noise
from drawing.options import Background
from drawing.paper import get_paper_color, get_tooth
from drawing.pen import Pen, build_marks, build_outline
from drawing.raster import (
    blend_layer,
    grow_mask,
    paint_polygons,
    paint_shapes,
    rasterize_mask,
    rasterize_polygons,
    shift_field,
)
from drawing.regions import Kind, rasterize_regions

MARKER_OFFSET, SHAPE_OFFSET = (5, 3), (9, 6)
MARKER_OPACITIES = {Kind.BACKGROUND: 0.8, Kind.SUBJECT: 0.8, Kind.HAIR: 0.92}
MAX_SURROUNDINGS_DENSITY, MAX_SCENE_DENSITY = 0.2, 0.7
MARKER_GROUND = parse_color("fdfbf4")
# Affine map of Lab: chalk is never dark, and its hues are clear.
CHALK_TRANSFORM = np.array([[0.5, 0, 0, 48], [0, 1.45, 0, 0], [0, 0, 1.45, 0]])
TINT_TRANSFORM = np.array([[0.22, 0, 0, 77], [0, 0.9, 0, 0], [0, 0, 0.9, 0]])
SHAPE_OPACITIES = {Kind.BACKGROUND: 0.7, Kind.SUBJECT: 0.42, Kind.HAIR: 0.85}
SMALL_SHADOW_GAIN = 12
COMIC_PANEL = build_rectangle(CARD_CENTER, 515, 665)
ABSTRACT_SHAPES = (
    ((730, 420), 270, 280, 2.0),
    ((300, 930), 230, 330, 2.4),
    ((850, 1090), 150, 140, 2.0),
)


def compute_marker_opacity(illustration: Illustration) -> FloatArray:
    """Lower on dark surroundings, which would otherwise drown the lines."""
    max_density = MAX_SURROUNDINGS_DENSITY if illustration.scene.has_subject else MAX_SCENE_DENSITY
    values = []
    for region in illustration.regions:
        opacity = MARKER_OPACITIES.get(region.kind, 1.0)
        if region.kind is Kind.BACKGROUND:
            opacity = min(opacity, max_density / (1.01 - float(measure_luma(region.color))))
        values.append(opacity)
    opacities = rasterize_regions(illustration.regions, values, fill=0.5)
    return np.maximum(opacities, illustration.possible_skin)


def paint_backdrop(canvas: FloatArray, illustration: Illustration, own_color: str) -> None:
    color = illustration.choose_colors(own_color)[0]
    paint_shapes(canvas, build_backdrop(illustration.scene, illustration.config, color))


def paint_marker(canvas: FloatArray, illustration: Illustration) -> None:
    """Streaky transparent color that is slightly out of register with the lines."""
    scene, alpha = illustration.scene, illustration.loose_alpha
    paint_backdrop(canvas, illustration, "8ecbc8")
    # Ruled paper stays faintly visible through the surroundings, but not through the subject.
    cover = np.maximum(scene.subject, scene.skin_mask) * 0.35 + 0.65
    blend_layer(canvas, MARKER_GROUND, alpha * resize_field(cover, FULL_SIZE))
    streaks = 0.028 * get_noise(160, 12, variant=6) + 0.025 * get_tooth()
    streaks *= resize_field(1 - 0.75 * scene.skin_mask, FULL_SIZE)
    opacity = resize_field(compute_marker_opacity(illustration), FULL_SIZE) * (1 + streaks) * alpha
    canvas *= 1 - shift_field(scale_channels(1 - illustration.flat_colors, opacity), *MARKER_OFFSET)


def paint_comic_backdrop(canvas: FloatArray, illustration: Illustration) -> None:
    """The backdrop on a tinted panel, with halftone dots that grow away from the subject."""
    ground, dots = illustration.choose_colors("ffd938 f2572d")
    paint_polygons(canvas, [build_rectangle(CARD_CENTER, *CARD_CENTER)], ground, 0.85)
    paint_backdrop(canvas, illustration, "ff9f2e")
    distance = cv2.distanceTransform((illustration.area < 0.5).view(np.uint8), cv2.DIST_L2, 3)
    tone = 0.42 * smoothstep(0, 190, blur_field(np.minimum(distance, 190), 8))
    blend_layer(canvas, dots, 0.8 * compute_halftone(resize_field(tone, FULL_SIZE)))


def paint_comic_panel(canvas: FloatArray, illustration: Illustration) -> None:
    paper = canvas.copy()
    paint_comic_backdrop(canvas, illustration)
    blend_layer(canvas, paper, 1 - rasterize_polygons([COMIC_PANEL]))


def compute_comic_dots(illustration: Illustration) -> FloatArray:
    """Coverage of the shading. At high detail the screen is finer and follows small shadows."""
    scale, lightness = min(illustration.mark_scale, 1), illustration.scene.lab[..., 0]
    shadows = (blur_field(lightness, 6) - lightness) / 100 * illustration.area
    tone = 0.55 * smoothstep(0.08, 0.8, illustration.darkness) * scale**1.5
    tone += SMALL_SHADOW_GAIN * (1 - scale) * shadows
    tone = resize_field(tone * illustration.shadable_area, FULL_SIZE)
    return compute_halftone(tone, HALFTONE_PERIOD * scale**2.5)


def paint_comic_colors(canvas: FloatArray, illustration: Illustration) -> None:
    """Solid flat color, shaded with a dot screen."""
    if illustration.config.background in BACKDROPS:
        paint_comic_panel(canvas, illustration)
    blend_layer(canvas, illustration.flat_colors, illustration.alpha)
    paint_hair_strands(canvas, illustration, width=9)
    blend_layer(canvas, canvas * (0.3 + 0.4 * canvas), compute_comic_dots(illustration))
    border = build_outline(COMIC_PANEL, Pen(10, taper=0), illustration.create_rng("panel"))
    paint_polygons(canvas, border, FEATURE_INK)


def compute_chalk_pressure(illustration: Illustration, luma: FloatArray) -> FloatArray:
    """Firm on light colors and on skin. The board shows through the darks and the backdrop."""
    scene, shapes = illustration.scene, build_backdrop(illustration.scene, illustration.config)
    emphasis = 0.5 + 0.5 * scene.subject if scene.has_subject else 0.6
    pressure = (
        (0.28 + 0.72 * luma) * emphasis * (1 - 0.6 * illustration.fading) * illustration.strength
    )
    pressure = np.maximum(
        np.minimum(pressure, 0.92), 0.9 * illustration.possible_skin + 0.35 * scene.skin_mask
    )
    backdrop = 0.36 * rasterize_mask(
        [shape.points for shape in shapes], [shape.opacity for shape in shapes]
    )
    if not has_own_colors(illustration.config):  # The requested color is rubbed over the board.
        backdrop = np.maximum(backdrop, 0.17)
    return blend_fields(backdrop, pressure, illustration.area)


def paint_chalk(canvas: FloatArray, illustration: Illustration) -> None:
    """Pale, bright sticks rubbed diagonally over the board."""
    rng, small = illustration.create_rng("chalk"), resize_field(illustration.flat_colors, HALF_SIZE)
    pressure = compute_chalk_pressure(illustration, cv2.cvtColor(small, cv2.COLOR_RGB2GRAY))
    sticks = convert_to_rgb(cv2.transform(convert_to_lab(small), CHALK_TRANSFORM))
    colors = blend_fields(sticks, small, illustration.possible_skin)
    blend_layer(
        colors, illustration.choose_colors("8fc9dc")[0], 1 - grow_mask(illustration.area, 1)
    )
    spacing = 14 * illustration.mark_scale
    paths = trace_hatching(pressure > 0.05, rng, angle=-0.9, spacing=spacing, length=150)
    strokes = rasterize_polygons(build_marks(paths, 11, taper=0.5), rng.uniform(0.5, 1, len(paths)))
    contact = resize_field(pressure, FULL_SIZE) * (0.74 + 0.45 * strokes)
    contact *= 1 - illustration.alpha + illustration.loose_alpha
    coverage = np.clip(contact * (1 + 0.42 * get_tooth() * (1.15 - contact)), 0, 1)
    blend_layer(canvas, resize_field(colors, FULL_SIZE), coverage)


def build_abstract_shapes(illustration: Illustration) -> list[Shape]:
    rng = illustration.create_rng("backdrop")
    colors = illustration.choose_colors("e9b384 a9bba0 d4876a")
    shapes = []
    for (center, radius_x, radius_y, exponent), color in zip(ABSTRACT_SHAPES, colors, strict=True):
        outline = build_ellipse(
            rng.normal(center, 20), radius_x, radius_y, angle=rng.normal(0, 0.3), exponent=exponent
        )
        outline = resample_path(outline, 8, is_closed=True)
        shapes.append(Shape(perturb_path(outline, rng, amplitude=11, wavelength=40), color))
    return shapes


def paint_color_shapes(canvas: FloatArray, illustration: Illustration) -> None:
    """A few rounded areas of color that only loosely follow the subject."""
    if illustration.config.background is Background.WASH:
        paint_shapes(canvas, build_abstract_shapes(illustration))
    else:
        paint_backdrop(canvas, illustration, "e9c9a8")
    paper = np.maximum(get_paper_color(illustration.config.paper), 0.82)
    layer = np.empty_like(canvas)
    layer[:] = paper
    for region in illustration.regions:
        opacity = 1 if illustration.may_be_skin(region) else SHAPE_OPACITIES[region.kind]
        points = region.points if region.is_skin else smooth_path(region.points, 16, is_closed=True)
        paint_polygons(layer, [points], mix_colors(paper, region.color, opacity))
    blend_layer(
        canvas,
        shift_field(layer, *SHAPE_OFFSET),
        0.97 * shift_field(illustration.alpha, *SHAPE_OFFSET),
    )


def paint_tint(canvas: FloatArray, illustration: Illustration) -> None:
    """A pale wash of the photo's hues, for a one-ink technique that was asked for colors."""
    lab = convert_to_lab(resize_field(illustration.flat_colors, HALF_SIZE))
    tint = resize_field(
        convert_to_rgb(cv2.transform(blur_field(lab, 2), TINT_TRANSFORM)), FULL_SIZE
    )
    blend_layer(canvas, canvas * tint, illustration.loose_alpha)
