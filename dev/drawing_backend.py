"""The development drawing backend: the real engine or the fake, chosen for each job.

FAKE_DRAWING_MODE sets the default. An end-to-end test overrides it for its own user.
"""

import os
from importlib import import_module
from types import ModuleType
from typing import Any
from uuid import UUID

from celery import current_task
from django.core.cache import cache

from dev import fake_drawing
from drawing.config import DrawingResult
from entries.models import Entry

REAL_OUTCOME = "real"
OUTCOMES = [REAL_OUTCOME, *fake_drawing.STAGE_SECONDS_BY_MODE]
DEFAULT_OUTCOME = os.environ.get("FAKE_DRAWING_MODE") or REAL_OUTCOME
OVERRIDE_TIMEOUT_SECONDS = 60 * 60


def set_drawing_outcome(user_id: UUID, outcome: str) -> None:
    cache.set(f"drawing-outcome:{user_id}", outcome, OVERRIDE_TIMEOUT_SECONDS)


def get_current_job_outcome() -> str:
    (job_id,) = current_task.request.args or ()
    user_id = Entry.objects.filter(jobs=job_id).values_list("owner_id", flat=True).first()
    return str(cache.get(f"drawing-outcome:{user_id}", DEFAULT_OUTCOME))


def select_backend(outcome: str) -> ModuleType:
    if outcome == REAL_OUTCOME:
        return import_module("drawing.engine")
    # A worker process runs one job at a time.
    os.environ["FAKE_DRAWING_MODE"] = outcome
    return fake_drawing


def warm_up() -> None:
    select_backend(DEFAULT_OUTCOME).warm_up()


def draw_image(*args: Any, **kwargs: Any) -> DrawingResult:
    result: DrawingResult = select_backend(get_current_job_outcome()).draw_image(*args, **kwargs)
    return result
