"""Random sequences of uploads, outcomes, retries, deletions and renewals against a plain model."""

from contextlib import suppress
from dataclasses import dataclass, field
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from accounts.models import Plan
from common.errors import ApiError
from entries.admission import create_entry, retry_entry
from entries.jobs import commit_job, fail_job
from entries.models import DrawingJob, EntryVersion, FailureCode, Usage
from entries.quota import get_allowance
from entries.services import delete_entry
from styles.models import Style
from tests.factories.accounts import create_user
from tests.factories.entries import create_custom_style, encode_photo

INITIAL_ENTRY_COUNT = 3
INITIAL_CUSTOM_STYLE_COUNT = 1
STEPS = st.lists(
    st.tuples(
        st.sampled_from(["upload", "upload", "succeed", "fail", "retry", "delete", "renew"]),
        st.integers(min_value=0, max_value=2),
    ),
    min_size=8,
    max_size=20,
)


@dataclass
class Simulation:
    """Drives the services, and tracks separately what the current period should have left."""

    user: object
    styles: list
    uncharged_entry_count: int = INITIAL_ENTRY_COUNT
    uncharged_style_count: int = INITIAL_CUSTOM_STYLE_COUNT
    charged_style_ids: set = field(default_factory=set)
    # The custom style id, or None, of each job that is pending in the current period.
    reservations: dict = field(default_factory=dict)

    def upload(self, index):
        entry_id = uuid4()
        with suppress(ApiError):
            create_entry(
                user=self.user,
                entry_id=entry_id,
                photo_file=BytesIO(encode_photo()),
                date=timezone.now().date(),
                title="",
                style=self.styles[index],
            )
            self.reserve(entry_id)

    def retry(self, index):
        for entry in self.user.entries.order_by("created_at")[index : index + 1]:
            with suppress(ApiError):
                retry_entry(user=self.user, entry_id=entry.id, job_id=uuid4())
                self.reserve(entry.id)

    def reserve(self, entry_id):
        self.reservations[entry_id] = self.user.entries.get(id=entry_id).custom_style_id

    def succeed(self, index):
        for job in select_active_job(index):
            commit_job(job, EntryVersion(config=job.config))
            style_id = job.entry.custom_style_id
            if job.entry_id in self.reservations:
                del self.reservations[job.entry_id]
                self.uncharged_entry_count -= 1
                self.uncharged_style_count -= style_id not in {None, *self.charged_style_ids}
            self.charged_style_ids.add(style_id)

    def fail(self, index):
        for job in select_active_job(index):
            fail_job(job.id, FailureCode.DRAWING_FAILED)
            self.reservations.pop(job.entry_id, None)

    def delete(self, index):
        for entry in self.user.entries.order_by("created_at")[index : index + 1]:
            delete_entry(user=self.user, entry_id=entry.id)
            self.reservations.pop(entry.id, None)

    def renew(self, index):
        self.user.period_start += timedelta(seconds=1)
        self.user.save()
        Usage.objects.create(
            user=self.user,
            period_start=self.user.period_start,
            entries_used=30 - INITIAL_ENTRY_COUNT,
            custom_used=3 - INITIAL_CUSTOM_STYLE_COUNT,
        )
        self.uncharged_entry_count = INITIAL_ENTRY_COUNT
        self.uncharged_style_count = INITIAL_CUSTOM_STYLE_COUNT
        self.reservations = {}

    def get_expected_counts(self):
        reserved_style_ids = set(self.reservations.values()) - {None, *self.charged_style_ids}
        return (
            self.uncharged_entry_count - len(self.reservations),
            self.uncharged_style_count - len(reserved_style_ids),
        )


def select_active_job(index):
    return DrawingJob.objects.filter_active().order_by("created_at")[index // 2 : index // 2 + 1]


@pytest.mark.django_db
@settings(
    max_examples=20,
    deadline=None,
    derandomize=True,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(steps=STEPS)
def test_allowance_equals_the_limit_minus_charges_and_reservations(steps):
    with transaction.atomic():
        user = create_user(plan=Plan.PREMIUM)
        custom_styles = [create_custom_style(owner=user) for _ in range(2)]
        simulation = Simulation(user, [Style.objects.get(id="soft_wash"), *custom_styles])
        simulation.renew(0)

        for action, index in steps:
            getattr(simulation, action)(index)

            # An overdraft makes an expected count negative, which an allowance never is.
            allowance = get_allowance(user)
            counts = (allowance.remaining_entry_count, allowance.remaining_custom_style_count)
            assert counts == simulation.get_expected_counts()
        transaction.set_rollback(True)
