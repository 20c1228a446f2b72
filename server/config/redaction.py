"""Removal of personal data and secrets from text that leaves the process as a log or an event."""

import re
from typing import Any

REDACTIONS = [
    (re.compile(r"(/invites?/)[^/\s\"'?]+"), r"\1[code]"),
    (re.compile(r"[^\s@<>()'\"]{1,64}@[\w-]+(?:\.[\w-]+)+"), "[email]"),
    # PostgreSQL quotes the values of a refused row in its DETAIL line.
    (re.compile(r"DETAIL: .*", re.DOTALL), "DETAIL: [row]"),
]


def redact(value: Any) -> Any:
    """Return a copy of value, a string or nested dicts and lists, with REDACTIONS applied."""
    if isinstance(value, dict):
        return {key: redact(child) for key, child in value.items()}
    if isinstance(value, list | tuple):
        return [redact(child) for child in value]
    if isinstance(value, str):
        for pattern, replacement in REDACTIONS:
            value = pattern.sub(replacement, value)
    return value
