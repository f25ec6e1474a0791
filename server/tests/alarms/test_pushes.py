from collections import Counter
from datetime import timedelta

import pytest

from sweepline.alarms.push_texts import format_alarm_text
from sweepline.models import Alarm
from sweepline.models.alarm import AlarmType
from sweepline.models.user import Language, Role
from tests.support.alarms import handle_newest_alarm, list_alarms
from tests.support.gateway import (
    build_heartbeat,
    build_record,
    build_speeding_records,
    post_records,
)


def count_by_user(pushes):
    return Counter(push.user_id for push in pushes)


async def test_administrators_driver_and_share_members_are_pushed_once_each(
    gateway_client, dispatch_pushes, factory, vehicle, admin, driver, family, officer, other_admin
):
    await factory.create_share_member(vehicle, family)
    await factory.create_share_member(vehicle, admin)

    await post_records(gateway_client, build_record(vehicle, event="tamper"))

    assert count_by_user(await dispatch_pushes()) == {admin.id: 1, driver.id: 1, family.id: 1}


async def test_officer_who_tracks_the_vehicle_is_not_pushed(
    gateway_client, officer_client, dispatch_pushes, vehicle, driver
):
    await officer_client.get(f"/vehicles/{vehicle.id}/track")

    await post_records(gateway_client, build_record(vehicle, event="tamper"))

    assert count_by_user(await dispatch_pushes()) == {driver.id: 1}


async def test_user_with_pushes_disabled_is_not_pushed(
    gateway_client, dispatch_pushes, factory, company, vehicle, driver
):
    await factory.create_user(Role.ADMIN, company, push_enabled=False)

    await post_records(gateway_client, *build_speeding_records(vehicle))

    assert count_by_user(await dispatch_pushes()) == {driver.id: 1}


async def test_share_member_is_not_pushed_about_an_alarm_from_before_joining(
    gateway_client, dispatch_pushes, factory, vehicle, driver, family
):
    await factory.create_share_member(vehicle, family)

    await post_records(gateway_client, build_record(vehicle, -1, event="tamper"))

    assert count_by_user(await dispatch_pushes()) == {driver.id: 1}


async def test_push_is_in_the_language_of_its_recipient(
    gateway_client, dispatch_pushes, factory, company, vehicle, driver
):
    admin = await factory.create_user(Role.ADMIN, company, language=Language.CHINESE)

    await post_records(gateway_client, *build_speeding_records(vehicle))

    assert {push.user_id: (push.title, push.body) for push in await dispatch_pushes()} == {
        driver.id: ("Speeding", "SW-4821 reached 65 km/h. Its limit is 60 km/h."),
        admin.id: ("超速", "SW-4821 车速达到 65 km/h，限速 60 km/h。"),
    }


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("alarm_type", AlarmType)
def test_every_push_text_names_the_plate(alarm_type, language):
    alarm = Alarm(type=alarm_type, value=11.1, threshold=11.5)

    assert "沪A·12345" in format_alarm_text(alarm, "沪A·12345", language).body


async def test_push_data_identifies_the_alarm(dispatch_pushes, tamper_alarm):
    push, *_ = await dispatch_pushes()

    assert (push.data["type"], push.data["id"]) == ("alarm", tamper_alarm["id"])


async def test_resent_batch_sends_no_second_push(gateway_client, dispatch_pushes, vehicle, driver):
    records = build_speeding_records(vehicle)
    await post_records(gateway_client, *records)

    await post_records(gateway_client, *records)

    assert count_by_user(await dispatch_pushes()) == {driver.id: 1}


@pytest.mark.parametrize(("closed_seconds", "expected_count"), [(300, 1), (301, 2)])
async def test_alarm_that_reopens_within_5_minutes_is_listed_without_a_push(
    gateway_client, driver_client, dispatch_pushes, vehicle, closed_seconds, expected_count
):
    await post_records(gateway_client, build_heartbeat(vehicle, -400, voltage=11))
    await post_records(gateway_client, build_heartbeat(vehicle, -closed_seconds, voltage=12))

    await post_records(gateway_client, build_heartbeat(vehicle, voltage=11))

    assert len(await list_alarms(driver_client)) == 2
    assert len(await dispatch_pushes()) == expected_count


@pytest.mark.usefixtures("tamper_alarm")
async def test_tamper_event_during_an_open_alarm_sends_no_second_push(
    gateway_client, dispatch_pushes, vehicle, admin
):
    await post_records(gateway_client, build_record(vehicle, 10, event="tamper"))

    assert count_by_user(await dispatch_pushes())[admin.id] == 1


@pytest.mark.usefixtures("tamper_alarm")
@pytest.mark.parametrize("action", ["acknowledge", "close"])
async def test_tamper_event_after_handling_sends_a_second_push(
    gateway_client, admin_client, dispatch_pushes, vehicle, admin, action
):
    await handle_newest_alarm(admin_client, action)

    await post_records(gateway_client, build_record(vehicle, 10, event="tamper"))

    assert count_by_user(await dispatch_pushes())[admin.id] == 2


async def test_10_offline_alarms_in_one_check_are_pushed_individually(
    dispatch_pushes, run_alarm_job, factory, company, vehicle, admin, driver, clock
):
    for _ in range(9):
        await factory.create_vehicle(company)
    await factory.create_vehicle(await factory.create_company())
    clock.shift(timedelta(minutes=11))

    await run_alarm_job()

    assert count_by_user(await dispatch_pushes()) == {admin.id: 10, driver.id: 1}


async def test_11_offline_alarms_in_one_check_send_one_summary_to_administrators(
    dispatch_pushes, run_alarm_job, factory, company, vehicle, admin, clock
):
    for _ in range(10):
        await factory.create_vehicle(company)
    clock.shift(timedelta(minutes=11))

    await run_alarm_job()

    [push] = await dispatch_pushes()
    assert (push.user_id, push.data["type"]) == (admin.id, "alarms")
    assert push.body.startswith("11 vehicles")


async def test_summary_of_one_company_does_not_replace_the_pushes_of_another(
    dispatch_pushes, run_alarm_job, factory, vehicle, driver, clock
):
    other_company = await factory.create_company()
    for _ in range(11):
        await factory.create_vehicle(other_company)
    clock.shift(timedelta(minutes=11))

    await run_alarm_job()

    [push] = await dispatch_pushes()
    assert (push.user_id, push.title) == (driver.id, "Tracker offline")


async def test_ingest_does_not_call_the_push_sender(gateway_client, senders, vehicle):
    await post_records(gateway_client, *build_speeding_records(vehicle))

    assert senders.push.attempts == []
