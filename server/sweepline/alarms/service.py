"""Administrators' actions on alarms."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.alarms.queries import select_visible_alarms
from sweepline.clock import get_current_time
from sweepline.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from sweepline.events import Audience, Topic, publish_change, publish_vehicle_changes
from sweepline.models import Alarm, User, Vehicle
from sweepline.models.alarm import AlarmAction, AlarmCloseReason, AlarmHistoryKind, AlarmState
from sweepline.visibility import is_company_admin


async def lock_alarm(session: AsyncSession, user: User, alarm_id: UUID) -> Alarm:
    """Lock an alarm that `user` may handle."""
    result = await session.execute(
        select_visible_alarms(user)
        .add_columns(Vehicle.company_id)
        .where(Alarm.id == alarm_id)
        .with_for_update(of=Alarm, key_share=True)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"alarm_id={alarm_id} was not found")
    alarm: Alarm = row.Alarm
    if not is_company_admin(user, row.company_id):
        raise ForbiddenError(f"alarm_id={alarm_id} belongs to another company")
    return alarm


async def handle_alarm(
    session: AsyncSession, user: User, alarm_id: UUID, new_state: AlarmState, note: str | None
) -> None:
    """Acknowledge or close an alarm, unless it has already reached `new_state` or has closed."""
    alarm = await lock_alarm(session, user, alarm_id)
    is_retry = (
        alarm.state == new_state
        and alarm.handled_by == user.id
        and (not note or note == alarm.note)
    )
    if is_retry:
        return
    if alarm.state in (new_state, AlarmState.CLOSED):
        raise ConflictError(
            f"alarm_id={alarm_id} already has state={alarm.state}",
            code=ErrorCode.ALARM_ALREADY_HANDLED,
        )

    alarm.handled_by = user.id
    alarm.note = note or alarm.note
    if new_state == AlarmState.CLOSED:
        alarm.close(get_current_time(), AlarmCloseReason.ADMINISTRATOR)
    else:
        alarm.state = new_state
    kind = AlarmHistoryKind(new_state.value)
    session.add(AlarmAction(alarm_id=alarm.id, kind=kind, user_id=user.id, note=note or None))
    await publish_change(session, Topic.ALARMS, Audience.VEHICLE_VIEWERS, [alarm.vehicle_id])
    await publish_vehicle_changes(session, [alarm.vehicle_id])


async def lock_vehicles_of_handled_alarms(session: AsyncSession, user_id: UUID) -> None:
    """Call before deleting a user.

    The deletion locks the user and then these alarms. Ingest locks the alarms and then the users
    that it pushes, so the two would deadlock unless both locked the vehicles first.
    """
    await session.execute(
        select(Vehicle.id)
        .where(Vehicle.id.in_(select(Alarm.vehicle_id).filter_by(handled_by=user_id)))
        .order_by(Vehicle.id)
        .with_for_update(key_share=True)
    )
