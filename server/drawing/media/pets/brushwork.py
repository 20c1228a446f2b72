"""Painted coats: gouache, oil and ink wash."""

import cv2
import numpy as np

from drawing.color_reduction import find_nearest_colors, fit_palette, mix_colors
from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    FloatArray,
    blend_fields,
    blur_field,
    blur_masked,
    convert_to_rgb,
    parse_colors,
    resize_field,
    sample_field,
    smoothstep,
)
from drawing.flow import compute_flow, sample_seeds
from drawing.illustration.marks import build_line_strokes, convert_to_single_ink, paint_tinted_lines
from drawing.illustration.materials import Material, Piece, paste_piece
from drawing.illustration.relief import emboss_surface
from drawing.lines import clip_lines, split_into_strokes
from drawing.media.pets.portrait import Portrait
from drawing.noise import get_noise
from drawing.options import Palette
from drawing.paper import get_tooth, is_toned_paper
from drawing.pen import Pen, build_marks
from drawing.raster import (
    blend_layer,
    grow_mask,
    paint_polygons,
    paint_shapes,
    rasterize_polygons,
    sharpen_mask,
)

# Relative width, blur of the reference, relative length and density away from the face.
BRUSH_PASSES = ((1.7, 6.0, 3.7, 1), (0.95, 2.6, 3.7, 1), (0.42, 1.1, 6.0, 0.25))
PALETTE_PULL = 0.85
# Pairs of the lightness below which a wash is laid and its opacity.
INK_WASHES = ((0.8, 0.16), (0.58, 0.28), (0.38, 0.5), (0.22, 0.7))
RICE_PAPER, UMBER = parse_colors("f7f0de 29170f")
Marks = tuple[FloatArray, FloatArray]


def build_coat(
    portrait: Portrait, *, brush_width: float, color_count: int, taper: float
) -> list[Marks]:
    """Polygons and colors of coarse-to-fine brush passes (Hertzmann 1998) in a small palette."""
    rng, coat = portrait.illustration.create_rng("coat"), portrait.coat
    palette = fit_palette(
        portrait.lab[coat >= coat.max() / 2], round(color_count * (2 - portrait.furriness))
    )
    tangents, near_face = (
        portrait.compute_fur_tangents(5, 0.25),
        blur_field(portrait.detail, 12),
    )
    edge_distance = 6 + 2 * cv2.distanceTransform((coat > 0.5).view(np.uint8), cv2.DIST_L2, 3)
    passes, painted = [], np.full_like(portrait.lab, 1000)
    for width_ratio, sigma, length_ratio, body_density in BRUSH_PASSES:
        width = brush_width * width_ratio * portrait.mark_scale
        reference = blur_masked(portrait.lab, coat, sigma * portrait.mark_scale)
        error = cv2.transform(cv2.absdiff(reference, painted), np.ones((1, 3)))
        density = coat * (smoothstep(1, 11, error) + 0.08) * (body_density + near_face)
        seeds, painted = sample_seeds(density, max(0.72 * width, 8), rng), reference
        widths = (
            width * rng.uniform(0.65, 1.25, len(seeds)) * (1 - 0.6 * sample_field(near_face, seeds))
        )
        widths *= np.clip(sample_field(edge_distance, seeds) / (1.6 * width), 0.3, 1)
        colors = sample_field(reference, seeds) + rng.normal(0, (2.6, 0.6, 1.2), (len(seeds), 3))
        colors = mix_colors(colors, palette[find_nearest_colors(colors, palette)], PALETTE_PULL)
        paths = portrait.trace_fur(tangents, seeds, widths * length_ratio, rng)
        colors += rng.normal(0, (1.3, 0.7, 1.4), colors.shape)
        passes.append((build_marks(paths, widths, taper=taper), convert_to_rgb(colors)))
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
    """Groups of three lighter or darker dashes: the drawn symbol for fur."""
    scene, rng = portrait.scene, portrait.illustration.create_rng("dashes")
    body = grow_mask(portrait.coat * scene.subject, -6) * smoothstep(
        0.25, 0.05, blur_field(scene.focus, 10)
    )
    centers = sample_seeds(
        0.75 * portrait.illustration.liveliness**2 * body * (not scene.people) * portrait.furriness,
        12.5 * width,
        rng,
    )
    tangents, colors = portrait.compute_fur_tangents(14, 0.9), sample_field(portrait.lab, centers)
    is_lighter = rng.random(len(centers)) > smoothstep(35, 88, colors[:, 0])
    colors = np.repeat(colors + np.where(is_lighter[:, None], (15, -1, 2), (-12, 3, 5)), 3, 0)
    across = (
        sample_field(tangents, centers)[:, None, ::-1] * (1, -1) * np.array([[-2.2], [0], [2.2]])
    )
    seeds = (centers[:, None] + across * width).reshape(-1, 2)
    paths = portrait.trace_fur(tangents, seeds, rng.uniform(5, 8, len(seeds)) * width, rng)
    return build_marks(paths, width), convert_to_rgb(colors)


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
    relief = (
        0.2
        * portrait.illustration.liveliness
        * (1 - np.maximum(scene.skin_mask, 0.75 * scene.focus))
    )
    emboss_surface(canvas, blur_field(height, 1.2) * resize_field(relief, FULL_SIZE))
    falloff = smoothstep(0.45, 1.0, np.linspace(0, 1, HALF_SIZE[1], dtype=np.float32))[:, None]
    shadow = 0.5 * falloff * (1 - portrait.illustration.possible_skin)
    blend_layer(canvas, UMBER, resize_field(shadow, FULL_SIZE))
    blend_layer(
        canvas, ground, 1 - resize_field(blur_field(grow_mask(portrait.area, 2), 1.5), FULL_SIZE)
    )


def lay_ink_washes(portrait: Portrait) -> FloatArray:
    """Coverage of four bleeding washes. On faces they follow the tones instead of brush marks."""
    illustration, scene, rng = (
        portrait.illustration,
        portrait.scene,
        portrait.illustration.create_rng("washes"),
    )
    tangents, near_face = portrait.compute_fur_tangents(8, 0.4), blur_field(scene.focus, 8)
    lightness = blur_masked(portrait.lightness, portrait.area, 1.6)
    is_exact = np.maximum(scene.focus, 0.7 * (1 - portrait.furriness)) * portrait.coat
    transmission = np.ones(HALF_SIZE[::-1], np.float32)
    for index, (threshold, opacity) in enumerate(INK_WASHES):
        width = (46 - 9 * index) * portrait.mark_scale
        seeds = sample_seeds(
            grow_mask(portrait.coat, -5) * (lightness < threshold), 0.75 * width, rng
        )
        widths = (
            width * rng.uniform(0.6, 1.2, len(seeds)) * (1 - 0.7 * sample_field(near_face, seeds))
        )
        marks = build_marks(portrait.trace_fur(tangents, seeds, 3.2 * widths, rng), widths)
        wash = rasterize_polygons(marks, rng.uniform(0.55, 1, len(seeds)), size=HALF_SIZE)
        wash += is_exact * ((lightness < threshold) - wash)
        bleed = blur_field(wash, (4.5 - index) * portrait.mark_scale)
        # Pigment collects at the edge of a wash as it dries.
        density = 0.6 * wash + 0.45 * bleed + 0.7 * np.maximum(wash - bleed, 0)
        transmission *= 1 - np.minimum(opacity * illustration.strength**0.7 * density, 1)
    coverage = (1 - transmission) * blur_field(grow_mask(portrait.area, 5), 4)
    return (
        blend_fields(coverage, illustration.darkness, scene.skin_mask) if scene.people else coverage
    )


def paint_ink_wash(canvas: FloatArray, portrait: Portrait) -> None:
    """Sumi-e: washes of thinned ink and a few dry, swelling strokes."""
    illustration, scene = portrait.illustration, portrait.scene
    rng, ink = illustration.create_rng("lines"), illustration.choose_ink("1b1a1f", Palette.MUTED)
    if scene.has_subject or is_toned_paper(illustration.config.paper):
        blend_layer(canvas, RICE_PAPER, resize_field(blur_field(portrait.area, 2), FULL_SIZE))
    coverage = resize_field(lay_ink_washes(portrait), FULL_SIZE)
    blend_layer(canvas, ink, np.clip(coverage * (1 + 0.07 * get_tooth()), 0, 1))
    lines = split_into_strokes(illustration.extract_lines(2200, smoothing=9), 300, rng)
    pen, near_face = (
        Pen(8.5 * illustration.line_weight, taper=0.95, wobble=1.2),
        grow_mask(scene.face_mask, 6),
    )
    strokes = build_line_strokes(
        clip_lines(lines, 1 - np.maximum(scene.focus, near_face)), pen, rng
    )
    strokes += build_line_strokes(clip_lines(lines, near_face), Pen(0.45 * pen.width), rng)
    dryness = smoothstep(-2.4, -0.6, get_tooth() + 0.7 * get_noise(24, variant=4))
    blend_layer(canvas, ink, 0.92 * rasterize_polygons(strokes) * dryness)
    paint_shapes(canvas, convert_to_single_ink(illustration.build_features(), ink, RICE_PAPER))
