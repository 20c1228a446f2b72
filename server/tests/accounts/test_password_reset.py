import re
from datetime import timedelta

import pytest
from django.core import mail
from rest_framework.test import APIClient

from tests.factories.accounts import PASSWORD, create_api_client, create_guest, create_user
from tests.factories.entries import create_ready_entry

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "amber-river-77"
INVALID_CODE_FIELDS = {"code": ["invalid_reset_code"]}


def post_code_request(email):
    return APIClient().post("/api/v1/auth/reset-code", {"email": email})


def request_code(user):
    post_code_request(user.email)
    return re.search(r"\d{6}", mail.outbox[-1].body)[0]


def post_reset(user, code, *, new_password=NEW_PASSWORD, client=None):
    fields = {"email": user.email, "code": code, "new_password": new_password}
    return (client or APIClient()).post("/api/v1/auth/reset-password", fields)


def test_mailed_code_sets_new_password():
    user = create_user()

    post_reset(user, request_code(user))

    credentials = {"email": user.email, "password": NEW_PASSWORD}
    assert APIClient().post("/api/v1/auth/sign-in", credentials).status_code == 200


def test_unknown_email_gets_same_reply_and_no_mail():
    user = create_user()

    responses = [post_code_request(email) for email in (user.email, "nobody@example.com")]

    assert [response.status_code for response in responses] == [204, 204]
    assert [message.to for message in mail.outbox] == [[user.email]]


def test_reset_revokes_every_session():
    user = create_user()
    other_device = create_api_client(user)

    post_reset(user, request_code(user))

    assert other_device.get("/api/v1/me").status_code == 401


def test_reset_moves_guest_entry_to_account():
    user, guest = create_user(), create_guest()
    entry = create_ready_entry(owner=guest)

    post_reset(user, request_code(user), client=create_api_client(guest))

    assert create_api_client(user).get(f"/api/v1/entries/{entry.id}").status_code == 200


@pytest.mark.parametrize("typed_code", ["012 345", "012-345.", "０１２３４５", "٠١٢٣٤٥"])
def test_code_is_accepted_as_typed(monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 12345)
    user = create_user()
    request_code(user)

    assert post_reset(user, typed_code).status_code == 200


def test_code_works_once():
    user = create_user()
    code = request_code(user)
    post_reset(user, code)

    assert post_reset(user, code).json()["fields"] == INVALID_CODE_FIELDS


def test_code_expires(time_machine):
    user = create_user()
    code = request_code(user)
    time_machine.shift(timedelta(minutes=16))

    assert post_reset(user, code).json()["fields"] == INVALID_CODE_FIELDS


def test_code_does_not_reset_other_account():
    code = request_code(create_user())

    assert post_reset(create_user(), code).json()["fields"] == INVALID_CODE_FIELDS


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    user = create_user()
    code = request_code(user)
    for _ in range(failure_count):
        post_reset(user, "wrong")

    assert post_reset(user, code).status_code == expected_status


def test_weak_password_does_not_consume_code():
    user = create_user()
    code = request_code(user)
    post_reset(user, code, new_password="short")

    assert post_reset(user, code).status_code == 200


def test_email_change_invalidates_code():
    user = create_user()
    code = request_code(user)

    create_api_client(user).put(
        "/api/v1/me/email", {"email": "b@example.com", "password": PASSWORD}
    )

    user.refresh_from_db()
    assert post_reset(user, code).json()["fields"] == INVALID_CODE_FIELDS
