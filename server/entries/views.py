from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics, status
from rest_framework.exceptions import ValidationError
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from accounts.permissions import get_request_user
from common.responses import IMAGE_RESPONSES
from common.validation import validate_input
from entries.admission import create_entry, redraw_entry, retry_entry
from entries.errors import EntryNotReadyError
from entries.jobs import time_out_overdue_jobs
from entries.models import Entry, EntryVersion
from entries.pagination import EntryPagination
from entries.responses import (
    ExportQuerySerializer,
    ImageKind,
    build_export_response,
    build_version_response,
)
from entries.selectors import list_entries
from entries.serializers import (
    EntryCreationSerializer,
    EntryFilterSerializer,
    EntrySerializer,
    EntryUpdateSerializer,
    RedrawSerializer,
    RetrySerializer,
)
from entries.services import delete_entry, update_entry
from styles.models import CustomStyle, Style


def build_entry_response(user: User, entry_id: UUID, status_code: int = 200) -> Response:
    entry = list_entries(owner=user).get(id=entry_id)
    return Response(EntrySerializer(entry).data, status=status_code)


def get_requested_style(user: User, fields: dict[str, Any]) -> Style | CustomStyle:
    if "custom_style_id" in fields:
        return user.custom_styles.get(id=fields["custom_style_id"])
    style = Style.objects.filter(id=fields["style_id"], is_retired=False).first()
    if style is None:
        raise ValidationError({"style_id": ["Unknown style."]}, code="does_not_exist")
    return style


@extend_schema_view(get=extend_schema(parameters=[EntryFilterSerializer]))
class EntryListView(generics.ListAPIView[Entry]):
    serializer_class = EntrySerializer
    pagination_class = EntryPagination
    parser_classes = [MultiPartParser]

    def get_queryset(self) -> QuerySet[Entry]:
        user = get_request_user(self.request)
        filters = validate_input(EntryFilterSerializer, self.request.query_params)
        time_out_overdue_jobs(owner=user)
        return list_entries(owner=user, **filters)

    @extend_schema(request=EntryCreationSerializer, responses={201: EntrySerializer})
    def post(self, request: Request) -> Response:
        """Upload a photo and start its drawing."""
        user = get_request_user(request)
        fields = validate_input(EntryCreationSerializer, request.data)
        create_entry(
            user=user,
            entry_id=fields["id"],
            photo_file=fields["photo"],
            date=fields["date"],
            title=fields["title"],
            style=get_requested_style(user, fields),
        )
        return build_entry_response(user, fields["id"], status.HTTP_201_CREATED)


class EntryDetailView(APIView):
    @extend_schema(responses=EntrySerializer)
    def get(self, request: Request, entry_id: UUID) -> Response:
        user = get_request_user(request)
        time_out_overdue_jobs(owner=user)
        return build_entry_response(user, entry_id)

    @extend_schema(request=EntryUpdateSerializer, responses=EntrySerializer)
    def patch(self, request: Request, entry_id: UUID) -> Response:
        user = get_request_user(request)
        fields = validate_input(EntryUpdateSerializer, request.data)
        update_entry(user=user, entry_id=entry_id, **fields)
        return build_entry_response(user, entry_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, entry_id: UUID) -> Response:
        delete_entry(user=get_request_user(request), entry_id=entry_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class RetryView(APIView):
    @extend_schema(request=RetrySerializer, responses={201: EntrySerializer})
    def post(self, request: Request, entry_id: UUID) -> Response:
        """Draw a failed entry again."""
        user = get_request_user(request)
        job_id = validate_input(RetrySerializer, request.data)["id"]
        time_out_overdue_jobs(owner=user)
        retry_entry(user=user, entry_id=entry_id, job_id=job_id)
        return build_entry_response(user, entry_id, status.HTTP_201_CREATED)


class RedrawView(APIView):
    @extend_schema(request=RedrawSerializer, responses={201: EntrySerializer})
    def post(self, request: Request, entry_id: UUID) -> Response:
        user = get_request_user(request)
        fields = validate_input(RedrawSerializer, request.data)
        time_out_overdue_jobs(owner=user)
        redraw_entry(
            user=user,
            entry_id=entry_id,
            job_id=fields["id"],
            feedback_chips=fields["feedback_chips"],
            feedback_note=fields["feedback_note"],
        )
        return build_entry_response(user, entry_id, status.HTTP_201_CREATED)


class VersionImageView(APIView):
    kind = ImageKind.IMAGE

    @extend_schema(responses=IMAGE_RESPONSES)
    def get(self, request: Request, entry_id: UUID, version_id: UUID) -> HttpResponse:
        version = EntryVersion.objects.get(
            id=version_id, entry_id=entry_id, entry__owner=get_request_user(request)
        )
        return build_version_response(version, self.kind)


class EntryExportView(APIView):
    @extend_schema(parameters=[ExportQuerySerializer], responses=IMAGE_RESPONSES)
    def get(self, request: Request, entry_id: UUID) -> HttpResponse:
        """The current drawing, to save or print. It is watermarked for a user without a plan."""
        entries = get_request_user(request).entries.select_related("current_version")
        version = entries.get(id=entry_id).current_version
        if version is None:
            raise EntryNotReadyError(f"entry_id={entry_id} has no drawing")
        return build_export_response(request, version)
