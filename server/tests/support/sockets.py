import asyncio
import json

RECEIVE_TIMEOUT_SECONDS = 15


class LiveSocket:
    """A test client of `WS /live`."""

    def __init__(self, connection):
        self.connection = connection

    async def send_token(self, token):
        await self.connection.send(json.dumps({"type": "authenticate", "token": token}))

    async def authenticate(self, token):
        await self.send_token(token)
        await self.receive_message("ready")

    async def receive_until(self, message_type):
        """Return every message up to and including the next one of `message_type`."""
        messages = []
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while not messages or messages[-1]["type"] != message_type:
                messages.append(json.loads(await self.connection.recv()))
        return messages

    async def receive_message(self, message_type):
        return (await self.receive_until(message_type))[-1]

    async def receive_updates(self):
        return (await self.receive_message("vehicleUpdates"))["updates"]

    async def receive_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.connection.close_code
