"""The face being drawn: its axes, its colors and the pen that all features share."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np

from drawing import face_mesh
from drawing.fields import FloatArray, sample_field
from drawing.geometry import Role, Shape, build_ellipse, smooth_path
from drawing.options import FaceTreatment
from drawing.pen import expand_path
from drawing.scene import Person, Scene

MIN_LINE_WIDTH = 1.7
POINT_SPACING = 1.5
SIDES = (0, 1)
VERY_DARK_LIGHTNESS = 33


@dataclass(frozen=True)
class Face:
    """Widths, radii and offsets passed to the methods are fractions of the face's height."""

    person: Person
    scene: Scene
    treatment: FaceTreatment
    ink: FloatArray
    line_scale: float

    @property
    def mesh(self) -> FloatArray:
        return self.person.mesh

    @property
    def size(self) -> float:
        return self.person.size

    @property
    def skin(self) -> FloatArray:
        return self.person.skin_color

    @cached_property
    def right(self) -> FloatArray:
        left_corner, right_corner = self.mesh[list(face_mesh.OUTER_EYE_CORNERS)]
        axis: FloatArray = (right_corner - left_corner) / np.linalg.norm(right_corner - left_corner)
        return axis

    @cached_property
    def up(self) -> FloatArray:
        return np.array([self.right[1], -self.right[0]])

    @cached_property
    def half_widths(self) -> FloatArray:
        """Distances from the nose to the left and the right edge; unequal on a turned head."""
        offsets = self.mesh[list(face_mesh.FACE_EDGES)] - self.mesh[face_mesh.NOSE_BRIDGE]
        widths: FloatArray = offsets @ self.right * (-1, 1) / self.size
        return widths

    @property
    def has_very_dark_skin(self) -> bool:
        return bool(self.person.skin_lab[0] < VERY_DARK_LIGHTNESS)

    @property
    def line_color(self) -> FloatArray:
        """A deep shade of the skin, for the nose and creases."""
        depth = np.interp(self.person.skin_lab[0], (30, 65), (0.62, 1))
        color: FloatArray = self.skin * (0.56, 0.4, 0.37) * depth
        return color

    def offset(self, *, right: float = 0, up: float = 0) -> FloatArray:
        vector: FloatArray = (self.right * right + self.up * up) * self.size
        return vector

    def sample_lightness(self, points: FloatArray) -> FloatArray:
        return sample_field(self.scene.lab[..., 0], points)

    def smooth_outline(self, points: FloatArray, sigma: float = 0.009) -> FloatArray:
        return smooth_path(points, self.size * sigma, is_closed=True, spacing=1)

    def build_oval(
        self, center: FloatArray, radius_x: float, radius_y: float, exponent: float = 2
    ) -> FloatArray:
        angle = float(np.arctan2(self.right[1], self.right[0]))
        radii = radius_x * self.size, radius_y * self.size
        return build_ellipse(center, *radii, angle=angle, exponent=exponent)

    def build_line(
        self,
        points: FloatArray,
        widths: tuple[float, ...],
        color: FloatArray,
        opacity: float = 1.0,
    ) -> Shape:
        """A smooth stroke whose width passes through widths from its start to its end."""
        path = smooth_path(points, self.size / 55, spacing=POINT_SPACING)
        profile = np.interp(np.linspace(0, 1, len(path)), np.linspace(0, 1, len(widths)), widths)
        widest = max(max(widths) * self.size * self.line_scale, MIN_LINE_WIDTH)
        return Shape(expand_path(path, profile * widest / max(widths)), color, Role.INK, opacity)


def scale_about_center(points: FloatArray, scale: float) -> FloatArray:
    scaled: FloatArray = points.mean(0) + (points - points.mean(0)) * scale
    return scaled
