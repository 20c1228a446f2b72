"""Joins separate lines into a few long ones, as if the pen rarely left the paper."""

import numpy as np

from drawing.fields import FloatArray, sample_field
from drawing.geometry import smooth_path
from drawing.lines import Line

MAX_LINK_LENGTH = 75
LINK_POSITIONS = np.linspace(0, 1, 14)[1:-1, None]
# Length of the link's end tangents relative to its span. Above 1, sharp turns become loops.
LINK_TENSION = 1.3


def build_link(first: FloatArray, second: FloatArray) -> FloatArray:
    """Cubic Bézier curve from the end of first to the start of second, tangent to both."""
    reach = LINK_TENSION * max(float(np.linalg.norm(second[0] - first[-1])), 16)
    leaving, arriving = first[-1] - first[-3], second[2] - second[0]
    first_handle = first[-1] + reach * leaving / (np.linalg.norm(leaving) + 1e-6)
    second_handle = second[0] - reach * arriving / (np.linalg.norm(arriving) + 1e-6)
    after, before = LINK_POSITIONS, 1 - LINK_POSITIONS
    link: FloatArray = before**3 * first[-1] + after**3 * second[0]
    link += 3 * before * after * (before * first_handle + after * second_handle)
    return link


def join_lines(lines: list[Line], blocked: FloatArray) -> list[Line]:
    """Chain lines by their nearest ends (a greedy tour), with no link across the mask blocked."""
    ends = np.array([line.points[[0, -1]] for line in lines]).reshape(-1, 2, 2)
    is_used, chains = np.zeros(len(lines), bool), []
    for index, line in enumerate(lines):
        if is_used[index]:
            continue
        is_used[index], parts = True, [line.points]
        while True:
            distances = np.linalg.norm(ends - parts[-1][-1], axis=2) + 1e6 * is_used[:, None]
            nearest, end = divmod(int(distances.argmin()), 2)
            following = lines[nearest].points[:: -1 if end else 1]
            link = build_link(parts[-1], following)
            if distances.min() > MAX_LINK_LENGTH or sample_field(blocked, link).max() > 0.5:
                break
            is_used[nearest] = True
            parts += [link, following]
        chains.append(Line(smooth_path(np.concatenate(parts), 4), 1.0))
    return chains
