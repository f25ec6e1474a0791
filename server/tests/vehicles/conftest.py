import pytest

from tests.support.factories import DEPOT_LAT, DEPOT_LNG


@pytest.fixture
def vehicle_body():
    """The required fields of `POST /vehicles`."""
    return {
        "plate": "CP-1094",
        "type": "compactor",
        "terminalId": "013800109400",
        "depotLat": DEPOT_LAT,
        "depotLng": DEPOT_LNG,
    }
