"""The messages of `WS /live`."""

from datetime import datetime
from enum import IntEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel

from sweepline.events import Topic
from sweepline.schemas import ApiModel
from sweepline.vehicle_status import VehicleStatus


class CloseCode(IntEnum):
    """A client reconnects after every code except `UNAUTHENTICATED`."""

    INVALID_MESSAGE = 1008
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    AUTHENTICATION_TIMEOUT = 4408


class SocketMessage(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class AuthenticateMessage(SocketMessage):
    """The first and only message that a client sends."""

    type: Literal["authenticate"]
    token: str


class ReadyMessage(SocketMessage):
    """Every change from now on is reported. The client refetches what it may have missed."""

    type: Literal["ready"] = "ready"
    server_time: datetime


class HeartbeatMessage(SocketMessage):
    """Sent after 15 seconds without another message."""

    type: Literal["heartbeat"] = "heartbeat"
    server_time: datetime


class StatusUpdate(VehicleStatus):
    id: UUID


class VehicleUpdatesMessage(SocketMessage):
    type: Literal["vehicleUpdates"] = "vehicleUpdates"
    server_time: datetime
    updates: list[StatusUpdate]


class ChangedMessage(SocketMessage):
    type: Literal["changed"] = "changed"
    topic: Topic


class AccessChangedMessage(SocketMessage):
    """The user's role, company or visible vehicles changed."""

    type: Literal["accessChanged"] = "accessChanged"


class NotificationMessage(SocketMessage):
    """The content of a push. `id` equals the push's `data.notificationId`."""

    type: Literal["notification"] = "notification"
    id: UUID
    title: str
    body: str
    data: dict[str, str]


class ClientMessage(RootModel[AuthenticateMessage]):
    pass


class ServerMessage(RootModel[SocketMessage]):
    root: Annotated[
        ReadyMessage
        | HeartbeatMessage
        | VehicleUpdatesMessage
        | ChangedMessage
        | AccessChangedMessage
        | NotificationMessage,
        Field(discriminator="type"),
    ]
