"""The composed photo that every medium draws from."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property

import cv2
import numpy as np

from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    HEIGHT,
    WIDTH,
    FloatArray,
    convert_to_rgb,
    resize_field,
)

CardBox = tuple[float, float, float, float]
"""Center x, center y, width and height in output pixels."""

LAB_TO_BYTES = np.array([[1.8, 0, 0, 0], [0, 1.8, 0, 110], [0, 0, 1.8, 105]], np.float32)
BYTES_TO_LAB = np.column_stack([np.eye(3), -LAB_TO_BYTES[:, 3]]) / LAB_TO_BYTES[0, 0]


@dataclass(frozen=True)
class Framing:
    """Where a medium needs the subject. The default fills the card with the photo."""

    subject_box: CardBox | None = None
    """The box that a cut-out subject is fitted into."""
    aligns_cut_edge: bool = False
    """Whether a subject that the photo's bottom edge cuts extends to just below subject_box."""
    scene_box: CardBox = (WIDTH / 2, HEIGHT / 2, WIDTH, HEIGHT)
    """The box that the photo fills when its subject is not cut out."""


class Eyewear(StrEnum):
    NONE = "none"
    THIN = "thin"
    THICK = "thick"
    SUNGLASSES = "sunglasses"


class CompactMask:
    """A dataclass field that holds a HALF_SIZE mask but stores only its bounding box.

    Each read returns a new array. Stored whole, the masks of twelve people would take 55 MB.
    """

    def __set_name__(self, owner: type, name: str) -> None:
        self.key = f"{name}_box"

    def __set__(self, instance: object, mask: FloatArray) -> None:
        left, top, width, height = cv2.boundingRect((mask > 0).view(np.uint8))
        box = np.s_[top : top + height, left : left + width]
        vars(instance)[self.key] = (box, mask[box].copy())

    def __get__(self, instance: object, owner: type) -> FloatArray:
        if instance is None:
            raise AttributeError(f"{self.key} has no default")
        box, values = vars(instance)[self.key]
        mask = np.zeros(HALF_SIZE[::-1], np.float32)
        mask[box] = values
        return mask


@dataclass(frozen=True)
class Person:
    """A human face. Masks are soft and have HALF_SIZE; points and size are in output pixels."""

    mesh: FloatArray
    """(468, 2) MediaPipe Face Mesh landmarks."""
    size: float
    """Distance from the forehead to the chin."""
    is_mesh_reliable: bool
    """When False, features must be drawn from the photo's pixels and not from mesh."""
    skin_lab: FloatArray
    """Cheek color as it appears in Scene.lab."""
    skin_color: FloatArray
    """RGB to paint skin with: the lightness of skin_lab, with color casts removed."""
    hair_lab: FloatArray
    beard_outlines: list[FloatArray]
    lip_redness: float
    """0 for lips close to the skin color, 1 for lipstick."""
    eyewear: Eyewear
    face_mask: CompactMask = CompactMask()
    neck_mask: CompactMask = CompactMask()
    """Neck and ears. Nothing outside face_mask and neck_mask may be repainted as skin."""
    hair_mask: CompactMask = CompactMask()
    """Hair or a head covering."""

    @property
    def box(self) -> FloatArray:
        """x, y, width and height of the face, from the hairline to the chin."""
        low, high = self.mesh.min(0), self.mesh.max(0)
        low = low - (0, 0.08 * self.size)
        return np.array([*low, *(high - low)], np.float32)

    @property
    def landmarks(self) -> FloatArray:
        """(5, 2): both eyes, the nose tip and both mouth corners, the image's left first."""
        eyes = [self.mesh[[33, 133]].mean(0), self.mesh[[362, 263]].mean(0)]
        return np.array([*eyes, *self.mesh[[4, 61, 291]]], np.float32)


@dataclass(frozen=True)
class Scene:
    """Maps are float32 and have HALF_SIZE unless stated. Media must not modify them."""

    lab: FloatArray
    """The photo after cropping, tone mapping and the config's color settings."""
    fine_lightness: FloatArray
    """FULL_SIZE: the lightness detail that lab is too small to hold."""
    subject: FloatArray
    """Soft matte of the subject; all zero when has_subject is False."""
    coverage: FloatArray
    """1 where the photo has pixels. Elsewhere lab repeats the photo's edge."""
    importance: FloatArray
    """Up to 0.25 on the background (0.62 without a subject), 0.6 on the subject, 1 on faces."""
    focus: FloatArray
    """High on the busiest parts of a subject that is not a person, such as a pet's face."""
    people: list[Person]
    """Largest face first."""
    has_subject: bool
    accent_colors: FloatArray
    """(6, 3) RGB of the config's palette, for backgrounds and decorations."""

    @property
    def is_portrait(self) -> bool:
        return self.has_subject and bool(self.people)

    @cached_property
    def rgb(self) -> FloatArray:
        """lab as FULL_SIZE RGB."""
        lab = resize_field(self.lab, FULL_SIZE)
        lab[..., 0] += self.fine_lightness
        return convert_to_rgb(lab)

    @cached_property
    def smooth_lab(self) -> FloatArray:
        """lab with texture removed and edges kept (Tomasi and Manduchi 1998)."""
        # The filter is twice as fast on bytes.
        quantized = cv2.convertScaleAbs(np.maximum(cv2.transform(self.lab, LAB_TO_BYTES), 0))
        smooth = cv2.bilateralFilter(cv2.bilateralFilter(quantized, 7, 22, 3), 7, 16, 3)
        return cv2.transform(smooth.astype(np.float32), BYTES_TO_LAB)

    @cached_property
    def face_mask(self) -> FloatArray:
        return merge_masks([person.face_mask for person in self.people])

    @cached_property
    def skin_mask(self) -> FloatArray:
        """Faces, necks and ears."""
        return merge_masks([self.face_mask, *(person.neck_mask for person in self.people)])

    @cached_property
    def hair_mask(self) -> FloatArray:
        return merge_masks([person.hair_mask for person in self.people])


def merge_masks(masks: Iterable[FloatArray]) -> FloatArray:
    """Return the per-pixel maximum of HALF_SIZE masks; all zero when there are none."""
    merged = np.zeros(HALF_SIZE[::-1], np.float32)
    for mask in masks:
        np.maximum(merged, mask, out=merged)
    return merged
