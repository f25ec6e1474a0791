import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect

from tests.support.sockets import LiveSocket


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
