"""Request body limits, enforced before Django spools a body to disk."""

import json
from typing import Any

from django.conf import settings


class BodyLimitMiddleware:
    """Refuses an oversized body with 413, and a body of undeclared length with 411.

    The HTTP server never delivers more than Content-Length, so the headers decide. DRF would
    treat a chunked body as empty.
    """

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        headers = dict(scope["headers"])
        is_multipart = headers.get(b"content-type", b"").lower().startswith(b"multipart/")
        max_bytes = (
            settings.MAX_MULTIPART_BODY_BYTES
            if is_multipart
            else settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        )
        if b"transfer-encoding" in headers:
            await send_error(send, 411, "length_required", "The request needs a Content-Length")
        elif int(headers.get(b"content-length", 0)) > max_bytes:
            code = "photo_too_large" if is_multipart else "body_too_large"
            await send_error(send, 413, code, f"The request body exceeds {max_bytes} bytes")
        else:
            await self.application(scope, receive, send)


async def send_error(send: Any, status_code: int, code: str, detail: str) -> None:
    body = json.dumps({"code": code, "detail": detail}).encode()
    headers = [
        (b"content-type", b"application/json"),
        (b"content-length", str(len(body)).encode()),
        # This reply bypasses the CORS middleware, and holds nothing private.
        (b"access-control-allow-origin", b"*"),
    ]
    await send({"type": "http.response.start", "status": status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
