from sweepline.clock import get_current_time
from tests.support.factories import DEPOT_LAT, DEPOT_LNG


async def report_position(gateway_client, vehicle, **fields):
    """Send one record for the current time, at the depot unless `fields` override that."""
    defaults = {"ts": get_current_time().isoformat(), "lat": DEPOT_LAT, "lng": DEPOT_LNG}
    record = {"terminalId": vehicle.terminal_id} | defaults | fields
    response = await gateway_client.post("/gateway/positions", json=record)
    assert response.json()["acceptedCount"] == 1
