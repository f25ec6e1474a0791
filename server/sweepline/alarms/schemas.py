from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sweepline.models.alarm import AlarmCloseReason, AlarmHistoryKind, AlarmState, AlarmType
from sweepline.models.vehicle import VehicleType
from sweepline.schemas import ApiModel, NormalizedText

MAX_UNREAD_COUNT = 100


class AlarmSummary(ApiModel):
    id: UUID
    vehicle_id: UUID
    plate: str
    vehicle_type: VehicleType
    type: AlarmType
    state: AlarmState
    started_at: datetime
    condition_since: datetime = Field(
        description="When the condition began: the last record (offline), the departure "
        "(overtime), the first violating position (boundary, overspeed), or else startedAt."
    )
    lat: float
    lng: float
    address: str
    road: str | None
    district: str | None
    value: float | None = Field(description="The peak speed in km/h, or the lowest voltage.")
    threshold: float | None = Field(description="The speed limit or the low-voltage threshold.")
    closed_at: datetime | None
    close_reason: AlarmCloseReason | None
    handled_by: UUID | None = Field(description="The administrator who acted last.")
    handled_by_name: str | None
    note: str | None = Field(description="The newest note; null except for administrators.")
    is_unread: bool


class AlarmHistoryEntry(ApiModel):
    kind: AlarmHistoryKind
    at: datetime
    user_name: str | None
    note: str | None


class AlarmGeofence(ApiModel):
    name: str
    polygon: list[tuple[float, float]]


class AlarmDetail(AlarmSummary):
    history: list[AlarmHistoryEntry] = Field(description="Oldest first.")
    geofence: AlarmGeofence | None = Field(description="As it was when the vehicle left it.")
    can_handle: bool


class AlarmHandling(ApiModel):
    note: Annotated[str, Field(max_length=500), NormalizedText] | None = None


class AlarmCounts(ApiModel):
    open: int
    acknowledged: int


class UnreadAlarmCount(ApiModel):
    count: int = Field(le=MAX_UNREAD_COUNT, description="Counting stops at the maximum.")
