"""Seeds the alarms that the current shifts do not raise, and administrators' actions."""

from dataclasses import dataclass
from datetime import timedelta

from httpx2 import AsyncClient
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import ACCOUNTS
from dev.gateway import post_records
from dev.seed.companies import SeededRows
from dev.seed.history import get_earliest_shift_start
from sweepline.alarms.rules.overtime import MAX_TRIP_DURATION
from sweepline.alarms.service import handle_alarm
from sweepline.clock import get_current_time
from sweepline.models import Alarm, Position, User
from sweepline.models.alarm import (
    AlarmAction,
    AlarmCloseReason,
    AlarmHistoryKind,
    AlarmState,
    AlarmType,
)
from sweepline.vehicle_status import OFFLINE_TIMEOUT

TIMEOUTS_BY_ALARM_TYPE = {AlarmType.OFFLINE: OFFLINE_TIMEOUT, AlarmType.OVERTIME: MAX_TRIP_DURATION}
TAMPERED_PLATE = "CP-6630"
TAMPER_EVENT_AGE = timedelta(minutes=36)
# Every past shift is under way this long after the earliest start.
TIME_INTO_SHIFT = timedelta(minutes=97)


@dataclass(frozen=True)
class ClosedAlarm:
    """An administrator closed the alarm if it has a `note`; otherwise its condition cleared."""

    plate: str
    type: AlarmType
    days_ago: int
    open_minutes: int
    condition_duration: timedelta | None = None
    value: float | None = None
    threshold: float | None = None
    note: str | None = None


CLOSED_ALARMS = [
    ClosedAlarm("SW-4821", AlarmType.LOW_VOLTAGE, 1, 14, value=11.3, threshold=11.5),
    ClosedAlarm("CP-7751", AlarmType.LOW_VOLTAGE, 1, 22, value=11.1, threshold=11.5),
    ClosedAlarm(
        "TK-2207",
        AlarmType.OVERTIME,
        1,
        35,
        timedelta(hours=24),
        note="Stayed overnight at the repair shop.",
    ),
    ClosedAlarm("CP-1094", AlarmType.OVERSPEED, 2, 2, timedelta(seconds=30), 71, 60),
    ClosedAlarm(
        "SW-4821", AlarmType.TAMPER, 3, 48, note="A mechanic unplugged it to change a fuse."
    ),
    ClosedAlarm("CP-3375", AlarmType.OFFLINE, 3, 9, timedelta(minutes=10)),
    ClosedAlarm("UT-8140", AlarmType.OVERSPEED, 5, 1, timedelta(seconds=30), 68, 60),
]
# (plate, administrator's name, note)
ACKNOWLEDGEMENTS = [
    ("TK-0482", ACCOUNTS["admin"].name, "Called Aisha. She’ll check the power cable at the depot."),
    (
        "TKWM-40685",
        ACCOUNTS["longAdmin"].name,
        "The hydrant on the usual route is out of service, so Anastasia is refilling outside "
        "the zone. She’ll head back as soon as the tank is full.",
    ),
]


async def post_tamper_event(client: AsyncClient, rows: SeededRows) -> None:
    terminal_id = rows.vehicles_by_plate[TAMPERED_PLATE].terminal_id
    ts = get_current_time() - TAMPER_EVENT_AGE
    await post_records(client, [{"terminalId": terminal_id, "ts": ts, "event": "tamper"}])


async def seed_alarm_history(session: AsyncSession, rows: SeededRows) -> None:
    for plate, admin_name, note in ACKNOWLEDGEMENTS:
        vehicle_id = rows.vehicles_by_plate[plate].id
        alarm_ids = await session.scalars(
            select(Alarm.id).filter_by(vehicle_id=vehicle_id, state=AlarmState.OPEN)
        )
        admin = rows.users_by_name[admin_name]
        await handle_alarm(session, admin, alarm_ids.one(), AlarmState.ACKNOWLEDGED, note)
    for index, sample in enumerate(CLOSED_ALARMS):
        await _seed_closed_alarm(
            session, rows, sample, TIME_INTO_SHIFT + timedelta(minutes=4 * index)
        )

    # The seed's single run of the alarm job substitutes for the runs at which these were due.
    for alarm_type, timeout in TIMEOUTS_BY_ALARM_TYPE.items():
        await session.execute(
            update(Alarm)
            .filter_by(type=alarm_type)
            .values(started_at=Alarm.condition_since + timeout)
        )
    # Leave only the alarms of the last 90 minutes unread.
    await session.execute(update(Alarm).values(raised_at=Alarm.started_at))
    await session.execute(
        update(User).values(alarms_read_at=get_current_time() - timedelta(minutes=90))
    )


async def _seed_closed_alarm(
    session: AsyncSession, rows: SeededRows, sample: ClosedAlarm, time_into_shift: timedelta
) -> None:
    vehicle = rows.vehicles_by_plate[sample.plate]
    latest_ts = get_earliest_shift_start(get_current_time(), sample.days_ago) + time_into_shift
    positions = await session.scalars(
        select(Position)
        .where(Position.vehicle_id == vehicle.id, Position.ts <= latest_ts)
        .order_by(Position.ts.desc())
        .limit(1)
    )
    position = positions.one()
    admin_id = rows.users_by_name[ACCOUNTS["admin"].name].id if sample.note else None
    alarm = Alarm(
        vehicle_id=vehicle.id,
        company_id=vehicle.company_id,
        type=sample.type,
        started_at=position.ts,
        condition_since=sample.condition_duration and position.ts - sample.condition_duration,
        lat=position.lat,
        lng=position.lng,
        value=sample.value,
        threshold=sample.threshold,
        handled_by=admin_id,
        note=sample.note,
    )
    reason = AlarmCloseReason.ADMINISTRATOR if admin_id else AlarmCloseReason.CONDITION_CLEARED
    alarm.close(position.ts + timedelta(minutes=sample.open_minutes), reason)
    session.add(alarm)
    await session.flush()
    if admin_id:
        session.add(
            AlarmAction(
                alarm_id=alarm.id,
                kind=AlarmHistoryKind.CLOSED,
                user_id=admin_id,
                note=sample.note,
                created_at=alarm.closed_at,
            )
        )
