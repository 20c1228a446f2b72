"""The few crisp marks that make a painted head look drawn: lashes, mouth line and hair strands."""

import numpy as np

from drawing.color_reduction import shade_color
from drawing.face_mesh import INNER_UPPER_LIP, UPPER_LIDS
from drawing.fields import FloatArray, convert_to_rgb, parse_color, sample_field
from drawing.geometry import Role, Shape, smooth_path
from drawing.hatching import trace_hair
from drawing.painting.reference import Reference
from drawing.pen import expand_path
from drawing.randomness import create_rng
from drawing.raster import grow_mask
from drawing.scene import Eyewear, Person

# Below this height in pixels, the mesh is not accurate enough to draw over photographed features.
MIN_ACCENTED_FACE_SIZE = 120
LASH_COLOR = parse_color("2e1f1f")
MOUTH_SHADE = np.array([0.55, 0.3, 0.3], np.float32)
# Line widths in face heights, at even steps from the first landmark to the last.
LASH_WIDTHS = (0.004, 0.014, 0.013, 0.009, 0.003)
MOUTH_WIDTHS = (0.011, 0.006, 0.008, 0.006, 0.011)
MIN_HAIR_FACE_SIZE = 90


def build_accent_line(
    person: Person, landmarks: list[int], widths: tuple[float, ...], color: FloatArray
) -> Shape:
    path = smooth_path(person.mesh[landmarks], person.size / 90, spacing=1.5)
    profile = np.interp(np.linspace(0, 1, len(path)), np.linspace(0, 1, len(widths)), widths)
    return Shape(expand_path(path, profile * person.size), color, Role.INK, opacity=0.8)


def build_likeness_accents(person: Person) -> list[Shape]:
    """Lines over a face that was painted from the photo."""
    if not person.is_mesh_reliable or person.size < MIN_ACCENTED_FACE_SIZE:
        return []
    lids = () if person.eyewear is Eyewear.SUNGLASSES else UPPER_LIDS
    lash_color = np.minimum(LASH_COLOR, 0.35 * person.skin_color)
    return [
        *(build_accent_line(person, lid, LASH_WIDTHS, lash_color) for lid in lids),
        build_accent_line(person, INNER_UPPER_LIP, MOUTH_WIDTHS, person.skin_color * MOUTH_SHADE),
    ]


def trace_hair_strands(reference: Reference, spacing: float) -> tuple[FloatArray, FloatArray]:
    """Paths of strands or curls about spacing pixels apart, and a darker RGB for each."""
    scene, config = reference.scene, reference.config
    is_visible = bool(scene.people) and scene.people[0].size > MIN_HAIR_FACE_SIZE
    mask = grow_mask(scene.hair_mask, -2) * (reference.border > 10) * is_visible
    spacing *= 2 ** (0.5 - config.detail)
    paths = trace_hair(scene.lab, mask, mask, create_rng(config, "hair"), spacing=spacing)
    lab = sample_field(reference.abstract_lab, paths[:, paths.shape[1] // 2])
    return paths, shade_color(convert_to_rgb(lab), 0.45)
