"""Which vehicles a user may see and change."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, false, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.errors import NotFoundError
from sweepline.models import ShareMember, TrackedVehicle, User, Vehicle
from sweepline.models.user import Role


@dataclass(frozen=True)
class VehicleAccess:
    vehicle: Vehicle
    # The start of the history that a share member may read; None if the role grants all of it.
    visible_since: datetime | None


def build_role_condition(user: User) -> ColumnElement[bool]:
    match user.role:
        case Role.ADMIN:
            return Vehicle.company_id == user.company_id
        case Role.DRIVER:
            return Vehicle.driver_id == user.id
        case Role.OFFICER:
            return true()
        case Role.FAMILY:
            return false()


def select_visible_vehicles(
    user: User, *, recent_only: bool = False
) -> Select[UUID, datetime | None]:
    """Select `vehicle_id` and `visible_since` from `vehicles`, for those that `user` may see.

    An officer may open any vehicle. `recent_only` narrows that to the recently tracked ones, for
    the Home map, the alarm list and the socket; it has no effect on other roles.
    """
    has_role_access = build_role_condition(user)
    is_share_member = ShareMember.user_id.is_not(None)
    statement = (
        select(
            Vehicle.id.label("vehicle_id"),
            case((has_role_access, None), else_=ShareMember.added_at).label("visible_since"),
        )
        .select_from(Vehicle)
        .outerjoin(
            ShareMember, and_(ShareMember.vehicle_id == Vehicle.id, ShareMember.user_id == user.id)
        )
        .where(or_(has_role_access, is_share_member))
        .correlate(None)
    )
    if recent_only and user.role == Role.OFFICER:
        tracked_ids = select(TrackedVehicle.vehicle_id).where(TrackedVehicle.user_id == user.id)
        return statement.where(or_(Vehicle.id.in_(tracked_ids), is_share_member))
    return statement


async def get_vehicle_access(
    session: AsyncSession, user: User, vehicle_id: UUID, *, for_update: bool = False
) -> VehicleAccess:
    """Load a vehicle that `user` may see, or raise `NotFoundError`. `for_update` locks its row."""
    statement = select_visible_vehicles(user).add_columns(Vehicle).where(Vehicle.id == vehicle_id)
    if for_update:
        statement = statement.with_for_update(of=Vehicle, key_share=True)
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"vehicle_id={vehicle_id} was not found")
    return VehicleAccess(row.Vehicle, row.visible_since)


def is_company_admin(user: User, company_id: UUID | None) -> bool:
    return user.role == Role.ADMIN and user.company_id == company_id


def can_share_vehicle(user: User, vehicle: Vehicle) -> bool:
    return is_company_admin(user, vehicle.company_id) or vehicle.driver_id == user.id
