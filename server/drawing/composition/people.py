"""Builds the Person of each face from its masks and the scene's colors."""

import cv2
import numpy as np

from drawing.analysis.result import Beard, Face
from drawing.composition.head import HeadMasks, HeadSegmenter
from drawing.composition.materials import QUARTER_SIZE, compute_material_features
from drawing.face_mesh import CHEEKS, CHIN, FOREHEAD, FULL_BEARD, GOATEE, LIP_SAMPLES, MOUSTACHE
from drawing.fields import FloatArray, convert_to_rgb, resize_field, sample_field
from drawing.geometry import build_ellipse
from drawing.raster import rasterize_mask
from drawing.scene import Person

HEAD_RADII = (0.68, 0.85)  # In widths and heights of the mesh.
BEARD_OUTLINES = {Beard.NONE: [], Beard.GOATEE: [MOUSTACHE, GOATEE], Beard.FULL: [FULL_BEARD]}
CHEEK_SAMPLE_WEIGHTS = np.random.default_rng(0).dirichlet(np.full(len(CHEEKS), 0.25), 400)

SKIN_HUE_LIMITS = (0.82, 1.04)  # Radians.
# Healthy chroma by lightness.
SKIN_LIGHTNESSES = (15, 32, 55, 80, 92)
SKIN_CHROMAS = (14, 22, 32, 27, 17)
MAX_SKIN_LIGHTNESS = 90
GRAYSCALE_CHROMA_RANGE = (1.5, 5)
LIPSTICK_REDNESS_RANGE = (3, 16)
MIN_HAIR_PIXEL_COUNT = 10
MAX_SHAVED_HAIR_AREA = 0.3  # In squared face heights.


def segment_heads(faces: list[Face], lab: FloatArray, body: FloatArray) -> list[HeadMasks]:
    """body is the area that belongs to people. A face outside it gets an ellipse for a head."""
    if not faces:
        return []
    missing_heads = [
        build_ellipse(face.mesh.mean(0), *(np.ptp(face.mesh, axis=0) * HEAD_RADII))
        for face in faces
        if sample_field(body, face.mesh).mean() < 0.5
    ]
    body = resize_field(np.maximum(body, rasterize_mask(missing_heads)), QUARTER_SIZE) > 0.5
    features = compute_material_features(lab)
    return [
        HeadSegmenter(
            face.mesh, [other.mesh for other in faces if other is not face], features, body
        ).segment()
        for face in faces
    ]


def sample_cheeks(mesh: FloatArray) -> FloatArray:
    """Return points spread over the cheeks and nose."""
    return np.asarray(CHEEK_SAMPLE_WEIGHTS @ mesh[CHEEKS])


def measure_cheek_color(lab: FloatArray, mesh: FloatArray) -> FloatArray:
    """Median color of the cheeks and nose in a card-wide Lab image of any resolution."""
    return np.asarray(np.median(sample_field(lab, sample_cheeks(mesh)), axis=0))


def correct_skin_color(skin_lab: FloatArray) -> FloatArray:
    """Remove the color cast of the light. Lightness is kept, and gray skin stays gray."""
    lightness = min(skin_lab[0], MAX_SKIN_LIGHTNESS)
    hue = np.clip(np.arctan2(skin_lab[2], skin_lab[1]), *SKIN_HUE_LIMITS)
    measured_chroma = np.hypot(skin_lab[1], skin_lab[2])
    healthy_chroma = np.interp(lightness, SKIN_LIGHTNESSES, SKIN_CHROMAS)
    chroma = np.clip(measured_chroma, 0.8 * healthy_chroma, 1.1 * healthy_chroma)
    chroma *= np.interp(measured_chroma, GRAYSCALE_CHROMA_RANGE, (0, 1))
    return np.array([lightness, chroma * np.cos(hue), chroma * np.sin(hue)], np.float32)


def measure_hair_color(
    lab: FloatArray, hair_mask: FloatArray, skin_lab: FloatArray, size: float
) -> FloatArray:
    pixels = lab[::2, ::2][hair_mask[::2, ::2] > 0.5]
    shaved_color = skin_lab * np.array([0.74, 0.8, 0.8], np.float32)
    if len(pixels) < MIN_HAIR_PIXEL_COUNT:
        return np.asarray(shaved_color)
    # The lighter the hair appears, the more of it is sheen, so the darker the third that is used.
    start = int(len(pixels) * np.interp(np.median(pixels[:, 0]), [25, 55], [0.35, 0.1]))
    color = pixels[np.argsort(pixels[:, 0])[start : start + len(pixels) // 3]].mean(0)
    is_sparse = 4 * cv2.sumElems(hair_mask)[0] < MAX_SHAVED_HAIR_AREA * size**2
    shows_scalp = color[0] > 0.62 * skin_lab[0] and color[1] > 0.45 * skin_lab[1]
    return np.asarray(shaved_color if is_sparse and shows_scalp else color)


def describe_person(face: Face, masks: HeadMasks, lab: FloatArray) -> Person:
    mesh = face.mesh
    size = float(np.linalg.norm(mesh[FOREHEAD] - mesh[CHIN]))
    skin_lab = measure_cheek_color(lab, mesh)
    lip_redness = np.median(sample_field(lab, mesh[LIP_SAMPLES])[:, 1]) - skin_lab[1]
    return Person(
        mesh=mesh,
        size=size,
        is_mesh_reliable=face.is_mesh_reliable,
        skin_lab=skin_lab,
        skin_color=convert_to_rgb(correct_skin_color(skin_lab)),
        hair_lab=measure_hair_color(lab, masks.hair, skin_lab, size),
        face_mask=masks.face,
        neck_mask=masks.neck,
        hair_mask=masks.hair,
        beard_outlines=[mesh[indices] for indices in BEARD_OUTLINES[face.beard]],
        lip_redness=float(np.interp(lip_redness, LIPSTICK_REDNESS_RANGE, (0, 1))),
        eyewear=face.eyewear,
    )
