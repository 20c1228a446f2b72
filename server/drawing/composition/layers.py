"""Resamples the photo and its analysis onto the card."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from drawing.analysis import PhotoAnalysis
from drawing.analysis.result import Face
from drawing.composition.crop import Crop
from drawing.face_mesh import CHIN, FOREHEAD, NOSE_TIP
from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    HEIGHT,
    WIDTH,
    FloatArray,
    create_pixel_grid,
    resize_field,
    smoothstep,
)

MIN_FACE_HEIGHT = 36
ANTIALIASING_SCALE = 0.7
SHOULDER_HEIGHT = -0.7  # In face heights above the chin.
SIDE_FADE = (2.6, 1.2)  # In face heights from the face's axis.
HEAD_MARGIN = 24
# Fraction by which the card zooms out per unit of head enlargement.
HEADROOM_ZOOM = 0.5


@dataclass(frozen=True)
class Layers:
    """rgb is uint8 with FULL_SIZE, masks have HALF_SIZE, and points are in output pixels."""

    rgb: FloatArray
    coverage: FloatArray
    subject: FloatArray
    companion: FloatArray
    people_matte: FloatArray
    faces: list[Face]
    uncertain_face_boxes: list[FloatArray]


def build_layers(
    analysis: PhotoAnalysis, companion: FloatArray, crop: Crop, head_scale: float
) -> Layers:
    is_caricature = head_scale > 1 and len(analysis.faces) == 1 and analysis.subject_matte.any()
    if not is_caricature or companion.any() or not crop.isolates_subject:
        return apply_crop(analysis, companion, crop)
    zoom = 1 / (1 + HEADROOM_ZOOM * (head_scale - 1))
    bottom_center = np.array([WIDTH / 2, HEIGHT])
    crop = Crop(crop.scale * zoom, bottom_center + (crop.offset - bottom_center) * zoom)
    return enlarge_head(apply_crop(analysis, companion, crop), head_scale)


def apply_crop(analysis: PhotoAnalysis, companion: FloatArray, crop: Crop) -> Layers:
    affine = np.column_stack([np.eye(2) * crop.scale, crop.offset + (crop.scale - 1) / 2])
    source = analysis.rgb
    if crop.scale < ANTIALIASING_SCALE:
        source = cv2.GaussianBlur(source, (0, 0), 0.4 / crop.scale)
    rgb = cv2.warpAffine(source, affine, FULL_SIZE, borderMode=cv2.BORDER_REPLICATE)

    photo_size = analysis.photo_size
    corners = crop.transform_points(np.array([[0, 0], photo_size])) / 2
    (left, top), (right, bottom) = np.rint(corners).astype(int).clip(0, HALF_SIZE)
    coverage = np.zeros(HALF_SIZE[::-1], np.float32)
    coverage[top:bottom, left:right] = 1

    def crop_mask(mask: FloatArray) -> FloatArray:
        scale = crop.scale * photo_size / mask.shape[::-1] / 2
        mask_affine = np.column_stack([np.diag(scale), (crop.offset + scale - 1) / 2])
        return cv2.warpAffine(mask, mask_affine, HALF_SIZE, borderMode=cv2.BORDER_REPLICATE)

    faces = [replace(face, mesh=crop.transform_points(face.mesh)) for face in analysis.faces]
    return Layers(
        rgb=rgb,
        coverage=coverage,
        subject=crop_mask(analysis.subject_matte * crop.isolates_subject),
        companion=crop_mask(companion),
        people_matte=crop_mask(analysis.people_matte),
        faces=[face for face in faces if is_drawable(face.mesh)],
        uncertain_face_boxes=[crop.transform_points(box) for box in analysis.uncertain_face_boxes],
    )


def is_drawable(mesh: FloatArray) -> bool:
    is_on_card = ((mesh[NOSE_TIP] > 0) & (mesh[NOSE_TIP] < FULL_SIZE)).all()
    return bool(is_on_card and np.ptp(mesh[:, 1]) >= MIN_FACE_HEIGHT)


def limit_head_scale(head_scale: float, mesh: FloatArray, subject: FloatArray) -> float:
    """Reduce head_scale until the face and the top of the hair stay on the card."""
    chin = mesh[CHIN]
    hair_top = 2 * np.argmax(subject.max(1) > 0.5)
    extents = [chin[0] - mesh[:, 0].min(), mesh[:, 0].max() - chin[0], chin[1] - hair_top]
    distances = np.array([chin[0], WIDTH - chin[0], chin[1]]) - HEAD_MARGIN
    return float(np.clip((distances / np.maximum(extents, 1)).min(), 1, head_scale))


def enlarge_head(layers: Layers, head_scale: float) -> Layers:
    """Scale the head about the chin, fading to no change at the shoulders and to the sides."""
    if not layers.faces:
        return layers
    face = layers.faces[0]
    head_scale = limit_head_scale(head_scale, face.mesh, layers.subject)
    chin = face.mesh[CHIN].astype(np.float32)
    up = (face.mesh[FOREHEAD] - chin).astype(np.float32)
    x, y = (2 * grid + 0.5 for grid in create_pixel_grid(HALF_SIZE))
    x, y = x - chin[0], y - chin[1]
    heights = (x * up[0] + y * up[1]) / (up @ up)
    side_distances = np.abs(y * up[0] - x * up[1]) / (up @ up)
    weights = smoothstep(SHOULDER_HEIGHT, 0, heights) * smoothstep(*SIDE_FADE, side_distances)
    scales = 1 + (head_scale - 1) * weights
    source = (chin[0] + x / scales, chin[1] + y / scales)

    def warp_layer(layer: FloatArray) -> FloatArray:
        height, width = layer.shape[:2]
        map_x, map_y = (resize_field(axis, (width, height)) * (width / WIDTH) for axis in source)
        return cv2.remap(layer, map_x, map_y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)

    return Layers(
        rgb=warp_layer(layers.rgb),
        coverage=np.maximum(layers.coverage, warp_layer(layers.coverage * layers.subject)),
        subject=warp_layer(layers.subject),
        companion=warp_layer(layers.companion),
        people_matte=warp_layer(layers.people_matte),
        faces=[replace(face, mesh=chin + (face.mesh - chin) * head_scale)],
        uncertain_face_boxes=layers.uncertain_face_boxes,
    )
