from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from albums.models import Block
from albums.serializers import BlockedPersonSerializer
from albums.services.blocks import block_user, unblock_user
from albums.views.base import AccountView
from common.pagination import CursorPagination


class BlockListView(AccountView):
    serializer_class = BlockedPersonSerializer
    pagination_class = CursorPagination

    @extend_schema(responses=BlockedPersonSerializer(many=True))
    def get(self, request: Request) -> Response:
        blocks = Block.objects.filter(blocker=self.user).select_related("blocked")
        return self.build_page_response(blocks)


class BlockDetailView(AccountView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        block_user(user=self.user, blocked_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        unblock_user(user=self.user, blocked_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
