from base64 import b64encode
from unittest.mock import Mock

import pytest
from django.core.cache import cache
from django.core.files.storage import FileSystemStorage
from django.db import OperationalError, connection
from redis.exceptions import ConnectionError as RedisConnectionError

from tests.factories.accounts import create_api_client, create_user

pytestmark = pytest.mark.django_db


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("path", ["/api/v1/unknown", "/api/v1/entries/not-a-uuid"])
def test_unmatched_route_is_json(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_unsupported_method_is_json(client):
    assert get_error(client.delete("/api/v1/health")) == (405, "method_not_allowed")


def test_routes_require_token_by_default(client):
    assert get_error(client.get("/api/v1/entries")) == (401, "not_authenticated")


@pytest.mark.parametrize("body", ["{", "[" * 100_000, b"\xff"], ids=["cut", "nested", "binary"])
def test_malformed_json_is_parse_error(client, body):
    response = client.post("/api/v1/auth/sign-in", body, content_type="application/json")

    assert get_error(response) == (400, "parse_error")


def test_validation_error_lists_codes_by_field(client):
    response = client.post("/api/v1/auth/sign-in", {}, content_type="application/json")

    assert get_error(response) == (400, "invalid_input")
    assert response.json()["fields"] == {"email": ["required"], "password": ["required"]}


@pytest.mark.parametrize("query", [b"p=not-a-date", b"p=%00", b"o=x"])
def test_tampered_cursor_is_not_found(query):
    client = create_api_client(create_user())

    response = client.get("/api/v1/entries", {"cursor": b64encode(query).decode()})

    assert get_error(response) == (404, "not_found")


def test_unexpected_error_is_json_without_its_message(client, monkeypatch):
    monkeypatch.setattr(FileSystemStorage, "size", Mock(side_effect=RuntimeError("internal")))
    client.raise_request_exception = False

    response = client.get("/api/v1/ready")

    assert response.json() == {"code": "server_error", "detail": "Unexpected error"}


def test_ready_succeeds_when_services_answer(client):
    assert client.get("/api/v1/ready").json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("service", "method_name", "error"),
    [
        (connection, "cursor", OperationalError()),
        (cache, "get", RedisConnectionError()),
        (FileSystemStorage, "size", OSError()),
    ],
    ids=["postgresql", "redis", "storage"],
)
def test_outage_fails_readiness_but_not_health(client, monkeypatch, service, method_name, error):
    with monkeypatch.context() as patch:
        patch.setattr(service, method_name, Mock(side_effect=error))
        readiness_response = client.get("/api/v1/ready")
        health_response = client.get("/api/v1/health")

    assert get_error(readiness_response) == (503, "service_unavailable")
    assert health_response.status_code == 200
