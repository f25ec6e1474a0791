from datetime import UTC, datetime, timedelta

from sweepline.alarms.rules.overspeed import evaluate_overspeed
from sweepline.alarms.rules.transition import TransitionKind

START = datetime(2027, 1, 1, tzinfo=UTC)


def evaluate_speeds(speeds_by_second):
    """Return `(second, kind, value)` of each transition at a limit of 60 km/h."""
    period, transitions = None, []
    for second, speed in speeds_by_second.items():
        period, transition = evaluate_overspeed(
            period, START + timedelta(seconds=second), speed, 60
        )
        if transition:
            transitions.append((second, transition.kind, transition.value))
    return transitions


def test_29_seconds_above_the_limit_raise_nothing():
    assert evaluate_speeds({0: 65, 29: 65}) == []


def test_30_seconds_above_the_limit_raise_the_alarm_with_the_peak_speed():
    assert evaluate_speeds({0: 65, 10: 74, 30: 61}) == [(30, TransitionKind.RAISED, 74)]


def test_speed_exactly_at_the_limit_raises_nothing():
    assert evaluate_speeds({0: 60, 30: 60, 60: 60}) == []


def test_speed_at_the_limit_restarts_the_timer():
    assert evaluate_speeds({0: 65, 20: 60, 30: 65, 59: 65}) == []


def test_gap_of_5_minutes_continues_the_timer():
    assert evaluate_speeds({0: 65, 300: 65}) == [(300, TransitionKind.RAISED, 65)]


def test_gap_over_5_minutes_restarts_the_timer():
    assert evaluate_speeds({0: 90, 301: 65, 331: 65}) == [(331, TransitionKind.RAISED, 65)]


def test_gap_does_not_raise_a_raised_alarm_again():
    assert evaluate_speeds({0: 65, 30: 65, 400: 65, 430: 65}) == [(30, TransitionKind.RAISED, 65)]


def test_only_a_higher_speed_updates_the_value():
    _, *transitions = evaluate_speeds({0: 65, 30: 65, 40: 62, 50: 70})

    assert transitions == [(50, TransitionKind.UPDATED, 70)]


def test_speed_at_the_limit_clears_the_alarm():
    _, *transitions = evaluate_speeds({0: 65, 30: 65, 40: 60, 50: 60})

    assert transitions == [(40, TransitionKind.CLEARED, None)]
