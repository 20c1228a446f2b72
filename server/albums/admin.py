"""The report queue. Reports are the only album data in the admin, and photos never appear."""

from uuid import UUID

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import Case, QuerySet, When
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html

from albums.models import Report
from albums.services.reports import remove_reported_content
from common.responses import build_private_image_response
from entries.models import EntryVersion


@admin.register(Report)
class ReportAdmin(admin.ModelAdmin):  # type: ignore[type-arg]
    list_display = ["created_at", "status", "kind", "reason", "reported_text", "author"]
    list_filter = ["status", "kind", "reason"]
    list_select_related = ["author"]
    ordering = [Case(When(status=Report.Status.OPEN, then=0), default=1), "created_at"]
    actions = ["remove_content", "close_reports"]
    fields = readonly_fields = (
        "created_at",
        "status",
        "kind",
        "reason",
        "note",
        "reporter",
        "author",
        "reported_text",
        "render_drawing",
    )

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def get_urls(self) -> list[URLPattern]:
        drawing_view = self.admin_site.admin_view(self.get_drawing)
        drawing_url = path("<uuid:report_id>/drawing", drawing_view, name="albums_report_drawing")
        return [drawing_url, *super().get_urls()]

    def get_drawing(self, request: HttpRequest, report_id: UUID) -> HttpResponse:
        """Return the reported version only. No admin route takes an entry or a version id."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        version_ids = Report.objects.filter(id=report_id).values("version_id")
        version = get_object_or_404(EntryVersion, id__in=version_ids)
        response = build_private_image_response(version.image_key)
        response["Cache-Control"] = "no-store"
        return response

    @admin.display(description="Drawing")
    def render_drawing(self, report: Report) -> str:
        if report.version_id is None:
            return "-"
        url = reverse("admin:albums_report_drawing", args=[report.id])
        return format_html('<img src="{}" width="330" alt="The reported drawing">', url)

    @admin.action(description="Remove the content from albums", permissions=["change"])
    def remove_content(self, request: HttpRequest, queryset: QuerySet[Report]) -> None:
        for report in queryset:
            remove_reported_content(report)
            self.log_change(request, report, "Removed the content.")
        self.message_user(request, f"Removed the content of {len(queryset)} report(s).")

    @admin.action(description="Close without removing anything", permissions=["change"])
    def close_reports(self, request: HttpRequest, queryset: QuerySet[Report]) -> None:
        report_count = queryset.update(status=Report.Status.CLOSED)
        self.message_user(request, f"Closed {report_count} report(s).")
