import pytest

from tests.support.api_description import OPERATIONS

# Every resource belongs to the company of `admin` and `driver`. `member` has joined the driver's
# share and `family` has not. `other_admin` administers another company.
CALLERS = ["admin", "driver", "officer", "member", "family", "other_admin", "gateway", "anonymous"]
# One status per caller, in the order of `CALLERS`.
STATUS_TABLE = """
GET /health                                         200 200 200 200 200 200 200 200
POST /gateway/positions                             401 401 401 401 401 401 200 401
POST /auth/register                                 201 201 201 201 201 201 201 201
POST /auth/login                                    200 200 200 200 200 200 200 200
POST /auth/password-reset                           204 204 204 204 204 204 204 204
POST /auth/password-reset/confirm                   422 422 422 422 422 422 422 422
POST /auth/logout                                   204 204 204 204 204 204 401 401
GET /me                                             200 200 200 200 200 200 401 401
PATCH /me                                           200 200 200 200 200 200 401 401
DELETE /me                                          204 204 204 204 204 204 401 401
PUT /me/password                                    204 204 204 204 204 204 401 401
PUT /me/push-token                                  204 204 204 204 204 204 401 401
DELETE /me/push-token                               204 204 204 204 204 204 401 401
GET /address                                        200 200 200 200 200 200 401 401
GET /vehicles                                       200 200 200 200 200 200 401 401
POST /vehicles                                      201 403 403 403 403 201 401 401
GET /vehicles/{vehicle_id}                          200 200 200 200 404 404 401 401
PATCH /vehicles/{vehicle_id}                        200 403 403 403 404 404 401 401
DELETE /vehicles/{vehicle_id}                       204 403 403 403 404 404 401 401
GET /vehicles/{vehicle_id}/photo                    200 200 200 200 404 404 401 401
PUT /vehicles/{vehicle_id}/photo                    204 403 403 403 404 404 401 401
DELETE /vehicles/{vehicle_id}/photo                 204 403 403 403 404 404 401 401
GET /vehicles/{vehicle_id}/track                    200 200 200 200 404 404 401 401
GET /vehicles/{vehicle_id}/playback                 200 200 200 200 404 404 401 401
GET /geofences                                      200 403 403 403 403 200 401 401
POST /geofences                                     201 403 403 403 403 201 401 401
PATCH /geofences/{geofence_id}                      200 403 403 403 403 404 401 401
DELETE /geofences/{geofence_id}                     204 403 403 403 403 404 401 401
GET /companies                                      200 403 403 403 403 200 401 401
GET /drivers                                        200 403 403 403 403 200 401 401
DELETE /drivers/{driver_id}                         204 403 403 403 403 404 401 401
POST /driver-invitations                            201 403 403 403 403 201 401 401
POST /driver-invitations/redeem                     409 409 409 200 200 409 401 401
GET /alarms                                         200 200 200 200 200 200 401 401
GET /alarms/counts                                  200 200 200 200 200 200 401 401
GET /alarms/unread-count                            200 200 200 200 200 200 401 401
POST /alarms/read                                   204 204 204 204 204 204 401 401
GET /alarms/{alarm_id}                              200 200 200 200 404 404 401 401
POST /alarms/{alarm_id}/acknowledge                 200 403 403 403 403 404 401 401
POST /alarms/{alarm_id}/close                       200 403 403 403 403 404 401 401
GET /sos-calls                                      200 200 200 200 200 200 401 401
POST /sos-calls                                     403 201 403 403 403 403 401 401
GET /sos-calls/reachability                         200 403 403 403 403 200 401 401
POST /sos-calls/{call_id}/acknowledge               200 403 403 403 403 404 401 401
POST /sos-calls/{call_id}/resolve                   200 403 403 403 403 404 401 401
GET /vehicles/{vehicle_id}/share-codes/current      200 200 403 403 404 404 401 401
POST /vehicles/{vehicle_id}/share-codes             201 201 403 403 404 404 401 401
POST /share-codes/redeem                            200 200 200 200 200 200 401 401
GET /vehicles/{vehicle_id}/members                  200 200 403 403 404 404 401 401
DELETE /vehicles/{vehicle_id}/members/{user_id}     204 204 403 204 404 404 401 401
GET /notices                                        200 200 200 200 200 200 401 401
POST /notices                                       201 403 403 403 403 201 401 401
GET /notices/unread-count                           200 200 200 200 200 200 401 401
GET /notices/reach                                  200 403 403 403 403 200 401 401
GET /notices/{notice_id}                            200 200 404 404 404 404 401 401
POST /notices/{notice_id}/read                      204 204 404 404 404 404 401 401
"""
CASES = [
    (f"{method} {path}", caller, int(status))
    for method, path, *statuses in map(str.split, STATUS_TABLE.strip().splitlines())
    for caller, status in zip(CALLERS, statuses, strict=True)
]


@pytest.fixture
async def clients(
    sign_in,
    member,
    admin_client,
    driver_client,
    officer_client,
    family_client,
    gateway_client,
    anonymous_client,
    other_admin_client,
):
    return {
        "admin": admin_client,
        "driver": driver_client,
        "officer": officer_client,
        "member": await sign_in(member),
        "family": family_client,
        "other_admin": other_admin_client,
        "gateway": gateway_client,
        "anonymous": anonymous_client,
    }


def test_every_route_has_an_entry():
    assert {route for route, _, _ in CASES} == set(OPERATIONS)


@pytest.mark.parametrize(("route", "caller", "expected_status"), CASES)
async def test_route_returns_the_expected_status(
    send_request, clients, route, caller, expected_status
):
    response = await send_request(clients[caller], route)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "route",
    [
        "GET /vehicles",
        "GET /alarms",
        "GET /sos-calls",
        "GET /notices",
        "GET /geofences",
        "GET /drivers",
    ],
)
async def test_list_has_no_item_of_another_company(send_request, clients, route):
    assert (await send_request(clients["admin"], route)).json()["items"] != []
    assert (await send_request(clients["other_admin"], route)).json()["items"] == []
