from datetime import datetime

from sweepline.alarms.rules.transition import Transition, TransitionKind
from sweepline.models.alarm import AlarmType
from sweepline.vehicle_status import OFFLINE_TIMEOUT


def evaluate_offline(
    was_raised: bool, inactive_since: datetime, now: datetime
) -> tuple[bool, Transition | None]:
    is_offline = now - inactive_since >= OFFLINE_TIMEOUT
    if is_offline == was_raised:
        return is_offline, None
    kind = TransitionKind.RAISED if is_offline else TransitionKind.CLEARED
    return is_offline, Transition(AlarmType.OFFLINE, kind, inactive_since)
