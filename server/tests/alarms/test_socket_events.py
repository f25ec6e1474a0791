import pytest

from tests.support.alarms import handle_newest_alarm
from tests.support.gateway import build_record, post_records


async def test_new_alarm_publishes_an_alarms_change_to_viewers(
    gateway_client, connect_user, vehicle, driver
):
    live_socket = await connect_user(driver)

    await post_records(gateway_client, build_record(vehicle, event="tamper"))

    assert (await live_socket.receive_message("changed"))["topic"] == "alarms"


@pytest.mark.usefixtures("tamper_alarm")
async def test_handling_publishes_an_alarms_change_to_viewers(admin_client, connect_user, driver):
    live_socket = await connect_user(driver)

    await handle_newest_alarm(admin_client, "acknowledge")

    assert (await live_socket.receive_message("changed"))["topic"] == "alarms"


@pytest.mark.usefixtures("tamper_alarm")
async def test_closing_an_alarm_updates_the_vehicle_state(admin_client, connect_user, driver):
    live_socket = await connect_user(driver)

    await handle_newest_alarm(admin_client, "close")

    [update] = await live_socket.receive_updates()
    assert (update["state"], update["activeAlarmTypes"]) == ("parked", [])


async def test_resent_record_causes_no_vehicle_update(
    gateway_client, connect_user, factory, company, vehicle, admin
):
    other_vehicle = await factory.create_vehicle(company)
    live_socket = await connect_user(admin)
    await post_records(gateway_client, build_record(vehicle))
    await live_socket.receive_updates()

    await post_records(gateway_client, build_record(vehicle), build_record(other_vehicle))

    [update] = await live_socket.receive_updates()
    assert update["id"] == str(other_vehicle.id)
