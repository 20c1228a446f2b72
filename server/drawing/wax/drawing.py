"""A wax drawing in progress, and the marks that can be added to it."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import cv2
import numpy as np
from numpy.typing import ArrayLike
from scipy.ndimage import gaussian_filter
from scipy.special import ndtr

from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    HEIGHT,
    QUARTER_SIZE,
    WIDTH,
    FloatArray,
    Mask,
    blur_field,
    convert_to_lab,
    resize_field,
    smoothstep,
)
from drawing.flow import sample_seeds
from drawing.geometry import compute_directions, resample_path
from drawing.noise import freeze_texture, generate_curve_noise
from drawing.options import Paper
from drawing.painting.reference import Reference
from drawing.paper import compute_relief, create_paper, get_paper_height, scale_brightness
from drawing.randomness import create_rng
from drawing.raster import blend_layer
from drawing.wax.deposition import (
    GUIDE_COLOR_WEIGHT,
    GUIDE_PRESSURE_GAIN,
    TIP_LANE_COUNT,
    TIP_ROW_COUNT,
    Material,
    Strokes,
    Surface,
    deposit_strokes,
)
from drawing.wax.scribbles import Scribble, trace_scribbles

OUTSIDE = np.float32(-1000)
# Gaussian sigmas along and across a stroke, in samples of the tip texture.
RIDGE_SIGMAS = (26, 2.2)
DRAG_SIGMAS = (3.6, 1.7)
POINTS_PER_LOOP = 12
SWEEP_HEIGHT = 200


@dataclass(frozen=True)
class Layer:
    """Where and how one pass of scribbles is drawn. Maps have HALF_SIZE."""

    mask: Mask
    colors: FloatArray
    """Three channels. A row ends where they differ from those at its seed."""
    angles: FloatArray
    scribble: Scribble
    material: Material
    loop_radius: float = 0.0
    """When positive, the hand circles with this radius while it moves along each row."""


@cache
def get_tip_texture() -> FloatArray:
    rng, channels = np.random.default_rng(0), []
    for sigmas in (RIDGE_SIGMAS, DRAG_SIGMAS):
        white_noise = rng.standard_normal((TIP_ROW_COUNT, TIP_LANE_COUNT), np.float32)
        streaks = gaussian_filter(white_noise, sigmas, mode="wrap")
        channels.append(np.clip((streaks - streaks.mean()) / streaks.std(), -2.2, 2.2))
    return freeze_texture(cv2.merge(channels))


def compute_uniform_tooth(paper: Paper) -> FloatArray:
    """The paper's height with a flat histogram, so that coverage is linear in pressure."""
    levels = np.linspace(-3.2, 3.2, 256)
    quantized = cv2.convertScaleAbs(get_paper_height(paper).clip(-3.2), alpha=40, beta=128)
    return cv2.LUT(quantized, ndtr(levels).astype(np.float32))


def curl_path(points: FloatArray, radius: float, rng: np.random.Generator) -> FloatArray:
    """Turn a path into a prolate trochoid: a chain of uneven loops."""
    path = resample_path(points, 1.45 * radius / POINTS_PER_LOOP)
    phase = rng.uniform(0, 2 * np.pi) + np.arange(len(path)) * (2 * np.pi / POINTS_PER_LOOP)
    radii = radius * (1 + 0.2 * generate_curve_noise(rng, len(path), POINTS_PER_LOOP))
    loops: FloatArray = path + compute_directions(phase) * radii[:, None]
    return loops


def join_paths(paths: Sequence[FloatArray]) -> tuple[FloatArray, FloatArray]:
    return np.concatenate(paths).astype(np.float32), np.cumsum([0, *map(len, paths)])


class WaxDrawing:
    def __init__(self, reference: Reference) -> None:
        config = reference.config
        self.reference = reference
        self.rng = create_rng(config, "strokes")
        self.pressure_gain = 0.82 + 0.36 * config.intensity
        self.surface = Surface(
            canvas=create_paper(config.paper),
            tooth=compute_uniform_tooth(config.paper),
            thickness=np.zeros((HEIGHT, WIDTH), np.float32),
            guide=np.zeros((*HALF_SIZE[::-1], 5), np.float32),
            tip_texture=get_tip_texture(),
        )
        self.guide_pressure(1.0)

    @property
    def canvas(self) -> FloatArray:
        return self.surface.canvas

    def guide_colors(self, rgb: FloatArray | float, weight: FloatArray | float) -> None:
        """Make later strokes take the local HALF_SIZE rgb, by weight, in place of their own."""
        self.surface.guide[..., :3] = rgb
        self.surface.guide[..., GUIDE_COLOR_WEIGHT] = weight

    def guide_pressure(self, gain: FloatArray | float) -> None:
        """Scale the pressure of later strokes by a HALF_SIZE gain; 0 masks them out."""
        self.surface.guide[..., GUIDE_PRESSURE_GAIN] = gain

    def measure_lab(self, sigma: float) -> FloatArray:
        """QUARTER_SIZE Lab color of the canvas, averaged over sigma output pixels."""
        reduced = resize_field(resize_field(self.canvas, HALF_SIZE), QUARTER_SIZE)
        return convert_to_lab(blur_field(reduced, sigma / 4))

    def sample_seeds(self, mask: Mask, spacing: float) -> FloatArray:
        """Points in mask, roughly in sweeps across the card, which suits the processor's cache."""
        seeds = sample_seeds(mask, spacing, self.rng).astype(np.float32)
        seeds = seeds[(seeds < FULL_SIZE).all(1)]
        x, y = self.rng.normal(seeds, SWEEP_HEIGHT / 4).T
        ordered: FloatArray = seeds[np.lexsort((x, y // SWEEP_HEIGHT))]
        return ordered

    def fill(
        self,
        layer: Layer,
        seeds: FloatArray,
        colors: FloatArray,
        pressures: FloatArray | float,
        border: FloatArray | None = None,
    ) -> None:
        """Scribble from each seed with its RGB color, up to about the signed distance border."""
        if len(seeds) == 0:
            return
        border = self.reference.border if border is None else border
        region = cv2.merge([layer.colors, np.where(layer.mask, border, OUTSIDE), layer.angles])
        scribble = Scribble(*map(float, layer.scribble))
        points, offsets, seed_indices = trace_scribbles(region, seeds, scribble, self.rng)
        if layer.loop_radius and len(seed_indices):
            rows = np.split(points, offsets[1:-1])
            points, offsets = join_paths(
                [curl_path(row, layer.loop_radius, self.rng) for row in rows]
            )
        count = len(seed_indices)
        radii = scribble.radius * self.rng.uniform(0.8, 1.15, count)
        row_pressures = np.broadcast_to(pressures, len(seeds))[seed_indices]
        row_pressures = row_pressures * self.pressure_gain * self.rng.uniform(0.8, 1.15, count)
        row_colors = colors[seed_indices].astype(np.float64)
        self.deposit(Strokes(points, offsets, row_colors, radii, row_pressures), layer.material)

    def draw_paths(
        self,
        paths: Sequence[FloatArray],
        *,
        colors: ArrayLike,
        radii: ArrayLike,
        pressure: float,
        material: Material,
    ) -> None:
        if not paths:
            return
        count = len(paths)
        strokes = Strokes(
            *join_paths([resample_path(path, 6) for path in paths]),
            colors=np.array(np.broadcast_to(colors, (count, 3)), np.float64, order="C"),
            radii=np.array(np.broadcast_to(radii, count), np.float64),
            pressures=pressure * self.rng.uniform(0.9, 1.1, count),
        )
        self.deposit(strokes, material)

    def deposit(self, strokes: Strokes, material: Material) -> None:
        deposit_strokes(self.surface, strokes, Material(*map(float, material)), self.rng)

    def rub_in(self, rgb: FloatArray, opacity: FloatArray) -> None:
        """Tint the paper's valleys with HALF_SIZE maps. Bare specks on skin look like flakes."""
        blend_layer(self.canvas, resize_field(rgb, FULL_SIZE), resize_field(opacity, FULL_SIZE))

    def rub_in_subject(
        self, rgb: FloatArray, opacity: FloatArray | float, dark_opacity: float
    ) -> None:
        """Rub in rgb at opacity, or more under skin tones, hair, a pet's face and dark clothes."""
        reference, scene = self.reference, self.reference.scene
        is_dark = smoothstep(45, 25, reference.abstract_lab[..., 0])
        near_focus = smoothstep(0.03, 0.4, blur_field(scene.focus, 14))
        needed = scene.subject * np.maximum(dark_opacity * is_dark, 0.75 * near_focus)
        needed = np.maximum(needed, np.maximum(0.88 * reference.protected, 0.62 * scene.hair_mask))
        self.rub_in(rgb, np.maximum(opacity, needed) * smoothstep(0, 36, reference.border))

    def add_relief(self, strength: float) -> None:
        """Light the ridges of the wax from the top left."""
        thickness = cv2.blur(self.surface.thickness, (3, 3))
        scale_brightness(self.canvas, 1 + strength * compute_relief(thickness))
