"""Maps a photo's tones to the light, colorful range of a drawing without lightening skin."""

import cv2
import numpy as np

from drawing.fields import (
    FloatArray,
    blend_fields,
    blur_field,
    convert_to_lab,
    resize_field,
    smoothstep,
)

WHITE_LEVEL = 0.98
MAX_SCENE_EXPOSURE = 1.9
# By the level of a photo's brightest tones: the level that they are raised to for skin. A photo
# at 0.4 may be low-key on purpose and is left alone, but a far darker one is a mistake.
PHOTO_LEVELS = (0.2, 0.4)
CORRECTED_LEVELS = (0.8, 0.42)
MAX_SKIN_EXPOSURE = 6
WHITE_BALANCE_STRENGTH = 0.55
WHITE_BALANCE_LIMITS = (0.88, 1.18)

BASE_SIGMA = 24
BASE_EPSILON = 160
DAY_MEDIAN = 0.68
NIGHT_MEDIAN = 0.36
MAX_NIGHT_MEDIAN = 0.25
GAMMA_LIMITS = (0.5, 0.92)
WHITE_FUR_GAMMA = 0.2
MIN_LIGHTNESS = 10
NIGHT_HIGHLIGHT_START = 42
SHADOW_TINT = (4, -15)

SHARPENING_SIGMA = 3.5
SHARPENING_GAIN = 0.7

# Lab lightness added to skin, by the lightness of the darkest cheek. Features are illegible on the
# darkest values, and a light face in dim light would otherwise be drawn brown.
CHEEK_LIGHTNESSES = (14, 23, 48, 58, 75, 85)
SKIN_LIFTS = (5, 1, 1, 4, 3, 1)

# By Lab hue in degrees. Screen greens, cyans and violets have no pigment equivalent.
HUES = np.arange(361)
CHROMA_LIMITS = np.interp(
    HUES, [0, 40, 90, 125, 180, 230, 290, 330, 360], [62, 78, 85, 54, 36, 38, 50, 50, 62]
).astype(np.float32)
HUE_SHIFTS = np.interp(
    HUES, [0, 100, 135, 175, 215, 260, 300, 360], [0, 0, -8, 4, 16, 2, -6, 0]
).astype(np.float32)


def measure_gains(photo: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return RGB gains of white balance and exposure for a uint8 photo: for its scene and skin."""
    step = max(photo.shape) // 120 + 1
    samples = photo[::step, ::step].reshape(-1, 3) / np.float32(255)
    brightness = samples.mean(1)
    white = samples[brightness >= np.percentile(brightness, 92)].mean(0) + 1e-3
    balance = np.clip(white.mean() / white, *WHITE_BALANCE_LIMITS) ** WHITE_BALANCE_STRENGTH
    level = float(np.percentile(samples.max(1), 99.5)) + 1e-3
    corrected_level = np.interp(level, PHOTO_LEVELS, CORRECTED_LEVELS)
    skin_exposure = np.clip(corrected_level / level, 1, MAX_SKIN_EXPOSURE)
    scene_exposure = max(min(WHITE_LEVEL / level, MAX_SCENE_EXPOSURE), skin_exposure)
    return balance * scene_exposure, balance * skin_exposure


def apply_gains(rgb: FloatArray, gains: FloatArray) -> FloatArray:
    """Return the uint8 image rgb, multiplied by gains, as Lab."""
    table = np.minimum(np.linspace(0, 1, 256)[:, None] * gains, 1)
    return convert_to_lab(cv2.LUT(rgb, table.astype(np.float32)[None]))


def extract_base(lightness: FloatArray) -> FloatArray:
    """Fast guided filter (He and Sun 2015): large areas of light and shade, with sharp edges."""
    height, width = lightness.shape
    small = resize_field(lightness, (width // 2, height // 2))
    sigma = BASE_SIGMA / 2
    mean = blur_field(small, sigma)
    variance = np.maximum(blur_field(small * small, sigma) - mean * mean, 0)
    slope = variance / (variance + BASE_EPSILON)
    slope, intercept = (
        resize_field(blur_field(field, sigma), (width, height))
        for field in (slope, mean * (1 - slope))
    )
    return np.asarray(slope * lightness + intercept)


def map_tones(lab: FloatArray, subject: FloatArray, people: FloatArray) -> FloatArray:
    """Lift shadows, strengthen weak colors and tint neutral shadows blue, as a painter does."""
    lightness, green_red, blue_yellow = cv2.split(lab)
    base = extract_base(lightness)
    median = float(np.clip(np.median(base[::8, ::8]) / 100, 0.05, 0.9))
    is_night = median < MAX_NIGHT_MEDIAN and not subject.any()
    target = NIGHT_MEDIAN if is_night else DAY_MEDIAN
    gamma = float(np.clip(np.log(target) / np.log(median), *GAMMA_LIMITS))
    # The subject receives less lift, and dark hair and fur the least, to keep their identity.
    gammas = gamma + (1 - gamma) * subject * (0.3 + 0.42 * smoothstep(55, 25, base))
    # White fur would lose its shading, so a subject's highlights are deepened instead.
    gammas += WHITE_FUR_GAMMA * subject * (1 - people) * smoothstep(72, 92, base)
    lifted = 5 + 95 * cv2.exp(gammas * cv2.log(np.maximum(base, 0.5) / 100))
    gain = np.clip((lifted + 12) / (base + 12), 1, 2.2)
    lightness = np.clip(lifted + (lightness - base) * (0.45 + 0.65 * gain), MIN_LIGHTNESS, 100)
    if is_night:
        highlights = np.maximum(lightness - NIGHT_HIGHLIGHT_START, 0)
        lightness = np.minimum(lightness + 0.7 * highlights, 100)

    chroma_gain = cv2.sqrt(gain)
    chroma = cv2.magnitude(green_red, blue_yellow) * chroma_gain
    freedom = 1 - 0.45 * subject - 0.25 * people
    chroma_gain *= 1.05 + 0.45 * freedom * cv2.exp(chroma / -28)
    shadow = smoothstep(98, 45, lightness) * cv2.exp(chroma * chroma / -196) * freedom
    shadow *= 1.7 if is_night else 1
    green_red = green_red * chroma_gain + SHADOW_TINT[0] * shadow
    blue_yellow = blue_yellow * chroma_gain + SHADOW_TINT[1] * shadow
    return cv2.merge([lightness, *limit_to_pigments(green_red, blue_yellow)])


def limit_to_pigments(
    green_red: FloatArray, blue_yellow: FloatArray
) -> tuple[FloatArray, FloatArray]:
    chroma, hue = cv2.cartToPolar(green_red, blue_yellow, angleInDegrees=True)
    indices = hue.astype(np.intp)
    limits = CHROMA_LIMITS.take(indices)
    chroma = limits * np.tanh(1.1 * chroma / limits)
    return cv2.polarToCart(chroma, hue + HUE_SHIFTS.take(indices), angleInDegrees=True)


def restore_skin(
    toned: FloatArray, source: FloatArray, weight: FloatArray, darkest_cheek: float
) -> FloatArray:
    """Return toned with the colors of source where weight is 1."""
    lift = float(np.interp(darkest_cheek, CHEEK_LIGHTNESSES, SKIN_LIFTS))
    lifted = cv2.transform(source, np.array([[1, 0, 0, lift], [0, 1.1, 0, 0], [0, 0, 1.1, 0]]))
    return blend_fields(toned, lifted, weight)


def sharpen_lightness(lab: FloatArray, weight: FloatArray) -> FloatArray:
    """Unsharp mask of the lightness channel, scaled by weight."""
    lightness, green_red, blue_yellow = cv2.split(lab)
    detail = lightness - blur_field(lightness, SHARPENING_SIGMA)
    sharpened = np.clip(lightness + SHARPENING_GAIN * weight * detail, 0, 100)
    return cv2.merge([sharpened, green_red, blue_yellow])
