"""Dispatches database events to one worker's sockets."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg
import structlog
from fastapi import WebSocketException
from sqlalchemy.exc import SQLAlchemyError

from sweepline.clock import get_current_time
from sweepline.config import Settings
from sweepline.database import SessionFactory
from sweepline.errors import AuthenticationError
from sweepline.events import AccessEvent, ChangeEvent, NotificationEvent
from sweepline.geocoding.geocoder import Geocoder
from sweepline.live.clients import Client, ClientRegistry
from sweepline.live.listener import EventListener, open_event_listener
from sweepline.live.schemas import (
    AccessChangedMessage,
    ChangedMessage,
    CloseCode,
    NotificationMessage,
    ReadyMessage,
    StatusUpdate,
)
from sweepline.live.service import Access, load_access, load_status_updates

# Events that arrive within this interval share one status query and one message per socket.
DISPATCH_INTERVAL_SECONDS = 0.025
RECONNECT_DELAY_SECONDS = 1
LISTENER_TIMEOUT_SECONDS = 5
QUERY_TIMEOUT_SECONDS = 15
UNAVAILABLE_REASON = "The database is unavailable"

logger = structlog.get_logger()


class LiveHub:
    def __init__(
        self, settings: Settings, session_factory: SessionFactory, geocoder: Geocoder
    ) -> None:
        self._settings = settings
        self._session_factory = session_factory
        self._geocoder = geocoder
        self._clients = ClientRegistry()
        self._is_listening = asyncio.Event()
        # Held from reading a new client's access until it is registered, so that it cannot miss an
        # access event or the loss of the listener.
        self._registration_lock = asyncio.Lock()

    @asynccontextmanager
    async def run_dispatcher(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._dispatch_with_reconnection())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @asynccontextmanager
    async def register_client(self, token: str) -> AsyncIterator[Client]:
        """Raise `WebSocketException` if `token` is refused or no listener is connected."""
        try:
            async with asyncio.timeout(LISTENER_TIMEOUT_SECONDS):
                await self._is_listening.wait()
            async with self._registration_lock:
                client = Client(token, await self._load_access(token))
                self._clients.add_client(client)
        except AuthenticationError as error:
            raise WebSocketException(CloseCode.UNAUTHENTICATED, error.detail) from error
        except (OSError, asyncpg.PostgresError, SQLAlchemyError) as error:
            raise WebSocketException(CloseCode.TRY_AGAIN_LATER, UNAVAILABLE_REASON) from error
        client.outbox.add_message(ReadyMessage(server_time=get_current_time()))
        try:
            yield client
        finally:
            self._clients.remove_client(client)

    async def _dispatch_with_reconnection(self) -> None:
        while True:
            try:
                async with open_event_listener(self._settings.database_url) as listener:
                    self._is_listening.set()
                    await self._dispatch_events(listener)
            except Exception:
                logger.exception("live_dispatch_failed")
            # Events are lost from here on, and one of them may revoke access.
            self._is_listening.clear()
            async with self._registration_lock:
                for client in self._clients:
                    client.outbox.close(CloseCode.TRY_AGAIN_LATER, UNAVAILABLE_REASON)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_events(self, listener: EventListener) -> None:
        while True:
            await listener.wait_for_events()
            updates = await self._load_updates(listener.take_changed_vehicle_ids())
            # After the query and before its result is sent: `updates` may contain a position that
            # was committed later than a revocation.
            while listener.events:
                await self._dispatch_event(listener.events.popleft())
            self._dispatch_updates(updates)
            await asyncio.sleep(DISPATCH_INTERVAL_SECONDS)

    async def _dispatch_event(self, event: AccessEvent | ChangeEvent | NotificationEvent) -> None:
        match event:
            case AccessEvent():
                async with self._registration_lock:
                    for client in self._clients.find_recipients(event):
                        await self._refresh_access(client)
            case ChangeEvent():
                for client in self._clients.find_recipients(event):
                    client.outbox.add_message(ChangedMessage(topic=event.topic))
            case NotificationEvent():
                message = NotificationMessage(
                    id=event.id, title=event.title, body=event.body, data=event.data
                )
                for client in self._clients.find_recipients(event):
                    client.outbox.add_message(message)

    def _dispatch_updates(self, updates: dict[UUID, StatusUpdate]) -> None:
        updated_ids = set(updates)
        for client in self._clients:
            if visible_ids := client.access.vehicle_ids & updated_ids:
                client.outbox.add_updates(updates[vehicle_id] for vehicle_id in visible_ids)

    async def _refresh_access(self, client: Client) -> None:
        try:
            client.access = await self._load_access(client.token)
        except AuthenticationError as error:
            client.outbox.close(CloseCode.UNAUTHENTICATED, error.detail)
        else:
            client.outbox.retain_updates(client.access.vehicle_ids)
            client.outbox.add_message(AccessChangedMessage())

    async def _load_access(self, token: str) -> Access:
        async with asyncio.timeout(QUERY_TIMEOUT_SECONDS), self._session_factory.begin() as session:
            return await load_access(session, self._settings, token)

    async def _load_updates(self, vehicle_ids: set[UUID]) -> dict[UUID, StatusUpdate]:
        viewed_ids = self._clients.filter_viewed_vehicle_ids(vehicle_ids)
        async with asyncio.timeout(QUERY_TIMEOUT_SECONDS), self._session_factory() as session:
            return await load_status_updates(session, self._geocoder, viewed_ids)
