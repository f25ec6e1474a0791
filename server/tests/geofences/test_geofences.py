import math

import pytest

from tests.support.responses import get_field_errors

SOUTH_WEST, SOUTH_EAST = [-87.65, 41.87], [-87.63, 41.87]
NORTH_WEST, NORTH_EAST = [-87.65, 41.89], [-87.63, 41.89]
TRIANGLE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST]
SELF_INTERSECTING_POLYGON = [SOUTH_WEST, NORTH_EAST, SOUTH_EAST, NORTH_WEST]


def build_regular_polygon(vertex_count):
    angles = [math.tau * index / vertex_count for index in range(vertex_count)]
    return [[-87.64 + math.cos(angle) / 100, 41.88 + math.sin(angle) / 100] for angle in angles]


async def post_geofence(client, name="Loop", polygon=TRIANGLE):
    return await client.post("/geofences", json={"name": name, "polygon": polygon})


async def list_geofences(client):
    return (await client.get("/geofences")).json()["items"]


@pytest.fixture
async def geofence(factory, company):
    return await factory.create_geofence(company)


async def test_created_geofence_is_listed(admin_client):
    response = await post_geofence(admin_client, name=" Loop ", polygon=TRIANGLE)

    [item] = await list_geofences(admin_client)
    assert response.status_code == 201
    assert (item["name"], item["polygon"], item["vehicles"]) == ("Loop", TRIANGLE, [])


async def test_list_has_only_the_companys_geofences_sorted_by_name(factory, company, admin_client):
    await factory.create_geofence(company, name="West Loop")
    await factory.create_geofence(company, name="Gold Coast")
    await factory.create_geofence(await factory.create_company(), name="Pilsen")

    names = [item["name"] for item in await list_geofences(admin_client)]

    assert names == ["Gold Coast", "West Loop"]


async def test_geofence_lists_only_the_vehicles_that_use_it(
    factory, company, geofence, admin_client
):
    vehicle = await factory.create_vehicle(company, geofence_id=geofence.id)
    await factory.create_vehicle(company)

    [item] = await list_geofences(admin_client)

    assert item["vehicles"] == [{"id": str(vehicle.id), "plate": vehicle.plate}]


async def test_duplicate_name_in_the_company_conflicts(geofence, admin_client):
    response = await post_geofence(admin_client, name=geofence.name)

    assert response.status_code == 409
    assert get_field_errors(response) == {"name": "geofence_name_taken"}


async def test_another_companys_geofence_name_is_available(factory, admin_client):
    await factory.create_geofence(await factory.create_company(), name="Loop")

    assert (await post_geofence(admin_client, name="Loop")).status_code == 201


async def test_repeated_and_closing_vertices_are_dropped(admin_client):
    polygon = [SOUTH_WEST, SOUTH_EAST, SOUTH_EAST, NORTH_EAST, SOUTH_WEST]

    response = await post_geofence(admin_client, polygon=polygon)

    assert response.json()["polygon"] == TRIANGLE


@pytest.mark.parametrize(
    "polygon",
    [
        pytest.param(SELF_INTERSECTING_POLYGON, id="self-intersecting"),
        pytest.param([SOUTH_WEST, [-87.64, 41.87], SOUTH_EAST], id="collinear"),
        pytest.param([SOUTH_WEST, SOUTH_EAST, SOUTH_WEST], id="two distinct vertices"),
        pytest.param([SOUTH_WEST] * 3, id="one distinct vertex"),
        pytest.param([[179.9, -16.8], [-179.9, -16.8], [-179.9, -16.7]], id="antimeridian"),
    ],
)
async def test_invalid_polygon_is_rejected(admin_client, polygon):
    response = await post_geofence(admin_client, polygon=polygon)

    assert response.status_code == 422
    assert get_field_errors(response) == {"polygon": "geofence_invalid"}


@pytest.mark.parametrize(("vertex_count", "expected_status"), [(2, 422), (1000, 201), (1001, 422)])
async def test_vertex_count_is_limited(admin_client, vertex_count, expected_status):
    response = await post_geofence(admin_client, polygon=build_regular_polygon(vertex_count))

    assert response.status_code == expected_status


async def test_rename_keeps_the_polygon(geofence, admin_client):
    await admin_client.patch(f"/geofences/{geofence.id}", json={"name": "River North"})

    [item] = await list_geofences(admin_client)
    assert (item["name"], item["polygon"]) == ("River North", geofence.polygon)


async def test_polygon_update_keeps_the_name(geofence, admin_client):
    await admin_client.patch(f"/geofences/{geofence.id}", json={"polygon": TRIANGLE})

    [item] = await list_geofences(admin_client)
    assert (item["name"], item["polygon"]) == (geofence.name, TRIANGLE)


async def test_update_with_an_invalid_polygon_changes_nothing(geofence, admin_client):
    body = {"name": "River North", "polygon": SELF_INTERSECTING_POLYGON}

    response = await admin_client.patch(f"/geofences/{geofence.id}", json=body)

    [item] = await list_geofences(admin_client)
    assert response.status_code == 422
    assert (item["name"], item["polygon"]) == (geofence.name, geofence.polygon)


async def test_unused_geofence_is_deleted(geofence, admin_client):
    await admin_client.delete(f"/geofences/{geofence.id}")

    assert await list_geofences(admin_client) == []


async def test_deleting_a_geofence_in_use_conflicts(factory, company, geofence, admin_client):
    await factory.create_vehicle(company, geofence_id=geofence.id)

    response = await admin_client.delete(f"/geofences/{geofence.id}")

    assert (response.status_code, response.json()["code"]) == (409, "geofence_in_use")


async def test_rename_notifies_the_viewers_of_its_vehicles(
    connect_user, factory, company, geofence, driver, admin_client
):
    await factory.create_vehicle(company, geofence_id=geofence.id, driver_id=driver.id)
    live_socket = await connect_user(driver)

    await admin_client.patch(f"/geofences/{geofence.id}", json={"name": "River North"})

    assert (await live_socket.receive_message("changed"))["topic"] == "vehicles"
