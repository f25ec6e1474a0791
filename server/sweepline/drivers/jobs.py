from sqlalchemy import delete

from sweepline.clock import get_current_time
from sweepline.jobs import CLEANUP_INTERVAL, Job, JobContext
from sweepline.models import DriverInvitation


async def delete_expired_invitations(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(DriverInvitation).where(DriverInvitation.expires_at <= get_current_time())
        )


JOBS = [Job(delete_expired_invitations, CLEANUP_INTERVAL)]
