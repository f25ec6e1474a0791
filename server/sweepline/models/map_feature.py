from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base


class MapFeature(Base):
    __tablename__ = "map_features"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    name: Mapped[str]
    geometry: Mapped[bytes]
