"""The notices that a user can see, their read state and their delivery counts."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.errors import NotFoundError
from sweepline.models import Company, Delivery, Notice, User
from sweepline.models.notice import NoticeChannel, NoticeChannelCount, NoticeRead
from sweepline.models.user import Role
from sweepline.notices.schemas import DeliveryCount, NoticeAudience, NoticeCounts, NoticeSchema
from sweepline.pagination import AnyRow, AnySelect, PageRequest, fetch_page
from sweepline.schemas import Page
from sweepline.visibility import is_company_admin

UNUSED_CHANNEL_COUNT = DeliveryCount(delivered=0, failed=0, pending=0)

ChannelCounts = dict[NoticeChannel, DeliveryCount]


def build_received_filter(user: User) -> ColumnElement[bool]:
    has_app_channel = exists().where(
        NoticeChannelCount.notice_id == Notice.id, NoticeChannelCount.channel == NoticeChannel.APP
    )
    return has_app_channel & or_(Notice.company_id.is_(None), Notice.company_id == user.company_id)


def build_visible_filter(user: User) -> ColumnElement[bool]:
    if user.role == Role.ADMIN:
        return or_(build_received_filter(user), Notice.sender_company_id == user.company_id)
    return build_received_filter(user)


def build_unread_filter(user: User) -> ColumnElement[bool]:
    """A new user can read earlier notices, but does not start with all of them unread."""
    return and_(
        build_received_filter(user),
        Notice.sent_at >= user.created_at,
        Notice.sender_id.is_distinct_from(user.id),
        ~exists().where(NoticeRead.notice_id == Notice.id, NoticeRead.user_id == user.id),
    )


def select_notices(user: User) -> AnySelect:
    return (
        select(
            Notice,
            Company.name.label("company_name"),
            User.name.label("sender_name"),
            build_unread_filter(user).label("is_unread"),
        )
        .outerjoin(Company, Company.id == Notice.company_id)
        .outerjoin(User, User.id == Notice.sender_id)
        .where(build_visible_filter(user))
    )


async def list_notices(session: AsyncSession, user: User, page: PageRequest) -> Page[NoticeSchema]:
    rows, next_cursor = await fetch_page(
        session, select_notices(user), page, [Notice.sent_at, Notice.id], descending=True
    )
    counts = await fetch_counts(session, [row.Notice.id for row in rows])
    items = [build_notice(user, row, counts[row.Notice.id]) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_notice(session: AsyncSession, user: User, notice_id: UUID) -> NoticeSchema:
    row = await get_notice_row(session, user, notice_id)
    counts = await fetch_counts(session, [notice_id])
    return build_notice(user, row, counts[notice_id])


async def count_unread_notices(session: AsyncSession, user: User) -> int:
    statement = select(func.count(Notice.id)).where(build_unread_filter(user))
    return (await session.execute(statement)).scalar_one()


async def mark_notice_read(session: AsyncSession, user: User, notice_id: UUID) -> None:
    row = await get_notice_row(session, user, notice_id)
    if row.is_unread:
        await session.execute(
            insert(NoticeRead).values(user_id=user.id, notice_id=notice_id).on_conflict_do_nothing()
        )


async def get_notice_row(session: AsyncSession, user: User, notice_id: UUID) -> AnyRow:
    row = (await session.execute(select_notices(user).where(Notice.id == notice_id))).one_or_none()
    if row is None:
        raise NotFoundError(f"notice_id={notice_id} was not found")
    return row


async def fetch_counts(
    session: AsyncSession, notice_ids: Sequence[UUID]
) -> dict[UUID, ChannelCounts]:
    """One statement reads both tables, so that the three counts always sum to the recipients."""
    pending_count = (
        select(func.count())
        .where(
            Delivery.notice_id == NoticeChannelCount.notice_id,
            Delivery.channel == NoticeChannelCount.channel,
        )
        .correlate(NoticeChannelCount)
        .scalar_subquery()
    )
    rows = await session.execute(
        select(NoticeChannelCount, pending_count).where(
            NoticeChannelCount.notice_id.in_(notice_ids)
        )
    )
    counts: dict[UUID, ChannelCounts] = defaultdict(dict)
    for stored, pending in rows:
        counts[stored.notice_id][stored.channel] = DeliveryCount(
            delivered=stored.delivered_count,
            failed=stored.recipient_count - stored.delivered_count - pending,
            pending=pending,
        )
    return counts


def build_notice(user: User, row: AnyRow, channel_counts: ChannelCounts) -> NoticeSchema:
    notice: Notice = row.Notice
    can_see_counts = is_company_admin(user, notice.sender_company_id)
    counts = {
        channel.value: channel_counts.get(channel, UNUSED_CHANNEL_COUNT)
        for channel in NoticeChannel
    }
    return NoticeSchema(
        id=notice.id,
        title=notice.title,
        body=notice.body,
        audience=NoticeAudience.COMPANY if notice.company_id else NoticeAudience.ALL,
        company_id=notice.company_id,
        company_name=row.company_name,
        sender_name=row.sender_name,
        channels=[channel for channel in NoticeChannel if channel in channel_counts],
        sent_at=notice.sent_at,
        is_read=not row.is_unread,
        counts=NoticeCounts.model_validate(counts) if can_see_counts else None,
    )
