from datetime import timedelta

from sqlalchemy import delete, exists, select

from sweepline.clock import get_current_time
from sweepline.jobs import CLEANUP_INTERVAL, Job, JobContext
from sweepline.models import Position, Vehicle


async def delete_expired_positions(context: JobContext) -> None:
    """Apply `POSITION_RETENTION_DAYS`, in one short transaction per vehicle."""
    retention_days = context.settings.position_retention_days
    if retention_days is None:
        return
    is_expired = Position.ts < get_current_time() - timedelta(days=retention_days)
    has_expired_positions = exists().where(Position.vehicle_id == Vehicle.id, is_expired)
    async with context.session_factory() as session:
        for vehicle_id in await session.scalars(select(Vehicle.id).where(has_expired_positions)):
            await session.execute(
                delete(Position).where(Position.vehicle_id == vehicle_id, is_expired)
            )
            await session.commit()


JOBS = [Job(delete_expired_positions, CLEANUP_INTERVAL)]
