"""Geofences as prepared Shapely polygons, cached by each worker."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

import shapely
from sqlalchemy import Integer, any_, bindparam, literal_column, select
from sqlalchemy.ext.asyncio import AsyncConnection

from sweepline.models import Geofence

# PostgreSQL changes a row's `xmin` system column with every update.
SELECT_VERSIONS = select(Geofence.id, literal_column("xmin", Integer)).where(
    Geofence.id == any_(bindparam("ids"))
)
SELECT_GEOFENCES = SELECT_VERSIONS.add_columns(Geofence.name, Geofence.polygon)


@dataclass(frozen=True, slots=True)
class PreparedGeofence:
    version: int
    name: str
    polygon: list[list[float]]
    shape: shapely.Polygon

    def covers_point(self, lat: float, lng: float) -> bool:
        """A point on the edge is covered."""
        return bool(shapely.intersects_xy(self.shape, lng, lat))


_cache: dict[UUID, PreparedGeofence] = {}


async def load_geofences(
    connection: AsyncConnection, geofence_ids: Collection[UUID]
) -> dict[UUID, PreparedGeofence]:
    if not geofence_ids:
        return {}
    versions = await connection.execute(SELECT_VERSIONS, {"ids": list(geofence_ids)})
    stale_ids = [
        geofence_id
        for geofence_id, version in versions
        if geofence_id not in _cache or _cache[geofence_id].version != version
    ]
    if stale_ids:
        rows = await connection.execute(SELECT_GEOFENCES, {"ids": stale_ids})
        for geofence_id, version, name, polygon in rows:
            shape = shapely.Polygon(polygon)
            shapely.prepare(shape)
            _cache[geofence_id] = PreparedGeofence(version, name, polygon, shape)
    return {geofence_id: _cache[geofence_id] for geofence_id in geofence_ids}
