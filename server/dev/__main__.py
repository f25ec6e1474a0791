"""Development commands: `python -m dev --help`."""

import asyncio
from collections import Counter
from collections.abc import Awaitable, Callable
from datetime import datetime
from pathlib import Path
from typing import Annotated

import typer
from httpx2 import AsyncClient, HTTPStatusError, TransportError

from dev.paths import BASEMAP_DIRECTORY
from dev.replay import scenarios, trace
from dev.server import run_dev_server
from sweepline.ingest.schemas import normalize_timestamp
from sweepline.logs import configure_logging
from sweepline.models.alarm import AlarmType

DEFAULT_PORT = 8000
REQUEST_TIMEOUT_SECONDS = 60

PortOption = Annotated[int, typer.Option(envvar="API_PORT", help="The dev server's port.")]

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def parse_timestamp(text: str) -> datetime:
    return normalize_timestamp(datetime.fromisoformat(text))


def run_replay(port: int, replay: Callable[[AsyncClient], Awaitable[Counter[str]]]) -> None:
    """Run `replay` with a client of the dev server on this machine, and print its outcomes."""
    base_url = f"http://127.0.0.1:{port}"

    async def connect_and_replay() -> Counter[str]:
        async with AsyncClient(
            base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        ) as client:
            return await replay(client)

    try:
        outcomes = asyncio.run(connect_and_replay())
    except TransportError as error:
        raise SystemExit(f"Cannot reach {base_url}. Start it with `npm run dev`.") from error
    except HTTPStatusError as error:
        raise SystemExit(f"{error.request.url} returned {error.response.text}") from error
    print(", ".join(f"{count} {outcome}" for outcome, count in outcomes.items()))


@cli.command("serve")
def serve_api(
    port: PortOption = DEFAULT_PORT,
    lan: Annotated[bool, typer.Option(help="Accept phones on the local network.")] = False,
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database, and drop it on exit.")
    ] = False,
) -> None:
    """Create, migrate and seed the database, then run the API and the fleet simulator."""
    if not BASEMAP_DIRECTORY.is_dir():
        raise SystemExit(f"{BASEMAP_DIRECTORY} is missing. Run `npm run basemap`.")
    configure_logging()
    host = "0.0.0.0" if lan else "127.0.0.1"
    asyncio.run(run_dev_server(host, port, use_temporary_database=temporary_database))


@cli.command("replay")
def replay_trace(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    register: Annotated[
        bool, typer.Option(help="Create a vehicle for each unknown terminal.")
    ] = False,
    now: Annotated[
        datetime | None,
        typer.Option(
            parser=parse_timestamp,
            metavar="ISO_8601",
            help="The time in the file to shift to now.",
            show_default="the newest record's",
        ),
    ] = None,
    port: PortOption = DEFAULT_PORT,
) -> None:
    """Post a JSON Lines file of gateway records. Records after --now play in real time."""
    try:
        records = trace.read_trace(file)
    except trace.TraceFileError as error:
        raise SystemExit(str(error)) from error

    async def post_trace(client: AsyncClient) -> Counter[str]:
        if register:
            await trace.register_terminals(client, records)
        return await trace.play_records(client, trace.shift_to_now(records, now))

    run_replay(port, post_trace)


@cli.command("scenario")
def replay_scenario(
    name: Annotated[AlarmType, typer.Argument(case_sensitive=False)],
    terminal_id: Annotated[
        str | None, typer.Option(help="An assigned terminal.", show_default="a new vehicle's")
    ] = None,
    port: PortOption = DEFAULT_PORT,
) -> None:
    """Post the records that raise one type of alarm, and run the alarm job."""

    async def post_scenario(client: AsyncClient) -> Counter[str]:
        target_id = terminal_id or await scenarios.register_scenario_terminal(client)
        print(f"Playing scenario={name} on terminal_id={target_id}")
        return await scenarios.play_scenario(client, name, target_id)

    run_replay(port, post_scenario)


cli()
