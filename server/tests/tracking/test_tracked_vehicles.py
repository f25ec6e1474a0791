from datetime import timedelta

import pytest
from sqlalchemy import select

from sweepline.models import TrackedVehicle
from sweepline.tracking.service import MAX_TRACKED_VEHICLE_COUNT


@pytest.fixture
def track_vehicles(officer_client, clock):
    async def track_each_vehicle(*vehicles):
        for vehicle in vehicles:
            clock.shift(timedelta(seconds=1))
            await officer_client.get(f"/vehicles/{vehicle.id}/track")

    return track_each_vehicle


async def list_recent_plates(client):
    response = await client.get("/vehicles", params={"recent": True})
    return [vehicle["plate"] for vehicle in response.json()["items"]]


async def test_tracked_vehicle_appears_in_the_recent_list(officer_client, vehicle, track_vehicles):
    await track_vehicles(vehicle)

    assert await list_recent_plates(officer_client) == [vehicle.plate]


async def test_tracking_a_vehicle_again_makes_it_the_most_recent(
    officer_client, factory, company, vehicle, track_vehicles
):
    other_vehicle = await factory.create_vehicle(company)

    await track_vehicles(vehicle, other_vehicle, vehicle)

    assert await list_recent_plates(officer_client) == [vehicle.plate, other_vehicle.plate]


async def test_vehicle_over_the_limit_evicts_the_least_recent(
    officer_client, factory, company, vehicle, track_vehicles
):
    others = [await factory.create_vehicle(company) for _ in range(MAX_TRACKED_VEHICLE_COUNT)]

    await track_vehicles(vehicle, *others)

    assert await list_recent_plates(officer_client) == [other.plate for other in reversed(others)]


async def test_tracking_by_an_admin_is_not_recorded(admin_client, vehicle, session):
    await admin_client.get(f"/vehicles/{vehicle.id}/track")

    assert (await session.scalars(select(TrackedVehicle))).all() == []
