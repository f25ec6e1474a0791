from sqlalchemy import delete

from sweepline.authentication import TOKEN_IDLE_TIMEOUT
from sweepline.clock import get_current_time
from sweepline.jobs import CLEANUP_INTERVAL, Job, JobContext
from sweepline.models import AuthToken, PasswordReset, RateLimitCounter


async def delete_expired_credentials(context: JobContext) -> None:
    now = get_current_time()
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(AuthToken).where(AuthToken.last_used_at <= now - TOKEN_IDLE_TIMEOUT)
        )
        await session.execute(delete(PasswordReset).where(PasswordReset.expires_at <= now))
        await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))


JOBS = [Job(delete_expired_credentials, CLEANUP_INTERVAL)]
