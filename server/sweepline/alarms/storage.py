"""Loading and saving `MonitoredVehicle`s. Ingest, the periodic checks and edits all use it."""

from collections.abc import Mapping, Sequence
from dataclasses import fields

from pydantic import TypeAdapter
from sqlalchemy import JSON, Text, any_, bindparam, cast, func, literal_column, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.alarms.geofence_cache import load_geofences
from sweepline.alarms.lifecycle import save_alarm_changes
from sweepline.alarms.state import MonitoredVehicle, RuleState, StoredState
from sweepline.bulk_statements import build_array_parameters, build_bulk_insert
from sweepline.events import publish_vehicle_changes
from sweepline.models import Trip, Vehicle, VehicleState
from sweepline.models.alarm import AlarmCloseReason
from sweepline.pagination import AnySelect

RULE_STATE_ADAPTER = TypeAdapter(RuleState)
STATES_ADAPTER = TypeAdapter(list[StoredState])
STATE_COLUMN_NAMES = [field.name for field in fields(StoredState)]

# Locking in ID order prevents deadlocks between batches. Locking `vehicles` as well makes a batch
# that waited for an edit read the edited settings.
SELECT_FOR_UPDATE = (
    select(
        cast(VehicleState.rule_state, Text),
        *(getattr(VehicleState, name) for name in STATE_COLUMN_NAMES if name != "rule_state"),
        Vehicle.company_id,
        Vehicle.terminal_id,
        Vehicle.terminal_assigned_at,
        Vehicle.terminal_moved_at,
        Vehicle.speed_limit_kmh,
        Vehicle.system_volts,
        Vehicle.depot_lat,
        Vehicle.depot_lng,
        Vehicle.geofence_id,
    )
    .join_from(Vehicle, VehicleState)
    .order_by(Vehicle.id)
    .with_for_update(key_share=True)
)

# One JSON document is faster to encode than one array per column.
_states = (
    func.json_populate_recordset(
        literal_column("NULL::vehicle_states"), cast(bindparam("states", type_=Text), JSON)
    )
    .table_valued(*STATE_COLUMN_NAMES)
    .columns
)
UPDATE_STATES = (
    update(VehicleState)
    .where(VehicleState.vehicle_id == _states.vehicle_id)
    # The planner cannot count the rows of a document; without this it scans the whole table.
    .where(VehicleState.vehicle_id == any_(bindparam("vehicle_ids")))
    .values({name: _states[name] for name in STATE_COLUMN_NAMES if name != "vehicle_id"})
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
    geofences = await load_geofences(connection, {row[-1] for row in rows} - {None})
    vehicles = []
    for rule_state, *values, geofence_id in rows:
        values.append(geofences.get(geofence_id))
        vehicles.append(MonitoredVehicle(RULE_STATE_ADAPTER.validate_json(rule_state), *values))
    return vehicles


async def save_vehicles(
    session: AsyncSession,
    vehicles: Sequence[MonitoredVehicle],
    close_reason: AlarmCloseReason = AlarmCloseReason.CONDITION_CLEARED,
) -> None:
    """Write the states, trips, alarms and pushes of `vehicles`, and notify the sockets."""
    if not vehicles:
        return
    connection = await session.connection()
    vehicle_ids = [vehicle.vehicle_id for vehicle in vehicles]
    states = STATES_ADAPTER.dump_json(list(vehicles), exclude_none=True).decode()
    await connection.execute(UPDATE_STATES, {"states": states, "vehicle_ids": vehicle_ids})
    trip_rows = [
        (vehicle.vehicle_id, departed_at, returned_at)
        for vehicle in vehicles
        for departed_at, returned_at in vehicle.trip_changes.items()
    ]
    if trip_rows:
        await connection.execute(UPSERT_TRIPS, build_array_parameters(trip_rows))
    await save_alarm_changes(session, vehicles, close_reason)
    await publish_vehicle_changes(session, vehicle_ids)
