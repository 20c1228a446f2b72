"""What the painter looks at: the scene with simplified skin, less detail and a painted area."""

from dataclasses import dataclass, field
from functools import cached_property

import cv2
import numpy as np

from drawing.backgrounds import shows_surroundings
from drawing.color_reduction import apply_intensity, mix_colors
from drawing.config import StyleConfig
from drawing.fields import (
    HALF_SIZE,
    QUARTER_SIZE,
    FloatArray,
    blend_fields,
    blur_field,
    blur_masked,
    compute_signed_distance,
    convert_to_lab,
    resize_field,
    smoothstep,
)
from drawing.flow import Flow, compute_flow, smooth_along_flow
from drawing.options import Background, Paper
from drawing.painting.border import Border, compute_scene_distance
from drawing.painting.skin import PreparedSkin, find_skin_tones, prepare_skin
from drawing.paper import get_paper_color
from drawing.randomness import create_rng
from drawing.regions import Region, extract_regions, paint_regions
from drawing.scene import Scene

FADED_PAPER_FRACTION = 0.55
# Lab to and from bytes, because OpenCV's fast median filter only takes 8-bit images.
LAB_TO_BYTES = np.array([[2.5, 0, 0, 0], [0, 1.3, 0, 128], [0, 0, 1.3, 128]], np.float32)
BYTES_TO_LAB = np.linalg.inv(np.vstack([LAB_TO_BYTES, (0, 0, 0, 1)]))[:3].astype(np.float32)


@dataclass(frozen=True)
class Layout:
    border: Border = field(default_factory=Border)
    is_flat: bool = False
    """Whether the scene is reduced to shapes of one color each, as in a picture book."""
    backdrop_colors: str = "a9d3e8"
    """RRGGBB of a backdrop's pattern and optionally its ground, unless the config has a palette."""


@dataclass(frozen=True)
class Reference:
    """Maps have HALF_SIZE."""

    scene: Scene
    config: StyleConfig
    layout: Layout
    lab: FloatArray
    """Scene.lab with prepared skin."""
    abstract_lab: FloatArray
    """The colors to paint: lab with detail removed according to importance."""
    regions: list[Region]
    """The shapes of a flat layout; otherwise empty."""
    flow: Flow
    importance: FloatArray
    border: FloatArray
    """Signed distance in output pixels to the edge of the area that is painted from the photo."""
    skin: FloatArray
    """Faces and necks."""
    bare_skin: FloatArray
    drawn_skin: FloatArray
    features: FloatArray
    """Eyes, brows, nostrils and mouths that are painted from the photo."""
    protected: FloatArray
    """Skin and whatever resembles it. A medium keeps these colors as they are."""

    @cached_property
    def head(self) -> FloatArray:
        """Skin and hair."""
        return np.minimum(self.skin + self.scene.hair_mask, 1)

    @cached_property
    def color_freedom(self) -> FloatArray:
        """How far a medium may exaggerate or vary a color: not on skin, and little on hair."""
        return 1 - np.maximum(self.protected, 0.75 * self.scene.hair_mask)


def filter_median(lab: FloatArray, diameter: int) -> FloatArray:
    quantized = cv2.convertScaleAbs(cv2.transform(lab, LAB_TO_BYTES))
    return cv2.transform(cv2.medianBlur(quantized, diameter).astype(np.float32), BYTES_TO_LAB)


def abstract_colors(
    lab: FloatArray, flow: Flow, importance: FloatArray, scene: Scene, detail: float
) -> FloatArray:
    """Blend three levels of smoothing. Clothes are simplified further when there is a face."""
    medium = filter_median(smooth_along_flow(lab, flow, 5.5 - 4 * detail), 5 if detail < 0.7 else 3)
    small = filter_median(resize_field(medium, QUARTER_SIZE), 5)
    coarse = resize_field(filter_median(small, 5), HALF_SIZE)
    low, high = (0.2, 0.9) if scene.people else (0.1, 0.5)
    level = smoothstep(low, high, importance + 0.9 * (detail - 0.5))
    return blend_fields(coarse, medium, np.maximum(level, np.maximum(scene.skin_mask, scene.focus)))


def flatten_colors(lab: FloatArray, regions: list[Region], scene: Scene) -> FloatArray:
    """The regions' colors, with some of lab left on a pet's face."""
    rgb = np.ones((*lab.shape[:2], 3), np.float32)
    paint_regions(rgb, regions)
    return blend_fields(convert_to_lab(rgb), lab, 0.5 * scene.focus)


def label_regions(regions: list[Region]) -> FloatArray:
    """HALF_SIZE map of each region's index plus 1, and 0 where there is none."""
    labels = np.zeros(HALF_SIZE[::-1], np.int32)
    for label, region in enumerate(regions, 1):
        cv2.fillPoly(labels, [region.points.astype(np.int32)], (label,), shift=1)
    return labels


def fade_surroundings(lab: FloatArray, background: FloatArray, config: StyleConfig) -> FloatArray:
    paper = convert_to_lab(get_paper_color(config.paper))
    soft = blur_masked(lab, background, 5)
    fraction = 0.72 if config.paper is Paper.BLACK else FADED_PAPER_FRACTION
    faded = mix_colors(soft, paper, fraction)
    return blend_fields(lab, faded, background)


def find_faded_area(scene: Scene) -> FloatArray:
    """The background, or without a subject the outer part of the photo."""
    if scene.has_subject:
        return smoothstep(0.6, 0.3, scene.subject)
    return 0.8 * smoothstep(0.55, 0.2, scene.importance)


def extend_subject(lab: FloatArray, subject: FloatArray) -> FloatArray:
    """Replace the surroundings by the nearest subject colors, so that no halo is painted."""
    core = smoothstep(0.7, 0.95, subject)
    return blend_fields(blur_masked(lab, core * 100, 4), lab, core)


def choose_target_colors(
    lab: FloatArray, skin: PreparedSkin, protected: FloatArray, config: StyleConfig
) -> FloatArray:
    lab = blend_fields(lab, skin.lab, skin.features)
    if config.intensity == StyleConfig.intensity:
        return lab
    return blend_fields(apply_intensity(lab, config.intensity), lab, protected)


def prepare_reference(scene: Scene, config: StyleConfig, layout: Layout) -> Reference:
    skin, has_surroundings = (
        prepare_skin(scene, config.face_treatment),
        shows_surroundings(scene, config),
    )
    protected = np.maximum(scene.skin_mask, find_skin_tones(scene))
    lab = skin.lab if has_surroundings else extend_subject(skin.lab, scene.subject)
    importance = np.maximum(scene.importance, 0.85 * scene.focus)
    flow = compute_flow(lab, 4)
    if layout.is_flat:
        regions = extract_regions(scene, detail=config.detail, includes_background=has_surroundings)
        flat = flatten_colors(scene.smooth_lab, regions, scene)
        abstract_lab = blend_fields(flat, lab, scene.skin_mask)
    else:
        regions, abstract_lab = [], abstract_colors(lab, flow, importance, scene, config.detail)
    abstract_lab = choose_target_colors(abstract_lab, skin, protected, config)
    if config.background is Background.FADED:
        faded_area = find_faded_area(scene)
        abstract_lab = fade_surroundings(abstract_lab, faded_area, config)
        importance = importance * (1 - faded_area)
    border = compute_scene_distance(scene, layout.border, create_rng(config, "border"))
    if not has_surroundings:
        border = np.minimum(border, 2 * blur_field(compute_signed_distance(scene.subject > 0.4), 1))
    return Reference(
        scene=scene,
        config=config,
        layout=layout,
        lab=lab,
        abstract_lab=abstract_lab,
        regions=regions,
        flow=flow,
        importance=importance,
        border=border,
        skin=scene.skin_mask,
        bare_skin=skin.bare_skin,
        drawn_skin=skin.drawn_skin,
        features=skin.features,
        protected=protected,
    )
