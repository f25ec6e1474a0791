import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from sweepline.geometry import (
    TrackPoint,
    compute_bearing_degrees,
    compute_distance_meters,
    compute_segment_distances_meters,
    find_outliers,
    is_outlier,
    is_plausible_segment,
)
from tests.support.gateway import offset_latitude


def build_point(seconds, north_meters):
    return TrackPoint(seconds, offset_latitude(north_meters), 0)


def test_one_degree_of_latitude_is_111_kilometers():
    assert compute_distance_meters(41, -87, 42, -87) == pytest.approx(111_195, abs=1)


def test_distance_across_the_antimeridian_is_the_short_one():
    assert compute_distance_meters(0, 179.999, 0, -179.999) == pytest.approx(222.4, abs=0.1)


def test_segment_distances_equal_the_scalar_distances():
    lats, lngs = np.array([41.88, 41.9, 31.2]), np.array([-87.64, -87.6, 121.4])

    distances = compute_segment_distances_meters(lats, lngs)

    assert distances.tolist() == pytest.approx(
        [
            compute_distance_meters(41.88, -87.64, 41.9, -87.6),
            compute_distance_meters(41.9, -87.6, 31.2, 121.4),
        ]
    )


@pytest.mark.parametrize(
    ("lat", "lng", "expected"), [(1, 0, 0), (0, 1, 90), (-1, 0, 180), (0, -1, 270), (1, -0.001, 0)]
)
def test_bearing_is_clockwise_from_north(lat, lng, expected):
    assert compute_bearing_degrees(0, 0, lat, lng) == expected


@pytest.mark.parametrize(("north_meters", "expected"), [(1999, True), (2001, False)])
def test_segment_is_plausible_up_to_200_kmh(north_meters, expected):
    assert is_plausible_segment(build_point(0, 0), build_point(36, north_meters)) is expected


@given(st.lists(st.sampled_from([0, 400, 900, 5000, 5300]), max_size=30))
def test_find_outliers_equals_the_rule_applied_point_by_point(offsets):
    points = [build_point(10 * index, offset) for index, offset in enumerate(offsets)]
    expected, last_accepted, previous_outlier = [], None, None
    for point in points:
        is_rejected = bool(last_accepted) and is_outlier(point, last_accepted, previous_outlier)
        last_accepted, previous_outlier = (last_accepted, point) if is_rejected else (point, None)
        expected.append(is_rejected)

    mask = find_outliers(*np.array(points, dtype=float).reshape(-1, 3).T)

    assert mask.tolist() == expected
