"""A watercolor in progress: the pigment on the paper and the pigment that it should have."""

import cv2
import numpy as np

from drawing.fields import (
    HALF_SIZE,
    HEIGHT,
    QUARTER_SIZE,
    WIDTH,
    FloatArray,
    Mask,
    Window,
    blend_fields,
    blur_field,
    blur_masked,
    compute_signed_distance,
    convert_to_rgb,
    create_pixel_grid,
    double_window,
    resize_field,
    scale_channels,
    smoothstep,
)
from drawing.media.watercolor.deposition import (
    TEXTURE_PADDING,
    Brush,
    Sheet,
    deposit_wash,
    get_wash_textures,
)
from drawing.media.watercolor.technique import WashTechnique
from drawing.noise import generate_noise
from drawing.painting.reference import Reference
from drawing.painting.surroundings import find_surroundings
from drawing.paper import get_paper_height
from drawing.randomness import create_rng

WHOLE_CARD: Window = (slice(0, HALF_SIZE[1]), slice(0, HALF_SIZE[0]))
MIN_TRANSMITTANCE = 0.06
GRAY_WEIGHTS = np.array([[0.33, 0.42, 0.25]], np.float32)
# Pigment drifts between ultramarine and sienna and toward rose. Green would make hair look ill.
HUE_DRIFT_AXES = np.array([[0.8, -0.6], [0.15, 0.45], [-0.95, -0.1]], np.float32)
# Outside the skin, darks are lifted and saturated so that they stay transparent.
TRANSPARENT_DARKS = np.array([[0.93, 0, 0, 7], [0, 1.12, 0, 0], [0, 0, 1.12, 0]], np.float32)
HAIR_DENSITY = 0.92
MELT_DISPLACEMENT = 8


def convert_to_density(rgb: FloatArray) -> FloatArray:
    """Optical density by the Beer-Lambert law, in which layers of pigment add up."""
    density: FloatArray = -np.log(np.clip(rgb * 1.02, MIN_TRANSMITTANCE, 1))
    return density


def compute_gray(density: FloatArray) -> FloatArray:
    return cv2.transform(density, GRAY_WEIGHTS)


def compute_shape_distance(mask: Mask) -> FloatArray:
    """Smooth signed distance in output pixels to the edge of a window of a HALF_SIZE mask."""
    return 2 * blur_field(compute_signed_distance(mask), 0.9)


def find_background(reference: Reference) -> FloatArray:
    subject = 1.5 * blur_field(reference.scene.subject, 8)
    return smoothstep(0.55, 0.2, np.maximum(reference.importance, subject))


def melt_colors(density: FloatArray, area: FloatArray, rng: np.random.Generator) -> FloatArray:
    """Blur density within area and displace it by turbulence, as on soaked paper."""
    soft = blur_masked(resize_field(density, QUARTER_SIZE), resize_field(area, QUARTER_SIZE), 4)
    x, y = (
        axis + generate_noise(rng, 30, octave_count=4, size=QUARTER_SIZE) * MELT_DISPLACEMENT
        for axis in create_pixel_grid(QUARTER_SIZE)
    )
    melted = cv2.remap(soft, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REFLECT)
    return blend_fields(density, resize_field(melted, HALF_SIZE), area)


def generate_hue_drift(rng: np.random.Generator) -> FloatArray:
    warmth, rose = (generate_noise(rng, 40, octave_count=2, size=QUARTER_SIZE) for _ in range(2))
    drift = cv2.transform(cv2.merge([warmth, np.maximum(rose, 0)]), HUE_DRIFT_AXES)
    return resize_field(drift, HALF_SIZE)


def compute_target_density(reference: Reference, technique: WashTechnique) -> FloatArray:
    rng, protected = create_rng(reference.config, "pigment"), reference.protected
    lifted = cv2.transform(reference.abstract_lab, TRANSPARENT_DARKS)
    is_kept = protected * (1 - reference.skin) + np.maximum(reference.bare_skin, reference.features)
    is_kept += reference.scene.hair_mask * reference.layout.is_flat
    lab = blend_fields(lifted, reference.abstract_lab, np.minimum(is_kept, 1))
    density = convert_to_density(convert_to_rgb(lab))
    if technique.melting:
        density = melt_colors(density, technique.melting * find_surroundings(reference.scene), rng)
    subject = smoothstep(0.1, 0.55, reference.importance)
    if not reference.scene.has_subject:
        subject = 0.5 + 0.5 * subject
    strength = technique.background_density * (1 - subject) + technique.subject_density * subject
    strength += (HAIR_DENSITY - strength) * reference.scene.hair_mask
    strength += (1 - strength) * protected
    density = scale_channels(density, strength)
    # The weakest channel limits the drift, because drift would turn a pure color into mud.
    weakest = np.minimum.reduce(cv2.split(density))
    amplitude = np.minimum(np.minimum(compute_gray(density), weakest + 0.2), 0.7)
    amplitude *= 1 - 0.68 * protected - 0.2 * reference.scene.hair_mask
    amplitude *= 1.3 * technique.hue_variation * (1 - 0.35 * reference.scene.subject)
    target: FloatArray = np.maximum(density + scale_channels(generate_hue_drift(rng), amplitude), 0)
    return target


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
