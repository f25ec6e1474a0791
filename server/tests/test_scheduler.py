import asyncio
from datetime import timedelta

from sweepline.jobs import Job
from sweepline.scheduler import run_scheduler


async def test_shutdown_waits_for_a_running_job(job_context):
    has_started, has_finished = asyncio.Event(), asyncio.Event()

    async def run_until_stopped(context):
        has_started.set()
        await context.is_stopping.wait()
        await asyncio.to_thread(has_finished.set)

    async with run_scheduler([Job(run_until_stopped, timedelta(days=1))], job_context):
        await has_started.wait()

    assert has_finished.is_set()
