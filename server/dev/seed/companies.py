"""Seeds the companies with their users, geofences, vehicles and share members."""

from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import ACCOUNTS, PASSWORD
from dev.fleet.circuits import build_circuit
from dev.fleet.vehicles import LAKESHORE_VEHICLES, LONG_NAME_VEHICLES, Reporting, SampleVehicle
from sweepline.accounts.passwords import hash_password
from sweepline.accounts.roles import get_or_create_company
from sweepline.clock import get_current_time
from sweepline.models import (
    Geofence,
    ShareMember,
    Terminal,
    TrackedVehicle,
    User,
    Vehicle,
    VehicleState,
)
from sweepline.models.user import Role
from sweepline.plates import build_plate_key

ACCOUNT_AGE = timedelta(days=120)
# Fictional numbers are 555-0100 to 555-0199. The test logins use those below this one.
FIRST_PHONE_NUMBER = 13125550120


@dataclass(frozen=True)
class SampleCompany:
    name: str
    admin_name: str
    vehicles: list[SampleVehicle] = field(default_factory=list)


SAMPLE_COMPANIES = [
    SampleCompany("Lakeshore Sanitation", ACCOUNTS["admin"].name, LAKESHORE_VEHICLES),
    SampleCompany(
        "Metropolitan Southwest Environmental Services Cooperative",
        ACCOUNTS["longAdmin"].name,
        LONG_NAME_VEHICLES,
    ),
    SampleCompany("Prairie Street Care", ACCOUNTS["emptyAdmin"].name),
    SampleCompany("Replayed Traces", ACCOUNTS["replayAdmin"].name),
]
# (user name, plate, time since joining)
SHARE_MEMBERS = [
    (ACCOUNTS["family"].name, "SW-4821", timedelta(days=6)),
    ("Rafa Ortega", "SW-4821", timedelta(minutes=50)),
    (ACCOUNTS["longFamily"].name, "CPWM-88046", timedelta(days=30)),
]
TRACKED_PLATES_BY_OFFICER = {
    ACCOUNTS["officer"].name: ["CP-1094", "TK-2207", "SW-3310"],
    ACCOUNTS["longOfficer"].name: ["CPWM-88046", "TKWM-40685", "SWMW-60938"],
}


@dataclass(frozen=True)
class SeededRows:
    users_by_name: dict[str, User]
    vehicles_by_plate: dict[str, Vehicle]


async def seed_companies(session: AsyncSession) -> SeededRows:
    users = await _seed_users(session)
    vehicles: dict[str, Vehicle] = {}
    for company in SAMPLE_COMPANIES:
        vehicles |= await _seed_vehicles(session, company, users)

    now = get_current_time()
    session.add_all(
        ShareMember(vehicle_id=vehicles[plate].id, user_id=users[name].id, added_at=now - age)
        for name, plate, age in SHARE_MEMBERS
    )
    session.add_all(
        TrackedVehicle(
            user_id=users[name].id,
            vehicle_id=vehicles[plate].id,
            tracked_at=now - timedelta(hours=hours),
        )
        for name, plates in TRACKED_PLATES_BY_OFFICER.items()
        for hours, plate in enumerate(plates, start=1)
    )
    return SeededRows(users, vehicles)


async def _seed_users(session: AsyncSession) -> dict[str, User]:
    users = [User(name=name, role=Role.OFFICER) for name in TRACKED_PLATES_BY_OFFICER]
    users += [User(name=name, role=Role.FAMILY) for name, _, _ in SHARE_MEMBERS]
    for sample in SAMPLE_COMPANIES:
        company = await get_or_create_company(session, sample.name)
        users.append(User(name=sample.admin_name, role=Role.ADMIN, company_id=company.id))
        users += [
            User(name=vehicle.driver_name, role=Role.DRIVER, company_id=company.id)
            for vehicle in sample.vehicles
            if vehicle.driver_name
        ]

    accounts_by_name = {account.name: account for account in ACCOUNTS.values()}
    password_hash = await hash_password(PASSWORD)
    for phone_number, user in enumerate(users, start=FIRST_PHONE_NUMBER):
        account = accounts_by_name.get(user.name)
        user.phone = account.phone if account else f"+{phone_number}"
        user.email = account.email if account else None
        user.password_hash = password_hash
        user.created_at = get_current_time() - ACCOUNT_AGE
    session.add_all(users)
    await session.flush()
    return {user.name: user for user in users}


async def _seed_vehicles(
    session: AsyncSession, company: SampleCompany, users: dict[str, User]
) -> dict[str, Vehicle]:
    company_id = users[company.admin_name].company_id
    geofences = {
        area: Geofence(company_id=company_id, name=area.name, polygon=area.polygon)
        for area in {sample.geofence for sample in company.vehicles}
    }
    terminals = {sample: _build_terminal(sample) for sample in company.vehicles}
    session.add_all([*geofences.values(), *terminals.values()])
    await session.flush()

    vehicles = [
        Vehicle(
            plate=sample.plate,
            plate_key=build_plate_key(sample.plate),
            type=sample.type,
            company_id=company_id,
            driver_id=users[sample.driver_name].id if sample.driver_name else None,
            terminal_id=terminal.id,
            terminal_assigned_at=terminal.installed_at,
            geofence_id=geofences[sample.geofence].id,
            depot_lng=build_circuit(sample).depot[0],
            depot_lat=build_circuit(sample).depot[1],
        )
        for sample, terminal in terminals.items()
    ]
    session.add_all(vehicles)
    await session.flush()
    session.add_all(VehicleState(vehicle_id=vehicle.id) for vehicle in vehicles)
    return {vehicle.plate: vehicle for vehicle in vehicles}


def _build_terminal(sample: SampleVehicle) -> Terminal:
    age = timedelta() if sample.reporting == Reporting.NEVER else ACCOUNT_AGE
    return Terminal(
        id=sample.terminal_id,
        sim_number=f"8901260{sample.terminal_id}",
        installed_at=get_current_time() - age,
    )
