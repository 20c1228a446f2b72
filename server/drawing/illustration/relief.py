"""Light and shadow on things that stand above the paper, lit from the top left."""

import cv2
import numpy as np

from drawing.fields import FULL_SIZE, HALF_SIZE, FloatArray, blur_field, resize_field
from drawing.geometry import build_rectangle
from drawing.paper import compute_relief, scale_brightness
from drawing.raster import blend_layer, shift_field

SHADOW_COLOR = np.array([0.13, 0.08, 0.11], np.float32)
HIGHLIGHT_COLOR = np.ones(3, np.float32)
TAPE_HALF_SIZE = (135, 36)


def cast_shadow(canvas: FloatArray, alpha: FloatArray, *, height: float, opacity: float) -> None:
    """Darken canvas under a card-wide mask that is height pixels above it."""
    shifted = shift_field(resize_field(alpha, HALF_SIZE), 0.3 * height, 0.5 * height)
    blend_layer(
        canvas, SHADOW_COLOR, resize_field(opacity * blur_field(shifted, 0.4 * height), FULL_SIZE)
    )


def shade_stack(canvas: FloatArray, levels: FloatArray, *, thickness: int, opacity: float) -> None:
    """Add shadows and lit edges between stacked sheets; levels is the FULL_SIZE stacking order."""

    def find_covered(distance: float) -> FloatArray:
        return cv2.compare(shift_field(levels, 0.6 * distance, distance), levels, cv2.CMP_GT)

    near, far = find_covered(thickness / 2), find_covered(thickness)
    shadow = cv2.blur(cv2.addWeighted(near, 0.55, far, 0.45, 0), (thickness | 1,) * 2)
    is_edge = cv2.compare(
        levels, cv2.erode(levels, np.ones((thickness | 1,) * 2, np.uint8)), cv2.CMP_GT
    )
    shadow = cv2.subtract(shadow, cv2.subtract(is_edge, far) // 2)
    lit_edge = cv2.blur(cv2.compare(levels, shift_field(levels, 1, 2), cv2.CMP_GT), (2, 2))
    blend_layer(canvas, SHADOW_COLOR, shadow * np.float32(opacity / 255))
    blend_layer(canvas, HIGHLIGHT_COLOR, lit_edge * np.float32(0.45 * opacity / 255))


def emboss_surface(canvas: FloatArray, height: FloatArray, *, gloss: float = 0.0) -> None:
    """Shade canvas by the slope of the card-wide height, and whiten its steepest lit slopes."""
    slope = resize_field(compute_relief(height), FULL_SIZE)
    scale_brightness(canvas, 1 + np.clip(slope, -0.3, 0.16))
    if gloss:
        blend_layer(canvas, HIGHLIGHT_COLOR, gloss * np.clip(5 * slope - 0.5, 0, 1))


def build_tape(center: tuple[float, float], angle: float) -> FloatArray:
    """Outline of a strip of tape with serrated ends."""
    corners = build_rectangle(center, *TAPE_HALF_SIZE, angle=angle)
    teeth = (np.arange(13) % 2)[:, None] * (corners[1] - corners[0]) * 0.028
    return np.vstack(
        [
            np.linspace(corners[1], corners[2], 13) + teeth,
            np.linspace(corners[3], corners[0], 13) + teeth,
        ]
    )
