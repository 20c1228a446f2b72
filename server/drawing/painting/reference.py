"""What the painter looks at: the scene with simplified skin, less detail and a painted area."""

from dataclasses import dataclass, field
from functools import cached_property

import cv2
import numpy as np

from drawing.areas import compute_cut_area
from drawing.backgrounds import shows_surroundings
from drawing.color_reduction import apply_intensity
from drawing.config import StyleConfig
from drawing.fields import (
    HALF_SIZE,
    QUARTER_SIZE,
    FloatArray,
    blend_fields,
    blur_field,
    compute_signed_distance,
    convert_to_lab,
    resize_field,
    smoothstep,
)
from drawing.flow import Flow, compute_flow, smooth_along_flow
from drawing.options import Background
from drawing.painting.border import Border, compute_scene_distance
from drawing.painting.skin import PreparedSkin, find_skin_tones, prepare_skin
from drawing.painting.surroundings import (
    Tint,
    fade_surroundings,
    find_surroundings,
    remove_surroundings,
    tint_surroundings,
)
from drawing.randomness import create_rng
from drawing.regions import Region, extract_regions, paint_regions
from drawing.scene import Scene

# How much of its photographed color hair keeps when a medium or a setting changes colors.
HAIR_FIDELITY = 0.75
# A photo without a subject is only recognizable from its many small shapes.
SCENERY_DETAIL_BOOST = 0.18
WHITE_CLOTHES_LAB = (88, -2, -9)
BEIGE_TO_CREAM = np.diag(np.array([1, 0.1, 0.75], np.float32))
# A photo that covers more of the card would leave only a sliver for a tint to extend into.
MAX_EXTENDED_COVERAGE = 0.88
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
    tint: Tint | None = None
    """Colors that the photographed surroundings are pulled toward."""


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
        freedom: FloatArray = np.minimum(self.skin + self.scene.hair_mask, 1)
        return freedom

    @cached_property
    def color_freedom(self) -> FloatArray:
        """How far a medium may exaggerate or vary a color: not on skin, and little on hair."""
        return 1 - np.maximum(self.protected, HAIR_FIDELITY * self.scene.hair_mask)


def filter_median(lab: FloatArray, diameter: int) -> FloatArray:
    quantized = cv2.convertScaleAbs(cv2.transform(lab, LAB_TO_BYTES))
    return cv2.transform(cv2.medianBlur(quantized, diameter).astype(np.float32), BYTES_TO_LAB)


def abstract_colors(lab: FloatArray, flow: Flow, scene: Scene, detail: float) -> FloatArray:
    """Blend three levels of smoothing. Clothes are simplified further when there is a face."""
    medium = filter_median(smooth_along_flow(lab, flow, 5.5 - 4 * detail), 5 if detail < 0.7 else 3)
    small = filter_median(resize_field(medium, QUARTER_SIZE), 5)
    coarse = resize_field(filter_median(small, 5), HALF_SIZE)
    low, high = (0.2, 0.9) if scene.people else (0.1, 0.5)
    level = smoothstep(low, high, scene.importance + 0.9 * (detail - 0.5))
    return blend_fields(coarse, medium, np.maximum(level, np.maximum(scene.skin_mask, scene.focus)))


def flatten_colors(scene: Scene, regions: list[Region]) -> FloatArray:
    """The regions' colors, with some of the photo left on a pet's face."""
    rgb = np.ones(scene.lab.shape, np.float32)
    paint_regions(rgb, regions)
    return blend_fields(convert_to_lab(rgb), scene.smooth_lab, 0.5 * scene.focus)


def label_regions(regions: list[Region]) -> FloatArray:
    """HALF_SIZE map of each region's index plus 1, and 0 where there is none."""
    labels = np.zeros(HALF_SIZE[::-1], np.int32)
    for label, region in enumerate(regions, 1):
        cv2.fillPoly(labels, [region.points.astype(np.int32)], (label,), shift=1)
    return labels


def simplify_colors(
    scene: Scene, config: StyleConfig, layout: Layout, skin: PreparedSkin, flow: Flow
) -> tuple[FloatArray, list[Region]]:
    """Return the Lab colors with less detail, and the regions when layout is flat."""
    has_surroundings = shows_surroundings(scene, config)
    if layout.is_flat:
        detail = config.detail + SCENERY_DETAIL_BOOST * (not scene.has_subject)
        regions = extract_regions(scene, detail=detail, includes_background=has_surroundings)
        return blend_fields(flatten_colors(scene, regions), skin.lab, scene.skin_mask), regions
    lab = skin.lab if has_surroundings else remove_surroundings(skin.lab, scene.subject)
    return blend_fields(abstract_colors(lab, flow, scene, config.detail), lab, skin.features), []


def separate_pale_clothes(lab: FloatArray, scene: Scene) -> FloatArray:
    """Turn white clothes pale blue, apart from the paper, and beige ones cream, apart from skin."""
    lightness, red_green, yellow_blue = cv2.split(lab)
    chroma = cv2.magnitude(red_green, yellow_blue)
    clothes = scene.subject * (1 - np.minimum(scene.skin_mask + scene.hair_mask + scene.focus, 1))
    # Pale hands are redder than beige cloth, which only shows before the colors are simplified.
    redness = np.abs(blur_field(np.ascontiguousarray(scene.lab[..., 1]), 6))
    is_beige = smoothstep(76, 84, lightness) * smoothstep(6.5, 4.5, redness)
    is_beige *= smoothstep(34, 26, chroma) * (yellow_blue > 0)
    lab = blend_fields(lab, cv2.transform(lab, BEIGE_TO_CREAM), is_beige * clothes)
    is_white = smoothstep(86, 93, lightness) * smoothstep(12, 7, blur_field(chroma, 12))
    return blend_fields(lab, np.full_like(lab, WHITE_CLOTHES_LAB), 0.85 * is_white * clothes)


def adjust_colors(
    lab: FloatArray, scene: Scene, config: StyleConfig, layout: Layout, protected: FloatArray
) -> FloatArray:
    if scene.is_portrait:
        lab = separate_pale_clothes(lab, scene)
    if layout.tint is not None:
        lab = blend_fields(tint_surroundings(lab, scene, config, layout.tint), lab, protected)
    if config.intensity != StyleConfig.intensity:
        kept = np.maximum(protected, HAIR_FIDELITY * scene.hair_mask)
        lab = blend_fields(apply_intensity(lab, config.intensity), lab, kept)
    if config.background is Background.FADED:
        lab = fade_surroundings(lab, find_surroundings(scene), config.paper)
    return lab


def compute_painted_area(scene: Scene, config: StyleConfig, layout: Layout) -> FloatArray:
    rng = create_rng(config, "border")
    if shows_surroundings(scene, config):
        # A tint supplies colors beyond the edge of a photo that does not fill the card.
        is_extended = layout.tint is not None and scene.has_subject
        is_extended &= scene.coverage.mean() < MAX_EXTENDED_COVERAGE
        coverage = np.ones_like(scene.coverage) if is_extended else scene.coverage
        return compute_scene_distance(scene, coverage, layout.border, rng)
    reaches_bottom = scene.coverage[-1].mean() > 0.5
    subject = scene.subject if reaches_bottom else compute_cut_area(scene)
    subject_distance = 2 * blur_field(compute_signed_distance(subject > 0.4), 1)
    scene_distance = compute_scene_distance(scene, scene.coverage, layout.border, rng)
    distance: FloatArray = np.minimum(subject_distance, scene_distance)
    return distance


def prepare_reference(scene: Scene, config: StyleConfig, layout: Layout) -> Reference:
    skin = prepare_skin(scene, config)
    protected = np.maximum(scene.skin_mask, find_skin_tones(scene))
    flow = compute_flow(skin.lab, 4)
    simplified_lab, regions = simplify_colors(scene, config, layout, skin, flow)
    importance = np.maximum(scene.importance, 0.85 * scene.focus)
    if config.background is Background.FADED:
        importance *= 1 - find_surroundings(scene)
    return Reference(
        scene=scene,
        config=config,
        layout=layout,
        lab=skin.lab,
        abstract_lab=adjust_colors(simplified_lab, scene, config, layout, protected),
        regions=regions,
        flow=flow,
        importance=importance,
        border=compute_painted_area(scene, config, layout),
        skin=scene.skin_mask,
        bare_skin=skin.bare_skin,
        drawn_skin=skin.drawn_skin,
        features=skin.features,
        protected=protected,
    )
