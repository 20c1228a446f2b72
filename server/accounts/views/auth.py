from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.authentication import SessionTokenAuthentication
from accounts.password_reset import reset_password
from accounts.permissions import find_request_session, get_request_session
from accounts.serializers import (
    CredentialsSerializer,
    PasswordResetSerializer,
    RefreshSerializer,
    ResetCodeSerializer,
    SignOutSerializer,
    SignUpSerializer,
    TokenPairSerializer,
)
from accounts.services import sign_up
from accounts.sessions import refresh_session, sign_in, sign_out, start_guest_session
from accounts.tasks import send_password_reset_code
from accounts.tokens import get_token_session
from common.throttling import enforce_rate_limit, get_client_address, refund_attempt
from common.validation import validate_input


class TokenlessView(APIView):
    """Ignores the bearer token, so that an expired one cannot block the request."""

    authentication_classes = []
    permission_classes = [AllowAny]

    def get_authenticate_header(self, request: Request) -> str:
        """DRF turns a 401 into a 403 unless the view names an authentication scheme."""
        return SessionTokenAuthentication().authenticate_header(request)


class GuestView(TokenlessView):
    @extend_schema(request=None, responses={201: TokenPairSerializer})
    def post(self, request: Request) -> Response:
        """Create a guest and its session."""
        enforce_rate_limit("guest_creation", get_client_address(request))
        tokens = start_guest_session()
        return Response(TokenPairSerializer(tokens).data, status=status.HTTP_201_CREATED)


class RefreshView(TokenlessView):
    @extend_schema(request=RefreshSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Issue new tokens. A revoked or expired session gets 401."""
        tokens = refresh_session(validate_input(RefreshSerializer, request.data)["refresh"])
        return Response(TokenPairSerializer(tokens).data)


class SignUpView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(request=SignUpSerializer, responses={201: TokenPairSerializer})
    def post(self, request: Request) -> Response:
        """Create an account. With a guest's bearer token, that guest becomes the account."""
        fields = validate_input(SignUpSerializer, request.data)
        enforce_rate_limit("sign_up", get_client_address(request))
        tokens = sign_up(**fields, previous_session=find_request_session(request))
        return Response(TokenPairSerializer(tokens).data, status=status.HTTP_201_CREATED)


class SignInView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(request=CredentialsSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Start a session. With a guest's bearer token, the guest's entry moves to the account."""
        fields = validate_input(CredentialsSerializer, request.data)
        enforce_rate_limit("sign_in_address", get_client_address(request))
        enforce_rate_limit("sign_in_email", fields["email"])
        tokens = sign_in(**fields, previous_session=find_request_session(request))
        refund_attempt("sign_in_email", fields["email"])
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(request=SignOutSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the session of `refresh` or, without it, the session of the bearer token."""
        if refresh_token := validate_input(SignOutSerializer, request.data).get("refresh"):
            sign_out(get_token_session(refresh_token, RefreshToken))
        else:
            sign_out(get_request_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResetCodeView(TokenlessView):
    @extend_schema(request=ResetCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Mail a reset code. The reply, and its timing, are the same for an unknown email."""
        email = validate_input(ResetCodeSerializer, request.data)["email"]
        enforce_rate_limit("password_reset_address", get_client_address(request))
        enforce_rate_limit("password_reset_email", email)
        send_password_reset_code.delay(email)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(request=PasswordResetSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """Set a new password with a mailed code, revoke every session, and sign in."""
        fields = validate_input(PasswordResetSerializer, request.data)
        enforce_rate_limit("sign_in_address", get_client_address(request))
        tokens = reset_password(**fields, previous_session=find_request_session(request))
        return Response(TokenPairSerializer(tokens).data)
