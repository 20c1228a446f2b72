import pytest

from tests.factories.accounts import PASSWORD, create_api_client, create_guest, create_user

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "amber-river-77"


def put_email(client, email, password=PASSWORD):
    return client.put("/api/v1/me/email", {"email": email, "password": password})


def put_password(client, password=PASSWORD):
    return client.put("/api/v1/me/password", {"password": password, "new_password": NEW_PASSWORD})


def test_display_name_is_changed():
    client = create_api_client(create_user())

    client.patch("/api/v1/me", {"display_name": "민지 🐶"})

    assert client.get("/api/v1/me").json()["display_name"] == "민지 🐶"


def test_pasted_display_name_becomes_one_line():
    response = create_api_client(create_user()).patch("/api/v1/me", {"display_name": "Ann\n Lee"})

    assert response.json()["display_name"] == "Ann Lee"


def test_profile_update_ignores_plan():
    client = create_api_client(create_user())

    client.patch("/api/v1/me", {"display_name": "Name", "plan": "premium"})

    assert client.get("/api/v1/me").json()["plan"] == "none"


@pytest.mark.parametrize(
    ("method", "path"), [("patch", "me"), ("put", "me/email"), ("put", "me/password")]
)
def test_guest_has_no_profile(method, path):
    response = getattr(create_api_client(create_guest()), method)(f"/api/v1/{path}", {})

    assert (response.status_code, response.json()["code"]) == (403, "account_required")


def test_email_is_changed():
    client = create_api_client(create_user())

    put_email(client, "Other@Example.com")

    assert client.get("/api/v1/me").json()["email"] == "other@example.com"


def test_email_change_requires_password():
    response = put_email(create_api_client(create_user()), "other@example.com", "wrong")

    assert response.json()["fields"] == {"password": ["incorrect_password"]}


def test_email_change_refuses_taken_email():
    response = put_email(create_api_client(create_user()), create_user().email)

    assert response.json()["fields"] == {"email": ["email_taken"]}


def test_password_is_changed():
    user = create_user()

    put_password(create_api_client(user))

    user.refresh_from_db()
    assert user.check_password(NEW_PASSWORD)


def test_password_change_requires_current_password():
    response = put_password(create_api_client(create_user()), "wrong")

    assert response.json()["fields"] == {"password": ["incorrect_password"]}


def test_password_change_revokes_only_other_devices():
    user = create_user()
    this_device, other_device = create_api_client(user), create_api_client(user)

    put_password(this_device)

    statuses = [client.get("/api/v1/me").status_code for client in (this_device, other_device)]
    assert statuses == [200, 401]
