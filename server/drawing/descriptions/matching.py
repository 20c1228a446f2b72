"""Finds the vocabulary's phrases in a text and the modifier that applies to each."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field

from drawing.descriptions.grammar import (
    CLAUSE_BREAKS,
    COPULAS,
    DETERMINERS,
    DISJUNCTIONS,
    MODIFIER_PHRASES,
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
        return apply_modifiers(drop_references(list(self.scan_tokens(text))))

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


def drop_references(tokens: list[Token]) -> list[Token]:
    return [token for index, token in enumerate(tokens) if not is_reference(tokens, index)]


def is_reference(tokens: list[Token], index: int) -> bool:
    """Return whether the medium or decoration at index names something that is already there."""
    token = tokens[index]
    if index == 0 or tokens[index - 1].text not in DETERMINERS:
        return False
    if token.topic == "decorations":
        return not any(
            isinstance(item.value, Modifier) for item in tokens[max(index - 2, 0) : index]
        )
    has_copula = any(item.text in COPULAS for item in tokens[index + 1 : index + 3])
    return token.topic == "family" and has_copula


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
