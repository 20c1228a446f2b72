from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from drawing.catalog import STYLES, get_style
from drawing.config import StyleConfig
from drawing.descriptions import SUGGESTIONS, build_custom_config, parse_description
from drawing.descriptions.vocabulary import TERMS
from drawing.options import Decoration, Family, Hue, Palette
from drawing.tools.description_score import find_failed_checks, read_cases
from tests.drawing.measurements import get_style_id

DATA_DIRECTORY = Path(__file__).parent / "data"
PHRASES = [phrase.strip() for term in TERMS for phrase in term.phrases.split(",")]
WORDS = st.one_of(
    st.sampled_from([*PHRASES, "no", "less", "too", "free", ","]), st.text(max_size=8)
)


def get_terms(text):
    return parse_description(text).understood_terms


@pytest.mark.parametrize(("text", "checks"), read_cases(DATA_DIRECTORY / "descriptions_tuning.txt"))
def test_tuning_description_is_understood(text, checks):
    assert find_failed_checks(text, checks) == []


@pytest.mark.parametrize("name", ["descriptions_held_out.txt", "descriptions_independent.txt"])
def test_90_percent_of_other_descriptions_are_understood(name):
    cases = read_cases(DATA_DIRECTORY / name)

    failed = [text for text, checks in cases if find_failed_checks(text, checks)]

    assert len(failed) <= 0.1 * len(cases)


@pytest.mark.parametrize("style", STYLES, ids=get_style_id)
def test_style_name_selects_that_style(style):
    assert build_custom_config(f"like {style.name.lower()} please") == style.config


@pytest.mark.parametrize("text", ["WATERCOLOUR", "watercolors", "watrecolor", "wätercolor!"])
def test_case_plurals_typos_and_accents_are_tolerated(text):
    assert get_terms(text) == ["watercolor"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("no hearts or stars", ["no hearts", "no stars"]),
        ("no hearts, stars", ["no hearts", "stars"]),
        ("no outlines pastel colors", ["no outlines", "pastel colors"]),
        ("no outlines or sparkles", ["no outlines", "no sparkles"]),
        ("don't add hearts", ["no hearts"]),
        ("remove the flowers", ["no flowers"]),
        ("no more pink", ["no pink"]),
        ("the pink is too much", ["less pink"]),
        ("the blue is too dark", ["lighter"]),
        ("I don't like the hearts", ["no hearts"]),
        ("too pink", ["less pink"]),
        ("not enough pink", ["more pink"]),
        ("not pink enough", ["more pink"]),
        ("the background is too busy", ["less busy"]),
    ],
)
def test_negation_applies_to_the_intended_term(text, expected):
    assert get_terms(text) == expected


@pytest.mark.parametrize("text", ["", "   ", "🙂", "こんにちは", "I think we could start"])
def test_text_with_nothing_usable_gets_suggestions(text):
    parsed = parse_description(text)

    assert (parsed.understood_terms, parsed.suggestions) == ([], list(SUGGESTIONS))


@pytest.mark.parametrize("text", SUGGESTIONS)
def test_suggestion_is_understood(text):
    assert len(get_terms(text)) >= 2


def test_every_decoration_palette_and_hue_has_a_term():
    values = {
        getattr(change, "item", None) or getattr(change, "value", None)
        for term in TERMS
        for change in (term.plain.changes if term.plain else ())
    }

    assert {*Decoration, *Palette, *Hue} <= values


def test_no_phrase_belongs_to_two_terms():
    assert sorted(PHRASES) == sorted(set(PHRASES))


def test_words_of_a_style_description_select_that_style():
    assert build_custom_config("stippled ink").technique == get_style("ink_dots").config.technique


def test_flowers_of_the_photo_are_not_a_decoration():
    assert get_terms("more detail on the flowers") == ["more detail"]


def test_hue_that_monochrome_overrides_is_not_reported():
    assert get_terms("black and white with red") == ["black and white"]


def test_description_without_a_medium_is_a_watercolor():
    assert build_custom_config("autumn").family is Family.WATERCOLOR


def test_color_request_overrides_a_monochrome_style():
    assert build_custom_config("graphite sketch in red").palette is not Palette.MONOCHROME


@settings(derandomize=True, deadline=None)
@given(st.lists(WORDS, max_size=12).map(" ".join))
def test_any_text_gives_a_config_that_can_be_stored(text):
    config = build_custom_config(text)

    assert StyleConfig.from_dict(config.to_dict()) == config
