from datetime import datetime
from uuid import UUID

from pydantic import Field

from sweepline.models.alarm import AlarmType
from sweepline.schemas import ApiModel


class PlaybackPosition(ApiModel):
    ts: datetime
    lat: float
    lng: float
    speed_kmh: float | None = Field(description="Reported, or else estimated from the positions.")


class PlaybackStop(ApiModel):
    arrived_at: datetime
    departed_at: datetime
    duration_seconds: int
    lat: float
    lng: float
    address: str


class PlaybackGap(ApiModel):
    """Movement between two consecutive positions that are more than 10 minutes apart."""

    started_at: datetime
    ended_at: datetime


class PlaybackAlarm(ApiModel):
    id: UUID
    type: AlarmType
    started_at: datetime
    lat: float
    lng: float


class Playback(ApiModel):
    positions: list[PlaybackPosition] = Field(
        description="In time order, thinned. Both ends of every stop and gap are included."
    )
    stops: list[PlaybackStop]
    gaps: list[PlaybackGap]
    alarms: list[PlaybackAlarm]
    distance_km: float
    driving_seconds: int
    visible_since: datetime | None = Field(
        description="When a share member joined, if the period starts before that."
    )
