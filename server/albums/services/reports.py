from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from albums.events import publish_album_change
from albums.models import AlbumCard, Comment, Report
from albums.selectors import get_card, get_comment
from entries.models import Entry


@dataclass(frozen=True)
class ReportInput:
    """The reporter's input. The client generates id, so a resent request adds no second report."""

    id: UUID
    reason: str
    note: str = ""


def create_report(*, user: User, report_input: ReportInput, **target_fields: Any) -> None:
    fields = {"reporter": user, "reason": report_input.reason, "note": report_input.note}
    Report.objects.get_or_create(id=report_input.id, defaults=fields | target_fields)


def create_entry_report(*, user: User, report_input: ReportInput, entry: Entry, kind: str) -> None:
    create_report(
        user=user,
        report_input=report_input,
        kind=kind,
        author_id=entry.owner_id,
        version_id=entry.current_version_id,
        reported_text=entry.title,
    )


def report_drawing(*, user: User, entry_id: UUID, report_input: ReportInput) -> None:
    """Report the current drawing of one of user's own entries."""
    entry = get_object_or_404(Entry, owner=user, id=entry_id, status=Entry.Status.READY)
    create_entry_report(user=user, report_input=report_input, entry=entry, kind=Report.Kind.DRAWING)


def report_card(*, user: User, album_id: UUID, entry_id: UUID, report_input: ReportInput) -> None:
    card = get_card(user=user, album_id=album_id, entry_id=entry_id)
    create_entry_report(
        user=user, report_input=report_input, entry=card.entry, kind=Report.Kind.CARD
    )


def report_comment(
    *, user: User, album_id: UUID, entry_id: UUID, comment_id: UUID, report_input: ReportInput
) -> None:
    comment = get_comment(user=user, album_id=album_id, entry_id=entry_id, comment_id=comment_id)
    create_report(
        user=user,
        report_input=report_input,
        kind=Report.Kind.COMMENT,
        author_id=comment.author_id,
        comment=comment,
        reported_text=comment.text,
    )


@transaction.atomic
def remove_reported_content(report: Report) -> None:
    """Delete the comment, or remove the drawing's card from every album. The entry remains."""
    Report.objects.filter(id=report.id).update(status=Report.Status.REMOVED)
    # Queried by id, because another report of the same content may have removed it already.
    contents: list[Comment | AlbumCard] = []
    if report.comment_id is not None:
        contents += Comment.objects.filter(id=report.comment_id)
    if report.version_id is not None:
        contents += AlbumCard.objects.filter(entry__versions=report.version_id)
    for content in contents:
        publish_album_change(content.album_id)
        content.delete()


def transfer_guest_reports(*, guest: User, user: User) -> None:
    """Move the reports of the guest's own drawing to user, before the guest is deleted."""
    Report.objects.filter(author=guest).update(author=user, reporter=user)
