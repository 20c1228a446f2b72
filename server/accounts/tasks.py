from celery import shared_task

from accounts.password_reset import mail_reset_code
from accounts.sessions import delete_idle_guests, delete_idle_sessions


# SMTPException and socket errors are OSErrors.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=4)
def send_password_reset_code(email: str) -> None:
    mail_reset_code(email)


@shared_task
def delete_expired_guests() -> None:
    delete_idle_guests()


@shared_task
def delete_expired_sessions() -> None:
    delete_idle_sessions()
