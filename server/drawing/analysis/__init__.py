"""Finds the subject and the faces of a photo. The result does not depend on the style."""

import numpy as np

from drawing.analysis.faces import find_faces
from drawing.analysis.mattes import predict_people_matte, predict_subject_matte, select_subject
from drawing.analysis.result import PhotoAnalysis
from drawing.fields import FloatArray
from drawing.resampling import limit_long_side

__all__ = ["PhotoAnalysis", "analyze_photo"]

ANALYSIS_LONG_SIDE = 640
CROWD_FACE_COUNT = 13  # A crowd has no outline that separates it from its surroundings.


def analyze_photo(rgb: FloatArray) -> PhotoAnalysis:
    """rgb is a uint8 image of any size."""
    small = limit_long_side(rgb, ANALYSIS_LONG_SIDE)
    faces, uncertain_face_boxes = find_faces(rgb, small)
    matte = predict_subject_matte(small)
    may_show_people = faces or uncertain_face_boxes
    people_matte = predict_people_matte(small) if may_show_people else np.zeros_like(matte)
    scale = small.shape[1] / rgb.shape[1]
    subject_matte = select_subject(matte, people_matte, [face.mesh * scale for face in faces])
    if len(faces) + len(uncertain_face_boxes) >= CROWD_FACE_COUNT:
        subject_matte = np.zeros_like(matte)
    return PhotoAnalysis(rgb, subject_matte, people_matte, faces, uncertain_face_boxes)
