from datetime import timedelta

import pytest
from sqlalchemy import select

from sweepline.clock import get_current_time
from sweepline.models import Position
from tests.support.gateway import report_position
from tests.support.responses import get_field_errors

SIM_NUMBER = "89012600000000000042"


@pytest.fixture
def patch_vehicle(admin_client):
    return lambda vehicle, **body: admin_client.patch(f"/vehicles/{vehicle.id}", json=body)


async def test_sim_number_and_install_date_are_stored(admin_client, vehicle_body):
    details = {"simNumber": SIM_NUMBER, "installedAt": "2026-03-02T15:00:00Z"}

    response = await admin_client.post("/vehicles", json=vehicle_body | details)

    assert response.json()["terminal"].items() >= details.items()


async def test_null_sim_number_clears_it(vehicle, patch_vehicle):
    await patch_vehicle(vehicle, simNumber=SIM_NUMBER)

    response = await patch_vehicle(vehicle, simNumber=None)

    assert response.json()["terminal"]["simNumber"] is None


async def test_null_terminal_id_detaches_the_terminal(vehicle, patch_vehicle):
    detail = (await patch_vehicle(vehicle, terminalId=None)).json()

    assert (detail["terminal"], detail["hasTerminal"]) == (None, False)


async def test_record_of_a_detached_terminal_is_rejected(vehicle, patch_vehicle, gateway_client):
    await patch_vehicle(vehicle, terminalId=None)

    record = {"terminalId": vehicle.terminal_id, "ts": get_current_time().isoformat()}
    response = await gateway_client.post("/gateway/positions", json=record)

    assert len(response.json()["rejectedRecords"]) == 1


async def test_detaching_closes_the_offline_alarm(
    clock, vehicle, admin_client, patch_vehicle, run_jobs
):
    clock.shift(timedelta(minutes=11))
    await run_jobs()
    detail = (await admin_client.get(f"/vehicles/{vehicle.id}")).json()
    assert detail["activeAlarmTypes"] == ["offline"]

    response = await patch_vehicle(vehicle, terminalId=None)

    assert response.json()["activeAlarmTypes"] == []


async def test_sim_number_without_a_terminal_is_rejected(vehicle, patch_vehicle):
    response = await patch_vehicle(vehicle, terminalId=None, simNumber=SIM_NUMBER)

    assert get_field_errors(response) == {"terminalId": "validation_failed"}


async def test_moving_a_terminal_moves_no_positions(
    session, clock, factory, company, vehicle, patch_vehicle, gateway_client
):
    other_vehicle = await factory.create_vehicle(company)
    await report_position(gateway_client, vehicle, lat=41.9)
    clock.shift(timedelta(hours=1))

    await patch_vehicle(vehicle, terminalId=None)
    await patch_vehicle(other_vehicle, terminalId=vehicle.terminal_id)
    await report_position(gateway_client, vehicle, lat=41.8)

    rows = await session.execute(select(Position.vehicle_id, Position.lat).order_by(Position.ts))
    assert rows.all() == [(vehicle.id, 41.9), (other_vehicle.id, 41.8)]


async def test_terminal_keeps_its_sim_number_within_the_company(
    factory, company, vehicle, patch_vehicle
):
    other_vehicle = await factory.create_vehicle(company, terminal_id=None)
    await patch_vehicle(vehicle, simNumber=SIM_NUMBER)
    await patch_vehicle(vehicle, terminalId=None)

    response = await patch_vehicle(other_vehicle, terminalId=vehicle.terminal_id)

    assert response.json()["terminal"]["simNumber"] == SIM_NUMBER


async def test_another_company_does_not_receive_the_sim_number(
    vehicle, patch_vehicle, vehicle_body, other_admin_client
):
    await patch_vehicle(vehicle, simNumber=SIM_NUMBER)
    await patch_vehicle(vehicle, terminalId=None)

    body = vehicle_body | {"terminalId": vehicle.terminal_id}
    response = await other_admin_client.post("/vehicles", json=body)

    assert response.json()["terminal"]["simNumber"] is None


async def test_conflicting_request_leaves_the_attached_terminal_unchanged(
    factory, company, vehicle, admin_client, patch_vehicle
):
    other_vehicle = await factory.create_vehicle(company)
    await patch_vehicle(vehicle, simNumber=SIM_NUMBER)

    response = await patch_vehicle(other_vehicle, terminalId=vehicle.terminal_id, simNumber="1")

    detail = (await admin_client.get(f"/vehicles/{vehicle.id}")).json()
    assert get_field_errors(response) == {"terminalId": "terminal_taken"}
    assert detail["terminal"]["simNumber"] == SIM_NUMBER


async def test_terminal_of_a_deleted_vehicle_can_be_attached(vehicle, admin_client, vehicle_body):
    await admin_client.delete(f"/vehicles/{vehicle.id}")

    body = vehicle_body | {"terminalId": vehicle.terminal_id}
    response = await admin_client.post("/vehicles", json=body)

    assert response.status_code == 201
