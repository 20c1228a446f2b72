"""Applies a config's color settings, in the same way for every family."""

import cv2
import numpy as np

from drawing.config import StyleConfig
from drawing.fields import (
    FULL_SIZE,
    FloatArray,
    blend_fields,
    convert_to_lab,
    convert_to_rgb,
    parse_colors,
    resize_field,
    smoothstep,
)
from drawing.options import SINGLE_COLOR_PALETTES, Hue, Palette
from drawing.palettes import HUE_RANGES, SCHEMES
from drawing.paper import get_paper_color
from drawing.scene import Scene

DEGREES = np.arange(361, dtype=np.float32)
ACCENT_COUNT = 6
SWATCH_ATTRACTION_WIDTH = 22  # Degrees.
# How much of its own colors the subject keeps.
SUBJECT_PROTECTION = 0.4
BOOSTED_SUBJECT_PROTECTION = 0.7
DARK_PROTECTION = 0.85  # A pale palette would otherwise turn black fur and loose hair gray.
DARK_LIGHTNESS_RANGE = (48, 28)

WARMTH_TINT = np.array([7, 20], np.float32)
SATURATION_OCTAVES = (-2.2, 0.8)  # Of chroma, at saturation -1 and 1.
BRIGHTNESS_OCTAVES = 0.9  # Of gamma, at brightness -1 and 1.
BOOST_ATTRACTION_WIDTH = 65
BOOST_CHROMA_GAINS = (0.6, 1.05)  # Far from and near a boosted hue.
BOOST_TINT = 17
REDUCED_CHROMA = 0.12
REDUCTION_FEATHER = 12  # Degrees.

SEPIA_LIGHTNESSES = (0, 30, 65, 100)
SEPIA_CHROMAS = (6, 21, 23, 5)
SEPIA_DIRECTION = np.array([0.33, 0.94], np.float32)


def grade_scene(
    lab: FloatArray, config: StyleConfig, subject: FloatArray, protected: FloatArray
) -> FloatArray:
    """Return lab in the config's colors, except under protected, a mask of skin and hair."""
    if has_color_settings(config):
        retention = BOOSTED_SUBJECT_PROTECTION if config.boosted_hues else SUBJECT_PROTECTION
        is_dark = smoothstep(*DARK_LIGHTNESS_RANGE, lab[..., 0])
        subject_protection = subject * np.maximum(retention, DARK_PROTECTION * is_dark)
        protection = np.maximum(protected, subject_protection)
        lab = blend_fields(apply_adjustments(apply_palette(lab, config), config), lab, protection)
    if config.reduced_hues:
        lab = blend_fields(reduce_hues(lab, config.reduced_hues), lab, protected)
    if config.palette in SINGLE_COLOR_PALETTES:
        lab = convert_to_single_color(lab, config.palette)
    return lab


def grade_drawing(rgb: FloatArray, config: StyleConfig, scene: Scene) -> FloatArray:
    """Remove excluded colors that the medium itself added, such as ink, blush or ornaments."""
    if config.palette in SINGLE_COLOR_PALETTES:
        return tone_drawing(rgb, config)
    if not config.reduced_hues:
        return rgb
    reduced = convert_to_rgb(reduce_hues(convert_to_lab(rgb), config.reduced_hues))
    protected = np.maximum(scene.skin_mask, scene.hair_mask)
    return blend_fields(reduced, rgb, resize_field(protected, FULL_SIZE))


def choose_accent_colors(config: StyleConfig) -> FloatArray:
    """Return ACCENT_COUNT RGB colors: the boosted hues, or else the palette's swatches."""
    colors = parse_colors(SCHEMES[config.palette].swatches)
    if config.boosted_hues:
        pairs = np.array([parse_colors(HUE_RANGES[hue].swatches) for hue in config.boosted_hues])
        colors = np.vstack([pairs[:, 0], pairs[:, 1], pairs.mean(1)])
    lab = convert_to_lab(colors)
    _, hues = cv2.cartToPolar(lab[:, 1], lab[:, 2], angleInDegrees=True)
    is_allowed = measure_hue_membership(config.reduced_hues)[hues.astype(int).ravel()] < 0.5
    lab = np.resize(lab[is_allowed] if is_allowed.any() else lab, (1, ACCENT_COUNT, 3))
    return convert_to_rgb(apply_adjustments(lab, config, tints_boosted_hues=False)[0])


def has_color_settings(config: StyleConfig) -> bool:
    has_palette = config.palette not in (Palette.NATURAL, *SINGLE_COLOR_PALETTES)
    adjustments = (config.warmth, config.saturation, config.brightness, config.boosted_hues)
    return has_palette or any(adjustments)


def measure_hue_offsets(angles: FloatArray) -> FloatArray:
    """Signed shortest rotation from each of DEGREES (rows) to each of angles (columns)."""
    return np.asarray((angles - DEGREES[:, None] + 180) % 360 - 180)


def measure_hue_membership(hues: tuple[Hue, ...]) -> FloatArray:
    """For each of DEGREES, 1 inside the range of any of hues and 0 well outside."""
    ranges = [HUE_RANGES[hue] for hue in hues]
    distances = np.abs(measure_hue_offsets(np.array([item.angle for item in ranges])))
    margins = np.array([item.half_width for item in ranges]) - distances
    return np.asarray((0.75 + margins / REDUCTION_FEATHER).clip(0, 1).max(1, initial=0))


def remap_hues(lab: FloatArray, rotations: FloatArray, chroma_gains: FloatArray) -> FloatArray:
    """rotations and chroma_gains hold one value for each of DEGREES."""
    lightness, green_red, blue_yellow = cv2.split(lab)
    chroma, hue = cv2.cartToPolar(green_red, blue_yellow, angleInDegrees=True)
    indices = hue.astype(np.intp)
    chroma *= chroma_gains.astype(np.float32).take(indices)
    hue += rotations.astype(np.float32).take(indices)
    return cv2.merge([lightness, *cv2.polarToCart(chroma, hue, angleInDegrees=True)])


def apply_palette(lab: FloatArray, config: StyleConfig) -> FloatArray:
    scheme = SCHEMES[config.palette]
    swatches = convert_to_lab(parse_colors(scheme.swatches))
    offsets = measure_hue_offsets(np.degrees(np.arctan2(swatches[:, 2], swatches[:, 1])))
    weights = np.exp(-np.abs(offsets) / SWATCH_ATTRACTION_WIDTH)
    rotations = scheme.pull * (offsets * weights).sum(1) / weights.sum(1)
    remapped = remap_hues(lab, rotations, np.full_like(DEGREES, scheme.colorfulness))
    # Lightness range and tints are linear in the lightness, so one affine transform applies them.
    black = np.array([scheme.lightness_range[0], *scheme.shadow_tint])
    white = np.array([scheme.lightness_range[1], *scheme.highlight_tint])
    affine = np.column_stack([(white - black) / 100, [0, 1, 0], [0, 0, 1], black])
    return cv2.transform(remapped, affine)


def apply_adjustments(
    lab: FloatArray, config: StyleConfig, *, tints_boosted_hues: bool = True
) -> FloatArray:
    """Apply warmth, saturation, brightness and boosted hues."""
    tint = config.warmth * WARMTH_TINT
    if config.boosted_hues and tints_boosted_hues:
        angles = np.array([HUE_RANGES[hue].angle for hue in config.boosted_hues])
        offsets = measure_hue_offsets(angles)
        nearest = np.take_along_axis(offsets, np.abs(offsets).argmin(1)[:, None], 1)[:, 0]
        closeness = np.exp(-((nearest / BOOST_ATTRACTION_WIDTH) ** 4))
        lab = remap_hues(
            lab, 0.7 * nearest * closeness, np.interp(closeness, (0, 1), BOOST_CHROMA_GAINS)
        )
        first_angle = np.radians(angles[0])
        tint = tint + BOOST_TINT * np.array([np.cos(first_angle), np.sin(first_angle)])
    octaves = np.interp(config.saturation, (-1, 0, 1), np.insert(SATURATION_OCTAVES, 1, 0))
    gain = 2**octaves
    lab = cv2.transform(lab, np.array([[1, 0, 0, 0], [0, gain, 0, tint[0]], [0, 0, gain, tint[1]]]))
    if config.brightness:
        gamma = 2 ** (-BRIGHTNESS_OCTAVES * config.brightness)
        lab[..., 0] = 100 * (lab[..., 0].clip(0) / 100) ** gamma
    return lab


def reduce_hues(lab: FloatArray, hues: tuple[Hue, ...]) -> FloatArray:
    gains = 1 - (1 - REDUCED_CHROMA) * measure_hue_membership(hues)
    return remap_hues(lab, np.zeros_like(gains), gains)


def convert_to_single_color(lab: FloatArray, palette: Palette) -> FloatArray:
    lightness = lab[..., 0]
    chromas = SEPIA_CHROMAS if palette is Palette.SEPIA else (0,) * len(SEPIA_CHROMAS)
    chroma = np.interp(lightness, SEPIA_LIGHTNESSES, chromas).astype(np.float32)
    return np.dstack([lightness, chroma * SEPIA_DIRECTION[0], chroma * SEPIA_DIRECTION[1]])


def tone_drawing(rgb: FloatArray, config: StyleConfig) -> FloatArray:
    """Replace each pixel by the palette's color of the same gray level, on the paper's color."""
    levels = np.linspace(0, 1, 256, dtype=np.float32)
    ramp = convert_to_single_color(convert_to_lab(np.dstack([levels] * 3)), config.palette)[0]
    paper = convert_to_lab(get_paper_color(config.paper))
    paper_weights = np.exp(-(((ramp[:, :1] - paper[0]) / 22) ** 2))
    ramp[:, 1:] += paper_weights * (paper[1:] - ramp[:, 1:])
    gray = cv2.convertScaleAbs(cv2.cvtColor(rgb, cv2.COLOR_RGB2GRAY).clip(0), alpha=255)
    return cv2.LUT(cv2.cvtColor(gray, cv2.COLOR_GRAY2RGB), convert_to_rgb(ramp)[None])
