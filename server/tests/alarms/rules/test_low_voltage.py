import pytest

from sweepline.alarms.rules.low_voltage import evaluate_low_voltage
from sweepline.alarms.rules.transition import TransitionKind


def evaluate_voltages(*voltages, system_volts=12):
    """Return `(kind, value)` of each transition."""
    lowest_volts, transitions = None, []
    for volts in voltages:
        lowest_volts, transition = evaluate_low_voltage(lowest_volts, volts, system_volts)
        if transition:
            transitions.append((transition.kind, transition.value))
    return transitions


@pytest.mark.parametrize(("system_volts", "volts"), [(12, 11.5), (24, 23.0)])
def test_voltage_at_the_threshold_raises_nothing(system_volts, volts):
    assert evaluate_voltages(volts, system_volts=system_volts) == []


@pytest.mark.parametrize(("system_volts", "volts"), [(12, 11.49), (24, 22.99), (12, 0)])
def test_voltage_below_the_threshold_raises_the_alarm_once(system_volts, volts):
    transitions = evaluate_voltages(volts, volts, system_volts=system_volts)

    assert transitions == [(TransitionKind.RAISED, volts)]


def test_only_a_lower_voltage_updates_the_value():
    _, *transitions = evaluate_voltages(11.2, 11.4, 10.9)

    assert transitions == [(TransitionKind.UPDATED, 10.9)]


def test_voltage_at_the_threshold_clears_the_alarm():
    _, *transitions = evaluate_voltages(11.2, 11.5, 12.6)

    assert transitions == [(TransitionKind.CLEARED, None)]
