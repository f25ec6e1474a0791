"""The schedule of all background jobs."""

from collections.abc import Sequence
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


def create_scheduler(jobs: Sequence[Job], context: JobContext) -> AsyncIOScheduler:
    """Schedule each job to run at start-up and then at its interval."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=context.started_at,
        )
    return scheduler
