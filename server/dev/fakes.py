"""Senders that record their messages in memory, and can be set to fail or to delay."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Generic, TypeVar
from uuid import UUID

from sweepline.delivery.senders import PushDevice, SendError, Senders
from sweepline.schemas import ApiModel

RecordT = TypeVar("RecordT")


class SentPush(ApiModel):
    user_id: UUID
    title: str
    body: str
    data: dict[str, str]
    devices: list[PushDevice]
    idempotency_key: UUID


class SentMessage(ApiModel):
    to: str
    text: str
    idempotency_key: UUID


class SentMail(ApiModel):
    to: str
    subject: str
    text: str


@dataclass
class FakeSender(Generic[RecordT]):
    """`attempts` holds every call, and `sent` the calls that succeeded."""

    is_failing: bool = False
    delay_seconds: float = 0
    attempts: list[RecordT] = field(default_factory=list)
    sent: list[RecordT] = field(default_factory=list)

    async def record_attempt(self, record: RecordT) -> None:
        self.attempts.append(record)
        await asyncio.sleep(self.delay_seconds)
        if self.is_failing:
            raise SendError("The fake sender has is_failing=True")
        self.sent.append(record)


class FakePushSender(FakeSender[SentPush]):
    async def send(
        self,
        user_id: UUID,
        title: str,
        body: str,
        data: Mapping[str, str],
        *,
        devices: Sequence[PushDevice],
        idempotency_key: UUID,
    ) -> None:
        await self.record_attempt(
            SentPush(
                user_id=user_id,
                title=title,
                body=body,
                data=dict(data),
                devices=list(devices),
                idempotency_key=idempotency_key,
            )
        )


class FakeMessenger(FakeSender[SentMessage]):
    async def send(self, to: str, text: str, *, idempotency_key: UUID) -> None:
        await self.record_attempt(SentMessage(to=to, text=text, idempotency_key=idempotency_key))


class FakeMailer(FakeSender[SentMail]):
    async def send(self, to: str, subject: str, text: str) -> None:
        await self.record_attempt(SentMail(to=to, subject=subject, text=text))


@dataclass(frozen=True)
class FakeSenders(Senders):
    push: FakePushSender
    sms: FakeMessenger
    voice: FakeMessenger
    mail: FakeMailer


def create_fake_senders() -> FakeSenders:
    return FakeSenders(FakePushSender(), FakeMessenger(), FakeMessenger(), FakeMailer())
