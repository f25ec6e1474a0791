"""Alarms as the list and the detail route return them."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from sweepline.alarms.queries import AlarmFilter, select_filtered_alarms, select_visible_alarms
from sweepline.alarms.schemas import AlarmDetail, AlarmHistoryEntry, AlarmSummary
from sweepline.errors import NotFoundError
from sweepline.geocoding.geocoder import Geocoder
from sweepline.geocoding.index import Address
from sweepline.models import Alarm, User, Vehicle
from sweepline.models.alarm import AlarmAction, AlarmCloseReason, AlarmHistoryKind
from sweepline.pagination import AnyRow, AnySelect, PageRequest, fetch_page
from sweepline.schemas import Page
from sweepline.visibility import is_company_admin


def add_summary_columns(statement: Select[Alarm]) -> AnySelect:
    return statement.outerjoin(User, User.id == Alarm.handled_by).add_columns(
        Vehicle.plate,
        Vehicle.type.label("vehicle_type"),
        Vehicle.company_id,
        User.name.label("handled_by_name"),
    )


def build_summary(row: AnyRow, address: Address, user: User) -> AlarmSummary:
    alarm: Alarm = row.Alarm
    return AlarmSummary(
        id=alarm.id,
        vehicle_id=alarm.vehicle_id,
        plate=row.plate,
        vehicle_type=row.vehicle_type,
        type=alarm.type,
        state=alarm.state,
        started_at=alarm.started_at,
        condition_since=alarm.condition_since or alarm.started_at,
        lat=alarm.lat,
        lng=alarm.lng,
        address=address.label,
        road=address.road,
        district=address.district,
        value=alarm.value,
        threshold=alarm.threshold,
        closed_at=alarm.closed_at,
        close_reason=alarm.close_reason,
        handled_by=alarm.handled_by,
        handled_by_name=row.handled_by_name,
        note=alarm.note if is_company_admin(user, row.company_id) else None,
        is_unread=alarm.raised_at > user.alarms_read_at,
    )


async def list_alarms(
    session: AsyncSession,
    geocoder: Geocoder,
    user: User,
    alarm_filter: AlarmFilter,
    page: PageRequest,
) -> Page[AlarmSummary]:
    statement = add_summary_columns(await select_filtered_alarms(session, user, alarm_filter))
    rows, next_cursor = await fetch_page(
        session, statement, page, [Alarm.started_at, Alarm.id], descending=True
    )
    addresses = geocoder.find_addresses(
        [row.Alarm.lat for row in rows], [row.Alarm.lng for row in rows]
    )
    items = [
        build_summary(row, address, user) for row, address in zip(rows, addresses, strict=True)
    ]
    return Page(items=items, next_cursor=next_cursor)


async def load_history(
    session: AsyncSession, alarm: Alarm, *, include_notes: bool
) -> list[AlarmHistoryEntry]:
    """Return the opening, the stored actions, and the closing if it was automatic."""
    actions = await session.execute(
        select(AlarmAction, User.name)
        .outerjoin(User, User.id == AlarmAction.user_id)
        .where(AlarmAction.alarm_id == alarm.id)
        .order_by(AlarmAction.id)
    )
    history = [
        AlarmHistoryEntry(
            kind=AlarmHistoryKind.OPENED, at=alarm.started_at, user_name=None, note=None
        )
    ]
    history += [
        AlarmHistoryEntry(
            kind=action.kind,
            at=action.created_at,
            user_name=user_name,
            note=action.note if include_notes else None,
        )
        for action, user_name in actions
    ]
    if alarm.closed_at is not None and alarm.close_reason != AlarmCloseReason.ADMINISTRATOR:
        history.append(
            AlarmHistoryEntry(
                kind=AlarmHistoryKind.CLOSED, at=alarm.closed_at, user_name=None, note=None
            )
        )
    return history


async def get_alarm_detail(
    session: AsyncSession, geocoder: Geocoder, user: User, alarm_id: UUID
) -> AlarmDetail:
    result = await session.execute(
        add_summary_columns(select_visible_alarms(user))
        .where(Alarm.id == alarm_id)
        .options(undefer(Alarm.geofence))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"alarm_id={alarm_id} was not found")
    alarm: Alarm = row.Alarm
    can_handle = is_company_admin(user, row.company_id)
    return AlarmDetail(
        **dict(build_summary(row, geocoder.find_address(alarm.lat, alarm.lng), user)),
        history=await load_history(session, alarm, include_notes=can_handle),
        geofence=alarm.geofence,
        can_handle=can_handle,
    )
