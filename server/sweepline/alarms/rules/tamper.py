from sweepline.alarms.rules.transition import Transition, TransitionKind
from sweepline.models.alarm import AlarmType

TAMPER_EVENT = "tamper"


def evaluate_tamper(event: str | None) -> Transition | None:
    """Every new tamper event raises the alarm, and no record clears it."""
    return Transition(AlarmType.TAMPER, TransitionKind.RAISED) if event == TAMPER_EVENT else None
