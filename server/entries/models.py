import uuid
from datetime import timedelta
from typing import Self

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from common.files import FileKeyField
from entries.search import SearchTitleField
from styles.models import CustomStyle, Style

MAX_REDRAW_COUNT = 2
# Counted from admission, so it includes the time in the queue.
DRAWING_TIMEOUT = timedelta(seconds=90)


class FailureCode(models.TextChoices):
    """Why a drawing job failed."""

    DRAWING_FAILED = "drawing_failed"
    DRAWING_TIMEOUT = "drawing_timeout"
    UNSAFE_PHOTO = "unsafe_photo"


class Entry(models.Model):
    """One day's photo and the drawings made from it."""

    class Status(models.TextChoices):
        DRAWING = "drawing"
        READY = "ready"
        FAILED = "failed"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="entries", db_index=False
    )
    # The calendar date on the owner's device. No time zone applies to it.
    date = models.DateField()
    title = models.TextField(blank=True)
    search_title = SearchTitleField(blank=True, editable=False)
    style = models.ForeignKey(Style, null=True, on_delete=models.PROTECT, related_name="+")
    custom_style = models.ForeignKey(
        CustomStyle, null=True, on_delete=models.RESTRICT, related_name="entries"
    )
    # Family of the current version. A custom style has one too, and a redraw can change it.
    family = models.CharField(max_length=16)
    # Empty after an unsafe refusal, which deletes the photo.
    source_photo_key = FileKeyField(blank=True)
    current_version = models.OneToOneField(
        "EntryVersion", null=True, on_delete=models.SET_NULL, related_name="+"
    )
    redraws_used = models.PositiveSmallIntegerField(default=0)
    # A redraw never changes it: the entry stays READY while the job runs and if the job fails.
    status = models.CharField(max_length=8, choices=Status, default=Status.DRAWING)
    # Why the latest job failed. Empty while a job is active and after a success.
    error_code = models.CharField(max_length=32, choices=FailureCode, blank=True)
    # Whether a device saved the current version to its photo library.
    saved_to_library = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "entries"
        indexes = [models.Index(fields=["owner", "-date", "-created_at"], name="entry_diary_order")]
        constraints = [
            models.CheckConstraint(
                condition=Q(redraws_used__lte=MAX_REDRAW_COUNT), name="entry_redraw_limit"
            ),
            models.CheckConstraint(
                condition=Q(style__isnull=True) ^ Q(custom_style__isnull=True),
                name="entry_has_one_style",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    def show_version(self, version: "EntryVersion") -> None:
        """Make version the current one, without saving."""
        if version.id != self.current_version_id:
            self.current_version = version
            self.family = version.config["family"]
            self.saved_to_library = False


class EntryVersion(models.Model):
    """A finished drawing. Index 0 is the first drawing; 1 and 2 are redraws. Never modified."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    entry = models.ForeignKey(
        Entry, on_delete=models.CASCADE, related_name="versions", db_index=False
    )
    index = models.PositiveSmallIntegerField()
    image_key = FileKeyField()
    thumbnail_key = FileKeyField()
    # The StyleConfig that produced the image. A redraw of this version starts from it.
    config = models.JSONField()
    feedback_chips = ArrayField(models.CharField(max_length=16), default=list, blank=True)
    feedback_note = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["entry", "index"], name="version_index_unique")
        ]

    def __str__(self) -> str:
        return str(self.id)


ACTIVE_JOB = Q(status__in=["queued", "running"])


class DrawingJobQuerySet(models.QuerySet["DrawingJob"]):
    def filter_active(self) -> Self:
        """Jobs that have not finished, overdue ones included."""
        return self.filter(ACTIVE_JOB)

    def filter_pending(self) -> Self:
        """Active jobs that can still succeed."""
        return self.filter(ACTIVE_JOB, deadline__gt=timezone.now())

    def filter_overdue(self) -> Self:
        return self.filter(ACTIVE_JOB, deadline__lte=timezone.now())


class DrawingJob(models.Model):
    """One attempt at a drawing. The client generates its id, so a resent request finds it."""

    class Status(models.TextChoices):
        QUEUED = "queued"
        RUNNING = "running"
        SUCCEEDED = "succeeded"
        FAILED = "failed"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    entry = models.ForeignKey(Entry, on_delete=models.CASCADE, related_name="jobs")
    is_redraw = models.BooleanField(default=False)
    status = models.CharField(max_length=16, choices=Status, default=Status.QUEUED)
    # The drawing.config.Stage that the backend last reported.
    stage = models.CharField(max_length=16, blank=True)
    # The StyleConfig handed to the backend, resolved at admission.
    config = models.JSONField()
    feedback_chips = ArrayField(models.CharField(max_length=16), default=list, blank=True)
    feedback_note = models.TextField(blank=True)
    # The billing period that a success is charged to. Null for the free drawing and for redraws.
    period_start = models.DateTimeField(null=True)
    deadline = models.DateTimeField()
    created_at = models.DateTimeField(default=timezone.now)

    objects = DrawingJobQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["entry"], condition=ACTIVE_JOB, name="one_active_job_per_entry"
            )
        ]

    def __str__(self) -> str:
        return str(self.id)


class Usage(models.Model):
    """What a user was charged in one billing period. A new period gets a new row."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="usages", db_index=False
    )
    period_start = models.DateTimeField()
    entries_used = models.PositiveSmallIntegerField(default=0)
    custom_used = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "period_start"], name="usage_period_unique")
        ]

    def __str__(self) -> str:
        return f"{self.user_id} from {self.period_start:%Y-%m-%d}"
