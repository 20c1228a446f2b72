"""The optical density that each part of a watercolor should reach."""

import cv2
import numpy as np

from drawing.fields import (
    HALF_SIZE,
    QUARTER_SIZE,
    FloatArray,
    blend_fields,
    blur_field,
    blur_masked,
    convert_to_rgb,
    create_pixel_grid,
    resize_field,
    scale_channels,
    smoothstep,
)
from drawing.media.watercolor.technique import WashTechnique
from drawing.noise import generate_noise
from drawing.painting.reference import Reference
from drawing.painting.surroundings import find_surroundings
from drawing.randomness import create_rng

MIN_TRANSMITTANCE = 0.06
GRAY_WEIGHTS = np.array([[0.33, 0.42, 0.25]], np.float32)
# Pigment drifts between ultramarine and sienna and toward rose. Green would make hair look ill.
HUE_DRIFT_AXES = np.array([[0.8, -0.6], [0.15, 0.45], [-0.95, -0.1]], np.float32)
# Outside the skin, darks are lifted and saturated so that they stay transparent.
TRANSPARENT_DARKS = np.array([[0.93, 0, 0, 7], [0, 1.12, 0, 0], [0, 0, 1.12, 0]], np.float32)
HAIR_DENSITY = 0.92
# In quarter-size and half-size pixels.
MELT_DISPLACEMENT = 8
BLEED_DISTANCE = 26


def convert_to_density(rgb: FloatArray) -> FloatArray:
    """Optical density by the Beer-Lambert law, in which layers of pigment add up."""
    density: FloatArray = -np.log(np.clip(rgb * 1.02, MIN_TRANSMITTANCE, 1))
    return density


def compute_gray(density: FloatArray) -> FloatArray:
    return cv2.transform(density, GRAY_WEIGHTS)


def melt_colors(density: FloatArray, area: FloatArray, rng: np.random.Generator) -> FloatArray:
    """Blur density within area and displace it by turbulence, as on soaked paper."""
    soft = blur_masked(resize_field(density, QUARTER_SIZE), resize_field(area, QUARTER_SIZE), 4)
    x, y = (
        axis + generate_noise(rng, 30, octave_count=4, size=QUARTER_SIZE) * MELT_DISPLACEMENT
        for axis in create_pixel_grid(QUARTER_SIZE)
    )
    melted = cv2.remap(soft, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REFLECT)
    return blend_fields(density, resize_field(melted, HALF_SIZE), area)


def bleed_subject(
    density: FloatArray, reference: Reference, amount: float, rng: np.random.Generator
) -> FloatArray:
    """Let the subject's colors run across its edge in places, but never across a head."""
    kept = np.maximum(np.maximum(reference.protected, reference.head), reference.scene.focus)
    source = reference.scene.subject * (1 - kept)
    spread = blur_field(source, BLEED_DISTANCE)
    wet_patches = resize_field(
        generate_noise(rng, 45, octave_count=4, size=QUARTER_SIZE), HALF_SIZE
    )
    weight = (
        amount
        * smoothstep(0.15, 0.6, spread * (1 + 0.7 * wet_patches))
        * smoothstep(-0.9, 0.5, wet_patches)
    )
    weight *= (1 - 0.45 * source) * (1 - smoothstep(0, 0.4, blur_field(kept, 6)))
    return blend_fields(density, 0.85 * blur_masked(density, source, BLEED_DISTANCE / 2), weight)


def compute_local_density(reference: Reference) -> FloatArray:
    """The density of the reference's colors. Skin, and hair in a flat layout, keep their darks."""
    is_kept = reference.protected * (1 - reference.skin)
    is_kept += np.maximum(reference.bare_skin, reference.features)
    is_kept += reference.scene.hair_mask * reference.layout.is_flat
    lifted = cv2.transform(reference.abstract_lab, TRANSPARENT_DARKS)
    lab = blend_fields(lifted, reference.abstract_lab, np.minimum(is_kept, 1))
    return convert_to_density(convert_to_rgb(lab))


def compute_strength(reference: Reference, technique: WashTechnique) -> FloatArray:
    """How little the paint is thinned: most on the background, and not at all on skin."""
    subject = smoothstep(0.1, 0.55, reference.importance)
    if not reference.scene.has_subject:  # Scenery is only legible with its darks at full strength.
        is_dark = smoothstep(60, 30, reference.abstract_lab[..., 0])
        subject = np.maximum(0.5 + 0.5 * subject, 1.25 * is_dark)
    strength = technique.background_density * (1 - subject) + technique.subject_density * subject
    strength += (HAIR_DENSITY - strength) * reference.scene.hair_mask
    strength += (1 - strength) * reference.protected
    return np.asarray(strength, np.float32)


def vary_hues(
    density: FloatArray, reference: Reference, amount: float, rng: np.random.Generator
) -> FloatArray:
    """Add a slow drift of hue. The weakest channel limits it, or pure colors would turn muddy."""
    warmth, rose = (generate_noise(rng, 40, octave_count=2, size=QUARTER_SIZE) for _ in range(2))
    drift = cv2.transform(cv2.merge([warmth, np.maximum(rose, 0)]), HUE_DRIFT_AXES)
    weakest = np.minimum.reduce(cv2.split(density))
    amplitude = np.minimum(np.minimum(compute_gray(density), weakest + 0.2), 0.7)
    amplitude *= 1 - 0.68 * reference.protected - 0.2 * reference.scene.hair_mask
    amplitude *= 1.3 * amount * (1 - 0.35 * reference.scene.subject)
    varied: FloatArray = density + scale_channels(resize_field(drift, HALF_SIZE), amplitude)
    return varied.clip(0)


def compute_target_density(reference: Reference, technique: WashTechnique) -> FloatArray:
    rng, density = create_rng(reference.config, "pigment"), compute_local_density(reference)
    if technique.melting:
        density = melt_colors(density, technique.melting * find_surroundings(reference.scene), rng)
    density = scale_channels(density, compute_strength(reference, technique))
    if technique.bleeding:
        density = bleed_subject(density, reference, technique.bleeding, rng)
    return vary_hues(density, reference, technique.hue_variation, rng)
