"""Runs the seeded dev server with the fleet simulator."""

import asyncio
import signal
import socket
from contextlib import AsyncExitStack

import asyncpg
import uvicorn
from httpx2 import AsyncClient
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.databases import DEV_DATABASE_URL, create_temporary_database, prepare_dev_database
from dev.fleet.simulator import Simulator, run_simulator
from dev.fleet.states import load_sample_states
from dev.seed import seed_database

SHUTDOWN_TIMEOUT_SECONDS = 3


async def run_dev_server(host: str, port: int, *, use_temporary_database: bool) -> None:
    # uvicorn raises the signal again after its shutdown. With the default handler, SIGTERM would
    # then end the process before the temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.getsignal(signal.SIGINT))

    async with AsyncExitStack() as stack:
        listener = stack.enter_context(_open_listener(host, port))
        app = create_dev_app(await _prepare_database(stack, use_temporary_database))
        await seed_database(app)

        async with app.state.session_factory() as session:
            simulator = Simulator(await load_sample_states(session))
        client = AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False)
        await stack.enter_async_context(client)
        stack.callback(asyncio.create_task(run_simulator(simulator, client)).cancel)

        config = uvicorn.Config(
            app,
            log_config=None,
            proxy_headers=False,
            ws_per_message_deflate=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
        # `npm run dev` waits for this line. Early requests queue on the listener.
        print("The API is ready", flush=True)
        await uvicorn.Server(config).serve(sockets=[listener])


def _open_listener(host: str, port: int) -> socket.socket:
    """Bind before seeding, so that a second dev server fails before it writes anything."""
    try:
        return socket.create_server((host, port))
    except OSError as error:
        raise SystemExit(f"Cannot listen on port={port}: {error.strerror}") from error


async def _prepare_database(stack: AsyncExitStack, is_temporary: bool) -> str:
    try:
        if is_temporary:
            return await stack.enter_async_context(create_temporary_database("sweepline_e2e"))
        return await prepare_dev_database()
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at DATABASE_URL={make_url(DEV_DATABASE_URL)} ({error}). "
            "Start PostgreSQL, or set DATABASE_URL to a server where you can create databases."
        ) from error
