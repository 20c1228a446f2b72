"""Chooses the part of the photo that the card shows.

A box is a (2, 2) array of its top left and bottom right corners, in the photo's pixels.
"""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from drawing.analysis import PhotoAnalysis
from drawing.fields import FULL_SIZE, HEIGHT, WIDTH, FloatArray
from drawing.scene import Framing

CARD_SIZE = np.array(FULL_SIZE, float)
SAFE_AREA = CARD_SIZE * (0.9, 0.88)  # The media leave an irregular margin of paper outside it.
SAFE_MARGIN = (CARD_SIZE - SAFE_AREA) / 2
SUBJECT_CENTER = CARD_SIZE * (0.5, 0.52)

# Zoom is relative to the scale at which the photo just covers the card.
MAX_PORTRAIT_ZOOM = 1.9
MAX_SUBJECT_ZOOM = 1.35
MIN_BAND_ZOOM = 0.93  # Above it, bands of paper would be slivers, so the margin gives way instead.
# Output height of a wide photo that is shown between bands of paper.
SCENE_HEIGHT = 1240
CUT_SUBJECT_HEIGHT = 900
PANORAMA_HEIGHT = 900
PANORAMA_ASPECT_RATIO = 2
EDGE_TOLERANCE = 0.01

# Margins around a face in face heights: (left, top), (right, bottom).
HEAD_MARGINS = np.array([[-0.3, -0.5], [0.3, 0.25]])
SINGLE_PORTRAIT_MARGINS = np.array([[-1.05, -1.2], [1.05, 2.2]])
GROUP_PORTRAIT_MARGINS = np.array([[-0.7, -1.2], [0.7, 2.4]])
CLOSE_UP_STRENGTH = 0.75  # How far face_emphasis 1 shrinks the portrait toward the heads.
CUTOUT_FACE_EMPHASIS = 0.3  # A cut-out has a margin around it, so it is framed more closely.
BODY_HALF_WIDTH = 1.7
# Below this fraction of the largest face's height, a face belongs to a bystander.
MIN_REQUIRED_FACE_RATIO = 0.33
MIN_COMPANION_AREA = 0.6  # In squared face heights.
COMPANION_OPENING = 0.3  # In face heights. Removes slivers on which the two mattes disagree.

# People who stand far apart would be tiny islands as a cut-out.
MIN_CUTOUT_FRACTION = 0.15  # Of the card's area.
MIN_CUTOUT_FACE = 100  # Output pixels.
TALL_SUBJECT_RATIO = 1.6
BUST_RATIO = 1.5
CUT_EDGE_ZOOM = 1.14
CUT_EDGE_OFFSET = 0.56
MIN_CUT_EDGE_FRACTION = 0.2


@dataclass(frozen=True)
class Crop:
    """Maps a photo point to the card as point * scale + offset."""

    scale: float
    offset: FloatArray
    isolates_subject: bool = True
    """False when the photo must be drawn as a whole scene although it has a subject."""

    def transform_points(self, points: FloatArray) -> FloatArray:
        return np.asarray(points * self.scale + self.offset)


def choose_crop(
    analysis: PhotoAnalysis, framing: Framing, companion: FloatArray, face_emphasis: float
) -> Crop:
    """companion is the result of find_companion."""
    photo_size = np.array(analysis.rgb.shape[1::-1], float)
    subject_box = find_mask_box(analysis.subject_matte, photo_size)
    if analysis.faces:
        return crop_people(analysis, framing, companion, face_emphasis)
    if subject_box is None:
        return crop_whole_scene(photo_size, analysis.uncertain_face_boxes)
    if framing.subject_box:
        return fit_cutout(analysis, subject_box, framing.subject_box, framing.aligns_cut_edge)
    required_box = narrow_cut_subject(subject_box, photo_size)
    return fill_card(photo_size, required_box, subject_box, MAX_SUBJECT_ZOOM)


def crop_people(
    analysis: PhotoAnalysis, framing: Framing, companion: FloatArray, face_emphasis: float
) -> Crop:
    photo_size = np.array(analysis.rgb.shape[1::-1], float)
    required_box, portrait_box = find_people_boxes(analysis, companion, photo_size)
    close_up_step = CLOSE_UP_STRENGTH * (required_box - portrait_box)
    preferred_box = portrait_box + face_emphasis * close_up_step
    max_zoom = MAX_PORTRAIT_ZOOM * (1 + face_emphasis)
    full_crop = fill_card(photo_size, required_box, preferred_box, max_zoom)
    if not framing.subject_box:
        return full_crop
    cutout_box = portrait_box + min(face_emphasis + CUTOUT_FACE_EMPHASIS, 1) * close_up_step
    cutout = fit_cutout(analysis, cutout_box, framing.subject_box, framing.aligns_cut_edge)
    subject_area = analysis.subject_matte.mean() * photo_size.prod() * cutout.scale**2
    face_height = np.ptp(analysis.faces[0].mesh[:, 1]) * cutout.scale
    is_tiny = subject_area < MIN_CUTOUT_FRACTION * WIDTH * HEIGHT or face_height < MIN_CUTOUT_FACE
    return replace(full_crop, isolates_subject=False) if is_tiny else cutout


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


def find_people_boxes(
    analysis: PhotoAnalysis, companion: FloatArray, photo_size: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the box that must be shown and the half-length portrait that should be."""
    face_boxes = [get_bounding_box(face.mesh) for face in analysis.faces]
    largest_height = max(np.ptp(box[:, 1]) for box in face_boxes)
    face_boxes += [box.reshape(2, 2) for box in analysis.uncertain_face_boxes]
    face_boxes = [
        box for box in face_boxes if np.ptp(box[:, 1]) >= MIN_REQUIRED_FACE_RATIO * largest_height
    ]
    required = [box + HEAD_MARGINS * np.ptp(box[:, 1]) for box in face_boxes]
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


def narrow_cut_subject(box: FloatArray, photo_size: FloatArray) -> FloatArray:
    """Limit the width of a wide subject by trimming the sides that the photo already cuts."""
    excess = np.ptp(box[:, 0]) - photo_size[1] * SAFE_AREA[0] / CUT_SUBJECT_HEIGHT
    is_cut = np.array([box[0, 0], photo_size[0] - box[1, 0]]) < EDGE_TOLERANCE * photo_size[0]
    if excess <= 0 or not is_cut.any():
        return box
    left_trim, right_trim = excess * is_cut / is_cut.sum()
    return np.asarray(box + np.array([[left_trim, 0], [-right_trim, 0]]))


def crop_whole_scene(photo_size: FloatArray, face_boxes: list[FloatArray]) -> Crop:
    """Show the middle of the photo, shifted to include the first of face_boxes."""
    is_panorama = photo_size[0] > PANORAMA_ASPECT_RATIO * photo_size[1]
    height = PANORAMA_HEIGHT if is_panorama else SCENE_HEIGHT
    fits_width = WIDTH / photo_size[0] >= height / photo_size[1]
    scale = float((CARD_SIZE / photo_size).max() if fits_width else height / photo_size[1])
    center = photo_size / 2
    required_box = np.array([center, center])
    if face_boxes:
        face_box = face_boxes[0].reshape(2, 2)
        required_box = face_box + HEAD_MARGINS * np.ptp(face_box[:, 1])
    return position_photo(photo_size, scale, CARD_SIZE / 2 - center * scale, required_box)


def fill_card(
    photo_size: FloatArray, required_box: FloatArray, preferred_box: FloatArray, max_zoom: float
) -> Crop:
    """Cover the card, unless required_box only fits with bands of paper beside the photo."""
    cover_scale = (CARD_SIZE / photo_size).max()
    whole_photo_scale = (CARD_SIZE / photo_size).min()
    preferred_scale = (SAFE_AREA / np.ptp(preferred_box, axis=0)).min()
    required_scale = max((SAFE_AREA / np.ptp(required_box, axis=0)).min(), whole_photo_scale)
    if required_scale > MIN_BAND_ZOOM * cover_scale:
        required_scale = max(required_scale, cover_scale)
    scale = min(np.clip(preferred_scale, cover_scale, cover_scale * max_zoom), required_scale)
    offset = SUBJECT_CENTER - preferred_box.mean(0) * scale
    return position_photo(photo_size, float(scale), offset, required_box)


def position_photo(
    photo_size: FloatArray, scale: float, offset: FloatArray, required_box: FloatArray
) -> Crop:
    """Move offset until required_box is inside SAFE_AREA and no avoidable gap is left."""
    margin = ((CARD_SIZE - np.ptp(required_box, axis=0) * scale) / 2).clip(0, SAFE_MARGIN)
    offset = np.minimum(offset, CARD_SIZE - margin - required_box[1] * scale)
    offset = np.maximum(offset, margin - required_box[0] * scale)
    slack = CARD_SIZE - photo_size * scale
    return Crop(scale, np.where(slack < 0, np.clip(offset, slack, 0), slack / 2))


def fit_cutout(
    analysis: PhotoAnalysis,
    box: FloatArray,
    target: tuple[float, float, float, float],
    aligns_cut_edge: bool,
) -> Crop:
    """Fit box into target, which is a center and a size in output pixels."""
    target_center, target_size = np.array(target).reshape(2, 2)
    width, height = np.ptp(box, axis=0)
    # A tall sitting pet is shown from the chest up.
    is_bust = aligns_cut_edge and not analysis.faces and height > TALL_SUBJECT_RATIO * width
    if is_bust:
        box = box[0] + np.array([[0, 0], [width, BUST_RATIO * width]])
    scale = float((target_size / np.ptp(box, axis=0)).min())
    is_cut = analysis.subject_matte[-1].mean() > MIN_CUT_EDGE_FRACTION
    if not is_bust and not (aligns_cut_edge and is_cut):
        return Crop(scale, target_center - box.mean(0) * scale)
    scale = min(scale * CUT_EDGE_ZOOM, WIDTH / width, HEIGHT / np.ptp(box[:, 1]))
    bottom_center = np.array([box[:, 0].mean(), box[1, 1]])
    anchor = target_center + np.array([0, CUT_EDGE_OFFSET * target_size[1]])
    return Crop(scale, anchor - bottom_center * scale)
