from uuid import UUID

from accounts.models import User


def lock_user(user_id: UUID) -> User:
    """Lock and reload the user row. Admissions, charges and plan changes serialize on it."""
    return User.objects.select_for_update(no_key=True).get(id=user_id)
