"""Reads SOS calls: administrators see their company's calls, and other users their own."""

from uuid import UUID

from sqlalchemy import case, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sweepline.geocoding.geocoder import Geocoder
from sweepline.models import SosCall, User, Vehicle
from sweepline.models.sos_call import PositionSource, SosState
from sweepline.models.user import Role
from sweepline.pagination import AnyRow, AnySelect, PageRequest, fetch_page
from sweepline.schemas import Page
from sweepline.sos.schemas import SosCallFilter, SosCallSchema, SosPosition
from sweepline.visibility import select_visible_vehicles

FILTER_STATES = {
    SosCallFilter.OPEN: [SosState.SENT, SosState.RECEIVED],
    SosCallFilter.RESOLVED: [SosState.RESOLVED],
}

AcknowledgingAdmin = aliased(User)
ResolvingAdmin = aliased(User)

# A company reads a former driver's current phone number only while their call is open.
IS_PHONE_VISIBLE = or_(User.company_id == SosCall.company_id, SosCall.state != SosState.RESOLVED)

SELECT_CALLS: AnySelect = (
    select(
        SosCall,
        User.name.label("driver_name"),
        case((IS_PHONE_VISIBLE, User.phone)).label("driver_phone"),
        Vehicle.plate,
        AcknowledgingAdmin.name.label("acknowledged_by_name"),
        ResolvingAdmin.name.label("resolved_by_name"),
    )
    .join(User, User.id == SosCall.user_id)
    .outerjoin(Vehicle, Vehicle.id == SosCall.vehicle_id)
    .outerjoin(AcknowledgingAdmin, AcknowledgingAdmin.id == SosCall.acknowledged_by)
    .outerjoin(ResolvingAdmin, ResolvingAdmin.id == SosCall.resolved_by)
)


def select_visible_calls(user: User) -> AnySelect:
    if user.role == Role.ADMIN:
        calls = SELECT_CALLS.where(SosCall.company_id == user.company_id)
        return calls.add_columns(true().label("is_position_visible"))
    # A call can name any vehicle of the company, but must not reveal its position to the caller.
    is_position_visible = or_(
        SosCall.position_source == PositionSource.PHONE,
        SosCall.vehicle_id.in_(select_visible_vehicles(user).with_only_columns(Vehicle.id)),
    )
    calls = SELECT_CALLS.where(SosCall.user_id == user.id)
    return calls.add_columns(is_position_visible.label("is_position_visible"))


async def list_calls(
    session: AsyncSession,
    geocoder: Geocoder,
    user: User,
    state_filter: SosCallFilter | None,
    page: PageRequest,
) -> Page[SosCallSchema]:
    statement = select_visible_calls(user)
    if state_filter:
        statement = statement.where(SosCall.state.in_(FILTER_STATES[state_filter]))
    rows, next_cursor = await fetch_page(
        session, statement, page, [SosCall.created_at, SosCall.id], descending=True
    )
    return Page(items=[build_call(row, geocoder) for row in rows], next_cursor=next_cursor)


async def get_call(
    session: AsyncSession, geocoder: Geocoder, user: User, call_id: UUID
) -> SosCallSchema:
    result = await session.execute(select_visible_calls(user).where(SosCall.id == call_id))
    return build_call(result.one(), geocoder)


async def find_sent_call(
    session: AsyncSession, geocoder: Geocoder, user: User, client_ref: UUID
) -> SosCallSchema | None:
    statement = select_visible_calls(user).where(
        SosCall.user_id == user.id, SosCall.client_ref == client_ref
    )
    row = (await session.execute(statement)).one_or_none()
    return build_call(row, geocoder) if row else None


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
        position=build_position(call, geocoder) if row.is_position_visible else None,
        alerted_admin_count=call.alerted_admin_count,
        triggered_at=call.triggered_at,
        created_at=call.created_at,
        acknowledged_at=call.acknowledged_at,
        acknowledged_by_name=row.acknowledged_by_name,
        resolved_at=call.resolved_at,
        resolved_by_name=row.resolved_by_name,
    )
