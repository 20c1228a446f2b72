"""Chooses the part of the photo that the card shows. Boxes are as in content.py."""

from dataclasses import dataclass, replace

import numpy as np

from drawing.analysis import PhotoAnalysis
from drawing.composition.content import find_mask_box, find_people_boxes, find_uncertain_faces_box
from drawing.fields import HEIGHT, WIDTH, FloatArray
from drawing.scene import CardBox, Framing

# Fractions of the window. The media leave an irregular margin of paper outside the safe area.
SAFE_AREA = np.array([0.9, 0.88])
SUBJECT_CENTER = np.array([0.5, 0.52])
# Heights of a wide photo that is shown between bands of paper.
SCENE_HEIGHT = 0.885
PANORAMA_HEIGHT = 0.64
PANORAMA_ASPECT_RATIO = 2
EDGE_TOLERANCE = 0.01

# Zoom is relative to the scale at which the photo just covers the window.
MAX_PORTRAIT_ZOOM = 1.9
MAX_SUBJECT_ZOOM = 1.35
MIN_BAND_ZOOM = 0.93  # Above it, bands of paper would be slivers, so the margin gives way instead.
CLOSE_UP_STRENGTH = 0.75  # How far face_emphasis 1 shrinks the portrait toward the heads.
CUTOUT_FACE_EMPHASIS = 0.3  # A cut-out has a margin around it, so it is framed more closely.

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


@dataclass(frozen=True)
class Window:
    """The part of the card that a photo of photo_size fills."""

    box: CardBox
    photo_size: FloatArray

    @property
    def size(self) -> FloatArray:
        return np.array(self.box[2:], float)

    @property
    def cover_scale(self) -> float:
        return float((self.size / self.photo_size).max())

    def compute_fit_scale(self, box: FloatArray) -> float:
        """Return the scale at which box fits the safe area, or the whole photo the window."""
        scale = (SAFE_AREA * self.size / np.maximum(np.ptp(box, axis=0), 1)).min()
        return float(max(scale, (self.size / self.photo_size).min()))

    def frame_subject(
        self, required_box: FloatArray, preferred_box: FloatArray, max_zoom: float
    ) -> Crop:
        """Cover the window, unless required_box only fits with bands of paper beside the photo."""
        required_scale = self.compute_fit_scale(required_box)
        if required_scale > MIN_BAND_ZOOM * self.cover_scale:
            required_scale = max(required_scale, self.cover_scale)
        zoom = np.clip(self.compute_fit_scale(preferred_box) / self.cover_scale, 1, max_zoom)
        scale = min(float(zoom) * self.cover_scale, required_scale)
        offset = SUBJECT_CENTER * self.size - preferred_box.mean(0) * scale
        return self.position_photo(scale, offset, required_box)

    def frame_scene(self, required_box: FloatArray | None) -> Crop:
        """Show the middle of a photo that has no subject."""
        width, height = self.photo_size
        fraction = PANORAMA_HEIGHT if width > PANORAMA_ASPECT_RATIO * height else SCENE_HEIGHT
        scale = fraction * self.size[1] / height
        if scale * width <= self.size[0]:
            scale = self.cover_scale
        center = self.photo_size / 2
        required_box = np.array([center, center]) if required_box is None else required_box
        scale = min(scale, self.compute_fit_scale(required_box))
        return self.position_photo(scale, self.size / 2 - center * scale, required_box)

    def position_photo(self, scale: float, offset: FloatArray, required_box: FloatArray) -> Crop:
        """Move offset until required_box is in the safe area and no avoidable gap is left."""
        free_space = self.size - np.ptp(required_box, axis=0) * scale
        margin = free_space.clip(0, (1 - SAFE_AREA) * self.size) / 2
        offset = np.minimum(offset, self.size - margin - required_box[1] * scale)
        offset = np.maximum(offset, margin - required_box[0] * scale)
        slack = self.size - self.photo_size * scale
        offset = np.where(slack < 0, np.clip(offset, slack, 0), slack / 2)
        return Crop(float(scale), offset + self.box[:2] - self.size / 2)

    def narrow_cut_subject(self, box: FloatArray) -> FloatArray:
        """Limit the width of a wide subject by trimming the sides that the photo already cuts."""
        width, height = self.photo_size
        min_scale = PANORAMA_HEIGHT * self.size[1] / height
        excess = np.ptp(box[:, 0]) - SAFE_AREA[0] * self.size[0] / min_scale
        is_cut = np.array([box[0, 0], width - box[1, 0]]) < EDGE_TOLERANCE * width
        if excess <= 0 or not is_cut.any():
            return box
        left_trim, right_trim = excess * is_cut / is_cut.sum()
        return np.asarray(box + np.array([[left_trim, 0], [-right_trim, 0]]))


def choose_crop(
    analysis: PhotoAnalysis, framing: Framing, companion: FloatArray, face_emphasis: float
) -> Crop:
    """companion is the result of find_companion."""
    window = Window(framing.scene_box, analysis.photo_size)
    subject_box = find_mask_box(analysis.subject_matte, analysis.photo_size)
    if analysis.faces:
        return crop_people(analysis, framing, companion, face_emphasis)
    if subject_box is None:
        return window.frame_scene(find_uncertain_faces_box(analysis))
    if framing.subject_box:
        return fit_cutout(analysis, subject_box, framing.subject_box, framing.aligns_cut_edge)
    return window.frame_subject(
        window.narrow_cut_subject(subject_box), subject_box, MAX_SUBJECT_ZOOM
    )


def crop_people(
    analysis: PhotoAnalysis, framing: Framing, companion: FloatArray, face_emphasis: float
) -> Crop:
    window = Window(framing.scene_box, analysis.photo_size)
    required_box, portrait_box = find_people_boxes(analysis, companion)
    close_up_step = CLOSE_UP_STRENGTH * (required_box - portrait_box)
    preferred_box = portrait_box + face_emphasis * close_up_step
    max_zoom = MAX_PORTRAIT_ZOOM * (1 + face_emphasis)
    full_crop = window.frame_subject(required_box, preferred_box, max_zoom)
    if not framing.subject_box:
        return full_crop
    cutout_box = portrait_box + min(face_emphasis + CUTOUT_FACE_EMPHASIS, 1) * close_up_step
    cutout = fit_cutout(analysis, cutout_box, framing.subject_box, framing.aligns_cut_edge)
    subject_area = analysis.subject_matte.mean() * analysis.photo_size.prod() * cutout.scale**2
    face_height = np.ptp(analysis.faces[0].mesh[:, 1]) * cutout.scale
    is_tiny = subject_area < MIN_CUTOUT_FRACTION * WIDTH * HEIGHT or face_height < MIN_CUTOUT_FACE
    return replace(full_crop, isolates_subject=False) if is_tiny else cutout


def fit_cutout(
    analysis: PhotoAnalysis,
    box: FloatArray,
    target: CardBox,
    aligns_cut_edge: bool,
) -> Crop:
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
    # A pet's flanks may pass behind a frame, but a group has faces at its sides.
    is_group = bool(analysis.faces) and width > height
    max_width = target_size[0] if is_group else WIDTH
    scale = min(scale * CUT_EDGE_ZOOM, max_width / width, HEIGHT / np.ptp(box[:, 1]))
    bottom_center = np.array([box[:, 0].mean(), box[1, 1]])
    anchor = target_center + np.array([0, CUT_EDGE_OFFSET * target_size[1]])
    return Crop(scale, anchor - bottom_center * scale)
