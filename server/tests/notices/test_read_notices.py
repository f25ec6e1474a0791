from datetime import timedelta

from sweepline.models.user import Role
from tests.support.notices import send_notice


async def list_titles(client):
    return [notice["title"] for notice in (await client.get("/notices")).json()["items"]]


async def get_unread_count(client):
    return (await client.get("/notices/unread-count")).json()["count"]


async def test_notices_are_paginated_newest_first(admin_client, driver_client, clock):
    for title in ["First", "Second", "Third"]:
        await send_notice(admin_client, title=title)
        clock.shift(timedelta(minutes=1))

    first_page = (await driver_client.get("/notices", params={"limit": 2})).json()
    params = {"cursor": first_page["nextCursor"]}
    second_page = (await driver_client.get("/notices", params=params)).json()

    assert [notice["title"] for notice in first_page["items"]] == ["Third", "Second"]
    assert [notice["title"] for notice in second_page["items"]] == ["First"]


async def test_user_without_a_company_lists_only_notices_to_all(admin_client, family_client):
    await send_notice(admin_client, title="Company")
    await send_notice(admin_client, title="All", audience="all")

    assert await list_titles(family_client) == ["All"]


async def test_notice_of_another_company_is_not_found(admin_client, other_admin_client):
    notice = await send_notice(admin_client)

    response = await other_admin_client.get(f"/notices/{notice['id']}")

    assert response.status_code == 404


async def test_notice_without_the_app_channel_is_listed_for_administrators_only(
    admin_client, driver_client
):
    await send_notice(admin_client, title="SMS only", channels=["sms"])

    assert await list_titles(admin_client) == ["SMS only"]
    assert await list_titles(driver_client) == []


async def test_new_notice_is_unread(admin_client, driver_client):
    notice = await send_notice(admin_client)

    assert (await driver_client.get(f"/notices/{notice['id']}")).json()["isRead"] is False
    assert await get_unread_count(driver_client) == 1


async def test_notice_is_read_for_its_sender(admin_client):
    notice = await send_notice(admin_client)

    assert notice["isRead"] is True
    assert await get_unread_count(admin_client) == 0


async def test_marking_a_notice_read_affects_only_the_reader(
    admin_client, driver_client, family_client
):
    notice = await send_notice(admin_client, audience="all")

    await driver_client.post(f"/notices/{notice['id']}/read")

    assert await get_unread_count(driver_client) == 0
    assert await get_unread_count(family_client) == 1


async def test_marking_a_notice_read_is_idempotent(admin_client, driver_client):
    notice = await send_notice(admin_client)
    await driver_client.post(f"/notices/{notice['id']}/read")

    response = await driver_client.post(f"/notices/{notice['id']}/read")

    assert response.status_code == 204


async def test_new_user_sees_earlier_notices_as_read(
    admin_client, factory, company, sign_in, clock
):
    await send_notice(admin_client)
    clock.shift(timedelta(minutes=1))

    client = await sign_in(await factory.create_user(Role.DRIVER, company))

    assert [notice["isRead"] for notice in (await client.get("/notices")).json()["items"]] == [True]
