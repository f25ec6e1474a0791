import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import select

from sweepline.delivery.dispatcher import MAX_CONCURRENCY_PER_QUEUE, dispatch_deliveries
from sweepline.delivery.queue import LEASE_DURATION, finish_deliveries
from sweepline.delivery.senders import Senders
from sweepline.models import Delivery
from sweepline.models.user import Role
from tests.support.database import delete_user
from tests.support.notices import send_notice
from tests.support.senders import BlockingSender, exhaust_retries, run_dispatcher

DRIVER_COUNT = 80


@pytest.fixture
async def drivers(factory, company):
    return [
        await factory.create_user(Role.DRIVER, company, phone=f"+1773555{index:04}")
        for index in range(DRIVER_COUNT)
    ]


def build_count(delivered=0, failed=0, pending=0):
    return {"delivered": delivered, "failed": failed, "pending": pending}


async def get_counts(client, notice):
    return (await client.get(f"/notices/{notice['id']}")).json()["counts"]


async def test_new_notice_is_delivered_in_the_app_and_pending_by_sms(admin_client, driver):
    notice = await send_notice(admin_client, channels=["app", "sms"])

    assert notice["counts"] == {
        "app": build_count(delivered=2),
        "sms": build_count(pending=1),
        "voice": build_count(),
    }


async def test_channels_are_counted_separately(admin_client, driver, job_context, senders, clock):
    senders.voice.is_failing = True
    notice = await send_notice(admin_client, channels=["app", "sms", "voice"])

    await exhaust_retries(job_context, clock)

    assert await get_counts(admin_client, notice) == {
        "app": build_count(delivered=2),
        "sms": build_count(delivered=1),
        "voice": build_count(failed=1),
    }


async def test_delivery_stays_pending_between_attempts(admin_client, driver, run_jobs, senders):
    senders.sms.is_failing = True
    notice = await send_notice(admin_client, channels=["sms"])

    await run_jobs()

    assert (await get_counts(admin_client, notice))["sms"] == build_count(pending=1)


async def test_channel_unconfigured_after_sending_counts_as_failed(
    admin_client, driver, job_context
):
    notice = await send_notice(admin_client, channels=["sms"])

    await dispatch_deliveries(replace(job_context, senders=Senders()))

    assert (await get_counts(admin_client, notice))["sms"] == build_count(failed=1)


async def test_counts_are_exact_with_two_workers(admin_client, drivers, job_context):
    notice = await send_notice(admin_client, channels=["sms", "voice"])

    await asyncio.gather(dispatch_deliveries(job_context), dispatch_deliveries(job_context))

    counts = await get_counts(admin_client, notice)
    assert counts["sms"] == counts["voice"] == build_count(delivered=DRIVER_COUNT)


async def test_counts_are_exact_after_a_restart_during_delivery(
    admin_client, drivers, job_context, clock
):
    sender = BlockingSender(success_count=20)
    notice = await send_notice(admin_client, channels=["sms"])
    async with run_dispatcher(replace(job_context, senders=Senders(sms=sender))):
        await sender.wait_for_calls(20 + MAX_CONCURRENCY_PER_QUEUE)

    clock.shift(LEASE_DURATION)
    await dispatch_deliveries(job_context)

    assert (await get_counts(admin_client, notice))["sms"] == build_count(delivered=DRIVER_COUNT)


async def test_delivery_finished_twice_counts_once(admin_client, driver, session):
    notice = await send_notice(admin_client, channels=["sms"])
    delivery_ids = set(await session.scalars(select(Delivery.id)))

    for _ in range(2):
        await finish_deliveries(session, delivered_ids=delivery_ids, failed_ids=set())
        await session.commit()

    assert (await get_counts(admin_client, notice))["sms"] == build_count(delivered=1)


async def test_recipient_deletion_keeps_delivered_counts(admin_client, driver, run_jobs, session):
    notice = await send_notice(admin_client, channels=["app", "sms"])
    await run_jobs()

    await delete_user(session, driver)

    counts = await get_counts(admin_client, notice)
    assert (counts["app"], counts["sms"]) == (build_count(delivered=2), build_count(delivered=1))


async def test_recipient_deletion_fails_their_pending_delivery(admin_client, driver, session):
    notice = await send_notice(admin_client, channels=["sms"])

    await delete_user(session, driver)

    assert (await get_counts(admin_client, notice))["sms"] == build_count(failed=1)


async def test_sender_deletion_clears_only_the_sender_name(
    admin_client, admin, driver_client, session
):
    notice = await send_notice(admin_client)

    await delete_user(session, admin)

    stored_notice = (await driver_client.get(f"/notices/{notice['id']}")).json()
    assert (stored_notice["title"], stored_notice["senderName"]) == (notice["title"], None)


async def test_driver_gets_no_counts(admin_client, driver_client):
    notice = await send_notice(admin_client)

    assert await get_counts(driver_client, notice) is None


async def test_administrator_of_another_company_gets_no_counts(admin_client, other_admin_client):
    notice = await send_notice(admin_client, audience="all")

    assert await get_counts(other_admin_client, notice) is None


async def test_administrators_socket_is_notified_of_new_counts(
    admin, admin_client, driver, job_context, connect_user
):
    socket = await connect_user(admin)
    await send_notice(admin_client, channels=["sms"])
    await socket.receive_message("changed")

    await dispatch_deliveries(job_context)

    assert (await socket.receive_message("changed"))["topic"] == "notices"
