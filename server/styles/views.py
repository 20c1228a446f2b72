from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import get_request_user
from common.pagination import CursorPagination
from common.responses import IMAGE_RESPONSES
from common.throttling import enforce_rate_limit
from common.validation import validate_input
from drawing.catalog.style import SAMPLE_DIRECTORY
from drawing.descriptions import parse_description
from styles.models import CustomStyle, Style
from styles.serializers import (
    CustomStyleCreationSerializer,
    CustomStyleSerializer,
    DescriptionSerializer,
    ParsedDescriptionSerializer,
    StyleSerializer,
)
from styles.services import create_custom_style


class StyleListView(generics.ListAPIView[Style]):
    authentication_classes = []
    permission_classes = [AllowAny]
    queryset = Style.objects.filter(is_retired=False).defer("config")
    serializer_class = StyleSerializer


class StyleSampleView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(responses=IMAGE_RESPONSES)
    def get(self, request: Request, style_id: str) -> HttpResponse:
        style = Style.objects.get(id=style_id, is_retired=False)
        return HttpResponse(
            (SAMPLE_DIRECTORY / style.sample_key).read_bytes(),
            content_type="image/webp",
            headers={"Cache-Control": "public, max-age=604800"},
        )


class DescriptionParsingView(APIView):
    @extend_schema(request=DescriptionSerializer, responses=ParsedDescriptionSerializer)
    def post(self, request: Request) -> Response:
        """Show how a custom description or a redraw note would be understood. Charges nothing."""
        text = validate_input(DescriptionSerializer, request.data)["text"]
        enforce_rate_limit("description_parsing", get_request_user(request).id)
        return Response(ParsedDescriptionSerializer(parse_description(text)).data)


class CustomStyleListView(generics.ListAPIView[CustomStyle]):
    serializer_class = CustomStyleSerializer
    pagination_class = CursorPagination

    def get_queryset(self) -> QuerySet[CustomStyle]:
        return CustomStyle.objects.filter(owner=get_request_user(self.request))

    @extend_schema(request=CustomStyleCreationSerializer, responses={201: CustomStyleSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(CustomStyleCreationSerializer, request.data)
        custom_style = create_custom_style(
            user=get_request_user(request), style_id=fields["id"], description=fields["description"]
        )
        return Response(CustomStyleSerializer(custom_style).data, status=status.HTTP_201_CREATED)
