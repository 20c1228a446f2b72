from unittest.mock import Mock
from uuid import uuid4

import pytest

from dev import fake_drawing
from drawing.config import FeedbackChip, RedrawNote
from entries.models import DrawingJob
from tests.entries.requests import (
    get_entry,
    get_error,
    get_remaining_counts,
    post_redraw,
    run_queued_jobs,
)
from tests.factories.accounts import create_api_client, create_user
from tests.factories.entries import create_drawing_entry, create_ready_entry

pytestmark = pytest.mark.django_db


@pytest.fixture
def draw_image(monkeypatch):
    spy = Mock(wraps=fake_drawing.draw_image)
    monkeypatch.setattr(fake_drawing, "draw_image", spy)
    return spy


def redraw(client, entry, **fields):
    post_redraw(client, entry.id, **fields)
    run_queued_jobs()
    return get_entry(client, entry.id)


def test_redraw_adds_a_current_version_and_keeps_the_previous_one(client, user):
    entry = redraw(
        client, create_ready_entry(owner=user), feedback_chips=["colors"], feedback_note="warmer"
    )

    assert (entry["redraws_used"], entry["current_version"]) == (1, 1)
    assert [version["feedback_note"] for version in entry["versions"]] == ["", "warmer"]


def test_backend_receives_the_chips_and_the_note(client, user, draw_image):
    entry = create_ready_entry(owner=user)

    redraw(client, entry, feedback_chips=["too_busy", "too_busy"], feedback_note="no outlines")

    _, _, note = draw_image.call_args.args
    assert note == RedrawNote(chips=(FeedbackChip.TOO_BUSY,), text="no outlines")


def test_redraw_starts_from_the_current_version_with_the_newest_seed(client, user, draw_image):
    entry = create_ready_entry(owner=user, redraws_used=1)
    entry.versions.filter(index=0).update(config=entry.versions.first().config | {"detail": 0.9})
    client.patch(f"/api/v1/entries/{entry.id}", {"current_version": 0})

    redraw(client, entry)

    _, config, _ = draw_image.call_args.args
    assert (config.detail, config.seed) == (0.9, 1)


def test_redraw_uses_no_quota(client, user):
    redraw(client, create_ready_entry(owner=user))

    assert get_remaining_counts(client) == (4, 0)


def test_redraw_needs_no_plan():
    member = create_user(free_drawing_used=True)

    entry = redraw(create_api_client(member), create_ready_entry(owner=member))

    assert entry["redraws_used"] == 1


def test_third_redraw_is_refused(client, user):
    entry = create_ready_entry(owner=user, redraws_used=2)

    assert get_error(post_redraw(client, entry.id)) == (409, "redraw_limit_reached")


def test_redraw_of_an_unfinished_entry_is_refused(client, user):
    entry = create_drawing_entry(owner=user)

    assert get_error(post_redraw(client, entry.id)) == (409, "entry_not_ready")


def test_resent_redraw_draws_once(client, user):
    entry = create_ready_entry(owner=user)
    job_id = uuid4()
    redraw(client, entry, id=job_id)

    assert redraw(client, entry, id=job_id)["redraws_used"] == 1


def test_redraw_with_the_job_id_of_another_entry_is_not_found(client, user):
    create_drawing_entry()

    response = post_redraw(
        client, create_ready_entry(owner=user).id, id=DrawingJob.objects.get().id
    )

    assert get_error(response) == (404, "not_found")


def test_failed_redraw_leaves_the_entry_ready_and_the_redraw_unused(client, user, monkeypatch):
    monkeypatch.setenv("FAKE_DRAWING_MODE", "failure")

    entry = redraw(client, create_ready_entry(owner=user))

    assert (entry["status"], entry["redraws_used"]) == ("ready", 0)
    assert entry["error_code"] == "drawing_failed"


def test_new_version_is_not_yet_saved_to_the_library(client, user):
    entry = create_ready_entry(owner=user, saved_to_library=True)

    assert redraw(client, entry)["saved_to_library"] is False


@pytest.mark.parametrize("fields", [{"feedback_chips": ["ugly"]}, {"feedback_note": "a" * 121}])
def test_invalid_feedback_is_refused(client, user, fields):
    response = post_redraw(client, create_ready_entry(owner=user).id, **fields)

    assert response.data["fields"].keys() == fields.keys()
