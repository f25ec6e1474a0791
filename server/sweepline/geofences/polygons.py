"""Validation of geofence polygons."""

from collections.abc import Sequence
from itertools import groupby

import shapely

from sweepline.errors import ErrorCode, InvalidInputError
from sweepline.geofences.schemas import MIN_VERTEX_COUNT, Vertex


def find_polygon_defect(vertices: Sequence[Vertex]) -> str | None:
    if len(vertices) < MIN_VERTEX_COUNT:
        return f"{len(vertices)} distinct vertices; expected at least {MIN_VERTEX_COUNT}"
    polygon = shapely.Polygon(vertices)
    if not polygon.is_valid:
        return str(shapely.is_valid_reason(polygon))
    min_lng, _, max_lng, _ = polygon.bounds
    if max_lng - min_lng > 180:
        return "it crosses the antimeridian or spans more than 180 degrees of longitude"
    return None


def normalize_polygon(polygon: Sequence[Vertex]) -> list[list[float]]:
    """Drop consecutive duplicates and a closing vertex, and reject a polygon that is not simple."""
    vertices = [vertex for vertex, _ in groupby(polygon)]
    if vertices[0] == vertices[-1]:
        vertices.pop()
    if defect := find_polygon_defect(vertices):
        raise InvalidInputError(
            f"polygon is invalid: {defect}", code=ErrorCode.GEOFENCE_INVALID, field="polygon"
        )
    return [list(vertex) for vertex in vertices]
