from dataclasses import replace
from datetime import timedelta

import pytest

from sweepline.alarms.jobs import raise_timeout_alarms
from sweepline.clock import get_current_time
from tests.support.alarms import handle_newest_alarm, list_alarm_states, list_alarms
from tests.support.factories import DEPOT_LAT
from tests.support.gateway import (
    build_heartbeat,
    build_record,
    format_timestamp,
    offset_latitude,
    post_records,
)

DAY_SECONDS = 24 * 3600


@pytest.fixture
async def offline_vehicle(gateway_client, vehicle, run_alarm_job):
    await post_records(gateway_client, build_record(vehicle, -900, 100))
    await run_alarm_job()
    return vehicle


@pytest.fixture
async def overtime_vehicle(gateway_client, vehicle, run_alarm_job):
    records = [build_record(vehicle, -DAY_SECONDS, 500), build_record(vehicle, 0, 500)]
    await post_records(gateway_client, *records)
    await run_alarm_job()
    return vehicle


@pytest.mark.parametrize(("age_seconds", "expected"), [(599, []), (600, [("offline", "open")])])
async def test_offline_alarm_is_raised_after_10_minutes_without_a_record(
    gateway_client, admin_client, vehicle, run_alarm_job, age_seconds, expected
):
    await post_records(gateway_client, build_heartbeat(vehicle, -age_seconds))

    await run_alarm_job()

    assert await list_alarm_states(admin_client) == expected


@pytest.mark.usefixtures("offline_vehicle")
async def test_offline_alarm_has_the_last_position_and_record_time(admin_client):
    [alarm] = await list_alarms(admin_client)

    assert (alarm["lat"], alarm["conditionSince"]) == (offset_latitude(100), format_timestamp(-900))


@pytest.mark.parametrize(("seconds", "expected_lats"), [(599, []), (600, [DEPOT_LAT])])
async def test_vehicle_that_never_reported_goes_offline_10_minutes_after_assignment(
    admin_client, vehicle, run_alarm_job, clock, seconds, expected_lats
):
    clock.shift(timedelta(seconds=seconds))

    await run_alarm_job()

    assert [alarm["lat"] for alarm in await list_alarms(admin_client)] == expected_lats


async def test_vehicle_without_a_terminal_raises_no_offline_alarm(
    admin_client, factory, company, run_alarm_job, clock
):
    await factory.create_vehicle(company, terminal_id=None)
    clock.shift(timedelta(hours=1))

    await run_alarm_job()

    assert await list_alarms(admin_client) == []


@pytest.mark.parametrize(("uptime_seconds", "expected_count"), [(119, 0), (120, 1)])
async def test_first_check_waits_2_minutes_after_start_up(
    gateway_client, admin_client, vehicle, job_context, uptime_seconds, expected_count
):
    await post_records(gateway_client, build_heartbeat(vehicle, -900))
    started_at = get_current_time() - timedelta(seconds=uptime_seconds)

    await raise_timeout_alarms(replace(job_context, started_at=started_at))

    assert len(await list_alarms(admin_client)) == expected_count


async def test_heartbeat_closes_the_offline_alarm(gateway_client, admin_client, offline_vehicle):
    await post_records(gateway_client, build_heartbeat(offline_vehicle))

    assert await list_alarm_states(admin_client) == [("offline", "closed")]


async def test_backlog_older_than_10_minutes_keeps_the_offline_alarm_open(
    gateway_client, admin_client, offline_vehicle, run_alarm_job
):
    await post_records(gateway_client, build_record(offline_vehicle, -700))
    await run_alarm_job()

    assert await list_alarm_states(admin_client) == [("offline", "open")]


@pytest.mark.usefixtures("offline_vehicle")
async def test_closed_offline_alarm_is_not_raised_again_in_the_same_offline_period(
    admin_client, run_alarm_job
):
    await handle_newest_alarm(admin_client, "close")

    await run_alarm_job()

    assert await list_alarm_states(admin_client) == [("offline", "closed")]


async def test_closed_offline_alarm_is_raised_again_in_the_next_offline_period(
    gateway_client, admin_client, offline_vehicle, run_alarm_job, clock
):
    await handle_newest_alarm(admin_client, "close")
    await post_records(gateway_client, build_heartbeat(offline_vehicle))
    clock.shift(timedelta(minutes=10))

    await run_alarm_job()

    assert await list_alarm_states(admin_client) == [("offline", "open"), ("offline", "closed")]


@pytest.mark.parametrize(
    ("trip_seconds", "expected"), [(DAY_SECONDS - 1, []), (DAY_SECONDS, [("overtime", "open")])]
)
async def test_overtime_alarm_is_raised_24_hours_after_the_departure(
    gateway_client, admin_client, vehicle, run_alarm_job, trip_seconds, expected
):
    await post_records(gateway_client, build_record(vehicle, -trip_seconds, 500))

    await run_alarm_job()

    assert await list_alarm_states(admin_client, type="overtime") == expected


@pytest.mark.parametrize(
    ("trip_seconds", "expected"), [(DAY_SECONDS - 1, []), (DAY_SECONDS + 1, [("overtime", "open")])]
)
async def test_completed_trip_in_a_backlog_is_measured_by_record_time(
    gateway_client, admin_client, vehicle, run_alarm_job, trip_seconds, expected
):
    departure = build_record(vehicle, -2 * DAY_SECONDS, 500)
    arrival = build_record(vehicle, -2 * DAY_SECONDS + trip_seconds)

    await post_records(gateway_client, departure, arrival)
    await run_alarm_job()

    assert await list_alarm_states(admin_client, type="overtime") == expected


async def test_overtime_alarm_stays_open_after_the_return(
    gateway_client, admin_client, overtime_vehicle, run_alarm_job
):
    await post_records(gateway_client, build_record(overtime_vehicle, 30))
    await run_alarm_job()

    assert await list_alarm_states(admin_client) == [("overtime", "open")]


async def test_closed_overtime_alarm_is_not_raised_again_in_the_same_trip(
    gateway_client, admin_client, overtime_vehicle, run_alarm_job
):
    await handle_newest_alarm(admin_client, "close")

    await run_alarm_job()
    await post_records(gateway_client, build_record(overtime_vehicle, 30))

    assert await list_alarm_states(admin_client) == [("overtime", "closed")]


async def test_closed_overtime_alarm_is_raised_again_in_the_next_trip(
    gateway_client, admin_client, overtime_vehicle, run_alarm_job, clock
):
    await handle_newest_alarm(admin_client, "close")
    records = [build_record(overtime_vehicle, 30), build_record(overtime_vehicle, 60, 500)]
    await post_records(gateway_client, *records)
    clock.shift(timedelta(hours=25))

    await run_alarm_job()

    alarms = await list_alarms(admin_client, type="overtime")
    assert [alarm["state"] for alarm in alarms] == ["open", "closed"]
