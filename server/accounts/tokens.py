from dataclasses import dataclass

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.errors import InvalidTokenError
from accounts.models import DeviceSession

SESSION_ID_CLAIM = "session_id"


@dataclass(frozen=True)
class TokenPair:
    access: str
    refresh: str


def issue_tokens(session: DeviceSession) -> TokenPair:
    refresh_token = RefreshToken.for_user(session.user)
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return TokenPair(access=str(refresh_token.access_token), refresh=str(refresh_token))


def get_token_session(raw_token: str, token_class: type[Token]) -> DeviceSession:
    """Return the session of raw_token, with its user loaded, or raise InvalidTokenError."""
    try:
        token = token_class(raw_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise InvalidTokenError(f"The {token_class.token_type} token is invalid.") from error
    sessions = DeviceSession.objects.select_related("user").filter(user__is_active=True)
    try:
        return sessions.get(id=token.get(SESSION_ID_CLAIM))
    except DeviceSession.DoesNotExist as error:
        raise InvalidTokenError("The token's session was revoked.") from error
