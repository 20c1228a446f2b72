"""Separates the subject from its surroundings."""

from itertools import compress

import cv2
import numpy as np

from drawing.face_mesh import NOSE_TIP
from drawing.fields import FloatArray
from drawing.networks import run_network
from drawing.resampling import shrink_image

SUBJECT_INPUT_SIZE = (320, 320)
PEOPLE_INPUT_SIZE = (256, 256)
MIN_CONFIDENCE = 0.55
MIN_AREA_FRACTION = 0.02
MAX_AREA_FRACTION = 0.95
# Fractions of the largest component's area.
MIN_COMPONENT_AREA = 0.04
MIN_HOLE_AREA = 0.015
# A face below this fraction of the largest one's height belongs to a bystander.
MIN_PRINCIPAL_FACE_RATIO = 0.5


def predict_subject_matte(rgb: FloatArray) -> FloatArray:
    (matte,) = run_network("subject_matte", shrink_image(rgb, SUBJECT_INPUT_SIZE))
    return cv2.resize(np.asarray(matte[0]), (rgb.shape[1], rgb.shape[0]))


def predict_people_matte(rgb: FloatArray) -> FloatArray:
    (matte,) = run_network("selfie_segmentation", shrink_image(rgb, PEOPLE_INPUT_SIZE))
    return cv2.resize(matte, (rgb.shape[1], rgb.shape[0]))


def select_subject(
    matte: FloatArray, people_matte: FloatArray, meshes: list[FloatArray]
) -> FloatArray:
    """Return the subject as 0 or 1, or all zero when cutting it out could lose part of it.

    meshes are in the pixels of matte, largest first.
    """
    combined = np.maximum(matte, people_matte) if meshes else matte
    subject = combined > 0.5
    is_usable = covers_faces(subject, meshes) if meshes else is_confident(combined)
    if not is_usable or not MIN_AREA_FRACTION <= subject.mean() <= MAX_AREA_FRACTION:
        return np.zeros_like(matte)
    return remove_specks(subject)


def is_confident(matte: FloatArray) -> bool:
    return bool((matte > 0.9).sum() >= MIN_CONFIDENCE * ((matte > 0.1).sum() + 1))


def covers_faces(subject: FloatArray, meshes: list[FloatArray]) -> bool:
    """Return whether subject includes the nose of every face except those of bystanders."""
    min_height = MIN_PRINCIPAL_FACE_RATIO * np.ptp(meshes[0][:, 1])
    noses = np.array([mesh[NOSE_TIP] for mesh in meshes if np.ptp(mesh[:, 1]) >= min_height])
    rows, columns = noses[:, ::-1].astype(int).clip(0, np.array(subject.shape) - 1).T
    return bool(subject[rows, columns].all())


def remove_specks(subject: FloatArray) -> FloatArray:
    """Drop small components and fill small holes."""
    contours, hierarchy = cv2.findContours(
        subject.astype(np.uint8), cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE
    )
    areas = np.array([cv2.contourArea(contour) for contour in contours])
    is_hole = hierarchy[0, :, 3] >= 0
    is_kept = areas >= np.where(is_hole, MIN_HOLE_AREA, MIN_COMPONENT_AREA) * areas.max()
    kept = list(compress(contours, is_kept))
    return cv2.fillPoly(np.zeros(subject.shape, np.float32), kept, (1,))
