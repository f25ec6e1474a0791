"""The bounded queue of one socket's unsent messages."""

import asyncio
from collections import deque
from collections.abc import Container, Iterable
from itertools import islice
from uuid import UUID

from fastapi import WebSocketException

from sweepline.clock import get_current_time
from sweepline.live.schemas import CloseCode, SocketMessage, StatusUpdate, VehicleUpdatesMessage

MAX_QUEUED_MESSAGE_COUNT = 1000
MAX_UPDATES_PER_MESSAGE = 500


class Outbox:
    """Holds the newest update of each vehicle and a limited number of other messages.

    Adding never blocks, so a slow client delays no other client.
    """

    def __init__(self) -> None:
        self._messages: deque[SocketMessage] = deque()
        self._updates: dict[UUID, StatusUpdate] = {}
        self._close_error: WebSocketException | None = None
        self._has_changed = asyncio.Event()

    def add_message(self, message: SocketMessage) -> None:
        if len(self._messages) >= MAX_QUEUED_MESSAGE_COUNT:
            reason = f"More than {MAX_QUEUED_MESSAGE_COUNT} messages are unsent"
            self.close(CloseCode.TRY_AGAIN_LATER, reason)
            return
        self._messages.append(message)
        self._has_changed.set()

    def add_updates(self, updates: Iterable[StatusUpdate]) -> None:
        for update in updates:
            self._updates[update.id] = update
        self._has_changed.set()

    def retain_updates(self, vehicle_ids: Container[UUID]) -> None:
        """Discard the unsent updates of vehicles that are not in `vehicle_ids`."""
        self._updates = {
            update.id: update for update in self._updates.values() if update.id in vehicle_ids
        }

    def close(self, code: CloseCode, reason: str) -> None:
        self._close_error = WebSocketException(code, reason)
        self._has_changed.set()

    async def take_message(self) -> SocketMessage:
        """Wait for the next message. After `close`, raise `WebSocketException` instead."""
        while not (self._close_error or self._messages or self._updates):
            self._has_changed.clear()
            await self._has_changed.wait()
        if self._close_error:
            raise self._close_error
        if self._messages:
            return self._messages.popleft()
        vehicle_ids = list(islice(self._updates, MAX_UPDATES_PER_MESSAGE))
        updates = [self._updates.pop(vehicle_id) for vehicle_id in vehicle_ids]
        return VehicleUpdatesMessage(server_time=get_current_time(), updates=updates)
