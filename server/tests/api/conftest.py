"""One resource of each kind, and a valid request for every route."""

from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from sweepline.clock import get_current_time
from sweepline.models.user import Role
from tests.support.factories import DEPOT_LAT, DEPOT_LNG, DEPOT_POLYGON, PASSWORD


def encode_photo():
    buffer = BytesIO()
    Image.new("RGB", (8, 8)).save(buffer, "JPEG")
    return buffer.getvalue()


@pytest.fixture
async def member(factory, vehicle):
    user = await factory.create_user(Role.FAMILY, phone="+13125550177")
    await factory.create_share_member(vehicle, user)
    return user


@pytest.fixture
async def request_options(admin_client, vehicle, family):
    """The keyword arguments of a valid request, for the routes that need any."""
    now = get_current_time().isoformat()
    share_code = (await admin_client.post(f"/vehicles/{vehicle.id}/share-codes")).json()["code"]
    invitation_code = (await admin_client.post("/driver-invitations")).json()["code"]
    location = {"lat": DEPOT_LAT, "lng": DEPOT_LNG}
    vehicle_body = {
        "plate": "TK-2207",
        "type": "tanker",
        "terminalId": "0999",
        "simNumber": "8901",
        "installedAt": now,
        "driverId": None,
        "geofenceId": None,
        "speedLimitKmh": 50,
        "systemVolts": 24,
        "depotLat": DEPOT_LAT,
        "depotLng": DEPOT_LNG,
    }
    geofence_body = {"name": "Loop", "polygon": DEPOT_POLYGON}
    bodies = {
        "POST /gateway/positions": {
            "terminalId": vehicle.terminal_id,
            "ts": now,
            **location,
            "speedKmh": 10,
            "heading": 90,
            "accOn": True,
            "voltage": 13,
            "event": "tamper",
        },
        "POST /auth/register": {
            "name": "Rafa",
            "identifier": "rafa@example.com",
            "password": PASSWORD,
            "language": "en",
        },
        "POST /auth/login": {"identifier": family.email, "password": PASSWORD},
        "POST /auth/password-reset": {"identifier": family.email},
        "POST /auth/password-reset/confirm": {
            "identifier": family.email,
            "code": "000000",
            "newPassword": PASSWORD,
        },
        "PATCH /me": {
            "name": "Rafa",
            "pushEnabled": True,
            "language": "zh",
            "phone": "+13125550100",
            "email": "new@example.com",
            "password": PASSWORD,
        },
        "DELETE /me": {"password": PASSWORD},
        "PUT /me/password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "PUT /me/push-token": {"platform": "ios", "token": "device-token"},
        "POST /vehicles": vehicle_body,
        "PATCH /vehicles/{vehicle_id}": vehicle_body,
        "POST /geofences": geofence_body,
        "PATCH /geofences/{geofence_id}": geofence_body,
        "POST /driver-invitations/redeem": {"code": invitation_code},
        "POST /share-codes/redeem": {"code": share_code},
        "POST /alarms/{alarm_id}/acknowledge": {"note": "Called the driver"},
        "POST /alarms/{alarm_id}/close": {"note": "Tracker refitted"},
        "POST /sos-calls": {
            "clientRef": str(uuid4()),
            "triggeredAt": now,
            "vehicleId": str(vehicle.id),
            **location,
            "positionTs": now,
        },
        "POST /notices": {
            "clientRef": str(uuid4()),
            "title": "Ice",
            "body": "Drive slowly.",
            "audience": "company",
            "companyId": None,
            "channels": ["app", "sms", "voice"],
        },
    }
    return {route: {"json": body} for route, body in bodies.items()} | {
        "PUT /vehicles/{vehicle_id}/photo": {"files": {"photo": encode_photo()}},
        "GET /vehicles/{vehicle_id}/playback": {
            "params": {"start": "2027-01-11T00:00:00Z", "end": "2027-01-12T00:00:00Z"}
        },
        "GET /address": {"params": location},
    }


@pytest.fixture
async def path_parameters(
    request_options,
    factory,
    company,
    vehicle,
    driver,
    member,
    admin_client,
    driver_client,
    gateway_client,
):
    await gateway_client.post("/gateway/positions", **request_options["POST /gateway/positions"])
    await admin_client.put(
        f"/vehicles/{vehicle.id}/photo", **request_options["PUT /vehicles/{vehicle_id}/photo"]
    )
    call = await driver_client.post("/sos-calls", **request_options["POST /sos-calls"])
    notice = await admin_client.post("/notices", **request_options["POST /notices"])
    alarms = await admin_client.get("/alarms")
    return {
        "vehicle_id": vehicle.id,
        "driver_id": driver.id,
        "user_id": member.id,
        "geofence_id": (await factory.create_geofence(company)).id,
        "alarm_id": alarms.json()["items"][0]["id"],
        "call_id": call.json()["id"],
        "notice_id": notice.json()["id"],
    }


@pytest.fixture
def send_request(request_options, path_parameters):
    """Send the valid request of `route`, or one with `options` in place of its body and query."""

    async def send_to_route(client, route, **options):
        method, path = route.format(**path_parameters).split()
        return await client.request(method, path, **(options or request_options.get(route, {})))

    return send_to_route
