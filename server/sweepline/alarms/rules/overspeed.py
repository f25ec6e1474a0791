from datetime import datetime, timedelta
from typing import NamedTuple

from sweepline.alarms.rules.transition import Transition, TransitionKind
from sweepline.models.alarm import AlarmType

MIN_OVERSPEED_DURATION = timedelta(seconds=30)
MAX_RECORD_GAP = timedelta(minutes=5)


class OverspeedPeriod(NamedTuple):
    """Consecutive reported speeds above the limit."""

    first_ts: datetime
    last_ts: datetime
    last_speed_kmh: float
    peak_speed_kmh: float

    @property
    def is_raised(self) -> bool:
        return self.last_ts - self.first_ts >= MIN_OVERSPEED_DURATION


def evaluate_overspeed(
    previous: OverspeedPeriod | None, ts: datetime, speed_kmh: float, limit_kmh: int
) -> tuple[OverspeedPeriod | None, Transition | None]:
    was_raised = previous is not None and previous.is_raised
    if speed_kmh <= limit_kmh:
        return None, Transition(AlarmType.OVERSPEED, TransitionKind.CLEARED) if was_raised else None
    if previous is None or (not was_raised and ts - previous.last_ts > MAX_RECORD_GAP):
        return OverspeedPeriod(ts, ts, speed_kmh, speed_kmh), None

    peak_speed_kmh = max(previous.peak_speed_kmh, speed_kmh)
    period = OverspeedPeriod(previous.first_ts, ts, speed_kmh, peak_speed_kmh)
    if period.is_raised and not was_raised:
        kind = TransitionKind.RAISED
    elif was_raised and peak_speed_kmh > previous.peak_speed_kmh:
        kind = TransitionKind.UPDATED
    else:
        return period, None
    return period, Transition(AlarmType.OVERSPEED, kind, period.first_ts, peak_speed_kmh, limit_kmh)
