from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sweepline.alarms import queries, responses, service
from sweepline.alarms.queries import AlarmFilter
from sweepline.alarms.schemas import (
    AlarmCounts,
    AlarmDetail,
    AlarmHandling,
    AlarmSummary,
    UnreadAlarmCount,
)
from sweepline.authentication import CurrentAdmin, CurrentUser
from sweepline.clock import get_current_time
from sweepline.database import SessionDependency
from sweepline.geocoding.geocoder import GeocoderDependency
from sweepline.models.alarm import AlarmState, AlarmType
from sweepline.pagination import PageDependency
from sweepline.schemas import Page

router = APIRouter(prefix="/alarms", tags=["alarms"])

VehicleIdQuery = Annotated[UUID | None, Query(alias="vehicleId")]
AlarmTypeQuery = Annotated[AlarmType | None, Query(alias="type")]


@router.get("")
async def list_alarms(
    session: SessionDependency,
    geocoder: GeocoderDependency,
    user: CurrentUser,
    page: PageDependency,
    vehicle_id: VehicleIdQuery = None,
    alarm_type: AlarmTypeQuery = None,
    state: AlarmState | None = None,
) -> Page[AlarmSummary]:
    """List alarms, newest first."""
    alarm_filter = AlarmFilter(vehicle_id, alarm_type, state)
    return await responses.list_alarms(session, geocoder, user, alarm_filter, page)


@router.get("/counts")
async def count_active_alarms(
    session: SessionDependency,
    user: CurrentUser,
    vehicle_id: VehicleIdQuery = None,
    alarm_type: AlarmTypeQuery = None,
) -> AlarmCounts:
    return await queries.count_active_alarms(session, user, AlarmFilter(vehicle_id, alarm_type))


@router.get("/unread-count")
async def count_unread_alarms(session: SessionDependency, user: CurrentUser) -> UnreadAlarmCount:
    return UnreadAlarmCount(count=await queries.count_unread_alarms(session, user))


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_alarms_read(user: CurrentUser) -> None:
    user.alarms_read_at = get_current_time()


@router.get("/{alarm_id}")
async def get_alarm(
    session: SessionDependency, geocoder: GeocoderDependency, user: CurrentUser, alarm_id: UUID
) -> AlarmDetail:
    return await responses.get_alarm_detail(session, geocoder, user, alarm_id)


@router.post("/{alarm_id}/acknowledge")
async def acknowledge_alarm(
    session: SessionDependency,
    geocoder: GeocoderDependency,
    admin: CurrentAdmin,
    alarm_id: UUID,
    body: AlarmHandling | None = None,
) -> AlarmDetail:
    note = body.note if body else None
    await service.handle_alarm(session, admin.user, alarm_id, AlarmState.ACKNOWLEDGED, note)
    return await responses.get_alarm_detail(session, geocoder, admin.user, alarm_id)


@router.post("/{alarm_id}/close")
async def close_alarm(
    session: SessionDependency,
    geocoder: GeocoderDependency,
    admin: CurrentAdmin,
    alarm_id: UUID,
    body: AlarmHandling | None = None,
) -> AlarmDetail:
    note = body.note if body else None
    await service.handle_alarm(session, admin.user, alarm_id, AlarmState.CLOSED, note)
    return await responses.get_alarm_detail(session, geocoder, admin.user, alarm_id)
