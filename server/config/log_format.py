import traceback
from typing import Any

from pythonjsonlogger.core import RESERVED_ATTRS
from pythonjsonlogger.json import JsonFormatter

from config.redaction import redact

# Django attaches the request, with its query string, and Celery attaches a task's arguments.
OMITTED_ATTRIBUTES = ["request", "data", "color_message"]


class RedactingJsonFormatter(JsonFormatter):
    """One JSON object a line, without email addresses, invite codes or row values."""

    def __init__(self) -> None:
        super().__init__(
            "%(levelname)s %(name)s %(message)s",
            rename_fields={"levelname": "level", "name": "logger"},
            reserved_attrs=[*RESERVED_ATTRS, *OMITTED_ATTRIBUTES],
            timestamp=True,
        )

    def formatException(self, ei: Any) -> list[str]:  # type: ignore[override]  # noqa: N802
        """Return one string per frame and message, so that each is redacted separately."""
        return traceback.format_exception(*ei)

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        redacted_data: dict[str, Any] = redact(log_data)
        return redacted_data
