"""Small darks, such as a pet's eyes and nose, and their catchlights, traced from the photo."""

from itertools import combinations

import cv2
import numpy as np

from drawing.color_reduction import mix_colors
from drawing.fields import (
    FloatArray,
    blur_field,
    convert_to_rgb,
    parse_color,
    sample_field,
)
from drawing.geometry import Role, Shape, build_ellipse, measure_area, smooth_path
from drawing.raster import trace_contours
from drawing.scene import Scene

WHITE = parse_color("fffdf8")
MIN_FOCUS = 0.4
CONTEXT_ROW_COUNT = 20
MAX_DARK_AREA = 9000
MAX_CATCHLIGHT_COUNT = 4
MAX_CATCHLIGHT_RADIUS = 6.5
Circle = tuple[FloatArray, float]


def fit_circle(points: FloatArray) -> Circle:
    center, radius = cv2.minEnclosingCircle(points.astype(np.float32))
    return np.array(center), radius


def find_darks(gray: FloatArray, opened: FloatArray, gate: FloatArray) -> list[FloatArray]:
    """Contours that are much darker than their surroundings, or black-hat peaks (Serra 1982)."""
    threshold = np.minimum(0.56 * blur_field(gray, 22), 0.3)
    is_dark = blur_field(0.5 * (gray + opened), 1.2) < threshold
    depth = cv2.morphologyEx(gray, cv2.MORPH_BLACKHAT, np.ones((19, 19), np.uint8))
    is_pupil = depth > np.maximum(0.5 * gray, 0.26)
    contours = trace_contours((is_dark | is_pupil) & (gate > MIN_FOCUS), min_area=30)
    return [contour for contour in contours if measure_area(contour) < MAX_DARK_AREA]


def find_catchlights(gray: FloatArray, opened: FloatArray, gate: FloatArray) -> list[Circle]:
    """Small bright spots with a dark ring around them."""
    catchlights = []
    for contour in trace_contours((gray - opened > 0.24) & (gate > 0.9), min_area=2):
        center, radius = fit_circle(contour)
        ring = sample_field(gray, build_ellipse(center, radius + 5, radius + 5))
        if radius < 9 and np.percentile(ring, 75) < 0.3:
            catchlights.append((center, float(np.clip(1.15 * radius, 3.5, MAX_CATCHLIGHT_RADIUS))))
    return sorted(catchlights, key=lambda circle: circle[0][1])[:MAX_CATCHLIGHT_COUNT]


def select_eye_pair(darks: list[FloatArray]) -> tuple[Circle, ...]:
    """The uppermost two round darks of similar size that lie side by side, if there are any."""
    circles = [(*fit_circle(contour), measure_area(contour)) for contour in darks]
    round_darks = [
        (center, radius)
        for center, radius, area in circles
        if radius > 9 and area > 0.48 * np.pi * radius**2
    ]
    for first, second in combinations(sorted(round_darks, key=lambda item: item[0][1])[:4], 2):
        dx, dy = np.abs(first[0] - second[0])
        is_similar = 0.6 < first[1] / second[1] < 1.65
        if is_similar and 2 < dx / (first[1] + second[1]) < 6 and dy < 0.5 * dx:
            return first, second
    return ()


def invent_catchlights(darks: list[FloatArray], found: list[Circle]) -> list[Circle]:
    """A catchlight for each eye of a pair that has none in the photo."""
    return [
        (center + np.array([0.2, -0.3]) * radius, min(0.24 * radius, MAX_CATCHLIGHT_RADIUS))
        for center, radius in select_eye_pair(darks)
        if all(np.linalg.norm(center - other) > radius for other, _ in found)
    ]


def build_dark(scene: Scene, contour: FloatArray, ink: FloatArray) -> Shape:
    points = smooth_path(contour, 1.5 + measure_area(contour) ** 0.5 / 16, is_closed=True)
    measured = convert_to_rgb(sample_field(scene.lab, contour).mean(0))
    return Shape(points, mix_colors(ink, measured, 0.35), Role.INK)


def build_accents(scene: Scene, ink: FloatArray, *, expects_pet: bool = False) -> list[Shape]:
    """Accents within scene.focus. expects_pet adds catchlights to eyes that have none."""
    focus_rows = np.flatnonzero(scene.focus.max(1) > MIN_FOCUS)
    if len(focus_rows) == 0:
        return []
    top, bottom = max(focus_rows[0] - CONTEXT_ROW_COUNT, 0), focus_rows[-1] + CONTEXT_ROW_COUNT
    lightness, gate = (
        cv2.resize(field[top:bottom], None, fx=2, fy=2)
        for field in (scene.lab[..., 0], scene.focus)
    )
    gray = blur_field((lightness + scene.fine_lightness[2 * top : 2 * bottom]) / 100, 1.3)
    opened = cv2.morphologyEx(gray, cv2.MORPH_OPEN, np.ones((11, 11), np.uint8))
    darks, catchlights = find_darks(gray, opened, gate), find_catchlights(gray, opened, gate)
    if expects_pet:
        catchlights += invent_catchlights(darks, catchlights)
    offset = np.array([0, 2 * top])
    return [build_dark(scene, contour + offset, ink) for contour in darks] + [
        Shape(build_ellipse(center + offset, 1.1 * radius, radius), WHITE, Role.WHITE)
        for center, radius in catchlights
    ]
