import asyncio
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, UploadFile
from fastapi.responses import FileResponse

from sweepline.authentication import CurrentUser
from sweepline.config import SettingsDependency
from sweepline.database import SessionDependency
from sweepline.errors import NotFoundError
from sweepline.vehicles.changes import publish_vehicle_edit
from sweepline.vehicles.dependencies import EditableVehicle, LockedVehicle, lock_editable_vehicle
from sweepline.vehicles.photos import delete_photo_file, store_photo
from sweepline.visibility import get_vehicle_access

router = APIRouter(prefix="/{vehicle_id}/photo")

# The `version` parameter of `photoUrl` changes with every upload, so a cached photo is never stale.
PHOTO_CACHE_CONTROL = "private, max-age=86400"


@router.get("", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}})
async def get_vehicle_photo(
    session: SessionDependency, settings: SettingsDependency, user: CurrentUser, vehicle_id: UUID
) -> FileResponse:
    filename = (await get_vehicle_access(session, user, vehicle_id)).vehicle.photo_filename
    if filename is None or not (settings.media_directory / filename).is_file():
        raise NotFoundError(f"vehicle_id={vehicle_id} has no photo")
    return FileResponse(
        settings.media_directory / filename,
        headers={"Cache-Control": PHOTO_CACHE_CONTROL, "Vary": "Authorization"},
    )


@router.put("", status_code=HTTPStatus.NO_CONTENT)
async def upload_vehicle_photo(
    session: SessionDependency,
    settings: SettingsDependency,
    background_tasks: BackgroundTasks,
    vehicle: EditableVehicle,
    photo: UploadFile,
) -> None:
    """Replace the photo with a JPEG, PNG or WebP image of up to 10 MB and 50 megapixels."""
    filename = await asyncio.to_thread(store_photo, settings.media_directory, photo.file)
    # Locked after encoding, so that a large image does not delay ingest.
    await lock_editable_vehicle(session, vehicle)
    background_tasks.add_task(delete_photo_file, settings.media_directory, vehicle.photo_filename)
    vehicle.photo_filename = filename
    await publish_vehicle_edit(session, vehicle)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_vehicle_photo(
    session: SessionDependency,
    settings: SettingsDependency,
    background_tasks: BackgroundTasks,
    vehicle: LockedVehicle,
) -> None:
    background_tasks.add_task(delete_photo_file, settings.media_directory, vehicle.photo_filename)
    vehicle.photo_filename = None
    await publish_vehicle_edit(session, vehicle)
