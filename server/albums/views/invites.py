from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from albums.access import get_membership, require_owner
from albums.selectors import get_album_summary
from albums.serializers import AlbumSerializer, InvitePreviewSerializer, InviteSerializer
from albums.services.invites import accept_invite, create_invite, preview_invite, revoke_invite
from albums.views.base import AccountView
from common.throttling import enforce_rate_limit, refund_attempt


@contextmanager
def limit_code_failures(user: User) -> Iterator[None]:
    """Count the attempt before it runs, so that concurrent guesses cannot pass the limit."""
    enforce_rate_limit("invite_failure", user.id)
    yield
    refund_attempt("invite_failure", user.id)


class AlbumInviteListView(AccountView):
    @extend_schema(responses=InviteSerializer(many=True))
    def get(self, request: Request, album_id: UUID) -> Response:
        """List the invites that still work, newest first."""
        membership = get_membership(user=self.user, album_id=album_id)
        require_owner(membership)
        invites = membership.album.invites.filter_usable().order_by("-expires_at")
        return Response(InviteSerializer(invites, many=True).data)

    @extend_schema(request=None, responses={201: InviteSerializer})
    def post(self, request: Request, album_id: UUID) -> Response:
        enforce_rate_limit("invite_creation", self.user.id)
        invite = create_invite(user=self.user, album_id=album_id)
        return Response(InviteSerializer(invite).data, status=status.HTTP_201_CREATED)


class AlbumInviteDetailView(AccountView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, album_id: UUID, code: str) -> Response:
        revoke_invite(user=self.user, album_id=album_id, code=code)
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvitePreviewView(AccountView):
    @extend_schema(responses=InvitePreviewSerializer)
    def get(self, request: Request, code: str) -> Response:
        with limit_code_failures(self.user):
            preview = preview_invite(user=self.user, code=code)
        return Response(InvitePreviewSerializer(preview).data)


class InviteAcceptView(AccountView):
    @extend_schema(request=None, responses=AlbumSerializer)
    def post(self, request: Request, code: str) -> Response:
        with limit_code_failures(self.user):
            album = accept_invite(user=self.user, code=code)
        return Response(AlbumSerializer(get_album_summary(user=self.user, album_id=album.id)).data)
