"""Light and shade: cel shadows for flat color, and the tone that a single ink has to reach."""

import numpy as np

from drawing import face_mesh
from drawing.color_reduction import measure_luma, mix_colors, shade_color
from drawing.fields import FloatArray, blur_field, blur_masked, sample_field
from drawing.geometry import compute_hull, measure_area, smooth_path
from drawing.options import FaceTreatment
from drawing.raster import grow_mask, paint_polygons, rasterize_mask, trace_contours
from drawing.regions import Region, rasterize_regions
from drawing.scene import Person, Scene

# Lab lightness by which a spot must differ from its surroundings at a detail of 0.5.
SHADOW_CONTRAST, HIGHLIGHT_CONTRAST = 6.5, 13.0
MIN_CEL_AREA, MAX_CEL_AREA = 70, 9000
# Features are drawn in solid ink, so even the deepest shadow on skin stays below 1.
MAX_SKIN_DARKNESS = 0.86
# Lab lightness of the cheeks, and their darkness. Light skin is left almost as bare paper.
SKIN_DARKNESS_CURVE = (22, 45, 60, 72, 85), (0.81, 0.63, 0.38, 0.12, 0.03)
# The darkness of the cheeks, and the fraction of ink that is withheld from the highlights.
HIGHLIGHT_CURVE = (0.4, 0.75), (0, 0.4)
# Blur, as a fraction of the face's height, and strength of the photo's shading on skin.
SKIN_MODELING = {
    FaceTreatment.LIKENESS: (0.006, 0.72),
    FaceTreatment.ILLUSTRATED: (0.014, 0.5),
    FaceTreatment.PICTURE_BOOK: (0.04, 0.2),
}


def build_highlight_mask(person: Person) -> FloatArray:
    """The nose, lower lip and eyelids, whose ink lines need a lighter ground on dark skin."""
    mesh, radius = person.mesh, max(0.012 * person.size, 1)
    lower_lip = compute_hull(mesh[face_mesh.INNER_LOWER_LIP + face_mesh.OUTER_LIPS[11:]])
    nose = compute_hull(mesh[[*face_mesh.NOSE_RIDGE, face_mesh.NOSE_BRIDGE]])
    lids = [compute_hull(mesh[indices]) for indices in face_mesh.UPPER_LIDS]
    mask = grow_mask(rasterize_mask([nose, *lids]), round(radius))
    return np.maximum(0.7 * blur_field(mask, radius), blur_field(rasterize_mask([lower_lip]), 1))


def model_skin(person: Person, scene: Scene, treatment: FaceTreatment) -> FloatArray:
    """Darkness of the person's skin: its depth of tone, with the photo's light and shade."""
    sigma, gain = SKIN_MODELING[treatment]
    skin = np.maximum(person.face_mask, person.neck_mask)
    lightness = blur_masked(scene.lab[..., 0], skin, max(sigma * person.size, 0.8))
    shade = (person.skin_lab[0] - lightness) / (person.skin_lab[0] + 14)
    level = np.interp(person.skin_lab[0], *SKIN_DARKNESS_CURVE)
    darkness = np.clip(level + gain * np.clip(shade, -0.32, 0.4), 0, MAX_SKIN_DARKNESS)
    if person.is_mesh_reliable:
        darkness *= 1 - np.interp(level, *HIGHLIGHT_CURVE) * build_highlight_mask(person)
    return np.asarray(darkness, np.float32)


def measure_darkness(scene: Scene, regions: list[Region]) -> FloatArray:
    """From 0 to 1: the regions' tones with the photo's local contrast, paler off the subject."""
    lumas = [float(measure_luma(region.color)) for region in regions]
    measured = blur_field(scene.smooth_lab[..., 0], 1.2) / 100
    lightness = 0.55 * rasterize_regions(regions, lumas, fill=1) + 0.45 * measured
    lightness += 0.8 * (measured - blur_field(measured, 14))
    darkness: FloatArray = np.clip(1.1 - 1.18 * lightness, 0, 1)
    return darkness * (0.5 + 0.5 * scene.subject) if scene.has_subject else darkness


def paint_cel_shading(
    image: FloatArray, scene: Scene, allowed: FloatArray, mark_scale: float
) -> None:
    """Small shadows and highlights, which separate folds, fingers or petals of one flat color."""
    lightness = scene.smooth_lab[..., 0]
    contrast = (blur_field(lightness, 1.7 * mark_scale) - blur_field(lightness, 9)) * allowed
    contrast *= 1 - grow_mask(np.maximum(scene.skin_mask, scene.hair_mask), 3)
    for threshold in (-SHADOW_CONTRAST * mark_scale**1.5, HIGHLIGHT_CONTRAST * mark_scale**3):
        spots = [
            smooth_path(contour, 3.6 * mark_scale, is_closed=True)
            for contour in trace_contours(contrast / threshold > 1, MIN_CEL_AREA)
            if measure_area(contour) < MAX_CEL_AREA
        ]
        below = sample_field(image, np.reshape([spot.mean(0) for spot in spots], (-1, 2)))
        colors = shade_color(below, 0.45) if threshold < 0 else mix_colors(below, 1, 0.4)
        paint_polygons(image, spots, colors, 0.5)
