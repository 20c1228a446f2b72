from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from albums.selectors import get_card, select_visible_comments
from albums.serializers import CommentSerializer
from albums.services.comments import create_comment, delete_comment
from albums.views.base import AccountView
from common.pagination import CursorPagination
from common.throttling import enforce_rate_limit
from common.validation import validate_input


class CommentListView(AccountView):
    serializer_class = CommentSerializer
    pagination_class = CursorPagination

    @extend_schema(responses=CommentSerializer(many=True))
    def get(self, request: Request, album_id: UUID, entry_id: UUID) -> Response:
        """List a card's comments, newest first."""
        card = get_card(user=self.user, album_id=album_id, entry_id=entry_id)
        comments = select_visible_comments(self.user).filter(card=card).select_related("author")
        return self.build_page_response(comments)

    @extend_schema(responses={201: CommentSerializer})
    def post(self, request: Request, album_id: UUID, entry_id: UUID) -> Response:
        fields = validate_input(CommentSerializer, request.data)
        enforce_rate_limit("comment", self.user.id)
        comment = create_comment(
            user=self.user,
            album_id=album_id,
            entry_id=entry_id,
            comment_id=fields["id"],
            text=fields["text"],
        )
        return Response(CommentSerializer(comment).data, status=status.HTTP_201_CREATED)


class CommentDetailView(AccountView):
    @extend_schema(responses={204: None})
    def delete(
        self, request: Request, album_id: UUID, entry_id: UUID, comment_id: UUID
    ) -> Response:
        delete_comment(user=self.user, album_id=album_id, entry_id=entry_id, comment_id=comment_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
