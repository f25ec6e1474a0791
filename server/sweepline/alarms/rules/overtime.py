from datetime import datetime, timedelta

from sweepline.alarms.rules.transition import Transition, TransitionKind
from sweepline.models.alarm import AlarmType

MAX_TRIP_DURATION = timedelta(hours=24)


def evaluate_overtime(
    was_raised: bool, departed_at: datetime | None, now: datetime
) -> tuple[bool, Transition | None]:
    """Raise the alarm once per trip. Returning to the depot does not clear it."""
    if departed_at is None:
        return False, None
    if was_raised or now - departed_at < MAX_TRIP_DURATION:
        return was_raised, None
    return True, Transition(AlarmType.OVERTIME, TransitionKind.RAISED, departed_at)
