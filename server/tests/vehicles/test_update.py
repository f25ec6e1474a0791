import pytest
from sqlalchemy import func, select

from sweepline.models import Alarm, Position, Trip
from sweepline.models.user import Role
from tests.support.gateway import report_position
from tests.support.responses import get_field_errors


@pytest.fixture
def vehicle_url(vehicle):
    return f"/vehicles/{vehicle.id}"


async def test_update_changes_only_the_given_fields(admin_client, vehicle_url):
    previous_detail = (await admin_client.get(vehicle_url)).json()
    changes = {"type": "tanker", "speedLimitKmh": 40, "systemVolts": 24}

    await admin_client.patch(vehicle_url, json=changes)

    assert (await admin_client.get(vehicle_url)).json() == previous_detail | changes


async def test_search_finds_the_updated_plate(admin_client, officer_client, vehicle_url):
    await admin_client.patch(vehicle_url, json={"plate": "tk-2207"})

    [match] = (await officer_client.get("/vehicles", params={"plate": "K22"})).json()["items"]
    assert match["plate"] == "TK-2207"


async def test_plate_of_another_vehicle_conflicts(factory, company, admin_client, vehicle_url):
    await factory.create_vehicle(company, plate="TK-2207")

    response = await admin_client.patch(vehicle_url, json={"plate": "tk 2207"})

    assert response.status_code == 409
    assert get_field_errors(response) == {"plate": "plate_taken"}


@pytest.mark.parametrize(
    "field", ["plate", "type", "speedLimitKmh", "systemVolts", "depotLat", "depotLng"]
)
async def test_required_field_cannot_be_set_to_null(admin_client, vehicle_url, field):
    response = await admin_client.patch(vehicle_url, json={field: None})

    assert get_field_errors(response) == {field: "validation_failed"}


async def test_replaced_driver_loses_access(
    factory, company, admin_client, driver_client, vehicle_url
):
    new_driver = await factory.create_user(Role.DRIVER, company)

    await admin_client.patch(vehicle_url, json={"driverId": str(new_driver.id)})

    assert (await driver_client.get(vehicle_url)).status_code == 404


async def test_driver_change_ends_share_memberships(
    factory, vehicle, family, admin_client, family_client, vehicle_url
):
    await factory.create_share_member(vehicle, family)

    await admin_client.patch(vehicle_url, json={"driverId": None})

    assert (await family_client.get(vehicle_url)).status_code == 404


async def test_driver_change_invalidates_the_share_code(
    admin_client, driver_client, family_client, vehicle_url
):
    code = (await driver_client.post(f"{vehicle_url}/share-codes")).json()["code"]

    await admin_client.patch(vehicle_url, json={"driverId": None})

    response = await family_client.post("/share-codes/redeem", json={"code": code})
    assert response.json()["code"] == "code_invalid"


async def test_sending_the_same_driver_keeps_share_memberships(
    factory, vehicle, family, admin_client, family_client, vehicle_url
):
    await factory.create_share_member(vehicle, family)

    await admin_client.patch(vehicle_url, json={"driverId": str(vehicle.driver_id)})

    assert (await family_client.get(vehicle_url)).status_code == 200


async def test_deleted_vehicle_is_not_found(admin_client, vehicle_url):
    response = await admin_client.delete(vehicle_url)

    assert response.status_code == 204
    assert (await admin_client.get(vehicle_url)).status_code == 404


@pytest.mark.parametrize("model", [Position, Trip, Alarm])
async def test_delete_removes_the_history(
    session, vehicle, admin_client, gateway_client, vehicle_url, model
):
    await report_position(gateway_client, vehicle, lat=41.9, event="tamper")
    select_row_count = select(func.count()).select_from(model)
    assert await session.scalar(select_row_count) == 1

    await admin_client.delete(vehicle_url)

    assert await session.scalar(select_row_count) == 0
