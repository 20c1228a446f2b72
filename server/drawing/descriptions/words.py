"""Splits text into words and maps each to a known word, despite its case, suffix or typos."""

import re
import unicodedata
from collections.abc import Collection, Iterator

from rapidfuzz import process
from rapidfuzz.distance import OSA

from drawing.descriptions.grammar import SPELLING_VARIANTS, UNRELATED_WORDS

TOKEN_PATTERN = re.compile(r"[^\W_]+|[,.;:!?()\n]")
# Each suffix with the endings that it may have replaced.
SUFFIXES = {
    "ies": ("y",),
    "ier": ("y",),
    "es": ("", "e"),
    "s": ("",),
    "er": ("", "e"),
    "est": ("", "e"),
    "ed": ("", "e"),
    "ing": ("", "e"),
    "ish": ("", "e"),
    "ness": ("",),
    "ly": ("", "le"),
    "y": ("", "e"),
}
MIN_STEM_LENGTH = 3
MIN_TRANSPOSITION_LENGTH = 4
MIN_ONE_TYPO_LENGTH = 5
MIN_SUBSTITUTION_LENGTH = 6
MIN_TWO_TYPO_LENGTH = 9


def split_words(text: str) -> list[str]:
    """Return lowercase words without accents. Any punctuation mark becomes ","."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    plain = "".join(character for character in decomposed if not unicodedata.combining(character))
    plain = re.sub(r"['’`]", "", plain).replace("&", " and ")
    for variant, spelling in SPELLING_VARIANTS.items():
        plain = plain.replace(variant, spelling)
    return [token if token.isalnum() else "," for token in TOKEN_PATTERN.findall(plain)]


def generate_stems(word: str) -> Iterator[str]:
    for suffix, endings in SUFFIXES.items():
        stem = word.removesuffix(suffix)
        if stem != word and len(stem) >= MIN_STEM_LENGTH:
            yield from (stem + ending for ending in endings)
            if stem[-1] == stem[-2]:
                yield stem[:-1]


def find_readings(word: str, known_words: Collection[str]) -> set[str]:
    """Return the known words that word may stand for: it and its stems, or else a correction."""
    if word in UNRELATED_WORDS:
        return {word}
    forms = [word, *generate_stems(word)]
    if readings := {form for form in forms if form in known_words}:
        return readings
    for form in (word, word.removesuffix("s")):
        if correction := correct_typo(form, known_words):
            return {correction}
    return {word}


def correct_typo(word: str, known_words: Collection[str]) -> str | None:
    """Return the nearest known word by optimal string alignment distance (Damerau 1964)."""
    max_distance = 2 if len(word) >= MIN_TWO_TYPO_LENGTH else 1
    matches = process.extract(word, known_words, scorer=OSA.distance, score_cutoff=max_distance)
    return next((known for known, _, _ in matches if is_plausible_typo(word, known)), None)


def is_plausible_typo(word: str, known: str) -> bool:
    """Short words have many real neighbors, so fewer kinds of typo count for them."""
    if word[0] != known[0] or len(known) < MIN_TRANSPOSITION_LENGTH:
        return False
    if len(word) == len(known):
        return sorted(word) == sorted(known) or len(word) >= MIN_SUBSTITUTION_LENGTH
    return len(word) >= MIN_ONE_TYPO_LENGTH
