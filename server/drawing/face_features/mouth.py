"""Lips, teeth and the line between the lips."""

import numpy as np

from drawing import face_mesh
from drawing.accents import WHITE
from drawing.color_reduction import mix_colors
from drawing.face_features.face import Face
from drawing.fields import FloatArray, parse_color
from drawing.geometry import Role, Shape, interpolate_points
from drawing.options import FaceTreatment

# Gap between the lips, as a fraction of the face's height, from which the mouth is drawn open.
OPEN_GAP = 0.028
UPPER_LIP_FULLNESS = 0.008  # The mesh makes a smile's upper lip too thin to print.
# Scale of the mouth, and how far its corners are raised.
MOUTH_SHAPES = {
    FaceTreatment.LIKENESS: (1.04, 0.007),
    FaceTreatment.ILLUSTRATED: (0.98, 0.018),
    FaceTreatment.PICTURE_BOOK: (0.86, 0.04),
}
MAX_TEETH_HEIGHT = 0.062
MOUTH_COLOR = parse_color("6e2a30")
DARK_SKIN_LIP_COLOR = parse_color("8a4f4c")
TONGUE_COLOR = parse_color("d9706e")
LIP_POSITIONS = np.linspace(-1, 1, len(face_mesh.INNER_UPPER_LIP))[:, None]


def measure_lip_gap(face: Face) -> float:
    upper, lower = face.mesh[face_mesh.INNER_UPPER_LIP], face.mesh[face_mesh.INNER_LOWER_LIP]
    return float(np.linalg.norm(upper[5] - lower[5])) / face.size


def choose_lip_color(face: Face) -> FloatArray:
    redness = 0.45 + 0.6 * face.person.lip_redness
    color: FloatArray = face.skin * (0.96, 1 - 0.36 * redness, 1 - 0.27 * redness)
    # Lips that are darker than very dark skin would not show.
    return mix_colors(
        color, DARK_SKIN_LIP_COLOR, float(np.interp(face.person.skin_lab[0], (25, 42), (0.8, 0)))
    )


def place_mouth_points(face: Face, indices: list[int], scale: float, smile: float) -> FloatArray:
    """Landmarks scaled about the mouth's center, with the corners raised by smile."""
    lips = face.mesh[face_mesh.OUTER_LIPS]
    offsets = face.mesh[indices] - lips.mean(0)
    across = (offsets @ face.right)[:, None] / (np.ptp(lips @ face.right) / 2)
    points: FloatArray = lips.mean(0) + offsets * scale + (across**2 - 0.3) * face.offset(up=smile)
    return points


def build_opening(
    face: Face, upper: FloatArray, lower: FloatArray, teeth_share: float
) -> list[Shape]:
    def build_band(top: FloatArray, bottom: FloatArray) -> FloatArray:
        return face.smooth_outline(np.vstack([top, bottom[::-1]]), 0.007)

    shapes = [Shape(build_band(upper, lower), MOUTH_COLOR, Role.INK)]
    if teeth_share < 0.55:
        tongue_top = interpolate_points(lower, upper, 0.36)
        shapes.append(Shape(build_band(tongue_top[3:-3], lower[2:-2]), TONGUE_COLOR))
    teeth = build_band(upper[1:-1], interpolate_points(upper, lower, teeth_share)[1:-1])
    return [*shapes, Shape(teeth, WHITE, Role.WHITE)]


def build_simple_mouth(face: Face) -> list[Shape]:
    """A picture book's mouth: a smiling arc, or a half moon when the lips are apart."""
    gap, line_color = measure_lip_gap(face), mix_colors(face.ink, MOUTH_COLOR, 0.4)
    corners = place_mouth_points(face, face_mesh.INNER_UPPER_LIP, 0.8, smile=0)[[0, -1]]
    phase = (LIP_POSITIONS + 1) * np.pi / 2
    chord = (
        interpolate_points(corners[0], corners[1], 0.5)
        + (corners[0] - corners[1]) * np.cos(phase) / 2
    )
    chord += face.offset(up=0.034)
    if gap <= OPEN_GAP:
        line = chord + np.sin(phase) ** 2 * face.offset(up=-0.05)
        lip = face.build_oval(line[5] + face.offset(up=-0.012), 0.062, 0.026)
        return [
            Shape(lip, choose_lip_color(face), opacity=0.3 + 0.7 * face.person.lip_redness),
            face.build_line(line, (0.011, 0.018, 0.011), line_color),
        ]
    upper = chord + np.sin(phase) ** 2 * face.offset(up=-0.016)
    lower = chord + np.sin(phase) * face.offset(up=-0.105 - 0.55 * gap)
    return [
        *build_opening(face, upper, lower, 0.3),
        face.build_line(upper, (0.01, 0.012), line_color),
    ]


def build_mouth(face: Face) -> list[Shape]:
    if face.treatment is FaceTreatment.PICTURE_BOOK and not face.has_very_dark_skin:
        return build_simple_mouth(face)
    scale, smile = MOUTH_SHAPES[face.treatment]
    outline, upper, lower = (
        place_mouth_points(face, indices, scale, smile)
        for indices in (face_mesh.OUTER_LIPS, face_mesh.INNER_UPPER_LIP, face_mesh.INNER_LOWER_LIP)
    )
    gap, color = measure_lip_gap(face), choose_lip_color(face)
    outline[1:10] += face.offset(up=UPPER_LIP_FULLNESS * (gap > OPEN_GAP))
    upper_lip = np.vstack([outline[:11], upper[::-1]])
    shine = interpolate_points(lower[4:7], outline[16:13:-1], 0.45)
    shapes = [
        Shape(face.smooth_outline(outline), color),
        Shape(face.smooth_outline(upper_lip, 0.006), color * 0.88),
        Shape(face.build_line(shine, (0.003, 0.012, 0.003), WHITE).points, WHITE, Role.TINT, 0.22),
    ]
    if gap > OPEN_GAP:
        lower = interpolate_points(lower, outline[[0, *range(19, 9, -1)]], 0.22)
        shapes += build_opening(face, upper, lower, min(MAX_TEETH_HEIGHT / gap, 0.8))
    line = upper if gap > OPEN_GAP else (upper + lower) / 2
    widths = (0.012, 0.007, 0.009, 0.007, 0.012)
    return [*shapes, face.build_line(line, widths, mix_colors(face.ink, color * 0.6, 0.5))]
