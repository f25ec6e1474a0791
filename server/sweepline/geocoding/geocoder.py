"""Address lookup over the map features that `import-map` stored."""

import asyncio
from collections.abc import Sequence
from typing import Annotated

import shapely
from fastapi import Depends
from fastapi.requests import HTTPConnection
from numpy.typing import ArrayLike
from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.geocoding.index import Address, AddressIndex
from sweepline.models import MapFeature


class Geocoder:
    """Holds one worker's index. Every address is its coordinates until `refresh` loads a map."""

    def __init__(self) -> None:
        self._index = AddressIndex([], [])
        self._max_feature_id: int | None = None

    def find_addresses(self, lats: ArrayLike, lngs: ArrayLike) -> list[Address]:
        return self._index.find_addresses(lats, lngs)

    def find_address(self, lat: float, lng: float) -> Address:
        return self.find_addresses([lat], [lng])[0]

    async def refresh(self, session: AsyncSession) -> None:
        """Rebuild the index if a map was imported: every import inserts rows with higher IDs."""
        max_feature_id = await session.scalar(select(func.max(MapFeature.id)))
        if max_feature_id == self._max_feature_id:
            return
        result = await session.execute(select(MapFeature.name, MapFeature.geometry))
        self._index = await asyncio.to_thread(_build_index, result.all())
        self._max_feature_id = max_feature_id


def _build_index(rows: Sequence[Row[str, bytes]]) -> AddressIndex:
    return AddressIndex(
        [row.name for row in rows], shapely.from_wkb([row.geometry for row in rows])
    )


async def get_geocoder(connection: HTTPConnection) -> Geocoder:
    geocoder: Geocoder = connection.app.state.geocoder
    return geocoder


GeocoderDependency = Annotated[Geocoder, Depends(get_geocoder)]
