import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from sweepline.clock import get_current_time
from sweepline.database import create_database_engine, create_session_factory
from sweepline.delivery.dispatcher import dispatch_deliveries
from sweepline.models.user import Language, Role
from sweepline.sos.jobs import escalate_sos_calls
from tests.support.senders import exhaust_retries
from tests.support.sos_calls import send_sos_call

ADMIN_PHONE = "+13125550100"


@pytest.fixture(autouse=True)
async def admin(factory, company):
    return await factory.create_user(Role.ADMIN, company, phone=ADMIN_PHONE)


async def run_new_worker(job_context):
    """Run both jobs once, on an engine that shares nothing with earlier runs."""
    engine = create_database_engine(job_context.settings.database_url)
    context = replace(job_context, session_factory=create_session_factory(engine))
    await escalate_sos_calls(context)
    await dispatch_deliveries(context)
    await engine.dispose()


@pytest.mark.parametrize(("elapsed_seconds", "expected_numbers"), [(59, []), (60, [ADMIN_PHONE])])
async def test_voice_call_is_sent_after_60_seconds(
    elapsed_seconds, expected_numbers, driver_client, clock, run_jobs, senders
):
    await send_sos_call(driver_client)

    clock.shift(timedelta(seconds=elapsed_seconds))
    await run_jobs()

    assert [call.to for call in senders.voice.sent] == expected_numbers


async def test_deadline_counts_from_receipt(driver_client, run_jobs, senders):
    triggered_at = get_current_time() - timedelta(minutes=10)

    await send_sos_call(driver_client, triggeredAt=triggered_at.isoformat())
    await run_jobs()

    assert senders.voice.attempts == []


async def test_repeated_send_does_not_extend_the_deadline(driver_client, clock, run_jobs, senders):
    call = await send_sos_call(driver_client)
    clock.shift(timedelta(seconds=45))
    await send_sos_call(driver_client, clientRef=call["clientRef"])

    clock.shift(timedelta(seconds=15))
    await run_jobs()

    assert len(senders.voice.sent) == 1


async def test_escalation_happens_once_across_two_workers_and_a_restart(
    driver_client, clock, job_context, senders
):
    await send_sos_call(driver_client)

    for _ in range(2):
        clock.shift(timedelta(seconds=60))
        await asyncio.gather(run_new_worker(job_context), run_new_worker(job_context))

    assert len(senders.voice.attempts) == 1


async def test_voice_call_enqueued_before_a_restart_is_sent_after_it(
    driver_client, clock, job_context, senders
):
    await send_sos_call(driver_client)
    clock.shift(timedelta(seconds=60))
    await escalate_sos_calls(job_context)

    await run_new_worker(job_context)

    assert len(senders.voice.sent) == 1


@pytest.mark.parametrize("action", ["acknowledge", "resolve"])
async def test_handled_call_is_not_escalated(
    action, driver_client, admin_client, clock, run_jobs, senders
):
    call = await send_sos_call(driver_client)
    await admin_client.post(f"/sos-calls/{call['id']}/{action}")

    clock.shift(timedelta(seconds=60))
    await run_jobs()

    assert senders.voice.attempts == []


async def test_acknowledgement_cancels_voice_retries(
    driver_client, admin_client, clock, run_jobs, job_context, senders
):
    senders.voice.is_failing = True
    call = await send_sos_call(driver_client)
    clock.shift(timedelta(seconds=60))
    await run_jobs()

    await admin_client.post(f"/sos-calls/{call['id']}/acknowledge")
    await exhaust_retries(job_context, clock)

    assert len(senders.voice.attempts) == 1


async def test_only_the_companys_administrators_with_a_phone_are_called(
    driver_client, factory, company, clock, run_jobs, senders
):
    await factory.create_user(Role.ADMIN, company)
    await factory.create_user(Role.ADMIN, await factory.create_company(), phone="+13125550199")
    await send_sos_call(driver_client)

    clock.shift(timedelta(seconds=60))
    await run_jobs()

    assert [call.to for call in senders.voice.sent] == [ADMIN_PHONE]


async def test_voice_call_names_the_driver_and_vehicle_in_each_language(
    driver_client, vehicle, factory, company, clock, run_jobs, senders
):
    await factory.create_user(Role.ADMIN, company, phone="+13125550101", language=Language.CHINESE)
    await send_sos_call(driver_client)

    clock.shift(timedelta(seconds=60))
    await run_jobs()

    assert {call.to: call.text for call in senders.voice.sent} == {
        ADMIN_PHONE: (
            "This is Sweepline. Luis Ortega has sent an SOS and nobody has responded. "
            "Open the SOS desk now. The vehicle is SW-4821."
        ),
        "+13125550101": (
            "Luis Ortega发出求救，目前无人响应。请立即打开 Sweepline 处理。车牌号SW-4821。"
        ),
    }
