from sqlalchemy import delete

from sweepline.clock import get_current_time
from sweepline.jobs import CLEANUP_INTERVAL, Job, JobContext
from sweepline.models import ShareCode


async def delete_expired_share_codes(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(ShareCode).where(ShareCode.expires_at <= get_current_time()))


JOBS = [Job(delete_expired_share_codes, CLEANUP_INTERVAL)]
