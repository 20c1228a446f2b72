"""Measures the ways in which a drawing can misrepresent the people and pets in its photo."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np
from PIL import Image

from drawing.analysis import PhotoAnalysis
from drawing.composition.content import find_companion
from drawing.composition.crop import choose_crop
from drawing.composition.people import measure_cheek_color, sample_cheeks
from drawing.config import StyleConfig
from drawing.engine import compose_style, render_scene
from drawing.face_mesh import UPPER_LIDS
from drawing.fields import FULL_SIZE, HALF_SIZE, FloatArray, Mask, convert_to_lab, sample_field
from drawing.media import get_framing
from drawing.options import Palette
from drawing.paper import get_paper_color
from drawing.raster import grow_mask
from drawing.scene import Person, Scene

MIN_FACE_SIZE = 150  # Output pixels. Smaller faces have too few pixels to measure.
MIN_AREA = 400
# Color differences in Lab units.
SAME_COLOR_DISTANCE = 7
DISTINCT_COLOR_DISTANCE = 25
EDGE_MARGIN = 5
TEXTURE_KERNEL = (7, 7)


@dataclass(frozen=True)
class Drawing:
    """A drawing with everything that it was made from."""

    analysis: PhotoAnalysis
    config: StyleConfig
    scene: Scene
    image: Image.Image

    @cached_property
    def lab(self) -> FloatArray:
        return convert_to_lab(np.asarray(self.image.resize(HALF_SIZE, Image.Resampling.BOX)) / 255)

    @cached_property
    def smooth_lab(self) -> FloatArray:
        """lab as seen from a distance at which paper grain and hatching merge."""
        return cv2.blur(self.lab, TEXTURE_KERNEL)

    @property
    def large_people(self) -> list[Person]:
        return [person for person in self.scene.people if person.size >= MIN_FACE_SIZE]

    @cached_property
    def clothes(self) -> Mask:
        """The middle of the card's subject, outside faces, necks and hair."""
        area = self.scene.subject * (1 - np.maximum(self.scene.skin_mask, self.scene.hair_mask))
        area[int(0.85 * len(area)) :] = 0
        return np.asarray(grow_mask(area, -EDGE_MARGIN) > 0.9)


def create_drawing(analysis: PhotoAnalysis, config: StyleConfig) -> Drawing:
    scene = compose_style(analysis, config)
    return Drawing(analysis, config, scene, render_scene(scene, config))


def measure_color_distance(lab: FloatArray, color: FloatArray) -> FloatArray:
    return np.asarray(np.linalg.norm(lab - color, axis=-1))


def measure_replacement(drawing: Drawing, area: Mask, color: FloatArray) -> float:
    """Of the pixels in area that are unlike color in the photo, the fraction drawn in color."""
    is_distinct = measure_color_distance(drawing.scene.lab[area], color) > DISTINCT_COLOR_DISTANCE
    if is_distinct.sum() < MIN_AREA:
        return 0
    distances = measure_color_distance(drawing.smooth_lab[area][is_distinct], color)
    return float((distances < SAME_COLOR_DISTANCE).mean())


def measure_skin_shift(drawing: Drawing) -> float:
    """The change in the largest face's cheek lightness, in Lab units; positive is lighter."""
    if not drawing.large_people:
        return 0
    photo = drawing.analysis.rgb
    columns, rows = sample_cheeks(drawing.analysis.faces[0].mesh).astype(int).T
    cheeks = photo[rows.clip(0, len(photo) - 1), columns.clip(0, photo.shape[1] - 1)]
    drawn = measure_cheek_color(drawing.lab, drawing.scene.people[0].mesh)
    return float(drawn[0] - np.median(convert_to_lab(cheeks / 255)[:, 0]))


def measure_skin_colored_clothes(drawing: Drawing) -> float:
    skin_colors = [
        measure_cheek_color(drawing.smooth_lab, person.mesh) for person in drawing.large_people
    ]
    return max((measure_replacement(drawing, drawing.clothes, c) for c in skin_colors), default=0)


def measure_lost_clothes(drawing: Drawing) -> float:
    if not drawing.large_people:
        return 0
    paper = convert_to_lab(get_paper_color(drawing.config.paper))
    return measure_replacement(drawing, drawing.clothes, paper)


def measure_lost_hair(drawing: Drawing) -> float:
    """The largest fraction of someone's hair that is drawn as skin or as bare paper."""
    paper = convert_to_lab(get_paper_color(drawing.config.paper))
    fractions = [
        measure_replacement(drawing, grow_mask(person.hair_mask, -EDGE_MARGIN) > 0.9, color)
        for person in drawing.large_people
        for color in (paper, measure_cheek_color(drawing.smooth_lab, person.mesh))
    ]
    return max(fractions, default=0)


def measure_eye_contrast(drawing: Drawing) -> float:
    """The smallest lightness range around the more visible eye of any face."""
    offsets = np.random.default_rng(0).uniform(-0.06, 0.06, (300, 2))

    def measure_range(person: Person, indices: list[int]) -> float:
        points = person.mesh[indices].mean(0) + offsets * person.size
        return float(np.ptp(np.percentile(sample_field(drawing.lab, points)[:, 0], (3, 90))))

    return min(
        (max(measure_range(person, eye) for eye in UPPER_LIDS) for person in drawing.large_people),
        default=100,
    )


def measure_cut_face(drawing: Drawing) -> float:
    """The largest fraction of a principal face that is in the photo but not on the card."""
    analysis = drawing.analysis
    meshes = [face.mesh for face in analysis.faces]
    principal = [mesh for mesh in meshes if np.ptp(mesh[:, 1]) > np.ptp(meshes[0][:, 1]) / 2]
    return max((measure_cropped_fraction(drawing, mesh) for mesh in principal), default=0)


def measure_cut_companion(drawing: Drawing) -> float:
    """The fraction of a pet or other companion beside a person that is not on the card."""
    companion = find_companion(drawing.analysis)
    points = np.argwhere(companion)[:, ::-1] * drawing.analysis.rgb.shape[1] / companion.shape[1]
    return measure_cropped_fraction(drawing, points) if len(points) else 0


def measure_cropped_fraction(drawing: Drawing, photo_points: FloatArray) -> float:
    analysis = drawing.analysis
    config = drawing.config
    crop = choose_crop(
        analysis, get_framing(config), find_companion(analysis), config.face_emphasis
    )
    is_in_photo = ((photo_points >= 0) & (photo_points <= analysis.rgb.shape[1::-1])).all(1)
    points = crop.transform_points(photo_points[is_in_photo])
    return float(((points < -1) | (points > np.add(FULL_SIZE, 1))).any(1).mean())


@dataclass(frozen=True)
class Check:
    name: str
    measure: Callable[[Drawing], float]
    limits: tuple[float, float]
    needs_natural_colors: bool = False

    def applies_to(self, config: StyleConfig) -> bool:
        return not self.needs_natural_colors or config.palette is Palette.NATURAL

    def accepts(self, value: float) -> bool:
        return self.limits[0] <= value <= self.limits[1]


CHECKS = (
    Check("skin lightness shift", measure_skin_shift, (-8, 8), needs_natural_colors=True),
    Check("clothes drawn as skin", measure_skin_colored_clothes, (0, 0.15), True),
    Check("clothes lost", measure_lost_clothes, (0, 0.5), needs_natural_colors=True),
    Check("hair lost", measure_lost_hair, (0, 0.5), needs_natural_colors=True),
    Check("eye contrast", measure_eye_contrast, (12, 100)),
    Check("face cut", measure_cut_face, (0, 0)),
    Check("companion cut", measure_cut_companion, (0, 0.05)),
)
