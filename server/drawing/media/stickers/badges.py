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
    """Centers and radii of the faces, or of the busiest or most colorful part of the subject."""
    scene = illustration.scene
    if scene.people:
        return [
            (person.mesh[face_mesh.NOSE_ROOT], HEAD_RADIUS * person.size) for person in scene.people
        ]
    interest = scene.focus + 0.002 * np.hypot(scene.lab[..., 1], scene.lab[..., 2])
    center = 2.0 * np.array(cv2.minMaxLoc(blur_field(interest * illustration.area, 40))[3])
    extent = float(measure_box(illustration.area)[1].min())
    return [(center, max(ratio * extent, 60)) for ratio in (0.85, 0.55)]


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
