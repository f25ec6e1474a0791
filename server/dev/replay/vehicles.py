"""Creates the vehicles that replayed records belong to, through the API."""

from http import HTTPStatus
from typing import Any

from httpx2 import AsyncClient

from dev.accounts import PASSWORD, Account


async def sign_in(client: AsyncClient, account: Account) -> None:
    credentials = {"identifier": account.email, "password": PASSWORD}
    response = await client.post("/auth/login", json=credentials)
    client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"


async def register_terminal(client: AsyncClient, terminal_id: str, fields: dict[str, Any]) -> None:
    """Create a vehicle with a plate derived from `terminal_id`, unless the terminal has one."""
    plate = terminal_id[-10:].rjust(5, "0")
    body = {"plate": plate, "type": "other", "terminalId": terminal_id, **fields}
    response = await client.post("/vehicles", json=body)
    if response.status_code != HTTPStatus.CONFLICT:
        response.raise_for_status()
