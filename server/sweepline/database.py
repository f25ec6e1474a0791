"""The PostgreSQL engine and the per-request session."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated

import asyncpg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 15
POOL_TIMEOUT_SECONDS = 10
TRANSACTION_TIMEOUT_SECONDS = 30

SessionFactory = async_sessionmaker[AsyncSession]


async def open_connection(database_url: str) -> asyncpg.Connection:
    # JIT compilation takes longer than any statement of this server needs to run.
    return await asyncpg.connect(
        database_url, timeout=CONNECT_TIMEOUT_SECONDS, server_settings={"jit": "off"}
    )


def create_database_engine(database_url: str) -> AsyncEngine:
    """Create an engine. asyncpg parses `database_url`, so options such as `sslmode` apply."""
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def begin_with_timeout(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """Begin a transaction of a serial task, which a half-open connection would otherwise stall."""
    async with asyncio.timeout(TRANSACTION_TIMEOUT_SECONDS), session_factory.begin() as session:
        yield session


def get_violated_constraint(error: IntegrityError) -> str | None:
    """Return the name of the constraint that raised `error`, such as `uq_users_email`."""
    return getattr(error.driver_exception, "constraint_name", None)


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so a 2xx status implies a durable write.
SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]
