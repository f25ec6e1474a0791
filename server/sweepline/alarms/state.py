"""A vehicle's settings and state in memory, while a transaction holds its lock."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sweepline.alarms.geofence_cache import PreparedGeofence
from sweepline.alarms.rules.boundary import OutsidePeriod
from sweepline.alarms.rules.overspeed import OverspeedPeriod
from sweepline.alarms.rules.transition import Transition
from sweepline.geometry import TrackPoint, compute_distance_meters

DEPOT_RADIUS_METERS = 200


@dataclass(slots=True)
class RuleState:
    """The content of `vehicle_states.rule_state`."""

    overspeed_period: OverspeedPeriod | None = None
    outside_period: OutsidePeriod | None = None
    lowest_volts: float | None = None
    voltage_ts: datetime | None = None
    # The newest position, if it is an outlier.
    previous_outlier: TrackPoint | None = None
    # The origin of the next speed estimate, if it is older than the last accepted position.
    motion_origin: TrackPoint | None = None


class AlarmChange(NamedTuple):
    """A transition, with the time and the location at which it happened."""

    transition: Transition
    at: datetime
    lat: float
    lng: float


@dataclass(slots=True)
class StoredState:
    """A `vehicle_states` row. An ORM instance would cost more than evaluating a record does."""

    rule_state: RuleState
    vehicle_id: UUID
    last_seen_at: datetime | None
    battery_volts: float | None
    position_ts: datetime | None
    lat: float | None
    lng: float | None
    speed_kmh: float | None
    heading: int | None
    trip_departed_at: datetime | None
    is_overtime_raised: bool
    is_offline_raised: bool


@dataclass(slots=True)
class MonitoredVehicle(StoredState):
    """The fields, inherited ones first, are in the order of `storage.SELECT_FOR_UPDATE`."""

    company_id: UUID
    terminal_id: str | None
    terminal_assigned_at: datetime | None
    terminal_moved_at: datetime | None
    speed_limit_kmh: int
    system_volts: int
    depot_lat: float
    depot_lng: float
    geofence: PreparedGeofence | None

    # Written by `storage.save_vehicles`. `trip_changes` maps departure times to return times.
    alarm_changes: list[AlarmChange] = field(default_factory=list)
    trip_changes: dict[datetime, datetime | None] = field(default_factory=dict)

    def get_last_point(self) -> TrackPoint | None:
        if self.position_ts is None or self.lat is None or self.lng is None:
            return None
        return TrackPoint(self.position_ts.timestamp(), self.lat, self.lng)

    def is_before_terminal_move(self, ts: datetime) -> bool:
        return self.terminal_moved_at is not None and ts < self.terminal_moved_at

    def is_at_depot(self, point: TrackPoint) -> bool:
        distance = compute_distance_meters(self.depot_lat, self.depot_lng, point.lat, point.lng)
        return distance <= DEPOT_RADIUS_METERS

    def add_transition(self, transition: Transition | None, at: datetime) -> None:
        """Locate `transition` at the last accepted position, or at the depot if there is none."""
        if transition is None:
            return
        point = self.get_last_point()
        lat, lng = (point.lat, point.lng) if point else (self.depot_lat, self.depot_lng)
        self.alarm_changes.append(AlarmChange(transition, at, lat, lng))
