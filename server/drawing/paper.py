"""Papers: their color, height field and ruling. Textures are cached as bytes to save memory."""

from dataclasses import dataclass
from functools import cache

import cv2
import numpy as np

from drawing.fields import HEIGHT, WIDTH, FloatArray, blur_field, parse_color, smoothstep
from drawing.noise import TEXTURE_STEP, freeze_texture, generate_stretched_noise, quantize_texture
from drawing.options import Paper

FIBER_COUNT = 5000
WEAVE_PERIOD = 9.0
FINE_TOOTH_WAVELENGTH = 3.6
RULE_COLOR = parse_color("9dbfdc")
MARGIN_RULE_COLOR = parse_color("ec9a9a")
MARGIN_RULE_X = 150
RELIEF_KERNEL = np.array([[-0.5, -0.3, 0], [-0.3, 0, 0.3], [0, 0.3, 0.5]], np.float32)


@dataclass(frozen=True)
class PaperStock:
    color: str
    tooth_wavelength: float
    """Size of the bumps in pixels."""
    relief: float
    """Standard deviation of the brightness that the bumps cause under side light."""
    fiber_contrast: float = 0.0
    """Brightness change on a fiber; negative for dark fibers."""


PAPER_STOCKS = {
    Paper.SMOOTH: PaperStock("fffdf8", tooth_wavelength=3.6, relief=0.003),
    Paper.COLD_PRESS: PaperStock("fdfaf2", tooth_wavelength=6.5, relief=0.008),
    Paper.ROUGH: PaperStock("faf6ec", tooth_wavelength=10, relief=0.022),
    Paper.CREAM: PaperStock("f8edd3", tooth_wavelength=5.2, relief=0.008, fiber_contrast=-0.035),
    Paper.KRAFT: PaperStock("c6a174", tooth_wavelength=5.2, relief=0.016, fiber_contrast=-0.12),
    Paper.GRAY: PaperStock("a3a6ad", tooth_wavelength=5.2, relief=0.018, fiber_contrast=0.07),
    Paper.BLACK: PaperStock("1f1e27", tooth_wavelength=5.2, relief=0.07, fiber_contrast=0.2),
    Paper.CANVAS: PaperStock("f5efe1", tooth_wavelength=5.2, relief=0.03),
    Paper.LINED: PaperStock("fdfcf6", tooth_wavelength=3.6, relief=0.003),
    Paper.GRID: PaperStock("fdfcf6", tooth_wavelength=3.6, relief=0.003),
}
RULE_SPACINGS = {Paper.LINED: 66, Paper.GRID: 50}


def get_paper_color(paper: Paper) -> FloatArray:
    return parse_color(PAPER_STOCKS[paper].color)


def is_toned_paper(paper: Paper) -> bool:
    """True when paper is too dark for a transparent medium to show its colors."""
    return paper in (Paper.KRAFT, Paper.GRAY, Paper.BLACK)


def generate_tooth(wavelength: float) -> FloatArray:
    """Height field of unit variance: band-pass noise with bumps of about wavelength pixels."""
    white_noise = np.random.default_rng(0).standard_normal((HEIGHT, WIDTH), np.float32)
    bumps: FloatArray = cv2.GaussianBlur(white_noise, (0, 0), wavelength * 0.26)
    bumps -= 0.75 * cv2.GaussianBlur(white_noise, (0, 0), wavelength * 0.7)
    height: FloatArray = 0.85 * bumps / bumps.std() + 0.52 * generate_stretched_noise(1.7)
    return height


@cache
def get_tooth() -> FloatArray:
    """The height field of smooth paper."""
    return freeze_texture(get_paper_height(Paper.SMOOTH))


def generate_weave() -> FloatArray:
    """Height field of plain-woven cloth with uneven threads, of unit variance."""
    y, x = np.ogrid[:HEIGHT, :WIDTH]
    warp = np.sin(
        x * (2 * np.pi / WEAVE_PERIOD) + 0.5 * generate_stretched_noise(12, 160, variant=5)
    )
    weft = np.sin(
        y * (2 * np.pi / WEAVE_PERIOD) + 0.5 * generate_stretched_noise(160, 12, variant=6)
    )
    height = warp + weft + 0.6 * generate_tooth(FINE_TOOTH_WAVELENGTH)
    return np.asarray(height / height.std(), np.float32)


def get_weave() -> FloatArray:
    return get_paper_height(Paper.CANVAS)


@cache
def get_height_bytes(tooth_wavelength: float, *, is_woven: bool) -> FloatArray:
    return quantize_texture(generate_weave() if is_woven else generate_tooth(tooth_wavelength))


def get_paper_height(paper: Paper) -> FloatArray:
    """Return a new FULL_SIZE height field of unit variance."""
    stock = PAPER_STOCKS[paper]
    return get_height_bytes(stock.tooth_wavelength, is_woven=paper is Paper.CANVAS) * TEXTURE_STEP


@cache
def get_fiber_bytes() -> FloatArray:
    """Coverage from 0 to 255 of short curved fibers, each a random walk."""
    rng = np.random.default_rng(2)
    turns = np.cumsum(rng.normal(0, 0.3, (FIBER_COUNT, 9)), axis=1)
    angles = rng.uniform(0, 2 * np.pi, (FIBER_COUNT, 1)) + turns
    steps = np.dstack([np.cos(angles), np.sin(angles)]) * rng.uniform(1.5, 7, (FIBER_COUNT, 1, 1))
    origins = rng.random((FIBER_COUNT, 1, 2)) * (WIDTH, HEIGHT)
    paths = (np.cumsum(steps, axis=1) + origins).astype(np.int32)
    coverage = np.zeros((HEIGHT, WIDTH), np.uint8)
    for group, opacity in zip(np.split(paths, [3000, 4400]), (70, 130, 220), strict=True):
        cv2.polylines(coverage, list(group), False, opacity, 1, cv2.LINE_AA)
    return freeze_texture(coverage)


def get_fibers() -> FloatArray:
    return get_fiber_bytes() * np.float32(1 / 255)


def compute_relief(height: FloatArray) -> FloatArray:
    """Directional derivative of height for a light source at the top left."""
    return cv2.filter2D(height, -1, RELIEF_KERNEL)


def draw_rules(canvas: FloatArray, paper: Paper) -> None:
    spacing = RULE_SPACINGS[paper]
    for offset in (0, 1):
        canvas[spacing + offset :: spacing] = RULE_COLOR
        if paper is Paper.GRID:
            canvas[:, spacing + offset :: spacing] = RULE_COLOR
    if paper is Paper.LINED:
        canvas[:, MARGIN_RULE_X : MARGIN_RULE_X + 3] = MARGIN_RULE_COLOR


@cache
def get_paper_shading(paper: Paper) -> FloatArray:
    """Brightness of paper under side light, in units of 1/128 to keep the cache small."""
    stock = PAPER_STOCKS[paper]
    shading = 1 + stock.relief * compute_relief(get_paper_height(paper))
    if stock.fiber_contrast:
        shading += stock.fiber_contrast * (
            get_fibers() + 0.08 * generate_stretched_noise(90, variant=3)
        )
    return freeze_texture(cv2.convertScaleAbs(shading, alpha=128))


def create_paper(paper: Paper) -> FloatArray:
    """Return a new FULL_SIZE RGB canvas of blank paper."""
    shading = get_paper_shading(paper).astype(np.float32)
    canvas = cv2.merge([shading * (channel / 128) for channel in get_paper_color(paper)])
    if paper in RULE_SPACINGS:
        draw_rules(canvas, paper)
    roughened: FloatArray = canvas
    return roughened


def scale_brightness(canvas: FloatArray, gain: FloatArray) -> None:
    canvas *= cv2.cvtColor(gain.astype(np.float32, copy=False), cv2.COLOR_GRAY2RGB)


def apply_grain(canvas: FloatArray, strength: float) -> None:
    """Modulate the brightness of canvas by the paper tooth, with standard deviation strength."""
    scale_brightness(canvas, 1 + strength * get_tooth())


def roughen_coverage(coverage: FloatArray, amount: float) -> FloatArray:
    """Threshold blurred FULL_SIZE coverage against the paper tooth, as ink bleeds into fibers."""
    return smoothstep(0.18, 0.72, blur_field(coverage, 0.9) * (1 + amount * get_tooth()))
