"""Runs the real SDK in a subprocess, because it patches Django and Celery permanently."""

import gzip
import os
import subprocess
import sys
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest
import sentry_sdk
from django.conf import settings

from config.sentry import initialize_sentry

PRIVATE_VALUES = {
    "INVITE_CODE": "ABCD2345",
    "TOKEN": "private-token",
    "TITLE": "private-title",
    "SEARCH": "private-search",
    "ADDRESS": "mina@example.com",
}
FAILING_REQUEST_SCRIPT = """
import os
from unittest.mock import patch
import httpx, sentry_sdk
from django.core.wsgi import get_wsgi_application
from config.sentry import initialize_sentry

initialize_sentry(dsn=os.environ["LOOPBACK_DSN"], environment="test")
os.environ["DJANGO_SETTINGS_MODULE"] = "tests.settings"
client = httpx.Client(transport=httpx.WSGITransport(get_wsgi_application()))
error = RuntimeError("Simulated failure for " + os.environ["ADDRESS"])
with patch("accounts.authentication.authenticate_access_token", side_effect=error):
    client.post(
        f"https://crayday.test/api/v1/invites/{os.environ['INVITE_CODE']}/accept",
        params={"search": os.environ["SEARCH"]},
        headers={"Authorization": "Bearer " + os.environ["TOKEN"]},
        json={"title": os.environ["TITLE"]},
    )
sentry_sdk.flush(timeout=30)
"""


@pytest.fixture
def collector():
    """A loopback server whose envelopes attribute holds the bodies that it received."""

    class Handler(BaseHTTPRequestHandler):
        def do_POST(self):
            body = self.rfile.read(int(self.headers["Content-Length"]))
            server.envelopes.append(gzip.decompress(body).decode())
            self.send_response(200)
            self.end_headers()

    with HTTPServer(("127.0.0.1", 0), Handler) as server:
        server.envelopes = []
        Thread(target=server.serve_forever).start()
        yield server
        server.shutdown()


def test_unhandled_error_is_reported_without_private_values(collector):
    dsn = f"http://key@127.0.0.1:{collector.server_port}/1"
    environment = {**os.environ, **PRIVATE_VALUES, "LOOPBACK_DSN": dsn, "no_proxy": "127.0.0.1"}

    subprocess.run(
        [sys.executable, "-c", FAILING_REQUEST_SCRIPT],
        cwd=settings.BASE_DIR,
        env=environment,
        check=True,
    )

    reported_text = "".join(collector.envelopes)
    assert "Simulated failure for [email]" in reported_text
    assert [value for value in PRIVATE_VALUES.values() if value in reported_text] == []


def test_sdk_stays_inactive_without_dsn():
    initialize_sentry(dsn="", environment="test")

    assert not sentry_sdk.is_initialized()
