"""All tables. Enums and constants are imported from the module of their table."""

from sweepline.models.alarm import Alarm, AlarmAction
from sweepline.models.auth_token import AuthToken
from sweepline.models.base import Base
from sweepline.models.company import Company
from sweepline.models.delivery import Delivery
from sweepline.models.driver_invitation import DriverInvitation
from sweepline.models.geofence import Geofence
from sweepline.models.map_feature import MapFeature
from sweepline.models.notice import Notice, NoticeChannelCount, NoticeRead
from sweepline.models.password_reset import PasswordReset
from sweepline.models.position import Position
from sweepline.models.rate_limit_counter import RateLimitCounter
from sweepline.models.share import ShareCode, ShareMember
from sweepline.models.sos_call import SosCall
from sweepline.models.terminal import Terminal
from sweepline.models.terminal_event import TerminalEvent
from sweepline.models.tracked_vehicle import TrackedVehicle
from sweepline.models.trip import Trip
from sweepline.models.user import User
from sweepline.models.vehicle import Vehicle
from sweepline.models.vehicle_state import VehicleState

__all__ = [
    "Alarm",
    "AlarmAction",
    "AuthToken",
    "Base",
    "Company",
    "Delivery",
    "DriverInvitation",
    "Geofence",
    "MapFeature",
    "Notice",
    "NoticeChannelCount",
    "NoticeRead",
    "PasswordReset",
    "Position",
    "RateLimitCounter",
    "ShareCode",
    "ShareMember",
    "SosCall",
    "Terminal",
    "TerminalEvent",
    "TrackedVehicle",
    "Trip",
    "User",
    "Vehicle",
    "VehicleState",
]
