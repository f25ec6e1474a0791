import asyncio
from collections import Counter
from itertools import accumulate, pairwise

import pytest
from httpx2 import ASGITransport, AsyncClient
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from sweepline.app import create_app
from sweepline.models import Alarm, Delivery, Position, Trip, VehicleState
from tests.support.alarms import list_alarm_states
from tests.support.gateway import (
    build_heartbeat,
    build_record,
    build_speeding_records,
    post_records,
)

# Negative and zero steps produce late records and repeated timestamps.
TIME_STEPS = st.sampled_from([30, 40, 10, 310, 0, -20])
RECORD_FIELDS = st.fixed_dictionaries(
    {
        "north_meters": st.sampled_from([1200, 1300, 500, 0, 30_000, None]),
        "speedKmh": st.sampled_from([65, 80, 70, 60, None]),
        "voltage": st.sampled_from([11, 10, 12, None]),
        "event": st.sampled_from([None, None, None, "tamper"]),
    }
)


@pytest.fixture
async def second_gateway_client(app, gateway_client):
    """A gateway client of another worker on the same database."""
    second_app = create_app(app.state.settings, app.state.senders)
    yield AsyncClient(
        transport=ASGITransport(second_app), base_url="http://test", headers=gateway_client.headers
    )
    await second_app.state.engine.dispose()


def build_records(vehicle, steps):
    records = []
    offsets = accumulate(time_step for time_step, _ in steps)
    for offset, (_, fields) in zip(offsets, steps, strict=True):
        if fields["north_meters"] is None:
            fields = fields | {"north_meters": 0, "lat": None, "lng": None}
        records.append(build_record(vehicle, offset - 10_000, **fields))
    return records


async def load_ingest_results(session_factory, vehicle):
    """Return everything that ingest stored for `vehicle`, without generated IDs."""
    results = {}
    async with session_factory() as session:
        for model in (Alarm, Trip, Position, VehicleState):
            columns = [column for column in model.__table__.c if not column.name.endswith("id")]
            rows = await session.execute(select(*columns).where(model.vehicle_id == vehicle.id))
            results[model] = sorted(map(repr, rows))
        pushes = select(Delivery.title).where(Delivery.body.contains(vehicle.plate))
        results[Delivery] = sorted(await session.scalars(pushes))
    return results


@pytest.mark.usefixtures("admin")
@settings(max_examples=25)
@given(
    steps=st.lists(st.tuples(TIME_STEPS, RECORD_FIELDS), min_size=12, max_size=20),
    split_indexes=st.sets(st.integers(1, 19), min_size=1),
    is_resent=st.booleans(),
)
async def test_results_do_not_depend_on_batch_boundaries_or_resending(
    gateway_client, session_factory, factory, company, geofence, steps, split_indexes, is_resent
):
    reference_vehicle = await factory.create_vehicle(company, geofence_id=geofence.id)
    await post_records(gateway_client, *build_records(reference_vehicle, steps))
    vehicle = await factory.create_vehicle(company, geofence_id=geofence.id)
    records = build_records(vehicle, steps)

    for start, end in pairwise([0, *sorted(split_indexes), None]):
        await post_records(gateway_client, *records[0 if is_resent else start : end])

    expected = await load_ingest_results(session_factory, reference_vehicle)
    assert await load_ingest_results(session_factory, vehicle) == expected


async def test_same_batch_on_two_workers_gives_one_alarm_and_one_push_per_recipient(
    gateway_client, second_gateway_client, admin_client, dispatch_pushes, vehicle, admin, driver
):
    records = build_speeding_records(vehicle)
    clients = [gateway_client, second_gateway_client] * 3

    await asyncio.gather(*(post_records(client, *records) for client in clients))
    pushes, _ = await asyncio.gather(dispatch_pushes(), dispatch_pushes())

    assert await list_alarm_states(admin_client) == [("overspeed", "open")]
    assert Counter(push.user_id for push in pushes) == {admin.id: 1, driver.id: 1}


async def test_concurrent_batches_in_opposite_order_store_each_record_once(
    gateway_client, second_gateway_client, factory, company
):
    records = [build_record(await factory.create_vehicle(company)) for _ in range(20)]

    results = await asyncio.gather(
        post_records(gateway_client, *records),
        post_records(second_gateway_client, *reversed(records)),
    )

    assert sorted(result["acceptedCount"] for result in results) == [0, 20]


async def test_concurrent_offline_checks_give_one_alarm_and_one_push_per_recipient(
    gateway_client, admin_client, run_alarm_job, dispatch_pushes, vehicle, admin, driver
):
    await post_records(gateway_client, build_heartbeat(vehicle, -660))

    await asyncio.gather(run_alarm_job(), run_alarm_job(), run_alarm_job())

    assert await list_alarm_states(admin_client) == [("offline", "open")]
    assert Counter(push.user_id for push in await dispatch_pushes()) == {admin.id: 1, driver.id: 1}
