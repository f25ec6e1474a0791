from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base, CreationTime, UuidPrimaryKey


class SosState(StrEnum):
    SENT = "sent"
    RECEIVED = "received"
    RESOLVED = "resolved"


class SosCall(Base):
    __tablename__ = "sos_calls"
    __table_args__ = (UniqueConstraint("user_id", "client_ref"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id", ondelete="SET NULL"))
    client_ref: Mapped[UUID]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    state: Mapped[SosState] = mapped_column(default=SosState.SENT)
    created_at: Mapped[CreationTime]
