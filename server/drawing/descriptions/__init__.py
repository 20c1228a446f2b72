"""Reads a custom style's description or a redraw note as changes to a StyleConfig."""

from dataclasses import dataclass, replace

from drawing.catalog import STYLES, BuiltInStyle, get_style
from drawing.config import StyleConfig
from drawing.descriptions.changes import Assign, Change, apply_changes
from drawing.descriptions.matching import Match, PhraseMatcher, Reading
from drawing.descriptions.nearest_style import find_nearest_style
from drawing.descriptions.terms import Meaning, Modifier, Precedence
from drawing.descriptions.vocabulary import TERMS
from drawing.descriptions.vocabulary.techniques import define_style
from drawing.options import SINGLE_COLOR_PALETTES, Family, Palette

SUGGESTIONS = (
    "Soft watercolor in autumn colors",
    "Crayon with stars and thick lines",
    "Black and white ink sketch",
    "Pastel sticker with hearts",
)
COLOR_FIELDS = {"palette", "warmth", "saturation", "brightness", "boosted_hues", "reduced_hues"}
STYLE_TERMS = tuple(define_style(style.id, style.name, Precedence.SPECIFIC) for style in STYLES)
MATCHER = PhraseMatcher([*STYLE_TERMS, *TERMS])
VOCABULARY_MATCHER = PhraseMatcher(TERMS)


@dataclass(frozen=True)
class ParsedDescription:
    understood_terms: list[str]
    """In the user's words and order."""
    suggestions: list[str]
    """Example descriptions, only when nothing was understood."""
    changes: tuple[Change, ...]
    family: Family | None
    style_id: str | None
    excluded_families: frozenset[Family]
    technique_text: str
    """The words that choose among the styles of family."""

    @property
    def changes_colors(self) -> bool:
        return any(change.field in COLOR_FIELDS for change in self.changes)


def parse_description(text: str) -> ParsedDescription:
    reading = read_text(text)
    meanings = resolve_meanings(reading.matches)
    medium = choose_medium(meanings)
    meanings = drop_overridden(meanings, medium)
    ordered = [meaning for _, meaning in sorted(meanings, key=lambda pair: pair[0])]
    labels = [meaning.label for _, meaning in meanings]
    return ParsedDescription(
        understood_terms=list(dict.fromkeys(labels)),
        suggestions=[] if labels else list(SUGGESTIONS),
        changes=tuple(change for meaning in ordered for change in meaning.changes),
        family=medium.family if medium else None,
        style_id=medium.style_id if medium else None,
        excluded_families=frozenset(filter(None, (item.excluded_family for item in ordered))),
        technique_text=" ".join(reading.technique_words),
    )


def build_custom_config(text: str) -> StyleConfig:
    """Return the nearest built-in style's config with the changes that text asks for."""
    description = parse_description(text)
    return apply_description(choose_style(description).config, description)


def choose_style(description: ParsedDescription) -> BuiltInStyle:
    """Without a medium, the first family that description does not exclude is used."""
    if description.style_id:
        return get_style(description.style_id)
    allowed_families = [item for item in Family if item not in description.excluded_families]
    family = description.family or next(iter(allowed_families), Family.WATERCOLOR)
    candidates = [style for style in STYLES if style.family is family]
    nearest = find_nearest_style(candidates, description.technique_text, description.changes)
    return nearest or candidates[0]


def apply_description(config: StyleConfig, description: ParsedDescription) -> StyleConfig:
    changed = apply_changes(config, description.changes)
    asks_for_color = changed.saturation > config.saturation or changed.boosted_hues
    assigns_palette = any(
        isinstance(change, Assign) and change.field == "palette" for change in description.changes
    )
    if config.palette in SINGLE_COLOR_PALETTES and asks_for_color and not assigns_palette:
        return replace(changed, palette=Palette.NATURAL)
    return changed


def read_text(text: str) -> Reading:
    """A style's name is read as ordinary words when the text names another family's medium."""
    reading = MATCHER.read_text(text)
    families = {
        meaning.family
        for precedence, meaning in resolve_meanings(reading.matches)
        if meaning.family and precedence is Precedence.SPECIFIC
    }
    return reading if len(families) <= 1 else VOCABULARY_MATCHER.read_text(text)


def resolve_meanings(matches: list[Match]) -> list[tuple[Precedence, Meaning]]:
    """Return each match's meaning, without topics such as "lines" in "lines are too thick"."""
    specific_topics = {
        match.term.topic for match in matches if match.term.precedence is not Precedence.TOPIC
    }
    return [
        (match.term.precedence, meaning)
        for match in matches
        if (meaning := match.term.get_meaning(match.modifier))
        and not (
            match.term.precedence is Precedence.TOPIC
            and match.modifier is Modifier.PLAIN
            and match.term.topic in specific_topics
        )
    ]


def drop_overridden(
    meanings: list[tuple[Precedence, Meaning]], medium: Meaning | None
) -> list[tuple[Precedence, Meaning]]:
    """Remove what will have no effect, so that the user is not told that it was understood."""
    single_colors = {Assign("palette", palette) for palette in SINGLE_COLOR_PALETTES}
    is_single_color = any(single_colors.intersection(item.changes) for _, item in meanings)

    def is_overridden(meaning: Meaning) -> bool:
        is_hue = any(change.field == "boosted_hues" for change in meaning.changes)
        return (meaning.family is not None and meaning is not medium) or (
            is_hue and is_single_color
        )

    return [(precedence, item) for precedence, item in meanings if not is_overridden(item)]


def choose_medium(meanings: list[tuple[Precedence, Meaning]]) -> Meaning | None:
    """The first of the most specific media sets the family; a named style in it refines that."""
    ranked = sorted(meanings, key=lambda pair: pair[0], reverse=True)
    media = [meaning for _, meaning in ranked if meaning.family]
    styles = [item for item in media if item.style_id and item.family is media[0].family]
    return next(iter(styles + media), None)
