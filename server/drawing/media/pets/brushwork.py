"""Painted coats: gouache and oil."""

from dataclasses import dataclass

import cv2
import numpy as np

from drawing.color_reduction import find_nearest_colors, fit_palette, mix_colors
from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    FloatArray,
    blur_field,
    blur_masked,
    convert_to_rgb,
    parse_color,
    resize_field,
    sample_field,
    smoothstep,
)
from drawing.flow import compute_flow, sample_seeds
from drawing.illustration.marks import paint_tinted_lines
from drawing.illustration.materials import Material, Piece, paste_piece
from drawing.illustration.relief import emboss_surface
from drawing.lines import clip_lines, split_into_strokes
from drawing.media.pets.portrait import Portrait
from drawing.pen import Pen, build_marks
from drawing.raster import (
    blend_layer,
    grow_mask,
    paint_polygons,
    paint_shapes,
    sharpen_mask,
)

PALETTE_PULL = 0.85
MIN_MARK_SPACING = 8
# Standard deviations in Lab, before and after a stroke's color is matched to the palette.
SAMPLING_ERROR, MIXING_ERROR = (2.6, 0.6, 1.2), (1.3, 0.7, 1.4)
LIGHT_DASH_SHIFT, DARK_DASH_SHIFT = (15, -1, 2), (-12, 3, 5)
DASH_OFFSETS = np.array([[-2.2], [0], [2.2]])
UMBER = parse_color("29170f")
Marks = tuple[FloatArray, FloatArray]


@dataclass(frozen=True)
class BrushPass:
    width_ratio: float
    length_ratio: float
    blur: float
    body_density: float
    """Share of the marks that are kept away from the face."""


BRUSH_PASSES = (
    BrushPass(width_ratio=1.7, length_ratio=3.7, blur=6.0, body_density=1),
    BrushPass(width_ratio=0.95, length_ratio=3.7, blur=2.6, body_density=1),
    BrushPass(width_ratio=0.42, length_ratio=6.0, blur=1.1, body_density=0.25),
)


def mix_paint(lab: FloatArray, palette: FloatArray, rng: np.random.Generator) -> FloatArray:
    """RGB for each of the (n, 3) colors, mixed imprecisely from palette."""
    lab = lab + rng.normal(0, SAMPLING_ERROR, lab.shape)
    mixed = mix_colors(lab, palette[find_nearest_colors(lab, palette)], PALETTE_PULL)
    return convert_to_rgb(mixed + rng.normal(0, MIXING_ERROR, lab.shape))


def build_coat(
    portrait: Portrait, *, brush_width: float, color_count: int, taper: float
) -> list[Marks]:
    """Polygons and colors of coarse-to-fine brush passes (Hertzmann 1998) in a small palette."""
    rng, coat = portrait.illustration.create_rng("coat"), portrait.coat
    color_count = round(color_count * (2 - portrait.furriness))
    palette = fit_palette(portrait.lab[coat >= coat.max() / 2], color_count)
    tangents = portrait.compute_fur_tangents(sigma=5, prior_weight=0.25)
    near_face = blur_field(portrait.detail, sigma=12)
    edge_distance = 6 + 2 * cv2.distanceTransform((coat > 0.5).view(np.uint8), cv2.DIST_L2, 3)
    passes, painted = [], np.full_like(portrait.lab, 1000)
    for brush in BRUSH_PASSES:
        width = brush_width * brush.width_ratio * portrait.mark_scale
        reference = blur_masked(portrait.lab, coat, brush.blur * portrait.mark_scale)
        error, painted = cv2.transform(cv2.absdiff(reference, painted), np.ones((1, 3))), reference
        density = coat * (smoothstep(1, 11, error) + 0.08) * (brush.body_density + near_face)
        seeds = sample_seeds(density, max(0.72 * width, MIN_MARK_SPACING), rng)
        sizes = (1 - 0.6 * near_face) * np.clip(edge_distance / (1.6 * width), 0.3, 1)
        widths = width * rng.uniform(0.65, 1.25, len(seeds)) * sample_field(sizes, seeds)
        paths = portrait.trace_fur(tangents, seeds, widths * brush.length_ratio, rng)
        colors = mix_paint(sample_field(reference, seeds), palette, rng)
        passes.append((build_marks(paths, widths, taper=taper), colors))
    return [*passes, build_face_marks(portrait, rng)]


def build_face_marks(portrait: Portrait, rng: np.random.Generator) -> Marks:
    """Very fine strokes in unmixed colors, only where the portrait needs detail."""
    seeds = sample_seeds(portrait.coat * portrait.detail**1.5, 4.4 - portrait.furriness, rng)
    colors, widths = sample_field(portrait.lab, seeds), rng.uniform(3, 5.2, len(seeds))
    detail = portrait.lab[..., 0] - blur_field(portrait.lab[..., 0], 3)
    colors[:, 0] += 0.6 * sample_field(detail, seeds)
    paths = portrait.trace_fur(compute_flow(portrait.lab, 1.5).tangents, seeds, 2.5 * widths, rng)
    return build_marks(paths, widths), convert_to_rgb(colors)


def build_fur_dashes(portrait: Portrait, width: float) -> Marks:
    """Groups of three lighter or darker dashes on an animal's body: the drawn symbol for fur."""
    scene, rng = portrait.scene, portrait.illustration.create_rng("dashes")
    away_from_face = smoothstep(0.25, 0.05, blur_field(scene.focus, sigma=10))
    body = grow_mask(portrait.coat * scene.subject, -6) * away_from_face * (not scene.people)
    share = 0.75 * portrait.illustration.liveliness**2 * portrait.furriness
    centers = sample_seeds(share * body, 12.5 * width, rng)
    colors = sample_field(portrait.lab, centers)
    is_lighter = rng.random(len(centers)) > smoothstep(35, 88, colors[:, 0])
    colors = colors + np.where(is_lighter[:, None], LIGHT_DASH_SHIFT, DARK_DASH_SHIFT)
    tangents = portrait.compute_fur_tangents(sigma=14, prior_weight=0.9)
    normals = sample_field(tangents, centers)[:, None, ::-1] * (1, -1)
    seeds = (centers[:, None] + normals * DASH_OFFSETS * width).reshape(-1, 2)
    paths = portrait.trace_fur(tangents, seeds, rng.uniform(5, 8, len(seeds)) * width, rng)
    return build_marks(paths, width), convert_to_rgb(np.repeat(colors, len(DASH_OFFSETS), 0))


def paint_underlayer(canvas: FloatArray, portrait: Portrait) -> None:
    colors = convert_to_rgb(blur_masked(portrait.lab, grow_mask(portrait.area, -2), 4))
    blend_layer(canvas, resize_field(colors, FULL_SIZE), sharpen_mask(grow_mask(portrait.area, -1)))


def finish_painting(canvas: FloatArray, portrait: Portrait, line_width: float) -> None:
    """Skin, a broken outline in shades of the coat, and the features."""
    illustration, rng = portrait.illustration, portrait.illustration.create_rng("lines")
    for shape in portrait.build_skin():
        paste_piece(canvas, Piece(shape.points, shape.color, Material.PAINTED, 0.3), rng)
    lines = clip_lines(illustration.extract_lines(1800, smoothing=6), 1 - portrait.scene.focus)
    pen = Pen(line_width * illustration.line_weight, taper=0.9, wobble=1.4, overshoot=7)
    paint_tinted_lines(canvas, split_into_strokes(lines, 130, rng), pen, rng, depth=0.75)
    paint_shapes(canvas, illustration.build_features())


def paint_gouache(canvas: FloatArray, portrait: Portrait) -> None:
    paint_underlayer(canvas, portrait)
    passes = build_coat(portrait, brush_width=15, color_count=10, taper=0.9)
    for polygons, colors in (*passes, build_fur_dashes(portrait, width=5)):
        paint_polygons(canvas, polygons, colors)
    finish_painting(canvas, portrait, line_width=3.2)


def paint_oil(canvas: FloatArray, portrait: Portrait) -> None:
    """Blunt wet strokes that stand up from the canvas, fading into shadow toward the bottom."""
    ground, height = canvas.copy(), np.zeros_like(canvas[..., 0])
    paint_underlayer(canvas, portrait)
    rng, scene = portrait.illustration.create_rng("impasto"), portrait.scene
    for polygons, colors in build_coat(portrait, brush_width=21, color_count=26, taper=0.45):
        paint_polygons(canvas, polygons, colors, 0.88)
        paint_polygons(height, polygons, rng.random(len(polygons)))
    finish_painting(canvas, portrait, line_width=2.0)
    smoothness = np.maximum(scene.skin_mask, 0.75 * scene.focus)
    relief = 0.2 * portrait.illustration.liveliness * (1 - smoothness)
    emboss_surface(canvas, blur_field(height, 1.2) * resize_field(relief, FULL_SIZE))
    falloff = smoothstep(0.45, 1.0, np.linspace(0, 1, HALF_SIZE[1], dtype=np.float32))[:, None]
    shadow = 0.5 * falloff * (1 - portrait.illustration.possible_skin)
    blend_layer(canvas, UMBER, resize_field(shadow, FULL_SIZE))
    overspill = 1 - blur_field(grow_mask(portrait.area, 2), sigma=1.5)
    blend_layer(canvas, ground, resize_field(overspill, FULL_SIZE))
