"""A dedicated database connection that collects events with LISTEN."""

import asyncio
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import asyncpg

from sweepline.database import open_connection
from sweepline.events import (
    EVENT_CHANNEL,
    AccessEvent,
    ChangeEvent,
    NotificationEvent,
    StatusEvent,
    decode_event,
)

PING_INTERVAL_SECONDS = 10
PING_TIMEOUT_SECONDS = 5


class EventListener:
    def __init__(self, connection: asyncpg.Connection) -> None:
        # In commit order. Status events are merged into `_changed_vehicle_ids` instead.
        self.events: deque[AccessEvent | ChangeEvent | NotificationEvent] = deque()
        self._changed_vehicle_ids: set[UUID] = set()
        self._connection = connection
        self._has_activity = asyncio.Event()

    async def start_listening(self) -> None:
        self._connection.add_termination_listener(lambda _connection: self._has_activity.set())
        await self._connection.add_listener(EVENT_CHANNEL, self._store_event)

    async def wait_for_events(self) -> None:
        """Return after an event or a successful ping. Raise if the connection is lost."""
        try:
            async with asyncio.timeout(PING_INTERVAL_SECONDS):
                await self._has_activity.wait()
        except TimeoutError:
            # A half-open TCP connection reports no termination.
            await self._connection.execute("SELECT 1", timeout=PING_TIMEOUT_SECONDS)
        self._has_activity.clear()
        if self._connection.is_closed():
            raise ConnectionError(f"The connection that listens on {EVENT_CHANNEL} was closed")

    def take_changed_vehicle_ids(self) -> set[UUID]:
        vehicle_ids, self._changed_vehicle_ids = self._changed_vehicle_ids, set()
        return vehicle_ids

    def _store_event(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        event = decode_event(payload)
        if isinstance(event, StatusEvent):
            self._changed_vehicle_ids.update(event.audience_ids)
        else:
            self.events.append(event)
        self._has_activity.set()


@asynccontextmanager
async def open_event_listener(database_url: str) -> AsyncIterator[EventListener]:
    connection = await open_connection(database_url)
    try:
        listener = EventListener(connection)
        await listener.start_listening()
        yield listener
    finally:
        connection.terminate()
