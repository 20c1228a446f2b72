from django.contrib import admin
from django.http import HttpRequest

from billing.models import Subscription


@admin.register(Subscription)
class SubscriptionAdmin(admin.ModelAdmin):  # type: ignore[type-arg]
    """Shows what the store verified. Deleting a row frees its receipt for another account."""

    list_display = ["transaction_id", "user__email", "plan", "period_end"]
    list_filter = ["plan"]
    search_fields = ["transaction_id", "user__email"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Subscription | None = None) -> bool:
        return False
