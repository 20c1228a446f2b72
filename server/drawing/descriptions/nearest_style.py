"""Chooses the built-in style that a description starts from."""

import math
from collections import Counter
from collections.abc import Sequence

from drawing.catalog import STYLES, BuiltInStyle
from drawing.descriptions.changes import Assign, Change
from drawing.descriptions.grammar import FILLER_TEXT
from drawing.descriptions.words import generate_stems, split_words

MIN_WORD_LENGTH = 3
SHARED_SETTING_SCORE = 1.5
# A style that matches less than this is no better a start than its family's first.
MIN_SCORE = 2.5


def extract_stems(text: str) -> set[str]:
    words = [word for word in split_words(text) if len(word) >= MIN_WORD_LENGTH]
    return {min([word, *generate_stems(word)], key=len) for word in words}


STYLE_STEMS = {
    style.id: extract_stems(f"{style.name} {style.description}") - extract_stems(FILLER_TEXT)
    for style in STYLES
}
STEM_COUNTS = Counter(stem for stems in STYLE_STEMS.values() for stem in stems)


def score_style(style: BuiltInStyle, stems: set[str], changes: Sequence[Change]) -> float:
    """Shared words, weighted by inverse document frequency (Spärck Jones 1972), and settings."""
    shared_stems = sorted(stems & STYLE_STEMS[style.id])
    word_score = sum(math.log(len(STYLES) / STEM_COUNTS[stem]) for stem in shared_stems)
    shared_setting_count = sum(
        isinstance(change, Assign) and getattr(style.config, change.field) == change.value
        for change in changes
    )
    return word_score + SHARED_SETTING_SCORE * shared_setting_count


def find_nearest_style(
    candidates: Sequence[BuiltInStyle], text: str, changes: Sequence[Change]
) -> BuiltInStyle | None:
    """Return the candidate that text describes best, or None if it describes none of them."""
    stems = extract_stems(text)
    nearest = max(candidates, key=lambda style: score_style(style, stems, changes))
    return nearest if score_style(nearest, stems, changes) >= MIN_SCORE else None
