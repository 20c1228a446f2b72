import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.errors import InvalidResetCodeError
from accounts.models import DeviceSession, PasswordResetCode, User
from accounts.sessions import start_session
from accounts.tokens import TokenPair

RESET_CODE_LENGTH = 6
RESET_CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5


def compute_code_digest(*, user: User, code: str) -> str:
    return salted_hmac(f"password-reset:{user.id}", code, algorithm="sha256").hexdigest()


def mail_reset_code(email: str) -> None:
    """Mail a new code, which replaces the previous one. Does nothing for an unknown email."""
    user = User.objects.filter(email=email, is_active=True).first()
    if user is None:
        return
    code = f"{secrets.randbelow(10**RESET_CODE_LENGTH):0{RESET_CODE_LENGTH}}"
    PasswordResetCode.objects.update_or_create(
        user=user,
        defaults={
            "code_digest": compute_code_digest(user=user, code=code),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
        },
    )
    context = {"code": code, "lifetime_minutes": RESET_CODE_LIFETIME_MINUTES}
    send_mail(
        subject="Your Crayday password reset code",
        message=render_to_string("accounts/reset_code_email.txt", context),
        from_email=None,
        recipient_list=[email],
    )


def reset_password(
    *, email: str, code: str, new_password: str, previous_session: DeviceSession | None
) -> TokenPair:
    """Set new_password, revoke every session of the account and sign this device in."""
    with transaction.atomic():
        if user := consume_reset_code(email=email, code=code):
            user.set_password(new_password)
            user.save(update_fields=["password"])
            user.device_sessions.all().delete()
            return start_session(user=user, previous_session=previous_session)
    # Raised outside the transaction, so that the failed attempt is committed.
    raise InvalidResetCodeError


def consume_reset_code(*, email: str, code: str) -> User | None:
    """Return the user and delete their code if it matches; otherwise count a failed attempt."""
    reset_code = (
        PasswordResetCode.objects.select_for_update(of=["self"])
        .filter(
            user__email=email,
            expires_at__gt=timezone.now(),
            failed_attempt_count__lt=MAX_FAILED_ATTEMPT_COUNT,
        )
        .first()
    )
    if reset_code is None:
        return None
    user = reset_code.user
    if constant_time_compare(reset_code.code_digest, compute_code_digest(user=user, code=code)):
        reset_code.delete()
        return user
    reset_code.failed_attempt_count += 1
    reset_code.save(update_fields=["failed_attempt_count"])
    return None
