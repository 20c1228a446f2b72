"""Refuses sexually explicit photos."""

import cv2

from drawing.errors import UnsafePhotoError
from drawing.fields import FloatArray
from drawing.networks import run_network
from drawing.resampling import limit_long_side

REFUSAL_THRESHOLD = 0.8
EXPLICIT_CLASS_INDICES = [1, 3]  # Of Drawing, Hentai, Neutral, Porn and Sexy.
INPUT_SIZE = (224, 224)
PRESCALE_LONG_SIDE = 1280


def compute_explicit_score(rgb: FloatArray) -> float:
    """Return the probability that the uint8 image rgb is explicit."""
    # The threshold was measured with this resampling; area averaging refuses more ordinary photos.
    resized = cv2.resize(limit_long_side(rgb, PRESCALE_LONG_SIDE), INPUT_SIZE)
    (probabilities,) = run_network("nsfwjs_mobilenet_v2_mid", resized)
    return float(probabilities[EXPLICIT_CLASS_INDICES].sum())


def check_content_safety(rgb: FloatArray) -> None:
    score = compute_explicit_score(rgb)
    if score >= REFUSAL_THRESHOLD:
        raise UnsafePhotoError(f"explicit score={score:.2f} is at least {REFUSAL_THRESHOLD}")
