"""Finds what a crop must keep.

A box is a (2, 2) array of its top left and bottom right corners, in the photo's pixels.
"""

import cv2
import numpy as np

from drawing.analysis import PhotoAnalysis
from drawing.fields import FloatArray

# Margins around a face in face heights: (left, top), (right, bottom).
HEAD_MARGINS = np.array([[-0.3, -0.5], [0.3, 0.25]])
SINGLE_PORTRAIT_MARGINS = np.array([[-1.05, -1.2], [1.05, 2.2]])
GROUP_PORTRAIT_MARGINS = np.array([[-0.7, -1.2], [0.7, 2.4]])
BODY_HALF_WIDTH = 1.7
# Below this fraction of the largest face's height, a face belongs to a bystander.
MIN_REQUIRED_FACE_RATIO = 0.33
MIN_COMPANION_AREA = 0.6  # In squared face heights.
COMPANION_OPENING = 0.3  # In face heights. Removes slivers on which the two mattes disagree.


def get_bounding_box(points: FloatArray) -> FloatArray:
    return np.array([points.min(0), points.max(0)])


def find_mask_box(mask: FloatArray, photo_size: FloatArray) -> FloatArray | None:
    x, y, width, height = cv2.boundingRect((mask > 0.5).astype(np.uint8))
    if width == 0:
        return None
    return np.asarray(np.array([[x, y], [x + width, y + height]]) * photo_size / mask.shape[::-1])


def find_companion(analysis: PhotoAnalysis) -> FloatArray:
    """Return the mask of the subject's large parts that are not a person, such as a pet."""
    subject = analysis.subject_matte > 0.5
    if not analysis.faces:
        return np.zeros(subject.shape, np.float32)
    scale = subject.shape[1] / analysis.rgb.shape[1]
    boxes = np.array([get_bounding_box(face.mesh) for face in analysis.faces]) * scale
    heights = boxes[:, 1, 1] - boxes[:, 0, 1]
    # The people matte often includes a pet that touches a person, so distance counts as well.
    column_distances = np.abs(np.arange(subject.shape[1])[:, None] - boxes[:, :, 0].mean(1))
    is_far = (column_distances > BODY_HALF_WIDTH * heights).all(1)
    candidate = (subject & ((analysis.people_matte < 0.5) | is_far)).astype(np.uint8)
    kernel = np.ones((int(COMPANION_OPENING * heights[0]) + 1,) * 2, np.uint8)
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(
        cv2.morphologyEx(candidate, cv2.MORPH_OPEN, kernel)
    )
    is_large = statistics[:, cv2.CC_STAT_AREA] > MIN_COMPANION_AREA * heights[0] ** 2
    is_large[0] = False
    return np.asarray(is_large[labels], np.float32)


def select_principal_faces(face_boxes: list[FloatArray], largest_height: float) -> list[FloatArray]:
    min_height = MIN_REQUIRED_FACE_RATIO * largest_height
    return [box for box in face_boxes if np.ptp(box[:, 1]) >= min_height]


def add_head_margins(face_boxes: list[FloatArray]) -> list[FloatArray]:
    return [box + HEAD_MARGINS * np.ptp(box[:, 1]) for box in face_boxes]


def find_uncertain_faces_box(analysis: PhotoAnalysis) -> FloatArray | None:
    face_boxes = analysis.uncertain_face_boxes
    if not face_boxes:
        return None
    principal = select_principal_faces(face_boxes, np.ptp(face_boxes[0][:, 1]))
    return get_bounding_box(np.vstack(add_head_margins(principal))).clip(0, analysis.photo_size)


def find_people_boxes(
    analysis: PhotoAnalysis, companion: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the box that must be shown and the half-length portrait that should be."""
    face_boxes = [get_bounding_box(face.mesh) for face in analysis.faces]
    largest_height = max(np.ptp(box[:, 1]) for box in face_boxes)
    face_boxes = select_principal_faces(face_boxes + analysis.uncertain_face_boxes, largest_height)
    required = add_head_margins(face_boxes)
    photo_size = analysis.photo_size
    if (companion_box := find_mask_box(companion, photo_size)) is not None:
        required.append(companion_box)
    margins = SINGLE_PORTRAIT_MARGINS if len(face_boxes) == 1 else GROUP_PORTRAIT_MARGINS
    portrait = get_bounding_box(np.vstack(face_boxes)) + margins * largest_height
    if (subject_box := find_mask_box(analysis.subject_matte, photo_size)) is not None:
        portrait = portrait.clip(*subject_box)
        # Tall hair and head coverings reach above HEAD_MARGINS.
        required.append(np.array([[face_boxes[0][0, 0], portrait[0, 1]]]))
    required_box = get_bounding_box(np.vstack(required)).clip(0, photo_size)
    return required_box, get_bounding_box(np.vstack([required_box, portrait])).clip(0, photo_size)
