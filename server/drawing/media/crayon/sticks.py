"""The box of crayons, and which one a child picks for a color."""

import numpy as np

from drawing.color_reduction import find_nearest_colors
from drawing.fields import FloatArray, convert_to_lab, parse_colors

# There is no peach stick, so that no garment can be colored like skin.
STICKS = parse_colors(
    "fbd93a f7a928 f2742a dd2f35 9e2445 f27ca3 f6e9c8 d49a4a a9602f 63392a a6cf3f 3fa047 1d6240 "
    "1fa3a3 66b9ec 2473d0 232f7c 8a5cc0 8f9ac8 28242f cf7c36 565a72 7c9440 8fd9c0 fbe78f c4e08e "
    "aedcf2 c9b8ea f8c0cf c3cbe6 e3c9a0 9a979c d6d7de dde7f4 bfae9c 8a7468 4a3380 3d4f8f 3e2a26 "
    "fffdf6"
)
# A stick gives three tones, by the fraction of the paper that it covers.
COVERAGES = np.array([1.0, 0.72, 0.45], np.float32)
# A child matches the hue first. A lighter touch costs this many Lab units for each missing part.
MATCH_METRIC = np.array([0.75, 1, 1], np.float32)
LIGHT_TOUCH_PENALTY = 14


def choose_sticks(lab: FloatArray) -> tuple[FloatArray, FloatArray]:
    """For each of the (n, 3) colors, the index into STICKS and the coverage of white paper."""
    coverages = np.repeat(COVERAGES, len(STICKS))
    tones = convert_to_lab(1 + (np.tile(STICKS, (len(COVERAGES), 1)) - 1) * coverages[:, None])
    candidates = np.column_stack([tones * MATCH_METRIC, LIGHT_TOUCH_PENALTY * (1 - coverages)])
    nearest = find_nearest_colors(
        np.column_stack([lab * MATCH_METRIC, np.zeros(len(lab))]), candidates
    )
    return nearest % len(STICKS), coverages[nearest]
