"""The current status of a vehicle, as lists, tracking and the socket report it."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any

from sqlalchemy import DateTime, and_, bindparam, case, exists, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from sweepline.clock import get_current_time
from sweepline.geocoding.geocoder import Geocoder
from sweepline.geocoding.index import Address
from sweepline.models import Alarm, Vehicle, VehicleState
from sweepline.models.alarm import IS_ALARM_ACTIVE, AlarmType
from sweepline.pagination import AnyRow, AnySelect
from sweepline.schemas import ApiModel

OFFLINE_TIMEOUT = timedelta(minutes=10)
STALE_POSITION_AGE = timedelta(minutes=5)
MIN_MOVING_SPEED_KMH = 3


class DisplayState(StrEnum):
    MOVING = "moving"
    PARKED = "parked"
    OFFLINE = "offline"
    ALARM = "alarm"


class PositionSchema(ApiModel):
    ts: datetime
    lat: float
    lng: float
    speed_kmh: float | None
    heading: int | None


class VehicleStatus(ApiModel):
    """`position` and `address` are null until the first position is stored."""

    state: DisplayState
    active_alarm_types: list[AlarmType]
    position: PositionSchema | None
    address: str | None
    road: str | None
    district: str | None
    last_seen_at: datetime | None
    battery_volts: float | None


CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))

IS_VEHICLE_ALARM = and_(Alarm.vehicle_id == VehicleState.vehicle_id, IS_ALARM_ACTIVE)
ACTIVE_ALARM_TYPES = (
    select(func.array_agg(aggregate_order_by(Alarm.type, Alarm.started_at.desc())))
    .where(IS_VEHICLE_ALARM)
    .scalar_subquery()
)
IS_IN_ALARM = exists().where(IS_VEHICLE_ALARM, Alarm.type != AlarmType.OFFLINE)
IS_OFFLINE = or_(
    VehicleState.last_seen_at.is_(None),
    VehicleState.last_seen_at <= CURRENT_TIME - OFFLINE_TIMEOUT,
)
IS_MOVING = and_(
    VehicleState.speed_kmh >= MIN_MOVING_SPEED_KMH,
    VehicleState.position_ts >= CURRENT_TIME - STALE_POSITION_AGE,
)
# The `DisplayState` value of a `vehicle_states` row.
DISPLAY_STATE = case(
    (IS_IN_ALARM, DisplayState.ALARM.value),
    (IS_OFFLINE, DisplayState.OFFLINE.value),
    (IS_MOVING, DisplayState.MOVING.value),
    else_=DisplayState.PARKED.value,
)


def add_status_columns(statement: AnySelect) -> AnySelect:
    """Join `vehicle_states` to a selection from `vehicles`, for `build_status_fields`."""
    return statement.join(VehicleState, VehicleState.vehicle_id == Vehicle.id).add_columns(
        DISPLAY_STATE.label("state"),
        ACTIVE_ALARM_TYPES.label("active_alarm_types"),
        VehicleState.last_seen_at,
        VehicleState.battery_volts,
        VehicleState.position_ts.label("ts"),
        VehicleState.lat,
        VehicleState.lng,
        VehicleState.speed_kmh,
        VehicleState.heading,
    )


def build_status_fields(rows: Sequence[AnyRow], geocoder: Geocoder) -> list[dict[str, Any]]:
    """Return the `VehicleStatus` fields of each row, as keyword arguments for a subclass."""
    located_rows = [row for row in rows if row.ts is not None]
    lats = [row.lat for row in located_rows]
    lngs = [row.lng for row in located_rows]
    addresses = iter(geocoder.find_addresses(lats, lngs))
    return [_build_fields(row, None if row.ts is None else next(addresses)) for row in rows]


def _build_fields(row: AnyRow, address: Address | None) -> dict[str, Any]:
    return {
        "state": row.state,
        "active_alarm_types": row.active_alarm_types or [],
        "position": None if row.ts is None else PositionSchema.model_validate(row),
        "address": address.label if address else None,
        "road": address.road if address else None,
        "district": address.district if address else None,
        "last_seen_at": row.last_seen_at,
        "battery_volts": row.battery_volts,
    }
