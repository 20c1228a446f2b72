from datetime import timedelta
from uuid import uuid4

from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import DeviceSession, Plan, User
from accounts.tokens import issue_tokens

PASSWORD = "violet-kite-42"


def create_user(*, plan=Plan.NONE, **fields):
    """Create an account. With a plan, its period began yesterday and lasts 30 days."""
    defaults = {"email": f"{uuid4().hex}@example.com", "display_name": "Member"}
    if plan != Plan.NONE:
        period_start = timezone.now() - timedelta(days=1)
        defaults |= {"period_start": period_start, "period_end": period_start + timedelta(days=30)}
    return User.objects.create_user(password=PASSWORD, plan=plan, **(defaults | fields))


def create_guest(*, free_drawing_used=False):
    guest = User.objects.create_guest()
    guest.free_drawing_used = free_drawing_used
    guest.save()
    return guest


def create_tokens(user):
    """Return the access and refresh tokens of a new session of user."""
    return issue_tokens(DeviceSession.objects.create(user=user))


def create_bearer_client(access_token):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    return client


def create_api_client(user):
    return create_bearer_client(create_tokens(user).access)
