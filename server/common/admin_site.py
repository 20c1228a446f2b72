from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError

from common.errors import RateLimitError
from common.throttling import enforce_rate_limit, get_client_address


class RateLimitedAuthenticationForm(AdminAuthenticationForm):
    """Shares the API's limit per email, so the admin is no second way to guess a password."""

    def clean(self) -> dict[str, Any]:
        try:
            enforce_rate_limit("admin_sign_in", get_client_address(self.request))
            enforce_rate_limit("sign_in_email", self.cleaned_data.get("username", "").lower())
        except RateLimitError as error:
            raise ValidationError("Too many attempts. Try again later.", error.code) from error
        return super().clean()


class AdminSite(admin.AdminSite):
    site_header = "Crayday administration"
    site_title = "Crayday"
    site_url = None
    login_form = RateLimitedAuthenticationForm
