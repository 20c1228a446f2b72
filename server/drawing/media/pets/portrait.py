"""The subject as the pet techniques see it: readable tones and the direction of the coat."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from drawing.color_reduction import apply_intensity
from drawing.fields import (
    HALF_SIZE,
    FloatArray,
    blend_fields,
    blur_field,
    blur_masked,
    create_pixel_grid,
    smoothstep,
)
from drawing.flow import compute_flow, trace_streamlines
from drawing.geometry import Shape
from drawing.illustration import FADED_WHITENESS, Illustration
from drawing.raster import grow_mask
from drawing.regions import extract_skin_regions
from drawing.scene import Scene

# A coat's median lightness as measured and as painted: black fur is lifted until it shows form.
COAT_LIGHTNESS_CURVE = (0, 20, 50, 85, 100), (27, 34, 60, 90, 97)
LOCAL_CONTRAST = 0.28
GRAVITY = 0.45
PEOPLE_FURRINESS = 0.4


@dataclass(frozen=True)
class Portrait:
    illustration: Illustration

    @property
    def scene(self) -> Scene:
        return self.illustration.scene

    @property
    def area(self) -> FloatArray:
        return self.illustration.area

    @cached_property
    def furriness(self) -> float:
        """1 for an animal; 0 for food or a whole scene, which need small exact marks."""
        if not self.scene.has_subject:
            return 0
        if self.scene.people:
            return PEOPLE_FURRINESS
        return float(np.interp(self.illustration.complexity, (0.45, 0.8), (1, 0)))

    @property
    def mark_scale(self) -> float:
        return self.illustration.mark_scale * (0.62 + 0.38 * self.furriness)

    @cached_property
    def detail(self) -> FloatArray:
        """Where the finest marks go: a pet's face, or the strongest contrasts of anything else."""
        lightness = self.lab[..., 0]
        contrast = blur_field(np.abs(lightness - blur_field(lightness, 3)), 3)
        edges = 0.75 * smoothstep(2.5, 9, contrast) * (1 - self.furriness)
        return np.maximum(self.scene.focus, edges)

    @cached_property
    def coat(self) -> FloatArray:
        """Where fur strokes go: the area without its fringe, and never human skin."""
        coat: FloatArray = grow_mask(self.area, -2) * (1 - self.scene.skin_mask)
        return coat

    @cached_property
    def lab(self) -> FloatArray:
        """HALF_SIZE colors spread over a readable range, with warm lights and cool darks."""
        lightness, green_red, blue_yellow = cv2.split(self.scene.lab)
        if not self.scene.people and self.area.max() > 0.5:
            low, median, high = np.percentile(lightness[self.area > 0.5], (1, 50, 98))
            target = float(np.interp(median, *COAT_LIGHTNESS_CURVE))
            targets = (10, target, min(target + 16 + 0.6 * (high - median), 99))
            lightness = np.interp(lightness, (low - 1, median, high + 1), targets).astype(
                np.float32
            )
        local_contrast = LOCAL_CONTRAST - 0.6 * (1 - self.illustration.liveliness)
        lightness += local_contrast * (lightness - blur_masked(lightness, self.area, 20))
        warmth = 0.1 * (lightness - 45)
        lab = cv2.merge(
            [np.clip(lightness, 10, 99), 1.12 * green_red + 1, 1.12 * blue_yellow + warmth]
        )
        lab = apply_intensity(lab, self.illustration.config.intensity)
        white = np.full_like(lab, (100, 0, 0))
        fading = FADED_WHITENESS * self.illustration.fading
        return blend_fields(lab, white, fading)

    @cached_property
    def lightness(self) -> FloatArray:
        """HALF_SIZE tone from 0 to 1, stretched so that any coat has darks and lights."""
        lightness = self.lab[..., 0]
        local = lightness - 0.45 * blur_masked(lightness, self.area, 30)
        low, high = np.percentile(local[self.area >= self.area.max() / 2], (3, 96))
        stretched = np.clip((local - low) / (high - low + 1), 0, 1)
        tone = (0.55 * stretched + 0.45 * lightness / 100).astype(np.float32)
        return (
            blend_fields(tone, 1 - self.illustration.darkness, self.scene.skin_mask)
            if self.scene.people
            else tone
        )

    @cached_property
    def origin(self) -> FloatArray:
        """The center of the face, which fur points away from."""
        moments = cv2.moments((self.scene.focus + self.scene.face_mask) * self.area + 1e-5)
        return np.asarray(2 * np.array([moments["m10"], moments["m01"]]) / float(moments["m00"]))

    def compute_fur_tangents(self, sigma: float, prior_weight: float) -> FloatArray:
        """The measured flow where it is coherent; elsewhere away from the face and downward."""
        flow, (x, y) = compute_flow(self.lab, sigma), create_pixel_grid(HALF_SIZE)
        dx, dy = 2 * x - float(self.origin[0]), 2 * y - float(self.origin[1])
        prior_weight *= 0.05 + 0.95 * self.furriness
        distance = cv2.magnitude(dx, dy) + 1
        prior_x, prior_y = dx / distance, dy / distance + GRAVITY
        tangent_x, tangent_y = cv2.split(flow.tangents)
        weight = np.sign(tangent_x * prior_x + tangent_y * prior_y) * flow.coherence
        x = tangent_x * weight + prior_weight * prior_x
        y = tangent_y * weight + prior_weight * prior_y
        length = cv2.magnitude(x, y) + 1e-6
        return np.asarray(cv2.merge([x / length, y / length]))

    def trace_fur(
        self, tangents: FloatArray, seeds: FloatArray, lengths: FloatArray, rng: np.random.Generator
    ) -> FloatArray:
        """(count, 7, 2) paths through seeds whose tips point away from the face."""
        outward, steps = seeds - self.origin + 1e-3, lengths * (0.65 + 0.35 * self.furriness) / 6
        roots = trace_streamlines(tangents, seeds, -outward, step_length=steps, step_count=2)
        tips = trace_streamlines(tangents, seeds, outward, step_length=steps, step_count=4)
        sway = rng.normal(0, 0.35, (len(seeds), 1, 2)) * steps[:, None, None]
        paths: FloatArray = (
            np.hstack([roots[:, :0:-1], tips]) + np.linspace(-0.4, 1, 7)[:, None] * sway
        )
        return paths

    def build_skin(self) -> list[Shape]:
        people = [person for person in self.scene.people if self.illustration.contains(person.mesh)]
        regions = [
            region for person in people for region in extract_skin_regions(person, self.scene)
        ]
        return [
            Shape(region.points, region.color)
            for region in sorted(regions, key=lambda item: item.kind)
        ]
