from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.locks import lock_user
from accounts.models import Plan, User
from billing.errors import ReceiptInUseError
from billing.models import Subscription
from billing.receipts import Entitlement

# A store's clock may run this far ahead of the server's.
MAX_CLOCK_SKEW = timedelta(minutes=5)


@transaction.atomic
def record_entitlement(*, user_id: UUID, entitlement: Entitlement) -> User:
    """Record a verified entitlement, and return the user with the plan that results."""
    user = lock_user(user_id)
    # A store bills a renewal ahead of its period. The app posts it again once the period runs.
    if entitlement.period_start > timezone.now() + MAX_CLOCK_SKEW:
        return user

    terms = {
        "plan": entitlement.plan,
        "period_start": entitlement.period_start,
        "period_end": entitlement.period_end,
    }
    subscription, _ = Subscription.objects.get_or_create(
        transaction_id=entitlement.transaction_id, defaults={"user": user, **terms}
    )
    if subscription.user_id != user.id:
        raise ReceiptInUseError
    if entitlement.period_start < subscription.period_start:
        return user

    is_plan_source = (subscription.plan, subscription.period_end) == (user.plan, user.period_end)
    if is_plan_source or is_replacement(user=user, entitlement=entitlement):
        is_same_period = is_plan_source and subscription.period_start == entitlement.period_start
        apply_entitlement(user=user, entitlement=entitlement, is_same_period=is_same_period)
    Subscription.objects.update_or_create(transaction_id=entitlement.transaction_id, defaults=terms)
    return user


def is_replacement(*, user: User, entitlement: Entitlement) -> bool:
    """Whether entitlement replaces a plan that came from another subscription or from staff."""
    if entitlement.period_end <= timezone.now():
        return False
    if user.active_plan == Plan.NONE or user.period_end is None:
        return True
    if entitlement.plan == user.plan:
        return entitlement.period_end > user.period_end
    return entitlement.plan == Plan.PREMIUM


def keeps_usage(*, user: User, entitlement: Entitlement, is_same_period: bool) -> bool:
    """Whether entitlement repeats the active period, or changes the plan before that ends."""
    if user.active_plan == Plan.NONE or user.period_end is None:
        return False
    is_plan_change = entitlement.plan != user.plan and entitlement.period_start < user.period_end
    return is_same_period or is_plan_change


def apply_entitlement(*, user: User, entitlement: Entitlement, is_same_period: bool) -> None:
    """Set the user's plan. Usage is keyed by period_start, so keeping that keeps the count."""
    if entitlement.period_end <= timezone.now():
        user.plan = Plan.NONE
    else:
        if not keeps_usage(user=user, entitlement=entitlement, is_same_period=is_same_period):
            user.period_start = entitlement.period_start
        user.plan = entitlement.plan
        user.period_end = entitlement.period_end
    user.save(update_fields=["plan", "period_start", "period_end"])
