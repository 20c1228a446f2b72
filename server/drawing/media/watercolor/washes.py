"""The first layer: one light wash per region, with bare paper between regions and on highlights."""

import cv2
import numpy as np
from scipy.ndimage import find_objects

from drawing.backgrounds import shows_surroundings
from drawing.fields import (
    HALF_SIZE,
    QUARTER_SIZE,
    FloatArray,
    Mask,
    Window,
    blend_fields,
    blur_field,
    blur_masked,
    find_window,
    resize_field,
    scale_channels,
    smoothstep,
)
from drawing.media.watercolor.marks import cover_with_marks
from drawing.media.watercolor.painting import Painting, compute_shape_distance
from drawing.media.watercolor.pigment import compute_gray, convert_to_density
from drawing.painting.backdrop import build_backdrop_areas
from drawing.painting.reference import Reference, label_regions
from drawing.segmentation import segment_image

WINDOW_MARGIN = 13
MIN_PIGMENT_DENSITY = 0.07
EDGE_MARK_RADIUS = 27
HEAD_GAP = -2.5
MERGING = 0.85


def compute_wash_border(painting: Painting) -> FloatArray:
    """Signed distance to the painted area, whose edge is made of the ends of brush marks."""
    reference, border = painting.reference, painting.reference.layout.border
    distance = reference.border
    if border.irregularity < 0.1 or not shows_surroundings(reference.scene, reference.config):
        return distance
    band = (distance > 30) & (distance < 80)
    marks = cover_with_marks(band, reference.flow, EDGE_MARK_RADIUS, painting.rng)
    shape = (marks & (distance > -0.4 * border.margin)) | (distance > 12)
    return compute_shape_distance(blur_field(shape.astype(np.float32), 5) > 0.5)


def segment_washes(reference: Reference, wash_count: int) -> FloatArray:
    """HALF_SIZE labels from 1. No region crosses the silhouette."""
    if reference.layout.is_flat:
        return label_regions(reference.regions)
    importance = resize_field(reference.importance, QUARTER_SIZE) + 0.4
    labels = segment_image(
        resize_field(reference.abstract_lab, QUARTER_SIZE),
        weights=importance * importance,
        layers=(resize_field(reference.scene.subject, QUARTER_SIZE) > 0.5).astype(np.int32),
        region_count=int(wash_count * 2 ** (2.4 * (reference.config.detail - 0.5))),
    )
    enlarged = cv2.resize(labels.astype(np.uint16), HALF_SIZE, interpolation=cv2.INTER_NEAREST)
    return enlarged.astype(np.int32) + 1


def find_highlights(reference: Reference, threshold: float) -> Mask:
    lightness = np.ascontiguousarray(reference.abstract_lab[..., 0])
    excess = (blur_field(lightness, 1) - blur_field(lightness, 5)) * smoothstep(35, 70, lightness)
    is_highlight: Mask = excess * (1 - np.maximum(reference.protected, reference.head)) > threshold
    return is_highlight


def mix_pigment(target: FloatArray, mask: Mask, has_glazes: bool) -> FloatArray:
    """A smooth density for the wash over mask: its lighter tones when glazes will follow."""
    height, width = mask.shape
    step = 2 if min(height, width) < 80 else 4
    density = np.ascontiguousarray(target[::step, ::step])
    weight = cv2.erode(mask.view(np.uint8), np.ones((3, 3), np.uint8))[::step, ::step] * np.float32(
        10
    )
    weight += np.float32(0.05) * mask[::step, ::step]
    if has_glazes:
        gray = compute_gray(density)
        weight *= 10 * np.exp(
            -3 * gray / float((gray * weight).sum() / (weight.sum() + 1e-6) + 0.05)
        )
    pigment = blur_masked(density, weight, 11 / step)
    if has_glazes:
        pigment = scale_channels(pigment, 0.9 / (1 + 0.28 * compute_gray(pigment)))
    return resize_field(pigment, (width, height))


def grow_window(window: Window) -> Window:
    rows, columns = (
        slice(max(axis.start - WINDOW_MARGIN, 0), min(axis.stop + WINDOW_MARGIN, limit))
        for axis, limit in zip(window, HALF_SIZE[::-1], strict=True)
    )
    return rows, columns


def compute_gaps(reference: Reference, gap: float) -> FloatArray:
    """Inset of the washes. They overlap around a head, where bare paper would look like cracks."""
    head = np.maximum(reference.protected, reference.scene.hair_mask)
    closeness = smoothstep(0, 0.3, blur_field(head, 4))
    gaps: FloatArray = gap + (HEAD_GAP - gap) * closeness
    return gaps


def paint_region_washes(painting: Painting, border: FloatArray) -> None:
    reference, technique, rng = painting.reference, painting.technique, painting.rng
    labels = segment_washes(reference, technique.wash_count)
    labels[(reference.head > 0.5) | (border < -8)] = 0
    limit = border
    if not reference.layout.is_flat:
        highlights = find_highlights(reference, technique.highlight_threshold)
        limit = np.minimum(border, -compute_shape_distance(highlights))
    gaps, brush = compute_gaps(reference, technique.gap), technique.brush._replace(merging=MERGING)
    for label, bounds in enumerate(find_objects(labels), 1):
        if bounds is None:
            continue
        window = grow_window(bounds)
        mask = cv2.GaussianBlur((labels[window] == label).view(np.uint8) * 255, (7, 7), 1.8) > 127
        target = painting.target[window]
        if max(cv2.mean(target, mask.view(np.uint8))) < MIN_PIGMENT_DENSITY:
            continue
        distance = compute_shape_distance(mask) + 1 - gaps[window] - rng.normal(0, 0.8)
        pigment = mix_pigment(target, mask, bool(technique.glaze_thresholds))
        painting.add_wash(np.minimum(distance, limit[window]), pigment, window, brush)


def lighten_skin(density: FloatArray, bare_skin: FloatArray) -> FloatArray:
    """The skin's lightest tone. Removing gray, unlike thinning, keeps dark skin from ashiness."""
    even = blur_masked(density, bare_skin, 3)
    gray = compute_gray(even)
    light_tone = 0.74 * blur_field(cv2.erode(gray, np.ones((21, 21), np.uint8)), 16)
    thinned = scale_channels(even, np.minimum(light_tone / (gray + 1e-3), 1))
    without_gray = even - np.maximum(gray - light_tone, 0)[..., None]
    # On dark skin a glaze's edge looks like a patch, so most shading goes into the wet wash.
    wet_shading = 0.5 * smoothstep(0.45, 0.8, light_tone)
    return np.clip(blend_fields(0.5 * (thinned + without_gray), even, wet_shading), 0, density)


def mix_head_pigment(painting: Painting, window: Window) -> FloatArray:
    """Skin at its light tone and hair with its sheen softened, or both as they are when flat."""
    reference, target = painting.reference, painting.target[window]
    skin, hair = reference.skin[window], reference.scene.hair_mask[window]
    skin_pigment, hair_pigment = blur_masked(target, skin, 1), blur_masked(target, hair, 5)
    if painting.technique.glaze_thresholds:
        lightened = lighten_skin(skin_pigment, reference.bare_skin[window])
        skin_pigment = blend_fields(lightened, skin_pigment, reference.drawn_skin[window])
        hair_pigment *= 0.6
    return blend_fields(
        hair_pigment, skin_pigment, smoothstep(0.3, 0.7, (skin + 1e-3) / (skin + hair + 2e-3))
    )


def paint_head_wash(painting: Painting, border: FloatArray) -> None:
    """Skin and hair are one wash, because a seam across a head looks like a scar."""
    reference = painting.reference
    is_head = reference.head > 0.4
    if not is_head.any():
        return
    window = find_window(is_head, WINDOW_MARGIN)
    distance = np.minimum(compute_shape_distance(is_head[window]), border[window])
    brush = painting.technique.brush
    brush = brush._replace(
        wobble=1.5,
        wetness=min(brush.wetness, 0.4),
        turbulence=min(brush.turbulence, 0.26),
        merging=MERGING,
    )
    painting.add_wash(distance, mix_head_pigment(painting, window), window, brush)


def paint_backdrop(painting: Painting) -> None:
    brush = painting.technique.brush
    for area in build_backdrop_areas(painting.reference):
        pigment = np.full((*area.mask.shape, 3), convert_to_density(area.color))
        painting.add_wash(compute_shape_distance(area.mask), pigment, brush=brush)


def paint_subject_wash(painting: Painting, border: FloatArray) -> None:
    """A pale wash that holds the subject's form together under separate dabs."""
    reference = painting.reference
    strength = 0.3 * smoothstep(0.3, 0.6, reference.importance) + 0.55 * reference.protected
    pigment = scale_channels(blur_field(painting.target, 1.5), strength)
    painting.add_wash(np.minimum(border, 30 * (0.5 - reference.head)), pigment)
