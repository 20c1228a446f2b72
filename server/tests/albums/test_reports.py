from uuid import uuid4

import pytest
from django.test import Client

from albums.models import AlbumCard, Comment, Report
from common.files import read_file
from entries.models import Entry
from tests.factories.accounts import PASSWORD, create_api_client, create_guest, create_user
from tests.factories.albums import create_card, create_comment, get_card_path
from tests.factories.entries import create_ready_entry

QUEUE_PATH = "/admin/albums/report/"


def create_admin_client(**user_fields):
    client = Client()
    client.force_login(create_user(**user_fields))
    return client


@pytest.fixture
def staff_client(db):
    return create_admin_client(is_staff=True, is_superuser=True)


@pytest.fixture
def card(album, member):
    return create_card(album, author=member, title="Walk <b>", redraws_used=1)


def send_report(client, path, **fields):
    body = {"id": uuid4(), "reason": "harassment"} | fields
    assert client.post(f"{path}/reports", body).status_code == 204
    return Report.objects.get(id=body["id"])


def report_comment(client, comment):
    return send_report(client, f"{get_card_path(comment.card)}/comments/{comment.id}")


def run_action(client, action, *reports):
    client.post(
        QUEUE_PATH, {"action": action, "_selected_action": [report.id for report in reports]}
    )
    for report in reports:
        report.refresh_from_db()


def test_card_report_appears_in_the_queue_as_text(card, owner_client, staff_client):
    send_report(owner_client, get_card_path(card))

    assert "Walk &lt;b&gt;" in staff_client.get(QUEUE_PATH).text


def test_drawing_report_names_the_current_version(card, member_client):
    report = send_report(member_client, f"/api/v1/entries/{card.entry_id}", note="Not my dog")

    assert (report.kind, report.note) == ("drawing", "Not my dog")
    assert report.version == card.entry.current_version


def test_resent_report_is_stored_once(card, owner_client):
    report = send_report(owner_client, get_card_path(card))

    send_report(owner_client, get_card_path(card), id=report.id)

    assert Report.objects.count() == 1


def test_comment_report_survives_the_comments_deletion(card, owner_client):
    comment = create_comment(card, text="Rude")
    report_comment(owner_client, comment)

    owner_client.delete(f"{get_card_path(card)}/comments/{comment.id}")

    assert Report.objects.get().reported_text == "Rude"


def test_staff_see_the_reported_drawing(card, owner_client, staff_client):
    report = send_report(owner_client, get_card_path(card))
    drawing_path = f"{QUEUE_PATH}{report.id}/drawing"

    assert drawing_path in staff_client.get(f"{QUEUE_PATH}{report.id}/change/").text
    assert staff_client.get(drawing_path).content == read_file(report.version.image_key)


def test_comment_report_shows_no_drawing(card, owner_client, staff_client):
    report = report_comment(owner_client, create_comment(card))

    assert staff_client.get(f"{QUEUE_PATH}{report.id}/drawing").status_code == 404


def test_staff_without_the_permission_cannot_load_the_drawing(card, owner_client):
    report = send_report(owner_client, get_card_path(card))

    response = create_admin_client(is_staff=True).get(f"{QUEUE_PATH}{report.id}/drawing")

    assert response.status_code == 403


def test_removing_a_reported_card_keeps_the_entry(card, owner_client, staff_client):
    report = send_report(owner_client, get_card_path(card))

    run_action(staff_client, "remove_content", report)

    assert (report.status, AlbumCard.objects.count(), Entry.objects.count()) == ("removed", 0, 1)


def test_removing_a_reported_comment_keeps_the_card(card, owner_client, staff_client):
    report = report_comment(owner_client, create_comment(card))

    run_action(staff_client, "remove_content", report)

    assert (report.status, Comment.objects.count(), AlbumCard.objects.count()) == ("removed", 0, 1)


def test_closing_a_report_removes_nothing(card, owner_client, staff_client):
    report = send_report(owner_client, get_card_path(card))

    run_action(staff_client, "close_reports", report)

    assert (report.status, AlbumCard.objects.count()) == ("closed", 1)


def test_two_reports_of_one_comment_are_removed_together(card, owner_client, staff_client):
    comment = create_comment(card)
    reports = [report_comment(owner_client, comment) for _ in range(2)]

    run_action(staff_client, "remove_content", *reports)

    assert [report.status for report in reports] == ["removed", "removed"]


def test_guests_report_survives_sign_in(db):
    entry, user = create_ready_entry(owner=create_guest()), create_user()
    client = create_api_client(entry.owner)
    send_report(client, f"/api/v1/entries/{entry.id}")

    client.post("/api/v1/auth/sign-in", {"email": user.email, "password": PASSWORD})

    assert Report.objects.get().author == user
