"""Conversion of every error, Django's own included, to a {code, detail} response."""

import logging
from typing import Any

from django.core.exceptions import ObjectDoesNotExist, PermissionDenied
from django.db import OperationalError as DatabaseOperationalError
from django.http import Http404, HttpRequest, JsonResponse
from kombu.exceptions import OperationalError as BrokerOperationalError
from redis.exceptions import RedisError
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from common.errors import ApiError, RateLimitError, ServiceUnavailableError

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (DatabaseOperationalError, BrokerOperationalError, RedisError)


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Return the response for error, or None to let an unexpected error propagate."""
    if isinstance(error, OUTAGE_ERRORS):
        logger.error("A backing service is unavailable", exc_info=error)
        error = ServiceUnavailableError("A backing service is unavailable")
    elif isinstance(error, Http404 | ObjectDoesNotExist):
        error = exceptions.NotFound()
    elif isinstance(error, PermissionDenied):
        error = exceptions.PermissionDenied()

    if isinstance(error, ApiError):
        return build_api_error_response(error)
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = serialize_framework_error(error)
    return response


def build_api_error_response(error: ApiError) -> Response:
    response = Response({"code": error.code, "detail": str(error)}, status=error.status_code)
    if isinstance(error, RateLimitError):
        response["Retry-After"] = error.retry_after_seconds
    return response


def serialize_framework_error(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        codes: Any = error.get_codes()
        codes_by_field = codes if isinstance(codes, dict) else {"non_field_errors": codes}
        return {
            "code": "invalid_input",
            "detail": f"Invalid fields: {', '.join(codes_by_field)}",
            "fields": {name: flatten_codes(value) for name, value in codes_by_field.items()},
        }
    if isinstance(error.detail, exceptions.ErrorDetail):
        return {"code": error.detail.code, "detail": str(error.detail)}
    return {"code": error.default_code, "detail": str(error.default_detail)}


def flatten_codes(codes: Any) -> list[str]:
    """Flatten the nested codes that list fields and nested serializers produce."""
    if isinstance(codes, str):
        return [codes]
    children = codes.values() if isinstance(codes, dict) else codes
    return [code for child in children for code in flatten_codes(child)]


def build_error_response(*, status_code: int, code: str, detail: str) -> JsonResponse:
    return JsonResponse({"code": code, "detail": detail}, status=status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(status_code=400, code="bad_request", detail="Malformed request")


def handle_permission_denied(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(status_code=403, code="permission_denied", detail="Forbidden")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(status_code=404, code="not_found", detail="Not found")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(status_code=500, code="server_error", detail="Unexpected error")
