"""Scatters a style's doodles over the free parts of the card."""

from dataclasses import replace

import cv2
import numpy as np

from drawing.backgrounds import has_own_colors
from drawing.config import StyleConfig
from drawing.doodles import DOODLE_RADIUS, DOODLES
from drawing.fields import HEIGHT, WIDTH, FloatArray, resize_field
from drawing.geometry import (
    CARD_CENTER,
    Role,
    Shape,
    build_ellipse,
    perturb_path,
    resample_path,
    transform_shapes,
)
from drawing.options import Decoration
from drawing.pen import Pen, build_outline
from drawing.randomness import create_rng
from drawing.raster import grow_mask, rasterize_mask
from drawing.scene import Scene

CELL_SIZE = 8
MARGIN_CELL_COUNT = 3
MIN_DOODLE_COUNT = 4
MAX_TILT = 0.35
Position = tuple[FloatArray, float]


def find_free_positions(
    occupied: FloatArray, rng: np.random.Generator, *, count: int, max_radius: float
) -> list[Position]:
    """Up to count centers and radii by greedy largest empty circles (Toussaint 1983)."""
    cells = resize_field(occupied, (WIDTH // CELL_SIZE, HEIGHT // CELL_SIZE))
    interior = (cells < 0.08)[
        MARGIN_CELL_COUNT:-MARGIN_CELL_COUNT, MARGIN_CELL_COUNT:-MARGIN_CELL_COUNT
    ]
    free = np.pad(interior, MARGIN_CELL_COUNT).astype(np.uint8)
    preference = rng.uniform(0.75, 1, free.shape)
    positions = []
    for size in rng.uniform(0.62, 1, count):
        distance = cv2.distanceTransform(free, cv2.DIST_L2, 5) * CELL_SIZE
        y, x = np.unravel_index((distance * preference).argmax(), free.shape)
        radius = float(min(0.85 * distance[y, x], max_radius * size))
        if radius < 0.45 * max_radius:
            break
        positions.append(((np.array([x, y]) + 0.5) * CELL_SIZE, radius))
        cv2.circle(free, (int(x), int(y)), int((radius + 85) / CELL_SIZE), (0,), -1)
    return positions


def place_doodle(
    decoration: Decoration,
    position: Position,
    rng: np.random.Generator,
    color: FloatArray | None = None,
) -> list[Shape]:
    """One doodle at position, tilted and with an uneven edge."""
    (center, radius), doodle = position, DOODLES[decoration]
    angle = rng.uniform(-MAX_TILT, MAX_TILT) * min(1, 60 / radius)
    shapes = doodle.build(doodle.color if color is None else color)
    placed = []
    for shape in transform_shapes(shapes, center, scale=radius / DOODLE_RADIUS, angle=angle):
        points = resample_path(shape.points, 2, is_closed=True)
        amplitude = radius / 90 if shape.role is Role.FILL else 0
        points = perturb_path(points, rng, amplitude=amplitude, wavelength=radius / 4)
        placed.append(replace(shape, points=points))
    return placed


def compute_protected_area(scene: Scene) -> FloatArray:
    """What doodles leave clear even on a full card: its middle, faces and a pet's face."""
    middle = rasterize_mask([build_ellipse(CARD_CENTER, 400, 520, exponent=2.6)])
    return np.maximum(middle, grow_mask(np.maximum(scene.face_mask, scene.focus), 20))


def build_decorations(
    scene: Scene,
    config: StyleConfig,
    occupied: FloatArray | None = None,
    *,
    count: int = 8,
    max_radius: float = 60,
) -> list[Shape]:
    """config.decorations beside occupied, a card-wide mask that defaults to the subject."""
    if not config.decorations:
        return []
    rng, protected = create_rng(config, "decorations"), compute_protected_area(scene)
    if occupied is None:
        occupied = scene.subject if scene.has_subject else protected
    count = max(round(count * (0.6 + 0.8 * config.detail)), len(config.decorations))
    positions = find_free_positions(occupied, rng, count=count, max_radius=max_radius)
    if len(positions) < min(MIN_DOODLE_COUNT, count):
        positions = find_free_positions(protected, rng, count=count, max_radius=max_radius)[:6]
    shapes = []
    for index, position in enumerate(positions):
        decoration = config.decorations[index % len(config.decorations)]
        takes_accent = DOODLES[decoration].takes_palette_color and not has_own_colors(config)
        color = scene.accent_colors[index % len(scene.accent_colors)] if takes_accent else None
        shapes += place_doodle(decoration, position, rng, color)
    return shapes


def outline_shapes(
    shapes: list[Shape], pen: Pen, color: FloatArray, rng: np.random.Generator
) -> list[Shape]:
    """Return shapes with a pen line of color around each fill."""
    outlined = []
    for shape in shapes:
        outlined.append(shape)
        if shape.role is Role.FILL and pen.width > 0:
            strokes = build_outline(shape.points, pen, rng)
            outlined += [Shape(stroke, color, Role.INK) for stroke in strokes]
    return outlined
