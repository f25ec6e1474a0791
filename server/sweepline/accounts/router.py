from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.accounts import credentials, password_reset, service
from sweepline.accounts.schemas import (
    AccountDeletion,
    Credentials,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    ProfileUpdate,
    PushTokenRegistration,
    Registration,
    SignInResult,
    UserProfile,
)
from sweepline.alarms.service import lock_vehicles_of_handled_alarms
from sweepline.authentication import CurrentPrincipal, CurrentUser, issue_token
from sweepline.config import Settings, SettingsDependency
from sweepline.database import SessionDependency
from sweepline.delivery.senders import SendersDependency
from sweepline.drivers.service import unassign_vehicle
from sweepline.models import User
from sweepline.rate_limits import ClientAddress, limit_failures
from sweepline.sharing.service import end_user_memberships

router = APIRouter(tags=["accounts"])


async def build_sign_in_result(
    session: AsyncSession, settings: Settings, user: User
) -> SignInResult:
    return SignInResult(
        token=await issue_token(session, settings, user.id),
        user=await service.build_profile(session, user),
    )


@router.post("/auth/register", status_code=HTTPStatus.CREATED)
async def register_user(
    body: Registration,
    session: SessionDependency,
    settings: SettingsDependency,
    client_address: ClientAddress,
) -> SignInResult:
    # A conflict reveals that an account exists, so it counts as a failed sign-in.
    async with limit_failures(session, {credentials.ADDRESS_SIGN_IN_LIMIT: client_address}):
        user = await service.create_user(session, body)
    return await build_sign_in_result(session, settings, user)


@router.post("/auth/login")
async def sign_in(
    body: Credentials,
    session: SessionDependency,
    settings: SettingsDependency,
    client_address: ClientAddress,
) -> SignInResult:
    user = await credentials.verify_credentials(session, body, client_address)
    return await build_sign_in_result(session, settings, user)


@router.post("/auth/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(principal: CurrentPrincipal, session: SessionDependency) -> None:
    await credentials.revoke_token(session, principal.user, principal.token_id)


@router.post("/auth/password-reset", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset(
    body: PasswordResetRequest,
    session: SessionDependency,
    settings: SettingsDependency,
    senders: SendersDependency,
    client_address: ClientAddress,
) -> None:
    await password_reset.send_reset_code(
        session, settings, senders, body.identifier, client_address
    )


@router.post("/auth/password-reset/confirm")
async def confirm_password_reset(
    body: PasswordResetConfirmation, session: SessionDependency, settings: SettingsDependency
) -> SignInResult:
    user = await password_reset.reset_password(session, settings, body)
    return await build_sign_in_result(session, settings, user)


@router.get("/me")
async def get_profile(user: CurrentUser, session: SessionDependency) -> UserProfile:
    return await service.build_profile(session, user)


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, user: CurrentUser, session: SessionDependency
) -> UserProfile:
    identifier_changes = service.get_identifier_changes(user, body)
    if identifier_changes:
        await credentials.require_password(session, user, body.password)
        await service.update_identifiers(session, user, identifier_changes)
    if identifier_changes or body.name is not None:
        await service.publish_staff_change(session, user.company_id)
    await service.update_preferences(session, user, body)
    return await service.build_profile(session, user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    body: AccountDeletion, user: CurrentUser, session: SessionDependency
) -> None:
    await credentials.require_password(session, user, body.password)
    await unassign_vehicle(session, user.id)
    await end_user_memberships(session, user.id)
    await lock_vehicles_of_handled_alarms(session, user.id)
    await service.delete_user(session, user)


@router.put("/me/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: PasswordChange, principal: CurrentPrincipal, session: SessionDependency
) -> None:
    user = principal.user
    await credentials.require_password(session, user, body.current_password, "currentPassword")
    await credentials.replace_password(session, user, body.new_password, principal.token_id)


@router.put("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
async def register_push_token(
    body: PushTokenRegistration, principal: CurrentPrincipal, session: SessionDependency
) -> None:
    await service.save_push_token(session, principal.token_id, body)


@router.delete("/me/push-token", status_code=HTTPStatus.NO_CONTENT)
async def unregister_push_token(principal: CurrentPrincipal, session: SessionDependency) -> None:
    await service.clear_push_token(session, principal.token_id)
