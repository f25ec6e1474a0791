"""Closes the alarms whose condition an edit has removed. An edit never raises an alarm."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.alarms import checks
from sweepline.alarms.geofence_cache import compute_inside_flags
from sweepline.alarms.rules.transition import Transition, TransitionKind
from sweepline.alarms.state import MonitoredVehicle, RuleState
from sweepline.alarms.storage import SELECT_FOR_UPDATE, lock_vehicles, save_vehicles
from sweepline.clock import get_current_time
from sweepline.models import Vehicle, VehicleState
from sweepline.models.alarm import AlarmCloseReason, AlarmType


def reset_terminal_state(vehicle: MonitoredVehicle, now: datetime) -> None:
    """Discard what the previous terminal reported, except the last position and the trip."""
    vehicle.last_seen_at = None
    vehicle.battery_volts = None
    vehicle.is_offline_raised = False
    vehicle.rule_state = RuleState()
    for alarm_type in AlarmType:
        if alarm_type != AlarmType.OVERTIME:
            vehicle.add_transition(Transition(alarm_type, TransitionKind.CLEARED), now)


def clear_ended_conditions(vehicle: MonitoredVehicle, now: datetime) -> None:
    """Compare the last reported values with the vehicle's current settings."""
    state = vehicle.rule_state
    period = state.overspeed_period
    if period is not None and period.last_speed_kmh <= vehicle.speed_limit_kmh:
        checks.check_overspeed(vehicle, now, period.last_speed_kmh)
    if state.lowest_volts is not None and vehicle.battery_volts is not None:
        checks.check_low_voltage(vehicle, now, vehicle.battery_volts)
    point = vehicle.get_last_point()
    if point is None:
        return
    [is_inside] = compute_inside_flags([vehicle.geofence], [point.lat], [point.lng])
    if is_inside:
        checks.check_boundary(vehicle, now, is_inside=True)
    # Without a terminal, the return could never be observed.
    if vehicle.is_at_depot(point) or vehicle.terminal_id is None:
        checks.end_trip(vehicle, now)


async def reconcile_vehicles(
    session: AsyncSession, condition: ColumnElement[bool], *, is_terminal_new: bool
) -> None:
    vehicles = await lock_vehicles(session, SELECT_FOR_UPDATE.where(condition))
    now = get_current_time()
    for vehicle in vehicles:
        if is_terminal_new:
            reset_terminal_state(vehicle, now)
        clear_ended_conditions(vehicle, now)
    await save_vehicles(session, vehicles, AlarmCloseReason.SETTINGS_CHANGED)


async def reconcile_vehicle(
    session: AsyncSession, vehicle_id: UUID, *, is_terminal_new: bool
) -> None:
    """Call after creating or editing a vehicle. `is_terminal_new` also covers a removal."""
    await session.flush()
    await session.execute(
        insert(VehicleState).values(vehicle_id=vehicle_id).on_conflict_do_nothing()
    )
    await reconcile_vehicles(session, Vehicle.id == vehicle_id, is_terminal_new=is_terminal_new)


async def reconcile_geofence(session: AsyncSession, geofence_id: UUID) -> None:
    """Call after editing a geofence's polygon."""
    await session.flush()
    await reconcile_vehicles(session, Vehicle.geofence_id == geofence_id, is_terminal_new=False)
