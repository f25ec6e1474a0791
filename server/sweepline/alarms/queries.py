"""The alarms that a user may see."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, false, func, or_
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.alarms.schemas import MAX_UNREAD_COUNT, AlarmCounts
from sweepline.models import Alarm, User, Vehicle
from sweepline.models.alarm import IS_ALARM_ACTIVE, AlarmState, AlarmType
from sweepline.models.user import Role
from sweepline.visibility import select_visible_vehicles


@dataclass(frozen=True)
class AlarmFilter:
    vehicle_id: UUID | None = None
    type: AlarmType | None = None
    state: AlarmState | None = None


def select_visible_alarms(user: User) -> Select[Alarm]:
    """Select alarms joined to `vehicles`. Share members see those that started after joining."""
    vehicles = select_visible_vehicles(user)
    visible_since = vehicles.selected_columns.visible_since
    return (
        vehicles.with_only_columns(Alarm)
        .join(Alarm, Alarm.vehicle_id == Vehicle.id)
        .where(or_(visible_since.is_(None), Alarm.started_at >= visible_since))
    )


async def build_list_scope(session: AsyncSession, user: User) -> ColumnElement[bool]:
    """Return the vehicles on the user's map as a condition on indexed columns of `alarms`.

    The planner cannot derive this from the visibility join, and would read every stored alarm.
    """
    vehicles = select_visible_vehicles(user, recent_only=True)
    conditions: list[ColumnElement[bool]] = []
    if user.role == Role.ADMIN:
        conditions.append(Alarm.company_id == user.company_id)
        vehicles = vehicles.where(Vehicle.company_id != user.company_id)
    if vehicle_ids := (await session.scalars(vehicles)).all():
        conditions.append(Alarm.vehicle_id.in_(vehicle_ids))
    return or_(false(), *conditions)


async def select_filtered_alarms(
    session: AsyncSession, user: User, alarm_filter: AlarmFilter
) -> Select[Alarm]:
    statement = select_visible_alarms(user)
    if alarm_filter.vehicle_id is None:
        statement = statement.where(await build_list_scope(session, user))
    else:
        statement = statement.where(Alarm.vehicle_id == alarm_filter.vehicle_id)
    if alarm_filter.type is not None:
        statement = statement.where(Alarm.type == alarm_filter.type)
    if alarm_filter.state is not None:
        statement = statement.where(Alarm.state == alarm_filter.state)
    if alarm_filter.state in (AlarmState.OPEN, AlarmState.ACKNOWLEDGED):
        # Redundant, but it lets the planner use the partial index.
        statement = statement.where(IS_ALARM_ACTIVE)
    return statement


async def count_active_alarms(
    session: AsyncSession, user: User, alarm_filter: AlarmFilter
) -> AlarmCounts:
    alarms = await select_filtered_alarms(session, user, alarm_filter)
    result = await session.execute(
        alarms.where(IS_ALARM_ACTIVE).with_only_columns(
            func.count().filter(Alarm.state == AlarmState.OPEN),
            func.count().filter(Alarm.state == AlarmState.ACKNOWLEDGED),
        )
    )
    open_count, acknowledged_count = result.one()
    return AlarmCounts(open=open_count, acknowledged=acknowledged_count)


async def count_unread_alarms(session: AsyncSession, user: User) -> int:
    alarms = await select_filtered_alarms(session, user, AlarmFilter())
    unread_ids = await session.scalars(
        alarms.with_only_columns(Alarm.id)
        .where(Alarm.raised_at > user.alarms_read_at)
        .limit(MAX_UNREAD_COUNT)
    )
    return len(unread_ids.all())
