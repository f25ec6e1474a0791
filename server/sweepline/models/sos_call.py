from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base, CreationTime, UuidPrimaryKey


class SosState(StrEnum):
    SENT = "sent"
    RECEIVED = "received"
    RESOLVED = "resolved"


class PositionSource(StrEnum):
    PHONE = "phone"
    TERMINAL = "terminal"


class SosCall(Base):
    __tablename__ = "sos_calls"
    __table_args__ = (
        UniqueConstraint("user_id", "client_ref"),
        Index(None, "company_id", "created_at"),
        Index(None, "escalation_due_at", postgresql_where=text("escalation_due_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id", ondelete="SET NULL"))
    client_ref: Mapped[UUID]
    state: Mapped[SosState] = mapped_column(default=SosState.SENT)
    alerted_admin_count: Mapped[int]

    lat: Mapped[float | None]
    lng: Mapped[float | None]
    position_ts: Mapped[datetime | None]
    position_source: Mapped[PositionSource | None]

    # When the driver confirmed the call. It precedes `created_at` if the call was queued.
    triggered_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]
    # NULL once the call is escalated, acknowledged or resolved.
    escalation_due_at: Mapped[datetime | None]
    acknowledged_at: Mapped[datetime | None]
    acknowledged_by: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL")
    )
    resolved_at: Mapped[datetime | None]
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
