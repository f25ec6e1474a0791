"""Replays a JSON Lines file of gateway records."""

import asyncio
from collections import Counter
from datetime import datetime
from itertools import groupby
from operator import itemgetter
from pathlib import Path

from httpx2 import AsyncClient
from pydantic import ValidationError

from dev.accounts import ACCOUNTS
from dev.gateway import Record, post_records
from dev.replay.vehicles import register_terminal, sign_in
from sweepline.clock import get_current_time
from sweepline.ingest.schemas import GatewayRecord


class TraceFileError(Exception):
    """The file is not JSON Lines of gateway records."""


def read_trace(path: Path) -> list[Record]:
    try:
        lines = path.read_text(encoding="utf-8-sig").split("\n")
    except UnicodeDecodeError as error:
        raise TraceFileError(f"path={path} is not UTF-8 text") from error
    records = [_parse_line(line, number) for number, line in enumerate(lines, 1) if line.strip()]
    if not records:
        raise TraceFileError(f"path={path} has no records")
    return records


def _parse_line(line: str, line_number: int) -> Record:
    try:
        return GatewayRecord.model_validate_json(line).model_dump(exclude_none=True)
    except ValidationError as error:
        detail = error.errors()[0]
        location = ", ".join([f"line {line_number}", *map(str, detail["loc"])])
        raise TraceFileError(f"{location}: {detail['msg']}") from error


def shift_to_now(records: list[Record], anchor_ts: datetime | None) -> list[Record]:
    """Shift every `ts` so that `anchor_ts`, by default the newest `ts`, is the current time."""
    offset = get_current_time() - (anchor_ts or max(record["ts"] for record in records))
    return [record | {"ts": record["ts"] + offset} for record in records]


async def register_terminals(client: AsyncClient, records: list[Record]) -> None:
    """Give each terminal a vehicle whose depot is the terminal's first position."""
    depots = {
        record["terminalId"]: {"depotLat": record["lat"], "depotLng": record["lng"]}
        for record in reversed(records)
        if record.get("lat") or record.get("lng")
    }
    await sign_in(client, ACCOUNTS["replayAdmin"])
    for terminal_id, depot in depots.items():
        await register_terminal(client, terminal_id, depot)


async def play_records(client: AsyncClient, records: list[Record]) -> Counter[str]:
    """Post past records at once in their given order, and each later record at its `ts`."""
    now = get_current_time()
    outcomes = await post_records(client, [record for record in records if record["ts"] <= now])
    pending = sorted((record for record in records if record["ts"] > now), key=itemgetter("ts"))
    if pending:
        print(f"Posted {outcomes.total()} past records; playing {len(pending)} in real time")
    for ts, due_records in groupby(pending, key=itemgetter("ts")):
        await asyncio.sleep((ts - get_current_time()).total_seconds())
        outcomes.update(await post_records(client, list(due_records)))
    return outcomes
