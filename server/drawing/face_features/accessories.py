"""Beards and glasses, drawn only where the analysis found them."""

import numpy as np

from drawing import face_mesh
from drawing.accents import WHITE
from drawing.color_reduction import mix_colors
from drawing.face_features.face import SIDES, Face
from drawing.fields import FloatArray, convert_to_rgb
from drawing.flow import sample_seeds
from drawing.geometry import Role, Shape, close_path
from drawing.pen import build_marks
from drawing.raster import rasterize_mask
from drawing.scene import Eyewear

FRAME_WIDTHS = {Eyewear.THIN: 0.012, Eyewear.THICK: 0.026, Eyewear.SUNGLASSES: 0.022}


def build_beard(face: Face, rng: np.random.Generator) -> list[Shape]:
    """A tint as dark as the photo's beard, and short flicks that point away from the nose."""
    outlines = [face.smooth_outline(outline, 0.018) for outline in face.person.beard_outlines]
    if not outlines:
        return []
    roots = sample_seeds(rasterize_mask(outlines), max(face.size / 30, 6), rng)
    lightness = face.sample_lightness(np.vstack([roots, outlines[0][:1]]))
    darkness = 1 - np.median(lightness) / (face.person.skin_lab[0] + 1)
    color = mix_colors(
        face.ink, np.minimum(convert_to_rgb(face.person.hair_lab), face.line_color), 0.6
    )
    directions = roots - face.mesh[face_mesh.NOSE_ROOT]
    directions /= np.linalg.norm(directions, axis=1, keepdims=True)
    directions += rng.normal(0, 0.2, directions.shape)
    flicks = (
        roots[:, None] + directions[:, None] * np.linspace(-1, 1, 4)[:, None] * face.size * 0.016
    )
    return [
        *(
            Shape(points, color, Role.TINT, float(np.clip(1.7 * darkness, 0.25, 0.8)))
            for points in outlines
        ),
        *(Shape(points, color, Role.INK, 0.5) for points in build_marks(flicks, face.size * 0.007)),
    ]


def find_nearest_point(points: FloatArray, target: FloatArray) -> FloatArray:
    nearest: FloatArray = points[np.linalg.norm(points - target, axis=1).argmin()]
    return nearest


def build_rim(face: Face, side: int) -> FloatArray:
    center = face.mesh[face_mesh.LOWER_LIDS[side]].mean(0) + face.offset(up=-0.01)
    radius_x = 0.84 * np.linalg.norm(center - face.mesh[face_mesh.BETWEEN_EYES]) / face.size
    return face.build_oval(center, float(radius_x), 0.122, exponent=2.7)


def build_eyewear(face: Face) -> list[Shape]:
    eyewear = face.person.eyewear
    if eyewear is Eyewear.NONE:
        return []
    widths, shapes, bridge = (FRAME_WIDTHS[eyewear],) * 2, [], []
    for side in SIDES:
        rim = build_rim(face, side)
        temple = face.mesh[face_mesh.TEMPLES[side]]
        bridge.append(find_nearest_point(rim, face.mesh[face_mesh.NOSE_ROOT]))
        if eyewear is Eyewear.SUNGLASSES:
            glint = np.array([face.offset(right=-0.06, up=-0.02), face.offset(up=0.06)])
            glint += rim.mean(0)
            shapes.append(Shape(rim, face.ink, Role.INK))
            shapes.append(face.build_line(glint, (0.006, 0.02, 0.006), WHITE, 0.7))
        arm = np.array([find_nearest_point(rim, temple), temple])
        shapes += [face.build_line(path, widths, face.ink) for path in (close_path(rim), arm)]
    return [*shapes, face.build_line(np.array(bridge), widths, face.ink)]
