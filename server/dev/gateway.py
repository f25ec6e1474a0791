"""A client for the gateway route."""

from collections import Counter
from collections.abc import Sequence
from typing import Any

from httpx2 import AsyncClient
from pydantic_core import to_json

from dev.accounts import GATEWAY_API_KEY

BATCH_SIZE = 1_000

# A gateway record with its JSON field names. `ts` is a datetime.
Record = dict[str, Any]


async def post_records(client: AsyncClient, records: Sequence[Record]) -> Counter[str]:
    """Post `records` in order, and count them by outcome."""
    headers = {"Authorization": f"Bearer {GATEWAY_API_KEY}", "Content-Type": "application/json"}
    outcomes: Counter[str] = Counter()
    for offset in range(0, len(records), BATCH_SIZE):
        content = to_json(records[offset : offset + BATCH_SIZE])
        response = await client.post("/gateway/positions", content=content, headers=headers)
        result = response.raise_for_status().json()
        outcomes.update(accepted=result["acceptedCount"], duplicate=result["duplicateCount"])
        outcomes.update(f"rejected ({record['reason']})" for record in result["rejectedRecords"])
    return outcomes
