"""Finds where a vehicle was stationary, despite GPS drift."""

from typing import NamedTuple

import numpy as np

from sweepline.geometry import DRIFT_RADIUS_METERS, FloatArray
from sweepline.playback.track import Track, compute_high_median

MIN_STOP_SECONDS = 300
# Drift can exceed DRIFT_RADIUS_METERS, so a vehicle has left only when two consecutive positions
# are beyond DEPARTURE_RADIUS_METERS, or one is beyond MAX_DRIFT_METERS.
DEPARTURE_RADIUS_METERS = 100
MAX_DRIFT_METERS = 300
# A vehicle that works back and forth within DEPARTURE_RADIUS_METERS stays below this fraction.
MIN_FRACTION_WITHIN_DRIFT_RADIUS = 0.8
SCAN_CHUNK_SIZE = 512


class IndexRange(NamedTuple):
    first: int
    last: int


def find_stationary_ranges(track: Track) -> list[IndexRange]:
    """Return the inclusive ranges in which the vehicle was stationary, in time order.

    Each lasts at least `MIN_STOP_SECONDS`, unless it is the whole of a shorter track.
    """
    times = track.epoch_seconds
    points = track.project_to_meters()
    min_seconds = min(MIN_STOP_SECONDS, times[-1] - times[0])

    # Only a position that the vehicle is still near `min_seconds` later can start a range.
    window_ends = np.searchsorted(times, times + min_seconds)
    starts = np.flatnonzero(window_ends < len(track))
    displacements = np.linalg.norm(points[window_ends[starts]] - points[starts], axis=1)

    ranges: list[IndexRange] = []
    for first in starts[displacements <= DRIFT_RADIUS_METERS].tolist():
        if ranges and first <= ranges[-1].last:
            continue
        last = _find_range_end(points, first, window_ends[first])
        if last is not None:
            ranges.append(IndexRange(first, last))
    return ranges


def _find_range_end(points: FloatArray, first: int, window_end: int) -> int | None:
    """Return the last index of a stationary range that covers `first` to `window_end`, if any."""
    window = points[first : window_end + 1]
    center = compute_high_median(window)
    is_near = np.linalg.norm(window - center, axis=1) <= DRIFT_RADIUS_METERS
    if not (is_near[0] and is_near[-1] and is_near.mean() >= MIN_FRACTION_WITHIN_DRIFT_RADIUS):
        return None

    departure = _find_departure(points, first, center)
    distances = np.linalg.norm(points[first:departure] - center, axis=1)
    last = first + int(np.flatnonzero(distances <= DRIFT_RADIUS_METERS)[-1])
    return last if last >= window_end else None


def _find_departure(points: FloatArray, first: int, center: FloatArray) -> int:
    """Return the first index from `first` at which the vehicle has left, or `len(points)`."""
    for offset in range(first, len(points), SCAN_CHUNK_SIZE):
        distances = np.linalg.norm(points[offset : offset + SCAN_CHUNK_SIZE + 1] - center, axis=1)
        has_left = distances > MAX_DRIFT_METERS
        has_left[:-1] |= np.minimum(distances[:-1], distances[1:]) > DEPARTURE_RADIUS_METERS
        if has_left.any():
            return offset + int(has_left.argmax())
    return len(points)
