"""Who is pushed about an alarm."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.alarms.push_texts import format_alarm_text, format_offline_summary_text
from sweepline.delivery.schemas import NotificationData
from sweepline.delivery.service import Push, enqueue_pushes
from sweepline.models import Alarm, ShareMember, User, Vehicle
from sweepline.models.alarm import AlarmType
from sweepline.models.user import Role
from sweepline.pagination import AnyRow

MAX_INDIVIDUAL_OFFLINE_ALARM_COUNT = 10

_select_recipients = (
    select(Vehicle.id.label("vehicle_id"), Vehicle.plate, User.id.label("user_id"), User.language)
    .select_from(Vehicle)
    .where(Vehicle.id == any_(bindparam("vehicle_ids")), User.push_enabled)
)
SELECT_RECIPIENTS = union_all(
    _select_recipients.join(ShareMember, ShareMember.vehicle_id == Vehicle.id)
    .join(User, User.id == ShareMember.user_id)
    .add_columns(ShareMember.added_at.label("visible_since")),
    _select_recipients.join(User, User.id == Vehicle.driver_id).add_columns(null()),
    _select_recipients.join(User, User.company_id == Vehicle.company_id)
    .where(User.role == Role.ADMIN)
    .add_columns(null()),
)


async def build_individual_pushes(session: AsyncSession, alarms: Sequence[Alarm]) -> list[Push]:
    recipients_by_vehicle: dict[UUID, list[AnyRow]] = defaultdict(list)
    vehicle_ids = [alarm.vehicle_id for alarm in alarms]
    for recipient in await session.execute(SELECT_RECIPIENTS, {"vehicle_ids": vehicle_ids}):
        recipients_by_vehicle[recipient.vehicle_id].append(recipient)

    # The key removes the duplicate of a driver or administrator who is also a share member.
    pushes: dict[tuple[UUID, UUID], Push] = {}
    for alarm in alarms:
        data = NotificationData(type="alarm", id=alarm.id)
        for _, plate, user_id, language, visible_since in recipients_by_vehicle[alarm.vehicle_id]:
            if visible_since is None or alarm.started_at >= visible_since:
                title, body = format_alarm_text(alarm, plate, language)
                pushes[alarm.id, user_id] = Push(user_id, title, body, data)
    return list(pushes.values())


async def build_offline_summary_pushes(
    session: AsyncSession, company_id: UUID, alarm_count: int
) -> list[Push]:
    admins = await session.execute(
        select(User.id, User.language).where(
            User.company_id == company_id, User.role == Role.ADMIN, User.push_enabled
        )
    )
    data = NotificationData(type="alarms", id=None)
    return [
        Push(user_id, *format_offline_summary_text(alarm_count, language), data)
        for user_id, language in admins
    ]


async def enqueue_alarm_pushes(session: AsyncSession, alarms: Sequence[Alarm]) -> None:
    """Push each alarm, but summarise a company's offline alarms when there are many at once."""
    if not alarms:
        return
    offline_counts = Counter(
        alarm.company_id for alarm in alarms if alarm.type == AlarmType.OFFLINE
    )
    summarized_counts = {
        company_id: alarm_count
        for company_id, alarm_count in offline_counts.items()
        if alarm_count > MAX_INDIVIDUAL_OFFLINE_ALARM_COUNT
    }
    individual_alarms = [
        alarm
        for alarm in alarms
        if alarm.type != AlarmType.OFFLINE or alarm.company_id not in summarized_counts
    ]
    pushes = await build_individual_pushes(session, individual_alarms)
    for company_id, alarm_count in summarized_counts.items():
        pushes += await build_offline_summary_pushes(session, company_id, alarm_count)
    await enqueue_pushes(session, pushes)
