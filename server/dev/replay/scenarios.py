"""For each alarm type, a short series of records that raises it."""

import secrets
from collections import Counter
from datetime import timedelta

from httpx2 import AsyncClient

from dev.accounts import ACCOUNTS
from dev.fleet.areas import NEAR_NORTH
from dev.gateway import Record, post_records
from dev.replay.vehicles import register_terminal, sign_in
from sweepline.clock import get_current_time
from sweepline.geometry import KMH_PER_METER_PER_SECOND
from sweepline.models.alarm import AlarmType

DEPOT_LNG, DEPOT_LAT = NEAR_NORTH.depot
METERS_PER_LAT_DEGREE = 111_195


def _build_record(age: timedelta, meters_north: float, **fields: float | str) -> Record:
    """Return a record on Halsted Street, `meters_north` of the depot."""
    lat = DEPOT_LAT + meters_north / METERS_PER_LAT_DEGREE
    return {"ts": get_current_time() - age, "lat": lat, "lng": DEPOT_LNG, **fields}


def _build_records(alarm_type: AlarmType) -> list[Record]:
    match alarm_type:
        case AlarmType.OVERSPEED:
            return [
                _build_record(
                    timedelta(seconds=40 - seconds),
                    seconds * 65 / KMH_PER_METER_PER_SECOND,
                    speedKmh=65,
                )
                for seconds in range(0, 41, 10)
            ]
        case AlarmType.BOUNDARY:
            # The geofence ends 300 m south of the depot.
            return [
                _build_record(timedelta(minutes=2), 0, speedKmh=24),
                _build_record(timedelta(minutes=1), -400, speedKmh=24),
                _build_record(timedelta(), -800, speedKmh=24),
            ]
        case AlarmType.OVERTIME:
            return [
                _build_record(timedelta(hours=24, minutes=2), 0, speedKmh=0),
                _build_record(timedelta(hours=24, minutes=1), 400, speedKmh=24),
                _build_record(timedelta(), 800, speedKmh=0),
            ]
        case AlarmType.TAMPER:
            return [_build_record(timedelta(), 0, event="tamper")]
        case AlarmType.LOW_VOLTAGE:
            return [_build_record(timedelta(), 0, voltage=11.1)]
        case AlarmType.OFFLINE:
            return [_build_record(timedelta(minutes=11), 0)]


async def play_scenario(
    client: AsyncClient, alarm_type: AlarmType, terminal_id: str
) -> Counter[str]:
    """Post the records, then run the jobs, which raise the offline and overtime alarms."""
    records = [record | {"terminalId": terminal_id} for record in _build_records(alarm_type)]
    outcomes = await post_records(client, records)
    (await client.post("/dev/jobs/run")).raise_for_status()
    return outcomes


async def register_scenario_terminal(client: AsyncClient) -> str:
    """Add a vehicle to the `admin` login's company, in Near North, and return its terminal ID."""
    await sign_in(client, ACCOUNTS["admin"])
    geofences = (await client.get("/geofences")).raise_for_status().json()["items"]
    geofence_ids = {geofence["name"]: geofence["id"] for geofence in geofences}
    terminal_id = f"TEST-{secrets.randbelow(100_000):05}"
    fields = {
        "depotLat": DEPOT_LAT,
        "depotLng": DEPOT_LNG,
        "geofenceId": geofence_ids.get(NEAR_NORTH.name),
    }
    await register_terminal(client, terminal_id, fields)
    return terminal_id
