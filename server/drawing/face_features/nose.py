"""The nose: a short curve, or wings and nostrils, with a profile line on a turned head."""

from drawing import face_mesh
from drawing.face_features.face import SIDES, Face, scale_about_center
from drawing.geometry import Role, Shape
from drawing.options import FaceTreatment

# Difference of the face's half widths from which the head counts as turned.
TURNED_YAW = 0.3
MIN_VISIBLE_HALF_WIDTH = 0.26


def build_nose(face: Face) -> list[Shape]:
    yaw = float(face.half_widths[0] - face.half_widths[1])
    far_side, is_turned = int(yaw > 0), abs(yaw) > TURNED_YAW
    profile = face.mesh[face_mesh.NOSE_PROFILES[far_side]]
    base = face.mesh[face_mesh.NOSE_BASE]
    if face.treatment is FaceTreatment.PICTURE_BOOK:
        curve = (
            scale_about_center(profile[2:], 0.8) if is_turned else scale_about_center(base, 0.42)
        )
        return [
            face.build_line(curve + face.offset(up=0.03), (0.008, 0.016, 0.008), face.line_color)
        ]
    side_shadow = face.smooth_outline(face.mesh[face_mesh.NOSE_SIDES[far_side]], 0.015)
    shapes = [Shape(side_shadow, face.line_color, Role.TINT, opacity=0.1)]
    if is_turned and face.treatment is FaceTreatment.ILLUSTRATED:
        tip = scale_about_center(profile[1:], 0.9) + face.offset(up=0.008)
        return [*shapes, face.build_line(tip, (0.002, 0.01, 0.013, 0.006), face.line_color)]
    if is_turned:
        shapes.append(face.build_line(profile[:-1], (0.002, 0.008, 0.012, 0.005), face.line_color))
    if face.treatment is FaceTreatment.ILLUSTRATED:
        curve = scale_about_center(base, 0.72) + face.offset(up=0.014)
        return [
            *shapes,
            face.build_line(curve, (0.005, 0.013, 0.01, 0.013, 0.005), face.line_color),
        ]
    for side in SIDES:
        if face.half_widths[side] > MIN_VISIBLE_HALF_WIDTH:
            shapes += build_nose_wing(face, side)
    tip = scale_about_center(base[2:5], 0.8) + face.offset(up=0.008)
    return [*shapes, face.build_line(tip, (0.003, 0.008, 0.003), face.line_color, 0.6)]


def build_nose_wing(face: Face, side: int) -> list[Shape]:
    wing, nostril = face.mesh[face_mesh.NOSE_WINGS[side]], face.mesh[face_mesh.NOSTRILS[side]]
    return [
        face.build_line(wing, (0.002, 0.009, 0.005), face.line_color, 0.85),
        face.build_line(
            nostril + face.offset(up=0.003), (0.008, 0.015, 0.005), face.line_color * 0.7
        ),
    ]
