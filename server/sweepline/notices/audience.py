"""Who receives a notice on each channel. A `company_id` of None represents all companies."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.authentication import Admin
from sweepline.delivery.senders import Senders
from sweepline.errors import InvalidInputError
from sweepline.models import Company, User
from sweepline.models.notice import NoticeChannel
from sweepline.models.user import Role
from sweepline.notices.schemas import AudienceSelection, ChannelReach, NoticeAudience, NoticeReach


async def resolve_company_id(
    session: AsyncSession, admin: Admin, selection: AudienceSelection
) -> UUID | None:
    if selection.audience == NoticeAudience.ALL:
        if selection.company_id is not None:
            raise InvalidInputError("companyId must be null when audience=all", field="companyId")
        return None
    company_id = selection.company_id or admin.company_id
    if await session.get(Company, company_id) is None:
        raise InvalidInputError(f"companyId={company_id} does not exist", field="companyId")
    return company_id


def is_channel_available(senders: Senders, channel: NoticeChannel) -> bool:
    messengers = {NoticeChannel.SMS: senders.sms, NoticeChannel.VOICE: senders.voice}
    return channel == NoticeChannel.APP or messengers[channel] is not None


def build_recipient_filter(company_id: UUID | None, channel: NoticeChannel) -> ColumnElement[bool]:
    is_in_audience = true() if company_id is None else User.company_id == company_id
    if channel == NoticeChannel.APP:
        return is_in_audience
    return and_(is_in_audience, User.role == Role.DRIVER, User.phone.is_not(None))


async def count_recipients(
    session: AsyncSession, company_id: UUID | None, channel: NoticeChannel
) -> int:
    statement = select(func.count(User.id)).where(build_recipient_filter(company_id, channel))
    return (await session.execute(statement)).scalar_one()


async def get_reach(
    session: AsyncSession, senders: Senders, company_id: UUID | None
) -> NoticeReach:
    return NoticeReach.model_validate(
        {
            channel.value: ChannelReach(
                is_available=is_channel_available(senders, channel),
                recipient_count=await count_recipients(session, company_id, channel),
            )
            for channel in NoticeChannel
        }
    )
