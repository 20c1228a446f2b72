from uuid import uuid4

import pytest

from common.files import delete_due_files
from entries.models import Entry
from tests.entries.requests import get_error
from tests.factories.entries import create_ready_entry

pytestmark = pytest.mark.django_db


def patch_entry(client, entry, **fields):
    return client.patch(f"/api/v1/entries/{entry.id}", fields)


def test_title_can_be_cleared(client, user):
    entry = create_ready_entry(owner=user, title="Lake")

    assert patch_entry(client, entry, title=" ").data["title"] == ""


def test_saved_to_library_can_be_set(client, user):
    entry = create_ready_entry(owner=user)

    assert patch_entry(client, entry, saved_to_library=True).data["saved_to_library"] is True


def test_earlier_version_can_be_made_current_at_no_cost(client, user):
    entry = create_ready_entry(owner=user, redraws_used=1)

    data = patch_entry(client, entry, current_version=0).data

    assert data["image_url"] == data["versions"][0]["image_url"]
    assert data["redraws_used"] == 1


def test_missing_version_cannot_be_made_current(client, user):
    entry = create_ready_entry(owner=user)

    assert get_error(patch_entry(client, entry, current_version=1)) == (404, "not_found")


def test_server_owned_fields_cannot_be_patched(client, user):
    entry = create_ready_entry(owner=user, redraws_used=2)

    assert patch_entry(client, entry, redraws_used=0).data["redraws_used"] == 2


def test_deletion_removes_the_row_and_every_file(client, user, list_stored_keys):
    entry = create_ready_entry(owner=user, redraws_used=2)

    response = client.delete(f"/api/v1/entries/{entry.id}")
    delete_due_files()

    assert response.status_code == 204
    assert (Entry.objects.count(), list_stored_keys()) == (0, set())


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", ""),
        ("patch", ""),
        ("delete", ""),
        ("post", "/retries"),
        ("post", "/redraws"),
        ("get", "/export"),
        ("get", "/versions/{version_id}/image"),
        ("get", "/versions/{version_id}/thumbnail"),
    ],
)
def test_entry_of_another_user_is_not_found(client, method, path):
    entry = create_ready_entry()
    url = f"/api/v1/entries/{entry.id}{path.format(version_id=entry.current_version_id)}"

    response = getattr(client, method)(url, {"id": uuid4()})

    assert get_error(response) == (404, "not_found")
