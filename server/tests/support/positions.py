from tests.support.gateway import build_record, post_records


async def report_position(gateway_client, vehicle, **fields):
    """Send one record for the current time, at the depot unless `fields` override that."""
    result = await post_records(gateway_client, build_record(vehicle, **fields))
    assert result["acceptedCount"] == 1
