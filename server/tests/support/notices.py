from uuid import uuid4


def build_notice_request(**overrides):
    return {
        "clientRef": str(uuid4()),
        "title": "No street washing",
        "body": "Tankers stay in the depot.",
        "audience": "company",
        "channels": ["app"],
    } | overrides


async def send_notice(client, **overrides):
    response = await client.post("/notices", json=build_notice_request(**overrides))
    return response.raise_for_status().json()
