from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.accounts import ACCOUNTS
from dev.fleet.simulator import TICK_INTERVAL, Simulator
from dev.fleet.states import load_sample_states
from dev.gateway import post_records
from dev.replay.vehicles import sign_in
from dev.seed import seed_database
from sweepline.clock import get_current_time
from sweepline.models import Alarm
from sweepline.models.alarm import AlarmState, AlarmType


@pytest.fixture(autouse=True)
async def seeded_database(app):
    await seed_database(app)


async def load_alarms(session):
    return set(await session.execute(select(Alarm.id, Alarm.type, Alarm.state)))


async def test_seed_has_alarms_of_every_type_and_state(session):
    alarms = await load_alarms(session)

    assert {alarm.type for alarm in alarms} == set(AlarmType)
    assert {alarm.state for alarm in alarms} == set(AlarmState)


async def test_simulator_opens_and_closes_no_alarm(anonymous_client, clock, session):
    expected_alarms = await load_alarms(session)
    simulator = Simulator(await load_sample_states(session))
    records = []
    for _ in range(timedelta(minutes=9) // TICK_INTERVAL):
        clock.shift(TICK_INTERVAL)
        records += simulator.advance_fleet(get_current_time())

    await post_records(anonymous_client, records)
    await anonymous_client.post("/dev/jobs/run")

    assert await load_alarms(session) == expected_alarms


@pytest.mark.parametrize("downtime", [timedelta(minutes=30), timedelta(days=3)], ids=str)
async def test_fleet_is_live_after_a_restart(app, anonymous_client, clock, session, downtime):
    clock.shift(downtime)

    await seed_database(app)
    simulator = Simulator(await load_sample_states(session))
    await post_records(anonymous_client, simulator.advance_fleet(get_current_time()))
    await anonymous_client.post("/dev/jobs/run")

    await sign_in(anonymous_client, ACCOUNTS["admin"])
    vehicles = (await anonymous_client.get("/vehicles")).json()["items"]
    state_counts = Counter(vehicle["state"] for vehicle in vehicles)
    assert state_counts == {"moving": 14, "parked": 7, "offline": 1, "alarm": 2}
