from itertools import count
from uuid import uuid4

import bcrypt

from sweepline.authentication import issue_token
from sweepline.clock import get_current_time
from sweepline.models import Company, Geofence, ShareMember, Terminal, User, Vehicle, VehicleState
from sweepline.models.vehicle import VehicleType
from sweepline.plates import build_plate_key

PASSWORD = "correct horse battery"
PASSWORD_HASH = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(rounds=4)).decode()

DEPOT_LAT = 41.88
DEPOT_LNG = -87.64
DEPOT_POLYGON = [[-87.65, 41.87], [-87.63, 41.87], [-87.63, 41.89], [-87.65, 41.89]]


class Factory:
    """Inserts committed rows. Keyword arguments override column values."""

    def __init__(self, session_factory, settings):
        self.session_factory = session_factory
        self.settings = settings
        self.sequence = count(1)

    async def insert_rows(self, *rows):
        async with self.session_factory.begin() as session:
            for row in rows:
                session.add(row)
                await session.flush()

    async def create_company(self, name=None):
        company = Company(name=name or f"Company {next(self.sequence)}")
        await self.insert_rows(company)
        return company

    async def create_user(self, role, company=None, **overrides):
        number = next(self.sequence)
        defaults = {
            "name": f"User {number}",
            "email": f"user{number}@example.com",
            "password_hash": PASSWORD_HASH,
        }
        user = User(role=role, company_id=company.id if company else None, **defaults | overrides)
        await self.insert_rows(user)
        return user

    async def create_token(self, user):
        async with self.session_factory.begin() as session:
            return await issue_token(session, self.settings, user.id)

    async def create_vehicle(self, company, **overrides):
        number = next(self.sequence)
        defaults = {
            "plate": f"XX-{number:04}",
            "type": VehicleType.SWEEPER,
            "terminal_id": f"{number:012}",
            "depot_lat": DEPOT_LAT,
            "depot_lng": DEPOT_LNG,
        }
        vehicle = Vehicle(id=uuid4(), company_id=company.id, **defaults | overrides)
        vehicle.plate_key = build_plate_key(vehicle.plate)
        if vehicle.terminal_id is not None:
            vehicle.terminal_assigned_at = vehicle.terminal_assigned_at or get_current_time()
            await self.insert_rows(Terminal(id=vehicle.terminal_id))
        await self.insert_rows(vehicle, VehicleState(vehicle_id=vehicle.id))
        return vehicle

    async def create_geofence(self, company, name="Near North", polygon=DEPOT_POLYGON):
        geofence = Geofence(company_id=company.id, name=name, polygon=polygon)
        await self.insert_rows(geofence)
        return geofence

    async def create_share_member(self, vehicle, user):
        await self.insert_rows(ShareMember(vehicle_id=vehicle.id, user_id=user.id))
