"""`alembic check` does not compare primary keys, check constraints or storage parameters."""

import pytest
from sqlalchemy import text

from sweepline.models import Base

CATALOG_QUERIES = {
    "indexes": "SELECT replace(indexdef, schemaname || '.', '') FROM pg_indexes "
    "WHERE schemaname = current_schema()",
    "constraints": "SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint "
    "WHERE connamespace = current_schema()::regnamespace",
    "storage parameters": "SELECT concat(relname, reloptions) FROM pg_class "
    "WHERE relnamespace = current_schema()::regnamespace",
}


async def list_definitions(connection, query):
    definitions = await connection.scalars(text(query))
    return {definition for definition in definitions if "alembic_version" not in definition}


@pytest.mark.parametrize("query", CATALOG_QUERIES.values(), ids=list(CATALOG_QUERIES))
async def test_migrations_create_the_schema_that_the_models_declare(session, query):
    connection = await session.connection()
    migrated_definitions = await list_definitions(connection, query)

    await connection.execute(text("CREATE SCHEMA declared"))
    await connection.execute(text("SET LOCAL search_path = declared"))
    await connection.run_sync(Base.metadata.create_all)

    assert migrated_definitions == await list_definitions(connection, query)
