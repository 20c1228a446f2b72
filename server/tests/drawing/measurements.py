"""Measurements of finished drawings."""

import cv2
import numpy as np
from PIL import Image

from drawing.catalog import STYLES
from drawing.fields import convert_to_lab
from drawing.options import Family

THUMBNAIL_SIZE = (110, 140)
VISIBLE_COLOR_DISTANCE = 10
FIRST_STYLES = [next(style for style in STYLES if style.family is family) for family in Family]


def get_style_id(style):
    return style.id


def create_thumbnail_lab(image):
    return convert_to_lab(np.asarray(image.resize(THUMBNAIL_SIZE, Image.Resampling.BOX)) / 255)


def measure_visible_change(first_image, second_image):
    """The fraction of a thumbnail whose color is plainly different."""
    difference = create_thumbnail_lab(first_image) - create_thumbnail_lab(second_image)
    return (np.linalg.norm(difference, axis=2) > VISIBLE_COLOR_DISTANCE).mean()


def measure_mark_density(drawing):
    """The mean lightness gradient, at a scale above the paper's grain."""
    return np.hypot(*np.gradient(cv2.GaussianBlur(drawing.lab[..., 0], (0, 0), 1.2))).mean()


def correlate_details(first_lightness, second_lightness, mask):
    details = [
        (cv2.GaussianBlur(lightness, (0, 0), 1) - cv2.GaussianBlur(lightness, (0, 0), 6))[mask]
        for lightness in (first_lightness, second_lightness)
    ]
    return np.corrcoef(details)[0, 1]


def measure_subject_detail(drawing):
    """How well the drawn clothes' small shapes correlate with the photographed ones."""
    return correlate_details(drawing.scene.lab[..., 0], drawing.lab[..., 0], drawing.clothes)


def measure_likeness(drawing):
    """How well the drawn face, aligned with the photographed one, correlates with it."""
    photo = convert_to_lab(drawing.analysis.rgb / 255)[..., 0]
    photo_mesh = drawing.analysis.faces[0].mesh
    affine, _ = cv2.estimateAffine2D(drawing.scene.people[0].mesh / 2, photo_mesh)
    aligned = cv2.warpAffine(drawing.lab[..., 0], affine, photo.shape[::-1])
    face = cv2.fillConvexPoly(np.zeros(photo.shape), cv2.convexHull(np.int32(photo_mesh)), 1)
    return correlate_details(photo, aligned, face > 0)
