"""Finds the vocabulary's phrases in a text and the modifier that applies to each."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from itertools import zip_longest

from drawing.descriptions.grammar import (
    CLAUSE_BREAKS,
    COPULAS,
    DETERMINERS,
    DISJUNCTIONS,
    FINAL_MODIFIERS,
    MODIFIER_PHRASES,
    POSSESSIVES,
    TRAILING_MODIFIERS,
)
from drawing.descriptions.terms import Modifier, Term
from drawing.descriptions.words import find_readings, split_words

MODIFIER_REACH = 4  # Unknown words between a modifier and its term: "don't want any of the hearts".
NEGATIONS = (Modifier.NONE, Modifier.LESS)


@dataclass(frozen=True)
class Phrase:
    words: tuple[str, ...]
    value: Term | Modifier


@dataclass(frozen=True)
class Token:
    text: str
    value: Term | Modifier | None
    """None for a word outside the vocabulary."""

    @property
    def topic(self) -> str | None:
        return self.value.topic if isinstance(self.value, Term) else None


@dataclass(frozen=True)
class Match:
    term: Term
    modifier: Modifier


@dataclass
class Reading:
    matches: list[Match] = field(default_factory=list)
    technique_words: list[str] = field(default_factory=list)
    """Media and unknown words that are not negated. They select among a family's styles."""


class PhraseMatcher:
    def __init__(self, terms: Iterable[Term]) -> None:
        """Of two terms with the same phrase, the earlier one is matched."""
        entries: list[tuple[str, Term | Modifier]] = [(term.phrases, term) for term in terms]
        entries += [(phrases, modifier) for modifier, phrases in MODIFIER_PHRASES.items()]
        self.phrases_by_first_word: dict[str, list[Phrase]] = defaultdict(list)
        known_words = set(TRAILING_MODIFIERS)
        for phrases, value in entries:
            for text in phrases.split(","):
                words = tuple(split_words(text))
                self.phrases_by_first_word[words[0]].append(Phrase(words, value))
                known_words.update(words)
        self.known_words = dict.fromkeys(sorted(known_words)).keys()

    def read_text(self, text: str) -> Reading:
        tokens = move_final_modifiers(list(self.scan_tokens(text)))
        return apply_modifiers(drop_references(tokens))

    def scan_tokens(self, text: str) -> Iterator[Token]:
        """Yield the longest phrase at each position, or the word if there is none."""
        words = split_words(text)
        readings = [find_readings(word, self.known_words) for word in words]
        index = 0
        while index < len(words):
            phrase = self.match_phrase(words[index], readings[index:])
            yield (
                Token(" ".join(phrase.words), phrase.value) if phrase else Token(words[index], None)
            )
            index += len(phrase.words) if phrase else 1

    def match_phrase(self, word: str, readings: list[set[str]]) -> Phrase | None:
        candidates = [
            phrase
            for first_word in sorted(readings[0])
            for phrase in self.phrases_by_first_word.get(first_word, ())
            if len(phrase.words) <= len(readings)
            and all(part in options for part, options in zip(phrase.words, readings, strict=False))
        ]
        return max(
            candidates,
            key=lambda phrase: (len(phrase.words), phrase.words[0] == word),
            default=None,
        )


def move_final_modifiers(tokens: list[Token]) -> list[Token]:
    """Reorder "the pink is too much" as "the too much pink is"."""
    moved: list[Token] = []
    term_index = None
    for token, following in zip_longest(tokens, tokens[1:]):
        ends_clause = following is None or following.text == ","
        if token.text in FINAL_MODIFIERS and ends_clause and term_index is not None:
            moved.insert(term_index, token)
            continue
        if token.topic or token.text == ",":
            term_index = len(moved) if token.topic else None
        moved.append(token)
    return moved


def drop_references(tokens: list[Token]) -> list[Token]:
    return [token for index, token in enumerate(tokens) if not is_reference(tokens, index)]


def is_reference(tokens: list[Token], index: int) -> bool:
    """Return whether the term at index names something that is already in the drawing."""
    if index == 0 or tokens[index - 1].text not in DETERMINERS:
        return False
    has_modifier = index > 1 and isinstance(tokens[index - 2].value, Modifier)
    has_copula = any(item.text in COPULAS for item in tokens[index + 1 : index + 3])
    match tokens[index].topic:
        case "decorations":
            return not has_modifier
        case "family":
            return has_copula or tokens[index - 1].text in POSSESSIVES
        case "boosted_hues":
            return has_copula
        case _:
            return False


def apply_modifiers(tokens: list[Token]) -> Reading:
    reading = Reading()
    pending, gap = Modifier.PLAIN, 0
    previous: Match | None = None  # The last match of the current clause.
    for token in tokens:
        if (token.topic == "family" or token.value is None) and pending not in NEGATIONS:
            reading.technique_words.append(token.text)
        if isinstance(token.value, Modifier):
            pending, gap = combine_modifiers(pending, token.value), 0
        elif isinstance(token.value, Term):
            previous = Match(token.value, inherit_negation(pending, previous, token.value))
            reading.matches.append(previous)
            pending, gap = Modifier.PLAIN, 0
        elif token.text in TRAILING_MODIFIERS and previous and gap <= 1:
            reading.matches[-1] = Match(previous.term, TRAILING_MODIFIERS[token.text])
            previous = None
        elif token.text in DISJUNCTIONS and previous and previous.modifier in NEGATIONS:
            pending, gap = previous.modifier, 0
        elif token.text in CLAUSE_BREAKS or gap >= MODIFIER_REACH:
            pending, gap, previous = Modifier.PLAIN, 0, None
        else:
            gap += 1
    return reading


def combine_modifiers(first: Modifier, second: Modifier) -> Modifier:
    """The later modifier applies, except that "no more pink" stays negative."""
    if first in NEGATIONS and second not in NEGATIONS:
        return first
    return second


def inherit_negation(modifier: Modifier, previous: Match | None, term: Term) -> Modifier:
    """In "no hearts and stars", the second term shares the negation of the first."""
    is_continuation = previous is not None and previous.term.topic == term.topic
    if modifier is Modifier.PLAIN and previous and is_continuation:
        return previous.modifier if previous.modifier in NEGATIONS else modifier
    return modifier
