"""Fixed-window rate limits, stored in PostgreSQL so that all workers share them."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from math import ceil
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.clock import get_current_time
from sweepline.errors import RateLimitError
from sweepline.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta

    def build_key(self, subject: str) -> str:
        """Hash `subject`, so that the table holds no phone number, e-mail or IP address."""
        return sha256(f"{self.name}:{subject}".encode()).hexdigest()


async def increment_counter(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=limit.build_key(subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > limit.max_attempt_count:
        retry_seconds = ceil((expires_at - now).total_seconds())
        raise RateLimitError(
            f"{limit.name} exceeds the limit of {limit.max_attempt_count}; "
            f"retry in {retry_seconds} s",
            headers={"Retry-After": str(retry_seconds)},
        )


async def count_attempt(session: AsyncSession, subjects: Mapping[RateLimit, str]) -> None:
    """Count one attempt against each limit, or raise `RateLimitError`.

    Commits `session`, so that the count survives the rollback of a failed request. Call it before
    the request's own writes.
    """
    for limit, subject in subjects.items():
        await increment_counter(session, limit, subject)
    await session.commit()


@asynccontextmanager
async def limit_failures(
    session: AsyncSession, subjects: Mapping[RateLimit, str]
) -> AsyncIterator[None]:
    """Count an attempt only if the enclosed block raises.

    The attempt is counted first and subtracted on success, so concurrent requests cannot exceed
    a limit.
    """
    await count_attempt(session, subjects)
    yield
    for limit, subject in subjects.items():
        await session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == limit.build_key(subject))
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )
    await session.commit()


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
