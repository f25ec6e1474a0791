"""Each function applies one rule to a `MonitoredVehicle` and records the result on it."""

from datetime import datetime

from sweepline.alarms.rules.boundary import evaluate_boundary
from sweepline.alarms.rules.low_voltage import evaluate_low_voltage
from sweepline.alarms.rules.offline import evaluate_offline
from sweepline.alarms.rules.overspeed import evaluate_overspeed
from sweepline.alarms.rules.overtime import evaluate_overtime
from sweepline.alarms.state import MonitoredVehicle
from sweepline.geometry import TrackPoint


def check_overspeed(vehicle: MonitoredVehicle, ts: datetime, speed_kmh: float) -> None:
    state = vehicle.rule_state
    state.overspeed_period, transition = evaluate_overspeed(
        state.overspeed_period, ts, speed_kmh, vehicle.speed_limit_kmh
    )
    vehicle.add_transition(transition, ts)


def check_boundary(vehicle: MonitoredVehicle, ts: datetime, *, is_inside: bool) -> None:
    state = vehicle.rule_state
    state.outside_period, transition = evaluate_boundary(state.outside_period, ts, is_inside)
    vehicle.add_transition(transition, ts)


def check_low_voltage(vehicle: MonitoredVehicle, ts: datetime, volts: float) -> None:
    state = vehicle.rule_state
    state.lowest_volts, transition = evaluate_low_voltage(
        state.lowest_volts, volts, vehicle.system_volts
    )
    vehicle.add_transition(transition, ts)


def check_offline(vehicle: MonitoredVehicle, now: datetime) -> None:
    inactive_since = vehicle.last_seen_at or vehicle.terminal_assigned_at
    if inactive_since is None:
        return
    vehicle.is_offline_raised, transition = evaluate_offline(
        vehicle.is_offline_raised, inactive_since, now
    )
    vehicle.add_transition(transition, now)


def check_overtime(vehicle: MonitoredVehicle, now: datetime) -> None:
    vehicle.is_overtime_raised, transition = evaluate_overtime(
        vehicle.is_overtime_raised, vehicle.trip_departed_at, now
    )
    vehicle.add_transition(transition, now)


def check_trip(vehicle: MonitoredVehicle, ts: datetime, point: TrackPoint) -> None:
    """Start a trip at a position away from the depot, and end it at a position in the depot."""
    if vehicle.is_at_depot(point):
        # A backlog can contain a whole overlong trip, which the periodic check never sees open.
        check_overtime(vehicle, ts)
        end_trip(vehicle, ts)
    elif vehicle.trip_departed_at is None:
        vehicle.trip_changes[ts] = None
        vehicle.trip_departed_at = ts


def end_trip(vehicle: MonitoredVehicle, returned_at: datetime) -> None:
    if vehicle.trip_departed_at is not None:
        vehicle.trip_changes[vehicle.trip_departed_at] = returned_at
        vehicle.trip_departed_at = None
        vehicle.is_overtime_raised = False
