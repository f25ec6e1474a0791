"""Seeds resolved SOS calls."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import ACCOUNTS
from dev.seed.companies import SeededRows
from sweepline.clock import get_current_time
from sweepline.models.sos_call import PositionSource, SosCall, SosState

# (plate, administrator's name, age, lat, lng)
SAMPLE_CALLS = [
    ("CP-7751", ACCOUNTS["admin"].name, timedelta(hours=26), 41.87190, -87.63920),
    ("SW-4821", ACCOUNTS["admin"].name, timedelta(days=3, hours=2), 41.89150, -87.63710),
    ("TK-5639", ACCOUNTS["admin"].name, timedelta(days=5, hours=4), 41.89600, -87.66730),
    ("CPWM-88046", ACCOUNTS["longAdmin"].name, timedelta(days=2), 41.86680, -87.67620),
]


def seed_sos_calls(session: AsyncSession, rows: SeededRows) -> None:
    for plate, admin_name, age, lat, lng in SAMPLE_CALLS:
        vehicle = rows.vehicles_by_plate[plate]
        admin = rows.users_by_name[admin_name]
        created_at = get_current_time() - age
        session.add(
            SosCall(
                user_id=vehicle.driver_id,
                company_id=vehicle.company_id,
                vehicle_id=vehicle.id,
                client_ref=uuid4(),
                state=SosState.RESOLVED,
                alerted_admin_count=1,
                lat=lat,
                lng=lng,
                position_ts=created_at,
                position_source=PositionSource.PHONE,
                triggered_at=created_at,
                created_at=created_at,
                acknowledged_at=created_at + timedelta(seconds=25),
                acknowledged_by=admin.id,
                resolved_at=created_at + timedelta(minutes=34),
                resolved_by=admin.id,
            )
        )
