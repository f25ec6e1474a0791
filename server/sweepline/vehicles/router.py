from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from sweepline.alarms.reconciliation import reconcile_vehicle
from sweepline.authentication import CurrentAdmin, CurrentUser
from sweepline.config import SettingsDependency
from sweepline.database import SessionDependency
from sweepline.geocoding.geocoder import GeocoderDependency
from sweepline.models import Vehicle
from sweepline.pagination import PageDependency
from sweepline.schemas import Page
from sweepline.sharing.service import end_vehicle_sharing
from sweepline.vehicle_status import DisplayState
from sweepline.vehicles import photo_router
from sweepline.vehicles.changes import publish_vehicle_edit, publish_viewer_change
from sweepline.vehicles.dependencies import LockedVehicle, lock_editable_vehicle
from sweepline.vehicles.detail import get_vehicle_detail
from sweepline.vehicles.photos import delete_photo_file
from sweepline.vehicles.schemas import VehicleCreate, VehicleDetail, VehicleSummary, VehicleUpdate
from sweepline.vehicles.service import save_vehicle
from sweepline.vehicles.summaries import list_summaries

router = APIRouter(prefix="/vehicles", tags=["vehicles"])
router.include_router(photo_router.router)


@router.get("")
async def list_vehicles(
    session: SessionDependency,
    geocoder: GeocoderDependency,
    user: CurrentUser,
    page: PageDependency,
    plate: Annotated[str, Query(max_length=100)] = "",
    state: DisplayState | None = None,
    recent: bool = False,
) -> Page[VehicleSummary]:
    """List the caller's vehicles by plate.

    An officer gets up to 20 matches for a `plate` of 3 or more characters, or with `recent` the
    vehicles that they tracked, newest first.
    """
    return await list_summaries(
        session, geocoder, user, page, plate=plate, state=state, recent_only=recent
    )


@router.get("/{vehicle_id}")
async def get_vehicle(
    session: SessionDependency, geocoder: GeocoderDependency, user: CurrentUser, vehicle_id: UUID
) -> VehicleDetail:
    return await get_vehicle_detail(session, geocoder, user, vehicle_id)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_vehicle(
    session: SessionDependency,
    geocoder: GeocoderDependency,
    admin: CurrentAdmin,
    body: VehicleCreate,
) -> VehicleDetail:
    vehicle = Vehicle(company_id=admin.company_id)
    await save_vehicle(session, vehicle, body)
    await reconcile_vehicle(session, vehicle.id, is_terminal_new=True)
    await publish_viewer_change(session, vehicle)
    await publish_vehicle_edit(session, vehicle)
    return await get_vehicle_detail(session, geocoder, admin.user, vehicle.id)


@router.patch("/{vehicle_id}")
async def update_vehicle(
    session: SessionDependency,
    geocoder: GeocoderDependency,
    user: CurrentUser,
    vehicle: LockedVehicle,
    body: VehicleUpdate,
) -> VehicleDetail:
    """Update a vehicle. Changing `driverId` ends its share memberships and its share code."""
    previous_driver_id = vehicle.driver_id
    previous_terminal_id = vehicle.terminal_id
    await save_vehicle(session, vehicle, body)
    if vehicle.driver_id != previous_driver_id:
        await end_vehicle_sharing(session, vehicle.id)
        await publish_viewer_change(session, vehicle)
    await reconcile_vehicle(
        session, vehicle.id, is_terminal_new=vehicle.terminal_id != previous_terminal_id
    )
    await publish_vehicle_edit(session, vehicle)
    return await get_vehicle_detail(session, geocoder, user, vehicle.id)


@router.delete("/{vehicle_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_vehicle(
    session: SessionDependency,
    settings: SettingsDependency,
    background_tasks: BackgroundTasks,
    vehicle: LockedVehicle,
) -> None:
    """Delete a vehicle with its positions, trips, alarms, shares and photo."""
    # Deleting a long history holds the vehicle's lock for seconds. Ingest, the alarm job and
    # geofence edits do not wait for a vehicle that has neither a terminal nor a geofence.
    await save_vehicle(session, vehicle, VehicleUpdate(terminal_id=None, geofence_id=None))
    await reconcile_vehicle(session, vehicle.id, is_terminal_new=True)
    await session.commit()

    await lock_editable_vehicle(session, vehicle)
    await session.delete(vehicle)
    await publish_viewer_change(session, vehicle)
    await publish_vehicle_edit(session, vehicle)
    background_tasks.add_task(delete_photo_file, settings.media_directory, vehicle.photo_filename)
