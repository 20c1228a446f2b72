from collections.abc import Sequence
from typing import Any

from django.db.models import QuerySet
from rest_framework.generics import GenericAPIView
from rest_framework.permissions import BasePermission
from rest_framework.response import Response

from accounts.models import User
from accounts.permissions import HasAccount, get_request_user


class AccountView(GenericAPIView[Any]):
    """A view for signed-up users. Guests have no albums, invites, comments or blocks."""

    permission_classes: Sequence[type[BasePermission]] = [HasAccount]

    @property
    def user(self) -> User:
        return get_request_user(self.request)

    def build_page_response(self, queryset: QuerySet[Any]) -> Response:
        page = self.paginate_queryset(queryset)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)
