from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.factories.entries import create_drawing_entry, create_entry_row, create_ready_entry

pytestmark = pytest.mark.django_db


def list_titles(client, **filters):
    return [entry["title"] for entry in client.get("/api/v1/entries", filters).data["results"]]


def count_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(url).status_code == 200
    return len(queries)


def test_list_holds_only_own_entries(client, user):
    create_entry_row(owner=user, title="mine")
    create_entry_row(title="theirs")

    assert list_titles(client) == ["mine"]


def test_pages_run_newest_first_through_entries_of_one_date(client, user):
    for title, day in [("b", 2), ("a", 1), ("c", 2), ("d", 2), ("e", 3)]:
        create_entry_row(owner=user, title=title, date=date(2027, 1, day))

    titles, url = [], "/api/v1/entries?page_size=2"
    while url:
        page = client.get(url).data
        titles += [entry["title"] for entry in page["results"]]
        url = page["next"]

    assert titles == ["e", "d", "c", "b", "a"]


@pytest.mark.parametrize(
    ("title", "search"),
    [
        ("Café with Zoë", "cafe ZOE"),
        ("Cafe\u0301", "café"),
        ("Große Straße", "strasse"),
        ("Łódź", "lodz"),
        ("İstanbul", "istanbul"),
        ("ΘΆΛΑΣΣΑ", "θαλασσα"),
        ("Ёлка", "елка"),
        ("공원 산책 🐶", "산책"),
        ("שָׁלוֹם", "שלום"),
        ("Mom’s birthday", "mom's"),
        ("The “big” day", '"big"'),
        ("Paris–Lyon", "paris-lyon"),
        ("100% fun", "0%"),
    ],
)
def test_search_ignores_case_and_accents_in_any_script(client, user, title, search):
    create_entry_row(owner=user, title=title)
    create_entry_row(owner=user, title="10 other things")

    assert list_titles(client, search=search) == [title]


def test_search_finds_a_changed_title(client, user):
    entry = create_entry_row(owner=user, title="Lake")
    client.patch(f"/api/v1/entries/{entry.id}", {"title": "River"})

    assert list_titles(client, search="river") == ["River"]


@pytest.mark.parametrize(
    "filters", [{"family": "crayon"}, {"date": "2027-01-31"}, {"month": "2027-01"}]
)
def test_filter_selects_matching_entries(client, user, filters):
    create_entry_row(owner=user, title="match", date=date(2027, 1, 31), family="crayon")
    create_entry_row(owner=user, title="next month", date=date(2027, 2, 1))
    create_entry_row(owner=user, title="last year", date=date(2026, 1, 31))

    assert list_titles(client, **filters) == ["match"]


@pytest.mark.parametrize(
    "filters", [{"search": "\x00"}, {"family": "oil"}, {"date": "today"}, {"month": "2027-13"}]
)
def test_invalid_filter_is_refused(client, filters):
    assert client.get("/api/v1/entries", filters).data["fields"].keys() == filters.keys()


def test_list_query_count_is_constant(client, user):
    create_ready_entry(owner=user)
    expected_count = count_queries(client, "/api/v1/entries")
    for _ in range(3):
        create_ready_entry(owner=user, redraws_used=2)
        create_drawing_entry(owner=user)

    assert count_queries(client, "/api/v1/entries") == expected_count


def test_detail_query_count_is_constant(client, user):
    entries = [create_ready_entry(owner=user, redraws_used=count) for count in (0, 2)]

    counts = {count_queries(client, f"/api/v1/entries/{entry.id}") for entry in entries}

    assert len(counts) == 1
