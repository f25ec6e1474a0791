from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base


class MapFeature(Base):
    """A road (line) or a district (polygon or point) from an imported map file."""

    __tablename__ = "map_features"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    file_name: Mapped[str]
    name: Mapped[str]
    # Well-known binary, in WGS 84.
    geometry: Mapped[bytes]
