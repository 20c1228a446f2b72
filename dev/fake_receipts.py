"""A receipt verifier for development, which accepts the receipts of dev/fakeBilling.js.

A receipt is `fake:PLAN:TRANSACTION_ID`, optionally followed by `:START:END` in Unix seconds.
Without them, the period is 30 days from the first time that TRANSACTION_ID was recorded.
"""

import re
from datetime import UTC, datetime, timedelta

from django.utils import timezone

from accounts.models import Plan
from billing.errors import InvalidReceiptError
from billing.models import Subscription
from billing.receipts import Entitlement

RECEIPT_PATTERN = re.compile(
    r"fake:(?P<plan>basic|premium):(?P<transaction_id>[\w.-]{1,100})"
    r"(:(?P<start>\d{1,10}):(?P<end>\d{1,10}))?"
)
DEFAULT_PERIOD = timedelta(days=30)


def verify_receipt(receipt: str) -> Entitlement:
    match = RECEIPT_PATTERN.fullmatch(receipt)
    if match is None:
        raise InvalidReceiptError
    transaction_id = match["transaction_id"]
    if match["start"]:
        start, end = (datetime.fromtimestamp(int(match[key]), UTC) for key in ("start", "end"))
    elif recorded := Subscription.objects.filter(transaction_id=transaction_id).first():
        start, end = recorded.period_start, recorded.period_end
    else:
        start = timezone.now()
        end = start + DEFAULT_PERIOD
    if end <= start:
        raise InvalidReceiptError
    return Entitlement(transaction_id, Plan(match["plan"]), start, end)
