from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from albums.selectors import build_album_summaries, get_album_summary, select_memberships
from albums.serializers import (
    AlbumCreateSerializer,
    AlbumFilterSerializer,
    AlbumSerializer,
    AlbumUpdateSerializer,
)
from albums.services.albums import (
    create_album,
    delete_album,
    mark_album_seen,
    remove_member,
    update_album,
)
from albums.views.base import AccountView
from common.pagination import CursorPagination
from common.validation import validate_input


class AlbumPagination(CursorPagination):
    ordering = "-joined_at"


class AlbumListView(AccountView):
    serializer_class = AlbumSerializer
    pagination_class = AlbumPagination

    @extend_schema(parameters=[AlbumFilterSerializer], responses=AlbumSerializer(many=True))
    def get(self, request: Request) -> Response:
        filters = validate_input(AlbumFilterSerializer, request.query_params)
        memberships = select_memberships(self.user)
        if entry_id := filters.get("entry_id"):
            memberships = memberships.filter(album__cards__entry_id=entry_id)
        page = self.paginate_queryset(memberships) or []
        albums = build_album_summaries(user=self.user, memberships=page)
        return self.get_paginated_response(AlbumSerializer(albums, many=True).data)

    @extend_schema(request=AlbumCreateSerializer, responses={201: AlbumSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(AlbumCreateSerializer, request.data)
        album = create_album(owner=self.user, album_id=fields["id"], name=fields["name"])
        summary = get_album_summary(user=self.user, album_id=album.id)
        return Response(AlbumSerializer(summary).data, status=status.HTTP_201_CREATED)


class AlbumDetailView(AccountView):
    serializer_class = AlbumSerializer

    def get(self, request: Request, album_id: UUID) -> Response:
        return Response(AlbumSerializer(get_album_summary(user=self.user, album_id=album_id)).data)

    @extend_schema(request=AlbumUpdateSerializer)
    def patch(self, request: Request, album_id: UUID) -> Response:
        fields = validate_input(AlbumUpdateSerializer, request.data)
        update_album(user=self.user, album_id=album_id, **fields)
        return self.get(request, album_id)

    def delete(self, request: Request, album_id: UUID) -> Response:
        delete_album(user=self.user, album_id=album_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AlbumSeenView(AccountView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, album_id: UUID) -> Response:
        mark_album_seen(user=self.user, album_id=album_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MemberView(AccountView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, album_id: UUID, user_id: UUID) -> Response:
        """Remove a member, or leave the album when user_id is the requester's."""
        remove_member(user=self.user, album_id=album_id, member_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
