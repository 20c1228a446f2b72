from datetime import timedelta

import pytest
import time_machine
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.management import call_command
from django.db import transaction
from django.utils import timezone

from common.errors import StorageUnavailableError
from common.files import (
    DELETION_BATCH_SIZE,
    ORPHAN_GRACE_PERIOD,
    delete_due_files,
    read_file,
    schedule_file_deletion,
    store_file,
)
from tests.factories.accounts import create_user
from tests.factories.entries import create_ready_entry

pytestmark = pytest.mark.django_db


def delete_files_after_grace_period():
    with time_machine.travel(timezone.now() + ORPHAN_GRACE_PERIOD + timedelta(seconds=1)):
        delete_due_files()


def raise_os_error(*args):
    raise OSError("No space left on device")


def test_unreferenced_file_is_kept_during_grace_period():
    store_file("photos/new.jpg", b"content")

    delete_due_files()

    assert read_file("photos/new.jpg") == b"content"


def test_unreferenced_file_is_deleted_after_grace_period(list_stored_keys):
    store_file("photos/orphan.jpg", b"content")

    delete_files_after_grace_period()

    assert list_stored_keys() == set()


def test_referenced_files_outlive_grace_period(list_stored_keys):
    entry = create_ready_entry(owner=create_user())
    stored_keys = list_stored_keys()

    delete_files_after_grace_period()

    assert entry.current_version.image_key in stored_keys
    assert list_stored_keys() == stored_keys


def test_cascading_deletion_deletes_files(list_stored_keys):
    user = create_user()
    create_ready_entry(owner=user)

    user.delete()
    delete_due_files()

    assert list_stored_keys() == set()


def test_rolled_back_deletion_keeps_files(list_stored_keys):
    entry = create_ready_entry(owner=create_user())
    stored_keys = list_stored_keys()

    with transaction.atomic():
        entry.delete()
        transaction.set_rollback(True)
    delete_due_files()

    assert list_stored_keys() == stored_keys


def test_deletion_is_retried_after_storage_error(monkeypatch, list_stored_keys):
    store_file("photos/old.jpg", b"content")
    schedule_file_deletion(["photos/old.jpg"])
    with monkeypatch.context() as patch, pytest.raises(StorageUnavailableError):
        patch.setattr(default_storage, "delete", raise_os_error)
        delete_due_files()

    delete_due_files()

    assert list_stored_keys() == set()


def test_deletion_continues_past_one_batch(list_stored_keys):
    for index in range(DELETION_BATCH_SIZE + 1):
        store_file(f"photos/{index}.jpg", b"content")

    delete_files_after_grace_period()

    assert list_stored_keys() == set()


def test_sweep_deletes_only_unreferenced_files_in_own_directories(list_stored_keys):
    create_ready_entry()
    default_storage.save("other/notes.txt", ContentFile(b"content"))
    expected_keys = list_stored_keys()
    default_storage.save("photos/restored.jpg", ContentFile(b"content"))

    call_command("sweep_files")
    delete_files_after_grace_period()

    assert list_stored_keys() == expected_keys
