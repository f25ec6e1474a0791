"""The closed route that each sample vehicle drives from its depot."""

from functools import cache
from random import Random

import numpy as np
import shapely

from dev.fleet.areas import Area, LngLat
from dev.fleet.streets import plan_circuit
from dev.fleet.vehicles import SampleVehicle
from sweepline.geometry import FloatArray, compute_segment_distances_meters

WAYPOINT_COUNT = 10


class Circuit:
    """Converts between coordinates and meters from the depot, which wrap around after a lap."""

    def __init__(self, line: shapely.LineString) -> None:
        self._lngs, self._lats = shapely.get_coordinates(line).T
        segment_meters = compute_segment_distances_meters(self._lats, self._lngs)
        self._meters = np.append(0, segment_meters.cumsum())
        self.length_meters = float(self._meters[-1])
        self.depot: LngLat = line.coords[0]

    def interpolate_coordinates(self, meters: FloatArray) -> FloatArray:
        """Return a (lat, lng) row for each element of `meters`."""
        lap_meters = meters % self.length_meters
        return np.column_stack(
            [np.interp(lap_meters, self._meters, values) for values in (self._lats, self._lngs)]
        )

    def locate_point(self, lat: float, lng: float) -> float:
        """Return the meters at which the circuit is nearest to the point."""
        coordinates = self.interpolate_coordinates(np.arange(self.length_meters, dtype=np.float64))
        return float(np.linalg.norm(coordinates - (lat, lng), axis=1).argmin())


@cache
def build_circuit(vehicle: SampleVehicle) -> Circuit:
    """Return the vehicle's circuit, which is the same on every run."""
    waypoints = _choose_waypoints(vehicle.area, Random(vehicle.plate))
    return Circuit(plan_circuit(waypoints, shapely.Polygon(vehicle.area.polygon)))


def _choose_waypoints(area: Area, random: Random) -> list[LngLat]:
    """Return the depot, then points that go once around the area at varying distances."""
    ring = shapely.LinearRing(area.polygon)
    depot_fraction = ring.project(shapely.Point(area.depot), normalized=True)
    step = random.choice([-1, 1]) / WAYPOINT_COUNT
    waypoints = [area.depot]
    for index in range(1, WAYPOINT_COUNT):
        edge_point = ring.interpolate((depot_fraction + index * step) % 1, normalized=True)
        radius = shapely.LineString([ring.centroid, edge_point])
        waypoints.append(radius.interpolate(random.uniform(0.45, 1), normalized=True).coords[0])
    return waypoints
