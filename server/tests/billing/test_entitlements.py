from datetime import UTC, datetime, timedelta

import pytest

from accounts.models import Plan
from entries.models import Usage
from tests.factories.accounts import create_api_client, create_guest, create_user

pytestmark = pytest.mark.django_db

DAY_ZERO = datetime(2027, 3, 1, tzinfo=UTC)


@pytest.fixture(autouse=True)
def move_to_day(time_machine):
    def move(day):
        time_machine.move_to(DAY_ZERO + timedelta(days=day), tick=False)

    move(1)
    return move


@pytest.fixture
def user():
    return create_user()


def build_receipt(plan, *, start_day=0, end_day=30, transaction_id="first"):
    start, end = ((DAY_ZERO + timedelta(days=day)).timestamp() for day in (start_day, end_day))
    return f"fake:{plan}:{transaction_id}:{start:.0f}:{end:.0f}"


def post_receipt(user, receipt):
    return create_api_client(user).post("/api/v1/me/entitlement", {"receipt": receipt})


def get_plan_and_remaining_count(user):
    me = create_api_client(user).get("/api/v1/me").json()
    return me["plan"], me["remaining_entry_count"]


def buy_and_use(user, receipt, *, entry_count):
    post_receipt(user, receipt)
    user.refresh_from_db()
    Usage.objects.create(user=user, period_start=user.period_start, entries_used=entry_count)


def test_purchase_returns_plan_limits_and_renewal_date(user):
    me = post_receipt(user, build_receipt("premium")).json()

    assert (me["plan"], me["entry_limit"], me["custom_style_limit"]) == ("premium", 30, 3)
    assert me["period_end"] == "2027-03-31T00:00:00Z"


@pytest.mark.parametrize("receipt", [build_receipt("basic"), "fake:basic:first"])
def test_repeated_receipt_keeps_count(user, move_to_day, receipt):
    buy_and_use(user, receipt, entry_count=3)
    move_to_day(2)

    post_receipt(user, receipt)

    assert get_plan_and_remaining_count(user) == ("basic", 1)


def test_plan_lapses_at_period_end(user, move_to_day):
    post_receipt(user, build_receipt("basic"))
    move_to_day(30)

    me = create_api_client(user).get("/api/v1/me").json()

    assert (me["plan"], me["period_end"]) == ("none", None)


def test_expired_receipt_grants_nothing(user):
    post_receipt(user, build_receipt("basic", start_day=-60, end_day=-30))

    assert get_plan_and_remaining_count(user) == ("none", 1)


def test_renewal_starts_new_count(user, move_to_day):
    buy_and_use(user, build_receipt("basic"), entry_count=4)
    move_to_day(31)

    post_receipt(user, build_receipt("basic", start_day=30, end_day=60))

    assert get_plan_and_remaining_count(user) == ("basic", 4)


def test_renewal_billed_early_waits_for_its_period(user, move_to_day):
    buy_and_use(user, build_receipt("basic"), entry_count=4)
    move_to_day(29)

    post_receipt(user, build_receipt("basic", start_day=30, end_day=60))

    assert get_plan_and_remaining_count(user) == ("basic", 0)


@pytest.mark.parametrize("transaction_id", ["first", "second"])
def test_upgrade_keeps_count_also_when_repeated(user, move_to_day, transaction_id):
    buy_and_use(user, build_receipt("basic"), entry_count=4)
    move_to_day(10)
    upgrade = build_receipt("premium", start_day=10, end_day=40, transaction_id=transaction_id)

    post_receipt(user, upgrade)
    post_receipt(user, upgrade)

    assert get_plan_and_remaining_count(user) == ("premium", 26)


@pytest.mark.parametrize("transaction_id", ["first", "second"])
def test_receipt_from_before_upgrade_is_ignored(user, move_to_day, transaction_id):
    post_receipt(user, build_receipt("basic"))
    move_to_day(10)
    post_receipt(user, build_receipt("premium", start_day=10, transaction_id=transaction_id))

    post_receipt(user, build_receipt("basic"))

    assert get_plan_and_remaining_count(user) == ("premium", 30)


def test_downgrade_at_renewal_starts_new_count(user, move_to_day):
    buy_and_use(user, build_receipt("premium"), entry_count=20)
    move_to_day(31)

    post_receipt(user, build_receipt("basic", start_day=30, end_day=60))

    assert get_plan_and_remaining_count(user) == ("basic", 4)


def test_downgrade_posted_a_minute_before_its_period_starts_new_count(user, time_machine):
    buy_and_use(user, build_receipt("premium"), entry_count=20)
    time_machine.move_to(DAY_ZERO + timedelta(days=30, minutes=-1))

    post_receipt(user, build_receipt("basic", start_day=30, end_day=60))

    assert get_plan_and_remaining_count(user) == ("basic", 4)


def test_downgrade_within_period_keeps_count(user):
    buy_and_use(user, build_receipt("premium"), entry_count=20)

    post_receipt(user, build_receipt("basic"))

    assert get_plan_and_remaining_count(user) == ("basic", 0)


def test_refund_ends_plan(user, move_to_day):
    post_receipt(user, build_receipt("basic"))
    move_to_day(5)

    post_receipt(user, build_receipt("basic", end_day=4))

    assert get_plan_and_remaining_count(user)[0] == "none"


def test_basic_receipt_does_not_replace_premium_grant():
    user = create_user(plan=Plan.PREMIUM)

    post_receipt(user, build_receipt("basic"))

    assert get_plan_and_remaining_count(user) == ("premium", 30)


def test_receipt_belongs_to_one_account(user):
    post_receipt(create_user(), build_receipt("premium"))

    response = post_receipt(user, build_receipt("premium"))

    assert (response.status_code, response.json()["code"]) == (409, "receipt_in_use")
    assert get_plan_and_remaining_count(user)[0] == "none"


@pytest.mark.parametrize("receipt", ["forged", "fake:none:first", "fake:basic:first:20:10"])
def test_forged_receipt_is_refused(user, receipt):
    assert post_receipt(user, receipt).json()["code"] == "invalid_receipt"


def test_guest_cannot_buy_plan():
    assert post_receipt(create_guest(), build_receipt("basic")).json()["code"] == "account_required"


def test_purchase_is_refused_without_verifier(user, settings):
    settings.RECEIPT_VERIFIER = ""

    assert post_receipt(user, build_receipt("basic")).json()["code"] == "billing_unavailable"
