"""The description of a periodic background job."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from sweepline.config import Settings
from sweepline.database import SessionFactory
from sweepline.delivery.senders import Senders


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    senders: Senders
    session_factory: SessionFactory
    started_at: datetime
    is_stopping: asyncio.Event = field(default_factory=asyncio.Event)


@dataclass(frozen=True)
class Job:
    """Every worker runs every job, so `run` must be safe to execute concurrently."""

    run: Callable[[JobContext], Awaitable[None]]
    interval: timedelta


CLEANUP_INTERVAL = timedelta(hours=1)
