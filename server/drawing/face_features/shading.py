"""Blush, shadows and creases, and the features of a face whose mesh is unreliable."""

import cv2
import numpy as np

from drawing import face_mesh
from drawing.face_features.face import SIDES, Face
from drawing.fields import FloatArray, blur_masked, sample_field
from drawing.geometry import Role, Shape, compute_hull, compute_normals, resample_path, smooth_path
from drawing.options import FaceTreatment
from drawing.raster import grow_mask, rasterize_mask, shift_field, trace_contours

MIN_BLUSH_HALF_WIDTH = 0.22
# Pairs of a lightness, relative to the cheek's, and the opacity of the shadow below it.
SHADOW_LEVELS = ((0.86, 0.13), (0.68, 0.15))
# Triples of a lightness, relative to the surroundings', an opacity and a role.
PHOTO_FEATURE_LEVELS = ((0.9, 0.3, Role.TINT), (0.76, 0.9, Role.INK))
MIN_CREASE_DEPTH = 0.035


def build_blush(face: Face) -> list[Shape]:
    """One crisp oval a cheek in a picture book; otherwise nested faint ones, which look soft."""
    is_crisp = face.treatment is FaceTreatment.PICTURE_BOOK
    strength = (0.5 + 0.5 * face.person.lip_redness) * (
        0.55 if face.treatment is FaceTreatment.LIKENESS else 1
    )
    color = np.minimum(face.skin * (1.08, 0.76, 0.8), 0.98)
    shapes = []
    for side in SIDES:
        if face.half_widths[side] < MIN_BLUSH_HALF_WIDTH:
            continue
        center = face.mesh[face_mesh.CHEEK_CENTERS[side]].mean(0)
        radius_x = 0.088 * min(float(face.half_widths[side]) / 0.42, 1)
        for scale in (0.95,) if is_crisp else np.linspace(1.25, 0.5, 8):
            oval = face.build_oval(center, scale * radius_x, scale * 0.062)
            shapes.append(Shape(oval, color, Role.TINT, strength * (0.7 if is_crisp else 0.09)))
    return shapes


def trace_tints(face: Face, mask: FloatArray, opacity: float, min_area: float) -> list[Shape]:
    """Shadow shapes of mask; min_area is a fraction of the squared face height."""
    contours = trace_contours(mask, min_area * face.size**2)
    return [
        Shape(face.smooth_outline(contour, 0.018), face.line_color, Role.TINT, opacity)
        for contour in contours
    ]


def build_hair_shadow(face: Face) -> list[Shape]:
    """The crescent that the hair casts on the forehead and on the face's darker side."""
    left, right = (
        face.sample_lightness(face.mesh[indices]).mean() for indices in face_mesh.CHEEK_CENTERS
    )
    offset = face.offset(right=0.04 if left < right else -0.04, up=-0.04) / 2
    mask = grow_mask(face.person.face_mask, 1)
    return trace_tints(face, mask * (1 - shift_field(mask, *offset)), 0.16, min_area=0.004)


def build_photo_shadows(face: Face) -> list[Shape]:
    """The photo's large shadows, measured on bare skin so that the eyes and lips cast none."""
    lids = zip(face_mesh.UPPER_BROWS, face_mesh.LOWER_LIDS, strict=True)
    features = [*(brow + lid for brow, lid in lids), face_mesh.OUTER_LIPS]
    covered = rasterize_mask([compute_hull(face.mesh[indices]) for indices in features])
    mask = face.person.face_mask
    lightness = blur_masked(face.scene.lab[..., 0], mask * (1 - covered), max(face.size / 70, 1))
    cheeks = np.concatenate([face.mesh[indices] for indices in face_mesh.CHEEK_CENTERS])
    ratio = (lightness + 10) / (np.median(sample_field(lightness, cheeks)) + 10)
    shapes = []
    for level, opacity in SHADOW_LEVELS:
        shadow = (ratio < level) * mask
        shadow[:, int(face.mesh[face_mesh.CHIN, 0] / 2)] = 0  # A ring would be filled as a disc.
        shapes += trace_tints(face, shadow, opacity, min_area=0.006)
    return shapes


def build_creases(face: Face) -> list[Shape]:
    """Smile lines and the folds under the eyes and the lip, where the photo shows them."""
    shapes = []
    for indices in (*face_mesh.SMILE_LINES, *face_mesh.EYE_BAGS, face_mesh.CHIN_CREASE):
        path = resample_path(face.mesh[indices], face.size / 60)
        offsets = compute_normals(path) * face.size
        profile = [
            face.sample_lightness(path + offsets * distance).mean()
            for distance in np.linspace(-0.035, 0.035, 9)
        ]
        depth = (min(max(profile[:3]), max(profile[-3:])) - min(profile[2:-2])) / (
            max(profile) + 10
        )
        if depth > MIN_CREASE_DEPTH and sample_field(face.person.face_mask, path).min() > 0.5:
            opacity = min(6 * float(depth), 0.6)
            shapes.append(face.build_line(path, (0.002, 0.008, 0.002), face.line_color, opacity))
    return shapes


def trace_photo_features(face: Face) -> list[Shape]:
    """The face's local darks by adaptive thresholding (Wellner 1993), needing no landmarks."""
    gray = cv2.resize(face.scene.lab[..., 0], None, fx=2, fy=2) + face.scene.fine_lightness + 10
    mask = cv2.resize(grow_mask(face.person.face_mask, -1), None, fx=2, fy=2)
    detail = cv2.GaussianBlur(gray, (0, 0), max(face.size / 200, 0.7))
    ratio = detail / blur_masked(gray, mask, face.size / 10)
    darkest = float(np.percentile(ratio[mask > 0.5], 5)) if mask.max() > 0.5 else 0
    shapes = []
    for level, opacity, role in PHOTO_FEATURE_LEVELS:
        color = face.ink if role is Role.INK else face.line_color
        for contour in trace_contours((ratio < max(level, darkest)) * mask, face.size**2 / 2500):
            points = smooth_path(contour, 1.5, is_closed=True, spacing=1)
            shapes.append(Shape(points, color, role, opacity))
    return shapes
