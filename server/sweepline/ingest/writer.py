"""Group commit: requests that arrive while the database is busy share the next transaction."""

import asyncio
from collections import deque
from collections.abc import Sequence
from itertools import islice
from typing import NamedTuple

from sweepline.database import SessionFactory, begin_with_timeout
from sweepline.ingest.schemas import GatewayRecord
from sweepline.ingest.service import Outcome, ingest_records

LARGE_REQUEST_RECORD_COUNT = 100
TARGET_GROUP_RECORD_COUNT = 1000
# Lets the clients that were just answered join the next group instead of the one after it.
GROUPING_DELAY_SECONDS = 0.005


class PendingRequest(NamedTuple):
    records: Sequence[GatewayRecord]
    outcomes: asyncio.Future[list[Outcome]]


class RecordWriter:
    """One worker's ingest queue. A request that finds it idle is written without delay."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._queue: deque[PendingRequest] = deque()
        self._tasks: list[asyncio.Task[None]] = []

    async def write_records(self, records: Sequence[GatewayRecord]) -> list[Outcome]:
        """Return the outcome of each record after its transaction has committed."""
        request = PendingRequest(records, asyncio.get_running_loop().create_future())
        self._queue.append(request)
        self._tasks = [task for task in self._tasks if not task.done()]
        # With two tasks, the worker evaluates one large batch while PostgreSQL writes the other.
        # Small requests gain more from waiting for a larger group.
        max_task_count = 2 if len(records) >= LARGE_REQUEST_RECORD_COUNT else 1
        if len(self._tasks) < max_task_count:
            self._tasks.append(asyncio.create_task(self._drain_queue()))
        # Cancelling one request must not cancel the future that the shared task completes.
        return await asyncio.shield(request.outcomes)

    def _take_group(self) -> list[PendingRequest]:
        group = []
        record_count = 0
        while self._queue and record_count < TARGET_GROUP_RECORD_COUNT:
            group.append(self._queue.popleft())
            record_count += len(group[-1].records)
        return group

    async def _drain_queue(self) -> None:
        while group := self._take_group():
            records = [record for request in group for record in request.records]
            try:
                async with begin_with_timeout(self._session_factory) as session:
                    outcomes = iter(await ingest_records(session, records))
            except Exception as error:
                for request in group:
                    request.outcomes.set_exception(error)
            else:
                for request in group:
                    request.outcomes.set_result(list(islice(outcomes, len(request.records))))
            if len(group) > 1 and len(records) < LARGE_REQUEST_RECORD_COUNT:
                await asyncio.sleep(GROUPING_DELAY_SECONDS)
