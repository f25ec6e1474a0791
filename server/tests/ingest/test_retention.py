from datetime import timedelta

import pytest

from sweepline.clock import get_current_time
from sweepline.ingest.jobs import delete_expired_positions
from sweepline.models import Position
from tests.support.database import load_rows
from tests.support.gateway import build_record, post_records

RETENTION = timedelta(days=30)


@pytest.fixture(autouse=True)
async def old_positions(gateway_client, vehicle):
    seconds = -RETENTION.total_seconds()
    records = [build_record(vehicle, seconds - 1), build_record(vehicle, seconds)]
    await post_records(gateway_client, *records)


async def test_positions_older_than_the_retention_period_are_deleted(job_context, session_factory):
    job_context.settings.position_retention_days = RETENTION.days

    await delete_expired_positions(job_context)

    [position] = await load_rows(session_factory, Position)
    assert position.ts == get_current_time() - RETENTION


async def test_all_positions_are_kept_without_a_retention_period(job_context, session_factory):
    await delete_expired_positions(job_context)

    assert len(await load_rows(session_factory, Position)) == 2
