from dataclasses import replace
from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from sweepline.delivery import attempts
from sweepline.delivery.dispatcher import dispatch_deliveries
from sweepline.delivery.senders import Senders
from sweepline.models.delivery import DeliveryChannel
from tests.support.senders import BlockingSender, count_deliveries, exhaust_retries


class EchoingMessenger:
    async def send(self, to, text, *, idempotency_key):
        raise OSError(f"Cannot send text={text} to={to}")


async def test_failing_push_gets_one_attempt_and_three_retries(
    enqueue_push, job_context, senders, clock
):
    senders.push.is_failing = True
    await enqueue_push()

    await exhaust_retries(job_context, clock)

    assert len(senders.push.attempts) == 4


@pytest.mark.parametrize("channel", ["sms", "voice", "mail"])
async def test_failing_message_gets_three_attempts(
    channel, enqueue_message, job_context, senders, clock
):
    sender = getattr(senders, channel)
    sender.is_failing = True
    await enqueue_message(DeliveryChannel(channel))

    await exhaust_retries(job_context, clock)

    assert len(sender.attempts) == 3


async def test_retry_delays_are_5_20_and_60_seconds(enqueue_push, job_context, senders, clock):
    senders.push.is_failing = True
    await enqueue_push()

    attempt_times = []
    for elapsed_seconds in range(0, 100, 5):
        await dispatch_deliveries(job_context)
        if len(senders.push.attempts) > len(attempt_times):
            attempt_times.append(elapsed_seconds)
        clock.shift(timedelta(seconds=5))

    assert attempt_times == [0, 5, 25, 85]


async def test_successful_retry_is_the_last_attempt(enqueue_push, job_context, senders, clock):
    senders.push.is_failing = True
    await enqueue_push()
    await dispatch_deliveries(job_context)

    senders.push.is_failing = False
    await exhaust_retries(job_context, clock)

    assert (len(senders.push.attempts), len(senders.push.sent)) == (2, 1)


async def test_retries_reuse_the_idempotency_key(enqueue_push, job_context, senders, clock):
    senders.push.is_failing = True
    await enqueue_push()

    await exhaust_retries(job_context, clock)

    assert len({push.idempotency_key for push in senders.push.attempts}) == 1


async def test_hanging_sender_times_out_and_is_retried(
    enqueue_message, job_context, clock, monkeypatch
):
    monkeypatch.setattr(attempts, "SEND_TIMEOUT_SECONDS", 0.01)
    sender = BlockingSender()
    await enqueue_message(DeliveryChannel.SMS)

    await exhaust_retries(replace(job_context, senders=Senders(sms=sender)), clock)

    assert len(sender.calls) == 3


async def test_only_the_last_failure_is_logged(enqueue_push, job_context, senders, clock):
    senders.push.is_failing = True
    await enqueue_push()

    with capture_logs() as logs:
        await exhaust_retries(job_context, clock)

    assert [(log["event"], log["channel"], log["attempt_count"]) for log in logs] == [
        ("delivery_failed", "push", 4)
    ]


async def test_failure_log_contains_neither_text_nor_address(
    enqueue_message, job_context, clock, driver
):
    await enqueue_message(DeliveryChannel.SMS)

    with capture_logs() as logs:
        await exhaust_retries(replace(job_context, senders=Senders(sms=EchoingMessenger())), clock)

    [log] = logs
    assert "Your code" not in str(log)
    assert driver.phone not in str(log)


@pytest.mark.parametrize("is_failing", [False, True])
async def test_finished_delivery_leaves_no_row(
    is_failing, enqueue_message, job_context, senders, clock, session
):
    senders.sms.is_failing = is_failing
    await enqueue_message(DeliveryChannel.SMS)

    await exhaust_retries(job_context, clock)

    assert await count_deliveries(session) == 0


async def test_delivery_on_an_unconfigured_channel_is_not_retried(
    enqueue_push, job_context, session
):
    await enqueue_push()

    await dispatch_deliveries(replace(job_context, senders=Senders()))

    assert await count_deliveries(session) == 0
