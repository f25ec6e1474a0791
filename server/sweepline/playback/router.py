from uuid import UUID

from fastapi import APIRouter

from sweepline.authentication import CurrentUser
from sweepline.database import SessionDependency
from sweepline.geocoding.geocoder import GeocoderDependency
from sweepline.playback import service
from sweepline.playback.schemas import Playback
from sweepline.schemas import Timestamp
from sweepline.visibility import get_vehicle_access

router = APIRouter(tags=["playback"])


@router.get("/vehicles/{vehicle_id}/playback")
async def get_playback(
    vehicle_id: UUID,
    start: Timestamp,
    end: Timestamp,
    user: CurrentUser,
    session: SessionDependency,
    geocoder: GeocoderDependency,
) -> Playback:
    """Return the route from `start` (inclusive) to `end` (exclusive), at most 7 days apart."""
    access = await get_vehicle_access(session, user, vehicle_id)
    service.validate_period(start, end)
    return await service.load_playback(session, geocoder, access, start, end)
