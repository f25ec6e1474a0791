"""A vehicle's positions as parallel arrays."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from sweepline.geometry import EARTH_RADIUS_METERS, FloatArray

IndexArray = NDArray[np.intp]


@dataclass(frozen=True, slots=True)
class Track:
    """Positions in time order. `speeds_kmh` is NaN where the speed is unknown."""

    epoch_seconds: FloatArray
    lats: FloatArray
    lngs: FloatArray
    speeds_kmh: FloatArray

    def __len__(self) -> int:
        return len(self.epoch_seconds)

    def __getitem__(self, selection: IndexArray | NDArray[np.bool_]) -> "Track":
        return Track(
            self.epoch_seconds[selection],
            self.lats[selection],
            self.lngs[selection],
            self.speeds_kmh[selection],
        )

    def project_to_meters(self) -> FloatArray:
        """Return (east, north) rows on a plane that is true to scale at the median latitude."""
        lng_scale = np.cos(np.radians(np.median(self.lats)))
        degrees = np.column_stack([self.lngs * lng_scale, self.lats])
        points: FloatArray = EARTH_RADIUS_METERS * np.radians(degrees)
        return points


def compute_high_median(values: FloatArray) -> FloatArray:
    """Return the high median along the first axis. `np.median` is slow on many small arrays."""
    median: FloatArray = np.sort(values, axis=0)[len(values) // 2]
    return median
