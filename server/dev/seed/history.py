"""Fills in the sample vehicles' positions from their last stored one, or a week ago, to now."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zlib import crc32

import numpy as np
from httpx2 import AsyncClient

from dev.fleet.records import (
    RECORDS_PER_MINUTE,
    SHIFT_RECORD_INTERVAL,
    build_shift_records,
    build_shift_speeds,
)
from dev.fleet.vehicles import Reporting, SampleVehicle
from dev.gateway import Record, post_records
from sweepline.clock import get_current_time
from sweepline.database import open_connection
from sweepline.models import Position, VehicleState

HISTORY_DAY_COUNT = 7
EARLIEST_SHIFT_START = time(6)
RETURN_TO_DEPOT_DURATION = timedelta(minutes=20)
POSITION_COLUMNS_BY_FIELD = {
    "ts": "ts",
    "lat": "lat",
    "lng": "lng",
    "speedKmh": "speed_kmh",
    "heading": "heading",
}


async def extend_history(
    database_url: str, client: AsyncClient, states: dict[SampleVehicle, VehicleState]
) -> None:
    """Add a shift on each missing day, and a current shift that ends at the present.

    Only the current shifts pass through the gateway route, which derives states, trips and alarms
    from them. Earlier shifts are copied into `positions`, which is several times faster.
    """
    now = get_current_time()
    past_records: dict[UUID, list[Record]] = {}
    current_records: list[Record] = []
    for vehicle, state in states.items():
        if vehicle.reporting == Reporting.NEVER:
            continue
        random = np.random.default_rng(crc32(vehicle.plate.encode()))
        last_stored_ts = state.position_ts or now - timedelta(days=HISTORY_DAY_COUNT + 1)
        return_ts = last_stored_ts + RETURN_TO_DEPOT_DURATION
        current_shift = _build_current_shift(vehicle, now, random)
        if current_shift[0]["ts"] <= return_ts:
            continue
        if state.trip_departed_at is not None:
            # End the previous run's trip, which would otherwise raise an overtime alarm.
            current_records += build_shift_records(vehicle, np.zeros(1), return_ts)
        current_records += current_shift
        past_records[state.vehicle_id] = [
            record
            for shift in _build_past_shifts(vehicle, now, random)
            if return_ts < shift[0]["ts"] and shift[-1]["ts"] < current_shift[0]["ts"]
            for record in shift
        ]
    await post_records(client, current_records)
    await _copy_positions(database_url, past_records)


def _build_current_shift(
    vehicle: SampleVehicle, now: datetime, random: np.random.Generator
) -> list[Record]:
    speeds_kmh = np.append(
        build_shift_speeds(vehicle, vehicle.progress, random),
        np.full(vehicle.hold_minutes * RECORDS_PER_MINUTE, vehicle.speed_kmh),
    )
    start = now - vehicle.record_age - len(speeds_kmh) * SHIFT_RECORD_INTERVAL
    return build_shift_records(vehicle, speeds_kmh, start)


def _build_past_shifts(
    vehicle: SampleVehicle, now: datetime, random: np.random.Generator
) -> list[list[Record]]:
    shifts = []
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        start = get_earliest_shift_start(now, days_ago) + timedelta(
            minutes=int(random.integers(90))
        )
        shifts.append(build_shift_records(vehicle, build_shift_speeds(vehicle, 1, random), start))
    return shifts


def get_earliest_shift_start(now: datetime, days_ago: int) -> datetime:
    """Shifts follow this machine's time zone, so that each lies within one day of the preview."""
    day = now.astimezone().date() - timedelta(days=days_ago)
    return datetime.combine(day, EARLIEST_SHIFT_START).astimezone()


async def _copy_positions(database_url: str, records_by_vehicle: dict[UUID, list[Record]]) -> None:
    rows = (
        (vehicle_id, *(record[field] for field in POSITION_COLUMNS_BY_FIELD))
        for vehicle_id, records in records_by_vehicle.items()
        for record in records
    )
    columns = ["vehicle_id", *POSITION_COLUMNS_BY_FIELD.values()]
    connection = await open_connection(database_url)
    try:
        await connection.copy_records_to_table(
            Position.__tablename__, records=rows, columns=columns
        )
    finally:
        await connection.close()
