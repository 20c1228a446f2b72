from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Plan
from entries.guests import transfer_guest_entries
from entries.models import Usage
from tests.entries.requests import (
    draw_entry,
    get_error,
    get_remaining_counts,
    post_entry,
    run_queued_jobs,
)
from tests.factories.accounts import create_api_client, create_guest, create_user
from tests.factories.entries import create_custom_style

pytestmark = pytest.mark.django_db


def create_premium_user(*, custom_used=0):
    user = create_user(plan=Plan.PREMIUM)
    Usage.objects.create(user=user, period_start=user.period_start, custom_used=custom_used)
    return user


def test_guest_gets_one_free_drawing():
    client = create_api_client(create_guest())

    assert draw_entry(client)["status"] == "ready"
    assert get_error(post_entry(client)) == (403, "quota_exceeded")


def test_pending_drawing_reserves_the_free_drawing():
    client = create_api_client(create_guest())
    post_entry(client)

    assert get_error(post_entry(client)) == (403, "quota_exceeded")


@pytest.mark.parametrize(("plan", "entry_limit"), [(Plan.BASIC, 4), (Plan.PREMIUM, 30)])
def test_plan_admits_entries_up_to_its_limit(plan, entry_limit):
    user = create_user(plan=plan)
    Usage.objects.create(user=user, period_start=user.period_start, entries_used=entry_limit - 1)
    client = create_api_client(user)

    assert draw_entry(client)["status"] == "ready"
    assert get_error(post_entry(client)) == (403, "quota_exceeded")


def test_deletion_refunds_nothing(client):
    client.delete(f"/api/v1/entries/{draw_entry(client)['id']}")

    assert get_remaining_counts(client) == (3, 0)


def test_upgrade_within_a_period_keeps_the_count(client, user):
    draw_entry(client)

    user.plan = Plan.PREMIUM
    user.save()

    assert get_remaining_counts(client) == (29, 3)


def test_drawing_is_charged_to_the_period_that_admitted_it(client, user):
    admission_period_start = user.period_start
    post_entry(client)
    user.period_start = timezone.now()
    user.save()

    run_queued_jobs()

    assert get_remaining_counts(client) == (4, 0)
    assert Usage.objects.get(period_start=admission_period_start).entries_used == 1


def test_lapsed_plan_admits_nothing(client, user):
    user.free_drawing_used = True
    user.period_end = timezone.now() - timedelta(seconds=1)
    user.save()

    assert get_error(post_entry(client)) == (403, "quota_exceeded")


def test_guest_drawing_that_finishes_after_sign_in_uses_the_free_drawing_of_the_account():
    guest, member = create_guest(), create_user()
    post_entry(create_api_client(guest))
    transfer_guest_entries(guest=guest, user=member)

    run_queued_jobs()

    assert get_remaining_counts(create_api_client(member)) == (0, 0)


def test_custom_style_is_charged_once_and_each_entry_separately():
    user = create_premium_user()
    client = create_api_client(user)
    custom_style = create_custom_style(owner=user)

    draw_entry(client, custom_style_id=custom_style.id)
    draw_entry(client, custom_style_id=custom_style.id)

    assert get_remaining_counts(client) == (28, 2)


def test_failed_drawing_does_not_charge_its_custom_style(monkeypatch):
    monkeypatch.setenv("FAKE_DRAWING_MODE", "failure")
    user = create_premium_user()
    client = create_api_client(user)

    draw_entry(client, custom_style_id=create_custom_style(owner=user).id)

    assert get_remaining_counts(client) == (30, 3)


def test_pending_drawing_reserves_the_last_custom_style():
    user = create_premium_user(custom_used=2)
    client = create_api_client(user)
    post_entry(client, custom_style_id=create_custom_style(owner=user).id)

    response = post_entry(client, custom_style_id=create_custom_style(owner=user).id)

    assert get_error(response) == (403, "custom_style_quota_exceeded")


def test_charged_custom_style_is_usable_with_none_left():
    user = create_premium_user(custom_used=3)
    custom_style = create_custom_style(owner=user, is_charged=True)

    assert post_entry(create_api_client(user), custom_style_id=custom_style.id).status_code == 201


def test_custom_style_needs_premium(client, user):
    custom_style = create_custom_style(owner=user, is_charged=True)

    response = post_entry(client, custom_style_id=custom_style.id)

    assert get_error(response) == (403, "premium_required")


def test_custom_style_of_another_user_is_not_found():
    custom_style = create_custom_style(owner=create_premium_user())

    response = post_entry(create_api_client(create_premium_user()), custom_style_id=custom_style.id)

    assert get_error(response) == (404, "not_found")
