"""One attempt to send a delivery, and the retry policy."""

import asyncio
from collections.abc import Awaitable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.delivery.queue import ClaimedDelivery, finish_deliveries, schedule_retry
from sweepline.delivery.senders import SEND_TIMEOUT_SECONDS, SendError, Senders
from sweepline.models.delivery import DeliveryChannel

MAX_ATTEMPT_COUNTS = {
    DeliveryChannel.PUSH: 4,
    DeliveryChannel.SMS: 3,
    DeliveryChannel.VOICE: 3,
    DeliveryChannel.MAIL: 3,
}
RETRY_DELAYS = [timedelta(seconds=5), timedelta(seconds=20), timedelta(seconds=60)]

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class AttemptResult:
    delivery: ClaimedDelivery
    is_delivered: bool
    retry_delay: timedelta | None = None


def call_sender(senders: Senders, delivery: ClaimedDelivery) -> Awaitable[None] | None:
    """Return the sender's coroutine, or None if the delivery's channel is not configured."""
    key = delivery.idempotency_key
    match delivery.queue.channel:
        case DeliveryChannel.PUSH if senders.push:
            return senders.push.send(
                delivery.user_id,
                delivery.title,
                delivery.body,
                delivery.data,
                devices=delivery.devices,
                idempotency_key=key,
            )
        case DeliveryChannel.SMS if senders.sms:
            return senders.sms.send(delivery.address, delivery.body, idempotency_key=key)
        case DeliveryChannel.VOICE if senders.voice:
            return senders.voice.send(delivery.address, delivery.body, idempotency_key=key)
        case DeliveryChannel.MAIL if senders.mail:
            return senders.mail.send(delivery.address, delivery.title, delivery.body)
    return None


async def attempt_delivery(senders: Senders, delivery: ClaimedDelivery) -> AttemptResult:
    sender_call = call_sender(senders, delivery)
    if sender_call is None:
        return AttemptResult(delivery, is_delivered=False)
    try:
        await asyncio.wait_for(sender_call, SEND_TIMEOUT_SECONDS)
    except Exception as error:
        return handle_failure(delivery, error)
    return AttemptResult(delivery, is_delivered=True)


def handle_failure(delivery: ClaimedDelivery, error: Exception) -> AttemptResult:
    attempt_count = delivery.failure_count + 1
    if attempt_count < MAX_ATTEMPT_COUNTS[delivery.queue.channel]:
        retry_delay = RETRY_DELAYS[delivery.failure_count]
        return AttemptResult(delivery, is_delivered=False, retry_delay=retry_delay)
    logger.error(
        "delivery_failed",
        idempotency_key=str(delivery.idempotency_key),
        user_id=str(delivery.user_id),
        channel=delivery.queue.channel,
        priority=delivery.queue.priority,
        attempt_count=attempt_count,
        # The message of a library's exception can quote the recipient or the text.
        error=str(error) if isinstance(error, SendError) else type(error).__name__,
    )
    return AttemptResult(delivery, is_delivered=False)


async def record_results(session: AsyncSession, results: Sequence[AttemptResult]) -> set[UUID]:
    """Return the IDs of the notices whose counts changed."""
    delivered_ids: set[int] = set()
    failed_ids: set[int] = set()
    for result in results:
        if result.is_delivered:
            delivered_ids.add(result.delivery.id)
        elif result.retry_delay is None:
            failed_ids.add(result.delivery.id)
        else:
            await schedule_retry(session, result.delivery, result.retry_delay)
    return await finish_deliveries(session, delivered_ids, failed_ids)
