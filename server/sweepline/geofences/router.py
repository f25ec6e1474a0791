from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from sweepline.alarms.reconciliation import reconcile_geofence
from sweepline.authentication import CurrentAdmin
from sweepline.database import SessionDependency
from sweepline.geofences import service
from sweepline.geofences.schemas import GeofenceCreate, GeofenceSchema, GeofenceUpdate
from sweepline.models import Geofence
from sweepline.pagination import PageDependency
from sweepline.schemas import Page

router = APIRouter(prefix="/geofences", tags=["geofences"])


async def get_company_geofence(
    session: SessionDependency, admin: CurrentAdmin, geofence_id: UUID
) -> Geofence:
    return await service.get_geofence(session, admin.company_id, geofence_id)


CompanyGeofence = Annotated[Geofence, Depends(get_company_geofence)]


@router.get("")
async def list_geofences(
    session: SessionDependency, admin: CurrentAdmin, page: PageDependency
) -> Page[GeofenceSchema]:
    return await service.list_geofences(session, admin.company_id, page)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_geofence(
    session: SessionDependency, admin: CurrentAdmin, body: GeofenceCreate
) -> GeofenceSchema:
    geofence = await service.create_geofence(session, admin.company_id, body)
    return await service.describe_geofence(session, geofence)


@router.patch("/{geofence_id}")
async def update_geofence(
    session: SessionDependency, geofence: CompanyGeofence, body: GeofenceUpdate
) -> GeofenceSchema:
    previous_polygon = geofence.polygon
    await service.update_geofence(session, geofence, body)
    if geofence.polygon != previous_polygon:
        await reconcile_geofence(session, geofence.id)
    return await service.describe_geofence(session, geofence)


@router.delete("/{geofence_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_geofence(session: SessionDependency, geofence: CompanyGeofence) -> None:
    """Delete a geofence that no vehicle uses."""
    await service.delete_geofence(session, geofence)
