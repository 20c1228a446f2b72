"""The nose: a short curve, or wings and nostrils, with a profile line on a turned head."""

from drawing import face_mesh
from drawing.face_features.face import SIDES, Face, scale_about_center
from drawing.fields import FloatArray
from drawing.geometry import Role, Shape
from drawing.options import FaceTreatment

# Difference of the face's half widths from which the head counts as turned.
TURNED_YAW = 0.3
MIN_VISIBLE_HALF_WIDTH = 0.26


def build_nose(face: Face) -> list[Shape]:
    yaw = float(face.half_widths[0] - face.half_widths[1])
    far_side = int(yaw > 0)
    profile = face.mesh[face_mesh.NOSE_PROFILES[far_side]] if abs(yaw) > TURNED_YAW else None
    if face.treatment is FaceTreatment.PICTURE_BOOK:
        return [build_button_nose(face, profile)]
    shadow_outline = face.smooth_outline(face.mesh[face_mesh.NOSE_SIDES[far_side]], 0.015)
    shadow = Shape(shadow_outline, face.line_color, Role.TINT, opacity=0.1)
    if face.treatment is FaceTreatment.ILLUSTRATED:
        return [shadow, build_nose_curve(face, profile)]
    return [shadow, *build_full_nose(face, profile)]


def build_button_nose(face: Face, profile: FloatArray | None) -> Shape:
    if profile is None:
        curve = scale_about_center(face.mesh[face_mesh.NOSE_BASE], 0.42)
    else:
        curve = scale_about_center(profile[2:], 0.8)
    return face.build_line(curve + face.offset(up=0.03), (0.008, 0.016, 0.008), face.line_color)


def build_nose_curve(face: Face, profile: FloatArray | None) -> Shape:
    if profile is None:
        curve = scale_about_center(face.mesh[face_mesh.NOSE_BASE], 0.72) + face.offset(up=0.014)
        return face.build_line(curve, (0.005, 0.013, 0.01, 0.013, 0.005), face.line_color)
    curve = scale_about_center(profile[1:], 0.9) + face.offset(up=0.008)
    return face.build_line(curve, (0.002, 0.01, 0.013, 0.006), face.line_color)


def build_full_nose(face: Face, profile: FloatArray | None) -> list[Shape]:
    tip = scale_about_center(face.mesh[face_mesh.NOSE_BASE[2:5]], 0.8) + face.offset(up=0.008)
    shapes = [face.build_line(tip, (0.003, 0.008, 0.003), face.line_color, opacity=0.6)]
    if profile is not None:
        shapes.append(face.build_line(profile[:-1], (0.002, 0.008, 0.012, 0.005), face.line_color))
    for side in SIDES:
        if face.half_widths[side] > MIN_VISIBLE_HALF_WIDTH:
            shapes += build_nose_wing(face, side)
    return shapes


def build_nose_wing(face: Face, side: int) -> list[Shape]:
    wing, nostril = face.mesh[face_mesh.NOSE_WINGS[side]], face.mesh[face_mesh.NOSTRILS[side]]
    return [
        face.build_line(wing, (0.002, 0.009, 0.005), face.line_color, 0.85),
        face.build_line(
            nostril + face.offset(up=0.003), (0.008, 0.015, 0.005), face.line_color * 0.7
        ),
    ]
