"""Small drawn motifs. Each is built around the origin with a radius of DOODLE_RADIUS."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike

from drawing.color_reduction import shade_color
from drawing.fields import FloatArray, parse_color, parse_colors
from drawing.geometry import (
    Role,
    Shape,
    build_ellipse,
    compute_directions,
    resample_path,
    smooth_path,
    transform_points,
)
from drawing.options import Decoration
from drawing.pen import expand_path

DOODLE_RADIUS = 50
PHASE = np.linspace(0, 2 * np.pi, 120, endpoint=False)
CIRCLE = compute_directions(PHASE - np.pi / 2)
DARK, YELLOW, GREEN, BLUE = parse_colors("4a3632 ffd35c 7fae82 8fb8e0")


def build_line(points: ArrayLike, color: FloatArray, width: float = 4.5) -> Shape:
    path = smooth_path(np.array(points, float), 7)
    return Shape(expand_path(path, np.full(len(path), width)), color, Role.INK)


def build_blob(points: ArrayLike, smoothing: float) -> FloatArray:
    return smooth_path(np.array(points, float), smoothing, is_closed=True)


def build_leaf(base: ArrayLike, length: float, angle: float, aspect: float = 0.24) -> FloatArray:
    position = np.linspace(0, 1, 16)
    half_width, bend = aspect * np.sin(np.pi * position**0.85), 0.12 * position**2
    upper, lower = (np.stack([position, bend + side * half_width], 1) for side in (1, -1))
    return transform_points(np.vstack([upper, lower[::-1]]), base, scale=length, angle=angle)


def build_heart(color: FloatArray) -> list[Shape]:
    y = 13 * np.cos(PHASE) - 5 * np.cos(2 * PHASE) - 2 * np.cos(3 * PHASE) - np.cos(4 * PHASE)
    x = np.sin(PHASE) * np.abs(np.sin(PHASE)) ** 1.4
    return [Shape(build_blob(np.stack([48 * x, -2.9 * y - 6], 1), 3), color)]


def build_star(color: FloatArray) -> list[Shape]:
    radii = np.array([57, 27, 53, 29, 58, 27, 54, 28, 55, 26])
    return [Shape(build_blob(CIRCLE[::12] * radii[:, None], 4), color)]


def build_sparkle(color: FloatArray) -> list[Shape]:
    return [Shape(build_blob(CIRCLE**3 * (38, 54), 2), color)]


def build_flower(color: FloatArray) -> list[Shape]:
    radii = 22 + 28 * np.abs(np.sin(2.5 * PHASE)) ** 0.6
    return [Shape(CIRCLE * radii[:, None], color), Shape(CIRCLE * 13, YELLOW)]


def build_sprig(color: FloatArray) -> list[Shape]:
    attachments = (32, -0.7), (22, -2.6), (4, -0.8), (-6, -2.5), (-22, -1.6)
    leaves = [Shape(build_leaf((0, y), 36, angle), color) for y, angle in attachments]
    return [build_line([[3, 56], [0, 10], [0, -24]], shade_color(color, 0.35), 4), *leaves]


def build_confetti(color: FloatArray) -> list[Shape]:
    streamer = resample_path(np.array([[-40, 24], [-24, -8], [-2, 12], [14, -22], [40, -12]]), 3)
    ribbon = smooth_path(streamer, 7)
    return [
        Shape(expand_path(ribbon, np.full(len(ribbon), 11.0)), color),
        Shape(CIRCLE * 9 + (26, 26), YELLOW),
        Shape(CIRCLE * 7 + (-22, -36), BLUE),
    ]


def build_cloud(color: FloatArray) -> list[Shape]:
    outline = CIRCLE * (0.74 + 0.26 * np.abs(np.sin(3.5 * PHASE)))[:, None] * (60, 42)
    return [Shape(build_blob(np.minimum(outline, (99, 22)), 2), color)]


def build_snowflake(color: FloatArray) -> list[Shape]:
    arm = np.array([[9, -5], [26, -4], [35, -17], [40, -13], [34, -4], [52, -3]])
    outline = np.vstack([arm, arm[::-1] * (1, -1)])
    arms = [transform_points(outline, (0, 0), angle=index * np.pi / 3) for index in range(6)]
    return [Shape(np.vstack(arms), color)]


def build_raindrop(color: FloatArray) -> list[Shape]:
    x = 36 * np.sin(PHASE) * np.sin(PHASE / 2)
    return [Shape(np.stack([x, -44 * np.cos(PHASE)], 1), color)]


def build_paw(color: FloatArray) -> list[Shape]:
    pad = build_blob([[-11, -6], [11, -6], [33, 24], [24, 41], [0, 33], [-24, 41], [-33, 24]], 9)
    centers = (-36, -4), (-14, -29), (14, -29), (36, -4)
    toes = [build_ellipse(center, 10.5, 14.5, angle=center[0] / 80) for center in centers]
    return [Shape(points, color) for points in (pad, *toes)]


def build_smiley(color: FloatArray) -> list[Shape]:
    eyes = [Shape(build_ellipse((x, -9), 4, 7), DARK, Role.INK) for x in (-13, 13)]
    mouth = build_line([[-23, 8], [-12, 25], [12, 25], [23, 8]], DARK)
    return [Shape(CIRCLE * 45, color), *eyes, mouth]


def build_cherries(color: FloatArray) -> list[Shape]:
    return [
        build_line([[-22, 10], [-12, -22], [8, -44]], DARK),
        build_line([[24, 16], [20, -16], [8, -44]], DARK),
        Shape(build_leaf((8, -44), 42, 0.1), GREEN),
        Shape(CIRCLE * 22 + (-23, 22), color),
        Shape(CIRCLE * 22 + (24, 28), color),
    ]


def build_rainbow(color: FloatArray) -> list[Shape]:
    arc = compute_directions(np.linspace(np.pi, 2 * np.pi, 40))
    return [
        Shape(np.vstack([arc * radius, arc[::-1] * (radius - 14)]) + np.array([0, 26]), band_color)
        for radius, band_color in ((56, color), (42, YELLOW), (28, BLUE))
    ]


def build_bow(color: FloatArray) -> list[Shape]:
    loop = build_blob([[0, 0], [48, -40], [58, -4], [44, 20]], 7)
    tail = np.array([[0.0, 0], [32, 38], [20, 37], [14, 48]])
    parts = [part * (side, 1) for part in (tail, loop) for side in (1, -1)]
    return [Shape(points, color) for points in (*parts, CIRCLE * 11)]


@dataclass(frozen=True)
class Doodle:
    build: Callable[[FloatArray], list[Shape]]
    color: FloatArray
    takes_palette_color: bool = True


DOODLES = {
    Decoration.STARS: Doodle(build_star, YELLOW),
    Decoration.HEARTS: Doodle(build_heart, parse_color("f4808a")),
    Decoration.FLOWERS: Doodle(build_flower, parse_color("f79a8c")),
    Decoration.LEAVES: Doodle(build_sprig, GREEN, takes_palette_color=False),
    Decoration.SPARKLES: Doodle(build_sparkle, parse_color("ffd666")),
    Decoration.CONFETTI: Doodle(build_confetti, parse_color("f27f9b")),
    Decoration.CLOUDS: Doodle(build_cloud, parse_color("c4e0f5"), takes_palette_color=False),
    Decoration.SNOWFLAKES: Doodle(
        build_snowflake, parse_color("a9d3f0"), takes_palette_color=False
    ),
    Decoration.RAINDROPS: Doodle(build_raindrop, parse_color("79b4e6"), takes_palette_color=False),
    Decoration.PAW_PRINTS: Doodle(build_paw, parse_color("c99672")),
    Decoration.SMILEYS: Doodle(build_smiley, parse_color("ffd95e"), takes_palette_color=False),
    Decoration.CHERRIES: Doodle(build_cherries, parse_color("ee5d5d"), takes_palette_color=False),
    Decoration.RAINBOWS: Doodle(build_rainbow, parse_color("f4808a"), takes_palette_color=False),
    Decoration.BOWS: Doodle(build_bow, parse_color("f7a1b5")),
}
