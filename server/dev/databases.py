"""Creation and removal of databases on the PostgreSQL server at `DATABASE_URL`."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url

from sweepline.database import open_connection
from sweepline.migrations import migrate_database

DEV_DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql:///sweepline_dev"


def build_database_url(database_name: str) -> str:
    url = make_url(DEV_DATABASE_URL).set(database=database_name)
    return url.render_as_string(hide_password=False)


async def execute_maintenance_statement(statement: str) -> None:
    connection = await open_connection(build_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_name: str) -> None:
    quoted_name = database_name.replace('"', '""')
    await execute_maintenance_statement(
        f"""CREATE DATABASE "{quoted_name}" TEMPLATE template0 ENCODING 'UTF8'"""
    )


async def prepare_dev_database() -> str:
    """Create the database at `DATABASE_URL` if it is missing, migrate it, and return its URL."""
    try:
        await (await open_connection(DEV_DATABASE_URL)).close()
    except asyncpg.InvalidCatalogNameError:
        database_name = make_url(DEV_DATABASE_URL).database
        if not database_name:
            raise
        await create_database(database_name)
    await asyncio.to_thread(migrate_database, DEV_DATABASE_URL)
    return DEV_DATABASE_URL


@asynccontextmanager
async def create_temporary_database(name_prefix: str) -> AsyncIterator[str]:
    """Create and migrate a database, yield its URL, and drop it on exit."""
    database_name = f"{name_prefix}_{uuid4().hex[:12]}"
    await create_database(database_name)
    try:
        database_url = build_database_url(database_name)
        await asyncio.to_thread(migrate_database, database_url)
        yield database_url
    finally:
        await execute_maintenance_statement(f"DROP DATABASE {database_name} WITH (FORCE)")
