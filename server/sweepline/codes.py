"""The eight-character codes of family shares and driver invitations."""

import secrets
from contextlib import AbstractAsyncContextManager
from datetime import timedelta
from typing import Annotated

from pydantic import AfterValidator, Field
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.models import User
from sweepline.plates import build_plate_key
from sweepline.rate_limits import RateLimit, limit_failures
from sweepline.schemas import ApiModel, NormalizedText

# Excludes 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8

USER_GUESS_LIMIT = RateLimit("code_guesses_per_user", 10, timedelta(minutes=15))
ADDRESS_GUESS_LIMIT = RateLimit("code_guesses_per_address", 100, timedelta(minutes=15))

# Like a plate, a typed code ignores case, character width and separators.
TypedCode = Annotated[
    str, Field(min_length=1, max_length=32), NormalizedText, AfterValidator(build_plate_key)
]


class CodeRedemption(ApiModel):
    code: TypedCode


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def limit_code_guesses(
    session: AsyncSession, user: User, client_address: str
) -> AbstractAsyncContextManager[None]:
    """Count a guess against `user` and `client_address` if the enclosed block raises."""
    return limit_failures(
        session, {USER_GUESS_LIMIT: str(user.id), ADDRESS_GUESS_LIMIT: client_address}
    )
