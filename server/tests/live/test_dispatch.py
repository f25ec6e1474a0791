from datetime import timedelta
from uuid import uuid4

import pytest

from sweepline.events import (
    MAX_AUDIENCE_ID_COUNT,
    Audience,
    ChangeEvent,
    NotificationEvent,
    Topic,
    publish_events,
    publish_vehicle_changes,
)
from tests.support.gateway import report_position


def build_notification(audience=Audience.EVERYONE, audience_ids=(), title="Title", body="Body"):
    return NotificationEvent(
        audience=audience, audience_ids=audience_ids, id=uuid4(), title=title, body=body, data={}
    )


async def test_update_equals_the_status_in_the_vehicle_file(
    connect_user, admin, admin_client, gateway_client, vehicle
):
    socket = await connect_user(admin)

    await report_position(gateway_client, vehicle, speedKmh=24, heading=90, voltage=13.8)

    [update] = await socket.receive_updates()
    vehicle_file = (await admin_client.get(f"/vehicles/{vehicle.id}")).json()
    assert update["position"]["speedKmh"] == 24
    assert update.items() <= vehicle_file.items()


async def test_driver_receives_only_the_assigned_vehicle(
    connect_user, driver, factory, company, gateway_client, vehicle
):
    other_vehicle = await factory.create_vehicle(company)
    socket = await connect_user(driver)

    await report_position(gateway_client, other_vehicle)
    await report_position(gateway_client, vehicle)

    assert [update["id"] for update in await socket.receive_updates()] == [str(vehicle.id)]


async def test_officer_receives_only_tracked_vehicles(
    connect_user, officer, officer_client, factory, company, gateway_client, vehicle
):
    untracked_vehicle = await factory.create_vehicle(company)
    socket = await connect_user(officer)
    await officer_client.get(f"/vehicles/{vehicle.id}/track")
    await socket.receive_message("accessChanged")

    await report_position(gateway_client, untracked_vehicle)
    await report_position(gateway_client, vehicle)

    assert [update["id"] for update in await socket.receive_updates()] == [str(vehicle.id)]


async def test_alarm_from_a_job_produces_an_update(connect_user, admin, vehicle, clock, run_jobs):
    socket = await connect_user(admin)
    clock.shift(timedelta(minutes=11))

    await run_jobs()

    [update] = await socket.receive_updates()
    assert (update["id"], update["activeAlarmTypes"]) == (str(vehicle.id), ["offline"])


async def test_status_event_over_the_payload_limit_is_delivered(
    connect_user, admin, vehicle, session
):
    socket = await connect_user(admin)

    await publish_vehicle_changes(session, [*(uuid4() for _ in range(5000)), vehicle.id])
    await session.commit()

    assert [update["id"] for update in await socket.receive_updates()] == [str(vehicle.id)]


async def test_longest_notification_fits_the_payload_limit(connect_user, admin, session):
    socket = await connect_user(admin)
    user_ids = [admin.id, *(uuid4() for _ in range(MAX_AUDIENCE_ID_COUNT))]
    event = build_notification(Audience.USERS, user_ids, title="🚛" * 60, body="🚛" * 1000)

    await publish_events(session, [event])
    await session.commit()

    assert (await socket.receive_message("notification"))["body"] == event.body


@pytest.mark.parametrize(
    ("audience", "expected_recipients"),
    [
        (Audience.USERS, {"driver"}),
        (Audience.VEHICLE_VIEWERS, {"admin", "driver", "member"}),
        (Audience.COMPANY_ADMINS, {"admin"}),
        (Audience.COMPANY_USERS, {"admin", "driver"}),
        (Audience.EVERYONE, {"admin", "driver", "member", "other_admin"}),
    ],
)
async def test_change_event_reaches_only_its_audience(
    connect_user,
    factory,
    admin,
    driver,
    family,
    vehicle,
    session,
    audience,
    expected_recipients,
    other_admin,
):
    await factory.create_share_member(vehicle, family)
    users = {"admin": admin, "driver": driver, "member": family, "other_admin": other_admin}
    sockets = {name: await connect_user(user) for name, user in users.items()}
    audience_ids = [driver.id, vehicle.id, vehicle.company_id]
    change = ChangeEvent(audience=audience, audience_ids=audience_ids, topic=Topic.ALARMS)
    sentinel = build_notification()

    await publish_events(session, [change, sentinel])
    await session.commit()

    recipients = {
        name
        for name, socket in sockets.items()
        if {"type": "changed", "topic": "alarms"} in await socket.receive_until("notification")
    }
    assert recipients == expected_recipients
