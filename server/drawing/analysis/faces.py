"""Detects faces with YuNet (Wu et al. 2023) and fits a Face Mesh to each."""

from dataclasses import dataclass

import cv2
import numpy as np

from drawing.analysis.accessories import detect_accessories
from drawing.analysis.result import Face
from drawing.face_mesh import OUTER_EYE_CORNERS
from drawing.fields import FloatArray
from drawing.networks import MODEL_DIRECTORY, run_network
from drawing.resampling import limit_long_side

CANDIDATE_SCORE = 0.7
# Dogs reach MIN_SCORE. A detection is human only if it also passes one of the two limits after it.
MIN_SCORE = 0.85
HUMAN_SCORE = 0.9
HUMAN_PRESENCE_LOGIT = 10
OVERLAP_THRESHOLD = 0.3
MIN_DETECTOR_SIDE = 32
FINE_LONG_SIDE = 1280
SMALL_FACE_PIXELS = 36  # In the coarse pass. Such a face suggests that smaller ones were missed.
# Fractions of the photo's short side.
MIN_LARGEST_FACE_HEIGHT = 0.05
MIN_FACE_HEIGHT = 0.03
MAX_FACE_COUNT = 12

MESH_INPUT_SIDE = 192
MESH_CROP_MARGIN = 1.5
MESH_PASS_COUNT = 3
# Mean movement between two passes, as a fraction of the face's size.
MAX_MESH_DRIFT = 0.035
CONVERGED_MESH_DRIFT = 0.012
MIN_WHITE_LEVEL = 60


@dataclass(frozen=True)
class Detection:
    box: FloatArray  # Top left and bottom right corners.
    eyes: FloatArray
    score: float

    @property
    def height(self) -> float:
        return float(np.ptp(self.box[:, 1]))


@dataclass(frozen=True)
class MeshFit:
    mesh: FloatArray
    presence_logit: float
    is_stable: bool


def find_faces(rgb: FloatArray, small_rgb: FloatArray) -> tuple[list[Face], list[FloatArray]]:
    """Return the human faces, largest first, and the boxes of the other detections."""
    short_side = min(rgb.shape[:2])
    detections = [
        detection
        for detection in detect_faces(rgb, small_rgb)
        if detection.height >= MIN_FACE_HEIGHT * short_side
    ]
    if not detections or detections[0].height < MIN_LARGEST_FACE_HEIGHT * short_side:
        return [], []
    faces: list[Face] = []
    uncertain_boxes = []
    for detection in detections:
        is_candidate = detection.score >= MIN_SCORE and len(faces) < MAX_FACE_COUNT
        fit = fit_mesh(rgb, detection) if is_candidate else None
        if fit and is_human(detection.score, fit.presence_logit):
            faces.append(describe_face(rgb, fit))
        else:
            uncertain_boxes.append(detection.box)
    return faces, uncertain_boxes


def is_human(score: float, presence_logit: float) -> bool:
    return score >= HUMAN_SCORE or (score >= MIN_SCORE and presence_logit >= HUMAN_PRESENCE_LOGIT)


def describe_face(rgb: FloatArray, fit: MeshFit) -> Face:
    if not fit.is_stable or fit.presence_logit < 0:
        return Face(fit.mesh, is_mesh_reliable=False)
    return detect_accessories(rgb, fit.mesh)


def detect_faces(rgb: FloatArray, small_rgb: FloatArray) -> list[Detection]:
    """Detect in small_rgb, and again at a higher resolution when that finds a small face."""
    rows = run_detector(small_rgb)
    has_small_face = bool((rows[:, 3] < SMALL_FACE_PIXELS).any())
    rows[:, :-1] *= rgb.shape[1] / small_rgb.shape[1]
    if has_small_face and rgb.shape != small_rgb.shape:
        fine_rgb = limit_long_side(rgb, FINE_LONG_SIDE)
        fine_rows = run_detector(fine_rgb)
        fine_rows[:, :-1] *= rgb.shape[1] / fine_rgb.shape[1]
        rows = np.vstack([rows, fine_rows])
        kept = cv2.dnn.NMSBoxes(rows[:, :4].tolist(), rows[:, -1].tolist(), 0, OVERLAP_THRESHOLD)
        rows = rows[list(kept)]
    detections = [
        Detection(np.array([row[:2], row[:2] + row[2:4]]), row[4:8].reshape(2, 2), row[-1])
        for row in rows
    ]
    return sorted(detections, key=lambda detection: -detection.height)


def run_detector(rgb: FloatArray) -> FloatArray:
    """Return one row per face: x, y, width, height, five landmarks and the score."""
    no_faces = np.zeros((0, 15))
    if min(rgb.shape[:2]) < MIN_DETECTOR_SIDE:
        return no_faces
    # A detector keeps its activations, 80 MB at FINE_LONG_SIDE, and takes only 5 ms to create.
    detector = cv2.FaceDetectorYN.create(
        str(MODEL_DIRECTORY / "yunet.onnx"),
        "",
        (rgb.shape[1], rgb.shape[0]),
        CANDIDATE_SCORE,
        OVERLAP_THRESHOLD,
    )
    _, rows = detector.detect(cv2.cvtColor(rgb, cv2.COLOR_RGB2BGR))
    return no_faces if rows is None else rows.astype(float)


def fit_mesh(rgb: FloatArray, detection: Detection) -> MeshFit:
    """Run the mesh network repeatedly, each time on a crop around its previous result."""
    outline, eyes = detection.box, detection.eyes
    fits: list[MeshFit] = []
    for _ in range(MESH_PASS_COUNT):
        mesh, presence_logit = predict_mesh(rgb, outline, eyes)
        drift = np.linalg.norm(mesh - fits[-1].mesh, axis=1).mean() if fits else np.inf
        drift /= np.ptp(mesh, axis=0).max()
        fits.append(MeshFit(mesh, presence_logit, is_stable=bool(drift < MAX_MESH_DRIFT)))
        if drift < CONVERGED_MESH_DRIFT:
            break
        outline, eyes = mesh, mesh[list(OUTER_EYE_CORNERS)]
    # An unstable fit may have left the face; the first one was at least centered on it.
    return fits[-1] if fits[-1].is_stable else fits[0]


def predict_mesh(
    rgb: FloatArray, outline: FloatArray, eyes: FloatArray
) -> tuple[FloatArray, float]:
    """Return the mesh and presence logit for the crop around outline in which eyes are level."""
    center = (outline.min(0) + outline.max(0)) / 2
    size = float(np.ptp(outline, axis=0).max())
    dx, dy = eyes[1] - eyes[0]
    crop_side = 2 * MESH_INPUT_SIDE
    affine = cv2.getRotationMatrix2D(
        center.tolist(), np.degrees(np.arctan2(dy, dx)), crop_side / (MESH_CROP_MARGIN * size)
    )
    affine[:, 2] += crop_side / 2 - center
    crop = cv2.warpAffine(rgb, affine, (crop_side, crop_side), borderMode=cv2.BORDER_REPLICATE)
    crop = cv2.resize(crop, (MESH_INPUT_SIDE, MESH_INPUT_SIDE))
    white_level = max(float(np.percentile(crop[::3, ::3], 99)), MIN_WHITE_LEVEL)
    landmarks, presence_logit = run_network("face_mesh", crop, white_level)
    mesh = cv2.transform(2 * landmarks[None, :, :2], cv2.invertAffineTransform(affine))[0]
    return mesh.astype(float), float(presence_logit)
