from typing import TYPE_CHECKING

from rest_framework.exceptions import NotAuthenticated
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from accounts.errors import AccountRequiredError
from accounts.models import DeviceSession, User

if TYPE_CHECKING:
    from rest_framework.views import APIView


def find_request_session(request: Request) -> DeviceSession | None:
    """Return the session of the bearer token, or None for a request without one."""
    return request.auth if isinstance(request.auth, DeviceSession) else None


def get_request_session(request: Request) -> DeviceSession:
    if session := find_request_session(request):
        return session
    raise NotAuthenticated


def get_request_user(request: Request) -> User:
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


class HasAccount(BasePermission):
    """Allow signed-up users. A guest gets 403 account_required."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if get_request_user(request).is_guest:
            raise AccountRequiredError
        return True
