from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ForeignKey,
    Index,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base, CreationTime, UuidPrimaryKey


class AlarmType(StrEnum):
    BOUNDARY = "boundary"
    OVERTIME = "overtime"
    OVERSPEED = "overspeed"
    TAMPER = "tamper"
    LOW_VOLTAGE = "lowVoltage"
    OFFLINE = "offline"


class AlarmState(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    CLOSED = "closed"


class Alarm(Base):
    __tablename__ = "alarms"
    __table_args__ = (
        Index(
            "uq_alarms_active",
            "vehicle_id",
            "type",
            unique=True,
            postgresql_where=text("state <> 'closed'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id", ondelete="CASCADE"))
    type: Mapped[AlarmType]
    state: Mapped[AlarmState] = mapped_column(default=AlarmState.OPEN)
    started_at: Mapped[datetime]
    lat: Mapped[float]
    lng: Mapped[float]
    value: Mapped[float | None]
    handled_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]
