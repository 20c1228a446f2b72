"""Rasterizes wax strokes against the paper's height field, after Rudolf, Mould and Neufeld 2005.

A stroke leaves wax where its pressure reaches into the paper tooth. The functions are compiled
by Numba, so the numeric fields of every NamedTuple must be floats.
"""

import math
from collections.abc import Callable
from typing import NamedTuple, cast

import numpy as np
from numpy import uint32, uintp

from drawing.fields import HEIGHT, WIDTH, FloatArray
from drawing.jit import compile_kernel

# Surface.tip_texture tiles, with one row per pixel along a stroke and two lanes per pixel across.
# It is small enough to stay in the processor's cache.
TIP_ROW_COUNT = 256
TIP_LANE_COUNT = 96
# Python's float would make Numba compute in float64. The cast only informs the type checker.
float32 = cast(Callable[[float], float], np.float32)
ZERO, ONE = float32(0), float32(1)

EPSILON = 1e-6

GUIDE_COLOR_WEIGHT = 3
GUIDE_PRESSURE_GAIN = 4


class Surface(NamedTuple):
    canvas: FloatArray
    """FULL_SIZE RGB."""
    tooth: FloatArray
    """FULL_SIZE paper height, uniformly distributed in [0, 1]."""
    thickness: FloatArray
    """FULL_SIZE amount of wax."""
    guide: FloatArray
    """HALF_SIZE: RGB, the weight with which it replaces a stroke's color, and a pressure gain."""
    tip_texture: FloatArray
    """Indexed along and across a stroke: the stick's ridges, and the grain that it drags."""


class Material(NamedTuple):
    opacity: float
    transparency: float
    """0 covers the layer below, 1 multiplies with it."""
    streak: float
    """Pressure variation between the ridges of the stick."""
    transition: float
    """Pressure range over which a pixel goes from bare to covered."""
    shade_jitter: float
    """Standard deviation of the lightness of a stroke."""


class Strokes(NamedTuple):
    points: FloatArray
    """(n, 2) vertices of all strokes."""
    offsets: FloatArray
    """Stroke i has the vertices from offsets[i] up to offsets[i + 1]."""
    colors: FloatArray
    radii: FloatArray
    pressures: FloatArray


class Stick(NamedTuple):
    """The stick and its material during one stroke, in float32."""

    color: tuple[float, float, float]
    ridge_shade: tuple[float, float, float]
    """Change of color per unit of ridge."""
    radius: float
    pressure: float
    tilt: float
    first_lane: float
    opacity: float
    transparency: float
    streak: float
    sharpness: float


class Vertex(NamedTuple):
    x: float
    y: float
    tangent_x: float
    """With tangent_y, the normal of the plane between two segments; zero at a stroke's ends."""
    tangent_y: float
    envelope: float
    """Relative pressure and width."""
    arc_length: float


class Segment(NamedTuple):
    start: Vertex
    end: Vertex
    direction_x: float
    direction_y: float
    length: float
    reach: float


@compile_kernel
def compute_coverage(contact: float, height: float, drag: float, sharpness: float) -> float:
    """Fraction of a pixel that receives wax. sharpness is 1 / Material.transition."""
    depth = contact - float32(0.925) + float32(0.85) * height + float32(0.13) * drag
    coverage = min(max(depth * sharpness + float32(0.5), ZERO), ONE)
    return coverage * min(max(contact * float32(5), ZERO), ONE)


@compile_kernel
def clip_span(span: tuple[float, float], slope: float, offset: float) -> tuple[float, float]:
    """The part of span, a range of x, where slope * x + offset is not negative."""
    if slope > EPSILON:
        return max(span[0], -offset / slope), span[1]
    if slope < -EPSILON:
        return span[0], min(span[1], -offset / slope)
    return span if offset >= 0 else (0.0, 0.0)


@compile_kernel
def find_span(segment: Segment, y: int) -> tuple[int, int]:
    """Columns of row y within reach of segment and between the planes of its two vertices."""
    start, end, dx, dy, _, reach = segment
    span = max(min(start.x, end.x) - reach, 0.0), min(max(start.x, end.x) + reach, float(WIDTH))
    across = -start.x * dy - (y - start.y) * dx
    span = clip_span(clip_span(span, dy, reach + across), -dy, reach - across)
    for vertex, sign in ((start, 1), (end, -1)):
        offset = (y - vertex.y) * vertex.tangent_y - vertex.x * vertex.tangent_x
        span = clip_span(span, sign * vertex.tangent_x, sign * offset)
    return math.ceil(min(span[0], WIDTH)), math.ceil(max(span[1], 0.0))


@compile_kernel
def draw_segment(surface: Surface, stick: Stick, segment: Segment) -> None:
    """The innermost loop, kept in float32 and with unsigned indices for speed."""
    canvas, tooth, thickness, guide, tip_texture = surface
    start, end, dx, dy, length, reach = segment
    envelope_slope, falloff = (end.envelope - start.envelope) / length, ONE / (reach * reach)
    top, bottom = int(min(start.y, end.y) - reach), int(max(start.y, end.y) + reach) + 1
    for row in range(max(top, 0), min(bottom, HEIGHT)):
        left, right = find_span(segment, row)
        for column in range(left, right):
            y, x, half_y, half_x = uintp(row), uintp(column), uintp(row >> 1), uintp(column >> 1)
            along = (float32(column) - start.x) * dx + (float32(row) - start.y) * dy
            across = (float32(column) - start.x) * dy - (float32(row) - start.y) * dx
            clamped = min(max(along, ZERO), length)
            offset = (across * across + (along - clamped) ** 2) * falloff
            lane = uint32(int(stick.first_lane + across + across)) % uint32(TIP_LANE_COUNT)
            step = int(start.arc_length + along) & (TIP_ROW_COUNT - 1)
            ridge, drag = tip_texture[step, lane, 0], tip_texture[step, lane, 1]
            contact = (ONE - offset * offset) * (start.envelope + envelope_slope * clamped)
            contact *= (
                stick.pressure
                * guide[half_y, half_x, GUIDE_PRESSURE_GAIN]
                * (ONE + stick.streak * ridge + stick.tilt * across)
            )
            alpha = compute_coverage(contact, tooth[y, x], drag, stick.sharpness)
            thickness[y, x] += alpha * (ONE + float32(0.3) * ridge - float32(0.8) * thickness[y, x])
            alpha *= min(stick.opacity + stick.streak * ridge, ONE)
            for channel in range(3):
                pigment = stick.color[channel] + stick.ridge_shade[channel] * ridge
                pigment += (guide[half_y, half_x, channel] - stick.color[channel]) * guide[
                    half_y, half_x, GUIDE_COLOR_WEIGHT
                ]
                below = canvas[y, x, channel]
                pigment *= ONE - stick.transparency * (ONE - below)
                canvas[y, x, channel] = below + alpha * (pigment - below)


@compile_kernel
def build_segment(start: Vertex, end: Vertex, radius: float) -> Segment:
    length = end.arc_length - start.arc_length + float32(1e-3)
    reach = float32(radius * (0.35 + 0.325 * (start.envelope + end.envelope)) + 0.7)
    return Segment(
        start, end, (end.x - start.x) / length, (end.y - start.y) / length, length, reach
    )


@compile_kernel
def build_stick(
    strokes: Strokes, index: int, material: Material, rng: np.random.Generator
) -> Stick:
    color = strokes.colors[index].astype(np.float32)
    # Shades vary most in the midtones, which keeps them inside the gamut.
    shade = ((1.08 - color) * (color + 0.25) * (2 * material.shade_jitter)).astype(np.float32)
    color += shade * float32(rng.normal())
    shade *= float32(0.6)
    return Stick(
        color=(color[0], color[1], color[2]),
        ridge_shade=(shade[0], shade[1], shade[2]),
        radius=float32(strokes.radii[index]),
        pressure=float32(strokes.pressures[index]),
        tilt=float32(rng.uniform(-0.18, 0.18) / strokes.radii[index]),
        first_lane=float32(TIP_LANE_COUNT * rng.uniform(3, 4)),
        opacity=float32(material.opacity),
        transparency=float32(material.transparency),
        streak=float32(material.streak),
        sharpness=float32(1 / material.transition),
    )


@compile_kernel
def build_vertex(points: FloatArray, index: int, arc_length: float, phase: float) -> Vertex:
    """A stroke lands quickly, wavers with phase, and lifts slowly."""
    tangent_x = tangent_y = ZERO
    if 0 < index < len(points) - 1:
        tangent_x = points[index + 1, 0] - points[index - 1, 0]
        tangent_y = points[index + 1, 1] - points[index - 1, 1]
    progress = index / (len(points) - 1)
    envelope = min(1.0, 0.82 + 2 * progress, 0.7 + 1.5 * (1 - progress))
    envelope *= 1 + 0.07 * math.sin(phase + arc_length / 22)
    x, y = points[index, 0], points[index, 1]
    return Vertex(x, y, tangent_x, tangent_y, float32(envelope), float32(arc_length))


@compile_kernel
def deposit_strokes(
    surface: Surface, strokes: Strokes, material: Material, rng: np.random.Generator
) -> None:
    for index in range(len(strokes.radii)):
        points = strokes.points[strokes.offsets[index] : strokes.offsets[index + 1]]
        stick, phase = build_stick(strokes, index, material, rng), rng.uniform(0, 2 * math.pi)
        start = build_vertex(points, 0, TIP_ROW_COUNT * rng.uniform(1, 2), phase)
        for vertex_index in range(1, len(points)):
            step = math.hypot(points[vertex_index, 0] - start.x, points[vertex_index, 1] - start.y)
            end = build_vertex(points, vertex_index, start.arc_length + float(step), phase)
            draw_segment(surface, stick, build_segment(start, end, stick.radius))
            start = end
