"""Rasterizes wax strokes against the paper's height field, after Rudolf, Mould and Neufeld 2005.

A stroke leaves wax where its pressure reaches into the paper tooth. The functions are compiled
by Numba, so the numeric fields of every NamedTuple must be floats.
"""

import math
from typing import NamedTuple

import numpy as np

from drawing.fields import FloatArray
from drawing.jit import compile_kernel

# Size of Surface.tip_texture. Both are powers of two, so that a bit mask wraps an index.
TIP_ROW_COUNT = 512
TIP_COLUMN_COUNT = 512
TIP_SAMPLES_PER_PIXEL = 2.0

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


@compile_kernel
def mix_channel(below: float, pigment: float, shade: float, alpha: float, clarity: float) -> float:
    shaded = pigment + 2 * shade * (1.08 - pigment) * (pigment + 0.25)
    return below + alpha * (shaded * (1 - clarity * (1 - below)) - below)


@compile_kernel
def compute_coverage(contact: float, height: float, drag: float, transition: float) -> float:
    tooth = 0.5 + 0.85 * (height - 0.5) + 0.13 * drag
    coverage = min(max((contact - 1 + tooth) / transition + 0.5, 0.0), 1.0)
    return coverage * min(max(contact * 5, 0.0), 1.0)


@compile_kernel
def draw_segment(
    surface: Surface, material: Material, stick: Stick, start: Vertex, end: Vertex
) -> None:
    """Deposit wax on the pixels between the planes of start and end, so none is drawn twice."""
    canvas, tooth, thickness, guide, tip_texture = surface
    dx, dy = end.x - start.x, end.y - start.y
    length = math.sqrt(dx * dx + dy * dy) + 1e-3
    dx, dy = dx / length, dy / length
    reach = stick.radius * (0.35 + 0.65 * max(start.envelope, end.envelope)) + 0.7
    left, right = int(min(start.x, end.x) - reach), int(max(start.x, end.x) + reach) + 1
    top, bottom = int(min(start.y, end.y) - reach), int(max(start.y, end.y) + reach) + 1
    for y in range(max(top, 0), min(bottom, canvas.shape[0])):
        for x in range(max(left, 0), min(right, canvas.shape[1])):
            across = (x - start.x) * dy - (y - start.y) * dx
            if (
                abs(across) > reach
                or (x - start.x) * start.tangent_x + (y - start.y) * start.tangent_y < 0
                or (x - end.x) * end.tangent_x + (y - end.y) * end.tangent_y > 0
            ):
                continue
            along = (x - start.x) * dx + (y - start.y) * dy
            clamped = min(max(along, 0.0), length)
            envelope = start.envelope + (end.envelope - start.envelope) * clamped / length
            radius = stick.radius * (0.35 + 0.65 * envelope) + 0.7
            offset = (across * across + (along - clamped) ** 2) / (radius * radius)
            gain = guide[y >> 1, x >> 1, GUIDE_PRESSURE_GAIN]
            if offset >= 1 or gain <= 0:
                continue
            row = int(stick.texture_row + across * TIP_SAMPLES_PER_PIXEL) & (TIP_ROW_COUNT - 1)
            column = int(start.arc_length + along) & (TIP_COLUMN_COUNT - 1)
            ridge, drag = tip_texture[row, column, 0], tip_texture[row, column, 1]
            contact = (1 - offset * offset) * envelope * stick.pressure * gain
            contact *= 1 + material.streak * ridge + stick.tilt * across / radius
            alpha = compute_coverage(contact, tooth[y, x], drag, material.transition)
            thickness[y, x] += alpha * (1 + 0.3 * ridge - 0.8 * thickness[y, x])
            alpha *= min(material.opacity + 0.8 * material.streak * ridge, 1.0)
            weight = guide[y >> 1, x >> 1, GUIDE_COLOR_WEIGHT]
            shade = (stick.shade + 0.6 * ridge * material.shade_jitter) * (1 - 0.5 * weight)
            for channel in range(3):
                pigment = stick.color[channel]
                pigment += (guide[y >> 1, x >> 1, channel] - pigment) * weight
                canvas[y, x, channel] = mix_channel(
                    canvas[y, x, channel], pigment, shade, alpha, material.transparency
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
            tilt=rng.uniform(-0.18, 0.18),
            shade=rng.normal(0, material.shade_jitter),
            texture_row=rng.uniform(TIP_ROW_COUNT, 2 * TIP_ROW_COUNT),
        )
        phase = rng.uniform(0, 2 * math.pi)
        start = build_vertex(points, 0, rng.uniform(TIP_COLUMN_COUNT, 2 * TIP_COLUMN_COUNT), phase)
        for vertex_index in range(1, len(points)):
            step = math.hypot(points[vertex_index, 0] - start.x, points[vertex_index, 1] - start.y)
            end = build_vertex(points, vertex_index, start.arc_length + step, phase)
            draw_segment(surface, material, stick, start, end)
            start = end
