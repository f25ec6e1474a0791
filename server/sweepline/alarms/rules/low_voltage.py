from sweepline.alarms.rules.transition import Transition, TransitionKind
from sweepline.models.alarm import AlarmType

THRESHOLD_BY_SYSTEM_VOLTS = {12: 11.5, 24: 23.0}


def evaluate_low_voltage(
    lowest_volts: float | None, volts: float, system_volts: int
) -> tuple[float | None, Transition | None]:
    """`lowest_volts` is the minimum since the voltage fell below the threshold, or else None."""
    threshold = THRESHOLD_BY_SYSTEM_VOLTS[system_volts]
    if volts >= threshold:
        if lowest_volts is None:
            return None, None
        return None, Transition(AlarmType.LOW_VOLTAGE, TransitionKind.CLEARED)
    if lowest_volts is not None and volts >= lowest_volts:
        return lowest_volts, None
    kind = TransitionKind.RAISED if lowest_volts is None else TransitionKind.UPDATED
    return volts, Transition(AlarmType.LOW_VOLTAGE, kind, value=volts, threshold=threshold)
