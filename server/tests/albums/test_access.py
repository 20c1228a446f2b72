"""Every album route, requested by every kind of person."""

from types import SimpleNamespace
from uuid import uuid4

import pytest
from django.db import transaction
from django.urls import resolve
from rest_framework.test import APIClient

from albums.services.albums import remove_member
from albums.urls import urlpatterns
from tests.factories.accounts import create_api_client, create_guest, create_user
from tests.factories.albums import create_card, create_comment, create_invite, create_member
from tests.factories.entries import create_ready_entry

ROLES = ["owner", "member", "removed_member", "non_member", "guest", "anonymous"]
ALBUM = "/albums/{album_id}"
# The card and the comment belong to a third member, "author". {own_entry_id} is the requester's.
CARD = ALBUM + "/cards/{entry_id}"
COMMENT = CARD + "/comments/{comment_id}"
REPORT = {"id": "{new_id}", "reason": "spam"}

# Method, path, body, then the expected status for each of ROLES.
ROUTES = [
    ("get", "/albums", None, [200, 200, 200, 200, 403, 401]),
    ("post", "/albums", {"id": "{new_id}", "name": "Trip"}, [201, 201, 201, 201, 403, 401]),
    ("post", "/albums", {"id": "{album_id}", "name": "Trip"}, [201, 404, 404, 404, 403, 401]),
    ("get", ALBUM, None, [200, 200, 404, 404, 403, 401]),
    ("patch", ALBUM, {"name": "Trip"}, [200, 403, 404, 404, 403, 401]),
    ("patch", ALBUM, {"cover_entry_id": "{entry_id}"}, [200, 403, 404, 404, 403, 401]),
    ("delete", ALBUM, None, [204, 403, 404, 404, 403, 401]),
    ("post", ALBUM + "/seen", None, [204, 204, 404, 404, 403, 401]),
    ("delete", ALBUM + "/members/{author_id}", None, [204, 403, 404, 404, 403, 401]),
    ("delete", ALBUM + "/members/{owner_id}", None, [409, 403, 404, 404, 403, 401]),
    ("delete", ALBUM + "/members/{own_id}", None, [409, 204, 404, 404, 403, 401]),
    ("get", ALBUM + "/available-entries", None, [200, 200, 404, 404, 403, 401]),
    ("get", ALBUM + "/cards", None, [200, 200, 404, 404, 403, 401]),
    ("post", ALBUM + "/cards", {"entry_id": "{own_entry_id}"}, [201, 201, 404, 404, 403, 401]),
    ("post", ALBUM + "/cards", {"entry_id": "{entry_id}"}, [404, 404, 404, 404, 403, 401]),
    (
        "post",
        ALBUM + "/cards/batch",
        {"entry_ids": ["{own_entry_id}"]},
        [204, 204, 404, 404, 403, 401],
    ),
    ("get", CARD, None, [200, 200, 404, 404, 403, 401]),
    ("delete", CARD, None, [204, 403, 404, 404, 403, 401]),
    ("get", CARD + "/export?size=print", None, [200, 200, 404, 404, 403, 401]),
    ("get", CARD + "/versions/{version_id}/image", None, [200, 200, 404, 404, 403, 401]),
    ("get", CARD + "/versions/{version_id}/thumbnail", None, [200, 200, 404, 404, 403, 401]),
    ("get", CARD + "/comments", None, [200, 200, 404, 404, 403, 401]),
    ("post", CARD + "/comments", {"id": "{new_id}", "text": "Hi"}, [201, 201, 404, 404, 403, 401]),
    (
        "post",
        CARD + "/comments",
        {"id": "{comment_id}", "text": "Hi"},
        [404, 404, 404, 404, 403, 401],
    ),
    ("delete", COMMENT, None, [204, 403, 404, 404, 403, 401]),
    ("get", ALBUM + "/invites", None, [200, 403, 404, 404, 403, 401]),
    ("post", ALBUM + "/invites", None, [201, 403, 404, 404, 403, 401]),
    ("delete", ALBUM + "/invites/{code}", None, [204, 403, 404, 404, 403, 401]),
    ("get", "/invites/{code}", None, [200, 200, 200, 200, 403, 401]),
    ("post", "/invites/{code}/accept", None, [200, 200, 200, 200, 403, 401]),
    ("get", "/blocks", None, [200, 200, 200, 200, 403, 401]),
    ("put", "/blocks/{author_id}", None, [204, 204, 404, 404, 403, 401]),
    ("delete", "/blocks/{author_id}", None, [204, 204, 204, 204, 403, 401]),
    ("post", "/entries/{own_entry_id}/reports", REPORT, [204, 204, 204, 204, 204, 401]),
    ("post", "/entries/{entry_id}/reports", REPORT, [404, 404, 404, 404, 404, 401]),
    ("post", CARD + "/reports", REPORT, [204, 204, 404, 404, 403, 401]),
    ("post", COMMENT + "/reports", REPORT, [204, 204, 404, 404, 403, 401]),
]


def fill_template(template, values):
    if isinstance(template, dict):
        return {key: fill_template(item, values) for key, item in template.items()}
    if isinstance(template, list):
        return [fill_template(item, values) for item in template]
    return template and template.format(**values)


@pytest.fixture
def requesters(album):
    """The API client and the template values of each role."""
    removed_member = create_member(album)
    remove_member(user=album.owner, album_id=album.id, member_id=removed_member.id)
    card = create_card(album, author=create_member(album))
    shared_values = {
        "album_id": album.id,
        "owner_id": album.owner_id,
        "author_id": card.added_by_id,
        "entry_id": card.entry_id,
        "version_id": card.entry.current_version_id,
        "comment_id": create_comment(card).id,
        "code": create_invite(album).code,
        "new_id": uuid4(),
    }
    users = [album.owner, create_member(album), removed_member, create_user(), create_guest()]
    requesters = [
        SimpleNamespace(
            client=create_api_client(user),
            values=shared_values
            | {"own_id": user.id, "own_entry_id": create_ready_entry(owner=user).id},
        )
        for user in users
    ]
    anonymous = SimpleNamespace(client=APIClient(), values=requesters[0].values)
    return dict(zip(ROLES, [*requesters, anonymous], strict=True))


def send_and_roll_back(requester, method, path, body):
    """Return the status of one request, leaving the database as it was for the next."""
    url = "/api/v1" + fill_template(path, requester.values)
    with transaction.atomic():
        response = getattr(requester.client, method)(url, fill_template(body, requester.values))
        transaction.set_rollback(True)
    return response.status_code


def test_each_role_gets_its_status_on_every_route(requesters):
    actual_routes = [
        (
            method,
            path,
            body,
            [send_and_roll_back(requesters[role], method, path, body) for role in ROLES],
        )
        for method, path, body, _ in ROUTES
    ]

    assert actual_routes == ROUTES


def test_table_covers_every_route_and_method(requesters):
    values = requesters["owner"].values
    covered_operations = {
        (method, resolve("/api/v1" + fill_template(path, values).split("?")[0]).route)
        for method, path, _, _ in ROUTES
    }

    assert covered_operations == {
        (method, f"api/v1/{pattern.pattern}")
        for pattern in urlpatterns
        for method in ("get", "post", "put", "patch", "delete")
        if hasattr(pattern.callback.view_class, method)
    }
