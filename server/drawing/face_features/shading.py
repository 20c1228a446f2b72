"""Blush, shadows and creases, and the features of a face whose mesh is unreliable."""

import numpy as np

from drawing import face_mesh
from drawing.color_reduction import mix_colors
from drawing.face_features.accessories import build_rim
from drawing.face_features.face import SIDES, Face, scale_about_center
from drawing.fields import FloatArray, blur_field, blur_masked, sample_field
from drawing.geometry import Role, Shape, compute_hull, compute_normals, resample_path
from drawing.options import FaceTreatment
from drawing.raster import grow_mask, rasterize_mask, shift_field, trace_polygons
from drawing.regions import compute_face_shape
from drawing.scene import Eyewear

MIN_BLUSH_HALF_WIDTH = 0.22
DARKEST_BLUSH = (0.46, 0.2, 0.17)
# Lightnesses, relative to the skin's, beyond each of which one more translucent layer is laid.
SHADOW_LEVELS = (0.95, 0.9, 0.84, 0.77, 0.69, 0.6)
HIGHLIGHT_LEVELS = (1.1, 1.2, 1.34)
PHOTO_DARK_LEVELS = (0.8, 0.72, 0.64, 0.55)
PHOTO_LIGHT_LEVELS = (1.3, 1.5, 1.8)
# Added to Lab lightness before taking ratios, so that noise in very dark skin does not dominate.
LIGHTNESS_OFFSET = 10
MIN_CREASE_DEPTH = 0.035


def build_blush(face: Face) -> list[Shape]:
    """One crisp oval a cheek in a picture book; otherwise nested faint ones, which look soft."""
    is_crisp = face.treatment is FaceTreatment.PICTURE_BOOK and not face.has_very_dark_skin
    strength = (0.5 + 0.5 * face.person.lip_redness) * (
        0.55 if face.treatment is FaceTreatment.LIKENESS else 1
    )
    color = np.clip(face.skin * (1.08, 0.76, 0.8), DARKEST_BLUSH, 0.98)
    shapes = []
    for side in SIDES:
        if face.half_widths[side] < MIN_BLUSH_HALF_WIDTH:
            continue
        center = face.mesh[face_mesh.CHEEK_CENTERS[side]].mean(0)
        radius_x = 0.098 * min(float(face.half_widths[side]) / 0.42, 1)
        for scale in (0.95,) if is_crisp else np.linspace(1.25, 0.5, 8):
            oval = face.build_oval(center, scale * radius_x, scale * 0.062)
            shapes.append(Shape(oval, color, Role.TINT, strength * (0.7 if is_crisp else 0.09)))
    return shapes


def trace_layers(
    face: Face, masks: list[FloatArray], color: FloatArray, opacity: float, smoothing: float
) -> list[Shape]:
    """A translucent shape for each part of masks; smoothing is a fraction of the face's height."""
    sigma = max(smoothing * face.size, 1)
    return [
        Shape(points, color, Role.TINT, opacity)
        for mask in masks
        for points in trace_polygons(mask, min_area=(3 * sigma) ** 2, smoothing=sigma)
    ]


def choose_highlight_color(face: Face) -> FloatArray:
    color: FloatArray = np.minimum(face.skin * (1.25, 1.3, 1.3) + (0.22, 0.14, 0.11), 1)
    return color


def build_hair_shadow(face: Face) -> list[Shape]:
    """The crescent that the hair casts on the forehead and on the face's darker side."""
    left, right = (
        face.sample_lightness(face.mesh[indices]).mean() for indices in face_mesh.CHEEK_CENTERS
    )
    offset = face.offset(right=0.04 if left < right else -0.04, up=-0.04) / 2
    mask = compute_face_shape(face.person, face.scene)
    crescent = mask * (1 - shift_field(mask, *offset))
    return trace_layers(face, [crescent], face.line_color, opacity=0.17, smoothing=0.012)


def build_modeling(face: Face) -> list[Shape]:
    """The photo's light and shade, measured on bare skin so that the eyes and lips cast none."""
    features = [face_mesh.OUTER_LIPS]
    for side in SIDES:
        features.append(face_mesh.UPPER_LIDS[side] + face_mesh.LOWER_LIDS[side])
        features.append(face_mesh.UPPER_BROWS[side] + face_mesh.LOWER_BROWS[side])
    covered = [compute_hull(face.mesh[indices]) for indices in features]
    if face.person.eyewear is not Eyewear.NONE:
        covered += [scale_about_center(build_rim(face, side), 1.25) for side in SIDES]
    mask = compute_face_shape(face.person, face.scene)
    bare = grow_mask(mask, -1) * (1 - grow_mask(rasterize_mask(covered), 1))
    lightness = blur_masked(face.scene.lab[..., 0], bare, max(face.size / 95, 1))
    # The flat color below is the cheeks' color, so a darker reference would lighten them twice.
    ratio = (lightness + LIGHTNESS_OFFSET) / (face.person.skin_lab[0] + LIGHTNESS_OFFSET)
    shadows = [(ratio < level) * mask for level in SHADOW_LEVELS]
    highlights = [(ratio > level) * mask for level in HIGHLIGHT_LEVELS]
    return [
        *trace_layers(face, shadows, face.skin * (0.66, 0.47, 0.43), opacity=0.11, smoothing=0.012),
        *trace_layers(
            face, highlights, choose_highlight_color(face), opacity=0.11, smoothing=0.012
        ),
    ]


def build_highlights(face: Face) -> list[Shape]:
    """Light on the nose, which shows the form where dark lines on dark skin do not."""
    bridge, color = face.mesh[face_mesh.NOSE_RIDGE], choose_highlight_color(face)
    outlines = [
        face.build_line(bridge, (0.004, 0.022, 0.016), color).points,
        face.build_oval(face.mesh[face_mesh.NOSE_BRIDGE] + face.offset(up=-0.035), 0.028, 0.02),
    ]
    return [Shape(points, color, Role.TINT, 0.3) for points in outlines]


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
    """The face as nested tones by adaptive thresholding (Wellner 1993), needing no landmarks."""
    mask = grow_mask(face.person.face_mask, -1)
    if mask.max() < 0.5:
        return []
    lightness = blur_field(face.scene.lab[..., 0], max(face.size / 330, 0.6)) + LIGHTNESS_OFFSET
    ratio = lightness / blur_masked(lightness, mask, face.size / 12)
    # A hazy face is stretched until its darkest parts reach the last level.
    darkest = min(float(np.percentile(ratio[mask > 0.5], 2)), 0.95)
    ratio = 1 + (ratio - 1) * (1 - PHOTO_DARK_LEVELS[-1]) / (1 - darkest)
    shadows, darks = (
        [(ratio < level) * mask for level in levels]
        for levels in (SHADOW_LEVELS[1:3], PHOTO_DARK_LEVELS)
    )
    lights = [(ratio > level) * mask for level in (*HIGHLIGHT_LEVELS[:2], *PHOTO_LIGHT_LEVELS)]
    return [
        *trace_layers(face, shadows, face.line_color, opacity=0.16, smoothing=0.012),
        *trace_layers(face, darks, face.ink, opacity=0.33, smoothing=0.005),
        *trace_layers(
            face, lights[:2], choose_highlight_color(face), opacity=0.25, smoothing=0.012
        ),
        *trace_layers(
            face, lights[2:], mix_colors(face.skin, 1, 0.8), opacity=0.22, smoothing=0.005
        ),
    ]
