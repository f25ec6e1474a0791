from datetime import datetime
from enum import StrEnum
from typing import Final
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.clock import get_current_time
from sweepline.models.base import Base, CreationTime, UuidPrimaryKey

DEFAULT_SPEED_LIMIT_KMH = 60
DEFAULT_SYSTEM_VOLTS: Final = 12


class VehicleType(StrEnum):
    SWEEPER = "sweeper"
    COMPACTOR = "compactor"
    TANKER = "tanker"
    OTHER = "other"


class Vehicle(Base):
    __tablename__ = "vehicles"

    id: Mapped[UuidPrimaryKey]
    plate: Mapped[str]
    plate_key: Mapped[str] = mapped_column(unique=True)
    type: Mapped[VehicleType]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    driver_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    terminal_id: Mapped[str | None] = mapped_column(ForeignKey("terminals.id"), unique=True)
    terminal_assigned_at: Mapped[datetime | None]
    # When the terminal left its previous vehicle. Earlier records are that vehicle's history.
    terminal_moved_at: Mapped[datetime | None]
    speed_limit_kmh: Mapped[int] = mapped_column(default=DEFAULT_SPEED_LIMIT_KMH)
    system_volts: Mapped[int] = mapped_column(default=DEFAULT_SYSTEM_VOLTS)
    geofence_id: Mapped[UUID | None] = mapped_column(ForeignKey("geofences.id"), index=True)
    photo_filename: Mapped[str | None]
    depot_lat: Mapped[float]
    depot_lng: Mapped[float]
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=get_current_time)
