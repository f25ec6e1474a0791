"""The base model and the field types that several features share."""

import re
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

# Control characters other than tab and newline, and surrogates, which UTF-8 cannot encode.
UNSUPPORTED_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\ud800-\udfff]")

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def normalize_text(value: object) -> object:
    """Strip surrounding whitespace, unify line endings and reject unsupported characters."""
    if not isinstance(value, str):
        return value
    text = "\n".join(value.strip().splitlines())
    if match := UNSUPPORTED_CHARACTER_PATTERN.search(text):
        raise ValueError(f"character U+{ord(match[0]):04X} at index {match.start()} is not allowed")
    return text


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(
            f"year={value.year} must be between {MIN_TIMESTAMP.year} and {MAX_TIMESTAMP.year}"
        )
    return value.astimezone(UTC)


# Goes after the length constraints, as in `Name`, so that they apply to the normalised text.
NormalizedText = BeforeValidator(normalize_text)

Name = Annotated[str, Field(min_length=1, max_length=80), NormalizedText]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
