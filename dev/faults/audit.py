"""What must hold after every fault."""

from collections.abc import Sequence
from uuid import uuid4

from django.core.files.storage import default_storage
from django.db import connection
from django.utils import timezone

from common.models import FileDeletion
from dev.stack.client import ApiClient
from dev.stack.deployment import Deployment
from dev.stack.processes import wait_until
from entries.models import DrawingJob, Entry, EntryVersion, Usage


class CheckError(Exception):
    pass


def check_equal(description: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise CheckError(f"{description}: expected {expected!r}, got {actual!r}")


def audit_recovery(deployment: Deployment, client: ApiClient, entry_ids: Sequence[str]) -> str:
    """Check that the accepted entry_ids all become ready, once. Return a one-line summary."""
    deployment.wait_until_ready()
    connection.close()
    # The queue is first in, first out, so a new drawing also proves that the backlog has drained.
    ApiClient(deployment).draw_entry()
    expire_lost_jobs()
    retry_count = retry_failed_entries(client, entry_ids)
    check_entries(client, entry_ids)
    check_files()
    return f"{len(entry_ids)} entries ready and charged once, {retry_count} after a retry"


def expire_lost_jobs() -> None:
    """Skip the wait for the deadline, then let the periodic task fail the jobs without a read."""
    active_jobs = DrawingJob.objects.filter_active()
    active_jobs.update(deadline=timezone.now())
    wait_until(lambda: not active_jobs.exists(), "no job is active")


def retry_failed_entries(client: ApiClient, entry_ids: Sequence[str]) -> int:
    failed_ids = [
        entry_id
        for entry_id in entry_ids
        if client.get_json(f"/entries/{entry_id}")["status"] == "failed"
    ]
    for entry_id in failed_ids:
        path = f"/entries/{entry_id}/retries"
        client.send_request("POST", path, json={"id": str(uuid4())}).raise_for_status()
    return len(failed_ids)


def check_entries(client: ApiClient, entry_ids: Sequence[str]) -> None:
    for entry_id in entry_ids:
        entry = client.wait_for_entry(entry_id)
        check_equal("Status", entry["status"], "ready")
        check_equal("Version count", len(entry["versions"]), 1)
        client.send_request("GET", entry["image_url"]).raise_for_status()
    check_equal("Entry count", client.user.entries.count(), len(entry_ids))
    check_equal("Charge count", Usage.objects.get(user=client.user).entries_used, len(entry_ids))


def check_files() -> None:
    """Skip the orphans' grace period, then compare the bucket with the rows."""
    FileDeletion.objects.update(due_at=timezone.now())
    wait_until(lambda: not FileDeletion.objects.exists(), "every file deletion is done")
    referenced_keys = {
        *Entry.objects.values_list("source_photo_key", flat=True),
        *EntryVersion.objects.values_list("image_key", flat=True),
        *EntryVersion.objects.values_list("thumbnail_key", flat=True),
    }
    bucket = default_storage.bucket  # type: ignore[attr-defined]
    stored_keys = {stored_object.key for stored_object in bucket.objects.all()}
    check_equal("Orphaned files", stored_keys - referenced_keys, set())
    check_equal("Lost files", referenced_keys - stored_keys, set())
