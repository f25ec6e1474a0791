"""Events that reach every worker's sockets through NOTIFY when their transaction commits."""

from collections.abc import Iterable
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "sweepline_events"
# Keeps an event with the longest notice under the 8,000-byte limit of a NOTIFY payload.
MAX_AUDIENCE_ID_COUNT = 50

NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


class Topic(StrEnum):
    """A kind of data that the app refetches when it changes."""

    ACCOUNT = "account"
    VEHICLES = "vehicles"
    GEOFENCES = "geofences"
    DRIVERS = "drivers"
    ALARMS = "alarms"
    SOS_CALLS = "sosCalls"
    SHARING = "sharing"
    NOTICES = "notices"


class Audience(StrEnum):
    """Who receives an event, and therefore what its `audience_ids` identify."""

    USERS = auto()
    VEHICLE_VIEWERS = auto()
    COMPANY_ADMINS = auto()
    COMPANY_USERS = auto()
    EVERYONE = auto()


class Event(BaseModel):
    audience: Audience
    audience_ids: list[UUID]


class ChangeEvent(Event):
    type: Literal["change"] = "change"
    topic: Topic


class AccessEvent(Event):
    """The audience's tokens, roles or visible vehicles changed."""

    type: Literal["access"] = "access"


class StatusEvent(Event):
    """The position, last record or active alarms of the vehicles in `audience_ids` changed."""

    type: Literal["status"] = "status"
    audience: Audience = Audience.VEHICLE_VIEWERS


class NotificationEvent(Event):
    type: Literal["notification"] = "notification"
    id: UUID
    title: str
    body: str
    data: dict[str, str]


AnyEvent = ChangeEvent | AccessEvent | StatusEvent | NotificationEvent
EVENT_ADAPTER: TypeAdapter[AnyEvent] = TypeAdapter(Annotated[AnyEvent, Field(discriminator="type")])


def decode_event(payload: str) -> AnyEvent:
    return EVENT_ADAPTER.validate_json(payload)


def encode_event(event: Event) -> list[str]:
    if event.audience == Audience.EVERYONE:
        return [event.model_dump_json()]
    ids = event.audience_ids
    chunks = [
        ids[start : start + MAX_AUDIENCE_ID_COUNT]
        for start in range(0, len(ids), MAX_AUDIENCE_ID_COUNT)
    ]
    return [event.model_copy(update={"audience_ids": chunk}).model_dump_json() for chunk in chunks]


async def publish_events(session: AsyncSession, events: Iterable[Event]) -> None:
    payloads = [payload for event in events for payload in encode_event(event)]
    if payloads:
        await session.execute(NOTIFY_STATEMENT, {"channel": EVENT_CHANNEL, "payloads": payloads})


async def publish_change(
    session: AsyncSession, topic: Topic, audience: Audience, audience_ids: Iterable[UUID] = ()
) -> None:
    event = ChangeEvent(topic=topic, audience=audience, audience_ids=list(audience_ids))
    await publish_events(session, [event])


async def publish_access_change(
    session: AsyncSession, audience: Audience, audience_ids: Iterable[UUID]
) -> None:
    await publish_events(session, [AccessEvent(audience=audience, audience_ids=list(audience_ids))])


async def publish_vehicle_changes(session: AsyncSession, vehicle_ids: Iterable[UUID]) -> None:
    await publish_events(session, [StatusEvent(audience_ids=list(vehicle_ids))])
