"""The events that follow a write to a vehicle."""

from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.events import Audience, Topic, publish_access_change, publish_change
from sweepline.models import Vehicle


async def publish_vehicle_edit(session: AsyncSession, vehicle: Vehicle) -> None:
    await publish_change(session, Topic.VEHICLES, Audience.VEHICLE_VIEWERS, [vehicle.id])
    # The driver list shows each driver's plate, and the geofence list counts vehicles.
    for topic in (Topic.DRIVERS, Topic.GEOFENCES):
        await publish_change(session, topic, Audience.COMPANY_ADMINS, [vehicle.company_id])


async def publish_viewer_change(session: AsyncSession, vehicle: Vehicle) -> None:
    """Make the sockets of the previous and the new viewers of `vehicle` reload their access."""
    await publish_access_change(session, Audience.VEHICLE_VIEWERS, [vehicle.id])
    await publish_access_change(session, Audience.COMPANY_ADMINS, [vehicle.company_id])
    if vehicle.driver_id is not None:
        await publish_access_change(session, Audience.USERS, [vehicle.driver_id])
