from django.conf import settings
from django.db import models

from accounts.models import Plan


class Subscription(models.Model):
    """The latest verified state of a store subscription, and the account that it belongs to."""

    # The store's id of the subscription, which stays the same across renewals.
    transaction_id = models.TextField(primary_key=True)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="subscriptions"
    )
    plan = models.CharField(max_length=16, choices=Plan)
    period_start = models.DateTimeField()
    period_end = models.DateTimeField()
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return self.transaction_id
