"""Alembic environment: runs migrations against `DATABASE_URL`."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from sweepline.config import DatabaseSettings
from sweepline.database import create_database_engine
from sweepline.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(
    connect_and_migrate(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
