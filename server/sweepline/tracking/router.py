from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sweepline.authentication import CurrentUser
from sweepline.clock import get_current_time
from sweepline.database import SessionDependency
from sweepline.geocoding.geocoder import GeocoderDependency
from sweepline.models.user import Role
from sweepline.schemas import Timestamp
from sweepline.tracking import service
from sweepline.tracking.schemas import TrackResponse
from sweepline.vehicles.detail import get_vehicle_detail

router = APIRouter(tags=["tracking"])


@router.get("/vehicles/{vehicle_id}/track")
async def track_vehicle(
    vehicle_id: UUID,
    session: SessionDependency,
    geocoder: GeocoderDependency,
    user: CurrentUser,
    after_ts: Annotated[Timestamp | None, Query(alias="afterTs")] = None,
) -> TrackResponse:
    """Return a vehicle and its positions after `afterTs`, or only its current position.

    For an officer, the vehicle becomes the most recently tracked one.
    """
    vehicle = await get_vehicle_detail(session, geocoder, user, vehicle_id)
    if user.role == Role.OFFICER:
        await service.record_tracked_vehicle(session, user.id, vehicle_id)
    positions = await service.list_trail_positions(session, vehicle, after_ts)
    return TrackResponse(
        vehicle=vehicle,
        positions=positions,
        has_more=len(positions) == service.MAX_TRAIL_POSITION_COUNT,
        server_time=get_current_time(),
    )
