from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from sweepline.authentication import CurrentUser
from sweepline.codes import CodeRedemption, limit_code_guesses
from sweepline.database import SessionDependency
from sweepline.errors import ForbiddenError
from sweepline.models import User, Vehicle
from sweepline.rate_limits import ClientAddress
from sweepline.sharing import service
from sweepline.sharing.schemas import ShareCodeSchema, ShareMemberList, ShareRedemptionResult
from sweepline.visibility import can_share_vehicle, get_vehicle_access

router = APIRouter(tags=["sharing"])


def check_can_share(user: User, vehicle: Vehicle) -> None:
    if not can_share_vehicle(user, vehicle):
        raise ForbiddenError(
            f"Only the driver and the administrators of vehicle_id={vehicle.id} manage its sharing"
        )


async def get_shareable_vehicle(
    vehicle_id: UUID, user: CurrentUser, session: SessionDependency
) -> Vehicle:
    vehicle = (await get_vehicle_access(session, user, vehicle_id)).vehicle
    check_can_share(user, vehicle)
    return vehicle


async def lock_shareable_vehicle(
    vehicle_id: UUID, user: CurrentUser, session: SessionDependency
) -> Vehicle:
    """Check under the lock, so that a driver who is being unassigned is refused."""
    vehicle = (await get_vehicle_access(session, user, vehicle_id, for_update=True)).vehicle
    check_can_share(user, vehicle)
    return vehicle


ShareableVehicle = Annotated[Vehicle, Depends(get_shareable_vehicle)]
LockedShareableVehicle = Annotated[Vehicle, Depends(lock_shareable_vehicle)]


@router.get("/vehicles/{vehicle_id}/share-codes/current")
async def get_share_code(
    vehicle: ShareableVehicle, session: SessionDependency
) -> ShareCodeSchema | None:
    share_code = await service.find_share_code(session, vehicle.id)
    return ShareCodeSchema.model_validate(share_code) if share_code else None


@router.post("/vehicles/{vehicle_id}/share-codes", status_code=HTTPStatus.CREATED)
async def create_share_code(
    vehicle: LockedShareableVehicle, user: CurrentUser, session: SessionDependency
) -> ShareCodeSchema:
    """Create a code that replaces the vehicle's previous one."""
    return ShareCodeSchema.model_validate(
        await service.replace_share_code(session, vehicle.id, user)
    )


@router.post("/share-codes/redeem")
async def redeem_share_code(
    body: CodeRedemption,
    user: CurrentUser,
    session: SessionDependency,
    client_address: ClientAddress,
) -> ShareRedemptionResult:
    async with limit_code_guesses(session, user, client_address):
        return await service.redeem_share_code(session, user, body.code)


@router.get("/vehicles/{vehicle_id}/members")
async def list_share_members(
    vehicle: ShareableVehicle, session: SessionDependency
) -> ShareMemberList:
    return ShareMemberList(
        items=await service.list_members(session, vehicle.id),
        next_cursor=None,
        max_member_count=service.MAX_MEMBER_COUNT,
    )


@router.delete("/vehicles/{vehicle_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_share_member(
    vehicle_id: UUID, user_id: UUID, user: CurrentUser, session: SessionDependency
) -> None:
    """Leave a share, or revoke a member. Revoking also invalidates the current code."""
    if user_id != user.id:
        await lock_shareable_vehicle(vehicle_id, user, session)
        await service.invalidate_share_code(session, vehicle_id)
    await service.delete_member(session, vehicle_id, user_id)
