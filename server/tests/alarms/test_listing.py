from datetime import timedelta

import pytest

from tests.support.alarms import handle_newest_alarm, list_alarms
from tests.support.factories import DEPOT_POLYGON
from tests.support.gateway import build_heartbeat, build_record, format_timestamp, post_records


@pytest.fixture
async def three_alarms(gateway_client, admin_client, factory, company, vehicle, clock):
    """Newest first: open tamper, acknowledged tamper of another vehicle, closed low voltage."""
    other_vehicle = await factory.create_vehicle(company)
    clock.shift(timedelta(minutes=1))
    await post_records(
        gateway_client,
        build_heartbeat(vehicle, -40, voltage=11),
        build_heartbeat(vehicle, -30, voltage=12),
        build_heartbeat(other_vehicle, -20, event="tamper"),
        build_heartbeat(vehicle, -10, event="tamper"),
    )
    await handle_newest_alarm(admin_client, "acknowledge", vehicleId=other_vehicle.id)
    return await list_alarms(admin_client)


async def get_unread_count(client):
    return (await client.get("/alarms/unread-count")).json()["count"]


async def test_alarms_are_listed_newest_first(three_alarms):
    assert [alarm["state"] for alarm in three_alarms] == ["open", "acknowledged", "closed"]


async def test_alarm_has_its_vehicle_and_address(tamper_alarm):
    assert (tamper_alarm["plate"], tamper_alarm["vehicleType"]) == ("SW-4821", "sweeper")
    assert tamper_alarm["address"] == "41.88000, -87.64000"


async def test_cursor_continues_after_the_previous_page(admin_client, three_alarms):
    first_page = (await admin_client.get("/alarms", params={"limit": 2})).json()

    remaining_alarms = await list_alarms(admin_client, cursor=first_page["nextCursor"])

    assert first_page["items"] + remaining_alarms == three_alarms


@pytest.mark.usefixtures("three_alarms")
@pytest.mark.parametrize(
    ("parameters", "expected_states"),
    [
        ({"state": "open"}, ["open"]),
        ({"state": "closed"}, ["closed"]),
        ({"type": "tamper"}, ["open", "acknowledged"]),
        ({"type": "tamper", "state": "closed"}, []),
    ],
)
async def test_list_is_filtered_by_state_and_type(admin_client, parameters, expected_states):
    alarms = await list_alarms(admin_client, **parameters)

    assert [alarm["state"] for alarm in alarms] == expected_states


@pytest.mark.usefixtures("three_alarms")
async def test_list_is_filtered_by_vehicle(admin_client, vehicle):
    alarms = await list_alarms(admin_client, vehicleId=vehicle.id)

    assert [alarm["plate"] for alarm in alarms] == ["SW-4821"] * 2


@pytest.mark.usefixtures("three_alarms")
async def test_counts_have_the_active_alarms_by_state(admin_client):
    response = await admin_client.get("/alarms/counts")

    assert response.json() == {"open": 1, "acknowledged": 1}


@pytest.mark.usefixtures("three_alarms")
async def test_counts_follow_the_vehicle_filter(admin_client, vehicle):
    response = await admin_client.get("/alarms/counts", params={"vehicleId": vehicle.id})

    assert response.json() == {"open": 1, "acknowledged": 0}


@pytest.mark.usefixtures("three_alarms")
async def test_driver_sees_only_the_alarms_of_the_assigned_vehicle(driver_client):
    assert [alarm["plate"] for alarm in await list_alarms(driver_client)] == ["SW-4821"] * 2


@pytest.mark.usefixtures("three_alarms")
async def test_vehicle_filter_reveals_nothing_about_an_invisible_vehicle(family_client, vehicle):
    assert await list_alarms(family_client, vehicleId=vehicle.id) == []


async def test_share_member_sees_no_alarm_from_before_joining(
    family_client, factory, vehicle, family, three_alarms
):
    await factory.create_share_member(vehicle, family)

    response = await family_client.get(f"/alarms/{three_alarms[0]['id']}")

    assert response.status_code == 404
    assert await list_alarms(family_client) == []
    assert await get_unread_count(family_client) == 0


async def test_share_member_sees_an_alarm_from_after_joining(
    gateway_client, family_client, factory, vehicle, family
):
    await factory.create_share_member(vehicle, family)

    await post_records(gateway_client, build_record(vehicle, event="tamper"))

    assert len(await list_alarms(family_client)) == 1


@pytest.mark.usefixtures("three_alarms")
async def test_officer_list_covers_only_recently_tracked_vehicles(officer_client, vehicle):
    await officer_client.get(f"/vehicles/{vehicle.id}/track")

    alarms = await list_alarms(officer_client)

    assert [alarm["plate"] for alarm in alarms] == ["SW-4821"] * 2


@pytest.mark.usefixtures("three_alarms")
async def test_officer_can_list_the_alarms_of_any_one_vehicle(officer_client, vehicle):
    assert len(await list_alarms(officer_client, vehicleId=vehicle.id)) == 2


@pytest.mark.usefixtures("three_alarms")
async def test_marking_as_read_resets_only_the_count_of_the_caller(admin_client, driver_client):
    await admin_client.post("/alarms/read")

    assert await get_unread_count(admin_client) == 0
    assert await get_unread_count(driver_client) == 2


async def test_alarm_from_a_backlog_is_unread_although_it_started_earlier(
    gateway_client, admin_client, vehicle, clock
):
    await admin_client.post("/alarms/read")
    clock.shift(timedelta(seconds=1))

    await post_records(gateway_client, build_heartbeat(vehicle, -300, event="tamper"))

    assert await get_unread_count(admin_client) == 1


async def test_unread_count_stops_at_100(gateway_client, admin_client, vehicle, clock):
    clock.shift(timedelta(seconds=1))
    records = [build_heartbeat(vehicle, index, voltage=11 + index % 2) for index in range(-210, 0)]

    await post_records(gateway_client, *records)

    assert await get_unread_count(admin_client) == 100


async def test_history_ends_with_the_automatic_closing(admin_client, three_alarms):
    response = await admin_client.get(f"/alarms/{three_alarms[2]['id']}")

    assert [(entry["kind"], entry["at"]) for entry in response.json()["history"]] == [
        ("opened", format_timestamp(-40)),
        ("closed", format_timestamp(-30)),
    ]


async def test_boundary_alarm_keeps_the_geofence_that_the_vehicle_left(
    gateway_client, admin_client, vehicle
):
    await post_records(gateway_client, *(build_record(vehicle, index, 1200) for index in range(2)))
    [alarm] = await list_alarms(admin_client)
    response = await admin_client.patch(f"/vehicles/{vehicle.id}", json={"geofenceId": None})
    response.raise_for_status()

    response = await admin_client.get(f"/alarms/{alarm['id']}")

    assert response.json()["geofence"] == {"name": "Near North", "polygon": DEPOT_POLYGON}
