"""Loading and saving `MonitoredVehicle`s. Ingest, the periodic checks and edits all use it."""

from collections.abc import Mapping, Sequence
from operator import attrgetter

from pydantic import TypeAdapter
from sqlalchemy import JSON, Text, cast, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.alarms.geofence_cache import load_geofences
from sweepline.alarms.lifecycle import save_alarm_changes
from sweepline.alarms.state import MonitoredVehicle, RuleState
from sweepline.bulk_statements import (
    build_array_parameters,
    build_bulk_insert,
    build_unnest,
    get_column_types,
)
from sweepline.events import publish_vehicle_changes
from sweepline.models import Trip, Vehicle, VehicleState
from sweepline.models.alarm import AlarmCloseReason
from sweepline.pagination import AnySelect

RULE_STATE_ADAPTER = TypeAdapter(RuleState)

STATE_COLUMN_NAMES = (
    "last_seen_at",
    "battery_volts",
    "position_ts",
    "lat",
    "lng",
    "speed_kmh",
    "heading",
    "trip_departed_at",
    "is_overtime_raised",
    "is_offline_raised",
)
get_state_values = attrgetter("vehicle_id", *STATE_COLUMN_NAMES)

# Locking in ID order prevents deadlocks between batches. Locking `vehicles` as well makes a batch
# that waited for an edit read the edited settings.
SELECT_FOR_UPDATE = (
    select(
        Vehicle.terminal_id,
        Vehicle.terminal_assigned_at,
        Vehicle.speed_limit_kmh,
        Vehicle.system_volts,
        Vehicle.depot_lat,
        Vehicle.depot_lng,
        *get_state_values(VehicleState),
        cast(VehicleState.rule_state, Text),
        Vehicle.geofence_id,
    )
    .join_from(Vehicle, VehicleState)
    .order_by(Vehicle.id)
    .with_for_update(key_share=True)
)

_states = build_unnest(
    get_column_types(VehicleState, ["vehicle_id", *STATE_COLUMN_NAMES]) | {"rule_state": Text()}
).columns
UPDATE_STATES = (
    update(VehicleState)
    .where(VehicleState.vehicle_id == _states.vehicle_id)
    .values({name: _states[name] for name in STATE_COLUMN_NAMES})
    .values(rule_state=cast(_states.rule_state, JSON))
)

_insert_trips = build_bulk_insert(Trip, ["vehicle_id", "departed_at", "returned_at"])
UPSERT_TRIPS = _insert_trips.on_conflict_do_update(
    index_elements=[Trip.vehicle_id, Trip.departed_at],
    set_={"returned_at": _insert_trips.excluded.returned_at},
)


async def lock_vehicles(
    session: AsyncSession, statement: AnySelect, parameters: Mapping[str, object] | None = None
) -> list[MonitoredVehicle]:
    """Execute `statement`, which is `SELECT_FOR_UPDATE` with a condition."""
    connection = await session.connection()
    rows = (await connection.execute(statement, parameters)).all()
    geofences = await load_geofences(connection, {row.geofence_id for row in rows} - {None})
    return [
        MonitoredVehicle(  # type: ignore[misc]
            *values,
            rule_state=RULE_STATE_ADAPTER.validate_json(rule_state),
            geofence=geofences.get(geofence_id),
        )
        for *values, rule_state, geofence_id in rows
    ]


async def save_vehicles(
    session: AsyncSession,
    vehicles: Sequence[MonitoredVehicle],
    close_reason: AlarmCloseReason = AlarmCloseReason.CONDITION_CLEARED,
) -> None:
    """Write the states, trips, alarms and pushes of `vehicles`, and notify the sockets."""
    if not vehicles:
        return
    connection = await session.connection()
    state_rows = [
        (
            *get_state_values(vehicle),
            RULE_STATE_ADAPTER.dump_json(vehicle.rule_state, exclude_none=True).decode(),
        )
        for vehicle in vehicles
    ]
    await connection.execute(UPDATE_STATES, build_array_parameters(state_rows))
    trip_rows = [
        (vehicle.vehicle_id, departed_at, returned_at)
        for vehicle in vehicles
        for departed_at, returned_at in vehicle.trip_changes.items()
    ]
    if trip_rows:
        await connection.execute(UPSERT_TRIPS, build_array_parameters(trip_rows))
    await save_alarm_changes(session, vehicles, close_reason)
    await publish_vehicle_changes(session, [vehicle.vehicle_id for vehicle in vehicles])
