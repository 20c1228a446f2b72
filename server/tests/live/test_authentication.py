import json

import pytest
from asgiref.sync import sync_to_async

from live import consumers
from live.events import EventType, publish_event
from tests.factories.accounts import create_bearer_client, create_tokens, create_user


@pytest.fixture
def user(transactional_db):
    return create_user()


@pytest.fixture
def tokens(user):
    return create_tokens(user)


async def receive_close_code(socket):
    return (await socket.receive_output(timeout=10))["code"]


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": "not json"},
        {"text_data": json.dumps({"token": 1})},
        {"text_data": json.dumps({"token": "invalid"})},
        {"bytes_data": b"\x00"},
    ],
)
async def test_first_frame_without_a_valid_token_closes_the_socket(open_socket, frame):
    socket = await open_socket()

    await socket.send_to(**frame)

    assert await receive_close_code(socket) == 4401


async def test_silent_socket_is_closed_after_the_timeout(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 4408


async def test_sign_out_closes_the_devices_socket(open_socket, tokens):
    socket = await open_socket(tokens.access)

    await sync_to_async(create_bearer_client(tokens.access).post)("/api/v1/auth/sign-out")

    assert await receive_close_code(socket) == 4401


async def test_sign_out_keeps_the_socket_of_another_device(open_socket, user, tokens):
    other_socket = await open_socket((await sync_to_async(create_tokens)(user)).access)

    await sync_to_async(create_bearer_client(tokens.access).post)("/api/v1/auth/sign-out")
    await sync_to_async(publish_event)(
        EventType.ENTRY_CHANGED, object_id=user.id, user_ids=[user.id]
    )

    assert (await other_socket.receive_json_from(timeout=10))["type"] == "entry_changed"
