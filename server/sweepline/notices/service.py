"""Creates a notice together with its deliveries."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Insert, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.authentication import Admin
from sweepline.delivery.schemas import NotificationData
from sweepline.delivery.senders import Senders
from sweepline.delivery.service import build_notification_event, build_push_data
from sweepline.errors import ErrorCode, InvalidInputError
from sweepline.events import Audience, Topic, publish_change, publish_events
from sweepline.models import Delivery, Notice, User
from sweepline.models.delivery import DeliveryChannel, DeliveryPriority
from sweepline.models.notice import NoticeChannel, NoticeChannelCount
from sweepline.notices.audience import (
    build_recipient_filter,
    count_recipients,
    is_channel_available,
    resolve_company_id,
)
from sweepline.notices.schemas import NoticeCreate

# Push services limit a payload to 4 KB, and a notification shows only a few lines.
MAX_PUSH_BODY_LENGTH = 140


async def create_notice(
    session: AsyncSession, senders: Senders, admin: Admin, request: NoticeCreate
) -> UUID:
    """Return the ID of the new notice, or of the existing one with the same `client_ref`."""
    for channel in request.channels:
        if not is_channel_available(senders, channel):
            raise InvalidInputError(
                f"channel={channel} is not configured",
                code=ErrorCode.CHANNEL_UNAVAILABLE,
                field="channels",
            )
    unique_key = {"sender_company_id": admin.company_id, "client_ref": request.client_ref}
    notice: Notice | None = await session.scalar(
        insert(Notice)
        .values(
            **unique_key,
            title=request.title,
            body=request.body,
            company_id=await resolve_company_id(session, admin, request),
            sender_id=admin.user.id,
        )
        .on_conflict_do_nothing()
        .returning(Notice)
    )
    if notice is None:
        return (await session.execute(select(Notice.id).filter_by(**unique_key))).scalar_one()
    for channel in set(request.channels):
        if channel == NoticeChannel.APP:
            session.add(await publish_in_app(session, notice))
        else:
            session.add(await enqueue_phone_deliveries(session, notice, channel))
    await publish_change(session, Topic.NOTICES, Audience.COMPANY_ADMINS, [admin.company_id])
    return notice.id


async def publish_in_app(session: AsyncSession, notice: Notice) -> NoticeChannelCount:
    await enqueue_notice_pushes(session, notice)
    if notice.company_id is None:
        await publish_change(session, Topic.NOTICES, Audience.EVERYONE)
    else:
        await publish_change(session, Topic.NOTICES, Audience.COMPANY_USERS, [notice.company_id])
    recipient_count = await count_recipients(session, notice.company_id, NoticeChannel.APP)
    return NoticeChannelCount(
        notice_id=notice.id,
        channel=NoticeChannel.APP,
        recipient_count=recipient_count,
        delivered_count=recipient_count,
    )


async def enqueue_notice_pushes(session: AsyncSession, notice: Notice) -> None:
    body = truncate_text(notice.body, MAX_PUSH_BODY_LENGTH)
    data = NotificationData(type="notice", id=notice.id)
    recipient_filter = (
        build_recipient_filter(notice.company_id, NoticeChannel.APP)
        & User.push_enabled
        & (User.id != notice.sender_id)
    )
    statement = build_delivery_insert(
        notice,
        DeliveryChannel.PUSH,
        recipient_filter,
        title=literal(notice.title),
        body=literal(body),
        data=literal(build_push_data(notice.id, data), Delivery.data.type),
    )
    user_ids = (await session.scalars(statement.returning(Delivery.user_id))).all()
    event = build_notification_event(notice.id, user_ids, notice.title, body, data)
    await publish_events(session, [event])


async def enqueue_phone_deliveries(
    session: AsyncSession, notice: Notice, channel: NoticeChannel
) -> NoticeChannelCount:
    statement = build_delivery_insert(
        notice,
        DeliveryChannel(channel),
        build_recipient_filter(notice.company_id, channel),
        address=User.phone.expression,
    )
    inserted_rows = statement.returning(Delivery.id).cte()
    result = await session.execute(select(func.count()).select_from(inserted_rows))
    return NoticeChannelCount(
        notice_id=notice.id, channel=channel, recipient_count=result.scalar_one(), delivered_count=0
    )


def build_delivery_insert(
    notice: Notice,
    channel: DeliveryChannel,
    recipient_filter: ColumnElement[bool],
    **content: ColumnElement[Any],
) -> Insert:
    """Build the statement that inserts one delivery for each user in `recipient_filter`."""
    columns: dict[str, ColumnElement[Any]] = {
        "user_id": User.id.expression,
        "notice_id": literal(notice.id),
        "channel": literal(channel.value),
        "priority": literal(DeliveryPriority.BULK.value),
        "next_attempt_at": literal(notice.sent_at),
        **content,
    }
    # The lock skips a user whose deletion commits while the statement runs.
    recipients = (
        select(*columns.values()).where(recipient_filter).with_for_update(read=True, key_share=True)
    )
    return insert(Delivery).from_select(list(columns), recipients)


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1].rstrip()}…"
