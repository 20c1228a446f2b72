"""Completes hair that the photo's top edge cuts, which would leave a cut-out with a flat head."""

from dataclasses import replace

import cv2
import numpy as np

from drawing.fields import FloatArray
from drawing.geometry import build_ellipse
from drawing.raster import rasterize_mask
from drawing.scene import Person, Scene, merge_masks

# The cut is measured this many rows below the photo's edge, where the masks are complete.
PROBE_DEPTH = 4
MIN_CUT_WIDTH = 0.25  # In face heights.
DOME_ASPECT_RATIO = 0.2
TOP_MARGIN = 56


def build_dome(person: Person, row: int) -> FloatArray:
    """Mask of half an ellipse on the hair that reaches row; empty if little hair does."""
    columns = np.flatnonzero(person.hair_mask[row] > 0.5)
    if 2 * len(columns) < MIN_CUT_WIDTH * person.size:
        return rasterize_mask([])
    half_width = float(columns[-1] - columns[0])
    height = min(2 * half_width * DOME_ASPECT_RATIO, 2 * row - TOP_MARGIN)
    center = columns[0] + columns[-1], 2 * row
    dome = rasterize_mask([build_ellipse(center, half_width, height, exponent=1.7)])
    dome[row + 1 :] = 0
    return dome


def restore_crowns(scene: Scene) -> Scene:
    """Return scene with a dome on each cut head, textured by a mirror image of the hair below."""
    row = int(scene.coverage.max(1).argmax()) + PROBE_DEPTH
    if not scene.is_portrait or 2 * row <= TOP_MARGIN:
        return scene
    domes = [build_dome(person, row) for person in scene.people]
    added = merge_masks(domes)
    if not added.any():
        return scene
    lab, importance = (
        cv2.copyMakeBorder(field[row:], row, 0, 0, 0, cv2.BORDER_REFLECT)
        for field in (scene.lab, scene.importance)
    )
    people = []
    for person, dome in zip(scene.people, domes, strict=True):
        lab[dome > 0] = 0.3 * lab[dome > 0] + 0.7 * person.hair_lab
        people.append(replace(person, hair_mask=np.maximum(person.hair_mask, dome)))
    # The margin keeps the dome's outline from counting as an edge of the photo.
    margin = cv2.dilate(added, np.ones((15, 15), np.uint8))
    subject, coverage = np.maximum(scene.subject, added), np.maximum(scene.coverage, margin)
    return replace(
        scene, lab=lab, importance=importance, subject=subject, coverage=coverage, people=people
    )
