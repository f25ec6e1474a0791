import json
from datetime import UTC, datetime, timedelta
from types import SimpleNamespace

import pytest
from sqlalchemy import select

from dev.accounts import ACCOUNTS
from dev.fleet.areas import NEAR_NORTH
from dev.replay import scenarios, trace
from sweepline.clock import get_current_time
from sweepline.models import Alarm
from sweepline.models.alarm import AlarmType

LINES = [
    json.dumps({"terminalId": "007", "ts": f"2015-12-07T21:0{minute}:00Z", "lat": 40.7, "lng": -74})
    for minute in (0, 1, 1, 3)
]


@pytest.fixture
def read_text(tmp_path):
    def write_and_read(text, encoding="utf-8"):
        path = tmp_path / "trace.jsonl"
        path.write_bytes(text.encode(encoding))
        return trace.read_trace(path)

    return write_and_read


@pytest.fixture
def records(read_text):
    return read_text("\n".join(LINES))


async def create_login(client, account_name, company):
    body = ACCOUNTS[account_name].model_dump(mode="json") | {"companyId": str(company.id)}
    (await client.post("/dev/users", json=body)).raise_for_status()


def test_file_saved_on_windows_gives_the_same_records(read_text, records):
    assert read_text("\r\n".join([*LINES, "", ""]), encoding="utf-8-sig") == records


def test_invalid_record_is_reported_with_its_line_and_field(read_text):
    with pytest.raises(trace.TraceFileError, match="line 2, ts"):
        read_text(LINES[0] + '\n{"terminalId": "007", "ts": "yesterday"}')


def test_newest_record_is_shifted_to_now_by_default(clock, records):
    shifted_records = trace.shift_to_now(records, None)

    ages = [get_current_time() - record["ts"] for record in shifted_records]
    assert ages == [timedelta(minutes=minutes) for minutes in (3, 2, 2, 0)]


async def test_registered_terminal_has_its_records_counted(anonymous_client, company, records):
    await create_login(anonymous_client, "replayAdmin", company)
    await trace.register_terminals(anonymous_client, records)

    outcomes = await trace.play_records(anonymous_client, trace.shift_to_now(records, None))

    assert outcomes == {"accepted": 3, "duplicate": 1}


async def test_later_records_wait_for_their_time(anonymous_client, clock, monkeypatch, records):
    delays = []

    async def advance_clock(seconds):
        delays.append(seconds)
        clock.shift(seconds)

    monkeypatch.setattr(trace, "asyncio", SimpleNamespace(sleep=advance_clock))
    anchor_ts = datetime(2015, 12, 7, 21, tzinfo=UTC)

    await trace.play_records(anonymous_client, trace.shift_to_now(records, anchor_ts))

    assert delays == [60, 120]


@pytest.mark.parametrize("alarm_type", AlarmType)
async def test_scenario_raises_only_its_alarm(
    anonymous_client, session, factory, company, alarm_type
):
    await create_login(anonymous_client, "admin", company)
    await factory.create_geofence(company, NEAR_NORTH.name, NEAR_NORTH.polygon)
    terminal_id = await scenarios.register_scenario_terminal(anonymous_client)

    await scenarios.play_scenario(anonymous_client, alarm_type, terminal_id)

    assert (await session.scalars(select(Alarm.type))).all() == [alarm_type]
