from typing import Any
from uuid import UUID

from celery import shared_task
from celery.signals import worker_process_init

from entries.jobs import get_drawing_backend, run_job, time_out_overdue_jobs
from entries.models import DRAWING_TIMEOUT

SOFT_TIME_LIMIT_SECONDS = int(DRAWING_TIMEOUT.total_seconds())
# The soft limit cannot interrupt native code, so the hard limit kills the process after it.
HARD_TIME_LIMIT_SECONDS = SOFT_TIME_LIMIT_SECONDS + 10


@worker_process_init.connect
def warm_up_drawing_backend(**kwargs: Any) -> None:
    """Load the models and compile the kernels before the process takes its first job."""
    get_drawing_backend().warm_up()


@shared_task(soft_time_limit=SOFT_TIME_LIMIT_SECONDS, time_limit=HARD_TIME_LIMIT_SECONDS)
def run_drawing_job(job_id: str) -> None:
    run_job(UUID(job_id))


@shared_task
def fail_overdue_jobs() -> None:
    time_out_overdue_jobs()
