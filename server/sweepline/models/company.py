from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base, UuidPrimaryKey


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
