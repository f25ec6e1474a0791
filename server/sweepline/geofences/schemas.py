from typing import Annotated
from uuid import UUID

from pydantic import Field

from sweepline.schemas import ApiModel, Latitude, Longitude, Name

MIN_VERTEX_COUNT = 3
MAX_VERTEX_COUNT = 1000

Vertex = tuple[Longitude, Latitude]
PolygonInput = Annotated[
    list[Vertex], Field(min_length=MIN_VERTEX_COUNT, max_length=MAX_VERTEX_COUNT)
]


class GeofenceCreate(ApiModel):
    name: Name
    polygon: PolygonInput


class GeofenceUpdate(ApiModel):
    """Omitted and null fields keep their values."""

    name: Name | None = None
    polygon: PolygonInput | None = None


class GeofenceVehicle(ApiModel):
    id: UUID
    plate: str


class GeofenceSchema(ApiModel):
    """`polygon` holds [lng, lat] vertices; the first is not repeated at the end."""

    id: UUID
    name: str
    polygon: list[Vertex]
    vehicles: list[GeofenceVehicle]
