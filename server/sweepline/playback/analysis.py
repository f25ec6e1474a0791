"""Derives a route's stops, gaps and totals from all of its positions."""

from dataclasses import dataclass

import numpy as np

from sweepline.geometry import (
    KMH_PER_METER_PER_SECOND,
    MAX_PLAUSIBLE_METERS_PER_SECOND,
    FloatArray,
    compute_segment_distances_meters,
    find_outliers,
)
from sweepline.playback.stops import MIN_STOP_SECONDS, IndexRange, find_stationary_ranges
from sweepline.playback.thinning import thin_track
from sweepline.playback.track import Track, compute_high_median

GAP_THRESHOLD_SECONDS = 600


@dataclass(frozen=True, slots=True)
class Stop:
    arrival_epoch_seconds: float
    departure_epoch_seconds: float
    lat: float
    lng: float


@dataclass(frozen=True, slots=True)
class Gap:
    start_epoch_seconds: float
    end_epoch_seconds: float


@dataclass(frozen=True, slots=True)
class Route:
    """`track` is thinned, and has a position at both ends of every stop and gap."""

    track: Track
    stops: list[Stop]
    gaps: list[Gap]
    distance_meters: float
    driving_seconds: float


def analyze_track(recorded_track: Track) -> Route:
    track = recorded_track[
        ~find_outliers(recorded_track.epoch_seconds, recorded_track.lats, recorded_track.lngs)
    ]
    if len(track) == 0:
        return Route(track, stops=[], gaps=[], distance_meters=0, driving_seconds=0)

    # These arrays have one element per segment; segment i joins positions i and i + 1.
    times = track.epoch_seconds
    durations = np.diff(times)
    is_plausible = (
        compute_segment_distances_meters(track.lats, track.lngs)
        <= MAX_PLAUSIBLE_METERS_PER_SECOND * durations
    )
    stationary_ranges = find_stationary_ranges(track)
    is_stationary = np.zeros(len(durations), dtype=np.bool_)
    for first, last in stationary_ranges:
        is_stationary[first:last] = True
    is_gap = ~is_stationary & (durations > GAP_THRESHOLD_SECONDS)
    is_driving = ~is_stationary & ~is_gap

    track = _remove_drift(track, stationary_ranges)
    distances = compute_segment_distances_meters(track.lats, track.lngs)
    track = _fill_speeds(track, np.where(is_driving & is_plausible, distances / durations, np.nan))

    gap_ranges = [IndexRange(index, index + 1) for index in np.flatnonzero(is_gap).tolist()]
    return Route(
        track=_reduce_track(track, stationary_ranges, gap_ranges),
        stops=[
            Stop(times[first], times[last], track.lats[first], track.lngs[first])
            for first, last in stationary_ranges
            if times[last] - times[first] >= MIN_STOP_SECONDS
        ],
        gaps=[Gap(times[first], times[last]) for first, last in gap_ranges],
        distance_meters=distances[is_plausible].sum(),
        driving_seconds=durations[is_driving].sum(),
    )


def _remove_drift(track: Track, stationary_ranges: list[IndexRange]) -> Track:
    """Move the positions of each stationary range to its median, at speed 0."""
    lats, lngs, speeds_kmh = track.lats.copy(), track.lngs.copy(), track.speeds_kmh.copy()
    for first, last in stationary_ranges:
        positions = slice(first, last + 1)
        lats[positions] = compute_high_median(lats[positions])
        lngs[positions] = compute_high_median(lngs[positions])
        speeds_kmh[positions] = 0
    return Track(track.epoch_seconds, lats, lngs, speeds_kmh)


def _fill_speeds(track: Track, segment_meters_per_second: FloatArray) -> Track:
    """Give each position without a reported speed that of the segment that it starts."""
    estimates_kmh = np.append(segment_meters_per_second, np.nan) * KMH_PER_METER_PER_SECOND
    speeds_kmh = np.where(np.isnan(track.speeds_kmh), estimates_kmh, track.speeds_kmh)
    return Track(track.epoch_seconds, track.lats, track.lngs, speeds_kmh)


def _reduce_track(
    track: Track, stationary_ranges: list[IndexRange], gap_ranges: list[IndexRange]
) -> Track:
    """Drop the interior of each stationary range, and thin the rest."""
    is_kept = np.ones(len(track), dtype=np.bool_)
    for first, last in stationary_ranges:
        is_kept[first + 1 : last] = False
    is_required = np.zeros(len(track), dtype=np.bool_)
    for first, last in stationary_ranges + gap_ranges:
        is_required[[first, last]] = True
    return thin_track(track[is_kept], np.flatnonzero(is_required[is_kept]))
