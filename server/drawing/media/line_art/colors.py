"""The color under the lines: marker, comic print, chalk or a few abstract shapes."""

import cv2
import numpy as np

from drawing.backgrounds import build_backdrop
from drawing.color_reduction import measure_luma, mix_colors
from drawing.fields import (
    FULL_SIZE,
    FloatArray,
    blur_field,
    resize_field,
    scale_channels,
    smoothstep,
)
from drawing.geometry import Shape, build_ellipse, perturb_path, resample_path, smooth_path
from drawing.hatching import trace_hatching
from drawing.illustration import Illustration
from drawing.illustration.marks import compute_halftone, paint_hair_strands
from drawing.noise import get_noise
from drawing.options import Background
from drawing.paper import get_paper_color, get_tooth
from drawing.pen import build_marks
from drawing.raster import (
    blend_layer,
    paint_polygons,
    paint_shapes,
    rasterize_polygons,
    sharpen_mask,
    shift_field,
)
from drawing.regions import Kind, rasterize_regions

MARKER_OFFSET = (6, 4)
MARKER_OPACITIES = {Kind.BACKGROUND: 0.6, Kind.SUBJECT: 0.82, Kind.HAIR: 0.9}
ABSTRACT_SHAPES = (
    ((730, 420), 270, 280, 2.0),
    ((300, 930), 230, 330, 2.4),
    ((850, 1090), 150, 140, 2.0),
)


def find_warm_parts(illustration: Illustration) -> FloatArray:
    """Skin, and every part of a person that could be a hand or an arm. These are never paled."""
    scene = illustration.scene
    if not scene.people:
        return scene.skin_mask
    values = [
        float(region.color[0] - region.color[2] > 0.1 and region.kind is Kind.SUBJECT)
        for region in illustration.regions
    ]
    return np.maximum(rasterize_regions(illustration.regions, values), scene.skin_mask)


def compute_marker_opacity(illustration: Illustration) -> FloatArray:
    """Lower on dark surroundings, which would otherwise drown the subject's lines."""
    values = []
    for region in illustration.regions:
        opacity = MARKER_OPACITIES.get(region.kind, 1.0)
        if region.kind is Kind.BACKGROUND:
            limit = 0.22 if illustration.scene.has_subject else 0.62
            opacity = min(opacity + limit / 3, limit / (1.01 - float(measure_luma(region.color))))
        values.append(opacity)
    opacities = rasterize_regions(illustration.regions, values, fill=0.5)
    return np.maximum(opacities, find_warm_parts(illustration))


def paint_backdrop(canvas: FloatArray, illustration: Illustration, own_color: str) -> None:
    color = illustration.choose_colors(own_color)[0]
    paint_shapes(canvas, build_backdrop(illustration.scene, illustration.config, color))


def paint_marker(canvas: FloatArray, illustration: Illustration, ink: FloatArray) -> None:
    """Streaky transparent color that is slightly out of register with the lines."""
    paint_backdrop(canvas, illustration, "8ecbc8")
    figure = illustration.area * illustration.scene.subject
    blend_layer(
        canvas,
        np.maximum(get_paper_color(illustration.config.paper), 0.93),
        sharpen_mask(
            figure
            if illustration.config.background in (Background.SCENE, Background.FADED)
            else illustration.area
        ),
    )
    skin = resize_field(illustration.scene.skin_mask, FULL_SIZE)
    streaks = 0.04 * get_noise(130, 13, variant=5) + 0.025 * get_tooth()
    opacity = resize_field(compute_marker_opacity(illustration), FULL_SIZE)
    opacity *= (1 + streaks * (1 - 0.75 * skin)) * illustration.alpha
    density = scale_channels(1 - illustration.flat_colors, opacity)
    canvas *= 1 - shift_field(density, *MARKER_OFFSET)


def paint_comic_colors(canvas: FloatArray, illustration: Illustration, ink: FloatArray) -> None:
    """Solid flat color, shaded with a coarse dot screen."""
    if (
        illustration.config.background is not Background.PLAIN
        and not illustration.shows_surroundings
    ):
        ground, dots = illustration.choose_colors("ffd938 f2572d")
        canvas[:] = mix_colors(canvas, ground, 0.85)
        paint_backdrop(canvas, illustration, "ff9f2e")
        distance = cv2.distanceTransform((illustration.area < 0.5).view(np.uint8), cv2.DIST_L2, 3)
        tone = resize_field(0.42 * smoothstep(0, 190, blur_field(distance, 8)), FULL_SIZE)
        blend_layer(canvas, dots, 0.8 * compute_halftone(tone))
    else:
        paint_backdrop(canvas, illustration, "ff9f2e")
    blend_layer(canvas, illustration.flat_colors, illustration.alpha)
    paint_hair_strands(canvas, illustration, width=9)
    scene = illustration.scene
    tone = (
        0.5
        * smoothstep(0.1, 0.8, illustration.darkness)
        * (1 - scene.skin_mask)
        * (1 - scene.focus)
    )
    dots = compute_halftone(resize_field(tone * (1 - scene.hair_mask), FULL_SIZE))
    blend_layer(canvas, canvas * (0.3 + 0.4 * canvas), dots)


def paint_chalk(canvas: FloatArray, illustration: Illustration, ink: FloatArray) -> None:
    """Pale sticks rubbed diagonally over the board, which shows through in the dark parts."""
    scene, rng = illustration.scene, illustration.create_rng("chalk")
    colors = illustration.flat_colors.copy()
    backdrop = build_backdrop(scene, illustration.config)
    backdrop_color = illustration.choose_colors("8fc9dc")[0]
    blend_layer(colors, backdrop_color, 1 - illustration.alpha)
    luma = cv2.cvtColor(resize_field(colors, scene.subject.shape[::-1]), cv2.COLOR_RGB2GRAY)
    surroundings = 0.55 + 0.45 * scene.subject if scene.has_subject else 0.9
    pressure = (0.3 + 0.5 * luma) * surroundings * (1 - 0.6 * illustration.fading)
    warm_parts = find_warm_parts(illustration)
    pressure = np.maximum(
        pressure * illustration.strength, 0.85 * warm_parts + 0.4 * scene.skin_mask
    )
    pressure *= illustration.area
    pressure += (
        0.3
        * (1 - illustration.area)
        * resize_field(
            rasterize_polygons([shape.points for shape in backdrop]), scene.subject.shape[::-1]
        )
    )
    paths = trace_hatching(
        pressure > 0.05, rng, angle=-0.9, spacing=13 * illustration.mark_scale, length=150
    )
    strokes = rasterize_polygons(build_marks(paths, 10, taper=0.5), rng.uniform(0.5, 1, len(paths)))
    contact = resize_field(pressure, FULL_SIZE) * (0.72 + 0.6 * strokes)
    lift = resize_field(0.55 * (1 - luma) * (1 - warm_parts), FULL_SIZE)
    colors += scale_channels(colors * (1 - colors) + 0.25 * (1 - colors), 1.5 * lift)
    blend_layer(
        canvas, colors, np.clip(contact * (1 + 0.36 * get_tooth() * (1.15 - contact)), 0, 1)
    )


def build_abstract_shapes(illustration: Illustration) -> list[Shape]:
    rng, colors = (
        illustration.create_rng("backdrop"),
        illustration.choose_colors("e9b384 a9bba0 d4876a"),
    )
    shapes = []
    for (center, radius_x, radius_y, exponent), color in zip(ABSTRACT_SHAPES, colors, strict=True):
        outline = build_ellipse(
            rng.normal(center, 20), radius_x, radius_y, angle=rng.normal(0, 0.3), exponent=exponent
        )
        outline = resample_path(outline, 8, is_closed=True)
        shapes.append(Shape(perturb_path(outline, rng, amplitude=11, wavelength=40), color))
    return shapes


def paint_color_shapes(canvas: FloatArray, illustration: Illustration, ink: FloatArray) -> None:
    """A few rounded areas of color that only loosely follow the subject."""
    if illustration.config.background is Background.WASH:
        paint_shapes(canvas, build_abstract_shapes(illustration))
    else:
        paint_backdrop(canvas, illustration, "e9c9a8")
    paper = np.maximum(get_paper_color(illustration.config.paper), 0.82)
    layer = np.empty_like(canvas)
    layer[:] = paper
    for region in illustration.regions:
        is_warm = region.color[0] - region.color[2] > 0.1 and illustration.scene.is_portrait
        opacity = 1 if region.is_skin or is_warm else 0.8 if region.kind is Kind.HAIR else 0.42
        points = region.points if region.is_skin else smooth_path(region.points, 16, is_closed=True)
        paint_polygons(layer, [points], mix_colors(paper, region.color, opacity))
    blend_layer(canvas, shift_field(layer, 10, 7), 0.97 * shift_field(illustration.alpha, 10, 7))
