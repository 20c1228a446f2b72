"""Requests and worker steps that the entry tests share."""

from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from entries.jobs import run_job
from entries.models import DrawingJob
from tests.factories.entries import encode_photo


def post_entry(client, *, photo=None, **fields):
    defaults = {"id": uuid4(), "date": timezone.now().date()}
    if "custom_style_id" not in fields:
        defaults["style_id"] = "soft_wash"
    upload = SimpleUploadedFile("photo.jpg", encode_photo() if photo is None else photo)
    return client.post("/api/v1/entries", defaults | fields | {"photo": upload}, format="multipart")


def post_retry(client, entry_id, **fields):
    return client.post(f"/api/v1/entries/{entry_id}/retries", {"id": uuid4(), **fields})


def post_redraw(client, entry_id, **fields):
    return client.post(f"/api/v1/entries/{entry_id}/redraws", {"id": uuid4(), **fields})


def get_entry(client, entry_id):
    return client.get(f"/api/v1/entries/{entry_id}").json()


def get_remaining_counts(client):
    """Return the remaining entries and custom styles that GET /me reports."""
    me = client.get("/api/v1/me").json()
    return me["remaining_entry_count"], me["remaining_custom_style_count"]


def get_error(response):
    return response.status_code, response.json().get("code")


def run_queued_jobs():
    for job in DrawingJob.objects.filter(status=DrawingJob.Status.QUEUED):
        run_job(job.id)


def draw_entry(client, **fields):
    """Upload a photo, run its job, and return the entry as the API then shows it."""
    entry_id = post_entry(client, **fields).json()["id"]
    run_queued_jobs()
    return get_entry(client, entry_id)
