from datetime import datetime
from uuid import UUID

from sweepline.schemas import ApiModel


class DriverSchema(ApiModel):
    """`shareMemberCount` counts the share members of the driver's vehicle."""

    id: UUID
    name: str
    phone: str | None
    email: str | None
    vehicle_id: UUID | None
    vehicle_plate: str | None
    share_member_count: int


class DriverInvitationSchema(ApiModel):
    code: str
    expires_at: datetime


class CompanySchema(ApiModel):
    id: UUID
    name: str
