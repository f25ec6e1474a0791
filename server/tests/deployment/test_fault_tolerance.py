"""Faults injected into the production entry point, which runs as two uvicorn workers."""

import asyncio
import math
import secrets
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from uuid import uuid4

import pytest
from httpx2 import HTTPStatusError
from sqlalchemy import func, make_url, select
from websockets import ConnectionClosed

from benchmarks.environment import open_environment
from benchmarks.records import build_record
from dev.databases import execute_maintenance_statement
from sweepline.clock import get_current_time
from sweepline.events import Audience, NotificationEvent, publish_events
from sweepline.live.schemas import CloseCode
from sweepline.models import Position
from sweepline.models.user import Role
from tests.support.sockets import LiveSocket

VEHICLE_COUNT = 50
RECOVERY_TIMEOUT_SECONDS = 30
# 20 MB in total, which exceeds the kernel's socket buffers and the outbox together.
NOTIFICATION_COUNT = 3000
NOTIFICATION_BATCH_SIZE = 100


@pytest.fixture
async def environment():
    async with open_environment(1, vehicle_count=VEHICLE_COUNT, company_count=1) as environment:
        yield environment


@pytest.fixture
async def admin_token(environment):
    return (await environment.create_account(Role.ADMIN, environment.fleet.company_ids[0])).token


@pytest.fixture
def post_records(environment):
    client = environment.create_gateway_client()
    return lambda records: client.post("/gateway/positions", json=records)


@pytest.fixture
def batches(environment):
    """One record per vehicle, by timestamp."""
    timestamps = [get_current_time() + timedelta(seconds=offset) for offset in range(1, 41)]
    return {
        ts: [build_record(vehicle, ts) for vehicle in environment.fleet.vehicles]
        for ts in timestamps
    }


@pytest.fixture
async def acknowledged_timestamps(environment, post_records, batches):
    """Post all batches at once, and kill the server when it has acknowledged the first."""
    requests = {ts: asyncio.create_task(post_records(records)) for ts, records in batches.items()}
    await asyncio.wait(requests.values(), return_when=asyncio.FIRST_COMPLETED)
    await environment.server.kill_workers()
    await asyncio.wait(requests.values())
    return [ts for ts, request in requests.items() if request.exception() is None]


@pytest.fixture
async def stalled_and_reading_sockets(environment, admin_token):
    """Two sockets that were sent the same notifications. The first has read none of them."""
    stalled_connection = await environment.open_socket(admin_token)
    stalled_connection.transport.pause_reading()
    environment.exit_stack.callback(stalled_connection.transport.abort)
    reading_socket = LiveSocket(await environment.open_socket(admin_token))
    for _ in range(NOTIFICATION_COUNT // NOTIFICATION_BATCH_SIZE):
        events = [build_incompressible_notification() for _ in range(NOTIFICATION_BATCH_SIZE)]
        async with environment.session_factory.begin() as session:
            await publish_events(session, events)
        for _ in events:
            await reading_socket.receive_message("notification")
    return LiveSocket(stalled_connection), reading_socket


def build_incompressible_notification():
    body = secrets.token_urlsafe(5000)
    return NotificationEvent(
        audience=Audience.EVERYONE, audience_ids=[], id=uuid4(), title="Title", body=body, data={}
    )


async def count_positions(environment, timestamps):
    async with environment.session_factory() as session:
        return await session.scalar(select(func.count()).where(Position.ts.in_(timestamps)))


@asynccontextmanager
async def refuse_database_connections(environment):
    name = make_url(environment.settings.database_url).database
    await execute_maintenance_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    await execute_maintenance_statement(
        f"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'"
    )
    yield
    await execute_maintenance_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


async def retry_until_available(operation):
    async with asyncio.timeout(RECOVERY_TIMEOUT_SECONDS):
        while True:
            with suppress(HTTPStatusError, ConnectionClosed):
                return await operation()


async def test_acknowledged_records_survive_a_kill(environment, acknowledged_timestamps):
    stored_count = await count_positions(environment, acknowledged_timestamps)

    assert stored_count == len(acknowledged_timestamps) * VEHICLE_COUNT > 0


@pytest.mark.usefixtures("acknowledged_timestamps")
async def test_resending_after_a_kill_stores_each_record_once(environment, post_records, batches):
    await environment.server.start_workers()

    for records in batches.values():
        await post_records(records)

    assert await count_positions(environment, batches) == len(batches) * VEHICLE_COUNT


async def test_requests_get_503_during_a_database_outage(environment, post_records, admin_token):
    client = environment.create_client(admin_token)

    async with refuse_database_connections(environment):
        errors = await asyncio.gather(
            *(post_records(environment.fleet.build_next_records(1)) for _ in range(10)),
            *(client.get(path) for path in ["/health", "/vehicles"] * 10),
            return_exceptions=True,
        )

    assert {error.response.status_code for error in errors} == {503}


async def test_records_reach_sockets_after_a_database_outage(
    environment, post_records, admin_token
):
    vehicle = environment.fleet.vehicles[0]
    async with refuse_database_connections(environment):
        record = build_record(vehicle, get_current_time() + timedelta(seconds=1))

    socket = LiveSocket(await retry_until_available(lambda: environment.open_socket(admin_token)))
    await retry_until_available(lambda: post_records([record]))

    assert [update["id"] for update in await socket.receive_updates()] == [str(vehicle.id)]


@pytest.mark.usefixtures("admin_token")
async def test_ingest_continues_while_a_webhook_hangs(environment, post_records):
    environment.webhooks.delay_seconds = math.inf
    first, second = (
        build_record(vehicle, get_current_time() + timedelta(seconds=1))
        for vehicle in environment.fleet.vehicles[:2]
    )
    await post_records([first | {"event": "tamper"}])
    await environment.webhooks.wait_for_request(lambda request: request.channel == "push")

    response = await post_records([second | {"event": "tamper"}])

    assert response.json()["acceptedCount"] == 1


async def test_client_that_never_reads_does_not_affect_other_clients(
    environment, post_records, stalled_and_reading_sockets
):
    _, reading_socket = stalled_and_reading_sockets
    vehicle = environment.fleet.vehicles[0]

    await post_records([build_record(vehicle, get_current_time() + timedelta(seconds=1))])

    assert [update["id"] for update in await reading_socket.receive_updates()] == [str(vehicle.id)]


async def test_client_that_never_reads_is_disconnected(stalled_and_reading_sockets):
    stalled_socket, _ = stalled_and_reading_sockets

    stalled_socket.connection.transport.resume_reading()

    assert await stalled_socket.receive_close_code() == CloseCode.TRY_AGAIN_LATER
