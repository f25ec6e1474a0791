"""The schedule of all background jobs."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from sweepline.accounts import jobs as account_jobs
from sweepline.alarms import jobs as alarm_jobs
from sweepline.delivery import jobs as delivery_jobs
from sweepline.drivers import jobs as driver_jobs
from sweepline.geocoding.geocoder import Geocoder
from sweepline.ingest import jobs as ingest_jobs
from sweepline.jobs import Job, JobContext
from sweepline.sharing import jobs as sharing_jobs
from sweepline.sos import jobs as sos_jobs

GEOCODER_REFRESH_INTERVAL = timedelta(seconds=30)
SHUTDOWN_TIMEOUT_SECONDS = 15


def build_jobs(geocoder: Geocoder) -> list[Job]:
    async def refresh_geocoder(context: JobContext) -> None:
        async with context.session_factory() as session:
            await geocoder.refresh(session)

    return [
        Job(refresh_geocoder, GEOCODER_REFRESH_INTERVAL),
        *account_jobs.JOBS,
        *alarm_jobs.JOBS,
        *driver_jobs.JOBS,
        *ingest_jobs.JOBS,
        *sharing_jobs.JOBS,
        *sos_jobs.JOBS,
        *delivery_jobs.JOBS,
    ]


@asynccontextmanager
async def run_scheduler(jobs: Sequence[Job], context: JobContext) -> AsyncIterator[None]:
    """Run each job at start-up and then at its interval. On exit, let running jobs finish."""
    running_tasks: set[asyncio.Future[None]] = set()

    async def run_job(job: Job) -> None:
        if context.is_stopping.is_set():
            return
        task = asyncio.ensure_future(job.run(context))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        await task

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            name=job.run.__name__,
            seconds=job.interval.total_seconds(),
            next_run_time=context.started_at,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        context.is_stopping.set()
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        # Cancels the jobs that are still running.
        scheduler.shutdown()
