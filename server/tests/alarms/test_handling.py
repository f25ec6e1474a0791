import asyncio
from datetime import timedelta

import pytest

from sweepline.models.user import Role
from tests.support.alarms import list_alarms
from tests.support.gateway import build_heartbeat, format_timestamp, post_records


@pytest.fixture
def alarm_url(tamper_alarm):
    return f"/alarms/{tamper_alarm['id']}"


@pytest.fixture
async def colleague_client(factory, company, sign_in):
    return await sign_in(await factory.create_user(Role.ADMIN, company, name="Kim Novak"))


@pytest.mark.parametrize(
    ("action", "expected_state"), [("acknowledge", "acknowledged"), ("close", "closed")]
)
async def test_handling_records_the_administrator_and_the_note(
    admin_client, admin, alarm_url, action, expected_state
):
    response = await admin_client.post(f"{alarm_url}/{action}", json={"note": " Called Luis "})

    alarm = response.json()
    assert (alarm["state"], alarm["note"]) == (expected_state, "Called Luis")
    assert (alarm["handledBy"], alarm["handledByName"]) == (str(admin.id), "Dana Reyes")


async def test_history_has_each_action_with_its_time_and_note(
    admin_client, colleague_client, alarm_url, clock
):
    clock.shift(timedelta(minutes=1))
    await admin_client.post(f"{alarm_url}/acknowledge", json={"note": "Checking"})
    clock.shift(timedelta(minutes=1))

    response = await colleague_client.post(f"{alarm_url}/close", json={"note": "Refitted"})

    assert [tuple(entry.values()) for entry in response.json()["history"]] == [
        ("opened", format_timestamp(-120), None, None),
        ("acknowledged", format_timestamp(-60), "Dana Reyes", "Checking"),
        ("closed", format_timestamp(), "Kim Novak", "Refitted"),
    ]


async def test_closing_without_a_note_keeps_the_earlier_note(admin_client, alarm_url):
    await admin_client.post(f"{alarm_url}/acknowledge", json={"note": "Checking"})

    response = await admin_client.post(f"{alarm_url}/close", json={"note": " "})

    assert response.json()["note"] == "Checking"


@pytest.mark.parametrize(
    ("first_action", "second_action"),
    [("acknowledge", "acknowledge"), ("close", "acknowledge"), ("close", "close")],
)
async def test_second_administrator_gets_a_conflict_and_the_first_note_stays(
    admin_client, colleague_client, alarm_url, first_action, second_action
):
    await colleague_client.post(f"{alarm_url}/{first_action}", json={"note": "First"})

    response = await admin_client.post(f"{alarm_url}/{second_action}", json={"note": "Second"})

    alarm = (await admin_client.get(alarm_url)).json()
    assert (response.status_code, response.json()["code"]) == (409, "alarm_already_handled")
    assert (alarm["handledByName"], alarm["note"]) == ("Kim Novak", "First")


async def test_one_of_two_concurrent_closings_succeeds(admin_client, colleague_client, alarm_url):
    responses = await asyncio.gather(
        admin_client.post(f"{alarm_url}/close"), colleague_client.post(f"{alarm_url}/close")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_retry_by_the_same_administrator_changes_nothing(admin_client, alarm_url):
    first = await admin_client.post(f"{alarm_url}/close", json={"note": "Refitted"})

    second = await admin_client.post(f"{alarm_url}/close", json={"note": "Refitted"})

    assert second.json() == first.json()


async def test_handling_an_alarm_that_closed_automatically_is_a_conflict(
    gateway_client, admin_client, vehicle
):
    records = [build_heartbeat(vehicle, -10, voltage=11), build_heartbeat(vehicle, voltage=12)]
    await post_records(gateway_client, *records)
    [alarm] = await list_alarms(admin_client)

    response = await admin_client.post(f"/alarms/{alarm['id']}/close")

    assert response.status_code == 409


async def test_notes_are_hidden_from_the_driver(admin_client, driver_client, alarm_url):
    await admin_client.post(f"{alarm_url}/close", json={"note": "Confidential"})

    responses = [await driver_client.get(alarm_url), await driver_client.get("/alarms")]

    assert all("Dana Reyes" in response.text for response in responses)
    assert not any("Confidential" in response.text for response in responses)


async def test_notes_are_hidden_from_an_administrator_who_is_only_a_share_member(
    admin_client, other_admin_client, factory, vehicle, other_admin, alarm_url
):
    await factory.create_share_member(vehicle, other_admin)
    await admin_client.post(f"{alarm_url}/close", json={"note": "Confidential"})

    response = await other_admin_client.get(alarm_url)

    assert response.json()["canHandle"] is False
    assert "Confidential" not in response.text


async def test_driver_cannot_handle_an_alarm(driver_client, alarm_url):
    response = await driver_client.post(f"{alarm_url}/acknowledge")

    assert response.status_code == 403


async def test_alarm_of_another_company_is_not_found(other_admin_client, alarm_url):
    response = await other_admin_client.post(f"{alarm_url}/close")

    assert response.status_code == 404


async def test_administrator_who_is_only_a_share_member_cannot_handle_an_alarm(
    other_admin_client, factory, vehicle, other_admin, alarm_url
):
    await factory.create_share_member(vehicle, other_admin)

    response = await other_admin_client.post(f"{alarm_url}/close")

    assert response.status_code == 403


async def test_note_over_500_characters_is_refused(admin_client, alarm_url):
    response = await admin_client.post(f"{alarm_url}/close", json={"note": "x" * 501})

    assert response.json()["fieldErrors"][0]["field"] == "note"
