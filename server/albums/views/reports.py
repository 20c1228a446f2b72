from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from albums.serializers import ReportSerializer
from albums.services.reports import ReportInput, report_card, report_comment, report_drawing
from albums.views.base import AccountView
from common.throttling import enforce_rate_limit
from common.validation import validate_input

report_schema = extend_schema(request=ReportSerializer, responses={204: None})


class ReportView(AccountView):
    def validate_report(self) -> ReportInput:
        report_input = ReportInput(**validate_input(ReportSerializer, self.request.data))
        enforce_rate_limit("report", self.user.id)
        return report_input


class DrawingReportView(ReportView):
    # A guest can report the free drawing.
    permission_classes = [IsAuthenticated]

    @report_schema
    def post(self, request: Request, entry_id: UUID) -> Response:
        report_drawing(user=self.user, entry_id=entry_id, report_input=self.validate_report())
        return Response(status=status.HTTP_204_NO_CONTENT)


class CardReportView(ReportView):
    @report_schema
    def post(self, request: Request, album_id: UUID, entry_id: UUID) -> Response:
        report_card(
            user=self.user,
            album_id=album_id,
            entry_id=entry_id,
            report_input=self.validate_report(),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class CommentReportView(ReportView):
    @report_schema
    def post(self, request: Request, album_id: UUID, entry_id: UUID, comment_id: UUID) -> Response:
        report_comment(
            user=self.user,
            album_id=album_id,
            entry_id=entry_id,
            comment_id=comment_id,
            report_input=self.validate_report(),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
