"""Attaching terminals to vehicles and detaching them."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.clock import get_current_time
from sweepline.errors import InvalidInputError
from sweepline.models import Terminal, Vehicle
from sweepline.vehicles.schemas import VehicleCreate, VehicleUpdate


async def detach_terminal(session: AsyncSession, vehicle: Vehicle) -> None:
    terminal = await session.get_one(Terminal, vehicle.terminal_id)
    terminal.previous_company_id = vehicle.company_id
    terminal.detached_at = get_current_time()
    vehicle.terminal_id = None
    vehicle.terminal_assigned_at = None


async def attach_terminal(session: AsyncSession, vehicle: Vehicle, terminal_id: str) -> None:
    """The next flush violates `uq_vehicles_terminal_id` if another vehicle has `terminal_id`."""
    await session.execute(insert(Terminal).values(id=terminal_id).on_conflict_do_nothing())
    terminal = await session.get_one(Terminal, terminal_id)
    if terminal.previous_company_id != vehicle.company_id:
        terminal.sim_number = None
    vehicle.terminal_id = terminal_id
    vehicle.terminal_moved_at = terminal.detached_at
    vehicle.terminal_assigned_at = terminal.installed_at = get_current_time()


async def replace_terminal(
    session: AsyncSession, vehicle: Vehicle, terminal_id: str | None
) -> None:
    if vehicle.terminal_id is not None:
        await detach_terminal(session, vehicle)
    if terminal_id is not None:
        await attach_terminal(session, vehicle, terminal_id)


async def update_terminal_details(
    session: AsyncSession, vehicle: Vehicle, body: VehicleCreate | VehicleUpdate
) -> None:
    if vehicle.terminal_id is None:
        if body.sim_number or body.installed_at:
            raise InvalidInputError(
                "simNumber and installedAt require a terminalId", field="terminalId"
            )
        return
    terminal = await session.get_one(Terminal, vehicle.terminal_id)
    if "sim_number" in body.model_fields_set:
        terminal.sim_number = body.sim_number
    if body.installed_at is not None:
        terminal.installed_at = body.installed_at
