"""Turns the rules' transitions into alarm rows and pushes."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.alarms.pushes import enqueue_alarm_pushes
from sweepline.alarms.rules.transition import TransitionKind
from sweepline.alarms.state import AlarmChange, MonitoredVehicle
from sweepline.clock import get_current_time
from sweepline.events import Audience, Topic, publish_change
from sweepline.models import Alarm
from sweepline.models.alarm import (
    AlarmAction,
    AlarmCloseReason,
    AlarmHistoryKind,
    AlarmState,
    AlarmType,
)

PUSH_SUPPRESSION_PERIOD = timedelta(minutes=5)
PUSH_SUPPRESSION_TYPES = {AlarmType.BOUNDARY, AlarmType.OVERSPEED, AlarmType.LOW_VOLTAGE}

SELECT_RECENT_ALARMS = (
    select(Alarm)
    .where(
        Alarm.vehicle_id == any_(bindparam("vehicle_ids")),
        or_(Alarm.closed_at.is_(None), Alarm.closed_at >= bindparam("closed_since")),
    )
    .order_by(Alarm.closed_at.asc().nulls_last())
    .with_for_update(key_share=True)
)


async def lock_latest_alarms(
    session: AsyncSession, vehicles: Sequence[MonitoredVehicle]
) -> dict[tuple[UUID, AlarmType], Alarm]:
    """Return the active alarm of each vehicle and type, or else the one that closed just before."""
    earliest_change_at = min(change.at for vehicle in vehicles for change in vehicle.alarm_changes)
    parameters = {
        "vehicle_ids": [vehicle.vehicle_id for vehicle in vehicles],
        "closed_since": earliest_change_at - PUSH_SUPPRESSION_PERIOD,
    }
    alarms = await session.scalars(SELECT_RECENT_ALARMS, parameters)
    return {(alarm.vehicle_id, alarm.type): alarm for alarm in alarms}


def build_alarm(vehicle: MonitoredVehicle, change: AlarmChange) -> Alarm:
    transition = change.transition
    geofence = vehicle.geofence if transition.alarm_type == AlarmType.BOUNDARY else None
    return Alarm(
        id=uuid4(),
        vehicle_id=vehicle.vehicle_id,
        company_id=vehicle.company_id,
        type=transition.alarm_type,
        state=AlarmState.OPEN,
        started_at=change.at,
        condition_since=transition.condition_since,
        lat=change.lat,
        lng=change.lng,
        value=transition.value,
        threshold=transition.threshold,
        geofence={"name": geofence.name, "polygon": geofence.polygon} if geofence else None,
    )


def is_push_suppressed(alarm: Alarm, previous: Alarm | None) -> bool:
    return (
        alarm.type in PUSH_SUPPRESSION_TYPES
        and previous is not None
        and previous.closed_at is not None
        and alarm.started_at - previous.closed_at <= PUSH_SUPPRESSION_PERIOD
    )


def reopen_alarm(session: AsyncSession, alarm: Alarm) -> None:
    alarm.state = AlarmState.OPEN
    alarm.raised_at = get_current_time()
    session.add(AlarmAction(alarm_id=alarm.id, kind=AlarmHistoryKind.REOPENED))


async def save_alarm_changes(
    session: AsyncSession, vehicles: Sequence[MonitoredVehicle], close_reason: AlarmCloseReason
) -> None:
    """Apply each vehicle's `alarm_changes` in order. The caller holds the vehicles' locks."""
    changed_vehicles = [vehicle for vehicle in vehicles if vehicle.alarm_changes]
    if not changed_vehicles:
        return
    latest_alarms = await lock_latest_alarms(session, changed_vehicles)
    new_alarms: list[Alarm] = []
    pushed_alarms: list[Alarm] = []
    for vehicle in changed_vehicles:
        for change in vehicle.alarm_changes:
            transition = change.transition
            key = (vehicle.vehicle_id, transition.alarm_type)
            latest = latest_alarms.get(key)
            if latest is None or latest.state == AlarmState.CLOSED:
                if transition.kind is TransitionKind.RAISED:
                    alarm = latest_alarms[key] = build_alarm(vehicle, change)
                    new_alarms.append(alarm)
                    if not is_push_suppressed(alarm, latest):
                        pushed_alarms.append(alarm)
            elif transition.kind is TransitionKind.CLEARED:
                latest.close(change.at, close_reason)
            elif latest.type == AlarmType.TAMPER and latest.state == AlarmState.ACKNOWLEDGED:
                reopen_alarm(session, latest)
                pushed_alarms.append(latest)
            else:
                latest.value = transition.value

    # The unique index requires an alarm to be closed before its successor is inserted.
    await session.flush()
    session.add_all(new_alarms)
    await session.flush()
    await enqueue_alarm_pushes(session, pushed_alarms)
    vehicle_ids = [vehicle.vehicle_id for vehicle in changed_vehicles]
    await publish_change(session, Topic.ALARMS, Audience.VEHICLE_VIEWERS, vehicle_ids)
