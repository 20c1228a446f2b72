from typing import Any

import regex
from rest_framework import serializers

GRAPHEME_PATTERN = regex.compile(r"\X")
# The longest standard emoji sequence has 10 code points.
MAX_CODE_POINTS_PER_GRAPHEME = 16


def count_graphemes(text: str) -> int:
    return len(GRAPHEME_PATTERN.findall(text))


class GraphemeCharField(serializers.CharField):
    """A CharField whose min_length and max_length count user-perceived characters."""

    def __init__(self, *, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        kwargs.setdefault("help_text", f"At most {max_length} user-perceived characters.")
        super().__init__(max_length=max_length * MAX_CODE_POINTS_PER_GRAPHEME, **kwargs)
        self.min_grapheme_count = min_length
        self.max_grapheme_count = max_length

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        grapheme_count = count_graphemes(text)
        if grapheme_count < self.min_grapheme_count:
            self.fail("min_length", min_length=self.min_grapheme_count)
        if grapheme_count > self.max_grapheme_count:
            self.fail("max_length", max_length=self.max_grapheme_count)
        return text
