from collections.abc import AsyncIterator, Iterator
from typing import Any

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import get_request_user
from common.database import release_connection
from common.throttling import enforce_rate_limit
from diary.export.archive import generate_archive
from diary.export.manifest import load_entries
from diary.export.summary import summarize_export
from entries.exports import needs_watermark


class ExportSummarySerializer(serializers.Serializer[Any]):
    entry_count = serializers.IntegerField()
    estimated_byte_count = serializers.IntegerField()
    is_watermarked = serializers.BooleanField()


async def iterate_in_thread(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    """Under ASGI, Django reads a synchronous iterator into memory before sending any of it."""
    while chunk := await sync_to_async(lambda: next(chunks, b""))():
        yield chunk


class ExportSummaryView(APIView):
    @extend_schema(responses=ExportSummarySerializer)
    def get(self, request: Request) -> Response:
        """Describe the export. The ZIP has no Content-Length, so progress uses this estimate."""
        return Response(ExportSummarySerializer(summarize_export(get_request_user(request))).data)


class ExportView(APIView):
    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> StreamingHttpResponse:
        """Stream the whole diary as a ZIP of drawings, photos, diary.json and index.html."""
        user = get_request_user(request)
        enforce_rate_limit("diary_export", user.id)
        chunks = generate_archive(load_entries(user), is_watermarked=needs_watermark(user))
        # A download can take minutes, and must not hold a pooled connection meanwhile.
        release_connection()
        return StreamingHttpResponse(
            iterate_in_thread(chunks),
            content_type="application/zip",
            headers={
                "Cache-Control": "no-store",
                "Content-Disposition": 'attachment; filename="crayday-diary.zip"',
            },
        )
