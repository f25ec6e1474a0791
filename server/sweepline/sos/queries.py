"""Reads SOS calls: administrators see their company's calls, and other users their own."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sweepline.geocoding.geocoder import Geocoder
from sweepline.models import SosCall, User, Vehicle
from sweepline.models.sos_call import SosState
from sweepline.models.user import Role
from sweepline.pagination import AnyRow, AnySelect, PageRequest, fetch_page
from sweepline.schemas import Page
from sweepline.sos.schemas import SosCallFilter, SosCallSchema, SosPosition

FILTER_STATES = {
    SosCallFilter.OPEN: [SosState.SENT, SosState.RECEIVED],
    SosCallFilter.RESOLVED: [SosState.RESOLVED],
}

AcknowledgingAdmin = aliased(User)
ResolvingAdmin = aliased(User)

SELECT_CALLS: AnySelect = (
    select(
        SosCall,
        User.name.label("driver_name"),
        User.phone.label("driver_phone"),
        Vehicle.plate,
        AcknowledgingAdmin.name.label("acknowledged_by_name"),
        ResolvingAdmin.name.label("resolved_by_name"),
    )
    .join(User, User.id == SosCall.user_id)
    .outerjoin(Vehicle, Vehicle.id == SosCall.vehicle_id)
    .outerjoin(AcknowledgingAdmin, AcknowledgingAdmin.id == SosCall.acknowledged_by)
    .outerjoin(ResolvingAdmin, ResolvingAdmin.id == SosCall.resolved_by)
)


def build_visible_filter(user: User) -> ColumnElement[bool]:
    if user.role == Role.ADMIN:
        return SosCall.company_id == user.company_id
    return SosCall.user_id == user.id


async def list_calls(
    session: AsyncSession,
    geocoder: Geocoder,
    user: User,
    state_filter: SosCallFilter | None,
    page: PageRequest,
) -> Page[SosCallSchema]:
    statement = SELECT_CALLS.where(build_visible_filter(user))
    if state_filter:
        statement = statement.where(SosCall.state.in_(FILTER_STATES[state_filter]))
    rows, next_cursor = await fetch_page(
        session, statement, page, [SosCall.created_at, SosCall.id], descending=True
    )
    return Page(items=[build_call(row, geocoder) for row in rows], next_cursor=next_cursor)


async def get_call(session: AsyncSession, geocoder: Geocoder, call_id: UUID) -> SosCallSchema:
    result = await session.execute(SELECT_CALLS.where(SosCall.id == call_id))
    return build_call(result.one(), geocoder)


def build_position(call: SosCall, geocoder: Geocoder) -> SosPosition | None:
    if call.lat is None or call.lng is None:
        return None
    return SosPosition(
        lat=call.lat,
        lng=call.lng,
        ts=call.position_ts,
        source=call.position_source,
        address=geocoder.find_address(call.lat, call.lng).label,
    )


def build_call(row: AnyRow, geocoder: Geocoder) -> SosCallSchema:
    call: SosCall = row.SosCall
    return SosCallSchema(
        id=call.id,
        client_ref=call.client_ref,
        state=call.state,
        user_id=call.user_id,
        driver_name=row.driver_name,
        driver_phone=row.driver_phone,
        vehicle_id=call.vehicle_id,
        plate=row.plate,
        position=build_position(call, geocoder),
        alerted_admin_count=call.alerted_admin_count,
        triggered_at=call.triggered_at,
        created_at=call.created_at,
        acknowledged_at=call.acknowledged_at,
        acknowledged_by_name=row.acknowledged_by_name,
        resolved_at=call.resolved_at,
        resolved_by_name=row.resolved_by_name,
    )
