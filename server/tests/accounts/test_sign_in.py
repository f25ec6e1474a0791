from datetime import timedelta

import pytest

from tests.support.factories import PASSWORD


async def register_user(client, identifier="ana@example.com", password=PASSWORD, **fields):
    body = {"name": "Ana Ortega", "identifier": identifier, "password": password, **fields}
    return await client.post("/auth/register", json=body)


async def post_credentials(client, identifier, password=PASSWORD):
    return await client.post("/auth/login", json={"identifier": identifier, "password": password})


async def fail_sign_ins(client, identifier, attempt_count):
    for _ in range(attempt_count):
        await post_credentials(client, identifier, "incorrect")


async def test_registration_returns_a_working_token(anonymous_client, create_client):
    token = (await register_user(anonymous_client)).json()["token"]

    response = await create_client(token).get("/me")

    assert response.json()["email"] == "ana@example.com"


async def test_registration_ignores_a_requested_role_and_company(anonymous_client, company):
    response = await register_user(anonymous_client, role="admin", companyId=str(company.id))

    user = response.json()["user"]
    assert (user["role"], user["companyId"]) == ("family", None)


@pytest.mark.parametrize(
    ("identifier", "expected_code"),
    [("ana@example.com", "email_taken"), ("+13125550199", "phone_taken")],
)
async def test_registration_refuses_a_duplicate_identifier(
    anonymous_client, identifier, expected_code
):
    await register_user(anonymous_client, identifier)

    response = await register_user(anonymous_client, identifier)

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("password", "seven77"),
        ("password", "密" * 25),
        ("identifier", "ana@"),
        ("identifier", "3125550142"),
        ("name", "   "),
    ],
)
async def test_registration_names_the_invalid_field(anonymous_client, field, value):
    response = await register_user(anonymous_client, **{field: value})

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


@pytest.mark.parametrize(
    ("registered", "typed"),
    [
        ("ana@example.com", "  Ana@Example.COM "),
        ("ana@example.com", "ａｎａ＠example.com"),
        ("+13125550199", "+1 (312) 555-0199"),
        ("+13125550199", "\u202d+1 312 555 0199\u202c"),
        ("+8613800138000", "＋８６ １３８ ００１３ ８０００"),
    ],
)
async def test_sign_in_accepts_the_identifier_as_typed(anonymous_client, registered, typed):
    await register_user(anonymous_client, registered)

    response = await post_credentials(anonymous_client, typed)

    assert response.status_code == 200


async def test_sign_in_accepts_another_unicode_composition_of_the_password(anonymous_client):
    await register_user(anonymous_client, password="contrase\u00f1a")

    response = await post_credentials(anonymous_client, "ana@example.com", "contrasen\u0303a")

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["incorrect", "x" * 73])
async def test_sign_in_refuses_an_incorrect_password(anonymous_client, family, password):
    response = await post_credentials(anonymous_client, family.email, password)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


async def test_sign_in_does_not_reveal_whether_an_account_exists(anonymous_client, family):
    existing = await post_credentials(anonymous_client, family.email, "incorrect")
    unknown = await post_credentials(anonymous_client, "nobody@example.com", "incorrect")

    assert (unknown.status_code, unknown.json()) == (existing.status_code, existing.json())


async def test_sign_in_is_rate_limited_after_10_failures(anonymous_client, family):
    await fail_sign_ins(anonymous_client, family.email, 10)

    response = await post_credentials(anonymous_client, family.email)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_sign_in_rate_limit_expires_after_15_minutes(anonymous_client, family, clock):
    await fail_sign_ins(anonymous_client, family.email, 11)
    clock.shift(timedelta(minutes=15))

    response = await post_credentials(anonymous_client, family.email)

    assert response.status_code == 200


async def test_successful_sign_ins_are_not_rate_limited(anonymous_client, family):
    responses = [await post_credentials(anonymous_client, family.email) for _ in range(12)]

    assert {response.status_code for response in responses} == {200}
