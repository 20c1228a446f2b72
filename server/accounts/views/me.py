from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.errors import AccountRequiredError
from accounts.permissions import HasAccount, get_request_session, get_request_user
from accounts.serializers import (
    AccountDeletionSerializer,
    CredentialsSerializer,
    MeSerializer,
    PasswordChangeSerializer,
    ProfileSerializer,
)
from accounts.services import change_display_name, change_email, change_password, delete_account
from common.validation import validate_input


class MeView(APIView):
    @extend_schema(responses=MeSerializer)
    def get(self, request: Request) -> Response:
        """Return the user, the active plan and what is left of it."""
        return Response(MeSerializer(get_request_user(request)).data)

    @extend_schema(request=ProfileSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        """Change the display name."""
        user = get_request_user(request)
        if user.is_guest:
            raise AccountRequiredError
        change_display_name(user=user, **validate_input(ProfileSerializer, request.data))
        return Response(MeSerializer(user).data)

    @extend_schema(request=AccountDeletionSerializer, responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the user with every row and file. The JSON body holds an account's `password`."""
        fields = validate_input(AccountDeletionSerializer, request.data)
        delete_account(user=get_request_user(request), **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailView(APIView):
    permission_classes = [HasAccount]

    @extend_schema(request=CredentialsSerializer, responses=MeSerializer)
    def put(self, request: Request) -> Response:
        """Change the email, given the current password."""
        user = get_request_user(request)
        change_email(user=user, **validate_input(CredentialsSerializer, request.data))
        return Response(MeSerializer(user).data)


class PasswordView(APIView):
    permission_classes = [HasAccount]

    @extend_schema(request=PasswordChangeSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        """Change the password, and revoke the sessions of all other devices."""
        fields = validate_input(PasswordChangeSerializer, request.data)
        change_password(session=get_request_session(request), **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)
