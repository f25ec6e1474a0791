"""Vehicle lists. Each is one SQL statement, whatever its row count."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import and_, func
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.geocoding.geocoder import Geocoder
from sweepline.models import TrackedVehicle, User, Vehicle
from sweepline.models.user import Role
from sweepline.pagination import AnyRow, AnySelect, PageRequest, fetch_page
from sweepline.plates import build_plate_key
from sweepline.schemas import Page
from sweepline.vehicle_status import (
    DISPLAY_STATE,
    DisplayState,
    add_status_columns,
    build_status_fields,
)
from sweepline.vehicles.schemas import MIN_PLATE_SEARCH_LENGTH, VehicleSummary
from sweepline.visibility import select_visible_vehicles

MAX_PLATE_MATCH_COUNT = 20


def select_summaries(user: User, *, recent_only: bool = False) -> AnySelect:
    """Select the columns that `build_summary_fields` reads, for the vehicles visible to `user`."""
    statement = (
        select_visible_vehicles(user, recent_only=recent_only)
        .outerjoin(User, User.id == Vehicle.driver_id)
        .add_columns(
            Vehicle.plate,
            Vehicle.type,
            Vehicle.driver_id,
            Vehicle.terminal_id,
            Vehicle.photo_filename,
            User.name.label("driver_name"),
        )
    )
    return add_status_columns(statement)


def build_photo_url(row: AnyRow) -> str | None:
    if row.photo_filename is None:
        return None
    return f"/vehicles/{row.vehicle_id}/photo?version={row.photo_filename}"


def build_summary_fields(rows: Sequence[AnyRow], geocoder: Geocoder) -> list[dict[str, Any]]:
    return [
        {
            **status_fields,
            "id": row.vehicle_id,
            "plate": row.plate,
            "type": row.type,
            "driver_id": row.driver_id,
            "driver_name": row.driver_name,
            "photo_url": build_photo_url(row),
            "has_terminal": row.terminal_id is not None,
        }
        for row, status_fields in zip(rows, build_status_fields(rows, geocoder), strict=True)
    ]


def order_by_plate_match(statement: AnySelect, plate_key: str) -> AnySelect:
    """Order by the index of the match, then by plate, which puts an exact match first."""
    return statement.order_by(func.strpos(Vehicle.plate_key, plate_key), Vehicle.plate_key)


def order_by_tracking_time(statement: AnySelect, officer: User) -> AnySelect:
    return statement.outerjoin(
        TrackedVehicle,
        and_(TrackedVehicle.vehicle_id == Vehicle.id, TrackedVehicle.user_id == officer.id),
    ).order_by(TrackedVehicle.tracked_at.desc().nulls_last(), Vehicle.plate_key)


async def list_summaries(
    session: AsyncSession,
    geocoder: Geocoder,
    user: User,
    page: PageRequest,
    *,
    plate: str,
    state: DisplayState | None,
    recent_only: bool,
) -> Page[VehicleSummary]:
    """List the vehicles visible to `user`. An officer's list has no second page."""
    statement = select_summaries(user, recent_only=recent_only)
    if plate_key := build_plate_key(plate):
        statement = statement.where(Vehicle.plate_key.contains(plate_key, autoescape=True))
    if state is not None:
        statement = statement.where(DISPLAY_STATE.in_([state.value]))

    rows: Sequence[AnyRow] = []
    next_cursor = None
    if user.role != Role.OFFICER:
        rows, next_cursor = await fetch_page(session, statement, page, [Vehicle.plate_key])
    elif recent_only:
        statement = order_by_tracking_time(statement, user).limit(page.limit)
        rows = (await session.execute(statement)).all()
    elif len(plate_key) >= MIN_PLATE_SEARCH_LENGTH:
        match_limit = min(page.limit, MAX_PLATE_MATCH_COUNT)
        statement = order_by_plate_match(statement, plate_key).limit(match_limit)
        rows = (await session.execute(statement)).all()

    items = [VehicleSummary(**fields) for fields in build_summary_fields(rows, geocoder)]
    return Page[VehicleSummary](items=items, next_cursor=next_cursor)
