"""Rate-limited password checks, password changes and token revocation."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.accounts.passwords import hash_password, verify_password
from sweepline.accounts.schemas import Credentials
from sweepline.accounts.service import find_user
from sweepline.errors import ApiError, AuthenticationError, ErrorCode, ForbiddenError
from sweepline.events import Audience, publish_access_change
from sweepline.models import AuthToken, PasswordReset, User
from sweepline.rate_limits import RateLimit, limit_failures

FAILURE_WINDOW = timedelta(minutes=15)
# The lowest limit includes the client address, so that one client cannot lock out an account.
CLIENT_SIGN_IN_LIMIT = RateLimit("failed_sign_ins_per_identifier_and_address", 10, FAILURE_WINDOW)
IDENTIFIER_SIGN_IN_LIMIT = RateLimit("failed_sign_ins_per_identifier", 50, FAILURE_WINDOW)
ADDRESS_SIGN_IN_LIMIT = RateLimit("failed_sign_ins_per_address", 200, FAILURE_WINDOW)
PASSWORD_CHECK_LIMIT = RateLimit("failed_password_checks_per_user", 10, FAILURE_WINDOW)


async def authenticate_password(
    session: AsyncSession,
    user: User | None,
    password: str,
    subjects: Mapping[RateLimit, str],
    error: ApiError,
) -> User:
    """Return `user`, locked until the commit, if `password` is theirs. Otherwise raise `error`.

    `limit_failures` commits `session`, so bcrypt runs without holding a connection.
    """
    async with limit_failures(session, subjects):
        is_match = await verify_password(password, user.password_hash if user else None)
        if user is None or not is_match:
            raise error
    # The password may have changed while bcrypt ran. A later change waits for the lock, and so
    # revokes a token that this transaction issues.
    statement = select(User.id).filter_by(id=user.id, password_hash=user.password_hash)
    if await session.scalar(statement.with_for_update(key_share=True)) is None:
        raise error
    return user


async def verify_credentials(
    session: AsyncSession, credentials: Credentials, client_address: str
) -> User:
    user = await find_user(session, credentials.identifier)
    subjects = {
        CLIENT_SIGN_IN_LIMIT: f"{credentials.identifier} {client_address}",
        IDENTIFIER_SIGN_IN_LIMIT: credentials.identifier,
        ADDRESS_SIGN_IN_LIMIT: client_address,
    }
    error = AuthenticationError(
        "identifier and password match no account", code=ErrorCode.INVALID_CREDENTIALS
    )
    return await authenticate_password(session, user, credentials.password, subjects, error)


async def require_password(
    session: AsyncSession, user: User, password: str | None, field: str = "password"
) -> None:
    subjects = {PASSWORD_CHECK_LIMIT: str(user.id)}
    error = ForbiddenError(
        f"{field} is not the account's password", code=ErrorCode.PASSWORD_INCORRECT, field=field
    )
    await authenticate_password(session, user, password or "", subjects, error)


async def replace_password(
    session: AsyncSession, user: User, password: str, current_token_id: UUID | None = None
) -> None:
    """Set `password`, and revoke the reset code and every token except `current_token_id`."""
    user.password_hash = await hash_password(password)
    await session.execute(delete(PasswordReset).filter_by(user_id=user.id))
    await session.execute(
        delete(AuthToken).where(AuthToken.user_id == user.id, AuthToken.id != current_token_id)
    )
    await publish_access_change(session, Audience.USERS, [user.id])


async def revoke_token(session: AsyncSession, user: User, token_id: UUID) -> None:
    await session.execute(delete(AuthToken).filter_by(id=token_id))
    await publish_access_change(session, Audience.USERS, [user.id])
