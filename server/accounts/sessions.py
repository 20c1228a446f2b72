"""Starting, refreshing and expiring device sessions."""

from datetime import timedelta

from django.contrib.auth import authenticate
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.errors import AccountRequiredError, InvalidCredentialsError, InvalidTokenError
from accounts.models import DeviceSession, User
from accounts.tokens import TokenPair, get_token_session, issue_tokens
from albums.services.reports import transfer_guest_reports
from entries.guests import transfer_guest_entries

SESSION_IDLE_TIMEOUT = timedelta(days=180)
GUEST_IDLE_TIMEOUT = timedelta(days=30)


@transaction.atomic
def start_guest_session() -> TokenPair:
    return issue_tokens(DeviceSession.objects.create(user=User.objects.create_guest()))


def sign_in(*, email: str, password: str, previous_session: DeviceSession | None) -> TokenPair:
    user = authenticate(username=email, password=password)
    if not isinstance(user, User):
        raise InvalidCredentialsError
    return start_session(user=user, previous_session=previous_session)


@transaction.atomic
def start_session(*, user: User, previous_session: DeviceSession | None) -> TokenPair:
    """Sign a device in as user. The device's previous session ends, and its guest is merged."""
    if previous_session:
        guests = User.objects.select_for_update().filter(is_guest=True)
        if guest := guests.filter(id=previous_session.user_id).first():
            transfer_guest_entries(guest=guest, user=user)
            transfer_guest_reports(guest=guest, user=user)
            guest.delete()
        DeviceSession.objects.filter(id=previous_session.id).delete()
    return issue_tokens(DeviceSession.objects.create(user=user))


def refresh_session(refresh_token: str) -> TokenPair:
    """Issue new tokens. refresh_token stays valid, so a lost reply does not sign the user out."""
    session = get_token_session(refresh_token, RefreshToken)
    now = timezone.now()
    # A guest cannot sign in again, so only the deletion of the guest ends its session.
    if not session.user.is_guest and now - session.refreshed_at > SESSION_IDLE_TIMEOUT:
        session.delete()
        raise InvalidTokenError(f"The session was idle for {SESSION_IDLE_TIMEOUT.days} days.")
    DeviceSession.objects.filter(id=session.id).update(refreshed_at=now)
    return issue_tokens(session)


def sign_out(session: DeviceSession) -> None:
    """Revoke session. A guest is refused, because it could not sign in again."""
    if session.user.is_guest:
        raise AccountRequiredError
    session.delete()


def delete_idle_guests() -> None:
    """Delete guests that have no entry and have not refreshed within GUEST_IDLE_TIMEOUT."""
    cutoff = timezone.now() - GUEST_IDLE_TIMEOUT
    User.objects.filter(is_guest=True, created_at__lt=cutoff, entries__isnull=True).exclude(
        device_sessions__refreshed_at__gte=cutoff
    ).delete()


def delete_idle_sessions() -> None:
    """Delete the sessions of accounts that have not refreshed within SESSION_IDLE_TIMEOUT."""
    cutoff = timezone.now() - SESSION_IDLE_TIMEOUT
    DeviceSession.objects.filter(user__is_guest=False, refreshed_at__lt=cutoff).delete()
