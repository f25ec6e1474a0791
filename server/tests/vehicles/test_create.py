import asyncio

import pytest

from sweepline.models.user import Role
from tests.support.responses import get_field_errors


@pytest.fixture
def post_vehicle(admin_client, vehicle_body):
    return lambda **overrides: admin_client.post("/vehicles", json=vehicle_body | overrides)


async def test_created_vehicle_is_listed_as_offline_without_a_position(post_vehicle, admin_client):
    response = await post_vehicle()

    [summary] = (await admin_client.get("/vehicles")).json()["items"]
    assert response.status_code == 201
    assert (summary["plate"], summary["state"], summary["position"]) == ("CP-1094", "offline", None)


async def test_defaults_are_60_kmh_and_12_volts(post_vehicle):
    detail = (await post_vehicle()).json()

    assert (detail["speedLimitKmh"], detail["systemVolts"]) == (60, 12)


async def test_assigned_driver_sees_the_created_vehicle(post_vehicle, driver, driver_client):
    vehicle_id = (await post_vehicle(driverId=str(driver.id))).json()["id"]

    assert (await driver_client.get(f"/vehicles/{vehicle_id}")).status_code == 200


@pytest.mark.parametrize(
    ("plate", "expected_plate"),
    [
        (" sw-4821 ", "SW-4821"),
        ("ｓｗ　４８２１", "SW 4821"),
        ("沪a·12345", "沪A·12345"),
        ("ab123", "AB123"),
        ("  abcde12345  ", "ABCDE12345"),
    ],
)
async def test_plate_is_normalized(post_vehicle, plate, expected_plate):
    assert (await post_vehicle(plate=plate)).json()["plate"] == expected_plate


async def test_terminal_id_is_normalized_and_keeps_leading_zeros(post_vehicle):
    assert (await post_vehicle(terminalId=" ００１３８ ")).json()["terminalId"] == "00138"


@pytest.mark.parametrize("pasted_id", ["\u202d00138\u202c", "00138\u200b", "\ufeff 00138"])
async def test_terminal_id_drops_invisible_format_characters(post_vehicle, pasted_id):
    assert (await post_vehicle(terminalId=pasted_id)).json()["terminalId"] == "00138"


@pytest.mark.parametrize("speed_limit", [10, 120])
async def test_speed_limit_bounds_are_accepted(post_vehicle, speed_limit):
    assert (await post_vehicle(speedLimitKmh=speed_limit)).json()["speedLimitKmh"] == speed_limit


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("plate", "SW48"),
        ("plate", "SW48   "),
        ("plate", "SW-48210000"),
        ("plate", "--A--"),
        ("terminalId", "  "),
        ("speedLimitKmh", 9),
        ("speedLimitKmh", 121),
        ("systemVolts", 48),
        ("depotLat", 91),
    ],
)
async def test_invalid_value_is_reported_at_its_field(post_vehicle, field, value):
    response = await post_vehicle(**{field: value})

    assert response.status_code == 422
    assert get_field_errors(response) == {field: "validation_failed"}


@pytest.mark.parametrize(
    ("existing_plate", "plate"), [("SW-4821", "sw 4821"), ("沪A·12345", "沪a12345")]
)
async def test_equivalent_plate_of_any_company_conflicts(
    factory, post_vehicle, existing_plate, plate
):
    await factory.create_vehicle(await factory.create_company(), plate=existing_plate)

    response = await post_vehicle(plate=plate)

    assert response.status_code == 409
    assert get_field_errors(response) == {"plate": "plate_taken"}


async def test_attached_terminal_conflicts(post_vehicle, vehicle):
    response = await post_vehicle(terminalId=vehicle.terminal_id)

    assert response.status_code == 409
    assert get_field_errors(response) == {"terminalId": "terminal_taken"}


async def test_driver_of_another_vehicle_conflicts(post_vehicle, vehicle):
    response = await post_vehicle(driverId=str(vehicle.driver_id))

    assert response.status_code == 409
    assert get_field_errors(response) == {"driverId": "driver_taken"}


async def test_concurrent_requests_create_one_vehicle(post_vehicle):
    responses = await asyncio.gather(*(post_vehicle() for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_driver_of_another_company_is_rejected(factory, post_vehicle):
    other_driver = await factory.create_user(Role.DRIVER, await factory.create_company())

    response = await post_vehicle(driverId=str(other_driver.id))

    assert get_field_errors(response) == {"driverId": "driver_not_found"}


async def test_admin_is_rejected_as_the_driver(post_vehicle, admin):
    response = await post_vehicle(driverId=str(admin.id))

    assert get_field_errors(response) == {"driverId": "driver_not_found"}


async def test_geofence_of_another_company_is_rejected(factory, post_vehicle):
    other_geofence = await factory.create_geofence(await factory.create_company())

    response = await post_vehicle(geofenceId=str(other_geofence.id))

    assert get_field_errors(response) == {"geofenceId": "geofence_not_found"}
