from datetime import datetime
from uuid import UUID

from sweepline.schemas import ApiModel, Page


class ShareCodeSchema(ApiModel):
    code: str
    expires_at: datetime
    used_count: int


class ShareMemberSchema(ApiModel):
    user_id: UUID
    name: str
    added_at: datetime


class ShareMemberList(Page[ShareMemberSchema]):
    max_member_count: int


class ShareRedemptionResult(ApiModel):
    vehicle_id: UUID
    plate: str
    was_already_member: bool
