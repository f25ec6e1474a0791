from typing import Literal
from uuid import UUID

from sweepline.schemas import ApiModel

NotificationType = Literal["alarm", "alarms", "sos", "notice"]


class NotificationData(ApiModel):
    """The subject that the app opens when the user taps a notification."""

    type: NotificationType
    id: UUID | None = None
