"""What line art, collage, stickers and pets share: a scene as flat shapes, lines and features."""

from dataclasses import dataclass, replace
from functools import cached_property

import numpy as np

from drawing.accents import build_accents
from drawing.areas import compute_cut_area, compute_vignette
from drawing.backgrounds import choose_colors, has_own_colors, shows_surroundings
from drawing.color_reduction import apply_intensity, mix_colors
from drawing.config import StyleConfig
from drawing.crown import restore_crowns
from drawing.face_features import FEATURE_INK, build_features
from drawing.fields import (
    FULL_SIZE,
    HEIGHT,
    WIDTH,
    FloatArray,
    blur_field,
    convert_to_lab,
    convert_to_rgb,
    parse_color,
    resize_field,
    sample_field,
    smoothstep,
)
from drawing.geometry import Shape
from drawing.illustration.tone import measure_darkness, model_skin, paint_cel_shading
from drawing.lines import Line, extract_lines
from drawing.noise import get_noise
from drawing.options import Background, Family, Palette
from drawing.randomness import create_rng
from drawing.raster import grow_mask, sharpen_mask
from drawing.regions import (
    Kind,
    Region,
    extract_regions,
    measure_complexity,
    paint_regions,
    rasterize_regions,
)
from drawing.scene import CardBox, Scene, merge_masks

FADED_WHITENESS = 0.58
FADED_DARKNESS = 0.3
MIN_INK_LIGHTNESS = 20
MAX_INK_CHROMA = 42
LIGHT_LIMB_DARKNESS = 0.75
SCENE_LINE_BONUS = 0.9
BAND_ALLOWANCE = 1.13


@dataclass(frozen=True)
class Illustration:
    """Each part is computed when a technique first uses it. Masks have HALF_SIZE."""

    scene: Scene
    config: StyleConfig
    window: FloatArray | None = None
    """The mask that a frame leaves visible. Without one, the drawing ends in a loose margin."""
    roundness: float = 1.0
    """Multiplier of the smoothing of the regions' outlines."""

    def create_rng(self, stage_name: str) -> np.random.Generator:
        return create_rng(self.config, stage_name)

    def choose_colors(self, own_colors: str, own_palette: Palette = Palette.NATURAL) -> FloatArray:
        return choose_colors(self.scene, self.config, own_colors, own_palette)

    def choose_ink(self, own_color: str, own_palette: Palette = Palette.NATURAL) -> FloatArray:
        """Return own_color under own_palette; otherwise the palette's main hue, equally light."""
        if has_own_colors(self.config, own_palette):
            return parse_color(own_color)
        lab = convert_to_lab(self.scene.accent_colors[0])
        lab[0] = max(convert_to_lab(parse_color(own_color))[0], MIN_INK_LIGHTNESS)
        lab[1:] *= min(MAX_INK_CHROMA, 1.6 * (100 - lab[0]), lab[0]) / max(np.hypot(*lab[1:]), 15)
        return convert_to_rgb(lab)

    @property
    def shows_surroundings(self) -> bool:
        return shows_surroundings(self.scene, self.config)

    @property
    def mark_scale(self) -> float:
        """Multiplier of the size of repeated marks: 1.5 at a detail of 0 and 0.67 at 1."""
        return float(1.5 ** (1 - 2 * self.config.detail))

    @property
    def line_weight(self) -> float:
        """The config's line weight, thinned at high detail so that more lines do not clog."""
        return float(self.config.line_weight * min(self.mark_scale, 1) ** 1.6)

    @property
    def liveliness(self) -> float:
        """Multiplier of texture and shading: 1 from a detail of 0.5, falling to 0.35 at 0."""
        return min(0.35 + 1.3 * self.config.detail, 1)

    @property
    def strength(self) -> float:
        """Multiplier of the amount of ink or paint: 0.55 at an intensity of 0 and 1.45 at 1."""
        return 0.55 + 0.9 * self.config.intensity

    @cached_property
    def complexity(self) -> float:
        return measure_complexity(self.scene)

    @cached_property
    def area(self) -> FloatArray:
        """Where the photo is drawn."""
        if self.window is not None:
            content = self.scene.coverage if self.shows_surroundings else self.scene.subject
            visible: FloatArray = self.window * content
            return visible
        if self.shows_surroundings:
            return compute_vignette(self.scene, self.create_rng("vignette"))
        return compute_cut_area(self.scene)

    @cached_property
    def alpha(self) -> FloatArray:
        """area at FULL_SIZE."""
        return sharpen_mask(self.area)

    @cached_property
    def loose_alpha(self) -> FloatArray:
        """alpha, ending in ragged streaks where the subject continues beyond it."""
        scene = self.scene
        beyond = np.maximum(scene.subject, 1 - scene.coverage) * (1 - self.area)
        nearness = blur_field(beyond, 10) * (1 - np.maximum(scene.face_mask, scene.hair_mask))
        streaks = 1 + 0.4 * get_noise(160, 12, variant=6)
        ragged: FloatArray = self.alpha * np.clip(
            6 - 18 * resize_field(nearness, FULL_SIZE) * streaks, 0, 1
        )
        return ragged

    @property
    def fading_strength(self) -> float:
        """How much Background.FADED applies; without a subject it pales everything a little."""
        if self.config.background is not Background.FADED:
            return 0
        return 1 if self.scene.has_subject else 0.4

    @cached_property
    def fading(self) -> FloatArray:
        return np.asarray(
            self.fading_strength * (1 - np.maximum(self.scene.subject, self.scene.skin_mask))
        )

    @cached_property
    def possible_skin(self) -> FloatArray:
        """Skin, and the parts of people that could be hands or arms. They keep their own color."""
        if not self.scene.people:
            return self.scene.skin_mask
        values = [
            float(self.may_be_skin(region) and region.kind is not Kind.HAIR)
            for region in self.regions
        ]
        return np.maximum(rasterize_regions(self.regions, values), self.scene.skin_mask)

    @cached_property
    def shadable_area(self) -> FloatArray:
        """Everything but skin, hair and a pet's face, where hatching would look like dirt."""
        excluded = merge_masks([self.possible_skin, self.scene.hair_mask, self.scene.focus])
        return 1 - grow_mask(excluded, 2)

    def may_be_skin(self, region: Region) -> bool:
        red, green, blue = region.color
        is_person = region.kind is not Kind.BACKGROUND or not self.scene.has_subject
        is_warm = red > green > blue - 0.03 and 0.09 < red - blue < 0.5
        return region.is_skin or bool(self.scene.people and is_person and is_warm)

    @cached_property
    def regions(self) -> list[Region]:
        regions = extract_regions(
            self.scene,
            detail=self.config.detail,
            includes_background=self.shows_surroundings,
            roundness=self.roundness,
        )
        lab = convert_to_lab(np.array([region.color for region in regions]).reshape(-1, 3))
        colors = convert_to_rgb(apply_intensity(lab, self.config.intensity))
        whiteness = FADED_WHITENESS * self.fading_strength
        return [
            region
            if region.is_skin
            else replace(region, color=mix_colors(color, 1, whiteness * (not region.kind)))
            for region, color in zip(regions, colors, strict=True)
        ]

    @cached_property
    def hair(self) -> FloatArray:
        return self.scene.hair_mask * self.area

    @cached_property
    def flat_colors(self) -> FloatArray:
        """FULL_SIZE RGB of the regions and their cel shading. Techniques must not modify it."""
        scene, image = self.scene, np.ones((HEIGHT, WIDTH, 3), np.float32)
        paint_regions(image, self.regions)
        allowed = grow_mask(scene.subject, -3) if scene.has_subject else 1 - self.fading
        paint_cel_shading(image, scene, allowed, self.mark_scale)
        return image

    @cached_property
    def darkness(self) -> FloatArray:
        """How much of a single ink each point needs, from 0 to 1."""
        darkness = measure_darkness(self.scene, self.regions)
        darkness *= 1 - (1 - FADED_DARKNESS) * self.fading
        light_limbs = self.possible_skin * smoothstep(0.7, 0.4, darkness)
        darkness *= 1 - (1 - LIGHT_LIMB_DARKNESS) * light_limbs
        for person in self.scene.people:
            modeled = model_skin(person, self.scene, self.config.face_treatment)
            darkness += np.maximum(person.face_mask, person.neck_mask) * (modeled - darkness)
        return np.asarray(darkness * self.area)

    def extract_lines(self, length: float, smoothing: float = 5.0) -> list[Line]:
        """Lines inside area, with about length pixels of interior ones for a simple subject."""
        visibility = self.area
        length *= (
            0.6 + 1.3 * self.complexity + SCENE_LINE_BONUS * (not self.scene.has_subject)
        ) / self.mark_scale**2.4
        if self.config.background is Background.FADED:
            length *= 0.7
            visibility = visibility * self.scene.subject if self.scene.has_subject else visibility
        return extract_lines(self.scene, visibility, length_budget=length, smoothing=smoothing)

    def build_features(self, ink: FloatArray = FEATURE_INK, line_scale: float = 1) -> list[Shape]:
        """Every person's facial features, and the eyes and nose of a pet."""
        scene, treatment, rng = self.scene, self.config.face_treatment, self.create_rng("faces")
        shapes = build_accents(scene, 0.7 * ink, expects_pet=self.config.family is Family.PETS)
        shapes = [shape for shape in shapes if self.contains(shape.points)]
        for person in reversed(scene.people):
            if self.contains(person.mesh):
                shapes += build_features(
                    person, scene, treatment, rng, ink=ink, line_scale=line_scale
                )
        return shapes

    def contains(self, points: FloatArray) -> bool:
        return bool(sample_field(self.area, points).mean() > 0.6)


def crop_to_window(
    scene: Scene, config: StyleConfig, window: FloatArray, roundness: float = 1.0
) -> Illustration:
    """An illustration whose regions end at the HALF_SIZE window, which never cuts a face."""
    framed = [person for person in scene.people if sample_field(window, person.mesh).mean() > 0.3]
    opening = np.maximum(window, grow_mask(merge_masks([person.face_mask for person in framed]), 3))
    window = opening * scene.coverage
    people = [
        replace(person, neck_mask=person.neck_mask * window, hair_mask=person.hair_mask * window)
        for person in framed
    ]
    cropped = replace(scene, coverage=window, subject=scene.subject * window, people=people)
    return Illustration(cropped, config, opening, roundness)


def crop_to_cutout(scene: Scene, config: StyleConfig, roundness: float = 1.0) -> Illustration:
    """An illustration of the subject alone, whose regions end at its rounded cut edges."""
    scene = restore_crowns(scene)
    return crop_to_window(scene, config, compute_cut_area(scene), roundness)


def frame_window(window: FloatArray) -> CardBox:
    """The Framing.scene_box at which even a wide photo, shown between bands, fills window."""
    (left, top), (right, bottom) = window.min(0).tolist(), window.max(0).tolist()
    return (left + right) / 2, (top + bottom) / 2, right - left, BAND_ALLOWANCE * (bottom - top)


def complete_cutout(scene: Scene, config: StyleConfig) -> Scene:
    return scene if shows_surroundings(scene, config) else restore_crowns(scene)
