import calendar
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from itertools import groupby
from typing import Any

from django.db.models import CharField, Count, Q
from django.db.models.functions import Cast, Left

from accounts.models import User
from entries.models import Entry

MONTHS_PER_YEAR = 12


@dataclass(frozen=True)
class CalendarDay:
    """A date with entries. cover is its newest finished entry, or else its newest entry."""

    cover: Entry
    entry_count: int


@dataclass(frozen=True)
class Memory:
    entry: Entry
    months_ago: int


def list_calendar_months(*, owner: User) -> Iterable[Any]:
    """Return the month ("YYYY-MM") and entry_count of every month with entries, oldest first."""
    return (
        Entry.objects.filter(owner=owner)
        .values(month=Left(Cast("date", CharField()), len("YYYY-MM")))
        .annotate(entry_count=Count("*"))
        .order_by("month")
    )


def list_calendar_days(*, owner: User, month: date) -> list[CalendarDay]:
    """Return the dates with entries in the month that starts on month, oldest first."""
    _, day_count = calendar.monthrange(month.year, month.month)
    entries = Entry.objects.filter(
        owner=owner, date__range=(month, month.replace(day=day_count))
    ).order_by("date", "-created_at")

    days = []
    for _, group in groupby(entries, key=lambda entry: entry.date):
        day_entries = list(group)
        finished_entries = (entry for entry in day_entries if entry.status == Entry.Status.READY)
        cover = next(finished_entries, day_entries[0])
        days.append(CalendarDay(cover=cover, entry_count=len(day_entries)))
    return days


def count_months_between(earlier: date, later: date) -> int:
    return (later.year - earlier.year) * MONTHS_PER_YEAR + later.month - earlier.month


def find_memory(*, owner: User, today: date) -> Memory | None:
    """Return the entry of the latest anniversary of today, or else of one month before today.

    The day of the month must match, so March 31 has no memory from February.
    """
    previous_month = (today.month - 2) % MONTHS_PER_YEAR + 1
    entries = Entry.objects.filter(
        Q(date__month=today.month) | Q(date__month=previous_month),
        owner=owner,
        status=Entry.Status.READY,
        date__day=today.day,
        date__lt=today,
    ).order_by("-date", "-created_at")

    memories = [Memory(entry, count_months_between(entry.date, today)) for entry in entries]
    anniversaries = [memory for memory in memories if memory.months_ago % MONTHS_PER_YEAR == 0]
    last_month = [memory for memory in memories if memory.months_ago == 1]
    return next(iter(anniversaries + last_month), None)
