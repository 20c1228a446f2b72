"""Backdrops that replace the photographed surroundings, as shapes for any medium to paint."""

from collections.abc import Callable

import numpy as np

from drawing.color_reduction import mix_colors
from drawing.config import StyleConfig
from drawing.fields import HEIGHT, WIDTH, FloatArray, parse_colors
from drawing.geometry import (
    CARD_CENTER,
    Shape,
    build_ellipse,
    build_rectangle,
    compute_directions,
    perturb_path,
    resample_path,
)
from drawing.options import Background, Palette
from drawing.randomness import create_rng
from drawing.scene import Scene

PHOTO_BACKGROUNDS = (Background.SCENE, Background.FADED)
DOT_PERIOD = 150
STRIPE_PERIOD = 150
GINGHAM_PERIOD = 122
RAY_COUNT = 14
RAY_ORIGIN = np.array([WIDTH / 2, 0.42 * HEIGHT])
RAY_LENGTH = 1100


def shows_surroundings(scene: Scene, config: StyleConfig) -> bool:
    """True when the photo's own background is drawn, as it always is without a subject."""
    return config.background in PHOTO_BACKGROUNDS or not scene.has_subject


def has_own_colors(config: StyleConfig, own_palette: Palette = Palette.NATURAL) -> bool:
    """True when config asks for no colors but own_palette, so that a technique's own apply."""
    is_own_palette = config.palette in (Palette.NATURAL, own_palette)
    return is_own_palette and not (config.boosted_hues or config.reduced_hues)


def choose_colors(
    scene: Scene, config: StyleConfig, own_colors: str, own_palette: Palette = Palette.NATURAL
) -> FloatArray:
    """Return the RRGGBB own_colors, or as many of the palette's when config asks for colors."""
    colors = parse_colors(own_colors)
    if has_own_colors(config, own_palette):
        return colors
    return np.resize(scene.accent_colors, colors.shape)


def loosen_outline(
    points: FloatArray, rng: np.random.Generator, amplitude: float = 2.0
) -> FloatArray:
    outline = resample_path(points, 8, is_closed=True)
    return perturb_path(outline, rng, amplitude=amplitude, wavelength=20)


def build_wash(color: FloatArray, rng: np.random.Generator) -> list[Shape]:
    outline = build_ellipse((555, 640), 465, 505, angle=rng.uniform(-0.3, 0.3), exponent=2.15)
    return [Shape(loosen_outline(outline, rng, amplitude=6), color)]


def build_dots(color: FloatArray, rng: np.random.Generator) -> list[Shape]:
    shapes = []
    for row, y in enumerate(np.arange(50, HEIGHT + 40, 0.87 * DOT_PERIOD)):
        for x in np.arange(25 + row % 2 * DOT_PERIOD / 2, WIDTH + 40, DOT_PERIOD):
            center, radii = rng.normal((x, y), 4), rng.normal(31, 2, 2)
            shapes.append(Shape(build_ellipse(center, *radii, angle=rng.uniform(0, 3)), color))
    return shapes


def build_bands(period: float, angle: float, rng: np.random.Generator) -> list[FloatArray]:
    """Parallel bands across the card that cover half of each period."""
    normal = compute_directions(np.array(angle + np.pi / 2))
    reach = float(np.abs(normal) @ CARD_CENTER) + period / 4
    centers = [CARD_CENTER + normal * offset for offset in np.arange(-reach, reach, period)]
    return [
        loosen_outline(build_rectangle(center, 900, period / 4, angle=angle), rng, amplitude=1.3)
        for center in centers
    ]


def build_stripes(color: FloatArray, rng: np.random.Generator) -> list[Shape]:
    return [Shape(band, color) for band in build_bands(STRIPE_PERIOD, np.pi / 2, rng)]


def build_gingham(color: FloatArray, rng: np.random.Generator) -> list[Shape]:
    bands = build_bands(GINGHAM_PERIOD, 0, rng) + build_bands(GINGHAM_PERIOD, np.pi / 2, rng)
    return [Shape(band, color, opacity=0.5) for band in bands]


def build_sunburst(color: FloatArray, rng: np.random.Generator) -> list[Shape]:
    angles = (np.arange(2 * RAY_COUNT) + rng.normal(0, 0.06, 2 * RAY_COUNT)) * np.pi / RAY_COUNT
    tips = RAY_ORIGIN + RAY_LENGTH * compute_directions(angles).reshape(RAY_COUNT, 2, 2)
    return [Shape(loosen_outline(np.vstack([RAY_ORIGIN, pair]), rng, 1.3), color) for pair in tips]


BACKDROPS: dict[Background, Callable[[FloatArray, np.random.Generator], list[Shape]]] = {
    Background.WASH: build_wash,
    Background.DOTS: build_dots,
    Background.STRIPES: build_stripes,
    Background.GINGHAM: build_gingham,
    Background.SUNBURST: build_sunburst,
}


def build_backdrop(
    scene: Scene, config: StyleConfig, color: FloatArray | None = None
) -> list[Shape]:
    """Shapes of config.background across the whole card; none for SCENE, FADED and PLAIN."""
    if config.background not in BACKDROPS:
        return []
    color = mix_colors(scene.accent_colors[0], 1.0, 0.25) if color is None else color
    return BACKDROPS[config.background](color, create_rng(config, "backdrop"))
