"""Textured papers and cloths, and the pasting of pieces cut from them."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

import cv2
import numpy as np

from drawing.fields import HEIGHT, WIDTH, FloatArray, create_pixel_grid
from drawing.geometry import compute_directions, compute_normals, convert_to_path
from drawing.jit import compile_kernel
from drawing.noise import freeze_texture, generate_curve_noise, get_noise
from drawing.paper import get_fibers, get_tooth, get_weave
from drawing.raster import MIN_VISIBLE_COVERAGE, scan_polygon

TILE_SIZE = 1024
TILE = np.s_[:TILE_SIZE, :TILE_SIZE]
BRUSH_MARK_COUNT = 420
NEWSPRINT_TEXT = (
    "The morning began with thin cloud, which cleared by ten. In the park the first leaves had "
    "opened, and the baker on the corner sold out before noon. We walked home the long way, past "
    "the river, and talked about nothing much. Tomorrow is expected to be mild and bright. "
)


class Material(StrEnum):
    CARD = "card"
    WASHI = "washi"
    PAINTED = "painted"
    FELT = "felt"
    DENIM = "denim"
    NEWSPRINT = "newsprint"
    GINGHAM = "gingham"
    DOTS = "dots"
    STRIPES = "stripes"


PRINTS = (Material.NEWSPRINT, Material.GINGHAM, Material.DOTS, Material.STRIPES, Material.DENIM)


def generate_card() -> FloatArray:
    return 0.014 * get_tooth()[TILE] + 0.012 * get_noise(90, variant=3)[TILE]


def generate_washi() -> FloatArray:
    clouds = get_noise(90, variant=3)[TILE] + 0.4 * get_noise(24, variant=4)[TILE]
    return 0.04 * clouds + 0.22 * get_fibers()[TILE] - 0.012


def generate_felt() -> FloatArray:
    fibers = get_fibers()
    matting = fibers[TILE] + fibers[::-1, ::-1][TILE] - fibers[::-1][TILE] - fibers[:, ::-1][TILE]
    return np.asarray(
        0.13 * matting + 0.05 * get_tooth()[TILE] + 0.025 * get_noise(24, variant=4)[TILE]
    )


def generate_painted() -> FloatArray:
    """Overlapping brush marks, each a bundle of bristle tracks."""
    rng, layer = np.random.default_rng(11), np.full((TILE_SIZE, TILE_SIZE), 128, np.uint8)
    for _ in range(BRUSH_MARK_COUNT):
        angles = rng.normal(0, 0.35) + np.linspace(0, rng.normal(0, 0.7), 10)
        steps = compute_directions(angles) * rng.uniform(12, 32)
        path = rng.uniform(-150, TILE_SIZE, 2) + np.cumsum(steps, 0)
        levels = rng.normal(128, 30) + 19 * generate_curve_noise(
            rng, int(rng.integers(10, 30)), 1.6
        )
        for index, level in enumerate(levels):
            track = (path + compute_normals(path) * index * 2.2)[: rng.integers(7, 11)]
            cv2.polylines(layer, [track.astype(np.int32)], False, (float(level),), 2)
    return 0.42 * (cv2.GaussianBlur(layer, (0, 0), 0.8).astype(np.float32) / 128 - 1)


def generate_newsprint() -> FloatArray:
    rng, layer = np.random.default_rng(11), np.zeros((TILE_SIZE, TILE_SIZE), np.uint8)
    for y in range(16, TILE_SIZE, 20):
        text = (2 * NEWSPRINT_TEXT)[rng.integers(len(NEWSPRINT_TEXT)) :]
        cv2.putText(layer, text, (-5, y), cv2.FONT_HERSHEY_COMPLEX, 0.5, (255,), 1, cv2.LINE_AA)
    return generate_card() + 0.06 - layer.astype(np.float32) * (0.62 / 255)


def compute_bands(coordinate: FloatArray, period: float, width: float) -> FloatArray:
    bands: FloatArray = np.clip(width / 2 - np.abs(coordinate % period - period / 2) + 0.5, 0, 1)
    return bands


def generate_gingham() -> FloatArray:
    x, y = create_pixel_grid((TILE_SIZE, TILE_SIZE))
    return np.asarray(
        generate_card() + 0.22 * (compute_bands(x, 32, 16) + compute_bands(y, 32, 16)) - 0.14
    )


def generate_dots() -> FloatArray:
    x, y = create_pixel_grid((TILE_SIZE, TILE_SIZE))
    distance = np.hypot((x + y) % 32 - 16, (x - y) % 32 - 16) / np.sqrt(2)
    return np.asarray(generate_card() + 0.55 * np.clip(4.6 - distance, 0, 1) - 0.05)


def generate_stripes() -> FloatArray:
    x, y = create_pixel_grid((TILE_SIZE, TILE_SIZE))
    return generate_card() + 0.36 * compute_bands(x + y, 32, 12) - 0.1


def generate_denim() -> FloatArray:
    x, y = create_pixel_grid((TILE_SIZE, TILE_SIZE))
    twill = np.sin((x + 0.5 * y) * (2 * np.pi / 8)) * (1 + 0.5 * get_tooth()[TILE])
    slubs = get_noise(12, 160, variant=5)[TILE]
    return np.asarray(0.075 * twill + 0.025 * get_weave()[TILE] + 0.01 * slubs)


GENERATORS: dict[Material, Callable[[], FloatArray]] = {
    Material.CARD: generate_card,
    Material.WASHI: generate_washi,
    Material.PAINTED: generate_painted,
    Material.FELT: generate_felt,
    Material.DENIM: generate_denim,
    Material.NEWSPRINT: generate_newsprint,
    Material.GINGHAM: generate_gingham,
    Material.DOTS: generate_dots,
    Material.STRIPES: generate_stripes,
}


@cache
def get_texture(material: Material) -> FloatArray:
    """Lightness variation around 0, in units of 1/127 to keep the cache small."""
    return freeze_texture(np.clip(127 * GENERATORS[material](), -127, 127).round().astype(np.int8))


@compile_kernel
def sample_texture(texture: FloatArray, u: float, v: float) -> float:
    """Bilinear sample of the repeating texture at positive coordinates."""
    left, top = int(u), int(v)
    across, down, wrap = u - left, v - top, TILE_SIZE - 1
    upper, lower = texture[top & wrap], texture[(top + 1) & wrap]
    upper_value = upper[left & wrap] * (1 - across) + upper[(left + 1) & wrap] * across
    lower_value = lower[left & wrap] * (1 - across) + lower[(left + 1) & wrap] * across
    return float(upper_value * (1 - down) + lower_value * down)


@compile_kernel
def fill_textured(
    canvas: FloatArray,
    points: FloatArray,
    texture: FloatArray,
    affine: FloatArray,
    tints: FloatArray,
) -> None:
    """affine maps a pixel into texture; tints holds the base color and its change per unit."""
    coverage, left, top = scan_polygon(points, canvas.shape[1], canvas.shape[0])
    for y in range(top, top + coverage.shape[0]):
        for x in range(left, left + coverage.shape[1]):
            alpha = coverage[y - top, x - left]
            if alpha > MIN_VISIBLE_COVERAGE:
                u = affine[0, 0] * x + affine[0, 1] * y + affine[0, 2]
                v = affine[1, 0] * x + affine[1, 1] * y + affine[1, 2]
                value = sample_texture(texture, u, v)
                for channel in range(3):
                    color = tints[0, channel] + value * tints[1, channel]
                    canvas[y, x, channel] += alpha * (color - canvas[y, x, channel])


@dataclass(frozen=True)
class Piece:
    points: FloatArray
    color: FloatArray
    material: Material
    texture_strength: float = 1.0


def paste_piece(canvas: FloatArray, piece: Piece, rng: np.random.Generator) -> None:
    """Fill piece with its material at a random position and angle; prints stay nearly upright."""
    degrees = rng.normal(0, 7) if piece.material in PRINTS else rng.uniform(0, 360)
    center = piece.points.mean(0)
    affine = cv2.getRotationMatrix2D(tuple(center), degrees, 1)
    # Whole tiles keep the coordinates positive, and the half keeps the seam away from the center.
    affine[:, 2] += 4.5 * TILE_SIZE - center + rng.uniform(-150, 150, 2)
    response = 0.26 + np.sqrt(piece.color * np.maximum(1.02 - piece.color, 0))
    if piece.material is Material.PAINTED:  # The second paint of the sheet has another hue.
        response = response + rng.normal(0, 0.09, 3) * piece.texture_strength
    tints = np.array([piece.color, response * piece.texture_strength / 127], float)
    fill_textured(canvas, convert_to_path(piece.points), get_texture(piece.material), affine, tints)


def cover_card(
    canvas: FloatArray, color: FloatArray, material: Material, rng: np.random.Generator
) -> None:
    corners = np.array([[0.0, 0], [WIDTH, 0], [WIDTH, HEIGHT], [0, HEIGHT]])
    paste_piece(canvas, Piece(corners, color, material), rng)
