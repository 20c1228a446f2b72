from datetime import timedelta

import pytest
from django.contrib.admin.models import LogEntry
from django.contrib.auth.models import Permission
from django.utils import timezone

from accounts.models import Plan, User
from tests.factories.accounts import create_api_client, create_guest, create_user
from tests.factories.entries import create_custom_style, create_ready_entry

pytestmark = pytest.mark.django_db


@pytest.fixture
def staff_client(client):
    staff = create_user(is_staff=True)
    staff.user_permissions.add(Permission.objects.get(codename="change_user"))
    client.force_login(staff)
    return client


def post_user_form(client, user, **fields):
    return client.post(f"/admin/accounts/user/{user.id}/change/", {"is_active": "on", **fields})


def build_grant_fields():
    today = timezone.now().date()
    return {
        "plan": Plan.PREMIUM,
        "period_start_0": today,
        "period_start_1": "00:00",
        "period_end_0": today + timedelta(days=30),
        "period_end_1": "00:00",
    }


def test_staff_grant_gives_plan(staff_client):
    user = create_user()

    post_user_form(staff_client, user, **build_grant_fields())

    assert create_api_client(user).get("/api/v1/me").json()["remaining_entry_count"] == 30


def test_change_log_holds_no_email(staff_client):
    user = create_user()

    post_user_form(staff_client, user, **build_grant_fields())

    assert user.email not in LogEntry.objects.get().object_repr


def test_grant_without_period_shows_error(staff_client):
    response = post_user_form(staff_client, create_user(), plan=Plan.BASIC)

    assert "A plan needs a period" in response.text


def test_guest_cannot_be_granted_plan(staff_client):
    guest = create_guest()

    post_user_form(staff_client, guest, **build_grant_fields())

    guest.refresh_from_db()
    assert guest.plan == Plan.NONE


def test_staff_cannot_make_superuser(staff_client):
    user = create_user()

    post_user_form(staff_client, user, plan=Plan.NONE, is_superuser="on")

    user.refresh_from_db()
    assert not user.is_superuser


def test_staff_find_user_by_email(staff_client):
    user = create_user()

    assert str(user.id) in staff_client.get("/admin/accounts/user/", {"q": user.email}).text


def test_superuser_deletes_an_account_with_a_custom_style_entry(client):
    user = create_user()
    create_ready_entry(owner=user, custom_style=create_custom_style(owner=user))
    client.force_login(create_user(is_staff=True, is_superuser=True))

    client.post(f"/admin/accounts/user/{user.id}/delete/", {"post": "yes"})

    assert not User.objects.filter(id=user.id).exists()
