from datetime import date, timedelta

import pytest

from tests.factories.accounts import create_api_client, create_guest, create_user
from tests.factories.entries import create_drawing_entry, create_failed_entry, create_ready_entry

pytestmark = pytest.mark.django_db

DAYS_URL = "/api/v1/calendar/days"
MONTHS_URL = "/api/v1/calendar/months"
ENTRY_DATE = date(2027, 1, 11)


@pytest.fixture
def owner():
    return create_user()


def list_days(user, month="2027-01"):
    return create_api_client(user).get(DAYS_URL, {"month": month}).json()


def test_days_cover_the_month_from_its_first_to_its_last_date(owner):
    for entry_date in ["2027-01-31", "2026-12-31", "2027-01-01", "2027-02-01", "2026-01-15"]:
        create_ready_entry(owner=owner, date=entry_date)

    assert [day["date"] for day in list_days(owner)] == ["2027-01-01", "2027-01-31"]


def test_day_counts_every_entry_of_its_date(owner):
    create_ready_entry(owner=owner, date=ENTRY_DATE)
    create_failed_entry(owner=owner, date=ENTRY_DATE)

    assert [day["entry_count"] for day in list_days(owner)] == [2]


def test_cover_is_the_newest_finished_entry(owner):
    create_ready_entry(owner=owner, date=ENTRY_DATE, title="Morning")
    create_ready_entry(owner=owner, date=ENTRY_DATE, title="Noon")
    create_failed_entry(owner=owner, date=ENTRY_DATE, title="Evening")

    assert list_days(owner)[0]["cover"]["title"] == "Noon"


def test_cover_of_a_date_that_is_still_drawing_has_no_thumbnail(owner):
    create_drawing_entry(owner=owner, date=ENTRY_DATE)

    cover = list_days(owner)[0]["cover"]

    assert (cover["status"], cover["thumbnail_url"]) == ("drawing", None)


def test_cover_has_the_thumbnail_of_the_current_version(owner):
    entry = create_ready_entry(owner=owner, date=ENTRY_DATE, redraws_used=1)

    expected = create_api_client(owner).get(f"/api/v1/entries/{entry.id}").json()["thumbnail_url"]

    assert list_days(owner)[0]["cover"]["thumbnail_url"] == expected


def test_days_take_the_same_number_of_queries_for_any_entry_count(
    owner, django_assert_max_num_queries
):
    for offset in range(10):
        create_ready_entry(owner=owner, date=ENTRY_DATE + timedelta(days=offset))
    client = create_api_client(owner)

    with django_assert_max_num_queries(2):
        client.get(DAYS_URL, {"month": "2027-01"})


def test_guest_sees_the_free_drawing():
    guest = create_guest()
    create_ready_entry(owner=guest, date=ENTRY_DATE)

    assert len(list_days(guest)) == 1


@pytest.mark.parametrize("month", ["", "2027", "2027-13", "0000-01", "2027-01-11", "\x00"])
def test_invalid_month_is_refused(owner, month):
    assert list_days(owner, month)["code"] == "invalid_input"


def test_last_representable_month_is_empty(owner):
    assert list_days(owner, "9999-12") == []


def test_months_count_their_entries(owner):
    for entry_date in ["2027-01-31", "2025-03-02", "2027-01-01"]:
        create_ready_entry(owner=owner, date=entry_date)

    assert create_api_client(owner).get(MONTHS_URL).json() == [
        {"month": "2025-03", "entry_count": 1},
        {"month": "2027-01", "entry_count": 2},
    ]


@pytest.mark.parametrize("url", [DAYS_URL, MONTHS_URL])
def test_calendar_omits_entries_of_other_users(owner, url):
    create_ready_entry(date=ENTRY_DATE)

    assert create_api_client(owner).get(url, {"month": "2027-01"}).json() == []


@pytest.mark.parametrize("url", [DAYS_URL, MONTHS_URL])
def test_calendar_requires_a_token(client, url):
    assert client.get(url, {"month": "2027-01"}).status_code == 401
