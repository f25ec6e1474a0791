import asyncio
import json
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 15


class LiveSocket:
    """A test client of `WS /live`."""

    def __init__(self, connection):
        self.connection = connection

    async def send_token(self, token):
        await self.connection.send(json.dumps({"type": "authenticate", "token": token}))

    async def authenticate(self, token):
        await self.send_token(token)
        await self.receive_message("ready")

    async def receive_until(self, message_type):
        """Return every message up to and including the next one of `message_type`."""
        messages = []
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while not messages or messages[-1]["type"] != message_type:
                messages.append(json.loads(await self.connection.recv()))
        return messages

    async def receive_message(self, message_type):
        return (await self.receive_until(message_type))[-1]

    async def receive_updates(self):
        return (await self.receive_message("vehicleUpdates"))["updates"]

    async def receive_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.connection.close_code


@pytest.fixture
async def socket_url(app):
    """The URL of `/live` on a loopback server whose only background service is the hub."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        async with app.state.live_hub.run_dispatcher():
            task = asyncio.create_task(server.serve([listening_socket]))
            yield f"ws://127.0.0.1:{listening_socket.getsockname()[1]}/live"
            server.should_exit = True
            await task


@pytest.fixture
async def open_socket(socket_url, caplog):
    """`await open_socket()` returns a socket that has not authenticated."""
    async with AsyncExitStack() as stack:

        async def open_connection(**options):
            connection = connect(socket_url, proxy=None, compression=None, **options)
            return LiveSocket(await stack.enter_async_context(connection))

        yield open_connection
    assert [r.message for r in caplog.get_records("call") if r.name == "uvicorn.error"] == []


@pytest.fixture
def connect_user(open_socket, factory):
    """`await connect_user(user)` returns a socket that has received `ready`."""

    async def open_authenticated_socket(user, **options):
        live_socket = await open_socket(**options)
        await live_socket.authenticate(await factory.create_token(user))
        return live_socket

    return open_authenticated_socket
