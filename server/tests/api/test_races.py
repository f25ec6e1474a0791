"""Requests that overlap a write of another feature, which `session` holds uncommitted."""

import asyncio

from sqlalchemy import delete, select, update

from sweepline.accounts.credentials import replace_password
from sweepline.delivery.service import lock_existing_users
from sweepline.models import Alarm, Geofence, Position, User, Vehicle
from tests.support.alarms import handle_newest_alarm
from tests.support.database import wait_until_blocking
from tests.support.factories import PASSWORD
from tests.support.gateway import build_record, post_records, report_position


async def start_blocked_request(session, request):
    """Start `request`, and return its task when it waits for a lock that `session` holds."""
    task = asyncio.create_task(request)
    await wait_until_blocking(session)
    return task


async def test_driver_who_is_being_unassigned_creates_no_share_code(
    session, driver_client, vehicle
):
    await session.execute(update(Vehicle).values(driver_id=None))

    request = driver_client.post(f"/vehicles/{vehicle.id}/share-codes")
    task = await start_blocked_request(session, request)
    await session.commit()

    assert (await task).status_code == 404


async def test_driver_who_is_being_unassigned_revokes_no_member(
    session, factory, driver_client, vehicle, family
):
    await factory.create_share_member(vehicle, family)
    await session.execute(update(Vehicle).values(driver_id=None))

    request = driver_client.delete(f"/vehicles/{vehicle.id}/members/{family.id}")
    task = await start_blocked_request(session, request)
    await session.commit()

    assert (await task).status_code == 404


async def test_password_that_is_being_replaced_does_not_sign_in(session, anonymous_client, family):
    await replace_password(session, await session.get_one(User, family.id), "a new password")
    credentials = {"identifier": family.email, "password": PASSWORD}

    request = anonymous_client.post("/auth/login", json=credentials)
    task = await start_blocked_request(session, request)
    await session.commit()

    assert (await task).status_code == 401


async def test_password_that_is_being_replaced_authorizes_no_change(session, family_client, family):
    await replace_password(session, await session.get_one(User, family.id), "a new password")
    body = {"currentPassword": PASSWORD, "newPassword": "another password"}

    task = await start_blocked_request(session, family_client.put("/me/password", json=body))
    await session.commit()

    assert (await task).status_code == 403


async def test_edit_of_a_row_that_is_being_deleted_is_a_conflict(
    session, factory, company, admin_client
):
    geofence = await factory.create_geofence(company)
    await session.execute(delete(Geofence))

    request = admin_client.patch(f"/geofences/{geofence.id}", json={"name": "Loop"})
    task = await start_blocked_request(session, request)
    await session.commit()

    assert (await task).status_code == 409


async def test_ingest_does_not_wait_for_the_deletion_of_a_vehicles_history(
    session, factory, company, admin_client, gateway_client, vehicle
):
    other_vehicle = await factory.create_vehicle(company)
    await report_position(gateway_client, vehicle)
    await session.execute(select(Position).with_for_update())
    deletion = await start_blocked_request(session, admin_client.delete(f"/vehicles/{vehicle.id}"))
    records = [build_record(vehicle, 10), build_record(other_vehicle)]

    result = await asyncio.wait_for(post_records(gateway_client, *records), timeout=15)
    await session.commit()
    await deletion

    assert result["acceptedCount"] == 1


async def test_account_deletion_does_not_deadlock_with_an_alarm_push_to_the_account(
    session, admin, admin_client, gateway_client, vehicle
):
    await report_position(gateway_client, vehicle, event="tamper")
    await handle_newest_alarm(admin_client, "acknowledge")
    # The lock order of ingest: vehicles, alarms, then the recipients of pushes.
    for model in (Vehicle, Alarm):
        await session.execute(select(model).with_for_update(key_share=True))

    request = admin_client.request("DELETE", "/me", json={"password": PASSWORD})
    deletion = await start_blocked_request(session, request)
    await lock_existing_users(session, [admin.id])
    await session.commit()

    assert (await deletion).status_code == 204
