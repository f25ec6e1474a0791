"""Sample data for development and end-to-end tests."""

from fastapi import FastAPI
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fleet.states import load_sample_states
from dev.jobs import build_job_context
from dev.paths import BASEMAP_DIRECTORY
from dev.seed.alarms import post_tamper_event, seed_alarm_history
from dev.seed.companies import SeededRows, seed_companies
from dev.seed.history import extend_history
from dev.seed.notices import seed_notices
from dev.seed.sos_calls import seed_sos_calls
from sweepline.alarms.jobs import raise_timeout_alarms
from sweepline.geocoding.importer import import_map
from sweepline.models import Delivery, User

ADDRESS_FILE_NAMES = ["road_label.geojson", "place_label.geojson"]


async def seed_database(app: FastAPI) -> None:
    """Seed a database that has no users. In any other, only extend the sample vehicles' history."""
    context = build_job_context(app)
    async with context.session_factory.begin() as session:
        has_users = await session.scalar(select(exists(User)))
        rows = None if has_users else await _seed_initial_rows(session)
        states = await load_sample_states(session)

    async with AsyncClient(transport=ASGITransport(app), base_url="http://seed") as client:
        await extend_history(context.settings.database_url, client, states)
        if rows is None:
            return
        await post_tamper_event(client, rows)

    await raise_timeout_alarms(context)
    async with context.session_factory.begin() as session:
        await seed_alarm_history(session, rows)
        # The seeded alarms are in the past, so their pushes are not sent.
        await session.execute(delete(Delivery))


async def _seed_initial_rows(session: AsyncSession) -> SeededRows:
    for file_name in ADDRESS_FILE_NAMES:
        await import_map(session, BASEMAP_DIRECTORY / file_name)
    rows = await seed_companies(session)
    await seed_notices(session, rows.users_by_name)
    seed_sos_calls(session, rows)
    return rows
