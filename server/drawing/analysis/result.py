"""What the networks found in a photo. Points and boxes are in the photo's pixels."""

from dataclasses import dataclass, field
from enum import Enum, auto

import numpy as np

from drawing.fields import FloatArray
from drawing.scene import Eyewear


class Beard(Enum):
    NONE = auto()
    GOATEE = auto()
    FULL = auto()


@dataclass(frozen=True)
class Face:
    mesh: FloatArray
    """(468, 2) Face Mesh landmarks."""
    is_mesh_reliable: bool = True
    eyewear: Eyewear = Eyewear.NONE
    beard: Beard = Beard.NONE


@dataclass(frozen=True)
class PhotoAnalysis:
    """Mattes are float32 in [0, 1], with the aspect ratio of rgb at any resolution."""

    rgb: FloatArray
    """uint8."""
    subject_matte: FloatArray
    """All zero when the photo has no usable subject."""
    people_matte: FloatArray
    """All zero when the photo has neither faces nor uncertain_face_boxes."""
    faces: list[Face]
    """Human faces, largest first."""
    uncertain_face_boxes: list[FloatArray] = field(default_factory=list)
    """(2, 2) corners of detections that may be an animal or a turned head, largest first."""

    @property
    def photo_size(self) -> FloatArray:
        return np.array(self.rgb.shape[1::-1], float)
