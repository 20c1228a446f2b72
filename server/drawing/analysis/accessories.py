"""Detects glasses and beards on a normalized crop, so that the card's framing cannot change them.

Adding either to a face that lacks it is worse than omitting it, so every limit is conservative.
"""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from drawing.analysis.result import Beard, Face
from drawing.face_mesh import CHEEKS
from drawing.fields import FloatArray, convert_to_lab
from drawing.scene import Eyewear

CROP_SIDE = 256
CROP_MARGIN = 1.15
MIN_BEARD_FACE_PIXELS = 90

# Lines from landmark to landmark: three across the bridge of the nose and one below each eye.
BRIDGE_PROFILES = ((9, 195), (107, 196), (336, 419))
RIM_PROFILES = ((230, 205), (450, 425))
PROFILE_SAMPLE_COUNT = 48
# Depth of the dark valley that a frame leaves in a profile, relative to the skin beside it.
FRAME_DEPTH = 0.45
POSSIBLE_FRAME_DEPTH = 0.25
THICK_FRAME_SAMPLE_COUNT = 7
MAX_SKIN_RATIO = 1.1
LENS_LANDMARKS = [230, 229, 231, 450, 449, 451, 23, 253]
MAX_LENS_LIGHTNESS_RATIO = 0.4

CHIN_ZONE = [201, 421, 377, 152, 148]
UPPER_LIP_ZONE = [165, 167, 393, 391, 269, 39]
JAW_ZONES = ([214, 210, 150, 136], [434, 430, 379, 365])
# Lightness relative to the cheeks. A shadow is dark too, but it is as smooth as they are.
SHADED_RATIO = 0.92
DARK_RATIO = 0.76
BEARDED_JAW_RATIO = 0.85
MIN_HAIR_TEXTURE_RATIO = 1.6
MIN_HAIR_TEXTURE = 0.028


@dataclass(frozen=True)
class FaceCrop:
    lightness: FloatArray
    texture: FloatArray
    mesh: FloatArray

    @cached_property
    def cheeks(self) -> FloatArray:
        return self.measure_zone(CHEEKS)

    def sample_lightness(self, points: FloatArray) -> FloatArray:
        columns, rows = points.astype(int).clip(0, CROP_SIDE - 1).T
        return np.asarray(self.lightness[rows, columns])

    def measure_zone(self, indices: list[int]) -> FloatArray:
        """Return the median lightness and texture inside the hull of the landmarks at indices."""
        mask = np.zeros(self.lightness.shape, np.uint8)
        cv2.fillConvexPoly(mask, cv2.convexHull(self.mesh[indices].astype(np.int32)), (1,))
        return np.array([np.median(self.lightness[mask > 0]), np.median(self.texture[mask > 0])])


def detect_accessories(rgb: FloatArray, mesh: FloatArray) -> Face:
    """Return the face of mesh. One that may or may not wear glasses is marked as unreliable."""
    crop = crop_face(rgb, mesh)
    eyewear = detect_eyewear(crop)
    is_large = np.ptp(mesh, axis=0).max() >= MIN_BEARD_FACE_PIXELS
    return Face(
        mesh,
        is_mesh_reliable=eyewear is not None,
        eyewear=eyewear or Eyewear.NONE,
        beard=detect_beard(crop) if is_large else Beard.NONE,
    )


def crop_face(rgb: FloatArray, mesh: FloatArray) -> FaceCrop:
    scale = CROP_SIDE / (CROP_MARGIN * np.ptp(mesh, axis=0).max())
    offset = CROP_SIDE / 2 - scale * (mesh.min(0) + mesh.max(0)) / 2
    affine = 2 * np.array([[scale, 0, offset[0]], [0, scale, offset[1]]])
    crop = cv2.warpAffine(rgb, affine, (2 * CROP_SIDE,) * 2, borderMode=cv2.BORDER_REPLICATE)
    lightness = convert_to_lab(cv2.resize(crop, (CROP_SIDE,) * 2) / np.float32(255))[..., 0]
    smooth = cv2.GaussianBlur(lightness, (0, 0), 2)
    texture = cv2.GaussianBlur(np.abs(lightness - smooth) / (smooth + 15), (0, 0), 1.5)
    return FaceCrop(lightness, texture, mesh * scale + offset)


def measure_valley(crop: FaceCrop, start_index: int, end_index: int) -> FloatArray:
    """Return how far each sample of a profile lies below the lighter skin on both its sides."""
    points = np.linspace(crop.mesh[start_index], crop.mesh[end_index], PROFILE_SAMPLE_COUNT)
    # Without this limit, the skin between two highlights on a dark face would count as a frame.
    profile = np.minimum(crop.sample_lightness(points), MAX_SKIN_RATIO * crop.cheeks[0])
    rim = np.minimum(np.maximum.accumulate(profile), np.maximum.accumulate(profile[::-1])[::-1])
    return np.asarray((rim - profile) / (rim + 20))


def detect_eyewear(crop: FaceCrop) -> Eyewear | None:
    """Return None when the evidence is ambiguous."""
    bridge = np.array([measure_valley(crop, *ends) for ends in BRIDGE_PROFILES])
    rims = np.array([measure_valley(crop, *ends) for ends in RIM_PROFILES])
    bridge_depth = np.median(bridge.max(1))
    lens_lightness = np.percentile(crop.sample_lightness(crop.mesh[LENS_LANDMARKS]), 75)
    if lens_lightness < MAX_LENS_LIGHTNESS_RATIO * crop.cheeks[0]:
        # Deep shadows also darken the eyes, but they leave the bridge of the nose alone.
        return Eyewear.SUNGLASSES if bridge_depth >= FRAME_DEPTH else None
    depth = np.median([*bridge.max(1), *rims.max(1)])
    if depth >= FRAME_DEPTH and bridge[0].max() >= POSSIBLE_FRAME_DEPTH:
        is_thick = (bridge[0] > FRAME_DEPTH).sum() >= THICK_FRAME_SAMPLE_COUNT
        return Eyewear.THICK if is_thick else Eyewear.THIN
    # Freckles, wrinkles and sensor noise leave valleys too.
    noise_depth = 2 * crop.cheeks[1]
    is_possible = min(depth, bridge[0].max()) >= POSSIBLE_FRAME_DEPTH + noise_depth
    return None if is_possible else Eyewear.NONE


def detect_beard(crop: FaceCrop) -> Beard:
    cheek_lightness, cheek_texture = crop.cheeks
    zones = np.array([crop.measure_zone(zone) for zone in (CHIN_ZONE, UPPER_LIP_ZONE, *JAW_ZONES)])
    chin, upper_lip, *jaws = zones[:, 0] / max(cheek_lightness, 1)
    min_texture = max(MIN_HAIR_TEXTURE_RATIO * cheek_texture, MIN_HAIR_TEXTURE)
    is_chin_textured, is_upper_lip_textured = zones[:2, 1] > min_texture
    if not is_upper_lip_textured or max(chin, upper_lip) > SHADED_RATIO:
        return Beard.NONE
    if upper_lip < DARK_RATIO and max(jaws) < BEARDED_JAW_RATIO:
        return Beard.FULL
    return Beard.GOATEE if is_chin_textured and chin < DARK_RATIO else Beard.NONE
