"""Color models that tell skin, hair and clothes apart."""

import cv2
import numpy as np

from drawing.fields import HALF_SIZE, FloatArray, blur_field, resize_field

QUARTER_SIZE = (HALF_SIZE[0] // 2, HALF_SIZE[1] // 2)
FEATURE_COUNT = 4
FEATURE_WEIGHTS = np.array([0.42, 1.3, 1.0, 1.1], np.float32)
MAX_TEXTURE = 0.06
MAX_SAMPLE_COUNT = 600
MIN_CLUSTER_FRACTION = 0.1
KMEANS_CRITERIA = (cv2.TERM_CRITERIA_EPS + cv2.TERM_CRITERIA_MAX_ITER, 10, 1e-3)


def compute_material_features(lab: FloatArray) -> FloatArray:
    """QUARTER_SIZE map of log lightness, two saturations and texture. Shading changes it little."""
    lightness = lab[..., 0] + 14
    contrast = np.abs(lightness - blur_field(lightness, 1.5)) / (lightness + 15)
    texture = blur_field(resize_field(contrast, QUARTER_SIZE), 1.25)
    lightness, green_red, blue_yellow = cv2.split(resize_field(lab, QUARTER_SIZE))
    lightness = lightness + 14
    channels = (
        np.log(lightness),
        green_red / lightness,
        blue_yellow / lightness,
        np.sqrt(texture.clip(0, MAX_TEXTURE)),
    )
    return np.asarray(np.dstack(channels) * FEATURE_WEIGHTS)


def fit_centers(samples: FloatArray, count: int) -> FloatArray:
    """Return up to count k-means centers (Arthur and Vassilvitskii 2007), omitting small ones."""
    if len(samples) < FEATURE_COUNT * count:
        return np.zeros((0, FEATURE_COUNT), np.float32)
    samples = np.ascontiguousarray(samples[:: 1 + len(samples) // MAX_SAMPLE_COUNT], np.float32)
    cv2.setRNGSeed(0)
    _, labels, centers = cv2.kmeans(
        samples, count, np.empty(0), KMEANS_CRITERIA, 1, cv2.KMEANS_PP_CENTERS
    )
    is_large = np.bincount(labels.ravel(), minlength=count) >= MIN_CLUSTER_FRACTION * len(labels)
    return np.asarray(centers[is_large])


def measure_distance(features: FloatArray, centers: FloatArray) -> FloatArray:
    """Distance from each pixel to the nearest center; 1 when there are none."""
    if len(centers) == 0:
        return np.ones(features.shape[:-1], np.float32)
    pixels = features.reshape(-1, FEATURE_COUNT)
    squared = ((centers**2).sum(1)[:, None] - 2 * centers @ pixels.T).min(0)
    squared += np.einsum("ij,ij->i", pixels, pixels)
    return np.asarray(np.sqrt(squared.clip(0)).reshape(features.shape[:-1]))
