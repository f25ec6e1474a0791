import asyncio
from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

from sweepline.delivery.dispatcher import MAX_CONCURRENCY_PER_QUEUE, dispatch_deliveries
from sweepline.delivery.queue import LEASE_DURATION
from sweepline.delivery.senders import Senders
from sweepline.models.delivery import DeliveryChannel
from sweepline.models.user import Role
from tests.support.notices import send_notice
from tests.support.senders import BlockingSender, count_deliveries, run_dispatcher
from tests.support.sos_calls import send_sos_call


async def test_two_workers_send_each_delivery_once(enqueue_push, job_context, senders):
    await enqueue_push(count=300)

    await asyncio.gather(dispatch_deliveries(job_context), dispatch_deliveries(job_context))

    keys = [push.idempotency_key for push in senders.push.attempts]
    assert len(keys) == len(set(keys)) == 300


async def test_full_queue_starts_no_further_attempts(enqueue_push, enqueue_message, job_context):
    senders = Senders(push=BlockingSender(), sms=BlockingSender())
    await enqueue_push(count=100)

    async with run_dispatcher(replace(job_context, senders=senders)):
        await senders.push.wait_for_calls(MAX_CONCURRENCY_PER_QUEUE)
        # The SMS attempt proves that the dispatcher has polled again.
        await enqueue_message(DeliveryChannel.SMS)
        await senders.sms.wait_for_calls(1)

    assert len(senders.push.calls) == MAX_CONCURRENCY_PER_QUEUE


async def test_sos_push_precedes_older_pushes(
    enqueue_push, job_context, senders, driver_client, admin
):
    await enqueue_push(count=100)
    await send_sos_call(driver_client)

    await dispatch_deliveries(job_context)

    assert senders.push.sent[0].data["type"] == "sos"


async def test_sos_push_starts_while_other_pushes_hang(
    enqueue_push, job_context, driver_client, admin
):
    sender = BlockingSender()
    await enqueue_push(count=100)

    async with run_dispatcher(replace(job_context, senders=Senders(push=sender))):
        await sender.wait_for_calls(MAX_CONCURRENCY_PER_QUEUE)
        await send_sos_call(driver_client)
        await sender.wait_for_calls(MAX_CONCURRENCY_PER_QUEUE + 1)

    (user_id, title, *_), _ = sender.calls[-1]
    assert (user_id, title) == (admin.id, "SOS from Luis Ortega")


async def test_reset_code_starts_while_a_bulk_notice_hangs(
    enqueue_message, job_context, admin_client, factory, company
):
    sender = BlockingSender()
    for index in range(MAX_CONCURRENCY_PER_QUEUE + 5):
        await factory.create_user(Role.DRIVER, company, phone=f"+1773555{index:04}")
    await send_notice(admin_client, channels=["sms"])

    async with run_dispatcher(replace(job_context, senders=Senders(sms=sender))):
        await sender.wait_for_calls(MAX_CONCURRENCY_PER_QUEUE)
        await enqueue_message(DeliveryChannel.SMS)
        await sender.wait_for_calls(MAX_CONCURRENCY_PER_QUEUE + 1)

    (_, text), _ = sender.calls[-1]
    assert text == "Your code is 481920"


async def test_leased_delivery_is_not_claimed_by_another_worker(
    enqueue_push, job_context, senders, clock
):
    sender = BlockingSender()
    await enqueue_push()

    async with run_dispatcher(replace(job_context, senders=Senders(push=sender))):
        await sender.wait_for_calls(1)
        clock.shift(LEASE_DURATION - timedelta(seconds=1))
        await dispatch_deliveries(job_context)

    assert senders.push.attempts == []


async def test_attempt_interrupted_by_a_restart_is_repeated_with_the_same_key(
    enqueue_push, job_context, senders, clock
):
    sender = BlockingSender()
    await enqueue_push()
    async with run_dispatcher(replace(job_context, senders=Senders(push=sender))):
        await sender.wait_for_calls(1)

    clock.shift(LEASE_DURATION)
    await dispatch_deliveries(job_context)

    [(_, options)] = sender.calls
    assert [push.idempotency_key for push in senders.push.sent] == [options["idempotency_key"]]


async def test_stopping_worker_finishes_its_attempts_and_claims_no_more(
    enqueue_push, job_context, session
):
    sender = AsyncMock()
    sender.send.side_effect = lambda *_arguments, **_options: job_context.is_stopping.set()
    await enqueue_push(count=100)

    await dispatch_deliveries(replace(job_context, senders=Senders(push=sender)))

    assert await count_deliveries(session) == 100 - MAX_CONCURRENCY_PER_QUEUE
