"""Small dark and light details that abstraction removes and a painter adds last."""

import cv2
import numpy as np

from drawing.fields import FULL_SIZE, FloatArray, blur_field, resize_field, smoothstep
from drawing.flow import smooth_along_flow
from drawing.painting.reference import Reference


def find_dark_details(reference: Reference) -> FloatArray:
    """FULL_SIZE strength of dark ridges and spots: flow-based DoG (Kang, Lee and Chui 2007)."""
    scene = reference.scene
    lightness = np.ascontiguousarray(reference.lab[..., 0])
    face_size = scene.people[0].size if scene.people else 420
    sigma = float(np.clip(face_size / 400, 0.6, 1.3))
    surround = blur_field(lightness, 3 * sigma)
    contrast = (surround - blur_field(lightness, sigma)) / (surround + 25)
    contrast = smooth_along_flow(contrast, reference.flow, 2.2)
    subject_weight = (0.45 if scene.people else 0.75) * (0.5 + reference.config.detail)
    weight = (
        subject_weight
        * smoothstep(0.2, 0.6, reference.importance)
        * (1 - np.maximum(reference.skin, 0.5 * reference.protected))
    )
    if reference.layout.is_flat:
        weight *= 0.55
    weight = np.maximum(np.maximum(weight, 0.8 * scene.focus), 1.15 * reference.features)
    weight *= smoothstep(0, 24, reference.border) * (1 - blur_field(reference.drawn_skin, 2))
    return smoothstep(0.025, 0.13, resize_field(contrast * weight, FULL_SIZE))


def find_light_details(reference: Reference) -> FloatArray:
    """FULL_SIZE strength of thin bright details on a dark ground: lamps, signs, whiskers."""
    lightness = np.ascontiguousarray(reference.lab[..., 0])
    surround = blur_field(lightness, 4)
    excess = blur_field(lightness - surround, 0.8) * smoothstep(75, 45, surround)
    weight = smoothstep(0.15, 0.4, reference.importance) * smoothstep(0, 24, reference.border)
    if reference.scene.people:
        weight *= reference.scene.focus
    elif reference.scene.has_subject:
        weight *= reference.scene.subject
    strength = cv2.dilate(
        smoothstep(9, 21, excess) * weight,
        np.ones((3, 3) if reference.layout.is_flat else (2, 2), np.uint8),
    )
    return resize_field(strength, FULL_SIZE)
