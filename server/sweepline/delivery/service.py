"""Enqueues deliveries in the transaction of their cause. The dispatcher sends them."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.delivery.schemas import NotificationData, NotificationType
from sweepline.events import Audience, NotificationEvent, publish_events
from sweepline.models import Delivery, User
from sweepline.models.delivery import DeliveryChannel, DeliveryPriority

ANDROID_CHANNEL_IDS: dict[NotificationType, str] = {
    "alarm": "alarms",
    "alarms": "alarms",
    "sos": "sos",
    "notice": "notices",
}


@dataclass(frozen=True)
class Push:
    user_id: UUID
    title: str
    body: str
    data: NotificationData


@dataclass(frozen=True)
class Message:
    """An SMS, a voice call or a mail. Only a mail has a `subject`."""

    user_id: UUID
    address: str
    body: str
    subject: str = ""


def build_notification_event(
    notification_id: UUID, user_ids: Sequence[UUID], title: str, body: str, data: NotificationData
) -> NotificationEvent:
    return NotificationEvent(
        audience=Audience.USERS,
        audience_ids=list(user_ids),
        id=notification_id,
        title=title,
        body=body,
        data=data.model_dump(mode="json", exclude_none=True),
    )


def build_push_data(notification_id: UUID, data: NotificationData) -> dict[str, str]:
    """`notificationId` lets the app recognise a push that it already received on the socket."""
    return {
        **data.model_dump(mode="json", exclude_none=True),
        "notificationId": str(notification_id),
        "channelId": ANDROID_CHANNEL_IDS[data.type],
    }


async def enqueue_pushes(
    session: AsyncSession, pushes: Sequence[Push], *, sos_call_id: UUID | None = None
) -> None:
    """Enqueue each push and publish it to the open sockets of its user."""
    pushes_by_id = {uuid4(): push for push in pushes}
    rows = [
        {
            "user_id": push.user_id,
            "title": push.title,
            "body": push.body,
            "data": build_push_data(notification_id, push.data),
        }
        for notification_id, push in pushes_by_id.items()
    ]
    events = [
        build_notification_event(notification_id, [push.user_id], push.title, push.body, push.data)
        for notification_id, push in pushes_by_id.items()
    ]
    await insert_deliveries(session, DeliveryChannel.PUSH, rows, sos_call_id)
    await publish_events(session, events)


async def enqueue_messages(
    session: AsyncSession,
    channel: DeliveryChannel,
    messages: Sequence[Message],
    *,
    sos_call_id: UUID | None = None,
) -> None:
    rows = [
        {
            "user_id": message.user_id,
            "address": message.address,
            "title": message.subject,
            "body": message.body,
        }
        for message in messages
    ]
    await insert_deliveries(session, channel, rows, sos_call_id)


async def insert_deliveries(
    session: AsyncSession,
    channel: DeliveryChannel,
    rows: Sequence[dict[str, Any]],
    sos_call_id: UUID | None,
) -> None:
    if not rows:
        return
    user_ids = await lock_existing_users(session, [row["user_id"] for row in rows])
    shared_values = {
        "channel": channel,
        "priority": DeliveryPriority.SOS if sos_call_id else DeliveryPriority.NORMAL,
        "sos_call_id": sos_call_id,
    }
    if user_ids:
        await session.execute(
            insert(Delivery), [row | shared_values for row in rows if row["user_id"] in user_ids]
        )


async def lock_existing_users(session: AsyncSession, user_ids: list[UUID]) -> set[UUID]:
    """Without the lock, a recipient's concurrent account deletion would fail the transaction."""
    statement = select(User.id).where(User.id == any_(literal(user_ids, ARRAY(Uuid))))
    return set(await session.scalars(statement.with_for_update(read=True, key_share=True)))
