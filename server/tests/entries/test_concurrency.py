from functools import partial
from uuid import uuid4

import pytest

from common.files import delete_due_files
from entries.models import DrawingJob, Entry, Usage
from tests.concurrency import send_concurrently
from tests.entries.requests import post_entry, post_redraw
from tests.factories.accounts import create_api_client
from tests.factories.entries import create_ready_entry

# Transactions commit here, so Celery's eager mode draws inside each admitted request.
pytestmark = pytest.mark.django_db(transaction=True)

REQUEST_COUNT = 10


def send_in_parallel(user, send_request):
    """Call send_request(client) from REQUEST_COUNT threads at once; return the sorted statuses."""
    clients = [create_api_client(user) for _ in range(REQUEST_COUNT)]
    return send_concurrently([partial(send_request, client) for client in clients])


def test_parallel_uploads_with_one_entry_left_make_one_drawing(user):
    Usage.objects.create(user=user, period_start=user.period_start, entries_used=3)

    statuses = send_in_parallel(user, post_entry)

    assert statuses == [201] + [403] * 9
    assert (Entry.objects.get().status, Usage.objects.get().entries_used) == ("ready", 4)


def test_parallel_resends_of_one_upload_make_one_entry(user, paused_workers, list_stored_keys):
    entry_id = uuid4()

    statuses = send_in_parallel(user, lambda client: post_entry(client, id=entry_id))
    delete_due_files()

    assert statuses == [201] * REQUEST_COUNT
    assert list_stored_keys() == {DrawingJob.objects.get().entry.source_photo_key}


def test_parallel_redraws_never_pass_two(user):
    entry = create_ready_entry(owner=user)

    statuses = []
    for _ in range(3):
        statuses += send_in_parallel(user, lambda client: post_redraw(client, entry.id))

    assert sorted(statuses) == [201] * 2 + [409] * 28
    assert entry.versions.count() == 3
