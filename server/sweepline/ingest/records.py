"""The effect of one record on a vehicle's state. Nothing here touches the database."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sweepline.alarms import checks
from sweepline.alarms.state import MonitoredVehicle
from sweepline.geometry import TrackPoint, is_outlier, is_plausible_segment
from sweepline.ingest.motion import Motion, estimate_motion
from sweepline.ingest.schemas import GatewayRecord


class PositionRow(NamedTuple):
    vehicle_id: UUID
    ts: datetime
    lat: float
    lng: float
    speed_kmh: float | None
    heading: int | None
    acc_on: bool | None
    voltage: float | None
    is_outlier: bool


def get_record_point(record: GatewayRecord) -> TrackPoint | None:
    """Return None for a heartbeat. Terminals without a satellite fix report 0,0."""
    if record.lat is None or record.lng is None or record.lat == record.lng == 0:
        return None
    return TrackPoint(record.ts.timestamp(), record.lat, record.lng)


def is_newest_position(vehicle: MonitoredVehicle, point: TrackPoint) -> bool:
    newest = vehicle.rule_state.previous_outlier or vehicle.get_last_point()
    return newest is None or point.epoch_seconds > newest.epoch_seconds


def build_position_row(
    vehicle: MonitoredVehicle, record: GatewayRecord, point: TrackPoint
) -> PositionRow:
    last_point = vehicle.get_last_point()
    return PositionRow(
        vehicle.vehicle_id,
        record.ts,
        point.lat,
        point.lng,
        record.speed_kmh,
        None if record.heading is None else round(record.heading) % 360,
        record.acc_on,
        record.voltage,
        last_point is not None
        and is_outlier(point, last_point, vehicle.rule_state.previous_outlier),
    )


def apply_heartbeat(vehicle: MonitoredVehicle, record: GatewayRecord, now: datetime) -> bool:
    """Apply the time and the voltage of any record. Return whether either was new."""
    is_new = False
    if vehicle.last_seen_at is None or record.ts > vehicle.last_seen_at:
        vehicle.last_seen_at = record.ts
        # Only the periodic check raises this alarm, or every backlog would.
        if vehicle.is_offline_raised:
            checks.check_offline(vehicle, now)
        is_new = True
    voltage_ts = vehicle.rule_state.voltage_ts
    if record.voltage is not None and (voltage_ts is None or record.ts > voltage_ts):
        vehicle.rule_state.voltage_ts = record.ts
        vehicle.battery_volts = record.voltage
        checks.check_low_voltage(vehicle, record.ts, record.voltage)
        is_new = True
    return is_new


def compute_motion(vehicle: MonitoredVehicle, position: PositionRow, point: TrackPoint) -> Motion:
    """Return the reported speed and heading, with an estimate in place of a missing one."""
    reported = Motion(position.speed_kmh, position.heading, origin=None)
    if position.speed_kmh is not None and position.heading is not None:
        return reported
    previous_point = vehicle.get_last_point()
    if previous_point is None:
        return reported

    state = vehicle.rule_state
    previous = Motion(vehicle.speed_kmh, vehicle.heading, state.motion_origin)
    if state.previous_outlier is not None and not is_plausible_segment(previous_point, point):
        # `point` confirms that the outlier was a relocation, whose jump is not a speed.
        previous_point, previous = state.previous_outlier, previous._replace(origin=None)
    estimate = estimate_motion(previous, previous_point, point)
    return Motion(
        estimate.speed_kmh if position.speed_kmh is None else position.speed_kmh,
        estimate.heading if position.heading is None else position.heading,
        estimate.origin,
    )


def apply_position(
    vehicle: MonitoredVehicle, position: PositionRow, point: TrackPoint, *, is_inside: bool
) -> None:
    """Apply the vehicle's newest position. `is_inside` refers to its geofence."""
    state = vehicle.rule_state
    if position.is_outlier:
        state.previous_outlier = point
    else:
        motion = compute_motion(vehicle, position, point)
        vehicle.speed_kmh, vehicle.heading, state.motion_origin = motion
        vehicle.position_ts, vehicle.lat, vehicle.lng = position.ts, point.lat, point.lng
        state.previous_outlier = None
        checks.check_boundary(vehicle, position.ts, is_inside=is_inside)
        checks.check_trip(vehicle, position.ts, point)
    # A terminal measures speed independently of the coordinates, so an outlier's speed counts.
    if position.speed_kmh is not None:
        checks.check_overspeed(vehicle, position.ts, position.speed_kmh)
