"""The interfaces of the services that deliver messages. A sender raises if its attempt fails."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Annotated, Protocol
from uuid import UUID

from fastapi import Depends, Request

from sweepline.models.auth_token import PushPlatform

SEND_TIMEOUT_SECONDS = 10.0


class SendError(Exception):
    """A failed attempt. The message is logged, so it contains no address, text or credential."""


@dataclass(frozen=True)
class PushDevice:
    platform: PushPlatform
    token: str


class PushSender(Protocol):
    async def send(
        self,
        user_id: UUID,
        title: str,
        body: str,
        data: Mapping[str, str],
        *,
        devices: Sequence[PushDevice],
        idempotency_key: UUID,
    ) -> None: ...


class Messenger(Protocol):
    """Sends `text` to the phone number `to`, as an SMS or as a voice call."""

    async def send(self, to: str, text: str, *, idempotency_key: UUID) -> None: ...


class Mailer(Protocol):
    async def send(self, to: str, subject: str, text: str) -> None: ...


@dataclass(frozen=True)
class Senders:
    """The sender of each channel, or None if the channel is not configured."""

    push: PushSender | None = None
    sms: Messenger | None = None
    voice: Messenger | None = None
    mail: Mailer | None = None


async def get_senders(request: Request) -> Senders:
    senders: Senders = request.app.state.senders
    return senders


SendersDependency = Annotated[Senders, Depends(get_senders)]
