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


def measure_mark_density(drawing, mask=None):
    """The mean lightness gradient, at a scale above the paper's grain."""
    lightness = cv2.GaussianBlur(drawing.lab[..., 0], (0, 0), 1.2)
    gradient = np.hypot(*np.gradient(lightness))
    return gradient.mean() if mask is None else gradient[mask].mean()


def measure_likeness(drawing, mask):
    """The correlation under mask between the photo's lightness detail and the drawing's."""
    details = [
        (cv2.GaussianBlur(lightness, (0, 0), 1.5) - cv2.GaussianBlur(lightness, (0, 0), 12))[mask]
        for lightness in (drawing.scene.lab[..., 0], drawing.lab[..., 0])
    ]
    return np.corrcoef(details)[0, 1]
