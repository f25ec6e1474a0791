import asyncio

from sqlalchemy import delete, select, text

from sweepline.models import User


async def load_rows(session_factory, model):
    """Load all rows of `model` in primary key order."""
    async with session_factory() as session:
        return (await session.scalars(select(model).order_by(*model.__table__.primary_key))).all()


async def delete_user(session, user):
    await session.execute(delete(User).where(User.id == user.id))
    await session.commit()


async def wait_until_blocking(session):
    """Return when another transaction waits for a lock that `session` holds."""
    statement = text(
        "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(15):
        while not await session.scalar(statement):
            pass
