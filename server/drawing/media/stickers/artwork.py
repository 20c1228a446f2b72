"""The picture on a sticker: cel shading, and its restyling as foil, vinyl, enamel or thread."""

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    FloatArray,
    blur_field,
    resize_field,
    sample_field,
    smoothstep,
)
from drawing.flow import compute_flow, sample_seeds, trace_through_seeds
from drawing.geometry import smooth_path
from drawing.illustration import Illustration
from drawing.illustration.marks import build_line_strokes, paint_hair_strands, paint_tinted_lines
from drawing.illustration.relief import emboss_surface
from drawing.illustration.stitches import paint_threads
from drawing.lines import SILHOUETTE_WEIGHT, Line
from drawing.noise import get_noise
from drawing.pen import Pen, build_outline
from drawing.raster import (
    blend_layer,
    grow_mask,
    paint_polygons,
    paint_shapes,
    rasterize_polygons,
    trace_contours,
)
from drawing.regions import Kind, rasterize_regions

FOIL_PHASES = (0.0, 2.3, 4.0)
MIN_ENAMEL_CELL_AREA = 2600


def extract_inner_lines(illustration: Illustration, length: float) -> list[Line]:
    lines = illustration.extract_lines(length, smoothing=7)
    return [line for line in lines if line.weight < SILHOUETTE_WEIGHT]


def build_contour(illustration: Illustration, width: float) -> list[FloatArray]:
    """Strokes around the whole sticker."""
    pen, rng = (
        Pen(width * illustration.config.line_weight, taper=0.15),
        illustration.create_rng("contour"),
    )
    contours = trace_contours(illustration.area, 1500, includes_holes=True) if pen.width else []
    outlines = [smooth_path(contour, 7, is_closed=True) for contour in contours]
    return [stroke for outline in outlines for stroke in build_outline(outline, pen, rng)]


def draw_cel_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    art, rng = illustration.flat_colors.copy(), illustration.create_rng("lines")
    paint_hair_strands(art, illustration)
    pen = Pen(5.6 * illustration.config.line_weight, taper=0.7)
    paint_polygons(
        art, build_line_strokes(extract_inner_lines(illustration, 8000), pen, rng), ink, 0.88
    )
    paint_shapes(art, illustration.build_features(line_scale=1.15))
    return art


def draw_soft_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Cel art whose lines are shades of the colors that they lie on."""
    art, rng = illustration.flat_colors.copy(), illustration.create_rng("lines")
    paint_hair_strands(art, illustration, width=10)
    pen = Pen(6 * illustration.config.line_weight, taper=0.7)
    paint_tinted_lines(art, extract_inner_lines(illustration, 5000), pen, rng, depth=0.5)
    paint_shapes(art, illustration.build_features(line_scale=1.15))
    return art


def create_foil(illustration: Illustration) -> FloatArray:
    """Pale rainbow bands with a fine glitter."""
    offset = illustration.create_rng("foil").uniform(0, 2 * np.pi)
    bands = resize_field(get_noise(90, variant=3)[:350, :275], HALF_SIZE)
    phase = (
        1.5 * bands + 0.3 * resize_field(get_noise(24, variant=4), HALF_SIZE) + np.float32(offset)
    )
    return resize_field(
        cv2.merge([0.84 + 0.16 * np.sin(phase + shift) for shift in FOIL_PHASES]), FULL_SIZE
    )


def draw_foil_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Translucent color printed on foil, which tints the lights and glints in the darks."""
    art, scene = draw_cel_art(illustration, ink), illustration.scene
    foil = create_foil(illustration)
    iridescent = art * foil * 1.08 + (1 - art) * np.maximum(foil - 0.76, 0) * 1.5
    opaque = np.maximum(scene.skin_mask, 0.6 * scene.focus)
    blend_layer(art, iridescent, resize_field(0.95 * (1 - opaque), FULL_SIZE))
    return art


def measure_depth(mask: FloatArray) -> FloatArray:
    """Half-size pixels from the outside of mask."""
    return cv2.distanceTransform((mask > 0.5).view(np.uint8), cv2.DIST_L2, 5)


def draw_puffy_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Vinyl that is inflated between welded seams around the hair, the face and large shapes."""
    art, regions = draw_soft_art(illustration, ink), illustration.regions
    cushions = [region for region in regions if region.area > 14000 or region.is_skin]
    values = [
        float(region.kind if region.kind >= Kind.HAIR else 5 + index)
        for index, region in enumerate(cushions)
    ]
    cells = rasterize_regions(cushions, values)
    depth = measure_depth((grow_mask(cells, 1) - grow_mask(cells, -1) < 0.3) * illustration.area)
    height = 2.4 * np.sqrt(1 - np.square(1 - np.minimum(depth / 24, 1)))
    emboss_surface(art, blur_field(height, 3.2), gloss=0.62 * illustration.strength)
    return art


def draw_enamel_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Cells of glossy enamel between raised metal walls (cloisonné); ink is the metal."""
    art, rng = illustration.flat_colors.copy(), illustration.create_rng("lines")
    scene, width = illustration.scene, 6 * illustration.config.line_weight
    cells = [region for region in illustration.regions if region.area > MIN_ENAMEL_CELL_AREA]
    walls = np.zeros_like(art[..., 0])
    for region in cells if width else ():
        paint_polygons(walls, [region.points], 0)
        if region.kind is not Kind.NECK:
            paint_polygons(walls, build_outline(region.points, Pen(width, taper=0), rng), 1)
    lines = extract_inner_lines(illustration, 2500)
    paint_polygons(walls, build_line_strokes(lines, Pen(width, taper=0.4), rng), 1)
    walls *= 1 - resize_field(smoothstep(0.2, 0.6, scene.focus), FULL_SIZE)
    blend_layer(art, create_metal(ink), walls)
    emboss_surface(art, 0.75 * blur_field(walls, 1.6), gloss=0.7)
    paint_shapes(art, illustration.build_features(line_scale=1.25))
    glare = np.array(
        [
            [[0, 760], [1100, 120], [1100, 250], [0, 890]],
            [[0, 930], [1100, 290], [1100, 325], [0, 965]],
        ],
        float,
    )
    shine = rasterize_polygons(glare, 0.14, size=HALF_SIZE) * (1 - scene.skin_mask)
    blend_layer(art, np.ones(3), resize_field(shine, FULL_SIZE))
    return art


def create_metal(color: FloatArray) -> FloatArray:
    sheen = get_noise(90, variant=3)
    return cv2.merge([channel * (1 + 0.09 * sheen) for channel in color.astype(np.float32)])


def draw_embroidered_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Long-and-short stitches along the flow, and finer level ones on skin."""
    scene, rng, colors = (
        illustration.scene,
        illustration.create_rng("stitches"),
        illustration.flat_colors,
    )
    art, scale = colors * 0.8, illustration.mark_scale**0.6
    tangents = compute_flow(scene.lab, 10).tangents
    seeds = sample_seeds(illustration.area * (1 - scene.skin_mask), 9 * scale, rng)
    lengths = (
        rng.uniform(26, 50, len(seeds)) * scale * (1 - 0.55 * sample_field(scene.focus, seeds))
    )
    paths = trace_through_seeds(tangents, seeds, length=lengths, step_count=2)
    paint_threads(art, paths, sample_field(colors, seeds), rng, width=5.6 * scale)
    blend_layer(art, colors * 0.97, resize_field(scene.skin_mask, FULL_SIZE))
    seeds = sample_seeds(grow_mask(scene.skin_mask, -3), 7, rng)
    paths = seeds[:, None] + np.linspace(-1, 1, 5)[:, None] * (5, 12)
    paint_threads(art, paths, sample_field(colors, seeds), rng, width=4, contrast=0.35)
    pen = Pen(6 * illustration.config.line_weight, taper=0.3, wobble=0.8)
    paint_tinted_lines(art, extract_inner_lines(illustration, 3500), pen, rng, depth=0.75)
    paint_shapes(art, illustration.build_features(line_scale=1.35))
    return art
