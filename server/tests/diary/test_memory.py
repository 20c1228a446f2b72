import pytest

from tests.factories.accounts import create_api_client, create_user
from tests.factories.entries import create_failed_entry, create_ready_entry

pytestmark = pytest.mark.django_db

MEMORY_URL = "/api/v1/memory"


@pytest.fixture
def owner():
    return create_user()


def get_memory(user, today):
    return create_api_client(user).get(MEMORY_URL, {"today": today}).json()["memory"]


@pytest.mark.parametrize(
    ("entry_date", "today", "expected_months_ago"),
    [
        ("2027-02-11", "2027-03-11", 1),
        ("2026-12-11", "2027-01-11", 1),
        ("2026-01-11", "2027-01-11", 12),
        ("2024-01-11", "2027-01-11", 36),
        ("2024-02-29", "2028-02-29", 48),
    ],
)
def test_entry_from_a_month_or_whole_years_ago_is_a_memory(
    owner, entry_date, today, expected_months_ago
):
    entry = create_ready_entry(owner=owner, date=entry_date)

    memory = get_memory(owner, today)

    assert (memory["entry"]["id"], memory["months_ago"]) == (str(entry.id), expected_months_ago)


@pytest.mark.parametrize(
    ("entry_date", "today"),
    [
        ("2027-01-11", "2027-01-11"),
        ("2026-01-10", "2027-01-11"),
        ("2026-11-11", "2027-01-11"),
        ("2025-12-11", "2027-01-11"),
        ("2027-02-28", "2027-03-31"),
        ("2027-01-11", "0001-01-11"),
    ],
)
def test_entry_from_any_other_date_is_no_memory(owner, entry_date, today):
    create_ready_entry(owner=owner, date=entry_date)

    assert get_memory(owner, today) is None


def test_latest_anniversary_is_preferred(owner):
    for entry_date in ["2026-12-11", "2026-01-11", "2025-01-11"]:
        create_ready_entry(owner=owner, date=entry_date)

    assert get_memory(owner, "2027-01-11")["entry"]["date"] == "2026-01-11"


def test_failed_entry_is_no_memory(owner):
    create_failed_entry(owner=owner, date="2026-01-11")

    assert get_memory(owner, "2027-01-11") is None


def test_entry_of_another_user_is_no_memory(owner):
    create_ready_entry(date="2026-01-11")

    assert get_memory(owner, "2027-01-11") is None


def test_invalid_date_is_refused(owner):
    response = create_api_client(owner).get(MEMORY_URL, {"today": "2027-02-30"})

    assert response.json()["code"] == "invalid_input"
