"""Splits an image into areas of similar color: watershed superpixels, then greedy merging."""

from functools import cache

import cv2
import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from drawing.color_reduction import CLUSTER_METRIC
from drawing.fields import FloatArray
from drawing.jit import compile_kernel
from drawing.noise import freeze_texture

EXCLUDED_LAYER = -1
SEED_WINDOW = 9
MERGED_FRACTION_PER_ROUND = 0.16
# Added to the squared color distance, so that small regions of equal color merge before large ones.
BASE_COLOR_DISTANCE = 8
MIN_CONTRAST, MAX_CONTRAST = 0.35, 3.5
SIZE_EXPONENT = 0.8


def compute_gradient(lab: FloatArray) -> FloatArray:
    dx, dy = cv2.Sobel(lab, -1, 1, 0, scale=1 / 8), cv2.Sobel(lab, -1, 0, 1, scale=1 / 8)
    return cv2.sqrt(cv2.transform(dx * dx + dy * dy, np.ones((1, 3))))


@cache
def get_tie_breaker(shape: tuple[int, ...]) -> FloatArray:
    """Faint noise that gives a flat area isolated minima."""
    return freeze_texture(np.random.default_rng(0).random(shape, np.float32) * 0.02)


def compute_superpixels(lab: FloatArray, gradient: FloatArray) -> FloatArray:
    """Watershed (Meyer 1992) from the local minima of gradient."""
    height = gradient + get_tie_breaker(gradient.shape)
    seeds = np.flatnonzero(height <= cv2.erode(height, np.ones((SEED_WINDOW,) * 2, np.uint8)))
    markers = np.zeros(gradient.shape, np.int32)
    markers.flat[seeds] = np.arange(1, len(seeds) + 1)
    to_bytes = np.array([[2, 0, 0, 0], [0, 2, 0, 120], [0, 0, 2, 120]], np.float32)
    labels = cv2.watershed(cv2.convertScaleAbs(cv2.transform(lab, to_bytes)), markers)
    filled = labels.astype(np.float32)
    for _ in range(2):  # The watershed lines are -1 and at most two pixels wide.
        filled = np.where(filled <= 0, cv2.dilate(filled, np.ones((3, 3))), filled)
    return np.maximum(filled, 0).astype(np.int32)


def renumber_labels(labels: FloatArray) -> FloatArray:
    """Number the labels that occur from 0 without gaps."""
    renumbered: FloatArray = (np.cumsum(np.bincount(labels.ravel()) > 0) - 1)[labels]
    return renumbered


@compile_kernel
def accumulate_rows(labels: FloatArray, rows: FloatArray) -> FloatArray:
    sums = np.zeros((labels.max() + 1, rows.shape[1]))
    for index in range(len(labels)):
        for column in range(rows.shape[1]):
            sums[labels[index], column] += rows[index, column]
    return sums


def sum_by_label(labels: FloatArray, values: FloatArray) -> FloatArray:
    """Sum the (..., channels) values of each label."""
    rows = np.require(values.reshape(labels.size, -1), np.float32, ["C", "W"])
    return accumulate_rows(np.require(labels.ravel(), np.int64, ["C", "W"]), rows)


def find_boundaries(labels: FloatArray, layers: FloatArray, gradient: FloatArray) -> FloatArray:
    """One row for each pixel pair across a boundary in a layer: both labels, gradient and 1."""
    rows = []
    for first, second in ((np.s_[1:], np.s_[:-1]), (np.s_[:, 1:], np.s_[:, :-1])):
        is_boundary = (labels[first] != labels[second]) & (layers[first] == layers[second])
        contrast = gradient[first][is_boundary]
        pair = labels[first][is_boundary], labels[second][is_boundary]
        rows.append(np.stack([*pair, contrast, np.ones(len(contrast))], 1))
    return np.concatenate(rows)


def combine_boundaries(boundaries: FloatArray, new_labels: FloatArray) -> FloatArray:
    """Relabel boundaries, drop those inside one region and sum those between the same two."""
    first, second = new_labels[boundaries[:, :2].astype(int)].T
    keys = np.minimum(first, second) * len(new_labels) + np.maximum(first, second)
    pairs, pair_index = np.unique(keys[first != second], return_inverse=True)
    if len(pairs) == 0:
        return boundaries[:0]
    sums = sum_by_label(pair_index, boundaries[first != second, 2:])
    return np.column_stack([*np.divmod(pairs, len(new_labels)), sums])


def select_merges(boundaries: FloatArray, moments: FloatArray, merge_count: int) -> FloatArray:
    """Return the cheapest label pairs by Ward's criterion, scaled by the boundary's contrast."""
    pairs = boundaries[:, :2].astype(int)
    weights, colors = moments[:, 3][pairs], (moments[:, :3] / moments[:, 3:])[pairs]
    distance = ((colors[:, 0] - colors[:, 1]) ** 2).sum(1) + BASE_COLOR_DISTANCE
    contrast = MIN_CONTRAST + np.minimum(boundaries[:, 2] / boundaries[:, 3], MAX_CONTRAST)
    costs = (weights.prod(1) / weights.sum(1)) ** SIZE_EXPONENT * distance * contrast
    lowest_costs = np.full(len(moments), np.inf)
    np.minimum.at(lowest_costs, pairs.ravel(), np.repeat(costs, 2))
    # Only the smaller region's best edge counts, or a speck would join two large regions.
    smaller = np.where(weights[:, 0] < weights[:, 1], pairs[:, 0], pairs[:, 1])
    candidates = np.flatnonzero(costs <= lowest_costs[smaller])
    selected: FloatArray = pairs[candidates[np.argsort(costs[candidates])[:merge_count]]]
    return selected


def segment_image(
    lab: FloatArray, *, weights: FloatArray, layers: FloatArray, region_count: int
) -> FloatArray:
    """Label map of about region_count regions, smaller where weights is high.

    Regions merge in rounds as in Borůvka's algorithm and never span two values of layers.
    """
    blurred = cv2.GaussianBlur(lab, (5, 5), 1)
    gradient = compute_gradient(blurred)
    superpixels = compute_superpixels(blurred, gradient) * (layers != EXCLUDED_LAYER)
    labels = renumber_labels(superpixels * (layers.max() + 2) + layers + 1)
    weight = weights + np.float32(1e-4)
    channels = zip(cv2.split(lab), CLUSTER_METRIC, strict=True)
    weighted = [channel * weight * gain for channel, gain in channels]
    moments = sum_by_label(labels, cv2.merge([*weighted, weight]))
    roots = np.arange(len(moments))
    boundaries = combine_boundaries(find_boundaries(labels, layers, gradient), roots)
    while len(boundaries) and len(moments) > region_count:
        merge_count = max(int(MERGED_FRACTION_PER_ROUND * len(moments)), 1)
        pairs = select_merges(boundaries, moments, min(merge_count, len(moments) - region_count))
        graph = coo_array((np.ones(len(pairs)), tuple(pairs.T)), shape=(len(moments),) * 2)
        merged = connected_components(graph, directed=False)[1].astype(int)
        roots, moments = merged[roots], sum_by_label(merged, moments)
        boundaries = combine_boundaries(boundaries, merged)
    segments: FloatArray = roots[labels]
    return segments
