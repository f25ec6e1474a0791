from uuid import uuid4

import pytest
from httpx2 import ASGITransport, AsyncClient

from dev.router import router
from sweepline.app import create_app
from sweepline.delivery.senders import SendError


@pytest.mark.parametrize("route", router.routes, ids=lambda route: route.name)
async def test_client_on_the_local_network_is_refused(app, route):
    transport = ASGITransport(app, client=("192.168.1.20", 50_000))
    [method] = route.methods

    response = await AsyncClient(transport=transport).request(method, f"http://test{route.path}")

    assert response.status_code == 403


async def test_production_app_has_no_dev_routes(settings, senders):
    transport = ASGITransport(create_app(settings, senders))

    response = await AsyncClient(transport=transport).get("http://test/dev/pushes")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://192.168.1.5:8081", True),
        ("http://localhost.example.com", False),
    ],
)
async def test_only_preview_origins_pass_cors(anonymous_client, origin, is_allowed):
    response = await anonymous_client.get("/dev/pushes", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) == is_allowed


async def test_created_user_is_signed_in_with_the_role(anonymous_client, create_client):
    body = {"name": "Dana Reyes", "role": "admin", "companyName": "Lakeshore"}

    token = (await anonymous_client.post("/dev/users", json=body)).json()["token"]

    profile = (await create_client(token).get("/me")).json()
    assert (profile["role"], profile["companyName"]) == ("admin", "Lakeshore")


async def test_code_aged_25_hours_is_expired(anonymous_client, create_client, vehicle):
    async def create_user_client(**fields):
        response = await anonymous_client.post("/dev/users", json={"name": "Test", **fields})
        return create_client(response.json()["token"])

    owner = await create_user_client(role="admin", companyId=str(vehicle.company_id))
    member = await create_user_client(role="family")
    code = (await owner.post(f"/vehicles/{vehicle.id}/share-codes")).json()["code"]

    await anonymous_client.post(f"/dev/share-codes/{code}/age", json={"hours": 25})

    response = await member.post("/share-codes/redeem", json={"code": code})
    assert response.json()["code"] == "code_invalid"


async def test_messages_are_filtered_by_recipient(app, anonymous_client):
    await app.state.senders.sms.send("+13125550101", "First", idempotency_key=uuid4())
    await app.state.senders.sms.send("+13125550102", "Second", idempotency_key=uuid4())

    response = await anonymous_client.get("/dev/messages", params={"to": "+13125550102"})

    assert [message["text"] for message in response.json()["sms"]] == ["Second"]


async def test_sender_can_be_set_to_fail(app, anonymous_client):
    await anonymous_client.put("/dev/senders/sms", json={"isFailing": True})

    with pytest.raises(SendError):
        await app.state.senders.sms.send("+13125550101", "Text", idempotency_key=uuid4())
