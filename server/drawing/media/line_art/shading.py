"""Tone in a single ink: hatching, solid blacks, graphite, stipple and ballpoint scribble."""

from dataclasses import dataclass

import cv2
import numpy as np
from PIL import Image

from drawing.backgrounds import build_backdrop
from drawing.fields import (
    FULL_SIZE,
    HEIGHT,
    WIDTH,
    FloatArray,
    blend_fields,
    blur_field,
    convert_to_bytes,
    resize_field,
    sample_field,
    smoothstep,
)
from drawing.geometry import compute_directions
from drawing.hatching import trace_hair, trace_hatching
from drawing.illustration import Illustration
from drawing.illustration.marks import measure_sheen
from drawing.lines import clip_lines
from drawing.noise import get_noise
from drawing.paper import get_tooth, roughen_coverage
from drawing.pen import build_dots, build_marks
from drawing.raster import (
    grow_mask,
    paint_polygons,
    rasterize_mask,
    rasterize_polygons,
    sharpen_mask,
)

BACKDROP_DARKNESS = 0.24
SPOT_BLACK_DARKNESS = 0.74
MAX_SMUDGE = 0.88
STIPPLE_SPACING = 4.0
# Sparse dots cover only part of their cells, and dense ones merge into solid black.
STIPPLE_SKIN_CURVE = (0, 0.4, 0.63, 0.86), (0, 0.52, 0.8, 0.93)
LOOP_RADIUS, LOOP_DARKNESS, LOOP_POINT_COUNT = 9, 0.6, 70


@dataclass(frozen=True)
class Hatching:
    layers: dict[float, float]
    """For each layer, the darkness from which it is drawn and its angle in radians."""
    spacing: float
    width: float
    length: float = 95
    taper: float = 0.9
    opacities: tuple[float, float] = (1, 1)


SKIN_LAYERS = {0.17: -0.9, 0.4: 0.6}
PEN_HATCHING = Hatching({0.72: -1.0}, spacing=14, width=2.1, opacities=(0.8, 0.8))
BRUSH_HATCHING = Hatching({0.52: -1.0}, spacing=15, width=3.4)
GRAPHITE_HATCHING = Hatching(
    {0.14: -1.0, 0.36: -0.6, 0.56: 0.7, 0.76: -1.4}, spacing=8.5, width=3.0, opacities=(0.18, 0.42)
)
GRAPHITE_SKIN_HATCHING = Hatching(
    SKIN_LAYERS, spacing=6, width=2.6, length=70, opacities=(0.06, 0.2)
)
BALLPOINT_HATCHING = Hatching(
    {0.15: -0.75, 0.4: -0.35, 0.62: 0.95},
    spacing=8,
    width=2.0,
    length=130,
    taper=0.6,
    opacities=(0.5, 0.9),
)
BALLPOINT_SKIN_HATCHING = Hatching(
    SKIN_LAYERS, spacing=5.5, width=1.5, taper=0.6, opacities=(0.45, 0.45)
)


def draw_hatching(
    coverage: FloatArray, illustration: Illustration, tone: FloatArray, hatching: Hatching
) -> None:
    rng, spacing = illustration.create_rng("hatching"), hatching.spacing * illustration.mark_scale
    for threshold, angle in hatching.layers.items():
        paths = trace_hatching(
            tone > threshold, rng, angle=angle, spacing=spacing, length=hatching.length
        )
        marks = build_marks(paths, hatching.width, taper=hatching.taper)
        paint_polygons(coverage, marks, 1, rng.uniform(*hatching.opacities, len(paths)))


def compute_tone(illustration: Illustration) -> FloatArray:
    """The illustration's darkness at the config's intensity, with the backdrop as a light tone."""
    shapes = build_backdrop(illustration.scene, illustration.config)
    backdrop = rasterize_mask(
        [shape.points for shape in shapes], [shape.opacity for shape in shapes]
    )
    backdrop *= 1 - grow_mask(illustration.area, 5)
    # At low detail the light tones are left as paper.
    shading = np.maximum(illustration.darkness - 0.5 * (1 - illustration.liveliness), 0)
    tone = (
        shading + BACKDROP_DARKNESS * illustration.liveliness * backdrop
    ) * illustration.strength
    return blend_fields(tone, illustration.darkness, illustration.scene.skin_mask)


def compute_deep_tones(illustration: Illustration, tone: FloatArray) -> FloatArray:
    """1 on people's darkest hair, limbs and clothes, which must not be paler than a dark face."""
    scene = illustration.scene
    figures = np.maximum(scene.subject * scene.is_portrait, scene.hair_mask)
    return np.asarray(smoothstep(0.45, 0.95, tone) * figures * (1 - scene.skin_mask))


def build_hair_marks(
    illustration: Illustration, mask: FloatArray, *, spacing: float, width: float
) -> FloatArray:
    density, rng = 0.25 + 0.75 * illustration.darkness, illustration.create_rng("hair")
    spacing *= illustration.mark_scale
    return build_marks(
        trace_hair(illustration.scene.lab, mask, density, rng, spacing=spacing), width
    )


def shade_with_pen(illustration: Illustration) -> FloatArray:
    """Hair strands, and one layer of hatching in the deepest shadows."""
    strands = build_hair_marks(illustration, illustration.hair, spacing=32, width=2.8)
    coverage = rasterize_polygons(strands)
    tone = blur_field(illustration.darkness * illustration.shadable_area, sigma=3)
    draw_hatching(coverage, illustration, tone * illustration.strength, PEN_HATCHING)
    return coverage


def build_reversed_marks(illustration: Illustration, black: FloatArray) -> list[FloatArray]:
    """The shine of black hair and the folds of black clothes, which are left as paper."""
    hair, rng = illustration.hair, illustration.create_rng("shine")
    shine = 0.12 + smoothstep(0, 5, measure_sheen(illustration))
    strands = trace_hair(
        illustration.scene.lab, grow_mask(black * hair, -2), shine, rng, spacing=27
    )
    clothes = grow_mask(black * (1 - hair), -3)
    folds = clip_lines(illustration.extract_lines(6000), clothes, min_count=10)
    return [*build_marks(strands, 4.2), *(build_marks(fold.points[None], 4.5)[0] for fold in folds)]


def shade_with_brush(illustration: Illustration) -> FloatArray:
    """Solid black in the darks, and bold hatching beside it."""
    hair, skin = illustration.hair, illustration.scene.skin_mask
    tone = blur_field(illustration.darkness * (1 - illustration.possible_skin), sigma=2.5)
    tone *= illustration.strength**0.5
    is_black = (tone + 0.1 * hair > SPOT_BLACK_DARKNESS).astype(np.float32)
    black = smoothstep(0.4, 0.6, blur_field(is_black, sigma=3.5)) * (1 - skin)
    coverage = sharpen_mask(black)
    paint_polygons(coverage, build_reversed_marks(illustration, black), 0)
    hatched = tone * (1 - black) * illustration.shadable_area
    draw_hatching(coverage, illustration, hatched, BRUSH_HATCHING)
    strands = build_hair_marks(illustration, hair * (1 - black), spacing=26, width=4.5)
    paint_polygons(coverage, strands, 1)
    return coverage


def shade_with_graphite(illustration: Illustration) -> FloatArray:
    """A smudged base tone, strongest on faces, under up to four layers of hatching."""
    scene, tone = illustration.scene, compute_tone(illustration)
    smudge = 0.42 + (0.24 + 0.45 * tone) * scene.skin_mask + 0.3 * scene.focus
    smudge += 0.1 * scene.hair_mask + 0.4 * compute_deep_tones(illustration, tone)
    coverage = resize_field(blur_field(np.minimum(tone * smudge, MAX_SMUDGE), sigma=1), FULL_SIZE)
    hatched = blur_field(tone, sigma=1.5) * (1 - 0.75 * illustration.hair) * (1 - scene.skin_mask)
    draw_hatching(coverage, illustration, hatched, GRAPHITE_HATCHING)
    draw_hatching(coverage, illustration, tone * scene.skin_mask, GRAPHITE_SKIN_HATCHING)
    strands = build_hair_marks(illustration, illustration.hair, spacing=11, width=2.8)
    pressures = illustration.create_rng("pressure").uniform(0.3, 0.8, len(strands))
    paint_polygons(coverage, strands, 1, pressures)
    return coverage


def shade_with_dots(illustration: Illustration) -> FloatArray:
    """Stipple placed by error diffusion (Floyd and Steinberg 1976), then jittered."""
    rng, tone = illustration.create_rng("stipple"), compute_tone(illustration)
    skin_tone = np.interp(tone, *STIPPLE_SKIN_CURVE).astype(np.float32)
    tone = blend_fields(tone, skin_tone, illustration.scene.skin_mask)
    spacing = STIPPLE_SPACING * min(illustration.mark_scale, 1) ** 0.6
    grid_size = round(WIDTH / spacing), round(HEIGHT / spacing)
    density = convert_to_bytes(resize_field(np.maximum(tone - 0.03, 0) ** 1.1, grid_size))
    cells = np.argwhere(np.asarray(Image.fromarray(density).convert("1")))[:, ::-1]
    centers = (cells + rng.normal(0.5, 0.2, cells.shape)) * (np.array(FULL_SIZE) / grid_size)
    radii = (
        spacing * (0.34 + 0.24 * sample_field(tone, centers)) * rng.uniform(0.85, 1.15, len(cells))
    )
    coverage = rasterize_polygons(build_dots(centers, radii))
    paint_polygons(
        coverage, build_hair_marks(illustration, illustration.hair, spacing=17, width=2.6), 1
    )
    return coverage


def coil_paths(paths: FloatArray, radius: float, rng: np.random.Generator) -> FloatArray:
    """Turn straight paths into runs of loops (trochoids) of about radius pixels."""
    lengths = np.linalg.norm(paths[:, -1] - paths[:, 0], axis=1, keepdims=True)
    spine = cv2.resize(paths, (LOOP_POINT_COUNT, len(paths)))
    position = np.linspace(0, 1, LOOP_POINT_COUNT)
    angles = rng.uniform(0, 6, lengths.shape) + position * (3 + 2.9 * lengths / radius)
    radii = radius * (1 + 0.35 * np.sin(angles * 0.37 + rng.uniform(0, 6, lengths.shape)))
    coils: FloatArray = spine + compute_directions(angles) * radii[..., None]
    return coils


def draw_loops(coverage: FloatArray, illustration: Illustration, tone: FloatArray) -> None:
    rng, spacing = illustration.create_rng("loops"), 15 * illustration.mark_scale
    shadows = tone * (1 - illustration.scene.focus) * (1 - illustration.possible_skin)
    paths = trace_hatching(grow_mask(shadows, -3) > LOOP_DARKNESS, rng, angle=0.2, spacing=spacing)
    if len(paths):
        loops = build_marks(coil_paths(paths, LOOP_RADIUS, rng), 1.9, taper=0.2)
        paint_polygons(coverage, loops, 1, 0.85)


def shade_with_ballpoint(illustration: Illustration) -> FloatArray:
    """Long quick hatching, looping scribbles in the darks and fine even hatching on skin."""
    scene, tone = illustration.scene, compute_tone(illustration)
    smudge = 0.16 + np.maximum(0.3 * scene.focus, (0.15 + 1.05 * tone) * scene.skin_mask)
    smudge += 0.6 * compute_deep_tones(illustration, tone)
    coverage = resize_field(np.minimum(tone * smudge, MAX_SMUDGE), FULL_SIZE)
    hatched = blur_field(tone, sigma=1.5) * (1 - scene.skin_mask) * (1 - 0.5 * illustration.hair)
    draw_hatching(coverage, illustration, hatched, BALLPOINT_HATCHING)
    draw_loops(coverage, illustration, hatched)
    draw_hatching(coverage, illustration, tone * scene.skin_mask, BALLPOINT_SKIN_HATCHING)
    strands = build_hair_marks(illustration, illustration.hair, spacing=10, width=2.2)
    paint_polygons(coverage, strands, 1, 0.85)
    return coverage


def apply_dry_texture(coverage: FloatArray) -> FloatArray:
    """Graphite and chalk catch on the paper's tooth, most of all at middle pressure."""
    textured: FloatArray = coverage + 0.3 * get_tooth() * coverage * (1.25 - coverage)
    return np.clip(textured, 0, 0.95)


def apply_ballpoint_texture(coverage: FloatArray) -> FloatArray:
    """A ballpoint's flow varies along the line."""
    textured: FloatArray = coverage * (0.92 + 0.025 * get_noise(24, variant=4) + 0.09 * get_tooth())
    return np.clip(textured, 0, 1)


def apply_wet_texture(coverage: FloatArray) -> FloatArray:
    """Liquid ink bleeds a little into the fibers."""
    return roughen_coverage(coverage, 0.2)
