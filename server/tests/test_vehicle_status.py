from datetime import timedelta

import pytest

from tests.support.gateway import report_position


@pytest.fixture
def get_status(admin_client, vehicle):
    async def get_vehicle_status():
        return (await admin_client.get(f"/vehicles/{vehicle.id}")).json()

    return get_vehicle_status


async def test_vehicle_that_never_reported_is_offline_without_an_address(get_status):
    status = await get_status()

    assert (status["state"], status["position"], status["address"]) == ("offline", None, None)


@pytest.mark.parametrize(
    ("speed_kmh", "position_age", "expected_state"),
    [
        (2.9, timedelta(0), "parked"),
        (3, timedelta(0), "moving"),
        (30, timedelta(minutes=5), "moving"),
        (30, timedelta(minutes=5, seconds=1), "parked"),
        (30, timedelta(minutes=9, seconds=59), "parked"),
        (30, timedelta(minutes=10), "offline"),
    ],
)
async def test_state_depends_on_speed_and_position_age(
    gateway_client, vehicle, clock, get_status, speed_kmh, position_age, expected_state
):
    await report_position(gateway_client, vehicle, speedKmh=speed_kmh)

    clock.shift(position_age)

    assert (await get_status())["state"] == expected_state


async def test_active_alarm_takes_precedence_over_offline(
    gateway_client, vehicle, clock, get_status
):
    await report_position(gateway_client, vehicle, event="tamper")

    clock.shift(timedelta(minutes=11))

    status = await get_status()
    assert (status["state"], status["activeAlarmTypes"]) == ("alarm", ["tamper"])


async def test_offline_alarm_leaves_the_state_offline(
    gateway_client, vehicle, clock, run_jobs, get_status
):
    await report_position(gateway_client, vehicle)
    clock.shift(timedelta(minutes=11))

    await run_jobs()

    status = await get_status()
    assert (status["state"], status["activeAlarmTypes"]) == ("offline", ["offline"])
