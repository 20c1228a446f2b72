"""The part of the card that a medium draws on: a loose vignette, or the cut-out subject."""

import cv2
import numpy as np

from drawing.fields import FloatArray, blur_field, smoothstep
from drawing.geometry import (
    CARD_CENTER,
    build_ellipse,
    build_rectangle,
    perturb_path,
    resample_path,
)
from drawing.raster import grow_mask, rasterize_mask
from drawing.scene import Scene

CUT_FRAME = build_rectangle((550, 680), 490, 630)
# Half-size pixels along the frame above which the subject counts as cut by it.
MIN_CUT_LENGTH = 25


def measure_box(mask: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Center and half extent, in output pixels, of a HALF_SIZE mask's bounding box."""
    left, top, width, height = cv2.boundingRect((mask > 0.5).view(np.uint8))
    return np.array([2.0 * left + width, 2.0 * top + height]), np.array([width, height], float)


def compute_essential_area(scene: Scene) -> FloatArray:
    """Faces with a margin, and a pet's face: what no frame may cut."""
    return np.maximum(grow_mask(scene.face_mask, 8), grow_mask(scene.focus * scene.subject, 6))


def build_window(scene: Scene, *, margin: float, exponent: float) -> FloatArray:
    """Superellipse inside the photo that stays margin pixels from the card's edge."""
    center, extent = measure_box(scene.coverage)
    low = np.maximum(center - extent + 8, margin)
    high = np.minimum(center + extent - 8, 2 * CARD_CENTER - margin)
    radius_x, radius_y = (high - low) / 2
    return build_ellipse((low + high) / 2, radius_x, radius_y, exponent=exponent)


def compute_vignette(scene: Scene, rng: np.random.Generator, *, margin: float = 52) -> FloatArray:
    """Irregular area inside a paper margin, which heads may overlap."""
    outline = resample_path(build_window(scene, margin=margin, exponent=5), 6, is_closed=True)
    vignette = rasterize_mask([perturb_path(outline, rng, amplitude=7, wavelength=30)])
    heads = np.maximum(scene.hair_mask, scene.skin_mask)
    heads[heads.shape[0] * 2 // 3 :] = 0
    area: FloatArray = np.maximum(np.maximum(vignette, heads), scene.face_mask) * scene.coverage
    return area


def compute_cut_area(scene: Scene) -> FloatArray:
    """The subject, with the corners rounded where the photo or the card cuts it."""
    frame = np.maximum(rasterize_mask([CUT_FRAME]), grow_mask(scene.face_mask, 4)) * scene.coverage
    area = scene.subject * frame
    cut_edge = area * (1 - cv2.erode(frame, np.ones((3, 3)), borderValue=(0,)))
    center, extent = measure_box(area)
    rounded = rasterize_mask([build_ellipse(center, *extent, exponent=3.2)])
    kept = np.maximum(rounded, compute_essential_area(scene))
    middle_row = int(center[1] / 2)
    for half in (np.s_[:middle_row], np.s_[middle_row:]):
        if cut_edge[half].sum() > MIN_CUT_LENGTH:
            area[half] *= kept[half]
    # A cut across the subject's edge leaves thin spikes, which a wide blur removes.
    is_near_cut = (blur_field(scene.subject * (1 - area), 12) > 0.03) * (
        1 - compute_essential_area(scene)
    )
    area *= 1 - is_near_cut * (blur_field(area, 11) < 0.42)
    return smoothstep(0.4, 0.6, blur_field(area, 3))
