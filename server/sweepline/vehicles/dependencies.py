from typing import Annotated
from uuid import UUID

from fastapi import Depends

from sweepline.authentication import CurrentUser
from sweepline.database import SessionDependency
from sweepline.errors import ForbiddenError, NotFoundError
from sweepline.models import Vehicle
from sweepline.visibility import get_vehicle_access, is_company_admin


async def get_editable_vehicle(
    session: SessionDependency, user: CurrentUser, vehicle_id: UUID
) -> Vehicle:
    vehicle = (await get_vehicle_access(session, user, vehicle_id)).vehicle
    if not is_company_admin(user, vehicle.company_id):
        raise ForbiddenError(f"Only its company's administrators may edit vehicle_id={vehicle_id}")
    return vehicle


EditableVehicle = Annotated[Vehicle, Depends(get_editable_vehicle)]


async def lock_editable_vehicle(session: SessionDependency, vehicle: EditableVehicle) -> Vehicle:
    """Lock and reload `vehicle`. Ingest, sharing and other edits wait until the commit."""
    locked_vehicle = await session.get(
        Vehicle, vehicle.id, with_for_update={"key_share": True}, populate_existing=True
    )
    if locked_vehicle is None:
        raise NotFoundError(f"vehicle_id={vehicle.id} was deleted")
    return locked_vehicle


LockedVehicle = Annotated[Vehicle, Depends(lock_editable_vehicle)]
