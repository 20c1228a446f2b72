"""The picture on a sticker: cel shading, and its restyling as foil, vinyl, enamel or thread."""

import cv2
import numpy as np

from drawing.accents import WHITE
from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    FloatArray,
    blur_field,
    create_pixel_grid,
    parse_color,
    parse_colors,
    resize_field,
    sample_field,
    smoothstep,
)
from drawing.flow import compute_flow, sample_seeds, trace_through_seeds
from drawing.geometry import compute_outward_normals, smooth_path, split_path
from drawing.illustration import Illustration
from drawing.illustration.marks import build_line_strokes, paint_hair_strands, paint_tinted_lines
from drawing.illustration.relief import emboss_surface
from drawing.illustration.stitches import paint_threads
from drawing.lines import SILHOUETTE_WEIGHT, Line
from drawing.noise import get_noise
from drawing.pen import Pen, build_marks, build_outline
from drawing.raster import (
    blend_layer,
    grow_mask,
    paint_polygons,
    paint_shapes,
    rasterize_polygons,
    trace_contours,
)
from drawing.regions import Kind

FOIL_COLORS = parse_colors("ffb8e4 c9b5ff 9fe0ff b6ffe0 fff4b8")
FOIL_SHADOW = parse_color("2a1a6e")
LIGHT_DIRECTION = np.array([-0.66, -0.75])
MIN_ENAMEL_CELL_AREA = 5000


def extract_inner_lines(illustration: Illustration, length: float) -> list[Line]:
    lines = illustration.extract_lines(length, smoothing=7)
    return [line for line in lines if line.weight < SILHOUETTE_WEIGHT]


def build_contour(illustration: Illustration, width: float) -> list[FloatArray]:
    """Strokes around the whole sticker."""
    pen = Pen(width * illustration.line_weight, taper=0.15)
    rng = illustration.create_rng("contour")
    contours = trace_contours(illustration.area, 1500, includes_holes=True) if pen.width else []
    outlines = [smooth_path(contour, 7, is_closed=True) for contour in contours]
    return [stroke for outline in outlines for stroke in build_outline(outline, pen, rng)]


def draw_flat_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Color with a few broad lines, which survive a coarse grid."""
    art = illustration.flat_colors.copy()
    paint_hair_strands(art, illustration, width=17)
    pen = Pen(11 * min(illustration.line_weight, 1), taper=0.2)
    paint_tinted_lines(
        art,
        extract_inner_lines(illustration, 1500),
        pen,
        illustration.create_rng("lines"),
        depth=0.4,
    )
    return art


def draw_cel_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    art, rng = illustration.flat_colors.copy(), illustration.create_rng("lines")
    paint_hair_strands(art, illustration)
    pen = Pen(5.6 * illustration.line_weight, taper=0.7)
    paint_polygons(
        art, build_line_strokes(extract_inner_lines(illustration, 9500), pen, rng), ink, 0.88
    )
    paint_shapes(art, illustration.build_features(line_scale=1.15))
    return art


def draw_soft_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Cel art whose lines are shades of the colors that they lie on."""
    art, rng = illustration.flat_colors.copy(), illustration.create_rng("lines")
    paint_hair_strands(art, illustration, width=10)
    pen = Pen(6 * illustration.line_weight, taper=0.7)
    paint_tinted_lines(art, extract_inner_lines(illustration, 5000), pen, rng, depth=0.5)
    paint_shapes(art, illustration.build_features(line_scale=1.15))
    return art


def create_foil(illustration: Illustration) -> FloatArray:
    """Diagonal bands of FOIL_COLORS, broken into small facets."""
    x, y = create_pixel_grid(HALF_SIZE)
    facets = illustration.create_rng("foil").normal(0, 0.16, (50, 40)).astype(np.float32)
    position = (x + 0.8 * y) / 62 + cv2.resize(facets, HALF_SIZE, interpolation=cv2.INTER_NEAREST)
    ramp = cv2.resize(
        np.vstack([FOIL_COLORS, FOIL_COLORS[:2]])[None], (64 * (len(FOIL_COLORS) + 2), 1)
    )[0]
    return resize_field(ramp[(64 * (position % len(FOIL_COLORS))).astype(int) + 32], FULL_SIZE)


def draw_foil_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Translucent color printed on foil, which tints the lights and glints in the darks."""
    art, scene = draw_cel_art(illustration, ink), illustration.scene
    foil = create_foil(illustration)
    shadow = 0.45 * FOIL_SHADOW
    iridescent = cv2.transform(art, np.column_stack([np.diag(0.78 - shadow), shadow]))
    iridescent *= foil
    cv2.scaleAdd(art, 0.3, iridescent, iridescent)
    opaque = np.maximum(illustration.possible_skin, 0.6 * scene.focus)
    blend_layer(art, iridescent, resize_field(0.95 * (1 - opaque), FULL_SIZE))
    return art


def measure_depth(mask: FloatArray) -> FloatArray:
    """Half-size pixels from the outside of mask."""
    return cv2.distanceTransform((mask > 0.5).view(np.uint8), cv2.DIST_L2, 5)


def inflate_mask(mask: FloatArray, radius: float) -> FloatArray:
    """Height of a cushion over mask whose edge is rounded over radius half-size pixels."""
    rise = np.minimum(measure_depth(mask) / radius, 1)
    height: FloatArray = np.sqrt(rise * (2 - rise))
    return height


def build_glints(mask: FloatArray, inset: int) -> list[FloatArray]:
    """Highlights inset half-size pixels inside the edges of mask that face the light."""
    glints = []
    for contour in trace_contours(measure_depth(mask) > inset, min_area=9000):
        outline = smooth_path(contour, 22, is_closed=True)
        is_lit = compute_outward_normals(outline) @ LIGHT_DIRECTION > 0.72
        glints += [
            build_marks(part[None], 15, taper=0.6)[0] for part in split_path(outline, is_lit, 22)
        ]
    return glints


def draw_puffy_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Glossy inflated vinyl, with the face as a cushion of its own."""
    art, scene = draw_soft_art(illustration, ink), illustration.scene
    height = 5 * inflate_mask(illustration.area, 55) + 1.5 * inflate_mask(scene.face_mask, 36)
    emboss_surface(art, blur_field(height, 5))
    glints = rasterize_polygons(build_glints(illustration.area, inset=15), 0.72, size=HALF_SIZE)
    blend_layer(
        art, WHITE, resize_field(blur_field(glints, 1.2) * (1 - scene.skin_mask), FULL_SIZE)
    )
    return art


def draw_enamel_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Cells of glossy enamel between raised metal walls (cloisonné); ink is the metal."""
    art, rng = illustration.flat_colors.copy(), illustration.create_rng("lines")
    scene, width = illustration.scene, 4.2 * illustration.line_weight * illustration.mark_scale**1.4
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
    return np.asarray(
        cv2.merge([channel * (1 + 0.09 * sheen) for channel in color.astype(np.float32)])
    )


def draw_embroidered_art(illustration: Illustration, ink: FloatArray) -> FloatArray:
    """Long-and-short stitches along the flow, and finer level ones on skin."""
    scene = illustration.scene
    rng = illustration.create_rng("stitches")
    colors = illustration.flat_colors
    art, scale = colors * 0.8, illustration.mark_scale**0.6
    tangents = compute_flow(scene.lab, 10).tangents
    seeds = sample_seeds(illustration.area * (1 - scene.skin_mask), 11 * scale, rng)
    lengths = (
        rng.uniform(32, 60, len(seeds)) * scale * (1 - 0.55 * sample_field(scene.focus, seeds))
    )
    paths = trace_through_seeds(tangents, seeds, length=lengths, step_count=2)
    paint_threads(art, paths, sample_field(colors, seeds), rng, width=7.4 * scale, contrast=1.25)
    blend_layer(art, colors * 0.97, resize_field(scene.skin_mask, FULL_SIZE))
    seeds = sample_seeds(grow_mask(scene.skin_mask, -4), 8.5, rng)
    paths = seeds[:, None] + np.linspace(-1, 1, 5)[:, None] * (5, 12)
    paint_threads(art, paths, sample_field(colors, seeds), rng, width=5.2, contrast=0.42)
    pen = Pen(6 * illustration.line_weight, taper=0.3, wobble=0.8)
    paint_tinted_lines(art, extract_inner_lines(illustration, 3500), pen, rng, depth=0.75)
    paint_shapes(art, illustration.build_features(line_scale=1.35))
    return art
