import asyncio
from contextlib import asynccontextmanager, suppress
from datetime import timedelta

from sqlalchemy import func, select

from sweepline.delivery.dispatcher import dispatch_deliveries
from sweepline.models import Delivery

WAIT_TIMEOUT_SECONDS = 15


class BlockingSender:
    """A sender of any channel. Calls after the first `success_count` never return."""

    def __init__(self, success_count=0):
        self.success_count = success_count
        self.calls = []
        self.condition = asyncio.Condition()

    async def send(self, *arguments, **options):
        self.calls.append((arguments, options))
        is_blocked = len(self.calls) > self.success_count
        async with self.condition:
            self.condition.notify_all()
        if is_blocked:
            await asyncio.Future()

    async def wait_for_calls(self, call_count):
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS), self.condition:
            await self.condition.wait_for(lambda: len(self.calls) >= call_count)


@asynccontextmanager
async def run_dispatcher(job_context):
    """Run the dispatcher in a task, and cancel it on exit as a stopping worker does."""
    task = asyncio.create_task(dispatch_deliveries(job_context))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def count_deliveries(session):
    return await session.scalar(select(func.count(Delivery.id)))


async def exhaust_retries(job_context, clock):
    for _ in range(6):
        await dispatch_deliveries(job_context)
        clock.shift(timedelta(minutes=5))
