"""The test logins: one account for each plan."""

from datetime import timedelta

from django.utils import timezone

from accounts.models import Plan, User

PASSWORD = "crayday-dev"
# Plan: (email, display name).
LOGINS = {
    Plan.NONE: ("free@crayday.test", "Noor"),
    Plan.BASIC: ("basic@crayday.test", "Ben"),
    Plan.PREMIUM: ("premium@crayday.test", "Priya"),
}
STAFF_EMAIL = "staff@crayday.test"


def seed_accounts() -> dict[Plan, User]:
    """Create the missing logins, and renew the plans that have lapsed since the last start."""
    if not User.objects.filter(email=STAFF_EMAIL).exists():
        User.objects.create_superuser(STAFF_EMAIL, PASSWORD, display_name="Staff")
    return {plan: seed_account(plan, *login) for plan, login in LOGINS.items()}


def seed_account(plan: Plan, email: str, display_name: str) -> User:
    user = User.objects.filter(email=email).first() or User.objects.create_user(
        email, PASSWORD, display_name=display_name, free_drawing_used=True
    )
    if plan != Plan.NONE and user.active_plan == Plan.NONE:
        user.plan = plan
        user.period_start = timezone.now() - timedelta(days=9)
        user.period_end = timezone.now() + timedelta(days=21)
        user.save()
    return user


def describe_logins() -> str:
    emails = [*(email for email, _ in LOGINS.values()), STAFF_EMAIL]
    return f"Logins:  {', '.join(emails)} (password: {PASSWORD})"
