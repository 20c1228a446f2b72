"""What each pet technique puts behind the subject for Background.WASH."""

import numpy as np

from drawing.backgrounds import build_sunburst, loosen_outline
from drawing.fields import (
    FULL_SIZE,
    HEIGHT,
    WIDTH,
    FloatArray,
    blur_field,
    resize_field,
    smoothstep,
)
from drawing.geometry import build_ellipse, build_rectangle, compute_directions
from drawing.illustration import Illustration
from drawing.illustration.materials import Material, Piece, cover_card, paste_piece
from drawing.media.pets.mounts import OVAL
from drawing.noise import get_noise
from drawing.options import Palette
from drawing.paper import get_tooth
from drawing.pen import build_marks
from drawing.raster import (
    blend_layer,
    paint_polygons,
    paint_shapes,
    rasterize_mask,
    rasterize_polygons,
)

HALO_CENTER = np.array([550.0, 560.0])
BLOCK_COLOR = "d9432f"
RULE_PERIOD = 9
RAY_MARK_COUNT = 420


def paint_gouache_oval(canvas: FloatArray, illustration: Illustration) -> None:
    rng, color = illustration.create_rng("ground"), illustration.choose_colors("c3dfd5")[0]
    paste_piece(canvas, Piece(loosen_outline(OVAL, rng), color, Material.PAINTED, 0.3), rng)


def paint_dark_ground(canvas: FloatArray, illustration: Illustration) -> None:
    """An old master's brushed ground, which is lightest behind the head."""
    color = illustration.choose_ink("7a2a2c")
    cover_card(canvas, color, Material.PAINTED, illustration.create_rng("ground"))
    halo = blur_field(rasterize_mask([build_ellipse(HALO_CENTER, 400, 470)]), 70)
    blend_layer(canvas, 0.22 * color, resize_field(0.95 - 0.8 * halo, FULL_SIZE))


def paint_ruled_ground(canvas: FloatArray, illustration: Illustration) -> None:
    """An engraver's level lines, which thin out around the head."""
    halo = blur_field(rasterize_mask([build_ellipse(HALO_CENTER, 360, 420)]), 50)
    distance = np.abs(np.arange(HEIGHT, dtype=np.float32) % RULE_PERIOD - RULE_PERIOD // 2)[:, None]
    coverage = np.clip(resize_field(3.9 - 3 * halo, FULL_SIZE) - distance, 0, 1)
    blend_layer(canvas, illustration.choose_colors("3f8f94", Palette.OCEAN)[0], coverage)


def paint_carved_ground(canvas: FloatArray, illustration: Illustration) -> None:
    """A second block in one color, with rays gouged out of it."""
    rng = illustration.create_rng("ground")
    directions = compute_directions(rng.uniform(0, 2 * np.pi, RAY_MARK_COUNT))
    starts = rng.uniform(300, 900, (RAY_MARK_COUNT, 1))
    radii = starts + np.linspace(0, 1, 7) * rng.uniform(70, 210, (RAY_MARK_COUNT, 1))
    rays = HALO_CENTER + directions[:, None] * radii[..., None]
    gouges = rasterize_polygons(build_marks(rays, rng.uniform(5, 13, RAY_MARK_COUNT), taper=1))
    coverage = (1 - gouges) * smoothstep(2.8, 1.5, get_tooth())
    blend_layer(canvas, illustration.choose_colors(BLOCK_COLOR)[0], coverage)


def paint_quadrants(canvas: FloatArray, illustration: Illustration) -> None:
    centers = [(x * WIDTH, y * HEIGHT) for y in (0.25, 0.75) for x in (0.25, 0.75)]
    panels = [build_rectangle(center, WIDTH / 4, HEIGHT / 4) for center in centers]
    paint_polygons(canvas, panels, illustration.choose_colors("19c3d6 ff6fb0 9bdc28 6d4fd8"))


def paint_red_sun(canvas: FloatArray, illustration: Illustration) -> None:
    sun = resize_field(
        blur_field(rasterize_mask([build_ellipse((800, 330), 215, 215)]), 3), FULL_SIZE
    )
    coverage = smoothstep(0.3, 0.7, sun * (1 + 0.1 * get_tooth())) * (
        0.8 + 0.06 * get_noise(90, variant=3)
    )
    blend_layer(canvas, illustration.choose_colors("dd5a40", Palette.MUTED)[0], coverage)


def paint_dyed_cloth(canvas: FloatArray, illustration: Illustration) -> None:
    """Aida cloth, with a hole at each corner of its weave."""
    color = illustration.choose_colors("8fb3c9")[0]
    cover_card(canvas, color, Material.CARD, illustration.create_rng("ground"))
    for offset in range(3):
        canvas[offset::20] *= 0.93
        canvas[:, offset::20] *= 0.93


def paint_glass_rays(canvas: FloatArray, illustration: Illustration) -> None:
    first, second, halo = illustration.choose_colors("2450b0 2fb0a4 f6c445")
    canvas[:] = first
    paint_shapes(canvas, build_sunburst(second, illustration.create_rng("ground")))
    paint_polygons(canvas, [build_ellipse(HALO_CENTER, 370, 370)], halo)
