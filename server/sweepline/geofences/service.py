from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.conflicts import report_field_conflicts
from sweepline.errors import ConflictError, ErrorCode, NotFoundError
from sweepline.events import Audience, Topic, publish_change
from sweepline.geofences.polygons import normalize_polygon
from sweepline.geofences.schemas import (
    GeofenceCreate,
    GeofenceSchema,
    GeofenceUpdate,
    GeofenceVehicle,
)
from sweepline.models import Geofence, Vehicle
from sweepline.pagination import PageRequest, fetch_page
from sweepline.schemas import Page

FIELD_AND_CODE_BY_CONSTRAINT = {
    "uq_geofences_company_id_name": ("name", ErrorCode.GEOFENCE_NAME_TAKEN)
}


async def describe_geofences(
    session: AsyncSession, geofences: Sequence[Geofence]
) -> list[GeofenceSchema]:
    items_by_id = {
        geofence.id: GeofenceSchema(
            id=geofence.id, name=geofence.name, polygon=geofence.polygon, vehicles=[]
        )
        for geofence in geofences
    }
    vehicle_rows = await session.execute(
        select(Vehicle.id, Vehicle.plate, Vehicle.geofence_id)
        .where(Vehicle.geofence_id.in_(items_by_id))
        .order_by(Vehicle.plate_key)
    )
    for row in vehicle_rows:
        items_by_id[row.geofence_id].vehicles.append(GeofenceVehicle.model_validate(row))
    return list(items_by_id.values())


async def describe_geofence(session: AsyncSession, geofence: Geofence) -> GeofenceSchema:
    return (await describe_geofences(session, [geofence]))[0]


async def list_geofences(
    session: AsyncSession, company_id: UUID, page: PageRequest
) -> Page[GeofenceSchema]:
    statement = select(Geofence).filter_by(company_id=company_id)
    rows, next_cursor = await fetch_page(session, statement, page, [Geofence.name])
    items = await describe_geofences(session, [row.Geofence for row in rows])
    return Page(items=items, next_cursor=next_cursor)


async def get_geofence(session: AsyncSession, company_id: UUID, geofence_id: UUID) -> Geofence:
    geofence = await session.get(Geofence, geofence_id)
    if geofence is None or geofence.company_id != company_id:
        raise NotFoundError(f"geofence_id={geofence_id} was not found")
    return geofence


async def publish_geofence_change(session: AsyncSession, geofence: Geofence) -> None:
    await publish_change(session, Topic.GEOFENCES, Audience.COMPANY_ADMINS, [geofence.company_id])


async def create_geofence(
    session: AsyncSession, company_id: UUID, body: GeofenceCreate
) -> Geofence:
    geofence = Geofence(
        company_id=company_id, name=body.name, polygon=normalize_polygon(body.polygon)
    )
    async with report_field_conflicts(session, FIELD_AND_CODE_BY_CONSTRAINT):
        session.add(geofence)
    await publish_geofence_change(session, geofence)
    return geofence


async def update_geofence(session: AsyncSession, geofence: Geofence, body: GeofenceUpdate) -> None:
    async with report_field_conflicts(session, FIELD_AND_CODE_BY_CONSTRAINT):
        if body.name is not None:
            geofence.name = body.name
        if body.polygon is not None:
            geofence.polygon = normalize_polygon(body.polygon)
    await publish_geofence_change(session, geofence)
    # Vehicle files show the geofence's name.
    vehicle_ids = await session.scalars(select(Vehicle.id).filter_by(geofence_id=geofence.id))
    await publish_change(session, Topic.VEHICLES, Audience.VEHICLE_VIEWERS, vehicle_ids)


async def delete_geofence(session: AsyncSession, geofence: Geofence) -> None:
    vehicle_count = len((await describe_geofence(session, geofence)).vehicles)
    if vehicle_count > 0:
        raise ConflictError(
            f"geofence_id={geofence.id} is in use: vehicle_count={vehicle_count}",
            code=ErrorCode.GEOFENCE_IN_USE,
        )
    await session.delete(geofence)
    await publish_geofence_change(session, geofence)
