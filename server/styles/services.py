from uuid import UUID

from django.db import transaction
from django.http import Http404

from accounts.locks import lock_user
from accounts.models import Plan, User
from common.throttling import enforce_rate_limit
from drawing.descriptions import parse_description
from entries.quota import get_allowance
from styles.errors import (
    CustomStyleQuotaExceededError,
    DescriptionNotUnderstoodError,
    PremiumRequiredError,
)
from styles.models import CustomStyle


@transaction.atomic
def create_custom_style(*, user: User, style_id: UUID, description: str) -> CustomStyle:
    """Save a description. Nothing is charged before its first successful drawing.

    A repeated style_id returns the existing style.
    """
    user = lock_user(user.id)
    if existing_style := CustomStyle.objects.filter(id=style_id).first():
        if existing_style.owner_id != user.id:
            raise Http404
        return existing_style
    if user.active_plan != Plan.PREMIUM:
        raise PremiumRequiredError("A custom style requires plan=premium")
    if get_allowance(user).remaining_custom_style_count == 0:
        raise CustomStyleQuotaExceededError("remaining_custom_style_count is 0")
    if not parse_description(description).understood_terms:
        raise DescriptionNotUnderstoodError("description contains no known style term")
    enforce_rate_limit("custom_style_creation", user.id)
    return CustomStyle.objects.create(id=style_id, owner=user, description=description)
