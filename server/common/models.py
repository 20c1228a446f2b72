from collections.abc import Iterable
from typing import Any

from django.db import models
from django.db.models.signals import post_delete
from django.utils import timezone

MAX_FILE_KEY_LENGTH = 200


class FileDeletion(models.Model):
    """A storage key to delete at due_at, unless a FileKeyField refers to it by then."""

    key = models.CharField(max_length=MAX_FILE_KEY_LENGTH)
    due_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return self.key


def schedule_file_deletion(keys: Iterable[str]) -> None:
    """Record keys for deletion in the current transaction. Empty keys are ignored."""
    FileDeletion.objects.bulk_create(FileDeletion(key=key) for key in keys if key)


class FileKeyField(models.CharField):
    """A storage key. Deleting the row, also by cascade, schedules the file's deletion."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **{**kwargs, "max_length": MAX_FILE_KEY_LENGTH, "db_index": True})

    def contribute_to_class(
        self, cls: type[models.Model], name: str, private_only: bool = False
    ) -> None:
        super().contribute_to_class(cls, name, private_only)
        post_delete.connect(self.schedule_deletion, sender=cls)

    def schedule_deletion(self, instance: models.Model, **kwargs: Any) -> None:
        schedule_file_deletion([getattr(instance, self.attname)])
