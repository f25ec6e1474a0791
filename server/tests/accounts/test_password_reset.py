import re
from dataclasses import replace
from datetime import timedelta

import pytest

from tests.support.factories import PASSWORD

NEW_PASSWORD = "a new password"


async def request_reset(client, identifier):
    return await client.post("/auth/password-reset", json={"identifier": identifier})


@pytest.fixture
async def code(anonymous_client, driver, senders, run_jobs):
    await request_reset(anonymous_client, driver.email)
    await run_jobs()
    return re.search(r"\d{6}", senders.mail.sent[0].text)[0]


@pytest.fixture
def confirm_reset(anonymous_client, driver):
    async def post_confirmation(code):
        body = {"identifier": driver.email, "code": code, "newPassword": NEW_PASSWORD}
        return await anonymous_client.post("/auth/password-reset/confirm", json=body)

    return post_confirmation


async def test_code_sets_the_new_password(confirm_reset, code, anonymous_client, driver):
    await confirm_reset(code)

    response = await anonymous_client.post(
        "/auth/login", json={"identifier": driver.email, "password": NEW_PASSWORD}
    )

    assert response.status_code == 200


async def test_code_for_a_phone_number_goes_by_sms(anonymous_client, driver, senders, run_jobs):
    await request_reset(anonymous_client, driver.phone)
    await run_jobs()

    assert [message.to for message in senders.sms.sent] == [driver.phone]


async def test_code_may_contain_spaces(confirm_reset, code):
    assert (await confirm_reset(f"{code[:3]} {code[3:]} ")).status_code == 200


async def test_reset_revokes_existing_tokens(confirm_reset, code, driver_client):
    await confirm_reset(code)

    assert (await driver_client.get("/me")).status_code == 401


async def test_code_works_once(confirm_reset, code):
    await confirm_reset(code)

    assert (await confirm_reset(code)).json()["code"] == "code_invalid"


async def test_code_expires_after_10_minutes(confirm_reset, code, clock):
    clock.shift(timedelta(minutes=10))

    assert (await confirm_reset(code)).json()["code"] == "code_invalid"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_5_attempts(confirm_reset, code, failure_count, expected_status):
    for _ in range(failure_count):
        await confirm_reset("incorrect")

    assert (await confirm_reset(code)).status_code == expected_status


async def test_identifier_change_invalidates_the_code(confirm_reset, code, driver_client):
    await driver_client.patch("/me", json={"phone": "+13125550100", "password": PASSWORD})

    assert (await confirm_reset(code)).json()["code"] == "code_invalid"


async def test_request_does_not_reveal_whether_an_account_exists(anonymous_client, driver):
    existing = await request_reset(anonymous_client, driver.email)
    unknown = await request_reset(anonymous_client, "nobody@example.com")

    assert existing.status_code == unknown.status_code == 204


async def test_sixth_request_in_an_hour_is_rate_limited(anonymous_client, driver):
    responses = [await request_reset(anonymous_client, driver.email) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_unconfigured_channel_is_reported(app, senders, anonymous_client, driver):
    app.state.senders = replace(senders, sms=None)

    response = await request_reset(anonymous_client, driver.phone)

    assert response.json()["code"] == "channel_unavailable"
