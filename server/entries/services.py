from uuid import UUID

from django.db import transaction

from accounts.models import User
from entries.models import Entry
from entries.selectors import lock_owned_entry
from entries.signals import entry_changed


@transaction.atomic
def update_entry(
    *,
    user: User,
    entry_id: UUID,
    title: str | None = None,
    current_version: int | None = None,
    saved_to_library: bool | None = None,
) -> None:
    """Apply the arguments that are not None. current_version is the index of a stored version."""
    entry = lock_owned_entry(owner=user, entry_id=entry_id)
    if title is not None:
        entry.title = title
    if current_version is not None:
        entry.show_version(entry.versions.get(index=current_version))
    if saved_to_library is not None:
        entry.saved_to_library = saved_to_library
    entry.save()
    if title is not None or current_version is not None:
        entry_changed.send(Entry, entry=entry)


@transaction.atomic
def delete_entry(*, user: User, entry_id: UUID) -> None:
    """Delete the entry with its versions, album cards and files. Usage is not refunded."""
    lock_owned_entry(owner=user, entry_id=entry_id).delete()
