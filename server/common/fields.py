from typing import Any

import regex
from rest_framework import serializers
from rest_framework.fields import empty

GRAPHEME_PATTERN = regex.compile(r"\X")
# Whitespace and characters without a glyph, such as the zero-width space and the Hangul filler.
INVISIBLE_TEXT_PATTERN = regex.compile(r"[\s\p{Default_Ignorable_Code_Point}]*")
# The longest standard emoji sequence has 10 code points.
MAX_CODE_POINTS_PER_GRAPHEME = 16


def count_graphemes(text: str) -> int:
    return len(GRAPHEME_PATTERN.findall(text))


class GraphemeCharField(serializers.CharField):
    """A CharField whose limits count user-perceived characters. Invisible text is blank."""

    def __init__(self, *, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        kwargs.setdefault("help_text", f"At most {max_length} user-perceived characters.")
        super().__init__(max_length=max_length * MAX_CODE_POINTS_PER_GRAPHEME, **kwargs)
        self.min_grapheme_count = min_length
        self.max_grapheme_count = max_length

    def run_validation(self, data: Any = empty) -> Any:
        is_invisible = isinstance(data, str) and INVISIBLE_TEXT_PATTERN.fullmatch(data)
        return super().run_validation("" if is_invisible else data)

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        grapheme_count = count_graphemes(text)
        if grapheme_count < self.min_grapheme_count:
            self.fail("min_length", min_length=self.min_grapheme_count)
        if grapheme_count > self.max_grapheme_count:
            self.fail("max_length", max_length=self.max_grapheme_count)
        return text


class SingleLineField(GraphemeCharField):
    """One line of text. Line breaks and repeated spaces, as in pasted text, become one space."""

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(" ".join(data.split()) if isinstance(data, str) else data)
