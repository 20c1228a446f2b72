"""Finds the curves along which an image is darker than its surroundings."""

from dataclasses import dataclass

import cv2
import numpy as np

from drawing.fields import FloatArray, sample_field
from drawing.flow import Flow, sample_both_sides
from drawing.jit import compile_kernel
from drawing.raster import grow_mask

STEP_LENGTH = 2.0
MAX_STEP_COUNT = 170
MAX_GAP_STEP_COUNT = 4
MIN_ALIGNMENT = 0.72
MIN_POINT_COUNT = 5
MAX_SEED_COUNT = 9000
SEED_THRESHOLD = 0.55
GAP_THRESHOLD = 0.2
CLEARANCE = 3


@dataclass(frozen=True)
class Ridges:
    """Thousands of paths, stored end to end so that they can be ranked without a loop."""

    points: FloatArray
    offsets: FloatArray
    """Where each path starts in points, followed by the length of points."""
    strengths: FloatArray

    @property
    def lengths(self) -> FloatArray:
        return np.asarray(np.diff(self.offsets) * 2 * STEP_LENGTH)

    def get_path(self, index: int) -> FloatArray:
        return self.points[self.offsets[index] : self.offsets[index + 1]]


def average_along_paths(field: FloatArray, points: FloatArray, offsets: FloatArray) -> FloatArray:
    sums = np.concatenate([[0], np.cumsum(sample_field(field, points), dtype=float)])
    means: FloatArray = np.diff(sums[offsets]) / np.diff(offsets)
    return means


def compute_line_response(lab: FloatArray, flow: Flow, sigma: float = 1.3) -> FloatArray:
    """Flow-based difference of Gaussians (Kang 2007): positive on an edge's dark side."""
    normals = cv2.merge([flow.tangents[..., 1], -flow.tangents[..., 0]])
    blurred = cv2.GaussianBlur(lab, (7, 7), sigma)
    contrast = 0.5 * sample_both_sides(blurred, normals, 2 * sigma) - blurred
    lightness, red_green, yellow_blue = cv2.split(contrast)
    response = np.clip(np.maximum(lightness, 0.9 * np.maximum(-red_green, yellow_blue)), -4, 14)
    for step in (2.0, 3.0):
        response = (response + sample_both_sides(response, flow.tangents, step)) / 3
    return np.asarray(response, np.float32)


@compile_kernel
def follow_ridge(
    response: FloatArray, tangents: FloatArray, occupied: FloatArray, seed: FloatArray, sign: float
) -> FloatArray:
    """Step along the flow from the (row, column) seed, steering toward the higher response."""
    height, width = response.shape
    path, count, gap_count = np.empty((MAX_STEP_COUNT, 2)), 0, 0
    x, y = seed[1] + 0.5, seed[0] + 0.5
    dx, dy = sign * tangents[seed[0], seed[1], 0], sign * tangents[seed[0], seed[1], 1]
    while count < MAX_STEP_COUNT and gap_count < MAX_GAP_STEP_COUNT:
        x, y = x + STEP_LENGTH * dx, y + STEP_LENGTH * dy
        if not (2 < x < width - 3 and 2 < y < height - 3):
            break
        row, column = int(y), int(x)
        path[count, 0], path[count, 1] = x, y
        count += 1
        alignment = tangents[row, column, 0] * dx + tangents[row, column, 1] * dy
        if abs(alignment) < MIN_ALIGNMENT or occupied[row, column]:
            break
        direction = np.sign(alignment)
        dx, dy = direction * tangents[row, column, 0], direction * tangents[row, column, 1]
        left, right = response[int(y + dx), int(x - dy)], response[int(y - dx), int(x + dy)]
        correction = 0.7 * (left - right) / (abs(left) + abs(right) + 1e-3)
        x, y = x - dy * correction, y + dx * correction
        gap_count = gap_count + 1 if response[row, column] < GAP_THRESHOLD else 0
    return path[: count - gap_count]


@compile_kernel
def follow_ridges(
    response: FloatArray, tangents: FloatArray, seeds: FloatArray
) -> list[FloatArray]:
    occupied = np.zeros(response.shape, np.uint8)
    paths = []
    for seed in seeds:
        if occupied[seed[0], seed[1]]:
            continue
        backward = follow_ridge(response, tangents, occupied, seed, -1.0)
        forward = follow_ridge(response, tangents, occupied, seed, 1.0)
        if len(backward) + len(forward) < MIN_POINT_COUNT:
            continue
        path = np.concatenate((backward[::-1], forward))
        for point in path:
            left, top = max(int(point[0]) - CLEARANCE, 0), max(int(point[1]) - CLEARANCE, 0)
            occupied[top : top + 2 * CLEARANCE + 1, left : left + 2 * CLEARANCE + 1] = 1
        paths.append(path)
    return paths


def trace_ridges(response: FloatArray, flow: Flow) -> Ridges:
    """Trace the ridges of a HALF_SIZE response, strongest first, in output coordinates."""
    seeds = np.argwhere((response > SEED_THRESHOLD) & (response >= grow_mask(response, 1)))
    order = np.argsort(-response[tuple(seeds.T)])[:MAX_SEED_COUNT]
    paths = follow_ridges(response.astype(np.float32), flow.tangents, seeds[order].copy())
    points = 2 * np.concatenate([np.zeros((0, 2)), *paths])
    offsets = np.cumsum([0, *map(len, paths)])
    return Ridges(points, offsets, average_along_paths(response, points, offsets))
