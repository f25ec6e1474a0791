from datetime import datetime, timedelta

import pytest

from sweepline.clock import get_current_time
from sweepline.tracking import service
from tests.support.gateway import report_position

RECORD_INTERVAL = timedelta(seconds=10)


@pytest.fixture
def report_latitudes(gateway_client, vehicle, clock):
    async def report_each_latitude(*lats):
        for lat in lats:
            clock.shift(RECORD_INTERVAL)
            await report_position(gateway_client, vehicle, lat=lat)

    return report_each_latitude


async def get_track(client, vehicle, after_ts=None):
    params = {"afterTs": after_ts.isoformat()} if after_ts else {}
    return (await client.get(f"/vehicles/{vehicle.id}/track", params=params)).json()


def list_latitudes(track):
    return [position["lat"] for position in track["positions"]]


async def test_first_poll_returns_only_the_current_position(
    officer_client, vehicle, report_latitudes
):
    await report_latitudes(41.881, 41.882)

    track = await get_track(officer_client, vehicle)

    assert list_latitudes(track) == [41.882]


async def test_poll_reports_the_server_time(officer_client, vehicle):
    track = await get_track(officer_client, vehicle)

    assert datetime.fromisoformat(track["serverTime"]) == get_current_time()


async def test_vehicle_without_a_position_has_an_empty_trail(officer_client, vehicle):
    track = await get_track(officer_client, vehicle)

    assert (track["vehicle"]["position"], track["positions"]) == (None, [])


async def test_poll_returns_every_position_after_after_ts(
    officer_client, vehicle, report_latitudes
):
    await report_latitudes(41.881)
    after_ts = get_current_time()
    await report_latitudes(41.882, 41.883, 41.884)

    track = await get_track(officer_client, vehicle, after_ts)

    assert list_latitudes(track) == [41.882, 41.883, 41.884]


async def test_late_position_is_sorted_by_timestamp(
    officer_client, gateway_client, vehicle, report_latitudes
):
    start = get_current_time()
    await report_latitudes(41.881, 41.883)
    late_ts = get_current_time() - RECORD_INTERVAL / 2
    await report_position(gateway_client, vehicle, ts=late_ts.isoformat(), lat=41.882)

    track = await get_track(officer_client, vehicle, start)

    assert list_latitudes(track) == [41.881, 41.882, 41.883]


async def test_trail_omits_outliers(officer_client, vehicle, report_latitudes):
    start = get_current_time()
    await report_latitudes(41.881, 45.0, 41.882)

    track = await get_track(officer_client, vehicle, start)

    assert list_latitudes(track) == [41.881, 41.882]


async def test_trail_over_the_limit_continues_in_the_next_poll(
    officer_client, vehicle, report_latitudes, monkeypatch
):
    monkeypatch.setattr(service, "MAX_TRAIL_POSITION_COUNT", 2)
    start = get_current_time()
    await report_latitudes(41.881, 41.882, 41.883)

    first_page = await get_track(officer_client, vehicle, start)
    last_ts = datetime.fromisoformat(first_page["positions"][-1]["ts"])
    second_page = await get_track(officer_client, vehicle, last_ts)

    assert (list_latitudes(first_page), first_page["hasMore"]) == ([41.881, 41.882], True)
    assert (list_latitudes(second_page), second_page["hasMore"]) == ([41.883], False)


async def test_share_member_gets_no_positions_from_before_joining(
    family_client, family, factory, vehicle, report_latitudes, clock
):
    start = get_current_time()
    await report_latitudes(41.881, 41.882)
    clock.shift(timedelta(seconds=1))
    await factory.create_share_member(vehicle, family)
    await report_latitudes(41.883)

    track = await get_track(family_client, vehicle, start)

    assert list_latitudes(track) == [41.883]


async def test_admin_of_another_company_gets_404(vehicle, other_admin_client):
    response = await other_admin_client.get(f"/vehicles/{vehicle.id}/track")

    assert response.status_code == 404


@pytest.mark.parametrize("after_ts", ["yesterday", "2027-01-11T12:00:00", "0001-01-01T00:00:00Z"])
async def test_invalid_after_ts_is_rejected(officer_client, vehicle, after_ts):
    path = f"/vehicles/{vehicle.id}/track"

    response = await officer_client.get(path, params={"afterTs": after_ts})

    assert response.status_code == 422
