"""Rate-limited password checks, password changes and token revocation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.accounts.passwords import hash_password, verify_password
from sweepline.accounts.schemas import Credentials
from sweepline.accounts.service import find_user
from sweepline.errors import AuthenticationError, ErrorCode, ForbiddenError
from sweepline.events import Audience, publish_access_change
from sweepline.models import AuthToken, PasswordReset, User
from sweepline.rate_limits import RateLimit, limit_failures

FAILURE_WINDOW = timedelta(minutes=15)
# The lowest limit includes the client address, so that one client cannot lock out an account.
CLIENT_SIGN_IN_LIMIT = RateLimit("failed_sign_ins_per_identifier_and_address", 10, FAILURE_WINDOW)
IDENTIFIER_SIGN_IN_LIMIT = RateLimit("failed_sign_ins_per_identifier", 50, FAILURE_WINDOW)
ADDRESS_SIGN_IN_LIMIT = RateLimit("failed_sign_ins_per_address", 200, FAILURE_WINDOW)
PASSWORD_CHECK_LIMIT = RateLimit("failed_password_checks_per_user", 10, FAILURE_WINDOW)


async def verify_credentials(
    session: AsyncSession, credentials: Credentials, client_address: str
) -> User:
    # Queried first: `limit_failures` commits, so bcrypt runs without holding a connection.
    user = await find_user(session, credentials.identifier)
    subjects = {
        CLIENT_SIGN_IN_LIMIT: f"{credentials.identifier} {client_address}",
        IDENTIFIER_SIGN_IN_LIMIT: credentials.identifier,
        ADDRESS_SIGN_IN_LIMIT: client_address,
    }
    async with limit_failures(session, subjects):
        is_match = await verify_password(credentials.password, user.password_hash if user else None)
        if user is None or not is_match:
            raise AuthenticationError(
                "identifier and password match no account", code=ErrorCode.INVALID_CREDENTIALS
            )
    return user


async def require_password(
    session: AsyncSession, user: User, password: str | None, field: str = "password"
) -> None:
    async with limit_failures(session, {PASSWORD_CHECK_LIMIT: str(user.id)}):
        if password is None or not await verify_password(password, user.password_hash):
            raise ForbiddenError(
                f"{field} is not the account's password",
                code=ErrorCode.PASSWORD_INCORRECT,
                field=field,
            )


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
