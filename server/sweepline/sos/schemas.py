from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator

from sweepline.models.sos_call import PositionSource, SosState
from sweepline.schemas import ApiModel, Latitude, Longitude, Timestamp


class SosCallCreate(ApiModel):
    """`positionTs` is the time of `lat` and `lng`, and defaults to `triggeredAt`."""

    client_ref: UUID
    triggered_at: Timestamp
    vehicle_id: UUID | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    position_ts: Timestamp | None = None

    @model_validator(mode="after")
    def validate_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError(f"lat={self.lat} and lng={self.lng} must be given together")
        return self


class SosCallFilter(StrEnum):
    """`open` matches the states `sent` and `received`."""

    OPEN = "open"
    RESOLVED = "resolved"


class SosPosition(ApiModel):
    lat: float
    lng: float
    ts: datetime
    source: PositionSource
    address: str


class SosCallSchema(ApiModel):
    id: UUID
    client_ref: UUID
    state: SosState
    user_id: UUID
    driver_name: str
    driver_phone: str | None
    vehicle_id: UUID | None
    plate: str | None
    position: SosPosition | None
    alerted_admin_count: int
    triggered_at: datetime
    created_at: datetime
    acknowledged_at: datetime | None
    acknowledged_by_name: str | None
    resolved_at: datetime | None
    resolved_by_name: str | None


class SosReachability(ApiModel):
    """The preconditions for alerting the calling administrator while their app is closed."""

    is_push_available: bool
    has_push_token: bool
    is_voice_available: bool
