from datetime import timedelta

import pytest

from tests.support.alarms import handle_newest_alarm
from tests.support.gateway import report_position


async def get_detail(client, vehicle):
    return (await client.get(f"/vehicles/{vehicle.id}")).raise_for_status().json()


@pytest.fixture
async def clients(factory, vehicle, family, admin_client, driver_client, officer_client, sign_in):
    """A client for each role that can see `vehicle`."""
    await factory.create_share_member(vehicle, family)
    return {
        "admin": admin_client,
        "driver": driver_client,
        "officer": officer_client,
        "family": await sign_in(family),
    }


async def test_detail_names_the_company_geofence_and_depot(factory, company, admin_client):
    geofence = await factory.create_geofence(company, name="Near North")
    vehicle = await factory.create_vehicle(company, geofence_id=geofence.id)

    detail = await get_detail(admin_client, vehicle)

    assert detail["companyName"] == "Lakeshore Sanitation"
    assert detail["geofenceName"] == "Near North"
    assert detail["depotAddress"] == "41.88000, -87.64000"


@pytest.mark.parametrize(
    ("role", "expected_phone", "expected_sim_number"),
    [
        ("admin", "+13125550142", "8901260"),
        ("driver", None, None),
        ("officer", None, None),
        ("family", None, None),
    ],
)
async def test_only_an_admin_reads_the_phone_and_sim_numbers(
    clients, vehicle, role, expected_phone, expected_sim_number
):
    await clients["admin"].patch(f"/vehicles/{vehicle.id}", json={"simNumber": "8901260"})

    detail = await get_detail(clients[role], vehicle)

    assert detail["driverPhone"] == expected_phone
    assert detail["terminal"]["simNumber"] == expected_sim_number


@pytest.mark.parametrize(
    ("role", "expected_flags"),
    [
        ("admin", {"canEdit", "canShare"}),
        ("driver", {"canShare"}),
        ("officer", set()),
        ("family", {"isShareMember"}),
    ],
)
async def test_permission_flags_follow_the_role(clients, vehicle, role, expected_flags):
    detail = await get_detail(clients[role], vehicle)

    flags = {name for name in ("canEdit", "canShare", "isShareMember") if detail[name]}
    assert flags == expected_flags


@pytest.mark.parametrize(
    ("role", "expected_count"), [("admin", 1), ("driver", 1), ("officer", None), ("family", None)]
)
async def test_only_users_who_can_share_read_the_member_count(
    clients, vehicle, role, expected_count
):
    assert (await get_detail(clients[role], vehicle))["shareMemberCount"] == expected_count


async def test_terminal_is_offline_before_its_first_record(vehicle, admin_client):
    assert (await get_detail(admin_client, vehicle))["terminal"]["status"] == "offline"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, "online"), (600, "offline")])
async def test_terminal_status_follows_the_age_of_the_last_record(
    clock, vehicle, admin_client, gateway_client, age_seconds, expected_status
):
    await report_position(gateway_client, vehicle)
    clock.shift(timedelta(seconds=age_seconds))

    assert (await get_detail(admin_client, vehicle))["terminal"]["status"] == expected_status


async def test_terminal_is_removed_after_a_tamper_event(vehicle, admin_client, gateway_client):
    await report_position(gateway_client, vehicle, event="tamper")

    assert (await get_detail(admin_client, vehicle))["terminal"]["status"] == "removed"


async def test_terminal_is_online_after_its_tamper_alarm_is_closed(
    vehicle, admin_client, gateway_client
):
    await report_position(gateway_client, vehicle, event="tamper")

    await handle_newest_alarm(admin_client, "close")

    assert (await get_detail(admin_client, vehicle))["terminal"]["status"] == "online"
