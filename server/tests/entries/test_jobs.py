from datetime import timedelta
from uuid import uuid4

import pytest
from celery.exceptions import SoftTimeLimitExceeded
from celery.signals import worker_process_init
from django.utils import timezone
from kombu.exceptions import OperationalError

from common.files import delete_due_files
from dev import fake_drawing
from drawing.config import Stage
from entries.jobs import run_job
from entries.models import DRAWING_TIMEOUT, DrawingJob, Entry, EntryVersion
from entries.tasks import fail_overdue_jobs, run_drawing_job
from tests.entries.requests import (
    draw_entry,
    get_entry,
    get_error,
    get_remaining_counts,
    post_entry,
    post_retry,
    run_queued_jobs,
)
from tests.factories.accounts import create_api_client, create_guest
from tests.factories.entries import create_drawing_entry, create_failed_entry, create_ready_entry

pytestmark = pytest.mark.django_db


@pytest.fixture
def pass_deadline(time_machine):
    """A function that moves the clock past the deadline of every job admitted so far."""
    return lambda: time_machine.move_to(timezone.now() + DRAWING_TIMEOUT + timedelta(seconds=1))


@pytest.fixture
def while_drawing(monkeypatch):
    """A function that registers a callback to run inside the backend, between its stages."""
    return lambda callback: monkeypatch.setattr(fake_drawing, "sleep", lambda _: callback())


def test_successful_job_makes_the_entry_ready_with_one_version(client):
    entry = draw_entry(client)

    assert (entry["status"], entry["active_job_id"], entry["error_code"]) == ("ready", None, None)
    assert [version["index"] for version in entry["versions"]] == [0]
    assert entry["image_url"] == entry["versions"][0]["image_url"]


def test_entry_reports_each_stage_of_the_backend(client, user, while_drawing):
    entry = create_drawing_entry(owner=user)
    stages = []
    while_drawing(lambda: stages.append(get_entry(client, entry.id)["stage"]))

    run_queued_jobs()

    assert stages == list(Stage)


def test_failed_job_uses_no_quota(client, monkeypatch):
    monkeypatch.setenv("FAKE_DRAWING_MODE", "failure")

    entry = draw_entry(client)

    assert (entry["status"], entry["error_code"]) == ("failed", "drawing_failed")
    assert get_remaining_counts(client) == (4, 0)


def test_unsafe_refusal_deletes_the_photo(client, monkeypatch, list_stored_keys):
    monkeypatch.setenv("FAKE_DRAWING_MODE", "unsafe")

    entry = draw_entry(client)
    delete_due_files()

    assert (entry["status"], entry["error_code"]) == ("failed", "unsafe_photo")
    assert list_stored_keys() == set()


def test_unsafe_refusal_cannot_be_retried(client, monkeypatch):
    monkeypatch.setenv("FAKE_DRAWING_MODE", "unsafe")
    entry = draw_entry(client)

    assert get_error(post_retry(client, entry["id"])) == (409, "unsafe_photo")


def test_overdue_job_fails_on_read(client, user, pass_deadline):
    entry_id = create_drawing_entry(owner=user).id
    pass_deadline()

    entry = get_entry(client, entry_id)

    assert (entry["status"], entry["error_code"]) == ("failed", "drawing_timeout")


def test_periodic_task_fails_only_overdue_jobs(pass_deadline):
    overdue_entry = create_drawing_entry()
    pass_deadline()
    create_drawing_entry()

    fail_overdue_jobs()

    assert list(Entry.objects.filter(status=Entry.Status.FAILED)) == [overdue_entry]


def test_result_after_the_deadline_is_discarded(
    client, pass_deadline, while_drawing, list_stored_keys
):
    while_drawing(pass_deadline)

    entry = draw_entry(client)
    delete_due_files()

    assert (entry["error_code"], entry["versions"]) == ("drawing_timeout", [])
    assert list_stored_keys() == {Entry.objects.get().source_photo_key}


def test_soft_time_limit_fails_the_job_as_a_timeout(client, while_drawing):
    def exceed_time_limit():
        raise SoftTimeLimitExceeded

    while_drawing(exceed_time_limit)

    assert draw_entry(client)["error_code"] == "drawing_timeout"


def test_entry_deleted_while_drawing_is_not_charged_and_leaves_no_file(
    client, while_drawing, list_stored_keys
):
    entry_id = post_entry(client).data["id"]
    while_drawing(lambda: client.delete(f"/api/v1/entries/{entry_id}"))

    run_queued_jobs()
    delete_due_files()

    assert get_remaining_counts(client) == (4, 0)
    assert list_stored_keys() == set()


def test_redelivered_task_draws_once():
    job = create_drawing_entry().jobs.get()

    run_job(job.id)
    run_job(job.id)

    assert EntryVersion.objects.count() == 1


def test_broker_outage_fails_the_job_at_once(
    client, monkeypatch, django_capture_on_commit_callbacks
):
    def refuse_task(job_id):
        raise OperationalError("Connection refused")

    monkeypatch.setattr(run_drawing_job, "delay", refuse_task)

    with django_capture_on_commit_callbacks(execute=True):
        entry_id = post_entry(client).data["id"]

    assert get_entry(client, entry_id)["status"] == "failed"


def test_worker_process_warms_up_the_backend(monkeypatch):
    calls = []
    monkeypatch.setattr(fake_drawing, "warm_up", lambda: calls.append("warm_up"))

    worker_process_init.send(sender=None)

    assert calls == ["warm_up"]


def test_retry_draws_a_failed_entry_and_charges_once(client, user):
    entry = create_failed_entry(owner=user)

    post_retry(client, entry.id)
    run_queued_jobs()

    assert get_entry(client, entry.id)["status"] == "ready"
    assert get_remaining_counts(client) == (3, 0)


def test_resent_retry_queues_one_job(client, user):
    entry = create_failed_entry(owner=user)
    job_id = uuid4()
    post_retry(client, entry.id, id=job_id)

    assert post_retry(client, entry.id, id=job_id).status_code == 201
    assert DrawingJob.objects.filter_active().count() == 1


def test_retry_of_a_ready_entry_is_refused(client, user):
    entry = create_ready_entry(owner=user)

    assert get_error(post_retry(client, entry.id)) == (409, "entry_not_failed")


def test_retry_needs_remaining_quota():
    guest = create_guest(free_drawing_used=True)
    entry = create_failed_entry(owner=guest)

    assert get_error(post_retry(create_api_client(guest), entry.id)) == (403, "quota_exceeded")
