from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from tests.factories.accounts import PASSWORD, create_api_client, create_user

# The frozen clock keeps every attempt of a test in one window.
pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("time_machine")]

CREDENTIALS = {"email": "member@example.com", "password": "wrong-password"}


@pytest.fixture
def allow_two_attempts(settings):
    def set_limit(scope):
        settings.RATE_LIMITS = settings.RATE_LIMITS | {scope: (2, timedelta(hours=1))}

    return set_limit


@pytest.mark.parametrize(
    ("scope", "route"),
    [
        ("guest_creation", "guest"),
        ("sign_up", "sign-up"),
        ("sign_in_address", "sign-in"),
        ("sign_in_email", "sign-in"),
        ("sign_in_address", "reset-password"),
        ("password_reset_address", "reset-code"),
        ("password_reset_email", "reset-code"),
    ],
)
def test_third_attempt_is_refused(allow_two_attempts, scope, route):
    allow_two_attempts(scope)
    fields = CREDENTIALS | {"display_name": "Name", "code": "123456", "new_password": PASSWORD}

    responses = [APIClient().post(f"/api/v1/auth/{route}", fields) for _ in range(3)]

    assert [response.status_code == 429 for response in responses] == [False, False, True]


def test_successful_sign_ins_do_not_count_against_email(allow_two_attempts):
    allow_two_attempts("sign_in_email")
    credentials = {"email": create_user().email, "password": PASSWORD}

    responses = [APIClient().post("/api/v1/auth/sign-in", credentials) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 200]


def test_password_checks_of_signed_in_user_are_limited(allow_two_attempts):
    allow_two_attempts("password_check")
    client = create_api_client(create_user())

    responses = [client.delete("/api/v1/me", {"password": "wrong"}) for _ in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]


def test_email_changes_are_limited(allow_two_attempts):
    allow_two_attempts("email_change")
    client = create_api_client(create_user())
    fields = {"email": create_user().email, "password": PASSWORD}

    responses = [client.put("/api/v1/me/email", fields) for _ in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]
