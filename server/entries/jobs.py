"""The lifecycle of an admitted drawing job: it runs, then either commits a version or fails.

Locks are always taken in the order user, entry, job, and none is held while drawing.
"""

import logging
from importlib import import_module
from io import BytesIO
from types import ModuleType
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from django.conf import settings
from django.db import transaction
from PIL import Image

from accounts.models import User
from common.files import read_file, schedule_file_deletion
from drawing.config import DrawingResult, FeedbackChip, RedrawNote, Stage, StyleConfig
from drawing.errors import UnsafePhotoError
from entries.models import DrawingJob, Entry, EntryVersion, FailureCode
from entries.quota import charge_entry
from entries.signals import entry_changed
from entries.versions import add_version, store_version_files

logger = logging.getLogger(__name__)


def get_drawing_backend() -> ModuleType:
    return import_module(settings.DRAWING_BACKEND)


def run_job(job_id: UUID) -> None:
    """Draw a queued job. A job that is already claimed, overdue or deleted is skipped."""
    job = claim_job(job_id)
    if job is None:
        return
    try:
        version = store_version_files(draw_job(job))
    except UnsafePhotoError:
        fail_job(job_id, FailureCode.UNSAFE_PHOTO)
    except SoftTimeLimitExceeded:
        fail_job(job_id, FailureCode.DRAWING_TIMEOUT)
    except Exception:
        logger.exception("Drawing failed: job_id=%s", job_id)
        fail_job(job_id, FailureCode.DRAWING_FAILED)
    else:
        commit_job(job, version)


def claim_job(job_id: UUID) -> DrawingJob | None:
    jobs = DrawingJob.objects.filter_pending().filter(id=job_id)
    if jobs.filter(status=DrawingJob.Status.QUEUED).update(status=DrawingJob.Status.RUNNING):
        return jobs.select_related("entry").first()
    return None


def draw_job(job: DrawingJob) -> DrawingResult:
    def record_stage(stage: Stage) -> None:
        DrawingJob.objects.filter(id=job.id).update(stage=stage)

    photo = Image.open(BytesIO(read_file(job.entry.source_photo_key)))
    chips = tuple(FeedbackChip(chip) for chip in job.feedback_chips)
    note = RedrawNote(chips=chips, text=job.feedback_note) if job.is_redraw else None
    result: DrawingResult = get_drawing_backend().draw_image(
        photo, StyleConfig.from_dict(job.config), note, on_stage=record_stage
    )
    return result


def lock_job_entry(job_id: UUID) -> Entry | None:
    return Entry.objects.select_for_update(of=["self"]).filter(jobs=job_id).first()


@transaction.atomic
def commit_job(job: DrawingJob, version: EntryVersion) -> None:
    """Save and charge the result, unless the job has meanwhile failed, expired or been deleted."""
    # Not lock_user, which raises if the owner was a guest that has since signed in.
    User.objects.select_for_update(no_key=True).filter(id=job.entry.owner_id).first()
    entry = lock_job_entry(job.id)
    pending_job = DrawingJob.objects.filter_pending().filter(id=job.id)
    if entry is None or not pending_job.update(status=DrawingJob.Status.SUCCEEDED):
        schedule_file_deletion([version.image_key, version.thumbnail_key])
        return
    if not job.is_redraw:
        charge_entry(entry, job)
    version.feedback_chips = job.feedback_chips
    version.feedback_note = job.feedback_note
    add_version(entry, version)


@transaction.atomic
def fail_job(job_id: UUID, code: FailureCode) -> None:
    """Fail the job if it is still active. After a failed redraw the entry stays ready."""
    entry = lock_job_entry(job_id)
    active_job = DrawingJob.objects.filter_active().filter(id=job_id)
    if entry is None or not active_job.update(status=DrawingJob.Status.FAILED):
        return
    if entry.status == Entry.Status.DRAWING:
        entry.status = Entry.Status.FAILED
    entry.error_code = code
    if code == FailureCode.UNSAFE_PHOTO:
        schedule_file_deletion([entry.source_photo_key])
        entry.source_photo_key = ""
    if code == FailureCode.DRAWING_TIMEOUT:
        logger.error("Drawing timed out: job_id=%s", job_id)
    entry.save()
    entry_changed.send(Entry, entry=entry)


def time_out_overdue_jobs(*, owner: User | None = None) -> None:
    """Fail the jobs of owner, or of every user, whose deadline has passed."""
    jobs = DrawingJob.objects.filter_overdue()
    if owner is not None:
        jobs = jobs.filter(entry__owner=owner)
    for job_id in jobs.values_list("id", flat=True):
        fail_job(job_id, FailureCode.DRAWING_TIMEOUT)
