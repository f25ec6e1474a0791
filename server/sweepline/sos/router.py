from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sweepline.authentication import CurrentAdmin, CurrentUser
from sweepline.database import SessionDependency
from sweepline.delivery.queue import fetch_push_devices
from sweepline.delivery.senders import SendersDependency
from sweepline.geocoding.geocoder import GeocoderDependency
from sweepline.pagination import PageDependency
from sweepline.schemas import Page
from sweepline.sos import queries, service
from sweepline.sos.schemas import SosCallCreate, SosCallFilter, SosCallSchema, SosReachability

router = APIRouter(prefix="/sos-calls", tags=["sos"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_sos_call(
    user: CurrentUser, body: SosCallCreate, geocoder: GeocoderDependency, session: SessionDependency
) -> SosCallSchema:
    """Raise a call. A repeated `clientRef` returns the first call and alerts nobody again."""
    return await service.create_call(session, geocoder, user, body)


@router.get("")
async def list_sos_calls(
    user: CurrentUser,
    page: PageDependency,
    geocoder: GeocoderDependency,
    session: SessionDependency,
    state: SosCallFilter | None = None,
) -> Page[SosCallSchema]:
    """List an administrator's company's calls, or another user's own calls, newest first."""
    return await queries.list_calls(session, geocoder, user, state, page)


@router.get("/reachability")
async def get_sos_reachability(
    admin: CurrentAdmin, senders: SendersDependency, session: SessionDependency
) -> SosReachability:
    return SosReachability(
        is_push_available=senders.push is not None,
        has_push_token=bool(await fetch_push_devices(session, [admin.user.id])),
        is_voice_available=senders.voice is not None,
    )


@router.post("/{call_id}/acknowledge")
async def acknowledge_sos_call(
    call_id: UUID, admin: CurrentAdmin, geocoder: GeocoderDependency, session: SessionDependency
) -> SosCallSchema:
    await service.acknowledge_call(session, admin, call_id)
    return await queries.get_call(session, geocoder, admin.user, call_id)


@router.post("/{call_id}/resolve")
async def resolve_sos_call(
    call_id: UUID, admin: CurrentAdmin, geocoder: GeocoderDependency, session: SessionDependency
) -> SosCallSchema:
    await service.resolve_call(session, admin, call_id)
    return await queries.get_call(session, geocoder, admin.user, call_id)
