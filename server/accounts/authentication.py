from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession, User
from accounts.tokens import get_token_session


def authenticate_access_token(token: str) -> DeviceSession:
    """Return the session of an access token. Raises InvalidTokenError, an AuthenticationFailed."""
    return get_token_session(token, AccessToken)


class SessionTokenAuthentication(BaseAuthentication):
    """Bearer authentication that sets request.auth to the token's DeviceSession."""

    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        scheme, _, token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = authenticate_access_token(token)
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class SessionTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.SessionTokenAuthentication"
    name = "bearerAuth"
