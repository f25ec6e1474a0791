from itertools import pairwise

from sweepline.geometry import TrackPoint
from sweepline.ingest.motion import Motion, estimate_motion
from tests.support.gateway import offset_latitude


def estimate_track(north_offsets, interval_seconds=10):
    """Return the estimate at each point after the first."""
    points = [
        TrackPoint(index * interval_seconds, offset_latitude(offset), 0)
        for index, offset in enumerate(north_offsets)
    ]
    motions = [Motion(None, None, None)]
    for previous_point, point in pairwise(points):
        motions.append(estimate_motion(motions[-1], previous_point, point))
    return motions[1:]


def test_drift_within_50_meters_has_speed_zero():
    motions = estimate_track([0, 20, -25, 15, -20, 22, -24, 10, -18, 23, -20])

    assert {motion.speed_kmh for motion in motions} == {0}


def test_slow_vehicle_keeps_moving_after_it_leaves_the_drift_radius():
    motions = estimate_track(range(0, 300, 15))

    assert {motion.speed_kmh for motion in motions[3:]} == {5.4}


def test_stopped_vehicle_has_speed_zero_and_keeps_its_heading():
    *_, motion = estimate_track([0, -100, -103])

    assert (motion.speed_kmh, motion.heading) == (0, 180)


def test_departure_speed_does_not_include_the_parked_time():
    *_, motion = estimate_track([0, 2, 1, 0, 100])

    assert motion.speed_kmh == 36


def test_speed_is_unknown_after_a_long_gap():
    [motion] = estimate_track([0, 5000], interval_seconds=3600)

    assert motion.speed_kmh is None
