"""Splits a head into face, neck and hair, with color models seeded from its mesh.

The work is done at quarter size in a window around the head. Positions are in face heights from
the face's center: `across` to the side and `height` upward, with the chin near -0.5. The numbers in
np.interp calls are position priors: how much a height favors one material over another.
"""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from drawing.composition.materials import QUARTER_SIZE, fit_centers, measure_distance
from drawing.face_mesh import (
    CHEEKS,
    CHIN,
    FACE_EDGES,
    FOREHEAD,
    GLABELLA,
    INNER_FACE,
    LOWER_FOREHEAD,
    NOSE_BRIDGE,
    NOSE_TIP,
    OVAL,
)
from drawing.fields import HALF_SIZE, FloatArray, Mask, blur_field, smoothstep
from drawing.geometry import compute_hull, smooth_path

CELL_SIZE = 4  # Output pixels per pixel of the window.
WINDOW_MARGINS = np.array([[-1.7, -1.7], [1.7, 2.4]])
FOREHEAD_EXTENSION = 0.9  # The mesh ends below the hairline.
SKIN_HUE_RANGE = (0.35, 1.35)  # Radians.
MIN_SKIN_SATURATION = 0.13
MAX_SKIN_DISTANCE = 0.14
MAX_FOREHEAD_DISTANCE = 0.1
MIN_HAIR_CONTRAST = 0.1
MAX_CLOTHES_DISTANCE = 0.24
# The only area below the chin that can be skin: half width, center height and half height.
NECK_ELLIPSE = (0.42, -0.55, 0.5)
MIN_VISIBLE_EAR_DISTANCE = 0.36  # From the nose. The far ear of a turned head is hidden.


@dataclass(frozen=True)
class HeadMasks:
    """Soft masks of HALF_SIZE."""

    face: FloatArray
    neck: FloatArray
    hair: FloatArray


def select_connected(mask: Mask, seeds: Mask) -> Mask:
    """Return the components of mask that contain a pixel of seeds."""
    _, labels = cv2.connectedComponents(mask.astype(np.uint8))
    return np.isin(labels, labels[seeds & mask], kind="table")


def fill_gaps(mask: Mask, radius: float) -> Mask:
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * int(radius) + 1,) * 2)
    return cv2.morphologyEx(mask.astype(np.uint8), cv2.MORPH_CLOSE, kernel) > 0


class HeadSegmenter:
    def __init__(
        self, mesh: FloatArray, other_meshes: list[FloatArray], features: FloatArray, body: Mask
    ) -> None:
        """features and body, the area that can belong to a person, have QUARTER_SIZE."""
        self.mesh = mesh
        self.size = float(np.linalg.norm(mesh[FOREHEAD] - mesh[CHIN]))
        self.up = (mesh[FOREHEAD] - mesh[CHIN]) / self.size
        self.center = mesh[OVAL].mean(0)
        corners = (self.center + WINDOW_MARGINS * self.size) / CELL_SIZE
        (left, top), (right, bottom) = corners.astype(int).clip(0, QUARTER_SIZE)
        self.origin = np.array([left, top])
        self.features = np.ascontiguousarray(features[top:bottom, left:right])
        self.silhouette = body[top:bottom, left:right]

        y, x = (np.mgrid[top:bottom, left:right].astype(np.float32) + 0.5) * CELL_SIZE
        dx, dy = (x - self.center[0]) / self.size, (y - self.center[1]) / self.size
        self.across = (dy * self.up[0] - dx * self.up[1]).astype(np.float32)
        self.height = (dx * self.up[0] + dy * self.up[1]).astype(np.float32)
        self.brow_height = float((mesh[GLABELLA] - self.center) @ self.up / self.size)

        def measure_nose_distance(other: FloatArray) -> FloatArray:
            nose_x, nose_y = other[NOSE_TIP]
            return np.asarray(np.hypot(x - nose_x, 0.6 * (y - nose_y)) / np.ptp(other[:, 1]))

        own_distance = measure_nose_distance(mesh)
        self.body = self.silhouette.copy()
        for other in other_meshes:
            self.body &= own_distance < measure_nose_distance(other)

    def segment(self) -> HeadMasks:
        face = self.find_face()
        neck = fill_gaps(self.find_neck() | face, self.size / 16 / CELL_SIZE) & ~face
        hair = self.find_hair(face | neck)
        face_mask = self.enlarge_mask(face, self.size / 55)
        neck_mask, hair_mask = (
            self.enlarge_mask(mask, self.size / 70) * (1 - face_mask)
            for mask in (neck | face, hair | face & (self.height > self.brow_height))
        )
        return HeadMasks(face_mask, neck_mask, hair_mask)

    def rasterize_hull(self, points: FloatArray) -> Mask:
        mask = np.zeros(self.body.shape, np.uint8)
        hull = compute_hull(points) / CELL_SIZE - self.origin - 0.5
        cv2.fillConvexPoly(mask, np.rint(hull).astype(np.int32), (1,))
        return mask > 0

    def enlarge_mask(self, mask: Mask, sigma: float) -> FloatArray:
        """Return the window's mask as a smooth mask of HALF_SIZE."""
        window = cv2.resize(mask.astype(np.float32), None, fx=2, fy=2)
        enlarged = np.zeros(HALF_SIZE[::-1], np.float32)
        left, top = 2 * self.origin
        enlarged[top : top + window.shape[0], left : left + window.shape[1]] = smoothstep(
            0.42, 0.58, blur_field(window, max(sigma, 1))
        )
        return enlarged

    def measure_gap(self, mask: Mask) -> FloatArray:
        """Distance from each pixel to mask, in face heights."""
        distance = cv2.distanceTransform((~mask).astype(np.uint8), cv2.DIST_L2, 3)
        return np.asarray(np.minimum(distance, 1e4) * (CELL_SIZE / self.size))

    def fit_distance(self, samples: Mask, center_count: int) -> FloatArray:
        return measure_distance(self.features, fit_centers(self.features[samples], center_count))

    @cached_property
    def oval(self) -> Mask:
        rise = ((self.mesh - self.mesh[GLABELLA]) @ self.up).clip(0)[:, None]
        hull = compute_hull(self.mesh + self.up * rise * FOREHEAD_EXTENSION)
        return self.rasterize_hull(smooth_path(hull, self.size / 25, is_closed=True))

    @cached_property
    def oval_gap(self) -> FloatArray:
        return self.measure_gap(self.oval)

    @cached_property
    def scalp(self) -> Mask:
        face = self.rasterize_hull(self.center + (self.mesh[OVAL] - self.center) * 1.12)
        is_above_brows = self.height > self.brow_height + 0.12
        return np.asarray(self.body & (self.oval_gap < 0.2) & ~face & is_above_brows)

    @cached_property
    def cheek_features(self) -> FloatArray:
        return np.asarray(self.features[self.rasterize_hull(self.mesh[CHEEKS])])

    @cached_property
    def cheek_lightness(self) -> float:
        return float(np.median(self.cheek_features[:, 0])) if len(self.cheek_features) else 0

    @cached_property
    def skin_distance(self) -> FloatArray:
        """Distance to the cheeks' colors, without their texture, as lit and as shaded."""
        lit = fit_centers(self.cheek_features * np.array([1, 1, 1, 0.6]), 4)
        shaded = lit * np.array([1, 1.1, 1.2, 0.8]) - np.array([0.13, 0, 0, 0])
        return measure_distance(self.features, np.vstack([lit, shaded]).astype(np.float32))

    @cached_property
    def hair_distance(self) -> FloatArray:
        return self.fit_distance(self.scalp, 4)

    @cached_property
    def clothes_distance(self) -> FloatArray:
        is_other_material = np.minimum(self.skin_distance, self.hair_distance + 0.03) > 0.13
        torso = self.body & (self.height < -0.85) & (self.height > -2.2) & is_other_material
        return self.fit_distance(torso, 5).clip(0, MAX_CLOTHES_DISTANCE)

    @cached_property
    def saturation(self) -> FloatArray:
        return np.asarray(np.hypot(self.features[..., 1], self.features[..., 2]))

    @cached_property
    def has_skin_hue(self) -> Mask:
        hue = np.arctan2(1.3 * self.features[..., 2], self.features[..., 1])
        is_in_range = (hue > SKIN_HUE_RANGE[0]) & (hue < SKIN_HUE_RANGE[1])
        has_skin_hue = is_in_range & (self.saturation > MIN_SKIN_SATURATION)
        # Hue says nothing in a grayscale photo or under colored light.
        is_informative = has_skin_hue[self.oval].mean() > 0.3
        return np.asarray(has_skin_hue | ~is_informative)

    def measure_forehead_distance(self) -> FloatArray:
        """Distance to the colors of the lower forehead's highlights. A fringe is darker."""
        forehead = self.rasterize_hull(self.mesh[LOWER_FOREHEAD])
        return self.fit_distance(
            forehead & (self.features[..., 0] > self.cheek_lightness - 0.03), 3
        )

    def find_lighter_than_hair(self) -> Mask:
        """Under hair that is darker than the skin, return the pixels that are nearly as light."""
        lightness = self.features[..., 0]
        hair_lightness = np.percentile(lightness[self.scalp], 25) if self.scalp.any() else np.inf
        is_hair_darker = hair_lightness < self.cheek_lightness - MIN_HAIR_CONTRAST
        threshold = 0.75 * self.cheek_lightness + 0.25 * hair_lightness
        return np.asarray(is_hair_darker & (lightness > threshold) & self.body)

    def find_face(self) -> Mask:
        skin_distance = np.minimum(self.skin_distance, self.measure_forehead_distance())
        score = (self.hair_distance - skin_distance) / (self.hair_distance + skin_distance + 0.03)
        score += np.interp(
            self.height - self.brow_height, [-0.15, 0, 0.12, 0.36], [0.7, 0.45, 0.22, -0.35]
        )
        # A high or shiny forehead puts skin among the scalp's samples, so it matches both models.
        score += 0.5 * (self.rasterize_hull(self.mesh) & (skin_distance < MAX_FOREHEAD_DISTANCE))
        score += 0.7 * self.find_lighter_than_hair()
        is_skin = blur_field(score, max(self.size / 110, 0.8)) > 0
        inner_face = self.rasterize_hull(self.mesh[INNER_FACE])
        return select_connected((self.oval & is_skin) | inner_face, inner_face)

    def find_ears(self) -> Mask:
        """Return where ears would be."""
        ears = np.zeros_like(self.body)
        band = (self.height > -0.14) & (self.height < self.brow_height - 0.07)
        for sign, edge in zip((-1, 1), FACE_EDGES, strict=True):
            edge_distance = np.linalg.norm(self.mesh[edge] - self.mesh[NOSE_BRIDGE]) / self.size
            if edge_distance > MIN_VISIBLE_EAR_DISTANCE:
                ears |= band & (sign * self.across > 0.25) & (self.oval_gap < 0.11)
        return np.asarray(ears & self.silhouette)

    def find_neck(self) -> Mask:
        """Return the neck and ears: pixels in their expected place that have the face's color."""
        chin_shift = (self.mesh[CHIN] - self.mesh[NOSE_TIP]) @ (-self.up[1], self.up[0])
        offset = np.abs(self.across - 0.25 * float(chin_shift) / self.size)
        half_width, center_height, half_height = NECK_ELLIPSE
        is_in_reach = np.hypot(offset / half_width, (self.height - center_height) / half_height) < 1
        # The throat is darker than the cheeks, so it seeds its own colors, if they resemble skin.
        throat = (offset < 0.16) & (self.height < -0.3) & (self.height > -0.68) & ~self.oval
        throat &= self.body & self.has_skin_hue & (self.skin_distance < 2 * MAX_SKIN_DISTANCE)
        distance = np.minimum(self.skin_distance + 0.015, self.fit_distance(throat, 3) + 0.02)
        rival_distance = np.minimum(self.clothes_distance, self.hair_distance + 0.02)
        ears = self.find_ears()
        score = np.minimum(rival_distance, MAX_SKIN_DISTANCE) - distance + 0.035 * ears
        score += 0.07 * ((offset < 0.26) & (self.height < -0.25) & (self.height > -0.75))
        score -= 0.04 * ((offset > 0.33) & ~ears)
        score = np.where(self.has_skin_hue, score, np.minimum(score, 0))
        is_skin = blur_field(score.astype(np.float32), 1.2) > 0.004
        candidate = is_skin & ((self.body & is_in_reach) | ears)
        # Beside short hair the silhouette ends at the ear, which is often in shadow.
        is_at_silhouette = self.measure_gap(~self.silhouette) + self.oval_gap < 0.17
        is_like_skin = self.has_skin_hue & (self.skin_distance < 2 * MAX_SKIN_DISTANCE)
        is_like_skin |= self.skin_distance < self.hair_distance
        candidate |= ears & is_at_silhouette & is_like_skin
        return select_connected(candidate, self.oval_gap < 0.03)

    def find_hair(self, skin: Mask) -> Mask:
        score = self.clothes_distance - self.hair_distance
        score += np.interp(
            self.height, [-2.2, -0.9, -0.4, 0.1, 0.3], [-0.14, -0.06, -0.01, 0.1, 0.3]
        )
        score -= 0.6 * (np.hypot(self.across, self.height.clip(0)) - 1.15).clip(0)
        # Gray hair resembles pale clothes, so below the ears such pixels count as clothes.
        is_pale = (self.features[..., 0] > 1.75) & (self.saturation < 0.26)
        score -= 0.2 * (is_pale & (self.height < 0.05))
        is_hair = self.body & ~skin & (blur_field(score, 1.5) > 0)
        hair = select_connected(is_hair, self.scalp | self.oval)
        # The background shows through loose hair along the silhouette.
        is_fringe = (self.measure_gap(~self.body) < 0.09) & (self.measure_gap(hair) < 0.09)
        return np.asarray(hair | (self.body & is_fringe & ~skin & (self.height > -0.45)))
