"""Private files behind keys, in Django's default storage."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta

from botocore.exceptions import BotoCoreError, ClientError
from django.apps import apps
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from common.errors import StorageUnavailableError
from common.models import FileDeletion, FileKeyField, schedule_file_deletion

__all__ = [
    "FileKeyField",
    "delete_due_files",
    "read_file",
    "schedule_file_deletion",
    "schedule_orphan_check",
    "store_file",
]

# The time within which a row must refer to a stored file. It exceeds the drawing timeout.
ORPHAN_GRACE_PERIOD = timedelta(minutes=10)
DELETION_BATCH_SIZE = 100


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        raise StorageUnavailableError("File storage is unavailable") from error


def schedule_orphan_check(keys: Iterable[str]) -> None:
    """Have those of keys deleted that no row refers to after ORPHAN_GRACE_PERIOD."""
    due_at = timezone.now() + ORPHAN_GRACE_PERIOD
    deletions = (FileDeletion(key=key, due_at=due_at) for key in keys)
    FileDeletion.objects.bulk_create(deletions, batch_size=1000)


def store_file(key: str, content: bytes) -> None:
    """Write content under a new key. Call it before the transaction that saves the key.

    The check scheduled first removes the file if that transaction never commits.
    """
    schedule_orphan_check([key])
    with translate_storage_errors():
        default_storage.save(key, ContentFile(content))


def read_file(key: str) -> bytes:
    with translate_storage_errors(), default_storage.open(key) as file:
        content: bytes = file.read()
    return content


def find_referenced_keys(keys: set[str]) -> set[str]:
    """Return those of keys that any model's FileKeyField holds."""
    return {
        key
        for model in apps.get_models()
        for field in model._meta.fields
        if isinstance(field, FileKeyField)
        for key in model._base_manager.filter(**{f"{field.name}__in": keys}).values_list(
            field.name, flat=True
        )
    }


def delete_due_files() -> None:
    """Carry out every due FileDeletion. After a storage error, the rest stay recorded."""
    while delete_due_batch():
        pass


@transaction.atomic
def delete_due_batch() -> int:
    """Carry out up to DELETION_BATCH_SIZE due deletions and return their count."""
    due_deletions = FileDeletion.objects.filter(due_at__lte=timezone.now())
    batch = list(due_deletions.select_for_update(skip_locked=True)[:DELETION_BATCH_SIZE])
    keys = {deletion.key for deletion in batch}
    with translate_storage_errors():
        for key in keys - find_referenced_keys(keys):
            default_storage.delete(key)
    FileDeletion.objects.filter(id__in=[deletion.id for deletion in batch]).delete()
    return len(batch)
