from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fleet.vehicles import SAMPLE_VEHICLES, SampleVehicle
from sweepline.models import Vehicle, VehicleState


async def load_sample_states(session: AsyncSession) -> dict[SampleVehicle, VehicleState]:
    """Return the stored state of each sample vehicle whose terminal is still assigned."""
    samples = {vehicle.terminal_id: vehicle for vehicle in SAMPLE_VEHICLES}
    rows = await session.execute(
        select(Vehicle.terminal_id, VehicleState)
        .join_from(Vehicle, VehicleState)
        .where(Vehicle.terminal_id.in_(samples))
    )
    return {samples[row.terminal_id]: row.VehicleState for row in rows}
