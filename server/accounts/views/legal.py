from typing import Any

from django.conf import settings
from django.views.generic import TemplateView

from accounts.models import Plan
from accounts.sessions import GUEST_IDLE_TIMEOUT
from entries.quota import CUSTOM_STYLE_LIMITS, ENTRY_LIMITS


class LegalPageView(TemplateView):
    """Renders a legal page with the limits that the server enforces."""

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return {
            "support_email": settings.SUPPORT_EMAIL,
            "guest_idle_days": GUEST_IDLE_TIMEOUT.days,
            "basic_entry_limit": ENTRY_LIMITS[Plan.BASIC],
            "premium_entry_limit": ENTRY_LIMITS[Plan.PREMIUM],
            "premium_custom_style_limit": CUSTOM_STYLE_LIMITS[Plan.PREMIUM],
        }
