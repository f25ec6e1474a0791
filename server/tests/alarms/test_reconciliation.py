import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from sweepline.models import Vehicle
from tests.support.alarms import list_alarm_states, list_alarms
from tests.support.database import wait_until_blocking
from tests.support.gateway import (
    build_heartbeat,
    build_record,
    build_speeding_records,
    offset_latitude,
    post_records,
)

ENLARGED_POLYGON = [[-87.65, 41.87], [-87.63, 41.87], [-87.63, 41.95], [-87.65, 41.95]]


@pytest.fixture
def edit_vehicle(admin_client, vehicle):
    async def patch_vehicle(**fields):
        (await admin_client.patch(f"/vehicles/{vehicle.id}", json=fields)).raise_for_status()

    return patch_vehicle


@pytest.fixture
def enlarge_geofence(admin_client, geofence):
    async def patch_geofence():
        body = {"polygon": ENLARGED_POLYGON}
        (await admin_client.patch(f"/geofences/{geofence.id}", json=body)).raise_for_status()

    return patch_geofence


@pytest.fixture
async def boundary_alarm(gateway_client, vehicle):
    records = [build_record(vehicle, seconds, 1500) for seconds in (-10, 0)]
    await post_records(gateway_client, *records)


@pytest.mark.parametrize(("limit_kmh", "expected_reason"), [(64, None), (65, "settingsChanged")])
async def test_overspeed_alarm_closes_when_the_limit_reaches_the_last_speed(
    gateway_client, admin_client, vehicle, edit_vehicle, limit_kmh, expected_reason
):
    await post_records(gateway_client, *build_speeding_records(vehicle))

    await edit_vehicle(speedLimitKmh=limit_kmh)

    [alarm] = await list_alarms(admin_client)
    assert alarm["closeReason"] == expected_reason


@pytest.mark.usefixtures("boundary_alarm")
async def test_removing_the_geofence_closes_the_boundary_alarm(admin_client, edit_vehicle):
    await edit_vehicle(geofenceId=None)

    assert await list_alarm_states(admin_client) == [("boundary", "closed")]


@pytest.mark.usefixtures("boundary_alarm")
async def test_enlarging_the_geofence_closes_the_boundary_alarm(admin_client, enlarge_geofence):
    await enlarge_geofence()

    assert await list_alarm_states(admin_client) == [("boundary", "closed")]


async def test_ingest_uses_the_edited_geofence(
    gateway_client, admin_client, vehicle, enlarge_geofence
):
    await post_records(gateway_client, build_record(vehicle, -60))
    await enlarge_geofence()

    await post_records(gateway_client, *(build_record(vehicle, index, 1500) for index in range(2)))

    assert await list_alarms(admin_client) == []


@pytest.mark.usefixtures("boundary_alarm")
async def test_unrelated_edit_closes_no_alarm(admin_client, edit_vehicle):
    await edit_vehicle(plate="SW-9000")

    assert await list_alarm_states(admin_client) == [("boundary", "open")]


async def test_correcting_the_system_voltage_closes_the_low_voltage_alarm(
    gateway_client, admin_client, vehicle, edit_vehicle
):
    await edit_vehicle(systemVolts=24)
    await post_records(gateway_client, build_heartbeat(vehicle, voltage=12.6))

    await edit_vehicle(systemVolts=12)

    assert await list_alarm_states(admin_client) == [("lowVoltage", "closed")]


async def test_edit_raises_no_alarm(gateway_client, admin_client, vehicle, edit_vehicle):
    await post_records(gateway_client, build_record(vehicle, -60, 1500, speedKmh=65, voltage=12.6))

    await edit_vehicle(systemVolts=24, speedLimitKmh=30)

    assert await list_alarms(admin_client) == []


async def test_replacing_the_terminal_closes_the_alarms_that_it_caused(
    gateway_client, admin_client, vehicle, edit_vehicle, run_alarm_job
):
    await post_records(gateway_client, build_heartbeat(vehicle, -900, voltage=9, event="tamper"))
    await run_alarm_job()

    await edit_vehicle(terminalId="013800482199")

    assert [alarm["state"] for alarm in await list_alarms(admin_client)] == ["closed"] * 3


@pytest.mark.parametrize(("minutes", "expected_count"), [(9, 0), (10, 1)])
async def test_new_terminal_has_10_minutes_to_report(
    gateway_client,
    admin_client,
    vehicle,
    edit_vehicle,
    run_alarm_job,
    clock,
    minutes,
    expected_count,
):
    await post_records(gateway_client, build_heartbeat(vehicle, -900))
    await run_alarm_job()
    await edit_vehicle(terminalId="013800482199")
    clock.shift(timedelta(minutes=minutes))

    await run_alarm_job()

    assert len(await list_alarms(admin_client, state="open")) == expected_count


async def test_moving_the_depot_to_the_vehicle_ends_its_trip(
    gateway_client, admin_client, vehicle, edit_vehicle, run_alarm_job, clock
):
    await post_records(gateway_client, build_record(vehicle, 0, 900))

    await edit_vehicle(depotLat=offset_latitude(900))
    clock.shift(timedelta(hours=25))
    await run_alarm_job()

    assert await list_alarms(admin_client, type="overtime") == []


async def test_batch_that_waited_for_an_edit_uses_the_edited_limit(
    gateway_client, admin_client, session, vehicle
):
    await session.execute(update(Vehicle).values(speed_limit_kmh=80))
    request = asyncio.create_task(post_records(gateway_client, *build_speeding_records(vehicle)))
    await wait_until_blocking(session)

    await session.commit()
    await request

    assert await list_alarms(admin_client) == []
