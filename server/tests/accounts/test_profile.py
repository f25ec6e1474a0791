import pytest

from tests.support.factories import PASSWORD

PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": "a new password"}


async def test_profile_includes_the_company_name(admin_client):
    assert (await admin_client.get("/me")).json()["companyName"] == "Lakeshore Sanitation"


@pytest.mark.parametrize(
    ("field", "value"), [("name", "陈梅"), ("language", "zh"), ("pushEnabled", False)]
)
async def test_preference_changes_without_the_password(driver_client, field, value):
    profile = (await driver_client.get("/me")).json()

    await driver_client.patch("/me", json={field: value})

    assert (await driver_client.get("/me")).json() == profile | {field: value}


async def test_phone_changes_with_the_password(family_client):
    await family_client.patch("/me", json={"phone": "+1 312 555 0100", "password": PASSWORD})

    assert (await family_client.get("/me")).json()["phone"] == "+13125550100"


@pytest.mark.parametrize("password", [None, "incorrect"])
async def test_email_change_requires_the_password(family_client, password):
    response = await family_client.patch(
        "/me", json={"email": "new@example.com", "password": password}
    )

    assert (response.status_code, response.json()["code"]) == (403, "password_incorrect")


async def test_unchanged_email_requires_no_password(family_client, family):
    response = await family_client.patch("/me", json={"email": family.email.upper()})

    assert response.status_code == 200


async def test_phone_of_another_account_is_refused_at_its_field(family_client, driver):
    response = await family_client.patch("/me", json={"phone": driver.phone, "password": PASSWORD})

    [error] = response.json()["fieldErrors"]
    assert (error["field"], error["code"]) == ("phone", "phone_taken")


async def test_last_identifier_cannot_be_removed(family_client):
    response = await family_client.patch("/me", json={"email": None, "password": PASSWORD})

    assert response.json()["code"] == "identifier_required"


async def test_changed_password_signs_in(family_client, family, anonymous_client):
    await family_client.put("/me/password", json=PASSWORD_CHANGE)

    response = await anonymous_client.post(
        "/auth/login", json={"identifier": family.email, "password": "a new password"}
    )

    assert response.status_code == 200


async def test_password_change_revokes_only_the_other_tokens(family_client, family, sign_in):
    other_client = await sign_in(family)

    await family_client.put("/me/password", json=PASSWORD_CHANGE)

    assert (await family_client.get("/me")).status_code == 200
    assert (await other_client.get("/me")).status_code == 401


async def test_password_change_requires_the_current_password(family_client):
    response = await family_client.put(
        "/me/password", json=PASSWORD_CHANGE | {"currentPassword": "incorrect"}
    )

    assert response.json()["fieldErrors"][0]["field"] == "currentPassword"
