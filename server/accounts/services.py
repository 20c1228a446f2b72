"""Creating, changing and deleting accounts."""

from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction

from accounts.errors import EmailTakenError, IncorrectPasswordError
from accounts.models import DeviceSession, PasswordResetCode, User
from accounts.sessions import start_session
from accounts.tokens import TokenPair, issue_tokens
from albums.access import lock_user_albums
from common.throttling import enforce_rate_limit, refund_attempt


def sign_up(
    *, email: str, password: str, display_name: str, previous_session: DeviceSession | None
) -> TokenPair:
    """Create an account. The guest of previous_session becomes that account, with its entry."""
    # A repeat, after the reply to the first request was lost.
    if previous_session and previous_session.user.email == email:
        verify_password(user=previous_session.user, password=password)
        return issue_tokens(previous_session)

    fields = {"email": email, "password": make_password(password), "display_name": display_name}
    try:
        with transaction.atomic():
            if previous_session:
                guests = User.objects.filter(id=previous_session.user_id, is_guest=True)
                if guests.update(is_guest=False, **fields):
                    return issue_tokens(previous_session)
            user = User.objects.create(**fields)
            return start_session(user=user, previous_session=previous_session)
    except IntegrityError as error:
        raise EmailTakenError from error


def verify_password(*, user: User, password: str) -> None:
    enforce_rate_limit("password_check", user.id)
    if not user.check_password(password):
        raise IncorrectPasswordError
    refund_attempt("password_check", user.id)


def change_display_name(*, user: User, display_name: str) -> None:
    user.display_name = display_name
    user.save(update_fields=["display_name"])


def change_email(*, user: User, email: str, password: str) -> None:
    """Set email, and invalidate any reset code that was sent to the previous address."""
    enforce_rate_limit("email_change", user.id)
    verify_password(user=user, password=password)
    user.email = email
    try:
        with transaction.atomic():
            user.save(update_fields=["email"])
            PasswordResetCode.objects.filter(user=user).delete()
    except IntegrityError as error:
        raise EmailTakenError from error


def change_password(*, session: DeviceSession, password: str, new_password: str) -> None:
    """Set new_password and revoke every session of the user except session."""
    user = session.user
    verify_password(user=user, password=password)
    user.set_password(new_password)
    with transaction.atomic():
        user.save(update_fields=["password"])
        user.device_sessions.exclude(id=session.id).delete()
        PasswordResetCode.objects.filter(user=user).delete()


def delete_account(*, user: User, password: str) -> None:
    """Delete user and, by cascade, every row and file of theirs. A guest has no password."""
    if not user.is_guest:
        verify_password(user=user, password=password)
    with transaction.atomic():
        # The locks wait for writes whose new rows the cascade would miss. Albums come first,
        # because an album write holds its album's lock while its commit waits for the user row.
        lock_user_albums(user)
        User.objects.select_for_update().filter(id=user.id).first()
        user.delete()
