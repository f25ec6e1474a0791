import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete, update

from sweepline.clock import get_current_time
from sweepline.delivery.dispatcher import dispatch_deliveries
from sweepline.models import Vehicle, VehicleState
from sweepline.models.user import Language, Role
from tests.support.sos_calls import build_sos_request, send_sos_call


async def set_terminal_position(session, ts):
    await session.execute(update(VehicleState).values(lat=41.9, lng=-87.7, position_ts=ts))
    await session.commit()


async def test_new_call_is_sent_and_names_the_driver_and_vehicle(driver_client, driver, vehicle):
    call = await send_sos_call(driver_client, vehicleId=str(vehicle.id))

    assert (call["state"], call["plate"]) == ("sent", "SW-4821")
    assert (call["driverName"], call["driverPhone"]) == ("Luis Ortega", driver.phone)


async def test_20_concurrent_sends_create_one_call(driver_client, admin_client):
    client_ref = str(uuid4())

    calls = await asyncio.gather(
        *(send_sos_call(driver_client, clientRef=client_ref) for _ in range(20))
    )

    [stored_call] = (await admin_client.get("/sos-calls")).json()["items"]
    assert calls == [stored_call] * 20


async def test_20_concurrent_sends_push_once(driver_client, admin, job_context, senders):
    client_ref = str(uuid4())

    await asyncio.gather(*(send_sos_call(driver_client, clientRef=client_ref) for _ in range(20)))
    await dispatch_deliveries(job_context)

    assert [push.user_id for push in senders.push.sent] == [admin.id]


async def test_client_ref_of_another_driver_creates_a_new_call(
    driver_client, factory, company, sign_in
):
    other_client = await sign_in(await factory.create_user(Role.DRIVER, company))
    first_call = await send_sos_call(other_client)

    second_call = await send_sos_call(driver_client, clientRef=first_call["clientRef"])

    assert second_call["id"] != first_call["id"]


async def test_calls_are_not_rate_limited(driver_client):
    calls = [await send_sos_call(driver_client) for _ in range(30)]

    assert len({call["id"] for call in calls}) == 30


async def test_phone_position_takes_precedence(driver_client, vehicle, session):
    await set_terminal_position(session, get_current_time())

    position = (await send_sos_call(driver_client, lat=41.881, lng=-87.63))["position"]

    assert (position["lat"], position["lng"], position["source"]) == (41.881, -87.63, "phone")


async def test_call_without_coordinates_uses_the_terminal_position(driver_client, vehicle, session):
    position_ts = get_current_time() - timedelta(minutes=7)
    await set_terminal_position(session, position_ts)

    position = (await send_sos_call(driver_client))["position"]

    assert (position["lat"], position["lng"], position["source"]) == (41.9, -87.7, "terminal")
    assert datetime.fromisoformat(position["ts"]) == position_ts


async def test_call_without_any_position_is_accepted(driver_client, vehicle):
    call = await send_sos_call(driver_client)

    assert call["position"] is None


async def test_call_without_a_vehicle_is_accepted(driver_client):
    call = await send_sos_call(driver_client)

    assert (call["vehicleId"], call["plate"]) == (None, None)


async def test_vehicle_of_another_company_is_replaced_by_the_assigned_vehicle(
    driver_client, vehicle, factory
):
    other_vehicle = await factory.create_vehicle(await factory.create_company())

    call = await send_sos_call(driver_client, vehicleId=str(other_vehicle.id))

    assert call["vehicleId"] == str(vehicle.id)


async def test_queued_call_keeps_its_vehicle_after_a_reassignment(
    driver_client, vehicle, factory, company
):
    previous_vehicle = await factory.create_vehicle(company)

    call = await send_sos_call(driver_client, vehicleId=str(previous_vehicle.id))

    assert call["vehicleId"] == str(previous_vehicle.id)


async def test_driver_gets_no_terminal_position_of_a_vehicle_that_they_cannot_see(
    driver_client, factory, company, session
):
    previous_vehicle = await factory.create_vehicle(company)
    await set_terminal_position(session, get_current_time())

    call = await send_sos_call(driver_client, vehicleId=str(previous_vehicle.id))

    [listed_call] = (await driver_client.get("/sos-calls")).json()["items"]
    assert (call["position"], listed_call["position"]) == (None, None)


async def test_administrator_gets_the_terminal_position_of_a_reassigned_vehicle(
    driver_client, admin_client, factory, company, session
):
    previous_vehicle = await factory.create_vehicle(company)
    await set_terminal_position(session, get_current_time())

    await send_sos_call(driver_client, vehicleId=str(previous_vehicle.id))

    [call] = (await admin_client.get("/sos-calls")).json()["items"]
    assert call["position"]["source"] == "terminal"


async def test_resend_by_a_removed_driver_returns_the_stored_call(
    driver_client, admin_client, driver
):
    call = await send_sos_call(driver_client)
    await admin_client.delete(f"/drivers/{driver.id}")

    resent_call = await send_sos_call(driver_client, clientRef=call["clientRef"])

    assert resent_call["id"] == call["id"]


async def test_call_that_names_a_deleted_vehicle_is_accepted(driver_client, vehicle, session):
    await session.execute(delete(Vehicle))
    await session.commit()

    call = await send_sos_call(driver_client, vehicleId=str(vehicle.id))

    assert call["vehicleId"] is None


async def test_call_does_not_wait_for_the_deletion_of_its_vehicle(driver_client, vehicle, session):
    await session.execute(delete(Vehicle))

    call = await asyncio.wait_for(send_sos_call(driver_client), timeout=15)

    assert call["vehicleId"] is None


async def test_call_does_not_wait_for_an_ingest_transaction(driver_client, vehicle, session):
    await session.execute(update(VehicleState).values(battery_volts=13.8))

    call = await asyncio.wait_for(send_sos_call(driver_client), timeout=15)

    assert call["vehicleId"] == str(vehicle.id)


async def test_future_timestamps_are_clamped_to_the_time_of_receipt(driver_client):
    future_time = (get_current_time() + timedelta(hours=8)).isoformat()

    call = await send_sos_call(driver_client, triggeredAt=future_time, lat=41.88, lng=-87.63)

    assert call["triggeredAt"] == call["position"]["ts"] == call["createdAt"]


async def test_latitude_without_longitude_is_rejected(driver_client):
    response = await driver_client.post("/sos-calls", json=build_sos_request(lat=41.88))

    assert response.status_code == 422


async def test_user_who_is_not_a_driver_is_refused(family_client):
    response = await family_client.post("/sos-calls", json=build_sos_request())

    assert response.status_code == 403


async def test_company_without_administrators_reports_zero_alerted(driver_client):
    call = await send_sos_call(driver_client)

    assert call["alertedAdminCount"] == 0


async def test_push_goes_to_every_administrator_of_the_company_only(
    driver_client, admin, factory, company, job_context, senders, other_admin
):
    colleague = await factory.create_user(Role.ADMIN, company)

    await send_sos_call(driver_client)
    await dispatch_deliveries(job_context)

    assert sorted(push.user_id for push in senders.push.sent) == sorted([admin.id, colleague.id])


async def test_push_ignores_push_enabled(driver_client, factory, company, job_context, senders):
    admin = await factory.create_user(Role.ADMIN, company, push_enabled=False)

    await send_sos_call(driver_client)
    await dispatch_deliveries(job_context)

    assert [push.user_id for push in senders.push.sent] == [admin.id]


async def test_push_uses_the_administrators_language(
    driver_client, vehicle, factory, company, job_context, senders
):
    await factory.create_user(Role.ADMIN, company, language=Language.CHINESE)

    await send_sos_call(driver_client)
    await dispatch_deliveries(job_context)

    [push] = senders.push.sent
    assert (push.title, push.body) == ("Luis Ortega 发出 SOS 求救", "SW-4821 · 位置未知")


async def test_administrators_socket_is_notified_of_a_new_call(driver_client, admin, connect_user):
    socket = await connect_user(admin)

    await send_sos_call(driver_client)

    assert (await socket.receive_message("changed"))["topic"] == "sosCalls"
