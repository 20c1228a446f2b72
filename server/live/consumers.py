import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import authenticate_access_token
from accounts.models import DeviceSession
from live.events import get_user_group

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Below the channel layer's 24-hour group expiry, after which a socket would receive nothing.
MAX_LIFETIME_SECONDS = 12 * 60 * 60
CLOSE_CODE_UNAUTHENTICATED = 4401
CLOSE_CODE_TIMEOUT = 4408


def parse_token(text_data: str | None) -> str:
    """Return the token of a {"token": ...} frame. Raises AuthenticationFailed for other frames."""
    try:
        frame = json.loads(text_data or "")
    except (ValueError, RecursionError) as error:
        raise AuthenticationFailed from error
    match frame:
        case {"token": str(token)}:
            return token
        case _:
            raise AuthenticationFailed


class LiveConsumer(AsyncWebsocketConsumer):
    """One device's socket. Its first frame carries an access token; later frames are ignored."""

    session: DeviceSession | None = None
    close_timer: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.start_close_timer(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.session is not None:
            return
        try:
            await self.subscribe_session(parse_token(text_data))
        except AuthenticationFailed:
            await self.close(CLOSE_CODE_UNAUTHENTICATED)
            return
        self.start_close_timer(MAX_LIFETIME_SECONDS)
        await self.send(json.dumps({"type": "ready"}))

    async def disconnect(self, code: int) -> None:
        self.cancel_close_timer()
        if self.session is not None:
            group = get_user_group(self.session.user_id)
            await self.channel_layer.group_discard(group, self.channel_name)

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.send(json.dumps(message["event"]))

    async def revoke_session(self, message: dict[str, Any]) -> None:
        if self.session is not None and message["session_id"] == str(self.session.id):
            await self.close(CLOSE_CODE_UNAUTHENTICATED)

    async def subscribe_session(self, token: str) -> None:
        session = await database_sync_to_async(authenticate_access_token)(token)
        self.session = session
        await self.channel_layer.group_add(get_user_group(session.user_id), self.channel_name)
        # A revocation published between the check and group_add did not reach this socket.
        await database_sync_to_async(authenticate_access_token)(token)

    def start_close_timer(self, delay_seconds: float) -> None:
        self.cancel_close_timer()
        self.close_timer = asyncio.create_task(self.close_after(delay_seconds))

    def cancel_close_timer(self) -> None:
        if self.close_timer is not None:
            self.close_timer.cancel()

    async def close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(CLOSE_CODE_TIMEOUT)
