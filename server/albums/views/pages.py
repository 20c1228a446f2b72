"""Public pages. None reads the database, so none reveals whether an invite or an album exists."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from albums.invite_codes import CODE_LENGTH, parse_invite_code
from albums.limits import INVITE_LIFETIME

INVITE_PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


@require_safe
def render_invite_page(request: HttpRequest, code: str) -> HttpResponse:
    parsed_code = parse_invite_code(code)
    context = {
        "code": parsed_code,
        "code_length": CODE_LENGTH,
        "lifetime_days": INVITE_LIFETIME.days,
        "app_scheme": settings.APP_SCHEME,
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
    }
    response = render(request, "albums/invite.html", context, status=200 if parsed_code else 404)
    for name, value in INVITE_PAGE_HEADERS.items():
        response[name] = value
    return response


@require_safe
def get_ios_association(request: HttpRequest) -> JsonResponse:
    app = {"appIDs": [settings.IOS_APP_ID], "components": [{"/": "/invite/*"}]}
    return JsonResponse({"applinks": {"details": [app] if settings.IOS_APP_ID else []}})


@require_safe
def get_android_association(request: HttpRequest) -> JsonResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    return JsonResponse([statement] if settings.ANDROID_PACKAGE_NAME else [], safe=False)
