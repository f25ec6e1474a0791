from sqlalchemy import delete

from sweepline.models import User


async def delete_user(session, user):
    await session.execute(delete(User).where(User.id == user.id))
    await session.commit()
