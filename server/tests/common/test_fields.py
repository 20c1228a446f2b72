import pytest
from rest_framework.exceptions import ValidationError

from common.fields import GraphemeCharField

FAMILY_EMOJI = "👨‍👩‍👧‍👦"


@pytest.mark.parametrize("text", ["abc", FAMILY_EMOJI * 3, "🇰🇷🇯🇵", "e\u0301" * 3])
def test_length_counts_user_perceived_characters(text):
    assert GraphemeCharField(min_length=2, max_length=3).run_validation(text) == text


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        (FAMILY_EMOJI, "min_length"),
        (FAMILY_EMOJI * 4, "max_length"),
        ("ab" + "\u0301" * 100, "max_length"),
        ("\u200b \u3164", "blank"),
        ("a\x00", "null_characters_not_allowed"),
    ],
)
def test_invalid_text_is_refused(text, expected_code):
    with pytest.raises(ValidationError) as error_info:
        GraphemeCharField(min_length=2, max_length=3).run_validation(text)

    assert error_info.value.get_codes() == [expected_code]
