from datetime import timedelta

import pytest
from sqlalchemy import text

from sweepline.models import Base
from tests.support.factories import PASSWORD


@pytest.fixture
async def users(send_request, sign_in, senders, run_jobs, clock, admin, driver, officer, member):
    """Users of each role who have used their features, with every delivery still pending."""
    for sender in (senders.push, senders.sms, senders.voice, senders.mail):
        sender.is_failing = True
    routes_by_user = {
        admin: [
            "POST /alarms/{alarm_id}/close",
            "POST /sos-calls/{call_id}/acknowledge",
            "POST /sos-calls/{call_id}/resolve",
        ],
        driver: ["POST /vehicles/{vehicle_id}/share-codes", "POST /notices/{notice_id}/read"],
        officer: ["GET /vehicles/{vehicle_id}/track"],
        member: ["PUT /me/push-token"],
    }
    clock.shift(timedelta(seconds=61))
    await run_jobs()
    for user, routes in routes_by_user.items():
        client = await sign_in(user)
        await client.post("/auth/password-reset", json={"identifier": user.email})
        for route in routes:
            (await send_request(client, route)).raise_for_status()
    return {user.role: user for user in routes_by_user}


@pytest.fixture
def delete_account(sign_in):
    async def request_deletion(user, password=PASSWORD):
        client = await sign_in(user)
        return await client.request("DELETE", "/me", json={"password": password})

    return request_deletion


async def find_tables_containing(session, value):
    return [
        table
        for table in Base.metadata.tables
        if await session.scalar(
            text(f"SELECT count(*) FROM {table} WHERE strpos({table}::text, :value) > 0"),
            {"value": str(value)},
        )
    ]


@pytest.mark.parametrize("role", ["admin", "driver", "officer", "family"])
async def test_no_table_holds_the_id_phone_or_email_of_a_deleted_user(
    users, delete_account, session, role
):
    user = users[role]

    await delete_account(user)

    for value in filter(None, [user.id, user.phone, user.email]):
        assert await find_tables_containing(session, value) == []


async def test_deleted_user_cannot_sign_in(delete_account, family, anonymous_client):
    await delete_account(family)

    response = await anonymous_client.post(
        "/auth/login", json={"identifier": family.email, "password": PASSWORD}
    )

    assert response.status_code == 401


async def test_incorrect_password_keeps_the_account(delete_account, family, family_client):
    response = await delete_account(family, "incorrect")

    assert response.json()["code"] == "password_incorrect"
    assert (await family_client.get("/me")).status_code == 200


async def test_vehicle_stays_without_its_deleted_driver(
    delete_account, driver, vehicle, admin_client
):
    await delete_account(driver)

    assert (await admin_client.get(f"/vehicles/{vehicle.id}")).json()["driverId"] is None


async def test_deleting_a_driver_ends_the_vehicle_sharing(delete_account, driver, member, sign_in):
    member_client = await sign_in(member)

    await delete_account(driver)

    assert (await member_client.get("/vehicles")).json()["items"] == []


@pytest.mark.parametrize("route", ["GET /alarms/{alarm_id}", "GET /notices/{notice_id}"])
async def test_company_record_stays_without_its_deleted_admin(
    users, delete_account, send_request, driver_client, route
):
    await delete_account(users["admin"])

    assert (await send_request(driver_client, route)).status_code == 200
