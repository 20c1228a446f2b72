import json
import logging

import pytest
from django.db import IntegrityError

from config.log_format import RedactingJsonFormatter
from tests.factories.accounts import create_api_client, create_user

logger = logging.getLogger(__name__)


@pytest.fixture
def log_capture(caplog):
    caplog.handler.setFormatter(RedactingJsonFormatter())
    return caplog


@pytest.mark.django_db
def test_request_is_logged_by_route_without_query(log_capture):
    create_api_client(create_user()).get("/api/v1/entries", {"search": "birthday"})

    record = json.loads(log_capture.text)
    assert (record["method"], record["route"], record["status"]) == ("GET", "api/v1/entries", 200)
    assert "birthday" not in log_capture.text


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Failed: /invite/ABCD2345", "Failed: /invite/[code]"),
        ("Failed: /api/v1/invites/ABCD2345/accept", "Failed: /api/v1/invites/[code]/accept"),
        ("Refused: {'mina@example.com': 550}", "Refused: {'[email]': 550}"),
    ],
)
def test_message_is_redacted(log_capture, message, expected):
    logger.error(message)

    assert json.loads(log_capture.text)["message"] == expected


def test_row_values_are_removed_from_traceback(log_capture):
    error = IntegrityError("violates check\nDETAIL:  Failing row contains (Our\nbirthday).")

    logger.error("Saving failed", exc_info=error)

    assert "violates check" in log_capture.text
    assert "birthday" not in log_capture.text
