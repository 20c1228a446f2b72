import pytest
from channels.testing import WebsocketCommunicator

from config.asgi import application


@pytest.fixture
async def open_socket(transactional_db):
    """A function that opens a socket, authenticated with access_token if one is given."""
    sockets = []

    async def open_socket(access_token=None):
        socket = WebsocketCommunicator(application, "/api/v1/live")
        sockets.append(socket)
        await socket.connect(timeout=10)
        if access_token is not None:
            await socket.send_json_to({"token": access_token})
            assert await socket.receive_json_from(timeout=10) == {"type": "ready"}
        return socket

    yield open_socket
    for socket in sockets:
        await socket.disconnect(timeout=10)
