"""The rules that the absence of records triggers."""

from datetime import timedelta

from sqlalchemy import func

from sweepline.alarms.checks import check_offline, check_overtime
from sweepline.alarms.rules.overtime import MAX_TRIP_DURATION
from sweepline.alarms.storage import SELECT_FOR_UPDATE, lock_vehicles, save_vehicles
from sweepline.clock import get_current_time
from sweepline.database import begin_with_timeout
from sweepline.jobs import Job, JobContext
from sweepline.models import Vehicle, VehicleState
from sweepline.vehicle_status import OFFLINE_TIMEOUT

CHECK_INTERVAL = timedelta(seconds=15)
# After an outage of the server, the gateway needs time to resend its backlog.
STARTUP_DELAY = timedelta(minutes=2)


async def raise_timeout_alarms(context: JobContext) -> None:
    """Raise the offline and overtime alarms that are due.

    A concurrent run waits for the row locks, and then finds that the rows no longer match.
    """
    now = get_current_time()
    if now - context.started_at < STARTUP_DELAY:
        return
    inactive_since = func.coalesce(VehicleState.last_seen_at, Vehicle.terminal_assigned_at)
    is_offline_due = ~VehicleState.is_offline_raised & (inactive_since <= now - OFFLINE_TIMEOUT)
    is_overtime_due = ~VehicleState.is_overtime_raised & (
        VehicleState.trip_departed_at <= now - MAX_TRIP_DURATION
    )
    statement = SELECT_FOR_UPDATE.where(
        Vehicle.terminal_id.is_not(None), is_offline_due | is_overtime_due
    )
    async with begin_with_timeout(context.session_factory) as session:
        vehicles = await lock_vehicles(session, statement)
        for vehicle in vehicles:
            check_offline(vehicle, now)
            check_overtime(vehicle, now)
        await save_vehicles(session, vehicles)


JOBS = [Job(raise_timeout_alarms, CHECK_INTERVAL)]
