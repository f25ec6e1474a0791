from datetime import timedelta

import pytest

from sweepline.delivery.senders import Senders
from sweepline.models import AuthToken
from sweepline.models.auth_token import PushPlatform
from sweepline.models.user import Role
from tests.support.database import delete_user
from tests.support.sos_calls import send_sos_call


@pytest.fixture
async def call_url(driver_client, admin):
    return f"/sos-calls/{(await send_sos_call(driver_client))['id']}"


async def list_calls(client, **params):
    return (await client.get("/sos-calls", params=params)).json()["items"]


async def test_acknowledgement_marks_the_call_received(call_url, admin_client):
    call = (await admin_client.post(f"{call_url}/acknowledge")).json()

    assert (call["state"], call["acknowledgedByName"]) == ("received", "Dana Reyes")


async def test_call_can_be_resolved_without_an_acknowledgement(call_url, admin_client):
    call = (await admin_client.post(f"{call_url}/resolve")).json()

    assert (call["state"], call["resolvedByName"]) == ("resolved", "Dana Reyes")


@pytest.mark.parametrize(
    ("first_action", "second_action"),
    [("acknowledge", "acknowledge"), ("resolve", "acknowledge"), ("resolve", "resolve")],
)
async def test_action_on_a_handled_call_is_a_conflict(
    first_action, second_action, call_url, admin_client
):
    await admin_client.post(f"{call_url}/{first_action}")

    response = await admin_client.post(f"{call_url}/{second_action}")

    assert (response.status_code, response.json()["code"]) == (409, "sos_already_handled")


async def test_administrator_of_another_company_cannot_acknowledge(call_url, other_admin_client):
    response = await other_admin_client.post(f"{call_url}/acknowledge")

    assert response.status_code == 404


async def test_driver_cannot_resolve_their_call(call_url, driver_client):
    response = await driver_client.post(f"{call_url}/resolve")

    assert response.status_code == 403


async def test_drivers_socket_is_notified_of_the_acknowledgement(
    driver, call_url, admin_client, connect_user
):
    socket = await connect_user(driver)

    await admin_client.post(f"{call_url}/acknowledge")

    assert (await socket.receive_message("changed"))["topic"] == "sosCalls"


async def test_administrator_of_another_company_lists_no_calls(call_url, other_admin_client):
    assert await list_calls(other_admin_client) == []


async def test_driver_lists_only_their_own_calls(call_url, factory, company, sign_in):
    client = await sign_in(await factory.create_user(Role.DRIVER, company))
    own_call = await send_sos_call(client)

    assert await list_calls(client) == [own_call]


@pytest.mark.parametrize(
    ("state", "expected_states"), [("open", ["sent", "received"]), ("resolved", ["resolved"])]
)
async def test_state_filter_lists_matching_calls_newest_first(
    state, expected_states, driver_client, admin_client, clock
):
    for action in ["resolve", "acknowledge"]:
        call = await send_sos_call(driver_client)
        await admin_client.post(f"/sos-calls/{call['id']}/{action}")
        clock.shift(timedelta(seconds=1))
    await send_sos_call(driver_client)

    calls = await list_calls(admin_client, state=state)

    assert [call["state"] for call in calls] == expected_states


@pytest.mark.parametrize(
    ("action", "expected_phone"), [("acknowledge", "+13125550142"), ("resolve", None)]
)
async def test_phone_of_a_removed_driver_is_listed_only_while_the_call_is_open(
    action, expected_phone, call_url, admin_client, driver
):
    await admin_client.post(f"{call_url}/{action}")

    await admin_client.delete(f"/drivers/{driver.id}")

    [call] = await list_calls(admin_client)
    assert call["driverPhone"] == expected_phone


async def test_driver_deletion_removes_their_calls(call_url, admin_client, driver, session):
    await delete_user(session, driver)

    assert await list_calls(admin_client) == []


async def test_driver_deletion_cancels_pushes_about_their_call(
    call_url, driver, session, run_jobs, senders
):
    await delete_user(session, driver)

    await run_jobs()

    assert senders.push.attempts == []


async def test_administrator_deletion_keeps_the_calls_they_handled(
    call_url, admin, admin_client, driver_client, session
):
    await admin_client.post(f"{call_url}/acknowledge")

    await delete_user(session, admin)

    [call] = await list_calls(driver_client)
    assert (call["state"], call["acknowledgedByName"]) == ("received", None)


async def test_reachability_reports_each_missing_precondition(app, admin_client):
    app.state.senders = Senders()

    response = await admin_client.get("/sos-calls/reachability")

    assert response.json() == {
        "isPushAvailable": False,
        "hasPushToken": False,
        "isVoiceAvailable": False,
    }


async def test_reachability_reports_each_met_precondition(factory, admin, admin_client):
    await factory.insert_rows(
        AuthToken(user_id=admin.id, push_token="device-token", push_platform=PushPlatform.IOS)
    )

    response = await admin_client.get("/sos-calls/reachability")

    assert response.json() == {
        "isPushAvailable": True,
        "hasPushToken": True,
        "isVoiceAvailable": True,
    }
