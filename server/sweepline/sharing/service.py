"""Share codes and memberships.

Writes lock the vehicle's row first. That serialises joins, revocations and driver changes.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.clock import get_current_time
from sweepline.codes import generate_code
from sweepline.errors import ConflictError, ErrorCode, NotFoundError
from sweepline.events import Audience, Topic, publish_access_change, publish_change
from sweepline.models import ShareCode, ShareMember, User, Vehicle
from sweepline.sharing.schemas import ShareMemberSchema, ShareRedemptionResult
from sweepline.visibility import can_share_vehicle

SHARE_CODE_LIFETIME = timedelta(hours=24)
MAX_MEMBER_COUNT = 5


async def lock_vehicle(session: AsyncSession, vehicle_id: UUID) -> Vehicle | None:
    return await session.scalar(
        select(Vehicle).filter_by(id=vehicle_id).with_for_update(key_share=True)
    )


async def publish_sharing_change(session: AsyncSession, *vehicle_ids: UUID) -> None:
    await publish_change(session, Topic.SHARING, Audience.VEHICLE_VIEWERS, vehicle_ids)


def select_valid_codes() -> Select[ShareCode]:
    return select(ShareCode).where(ShareCode.expires_at > get_current_time())


async def find_share_code(session: AsyncSession, vehicle_id: UUID) -> ShareCode | None:
    return await session.scalar(select_valid_codes().filter_by(vehicle_id=vehicle_id))


async def invalidate_share_code(session: AsyncSession, vehicle_id: UUID) -> None:
    await lock_vehicle(session, vehicle_id)
    await session.execute(delete(ShareCode).filter_by(vehicle_id=vehicle_id))
    await publish_sharing_change(session, vehicle_id)


async def replace_share_code(session: AsyncSession, vehicle_id: UUID, user: User) -> ShareCode:
    await invalidate_share_code(session, vehicle_id)
    share_code = ShareCode(
        code=generate_code(),
        vehicle_id=vehicle_id,
        created_by=user.id,
        expires_at=get_current_time() + SHARE_CODE_LIFETIME,
    )
    session.add(share_code)
    await session.flush()
    return share_code


async def list_members(session: AsyncSession, vehicle_id: UUID) -> list[ShareMemberSchema]:
    rows = await session.execute(
        select(ShareMember.user_id, User.name, ShareMember.added_at)
        .join(User)
        .where(ShareMember.vehicle_id == vehicle_id)
        .order_by(ShareMember.added_at, User.name)
    )
    return [ShareMemberSchema.model_validate(row) for row in rows]


async def lock_share_code(session: AsyncSession, code: str) -> tuple[ShareCode, Vehicle]:
    vehicle_id = await session.scalar(select(ShareCode.vehicle_id).filter_by(code=code))
    vehicle = await lock_vehicle(session, vehicle_id) if vehicle_id else None
    # Read after locking, since the previous holder of the lock may have invalidated the code.
    share_code = await session.scalar(select_valid_codes().filter_by(code=code))
    if vehicle is None or share_code is None:
        raise NotFoundError("code is unknown or expired", code=ErrorCode.CODE_INVALID, field="code")
    return share_code, vehicle


async def redeem_share_code(session: AsyncSession, user: User, code: str) -> ShareRedemptionResult:
    share_code, vehicle = await lock_share_code(session, code)
    member_ids = [member.user_id for member in await list_members(session, vehicle.id)]
    has_access = user.id in member_ids or can_share_vehicle(user, vehicle)
    if not has_access:
        if len(member_ids) >= MAX_MEMBER_COUNT:
            raise ConflictError(
                f"The vehicle has reached the limit of {MAX_MEMBER_COUNT} members",
                code=ErrorCode.SHARE_LIMIT_REACHED,
            )
        session.add(ShareMember(vehicle_id=vehicle.id, user_id=user.id))
        share_code.used_count += 1
        await publish_access_change(session, Audience.USERS, [user.id])
        await publish_sharing_change(session, vehicle.id)
    return ShareRedemptionResult(
        vehicle_id=vehicle.id, plate=vehicle.plate, was_already_member=has_access
    )


async def delete_member(session: AsyncSession, vehicle_id: UUID, user_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(ShareMember)
        .filter_by(vehicle_id=vehicle_id, user_id=user_id)
        .returning(ShareMember.user_id)
    )
    if deleted_id is None:
        raise NotFoundError(f"user_id={user_id} is not a member of vehicle_id={vehicle_id}")
    await publish_access_change(session, Audience.USERS, [user_id])
    await publish_sharing_change(session, vehicle_id)


async def end_vehicle_sharing(session: AsyncSession, vehicle_id: UUID) -> None:
    """Delete the code and all memberships of a vehicle."""
    await invalidate_share_code(session, vehicle_id)
    member_ids = await session.scalars(
        delete(ShareMember).filter_by(vehicle_id=vehicle_id).returning(ShareMember.user_id)
    )
    await publish_access_change(session, Audience.USERS, member_ids)


async def end_user_memberships(session: AsyncSession, user_id: UUID) -> None:
    vehicle_ids = await session.scalars(
        delete(ShareMember).filter_by(user_id=user_id).returning(ShareMember.vehicle_id)
    )
    await publish_sharing_change(session, *vehicle_ids)
