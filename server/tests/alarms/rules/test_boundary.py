from datetime import UTC, datetime

from sweepline.alarms.rules.boundary import evaluate_boundary
from sweepline.alarms.rules.transition import TransitionKind


def evaluate_sides(*sides):
    """Return `(index, kind)` of each transition."""
    period, transitions = None, []
    for index, side in enumerate(sides):
        ts = datetime.fromtimestamp(index, UTC)
        period, transition = evaluate_boundary(period, ts, is_inside=side == "inside")
        if transition:
            transitions.append((index, transition.kind))
    return transitions


def test_single_positions_outside_raise_nothing():
    assert evaluate_sides("outside", "inside", "outside", "inside") == []


def test_second_consecutive_position_outside_raises_the_alarm_once():
    assert evaluate_sides("outside", "outside", "outside") == [(1, TransitionKind.RAISED)]


def test_first_position_inside_clears_the_alarm():
    _, *transitions = evaluate_sides("outside", "outside", "inside", "inside")

    assert transitions == [(2, TransitionKind.CLEARED)]
