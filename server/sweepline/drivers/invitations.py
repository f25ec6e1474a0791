"""Single-use codes that make a family user a company's driver."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.authentication import Admin
from sweepline.clock import get_current_time
from sweepline.codes import generate_code
from sweepline.drivers.service import lock_user, publish_membership_change
from sweepline.errors import ConflictError, ErrorCode, NotFoundError
from sweepline.models import Company, DriverInvitation, User
from sweepline.models.user import Role

INVITATION_LIFETIME = timedelta(days=7)

IS_CREATOR_STILL_ADMIN = exists().where(
    User.id == DriverInvitation.created_by,
    User.role == Role.ADMIN,
    User.company_id == DriverInvitation.company_id,
)


def create_invitation(session: AsyncSession, admin: Admin) -> DriverInvitation:
    invitation = DriverInvitation(
        code=generate_code(),
        company_id=admin.company_id,
        created_by=admin.user.id,
        expires_at=get_current_time() + INVITATION_LIFETIME,
    )
    session.add(invitation)
    return invitation


async def consume_invitation(session: AsyncSession, code: str) -> UUID:
    """Delete the valid invitation with `code` and return its `company_id`."""
    company_id: UUID | None = await session.scalar(
        delete(DriverInvitation)
        .where(
            DriverInvitation.code == code,
            DriverInvitation.expires_at > get_current_time(),
            IS_CREATOR_STILL_ADMIN,
        )
        .returning(DriverInvitation.company_id)
    )
    if company_id is None:
        raise NotFoundError(
            "code is unknown, expired or already used", code=ErrorCode.CODE_INVALID, field="code"
        )
    return company_id


async def redeem_invitation(session: AsyncSession, user_id: UUID, code: str) -> Company:
    user = await lock_user(session, user_id)
    if user is None or user.role != Role.FAMILY:
        raise ConflictError(
            f"Only a user with role={Role.FAMILY} can redeem an invitation",
            code=ErrorCode.INVITATION_NOT_APPLICABLE,
        )
    company_id = await consume_invitation(session, code)
    user.role = Role.DRIVER
    user.company_id = company_id
    await publish_membership_change(session, user.id, company_id)
    return await session.get_one(Company, company_id)
