"""Eyes and eyebrows."""

import cv2
import numpy as np

from drawing import face_mesh
from drawing.accents import WHITE
from drawing.color_reduction import mix_colors
from drawing.face_features.face import SIDES, Face, scale_about_center
from drawing.fields import FloatArray, convert_to_rgb, sample_field
from drawing.geometry import Role, Shape, convert_to_path, interpolate_points, resample_path
from drawing.options import FaceTreatment

# Gap between the lids, as a fraction of the face's height, below which the eyes are drawn shut.
CLOSED_GAPS = {
    FaceTreatment.LIKENESS: 0.02,
    FaceTreatment.ILLUSTRATED: 0.026,
    FaceTreatment.PICTURE_BOOK: 0.036,
}
MAX_GAZE = 0.14

LASH_REDNESS = 0.9
DOT_EYE_LASH = ((0.02, 0.036), (0.055, 0.034), (0.078, 0.05))
LID_POSITIONS = np.linspace(0, 1, 9)[:, None]


def get_lids(face: Face, side: int) -> tuple[FloatArray, FloatArray]:
    return face.mesh[face_mesh.UPPER_LIDS[side]], face.mesh[face_mesh.LOWER_LIDS[side]]


def measure_lid_gap(face: Face) -> float:
    gaps = [np.linalg.norm(np.subtract(*get_lids(face, side))[4]) for side in SIDES]
    return float(np.mean(gaps)) / face.size


def measure_gaze(face: Face) -> float:
    """Rightward offset of the irises in eye widths, from where both eyes are darkest."""
    offsets = []
    for side in SIDES:
        upper, lower = get_lids(face, side)
        midline = resample_path((upper + lower) / 2, 1)
        midline = midline[len(midline) // 8 : -len(midline) // 8]
        lightness = face.sample_lightness(midline)
        weights = (lightness.max() - lightness) ** 2 + 1e-3
        shift = np.average(midline, axis=0, weights=weights) - midline.mean(0)
        offsets.append(shift @ face.right / (np.linalg.norm(upper[0] - upper[-1]) + 1))
    # Frames and shadows darken one eye's corner, so only the offset that both eyes share counts.
    return float(np.clip(1.3 * np.median([*offsets, 0]), -MAX_GAZE, MAX_GAZE))


def measure_iris_color(face: Face) -> FloatArray:
    """Brown, unless the photo clearly shows blue, gray or green eyes."""
    centers = np.array([np.vstack(get_lids(face, side)).mean(0) for side in SIDES])
    lab = sample_field(face.scene.lab, centers + face.offset(up=-0.008)).mean(0)
    is_light = lab[0] > 30 and lab[1] < 2 and face.person.skin_lab[0] > 55
    return convert_to_rgb(
        np.array([42, 2 * lab[1] - 2, 1.5 * lab[2]] if is_light else [24, 11, 14])
    )


def clip_to_hull(polygon: FloatArray, outline: FloatArray) -> FloatArray:
    first, second = (cv2.convexHull(points.astype(np.float32)) for points in (polygon, outline))
    area, intersection = cv2.intersectConvexConvex(first, second)
    return convert_to_path(intersection[:, 0]) if area > 0 else polygon[:1]


def build_closed_eye(face: Face, side: int) -> list[Shape]:
    upper, _ = get_lids(face, side)
    chord = upper[0] + (upper[-1] - upper[0]) * LID_POSITIONS
    arch = np.sin(np.pi * LID_POSITIONS) * face.offset(up=0.034)
    return [face.build_line(chord + arch, (0.01, 0.023, 0.021, 0.01), face.ink)]


def build_dot_eye(face: Face, side: int) -> list[Shape]:
    upper, lower = get_lids(face, side)
    center = np.vstack([upper, lower]).mean(0) + face.offset(up=-0.028)
    radius = min(0.049, 0.36 * float(np.linalg.norm(upper[0] - upper[-1])) / face.size)
    catchlight = face.build_oval(center + face.offset(right=0.013, up=0.022), 0.014, 0.015)
    shapes = [Shape(face.build_oval(center, radius, 0.058), face.ink, Role.INK)]
    if face.person.lip_redness > LASH_REDNESS and not face.person.beard_outlines:
        outward = 2 * side - 1
        lash = [face.offset(right=outward * across, up=up) for across, up in DOT_EYE_LASH]
        shapes.append(face.build_line(center + np.array(lash), (0.018, 0.014, 0.005), face.ink))
    return [*shapes, Shape(catchlight, WHITE, Role.WHITE)]


def shape_lids(face: Face, side: int) -> tuple[FloatArray, FloatArray]:
    """The mesh's lids, enlarged and opened a little for a likeness and more for an illustration."""
    is_likeness = face.treatment is FaceTreatment.LIKENESS
    upper, lower = np.split(scale_about_center(np.vstack(get_lids(face, side)), 1.1), 2)
    gap = measure_lid_gap(face)
    opening = np.clip(1.3 * gap, 0.055, 0.085) if is_likeness else np.clip(1.6 * gap, 0.08, 0.105)
    chord = upper[0] + (upper[-1] - upper[0]) * LID_POSITIONS
    arch = np.sin(np.pi * LID_POSITIONS) ** 0.8 * face.offset(up=float(opening))
    likeness = 0.5 if is_likeness else 0.15
    return (
        interpolate_points(chord + 0.72 * arch, upper, likeness),
        interpolate_points(chord - 0.3 * arch, lower, likeness),
    )


def build_iris(face: Face, upper: FloatArray, lower: FloatArray) -> list[Shape]:
    outline = face.smooth_outline(np.vstack([upper, lower[::-1]]), 0.005)
    width = float(np.linalg.norm(upper[0] - upper[-1])) / face.size
    radius = 0.046 if face.treatment is FaceTreatment.LIKENESS else 0.055
    radius_x = min(radius, 0.35 * width)
    center = interpolate_points(upper[4], lower[4], 0.46) + face.offset(
        right=measure_gaze(face) * width
    )

    def build_disc(scale: float) -> FloatArray:
        return clip_to_hull(face.build_oval(center, scale * radius_x, scale * radius), outline)

    catchlight = face.build_oval(center + face.offset(right=0.014, up=0.009), 0.0115, 0.0115)
    return [
        Shape(outline, mix_colors(WHITE, face.skin, 0.14), Role.WHITE),
        Shape(build_disc(1), face.ink, Role.INK),
        Shape(build_disc(0.84), measure_iris_color(face), Role.INK),
        Shape(build_disc(0.52), face.ink, Role.INK),
        Shape(catchlight, WHITE, Role.WHITE),
    ]


def build_open_eye(face: Face, side: int) -> list[Shape]:
    upper, lower = shape_lids(face, side)
    makeup = face.person.lip_redness
    flick = upper[0] + (upper[0] - upper[-1]) * (0.04 + 0.1 * makeup) + face.offset(up=0.006)
    lash_width = 0.015 + 0.009 * makeup
    lash_widths = (0.004, lash_width, lash_width, 0.8 * lash_width, 0.004)
    crease = upper[1:-1] + face.offset(up=0.022)
    shapes = [
        *build_iris(face, upper, lower),
        face.build_line(np.vstack([flick, upper + face.offset(up=0.003)]), lash_widths, face.ink),
        face.build_line(crease, (0.002, 0.006, 0.002), face.line_color, 0.55),
    ]
    if face.treatment is FaceTreatment.LIKENESS:
        shapes.append(face.build_line(lower[:-1], (0.007, 0.005, 0.002), face.line_color, 0.8))
    return shapes


def build_eye(face: Face, side: int) -> list[Shape]:
    if measure_lid_gap(face) < CLOSED_GAPS[face.treatment]:
        return build_closed_eye(face, side)
    # A dot does not show on very dark skin, and a white ring around it would be a caricature.
    if face.treatment is FaceTreatment.PICTURE_BOOK and not face.has_very_dark_skin:
        return build_dot_eye(face, side)
    return build_open_eye(face, side)


def build_brow(face: Face, side: int) -> list[Shape]:
    """As heavy as the photo's brow is dark; none where hair or a hat covers it."""
    upper, lower = face.mesh[face_mesh.UPPER_BROWS[side]], face.mesh[face_mesh.LOWER_BROWS[side]]
    brow = interpolate_points(upper, lower, 0.45)
    if sample_field(face.person.face_mask, brow).mean() < 0.4:
        return []
    both_brows = face.mesh[np.ravel([face_mesh.UPPER_BROWS, face_mesh.LOWER_BROWS])]
    lightness = np.percentile(face.sample_lightness(both_brows), 20)
    contrast = float(np.clip(1 - lightness / (face.person.skin_lab[0] + 1), 0.1, 0.6))
    width = 0.015 + 0.036 * contrast
    color = mix_colors(face.ink, face.line_color, 0.85 - contrast)
    brow = brow + np.linspace(1, 0, 5)[:, None] * face.offset(up=0.005)  # Avoids a frown.
    if face.treatment is FaceTreatment.PICTURE_BOOK:
        short_brow = scale_about_center(brow[:4], 0.75) + face.offset(up=-0.008)
        return [face.build_line(short_brow, (0.5 * width, 0.7 * width, 0.4 * width), color)]
    widths = (0.75 * width, width, 0.9 * width, 0.65 * width, 0.15 * width)
    return [face.build_line(scale_about_center(brow, 0.94), widths, color)]
