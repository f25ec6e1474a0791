from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sweepline.models.notice import NoticeChannel
from sweepline.schemas import ApiModel, NormalizedText


class NoticeAudience(StrEnum):
    ALL = "all"
    COMPANY = "company"


class AudienceSelection(ApiModel):
    """`companyId` defaults to the sender's company. It must be null if `audience` is `all`."""

    audience: NoticeAudience = NoticeAudience.COMPANY
    company_id: UUID | None = None


class NoticeCreate(AudienceSelection):
    client_ref: UUID
    title: Annotated[str, Field(min_length=1, max_length=60), NormalizedText]
    body: Annotated[str, Field(min_length=1, max_length=1000), NormalizedText]
    channels: list[NoticeChannel] = Field(min_length=1, max_length=len(NoticeChannel))


class DeliveryCount(ApiModel):
    delivered: int
    failed: int
    pending: int


class NoticeCounts(ApiModel):
    app: DeliveryCount
    sms: DeliveryCount
    voice: DeliveryCount


class NoticeSchema(ApiModel):
    """`counts` is null unless the caller is an administrator of the sending company."""

    id: UUID
    title: str
    body: str
    audience: NoticeAudience
    company_id: UUID | None
    company_name: str | None
    sender_name: str | None
    channels: list[NoticeChannel]
    sent_at: datetime
    is_read: bool
    counts: NoticeCounts | None


class UnreadNoticeCount(ApiModel):
    count: int


class ChannelReach(ApiModel):
    is_available: bool
    recipient_count: int


class NoticeReach(ApiModel):
    app: ChannelReach
    sms: ChannelReach
    voice: ChannelReach
