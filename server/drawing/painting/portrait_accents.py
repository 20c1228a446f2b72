"""The few crisp marks that make a painted head look drawn: lashes, mouth line and hair strands."""

import numpy as np

from drawing.color_reduction import shade_color
from drawing.face_mesh import INNER_UPPER_LIP, LOWER_LIDS, UPPER_LIDS
from drawing.fields import FloatArray, convert_to_rgb, parse_color, sample_field
from drawing.geometry import Role, Shape, build_ellipse, resample_path, smooth_path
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
LASH_WIDTHS = np.array([0.004, 0.013, 0.012, 0.009, 0.003])
MOUTH_WIDTHS = np.array([0.012, 0.005, 0.006, 0.005, 0.012])
SNAP_STEP_COUNT = 9
# In face heights.
MIN_EYE_OPENING = 0.032
CATCHLIGHT_RADIUS = 0.0075
CATCHLIGHT_COLOR = parse_color("fffaf0")
MIN_HAIR_FACE_SIZE = 90


def snap_to_darkest(path: FloatArray, lab: FloatArray, reach: float) -> FloatArray:
    """Shift path up or down by at most reach pixels, to where it is darkest on average."""
    shifts = np.outer(np.linspace(-reach, reach, SNAP_STEP_COUNT), (0, 1))
    candidates = path + shifts[:, None]
    lightness = sample_field(lab, candidates.reshape(-1, 2))[:, 0].reshape(SNAP_STEP_COUNT, -1)
    snapped: FloatArray = candidates[lightness.mean(1).argmin()]
    return snapped


def build_accent_line(
    path: FloatArray, widths: FloatArray, color: FloatArray, lab: FloatArray
) -> Shape:
    path = snap_to_darkest(smooth_path(path, 3, spacing=1.5), lab, 1.8 * widths.max())
    profile = np.interp(np.linspace(0, 1, len(path)), np.linspace(0, 1, len(widths)), widths)
    return Shape(expand_path(path, profile), color, Role.INK, opacity=0.75)


def build_catchlight(
    person: Person, upper: FloatArray, lower: FloatArray, lab: FloatArray
) -> list[Shape]:
    """A white dot on the darkest point between the lids upper and lower, if the eye is open."""
    opening = float(np.linalg.norm(upper - lower, axis=1).max())
    if opening < MIN_EYE_OPENING * person.size:
        return []
    midline = resample_path(0.55 * upper[2:-2] + 0.45 * lower[2:-2], 1)
    darkness = np.square(np.maximum(person.skin_lab[0] - sample_field(lab, midline)[:, 0], 1))
    iris = np.average(midline, axis=0, weights=darkness**2)
    radius = CATCHLIGHT_RADIUS * person.size
    dot = build_ellipse(iris + np.array([radius, -0.6 * radius]), radius, radius)
    return [Shape(dot, CATCHLIGHT_COLOR, Role.WHITE, opacity=0.9)]


def build_likeness_accents(person: Person, lab: FloatArray) -> list[Shape]:
    """Lines over a face that was painted from the HALF_SIZE image lab."""
    if not person.is_mesh_reliable or person.size < MIN_ACCENTED_FACE_SIZE:
        return []
    lash_color = np.minimum(LASH_COLOR, 0.35 * person.skin_color)
    lash_widths, mouth_widths = LASH_WIDTHS * person.size, MOUTH_WIDTHS * person.size
    mouth_color = person.skin_color * MOUTH_SHADE
    shapes = [build_accent_line(person.mesh[INNER_UPPER_LIP], mouth_widths, mouth_color, lab)]
    if person.eyewear is Eyewear.SUNGLASSES:
        return shapes
    for upper, lower in zip(
        person.mesh[list(UPPER_LIDS)], person.mesh[list(LOWER_LIDS)], strict=True
    ):
        shapes.append(build_accent_line(upper, lash_widths, lash_color, lab))
        shapes += build_catchlight(person, upper, lower, lab)
    return shapes


def trace_hair_strands(reference: Reference, spacing: float) -> tuple[FloatArray, FloatArray]:
    """Paths of strands or curls about spacing pixels apart, and a darker RGB for each."""
    scene, config = reference.scene, reference.config
    is_visible = bool(scene.people) and scene.people[0].size > MIN_HAIR_FACE_SIZE
    mask = grow_mask(scene.hair_mask, -2) * (reference.border > 10) * is_visible
    spacing *= 2 ** (0.5 - config.detail)
    paths = trace_hair(scene.lab, mask, mask, create_rng(config, "hair"), spacing=spacing)
    lab = sample_field(reference.abstract_lab, paths[:, paths.shape[1] // 2])
    return paths, shade_color(convert_to_rgb(lab), 0.45)
