"""Sends due deliveries, each at least once.

Every pair of channel and priority is a queue with its own concurrency limit. Neither a bulk notice
nor a hanging webhook can therefore take the capacity that an SOS needs.
"""

import asyncio
import time
from collections import Counter
from uuid import UUID

from sqlalchemy import select

from sweepline.database import begin_with_timeout
from sweepline.delivery.attempts import AttemptResult, attempt_delivery, record_results
from sweepline.delivery.queue import QueueKey, claim_deliveries
from sweepline.events import Audience, Topic, publish_change
from sweepline.jobs import JobContext
from sweepline.models import Notice
from sweepline.models.delivery import DeliveryChannel, DeliveryPriority

QUEUES = [
    QueueKey(channel, priority) for channel in DeliveryChannel for priority in DeliveryPriority
]
MAX_CONCURRENCY_PER_QUEUE = 32
POLL_INTERVAL_SECONDS = 0.1
# Each event makes the administrators' apps refetch their notices.
COUNT_EVENT_INTERVAL_SECONDS = 1.0


class Dispatcher:
    """The state of one run. It holds no database connection while it waits for a sender."""

    def __init__(self, context: JobContext) -> None:
        self._context = context
        self._attempts: dict[asyncio.Task[AttemptResult], QueueKey] = {}
        self._changed_notice_ids: set[UUID] = set()
        self._next_count_event_time = 0.0

    async def run_until_idle(self) -> None:
        async with asyncio.TaskGroup() as task_group:
            await self._start_attempts(task_group)
            while self._attempts:
                await asyncio.wait(self._attempts, timeout=POLL_INTERVAL_SECONDS)
                await self._record_finished_attempts()
                await self._start_attempts(task_group)
                if time.monotonic() >= self._next_count_event_time:
                    await self._publish_count_changes()
        await self._publish_count_changes()

    async def _start_attempts(self, task_group: asyncio.TaskGroup) -> None:
        if self._context.is_stopping.is_set():
            return
        attempt_counts = Counter(self._attempts.values())
        limits = {queue: MAX_CONCURRENCY_PER_QUEUE - attempt_counts[queue] for queue in QUEUES}
        async with begin_with_timeout(self._context.session_factory) as session:
            deliveries = await claim_deliveries(session, limits)
        for delivery in deliveries:
            task = task_group.create_task(attempt_delivery(self._context.senders, delivery))
            self._attempts[task] = delivery.queue

    async def _record_finished_attempts(self) -> None:
        results = [task.result() for task in self._attempts if task.done()]
        self._attempts = {task: queue for task, queue in self._attempts.items() if not task.done()}
        if results:
            async with begin_with_timeout(self._context.session_factory) as session:
                self._changed_notice_ids |= await record_results(session, results)

    async def _publish_count_changes(self) -> None:
        if not self._changed_notice_ids:
            return
        async with begin_with_timeout(self._context.session_factory) as session:
            company_ids = await session.scalars(
                select(Notice.sender_company_id).where(Notice.id.in_(self._changed_notice_ids))
            )
            await publish_change(session, Topic.NOTICES, Audience.COMPANY_ADMINS, set(company_ids))
        self._changed_notice_ids = set()
        self._next_count_event_time = time.monotonic() + COUNT_EVENT_INTERVAL_SECONDS


async def dispatch_deliveries(context: JobContext) -> None:
    """Send deliveries until none is due or the worker stops, and wait for their results."""
    await Dispatcher(context).run_until_idle()
