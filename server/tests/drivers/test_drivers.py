import asyncio

from sweepline.models.user import Role


async def list_drivers(client):
    return (await client.get("/drivers")).json()["items"]


async def test_list_has_only_the_companys_drivers_sorted_by_name(factory, company, admin_client):
    await factory.create_user(Role.DRIVER, company, name="Mei Chen")
    await factory.create_user(Role.DRIVER, company, name="Amir Haddad")
    await factory.create_user(Role.DRIVER, await factory.create_company())

    names = [item["name"] for item in await list_drivers(admin_client)]

    assert names == ["Amir Haddad", "Mei Chen"]


async def test_list_includes_the_vehicle_and_its_share_member_count(
    factory, vehicle, family, admin_client
):
    await factory.create_share_member(vehicle, family)

    [item] = await list_drivers(admin_client)

    assert (item["vehiclePlate"], item["shareMemberCount"]) == ("SW-4821", 1)


async def test_removed_driver_stays_signed_in_as_a_family_user(driver, admin_client, driver_client):
    await admin_client.delete(f"/drivers/{driver.id}")

    user = (await driver_client.get("/me")).json()
    assert (user["role"], user["companyId"]) == ("family", None)


async def test_removal_unassigns_the_vehicle(driver, vehicle, admin_client):
    await admin_client.delete(f"/drivers/{driver.id}")

    assert (await admin_client.get(f"/vehicles/{vehicle.id}")).json()["driverId"] is None


async def test_removal_ends_the_vehicles_share_memberships(
    factory, driver, vehicle, family, admin_client, family_client
):
    await factory.create_share_member(vehicle, family)

    await admin_client.delete(f"/drivers/{driver.id}")

    assert (await family_client.get(f"/vehicles/{vehicle.id}")).status_code == 404


async def test_assignment_concurrent_with_removal_leaves_the_vehicle_without_a_driver(
    factory, company, driver, admin_client
):
    vehicle = await factory.create_vehicle(company)

    await asyncio.gather(
        admin_client.patch(f"/vehicles/{vehicle.id}", json={"driverId": str(driver.id)}),
        admin_client.delete(f"/drivers/{driver.id}"),
    )

    assert (await admin_client.get(f"/vehicles/{vehicle.id}")).json()["driverId"] is None


async def test_admin_cannot_be_removed_as_a_driver(admin, admin_client):
    assert (await admin_client.delete(f"/drivers/{admin.id}")).status_code == 404


async def test_company_list_has_every_company_sorted_by_name(factory, admin_client):
    await factory.create_company(name="Calumet Waste")

    items = (await admin_client.get("/companies")).json()["items"]

    assert [item["name"] for item in items] == ["Calumet Waste", "Lakeshore Sanitation"]
