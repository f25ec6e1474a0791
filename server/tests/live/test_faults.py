import asyncio
import json
from unittest.mock import Mock

import pytest
from sqlalchemy import text

from sweepline.events import publish_vehicle_changes
from sweepline.live import hub, router
from sweepline.live.schemas import CloseCode
from tests.support.gateway import report_position
from tests.support.sockets import RECEIVE_TIMEOUT_SECONDS

TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
)


@pytest.fixture
async def connect_stalled_client(app, socket_url, factory):
    """Serve a client whose send buffer is full, and return the task that serves it."""
    tasks = []

    async def connect_client(user):
        authentication = {"type": "authenticate", "token": await factory.create_token(user)}
        frames = asyncio.Queue()
        frames.put_nowait({"type": "websocket.connect"})
        frames.put_nowait({"type": "websocket.receive", "text": json.dumps(authentication)})
        is_stalled = asyncio.Event()

        async def send_frame(frame):
            if frame["type"] != "websocket.accept":
                is_stalled.set()
                await asyncio.Future()

        scope = {"type": "websocket", "path": "/live", "headers": [], "query_string": b""}
        tasks.append(asyncio.create_task(app(scope, frames.get, send_frame)))
        await asyncio.wait_for(is_stalled.wait(), RECEIVE_TIMEOUT_SECONDS)
        return tasks[-1]

    yield connect_client
    for task in tasks:
        task.cancel()


async def test_stalled_client_does_not_delay_other_clients(
    connect_stalled_client, connect_user, admin, driver, gateway_client, vehicle
):
    await connect_stalled_client(admin)
    socket = await connect_user(driver)

    await report_position(gateway_client, vehicle)

    assert len(await socket.receive_updates()) == 1


async def test_stalled_client_is_dropped_after_the_send_timeout(
    connect_stalled_client, admin, monkeypatch
):
    monkeypatch.setattr(router, "SEND_TIMEOUT_SECONDS", 0)

    task = await connect_stalled_client(admin)

    assert await asyncio.wait_for(task, RECEIVE_TIMEOUT_SECONDS) is None


async def test_lost_listener_closes_open_sockets(connect_user, admin, session):
    socket = await connect_user(admin)

    await session.execute(TERMINATE_LISTENER)

    assert await socket.receive_close_code() == CloseCode.TRY_AGAIN_LATER


async def test_updates_resume_after_the_listener_reconnects(
    connect_user, admin, gateway_client, vehicle, session, monkeypatch
):
    monkeypatch.setattr(hub, "RECONNECT_DELAY_SECONDS", 0)
    first_socket = await connect_user(admin)
    await session.execute(TERMINATE_LISTENER)
    await first_socket.receive_close_code()

    second_socket = await connect_user(admin)
    await report_position(gateway_client, vehicle)

    assert len(await second_socket.receive_updates()) == 1


async def test_socket_is_refused_while_the_listener_cannot_reconnect(
    connect_user, open_socket, factory, admin, session, monkeypatch
):
    first_socket = await connect_user(admin)
    monkeypatch.setattr(hub, "open_event_listener", Mock(side_effect=ConnectionRefusedError))
    monkeypatch.setattr(hub, "LISTENER_TIMEOUT_SECONDS", 0)
    await session.execute(TERMINATE_LISTENER)
    await first_socket.receive_close_code()

    second_socket = await open_socket()
    await second_socket.send_token(await factory.create_token(admin))

    assert await second_socket.receive_close_code() == CloseCode.TRY_AGAIN_LATER


async def test_status_query_over_the_timeout_closes_open_sockets(
    connect_user, admin, vehicle, session, session_factory, monkeypatch
):
    socket = await connect_user(admin)
    monkeypatch.setattr(hub, "QUERY_TIMEOUT_SECONDS", 0.01)
    await session.execute(text("LOCK TABLE vehicle_states"))

    async with session_factory.begin() as publishing_session:
        await publish_vehicle_changes(publishing_session, [vehicle.id])

    assert await socket.receive_close_code() == CloseCode.TRY_AGAIN_LATER
