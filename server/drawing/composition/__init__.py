"""Turns an analyzed photo into the Scene that every medium draws from."""

import cv2
import numpy as np

from drawing.analysis import PhotoAnalysis
from drawing.composition.content import find_companion
from drawing.composition.crop import choose_crop
from drawing.composition.importance import compute_focus, compute_importance, rasterize_face_boxes
from drawing.composition.layers import Layers, build_layers
from drawing.composition.people import describe_person, measure_cheek_color, segment_heads
from drawing.composition.tone import (
    apply_gains,
    map_tones,
    measure_gains,
    restore_skin,
    sharpen_lightness,
)
from drawing.config import StyleConfig
from drawing.fields import (
    FULL_SIZE,
    HALF_SIZE,
    FloatArray,
    blur_field,
    resize_field,
    smoothstep,
)
from drawing.grading import choose_accent_colors, grade_scene
from drawing.scene import Framing, Scene, merge_masks

SNAP_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (11, 11))
THIN_PART_KERNEL = np.ones((15, 15), np.uint8)
# Range of Lab a over which a pixel of a person changes from neutral to possibly skin.
WARM_RANGE = (1.5, 5)
NEUTRAL_RETENTION = 0.35
UNCERTAIN_BODY_WEIGHT = 0.6  # Without a certain face, the people matte may have found a pet.


def compose_scene(analysis: PhotoAnalysis, config: StyleConfig, framing: Framing) -> Scene:
    companion = find_companion(analysis)
    crop = choose_crop(analysis, framing, companion, config.face_emphasis)
    layers = build_layers(analysis, companion, crop, config.head_scale)
    rgb = resize_field(layers.rgb, HALF_SIZE)
    scene_gains, skin_gains = measure_gains(analysis.rgb)
    exposed = apply_gains(rgb, scene_gains)

    has_subject = bool((layers.subject * layers.coverage > 0.5).any())
    subject = snap_matte(layers.subject, rgb) * layers.coverage if has_subject else layers.subject
    bodies = subject if has_subject and layers.faces else layers.people_matte * layers.coverage
    if not layers.faces:
        bodies = UNCERTAIN_BODY_WEIGHT * bodies
    heads = segment_heads(layers.faces, exposed, bodies)
    faces = merge_masks([head.face for head in heads])
    subject = np.maximum(subject, faces) if has_subject else subject
    uncertain_faces = rasterize_face_boxes(layers.uncertain_face_boxes) * layers.coverage

    lab = map_tones(exposed, subject, bodies)
    protected = merge_masks([])
    if layers.faces or layers.uncertain_face_boxes:
        source = apply_gains(rgb, skin_gains)
        skin = find_possible_skin(source, bodies, faces)
        cheeks = [measure_cheek_color(source, face.mesh)[0] for face in layers.faces]
        retention = np.maximum(skin, NEUTRAL_RETENTION * bodies)
        lab = restore_skin(lab, source, retention, min(cheeks, default=100))
        lab = sharpen_lightness(lab, config.face_emphasis * faces) if config.face_emphasis else lab
        hair = merge_masks([head.hair for head in heads])
        protected = merge_masks([select_skin_hues(lab) * skin, faces, blur_field(hair, 2)])
    lab = grade_scene(lab, config, subject, protected)

    focus = find_focus(exposed, layers, subject, uncertain_faces)
    return Scene(
        lab=lab,
        fine_lightness=extract_fine_lightness(layers.rgb),
        subject=subject,
        coverage=layers.coverage,
        importance=compute_importance(subject, focus, np.maximum(faces, 0.8 * uncertain_faces)),
        focus=focus,
        people=[describe_person(*pair, lab) for pair in zip(layers.faces, heads, strict=True)],
        has_subject=has_subject,
        accent_colors=choose_accent_colors(config),
    )


def snap_matte(matte: FloatArray, rgb: FloatArray) -> FloatArray:
    """Move the outline inward to the strongest color edge nearby, by watershed (Meyer 1992)."""
    inside = (matte > 0.5).astype(np.uint8)
    core = cv2.erode(inside, SNAP_KERNEL)
    thin_parts = inside > cv2.dilate(core, THIN_PART_KERNEL)
    markers = (2 * np.logical_or(core, thin_parts) + (inside == 0)).astype(np.int32)
    labels = cv2.watershed(cv2.GaussianBlur(rgb, (3, 3), 0), markers)
    # Watershed marks the image's outermost pixels as boundary.
    snapped = np.pad(labels[1:-1, 1:-1] == 2, 1, mode="edge")
    return smoothstep(0.42, 0.62, blur_field(snapped.astype(np.float32), 2.2))


def find_possible_skin(lab: FloatArray, bodies: FloatArray, faces: FloatArray) -> FloatArray:
    """Faces and the warm parts of people. Tone mapping skips this area; nothing repaints it."""
    is_warm = blur_field(smoothstep(*WARM_RANGE, lab[..., 1]), 4)
    return np.asarray(np.maximum(bodies * is_warm, smoothstep(0, 0.6, blur_field(faces, 4))))


def select_skin_hues(lab: FloatArray) -> FloatArray:
    """0 on red, pink and purple, so that color settings apply to clothes of those colors."""
    green_red, blue_yellow = lab[..., 1], lab[..., 2]
    is_yellow_enough = smoothstep(-6, 0, blue_yellow - 0.6 * green_red)
    return np.asarray(is_yellow_enough * smoothstep(42, 32, green_red))


def find_focus(
    lab: FloatArray, layers: Layers, subject: FloatArray, uncertain_faces: FloatArray
) -> FloatArray:
    """Faces that get no features from a mesh are included, so that none is left blank."""
    focus = compute_focus(lab, subject * layers.companion if layers.faces else subject)
    return np.asarray(np.maximum(focus, 0.6 * uncertain_faces) if layers.faces else focus)


def extract_fine_lightness(rgb: FloatArray) -> FloatArray:
    gray = cv2.cvtColor(rgb, cv2.COLOR_RGB2GRAY)
    coarse = resize_field(resize_field(gray, HALF_SIZE), FULL_SIZE)
    return cv2.addWeighted(gray, 100 / 255, coarse, -100 / 255, 0, dtype=cv2.CV_32F)
