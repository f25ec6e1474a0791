from sweepline.models.user import Role
from tests.support.gateway import report_position


async def receive_topics(live_socket, count):
    return {(await live_socket.receive_message("changed"))["topic"] for _ in range(count)}


async def test_edit_notifies_the_vehicles_viewers(connect_user, driver, vehicle, admin_client):
    live_socket = await connect_user(driver)

    await admin_client.patch(f"/vehicles/{vehicle.id}", json={"speedLimitKmh": 40})

    assert await receive_topics(live_socket, 1) == {"vehicles"}


async def test_edit_refreshes_the_lists_of_the_companys_admins(
    connect_user, admin, vehicle, admin_client
):
    live_socket = await connect_user(admin)

    await admin_client.patch(f"/vehicles/{vehicle.id}", json={"plate": "TK-2207"})

    assert await receive_topics(live_socket, 3) == {"vehicles", "drivers", "geofences"}


async def test_new_driver_receives_positions_without_reconnecting(
    connect_user, factory, company, vehicle, admin_client, gateway_client
):
    new_driver = await factory.create_user(Role.DRIVER, company)
    live_socket = await connect_user(new_driver)

    await admin_client.patch(f"/vehicles/{vehicle.id}", json={"driverId": str(new_driver.id)})
    await live_socket.receive_message("accessChanged")
    await report_position(gateway_client, vehicle)

    assert [update["id"] for update in await live_socket.receive_updates()] == [str(vehicle.id)]


async def test_deletion_changes_the_access_of_share_members(
    connect_user, factory, vehicle, family, admin_client
):
    await factory.create_share_member(vehicle, family)
    live_socket = await connect_user(family)

    await admin_client.delete(f"/vehicles/{vehicle.id}")

    assert await live_socket.receive_message("accessChanged") == {"type": "accessChanged"}
