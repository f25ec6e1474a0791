"""Creating and updating vehicles."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.clock import get_current_time
from sweepline.conflicts import report_field_conflicts
from sweepline.errors import ErrorCode, InvalidInputError
from sweepline.models import Geofence, User, Vehicle
from sweepline.models.user import Role
from sweepline.plates import build_plate_key
from sweepline.vehicles.schemas import VehicleCreate, VehicleUpdate
from sweepline.vehicles.terminals import replace_terminal, update_terminal_details

TERMINAL_FIELDS = {"terminal_id", "sim_number", "installed_at"}

FIELD_AND_CODE_BY_CONSTRAINT = {
    "uq_vehicles_plate_key": ("plate", ErrorCode.PLATE_TAKEN),
    "uq_vehicles_terminal_id": ("terminalId", ErrorCode.TERMINAL_TAKEN),
    "uq_vehicles_driver_id": ("driverId", ErrorCode.DRIVER_TAKEN),
}


async def check_driver(session: AsyncSession, company_id: UUID, driver_id: UUID) -> None:
    # The shared lock delays a concurrent removal of the driver until the assignment is committed.
    statement = (
        select(User.id)
        .where(User.id == driver_id, User.role == Role.DRIVER, User.company_id == company_id)
        .with_for_update(read=True)
    )
    if await session.scalar(statement) is None:
        raise InvalidInputError(
            f"driverId={driver_id} is not a driver of company_id={company_id}",
            code=ErrorCode.DRIVER_NOT_FOUND,
            field="driverId",
        )


async def check_geofence(session: AsyncSession, company_id: UUID, geofence_id: UUID) -> None:
    statement = select(Geofence.id).filter_by(id=geofence_id, company_id=company_id)
    if await session.scalar(statement) is None:
        raise InvalidInputError(
            f"geofenceId={geofence_id} is not a geofence of company_id={company_id}",
            code=ErrorCode.GEOFENCE_NOT_FOUND,
            field="geofenceId",
        )


async def save_vehicle(
    session: AsyncSession, vehicle: Vehicle, body: VehicleCreate | VehicleUpdate
) -> None:
    """Apply the fields that `body` sets to `vehicle`, which is either new or locked."""
    if body.driver_id is not None and body.driver_id != vehicle.driver_id:
        await check_driver(session, vehicle.company_id, body.driver_id)
    if body.geofence_id is not None:
        await check_geofence(session, vehicle.company_id, body.geofence_id)

    column_values = body.model_dump(exclude=TERMINAL_FIELDS, exclude_unset=True, by_alias=False)
    async with report_field_conflicts(session, FIELD_AND_CODE_BY_CONSTRAINT):
        for name, value in column_values.items():
            setattr(vehicle, name, value)
        vehicle.plate_key = build_plate_key(vehicle.plate)
        # Set explicitly, because an edit of the terminal's details changes no other column.
        vehicle.updated_at = get_current_time()
        if "terminal_id" in body.model_fields_set and body.terminal_id != vehicle.terminal_id:
            await replace_terminal(session, vehicle, body.terminal_id)
        await update_terminal_details(session, vehicle, body)
        session.add(vehicle)
