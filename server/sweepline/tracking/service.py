from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.clock import get_current_time
from sweepline.events import Audience, Topic, publish_access_change, publish_change
from sweepline.models import Position, TrackedVehicle
from sweepline.vehicle_status import PositionSchema
from sweepline.vehicles.schemas import VehicleDetail

MAX_TRAIL_POSITION_COUNT = 2000
MAX_TRACKED_VEHICLE_COUNT = 10


async def list_trail_positions(
    session: AsyncSession, vehicle: VehicleDetail, after_ts: datetime | None
) -> list[PositionSchema]:
    """Return the positions after `after_ts`. Without it, the trail starts at the current one."""
    if vehicle.position is None:
        return []
    if after_ts is None:
        return [vehicle.position]
    statement = (
        select(Position.ts, Position.lat, Position.lng, Position.speed_kmh, Position.heading)
        .where(
            Position.vehicle_id == vehicle.id,
            Position.ts > after_ts,
            # A batch may have been committed since `vehicle` was read.
            Position.ts <= vehicle.position.ts,
            ~Position.is_outlier,
        )
        .order_by(Position.ts)
        .limit(MAX_TRAIL_POSITION_COUNT)
    )
    if vehicle.visible_since is not None:
        statement = statement.where(Position.ts >= vehicle.visible_since)
    return [PositionSchema.model_validate(row) for row in await session.execute(statement)]


async def record_tracked_vehicle(session: AsyncSession, officer_id: UUID, vehicle_id: UUID) -> None:
    """Make `vehicle_id` the most recent of the officer's tracked vehicles."""
    result = await session.scalars(
        select(TrackedVehicle.vehicle_id)
        .where(TrackedVehicle.user_id == officer_id)
        .order_by(TrackedVehicle.tracked_at.desc())
    )
    tracked_ids = result.all()
    if tracked_ids and tracked_ids[0] == vehicle_id:
        return

    await session.execute(
        insert(TrackedVehicle)
        .values(user_id=officer_id, vehicle_id=vehicle_id)
        .on_conflict_do_update("pk_tracked_vehicles", set_={"tracked_at": get_current_time()})
    )
    if vehicle_id in tracked_ids:
        await publish_change(session, Topic.VEHICLES, Audience.USERS, [officer_id])
        return

    evicted_ids = tracked_ids[MAX_TRACKED_VEHICLE_COUNT - 1 :]
    await session.execute(
        delete(TrackedVehicle).where(
            TrackedVehicle.user_id == officer_id, TrackedVehicle.vehicle_id.in_(evicted_ids)
        )
    )
    await publish_access_change(session, Audience.USERS, [officer_id])
