"""A watercolor in progress: the pigment on the paper and the pigment that it should have."""

import cv2
import numpy as np

from drawing.fields import (
    HALF_SIZE,
    HEIGHT,
    WIDTH,
    FloatArray,
    Mask,
    Window,
    blur_field,
    compute_signed_distance,
    double_window,
    resize_field,
    smoothstep,
)
from drawing.media.watercolor.deposition import (
    TEXTURE_PADDING,
    Brush,
    Sheet,
    deposit_wash,
    get_wash_textures,
)
from drawing.media.watercolor.pigment import compute_target_density
from drawing.media.watercolor.technique import WashTechnique
from drawing.painting.reference import Reference
from drawing.paper import get_paper_height
from drawing.randomness import create_rng

WHOLE_CARD: Window = (slice(0, HALF_SIZE[1]), slice(0, HALF_SIZE[0]))


def compute_shape_distance(mask: Mask) -> FloatArray:
    """Smooth signed distance in output pixels to the edge of a window of a HALF_SIZE mask."""
    return 2 * blur_field(compute_signed_distance(mask), 0.9)


def find_background(reference: Reference) -> FloatArray:
    subject = 1.5 * blur_field(reference.scene.subject, 8)
    return smoothstep(0.55, 0.2, np.maximum(reference.importance, subject))


def compute_controls(reference: Reference) -> FloatArray:
    """The channels of Control: loose and wet on the background, steady on faces."""
    looseness = 1 - 0.4 * smoothstep(0.3, 1, reference.importance) - 0.4 * reference.features
    bleed_width = 7 + 24 * find_background(reference) + 10 * reference.bare_skin
    roughness = 1 - smoothstep(0, 0.4, reference.skin)
    softness = np.zeros_like(roughness)
    # A backrun on skin, above all on dark skin, would look like a loss of pigment.
    evenness = reference.protected * (0.8 - 0.65 * smoothstep(50, 75, reference.lab[..., 0]))
    unevenness = (0.3 + 0.7 * looseness) * (1 - evenness)
    bleed_width *= 1 - reference.features
    return cv2.merge([looseness, bleed_width, roughness, softness, unevenness])


class Painting:
    def __init__(self, reference: Reference, technique: WashTechnique) -> None:
        self.reference = reference
        self.technique = technique
        self.rng = create_rng(reference.config, "washes")
        self.target = compute_target_density(reference, technique)
        self.sheet = Sheet(
            density=np.zeros((HEIGHT, WIDTH, 3), np.float32),
            height=get_paper_height(reference.config.paper),
            controls=compute_controls(reference),
            textures=get_wash_textures(),
        )

    def add_wash(
        self,
        distance: FloatArray,
        pigment: FloatArray,
        window: Window = WHOLE_CARD,
        brush: Brush | None = None,
    ) -> None:
        """Add pigment where distance (output pixels) is positive; both are HALF_SIZE windows."""
        height, width = distance.shape
        row_offset, column_offset = self.rng.integers(0, TEXTURE_PADDING, 2).tolist()
        deposit_wash(
            self.sheet,
            Brush(*map(float, brush or self.technique.brush)),
            resize_field(distance.astype(np.float32, copy=False), (2 * width, 2 * height)),
            np.ascontiguousarray(pigment, np.float32),
            (2 * window[0].start, 2 * window[1].start),
            (row_offset, column_offset),
        )

    def measure_missing_density(self, window: Window = WHOLE_CARD) -> FloatArray:
        target = self.target[window]
        painted = resize_field(self.sheet.density[double_window(window)], target.shape[1::-1])
        missing: FloatArray = np.maximum(target - painted, 0)
        return missing
