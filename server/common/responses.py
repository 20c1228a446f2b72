from collections.abc import Iterable
from pathlib import PurePosixPath

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from common.files import read_file

CONTENT_TYPES_BY_SUFFIX = {".jpg": "image/jpeg", ".webp": "image/webp"}
# The responses argument of extend_schema for a view that returns an image.
IMAGE_RESPONSES = {(200, "image/*"): OpenApiTypes.BINARY}


class FirstRendererNegotiation(DefaultContentNegotiation):
    """Ignores Accept, so that a request for image/* is not refused with 406."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type


def build_private_image_response(key: str) -> HttpResponse:
    """Return the image stored under key. The request's URL must identify this one version."""
    return HttpResponse(
        read_file(key),
        content_type=CONTENT_TYPES_BY_SUFFIX[PurePosixPath(key).suffix],
        headers={"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"},
    )
