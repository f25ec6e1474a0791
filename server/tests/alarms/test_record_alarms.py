from datetime import timedelta

import pytest

from tests.support.alarms import handle_newest_alarm, list_alarm_states, list_alarms
from tests.support.factories import DEPOT_LAT, DEPOT_LNG
from tests.support.gateway import (
    build_heartbeat,
    build_record,
    build_speeding_records,
    format_timestamp,
    offset_latitude,
    post_records,
)


async def test_overspeed_for_40_seconds_creates_one_alarm(gateway_client, admin_client, vehicle):
    for record in build_speeding_records(vehicle):
        await post_records(gateway_client, record)

    [alarm] = await list_alarms(admin_client)
    assert (alarm["type"], alarm["state"]) == ("overspeed", "open")
    assert (alarm["value"], alarm["threshold"]) == (65, 60)
    assert alarm["conditionSince"] == format_timestamp(-40)
    assert alarm["startedAt"] == format_timestamp(-10)


async def test_repeat_updates_the_value_of_the_active_alarm(gateway_client, admin_client, vehicle):
    await post_records(gateway_client, *build_speeding_records(vehicle))

    await post_records(gateway_client, build_record(vehicle, 10, speedKmh=74))

    [alarm] = await list_alarms(admin_client)
    assert alarm["value"] == 74


async def test_estimated_speed_raises_no_overspeed_alarm(gateway_client, admin_client, vehicle):
    records = [build_record(vehicle, 10 * step, 250 * step) for step in range(5)]

    await post_records(gateway_client, *records)

    assert await list_alarms(admin_client) == []


async def test_record_without_values_clears_no_alarm(gateway_client, admin_client, vehicle):
    await post_records(
        gateway_client, *build_speeding_records(vehicle), build_heartbeat(vehicle, voltage=11)
    )

    await post_records(gateway_client, build_record(vehicle, 10))

    assert await list_alarm_states(admin_client) == [("lowVoltage", "open"), ("overspeed", "open")]


async def test_reported_speed_of_an_outlier_counts(gateway_client, admin_client, vehicle):
    records = [build_record(vehicle, -30, speedKmh=65), build_record(vehicle, 0, 9000, speedKmh=65)]

    await post_records(gateway_client, *records)

    [alarm] = await list_alarms(admin_client)
    assert (alarm["type"], alarm["lat"]) == ("overspeed", DEPOT_LAT)


async def test_late_positions_advance_no_rule(gateway_client, admin_client, vehicle):
    late_records = [
        build_record(vehicle, seconds, 1500, speedKmh=90, voltage=10) for seconds in (-120, -60)
    ]

    await post_records(gateway_client, build_record(vehicle), *late_records)

    assert await list_alarms(admin_client) == []


async def test_boundary_alarm_is_located_at_the_second_position_outside(
    gateway_client, admin_client, vehicle
):
    await post_records(gateway_client, build_record(vehicle, -10, 1200))

    await post_records(gateway_client, build_record(vehicle, 0, 1300))

    [alarm] = await list_alarms(admin_client)
    assert (alarm["type"], alarm["lat"]) == ("boundary", offset_latitude(1300))


async def test_position_on_the_geofence_edge_is_inside(gateway_client, admin_client, vehicle):
    records = [build_record(vehicle, seconds, lat=41.89) for seconds in (-10, 0)]

    await post_records(gateway_client, *records)

    assert await list_alarms(admin_client) == []


async def test_outliers_raise_no_boundary_alarm(gateway_client, admin_client, vehicle):
    outliers = [build_record(vehicle, -10, 9000), build_record(vehicle, 0, -9000)]

    await post_records(gateway_client, build_record(vehicle, -20), *outliers)

    assert await list_alarms(admin_client) == []


async def test_24_volt_vehicle_has_its_own_threshold(
    gateway_client, admin_client, factory, company
):
    vehicle = await factory.create_vehicle(company, system_volts=24)

    await post_records(gateway_client, build_heartbeat(vehicle, voltage=22.5))

    [alarm] = await list_alarms(admin_client)
    assert (alarm["type"], alarm["value"], alarm["threshold"]) == ("lowVoltage", 22.5, 23)


async def test_acknowledged_alarm_closes_when_its_condition_clears(
    gateway_client, admin_client, vehicle
):
    await post_records(gateway_client, build_heartbeat(vehicle, voltage=11))
    await handle_newest_alarm(admin_client, "acknowledge")

    await post_records(gateway_client, build_heartbeat(vehicle, 10, voltage=12))

    [alarm] = await list_alarms(admin_client)
    assert (alarm["state"], alarm["closeReason"]) == ("closed", "conditionCleared")
    assert alarm["closedAt"] == format_timestamp(10)


async def test_one_batch_can_close_an_alarm_and_open_its_successors(
    gateway_client, admin_client, vehicle
):
    await post_records(gateway_client, build_heartbeat(vehicle, -10, voltage=11))
    voltages = [12, 11, 12, 11]

    await post_records(
        gateway_client,
        *(build_heartbeat(vehicle, index, voltage=volts) for index, volts in enumerate(voltages)),
    )

    alarms = await list_alarms(admin_client)
    assert [alarm["state"] for alarm in alarms] == ["open", "closed", "closed"]


async def test_alarm_closed_by_an_administrator_stays_closed_while_its_condition_lasts(
    gateway_client, admin_client, vehicle
):
    await post_records(gateway_client, build_heartbeat(vehicle, voltage=11))
    await handle_newest_alarm(admin_client, "close")

    await post_records(gateway_client, build_heartbeat(vehicle, 10, voltage=10))

    assert await list_alarm_states(admin_client) == [("lowVoltage", "closed")]


async def test_alarm_closed_by_an_administrator_is_raised_again_when_its_condition_returns(
    gateway_client, admin_client, vehicle
):
    await post_records(gateway_client, build_heartbeat(vehicle, voltage=11))
    await handle_newest_alarm(admin_client, "close")

    await post_records(gateway_client, build_heartbeat(vehicle, 10, voltage=12))
    await post_records(gateway_client, build_heartbeat(vehicle, 20, voltage=11))

    alarms = await list_alarms(admin_client)
    assert [alarm["closeReason"] for alarm in alarms] == [None, "administrator"]


@pytest.mark.parametrize(
    "fields",
    [{"seconds": -60}, {"seconds": 3600}, {"seconds": 0}, {"seconds": 10, "lat": 0, "lng": 0}],
    ids=["late", "future", "repeated_timestamp", "heartbeat"],
)
async def test_tamper_event_is_handled_on_any_record(gateway_client, admin_client, vehicle, fields):
    await post_records(gateway_client, build_record(vehicle))

    await post_records(gateway_client, build_record(vehicle, event="tamper", **fields))

    assert await list_alarm_states(admin_client) == [("tamper", "open")]


async def test_future_tamper_event_starts_its_alarm_now(gateway_client, admin_client, vehicle):
    await post_records(gateway_client, build_heartbeat(vehicle, 3600, event="tamper"))

    [alarm] = await list_alarms(admin_client)
    assert alarm["startedAt"] == format_timestamp()


async def test_alarm_without_any_position_is_located_at_the_depot(
    gateway_client, admin_client, vehicle
):
    await post_records(gateway_client, build_heartbeat(vehicle, event="tamper"))

    [alarm] = await list_alarms(admin_client)
    assert (alarm["lat"], alarm["lng"]) == (DEPOT_LAT, DEPOT_LNG)


async def test_event_name_ignores_case_and_spaces(gateway_client, admin_client, vehicle):
    await post_records(gateway_client, build_record(vehicle, event=" Tamper"))

    assert await list_alarm_states(admin_client) == [("tamper", "open")]


async def test_unknown_event_is_ignored(gateway_client, admin_client, vehicle):
    result = await post_records(gateway_client, build_record(vehicle, event="ignitionOn"))

    assert result["acceptedCount"] == 1
    assert await list_alarms(admin_client) == []


@pytest.mark.usefixtures("tamper_alarm")
async def test_later_records_do_not_close_a_tamper_alarm(gateway_client, admin_client, vehicle):
    await post_records(gateway_client, build_record(vehicle, 10))

    assert await list_alarm_states(admin_client) == [("tamper", "open")]


@pytest.mark.usefixtures("tamper_alarm")
async def test_resent_tamper_event_does_not_raise_a_closed_alarm_again(
    gateway_client, admin_client, vehicle
):
    await handle_newest_alarm(admin_client, "close")

    await post_records(gateway_client, build_record(vehicle, event="tamper"))

    assert await list_alarm_states(admin_client) == [("tamper", "closed")]


@pytest.mark.usefixtures("tamper_alarm")
async def test_new_tamper_event_after_closing_raises_a_new_alarm(
    gateway_client, admin_client, vehicle
):
    await handle_newest_alarm(admin_client, "close")

    await post_records(gateway_client, build_record(vehicle, 10, event="tamper"))

    assert await list_alarm_states(admin_client) == [("tamper", "open"), ("tamper", "closed")]


async def test_new_tamper_event_reopens_an_acknowledged_alarm(
    gateway_client, admin_client, vehicle, tamper_alarm, clock
):
    await handle_newest_alarm(admin_client, "acknowledge")
    clock.shift(timedelta(minutes=1))

    await post_records(gateway_client, build_record(vehicle, event="tamper"))

    alarm = (await admin_client.get(f"/alarms/{tamper_alarm['id']}")).json()
    assert (alarm["state"], alarm["isUnread"]) == ("open", True)
    assert [entry["kind"] for entry in alarm["history"]] == ["opened", "acknowledged", "reopened"]
