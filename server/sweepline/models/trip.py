from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base


class Trip(Base):
    """A period away from the depot."""

    __tablename__ = "trips"

    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE"), primary_key=True
    )
    departed_at: Mapped[datetime] = mapped_column(primary_key=True)
    returned_at: Mapped[datetime | None]
