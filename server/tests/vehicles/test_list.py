from datetime import timedelta

import pytest
from sqlalchemy import event

from sweepline.models import TrackedVehicle
from tests.support.gateway import report_position


async def list_plates(client, **params):
    response = await client.get("/vehicles", params=params)
    return [item["plate"] for item in response.raise_for_status().json()["items"]]


async def test_admin_lists_only_their_company_sorted_by_plate(factory, company, admin_client):
    await factory.create_vehicle(company, plate="TK-2207")
    await factory.create_vehicle(company, plate="CP-1094")
    await factory.create_vehicle(await factory.create_company(), plate="AA-0001")

    assert await list_plates(admin_client) == ["CP-1094", "TK-2207"]


async def test_driver_lists_only_the_assigned_vehicle(factory, company, vehicle, driver_client):
    await factory.create_vehicle(company)

    assert await list_plates(driver_client) == [vehicle.plate]


async def test_family_user_lists_only_shared_vehicles(
    factory, company, vehicle, family, family_client
):
    await factory.create_vehicle(company)
    await factory.create_share_member(vehicle, family)

    assert await list_plates(family_client) == [vehicle.plate]


async def test_summary_includes_state_address_and_driver(vehicle, admin_client, gateway_client):
    await report_position(gateway_client, vehicle, speedKmh=20)

    [summary] = (await admin_client.get("/vehicles")).json()["items"]

    assert summary["state"] == "moving"
    assert summary["address"] == "41.88000, -87.64000"
    assert summary["driverName"] == "Luis Ortega"


async def test_state_filter_excludes_other_states(
    factory, company, vehicle, admin_client, gateway_client
):
    parked_vehicle = await factory.create_vehicle(company)
    await report_position(gateway_client, vehicle, speedKmh=20)
    await report_position(gateway_client, parked_vehicle, speedKmh=0)

    assert await list_plates(admin_client, state="parked") == [parked_vehicle.plate]


async def test_cursor_continues_after_the_previous_page(factory, company, admin_client):
    for plate in ("AA-001", "BB-002", "CC-003"):
        await factory.create_vehicle(company, plate=plate)
    first_page = (await admin_client.get("/vehicles", params={"limit": 2})).json()

    assert await list_plates(admin_client, cursor=first_page["nextCursor"]) == ["CC-003"]


@pytest.mark.parametrize(
    ("plate", "query"),
    [
        ("SW-4821", "sw 4821"),
        ("SW-4821", "ｓｗ－４８"),
        ("SW-4821", "w.48"),
        ("沪A·12345", "沪a12345"),
    ],
)
async def test_search_ignores_case_width_and_separators(
    factory, company, officer_client, plate, query
):
    await factory.create_vehicle(company, plate=plate)
    await factory.create_vehicle(company)

    assert await list_plates(officer_client, plate=query) == [plate]


@pytest.mark.parametrize("query", ["", "48", "W-4", "%%%", "___", "\x00\x00\x00"])
async def test_officer_search_needs_three_letters_or_digits(vehicle, officer_client, query):
    assert await list_plates(officer_client, plate=query) == []


async def test_officer_search_covers_every_company(factory, vehicle, officer_client):
    await factory.create_vehicle(await factory.create_company(), plate="CP-4826")

    assert await list_plates(officer_client, plate="482") == ["CP-4826", "SW-4821"]


async def test_officer_search_returns_at_most_20_matches(factory, company, officer_client):
    for index in range(21):
        await factory.create_vehicle(company, plate=f"SW-48{index:02}")

    page = (await officer_client.get("/vehicles", params={"plate": "SW48"})).json()

    assert len(page["items"]) == 20
    assert page["nextCursor"] is None


async def test_officer_search_puts_the_exact_match_first(factory, company, officer_client):
    for plate in ("ASW-482", "SW-4820", "SW-482"):
        await factory.create_vehicle(company, plate=plate)

    assert await list_plates(officer_client, plate="sw482") == ["SW-482", "SW-4820", "ASW-482"]


async def test_recent_list_has_the_officers_tracked_vehicles_newest_first(
    factory, clock, company, vehicle, officer, officer_client
):
    for plate in ("AA-001", "BB-002"):
        tracked_vehicle = await factory.create_vehicle(company, plate=plate)
        await factory.insert_rows(TrackedVehicle(user_id=officer.id, vehicle_id=tracked_vehicle.id))
        clock.shift(timedelta(minutes=1))

    assert await list_plates(officer_client, recent=True) == ["BB-002", "AA-001"]


async def test_recent_list_of_an_admin_is_the_whole_fleet(vehicle, admin_client):
    assert await list_plates(admin_client, recent=True) == [vehicle.plate]


@pytest.mark.parametrize("vehicle_count", [1, 30])
async def test_list_executes_two_statements_for_any_vehicle_count(
    app, factory, company, admin_client, gateway_client, vehicle_count
):
    for _ in range(vehicle_count):
        await report_position(gateway_client, await factory.create_vehicle(company))
    statements = []

    @event.listens_for(app.state.engine.sync_engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    plates = await list_plates(admin_client)

    assert len(plates) == vehicle_count
    # One statement authenticates the caller and one selects the vehicles.
    assert len(statements) == 2
