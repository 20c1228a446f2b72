"""Routes that arrange the bearer's state without drawing. e2e/support/devApi.js calls them."""

from datetime import timedelta
from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import AccessToken

from accounts.permissions import get_request_user
from common.validation import validate_input
from dev.drawing_backend import OUTCOMES, set_drawing_outcome
from dev.sample_entries import SampleEntry, create_sample_entries
from dev.settings import MAIL_DIRECTORY
from dev.test_api.mailbox import find_last_mail
from drawing.catalog import STYLES_BY_ID
from entries.models import MAX_REDRAW_COUNT, Usage

MAX_ENTRY_COUNT = 3650


class EntriesView(APIView):
    class InputSerializer(serializers.Serializer[Any]):
        date = serializers.DateField()
        title = serializers.CharField(required=False, allow_blank=True)
        style_id = serializers.ChoiceField(list(STYLES_BY_ID), required=False)
        redraws_used = serializers.IntegerField(
            required=False, min_value=0, max_value=MAX_REDRAW_COUNT
        )

    def post(self, request: Request) -> Response:
        rows: serializers.ListSerializer[Any] = serializers.ListSerializer(
            data=request.data, child=self.InputSerializer(), max_length=MAX_ENTRY_COUNT
        )
        rows.is_valid(raise_exception=True)
        samples = [SampleEntry(**row) for row in rows.validated_data]
        entries = create_sample_entries(get_request_user(request), samples)
        return Response(
            [{"id": entry.id, "date": entry.date, "title": entry.title} for entry in entries]
        )


class UsageView(APIView):
    class InputSerializer(serializers.Serializer[Any]):
        entries_used = serializers.IntegerField(required=False, min_value=0)
        custom_used = serializers.IntegerField(required=False, min_value=0)
        free_drawing_used = serializers.BooleanField(required=False)

    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        counts = validate_input(self.InputSerializer, request.data)
        user.free_drawing_used = counts.pop("free_drawing_used", user.free_drawing_used)
        user.save(update_fields=["free_drawing_used"])
        if counts:
            if user.period_start is None:
                raise serializers.ValidationError(code="plan_required")
            Usage.objects.update_or_create(
                user=user, period_start=user.period_start, defaults=counts
            )
        return Response(status=204)


class DrawingOutcomeView(APIView):
    class InputSerializer(serializers.Serializer[Any]):
        outcome = serializers.ChoiceField(OUTCOMES)

    def post(self, request: Request) -> Response:
        fields = validate_input(self.InputSerializer, request.data)
        set_drawing_outcome(get_request_user(request).id, fields["outcome"])
        return Response(status=204)


class ExpiredAccessTokenView(APIView):
    def post(self, request: Request) -> Response:
        token = AccessToken(request.headers["Authorization"].split()[1])  # type: ignore[arg-type]
        token.set_exp(lifetime=-timedelta(minutes=1))
        return Response({"access": str(token)})


class LastMailView(APIView):
    authentication_classes = []
    permission_classes = []

    def get(self, request: Request) -> Response:
        address = request.query_params.get("address", "")
        message = find_last_mail(MAIL_DIRECTORY, address)
        if message is None:
            raise NotFound(f"No mail was sent to address={address}")
        return Response({"subject": message["Subject"], "body": message.get_content()})
