from datetime import datetime

from pydantic import Field

from sweepline.schemas import ApiModel
from sweepline.vehicle_status import PositionSchema
from sweepline.vehicles.schemas import VehicleDetail


class TrackResponse(ApiModel):
    vehicle: VehicleDetail
    positions: list[PositionSchema] = Field(description="Oldest first.")
    has_more: bool = Field(description="If true, repeat the request from the last position.")
    server_time: datetime
