from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base, UuidPrimaryKey


class Geofence(Base):
    __tablename__ = "geofences"
    __table_args__ = (UniqueConstraint("company_id", "name"),)

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    name: Mapped[str]
    # [lng, lat] vertices; the first is not repeated at the end.
    polygon: Mapped[list[list[float]]] = mapped_column(JSONB)
