import re
import unicodedata

from django.utils.crypto import get_random_string

CODE_LENGTH = 8
# Omits 0, 1, I, L and O, which are misread when a code is typed.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_invite_code() -> str:
    return get_random_string(CODE_LENGTH, CODE_ALPHABET)


def parse_invite_code(text: str) -> str | None:
    """Return text as a stored code, ignoring case, width and punctuation, or None if malformed."""
    code = re.sub(r"\W", "", unicodedata.normalize("NFKC", text)).upper()
    return code if re.fullmatch(f"[A-Z0-9]{{{CODE_LENGTH}}}", code) else None
