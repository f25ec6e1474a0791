from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ForeignKey,
)
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base


class VehicleState(Base):
    """The newest data of a vehicle. The row is created with the vehicle."""

    __tablename__ = "vehicle_states"

    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE"), primary_key=True
    )
    last_seen_at: Mapped[datetime | None]
    battery_volts: Mapped[float | None]
    position_ts: Mapped[datetime | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    speed_kmh: Mapped[float | None]
    heading: Mapped[int | None]
