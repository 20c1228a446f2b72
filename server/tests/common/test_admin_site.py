from datetime import timedelta

import pytest
import time_machine

from accounts.models import User
from tests.factories.accounts import create_user

pytestmark = pytest.mark.django_db

PASSWORD = "correct-horse-battery"


def sign_in_to_admin(client, password):
    return client.post("/admin/login/", {"username": "staff@example.com", "password": password})


def test_staff_signs_in(client):
    User.objects.create_superuser("staff@example.com", PASSWORD)

    sign_in_to_admin(client, PASSWORD)

    assert client.get("/admin/").status_code == 200


@time_machine.travel("2027-01-11", tick=False)
def test_correct_password_is_refused_above_rate_limit(client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "admin_sign_in": (1, timedelta(hours=1))}
    User.objects.create_superuser("staff@example.com", PASSWORD)
    sign_in_to_admin(client, "incorrect")

    response = sign_in_to_admin(client, PASSWORD)

    assert "Too many attempts" in response.text


def test_member_is_redirected_to_sign_in(client):
    client.force_login(create_user())

    assert client.get("/admin/").url.startswith("/admin/login/")
