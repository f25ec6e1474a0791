"""Password rules and bcrypt hashing, which runs in a thread to keep the event loop free."""

import asyncio
import unicodedata
from typing import Annotated

import bcrypt
from pydantic import AfterValidator, Field

MIN_PASSWORD_LENGTH = 8
# The limit of bcrypt's input.
MAX_PASSWORD_BYTES = 72


def encode_password(password: str) -> bytes:
    """Keyboards differ in how they compose accented letters; NFC makes them equal."""
    return unicodedata.normalize("NFC", password).encode()


def validate_password_size(password: str) -> str:
    byte_count = len(encode_password(password))
    if byte_count > MAX_PASSWORD_BYTES:
        raise ValueError(f"byte_count={byte_count} exceeds the limit of {MAX_PASSWORD_BYTES}")
    return password


NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_BYTES),
    AfterValidator(validate_password_size),
]
ExistingPassword = Annotated[str, Field(min_length=1, max_length=1000)]


async def hash_password(password: str) -> str:
    digest = await asyncio.to_thread(bcrypt.hashpw, encode_password(password), bcrypt.gensalt())
    return digest.decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing reveals no account."""
    password_bytes = encode_password(password)
    if len(password_bytes) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.to_thread(bcrypt.checkpw, password_bytes, password_hash.encode())
