from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base, CreationTime


class Terminal(Base):
    """A tracking device. Its last record is in the `vehicle_states` row of its vehicle."""

    __tablename__ = "terminals"

    id: Mapped[str] = mapped_column(primary_key=True)
    sim_number: Mapped[str | None]
    installed_at: Mapped[CreationTime]
    detached_at: Mapped[datetime | None]
    # The company that last detached the terminal. `sim_number` is cleared for any other company.
    previous_company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
