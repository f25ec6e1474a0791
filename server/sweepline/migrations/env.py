"""Alembic environment: runs migrations against `DATABASE_URL`."""

import asyncio
from typing import Literal

from alembic import context
from sqlalchemy import Connection, PrimaryKeyConstraint

from sweepline.config import DatabaseSettings
from sweepline.database import create_database_engine
from sweepline.models import Base


def render_covering_primary_key(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Autogenerate omits a primary key's INCLUDE columns. False selects the default rendering."""
    if not isinstance(item, PrimaryKeyConstraint):
        return False
    included_names = item.dialect_options["postgresql"]["include"]
    if not included_names:
        return False
    arguments = [repr(column.name) for column in item.columns]
    arguments += [f"name=op.f({item.name!r})", f"postgresql_include={included_names!r}"]
    return f"sa.PrimaryKeyConstraint({', '.join(arguments)})"


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_item=render_covering_primary_key,
    )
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
