"""The bodies of the /dev routes."""

from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from dev.fakes import SentMail, SentMessage
from sweepline.accounts.identifiers import Email, Phone
from sweepline.accounts.roles import COMPANY_ROLES
from sweepline.models.user import Role
from sweepline.schemas import ApiModel, Name


class UserCreate(ApiModel):
    name: Name
    role: Role
    company_id: UUID | None = None
    company_name: Name | None = None
    email: Email | None = None
    phone: Phone | None = None

    @model_validator(mode="after")
    def check_company(self) -> Self:
        if (self.role in COMPANY_ROLES) != bool(self.company_id or self.company_name):
            raise ValueError(
                f"role={self.role}: companyId or companyName is required for admin and driver, "
                "and not allowed for other roles"
            )
        return self


class ShareCodeAge(ApiModel):
    hours: float = Field(ge=0, le=1_000)


class SenderBehavior(ApiModel):
    is_failing: bool = False
    delay_seconds: float = Field(default=0, ge=0)


class SentMessages(ApiModel):
    sms: list[SentMessage]
    voice: list[SentMessage]
    mail: list[SentMail]
