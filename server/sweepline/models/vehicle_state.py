from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base


class VehicleState(Base):
    """The newest data of a vehicle. The row is created with the vehicle."""

    __tablename__ = "vehicle_states"
    # Every record rewrites the row. Free space in each page, and no index on the changing
    # columns, let PostgreSQL use heap-only updates.
    __table_args__ = ({"postgresql_with": {"fillfactor": 50}},)

    vehicle_id: Mapped[UUID] = mapped_column(
        ForeignKey("vehicles.id", ondelete="CASCADE"), primary_key=True
    )
    last_seen_at: Mapped[datetime | None]
    battery_volts: Mapped[float | None]

    # The last accepted position. Speed and heading are estimates if the record had none.
    position_ts: Mapped[datetime | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    speed_kmh: Mapped[float | None]
    heading: Mapped[int | None]

    trip_departed_at: Mapped[datetime | None]
    # Whether the current trip and the current offline period have already raised their alarm.
    is_overtime_raised: Mapped[bool] = mapped_column(server_default=false())
    is_offline_raised: Mapped[bool] = mapped_column(server_default=false())
    # A serialised `alarms.state.RuleState`: the values that no query filters on.
    rule_state: Mapped[dict[str, Any]] = mapped_column(JSON, server_default="{}", deferred=True)
