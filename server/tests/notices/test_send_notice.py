import asyncio
from uuid import uuid4

import pytest

from sweepline.delivery.senders import Senders
from sweepline.models.user import Role
from tests.support.notices import build_notice_request, send_notice


@pytest.fixture
async def other_driver(factory):
    company = await factory.create_company("Northside Haulage")
    return await factory.create_user(Role.DRIVER, company, phone="+17735550100")


async def test_audience_defaults_to_the_senders_company(admin_client):
    notice = await send_notice(admin_client)

    assert (notice["audience"], notice["companyName"]) == ("company", "Lakeshore Sanitation")


async def test_sms_reaches_only_the_audiences_drivers_with_a_phone(
    admin_client, driver, other_driver, factory, company, run_jobs, senders
):
    await factory.create_user(Role.DRIVER, company)
    await factory.create_user(Role.ADMIN, company, phone="+13125550100")

    await send_notice(admin_client, channels=["sms"])
    await run_jobs()

    assert [message.to for message in senders.sms.sent] == [driver.phone]


async def test_audience_all_reaches_the_drivers_of_every_company(
    admin_client, driver, other_driver, run_jobs, senders
):
    await send_notice(admin_client, audience="all", channels=["voice"])
    await run_jobs()

    assert sorted(call.to for call in senders.voice.sent) == [driver.phone, other_driver.phone]


async def test_audience_can_be_another_company(
    admin_client, driver, other_driver, run_jobs, senders
):
    await send_notice(admin_client, companyId=str(other_driver.company_id), channels=["sms"])
    await run_jobs()

    assert [message.to for message in senders.sms.sent] == [other_driver.phone]


async def test_sms_text_is_the_title_and_body(admin_client, driver, run_jobs, senders):
    await send_notice(admin_client, title="100% {dry}", body="Don't wash; -- 停", channels=["sms"])
    await run_jobs()

    assert senders.sms.sent[0].text == "100% {dry}\nDon't wash; -- 停"


async def test_push_skips_the_sender_and_users_who_disabled_it(
    admin_client, driver, factory, company, run_jobs, senders
):
    await factory.create_user(Role.DRIVER, company, push_enabled=False)

    notice = await send_notice(admin_client)
    await run_jobs()

    [push] = senders.push.sent
    assert (push.user_id, push.data["type"], push.data["id"]) == (driver.id, "notice", notice["id"])


async def test_notification_truncates_the_longest_body(admin_client, driver, connect_user):
    socket = await connect_user(driver)

    await send_notice(admin_client, title="🚛" * 60, body="🚛" * 1000)

    assert (await socket.receive_message("notification"))["body"] == "🚛" * 139 + "…"


@pytest.mark.parametrize("audience", ["company", "all"])
async def test_recipients_socket_is_notified_of_the_notice(
    audience, admin_client, driver, connect_user
):
    socket = await connect_user(driver)

    await send_notice(admin_client, audience=audience)

    assert (await socket.receive_message("changed"))["topic"] == "notices"


async def test_concurrent_sends_with_one_client_ref_deliver_one_notice(
    admin_client, driver, run_jobs, senders
):
    request = {"clientRef": str(uuid4()), "channels": ["sms"]}

    notices = await asyncio.gather(*(send_notice(admin_client, **request) for _ in range(5)))
    await run_jobs()

    assert len({notice["id"] for notice in notices}) == 1
    assert len(senders.sms.sent) == 1


async def test_repeated_channel_is_used_once(admin_client, driver, run_jobs, senders):
    await send_notice(admin_client, channels=["sms", "sms"])
    await run_jobs()

    assert len(senders.sms.sent) == 1


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"title": "   "}, "title"),
        ({"title": "a" * 61}, "title"),
        ({"body": "a" * 1001}, "body"),
        ({"channels": []}, "channels"),
        ({"companyId": "00000000-0000-4000-8000-000000000000"}, "companyId"),
    ],
)
async def test_invalid_field_is_named(overrides, expected_field, admin_client):
    response = await admin_client.post("/notices", json=build_notice_request(**overrides))

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["fieldErrors"]] == [expected_field]


async def test_audience_all_with_a_company_is_rejected(admin_client, company):
    request = build_notice_request(audience="all", companyId=str(company.id))

    response = await admin_client.post("/notices", json=request)

    assert response.status_code == 422


async def test_unconfigured_channel_is_refused(app, admin_client):
    app.state.senders = Senders()

    response = await admin_client.post("/notices", json=build_notice_request(channels=["sms"]))

    assert (response.status_code, response.json()["code"]) == (422, "channel_unavailable")


async def test_driver_cannot_send_a_notice(driver_client):
    response = await driver_client.post("/notices", json=build_notice_request())

    assert response.status_code == 403


async def test_reach_reports_availability_and_recipients(
    app, senders, admin_client, driver, other_driver
):
    app.state.senders = Senders(sms=senders.sms)

    response = await admin_client.get("/notices/reach")

    assert response.json() == {
        "app": {"isAvailable": True, "recipientCount": 2},
        "sms": {"isAvailable": True, "recipientCount": 1},
        "voice": {"isAvailable": False, "recipientCount": 1},
    }


async def test_reach_follows_the_selected_company(admin_client, driver, other_driver):
    params = {"audience": "company", "companyId": str(other_driver.company_id)}

    response = await admin_client.get("/notices/reach", params=params)

    assert response.json()["app"]["recipientCount"] == 1
