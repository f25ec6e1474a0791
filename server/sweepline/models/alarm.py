from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, literal_column, text
from sqlalchemy.dialects.postgresql import JSONB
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


class AlarmCloseReason(StrEnum):
    CONDITION_CLEARED = "conditionCleared"
    SETTINGS_CHANGED = "settingsChanged"
    ADMINISTRATOR = "administrator"


class AlarmHistoryKind(StrEnum):
    OPENED = "opened"
    ACKNOWLEDGED = "acknowledged"
    REOPENED = "reopened"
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
        Index(None, "company_id", "started_at", "id"),
        Index(None, "company_id", "type", "started_at", "id"),
        Index(None, "company_id", "raised_at"),
        Index(None, "vehicle_id", "closed_at"),
        Index(None, "handled_by", postgresql_where=text("handled_by IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id", ondelete="CASCADE"))
    # A copy of the vehicle's, which never changes, so that a company's alarms can be indexed.
    company_id: Mapped[UUID]
    type: Mapped[AlarmType]
    state: Mapped[AlarmState] = mapped_column(default=AlarmState.OPEN)
    started_at: Mapped[datetime]
    # For conditions that must last before they raise the alarm: the departure, the last record,
    # or the first position over the speed limit or outside the geofence.
    condition_since: Mapped[datetime | None]
    lat: Mapped[float]
    lng: Mapped[float]
    # The peak speed and the speed limit, or the lowest voltage and the low-voltage threshold.
    value: Mapped[float | None]
    threshold: Mapped[float | None]
    # A boundary alarm's copy of `name` and `polygon`, since the geofence can be edited later.
    geofence: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True), deferred=True)
    closed_at: Mapped[datetime | None]
    close_reason: Mapped[AlarmCloseReason | None]
    handled_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    note: Mapped[str | None]
    # The server time of the last opening or reopening, which `User.alarms_read_at` is compared to.
    raised_at: Mapped[CreationTime]

    def close(self, closed_at: datetime, reason: AlarmCloseReason) -> None:
        self.state = AlarmState.CLOSED
        # `started_at` can come from a terminal's clock that is ahead of the server's.
        self.closed_at = max(closed_at, self.started_at)
        self.close_reason = reason


class AlarmAction(Base):
    """An administrator's action on an alarm, or its reopening by a tamper event."""

    __tablename__ = "alarm_actions"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    alarm_id: Mapped[UUID] = mapped_column(ForeignKey("alarms.id", ondelete="CASCADE"), index=True)
    kind: Mapped[AlarmHistoryKind]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]


# A literal, because the generic plan of a bound parameter cannot use `uq_alarms_active`.
IS_ALARM_ACTIVE = Alarm.state != literal_column("'closed'")
