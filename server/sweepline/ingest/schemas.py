from datetime import UTC, datetime
from typing import Annotated, Self

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints, model_validator

from sweepline.schemas import ApiModel, Latitude, Longitude, convert_to_utc

MAX_RECORD_COUNT = 5000


def normalize_timestamp(value: datetime) -> datetime:
    return convert_to_utc(value if value.tzinfo else value.replace(tzinfo=UTC))


class GatewayRecord(ApiModel):
    """A terminal's report. A missing value is unknown."""

    model_config = ConfigDict(
        coerce_numbers_to_str=True, str_strip_whitespace=True, from_attributes=False
    )

    terminal_id: str = Field(max_length=200, pattern=r"^[^\x00]+$")
    ts: Annotated[datetime, AfterValidator(normalize_timestamp)] = Field(
        description="UTC unless it has an offset."
    )
    lat: Latitude | None = None
    lng: Longitude | None = None
    speed_kmh: float | None = Field(default=None, ge=0, le=1000)
    heading: float | None = Field(default=None, ge=0, le=360)
    acc_on: bool | None = None
    voltage: float | None = Field(default=None, ge=0, le=1000)
    event: Annotated[str, StringConstraints(to_lower=True)] | None = None

    @model_validator(mode="after")
    def check_coordinate_pair(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError(f"lat={self.lat} and lng={self.lng} must be given together")
        return self


class RejectedRecord(ApiModel):
    index: int
    reason: str


class IngestResult(ApiModel):
    accepted_count: int
    duplicate_count: int
    rejected_records: list[RejectedRecord]
