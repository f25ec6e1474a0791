from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ForeignKey,
)
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base, CreationTime, UuidPrimaryKey


class Notice(Base):
    __tablename__ = "notices"

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    body: Mapped[str]
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    sent_at: Mapped[CreationTime]


class NoticeRecipient(Base):
    __tablename__ = "notice_recipients"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    notice_id: Mapped[UUID] = mapped_column(
        ForeignKey("notices.id", ondelete="CASCADE"), primary_key=True
    )
    read_at: Mapped[datetime | None]
