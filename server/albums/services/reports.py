from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from albums.events import publish_album_change
from albums.models import Report
from albums.selectors import get_card, get_comment
from entries.models import Entry


@dataclass(frozen=True)
class Complaint:
    """The reporter's input. The client generates id, so a resent request adds no second report."""

    id: UUID
    reason: str
    note: str = ""


def create_report(*, user: User, complaint: Complaint, **target_fields: Any) -> None:
    fields = {"reporter": user, "reason": complaint.reason, "note": complaint.note}
    Report.objects.get_or_create(id=complaint.id, defaults=fields | target_fields)


def create_entry_report(*, user: User, complaint: Complaint, entry: Entry, kind: str) -> None:
    create_report(
        user=user,
        complaint=complaint,
        kind=kind,
        author_id=entry.owner_id,
        version_id=entry.current_version_id,
        reported_text=entry.title,
    )


def report_drawing(*, user: User, entry_id: UUID, complaint: Complaint) -> None:
    """Report the current drawing of one of user's own entries."""
    entry = get_object_or_404(Entry, owner=user, id=entry_id, status=Entry.Status.READY)
    create_entry_report(user=user, complaint=complaint, entry=entry, kind=Report.Kind.DRAWING)


def report_card(*, user: User, album_id: UUID, entry_id: UUID, complaint: Complaint) -> None:
    card = get_card(user=user, album_id=album_id, entry_id=entry_id)
    create_entry_report(user=user, complaint=complaint, entry=card.entry, kind=Report.Kind.CARD)


def report_comment(
    *, user: User, album_id: UUID, entry_id: UUID, comment_id: UUID, complaint: Complaint
) -> None:
    comment = get_comment(user=user, album_id=album_id, entry_id=entry_id, comment_id=comment_id)
    create_report(
        user=user,
        complaint=complaint,
        kind=Report.Kind.COMMENT,
        author_id=comment.author_id,
        comment=comment,
        reported_text=comment.text,
    )


@transaction.atomic
def remove_reported_content(report: Report) -> None:
    """Delete the comment, or remove the drawing's card from every album. The entry remains."""
    report.status = Report.Status.REMOVED
    report.save(update_fields=["status"])
    if report.comment is not None:
        publish_album_change(report.comment.album_id)
        report.comment.delete()
    if report.version is not None:
        for card in report.version.entry.album_cards.all():
            publish_album_change(card.album_id)
            card.delete()
