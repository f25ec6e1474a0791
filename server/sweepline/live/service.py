"""The database reads behind the socket."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.authentication import authenticate_token
from sweepline.config import Settings
from sweepline.geocoding.geocoder import Geocoder
from sweepline.live.schemas import StatusUpdate
from sweepline.models import Vehicle
from sweepline.models.user import Role
from sweepline.vehicle_status import add_status_columns, build_status_fields
from sweepline.visibility import select_visible_vehicles

SELECT_STATUSES = add_status_columns(select(Vehicle.id)).where(
    Vehicle.id == any_(bindparam("vehicle_ids", type_=ARRAY(Uuid)))
)


@dataclass(frozen=True)
class Access:
    """What decides the events that a socket receives."""

    user_id: UUID
    role: Role
    company_id: UUID | None
    vehicle_ids: frozenset[UUID]


async def load_access(session: AsyncSession, settings: Settings, token: str) -> Access:
    """Raise `AuthenticationError` if `token` is invalid, revoked or expired."""
    user = (await authenticate_token(session, settings, token)).user
    vehicle_ids = await session.scalars(select_visible_vehicles(user, recent_only=True))
    return Access(user.id, user.role, user.company_id, frozenset(vehicle_ids))


async def load_status_updates(
    session: AsyncSession, geocoder: Geocoder, vehicle_ids: Collection[UUID]
) -> dict[UUID, StatusUpdate]:
    if not vehicle_ids:
        return {}
    rows = (await session.execute(SELECT_STATUSES, {"vehicle_ids": list(vehicle_ids)})).all()
    return {
        row.id: StatusUpdate(id=row.id, **fields)
        for row, fields in zip(rows, build_status_fields(rows, geocoder), strict=True)
    }
