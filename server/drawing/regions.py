"""Reduces a scene to smooth polygons of flat color."""

from dataclasses import dataclass
from enum import IntEnum

import cv2
import numpy as np

from drawing.color_reduction import cluster_colors, mix_colors, shade_color, stylize_colors
from drawing.fields import HALF_SIZE, FloatArray, blur_field, convert_to_rgb, sample_field
from drawing.geometry import Shape, measure_area, smooth_path
from drawing.raster import (
    grow_mask,
    paint_polygons,
    paint_shapes,
    rasterize_mask,
    shift_field,
    trace_contours,
)
from drawing.scene import Person, Scene
from drawing.segmentation import EXCLUDED_LAYER, segment_image, sum_by_label

MIN_REGION_AREA = 110
HAIR_COLOR_COUNT = 3
HAIR_CONTRAST = 0.45
MIN_HAT_SHARE = 0.06
CHIN_SHADOW_DEPTH = 0.045
FACE_INSET = 0.014
# A pet or an object is drawn brighter than it was photographed. People keep their tones.
SUBJECT_LIGHTNESS_CURVE = (0, 15, 45, 100), (0, 17, 53, 100)
SUBJECT_CHROMA_GAIN = 1.14
# Weight of lightness when people are segmented: one garment should not split into light and shade.
PORTRAIT_LIGHTNESS_WEIGHT = 0.6


class Kind(IntEnum):
    """What a region depicts, in painting order."""

    BACKGROUND = 0
    SUBJECT = 1
    HAIR = 2
    NECK = 3
    FACE = 4


@dataclass(frozen=True)
class Region:
    points: FloatArray
    """The outer contour. Regions later in the list cover its holes."""
    color: FloatArray
    area: float
    kind: Kind

    @property
    def is_skin(self) -> bool:
        return self.kind >= Kind.NECK


@dataclass(frozen=True)
class Abstraction:
    region_count: int
    color_count: int
    smoothing: float
    """Sigma of the contour smoothing in pixels."""


def measure_complexity(scene: Scene) -> float:
    """About 0 for one person, 0.2 for fur and 1 for food or a street, by the fine color changes."""
    lab = np.ascontiguousarray(scene.smooth_lab[::2, ::2])
    energy = np.abs(lab - blur_field(lab, 4)) @ np.array([0.25, 1, 1], np.float32)
    area = (scene.subject if scene.has_subject else scene.coverage)[::2, ::2]
    mean_energy = float((energy * area).sum() / (area.sum() + 1))
    if scene.is_portrait:
        group_complexity = min(0.12 * (len(scene.people) - 1), 0.4)
        return max(group_complexity, float(np.interp(mean_energy, (4.5, 9), (0, 0.5))))
    return float(np.interp(mean_energy, (3.2, 9), (0.2 if scene.has_subject else 0.75, 1)))


def choose_abstraction(scene: Scene, detail: float, roundness: float) -> Abstraction:
    """A complex scene is simplified less than a portrait, because it would become unreadable."""
    complexity = measure_complexity(scene)
    octave_count = 2.6 if detail > 0.5 else 2.6 - 1.5 * complexity
    scale, roundness = 2 ** (octave_count * (detail - 0.5)), roundness ** (1 - 0.8 * complexity)
    return Abstraction(
        region_count=int((48 + 330 * complexity) * scale) + 4 * len(scene.people),
        color_count=int((8 + 14 * complexity) * scale**0.4),
        smoothing=float(roundness * np.interp(complexity, (0, 0.2, 1), (10, 7, 3.8)) / scale**0.5),
    )


def assign_layers(scene: Scene, includes_background: bool) -> FloatArray:
    """Map of the areas that never share a region: background, subject and each person's hair."""
    layers = (scene.subject > 0.5).astype(np.int32)
    if scene.has_subject and not includes_background:
        layers[layers == Kind.BACKGROUND] = EXCLUDED_LAYER
    for index, person in enumerate(scene.people):
        layers[person.hair_mask > 0.5] = Kind.HAIR + index
    layers[(scene.coverage < 0.5) | (scene.skin_mask > 0.5)] = EXCLUDED_LAYER
    return layers


def measure_region_colors(lab: FloatArray, labels: FloatArray) -> FloatArray:
    """Mean color of each label, weighted toward its lit side because shadows look muddy."""
    samples, sample_labels = lab.reshape(-1, 3), labels.ravel()
    weights = (samples[:, :1] + 10) ** 1.5
    sums = sum_by_label(sample_labels, np.hstack([samples * weights, weights]))
    colors: FloatArray = sums[:, :3] / (sums[:, 3:] + 1e-6)
    return colors


def flatten_hair_colors(lab: FloatArray, weights: FloatArray, hair_lab: FloatArray) -> FloatArray:
    """Compress the sheen of hair. A hat or a ribbon is far from the mean and keeps its color."""
    mean = np.average(lab, axis=0, weights=weights)
    is_large = weights[:, None] > MIN_HAT_SHARE * weights.sum()
    distance = np.hypot(
        0.8 * (lab - mean)[:, :1] * is_large, np.hypot(*(lab - mean).T[1:])[:, None]
    )
    flattened = mix_colors(mean, hair_lab, 0.6) + np.clip(lab - mean, -16, 16) * HAIR_CONTRAST
    flattened += (lab - flattened) * np.interp(distance, (24, 38), (0, 1))
    return cluster_colors(flattened, weights, HAIR_COLOR_COUNT)


def trace_regions(
    mask: FloatArray, color: FloatArray, kind: Kind, smoothing: float
) -> list[Region]:
    regions = []
    for contour in trace_contours(mask, MIN_REGION_AREA):
        area = measure_area(contour)
        points = smooth_path(contour, min(smoothing, 2 + area**0.5 / 14), is_closed=True)
        regions.append(Region(points, color.astype(np.float32), area, kind))
    return regions


def trace_color_areas(
    color_indices: FloatArray, colors: FloatArray, extent: FloatArray, kind: Kind, smoothing: float
) -> list[Region]:
    """Trace each color's area in extent. A blurred vote smooths boundaries without leaving gaps."""
    window = (2 * round(smoothing / 2) + 1,) * 2
    votes = [
        cv2.blur((color_indices == index).view(np.uint8) * 255, window)
        for index in range(len(colors))
    ]
    winning_vote = np.maximum(np.maximum.reduce(votes), 1)
    regions = []
    for vote, color in zip(votes, colors, strict=True):
        mask = grow_mask(((vote >= winning_vote) & extent).view(np.uint8), 1)
        regions += trace_regions(mask, color, kind, smoothing)
    return regions


def choose_region_colors(
    scene: Scene, lab: FloatArray, weights: FloatArray, layer: int, color_count: int
) -> FloatArray:
    """Replace the measured colors of one layer's regions by a few shared ones."""
    if layer >= Kind.HAIR:
        return flatten_hair_colors(lab, weights, scene.people[layer - Kind.HAIR].hair_lab)
    if layer == Kind.SUBJECT and scene.people:
        gains = np.array([PORTRAIT_LIGHTNESS_WEIGHT, 1, 1], np.float32)
        return cluster_colors(lab * gains, weights**0.5, color_count) / gains
    if layer == Kind.SUBJECT:
        lab = np.column_stack(
            [np.interp(lab[:, 0], *SUBJECT_LIGHTNESS_CURVE), lab[:, 1:] * SUBJECT_CHROMA_GAIN]
        )
    return cluster_colors(lab, weights**0.5, color_count)


def extract_layer_regions(
    scene: Scene, labels: FloatArray, extent: FloatArray, layer: int, abstraction: Abstraction
) -> list[Region]:
    is_sampled, kind = extent[::2, ::2], Kind(min(layer, Kind.HAIR))
    members, member_indices = np.unique(labels[::2, ::2][is_sampled], return_inverse=True)
    if len(members) == 0:
        return []
    lab = measure_region_colors(scene.smooth_lab[::2, ::2][is_sampled], member_indices)
    importance = (scene.importance + 0.5 * scene.focus)[::2, ::2][is_sampled]
    weights = np.bincount(member_indices, importance**4) + 1e-6
    lab = choose_region_colors(scene, lab, weights, layer, abstraction.color_count)
    palette, palette_indices = np.unique(lab, axis=0, return_inverse=True)
    lookup = np.full(labels.max() + 1, -1, np.int16)
    lookup[members] = palette_indices.ravel()
    pull = 0.15 if scene.people and kind is not Kind.BACKGROUND else 0.4
    colors = convert_to_rgb(stylize_colors(palette, pull=pull))
    reach = extent | (scene.skin_mask > 0.5)  # Regions run under the skin, which covers them.
    return trace_color_areas(lookup[labels], colors, reach, kind, abstraction.smoothing)


def compute_face_shape(person: Person, scene: Scene) -> FloatArray:
    """The face mask, slimmed inside the silhouette because an outlined flat face looks wider."""
    radius = max(round(person.size * FACE_INSET / 2), 1)
    near_silhouette = grow_mask(1 - scene.subject, 2 * radius) * scene.has_subject
    slimmed = np.maximum(grow_mask(person.face_mask, -radius), person.face_mask * near_silhouette)
    return blur_field(slimmed, radius)


def extract_skin_regions(person: Person, scene: Scene) -> list[Region]:
    """The neck, the chin's shadow on it and the face, each in one flat color."""
    face, smoothing = compute_face_shape(person, scene), min(7, person.size / 40)
    neck = np.maximum(
        grow_mask(person.neck_mask, 1), grow_mask(person.neck_mask, 6) * person.face_mask
    )
    chin_shadow = neck * shift_field(person.face_mask, 0, person.size * CHIN_SHADOW_DEPTH)
    return [
        *trace_regions(neck, shade_color(person.skin_color, 0.05), Kind.NECK, smoothing),
        *trace_regions(chin_shadow, shade_color(person.skin_color, 0.2), Kind.NECK, smoothing),
        *trace_regions(face, person.skin_color, Kind.FACE, smoothing),
    ]


def sort_regions(scene: Scene, regions: list[Region]) -> list[Region]:
    """Order by kind, then largest first. Background seen through the subject sorts with it."""
    silhouette = rasterize_mask(trace_contours(scene.subject))

    def get_order(region: Region) -> tuple[int, float]:
        is_enclosed = sample_field(silhouette, region.points[::8]).min() > 0.5
        return max(region.kind, Kind.SUBJECT if is_enclosed else Kind.BACKGROUND), -region.area

    return sorted(regions, key=get_order)


def extract_regions(
    scene: Scene, *, detail: float, includes_background: bool = True, roundness: float = 1.0
) -> list[Region]:
    """Regions in painting order. A lower detail gives fewer, and roundness smooths them."""
    abstraction = choose_abstraction(scene, detail, roundness)
    layers = assign_layers(scene, includes_background)
    importance = scene.importance + 0.5 * scene.focus + 0.1
    lightness_weight = PORTRAIT_LIGHTNESS_WEIGHT if scene.is_portrait else 1
    labels = segment_image(
        cv2.transform(scene.smooth_lab, np.diag([lightness_weight, 1.0, 1.0])),
        weights=importance * importance * importance,
        layers=layers,
        region_count=abstraction.region_count,
    )
    regions = [region for person in scene.people for region in extract_skin_regions(person, scene)]
    for layer in range(layers.max() + 1):
        regions += extract_layer_regions(scene, labels, layers == layer, layer, abstraction)
    return sort_regions(scene, regions)


def paint_regions(canvas: FloatArray, regions: list[Region]) -> None:
    """Fill regions over a shifted copy of them, which closes the gaps that smoothing opens."""
    shapes = [Shape(region.points, region.color) for region in regions]
    underpainting = [Shape(region.points + 4, region.color) for region in regions]
    paint_shapes(canvas, underpainting + shapes)


def rasterize_regions(regions: list[Region], values: list[float], fill: float = 0) -> FloatArray:
    """HALF_SIZE map that holds each region's value where it is visible, and fill elsewhere."""
    field = np.full(HALF_SIZE[::-1], fill, np.float32)
    paint_polygons(field, [region.points for region in regions], values)
    return field
