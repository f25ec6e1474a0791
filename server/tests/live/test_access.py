from datetime import timedelta

import pytest

from sweepline.live import hub
from sweepline.live.schemas import CloseCode
from sweepline.live.service import load_status_updates
from tests.support.factories import DEPOT_LAT, DEPOT_LNG, PASSWORD
from tests.support.gateway import report_position


@pytest.fixture
async def sentinel_vehicle(factory, company, driver, family):
    """A vehicle that stays visible, so that its update marks the end of the earlier ones."""
    vehicle = await factory.create_vehicle(company)
    await factory.create_share_member(vehicle, driver)
    await factory.create_share_member(vehicle, family)
    return vehicle


async def receive_updated_ids(socket):
    return [update["id"] for update in await socket.receive_updates()]


async def test_revoked_member_receives_no_more_vehicle_data(
    connect_user, factory, family, driver_client, gateway_client, vehicle, sentinel_vehicle
):
    await factory.create_share_member(vehicle, family)
    socket = await connect_user(family)

    await driver_client.delete(f"/vehicles/{vehicle.id}/members/{family.id}")
    await report_position(gateway_client, vehicle)
    await report_position(gateway_client, sentinel_vehicle)

    assert await receive_updated_ids(socket) == [str(sentinel_vehicle.id)]


async def test_revocation_during_a_status_query_withholds_its_result(
    connect_user,
    factory,
    family,
    driver_client,
    gateway_client,
    vehicle,
    sentinel_vehicle,
    clock,
    monkeypatch,
):
    async def revoke_and_load_updates(*arguments):
        monkeypatch.undo()
        await driver_client.delete(f"/vehicles/{vehicle.id}/members/{family.id}")
        clock.shift(timedelta(seconds=10))
        await report_position(gateway_client, vehicle)
        await report_position(gateway_client, sentinel_vehicle)
        return await load_status_updates(*arguments)

    await factory.create_share_member(vehicle, family)
    socket = await connect_user(family)
    monkeypatch.setattr(hub, "load_status_updates", revoke_and_load_updates)

    await report_position(gateway_client, vehicle)

    assert await receive_updated_ids(socket) == [str(sentinel_vehicle.id)]


async def test_unassigned_driver_receives_no_more_vehicle_data(
    connect_user, driver, admin_client, gateway_client, vehicle, sentinel_vehicle
):
    socket = await connect_user(driver)

    await admin_client.patch(f"/vehicles/{vehicle.id}", json={"driverId": None})
    await report_position(gateway_client, vehicle)
    await report_position(gateway_client, sentinel_vehicle)

    assert await receive_updated_ids(socket) == [str(sentinel_vehicle.id)]


async def test_new_member_receives_vehicle_data_without_reconnecting(
    connect_user, family, family_client, driver_client, gateway_client, vehicle
):
    socket = await connect_user(family)
    code = (await driver_client.post(f"/vehicles/{vehicle.id}/share-codes")).json()["code"]

    await family_client.post("/share-codes/redeem", json={"code": code})
    await socket.receive_message("accessChanged")
    await report_position(gateway_client, vehicle)

    assert await receive_updated_ids(socket) == [str(vehicle.id)]


async def test_admin_receives_a_new_vehicle_without_reconnecting(
    connect_user, admin, admin_client, gateway_client, vehicle
):
    socket = await connect_user(admin)
    fields = {"plate": "CP-1094", "type": "compactor", "terminalId": "T2"}
    depot = {"depotLat": DEPOT_LAT, "depotLng": DEPOT_LNG}

    response = await admin_client.post("/vehicles", json=fields | depot)
    await socket.receive_message("accessChanged")
    await report_position(gateway_client, vehicle, terminalId="T2")

    assert await receive_updated_ids(socket) == [response.json()["id"]]


async def test_sign_out_closes_the_socket_of_its_token(open_socket, create_client, factory, admin):
    token = await factory.create_token(admin)
    socket = await open_socket()
    await socket.authenticate(token)

    await create_client(token).post("/auth/logout")

    assert await socket.receive_close_code() == CloseCode.UNAUTHENTICATED


async def test_sign_out_keeps_the_sockets_of_other_tokens_open(
    connect_user, admin, admin_client, gateway_client, vehicle
):
    socket = await connect_user(admin)

    await admin_client.post("/auth/logout")
    await report_position(gateway_client, vehicle)

    assert await receive_updated_ids(socket) == [str(vehicle.id)]


async def test_account_deletion_closes_the_socket(connect_user, family, family_client):
    socket = await connect_user(family)

    await family_client.request("DELETE", "/me", json={"password": PASSWORD})

    assert await socket.receive_close_code() == CloseCode.UNAUTHENTICATED
