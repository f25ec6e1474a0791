import json
from uuid import uuid4

import pytest
from hypothesis import given, settings, strategies

from tests.support.api_description import OPERATIONS

BODY_ROUTES = [route for route, operation in OPERATIONS.items() if "requestBody" in operation]
JSON_ROUTES = [
    route
    for route in BODY_ROUTES
    if "application/json" in OPERATIONS[route]["requestBody"]["content"]
]
QUERY_PARAMETERS = [
    (route, parameter["name"])
    for route, operation in OPERATIONS.items()
    for parameter in operation.get("parameters", [])
    if parameter["in"] == "query"
]
JSON_HEADERS = {"Content-Type": "application/json"}

MALFORMED_STRINGS = [
    "",
    " ",
    "NaN",
    "-inf",
    "1e999",
    "9" * 40,
    "abcd\x00efgh",
    "%_\\'\"{}",
    "ﷺ" * 8,
    "x" * 5000,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "1970-01-01T00:00:00Z",
    "2027-01-11T12:00:00",
]
MALFORMED_VALUES = [
    *MALFORMED_STRINGS,
    "abcd\ud800efgh",
    None,
    True,
    -1,
    2**63,
    10**400,
    1e308,
    5e-324,
    float("nan"),
    float("inf"),
    [],
    {},
    [[float("nan"), 0]] * 3,
    [[0, 0]] * 3,
    {"\ud800": "\x00"},
]
MALFORMED_BODIES = [
    b"",
    b"{",
    b"null",
    b"\xff\xfe\x00",
    b'"\\ud800"',
    b"9" * 5000,
    b"[" * 100_000,
    b"[" * 500 + b"]" * 500,
    b'{"a":' * 500 + b"1" + b"}" * 500,
]

json_values = strategies.recursive(
    strategies.sampled_from(MALFORMED_VALUES)
    | strategies.integers()
    | strategies.floats()
    | strategies.text(strategies.characters())
    | strategies.datetimes().map(lambda value: f"{value.isoformat()}Z"),
    strategies.lists,
    max_leaves=6,
)


@pytest.fixture
def client(route, admin_client, driver_client, family_client, gateway_client):
    """A client that is allowed to call `route`."""
    return {
        "POST /gateway/positions": gateway_client,
        "POST /sos-calls": driver_client,
        "POST /driver-invitations/redeem": family_client,
    }.get(route, admin_client)


@pytest.fixture
def send_changed_body(send_request, request_options, client, route):
    async def send_to_route(changes):
        # A new `clientRef` keeps an idempotent route from returning its first result.
        body = request_options[route]["json"] | {"clientRef": str(uuid4())} | changes
        return await send_request(client, route, content=json.dumps(body), headers=JSON_HEADERS)

    return send_to_route


@pytest.mark.parametrize("route", BODY_ROUTES)
async def test_malformed_body_causes_no_server_error(send_request, client, route):
    for body in MALFORMED_BODIES:
        response = await send_request(client, route, content=body, headers=JSON_HEADERS)

        assert response.status_code < 500, body[:20]


@pytest.mark.parametrize("route", JSON_ROUTES)
async def test_malformed_field_causes_no_server_error(send_changed_body, request_options, route):
    for field in request_options[route]["json"]:
        for value in MALFORMED_VALUES:
            response = await send_changed_body({field: value})

            assert response.status_code < 500, (field, value)


@pytest.mark.parametrize("route", JSON_ROUTES)
@settings(max_examples=20)
@given(data=strategies.data())
async def test_arbitrary_fields_cause_no_server_error(
    send_changed_body, request_options, route, data
):
    fields = strategies.sampled_from(list(request_options[route]["json"]))

    response = await send_changed_body(
        data.draw(strategies.dictionaries(fields, json_values, min_size=1, max_size=2))
    )

    assert response.status_code < 500


@pytest.mark.parametrize(("route", "parameter"), QUERY_PARAMETERS)
async def test_malformed_query_causes_no_server_error(
    send_request, request_options, client, route, parameter
):
    valid_query = request_options.get(route, {}).get("params", {})
    for value in MALFORMED_STRINGS:
        response = await send_request(client, route, params=valid_query | {parameter: value})

        assert response.status_code < 500, value
