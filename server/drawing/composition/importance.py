"""Decides where a drawing spends its detail."""

import cv2
import numpy as np

from drawing.fields import HALF_SIZE, FloatArray, blur_field, resize_field, smoothstep
from drawing.geometry import build_ellipse
from drawing.raster import rasterize_mask

SUBJECT_IMPORTANCE = 0.6
FOCUS_IMPORTANCE = 0.85
# The larger the subject's share of the card, the less its surroundings matter.
SUBJECT_FRACTIONS = (0.05, 0.35)
BACKGROUND_IMPORTANCES = (0.62, 0.25)
CENTER_FALLOFF = 1.05  # In half widths and half heights of the card.
FOCUS_PERCENTILES = (76, 94)
BOTTOM_FOCUS_WEIGHT = 0.55


def compute_focus(lab: FloatArray, area: FloatArray) -> FloatArray:
    """High where area has contrast in two directions (Shi and Tomasi 1994), as a pet's face has."""
    size = (HALF_SIZE[0] // 2, HALF_SIZE[1] // 2)
    interior = cv2.erode(resize_field(area, size), np.ones((5, 5), np.uint8))
    _, top, _, height = cv2.boundingRect((interior > 0.5).astype(np.uint8))
    if height == 0:
        return np.zeros_like(area)
    # The square root lets eyes in dark fur count as much as those in pale fur.
    lightness = blur_field(10 * np.sqrt(resize_field(lab[..., 0], size).clip(0) + 6), 1)
    dx = cv2.Sobel(lightness, -1, 1, 0) * interior
    dy = cv2.Sobel(lightness, -1, 0, 1) * interior
    xx, xy, yy = (blur_field(product, 3.5) for product in (dx * dx, dx * dy, dy * dy))
    cornerness = np.sqrt((xx + yy - cv2.magnitude(xx - yy, 2 * xy)).clip(0))
    rows = np.arange(size[1])[:, None]
    cornerness *= np.interp(rows, [top + height / 2, top + height], [1, BOTTOM_FOCUS_WEIGHT])
    low, high = np.percentile(cornerness[interior > 0.5], FOCUS_PERCENTILES)
    return resize_field(smoothstep(float(low), float(high) + 1e-3, cornerness), HALF_SIZE)


def rasterize_face_boxes(boxes: list[FloatArray]) -> FloatArray:
    return rasterize_mask([build_ellipse(box.mean(0), *(np.ptp(box, axis=0) / 2)) for box in boxes])


def compute_importance(subject: FloatArray, focus: FloatArray, faces: FloatArray) -> FloatArray:
    x, y = (np.linspace(-1, 1, count, dtype=np.float32) / CENTER_FALLOFF for count in HALF_SIZE)
    peak = float(np.interp(subject.mean(), SUBJECT_FRACTIONS, BACKGROUND_IMPORTANCES))
    importance: FloatArray = np.outer(peak * np.exp(-y * y), np.exp(-x * x))
    for layer in (SUBJECT_IMPORTANCE * blur_field(subject, 3), FOCUS_IMPORTANCE * focus, faces):
        np.maximum(importance, layer, out=importance)
    return importance
