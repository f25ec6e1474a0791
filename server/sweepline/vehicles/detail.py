"""The vehicle file, without the fields that the caller's role may not read."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.errors import NotFoundError
from sweepline.geocoding.geocoder import Geocoder
from sweepline.models import Company, Geofence, ShareMember, Terminal, User, Vehicle
from sweepline.models.alarm import AlarmType
from sweepline.pagination import AnyRow
from sweepline.vehicle_status import IS_OFFLINE
from sweepline.vehicles.schemas import TerminalSchema, TerminalStatus, VehicleDetail
from sweepline.vehicles.summaries import build_summary_fields, select_summaries
from sweepline.visibility import can_share_vehicle, is_company_admin

SHARE_MEMBER_IDS = (
    select(func.array_agg(ShareMember.user_id))
    .where(ShareMember.vehicle_id == Vehicle.id)
    .correlate(Vehicle)
    .scalar_subquery()
)


async def fetch_detail_row(session: AsyncSession, user: User, vehicle_id: UUID) -> AnyRow:
    statement = (
        select_summaries(user)
        .join(Company, Company.id == Vehicle.company_id)
        .outerjoin(Terminal, Terminal.id == Vehicle.terminal_id)
        .outerjoin(Geofence, Geofence.id == Vehicle.geofence_id)
        .add_columns(
            Vehicle,
            Terminal.sim_number,
            Terminal.installed_at,
            Company.name.label("company_name"),
            Geofence.name.label("geofence_name"),
            User.phone.label("driver_phone"),
            IS_OFFLINE.label("is_offline"),
            SHARE_MEMBER_IDS.label("share_member_ids"),
        )
        .where(Vehicle.id == vehicle_id)
    )
    row = (await session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"vehicle_id={vehicle_id} was not found")
    return row


def get_terminal_status(row: AnyRow) -> TerminalStatus:
    if AlarmType.TAMPER in (row.active_alarm_types or []):
        return TerminalStatus.REMOVED
    if row.is_offline:
        return TerminalStatus.OFFLINE
    return TerminalStatus.ONLINE


def build_terminal(row: AnyRow, *, include_sim_number: bool) -> TerminalSchema | None:
    if row.terminal_id is None:
        return None
    return TerminalSchema(
        id=row.terminal_id,
        sim_number=row.sim_number if include_sim_number else None,
        installed_at=row.installed_at,
        last_seen_at=row.last_seen_at,
        battery_volts=row.battery_volts,
        status=get_terminal_status(row),
    )


def build_detail(row: AnyRow, geocoder: Geocoder, user: User) -> VehicleDetail:
    vehicle: Vehicle = row.Vehicle
    can_edit = is_company_admin(user, vehicle.company_id)
    can_share = can_share_vehicle(user, vehicle)
    share_member_ids = row.share_member_ids or []
    [summary_fields] = build_summary_fields([row], geocoder)
    return VehicleDetail(
        **summary_fields,
        company_id=vehicle.company_id,
        company_name=row.company_name,
        driver_phone=row.driver_phone if can_edit else None,
        terminal_id=vehicle.terminal_id,
        terminal=build_terminal(row, include_sim_number=can_edit),
        geofence_id=vehicle.geofence_id,
        geofence_name=row.geofence_name,
        speed_limit_kmh=vehicle.speed_limit_kmh,
        system_volts=vehicle.system_volts,
        depot_lat=vehicle.depot_lat,
        depot_lng=vehicle.depot_lng,
        depot_address=geocoder.find_address(vehicle.depot_lat, vehicle.depot_lng).label,
        share_member_count=len(share_member_ids) if can_share else None,
        updated_at=vehicle.updated_at,
        can_edit=can_edit,
        can_share=can_share,
        is_share_member=user.id in share_member_ids,
        visible_since=row.visible_since,
    )


async def get_vehicle_detail(
    session: AsyncSession, geocoder: Geocoder, user: User, vehicle_id: UUID
) -> VehicleDetail:
    return build_detail(await fetch_detail_row(session, user, vehicle_id), geocoder, user)
