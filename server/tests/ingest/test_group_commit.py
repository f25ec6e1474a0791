import asyncio

import pytest
from sqlalchemy import event

from sweepline.ingest.schemas import GatewayRecord
from sweepline.ingest.service import Outcome
from sweepline.models import Position, Vehicle
from tests.support.database import load_rows
from tests.support.gateway import build_record


@pytest.fixture
def write_records(app):
    def start_write_task(*records):
        validated_records = [GatewayRecord.model_validate(record) for record in records]
        return asyncio.create_task(app.state.record_writer.write_records(validated_records))

    return start_write_task


def fail_next_commit(app):
    def raise_connection_error(_connection):
        raise ConnectionResetError

    event.listen(app.state.engine.sync_engine, "commit", raise_connection_error, once=True)


async def test_concurrent_requests_share_one_commit(app, write_records, vehicle):
    commits = []
    event.listen(app.state.engine.sync_engine, "commit", commits.append)

    await asyncio.gather(*(write_records(build_record(vehicle, index)) for index in range(16)))

    assert len(commits) == 1


async def test_each_request_of_a_group_receives_its_own_outcomes(write_records, vehicle):
    record = build_record(vehicle)
    unknown_record = build_record(vehicle, terminalId="unknown")

    outcomes = await asyncio.gather(write_records(unknown_record, record), write_records(record))

    assert outcomes == [[Outcome.UNKNOWN_TERMINAL, Outcome.ACCEPTED], [Outcome.DUPLICATE]]


async def test_failed_commit_fails_every_request_of_the_group(app, write_records, vehicle):
    fail_next_commit(app)
    requests = [write_records(build_record(vehicle, index)) for index in range(2)]

    results = await asyncio.gather(*requests, return_exceptions=True)

    assert [type(result) for result in results] == [ConnectionResetError] * 2


async def test_resending_after_a_failed_commit_stores_the_record(
    app, gateway_client, session_factory, vehicle
):
    fail_next_commit(app)
    failure = await gateway_client.post("/gateway/positions", json=build_record(vehicle))

    success = await gateway_client.post("/gateway/positions", json=build_record(vehicle))

    assert (failure.status_code, success.status_code) == (503, 200)
    assert len(await load_rows(session_factory, Position)) == 1


async def test_cancelled_request_does_not_affect_the_rest_of_its_group(write_records, vehicle):
    cancelled_request = write_records(build_record(vehicle, -10))
    other_request = write_records(build_record(vehicle))

    asyncio.get_running_loop().call_soon(cancelled_request.cancel)

    assert await other_request == [Outcome.ACCEPTED]


async def test_transaction_that_times_out_on_a_lock_is_reported_as_unavailable(
    gateway_client, session, vehicle, monkeypatch
):
    monkeypatch.setattr("sweepline.database.TRANSACTION_TIMEOUT_SECONDS", 0.2)
    await session.get(Vehicle, vehicle.id, with_for_update=True)

    response = await gateway_client.post("/gateway/positions", json=build_record(vehicle))

    assert response.status_code == 503
