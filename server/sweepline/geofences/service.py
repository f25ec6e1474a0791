from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.errors import ConflictError, ErrorCode, NotFoundError
from sweepline.events import Audience, Topic, publish_change
from sweepline.geofences.polygons import normalize_polygon
from sweepline.geofences.schemas import GeofenceCreate, GeofenceSchema, GeofenceUpdate
from sweepline.models import Geofence, Vehicle
from sweepline.pagination import PageRequest, fetch_page
from sweepline.schemas import Page

VEHICLE_COUNT = select(func.count()).where(Vehicle.geofence_id == Geofence.id).scalar_subquery()
SELECT_GEOFENCES = select(
    Geofence.id,
    Geofence.name,
    Geofence.polygon,
    Geofence.updated_at,
    VEHICLE_COUNT.label("vehicle_count"),
)


async def list_geofences(
    session: AsyncSession, company_id: UUID, page: PageRequest
) -> Page[GeofenceSchema]:
    statement = SELECT_GEOFENCES.where(Geofence.company_id == company_id)
    rows, next_cursor = await fetch_page(session, statement, page, [Geofence.name, Geofence.id])
    return Page(items=[GeofenceSchema.model_validate(row) for row in rows], next_cursor=next_cursor)


async def describe_geofence(session: AsyncSession, geofence: Geofence) -> GeofenceSchema:
    result = await session.execute(SELECT_GEOFENCES.where(Geofence.id == geofence.id))
    return GeofenceSchema.model_validate(result.one())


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
    session.add(geofence)
    await session.flush()
    await publish_geofence_change(session, geofence)
    return geofence


async def update_geofence(session: AsyncSession, geofence: Geofence, body: GeofenceUpdate) -> None:
    if body.name is not None:
        geofence.name = body.name
    if body.polygon is not None:
        geofence.polygon = normalize_polygon(body.polygon)
    await session.flush()
    await publish_geofence_change(session, geofence)
    # Vehicle files show the geofence's name.
    vehicle_ids = await session.scalars(select(Vehicle.id).filter_by(geofence_id=geofence.id))
    await publish_change(session, Topic.VEHICLES, Audience.VEHICLE_VIEWERS, vehicle_ids)


async def delete_geofence(session: AsyncSession, geofence: Geofence) -> None:
    vehicle_count = (await describe_geofence(session, geofence)).vehicle_count
    if vehicle_count > 0:
        raise ConflictError(
            f"geofence_id={geofence.id} is in use: vehicle_count={vehicle_count}",
            code=ErrorCode.GEOFENCE_IN_USE,
        )
    await session.delete(geofence)
    await publish_geofence_change(session, geofence)
