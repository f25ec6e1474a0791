from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, field_validator

from sweepline.models.vehicle import DEFAULT_SPEED_LIMIT_KMH, DEFAULT_SYSTEM_VOLTS, VehicleType
from sweepline.plates import build_plate_key, normalize_plate
from sweepline.schemas import ApiModel, Latitude, Longitude, NormalizedText, Timestamp
from sweepline.typed_text import normalize_typed_text
from sweepline.vehicle_status import VehicleStatus

MIN_PLATE_SEARCH_LENGTH = 3


def normalize_plate_input(value: object) -> object:
    return normalize_plate(value) if isinstance(value, str) else value


def normalize_identifier_input(value: object) -> object:
    return normalize_typed_text(value) if isinstance(value, str) else value


def check_plate_is_searchable(plate: str) -> str:
    if len(build_plate_key(plate)) < MIN_PLATE_SEARCH_LENGTH:
        raise ValueError(
            f"plate={plate!r} must contain at least {MIN_PLATE_SEARCH_LENGTH} letters or digits"
        )
    return plate


Plate = Annotated[
    str,
    Field(min_length=5, max_length=10),
    BeforeValidator(normalize_plate_input),
    NormalizedText,
    AfterValidator(check_plate_is_searchable),
]
TerminalId = Annotated[
    str,
    Field(min_length=1, max_length=64),
    BeforeValidator(normalize_identifier_input),
    NormalizedText,
]
SimNumber = Annotated[
    str,
    Field(min_length=1, max_length=32),
    BeforeValidator(normalize_identifier_input),
    NormalizedText,
]
SpeedLimit = Annotated[int, Field(ge=10, le=120)]
SystemVolts = Literal[12, 24]


class VehicleCreate(ApiModel):
    plate: Plate
    type: VehicleType
    terminal_id: TerminalId
    sim_number: SimNumber | None = None
    installed_at: Timestamp | None = None
    driver_id: UUID | None = None
    geofence_id: UUID | None = None
    speed_limit_kmh: SpeedLimit = DEFAULT_SPEED_LIMIT_KMH
    system_volts: SystemVolts = DEFAULT_SYSTEM_VOLTS
    depot_lat: Latitude
    depot_lng: Longitude


class VehicleUpdate(ApiModel):
    """Omitted fields keep their values. A null `terminalId` detaches the terminal."""

    plate: Plate | None = None
    type: VehicleType | None = None
    terminal_id: TerminalId | None = None
    sim_number: SimNumber | None = None
    installed_at: Timestamp | None = None
    driver_id: UUID | None = None
    geofence_id: UUID | None = None
    speed_limit_kmh: SpeedLimit | None = None
    system_volts: SystemVolts | None = None
    depot_lat: Latitude | None = None
    depot_lng: Longitude | None = None

    @field_validator("plate", "type", "speed_limit_kmh", "system_volts", "depot_lat", "depot_lng")
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("the field may be omitted but must not be null")
        return value


class VehicleSummary(VehicleStatus):
    """`photoUrl` is relative to the API's URL, needs the bearer token and changes on upload."""

    id: UUID
    plate: str
    type: VehicleType
    driver_id: UUID | None
    driver_name: str | None
    photo_url: str | None
    has_terminal: bool


class TerminalStatus(StrEnum):
    ONLINE = "online"
    OFFLINE = "offline"
    REMOVED = "removed"


class TerminalSchema(ApiModel):
    """`simNumber` is null unless the caller administers the vehicle."""

    id: str
    sim_number: str | None
    installed_at: datetime
    last_seen_at: datetime | None
    battery_volts: float | None
    status: TerminalStatus


class VehicleDetail(VehicleSummary):
    """`driverPhone` is null unless `canEdit`; `shareMemberCount` is null unless `canShare`."""

    company_id: UUID
    company_name: str
    driver_phone: str | None
    terminal_id: str | None
    terminal: TerminalSchema | None
    geofence_id: UUID | None
    geofence_name: str | None
    speed_limit_kmh: int
    system_volts: SystemVolts
    depot_lat: float
    depot_lng: float
    depot_address: str
    share_member_count: int | None
    updated_at: datetime
    can_edit: bool
    can_share: bool
    is_share_member: bool
    visible_since: datetime | None = Field(
        description="The start of the history that a share member may read; null for other callers."
    )
