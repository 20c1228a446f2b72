import json

import pytest
from asgiref.testing import ApplicationCommunicator
from django.conf import settings

from config.asgi import application

MULTIPART = "multipart/form-data; boundary=x"


async def send_headers_only(headers):
    """Start a POST without sending any of its body, and return the reply's status and code."""
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/api/v1/entries",
        "headers": [(name.encode(), str(value).encode()) for name, value in headers.items()],
    }
    communicator = ApplicationCommunicator(application, scope)
    start = await communicator.receive_output(timeout=30)
    body = await communicator.receive_output(timeout=30)
    return start["status"], json.loads(body["body"])["code"]


@pytest.mark.parametrize(
    ("content_type", "max_bytes", "expected_code"),
    [
        (MULTIPART, settings.MAX_MULTIPART_BODY_BYTES, "photo_too_large"),
        ("application/json", settings.DATA_UPLOAD_MAX_MEMORY_SIZE, "body_too_large"),
    ],
)
async def test_oversized_body_is_refused_unread(content_type, max_bytes, expected_code):
    headers = {"content-type": content_type, "content-length": max_bytes + 1}

    assert await send_headers_only(headers) == (413, expected_code)


async def test_body_without_content_length_is_refused_unread():
    headers = {"content-type": MULTIPART, "transfer-encoding": "chunked"}

    assert await send_headers_only(headers) == (411, "length_required")
