from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from sweepline.clock import get_current_time
from sweepline.models import Alarm, Position
from sweepline.models.alarm import AlarmType
from tests.support.gateway import build_record, post_records

START = datetime(2027, 1, 10, tzinfo=UTC)
MINUTE = timedelta(minutes=1)
DAY = timedelta(days=1)
DEGREES_PER_KILOMETER = 0.0089932


@pytest.fixture
def store_positions(factory, vehicle):
    async def insert_positions(kilometers_by_ts, **overrides):
        await factory.insert_rows(
            *(
                Position(
                    vehicle_id=vehicle.id,
                    ts=ts,
                    lat=41.88 + kilometers * DEGREES_PER_KILOMETER,
                    lng=-87.64,
                    **overrides,
                )
                for ts, kilometers in kilometers_by_ts.items()
            )
        )

    return insert_positions


async def request_playback(client, vehicle, start=START, end=START + DAY):
    params = {"start": start.isoformat(), "end": end.isoformat()}
    return await client.get(f"/vehicles/{vehicle.id}/playback", params=params)


def build_alarm(vehicle, alarm_type, started_at):
    return Alarm(
        vehicle_id=vehicle.id,
        company_id=vehicle.company_id,
        type=alarm_type,
        started_at=started_at,
        lat=41.88,
        lng=-87.64,
    )


def list_timestamps(response):
    return [datetime.fromisoformat(position["ts"]) for position in response.json()["positions"]]


async def test_period_without_positions_is_empty(admin_client, vehicle):
    response = await request_playback(admin_client, vehicle)

    assert response.json() == {
        "positions": [],
        "stops": [],
        "gaps": [],
        "alarms": [],
        "distanceKm": 0,
        "drivingSeconds": 0,
        "visibleSince": None,
    }


async def test_positions_are_in_time_order(admin_client, vehicle, store_positions):
    await store_positions({START + 2 * MINUTE: 2, START: 0, START + MINUTE: 1})

    response = await request_playback(admin_client, vehicle)

    assert list_timestamps(response) == [START, START + MINUTE, START + 2 * MINUTE]


async def test_response_has_the_totals(admin_client, vehicle, store_positions):
    await store_positions({START: 0, START + MINUTE: 1, START + 2 * MINUTE: 2})

    playback = (await request_playback(admin_client, vehicle)).json()

    assert (playback["distanceKm"], playback["drivingSeconds"]) == (2, 120)


async def test_outlier_at_the_start_of_the_period_adds_no_distance(
    admin_client, gateway_client, vehicle
):
    north_meters_by_second = {-10: 0, 0: 900, 10: 100, 20: 200, 30: 300}
    await post_records(
        gateway_client, *(build_record(vehicle, *item) for item in north_meters_by_second.items())
    )
    start = get_current_time()

    response = await request_playback(admin_client, vehicle, start, start + MINUTE)

    assert response.json()["distanceKm"] == 0.2


async def test_reported_speed_takes_precedence_over_the_estimate(
    admin_client, vehicle, store_positions
):
    await store_positions({START: 0, START + MINUTE: 1}, speed_kmh=52.5)

    playback = (await request_playback(admin_client, vehicle)).json()

    assert playback["positions"][0]["speedKmh"] == 52.5


async def test_stop_has_its_address_arrival_and_duration(admin_client, vehicle, store_positions):
    await store_positions({START: 0, START + 6 * MINUTE: 0})

    playback = (await request_playback(admin_client, vehicle)).json()

    assert playback["stops"] == [
        {
            "arrivedAt": "2027-01-10T00:00:00Z",
            "departedAt": "2027-01-10T00:06:00Z",
            "durationSeconds": 360,
            "lat": 41.88,
            "lng": -87.64,
            "address": "41.88000, -87.64000",
        }
    ]


async def test_gap_has_its_start_and_end(admin_client, vehicle, store_positions):
    await store_positions({START: 0, START + 11 * MINUTE: 3})

    playback = (await request_playback(admin_client, vehicle)).json()

    assert playback["gaps"] == [
        {"startedAt": "2027-01-10T00:00:00Z", "endedAt": "2027-01-10T00:11:00Z"}
    ]


async def test_alarms_are_limited_to_the_period(admin_client, vehicle, factory):
    await factory.insert_rows(
        build_alarm(vehicle, AlarmType.TAMPER, START - MINUTE),
        build_alarm(vehicle, AlarmType.OVERSPEED, START + MINUTE),
    )

    playback = (await request_playback(admin_client, vehicle)).json()

    assert [alarm["type"] for alarm in playback["alarms"]] == ["overspeed"]


async def test_positions_of_other_vehicles_are_excluded(
    admin_client, factory, company, store_positions
):
    await store_positions({START: 0})
    other_vehicle = await factory.create_vehicle(company)

    response = await request_playback(admin_client, other_vehicle)

    assert list_timestamps(response) == []


async def test_daylight_saving_day_covers_25_hours(admin_client, vehicle, store_positions):
    local_start = datetime(2026, 11, 1, tzinfo=ZoneInfo("America/Chicago"))
    first = local_start.astimezone(UTC)
    last = first + timedelta(hours=25) - MINUTE
    await store_positions({first - MINUTE: 0, first: 1, last: 2, last + MINUTE: 3})

    response = await request_playback(admin_client, vehicle, local_start, local_start + DAY)

    assert list_timestamps(response) == [first, last]


async def test_range_of_7_days_is_accepted(admin_client, vehicle):
    response = await request_playback(admin_client, vehicle, end=START + 7 * DAY)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("duration", "expected_code"),
    [
        (timedelta(days=7, seconds=1), "range_too_long"),
        (timedelta(0), "range_reversed"),
        (-MINUTE, "range_reversed"),
    ],
)
async def test_invalid_range_is_rejected(admin_client, vehicle, duration, expected_code):
    response = await request_playback(admin_client, vehicle, end=START + duration)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_user_without_access_gets_404(family_client, vehicle):
    response = await request_playback(family_client, vehicle)

    assert response.status_code == 404


class TestShareMember:
    @pytest.fixture(autouse=True)
    async def join_share(self, clock, factory, vehicle, family):
        clock.move_to(START + MINUTE)
        await factory.create_share_member(vehicle, family)

    async def test_positions_start_at_the_join_time(self, family_client, vehicle, store_positions):
        await store_positions({START: 0, START + MINUTE: 1, START + 2 * MINUTE: 2})

        response = await request_playback(family_client, vehicle)

        assert list_timestamps(response) == [START + MINUTE, START + 2 * MINUTE]

    async def test_alarms_start_at_the_join_time(self, family_client, vehicle, factory):
        await factory.insert_rows(build_alarm(vehicle, AlarmType.TAMPER, START))

        response = await request_playback(family_client, vehicle)

        assert response.json()["alarms"] == []

    async def test_response_names_the_join_time(self, family_client, vehicle):
        response = await request_playback(family_client, vehicle)

        assert response.json()["visibleSince"] == "2027-01-10T00:01:00Z"
