import json

import pytest
from structlog.testing import capture_logs

from sweepline.clock import get_current_time
from sweepline.models import Position
from tests.support.database import load_rows
from tests.support.gateway import build_record, post_records

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("token", [None, "incorrect-key"])
async def test_request_without_the_gateway_key_is_refused(create_client, vehicle, token):
    response = await create_client(token).post("/gateway/positions", json=build_record(vehicle))

    assert response.status_code == 401


async def test_single_record_needs_no_array(gateway_client, vehicle):
    response = await gateway_client.post("/gateway/positions", json=build_record(vehicle))

    assert response.json() == {"acceptedCount": 1, "duplicateCount": 0, "rejectedRecords": []}


async def test_empty_batch_succeeds(gateway_client):
    result = await post_records(gateway_client)

    assert result == {"acceptedCount": 0, "duplicateCount": 0, "rejectedRecords": []}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("terminalId", None),
        ("terminalId", " "),
        ("terminalId", "a\x00b"),
        ("terminalId", "\ud800"),
        ("ts", "yesterday"),
        ("ts", "0001-01-01T00:00:00+14:00"),
        ("ts", "9999-12-31T23:59:59-12:00"),
        ("lat", 90.1),
        ("lat", float("nan")),
        ("lng", -180.1),
        ("speedKmh", -1),
        ("speedKmh", 10**400),
        ("heading", 361),
        ("accOn", "perhaps"),
        ("voltage", float("inf")),
        ("event", ["tamper"]),
    ],
    ids=lambda value: ascii(value)[:30],
)
async def test_invalid_record_is_rejected_and_the_rest_are_stored(
    gateway_client, vehicle, field, value
):
    records = [build_record(vehicle, -10), build_record(vehicle, **{field: value})]

    response = await gateway_client.post(
        "/gateway/positions", content=json.dumps(records), headers=JSON_HEADERS
    )

    [rejected] = response.json()["rejectedRecords"]
    assert rejected["index"] == 1
    assert rejected["reason"].startswith(f"{field}: ")
    assert response.json()["acceptedCount"] == 1


@pytest.mark.parametrize("item", [None, 7, "text", []])
async def test_array_item_that_is_not_an_object_is_rejected(gateway_client, item):
    result = await post_records(gateway_client, item)

    assert result["rejectedRecords"][0]["reason"].startswith("record: ")


async def test_record_with_one_coordinate_is_rejected(gateway_client, vehicle):
    result = await post_records(gateway_client, build_record(vehicle, lng=None))

    assert "must be given together" in result["rejectedRecords"][0]["reason"]


async def test_unknown_terminal_is_rejected_and_the_rest_are_stored(gateway_client, vehicle):
    records = [build_record(vehicle, terminalId="007"), build_record(vehicle)]

    result = await post_records(gateway_client, *records)

    assert result == {
        "acceptedCount": 1,
        "duplicateCount": 0,
        "rejectedRecords": [{"index": 0, "reason": "terminalId: unknown terminal '007'"}],
    }


async def test_rejected_records_are_logged(gateway_client, vehicle):
    record = build_record(vehicle, terminalId="007")

    with capture_logs() as entries:
        await post_records(gateway_client, record, record)

    assert entries[0]["counts_by_reason"] == {"terminalId: unknown terminal '007'": 2}


@pytest.mark.parametrize(("seconds", "expected_count"), [(60, 1), (61, 0)])
async def test_timestamp_may_be_60_seconds_ahead(gateway_client, vehicle, seconds, expected_count):
    result = await post_records(gateway_client, build_record(vehicle, seconds))

    assert result["acceptedCount"] == expected_count
    assert len(result["rejectedRecords"]) == 1 - expected_count


@pytest.mark.parametrize(
    "ts", ["2027-01-11T20:00:00+08:00", "2027-01-11 12:00:00", 1799668800, 1799668800000]
)
async def test_timestamp_formats_are_converted_to_utc(gateway_client, session_factory, vehicle, ts):
    await post_records(gateway_client, build_record(vehicle, ts=ts))

    [position] = await load_rows(session_factory, Position)
    assert position.ts == get_current_time()


@pytest.mark.parametrize(("heading", "expected"), [(89.6, 90), (360, 0), ("45", 45)])
async def test_heading_is_stored_in_whole_degrees(
    gateway_client, session_factory, vehicle, heading, expected
):
    await post_records(gateway_client, build_record(vehicle, heading=heading))

    [position] = await load_rows(session_factory, Position)
    assert position.heading == expected


async def test_batch_of_5000_records_is_accepted(gateway_client, vehicle):
    records = [build_record(vehicle, seconds) for seconds in range(-5000, 0)]

    result = await post_records(gateway_client, *records)

    assert result["acceptedCount"] == 5000


async def test_batch_of_5001_records_is_refused_with_the_limit(gateway_client):
    response = await gateway_client.post("/gateway/positions", json=[{}] * 5001)

    assert response.status_code == 413
    assert "5000 records" in response.json()["message"]


@pytest.mark.parametrize("content", ['"text"', "7", "null", "[{"])
async def test_body_that_holds_no_records_is_refused(gateway_client, content):
    response = await gateway_client.post(
        "/gateway/positions", content=content, headers=JSON_HEADERS
    )

    assert response.status_code == 422
