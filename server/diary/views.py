from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import get_request_user
from common.validation import validate_input
from diary.selectors import find_memory, list_calendar_days, list_calendar_months
from diary.serializers import (
    CalendarDaySerializer,
    CalendarMonthSerializer,
    CalendarQuerySerializer,
    MemoryQuerySerializer,
    MemoryResultSerializer,
)


class CalendarMonthListView(APIView):
    @extend_schema(responses=CalendarMonthSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the months that have entries, oldest first."""
        months = list_calendar_months(owner=get_request_user(request))
        return Response(list(months))


class CalendarDayListView(APIView):
    @extend_schema(parameters=[CalendarQuerySerializer], responses=CalendarDaySerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the dates of one month that have entries, oldest first."""
        query = validate_input(CalendarQuerySerializer, request.query_params)
        days = list_calendar_days(owner=get_request_user(request), **query)
        return Response(CalendarDaySerializer(days, many=True).data)


class MemoryView(APIView):
    @extend_schema(parameters=[MemoryQuerySerializer], responses=MemoryResultSerializer)
    def get(self, request: Request) -> Response:
        """Return an entry from this day of an earlier year or of last month, if there is one."""
        query = validate_input(MemoryQuerySerializer, request.query_params)
        memory = find_memory(owner=get_request_user(request), **query)
        return Response(MemoryResultSerializer({"memory": memory}).data)
