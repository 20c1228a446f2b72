from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from accounts.models import DeviceSession, User
from accounts.signals import session_revoked
from accounts.tasks import delete_expired_guests, delete_expired_sessions
from tests.factories.accounts import (
    create_api_client,
    create_bearer_client,
    create_guest,
    create_tokens,
    create_user,
)
from tests.factories.entries import create_ready_entry

pytestmark = pytest.mark.django_db


def post_refresh(refresh_token, client=None):
    return (client or APIClient()).post("/api/v1/auth/refresh", {"refresh": refresh_token})


def get_me_status(access_token):
    return create_bearer_client(access_token).get("/api/v1/me").status_code


def test_request_without_token_is_refused():
    assert APIClient().get("/api/v1/me").status_code == 401


@pytest.mark.parametrize("access_token", ["", "garbage", "a.b.c", "é"])
def test_malformed_access_token_is_refused(access_token):
    assert get_me_status(access_token) == 401


def test_refresh_token_is_not_accepted_as_access_token():
    assert get_me_status(create_tokens(create_user()).refresh) == 401


def test_access_token_is_not_accepted_as_refresh_token():
    assert post_refresh(create_tokens(create_user()).access).status_code == 401


def test_expired_access_token_is_replaced_by_refresh(time_machine):
    tokens = create_tokens(create_user())
    time_machine.shift(timedelta(hours=1))

    response = post_refresh(tokens.refresh, create_bearer_client(tokens.access))

    assert (get_me_status(tokens.access), get_me_status(response.json()["access"])) == (401, 200)


def test_refresh_can_be_repeated_after_lost_reply():
    tokens = create_tokens(create_user())
    post_refresh(tokens.refresh)

    assert post_refresh(tokens.refresh).status_code == 200


def test_sign_out_revokes_both_tokens():
    tokens = create_tokens(create_user())

    create_bearer_client(tokens.access).post("/api/v1/auth/sign-out")

    assert (get_me_status(tokens.access), post_refresh(tokens.refresh).status_code) == (401, 401)


def test_refresh_token_alone_signs_out():
    tokens = create_tokens(create_user())

    APIClient().post("/api/v1/auth/sign-out", {"refresh": tokens.refresh})

    assert get_me_status(tokens.access) == 401


def test_sign_out_without_any_token_is_refused():
    assert APIClient().post("/api/v1/auth/sign-out").status_code == 401


def test_sign_out_keeps_other_device():
    user = create_user()
    other_device = create_tokens(user)

    create_api_client(user).post("/api/v1/auth/sign-out")

    assert get_me_status(other_device.access) == 200


def test_sign_out_sends_session_revoked(django_capture_on_commit_callbacks):
    user = create_user()
    client = create_api_client(user)
    expected = {"session_id": user.device_sessions.get().id, "user_id": user.id}
    received = []

    def record_signal(session_id, user_id, **kwargs):
        received.append({"session_id": session_id, "user_id": user_id})

    session_revoked.connect(record_signal)
    with django_capture_on_commit_callbacks(execute=True):
        client.post("/api/v1/auth/sign-out")

    assert received == [expected]


def test_guest_cannot_sign_out():
    response = create_api_client(create_guest()).post("/api/v1/auth/sign-out")

    assert response.json()["code"] == "account_required"


def test_suspension_revokes_tokens():
    user = create_user()
    tokens = create_tokens(user)

    User.objects.filter(id=user.id).update(is_active=False)

    assert get_me_status(tokens.access) == 401


def test_idle_account_session_expires(time_machine):
    tokens = create_tokens(create_user())
    time_machine.shift(timedelta(days=181))

    assert post_refresh(tokens.refresh).status_code == 401


def test_refresh_extends_account_session(time_machine):
    tokens = create_tokens(create_user())
    time_machine.shift(timedelta(days=170))
    post_refresh(tokens.refresh)
    time_machine.shift(timedelta(days=170))

    assert post_refresh(tokens.refresh).status_code == 200


def test_guest_with_entry_never_expires(time_machine):
    guest = create_guest()
    create_ready_entry(owner=guest)
    tokens = create_tokens(guest)
    time_machine.shift(timedelta(days=3650))

    delete_expired_guests()

    assert post_refresh(tokens.refresh).status_code == 200


def test_idle_guest_without_entry_is_deleted(time_machine):
    tokens = create_tokens(create_guest())
    time_machine.shift(timedelta(days=31))

    delete_expired_guests()

    assert post_refresh(tokens.refresh).status_code == 401


def test_active_guest_without_entry_is_kept(time_machine):
    tokens = create_tokens(create_guest())
    time_machine.shift(timedelta(days=31))
    post_refresh(tokens.refresh)

    delete_expired_guests()

    assert post_refresh(tokens.refresh).status_code == 200


def test_guest_expiry_keeps_idle_account(time_machine):
    user = create_user()
    time_machine.shift(timedelta(days=3650))

    delete_expired_guests()

    assert User.objects.filter(id=user.id).exists()


def test_periodic_task_deletes_only_idle_sessions_of_accounts(time_machine):
    guest, idle_user, active_user = create_guest(), create_user(), create_user()
    create_tokens(guest)
    create_tokens(idle_user)
    time_machine.shift(timedelta(days=181))
    create_tokens(active_user)

    delete_expired_sessions()

    assert {session.user for session in DeviceSession.objects.all()} == {guest, active_user}
