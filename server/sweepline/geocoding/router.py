from fastapi import APIRouter, Depends

from sweepline.authentication import get_current_user
from sweepline.geocoding.geocoder import GeocoderDependency
from sweepline.geocoding.schemas import AddressResponse
from sweepline.schemas import Latitude, Longitude

router = APIRouter(tags=["geocoding"])


@router.get("/address", dependencies=[Depends(get_current_user)])
async def find_address(
    lat: Latitude, lng: Longitude, geocoder: GeocoderDependency
) -> AddressResponse:
    address = geocoder.find_address(lat, lng)
    return AddressResponse(address=address.label, road=address.road, district=address.district)
