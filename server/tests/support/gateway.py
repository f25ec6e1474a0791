from datetime import timedelta
from math import degrees

from sweepline.clock import get_current_time
from sweepline.geometry import EARTH_RADIUS_METERS
from tests.support.factories import DEPOT_LAT, DEPOT_LNG


def offset_latitude(north_meters):
    return DEPOT_LAT + degrees(north_meters / EARTH_RADIUS_METERS)


def format_timestamp(seconds=0):
    """Format the current time plus `seconds` as the API does."""
    return (get_current_time() + timedelta(seconds=seconds)).isoformat().replace("+00:00", "Z")


def build_heartbeat(vehicle, seconds=0, **fields):
    """Build a record without coordinates, `seconds` after the current time."""
    return {"terminalId": vehicle.terminal_id, "ts": format_timestamp(seconds)} | fields


def build_record(vehicle, seconds=0, north_meters=0, **fields):
    """Build a record `north_meters` from the depot, `seconds` after the current time."""
    coordinates = {"lat": offset_latitude(north_meters), "lng": DEPOT_LNG}
    return build_heartbeat(vehicle, seconds, **coordinates | fields)


def build_speeding_records(vehicle, speed_kmh=65):
    """Build 40 seconds of records that end at the current time."""
    return [build_record(vehicle, seconds, speedKmh=speed_kmh) for seconds in range(-40, 1, 10)]


async def post_records(gateway_client, *records):
    response = await gateway_client.post("/gateway/positions", json=records)
    return response.raise_for_status().json()


async def report_position(gateway_client, vehicle, **fields):
    """Send one record for the current time, at the depot unless `fields` override that."""
    result = await post_records(gateway_client, build_record(vehicle, **fields))
    assert result["acceptedCount"] == 1
