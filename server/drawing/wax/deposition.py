"""Rasterizes wax strokes against the paper's height field, after Rudolf, Mould and Neufeld 2005.

A stroke leaves wax where its pressure reaches into the paper tooth. The functions are compiled
by Numba, so the numeric fields of every NamedTuple must be floats.
"""

import math
from typing import NamedTuple

import numpy as np
from numpy import uintp

from drawing.fields import HEIGHT, WIDTH, FloatArray
from drawing.jit import compile_kernel

# Size of Surface.tip_texture. Both are powers of two, so that a bit mask wraps an index.
TIP_ROW_COUNT = 512
TIP_COLUMN_COUNT = 512
TIP_SAMPLES_PER_PIXEL = 2.0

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
    """Indexed across and along a stroke: the stick's ridges, and the grain that it drags."""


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
    """The state of the stick during one stroke."""

    color: tuple[float, float, float]
    radius: float
    pressure: float
    tilt: float
    shade: float
    texture_row: float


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
def compute_tip_radius(stick: Stick, envelope: float) -> float:
    return stick.radius * (0.35 + 0.65 * envelope) + 0.7


@compile_kernel
def mix_channel(below: float, pigment: float, shade: float, alpha: float, clarity: float) -> float:
    shaded = pigment + 2 * shade * (1.08 - pigment) * (pigment + 0.25)
    return below + alpha * (shaded * (1 - clarity * (1 - below)) - below)


@compile_kernel
def compute_coverage(contact: float, height: float, drag: float, transition: float) -> float:
    tooth = 0.5 + 0.85 * (height - 0.5) + 0.13 * drag
    coverage = min(max((contact - 1 + tooth) * (1 / transition) + 0.5, 0.0), 1.0)
    return coverage * min(max(contact * 5, 0.0), 1.0)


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
def compute_contact(segment: Segment, stick: Stick, along: float, across: float) -> float:
    """Pressure of the rounded tip at a point in the coordinates of segment."""
    clamped = min(max(along, 0.0), segment.length)
    slope = (segment.end.envelope - segment.start.envelope) / segment.length
    envelope = segment.start.envelope + slope * clamped
    radius = compute_tip_radius(stick, envelope)
    offset = (across * across + (along - clamped) ** 2) / (radius * radius)
    return (1 - offset * offset) * envelope * stick.pressure


@compile_kernel
def draw_segment(surface: Surface, material: Material, stick: Stick, segment: Segment) -> None:
    canvas, tooth, thickness, guide, tip_texture = surface
    start, end, dx, dy, _, reach = segment
    top, bottom = int(min(start.y, end.y) - reach), int(max(start.y, end.y) + reach) + 1
    for row in range(max(top, 0), min(bottom, HEIGHT)):
        left, right = find_span(segment, row)
        for column in range(left, right):
            # Unsigned indices spare Numba the check for negative ones.
            y, x, half_y, half_x = uintp(row), uintp(column), uintp(row >> 1), uintp(column >> 1)
            along = (column - start.x) * dx + (row - start.y) * dy
            across = (column - start.x) * dy - (row - start.y) * dx
            contact = compute_contact(segment, stick, along, across)
            contact *= guide[half_y, half_x, GUIDE_PRESSURE_GAIN]
            if contact <= 0:
                continue
            lane = int(stick.texture_row + across * TIP_SAMPLES_PER_PIXEL) & (TIP_ROW_COUNT - 1)
            step = int(start.arc_length + along) & (TIP_COLUMN_COUNT - 1)
            ridge, drag = tip_texture[lane, step, 0], tip_texture[lane, step, 1]
            contact *= 1 + material.streak * ridge + stick.tilt * across
            alpha = compute_coverage(contact, tooth[y, x], drag, material.transition)
            thickness[y, x] += alpha * (1 + 0.3 * ridge - 0.8 * thickness[y, x])
            alpha *= min(material.opacity + 0.8 * material.streak * ridge, 1.0)
            weight = guide[half_y, half_x, GUIDE_COLOR_WEIGHT]
            shade = (stick.shade + 0.6 * ridge * material.shade_jitter) * (1 - 0.5 * weight)
            for channel in range(3):
                pigment = stick.color[channel]
                pigment += (guide[half_y, half_x, channel] - pigment) * weight
                canvas[y, x, channel] = mix_channel(
                    canvas[y, x, channel], pigment, shade, alpha, material.transparency
                )


@compile_kernel
def build_segment(start: Vertex, end: Vertex, stick: Stick) -> Segment:
    length = end.arc_length - start.arc_length + 1e-3
    reach = compute_tip_radius(stick, max(start.envelope, end.envelope))
    return Segment(
        start, end, (end.x - start.x) / length, (end.y - start.y) / length, length, reach
    )


@compile_kernel
def build_vertex(points: FloatArray, index: int, arc_length: float, phase: float) -> Vertex:
    """A stroke lands quickly, wavers with phase, and lifts slowly."""
    tangent_x = tangent_y = 0.0
    if 0 < index < len(points) - 1:
        tangent_x = float(points[index + 1, 0] - points[index - 1, 0])
        tangent_y = float(points[index + 1, 1] - points[index - 1, 1])
    progress = index / (len(points) - 1)
    envelope = min(1.0, 0.82 + 2 * progress, 0.7 + 1.5 * (1 - progress))
    envelope *= 1 + 0.07 * math.sin(phase + arc_length / 22)
    x, y = np.float64(points[index, 0]), np.float64(points[index, 1])
    return Vertex(x, y, tangent_x, tangent_y, envelope, arc_length)


@compile_kernel
def deposit_strokes(
    surface: Surface, strokes: Strokes, material: Material, rng: np.random.Generator
) -> None:
    for index in range(len(strokes.radii)):
        points = strokes.points[strokes.offsets[index] : strokes.offsets[index + 1]]
        red, green, blue = strokes.colors[index]
        stick = Stick(
            color=(red, green, blue),
            radius=strokes.radii[index],
            pressure=strokes.pressures[index],
            tilt=rng.uniform(-0.18, 0.18) / strokes.radii[index],
            shade=rng.normal(0, material.shade_jitter),
            texture_row=rng.uniform(TIP_ROW_COUNT, 2 * TIP_ROW_COUNT),
        )
        phase = rng.uniform(0, 2 * math.pi)
        start = build_vertex(points, 0, rng.uniform(TIP_COLUMN_COUNT, 2 * TIP_COLUMN_COUNT), phase)
        for vertex_index in range(1, len(points)):
            step = math.hypot(points[vertex_index, 0] - start.x, points[vertex_index, 1] - start.y)
            end = build_vertex(points, vertex_index, start.arc_length + step, phase)
            draw_segment(surface, material, stick, build_segment(start, end, stick))
            start = end
