"""The statements that claim deliveries and record their results."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.clock import get_current_time
from sweepline.delivery.senders import PushDevice
from sweepline.models import AuthToken, Delivery
from sweepline.models.delivery import DeliveryChannel, DeliveryPriority
from sweepline.models.notice import NoticeChannel, NoticeChannelCount

# A claimed delivery is due again after this time, in case its worker stopped during the attempt.
LEASE_DURATION = timedelta(seconds=30)

CLAIM_STATEMENT = text("""
    UPDATE deliveries SET next_attempt_at = :lease_expires_at
    WHERE id = ANY (ARRAY(
        SELECT due.id
        FROM unnest(
            CAST(:channels AS text[]), CAST(:priorities AS text[]), CAST(:limits AS integer[])
        ) AS queue (channel, priority, row_limit)
        CROSS JOIN LATERAL (
            SELECT id FROM deliveries
            WHERE channel = queue.channel AND priority = queue.priority AND next_attempt_at <= :now
            ORDER BY next_attempt_at
            LIMIT queue.row_limit
            FOR UPDATE SKIP LOCKED
        ) AS due
    ))
    RETURNING
        id, idempotency_key, user_id, channel, priority, address, title, data, failure_count,
        coalesce(
            body, (SELECT title || chr(10) || body FROM notices WHERE notices.id = notice_id)
        ) AS body
""")


class QueueKey(NamedTuple):
    channel: DeliveryChannel
    priority: DeliveryPriority


@dataclass(frozen=True)
class ClaimedDelivery:
    id: int
    idempotency_key: UUID
    queue: QueueKey
    user_id: UUID
    address: str
    devices: Sequence[PushDevice]
    title: str
    body: str
    data: Mapping[str, str]
    failure_count: int


async def claim_deliveries(
    session: AsyncSession, limits: Mapping[QueueKey, int]
) -> list[ClaimedDelivery]:
    """Lease up to `limits[queue]` due deliveries of each queue, oldest first."""
    now = get_current_time()
    result = await session.execute(
        CLAIM_STATEMENT,
        {
            "channels": [queue.channel for queue in limits],
            "priorities": [queue.priority for queue in limits],
            "limits": list(limits.values()),
            "now": now,
            "lease_expires_at": now + LEASE_DURATION,
        },
    )
    rows = sorted(result, key=lambda row: list(DeliveryPriority).index(row.priority))
    devices = await fetch_push_devices(
        session, [row.user_id for row in rows if row.channel == DeliveryChannel.PUSH]
    )
    return [
        ClaimedDelivery(
            id=row.id,
            idempotency_key=row.idempotency_key,
            queue=QueueKey(DeliveryChannel(row.channel), DeliveryPriority(row.priority)),
            user_id=row.user_id,
            address=row.address,
            devices=devices.get(row.user_id, []),
            title=row.title,
            body=row.body,
            data=row.data,
            failure_count=row.failure_count,
        )
        for row in rows
    ]


async def fetch_push_devices(
    session: AsyncSession, user_ids: Sequence[UUID]
) -> dict[UUID, list[PushDevice]]:
    if not user_ids:
        return {}
    rows = await session.execute(
        select(AuthToken.user_id, AuthToken.push_platform, AuthToken.push_token).where(
            AuthToken.user_id.in_(user_ids), AuthToken.push_token.is_not(None)
        )
    )
    devices = defaultdict(list)
    for row in rows:
        devices[row.user_id].append(PushDevice(row.push_platform, row.push_token))
    return devices


async def schedule_retry(
    session: AsyncSession, delivery: ClaimedDelivery, delay: timedelta
) -> None:
    await session.execute(
        update(Delivery)
        .where(Delivery.id == delivery.id)
        .values(
            failure_count=delivery.failure_count + 1, next_attempt_at=get_current_time() + delay
        )
    )


async def finish_deliveries(
    session: AsyncSession, delivered_ids: set[int], failed_ids: set[int]
) -> set[UUID]:
    """Delete the deliveries and return the IDs of the notices whose counts changed.

    Only a row that this call deletes is counted, so a delivery sent twice counts once.
    """
    rows = await session.execute(
        delete(Delivery)
        .where(Delivery.id.in_(delivered_ids | failed_ids))
        .returning(Delivery.id, Delivery.notice_id, Delivery.channel)
    )
    # A notice is in the app from the moment that it is sent, whatever happens to its push.
    counted_rows = [row for row in rows if row.notice_id and row.channel != DeliveryChannel.PUSH]
    increments = Counter(
        (row.notice_id, NoticeChannel(row.channel))
        for row in counted_rows
        if row.id in delivered_ids
    )
    # Sorted, so that two workers lock the rows in the same order.
    for (notice_id, channel), increment in sorted(increments.items()):
        await session.execute(
            update(NoticeChannelCount)
            .filter_by(notice_id=notice_id, channel=channel)
            .values(delivered_count=NoticeChannelCount.delivered_count + increment)
        )
    return {row.notice_id for row in counted_rows}
