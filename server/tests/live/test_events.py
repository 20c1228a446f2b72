from types import SimpleNamespace
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from asgiref.sync import sync_to_async
from channels.layers import InMemoryChannelLayer
from redis.exceptions import ConnectionError as RedisConnectionError

from live.events import EventType, publish_event
from tests.factories.accounts import PASSWORD, create_api_client, create_tokens, create_user
from tests.factories.albums import (
    create_album,
    create_card,
    create_invite,
    create_member,
    get_album_path,
    get_card_path,
)
from tests.factories.entries import create_ready_entry


@pytest.fixture
def scene(transactional_db):
    """An album with its owner, an author of one card, and a member whose socket is observed."""
    album = create_album()
    author, observer = create_member(album), create_member(album)
    card = create_card(album, author=author)
    return SimpleNamespace(
        album=album,
        card=card,
        observer=observer,
        observer_token=create_tokens(observer).access,
        author_token=create_tokens(author).access,
        owner_client=create_api_client(album.owner),
        author_client=create_api_client(author),
    )


def add_card(scene):
    entry = create_ready_entry(owner=scene.album.owner)
    return scene.owner_client.post(f"{get_album_path(scene.album)}/cards", {"entry_id": entry.id})


def add_comment(scene):
    body = {"id": uuid4(), "text": "Hi"}
    return scene.owner_client.post(f"{get_card_path(scene.card)}/comments", body)


def add_member(scene):
    code = create_invite(scene.album).code
    return create_api_client(create_user()).post(f"/api/v1/invites/{code}/accept")


def rename_entry(scene):
    return scene.author_client.patch(f"/api/v1/entries/{scene.card.entry_id}", {"title": "Walk"})


def delete_entry(scene):
    return scene.author_client.delete(f"/api/v1/entries/{scene.card.entry_id}")


def delete_author_account(scene):
    return scene.author_client.delete("/api/v1/me", {"password": PASSWORD})


def remove_observer(scene):
    return scene.owner_client.delete(f"{get_album_path(scene.album)}/members/{scene.observer.id}")


def delete_album(scene):
    return scene.owner_client.delete(get_album_path(scene.album))


def delete_owner_account(scene):
    return scene.owner_client.delete("/api/v1/me", {"password": PASSWORD})


async def receive_pending_events(socket, user):
    """Return the events queued on user's socket, using a sentinel event instead of a timeout."""
    sentinel_id = uuid4()
    await sync_to_async(publish_event)(
        EventType.ENTRY_CHANGED, object_id=sentinel_id, user_ids=[user.id]
    )
    events = []
    while (event := await socket.receive_json_from(timeout=10))["id"] != str(sentinel_id):
        events.append(event)
    return events


@pytest.mark.parametrize(
    ("action", "expected_type"),
    [
        (add_card, "album_changed"),
        (add_comment, "album_changed"),
        (add_member, "album_changed"),
        (rename_entry, "album_changed"),
        (delete_entry, "album_changed"),
        (delete_author_account, "album_changed"),
        (remove_observer, "album_removed"),
        (delete_album, "album_removed"),
        (delete_owner_account, "album_removed"),
    ],
)
async def test_member_gets_one_event_per_change(open_socket, scene, action, expected_type):
    socket = await open_socket(scene.observer_token)

    await sync_to_async(action)(scene)

    events = await receive_pending_events(socket, scene.observer)
    assert events == [{"type": expected_type, "id": str(scene.album.id)}]


async def test_removed_member_gets_no_further_events(open_socket, scene):
    socket = await open_socket(scene.observer_token)
    await sync_to_async(remove_observer)(scene)
    await receive_pending_events(socket, scene.observer)

    await sync_to_async(add_comment)(scene)

    assert await receive_pending_events(socket, scene.observer) == []


@pytest.mark.parametrize("action", [rename_entry, delete_entry])
async def test_entry_change_reaches_its_owners_devices(open_socket, scene, action):
    socket = await open_socket(scene.author_token)

    await sync_to_async(action)(scene)

    events = await receive_pending_events(socket, scene.card.added_by)
    assert {"type": "entry_changed", "id": str(scene.card.entry_id)} in events


def test_write_succeeds_while_the_channel_layer_is_down(scene, monkeypatch):
    failing_send = AsyncMock(side_effect=RedisConnectionError)
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", failing_send)

    assert add_comment(scene).status_code == 201
