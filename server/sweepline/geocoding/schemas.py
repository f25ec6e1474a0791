from sweepline.schemas import ApiModel


class AddressResponse(ApiModel):
    address: str
    road: str | None
    district: str | None
