"""Password reset with a six-digit code, sent by SMS or mail."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.accounts.credentials import replace_password
from sweepline.accounts.identifiers import is_email
from sweepline.accounts.schemas import PasswordResetConfirmation
from sweepline.accounts.service import find_user
from sweepline.clock import get_current_time
from sweepline.config import Settings
from sweepline.delivery.senders import Senders
from sweepline.delivery.service import Message, enqueue_messages
from sweepline.errors import ConflictError, ErrorCode, InvalidInputError
from sweepline.models import PasswordReset, User
from sweepline.models.delivery import DeliveryChannel
from sweepline.models.user import Language
from sweepline.rate_limits import RateLimit, count_attempt

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
IDENTIFIER_RESET_LIMIT = RateLimit("password_resets_per_identifier", 5, timedelta(hours=1))
ADDRESS_RESET_LIMIT = RateLimit("password_resets_per_address", 30, timedelta(hours=1))

SUBJECTS = {
    Language.ENGLISH: "Reset your Sweepline password",
    Language.CHINESE: "重置你的 Sweepline 密码",
}
BODY_TEMPLATES = {
    Language.ENGLISH: (
        "{code} is your Sweepline password reset code. It expires in {minutes} minutes. "
        "Do not share it with anyone."
    ),
    Language.CHINESE: "Sweepline 重置密码验证码：{code}，{minutes} 分钟内有效，请勿告知他人。",
}


def hash_code(settings: Settings, code: str) -> str:
    """Use a keyed hash: an unkeyed hash of six digits is trivial to invert."""
    return hmac.digest(
        settings.jwt_secret.get_secret_value().encode(), code.encode(), "sha256"
    ).hex()


async def create_reset_code(session: AsyncSession, settings: Settings, user: User) -> str:
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": hash_code(settings, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(PasswordReset)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordReset.user_id], set_=values)
    )
    return code


async def send_reset_code(
    session: AsyncSession,
    settings: Settings,
    senders: Senders,
    identifier: str,
    client_address: str,
) -> None:
    """Send a code if an account has `identifier`. The outcome is the same if none has."""
    channel = DeliveryChannel.MAIL if is_email(identifier) else DeliveryChannel.SMS
    sender = senders.mail if is_email(identifier) else senders.sms
    if sender is None:
        raise ConflictError(
            f"channel={channel} is not configured", code=ErrorCode.CHANNEL_UNAVAILABLE
        )
    await count_attempt(
        session, {IDENTIFIER_RESET_LIMIT: identifier, ADDRESS_RESET_LIMIT: client_address}
    )
    user = await find_user(session, identifier)
    if user is None:
        return
    code = await create_reset_code(session, settings, user)
    body = BODY_TEMPLATES[user.language].format(code=code, minutes=CODE_LIFETIME_MINUTES)
    message = Message(
        user_id=user.id, address=identifier, body=body, subject=SUBJECTS[user.language]
    )
    await enqueue_messages(session, channel, [message])


async def verify_reset_code(
    session: AsyncSession, settings: Settings, user: User, code: str
) -> bool:
    code_hash = await session.scalar(
        update(PasswordReset)
        .where(
            PasswordReset.user_id == user.id,
            PasswordReset.attempt_count < MAX_ATTEMPT_COUNT,
            PasswordReset.expires_at > get_current_time(),
        )
        .values(attempt_count=PasswordReset.attempt_count + 1)
        .returning(PasswordReset.code_hash)
    )
    # The attempt must stay counted when the request fails and rolls back.
    await session.commit()
    return code_hash is not None and hmac.compare_digest(code_hash, hash_code(settings, code))


async def reset_password(
    session: AsyncSession, settings: Settings, confirmation: PasswordResetConfirmation
) -> User:
    user = await find_user(session, confirmation.identifier)
    if user is None or not await verify_reset_code(session, settings, user, confirmation.code):
        raise InvalidInputError(
            "code is invalid or expired", code=ErrorCode.CODE_INVALID, field="code"
        )
    await replace_password(session, user, confirmation.new_password)
    return user
