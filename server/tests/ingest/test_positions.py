from datetime import timedelta

import pytest

from sweepline.clock import get_current_time
from sweepline.models import Position, Trip, VehicleState
from tests.support.database import load_rows
from tests.support.gateway import build_heartbeat, build_record, offset_latitude, post_records


@pytest.fixture
def load_state(session_factory, vehicle):
    async def load_vehicle_state():
        async with session_factory() as session:
            return await session.get_one(VehicleState, vehicle.id)

    return load_vehicle_state


async def test_position_is_stored_with_its_values(gateway_client, session_factory, vehicle):
    record = build_record(vehicle, speedKmh=24.5, heading=90, accOn=True, voltage=13.8)

    await post_records(gateway_client, record)

    [stored] = await load_rows(session_factory, Position)
    assert (stored.vehicle_id, stored.lat, stored.lng) == (vehicle.id, 41.88, -87.64)
    assert (stored.speed_kmh, stored.heading) == (24.5, 90)
    assert (stored.acc_on, stored.voltage) == (True, 13.8)


async def test_missing_values_are_stored_as_unknown(gateway_client, session_factory, vehicle):
    await post_records(gateway_client, build_record(vehicle, -10), build_record(vehicle, 0, 100))

    _, stored = await load_rows(session_factory, Position)
    assert {stored.speed_kmh, stored.heading, stored.acc_on, stored.voltage} == {None}


async def test_resent_batch_is_reported_as_duplicates(gateway_client, session_factory, vehicle):
    records = [build_record(vehicle, -20), build_heartbeat(vehicle, -10), build_record(vehicle)]
    await post_records(gateway_client, *records)

    result = await post_records(gateway_client, *records)

    assert (result["acceptedCount"], result["duplicateCount"]) == (0, 3)
    assert len(await load_rows(session_factory, Position)) == 2


async def test_repeated_timestamp_keeps_the_first_position(
    gateway_client, session_factory, vehicle, load_state
):
    records = [build_record(vehicle, 0, 10), build_record(vehicle, 0, 20)]

    result = await post_records(gateway_client, *records)

    [stored] = await load_rows(session_factory, Position)
    assert stored.lat == (await load_state()).lat == offset_latitude(10)
    assert (result["acceptedCount"], result["duplicateCount"]) == (1, 1)


async def test_repeated_late_position_is_stored_once(gateway_client, vehicle):
    late_record = build_record(vehicle, -10)

    result = await post_records(gateway_client, build_record(vehicle), late_record, late_record)

    assert (result["acceptedCount"], result["duplicateCount"]) == (2, 1)


async def test_late_position_is_stored_without_changing_the_state(
    gateway_client, session_factory, vehicle, load_state
):
    await post_records(gateway_client, build_record(vehicle, 0, 100))

    await post_records(gateway_client, build_record(vehicle, -60, 50, voltage=12))

    state = await load_state()
    assert (state.lat, state.battery_volts) == (offset_latitude(100), None)
    assert state.last_seen_at == get_current_time()
    assert len(await load_rows(session_factory, Position)) == 2


async def test_future_record_does_not_block_later_positions(gateway_client, vehicle, load_state):
    await post_records(gateway_client, build_record(vehicle, 3600), build_record(vehicle, 0, 100))

    state = await load_state()
    assert state.position_ts == state.last_seen_at == get_current_time()


@pytest.mark.parametrize("coordinates", [{}, {"lat": 0, "lng": 0}, {"lat": None, "lng": None}])
async def test_heartbeat_updates_the_state_and_stores_no_position(
    gateway_client, session_factory, vehicle, load_state, coordinates
):
    await post_records(gateway_client, build_heartbeat(vehicle, voltage=12.6, **coordinates))

    state = await load_state()
    assert (state.last_seen_at, state.battery_volts, state.lat) == (get_current_time(), 12.6, None)
    assert await load_rows(session_factory, Position) == []


async def test_position_on_the_equator_is_not_a_heartbeat(gateway_client, vehicle, load_state):
    await post_records(gateway_client, build_record(vehicle, lat=0))

    assert (await load_state()).lat == 0


async def test_newer_heartbeat_does_not_make_a_position_late(gateway_client, vehicle, load_state):
    await post_records(gateway_client, build_heartbeat(vehicle), build_record(vehicle, -30, 100))

    state = await load_state()
    assert (state.lat, state.last_seen_at) == (offset_latitude(100), get_current_time())


async def test_older_voltage_does_not_replace_a_newer_one(gateway_client, vehicle, load_state):
    records = [build_heartbeat(vehicle, voltage=12.6), build_record(vehicle, -30, voltage=11)]

    await post_records(gateway_client, *records)

    assert (await load_state()).battery_volts == 12.6


async def test_outlier_is_stored_without_moving_the_vehicle_or_starting_a_trip(
    gateway_client, session_factory, vehicle, load_state
):
    await post_records(gateway_client, build_record(vehicle, -10), build_record(vehicle, 0, 5000))

    positions = await load_rows(session_factory, Position)
    assert [position.is_outlier for position in positions] == [False, True]
    assert (await load_state()).lat == offset_latitude(0)
    assert await load_rows(session_factory, Trip) == []


async def test_position_that_confirms_an_outlier_is_accepted_with_its_own_speed(
    gateway_client, vehicle, load_state
):
    await post_records(gateway_client, build_record(vehicle, -20), build_record(vehicle, -10, 5000))

    await post_records(gateway_client, build_record(vehicle, 0, 5100))

    state = await load_state()
    assert (state.lat, state.speed_kmh) == (offset_latitude(5100), 36)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({}, (36, 180)), ({"speedKmh": 0}, (0, 180)), ({"heading": 0}, (36, 0))],
)
async def test_only_missing_speed_and_heading_are_estimated(
    gateway_client, vehicle, load_state, fields, expected
):
    await post_records(gateway_client, build_record(vehicle, -10))

    await post_records(gateway_client, build_record(vehicle, 0, -100, **fields))

    state = await load_state()
    assert (state.speed_kmh, state.heading) == expected


async def test_slow_movement_is_estimated_across_requests(gateway_client, vehicle, load_state):
    for step in range(5):
        await post_records(gateway_client, build_record(vehicle, 10 * step, 15 * step))

    assert (await load_state()).speed_kmh == 5.4


@pytest.mark.parametrize(("north_meters", "expected_count"), [(199, 0), (201, 1)])
async def test_trip_starts_beyond_200_meters_from_the_depot(
    gateway_client, session_factory, vehicle, north_meters, expected_count
):
    await post_records(gateway_client, build_record(vehicle, 0, north_meters))

    assert len(await load_rows(session_factory, Trip)) == expected_count


async def test_trip_ends_at_the_first_position_in_the_depot(
    gateway_client, session_factory, vehicle
):
    await post_records(gateway_client, build_record(vehicle, -90, 300))

    await post_records(
        gateway_client, build_record(vehicle, -60, 201), build_record(vehicle, 0, 199)
    )

    [trip] = await load_rows(session_factory, Trip)
    assert trip.returned_at == get_current_time()
    assert trip.returned_at - trip.departed_at == timedelta(seconds=90)


async def test_one_batch_can_hold_several_trips(gateway_client, session_factory, vehicle):
    offsets = [300, 0, 300, 0, 300]

    await post_records(
        gateway_client,
        *(build_record(vehicle, 10 * index, offset) for index, offset in enumerate(offsets)),
    )

    trips = await load_rows(session_factory, Trip)
    assert [trip.returned_at is None for trip in trips] == [False, False, True]
