import datetime
from uuid import UUID

from django.db.models import OuterRef, Prefetch, QuerySet, Subquery

from accounts.models import User
from entries.models import DrawingJob, Entry, EntryVersion
from entries.search import normalize_for_search


def list_entries(
    *,
    owner: User,
    search: str = "",
    family: str = "",
    date: datetime.date | None = None,
    month: datetime.date | None = None,
) -> QuerySet[Entry]:
    """Return owner's entries with all that EntrySerializer reads, in two queries."""
    # Subqueries share the entry's snapshot. A second query could miss a job that just finished.
    active_jobs = DrawingJob.objects.filter_active().filter(entry=OuterRef("id"))
    entries = owner.entries.annotate(
        active_job_id=Subquery(active_jobs.values("id")),
        active_job_stage=Subquery(active_jobs.values("stage")),
    ).prefetch_related(Prefetch("versions", EntryVersion.objects.defer("config")))
    for word in normalize_for_search(search).split():
        entries = entries.filter(search_title__contains=word)
    if family:
        entries = entries.filter(family=family)
    if date:
        entries = entries.filter(date=date)
    if month:
        entries = entries.filter(date__year=month.year, date__month=month.month)
    return entries


def lock_owned_entry(*, owner: User, entry_id: UUID) -> Entry:
    """Lock and return the entry. Raise Entry.DoesNotExist if it belongs to someone else."""
    return Entry.objects.select_for_update().get(id=entry_id, owner=owner)
