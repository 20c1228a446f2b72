"""The interface to a store's receipt verification. See docs/billing.md."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string

from accounts.models import Plan
from billing.errors import BillingUnavailableError


@dataclass(frozen=True)
class Entitlement:
    transaction_id: str
    plan: Plan
    period_start: datetime
    period_end: datetime


# Returns what the store says about a receipt, or raises InvalidReceiptError.
ReceiptVerifier = Callable[[str], Entitlement]


def verify_receipt(receipt: str) -> Entitlement:
    """Verify receipt with the function that settings.RECEIPT_VERIFIER names."""
    if not settings.RECEIPT_VERIFIER:
        raise BillingUnavailableError
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIER)
    return verifier(receipt)
