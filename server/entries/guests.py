from django.db import transaction

from accounts.locks import lock_user
from accounts.models import User
from entries.models import Entry


@transaction.atomic
def transfer_guest_entries(*, guest: User, user: User) -> None:
    """Move the guest's entries, and its use of the free drawing, to the account `user`.

    A drawing that is still running is charged to `user` when it succeeds.
    """
    is_free_drawing_used = lock_user(guest.id).free_drawing_used
    if is_free_drawing_used:
        User.objects.filter(id=user.id).update(free_drawing_used=True)
        user.free_drawing_used = True
    Entry.objects.filter(owner=guest).update(owner=user)
