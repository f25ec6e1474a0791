import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from sweepline.accounts.roles import change_role
from sweepline.codes import USER_GUESS_LIMIT
from sweepline.drivers.jobs import delete_expired_invitations
from sweepline.models import DriverInvitation, User
from sweepline.models.user import Role


async def create_code(admin_client):
    return (await admin_client.post("/driver-invitations")).raise_for_status().json()["code"]


async def redeem_code(client, code):
    return await client.post("/driver-invitations/redeem", json={"code": code})


@pytest.fixture
async def code(admin_client):
    return await create_code(admin_client)


async def test_redemption_makes_a_family_user_the_companys_driver(company, code, family_client):
    response = await redeem_code(family_client, code)

    user = (await family_client.get("/me")).json()
    assert response.json() == {"id": str(company.id), "name": "Lakeshore Sanitation"}
    assert (user["role"], user["companyId"]) == ("driver", str(company.id))


async def test_code_ignores_case_spaces_and_hyphens(code, family_client):
    response = await redeem_code(family_client, f" {code[:4]} - {code[4:]} ".lower())

    assert response.status_code == 200


async def test_concurrent_redemptions_admit_one_user(factory, sign_in, code):
    clients = [await sign_in(await factory.create_user(Role.FAMILY)) for _ in range(3)]

    responses = await asyncio.gather(*(redeem_code(client, code) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 404, 404]


async def test_removed_driver_cannot_rejoin_with_the_same_code(
    code, family, admin_client, family_client
):
    await redeem_code(family_client, code)
    await admin_client.delete(f"/drivers/{family.id}")

    response = await redeem_code(family_client, code)

    assert response.json()["code"] == "code_invalid"


async def test_new_code_keeps_earlier_codes_valid(code, admin_client, family_client):
    await create_code(admin_client)

    assert (await redeem_code(family_client, code)).status_code == 200


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=7, seconds=-1), 200), (timedelta(days=7), 404)]
)
async def test_code_expires_after_7_days(clock, code, family_client, age, expected_status):
    clock.shift(age)

    assert (await redeem_code(family_client, code)).status_code == expected_status


async def test_code_of_a_former_admin_is_invalid(session, admin, code, family_client):
    await change_role(session, await session.get_one(User, admin.id), Role.FAMILY, None)
    await session.commit()

    assert (await redeem_code(family_client, code)).json()["code"] == "code_invalid"


@pytest.mark.parametrize("role", [Role.ADMIN, Role.DRIVER, Role.OFFICER])
async def test_only_a_family_user_can_redeem(factory, sign_in, company, code, role):
    user = await factory.create_user(role, None if role == Role.OFFICER else company)

    response = await redeem_code(await sign_in(user), code)

    assert (response.status_code, response.json()["code"]) == (409, "invitation_not_applicable")


async def test_refused_redemption_does_not_consume_the_code(code, officer_client, family_client):
    await redeem_code(officer_client, code)

    assert (await redeem_code(family_client, code)).status_code == 200


async def test_valid_code_is_rate_limited_after_too_many_guesses(code, family_client):
    for _ in range(USER_GUESS_LIMIT.max_attempt_count):
        await redeem_code(family_client, "AAAA2222")

    assert (await redeem_code(family_client, code)).status_code == 429


async def test_cleanup_deletes_only_expired_invitations(session, clock, job_context, admin_client):
    await create_code(admin_client)
    clock.shift(timedelta(days=7))
    valid_code = await create_code(admin_client)

    await delete_expired_invitations(job_context)

    assert (await session.scalars(select(DriverInvitation.code))).all() == [valid_code]


async def test_redemption_notifies_the_companys_admins(connect_user, admin, code, family_client):
    live_socket = await connect_user(admin)

    await redeem_code(family_client, code)

    assert (await live_socket.receive_message("changed"))["topic"] == "drivers"
