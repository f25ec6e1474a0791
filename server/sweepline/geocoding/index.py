"""In-memory spatial index that resolves coordinates to a road and a district."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray

MAX_ROAD_DISTANCE_METERS = 100
MAX_PLACE_DISTANCE_METERS = 2_000
# A larger boundary is a whole city or region, which says less than a nearby neighbourhood's name.
MAX_LOCAL_BOUNDARY_SQUARE_METERS = 50_000_000

MERCATOR_RADIUS_METERS = 6_378_137
MAX_MERCATOR_LAT = 85
MIN_MERCATOR_SCALE = np.cos(np.radians(MAX_MERCATOR_LAT))


@dataclass(frozen=True, slots=True)
class Address:
    """`label` joins `road` and `district`, or holds the coordinates when both are unknown."""

    label: str
    road: str | None
    district: str | None


class AddressIndex:
    """Indexes named WGS 84 geometries: lines are roads, polygons and points are districts."""

    def __init__(self, names: Sequence[str], geometries: ArrayLike) -> None:
        name_array = np.array(names, dtype=object)
        projected = shapely.transform(np.array(geometries, dtype=object), _project_to_mercator)
        dimensions = shapely.get_dimensions(projected)
        self._places, self._roads, self._boundaries = (
            _Layer(name_array[dimensions == dimension], projected[dimensions == dimension])
            for dimension in (0, 1, 2)
        )

    def find_addresses(self, lats: ArrayLike, lngs: ArrayLike) -> list[Address]:
        coordinates = np.column_stack([lngs, lats])
        if len(coordinates) == 0:
            return []
        points = shapely.points(_project_to_mercator(coordinates))
        scales = np.maximum(np.cos(np.radians(coordinates[:, 1])), MIN_MERCATOR_SCALE)

        roads = self._roads.find_nearest(points, scales, MAX_ROAD_DISTANCE_METERS)
        # Later operands take precedence.
        districts = (
            self._boundaries.find_smallest_containing(points, scales, np.inf)
            | self._places.find_nearest(points, scales, MAX_PLACE_DISTANCE_METERS)
            | self._boundaries.find_smallest_containing(
                points, scales, MAX_LOCAL_BOUNDARY_SQUARE_METERS
            )
        )
        return [
            _build_address(lat, lng, roads.get(index), districts.get(index))
            for index, (lng, lat) in enumerate(coordinates.tolist())
        ]


class _Layer:
    """Named Mercator geometries.

    Queries take `scales`, the ground meters per Mercator unit at each point, and return names by
    point index. A point without a match has no entry.
    """

    def __init__(self, names: NDArray[Any], geometries: NDArray[Any]) -> None:
        self._names = names
        self._areas = shapely.area(geometries)
        self._tree = shapely.STRtree(geometries)

    def find_nearest(
        self, points: NDArray[Any], scales: NDArray[np.float64], max_meters: float
    ) -> dict[int, str]:
        matches, distances = self._tree.query_nearest(
            points, max_meters / scales.min(), return_distance=True, all_matches=False
        )
        return self._get_names(matches[:, distances * scales[matches[0]] <= max_meters])

    def find_smallest_containing(
        self, points: NDArray[Any], scales: NDArray[np.float64], max_square_meters: float
    ) -> dict[int, str]:
        matches = self._tree.query(points, predicate="intersects")
        square_meters = self._areas[matches[1]] * scales[matches[0]] ** 2
        matches = matches[:, square_meters <= max_square_meters]
        # In descending order of area, a point's smallest match overwrites its others.
        return self._get_names(matches[:, np.argsort(-self._areas[matches[1]])])

    def _get_names(self, matches: NDArray[np.intp]) -> dict[int, str]:
        point_indices, geometry_indices = matches
        return dict(zip(point_indices.tolist(), self._names[geometry_indices], strict=True))


def _project_to_mercator(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
    """Project (lng, lat) rows. Mercator is conformal, so nearest on it is nearest on the ground."""
    lngs = np.radians(coordinates[:, 0])
    lats = np.radians(np.clip(coordinates[:, 1], -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT))
    return MERCATOR_RADIUS_METERS * np.column_stack([lngs, np.arcsinh(np.tan(lats))])


def _build_address(lat: float, lng: float, road: str | None, district: str | None) -> Address:
    label = ", ".join(name for name in (road, district) if name) or f"{lat:.5f}, {lng:.5f}"
    return Address(label, road, district)
