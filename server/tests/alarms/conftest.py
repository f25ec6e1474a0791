import pytest

from sweepline.alarms.jobs import raise_timeout_alarms
from sweepline.delivery.dispatcher import dispatch_deliveries
from tests.support.alarms import list_alarms
from tests.support.gateway import build_record, post_records


@pytest.fixture
def run_alarm_job(job_context):
    return lambda: raise_timeout_alarms(job_context)


@pytest.fixture
def dispatch_pushes(job_context, senders):
    """`await dispatch_pushes()` sends the pending pushes and returns all pushes sent so far."""

    async def dispatch_pending_pushes():
        await dispatch_deliveries(job_context)
        return senders.push.sent

    return dispatch_pending_pushes


@pytest.fixture
async def geofence(factory, company):
    """A square whose northern edge is 1.1 km from the depot."""
    return await factory.create_geofence(company)


@pytest.fixture
async def vehicle(factory, company, driver, geofence):
    return await factory.create_vehicle(
        company, plate="SW-4821", driver_id=driver.id, geofence_id=geofence.id
    )


@pytest.fixture
async def tamper_alarm(gateway_client, admin_client, vehicle):
    await post_records(gateway_client, build_record(vehicle, event="tamper"))
    [alarm] = await list_alarms(admin_client)
    return alarm
