import uuid
from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Lower
from django.utils import timezone


class Plan(models.TextChoices):
    NONE = "none"
    BASIC = "basic"
    PREMIUM = "premium"


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        """Lowercase the whole address, because sign-in ignores case."""
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def create_user(self, email: str, password: str, **fields: Any) -> "User":
        user = self.model(email=self.normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str, **fields: Any) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True, **fields)

    def create_guest(self) -> "User":
        guest = self.model(is_guest=True)
        guest.set_unusable_password()
        guest.save()
        return guest


class User(AbstractBaseUser, PermissionsMixin):
    """An account, or a guest: a user without credentials, which sign-up turns into an account."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True, null=True)  # noqa: DJ001  (guests have none)
    display_name = models.TextField()
    is_guest = models.BooleanField(default=False)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    free_drawing_used = models.BooleanField(default=False)
    plan = models.CharField(max_length=16, choices=Plan, default=Plan.NONE)
    period_start = models.DateTimeField(null=True, blank=True)
    period_end = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    REQUIRED_FIELDS = ["display_name"]

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lowercase",
                condition=Q(email__isnull=True) | Q(email=Lower("email")),
            ),
            models.CheckConstraint(
                name="user_is_guest_or_has_email",
                condition=Q(is_guest=True, email__isnull=True, plan=Plan.NONE)
                | Q(is_guest=False, email__isnull=False),
                violation_error_message="An account needs an email, and a guest has no plan.",
            ),
            models.CheckConstraint(
                name="user_plan_has_period",
                condition=Q(plan=Plan.NONE)
                | Q(
                    period_start__isnull=False,
                    period_end__isnull=False,
                    period_end__gt=F("period_start"),
                ),
                violation_error_message="A plan needs a period that ends after it starts.",
            ),
        ]

    def __str__(self) -> str:
        # Not the email: the admin's change log keeps this text after the account is deleted.
        return f"User {self.id}"

    @property
    def active_plan(self) -> Plan:
        """The recorded plan while its period lasts, then Plan.NONE."""
        if self.period_end is None or timezone.now() >= self.period_end:
            return Plan.NONE
        return Plan(self.plan)


class DeviceSession(models.Model):
    """One signed-in device. Its tokens are valid only while this row exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    created_at = models.DateTimeField(auto_now_add=True)
    refreshed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Session {self.id}"


class PasswordResetCode(models.Model):
    """The latest reset code that was mailed to a user."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    code_digest = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Reset code of user {self.user_id}"
