from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Identity, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from sweepline.models.base import Base, CreationTime


class DeliveryChannel(StrEnum):
    PUSH = "push"
    SMS = "sms"
    VOICE = "voice"
    MAIL = "mail"


class DeliveryPriority(StrEnum):
    """In order of precedence."""

    SOS = "sos"
    NORMAL = "normal"
    BULK = "bulk"


class Delivery(Base):
    """A pending message to one user. The row is deleted after its last attempt."""

    __tablename__ = "deliveries"
    __table_args__ = (
        Index(None, "channel", "priority", "next_attempt_at"),
        Index(None, "notice_id", "channel", postgresql_where=text("notice_id IS NOT NULL")),
        Index(None, "sos_call_id", postgresql_where=text("sos_call_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    idempotency_key: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # No foreign key: notices are never deleted, and its check would slow every bulk insert.
    notice_id: Mapped[UUID | None]
    sos_call_id: Mapped[UUID | None] = mapped_column(ForeignKey("sos_calls.id", ondelete="CASCADE"))
    channel: Mapped[DeliveryChannel]
    priority: Mapped[DeliveryPriority]

    # The phone number or e-mail address. Empty for a push.
    address: Mapped[str] = mapped_column(server_default="")
    # The title of a push or the subject of a mail.
    title: Mapped[str] = mapped_column(server_default="")
    # NULL represents the text of the notice, which is too long to copy for each recipient.
    body: Mapped[str | None]
    data: Mapped[dict[str, str]] = mapped_column(JSON, server_default="{}")

    failure_count: Mapped[int] = mapped_column(server_default="0")
    # While an attempt is in progress, this is the expiry of its lease.
    next_attempt_at: Mapped[CreationTime]
