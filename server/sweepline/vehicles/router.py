from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sweepline.authentication import CurrentUser
from sweepline.database import SessionDependency
from sweepline.geocoding.geocoder import GeocoderDependency
from sweepline.pagination import PageDependency
from sweepline.schemas import Page
from sweepline.vehicle_status import DisplayState
from sweepline.vehicles.detail import get_vehicle_detail
from sweepline.vehicles.schemas import VehicleDetail, VehicleSummary
from sweepline.vehicles.summaries import list_summaries

router = APIRouter(prefix="/vehicles", tags=["vehicles"])


@router.get("")
async def list_vehicles(
    session: SessionDependency,
    geocoder: GeocoderDependency,
    user: CurrentUser,
    page: PageDependency,
    plate: Annotated[str, Query(max_length=100)] = "",
    state: DisplayState | None = None,
    recent: bool = False,
) -> Page[VehicleSummary]:
    """List the caller's vehicles by plate.

    An officer gets up to 20 matches for a `plate` of 3 or more characters, or with `recent` the
    vehicles that they tracked, newest first.
    """
    return await list_summaries(
        session, geocoder, user, page, plate=plate, state=state, recent_only=recent
    )


@router.get("/{vehicle_id}")
async def get_vehicle(
    session: SessionDependency, geocoder: GeocoderDependency, user: CurrentUser, vehicle_id: UUID
) -> VehicleDetail:
    return await get_vehicle_detail(session, geocoder, user, vehicle_id)
