from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.drivers.schemas import CompanySchema, DriverSchema
from sweepline.errors import NotFoundError
from sweepline.events import Audience, Topic, publish_access_change, publish_change
from sweepline.models import Company, ShareMember, User, Vehicle
from sweepline.models.user import Role
from sweepline.pagination import PageRequest, fetch_page
from sweepline.schemas import Page
from sweepline.sharing.service import end_vehicle_sharing
from sweepline.vehicles.changes import publish_vehicle_edit

SHARE_MEMBER_COUNT = (
    select(func.count()).where(ShareMember.vehicle_id == Vehicle.id).scalar_subquery()
)


async def list_drivers(
    session: AsyncSession, company_id: UUID, page: PageRequest
) -> Page[DriverSchema]:
    statement = (
        select(
            User.id,
            User.name,
            User.phone,
            User.email,
            Vehicle.id.label("vehicle_id"),
            Vehicle.plate.label("vehicle_plate"),
            SHARE_MEMBER_COUNT.label("share_member_count"),
        )
        .outerjoin(Vehicle, Vehicle.driver_id == User.id)
        .where(User.company_id == company_id, User.role == Role.DRIVER)
    )
    rows, next_cursor = await fetch_page(session, statement, page, [User.name, User.id])
    return Page(items=[DriverSchema.model_validate(row) for row in rows], next_cursor=next_cursor)


async def list_companies(session: AsyncSession, page: PageRequest) -> Page[CompanySchema]:
    statement = select(Company.id, Company.name)
    rows, next_cursor = await fetch_page(session, statement, page, [Company.name])
    return Page(items=[CompanySchema.model_validate(row) for row in rows], next_cursor=next_cursor)


async def lock_user(session: AsyncSession, user_id: UUID) -> User | None:
    """Lock and reload a user, so that their role and company stay as read until the commit."""
    return await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def unassign_vehicle(session: AsyncSession, user_id: UUID) -> None:
    """Remove `user_id` as the driver of their vehicle, if any, and end that vehicle's sharing."""
    # Waits for a concurrent assignment, which the update would otherwise miss.
    await lock_user(session, user_id)
    vehicle = await session.scalar(
        update(Vehicle).filter_by(driver_id=user_id).values(driver_id=None).returning(Vehicle)
    )
    if vehicle is not None:
        await end_vehicle_sharing(session, vehicle.id)
        await publish_access_change(session, Audience.USERS, [user_id])
        await publish_vehicle_edit(session, vehicle)


async def publish_membership_change(session: AsyncSession, user_id: UUID, company_id: UUID) -> None:
    await publish_access_change(session, Audience.USERS, [user_id])
    await publish_change(session, Topic.DRIVERS, Audience.COMPANY_ADMINS, [company_id])


async def remove_driver(session: AsyncSession, company_id: UUID, driver_id: UUID) -> None:
    """Change a driver of `company_id` back to a family user with no company."""
    driver = await lock_user(session, driver_id)
    if driver is None or driver.role != Role.DRIVER or driver.company_id != company_id:
        raise NotFoundError(f"driver_id={driver_id} was not found")
    await unassign_vehicle(session, driver.id)
    driver.role = Role.FAMILY
    driver.company_id = None
    await publish_membership_change(session, driver.id, company_id)
