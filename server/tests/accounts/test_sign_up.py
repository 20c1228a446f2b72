import pytest
from rest_framework.test import APIClient

from accounts.models import User
from tests.factories.accounts import (
    PASSWORD,
    create_api_client,
    create_bearer_client,
    create_guest,
    create_user,
)
from tests.factories.entries import create_ready_entry

pytestmark = pytest.mark.django_db


def post_sign_up(client, **fields):
    defaults = {"email": "new@example.com", "password": PASSWORD, "display_name": "New"}
    return client.post("/api/v1/auth/sign-up", defaults | fields)


def get_me(token_response):
    return create_bearer_client(token_response.json()["access"]).get("/api/v1/me").json()


def test_new_guest_has_one_free_drawing():
    me = get_me(APIClient().post("/api/v1/auth/guest"))

    assert (me["is_guest"], me["plan"], me["remaining_entry_count"]) == (True, "none", 1)


def test_sign_up_without_token_creates_account():
    me = get_me(post_sign_up(APIClient()))

    assert (me["email"], me["display_name"], me["is_guest"]) == ("new@example.com", "New", False)


def test_sign_up_trims_and_lowercases_email():
    me = get_me(post_sign_up(APIClient(), email=" New@Example.COM "))

    assert me["email"] == "new@example.com"


def test_sign_up_keeps_guest_entry():
    guest = create_guest(free_drawing_used=True)
    entry = create_ready_entry(owner=guest)

    tokens = post_sign_up(create_api_client(guest)).json()

    response = create_bearer_client(tokens["access"]).get(f"/api/v1/entries/{entry.id}")
    assert response.status_code == 200


def test_sign_up_does_not_grant_second_free_drawing():
    me = get_me(post_sign_up(create_api_client(create_guest(free_drawing_used=True))))

    assert me["remaining_entry_count"] == 0


def test_sign_up_can_be_repeated_after_lost_reply():
    guest = create_guest()
    client = create_api_client(guest)
    post_sign_up(client)

    assert get_me(post_sign_up(client))["id"] == str(guest.id)


def test_sign_up_with_account_token_leaves_that_account_unchanged():
    user = create_user(email="old@example.com")

    post_sign_up(create_api_client(user))

    assert set(User.objects.values_list("email", flat=True)) == {user.email, "new@example.com"}


def test_taken_email_is_refused_and_guest_is_kept():
    create_user(email="new@example.com")
    client = create_api_client(create_guest())

    response = post_sign_up(client, email="NEW@example.com")

    assert response.json()["fields"] == {"email": ["email_taken"]}
    assert client.get("/api/v1/me").json()["is_guest"]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "no-at-sign", "invalid"),
        ("email", "a@example.com\nBcc: b@example.com", "invalid"),
        ("password", "xq7-pl", "password_too_short"),
        ("password", "password123", "password_too_common"),
        ("password", "x" * 129, "max_length"),
        ("display_name", "   ", "blank"),
        ("display_name", "n" * 31, "max_length"),
    ],
)
def test_invalid_field_is_named(field, value, expected_code):
    response = post_sign_up(APIClient(), **{field: value})

    assert response.json()["fields"] == {field: [expected_code]}


def test_display_name_limit_counts_emoji_as_one_character():
    display_name = "👨‍👩‍👧‍👦" * 30

    me = get_me(post_sign_up(APIClient(), display_name=display_name))

    assert me["display_name"] == display_name
