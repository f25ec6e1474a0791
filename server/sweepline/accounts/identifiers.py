"""Phone numbers and e-mail addresses, in the one form that is stored and compared."""

import re
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from sweepline.schemas import NormalizedText
from sweepline.typed_text import normalize_typed_text

E164_PATTERN = re.compile(r"\+[1-9][0-9]{6,14}")
PHONE_SEPARATOR_PATTERN = re.compile(r"[\s().-]")


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_email(email: str) -> str:
    address = validate_email(normalize_typed_text(email), check_deliverability=False)
    return address.normalized.lower()


def normalize_phone(phone: str) -> str:
    number = PHONE_SEPARATOR_PATTERN.sub("", normalize_typed_text(phone))
    if not E164_PATTERN.fullmatch(number):
        raise ValueError("a phone number must be in E.164 format, such as +13125550142")
    return number


def normalize_identifier(identifier: str) -> str:
    text = normalize_typed_text(identifier)
    return normalize_email(text) if is_email(text) else normalize_phone(text)


IdentifierText = Annotated[str, Field(max_length=254), NormalizedText]
Email = Annotated[IdentifierText, AfterValidator(normalize_email)]
Phone = Annotated[IdentifierText, AfterValidator(normalize_phone)]
Identifier = Annotated[IdentifierText, AfterValidator(normalize_identifier)]
