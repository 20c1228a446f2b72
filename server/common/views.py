from contextlib import suppress

from django.core.cache import cache
from django.core.files.storage import default_storage
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.files import translate_storage_errors


class HealthSerializer(serializers.Serializer[dict[str, str]]):
    status = serializers.CharField()


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Succeeds while the process serves requests."""
        return Response({"status": "ok"}, headers={"Cache-Control": "no-store"})


class ReadinessView(HealthView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Succeeds when PostgreSQL, Redis and file storage answer, and is 503 otherwise."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("readiness")
        # Not exists(), for which S3Storage would create a new client in each request's thread.
        with translate_storage_errors(), suppress(FileNotFoundError):
            default_storage.size("readiness")
        return super().get(request)
