from datetime import datetime

import pytest

from sweepline.clock import get_current_time
from sweepline.live import router
from sweepline.live.schemas import CloseCode


async def test_valid_token_is_answered_with_ready(open_socket, factory, admin):
    socket = await open_socket()

    await socket.send_token(await factory.create_token(admin))

    assert [message["type"] for message in await socket.receive_until("ready")] == ["ready"]


async def test_invalid_token_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send_token("not-a-jwt")

    assert await socket.receive_close_code() == CloseCode.UNAUTHENTICATED


@pytest.mark.parametrize(
    "frame",
    ["", "{", "[]", b"\x00", '{"type": "subscribe"}', '{"type": "authenticate", "token": 1}'],
)
async def test_malformed_first_frame_closes_the_socket(open_socket, frame):
    socket = await open_socket()

    await socket.connection.send(frame)

    assert await socket.receive_close_code() == CloseCode.INVALID_MESSAGE


async def test_second_message_closes_the_socket(connect_user, admin):
    socket = await connect_user(admin)

    await socket.send_token("another-token")

    assert await socket.receive_close_code() == CloseCode.INVALID_MESSAGE


async def test_socket_without_authentication_closes_after_the_timeout(open_socket, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await socket.receive_close_code() == CloseCode.AUTHENTICATION_TIMEOUT


async def test_idle_socket_receives_a_heartbeat(connect_user, admin, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    socket = await connect_user(admin)

    heartbeat = await socket.receive_message("heartbeat")

    assert datetime.fromisoformat(heartbeat["serverTime"]) == get_current_time()
