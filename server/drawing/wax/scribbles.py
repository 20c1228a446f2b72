"""Traces back-and-forth scribbles that stop where the color of a region changes.

Rows are curved strokes along a direction field (Hertzmann 1998). The functions are compiled by
Numba, so every field of Scribble must be a float.
"""

import math
from typing import NamedTuple

import numpy as np

from drawing.fields import HEIGHT, WIDTH, FloatArray
from drawing.jit import compile_kernel

# Channels of the HALF_SIZE region map: three of color, then these two.
BORDER_CHANNEL = 3
ANGLE_CHANNEL = 4

UNCLAIMED = -1
GRID_PADDING = 4


class Scribble(NamedTuple):
    radius: float
    half_length: float
    row_count: float
    spacing: float = 1.5
    """Distance between rows, in radii."""
    tolerance: float = 15.0
    """Color distance from the seed at which a row ends."""
    flow_gain: float = 0.2
    """0 draws straight rows, 1 follows the direction field exactly."""
    angle_jitter: float = 0.12
    max_overlap: float = 0.7
    """Fraction of a row on earlier scribbles at which the scribble ends."""

    def scale(self, factor: float) -> "Scribble":
        return self._replace(radius=self.radius * factor, half_length=self.half_length * factor)


class Pen(NamedTuple):
    """What stays constant during one scribble."""

    color: tuple[float, float, float]
    angle: float
    curvature: float
    advance_x: float
    """With advance_y, the displacement from one row to the next."""
    advance_y: float
    border_limit: float


@compile_kernel
def is_inside(region: FloatArray, x: float, y: float, pen: Pen, tolerance: float) -> bool:
    if not (0 <= x < WIDTH and 0 <= y < HEIGHT):
        return False
    row, column = int(y) >> 1, int(x) >> 1
    distance = 0.0
    for channel in range(3):
        distance += (region[row, column, channel] - pen.color[channel]) ** 2
    return bool(distance < tolerance**2 and region[row, column, BORDER_CHANNEL] > pen.border_limit)


@compile_kernel
def trace_row(
    region: FloatArray,
    center: tuple[float, float],
    lengths: tuple[float, float],
    pen: Pen,
    scribble: Scribble,
    rng: np.random.Generator,
) -> FloatArray:
    """Trace lengths[0] backward and lengths[1] forward from center, until the region ends."""
    step = max(min(scribble.radius * 1.8, scribble.half_length, 14.0), 3.5)
    middle = int(max(lengths) / step) + 1
    points = np.empty((2 * middle + 1, 2), np.float32)
    points[middle] = center
    first = last = middle
    for side, sign in enumerate((-1, 1)):
        (x, y), heading = center, pen.angle
        for step_index in range(1, int(lengths[side] / step) + 2):
            turn = math.sin(2 * (region[int(y) >> 1, int(x) >> 1, ANGLE_CHANNEL] - heading)) / 2
            heading += sign * pen.curvature * step + scribble.flow_gain * turn
            dx, dy = sign * step * math.cos(heading), sign * step * math.sin(heading)
            is_last = not is_inside(region, x + dx, y + dy, pen, scribble.tolerance)
            fraction = rng.uniform(0.05, 0.8) if is_last else 1.0
            x, y, index = x + dx * fraction, y + dy * fraction, middle + sign * step_index
            points[index] = x, y
            first, last = min(first, index), max(last, index)
            if is_last:
                break
    return points[first : last + 1]


@compile_kernel
def find_cell(x: float, y: float, scribble: Scribble) -> tuple[int, int]:
    cell_size = max(scribble.radius * max(scribble.spacing * 0.7, 1.3), 3.5)
    return int(y / cell_size + GRID_PADDING), int(x / cell_size + GRID_PADDING)


@compile_kernel
def claim_row(
    owners: FloatArray, points: FloatArray, owner: int, pen: Pen, scribble: Scribble
) -> float:
    """Mark the free cells under points with owner. Returns the fraction that others own."""
    overlap_count = 0
    for index in range(len(points)):
        x, y = points[index, 0], points[index, 1]
        overlap_count += UNCLAIMED < owners[find_cell(x, y, scribble)] < owner
        if 0 < index < len(points) - 1:
            for shift in (-0.35, 0.35):
                cell = find_cell(x + shift * pen.advance_x, y + shift * pen.advance_y, scribble)
                if owners[cell] == UNCLAIMED:
                    owners[cell] = owner
    return overlap_count / len(points)


@compile_kernel
def shear_row(points: FloatArray, pen: Pen) -> None:
    """Slant a row by one advance, so that it meets the ends of its neighbors in a zigzag."""
    length = math.hypot(points[-1, 0] - points[0, 0], points[-1, 1] - points[0, 1])
    shear = min(length / (5 * math.hypot(pen.advance_x, pen.advance_y)), 1.0)
    for index in range(len(points)):
        progress = shear * (index / (len(points) - 1) - 0.5)
        points[index, 0] += progress * pen.advance_x
        points[index, 1] += progress * pen.advance_y


@compile_kernel
def create_pen(
    region: FloatArray, x: float, y: float, scribble: Scribble, rng: np.random.Generator
) -> Pen:
    values = region[int(y) >> 1, int(x) >> 1]
    angle = values[ANGLE_CHANNEL] + rng.normal(0, scribble.angle_jitter)
    spacing, drift = scribble.spacing * scribble.radius, rng.normal(0, 0.4)
    return Pen(
        color=(values[0], values[1], values[2]),
        angle=angle,
        curvature=rng.normal(0.2, 0.12) / max(scribble.half_length, 40),
        advance_x=spacing * (drift * math.cos(angle) - math.sin(angle)),
        advance_y=spacing * (drift * math.sin(angle) + math.cos(angle)),
        border_limit=min(rng.uniform(-18, 18), values[BORDER_CHANNEL] - 1),
    )


@compile_kernel
def trace_scribble(
    region: FloatArray,
    owners: FloatArray,
    seed: FloatArray,
    owner: int,
    scribble: Scribble,
    rng: np.random.Generator,
) -> list[FloatArray]:
    """Return the rows on both sides of seed."""
    pen = create_pen(region, seed[0], seed[1], scribble, rng)
    middle = int(scribble.row_count) + 1
    # Consecutive rows share the length at which they turn.
    turn_lengths = scribble.half_length * rng.uniform(0.75, 1.25, 2 * middle + 2)
    rows = []
    for sign in (-1, 1):
        for count in range(max(sign, 0), int(scribble.row_count * rng.uniform(0.35, 0.7)) + 1):
            position = sign * count + rng.normal(0, 0.13) * min(count, 1)
            x, y = seed[0] + position * pen.advance_x, seed[1] + position * pen.advance_y
            if not is_inside(region, x, y, pen, scribble.tolerance):
                break
            index = middle + sign * count
            lengths = turn_lengths[index + index % 2], turn_lengths[index + 1 - index % 2]
            points = trace_row(region, (x, y), lengths, pen, scribble, rng)
            points = points[::-1].copy() if index % 2 else points
            is_covered = claim_row(owners, points, owner, pen, scribble) > scribble.max_overlap
            shear_row(points, pen)
            rows.append(points)
            if is_covered and count > 0:
                break
    return rows


@compile_kernel
def trace_scribbles(
    region: FloatArray, seeds: FloatArray, scribble: Scribble, rng: np.random.Generator
) -> tuple[FloatArray, FloatArray, FloatArray]:
    """Trace a scribble from each seed that no earlier scribble covers.

    Returns the points and offsets of deposition.Strokes, and the index of each row's seed.
    """
    row_count, column_count = find_cell(WIDTH, HEIGHT, scribble)
    owners = np.full((row_count + GRID_PADDING, column_count + GRID_PADDING), UNCLAIMED, np.int32)
    rows, offsets, seed_indices = [], [0], []
    for index in range(len(seeds)):
        if owners[find_cell(seeds[index, 0], seeds[index, 1], scribble)] == UNCLAIMED:
            for row in trace_scribble(region, owners, seeds[index], index, scribble, rng):
                rows.append(row)
                offsets.append(offsets[-1] + len(row))
                seed_indices.append(index)
    points = np.empty((offsets[-1], 2), np.float32)
    for index, row in enumerate(rows):
        points[offsets[index] : offsets[index + 1]] = row
    return points, np.array(offsets), np.array(seed_indices)
