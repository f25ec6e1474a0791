import pytest

from tests.support.gateway import build_record, post_records


@pytest.fixture(autouse=True)
async def _move_terminal(factory, company, admin_client, vehicle):
    new_vehicle = await factory.create_vehicle(company, terminal_id=None)
    await admin_client.patch(f"/vehicles/{vehicle.id}", json={"terminalId": None})
    await admin_client.patch(
        f"/vehicles/{new_vehicle.id}", json={"terminalId": vehicle.terminal_id}
    )


async def test_record_from_before_the_move_is_rejected(gateway_client, vehicle):
    result = await post_records(gateway_client, build_record(vehicle, -1))

    assert "previous vehicle" in result["rejectedRecords"][0]["reason"]


async def test_record_from_after_the_move_is_accepted(gateway_client, vehicle):
    result = await post_records(gateway_client, build_record(vehicle, 1))

    assert result["acceptedCount"] == 1


async def test_tamper_event_from_before_the_move_raises_no_alarm(
    gateway_client, admin_client, vehicle
):
    await post_records(gateway_client, build_record(vehicle, -1) | {"event": "tamper"})

    assert (await admin_client.get("/alarms")).json()["items"] == []
