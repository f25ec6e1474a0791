from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, PrimaryKeyConstraint, SmallInteger, false
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base


class Position(Base):
    """A position as its terminal reported it. A NULL value was not reported."""

    __tablename__ = "positions"
    # The included columns let playback read a period with an index-only scan.
    __table_args__ = (
        PrimaryKeyConstraint(
            "vehicle_id", "ts", postgresql_include=["lat", "lng", "speed_kmh", "heading"]
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity())
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id", ondelete="CASCADE"))
    ts: Mapped[datetime]
    lat: Mapped[float]
    lng: Mapped[float]
    speed_kmh: Mapped[float | None]
    heading: Mapped[int | None] = mapped_column(SmallInteger)
    acc_on: Mapped[bool | None]
    voltage: Mapped[float | None]
    is_outlier: Mapped[bool] = mapped_column(server_default=false())
