"""Quota accounting: what a user may still draw, and what a finished drawing is charged to.

A pending first drawing or retry reserves one entry, and one custom style if its style is not yet
charged. A success turns the reservation into usage; a failure releases it. Redraws are free.
"""

from dataclasses import dataclass
from datetime import datetime

from django.db.models import Count, F, Q

from accounts.models import Plan, User
from entries.errors import QuotaExceededError
from entries.models import DrawingJob, Entry, Usage
from styles.errors import CustomStyleQuotaExceededError, PremiumRequiredError
from styles.models import CustomStyle

# Without a plan, the limit is the one free drawing, which never renews.
ENTRY_LIMITS = {Plan.NONE: 1, Plan.BASIC: 4, Plan.PREMIUM: 30}
CUSTOM_STYLE_LIMITS = {Plan.NONE: 0, Plan.BASIC: 0, Plan.PREMIUM: 3}


@dataclass(frozen=True)
class Allowance:
    entry_limit: int
    remaining_entry_count: int
    custom_style_limit: int
    remaining_custom_style_count: int


def get_period_start(user: User) -> datetime | None:
    """Return the period that a drawing admitted now is charged to, or None for the free one."""
    return None if user.active_plan == Plan.NONE else user.period_start


def get_allowance(user: User) -> Allowance:
    plan = user.active_plan
    period_start = get_period_start(user)
    reserved = (
        DrawingJob.objects.filter_pending()
        .filter(entry__owner=user, is_redraw=False, period_start=period_start)
        .aggregate(
            entries=Count("id"),
            custom_styles=Count(
                "entry__custom_style",
                filter=Q(entry__custom_style__is_charged=False),
                distinct=True,
            ),
        )
    )
    if period_start is None:
        usage = Usage(entries_used=int(user.free_drawing_used))
    else:
        usage = Usage.objects.filter(user=user, period_start=period_start).first() or Usage()
    return Allowance(
        entry_limit=ENTRY_LIMITS[plan],
        remaining_entry_count=max(0, ENTRY_LIMITS[plan] - usage.entries_used - reserved["entries"]),
        custom_style_limit=CUSTOM_STYLE_LIMITS[plan],
        remaining_custom_style_count=max(
            0, CUSTOM_STYLE_LIMITS[plan] - usage.custom_used - reserved["custom_styles"]
        ),
    )


def check_entry_allowance(user: User, custom_style: CustomStyle | None) -> None:
    """Raise unless user may start one more entry in custom_style. Final only under lock_user."""
    if custom_style is not None and user.active_plan != Plan.PREMIUM:
        raise PremiumRequiredError("A custom style requires plan=premium")
    allowance = get_allowance(user)
    if allowance.remaining_entry_count == 0:
        raise QuotaExceededError(f"All entry_limit={allowance.entry_limit} entries are used")
    if custom_style is None or allowance.remaining_custom_style_count > 0:
        return
    pending_jobs = DrawingJob.objects.filter_pending().filter(
        entry__custom_style=custom_style, period_start=user.period_start
    )
    custom_style.refresh_from_db(fields=["is_charged"])
    if not custom_style.is_charged and not pending_jobs.exists():
        raise CustomStyleQuotaExceededError("remaining_custom_style_count is 0")


def charge_entry(entry: Entry, job: DrawingJob) -> None:
    """Charge a successful first drawing to the period that admitted job. Requires lock_user."""
    if job.period_start is None:
        User.objects.filter(id=entry.owner_id).update(free_drawing_used=True)
        return
    charged_style_count = CustomStyle.objects.filter(entries=entry, is_charged=False).update(
        is_charged=True
    )
    usage, _ = Usage.objects.get_or_create(user_id=entry.owner_id, period_start=job.period_start)
    Usage.objects.filter(id=usage.id).update(
        entries_used=F("entries_used") + 1, custom_used=F("custom_used") + charged_style_count
    )
