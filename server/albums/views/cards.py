from uuid import UUID

from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from albums.access import get_membership
from albums.models import AlbumCard
from albums.selectors import get_card, select_album_cards, select_available_entries
from albums.serializers import (
    AlbumCardBatchSerializer,
    AlbumCardCreateSerializer,
    AlbumCardSerializer,
    AvailableEntrySerializer,
)
from albums.services.cards import add_cards, remove_card
from albums.views.base import AccountView
from common.pagination import CursorPagination
from common.responses import IMAGE_RESPONSES
from common.validation import validate_input
from entries.models import EntryVersion
from entries.pagination import EntryPagination
from entries.responses import (
    ExportQuerySerializer,
    ImageKind,
    build_export_response,
    build_version_response,
)


def get_annotated_card(*, user: User, album_id: UUID, entry_id: UUID) -> AlbumCard:
    membership = get_membership(user=user, album_id=album_id)
    return get_object_or_404(select_album_cards(membership), entry_id=entry_id)


def get_card_version(*, user: User, album_id: UUID, entry_id: UUID) -> EntryVersion:
    version = get_card(user=user, album_id=album_id, entry_id=entry_id).entry.current_version
    if version is None:
        raise Http404
    return version


class CardPagination(CursorPagination):
    ordering = "-added_at"


class CardListView(AccountView):
    serializer_class = AlbumCardSerializer
    pagination_class = CardPagination

    @extend_schema(responses=AlbumCardSerializer(many=True))
    def get(self, request: Request, album_id: UUID) -> Response:
        membership = get_membership(user=self.user, album_id=album_id)
        return self.build_page_response(select_album_cards(membership))

    @extend_schema(request=AlbumCardCreateSerializer, responses={201: AlbumCardSerializer})
    def post(self, request: Request, album_id: UUID) -> Response:
        entry_id = validate_input(AlbumCardCreateSerializer, request.data)["entry_id"]
        add_cards(user=self.user, album_id=album_id, entry_ids=[entry_id])
        card = get_annotated_card(user=self.user, album_id=album_id, entry_id=entry_id)
        return Response(AlbumCardSerializer(card).data, status=status.HTTP_201_CREATED)


class CardBatchView(AccountView):
    @extend_schema(request=AlbumCardBatchSerializer, responses={204: None})
    def post(self, request: Request, album_id: UUID) -> Response:
        """Add several of the requester's entries, all or none."""
        fields = validate_input(AlbumCardBatchSerializer, request.data)
        add_cards(user=self.user, album_id=album_id, **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AvailableEntryListView(AccountView):
    serializer_class = AvailableEntrySerializer
    pagination_class = EntryPagination

    @extend_schema(responses=AvailableEntrySerializer(many=True))
    def get(self, request: Request, album_id: UUID) -> Response:
        """List the requester's finished entries that the album does not hold yet."""
        membership = get_membership(user=self.user, album_id=album_id)
        return self.build_page_response(select_available_entries(membership))


class CardDetailView(AccountView):
    serializer_class = AlbumCardSerializer

    def get(self, request: Request, album_id: UUID, entry_id: UUID) -> Response:
        card = get_annotated_card(user=self.user, album_id=album_id, entry_id=entry_id)
        return Response(AlbumCardSerializer(card).data)

    def delete(self, request: Request, album_id: UUID, entry_id: UUID) -> Response:
        remove_card(user=self.user, album_id=album_id, entry_id=entry_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CardImageView(AccountView):
    kind = ImageKind.IMAGE

    @extend_schema(responses=IMAGE_RESPONSES)
    def get(
        self, request: Request, album_id: UUID, entry_id: UUID, version_id: UUID
    ) -> HttpResponse:
        """Return the card's current drawing. Any other version_id is a 404."""
        version = get_card_version(user=self.user, album_id=album_id, entry_id=entry_id)
        if version.id != version_id:
            raise Http404
        return build_version_response(version, self.kind)


class CardExportView(AccountView):
    @extend_schema(parameters=[ExportQuerySerializer], responses=IMAGE_RESPONSES)
    def get(self, request: Request, album_id: UUID, entry_id: UUID) -> HttpResponse:
        """Return the drawing to save or print, watermarked when the requester has no plan."""
        version = get_card_version(user=self.user, album_id=album_id, entry_id=entry_id)
        return build_export_response(request, version)
