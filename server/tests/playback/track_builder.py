import numpy as np

from sweepline.geometry import EARTH_RADIUS_METERS
from sweepline.playback.track import Track

ORIGIN_LAT = 41.88
ORIGIN_LNG = -87.64
METERS_PER_DEGREE = np.radians(EARTH_RADIUS_METERS)


class TrackBuilder:
    """Builds a track from consecutive legs, in meters east and north of an origin."""

    def __init__(self, interval_seconds=10):
        self.interval_seconds = interval_seconds
        self.random = np.random.default_rng(1)
        self.location = np.zeros(2)
        self.rows = [(0.0, 0.0, 0.0)]

    def add_drive(self, *, seconds, speed_kmh=36, heading=0):
        direction = np.array([np.sin(np.radians(heading)), np.cos(np.radians(heading))])
        for _ in range(seconds // self.interval_seconds):
            self.location += direction * speed_kmh / 3.6 * self.interval_seconds
            self.append_position(self.location, self.interval_seconds)
        return self

    def add_stop(self, *, seconds, noise_meters=0):
        for _ in range(seconds // self.interval_seconds):
            noise = self.random.normal(0, noise_meters, 2)
            self.append_position(self.location + noise, self.interval_seconds)
        return self

    def add_position_error(self, *, east_meters):
        self.append_position(np.add(self.location, [east_meters, 0]), self.interval_seconds)
        return self

    def skip_positions(self, *, seconds, north_meters):
        self.location += [0, north_meters]
        self.append_position(self.location, seconds)
        return self

    def append_position(self, location, elapsed_seconds):
        self.rows.append((self.rows[-1][0] + elapsed_seconds, *location))

    def build_track(self):
        times, easts, norths = np.array(self.rows).T
        lats = ORIGIN_LAT + norths / METERS_PER_DEGREE
        lngs = ORIGIN_LNG + easts / METERS_PER_DEGREE / np.cos(np.radians(ORIGIN_LAT))
        return Track(times, lats, lngs, np.full(len(times), np.nan))
