from uuid import uuid4

from sweepline.clock import get_current_time


def build_sos_request(**overrides):
    return {"clientRef": str(uuid4()), "triggeredAt": get_current_time().isoformat()} | overrides


async def send_sos_call(client, **overrides):
    response = await client.post("/sos-calls", json=build_sos_request(**overrides))
    return response.raise_for_status().json()
