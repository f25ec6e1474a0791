from datetime import datetime
from enum import Enum, auto
from typing import NamedTuple

from sweepline.models.alarm import AlarmType


class TransitionKind(Enum):
    RAISED = auto()
    UPDATED = auto()
    CLEARED = auto()


class Transition(NamedTuple):
    """A change of an alarm's condition.

    A rule reports RAISED once and not again until the condition has cleared. That is why an alarm
    that an administrator closed stays closed while its condition lasts.
    """

    alarm_type: AlarmType
    kind: TransitionKind
    condition_since: datetime | None = None
    value: float | None = None
    threshold: float | None = None
