import asyncio
from datetime import timedelta

import jwt
from sqlalchemy import select

from sweepline.accounts.jobs import delete_expired_credentials
from sweepline.authentication import authenticate_token
from sweepline.models import AuthToken
from tests.support.sos_calls import send_sos_call

PUSH_REGISTRATION = {"platform": "ios", "token": "device-token"}


async def list_push_token_owners(session):
    return list(
        await session.scalars(select(AuthToken.user_id).filter_by(push_token="device-token"))
    )


async def test_sign_out_revokes_the_token(family_client):
    await family_client.post("/auth/logout")

    assert (await family_client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(family_client, family, sign_in):
    other_client = await sign_in(family)

    await family_client.post("/auth/logout")

    assert (await other_client.get("/me")).status_code == 200


async def test_token_expires_after_90_days_without_use(family_client, clock):
    clock.shift(timedelta(days=90))

    assert (await family_client.get("/me")).status_code == 401


async def test_use_renews_a_token(family_client, clock):
    clock.shift(timedelta(days=89))
    await family_client.get("/me")

    clock.shift(timedelta(days=89))

    assert (await family_client.get("/me")).status_code == 200


async def test_token_signed_with_another_secret_is_refused(factory, family, create_client):
    claims = jwt.decode(await factory.create_token(family), options={"verify_signature": False})

    response = await create_client(jwt.encode(claims, "x" * 32)).get("/me")

    assert response.status_code == 401


async def test_cleanup_deletes_only_expired_tokens(
    factory, family, officer, clock, job_context, session
):
    await factory.create_token(family)
    clock.shift(timedelta(days=90))
    await factory.create_token(officer)

    await delete_expired_credentials(job_context)

    assert list(await session.scalars(select(AuthToken.user_id))) == [officer.id]


async def test_push_token_moves_to_the_sign_in_that_last_registered_it(
    family_client, driver_client, driver, session
):
    await family_client.put("/me/push-token", json=PUSH_REGISTRATION)

    await driver_client.put("/me/push-token", json=PUSH_REGISTRATION)

    assert await list_push_token_owners(session) == [driver.id]


async def test_unregistering_deletes_the_push_token(family_client, session):
    await family_client.put("/me/push-token", json=PUSH_REGISTRATION)

    await family_client.delete("/me/push-token")

    assert await list_push_token_owners(session) == []


async def test_sign_out_deletes_the_push_token(family_client, session):
    await family_client.put("/me/push-token", json=PUSH_REGISTRATION)

    await family_client.post("/auth/logout")

    assert await list_push_token_owners(session) == []


async def test_sos_does_not_wait_for_a_request_that_renews_its_token(
    session, settings, factory, create_client, driver, clock
):
    token = await factory.create_token(driver)
    clock.shift(timedelta(hours=1))
    await authenticate_token(session, settings, token)

    call = await asyncio.wait_for(send_sos_call(create_client(token)), timeout=5)

    assert call["state"] == "sent"
