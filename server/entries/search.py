"""Title search that ignores case and accents, in any script and any database locale."""

import re
import unicodedata

from django.db import models

# Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and emoji variation selectors.
# Other combining marks, such as Indic vowel signs and the kana voicing mark, change the word.
IGNORED_MARKS = re.compile(r"[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\ufe0e\ufe0f]")
# Characters that people type as plain ASCII but that Unicode does not decompose.
ASCII_EQUIVALENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"}
    | {"’": "'", "‘": "'", "“": '"', "”": '"', "–": "-", "—": "-"}
)


def normalize_for_search(text: str) -> str:
    """Return text without case, accents, width variants or repeated whitespace."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = IGNORED_MARKS.sub("", decomposed).translate(ASCII_EQUIVALENTS)
    return " ".join(unicodedata.normalize("NFC", unaccented).split())


class SearchTitleField(models.TextField):
    """Stores the normalized `title` of its model on save() and on bulk_create()."""

    def pre_save(self, model_instance: models.Model, add: bool) -> str:
        return normalize_for_search(model_instance.serializable_value("title"))
