import asyncio

import pytest
from typer.testing import CliRunner

from sweepline.cli import cli


@pytest.fixture
def run_command(database_url):
    async def invoke_cli(*arguments, stdin=None, url=database_url):
        environment = {"DATABASE_URL": url, "COLUMNS": "200"}
        # The commands start their own event loop.
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, stdin, environment)

    return invoke_cli


async def test_set_role_creates_a_new_company(run_command, family, family_client):
    await run_command("set-role", family.email, "admin", "--company", "Harbor Cleaning")

    profile = (await family_client.get("/me")).json()
    assert (profile["role"], profile["companyName"]) == ("admin", "Harbor Cleaning")


async def test_set_role_matches_a_company_ignoring_case_and_spaces(
    run_command, family, family_client, company
):
    await run_command("set-role", family.email, "admin", "--company", " lakeshore  SANITATION")

    assert (await family_client.get("/me")).json()["companyId"] == str(company.id)


async def test_set_role_unassigns_the_vehicle_of_a_former_driver(
    run_command, driver, vehicle, admin_client
):
    await run_command("set-role", driver.phone, "officer")

    assert (await admin_client.get(f"/vehicles/{vehicle.id}")).json()["driverId"] is None


async def test_set_role_with_the_current_role_keeps_the_vehicle(
    run_command, driver, vehicle, company, driver_client
):
    await run_command("set-role", driver.phone, "driver", "--company", company.name)

    assert (await driver_client.get(f"/vehicles/{vehicle.id}")).status_code == 200


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["nobody@example.com", "admin"], "role=admin requires"),
        (["nobody@example.com", "officer", "--company", "Harbor"], "role=officer does not take"),
        (["nobody@example.com", "officer"], "has no account"),
        (["5550142", "officer"], "E.164"),
    ],
)
async def test_set_role_names_the_invalid_argument(run_command, arguments, expected_message):
    result = await run_command("set-role", *arguments)

    assert result.exit_code == 2
    assert expected_message in result.output


async def test_set_password_replaces_the_password(run_command, family, anonymous_client):
    await run_command("set-password", family.email, stdin="a new password\n" * 2)

    response = await anonymous_client.post(
        "/auth/login", json={"identifier": family.email, "password": "a new password"}
    )

    assert response.status_code == 200


async def test_set_password_refuses_a_short_password(run_command, family):
    result = await run_command("set-password", family.email, stdin="short\n" * 2)

    assert "at least 8 characters" in result.output


async def test_migrate_is_repeatable(run_command):
    assert (await run_command("migrate")).exit_code == 0


async def test_missing_database_url_is_reported_in_one_line(run_command):
    result = await run_command("migrate", url=None)

    assert result.output == "Set DATABASE_URL to a postgresql:// URL\n"
