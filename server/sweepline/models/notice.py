from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base, CreationTime, UuidPrimaryKey


class NoticeChannel(StrEnum):
    APP = "app"
    SMS = "sms"
    VOICE = "voice"


class Notice(Base):
    __tablename__ = "notices"
    __table_args__ = (UniqueConstraint("sender_company_id", "client_ref"),)

    id: Mapped[UuidPrimaryKey]
    client_ref: Mapped[UUID]
    title: Mapped[str]
    body: Mapped[str]
    # The audience. NULL represents all companies.
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    sender_company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    sent_at: Mapped[CreationTime] = mapped_column(index=True)


class NoticeChannelCount(Base):
    """One channel of a notice.

    The pending count is the number of rows in `deliveries`, and the remaining recipients have
    failed. The counts therefore stay exact when an account deletion removes pending deliveries.
    """

    __tablename__ = "notice_channel_counts"

    notice_id: Mapped[UUID] = mapped_column(
        ForeignKey("notices.id", ondelete="CASCADE"), primary_key=True
    )
    channel: Mapped[NoticeChannel] = mapped_column(primary_key=True)
    recipient_count: Mapped[int]
    delivered_count: Mapped[int]


class NoticeRead(Base):
    __tablename__ = "notice_reads"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    notice_id: Mapped[UUID] = mapped_column(
        ForeignKey("notices.id", ondelete="CASCADE"), primary_key=True
    )
