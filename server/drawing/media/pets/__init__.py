"""Pets: a mounted portrait whose marks follow the coat. People and scenes are drawn as well."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from drawing.backgrounds import PHOTO_BACKGROUNDS, build_backdrop, shows_surroundings
from drawing.config import StyleConfig
from drawing.decorations import build_decorations
from drawing.fields import FloatArray
from drawing.geometry import build_ellipse
from drawing.illustration import Illustration, complete_cutout, crop_to_window, frame_window
from drawing.media.pets import (
    brushwork,
    cross_stitch,
    engraving,
    glass,
    grounds,
    ink_wash,
    linocut,
    mounts,
    screen_print,
)
from drawing.media.pets.portrait import Portrait
from drawing.options import Background
from drawing.paper import apply_grain, create_paper
from drawing.raster import blend_layer, grow_mask, paint_shapes, rasterize_mask, rasterize_polygons
from drawing.scene import CardBox, Framing, Scene

Painter = Callable[[FloatArray, Illustration], None]
HEADROOM = build_ellipse((550, 400), 525, 375, exponent=4)


@dataclass(frozen=True)
class Technique:
    paint_portrait: Callable[[FloatArray, Portrait], None]
    paint_wash: Painter
    window: FloatArray
    """The outline that the mount leaves open."""
    subject_box: CardBox
    paint_mount: Painter | None = None
    """Painted before the portrait."""
    paint_ornament: Painter | None = None
    """Painted over the portrait."""
    has_headroom: bool = False
    """Whether ears and heads may rise above window."""


TECHNIQUES = {
    "gouache": Technique(
        brushwork.paint_gouache,
        grounds.paint_gouache_oval,
        mounts.OVAL,
        subject_box=(550, 650, 790, 980),
        paint_ornament=mounts.paint_wreath,
        has_headroom=True,
    ),
    "oil": Technique(
        brushwork.paint_oil,
        grounds.paint_dark_ground,
        mounts.FRAME_WINDOW,
        subject_box=(550, 735, 735, 1010),
        paint_ornament=mounts.paint_gilt_frame,
    ),
    "engraving": Technique(
        engraving.print_engraving,
        grounds.paint_ruled_ground,
        mounts.STAMP_WINDOW,
        subject_box=(550, 725, 700, 960),
        paint_mount=mounts.paint_stamp,
        paint_ornament=mounts.paint_postmark,
    ),
    "linocut": Technique(
        linocut.print_linocut,
        grounds.paint_carved_ground,
        mounts.PRINT_WINDOW,
        subject_box=(550, 765, 815, 1050),
    ),
    "screen_print": Technique(
        screen_print.print_screens,
        grounds.paint_quadrants,
        mounts.PRINT_WINDOW,
        subject_box=(550, 750, 815, 1080),
    ),
    "ink_wash": Technique(
        ink_wash.paint_ink_wash,
        grounds.paint_red_sun,
        build_ellipse((550, 690), 510, 640, exponent=4),
        subject_box=(530, 770, 820, 980),
        paint_ornament=mounts.paint_seal,
    ),
    "cross_stitch": Technique(
        cross_stitch.stitch_crosses,
        grounds.paint_dyed_cloth,
        mounts.HOOP_WINDOW,
        subject_box=(550, 765, 720, 990),
        paint_ornament=mounts.paint_hoop,
    ),
    "stained_glass": Technique(
        glass.assemble_glass,
        grounds.paint_glass_rays,
        mounts.ARCH_WINDOW,
        subject_box=(550, 790, 760, 980),
    ),
}


def get_framing(config: StyleConfig) -> Framing:
    technique = TECHNIQUES[config.technique]
    subject_box = None if config.background in PHOTO_BACKGROUNDS else technique.subject_box
    return Framing(subject_box, aligns_cut_edge=True, scene_box=frame_window(technique.window))


def paint_ground(canvas: FloatArray, illustration: Illustration, technique: Technique) -> None:
    """The config's background, inside the technique's window."""
    ground = canvas.copy()
    if illustration.config.background is Background.WASH:
        technique.paint_wash(ground, illustration)
    else:
        paint_shapes(ground, build_backdrop(illustration.scene, illustration.config))
    blend_layer(canvas, ground, rasterize_polygons([technique.window]))


def render(scene: Scene, config: StyleConfig) -> FloatArray:
    technique, canvas = TECHNIQUES[config.technique], create_paper(config.paper)
    scene = complete_cutout(scene, config)
    has_headroom = technique.has_headroom and not shows_surroundings(scene, config)
    window = rasterize_mask([technique.window, HEADROOM] if has_headroom else [technique.window])
    illustration = crop_to_window(scene, config, window)
    if technique.paint_mount:
        technique.paint_mount(canvas, illustration)
    paint_ground(canvas, illustration, technique)
    technique.paint_portrait(canvas, Portrait(illustration))
    if technique.paint_ornament:
        technique.paint_ornament(canvas, illustration)
    occupied = np.maximum(illustration.area, grow_mask(rasterize_mask([technique.window]), 25))
    if not technique.has_headroom:
        occupied = np.maximum(
            illustration.scene.subject if scene.has_subject else window, 1 - window
        )
    paint_shapes(canvas, build_decorations(illustration.scene, config, occupied, max_radius=44))
    apply_grain(canvas, 0.014)
    return canvas
