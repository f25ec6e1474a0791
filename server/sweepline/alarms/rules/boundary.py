from datetime import datetime
from typing import NamedTuple

from sweepline.alarms.rules.transition import Transition, TransitionKind
from sweepline.models.alarm import AlarmType


class OutsidePeriod(NamedTuple):
    """Consecutive positions outside the geofence. The second one raises the alarm."""

    first_ts: datetime
    is_raised: bool


def evaluate_boundary(
    previous: OutsidePeriod | None, ts: datetime, is_inside: bool
) -> tuple[OutsidePeriod | None, Transition | None]:
    was_raised = previous is not None and previous.is_raised
    if is_inside:
        return None, Transition(AlarmType.BOUNDARY, TransitionKind.CLEARED) if was_raised else None
    if previous is None:
        return OutsidePeriod(ts, is_raised=False), None
    if was_raised:
        return previous, None
    transition = Transition(AlarmType.BOUNDARY, TransitionKind.RAISED, previous.first_ts)
    return OutsidePeriod(previous.first_ts, is_raised=True), transition
