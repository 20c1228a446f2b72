"""Image URLs and image responses of a version. Callers check that the requester may see it."""

from enum import StrEnum
from typing import Any
from uuid import UUID

from django.http import HttpResponse
from rest_framework import serializers
from rest_framework.request import Request

from accounts.permissions import get_request_user
from common.responses import build_private_image_response
from common.validation import validate_input
from entries.exports import ExportSize, needs_watermark, render_export
from entries.models import EntryVersion


class ImageKind(StrEnum):
    IMAGE = "image"
    THUMBNAIL = "thumbnail"


class ExportQuerySerializer(serializers.Serializer[Any]):
    size = serializers.ChoiceField([size.value for size in ExportSize], default="full")


def get_version_url(entry_id: UUID, version_id: UUID | None, kind: ImageKind) -> str | None:
    """Return the owner's URL of an image, or None for an entry that has no version yet."""
    return f"/api/v1/entries/{entry_id}/versions/{version_id}/{kind}" if version_id else None


def build_version_response(version: EntryVersion, kind: ImageKind) -> HttpResponse:
    key = version.image_key if kind == ImageKind.IMAGE else version.thumbnail_key
    return build_private_image_response(key)


def build_export_response(request: Request, version: EntryVersion) -> HttpResponse:
    """Return version in the requested size, with a watermark if the requester has no plan."""
    size = ExportSize(validate_input(ExportQuerySerializer, request.query_params)["size"])
    is_watermarked = needs_watermark(get_request_user(request))
    content = render_export(version, is_watermarked=is_watermarked, size=size)
    return HttpResponse(content, content_type="image/jpeg", headers={"Cache-Control": "no-store"})
