"""Bearer tokens: JWTs that are valid while their `auth_tokens` row exists."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated
from uuid import UUID, uuid4

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.clock import get_current_time
from sweepline.config import Settings, SettingsDependency
from sweepline.database import SessionDependency
from sweepline.errors import AuthenticationError, ForbiddenError
from sweepline.models import AuthToken, User
from sweepline.models.user import Role

JWT_ALGORITHM = "HS256"
TOKEN_IDLE_TIMEOUT = timedelta(days=90)
# `last_used_at` is written at most this often, so that most requests are read-only.
TOKEN_RENEWAL_INTERVAL = timedelta(hours=1)

SELECT_TOKEN_USER = (
    select(User, AuthToken.last_used_at)
    .join(AuthToken, AuthToken.user_id == User.id)
    .where(AuthToken.id == bindparam("token_id"))
)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True)
class Principal:
    user: User
    token_id: UUID


@dataclass(frozen=True)
class Admin:
    """An administrator. Unlike `user.company_id`, `company_id` is not optional."""

    user: User
    company_id: UUID


async def issue_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    token_id = uuid4()
    session.add(AuthToken(id=token_id, user_id=user_id))
    await session.flush()
    claims = {"sub": str(user_id), "jti": str(token_id)}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def decode_token_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["jti"]},
        )
    except jwt.InvalidTokenError as error:
        raise AuthenticationError("The bearer token is not a valid JWT") from error
    return UUID(claims["jti"])


async def renew_token(session: AsyncSession, token_id: UUID) -> None:
    """Skip a token that another request is renewing, since it holds the lock until it ends."""
    unlocked_id = select(AuthToken.id).filter_by(id=token_id).with_for_update(skip_locked=True)
    await session.execute(
        update(AuthToken)
        .where(AuthToken.id.in_(unlocked_id))
        .values(last_used_at=get_current_time())
    )


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Principal:
    token_id = decode_token_id(settings, token)
    now = get_current_time()
    row = (await session.execute(SELECT_TOKEN_USER, {"token_id": token_id})).one_or_none()
    if row is None or now - row.last_used_at >= TOKEN_IDLE_TIMEOUT:
        raise AuthenticationError("The bearer token is revoked or expired")
    if now - row.last_used_at >= TOKEN_RENEWAL_INTERVAL:
        await renew_token(session, token_id)
    return Principal(row.User, token_id)


async def get_principal(
    credentials: BearerCredentials, session: SessionDependency, settings: SettingsDependency
) -> Principal:
    if credentials is None:
        raise AuthenticationError("The Authorization header has no bearer token")
    return await authenticate_token(session, settings, credentials.credentials)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]


async def get_current_user(principal: CurrentPrincipal) -> User:
    return principal.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_admin(user: CurrentUser) -> Admin:
    if user.role != Role.ADMIN or user.company_id is None:
        raise ForbiddenError(f"role={user.role} is not allowed; expected role={Role.ADMIN}")
    return Admin(user, user.company_id)


CurrentAdmin = Annotated[Admin, Depends(get_current_admin)]
