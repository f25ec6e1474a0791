from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base, CreationTime, UuidPrimaryKey


class Role(StrEnum):
    ADMIN = "admin"
    DRIVER = "driver"
    OFFICER = "officer"
    FAMILY = "family"


class Language(StrEnum):
    ENGLISH = "en"
    CHINESE = "zh"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("phone IS NOT NULL OR email IS NOT NULL", name="has_identifier"),
        CheckConstraint(
            "(role IN ('admin', 'driver')) = (company_id IS NOT NULL)", name="company_matches_role"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    role: Mapped[Role] = mapped_column(default=Role.FAMILY)
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"), index=True)
    push_enabled: Mapped[bool] = mapped_column(default=True)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    alarms_read_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]
