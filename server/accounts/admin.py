from django.contrib import admin
from django.http import HttpRequest

from accounts.models import User

SUPERUSER_FIELDS = ("is_staff", "is_superuser", "groups")


@admin.register(User)
class UserAdmin(admin.ModelAdmin):  # type: ignore[type-arg]
    """Lets staff grant a plan or suspend an account. Only superusers change staff access."""

    list_display = ["id", "email", "display_name", "plan", "period_end", "created_at"]
    list_filter = ["plan", "is_guest", "is_active", "is_staff"]
    search_fields = ["email", "display_name", "=id"]
    ordering = ["-created_at"]
    filter_horizontal = ["groups"]
    fieldsets = [
        (None, {"fields": ["id", "email", "display_name", "is_guest", "created_at", "is_active"]}),
        (
            "Plan",
            {
                "description": (
                    "A plan is active until its period ends. Usage is counted per period start: "
                    "keep it to keep the count, or change it to start a new allowance."
                ),
                "fields": ["plan", "period_start", "period_end", "free_drawing_used"],
            },
        ),
        ("Staff access", {"fields": SUPERUSER_FIELDS}),
    ]

    def get_readonly_fields(self, request: HttpRequest, obj: User | None = None) -> list[str]:
        fields = ["id", "email", "display_name", "is_guest", "created_at"]
        if obj and obj.is_guest:
            fields += ["plan", "period_start", "period_end"]
        if not request.user.is_superuser:
            fields += SUPERUSER_FIELDS
        return fields

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False
