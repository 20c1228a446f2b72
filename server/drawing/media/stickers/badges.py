"""The round close-up stickers along the top of a sticker sheet."""

import cv2
import numpy as np

from drawing import face_mesh
from drawing.areas import measure_box
from drawing.fields import FULL_SIZE, FloatArray, blur_field
from drawing.geometry import build_ellipse, build_scallop
from drawing.illustration import Illustration
from drawing.media.stickers.borders import Sticker, paste_backing
from drawing.raster import blend_layer, paint_polygons, rasterize_mask

# Center, radius and tilt in degrees.
BADGES = (((840, 235), 175, -9), ((240, 205), 140, 11))
HEAD_RADIUS = 0.95


def find_close_ups(illustration: Illustration) -> list[tuple[FloatArray, float]]:
    """Centers and radii of the faces, or of a pet's head and of the whole subject."""
    scene = illustration.scene
    if scene.people:
        return [
            (person.mesh[face_mesh.NOSE_ROOT], HEAD_RADIUS * person.size) for person in scene.people
        ]
    center = 2.0 * np.array(cv2.minMaxLoc(blur_field(scene.focus * illustration.area, 40))[3])
    middle, extent = measure_box(illustration.area)
    whole = (
        middle,
        max(1.1 * float(extent.max()) if scene.has_subject else 0.9 * float(extent.min()), 60),
    )
    # Only on an upright subject is the busiest part of the upper half likely to be the head.
    is_head = scene.has_subject and center[1] < middle[1] and extent[1] > extent[0]
    return [(center, max(0.85 * float(extent.min()), 60)), whole] if is_head else [whole]


def build_badge_outlines() -> list[FloatArray]:
    (first, first_radius, _), (second, second_radius, _) = BADGES
    return [
        build_scallop(first, 1.12 * first_radius, 1.12 * first_radius, lobe_count=14, depth=0.08),
        build_ellipse(second, 1.05 * second_radius, 1.05 * second_radius),
    ]


def paste_badges(canvas: FloatArray, sticker: Sticker) -> None:
    illustration, outlines = sticker.illustration, build_badge_outlines()
    close_ups, colors = find_close_ups(illustration), illustration.choose_colors("fbd873 f7b3bb")
    paste_backing(canvas, rasterize_mask(outlines), 14)
    paint_polygons(canvas, outlines, colors)
    for index, (target, radius, tilt) in enumerate(BADGES):
        source, source_radius = close_ups[index % len(close_ups)]
        affine = cv2.getRotationMatrix2D(tuple(source.tolist()), tilt, radius / source_radius)
        affine[:, 2] += np.array(target) - source
        rows = target[1] + radius
        art, alpha = (
            cv2.warpAffine(cv2.blur(layer, (2, 2)), affine, (FULL_SIZE[0], rows))
            for layer in (sticker.art, illustration.alpha)
        )
        disc = np.zeros_like(alpha)
        paint_polygons(disc, [build_ellipse(target, radius - 2, radius - 2)], 1)
        blend_layer(canvas[:rows], art, alpha * disc)
