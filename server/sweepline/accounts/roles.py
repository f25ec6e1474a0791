"""Role changes, which only the operator makes."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.accounts.service import publish_staff_change
from sweepline.drivers.service import unassign_vehicle
from sweepline.events import Audience, publish_access_change
from sweepline.models import Company, ShareCode, TrackedVehicle, User
from sweepline.models.user import Role

COMPANY_ROLES = {Role.ADMIN, Role.DRIVER}


async def get_or_create_company(session: AsyncSession, name: str) -> Company:
    """Match `name` ignoring case and repeated spaces, so that a retyped name splits no fleet."""
    name = " ".join(name.split())
    company = await session.scalar(
        select(Company).where(func.lower(Company.name) == func.lower(name))
    )
    if company is None:
        company = Company(name=name)
        session.add(company)
        await session.flush()
    return company


async def change_role(
    session: AsyncSession, user: User, role: Role, company_id: UUID | None
) -> None:
    """Set the role and company, and remove everything that the previous ones granted."""
    if (user.role, user.company_id) == (role, company_id):
        return
    await unassign_vehicle(session, user.id)
    await session.execute(delete(ShareCode).filter_by(created_by=user.id))
    await session.execute(delete(TrackedVehicle).filter_by(user_id=user.id))
    await publish_staff_change(session, user.company_id)
    await publish_staff_change(session, company_id)
    await publish_access_change(session, Audience.USERS, [user.id])
    user.role = role
    user.company_id = company_id
