"""The batch transaction. Its number of statements does not depend on the number of records."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from enum import Enum, auto

from sqlalchemy import Executable, any_, bindparam
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from sweepline.alarms.geofence_cache import compute_inside_flags
from sweepline.alarms.rules.tamper import TAMPER_EVENT, evaluate_tamper
from sweepline.alarms.state import MonitoredVehicle
from sweepline.alarms.storage import SELECT_FOR_UPDATE, lock_vehicles, save_vehicles
from sweepline.bulk_statements import build_array_parameters, build_bulk_insert
from sweepline.clock import get_current_time
from sweepline.ingest.records import (
    PositionRow,
    apply_heartbeat,
    apply_position,
    build_position_row,
    get_record_point,
    is_newest_position,
)
from sweepline.ingest.schemas import GatewayRecord
from sweepline.models import Position, TerminalEvent, Vehicle

MAX_CLOCK_SKEW = timedelta(seconds=60)

SELECT_BY_TERMINAL = SELECT_FOR_UPDATE.where(Vehicle.terminal_id == any_(bindparam("terminal_ids")))
INSERT_POSITIONS = build_bulk_insert(Position, PositionRow._fields).on_conflict_do_nothing()
INSERT_LATE_POSITIONS = INSERT_POSITIONS.returning(Position.vehicle_id, Position.ts)
INSERT_EVENTS = (
    build_bulk_insert(TerminalEvent, ["terminal_id", "ts", "name", "vehicle_id"])
    .on_conflict_do_nothing()
    .returning(TerminalEvent.terminal_id, TerminalEvent.ts)
)


class Outcome(Enum):
    ACCEPTED = auto()
    DUPLICATE = auto()
    UNKNOWN_TERMINAL = auto()
    FUTURE_TIMESTAMP = auto()
    BEFORE_TERMINAL_MOVE = auto()


async def insert_new_rows(
    connection: AsyncConnection,
    statement: Executable,
    rows_by_index: Mapping[int, tuple[object, ...]],
) -> set[int]:
    """Return the indexes of the rows that were inserted.

    `statement` returns the first two values of each inserted row, which identify it.
    """
    if not rows_by_index:
        return set()
    first_indexes = {row[:2]: index for index, row in reversed(list(rows_by_index.items()))}
    keys = await connection.execute(statement, build_array_parameters(rows_by_index.values()))
    return {first_indexes[tuple(key)] for key in keys}


async def insert_new_events(
    connection: AsyncConnection,
    records: Sequence[GatewayRecord],
    vehicles_by_terminal: Mapping[str | None, MonitoredVehicle],
) -> set[int]:
    """Return the indexes of the records whose event has not been handled before."""
    rows_by_index = {
        index: (record.terminal_id, record.ts, record.event, vehicle.vehicle_id)
        for index, record in enumerate(records)
        if record.event == TAMPER_EVENT
        and (vehicle := vehicles_by_terminal.get(record.terminal_id))
        and not vehicle.is_before_terminal_move(record.ts)
    }
    return await insert_new_rows(connection, INSERT_EVENTS, rows_by_index)


def check_geofences(
    records: Sequence[GatewayRecord], vehicles: Sequence[MonitoredVehicle]
) -> list[bool]:
    """Return whether each record is inside the geofence of its vehicle."""
    geofences_by_terminal = {vehicle.terminal_id: vehicle.geofence for vehicle in vehicles}
    return compute_inside_flags(
        [geofences_by_terminal.get(record.terminal_id) for record in records],
        [record.lat for record in records],
        [record.lng for record in records],
    )


async def ingest_records(session: AsyncSession, records: Sequence[GatewayRecord]) -> list[Outcome]:
    """Apply `records` in arrival order, and return the outcome of each."""
    connection = await session.connection()
    terminal_ids = list({record.terminal_id for record in records})
    vehicles = await lock_vehicles(session, SELECT_BY_TERMINAL, {"terminal_ids": terminal_ids})
    vehicles_by_terminal = {vehicle.terminal_id: vehicle for vehicle in vehicles}
    new_event_indexes = await insert_new_events(connection, records, vehicles_by_terminal)
    inside_flags = check_geofences(records, vehicles)

    now = get_current_time()
    max_ts = now + MAX_CLOCK_SKEW
    outcomes = [Outcome.ACCEPTED] * len(records)
    new_positions: list[PositionRow] = []
    late_positions: dict[int, PositionRow] = {}
    for index, record in enumerate(records):
        vehicle = vehicles_by_terminal.get(record.terminal_id)
        if vehicle is None:
            outcomes[index] = Outcome.UNKNOWN_TERMINAL
            continue
        point = get_record_point(record)
        has_new_event = index in new_event_indexes
        if record.ts > max_ts:
            outcomes[index] = Outcome.FUTURE_TIMESTAMP
        elif vehicle.is_before_terminal_move(record.ts):
            outcomes[index] = Outcome.BEFORE_TERMINAL_MOVE
        elif point is None:
            if not apply_heartbeat(vehicle, record, now) and not has_new_event:
                outcomes[index] = Outcome.DUPLICATE
        elif is_newest_position(vehicle, point):
            position = build_position_row(vehicle, record, point)
            new_positions.append(position)
            apply_position(vehicle, position, point, is_inside=inside_flags[index])
            apply_heartbeat(vehicle, record, now)
        else:
            late_positions[index] = build_position_row(vehicle, record, point)
        if has_new_event:
            event_ts = now if record.ts > max_ts else record.ts
            vehicle.add_transition(evaluate_tamper(record.event), event_ts)

    if new_positions:
        await connection.execute(INSERT_POSITIONS, build_array_parameters(new_positions))
    # Only the database knows whether a late position repeats a stored one.
    inserted_indexes = await insert_new_rows(connection, INSERT_LATE_POSITIONS, late_positions)
    for index in late_positions.keys() - inserted_indexes:
        outcomes[index] = Outcome.DUPLICATE
    changed_terminal_ids = {
        record.terminal_id
        for index, record in enumerate(records)
        if outcomes[index] is Outcome.ACCEPTED or index in new_event_indexes
    }
    await save_vehicles(session, [vehicles_by_terminal[key] for key in changed_terminal_ids])
    return outcomes
