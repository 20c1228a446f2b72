"""Simplifies a photographed face as a portrait painter does: even skin, soft shading, clear eyes.

The method is frequency separation with continuous gains. Hard thresholds would produce mask
edges and staring eyes. Every map here is a window of a HALF_SIZE map.
"""

from dataclasses import dataclass

import cv2
import numpy as np

from drawing.face_mesh import (
    CHEEK_CENTERS,
    INNER_LOWER_LIP,
    INNER_UPPER_LIP,
    LOWER_LIDS,
    NOSE_BASE,
    NOSE_TIP,
    OUTER_LIPS,
    TEMPLES,
    UPPER_BROWS,
    UPPER_LIDS,
)
from drawing.fields import (
    FloatArray,
    Window,
    blend_fields,
    blur_field,
    blur_masked,
    convert_to_lab,
    smoothstep,
)
from drawing.geometry import build_ellipse, compute_hull
from drawing.raster import grow_mask, rasterize_mask, shift_field
from drawing.scene import Eyewear, Person

SHADING_GAIN = 0.6
SKIN_CHROMA_GAIN = 1.18
MAX_BOOSTED_CHROMA = 32
# Skin lightness, and the lightness added to it. Dark skin gets none.
SKIN_GLOW = (48, 58, 72, 82), (0, 3, 3, 0)
# The form of dark skin shows in its highlights, and that of light skin in its shadows.
SKIN_LIGHTNESS_RANGE = (32, 62)
HIGHLIGHT_GAINS = (0.8, 0.4)
SHADOW_GAINS = (0.62, 1.0)
MIN_EYE_CONTRAST = 0.62
MAX_EYE_CONTRAST_GAIN = 2.2
CHIN_SHADOW_DEPTH = 8
MIN_LIGHTNESS = 9
LIP_TINT = np.array([-3, 7, 0], np.float32)
BEARD_PHOTO_WEIGHT = 0.8
SHADOW_WARMTH = np.array([-0.24, -0.28], np.float32)
BLUSH = np.array([-2, 11, -1], np.float32)
NEUTRAL_CHROMA = 4

EYES = [upper + lower for upper, lower in zip(UPPER_LIDS, LOWER_LIDS, strict=True)]
EYES_AND_BROWS = [eye + brow for eye, brow in zip(EYES, UPPER_BROWS, strict=True)]
EYEWEAR_AREA = [*TEMPLES, *UPPER_BROWS[0], *UPPER_BROWS[1], *CHEEK_CENTERS[0], *CHEEK_CENTERS[1]]
MOUTH_OPENING = INNER_UPPER_LIP[1:-1] + INNER_LOWER_LIP[1:-1]


@dataclass(frozen=True)
class FaceParts:
    """Soft masks in one face's window."""

    eyes: FloatArray
    lips: FloatArray
    mouth_opening: FloatArray
    blush: FloatArray
    features: FloatArray
    """Eyes, brows, nostrils and mouth."""
    eyewear: FloatArray
    """Where the frame of the person's glasses can be; empty without glasses."""
    beard: FloatArray
    skin: FloatArray
    """The face, neck and ears."""


@dataclass(frozen=True)
class SimplifiedFace:
    lab: FloatArray
    bare_skin: FloatArray
    """Skin without dark details such as brows, a beard or glasses."""
    features: FloatArray


def find_face_parts(person: Person, window: Window) -> FaceParts:
    def rasterize_hulls(groups: list[list[int]], margin: float) -> FloatArray:
        mask = rasterize_mask([compute_hull(person.mesh[group]) for group in groups])[window]
        radius = margin * person.size / 2
        return blur_field(grow_mask(mask, round(radius)), max(0.6 * radius, 0.6))

    cheeks = [
        build_ellipse(person.mesh[group].mean(0), 0.1 * person.size, 0.065 * person.size)
        for group in CHEEK_CENTERS
    ]
    blush_strength = float(np.interp(person.skin_lab[0], (35, 75), (0.5, 1)))
    return FaceParts(
        eyes=rasterize_hulls(EYES, 0.016),
        lips=rasterize_hulls([OUTER_LIPS], 0.016),
        mouth_opening=rasterize_hulls([MOUTH_OPENING], 0.005),
        blush=blur_field(rasterize_mask(cheeks)[window], 0.024 * person.size) * blush_strength,
        features=rasterize_hulls([*EYES_AND_BROWS, [NOSE_TIP, *NOSE_BASE], OUTER_LIPS], 0.034),
        eyewear=rasterize_hulls([] if person.eyewear is Eyewear.NONE else [EYEWEAR_AREA], 0.02),
        beard=blur_field(rasterize_mask(person.beard_outlines)[window], 0.015 * person.size),
        skin=np.maximum(person.face_mask[window], person.neck_mask[window]),
    )


def choose_skin_color(person: Person) -> FloatArray:
    """Lab skin color with the extra chroma and glow that keep a painted face from looking gray."""
    lightness, red_green, yellow_blue = convert_to_lab(person.skin_color)
    gain = np.clip(
        MAX_BOOSTED_CHROMA / (np.hypot(red_green, yellow_blue) + 1e-3), 1, SKIN_CHROMA_GAIN
    )
    glow = np.interp(lightness, *SKIN_GLOW)
    return np.array([lightness + glow, gain * red_green, gain * yellow_blue], np.float32)


def find_chin_shadow(person: Person, window: Window) -> FloatArray:
    face = person.face_mask[window]
    shadow: FloatArray = shift_field(face, 0, 0.045 * person.size) * (1 - face)
    return shadow * person.neck_mask[window]


def smooth_skin(lab: FloatArray, parts: FaceParts, size: float) -> FloatArray:
    """Remove pores and the gaps between teeth; size is the face's height in pixels of lab."""
    filtered = cv2.bilateralFilter(lab, 7, 12, 0.011 * size + 0.5)
    smooth = blend_fields(filtered, lab, 0.8 * parts.features)
    kernel = np.ones((1, int(0.012 * size) * 2 + 3), np.uint8)
    is_teeth = smoothstep(40, 62, cv2.blur(smooth[..., 0], kernel.shape[::-1]))
    closed = cv2.morphologyEx(smooth[..., 0], cv2.MORPH_CLOSE, kernel)
    smooth[..., 0] += (closed - smooth[..., 0]) * parts.mouth_opening * is_teeth
    return smooth


def restore_eye_contrast(contrast: FloatArray, parts: FaceParts) -> FloatArray:
    """Amplify the dark details that haze or backlight flattened, up to MIN_EYE_CONTRAST."""
    eye_samples = contrast[parts.eyes > 0.3]
    eye_contrast = -np.percentile(eye_samples, 6) if eye_samples.size else MIN_EYE_CONTRAST
    gain = float(np.clip(MIN_EYE_CONTRAST / max(eye_contrast, 0.01), 1, MAX_EYE_CONTRAST_GAIN))
    amplified: FloatArray = np.minimum(contrast, 0) * (gain - 1) * parts.features
    return contrast + amplified


def get_shading_chroma(skin: FloatArray) -> FloatArray:
    """Lab a and b per unit of lightness: light skin is warmest in shadow, dark skin in light."""
    return SHADOW_WARMTH * float(np.interp(skin[0], SKIN_LIGHTNESS_RANGE, (-1.6, 1)))


def find_dark_features(contrast: FloatArray, shading: FloatArray, skin: FloatArray) -> FloatArray:
    """Brows, glasses, a beard or a fringe: darker than their surroundings or than any shadow."""
    return np.maximum(
        smoothstep(0.25, 0.58, -contrast), smoothstep(0.4, 0.6, -shading / float(skin[0]))
    )


def compute_chroma(
    smooth: FloatArray,
    shading: FloatArray,
    contrast: FloatArray,
    parts: FaceParts,
    skin: FloatArray,
) -> FloatArray:
    """Even skin color, and the photographed color on the eyes, lips and dark details."""
    even = skin[1:] + np.clip(shading, -18, 14)[..., None] * get_shading_chroma(skin)
    is_dark = find_dark_features(contrast, shading, skin)
    eye_whites = parts.eyes * smoothstep(0.05, 0.3, contrast)
    neutral_weight = np.maximum(0.55 * parts.eyes * is_dark, 0.6 * eye_whites)
    photographed = smooth[..., 1:] + 0.35 * parts.lips[..., None] * (
        skin[1:] * (1.3, 0.8) - smooth[..., 1:]
    )
    photographed = blend_fields(
        photographed.astype(np.float32), np.full_like(even, NEUTRAL_CHROMA), neutral_weight
    )
    photo_weight = np.maximum(0.2 + 0.8 * np.maximum(parts.eyes, parts.lips), is_dark)
    return blend_fields(even, photographed, photo_weight)


def whiten_teeth(lab: FloatArray, parts: FaceParts, skin: FloatArray) -> None:
    """Only an open mouth has an opening in the mesh, so gloss on closed lips stays colored."""
    opening = smoothstep(0.55, 0.9, parts.mouth_opening)
    is_bright = smoothstep(0.72, 0.95, lab[..., 0] / float(skin[0]))
    is_neutral = smoothstep(8, -1, lab[..., 1] - float(skin[1]))
    white = np.array([min(skin[0] + 45, 96), 1, 6], np.float32)
    lab += (0.85 * opening * is_bright * is_neutral)[..., None] * (white - lab)


def separate_shading(
    lightness: FloatArray, parts: FaceParts, person: Person
) -> tuple[FloatArray, FloatArray]:
    """Return the simplified lightness relative to the skin's, and the local contrast."""
    skin_lightness = float(person.skin_lab[0])
    is_lit = smoothstep(0.35, 0.7, lightness / (skin_lightness + 1))
    base_weight = parts.skin * is_lit * (1 - 0.8 * parts.features)
    base = blur_masked(lightness, base_weight, 0.028 * person.size)
    contrast_unit = 0.6 * base + 26
    contrast = restore_eye_contrast((lightness - base) / contrast_unit, parts)
    is_dark = np.maximum(smoothstep(0.08, 0.45, -contrast), parts.lips)
    highlight_gain = float(np.interp(skin_lightness, SKIN_LIGHTNESS_RANGE, HIGHLIGHT_GAINS))
    shadow_gain = float(np.interp(skin_lightness, SKIN_LIGHTNESS_RANGE, SHADOW_GAINS))
    openings = np.maximum(parts.eyes, parts.mouth_opening)
    light_gain = highlight_gain + 0.55 * openings
    dark_gain = np.maximum(shadow_gain * (0.7 + 0.3 * is_dark), openings)
    detail = contrast * contrast_unit * np.where(contrast > 0, light_gain, dark_gain)
    shading_gain = SHADING_GAIN + (1 - SHADING_GAIN) * is_dark
    return (base - skin_lightness) * shading_gain + detail, contrast


def simplify_face(
    lab: FloatArray, person: Person, window: Window, emphasis: float
) -> SimplifiedFace:
    """Return window of the HALF_SIZE image lab with the face of person simplified.

    An emphasis of 1 restores all of the photographed light and shade.
    """
    parts, skin = find_face_parts(person, window), choose_skin_color(person)
    smooth = smooth_skin(lab[window], parts, person.size / 2)
    shading, contrast = separate_shading(np.ascontiguousarray(smooth[..., 0]), parts, person)
    shading -= CHIN_SHADOW_DEPTH * find_chin_shadow(person, window)
    shading += emphasis * (lab[window][..., 0] - float(person.skin_lab[0]) - shading)
    chroma = compute_chroma(smooth, shading, contrast, parts, skin)
    result = np.dstack([np.clip(skin[0] + shading, MIN_LIGHTNESS, 99), chroma])
    whiten_teeth(result, parts, skin)
    result += (parts.blush * (1 - parts.features))[..., None] * BLUSH
    lip_tint = LIP_TINT * (1, person.lip_redness, 1)
    result += (parts.lips * parts.lips * (1 - parts.mouth_opening))[..., None] * lip_tint
    beard = BEARD_PHOTO_WEIGHT * parts.beard * (1 - parts.lips)
    result = blend_fields(result, blur_field(smooth, 1), beard)
    # The skin fades into the hair, because a hard hairline looks like the edge of a mask.
    near_hair = np.minimum(2 * blur_field(person.hair_mask[window], 0.012 * person.size), 1)
    dark_features = find_dark_features(contrast, shading, skin)
    frame = parts.eyewear * grow_mask(smoothstep(0.2, 0.45, -contrast), 2)
    return SimplifiedFace(
        lab=blend_fields(lab[window], result, parts.skin * (1 - near_hair)),
        bare_skin=parts.skin * (1 - np.maximum(dark_features, 0.7 * beard)),
        features=np.maximum(parts.features, frame),
    )
