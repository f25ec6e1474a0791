"""Registration, profiles and push tokens."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.accounts.identifiers import is_email
from sweepline.accounts.passwords import hash_password
from sweepline.accounts.schemas import (
    ProfileUpdate,
    PushTokenRegistration,
    Registration,
    UserProfile,
)
from sweepline.conflicts import report_field_conflicts
from sweepline.errors import ErrorCode, InvalidInputError
from sweepline.events import Audience, Topic, publish_access_change, publish_change
from sweepline.models import AuthToken, Company, PasswordReset, User

PROFILE_CONFLICTS = {
    "uq_users_phone": ("phone", ErrorCode.PHONE_TAKEN),
    "uq_users_email": ("email", ErrorCode.EMAIL_TAKEN),
}
REGISTRATION_CONFLICTS = {
    constraint: ("identifier", code) for constraint, (_, code) in PROFILE_CONFLICTS.items()
}


async def find_user(session: AsyncSession, identifier: str) -> User | None:
    column = User.email if is_email(identifier) else User.phone
    return await session.scalar(select(User).where(column == identifier))


async def build_profile(session: AsyncSession, user: User) -> UserProfile:
    return UserProfile(
        id=user.id,
        name=user.name,
        phone=user.phone,
        email=user.email,
        role=user.role,
        company_id=user.company_id,
        company_name=await session.scalar(select(Company.name).filter_by(id=user.company_id)),
        push_enabled=user.push_enabled,
        language=user.language,
        created_at=user.created_at,
    )


async def create_user(session: AsyncSession, registration: Registration) -> User:
    identifier = registration.identifier
    user = User(
        name=registration.name,
        email=identifier if is_email(identifier) else None,
        phone=None if is_email(identifier) else identifier,
        password_hash=await hash_password(registration.password),
        language=registration.language,
    )
    async with report_field_conflicts(session, REGISTRATION_CONFLICTS):
        session.add(user)
    return user


def get_identifier_changes(user: User, changes: ProfileUpdate) -> dict[str, str | None]:
    identifiers = changes.model_dump(include={"phone", "email"}, exclude_unset=True)
    return {field: value for field, value in identifiers.items() if value != getattr(user, field)}


async def update_identifiers(
    session: AsyncSession, user: User, identifiers: dict[str, str | None]
) -> None:
    phone = identifiers.get("phone", user.phone)
    email = identifiers.get("email", user.email)
    if phone is None and email is None:
        raise InvalidInputError(
            "phone and email must not both be null", code=ErrorCode.IDENTIFIER_REQUIRED
        )
    async with report_field_conflicts(session, PROFILE_CONFLICTS):
        user.phone, user.email = phone, email
    # A pending reset code went to the previous phone or email.
    await session.execute(delete(PasswordReset).filter_by(user_id=user.id))


async def update_preferences(session: AsyncSession, user: User, changes: ProfileUpdate) -> None:
    if changes.name is not None:
        user.name = changes.name
    if changes.language is not None:
        user.language = changes.language
    if changes.push_enabled is not None:
        user.push_enabled = changes.push_enabled
    await publish_change(session, Topic.ACCOUNT, Audience.USERS, [user.id])


async def publish_staff_change(session: AsyncSession, company_id: UUID | None) -> None:
    """Refresh the lists in which a company's administrators see its users."""
    if company_id is not None:
        for topic in (Topic.DRIVERS, Topic.VEHICLES, Topic.SOS_CALLS):
            await publish_change(session, topic, Audience.COMPANY_ADMINS, [company_id])


async def delete_user(session: AsyncSession, user: User) -> None:
    """Delete `user`. Foreign keys delete the user's own rows and clear other references."""
    await session.execute(delete(User).filter_by(id=user.id))
    await publish_staff_change(session, user.company_id)
    await publish_access_change(session, Audience.USERS, [user.id])


async def save_push_token(
    session: AsyncSession, token_id: UUID, registration: PushTokenRegistration
) -> None:
    await session.execute(
        update(AuthToken)
        .filter_by(push_token=registration.token)
        .values(push_token=None, push_platform=None)
    )
    await session.execute(
        update(AuthToken)
        .filter_by(id=token_id)
        .values(push_token=registration.token, push_platform=registration.platform)
    )


async def clear_push_token(session: AsyncSession, token_id: UUID) -> None:
    await session.execute(
        update(AuthToken).filter_by(id=token_id).values(push_token=None, push_platform=None)
    )
