"""Selects the lines worth drawing: silhouette, jaw, hairline and the best ridges."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from drawing.fields import FloatArray, blur_field, sample_field, smoothstep
from drawing.flow import compute_flow
from drawing.geometry import close_path, resample_path, smooth_path, split_path
from drawing.raster import grow_mask, trace_contours
from drawing.regions import compute_face_shape
from drawing.ridges import Ridges, average_along_paths, compute_line_response, trace_ridges
from drawing.scene import Person, Scene

SILHOUETTE_WEIGHT = 1.45
FACE_OUTLINE_WEIGHT = 0.85
MIN_SILHOUETTE_AREA = 900
MIN_RIDGE_SCORE = 7.5
BACKGROUND_IMPORTANCE = 0.4
# Half-size pixels that are kept free of ridges around the silhouette and the face outline.
OUTLINE_CLEARANCE = 6


@dataclass(frozen=True)
class Line:
    points: FloatArray
    weight: float
    """Relative pen width; 1 is a main interior line."""
    is_outline: bool = False
    """True for the silhouette and for the outline of a face."""


def trace_silhouette(scene: Scene, smoothing: float) -> list[Line]:
    """The subject's outline, except where the photo's edge cuts it."""
    interior = cv2.erode(scene.coverage, np.ones((7, 7)), borderValue=(0,))
    lines = []
    for contour in trace_contours(scene.subject, MIN_SILHOUETTE_AREA, includes_holes=True):
        points = close_path(smooth_path(contour, smoothing, is_closed=True))
        parts = split_path(points, sample_field(interior, points) > 0.5)
        lines += [Line(part, SILHOUETTE_WEIGHT, is_outline=True) for part in parts]
    return lines


def trace_face_outline(person: Person, scene: Scene) -> list[Line]:
    """The jaw and the hairline, thinner on a small face."""
    weight = FACE_OUTLINE_WEIGHT * float(np.interp(person.size, (60, 220), (0.55, 1)))
    contours = trace_contours(compute_face_shape(person, scene), person.size**2 / 8)
    return [
        Line(
            close_path(smooth_path(contour, min(7, person.size / 40), is_closed=True)),
            weight,
            is_outline=True,
        )
        for contour in contours
    ]


def compute_ridge_gain(scene: Scene, visibility: FloatArray, outlines: list[Line]) -> FloatArray:
    """Zero where a ridge would double an outline or wrinkle the skin, and lower in hair."""
    blocked = grow_mask(scene.face_mask, 4) + grow_mask(scene.skin_mask, -4)
    blocked += grow_mask(scene.subject, 10) - scene.subject
    paths = [(line.points / 2).astype(np.int32) for line in outlines]
    cv2.polylines(blocked, paths, False, (1,), 2 * OUTLINE_CLEARANCE)
    is_allowed = (blocked < 0.5) & (visibility > 0.5) & (grow_mask(scene.coverage, -2) > 0.5)
    gain: FloatArray = is_allowed * (1 - 0.7 * grow_mask(scene.hair_mask, -3))
    if scene.people:  # Fingers, and hands against pale clothes, have little contrast.
        is_warm = (
            smoothstep(5, 11, scene.smooth_lab[..., 1]) * scene.subject * (1 - scene.hair_mask)
        )
        gain *= 1 + 0.6 * grow_mask(is_warm, 3)
    return gain


def find_ridges(scene: Scene, gain: FloatArray) -> Ridges:
    lab = (scene.smooth_lab if scene.has_subject else scene.lab).copy()
    # The square root expands the contrast in dark clothes and fur.
    lab[..., 0] = 0.5 * lab[..., 0] + 5 * np.sqrt(np.maximum(lab[..., 0], 0) + 2)
    flow = compute_flow(lab, 2.2)
    response = compute_line_response(lab, flow)
    clutter = blur_field(np.maximum(response, 0) * (1.3 - flow.coherence), 9)
    suppression = 0.9 if scene.is_portrait else 0.6 if scene.has_subject else 0.4
    return trace_ridges(response * gain / (1 + suppression * clutter), flow)


def select_ridges(
    scene: Scene, ridges: Ridges, length_budget: float, smoothing: float
) -> list[Line]:
    """Rank by strength, length and importance, and keep length_budget pixels of the best."""
    importance_map = scene.importance + 0.4 * scene.focus + (0.1 if scene.has_subject else 0.35)
    importances = average_along_paths(importance_map, ridges.points, ridges.offsets)
    lengths, strengths = ridges.lengths, ridges.strengths
    scores = strengths * np.minimum(lengths, 220) ** 0.75 * importances**0.8
    if scene.has_subject:  # Short or weak ridges in the surroundings are grass or fabric.
        scores[(importances < BACKGROUND_IMPORTANCE) & ((lengths < 80) | (strengths < 0.9))] = 0
    ranking = np.argsort(-scores)
    is_selected = (scores[ranking] >= MIN_RIDGE_SCORE) & (
        np.cumsum(lengths[ranking]) < length_budget
    )
    weights = np.interp(strengths, (0.5, 3.5), (0.55, 1.05)) * np.interp(
        importances, (0.25, 0.7), (0.72, 1)
    )
    return [
        Line(smooth_path(ridges.get_path(index), smoothing), float(weights[index]))
        for index in ranking[is_selected]
    ]


def extract_lines(
    scene: Scene,
    visibility: FloatArray,
    *,
    length_budget: float,
    smoothing: float = 5.0,
    includes_silhouette: bool = True,
) -> list[Line]:
    """Lines where the HALF_SIZE visibility exceeds 0.5; length_budget limits the interior ones."""
    silhouette = trace_silhouette(scene, smoothing + 3)
    faces = [line for person in scene.people for line in trace_face_outline(person, scene)]
    ridges = find_ridges(scene, compute_ridge_gain(scene, visibility, silhouette + faces))
    outlines = silhouette + faces if includes_silhouette else faces
    interior = select_ridges(scene, ridges, length_budget, smoothing)
    return clip_lines(outlines, grow_mask(visibility, 4)) + interior


def clip_lines(lines: list[Line], mask: FloatArray, min_count: int = 4) -> list[Line]:
    return [
        replace(line, points=part)
        for line in lines
        for part in split_path(line.points, sample_field(mask, line.points) > 0.5, min_count)
    ]


def split_into_strokes(
    lines: list[Line], max_length: float, rng: np.random.Generator
) -> list[Line]:
    """Lift the pen at least every max_length pixels, so that pieces overlap or leave a gap."""
    spacing, min_tail_count = 3, 12
    strokes = []
    for line in lines:
        points, start = resample_path(line.points, spacing), 0
        while start < len(points):
            end = start + int(rng.uniform(0.5, 1) * max_length / spacing)
            end = len(points) if end > len(points) - min_tail_count else end
            strokes.append(replace(line, points=points[start:end]))
            start = end + int(rng.integers(-5, 2)) if end < len(points) else end
    return strokes
