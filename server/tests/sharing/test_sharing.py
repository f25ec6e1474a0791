import asyncio
import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from sweepline.models import ShareCode
from sweepline.models.user import Role
from sweepline.sharing.jobs import delete_expired_share_codes


@pytest.fixture
async def code(driver_client, vehicle):
    return (await driver_client.post(f"/vehicles/{vehicle.id}/share-codes")).json()["code"]


@pytest.fixture
async def member_url(family_client, family, vehicle, code):
    await redeem_code(family_client, code)
    return f"/vehicles/{vehicle.id}/members/{family.id}"


async def redeem_code(client, code):
    return await client.post("/share-codes/redeem", json={"code": code})


async def list_plates(client):
    return [vehicle["plate"] for vehicle in (await client.get("/vehicles")).json()["items"]]


async def list_member_names(client, vehicle):
    response = await client.get(f"/vehicles/{vehicle.id}/members")
    return [member["name"] for member in response.json()["items"]]


def test_code_has_8_unambiguous_characters(code):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", code)


async def test_current_code_can_be_read_again(admin_client, vehicle, code):
    response = await admin_client.get(f"/vehicles/{vehicle.id}/share-codes/current")

    assert response.json()["code"] == code


async def test_member_sees_the_vehicle(family_client, code):
    await redeem_code(family_client, code)

    assert await list_plates(family_client) == ["SW-4821"]


async def test_code_ignores_case_spaces_and_hyphens(family_client, code):
    response = await redeem_code(family_client, f" {code[:4]} - {code[4:]}".lower())

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(hours=24, seconds=-1), 200), (timedelta(hours=24), 404)]
)
async def test_code_is_valid_for_24_hours(family_client, code, clock, age, expected_status):
    clock.shift(age)

    assert (await redeem_code(family_client, code)).status_code == expected_status


async def test_new_code_invalidates_the_previous_one(driver_client, family_client, vehicle, code):
    await driver_client.post(f"/vehicles/{vehicle.id}/share-codes")

    assert (await redeem_code(family_client, code)).json()["code"] == "code_invalid"


async def test_guesses_are_rate_limited_after_10_failures(family_client, code):
    for _ in range(10):
        await redeem_code(family_client, "00000000")

    assert (await redeem_code(family_client, code)).status_code == 429


async def test_second_join_reports_the_existing_membership(family_client, code):
    await redeem_code(family_client, code)

    assert (await redeem_code(family_client, code)).json()["wasAlreadyMember"] is True


async def test_driver_who_scans_their_own_code_uses_no_slot(driver_client, vehicle, code):
    await redeem_code(driver_client, code)

    assert await list_member_names(driver_client, vehicle) == []


async def test_10_concurrent_joins_admit_5(factory, sign_in, driver_client, vehicle, code):
    clients = [await sign_in(await factory.create_user(Role.FAMILY)) for _ in range(10)]

    responses = await asyncio.gather(*(redeem_code(client, code) for client in clients))

    assert sorted(response.status_code for response in responses) == [200] * 5 + [409] * 5
    assert len(await list_member_names(driver_client, vehicle)) == 5


async def test_revoked_member_no_longer_sees_the_vehicle(driver_client, family_client, member_url):
    await driver_client.delete(member_url)

    assert await list_plates(family_client) == []


async def test_revoked_member_cannot_rejoin_with_the_same_code(
    driver_client, family_client, member_url, code
):
    await driver_client.delete(member_url)

    assert (await redeem_code(family_client, code)).json()["code"] == "code_invalid"


async def test_member_can_leave(driver_client, family_client, vehicle, member_url):
    await family_client.delete(member_url)

    assert await list_member_names(driver_client, vehicle) == []


async def test_leaving_keeps_the_code_valid(family_client, member_url, code):
    await family_client.delete(member_url)

    assert (await redeem_code(family_client, code)).status_code == 200


@pytest.mark.usefixtures("code")
async def test_cleanup_deletes_an_expired_code(clock, job_context, session):
    clock.shift(timedelta(hours=24))

    await delete_expired_share_codes(job_context)

    assert await session.scalar(select(ShareCode)) is None
