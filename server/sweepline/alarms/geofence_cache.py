"""Geofences as prepared Shapely polygons, cached by each worker."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

import numpy as np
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


_cache: dict[UUID, PreparedGeofence] = {}


def compute_inside_flags(
    geofences: Sequence[PreparedGeofence | None],
    lats: Sequence[float | None],
    lngs: Sequence[float | None],
) -> list[bool]:
    """Return whether each point is inside its geofence, is on its edge, or has no geofence.

    One call for a whole batch is about ten times as fast as one call per point.
    """
    shapes = np.fromiter((geofence and geofence.shape for geofence in geofences), dtype=object)
    is_covered = shapely.intersects_xy(shapes, np.array(lngs, float), np.array(lats, float))
    flags: list[bool] = (is_covered | shapely.is_missing(shapes)).tolist()
    return flags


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
