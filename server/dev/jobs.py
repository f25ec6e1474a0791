from fastapi import FastAPI

from sweepline.alarms.jobs import STARTUP_DELAY
from sweepline.clock import get_current_time
from sweepline.jobs import JobContext


def build_job_context(app: FastAPI) -> JobContext:
    """Return a context in which the start-up delay of the alarm job has already passed."""
    started_at = get_current_time() - STARTUP_DELAY
    return JobContext(app.state.settings, app.state.senders, app.state.session_factory, started_at)
