"""Chooses a drawing's outlines and their colors."""

from dataclasses import dataclass, replace

import numpy as np

from drawing.fields import FloatArray, sample_field
from drawing.geometry import compute_normals, perturb_path
from drawing.lines import Line, clip_lines, extract_lines, split_into_strokes, trace_face_outline
from drawing.options import Background
from drawing.painting.reference import Reference
from drawing.painting.skin import is_drawn_from_mesh
from drawing.painting.surroundings import find_surroundings
from drawing.randomness import create_rng
from drawing.raster import grow_mask
from drawing.regions import FACE_INSET

SIDE_OFFSET = 7.0
# Gains on the Lab color of a shape that give the color of its outline.
OUTLINE_SHADE = np.array([0.55, 1.3, 1.2], np.float32)
WOBBLE_WAVELENGTH = 22
MIN_LINE_EXTENT = 34
# A stronger tint hides the photographed surroundings, so their lines would bound nothing.
MAX_OUTLINED_TINT = 0.5
# Extra line length for a photo without a subject, which has no silhouette to carry the drawing.
SILHOUETTE_LENGTH = 8000
# Detail, and the multiplier of the line width that keeps the added lines from merging.
DETAIL_WIDTH_CURVE = (0.6, 1), (1, 0.5)


@dataclass(frozen=True)
class Outline:
    width: float
    length: float = 9000
    """Total length of the interior lines in pixels, at a detail of 0.5."""
    color: str | None = None
    """RRGGBB. None draws each line in a darker shade of the shape that it bounds."""
    opacity: float = 1.0
    wobble: float = 1.5
    stroke_length: float = 220
    """Length in pixels after which the hand lifts."""
    smoothing: float = 5.0
    is_light: bool = False
    """A light line does not outline faces, where it would look like a mask."""
    is_glowing: bool = False
    """Whether wax lines are drawn in bright colors with a halo, in place of color."""


def replace_face_lines(lines: list[Line], reference: Reference, outline: Outline) -> list[Line]:
    """Clear the faces, then outline those that are drawn from the mesh along their painted edge."""
    scene, treatment = reference.scene, reference.config.face_treatment
    interior = grow_mask(scene.subject, -4) if scene.has_subject else scene.coverage
    lines = clip_lines(lines, 1 - grow_mask(scene.face_mask, 4) * interior)
    for person in scene.people:
        if not outline.is_light and is_drawn_from_mesh(person, treatment):
            # Growing the mask cancels the inset that trace_face_outline applies.
            grown = grow_mask(person.face_mask, max(round(person.size * FACE_INSET / 2), 1))
            lines += clip_lines(
                trace_face_outline(replace(person, face_mask=grown), scene), interior
            )
    return lines


def find_outlined_area(reference: Reference, outline: Outline) -> FloatArray:
    scene, config = reference.scene, reference.config
    visibility = (reference.border > -8).astype(np.float32)
    tint = reference.layout.tint
    is_replaced = scene.has_subject and tint is not None and tint.strength > MAX_OUTLINED_TINT
    if config.background is Background.FADED or is_replaced:
        visibility *= find_surroundings(scene) < 0.7
    if outline.is_glowing:  # A light line around a pet's eye would make it stare.
        visibility *= scene.focus * grow_mask(scene.subject, -8) < 0.5
    return visibility


def draw_by_hand(lines: list[Line], reference: Reference, outline: Outline) -> list[Line]:
    """Split lines into wobbly strokes, which are steadier and thinner where they touch a face."""
    rng, strokes = create_rng(reference.config, "outlines"), []
    faces = np.maximum(reference.skin, reference.scene.focus)
    width = outline.width * reference.config.line_weight
    width *= float(np.interp(reference.config.detail, *DETAIL_WIDTH_CURVE))
    thinning = 0.12 if reference.layout.is_flat else 0.3
    for line in split_into_strokes(lines, outline.stroke_length, rng):
        face = float(sample_field(faces, line.points).max())
        amplitude = outline.wobble * (1 - 0.7 * face)
        points = perturb_path(line.points, rng, amplitude=amplitude, wavelength=WOBBLE_WAVELENGTH)
        strokes.append(Line(points, width * min(line.weight, 1.2) * (1 - thinning * face)))
    return strokes


def trace_outlines(reference: Reference, outline: Outline) -> list[Line]:
    """Hand-drawn strokes, whose weight is their width in pixels."""
    scene, config = reference.scene, reference.config
    if config.line_weight == 0:
        return []
    # A light line covers the dark crease that it follows, so more of them would hide detail.
    detail = min(config.detail, 0.5) if outline.is_light else config.detail
    budget = outline.length * 2 ** (2.4 * (detail - 0.5))
    if not scene.has_subject:
        budget += SILHOUETTE_LENGTH
    visibility = find_outlined_area(reference, outline)
    lines = extract_lines(scene, visibility, length_budget=budget, smoothing=outline.smoothing)
    lines = replace_face_lines(lines, reference, outline)
    lines = [line for line in lines if np.ptp(line.points, axis=0).max() > MIN_LINE_EXTENT]
    return draw_by_hand(lines, reference, outline)


def measure_shape_color(reference: Reference, line: Line) -> FloatArray:
    """Lab color on the side of line that belongs to the subject, or else on its darker side."""
    points, offsets = line.points[::3], compute_normals(line.points)[::3] * SIDE_OFFSET
    sides = np.stack([points + offsets, points - offsets]).reshape(-1, 2)
    colors = sample_field(reference.abstract_lab, sides).reshape(2, -1, 3).mean(1)
    subject = sample_field(reference.scene.subject, sides).reshape(2, -1).mean(1)
    color: FloatArray = colors[np.argmin(colors[:, 0] - 120 * subject)]
    return color
