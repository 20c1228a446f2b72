import pytest
from rest_framework.test import APIClient

from accounts.models import Plan, User
from tests.factories.accounts import (
    PASSWORD,
    create_api_client,
    create_bearer_client,
    create_guest,
    create_user,
)
from tests.factories.entries import create_ready_entry

pytestmark = pytest.mark.django_db


def post_sign_in(client, email, password=PASSWORD):
    return client.post("/api/v1/auth/sign-in", {"email": email, "password": password})


def sign_in(client, user):
    return create_bearer_client(post_sign_in(client, user.email).json()["access"])


def test_sign_in_ignores_email_case():
    create_user(email="member@example.com")

    assert post_sign_in(APIClient(), "Member@Example.com ").status_code == 200


def test_wrong_password_and_unknown_email_get_same_reply():
    wrong_password = post_sign_in(APIClient(), create_user().email, "wrong")
    unknown_email = post_sign_in(APIClient(), "nobody@example.com")

    assert (wrong_password.status_code, wrong_password.json()["code"]) == (
        400,
        "invalid_credentials",
    )
    assert unknown_email.json() == wrong_password.json()


def test_suspended_account_cannot_sign_in():
    user = create_user(is_active=False)

    assert post_sign_in(APIClient(), user.email).json()["code"] == "invalid_credentials"


def test_sign_in_moves_guest_entry_to_account():
    guest = create_guest(free_drawing_used=True)
    entry = create_ready_entry(owner=guest)

    client = sign_in(create_api_client(guest), create_user())

    assert client.get(f"/api/v1/entries/{entry.id}").status_code == 200


def test_sign_in_carries_over_used_free_drawing():
    client = sign_in(create_api_client(create_guest(free_drawing_used=True)), create_user())

    assert client.get("/api/v1/me").json()["free_drawing_used"]


def test_guest_entry_is_not_charged_to_plan():
    guest = create_guest(free_drawing_used=True)
    create_ready_entry(owner=guest)

    client = sign_in(create_api_client(guest), create_user(plan=Plan.BASIC))

    assert client.get("/api/v1/me").json()["remaining_entry_count"] == 4


def test_sign_in_deletes_guest():
    sign_in(create_api_client(create_guest()), create_user())

    assert not User.objects.filter(is_guest=True).exists()


def test_failed_sign_in_keeps_guest_entry():
    guest = create_guest()
    entry = create_ready_entry(owner=guest)
    client = create_api_client(guest)

    post_sign_in(client, create_user().email, "wrong")

    assert client.get(f"/api/v1/entries/{entry.id}").status_code == 200


def test_sign_in_with_other_account_token_moves_no_entry():
    previous_user = create_user()
    entry = create_ready_entry(owner=previous_user)

    client = sign_in(create_api_client(previous_user), create_user())

    assert client.get(f"/api/v1/entries/{entry.id}").status_code == 404
