"""What surrounds a pet portrait: a wreath, a stamp, a gilt frame, a hoop, an arch or a seal."""

import numpy as np

from drawing.backgrounds import loosen_outline
from drawing.color_reduction import mix_colors, shade_color
from drawing.decorations import outline_shapes, place_doodle
from drawing.doodles import build_leaf
from drawing.fields import FloatArray, blur_field, parse_color, parse_colors, smoothstep
from drawing.geometry import (
    CARD_CENTER,
    Shape,
    build_ellipse,
    build_rectangle,
    compute_directions,
    resample_path,
)
from drawing.illustration import Illustration
from drawing.illustration.materials import Material, Piece, paste_piece
from drawing.illustration.relief import cast_shadow, emboss_surface
from drawing.options import Decoration, Palette
from drawing.paper import get_tooth
from drawing.pen import Pen, build_dots, build_outline, build_stroke
from drawing.raster import (
    blend_layer,
    paint_polygons,
    paint_shapes,
    rasterize_mask,
    rasterize_polygons,
)

OVAL = build_ellipse((550, 690), 435, 500)
STAMP_WINDOW = build_rectangle(CARD_CENTER, 415, 550)
FRAME_WINDOW = build_rectangle(CARD_CENTER, 440, 590)
HOOP_WINDOW = build_ellipse((550, 725), 478, 590)
PRINT_WINDOW = build_rectangle(CARD_CENTER, 495, 645)
ARCH_WINDOW = np.vstack(
    [
        (550, 540) + 480 * compute_directions(np.linspace(np.pi, 2 * np.pi, 60)),
        [[1030, 1330], [70, 1330]],
    ]
)

LEAF_COLORS = parse_colors("6f9f75 93b98a 4f7f68 b6c98b")
# Angle from the bottom of the wreath, radius and color.
WREATH_FLOWERS = (
    (1.3, 36, "fffdf5"),
    (-1.35, 36, "f6b0ab"),
    (0.85, 46, "f6b0ab"),
    (-0.9, 44, "fffdf5"),
    (0.52, 54, "fffdf5"),
    (-0.55, 54, "f9d47a"),
    (0.26, 66, "f7b98b"),
    (-0.27, 64, "f6b0ab"),
    (0, 80, "ee8679"),
)
GOLD, WOOD, SEAL_RED = parse_colors("c99b3f d9ac6f  c8372d")


def locate_on_wreath(angle: FloatArray | float) -> FloatArray:
    return np.stack([550 + 445 * np.sin(angle), 690 + 505 * np.cos(angle)], -1)


def build_branch(side: int, rng: np.random.Generator) -> list[Shape]:
    stem = build_stroke(locate_on_wreath(side * np.linspace(0, 2.4, 60)), Pen(6, wobble=2), rng)
    shapes = [Shape(stem, LEAF_COLORS[2])]
    for index, angle in enumerate(np.linspace(2.4, 0.05, 38)):
        heading = np.arctan2(-np.sin(angle), side * np.cos(angle)) + (-1) ** index * rng.uniform(
            0.4, 0.9
        )
        base, length = locate_on_wreath(side * angle), rng.uniform(75, 118) * (1 - 0.13 * angle)
        color = LEAF_COLORS[rng.integers(len(LEAF_COLORS))]
        shapes.append(Shape(build_leaf(base, length, heading), color))
        shapes.append(
            Shape(build_leaf(base, 0.8 * length, heading, 0.018), mix_colors(color, 1, 0.4))
        )
    berries = locate_on_wreath(side * rng.uniform(0.5, 2.2, 11)) + rng.normal(0, 24, (11, 2))
    return shapes + [Shape(berry, parse_color("e8776a")) for berry in build_dots(berries, 9.5)]


def paint_wreath(canvas: FloatArray, illustration: Illustration) -> None:
    """Leaves that would cover the subject's upper half or a face are left out."""
    rng, scene = illustration.create_rng("wreath"), illustration.scene
    shapes = build_branch(-1, rng) + build_branch(1, rng)
    for angle, radius, color_code in WREATH_FLOWERS:
        color = parse_color(color_code)
        flower = place_doodle(Decoration.FLOWERS, (locate_on_wreath(angle), radius), rng, color)
        shapes += outline_shapes(flower, Pen(2.6, taper=0.15), 0.75 * color, rng)
    head = illustration.alpha * scene.has_subject
    head[850:] = 0
    portrait = canvas.copy()
    paint_shapes(canvas, shapes)
    blend_layer(canvas, portrait, head)


def paint_stamp(canvas: FloatArray, illustration: Illustration) -> None:
    corners = build_rectangle(CARD_CENTER, 478, 612)
    holes = build_dots(resample_path(corners, 54.5, is_closed=True), 17)
    stamp = rasterize_polygons([corners])
    paint_polygons(stamp, holes, 0)
    cast_shadow(canvas, stamp, height=7, opacity=0.4)
    blend_layer(canvas, parse_color("fbf4e2"), stamp)


def paint_postmark(canvas: FloatArray, illustration: Illustration) -> None:
    rng = illustration.create_rng("postmark")
    center = np.array([925.0, 1215.0])
    x = np.linspace(0, 330, 60)
    rule = build_outline(build_rectangle(CARD_CENTER, 421, 556), Pen(6, taper=0), rng)
    paint_polygons(canvas, rule, illustration.choose_ink("23395f", Palette.OCEAN))
    paths = [
        build_ellipse(center, radius, radius, angle=rng.uniform(0, 6)) for radius in (128, 106)
    ]
    paths += [
        np.stack([450 + x, y + 11 * np.sin(x / 24) - 0.08 * x], 1) for y in (1255, 1290, 1325)
    ]
    polygons = [build_stroke(path, Pen(5.5, taper=0.3), rng) for path in paths]
    polygons += [shape.points for shape in place_doodle(Decoration.PAW_PRINTS, (center, 66), rng)]
    blend_layer(
        canvas, SEAL_RED, 0.85 * rasterize_polygons(polygons) * smoothstep(-1.8, 0.2, get_tooth())
    )


def build_ring(outer: FloatArray, inner: FloatArray) -> FloatArray:
    return np.vstack([outer, outer[:1], inner[:1], inner[::-1]])


def paint_gilt_frame(canvas: FloatArray, illustration: Illustration) -> None:
    """A molding with a beaded edge and carved leaves, shaded from its height map."""

    def build_band(inner: float, outer: float) -> FloatArray:
        return build_ring(
            *(build_rectangle(CARD_CENTER, 440 + width, 590 + width) for width in (outer, inner))
        )

    rng, molding = illustration.create_rng("frame"), build_band(-4, 88)
    cast_shadow(canvas, rasterize_mask([molding]), height=18, opacity=0.6)
    paste_piece(canvas, Piece(molding, GOLD, Material.WASHI), rng)
    height = rasterize_polygons([molding, build_band(22, 70), build_band(72, 86)], 1)
    paint_polygons(height, [build_band(2, 72)], 0.3)
    paint_polygons(
        height,
        build_dots(resample_path(build_rectangle(CARD_CENTER, 452, 602), 19, is_closed=True), 8),
        1,
    )
    vine = resample_path(build_rectangle(CARD_CENTER, 487, 637), 30, is_closed=True)
    headings = np.arctan2(*(np.roll(vine, -1, 0) - vine).T[::-1]) + 0.5 * (-1) ** np.arange(
        len(vine)
    )
    paint_polygons(
        height, [build_leaf(base, 46, angle) for base, angle in zip(vine, headings, strict=True)], 1
    )
    emboss_surface(canvas, 1.7 * blur_field(height, 2.2), gloss=0.35)


def paint_hoop(canvas: FloatArray, illustration: Illustration) -> None:
    rng = illustration.create_rng("hoop")
    inner, middle, outer = (
        build_ellipse((550, 725), 478 + width, 590 + width) for width in (-4, 17, 40)
    )
    clasp = [
        build_rectangle((550, 62), 92, 9),
        *(build_rectangle((x, 72), 19, 34) for x in (515, 585)),
    ]
    cast_shadow(canvas, rasterize_mask([build_ring(outer, inner), *clasp]), height=12, opacity=0.42)
    paint_polygons(canvas, clasp, GOLD)
    paste_piece(canvas, Piece(build_ring(outer, inner), WOOD, Material.PAINTED, 0.4), rng)
    paint_polygons(canvas, build_outline(middle, Pen(3, taper=0), rng), shade_color(WOOD, 0.6))
    emboss_surface(canvas, 0.6 * blur_field(rasterize_mask([build_ring(outer, inner), *clasp]), 2))


def paint_seal(canvas: FloatArray, illustration: Illustration) -> None:
    """The artist's red seal, with a paw in place of a name."""
    rng, center = illustration.create_rng("seal"), np.array([975.0, 1265.0])
    seal = rasterize_polygons([loosen_outline(build_ellipse(center, 58, 62, exponent=8), rng, 1)])
    paint_polygons(
        seal, [shape.points for shape in place_doodle(Decoration.PAW_PRINTS, (center, 42), rng)], 0
    )
    blend_layer(canvas, SEAL_RED, seal * smoothstep(-2.4, -0.8, get_tooth()))
