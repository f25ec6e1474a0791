import numpy as np
import pytest
import shapely
from hypothesis import given, strategies

from sweepline.playback.analysis import Gap, analyze_track
from sweepline.playback.thinning import MAX_POSITION_COUNT
from tests.playback.track_builder import METERS_PER_DEGREE, TrackBuilder

HOUR = 3600


class TestStops:
    def test_8_hours_parked_with_10_m_noise_is_one_stop(self):
        route = analyze_track(
            TrackBuilder().add_stop(seconds=8 * HOUR, noise_meters=10).build_track()
        )

        [stop] = route.stops
        assert (stop.arrival_epoch_seconds, stop.departure_epoch_seconds) == (0, 8 * HOUR)

    @pytest.mark.parametrize("interval_seconds", [1, 10, 60])
    def test_sweeper_at_4_kmh_has_no_stops(self, interval_seconds):
        track = TrackBuilder(interval_seconds).add_drive(seconds=HOUR, speed_kmh=4).build_track()

        assert analyze_track(track).stops == []

    def test_sweeping_both_sides_of_a_block_is_not_a_stop(self):
        builder = TrackBuilder()
        for heading in [0, 180] * 5:
            builder.add_drive(seconds=150, speed_kmh=4, heading=heading)

        assert analyze_track(builder.build_track()).stops == []

    @pytest.mark.parametrize(("seconds", "expected_count"), [(290, 0), (300, 1)])
    def test_stop_lasts_at_least_5_minutes(self, seconds, expected_count):
        track = (
            TrackBuilder()
            .add_drive(seconds=60)
            .add_stop(seconds=seconds)
            .add_drive(seconds=60)
            .build_track()
        )

        assert len(analyze_track(track).stops) == expected_count

    def test_single_drifted_position_does_not_split_a_stop(self):
        builder = TrackBuilder().add_stop(seconds=HOUR).add_position_error(east_meters=150)

        route = analyze_track(builder.add_stop(seconds=HOUR).build_track())

        assert len(route.stops) == 1

    def test_short_round_trip_splits_a_stop(self):
        builder = (
            TrackBuilder()
            .add_stop(seconds=HOUR)
            .add_drive(seconds=30)
            .add_drive(seconds=30, heading=180)
        )

        route = analyze_track(builder.add_stop(seconds=HOUR).build_track())

        assert len(route.stops) == 2

    def test_interval_without_positions_or_movement_is_a_stop_and_not_a_gap(self):
        route = analyze_track(
            TrackBuilder().skip_positions(seconds=HOUR, north_meters=20).build_track()
        )

        assert (len(route.stops), route.gaps) == (1, [])


class TestTotals:
    def test_8_hours_parked_with_10_m_noise_is_under_100_m(self):
        route = analyze_track(
            TrackBuilder().add_stop(seconds=8 * HOUR, noise_meters=10).build_track()
        )

        assert route.distance_meters < 100

    def test_drift_adds_no_distance_to_a_track_shorter_than_a_stop(self):
        route = analyze_track(TrackBuilder().add_stop(seconds=240, noise_meters=10).build_track())

        assert route.distance_meters == 0

    def test_driving_time_excludes_stops(self):
        track = (
            TrackBuilder()
            .add_drive(seconds=600)
            .add_stop(seconds=HOUR)
            .add_drive(seconds=300)
            .build_track()
        )

        assert analyze_track(track).driving_seconds == 900

    def test_outlier_adds_no_distance(self):
        builder = TrackBuilder().add_drive(seconds=100).add_position_error(east_meters=5_000)

        route = analyze_track(builder.add_drive(seconds=100).build_track())

        assert route.distance_meters == pytest.approx(2_000)

    def test_relocation_over_200_kmh_adds_no_distance(self):
        builder = (
            TrackBuilder().add_drive(seconds=100).skip_positions(seconds=10, north_meters=50_000)
        )

        route = analyze_track(builder.add_stop(seconds=10).add_drive(seconds=100).build_track())

        assert route.distance_meters == pytest.approx(2_000)

    def test_unreported_speed_is_estimated_from_the_next_position(self):
        route = analyze_track(TrackBuilder().add_drive(seconds=60, speed_kmh=24).build_track())

        assert route.track.speeds_kmh[0] == pytest.approx(24)


class TestGaps:
    @pytest.mark.parametrize(("seconds", "expected_gaps"), [(600, []), (601, [Gap(0, 601)])])
    def test_gap_is_movement_across_more_than_10_minutes(self, seconds, expected_gaps):
        track = TrackBuilder().skip_positions(seconds=seconds, north_meters=3_000).build_track()

        assert analyze_track(track).gaps == expected_gaps

    def test_gap_counts_in_distance_as_a_straight_line(self):
        track = TrackBuilder().skip_positions(seconds=HOUR, north_meters=3_000).build_track()

        assert analyze_track(track).distance_meters == pytest.approx(3_000)

    def test_gap_is_not_driving_time(self):
        builder = (
            TrackBuilder().add_drive(seconds=100).skip_positions(seconds=HOUR, north_meters=3_000)
        )

        assert analyze_track(builder.build_track()).driving_seconds == 100


@pytest.fixture(scope="module")
def week_track():
    builder = TrackBuilder()
    random = np.random.default_rng(2)
    for _ in range(7):
        for heading in random.choice([0, 90, 180, 270], 400):
            builder.add_drive(seconds=120, speed_kmh=20, heading=heading)
        builder.skip_positions(seconds=HOUR, north_meters=2_000).add_stop(seconds=8 * HOUR)
    return builder.build_track()


@pytest.fixture(scope="module")
def week_route(week_track):
    return analyze_track(week_track)


class TestThinning:
    def test_week_is_thinned_to_the_position_limit(self, week_route):
        assert len(week_route.track) <= MAX_POSITION_COUNT

    def test_every_position_is_within_20_m_of_the_thinned_route(self, week_track, week_route):
        line = shapely.linestrings(week_route.track.lngs, week_route.track.lats)
        shapely.prepare(line)

        points = shapely.points(week_track.lngs, week_track.lats)

        assert shapely.dwithin(line, points, 20 / METERS_PER_DEGREE).all()

    def test_ends_of_the_track_stops_and_gaps_remain(self, week_track, week_route):
        expected_times = {
            *week_track.epoch_seconds[[0, -1]],
            *(stop.arrival_epoch_seconds for stop in week_route.stops),
            *(stop.departure_epoch_seconds for stop in week_route.stops),
            *(gap.start_epoch_seconds for gap in week_route.gaps),
            *(gap.end_epoch_seconds for gap in week_route.gaps),
        }

        assert expected_times <= set(week_route.track.epoch_seconds)

    def test_distance_uses_the_positions_that_thinning_removes(self):
        builder = TrackBuilder()
        for heading in [45, 315] * 4_000:
            builder.add_drive(seconds=10, heading=heading)

        route = analyze_track(builder.build_track())

        assert route.distance_meters == pytest.approx(800_000, rel=0.03)


@given(
    legs=strategies.lists(
        strategies.tuples(strategies.integers(10, 900), strategies.integers(-400, 400)), max_size=40
    )
)
def test_stops_gaps_and_driving_time_partition_a_track_without_outliers(legs):
    builder = TrackBuilder().add_drive(seconds=600)
    for seconds, north_meters in legs:
        builder.skip_positions(seconds=seconds, north_meters=north_meters)
    track = builder.build_track()

    route = analyze_track(track)

    stop_seconds = sum(
        stop.departure_epoch_seconds - stop.arrival_epoch_seconds for stop in route.stops
    )
    gap_seconds = sum(gap.end_epoch_seconds - gap.start_epoch_seconds for gap in route.gaps)
    assert stop_seconds + gap_seconds + route.driving_seconds == track.epoch_seconds[-1]
