"""Estimates of speed and heading for terminals that do not report them."""

from typing import NamedTuple

from sweepline.geometry import (
    DRIFT_RADIUS_METERS,
    KMH_PER_METER_PER_SECOND,
    TrackPoint,
    compute_bearing_degrees,
    compute_distance_meters,
)
from sweepline.vehicle_status import MIN_MOVING_SPEED_KMH

# The time in which the slowest moving vehicle leaves the drift radius.
DRIFT_WINDOW_SECONDS = DRIFT_RADIUS_METERS * KMH_PER_METER_PER_SECOND / MIN_MOVING_SPEED_KMH
MAX_ESTIMATE_WINDOW_SECONDS = 600


class Motion(NamedTuple):
    speed_kmh: float | None
    heading: int | None
    # The point to measure the next position from, if it is not the current position. A slow
    # vehicle needs several positions to leave the drift radius.
    origin: TrackPoint | None


def measure_segment(start: TrackPoint, end: TrackPoint) -> tuple[float, float]:
    """Return the distance in meters and the duration in seconds."""
    distance_meters = compute_distance_meters(start.lat, start.lng, end.lat, end.lng)
    return distance_meters, end.epoch_seconds - start.epoch_seconds


def estimate_motion(previous: Motion, previous_point: TrackPoint, point: TrackPoint) -> Motion:
    origin = previous_point
    distance_meters, duration_seconds = measure_segment(origin, point)
    if distance_meters <= DRIFT_RADIUS_METERS and previous.origin is not None:
        origin = previous.origin
        distance_meters, duration_seconds = measure_segment(origin, point)
    speed_kmh = round(distance_meters / duration_seconds * KMH_PER_METER_PER_SECOND, 1)

    if distance_meters > DRIFT_RADIUS_METERS:
        heading = compute_bearing_degrees(origin.lat, origin.lng, point.lat, point.lng)
        is_recent = duration_seconds <= MAX_ESTIMATE_WINDOW_SECONDS
        return Motion(speed_kmh if is_recent else None, heading, origin=None)

    # Inside the radius, displacement is drift unless the vehicle was already moving.
    is_moving = min(previous.speed_kmh or 0, speed_kmh) >= MIN_MOVING_SPEED_KMH
    return Motion(
        speed_kmh if is_moving else 0,
        previous.heading,
        origin if duration_seconds < DRIFT_WINDOW_SECONDS else None,
    )
