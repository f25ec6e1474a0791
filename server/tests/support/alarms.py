async def list_alarms(client, **parameters):
    response = await client.get("/alarms", params=parameters)
    return response.raise_for_status().json()["items"]


async def list_alarm_states(client, **parameters):
    """Return `(type, state)` of each alarm, newest first."""
    return [(alarm["type"], alarm["state"]) for alarm in await list_alarms(client, **parameters)]


async def handle_newest_alarm(admin_client, action, **parameters):
    alarm, *_ = await list_alarms(admin_client, **parameters)
    response = await admin_client.post(f"/alarms/{alarm['id']}/{action}")
    return response.raise_for_status().json()
