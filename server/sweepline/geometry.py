"""Distances, bearings and the outlier rule, on a spherical Earth with WGS 84 coordinates."""

from math import asin, atan2, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

EARTH_RADIUS_METERS = 6_371_008.8
KMH_PER_METER_PER_SECOND = 3.6
MAX_PLAUSIBLE_SPEED_KMH = 200
MAX_PLAUSIBLE_METERS_PER_SECOND = MAX_PLAUSIBLE_SPEED_KMH / KMH_PER_METER_PER_SECOND
DRIFT_RADIUS_METERS = 50

FloatArray = NDArray[np.float64]


class TrackPoint(NamedTuple):
    epoch_seconds: float
    lat: float
    lng: float


def compute_distance_meters(
    from_lat: float, from_lng: float, to_lat: float, to_lng: float
) -> float:
    haversine = (
        sin(radians(to_lat - from_lat) / 2) ** 2
        + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(min(haversine, 1.0)))


def compute_segment_distances_meters(lats: FloatArray, lngs: FloatArray) -> FloatArray:
    """Return the distance between each pair of consecutive points; one fewer than `lats`."""
    lat_radians = np.radians(lats)
    lat_cosines = np.cos(lat_radians)
    haversines = (
        np.sin(np.diff(lat_radians) / 2) ** 2
        + lat_cosines[:-1] * lat_cosines[1:] * np.sin(np.radians(np.diff(lngs)) / 2) ** 2
    )
    distances: FloatArray = 2 * EARTH_RADIUS_METERS * np.arcsin(np.sqrt(np.minimum(haversines, 1)))
    return distances


def compute_bearing_degrees(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> int:
    """Return the initial bearing, from 0 to 359 clockwise from north."""
    from_radians, to_radians = radians(from_lat), radians(to_lat)
    lng_difference = radians(to_lng - from_lng)
    east = sin(lng_difference) * cos(to_radians)
    north = cos(from_radians) * sin(to_radians)
    north -= sin(from_radians) * cos(to_radians) * cos(lng_difference)
    return round(degrees(atan2(east, north))) % 360


def is_plausible_segment(start: TrackPoint, end: TrackPoint) -> bool:
    """Return whether the segment implies at most `MAX_PLAUSIBLE_SPEED_KMH`."""
    distance_meters = compute_distance_meters(start.lat, start.lng, end.lat, end.lng)
    duration_seconds = abs(end.epoch_seconds - start.epoch_seconds)
    return distance_meters <= MAX_PLAUSIBLE_METERS_PER_SECOND * duration_seconds


def is_outlier(
    point: TrackPoint, last_accepted: TrackPoint, previous_outlier: TrackPoint | None
) -> bool:
    """Return whether `point` is implausible from both the last accepted and the previous point.

    `previous_outlier` is None when the previous point is `last_accepted`. Two consecutive points
    that agree with each other are a real relocation, so one bad point cannot freeze a track.
    """
    if is_plausible_segment(last_accepted, point):
        return False
    return previous_outlier is None or not is_plausible_segment(previous_outlier, point)


def find_outliers(
    epoch_seconds: FloatArray, lats: FloatArray, lngs: FloatArray
) -> NDArray[np.bool_]:
    """Return the `is_outlier` mask of a track that is ordered by time."""

    def get_point(index: int) -> TrackPoint:
        return TrackPoint(epoch_seconds[index], lats[index], lngs[index])

    max_distances = MAX_PLAUSIBLE_METERS_PER_SECOND * np.diff(epoch_seconds)
    is_implausible = compute_segment_distances_meters(lats, lngs) > max_distances
    outlier_mask = np.zeros(len(lats), dtype=np.bool_)
    accepted_index = 0
    for index in (np.flatnonzero(is_implausible) + 1).tolist():
        if not outlier_mask[index - 1]:
            accepted_index = index - 1
        outlier_mask[index] = not is_plausible_segment(get_point(accepted_index), get_point(index))
    return outlier_mask
